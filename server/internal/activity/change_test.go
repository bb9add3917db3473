package activity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
)

// enrolWithAlternative enrols the fixture's pupil on Monday, in an activity that also runs on Tuesday.
// Each slot has a capacity of 1.
func (f fixture) enrolWithAlternative() (enrolment api.Enrolment, mondaySlot, tuesdaySlot api.ActivitySlot) {
	slots := f.createActivity("Robotics", newSlot(monday, 1), newSlot(tuesday, 1)).Slots
	return enrolPupil(f.Family, slots[0]), slots[0], slots[1]
}

func TestSlotChangeBeforeTheDeadlineIsImmediate(t *testing.T) {
	f := newFixture(t)
	enrolment, mondaySlot, tuesdaySlot := f.enrolWithAlternative()

	changed := apptest.Decode[api.Enrolment](requestSlotChange(f.Family, enrolment, tuesdaySlot))

	assert.Equal(t, tuesdaySlot.ID, changed.SlotID)
	assert.Equal(t, 1, f.getSlot(mondaySlot).RemainingCapacity)
}

func TestCancellationBeforeTheDeadlineIsImmediate(t *testing.T) {
	f := newFixture(t)
	enrolment, mondaySlot, _ := f.enrolWithAlternative()

	cancelled := apptest.Decode[api.Enrolment](requestCancellation(f.Family, enrolment))

	assert.Equal(t, api.EnrolmentStatusCancelled, cancelled.Status)
	assert.Equal(t, 1, f.getSlot(mondaySlot).RemainingCapacity)
}

func TestScheduledSlotChangeHoldsBothSlotsUntilTheFirst(t *testing.T) {
	f := newFixture(t)
	enrolment, mondaySlot, tuesdaySlot := f.enrolWithAlternative()
	f.setLocalTime(midOctober)

	changed := apptest.Decode[api.Enrolment](requestSlotChange(f.Family, enrolment, tuesdaySlot))
	assert.Equal(t, new(calendar.NewDate(2027, time.November, 1)), changed.ScheduledOn)

	f.setLocalTime("2027-10-31 23:50")
	assert.Equal(t, mondaySlot.ID, listEnrolments(f.Family)[0].SlotID)
	assert.Zero(t, f.getSlot(mondaySlot).RemainingCapacity+f.getSlot(tuesdaySlot).RemainingCapacity)

	f.setLocalTime(novemberFirst)
	assert.Equal(t, tuesdaySlot.ID, listEnrolments(f.Family)[0].SlotID)
	assert.Equal(t, 1, f.getSlot(mondaySlot).RemainingCapacity)
}

func TestRefusedSlotChangeChangesNothing(t *testing.T) {
	f := newFixture(t)
	slots := f.createActivity("Robotics", newSlot(monday, 1), newSlot(tuesday, 1), newSlot(wednesday, 1)).Slots
	enrolment := enrolPupil(f.Family, slots[0])
	enrolPupil(f.CreateFamily("Hugo"), slots[1])
	otherActivitySlot := f.createActivity("Swimming", newSlot(wednesday, 5)).Slots[0]
	enrolPupil(f.Family, otherActivitySlot)

	requestSlotChange(f.Family, enrolment, slots[1]).RequireError(http.StatusConflict, "slot_full")
	requestSlotChange(f.Family, enrolment, slots[2]).RequireError(http.StatusConflict, "slot_clash")
	requestSlotChange(f.Family, enrolment, otherActivitySlot).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Equal(t, enrolment, listEnrolments(f.Family)[0])
}

func TestCancellationOnThe26thIsDisabledWithItsReason(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()
	f.setLocalTime(lateOctober)

	listed := listEnrolments(f.Family)[0]
	refusal := requestCancellation(f.Family, enrolment).RequireError(http.StatusConflict, "monthly_changes_closed")

	assert.False(t, listed.CanCancel)
	assert.Equal(t, &refusal.Message, listed.CancelDisabledReason)
}

func TestChangeRuleUsesTheGroupsTimeZone(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()

	f.SetClock(time.Date(2027, time.October, 24, 22, 30, 0, 0, time.UTC))

	requestCancellation(f.Family, enrolment).RequireError(http.StatusConflict, "monthly_changes_closed")
}

func TestEnrolmentHasAtMostOneScheduledChange(t *testing.T) {
	f := newFixture(t)
	enrolment, _, tuesdaySlot := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	requestSlotChange(f.Family, enrolment, tuesdaySlot).RequireError(http.StatusConflict, "change_already_scheduled")
}

func TestWithdrawalOnThe24thReleasesTheReservedSlot(t *testing.T) {
	f := newFixture(t)
	enrolment, _, tuesdaySlot := f.enrolWithAlternative()
	f.setLocalTime("2027-10-24 23:50")
	requestSlotChange(f.Family, enrolment, tuesdaySlot).RequireSuccess()

	assert.Nil(t, apptest.Decode[api.Enrolment](requestWithdrawal(f.Family, enrolment)).ScheduledOn)
	assert.Equal(t, 1, f.getSlot(tuesdaySlot).RemainingCapacity)
}

func TestWithdrawalClosesOnThe25th(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	f.setLocalTime("2027-10-25 00:00")

	requestWithdrawal(f.Family, enrolment).RequireError(http.StatusConflict, "withdrawal_closed")
}

func TestWithdrawalCannotCreateAnOverlap(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	requestCancellation(f.Family, enrolment).RequireSuccess()
	fromNovember := f.newActivityInput("Choir", newSlot(monday, 5))
	fromNovember.StartsOn = calendar.NewDate(2027, time.November, 1)
	enrolPupil(f.Family, f.saveActivity(fromNovember).Slots[0])

	requestWithdrawal(f.Family, enrolment).RequireError(http.StatusConflict, "slot_clash")
}

func TestReservedSlotCountsAsAClash(t *testing.T) {
	f := newFixture(t)
	enrolment, _, tuesdaySlot := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	requestSlotChange(f.Family, enrolment, tuesdaySlot).RequireSuccess()

	requestEnrolment(f.Family, f.createActivity("Choir", newSlot(tuesday, 5)).Slots[0]).
		RequireError(http.StatusConflict, "slot_clash")
}

func TestSlotThatIsFreeByNextMonthIsOfferedWithoutAClash(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()
	tuesdayChoir := enrolPupil(f.Family, f.createActivity("Choir", newSlot(tuesday, 5)).Slots[0])
	f.setLocalTime(midOctober)
	requestCancellation(f.Family, tuesdayChoir).RequireSuccess()

	slots := apptest.DecodeItems[api.ActivitySlot](f.Parent.Get("/enrolments/" + enrolment.ID.String() + "/slots"))

	assert.Nil(t, slots[1].ClashingActivityName)
	requestSlotChange(f.Family, enrolment, slots[1]).RequireSuccess()
}
