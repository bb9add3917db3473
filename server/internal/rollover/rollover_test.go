package rollover_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func getPreview(f *apptest.Fixture) api.Rollover {
	return apptest.Decode[api.Rollover](f.Admin.Get("/admin/rollover"))
}

// prepareNextYear returns the body that names the prepared year.
func prepareNextYear(f *apptest.Fixture) api.RolloverStep {
	step := api.RolloverStep{SchoolYear: getPreview(f).NextYear}
	f.Admin.Post("/admin/rollover/preparation", step).RequireSuccess()
	return step
}

func startYear(f *apptest.Fixture, step api.RolloverStep) {
	f.Admin.Post("/admin/rollover/start", step).RequireSuccess()
}

func setDecision(f *apptest.Fixture, pupil api.Pupil, decision string) apptest.Response {
	return f.Admin.Put("/admin/rollover/pupils/"+pupil.ID.String()+"/decision", apptest.JSON{"decision": decision})
}

func listPupils(family apptest.Family) []api.PupilSummary {
	return apptest.DecodeItems[api.PupilSummary](family.Parent.Get("/pupils"))
}

func TestRolloverRunTwiceHandlesEachPupilOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	repeater, leaver := f.CreateFamily("Hugo Romero"), f.CreateFamily("Sofía Ortega")
	step := prepareNextYear(f)
	setDecision(f, repeater.Pupil, "repeat").RequireSuccess()
	setDecision(f, leaver.Pupil, "leave").RequireSuccess()

	for range 2 {
		f.Admin.Post("/admin/rollover/preparation", step).RequireSuccess()
		startYear(f, step)
	}

	assert.Equal(t, "Primary 5", listPupils(f.Family)[0].YearGroup)
	assert.Equal(t, "Primary 4", listPupils(repeater)[0].YearGroup)
	assert.Empty(t, listPupils(leaver))
	assert.Equal(t, step.SchoolYear, getPreview(f).CurrentYear)
	assert.False(t, getPreview(f).IsPrepared)
}

func TestConcurrentStartsPromoteOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	step := prepareNextYear(f)

	apptest.RunConcurrently(4, func(int) apptest.Response { return f.Admin.Post("/admin/rollover/start", step).RequireSuccess() })

	assert.Equal(t, "Primary 5", listPupils(f.Family)[0].YearGroup)
}

func TestRepeatedPrepareKeepsEditsToTheDraft(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Mathematics 4", 0)
	step := prepareNextYear(f)
	require.Equal(t, 1, getPreview(f).BookListCount)
	f.Exec(`DELETE FROM book_list_entries WHERE school_year = ?`, step.SchoolYear)

	prepareNextYear(f)

	assert.Zero(t, getPreview(f).BookListCount)
}

func TestParentsDoNotSeeTheDraftYear(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Mathematics 4", 0)
	before := listPupils(f.Family)

	prepareNextYear(f)

	assert.Equal(t, before, listPupils(f.Family))
}

func TestLastYearsPurchaseDoesNotSatisfyARepeatersList(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))
	step := prepareNextYear(f)
	setDecision(f, f.Pupil, "repeat").RequireSuccess()

	startYear(f, step)

	assert.Equal(t, 1, listPupils(f.Family)[0].OutstandingCount)
}

func TestLeaversOrdersAndLicencesStayReadable(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))
	step := prepareNextYear(f)
	setDecision(f, f.Pupil, "leave").RequireSuccess()

	startYear(f, step)

	assert.Equal(t, order.Number, f.Parent.GetOrder(order.ID).Number)
	assert.Len(t, f.Parent.ListLicences(), 1)
}

func TestPupilsLeaveAfterTheirSchoolsFinalYearGroup(t *testing.T) {
	f := apptest.NewFixture(t)
	younger := f.CreateFamily("Hugo Romero")
	f.Exec(`UPDATE pupils SET year_group = 'Primary 3' WHERE id = ?`, younger.Pupil.ID)
	f.Admin.Put("/admin/rollover/schools/"+f.School.ID.String()+"/final-year-group", apptest.JSON{"yearGroup": "Primary 4"}).
		RequireSuccess()

	startYear(f, prepareNextYear(f))

	assert.Empty(t, listPupils(f.Family))
	assert.Equal(t, "Primary 4", listPupils(younger)[0].YearGroup)
}

