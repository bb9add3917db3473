package people

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/auth"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/school"
)

// minReminderInterval keeps a repeated request from mailing a whole school twice.
const minReminderInterval = 24 * time.Hour

// InviteAccount queues an invitation for an account that has no password yet.
func InviteAccount(db *gorm.DB, accountID uuid.UUID) error {
	return changeAccount(db, accountID, func(tx *gorm.DB, account api.AdminAccount) error {
		if account.Status != api.AccountStatusNotInvited && account.Status != api.AccountStatusInvited {
			return apperror.Conflict("account_not_invitable")
		}
		return auth.SendInvitations(tx, accountID)
	})
}

// InviteSchoolParents invites the parents of a school's current pupils and returns their number: those
// never invited or, with isReminder, those whose invitation is unanswered.
func InviteSchoolParents(db *gorm.DB, schoolID uuid.UUID, isReminder bool) (int, error) {
	if _, err := school.Get(db, schoolID); err != nil {
		return 0, err
	}
	status := api.AccountStatusNotInvited
	if isReminder {
		status = api.AccountStatusInvited
	}
	var parentIDs []uuid.UUID
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		parentIDs, err = database.ScanAll[uuid.UUID](tx.Raw(`
			SELECT id FROM accounts
			WHERE account_status = ? AND (invited_at IS NULL OR invited_at <= ?) AND id IN (
				SELECT parent_id FROM pupil_parents JOIN pupils ON pupils.id = pupil_parents.pupil_id
				WHERE pupils.school_id = ? AND NOT pupils.archived
			)
			ORDER BY id FOR NO KEY UPDATE`, status, tx.NowFunc().Add(-minReminderInterval), schoolID))
		if err != nil {
			return err
		}
		if err := auth.SendInvitations(tx, parentIDs...); err != nil {
			return err
		}
		return family.PublishPeopleChange(tx)
	})
	return len(parentIDs), err
}

// ListSchoolInvitations counts the parents of each school's current pupils by account status.
func ListSchoolInvitations(db *gorm.DB) ([]api.SchoolInvitationSummary, error) {
	return database.ScanAll[api.SchoolInvitationSummary](db.Raw(`
		WITH counts AS (
			SELECT links.school_id,
				count(*) FILTER (WHERE account_status = 'active') AS active_count,
				count(*) FILTER (WHERE account_status = 'invited') AS invited_count,
				count(*) FILTER (WHERE account_status = 'not_invited') AS not_invited_count,
				count(*) FILTER (WHERE account_status = 'invited' AND invited_at <= ?) AS remindable_count
			FROM (
				SELECT DISTINCT pupil_parents.parent_id, pupils.school_id
				FROM pupil_parents JOIN pupils ON pupils.id = pupil_parents.pupil_id WHERE NOT pupils.archived
			) links
			JOIN accounts ON accounts.id = links.parent_id
			GROUP BY links.school_id
		)
		SELECT schools.id AS school_id, schools.name AS school_name,
			coalesce(active_count, 0) AS active_count, coalesce(invited_count, 0) AS invited_count,
			coalesce(not_invited_count, 0) AS not_invited_count, coalesce(remindable_count, 0) AS remindable_count
		FROM schools LEFT JOIN counts ON counts.school_id = schools.id
		ORDER BY schools.name`, db.NowFunc().Add(-minReminderInterval)))
}
