// Package family holds pupils, their links to parents, and parents' addresses.
package family

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

// ErrAnonymised refuses a change to an anonymised pupil or parent.
var ErrAnonymised = apperror.Conflict("record_anonymised")

var pupilRefusals = map[string]error{
	"pupils_school_id_fkey":  apperror.InvalidField("schoolId", "unknown"),
	"pupils_year_group_fkey": apperror.InvalidField("yearGroup", "unknown"),
	"pupils_external_id_key": apperror.Conflict("external_id_taken").WithField("externalId", "taken"),
}

// Pupil holds the fields of a pupil that other features read.
type Pupil struct {
	ID        uuid.UUID
	SchoolID  uuid.UUID
	YearGroup string
	FullName  string
}

const linkedPupilsQuery = `
	SELECT pupils.id, pupils.school_id, pupils.year_group, pupils.full_name
	FROM pupils JOIN pupil_parents ON pupil_parents.pupil_id = pupils.id
	WHERE pupil_parents.parent_id = ? AND NOT pupils.archived`

// CreatePupil adds a pupil and links the given parents.
func CreatePupil(db *gorm.DB, input api.PupilInput) (api.Pupil, error) {
	pupil := api.Pupil{
		ID:         uuid.New(),
		FullName:   strings.TrimSpace(input.FullName),
		SchoolID:   input.SchoolID,
		YearGroup:  input.YearGroup,
		ParentIDs:  input.ParentIDs,
		ExternalID: input.ExternalID,
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`
			INSERT INTO pupils (id, school_id, year_group, full_name, external_id) VALUES (?, ?, ?, ?, btrim(?))`,
			pupil.ID, pupil.SchoolID, pupil.YearGroup, pupil.FullName, pupil.ExternalID).Error
		if err != nil {
			return err
		}
		return linkParents(tx, pupil.ID, pupil.ParentIDs)
	})
	return pupil, database.MapConstraintError(err, pupilRefusals)
}

// UpdatePupil replaces a pupil's details. The caller ends the enrolments of a pupil who changes school.
func UpdatePupil(tx *gorm.DB, pupilID uuid.UUID, input api.PupilChange) error {
	err := tx.Exec(`
		UPDATE pupils SET full_name = ?, school_id = ?, year_group = ?, external_id = btrim(?) WHERE id = ?`,
		strings.TrimSpace(input.FullName), input.SchoolID, input.YearGroup, input.ExternalID, pupilID).Error
	return database.MapConstraintError(err, pupilRefusals)
}

// LockEditablePupil locks a pupil, whether current or not, and refuses one that is anonymised.
func LockEditablePupil(tx *gorm.DB, pupilID uuid.UUID) (Pupil, error) {
	row, err := database.ScanOne[struct {
		Pupil
		IsAnonymised bool
	}](tx.Raw(`
		SELECT id, school_id, year_group, full_name, anonymised_at IS NOT NULL AS is_anonymised
		FROM pupils WHERE id = ? FOR NO KEY UPDATE`, pupilID))
	if row.IsAnonymised {
		return Pupil{}, ErrAnonymised
	}
	return row.Pupil, err
}

// GetLinkedPupil returns one of a parent's pupils, or apperror.ErrNotFound.
func GetLinkedPupil(db *gorm.DB, parentID, pupilID uuid.UUID) (Pupil, error) {
	return database.ScanOne[Pupil](db.Raw(linkedPupilsQuery+` AND pupils.id = ?`, parentID, pupilID))
}

// LockLinkedPupils locks and returns those of pupilIDs that are the parent's. Pupils come first in the
// lock order.
func LockLinkedPupils(tx *gorm.DB, parentID uuid.UUID, pupilIDs []uuid.UUID) ([]Pupil, error) {
	return database.ScanAll[Pupil](tx.Raw(
		linkedPupilsQuery+` AND pupils.id = ANY(?) ORDER BY pupils.id FOR NO KEY UPDATE OF pupils`,
		parentID, pq.Array(pupilIDs)))
}

// PublishToParents tells every parent of the given pupils that apiPaths are stale.
func PublishToParents(tx *gorm.DB, pupilIDs []uuid.UUID, apiPaths ...string) error {
	return realtime.Publish(tx, realtime.ToPupilParents(pupilIDs...), apiPaths...)
}
