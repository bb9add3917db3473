package apptest

import (
	"cabas/api"
	"cabas/internal/calendar"
)

// EnrolInRunningActivity enrols the fixture's pupil in a new activity that began a month ago.
func (f *Fixture) EnrolInRunningActivity() {
	f.T.Helper()
	today := calendar.DateOf(f.DB.NowFunc())
	activity := Decode[struct{ Slots []struct{ ID api.ID } }](f.Admin.Post("/admin/activities", JSON{
		"schoolId": f.School.ID, "name": "Chess", "monthlyCents": 2000, "changeDeadlineDays": 7,
		"allowSlotChange": true, "allowCancel": true, "startsOn": today.AddDays(-30), "endsOn": today.AddDays(120),
		"slots": []JSON{{"weekdays": []int{1}, "start": "17:00", "end": "18:00", "capacity": 10}},
	}))
	f.Parent.Post("/enrolments", JSON{"pupilId": f.Pupil.ID, "slotId": activity.Slots[0].ID}).RequireSuccess()
}
