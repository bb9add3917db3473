package activity_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/activity"
	"cabas/internal/calendar"
	"cabas/internal/database"
)

func (f fixture) removePupil(enrolment api.Enrolment, atMonthEnd bool) {
	f.Admin.Post("/admin/enrolments/"+enrolment.ID.String()+"/cancellation", api.EnrolmentRemoval{AtMonthEnd: atMonthEnd}).
		RequireSuccess()
}

func TestInvalidActivityNamesItsField(t *testing.T) {
	f := newFixture(t)
	for expectedField, edit := range map[string]func(*api.ActivityInput){
		"schoolId":    func(input *api.ActivityInput) { input.SchoolID = uuid.New() },
		"startsOn":    func(input *api.ActivityInput) { input.StartsOn = calendar.NewDate(27, time.October, 1) },
		"endsOn":      func(input *api.ActivityInput) { input.EndsOn = input.StartsOn.AddDays(-1) },
		"yearGroups":  func(input *api.ActivityInput) { input.YearGroups = []string{"Primary 9"} },
		"slots.0.end": func(input *api.ActivityInput) { input.Slots[0].End = input.Slots[0].Start },
		"slots.0.id":  func(input *api.ActivityInput) { input.Slots[0].ID = new(uuid.New()) },
	} {
		input := f.newActivityInput("Robotics", newSlot(monday, 10))
		edit(&input)

		refusal := f.Admin.Post("/admin/activities", input).RequireError(http.StatusUnprocessableEntity, "invalid_input")

		assert.Contains(t, refusal.Fields, expectedField)
	}
	assert.Zero(t, f.CountRows("activities"))
}

func TestFalseAndZeroSurviveAnEdit(t *testing.T) {
	f := newFixture(t)

	edited := apptest.Decode[api.AdminActivity](f.editActivity(f.createActivity("Robotics", newSlot(monday, 10)),
		func(input *api.ActivityInput) { input.AllowCancel, input.MonthlyCents = false, 0 }))

	assert.False(t, edited.AllowCancel)
	assert.Zero(t, edited.MonthlyCents)
}

func TestCapacityCannotGoBelowEnrolments(t *testing.T) {
	f := newFixture(t)
	robotics := f.createActivity("Robotics", newSlot(monday, 10))
	enrolPupil(f.Family, robotics.Slots[0])
	enrolPupil(f.CreateFamily("Hugo"), robotics.Slots[0])

	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots[0].Capacity = 1 }).
		RequireError(http.StatusConflict, "capacity_below_enrolments")
	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots[0].Capacity = 2 }).RequireSuccess()
}

func TestAddedCapacityGoesToTheWaitingList(t *testing.T) {
	f := newFixture(t)
	robotics := f.createActivity("Robotics", newSlot(monday, 1))
	enrolPupil(f.Family, robotics.Slots[0])
	waiting := f.addWaitingFamily("Ana", robotics.Slots[0])

	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots[0].Capacity = 2 }).RequireSuccess()

	assert.True(t, hasOffer(waiting))
}

func TestOnlyAnEmptySlotCanBeRemoved(t *testing.T) {
	f := newFixture(t)
	robotics := f.createActivity("Robotics", newSlot(monday, 5), newSlot(tuesday, 5))
	enrolPupil(f.Family, robotics.Slots[0])

	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots = input.Slots[1:] }).
		RequireError(http.StatusConflict, "slot_in_use")
	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots = input.Slots[:1] }).RequireSuccess()

	assert.Len(t, listActivities(f.Family)[0].Slots, 1)
}

func TestNewTimesCannotCreateAnOverlap(t *testing.T) {
	f := newFixture(t)
	robotics := f.createActivity("Robotics", newSlot(tuesday, 5))
	enrolPupil(f.Family, robotics.Slots[0])
	enrolPupil(f.Family, f.createSlot("Choir", 5))

	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots[0].Weekdays = []int{monday} }).
		RequireError(http.StatusConflict, "schedule_clash")
}

func TestNewTimesAreMailedToEnrolledFamilies(t *testing.T) {
	f := newFixture(t)
	robotics := f.createActivity("Robotics", newSlot(monday, 5))
	enrolPupil(f.Family, robotics.Slots[0])
	f.WaitForJobs()

	f.editActivity(robotics, func(input *api.ActivityInput) { input.Slots[0].End = "18:30" }).RequireSuccess()

	assert.Equal(t, "The Robotics timetable has changed", f.GetLastMail(f.Parent.Email).Subject)
}

