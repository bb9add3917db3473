package activity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
)

func TestEnrolmentIsSharedWithAndMailedToBothParents(t *testing.T) {
	f := newFixture(t)

	enrolment := enrolPupil(f.Family, f.createSlot("Robotics", 10))

	assert.Equal(t, []api.Enrolment{enrolment}, apptest.DecodeItems[api.Enrolment](f.OtherParent.Get("/enrolments")))
	for _, parent := range []*apptest.Parent{f.Parent, f.OtherParent} {
		assert.Contains(t, f.GetLastMail(parent.Email).Text, "€38.00 a month from October")
	}
}

func TestFullSlotAnswersNoPlacesLeft(t *testing.T) {
	f := newFixture(t)
	slot := f.createSlot("Robotics", 1)
	enrolPupil(f.CreateFamily("Hugo"), slot)

	refusal := requestEnrolment(f.Family, slot).RequireError(http.StatusConflict, "slot_full")

	assert.Equal(t, "No places left", refusal.Message)
	assert.Empty(t, listEnrolments(f.Family))
}

func TestOverlapNeedsASharedWeekdayTimeAndDate(t *testing.T) {
	for name, testCase := range map[string]struct {
		edit           func(*api.ActivityInput)
		expectedStatus int
	}{
		"one shared minute":  {func(input *api.ActivityInput) { input.Slots[0].Start, input.Slots[0].End = "17:59", "19:00" }, 409},
		"one shared weekday": {func(input *api.ActivityInput) { input.Slots[0].Weekdays = []int{wednesday, monday} }, 409},
		"one shared date":    {func(input *api.ActivityInput) { input.StartsOn = input.EndsOn }, 409},
		"back to back":       {func(input *api.ActivityInput) { input.Slots[0].Start, input.Slots[0].End = "18:00", "19:00" }, 201},
		"another weekday":    {func(input *api.ActivityInput) { input.Slots[0].Weekdays = []int{tuesday} }, 201},
		"later dates": {func(input *api.ActivityInput) {
			input.StartsOn, input.EndsOn = input.EndsOn.AddDays(1), input.EndsOn.AddDays(30)
		}, 201},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			enrolPupil(f.Family, f.createSlot("Robotics", 10))
			input := f.newActivityInput("Choir", newSlot(monday, 10))
			testCase.edit(&input)

			assert.Equal(t, testCase.expectedStatus, requestEnrolment(f.Family, f.saveActivity(input).Slots[0]).Status)
		})
	}
}

func TestPupilHoldsOneSlotOfAnActivity(t *testing.T) {
	f := newFixture(t)
	slots := f.createActivity("Robotics", newSlot(monday, 10), newSlot(tuesday, 10)).Slots
	enrolPupil(f.Family, slots[0])

	requestEnrolment(f.Family, slots[1]).RequireError(http.StatusConflict, "already_enrolled")
}

func TestEnrolmentRefusesAnActivityThatIsNotForThePupil(t *testing.T) {
	f := newFixture(t)
	for expectedCode, edit := range map[string]func(*api.ActivityInput){
		"activity_other_school":     func(input *api.ActivityInput) { input.SchoolID = f.CreateSchool("La Ribera").ID },
		"activity_other_year_group": func(input *api.ActivityInput) { input.YearGroups = []string{"ESO 1"} },
	} {
		input := f.newActivityInput("Robotics", newSlot(monday, 10))
		edit(&input)

		requestEnrolment(f.Family, f.saveActivity(input).Slots[0]).RequireError(http.StatusUnprocessableEntity, expectedCode)
	}
	assert.Empty(t, listActivities(f.Family))
	assert.Len(t, apptest.DecodeItems[api.ActivityListing](f.Parent.Get("/activities")), 2)
}

