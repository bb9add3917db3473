package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestPendingLicenceAlertNamesItsProduct(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Maths 4", 0)
	f.Parent.PlaceOrder(f.NewLine(book, 1))
	f.WaitForJobs()

	alerts := apptest.DecodeItems[api.Alert](f.Admin.Get("/admin/alerts"))

	require.Len(t, alerts, 1)
	assert.Equal(t, book.ID, alerts[0].SubjectID)
	assert.Equal(t, "1 licence pending", alerts[0].Title)
	assert.Equal(t, "Maths 4 has no codes left.", alerts[0].Body)
}

func TestAlertsAboutAnOrderPointToIt(t *testing.T) {
	f := apptest.NewFixture(t)
	polo, book := f.CreateUniform("Polo"), f.CreateBook("Maths 4", 1)
	placed := f.Parent.PlaceOrder(f.NewLine(polo, 2), f.NewLine(book, 1))
	f.WaitForJobs()
	f.ShipLines(placed.ID, placed.Lines[0])
	f.Parent.Post("/order-lines/"+placed.Lines[0].ID.String()+"/delivery", nil).RequireSuccess()
	f.Parent.RequestReturn(apptest.NewReturnInput(placed.Lines[0], api.ReturnMethodParcel))
	f.Parent.ReportProblem(placed.Lines[1], api.OrderProblemKindCancel)
	f.AdvanceClock(8 * 24 * time.Hour)

	var kinds []api.AlertKind
	for _, listed := range apptest.DecodeItems[api.Alert](f.Admin.Get("/admin/alerts")) {
		kinds = append(kinds, listed.Kind)
		assert.Equal(t, &placed.ID, listed.OrderID, listed.Kind)
	}

	expectedKinds := []api.AlertKind{api.AlertKindProblemReported, api.AlertKindShipmentOverdue, api.AlertKindReturnOverdue}
	assert.ElementsMatch(t, expectedKinds, kinds)
}

func TestAlertListPagesAndCountsOnlyOpenAlerts(t *testing.T) {
	f := apptest.NewFixture(t)
	books := []api.AdminProduct{f.CreateBook("Maths 4", 0), f.CreateBook("Music 4", 0), f.CreateBook("Science 4", 0)}
	f.Parent.PlaceOrder(f.NewLine(books[0], 1), f.NewLine(books[1], 1), f.NewLine(books[2], 1))
	f.WaitForJobs()
	f.ImportCodes(books[0], "code\nAAAA-1111\n").RequireSuccess()

	firstPage := apptest.Decode[api.AlertPage](f.Admin.Get("/admin/alerts?limit=1"))
	lastPage := apptest.Decode[api.AlertPage](f.Admin.Get("/admin/alerts?limit=1&cursor=" + firstPage.NextCursor.String()))

	assert.Equal(t, 2, firstPage.TotalCount)
	assert.NotEqual(t, firstPage.Items[0].ID, lastPage.Items[0].ID)
	assert.Nil(t, lastPage.NextCursor)
}