func TestArchivingEndsEnrolmentsAndWaitingLists(t *testing.T) {
	f := newFixture(t)
	slot, _ := f.fillSlot()
	waiting := f.addWaitingFamily("Ana", slot)

	f.Admin.Put("/admin/activities/"+slot.ActivityID.String()+"/archival", nil).RequireSuccess()

	assert.Empty(t, listActivities(f.Family))
	assert.Empty(t, listEnrolments(f.Family))
	assert.Empty(t, listEntries(waiting))
	assert.Len(t, apptest.DecodeItems[api.AdminActivity](f.Admin.Get("/admin/activities?status=archived&search=robó")), 1)
}

func TestAdministratorEnrolsBeforeEnrolmentOpens(t *testing.T) {
	f := newFixture(t)
	input := f.newActivityInput("Robotics", newSlot(monday, 10))
	input.EnrolmentOpensAt = new(parseLocalTime(t, midOctober))

	f.Admin.Post("/admin/enrolments", api.EnrolmentInput{PupilID: f.Pupil.ID, SlotID: f.saveActivity(input).Slots[0].ID}).
		RequireSuccess()

	assert.Len(t, listEnrolments(f.Family), 1)
}

func TestAdministratorRemovesAPupilOutsideTheDeadline(t *testing.T) {
	f := newFixture(t)
	_, enrolment := f.fillSlot()
	f.setLocalTime(lateOctober)

	f.removePupil(enrolment, true)
	assert.Equal(t, new(calendar.NewDate(2027, time.November, 1)), listEnrolments(f.Family)[0].ScheduledOn)

	f.removePupil(enrolment, false)
	assert.Empty(t, listEnrolments(f.Family))
}

func TestParentCannotWithdrawAnAdministratorsRemoval(t *testing.T) {
	f := newFixture(t)
	_, enrolment := f.fillSlot()
	f.setLocalTime(midOctober)

	f.removePupil(enrolment, true)

	assert.False(t, listEnrolments(f.Family)[0].CanWithdraw)
	requestWithdrawal(f.Family, enrolment).RequireError(http.StatusConflict, "removed_by_school")
}

func TestLeavingPassesThePupilsVacanciesOn(t *testing.T) {
	f := newFixture(t)
	slot, _ := f.fillSlot()
	leaver, remaining := f.addWaitingFamily("Ana", slot), f.addWaitingFamily("Bea", slot)

	require.NoError(t, f.DB.Transaction(func(tx *gorm.DB) error {
		return activity.EndPupilEnrolments(tx, []uuid.UUID{f.Pupil.ID, leaver.Pupil.ID})
	}))

	assert.Empty(t, listEnrolments(f.Family))
	assert.Empty(t, listEntries(leaver))
	assert.True(t, hasOffer(remaining))
}

// copyToDraftYear returns the number of activities copied into the year after the current one.
func (f fixture) copyToDraftYear() int {
	startYear, err := database.ScanOne[int](f.DB.Raw(`SELECT start_year FROM current_school_year`))
	require.NoError(f.T, err)
	f.Exec(`INSERT INTO school_years VALUES (?, 'draft') ON CONFLICT DO NOTHING`, startYear+1)
	copiedCount, err := activity.CopyToSchoolYear(f.DB, startYear, startYear+1)
	require.NoError(f.T, err)
	return copiedCount
}

func TestCopyMovesDatesAYearOnOnce(t *testing.T) {
	f := newFixture(t)
	input := f.newActivityInput("Robotics", newSlot(monday, 10))
	input.EnrolmentOpensAt = new(parseLocalTime(t, "2027-09-01 09:00"))
	f.saveActivity(input)

	assert.Equal(t, []int{1, 0}, []int{f.copyToDraftYear(), f.copyToDraftYear()})

	drafts := apptest.DecodeItems[api.AdminActivity](f.Admin.Get("/admin/activities?status=draft"))
	require.Len(t, drafts, 1)
	assert.Equal(t, "2028-10-01", drafts[0].StartsOn.String())
	assert.True(t, parseLocalTime(t, "2028-09-01 09:00").Equal(*drafts[0].EnrolmentOpensAt))
	assert.Equal(t, 10, drafts[0].Slots[0].RemainingCapacity)
}

func TestDraftActivitiesAreHiddenFromParents(t *testing.T) {
	f := newFixture(t)
	f.createSlot("Robotics", 10)
	f.copyToDraftYear()
	draft := apptest.DecodeItems[api.AdminActivity](f.Admin.Get("/admin/activities?status=draft"))[0]

	assert.Len(t, listActivities(f.Family), 1)
	requestEnrolment(f.Family, draft.Slots[0]).RequireError(http.StatusConflict, "activity_unavailable")
}
