package activity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cabas/api"
)

// fillSlot returns a Monday slot whose whole capacity the fixture's pupil holds.
func (f fixture) fillSlot() (api.ActivitySlot, api.Enrolment) {
	slot := f.createSlot("Robotics", 1)
	return slot, enrolPupil(f.Family, slot)
}

func TestOnlyAFullSlotHasAWaitingList(t *testing.T) {
	f := newFixture(t)

	requestWaitingList(f.Family, f.createSlot("Robotics", 1)).RequireError(http.StatusConflict, "slot_not_full")
}

func TestPupilJoinsAWaitingListOnce(t *testing.T) {
	f := newFixture(t)
	slot, _ := f.fillSlot()

	requestWaitingList(f.addWaitingFamily("Ana", slot), slot).RequireError(http.StatusConflict, "already_waiting")
}

func TestPositionAdvancesWhenAnEarlierPupilLeaves(t *testing.T) {
	f := newFixture(t)
	slot, _ := f.fillSlot()
	first, second := f.addWaitingFamily("Ana", slot), f.addWaitingFamily("Bea", slot)
	assert.Equal(t, 2, listEntries(second)[0].Position)

	first.Parent.Delete("/waiting-list/" + listEntries(first)[0].ID.String()).RequireSuccess()

	assert.Equal(t, 1, listEntries(second)[0].Position)
}

func TestVacancySkipsAPupilWhoNowHasAClash(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	first, second, third := f.addWaitingFamily("Ana", slot), f.addWaitingFamily("Bea", slot), f.addWaitingFamily("Cris", slot)
	enrolPupil(first, f.createSlot("Choir", 5))

	requestCancellation(f.Family, enrolment).RequireSuccess()

	assert.Equal(t, []bool{false, true, false}, []bool{hasOffer(first), hasOffer(second), hasOffer(third)})
}

func TestOfferIsMailedWithItsExpiry(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	waiting := f.addWaitingFamily("Ana", slot)

	requestCancellation(f.Family, enrolment).RequireSuccess()

	assert.Contains(t, f.GetLastMail(waiting.OtherParent.Email).Text, "held until 12 September at 12:0")
}

func TestOfferHoldsTheVacancyForItsPupil(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	waiting := f.addWaitingFamily("Ana", slot)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	requestEnrolment(f.Family, slot).RequireError(http.StatusConflict, "slot_full")
	enrolPupil(waiting, slot)

	assert.Empty(t, listEntries(waiting))
	assert.Zero(t, f.getSlot(slot).RemainingCapacity)
}

func TestDeclinedOfferPassesToTheNextPupil(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	first, second := f.addWaitingFamily("Ana", slot), f.addWaitingFamily("Bea", slot)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	first.Parent.Delete("/waiting-list/" + listEntries(first)[0].ID.String()).RequireSuccess()

	assert.True(t, hasOffer(second))
}

func TestOfferPassesOnAfter48Hours(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	first, second := f.addWaitingFamily("Ana", slot), f.addWaitingFamily("Bea", slot)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	f.AdvanceClock(48*time.Hour - 5*time.Minute)
	assert.True(t, hasOffer(first))

	f.AdvanceClock(5 * time.Minute)
	assert.Empty(t, listEntries(first))
	assert.True(t, hasOffer(second))
}

func TestScheduledCancellationIsOfferedOnTheFirst(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	waiting := f.addWaitingFamily("Ana", slot)
	f.setLocalTime(midOctober)
	requestCancellation(f.Family, enrolment).RequireSuccess()
	assert.False(t, hasOffer(waiting))

	f.setLocalTime(novemberFirst)

	assert.True(t, hasOffer(waiting))
}

func TestPupilWhoBecomesEligibleIsNotOvertaken(t *testing.T) {
	f := newFixture(t)
	slot, enrolment := f.fillSlot()
	waiting := f.addWaitingFamily("Ana", slot)
	clashing := enrolPupil(waiting, f.createSlot("Choir", 5))
	requestCancellation(f.Family, enrolment).RequireSuccess()
	requestCancellation(waiting, clashing).RequireSuccess()

	requestEnrolment(f.Family, slot).RequireError(http.StatusConflict, "slot_full")

	f.AdvanceClock(time.Minute)
	assert.True(t, hasOffer(waiting))
}

func TestEnrollingInAnotherSlotPassesTheOfferOn(t *testing.T) {
	f := newFixture(t)
	enrolment, mondaySlot, tuesdaySlot := f.enrolWithAlternative()
	first, second := f.addWaitingFamily("Ana", mondaySlot), f.addWaitingFamily("Bea", mondaySlot)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	enrolPupil(first, tuesdaySlot)

	assert.True(t, hasOffer(second))
}
