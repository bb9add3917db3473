package people_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
)

const activeEnrolments = "enrolments WHERE status = 'active'"

func enrolPupil(f *apptest.Fixture) {
	today := calendar.DateOf(f.DB.NowFunc())
	activity := apptest.Decode[api.AdminActivity](f.Admin.Post("/admin/activities", api.ActivityInput{
		SchoolID: f.School.ID, Name: "Chess", StartsOn: today.AddDays(20), EndsOn: today.AddDays(120),
		YearGroups: []string{apptest.YearGroup},
		Slots:      []api.ActivitySlotInput{{Weekdays: []int{1}, Start: "17:00", End: "18:00", Capacity: 10}},
	}))
	f.Parent.Post("/enrolments", apptest.JSON{"pupilId": f.Pupil.ID, "slotId": activity.Slots[0].ID}).RequireSuccess()
}

func TestLeavingEndsEnrolments(t *testing.T) {
	f := apptest.NewFixture(t)
	enrolPupil(f)

	f.Admin.Put(getPupilPath(f)+"/departure", nil).RequireSuccess()

	assert.Zero(t, f.CountRows(activeEnrolments))
}

func TestChangeOfSchoolEndsEnrolments(t *testing.T) {
	f := apptest.NewFixture(t)
	enrolPupil(f)

	change := api.PupilChange{FullName: "Lucía", SchoolID: f.CreateSchool("La Ribera").ID, YearGroup: apptest.YearGroup}
	f.Admin.Put(getPupilPath(f), change).RequireSuccess()

	assert.Zero(t, f.CountRows(activeEnrolments))
}

func TestChangeOfNameKeepsEnrolments(t *testing.T) {
	f := apptest.NewFixture(t)
	enrolPupil(f)

	change := api.PupilChange{FullName: "Lucía", SchoolID: f.School.ID, YearGroup: apptest.YearGroup}
	f.Admin.Put(getPupilPath(f), change).RequireSuccess()

	assert.Equal(t, 1, f.CountRows(activeEnrolments))
}

func TestRenameYearGroupReachesActivities(t *testing.T) {
	f := apptest.NewFixture(t)
	enrolPupil(f)

	f.Admin.Patch("/admin/year-groups?name=Primary+4", api.YearGroup{Name: "4º Primaria"}).RequireSuccess()

	assert.Equal(t, 1, f.CountRows(`activities WHERE year_groups = ARRAY['4º Primaria']`))
}
