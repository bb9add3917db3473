package activity_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
	"cabas/internal/database"
)

const (
	monday = iota + 1
	tuesday
	wednesday
)

// With the default activity, immediate changes close on 21 September and monthly ones open on 1 October.
const (
	beforeDeadline = "2027-09-10 12:00"
	midOctober     = "2027-10-15 12:00"
	lateOctober    = "2027-10-26 12:00"
	novemberFirst  = "2027-11-01 00:00"
)

type fixture struct{ *apptest.Fixture }

// newFixture starts a server whose clock is at beforeDeadline.
func newFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{apptest.NewFixture(t)}
	f.setLocalTime(beforeDeadline)
	return f
}

func parseLocalTime(t testing.TB, text string) time.Time {
	t.Helper()
	madrid, err := time.LoadLocation("Europe/Madrid")
	require.NoError(t, err)
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, madrid)
	require.NoError(t, err)
	return instant
}

func (f fixture) setLocalTime(text string) { f.SetClock(parseLocalTime(f.T, text)) }

// newSlot returns a slot from 17:00 to 18:00.
func newSlot(weekday, capacity int) api.ActivitySlotInput {
	return api.ActivitySlotInput{Weekdays: []int{weekday}, Start: "17:00", End: "18:00", Capacity: capacity}
}

func (f fixture) newActivityInput(name string, slots ...api.ActivitySlotInput) api.ActivityInput {
	return api.ActivityInput{
		SchoolID: f.School.ID, Name: name, MonthlyCents: 3800, Slots: slots,
		ChangeDeadlineDays: 10, AllowSlotChange: true, AllowCancel: true,
		StartsOn: calendar.NewDate(2027, time.October, 1), EndsOn: calendar.NewDate(2028, time.May, 31),
	}
}

func (f fixture) saveActivity(input api.ActivityInput) api.AdminActivity {
	f.T.Helper()
	return apptest.Decode[api.AdminActivity](f.Admin.Post("/admin/activities", input))
}

func (f fixture) createActivity(name string, slots ...api.ActivitySlotInput) api.AdminActivity {
	f.T.Helper()
	return f.saveActivity(f.newActivityInput(name, slots...))
}

// createSlot adds an activity with one Monday slot.
func (f fixture) createSlot(name string, capacity int) api.ActivitySlot {
	f.T.Helper()
	return f.createActivity(name, newSlot(monday, capacity)).Slots[0]
}

// editActivity saves an activity as edit changes it.
func (f fixture) editActivity(activity api.AdminActivity, edit func(*api.ActivityInput)) apptest.Response {
	input := f.newActivityInput(activity.Name)
	for _, slot := range activity.Slots {
		input.Slots = append(input.Slots, api.ActivitySlotInput{
			ID: &slot.ID, Weekdays: slot.Weekdays, Start: slot.Start, End: slot.End, Capacity: slot.Capacity,
		})
	}
	edit(&input)
	return f.Admin.Put("/admin/activities/"+activity.ID.String(), input)
}

// createPupils adds pupils of the fixture's first parent.
func (f fixture) createPupils(count int) []uuid.UUID {
	pupilIDs, err := database.ScanAll[uuid.UUID](f.DB.Raw(`
		WITH created AS (
			INSERT INTO pupils (school_id, year_group, full_name)
			SELECT ?, ?, 'Pupil ' || number FROM generate_series(1, ?) number RETURNING id
		)
		INSERT INTO pupil_parents (pupil_id, parent_id) SELECT id, ? FROM created RETURNING pupil_id`,
		f.School.ID, apptest.YearGroup, count, f.Parent.ID))
	require.NoError(f.T, err)
	return pupilIDs
}

func (f fixture) getSlot(slot api.ActivitySlot) api.ActivitySlot {
	f.T.Helper()
	for _, found := range apptest.Decode[api.AdminActivity](f.Admin.Get("/admin/activities/" + slot.ActivityID.String())).Slots {
		if found.ID == slot.ID {
			return found
		}
	}
	require.FailNow(f.T, "slot not found", "slot_id=%s", slot.ID)
	return api.ActivitySlot{}
}

func requestEnrolment(family apptest.Family, slot api.ActivitySlot) apptest.Response {
	return family.Parent.Post("/enrolments", api.EnrolmentInput{PupilID: family.Pupil.ID, SlotID: slot.ID})
}

func enrolPupil(family apptest.Family, slot api.ActivitySlot) api.Enrolment {
	return apptest.Decode[api.Enrolment](requestEnrolment(family, slot))
}

func requestSlotChange(family apptest.Family, enrolment api.Enrolment, slot api.ActivitySlot) apptest.Response {
	return family.Parent.Post("/enrolments/"+enrolment.ID.String()+"/slot-change", api.EnrolmentSlotChange{SlotID: slot.ID})
}

func requestCancellation(family apptest.Family, enrolment api.Enrolment) apptest.Response {
	return family.Parent.Post("/enrolments/"+enrolment.ID.String()+"/cancellation", nil)
}

func requestWithdrawal(family apptest.Family, enrolment api.Enrolment) apptest.Response {
	return family.Parent.Delete("/enrolments/" + enrolment.ID.String() + "/scheduled-change")
}

func requestWaitingList(family apptest.Family, slot api.ActivitySlot) apptest.Response {
	return family.Parent.Post("/waiting-list", api.WaitingListInput{PupilID: family.Pupil.ID, SlotID: slot.ID})
}

// addWaitingFamily puts a new family's pupil on the slot's waiting list.
func (f fixture) addWaitingFamily(pupilName string, slot api.ActivitySlot) apptest.Family {
	family := f.CreateFamily(pupilName)
	requestWaitingList(family, slot).RequireSuccess()
	return family
}

func listEnrolments(family apptest.Family) []api.Enrolment {
	return apptest.DecodeItems[api.Enrolment](family.Parent.Get("/enrolments"))
}

func listEntries(family apptest.Family) []api.WaitingListEntry {
	return apptest.DecodeItems[api.WaitingListEntry](family.Parent.Get("/waiting-list"))
}

func hasOffer(family apptest.Family) bool {
	entries := listEntries(family)
	return len(entries) > 0 && entries[0].OfferExpiresAt != nil
}

func listActivities(family apptest.Family) []api.ActivityListing {
	return apptest.DecodeItems[api.ActivityListing](family.Parent.Get("/activities?pupilId=" + family.Pupil.ID.String()))
}
