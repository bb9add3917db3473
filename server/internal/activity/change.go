package activity

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

var errEnrolmentCancelled = apperror.Conflict("enrolment_cancelled")

// ChangeSlot moves an enrolment to another slot of its activity, at once or from next month as the change
// rule decides. The new slot is reserved now.
func ChangeSlot(db *gorm.DB, actor Actor, enrolmentID, slotID uuid.UUID, language i18n.Language) (api.Enrolment, error) {
	return updateEnrolment(db, actor, enrolmentID, language, func(tx *gorm.DB, current enrolment) error {
		decision := current.decideChange(SlotChange, tx.NowFunc())
		if decision.Refusal != nil {
			return decision.Refusal
		}
		slot, err := getCandidate(tx, current.PupilID, slotID, decision.EffectiveOn)
		if err != nil {
			return err
		}
		if slot.ActivityID != current.ActivityID || slotID == current.SlotID {
			return apperror.InvalidField("slotId", "unknown")
		}
		if err := slot.checkClash(); err != nil {
			return err
		}
		if err := requireCapacity(tx, slot, current.PupilID, slotID); err != nil {
			return err
		}
		return scheduleChange(tx, current, &slotID, decision.EffectiveOn)
	})
}

// Cancel ends an enrolment, at once or from next month as the change rule decides.
func Cancel(db *gorm.DB, actor Actor, enrolmentID uuid.UUID, language i18n.Language) (api.Enrolment, error) {
	return updateEnrolment(db, actor, enrolmentID, language, func(tx *gorm.DB, current enrolment) error {
		decision := current.decideChange(Cancellation, tx.NowFunc())
		if decision.Refusal != nil {
			return decision.Refusal
		}
		return scheduleChange(tx, current, nil, decision.EffectiveOn)
	})
}

// RemovePupil is an administrator's cancellation. It ignores the change rule, replaces a scheduled change,
// and cannot be withdrawn by a parent.
func RemovePupil(db *gorm.DB, enrolmentID uuid.UUID, atMonthEnd bool) error {
	_, err := updateEnrolment(db, Actor{IsAdmin: true}, enrolmentID, i18n.English, func(tx *gorm.DB, current enrolment) error {
		if current.Status == api.EnrolmentStatusCancelled {
			return errEnrolmentCancelled
		}
		if err := tx.Exec(`UPDATE enrolments SET is_removed_by_admin = true WHERE id = ?`, current.ID).Error; err != nil {
			return err
		}
		effectiveOn := getToday(tx)
		if atMonthEnd {
			effectiveOn = effectiveOn.StartOfNextMonth()
		}
		return scheduleChange(tx, current, nil, effectiveOn)
	})
	return err
}

// WithdrawChange drops an enrolment's scheduled change. The pupil still holds the old slot, but may have
// taken a clashing one for the time after the change.
func WithdrawChange(db *gorm.DB, actor Actor, enrolmentID uuid.UUID, language i18n.Language) (api.Enrolment, error) {
	return updateEnrolment(db, actor, enrolmentID, language, func(tx *gorm.DB, current enrolment) error {
		if refusal := current.checkWithdrawal(getToday(tx)); refusal != nil {
			return refusal
		}
		slot, err := getCandidate(tx, current.PupilID, current.SlotID, *current.ScheduledOn)
		if err != nil {
			return err
		}
		if err := slot.checkClash(); err != nil {
			return err
		}
		if err := storeScheduledChange(tx, current.ID, nil, nil); err != nil {
			return err
		}
		return notifyParents(tx, "enrolment_change_withdrawn", nil, current.getSubject())
	})
}

// updateEnrolment calls update under the locks of the pupil and of all the activity's slots, then offers
// whatever it freed.
func updateEnrolment(
	db *gorm.DB, actor Actor, enrolmentID uuid.UUID, language i18n.Language, update func(*gorm.DB, enrolment) error,
) (api.Enrolment, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		owner, err := database.ScanOne[struct{ PupilID, ActivityID uuid.UUID }](tx.Raw(
			`SELECT pupil_id, activity_id FROM enrolments WHERE id = ?`, enrolmentID))
		if err != nil {
			return err
		}
		if _, err := lockPupil(tx, actor, owner.PupilID); err != nil {
			return err
		}
		lock, err := lockActivitySlots(tx, owner.ActivityID)
		if err != nil {
			return err
		}
		current, err := getEnrolment(tx, enrolmentID)
		if err != nil {
			return err
		}
		if err := update(tx, current); err != nil {
			return err
		}
		return lock.releaseVacancies(tx)
	})
	if err != nil {
		return api.Enrolment{}, err
	}
	return describeEnrolment(db, enrolmentID, language)
}

// scheduleChange records a move to slotID or, if that is nil, a cancellation. A change for today is applied.
func scheduleChange(tx *gorm.DB, current enrolment, slotID *uuid.UUID, effectiveOn calendar.Date) error {
	if err := storeScheduledChange(tx, current.ID, slotID, &effectiveOn); err != nil {
		return err
	}
	if err := applyDueChanges(tx, "id", []uuid.UUID{current.ID}); err != nil {
		return err
	}
	kind := "enrolment_slot_changed"
	if slotID == nil {
		kind = "enrolment_cancelled"
	}
	return notifyParents(tx, kind, i18n.Params{"Date": effectiveOn}, current.getSubject())
}

func storeScheduledChange(tx *gorm.DB, enrolmentID uuid.UUID, slotID *uuid.UUID, effectiveOn *calendar.Date) error {
	return tx.Exec(`UPDATE enrolments SET scheduled_slot_id = ?, scheduled_on = ?, changed_at = ? WHERE id = ?`,
		slotID, effectiveOn, tx.NowFunc(), enrolmentID).Error
}

// applyDueChanges carries out the due changes of the enrolments whose idColumn is one of ids.
func applyDueChanges(tx *gorm.DB, idColumn string, ids []uuid.UUID) error {
	isDue := idColumn + ` = ANY(@ids) AND scheduled_on <= @today`
	return tx.Exec(`
		WITH history AS (
			INSERT INTO enrolment_past_slots (enrolment_id, slot_id, replaced_on)
			SELECT id, slot_id, scheduled_on FROM enrolments WHERE scheduled_slot_id IS NOT NULL AND `+isDue+`
		)
		UPDATE enrolments SET
			slot_id = coalesce(scheduled_slot_id, slot_id),
			status = CASE WHEN scheduled_slot_id IS NULL THEN 'cancelled' ELSE status END,
			left_on = CASE WHEN scheduled_slot_id IS NULL THEN scheduled_on END,
			scheduled_slot_id = NULL, scheduled_on = NULL
		WHERE `+isDue, database.Args{"ids": pq.Array(ids), "today": getToday(tx)}).Error
}