func TestEnrolmentWaitsForTheOpeningTime(t *testing.T) {
	f := newFixture(t)
	input := f.newActivityInput("Robotics", newSlot(monday, 10))
	input.EnrolmentOpensAt = new(parseLocalTime(t, "2027-09-12 09:00"))
	slot := f.saveActivity(input).Slots[0]

	requestEnrolment(f.Family, slot).RequireError(http.StatusConflict, "enrolment_not_open")
	assert.Equal(t, new("Enrolment opens on 12 September at 09:00."), listActivities(f.Family)[0].EnrolDisabledReason)

	f.setLocalTime("2027-09-12 09:00")
	requestEnrolment(f.Family, slot).RequireSuccess()
}

func TestEnrolmentRefusesAPriceThatChanged(t *testing.T) {
	f := newFixture(t)
	input := api.EnrolmentInput{PupilID: f.Pupil.ID, SlotID: f.createSlot("Robotics", 10).ID, ExpectedMonthlyCents: new(3000)}

	f.Parent.Post("/enrolments", input).RequireError(http.StatusConflict, "activity_price_changed")
}

func TestEndedActivityIsNeitherListedNorJoinable(t *testing.T) {
	f := newFixture(t)
	slot := f.createSlot("Robotics", 10)
	enrolPupil(f.Family, slot)

	f.setLocalTime("2028-06-01 00:00")

	assert.Empty(t, listActivities(f.Family))
	assert.Empty(t, listEnrolments(f.Family))
	requestEnrolment(f.CreateFamily("Hugo"), slot).RequireError(http.StatusConflict, "activity_unavailable")
}

func TestListingShowsCapacityClashesAndTerms(t *testing.T) {
	f := newFixture(t)
	enrolPupil(f.Family, f.createSlot("Robotics", 10))
	f.createSlot("Choir", 5)

	listings := listActivities(f.Family)

	require.Len(t, listings, 2)
	choir, robotics := listings[0], listings[1]
	assert.Equal(t, new("Robotics"), choir.Slots[0].ClashingActivityName)
	assert.Equal(t, new(calendar.NewDate(2027, time.September, 21)), choir.Terms.ChangeDeadline)
	assert.True(t, robotics.Slots[0].IsHeldByPupil)
	assert.Equal(t, 9, robotics.Slots[0].RemainingCapacity)
}

func TestListingContinuesAfterItsCursor(t *testing.T) {
	f := newFixture(t)
	first, second := f.createSlot("Choir", 5), f.createSlot("Robotics", 5)

	listings := apptest.DecodeItems[api.ActivityListing](f.Parent.Get("/activities?cursor=" + first.ActivityID.String()))

	require.Len(t, listings, 1)
	assert.Equal(t, second.ActivityID, listings[0].ID)
}

func TestSlotTimeSurvivesTheClockChange(t *testing.T) {
	f := newFixture(t)
	enrolPupil(f.Family, f.createSlot("Robotics", 10))

	for _, mondayNoon := range []string{"2027-10-25 12:00", "2027-11-01 12:00"} {
		f.setLocalTime(mondayNoon)
		assert.Equal(t, "17:00", listEnrolments(f.Family)[0].Slot.Start)
	}
}

func TestAnotherFamilysRecordsAreNotFound(t *testing.T) {
	f := newFixture(t)
	slots := f.createActivity("Robotics", newSlot(monday, 1), newSlot(tuesday, 1)).Slots
	enrolment := enrolPupil(f.Family, slots[0])
	entry := listEntries(f.addWaitingFamily("Hugo", slots[0]))[0]
	stranger := f.CreateFamily("Carla")
	stranger.Pupil = f.Pupil

	for _, response := range []apptest.Response{
		stranger.Parent.Get("/activities?pupilId=" + f.Pupil.ID.String()),
		stranger.Parent.Get("/enrolments/" + enrolment.ID.String() + "/slots"),
		stranger.Parent.Delete("/waiting-list/" + entry.ID.String()),
		requestEnrolment(stranger, slots[1]),
		requestWaitingList(stranger, slots[0]),
		requestSlotChange(stranger, enrolment, slots[1]),
		requestCancellation(stranger, enrolment),
		requestWithdrawal(stranger, enrolment),
		requestEnrolment(f.Family, api.ActivitySlot{ID: uuid.New()}),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
	assert.Empty(t, listEnrolments(stranger))
	assert.Empty(t, listEntries(stranger))
}
