package family

import (
	"errors"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

var errUnknownParent = apperror.InvalidField("parentIds", "unknown")

// LinkParent gives a parent access to a pupil. Repeating it changes nothing.
func LinkParent(db *gorm.DB, pupilID, parentID uuid.UUID) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		if _, err := LockEditablePupil(tx, pupilID); err != nil {
			return err
		}
		return linkParents(tx, pupilID, []uuid.UUID{parentID})
	})
	if errors.Is(err, errUnknownParent) {
		return apperror.ErrNotFound
	}
	return err
}

// UnlinkParent removes a link and records that, so that no import restores it. Repeating it changes nothing.
func UnlinkParent(db *gorm.DB, pupilID, parentID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if _, err := LockEditablePupil(tx, pupilID); err != nil {
			return err
		}
		err := tx.Exec(`
			WITH removed AS (
				DELETE FROM pupil_parents WHERE pupil_id = ? AND parent_id = ? RETURNING pupil_id, parent_id
			)
			INSERT INTO removed_parent_links (pupil_id, parent_id) SELECT * FROM removed ON CONFLICT DO NOTHING`,
			pupilID, parentID).Error
		if err != nil {
			return err
		}
		return PublishPupilsChange(tx, []uuid.UUID{parentID})
	})
}

// PublishPupilsChange tells parentIDs that their set of pupils changed, and tells the administrators.
func PublishPupilsChange(tx *gorm.DB, parentIDs []uuid.UUID) error {
	err := realtime.Publish(tx, realtime.ToAccounts(parentIDs...), "/pupils", "/licences", "/enrolments")
	if err != nil {
		return err
	}
	return PublishPeopleChange(tx)
}

// PublishPeopleChange tells the administrators that a pupil, an account or a link changed.
func PublishPeopleChange(tx *gorm.DB) error {
	return realtime.PublishToAdmins(tx,
		"/admin/pupils", "/admin/parents", "/admin/staff", "/admin/accounts", "/admin/school-invitations")
}

func linkParents(tx *gorm.DB, pupilID uuid.UUID, parentIDs []uuid.UUID) error {
	args := database.Args{"pupilID": pupilID, "parentIDs": pq.Array(parentIDs)}
	// The shared lock keeps a parent from being anonymised while the link is written.
	knownIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`
		SELECT id FROM accounts WHERE id = ANY(@parentIDs) AND role = 'parent' AND anonymised_at IS NULL
		ORDER BY id FOR SHARE`, args))
	if err != nil {
		return err
	}
	if len(knownIDs) != len(parentIDs) {
		return errUnknownParent
	}
	err = tx.Exec(`
		WITH cleared AS (
			DELETE FROM removed_parent_links WHERE pupil_id = @pupilID AND parent_id = ANY(@parentIDs)
		)
		INSERT INTO pupil_parents (pupil_id, parent_id)
		SELECT CAST(@pupilID AS uuid), unnest(CAST(@parentIDs AS uuid[])) ON CONFLICT DO NOTHING`, args).Error
	if err != nil {
		return err
	}
	return PublishPupilsChange(tx, parentIDs)
}
