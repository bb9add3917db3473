package activity

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

var errSlotFull = apperror.Conflict("slot_full")

// candidate is a slot as seen by a pupil who wants it.
type candidate struct {
	ActivityID           uuid.UUID
	ActivityName         string
	MonthlyCents         int
	StartsOn             calendar.Date
	EndsOn               calendar.Date
	EnrolmentOpensAt     *time.Time
	IsPublished          bool
	IsSameSchool         bool
	IsYearGroupAllowed   bool
	IsEnrolled           bool
	ClashingActivityName *string
	RemainingCapacity    int
	WaitingCount         int
	HasOffer             bool
}

// getCandidate reads a locked slot for a pupil who would hold it from fromDay.
func getCandidate(tx *gorm.DB, pupilID, slotID uuid.UUID, fromDay calendar.Date) (candidate, error) {
	return database.ScanOne[candidate](tx.Raw(`
		SELECT slots.activity_id, slots.remaining_capacity, slots.waiting_count, eligibility.*,
			activities.name AS activity_name, activities.monthly_cents, activities.starts_on, activities.ends_on,
			activities.enrolment_opens_at,
			EXISTS (SELECT FROM published_activities WHERE id = activities.id) AS is_published,
			EXISTS (
				SELECT FROM waiting_list_entries
				WHERE pupil_id = @pupilID AND slot_id = slots.id AND offer_expires_at IS NOT NULL
			) AS has_offer
		FROM slot_occupancy slots
		JOIN activities ON activities.id = slots.activity_id,
		get_slot_eligibility(@pupilID, @slotID, @fromDay) eligibility
		WHERE slots.id = @slotID`, database.Args{"pupilID": pupilID, "slotID": slotID, "fromDay": fromDay}))
}

// checkEligibility refuses a pupil who may not join the slot, capacity aside.
func (c candidate) checkEligibility(actor Actor, now time.Time) error {
	switch {
	case !c.IsPublished || c.EndsOn.Before(calendar.DateOf(now)):
		return apperror.Conflict("activity_unavailable")
	case !c.IsSameSchool:
		return apperror.Invalid("activity_other_school")
	case !c.IsYearGroupAllowed:
		return apperror.Invalid("activity_other_year_group")
	case c.IsEnrolled:
		return apperror.Conflict("already_enrolled")
	}
	if refusal := checkEnrolmentOpen(c.EnrolmentOpensAt, now); refusal != nil && !actor.IsAdmin {
		return refusal
	}
	return c.checkClash()
}

func (c candidate) checkClash() error {
	if c.ClashingActivityName == nil {
		return nil
	}
	return apperror.Conflict("slot_clash").WithParams(i18n.Params{"ActivityName": *c.ClashingActivityName})
}

func checkEnrolmentOpen(opensAt *time.Time, now time.Time) *apperror.Error {
	if opensAt == nil || !now.Before(*opensAt) {
		return nil
	}
	return apperror.Conflict("enrolment_not_open").WithParams(describeInstant(opensAt.In(now.Location())))
}

// describeInstant returns the message parameters Date and Time.
func describeInstant(localInstant time.Time) i18n.Params {
	return i18n.Params{"Date": calendar.DateOf(localInstant), "Time": localInstant.Format("15:04")}
}

// requireCapacity returns errSlotFull unless the slot has a vacancy that the pupil may take.
func requireCapacity(tx *gorm.DB, slot candidate, pupilID, slotID uuid.UUID) error {
	// A vacancy exists beside a waiting list when those waiting were ineligible. One of them may have
	// become eligible since, and must not be overtaken.
	if slot.RemainingCapacity > 0 && slot.WaitingCount > 0 {
		if err := offerVacancies(tx, []uuid.UUID{slotID}); err != nil {
			return err
		}
		var err error
		if slot, err = getCandidate(tx, pupilID, slotID, getToday(tx)); err != nil {
			return err
		}
	}
	if slot.RemainingCapacity <= 0 && !slot.HasOffer {
		return errSlotFull
	}
	return nil
}
