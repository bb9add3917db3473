package report_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
	"cabas/internal/fulfilment"
)

// exportRows returns the rows of one day's export, without the header.
func exportRows(f *apptest.Fixture, dayOffset int) [][]string {
	date := calendar.DateOf(f.DB.NowFunc()).AddDays(dayOffset).String()
	response := f.Admin.Get("/admin/accounting-export?from=" + date + "&to=" + date).RequireSuccess()
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(f.T, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(f.T, err)
	return rows[1:]
}

// exportDay returns each row of one day's export as its type, channel, item and figures.
func exportDay(f *apptest.Fixture, dayOffset int) (lines []string) {
	for _, row := range exportRows(f, dayOffset) {
		lines = append(lines, strings.Join(append([]string{row[1], row[2], row[8]}, row[10:]...), " "))
	}
	return lines
}

func createUniformWithVAT(f *apptest.Fixture, name string) api.AdminProduct {
	uniform := f.CreateUniform(name)
	f.Exec(`UPDATE products SET vat_rate = 21 WHERE id = ?`, uniform.ID)
	return uniform
}

func TestExportListsSalesAndRefundsOfBothChannelsWithVAT(t *testing.T) {
	f := apptest.NewFixture(t)
	polo, staff := createUniformWithVAT(f, "Polo"), f.CreateShopStaff(f.School)
	placed := f.Parent.PlaceOrder(f.NewLine(polo, 1))
	require.NoError(t, fulfilment.CancelLines(f.DB, f.GetAdminActor(), placed.ID, []uuid.UUID{placed.Lines[0].ID}))
	sale := sellAtCounter(staff, polo, 2)
	counterReturn := api.CounterReturnInput{IdempotencyKey: "key", LineID: sale.Lines[0].ID, Qty: 1}
	staff.Post("/staff/sales/"+sale.ID.String()+"/returns", counterReturn).RequireSuccess()
	f.WaitForJobs()

	assert.ElementsMatch(t, []string{
		"Sale Online Polo 1 21 13.64 2.86 16.50",
		"Refund Online Polo -1 21 -13.64 -2.86 -16.50",
		"Sale Counter Polo 2 21 27.27 5.73 33.00",
		"Refund Counter Polo -1 21 -13.64 -2.86 -16.50",
	}, exportDay(f, 0))
}

func TestExportRoundsVATOnceForAnOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(createUniformWithVAT(f, "Polo"), 1), f.NewLine(createUniformWithVAT(f, "Skirt"), 1))

	assert.Equal(t, []string{"Sale Online Polo 1 21 13.64 2.86 16.50", "Sale Online Skirt 1 21 13.63 2.87 16.50"}, exportDay(f, 0))
}

func TestSaleKeepsItsSchoolWhenThePupilTransfers(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))

	change := api.PupilChange{FullName: f.Pupil.FullName, SchoolID: f.CreateSchool("La Ribera").ID, YearGroup: apptest.YearGroup}
	f.Admin.Put("/admin/pupils/"+f.Pupil.ID.String(), change).RequireSuccess()

	assert.Contains(t, exportRows(f, 0)[0], f.School.Name)
}

func TestExportLeavesOutUnpaidOrders(t *testing.T) {
	f := apptest.NewFixture(t)
	startPendingPayment(f, f.NewLine(f.CreateUniform("Polo"), 1))

	assert.Empty(t, exportDay(f, 0))
}

func TestExportLeavesOutOtherDays(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))

	assert.Empty(t, exportDay(f, -1))
	assert.Empty(t, exportDay(f, 1))
}

func TestExportRefusesAReversedPeriod(t *testing.T) {
	response := apptest.NewFixture(t).Admin.Get("/admin/accounting-export?from=2027-06-02&to=2027-06-01")

	response.RequireError(http.StatusUnprocessableEntity, "export_period_reversed")
}
