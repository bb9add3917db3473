package activity_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"cabas/api"
	"cabas/dev/apptest"
)

// readColumns downloads a workbook and returns the given columns of each row below the header, joined.
func (f fixture) readColumns(path string, columnIndexes ...int) []string {
	workbook, err := excelize.OpenReader(bytes.NewReader(f.Admin.Get(path).RequireSuccess().Body))
	require.NoError(f.T, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(f.T, err)
	var lines []string
	for _, row := range rows[1:] {
		var cells []string
		for _, index := range columnIndexes {
			cells = append(cells, row[index])
		}
		lines = append(lines, strings.Join(cells, " | "))
	}
	return lines
}

// readStatement returns the pupil, slot and amount of each line.
func (f fixture) readStatement(month string) []string {
	return f.readColumns("/admin/activity-statement/export?month="+month, 2, 6, 7)
}

const (
	mondayLine  = "Lucía Ferrer | Mon 17:00–18:00 | 38.00"
	tuesdayLine = "Lucía Ferrer | Tue 17:00–18:00 | 38.00"
)

func TestStatementBillsAMidMonthJoinerForTheWholeMonth(t *testing.T) {
	f := newFixture(t)
	f.setLocalTime("2027-11-20 12:00")

	f.enrolWithAlternative()

	assert.Empty(t, f.readStatement("2027-10"))
	assert.Equal(t, []string{mondayLine}, f.readStatement("2027-11"))
}

func TestStatementCoversOnlyTheActivitysMonths(t *testing.T) {
	f := newFixture(t)

	f.enrolWithAlternative()

	for month, expectedCount := range map[string]int{"2027-09": 0, "2027-10": 1, "2028-05": 1, "2028-06": 0} {
		assert.Len(t, f.readStatement(month), expectedCount, month)
	}
}

func TestStatementBillsALeaverUntilTheCancellationTakesEffect(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	requestCancellation(f.Family, enrolment).RequireSuccess()

	for _, exportTime := range []string{lateOctober, novemberFirst} {
		f.setLocalTime(exportTime)
		assert.Equal(t, []string{mondayLine}, f.readStatement("2027-10"))
		assert.Empty(t, f.readStatement("2027-11"))
	}
}

func TestStatementBillsASlotChangeOnceInEachMonthsSlot(t *testing.T) {
	f := newFixture(t)
	enrolment, _, tuesdaySlot := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	requestSlotChange(f.Family, enrolment, tuesdaySlot).RequireSuccess()

	for _, exportTime := range []string{lateOctober, novemberFirst} {
		f.setLocalTime(exportTime)
		assert.Equal(t, []string{mondayLine}, f.readStatement("2027-10"))
		assert.Equal(t, []string{tuesdayLine}, f.readStatement("2027-11"))
	}
}

func TestStatementOmitsACancellationBeforeTheStart(t *testing.T) {
	f := newFixture(t)
	enrolment, _, _ := f.enrolWithAlternative()

	requestCancellation(f.Family, enrolment).RequireSuccess()

	assert.Empty(t, f.readStatement("2027-10"))
}

func TestStatementBillsAPupilWhoRejoinsOnce(t *testing.T) {
	f := newFixture(t)
	enrolment, _, tuesdaySlot := f.enrolWithAlternative()
	f.setLocalTime(midOctober)
	f.removePupil(enrolment, false)

	enrolPupil(f.Family, tuesdaySlot)

	assert.Len(t, f.readStatement("2027-10"), 1)
}

func TestStatementTotalsUseThePriceCapturedOnEnrolment(t *testing.T) {
	f := newFixture(t)
	robotics := f.createActivity("Robotics", newSlot(monday, 5))
	enrolPupil(f.Family, robotics.Slots[0])
	f.editActivity(robotics, func(input *api.ActivityInput) { input.MonthlyCents = 4000 }).RequireSuccess()
	enrolPupil(f.CreateFamily("Hugo"), robotics.Slots[0])

	totals := apptest.DecodeItems[api.ActivityStatementTotal](
		f.Admin.Get("/admin/activity-statement?month=2027-10&schoolId=" + f.School.ID.String()))

	require.Len(t, totals, 1)
	assert.Equal(t, 3800+4000, totals[0].TotalCents)
}

func TestRosterListsEnrolledReservedAndWaitingPupils(t *testing.T) {
	f := newFixture(t)
	enrolment, mondaySlot, tuesdaySlot := f.enrolWithAlternative()
	f.addWaitingFamily("=Ana", mondaySlot)
	f.setLocalTime(midOctober)
	requestSlotChange(f.Family, enrolment, tuesdaySlot).RequireSuccess()
	rosterPath := "/admin/activities/" + enrolment.ActivityID.String() + "/roster"

	assert.Len(t, apptest.DecodeItems[api.RosterEntry](f.Admin.Get(rosterPath)), 3)
	assert.Equal(t, []string{
		"Mon 17:00–18:00 | Lucía Ferrer | Enrolled, leaves on 1 November",
		"Mon 17:00–18:00 | =Ana | Waiting list, no. 1",
		"Tue 17:00–18:00 | Lucía Ferrer | Joins on 1 November",
	}, f.readColumns(rosterPath+"/export", 0, 1, 3))
}