func TestPreviewCountsEachOutcome(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Mathematics 4", 0)
	f.Exec(`UPDATE pupils SET year_group = 'Bachillerato 2' WHERE id = ?`, f.CreateFamily("Leo Navarro").Pupil.ID)
	prepareNextYear(f)
	setDecision(f, f.CreateFamily("Hugo Romero").Pupil, "repeat").RequireSuccess()
	setDecision(f, f.CreateFamily("Sofía Ortega").Pupil, "leave").RequireSuccess()

	preview := getPreview(f)

	assert.Equal(t, []int{1, 1, 1, 1}, []int{preview.PromotedCount, preview.RepeaterCount, preview.LeaverCount, preview.FinisherCount})
	assert.Equal(t, 1, preview.WithoutBookListCount)
}

func TestDecisionAppliesToOneRolloverOnly(t *testing.T) {
	f := apptest.NewFixture(t)
	step := prepareNextYear(f)
	setDecision(f, f.Pupil, "repeat").RequireSuccess()
	startYear(f, step)

	startYear(f, prepareNextYear(f))

	assert.Equal(t, "Primary 5", listPupils(f.Family)[0].YearGroup)
}

func TestDecisionCanBeWithdrawn(t *testing.T) {
	f := apptest.NewFixture(t)
	prepareNextYear(f)
	setDecision(f, f.Pupil, "leave").RequireSuccess()

	setDecision(f, f.Pupil, "none").RequireSuccess()

	assert.Equal(t, 1, getPreview(f).PromotedCount)
}

func TestPupilListFiltersBySearchAndOutcome(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateFamily("Lucía Romero")
	prepareNextYear(f)
	setDecision(f, f.Pupil, "repeat").RequireSuccess()
	setDecision(f, f.CreateFamily("Hugo Romero").Pupil, "repeat").RequireSuccess()

	pupils := apptest.DecodeItems[api.RolloverPupil](f.Admin.Get("/admin/rollover/pupils?search=lucia&outcome=repeat"))

	require.Len(t, pupils, 1)
	assert.Equal(t, f.Pupil.ID, pupils[0].ID)
}

func TestPupilListContinuesAfterItsCursor(t *testing.T) {
	f := apptest.NewFixture(t)
	first := f.CreateFamily("Álvaro Romero")

	pupils := apptest.DecodeItems[api.RolloverPupil](f.Admin.Get("/admin/rollover/pupils?cursor=" + first.Pupil.ID.String()))

	require.Len(t, pupils, 1)
	assert.Equal(t, f.Pupil.ID, pupils[0].ID)
}

func TestUnpreparedYearCannotStart(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/rollover/start", api.RolloverStep{SchoolYear: getPreview(f).NextYear}).
		RequireError(http.StatusConflict, "rollover_not_prepared")
}

func TestYearAfterNextCannotBePrepared(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Admin.Post("/admin/rollover/preparation", api.RolloverStep{SchoolYear: getPreview(f).NextYear + 1}).
		RequireError(http.StatusConflict, "rollover_not_next_year")
}

func TestDecisionNeedsAPreparedYear(t *testing.T) {
	f := apptest.NewFixture(t)

	setDecision(f, f.Pupil, "repeat").RequireError(http.StatusConflict, "rollover_not_prepared")
}

func TestDecisionForAnUnknownPupilIsNotFound(t *testing.T) {
	f := apptest.NewFixture(t)
	prepareNextYear(f)

	setDecision(f, api.Pupil{ID: uuid.New()}, "repeat").RequireError(http.StatusNotFound, "not_found")
}

func TestPrepareCopiesActivitiesWithoutEnrolments(t *testing.T) {
	f := apptest.NewFixture(t)
	f.EnrolInRunningActivity()

	prepareNextYear(f)

	assert.Equal(t, 1, getPreview(f).ActivityCount)
	assert.Equal(t, 1, f.CountRows("enrolments"))
}

func TestStartEndsTheEnrolmentsOfLeaversOnly(t *testing.T) {
	for decision, expectedActiveCount := range map[string]int{"none": 1, "leave": 0} {
		t.Run(decision, func(t *testing.T) {
			f := apptest.NewFixture(t)
			f.EnrolInRunningActivity()
			step := prepareNextYear(f)
			setDecision(f, f.Pupil, decision).RequireSuccess()

			startYear(f, step)

			assert.Equal(t, expectedActiveCount, f.CountRows("enrolments WHERE status = 'active'"))
		})
	}
}
