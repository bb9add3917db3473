package rollover

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

// SetDecision records that a pupil will repeat or leave, or withdraws that. It needs a draft year, so that
// a request that arrives after Start is not carried into the following rollover.
func SetDecision(db *gorm.DB, pupilID uuid.UUID, decision api.RolloverDecision) error {
	return db.Transaction(func(tx *gorm.DB) error {
		years, err := lockYears(tx)
		if err != nil {
			return err
		}
		if !years.HasDraft {
			return errNotPrepared
		}
		if _, err := database.ScanOne[uuid.UUID](tx.Raw(`SELECT id FROM pupils WHERE id = ? AND NOT archived`, pupilID)); err != nil {
			return err
		}
		if decision == api.RolloverDecisionNone {
			err = tx.Exec(`DELETE FROM rollover_decisions WHERE pupil_id = ?`, pupilID).Error
		} else {
			err = tx.Exec(`
				INSERT INTO rollover_decisions (pupil_id, outcome) VALUES (?, ?)
				ON CONFLICT (pupil_id) DO UPDATE SET outcome = excluded.outcome`, pupilID, decision).Error
		}
		if err != nil {
			return err
		}
		return publishPreviewChange(tx)
	})
}

// SetFinalYearGroup records the year group after which a school's pupils leave. It lasts across years.
func SetFinalYearGroup(db *gorm.DB, schoolID uuid.UUID, yearGroup string) error {
	err := db.Exec(`
		INSERT INTO school_final_year_groups (school_id, year_group) VALUES (?, ?)
		ON CONFLICT (school_id) DO UPDATE SET year_group = excluded.year_group`, schoolID, yearGroup).Error
	if err != nil {
		return database.MapConstraintError(err, map[string]error{
			"school_final_year_groups_school_id_fkey":  apperror.ErrNotFound,
			"school_final_year_groups_year_group_fkey": apperror.InvalidField("yearGroup", "unknown"),
		})
	}
	return publishPreviewChange(db)
}

func publishPreviewChange(tx *gorm.DB) error {
	return realtime.PublishToAdmins(tx, "/admin/rollover")
}
