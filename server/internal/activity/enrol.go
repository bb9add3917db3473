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

// Enrol puts a pupil in a slot at today's price, using the pupil's offer if there is one. The pupil leaves
// the activity's waiting lists.
func Enrol(db *gorm.DB, actor Actor, input api.EnrolmentInput, language i18n.Language) (api.Enrolment, error) {
	enrolmentID := uuid.New()
	if err := db.Transaction(func(tx *gorm.DB) error { return enrolPupil(tx, actor, enrolmentID, input) }); err != nil {
		return api.Enrolment{}, err
	}
	return describeEnrolment(db, enrolmentID, language)
}

func enrolPupil(tx *gorm.DB, actor Actor, enrolmentID uuid.UUID, input api.EnrolmentInput) error {
	today := getToday(tx)
	args := database.Args{"pupilID": input.PupilID, "slotID": input.SlotID}
	pupilName, err := lockPupil(tx, actor, input.PupilID)
	if err != nil {
		return err
	}
	// The activity's other slots stay unlocked unless the pupil waits for them, so a rush runs in parallel.
	lock, err := lockSlots(tx, `
		SELECT CAST(@slotID AS uuid)
		UNION ALL
		SELECT entries.slot_id FROM waiting_list_entries entries JOIN activity_slots ON activity_slots.id = entries.slot_id
		WHERE entries.pupil_id = @pupilID AND activity_id = (SELECT activity_id FROM activity_slots WHERE id = @slotID)`, args)
	if err != nil {
		return err
	}
	slot, err := getCandidate(tx, input.PupilID, input.SlotID, today)
	if err != nil {
		return err
	}
	if err := slot.checkEligibility(actor, tx.NowFunc()); err != nil {
		return err
	}
	if input.ExpectedMonthlyCents != nil && *input.ExpectedMonthlyCents != slot.MonthlyCents {
		return apperror.Conflict("activity_price_changed").WithParams(i18n.Params{"Cents": slot.MonthlyCents})
	}
	if err := requireCapacity(tx, slot, input.PupilID, input.SlotID); err != nil {
		return err
	}

	err = tx.Exec(`
		WITH left_lists AS (DELETE FROM waiting_list_entries WHERE pupil_id = ? AND slot_id = ANY(?))
		INSERT INTO enrolments (id, pupil_id, activity_id, slot_id, monthly_cents, joined_on, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)`,
		input.PupilID, pq.Array(lock.slotIDs),
		enrolmentID, input.PupilID, slot.ActivityID, input.SlotID, slot.MonthlyCents, today, tx.NowFunc()).Error
	if err != nil {
		return err
	}
	params := i18n.Params{"Cents": slot.MonthlyCents, "Date": calendar.Latest(today, slot.StartsOn)}
	if err := notifyParents(tx, "enrolled", params, subject{input.PupilID, pupilName, slot.ActivityName}); err != nil {
		return err
	}
	// Only an offer for another slot can have been given up.
	if len(lock.slotIDs) > 1 {
		return lock.releaseVacancies(tx)
	}
	return publishCapacity(tx, lock.schoolIDs...)
}
