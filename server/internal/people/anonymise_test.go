package people_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/database"
)

// listTablesContaining searches every table, so a new table that copies personal data fails these tests.
func listTablesContaining(f *apptest.Fixture, text string) []string {
	tables, err := database.ScanAll[string](f.DB.Raw(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`))
	require.NoError(f.T, err)
	var matchingTables []string
	for _, table := range tables {
		if f.CountRows(table+" stored WHERE strpos(CAST(stored AS text), ?) > 0", text) > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

// placeDeliveredOrder leaves personal data in as many tables as a finished order can: a late licence, an
// enrolment, tracking text and a withdrawn pickup.
func placeDeliveredOrder(f *apptest.Fixture) api.Order {
	enrolPupil(f)
	book := f.CreateBook("Mathematics 4", 0)
	order := f.PlaceDeliveredOrder(f.NewLine(book, 1), f.NewLine(f.CreateUniform("Polo"), 1))
	f.ImportCodes(book, "CODE-1").RequireSuccess()
	f.Exec(`UPDATE order_lines SET tracking = 'TRACK-77'`)
	input := apptest.NewReturnInput(order.Lines[1], api.ReturnMethodPickup)
	input.Reason = "Too small for Lucía. Ask for Elena."
	f.Parent.Post("/returns/"+f.Parent.RequestReturn(input).ID.String()+"/withdrawal", nil).RequireSuccess()
	f.WaitForJobs()
	return order
}

func anonymiseParent(f *apptest.Fixture) apptest.Response {
	return f.Admin.Post("/admin/parents/"+f.Parent.ID.String()+"/anonymisation", nil)
}

func TestAnonymiseParentErasesPersonalDataFromEveryTable(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Exec(`UPDATE accounts SET full_name = 'Elena Vidal', phone = '611 222 333' WHERE id = ?`, f.Parent.ID)
	f.NewClient().Post("/auth/reset", apptest.JSON{"email": f.Parent.Email}).RequireSuccess()
	placeDeliveredOrder(f)

	anonymiseParent(f).RequireSuccess()

	for _, text := range []string{"Elena", f.Parent.Email, "611 222 333", "Calle del Olmo", "Calle del Pino", "TRACK-77"} {
		assert.Empty(t, listTablesContaining(f, text), text)
	}
}

func TestAnonymiseParentKeepsOrderAmounts(t *testing.T) {
	f := apptest.NewFixture(t)
	order := placeDeliveredOrder(f)

	anonymiseParent(f).RequireSuccess()

	assert.Equal(t, 1, f.CountRows("orders WHERE total_cents = ?", order.TotalCents))
	assert.Equal(t, 2, f.CountRows("order_lines WHERE unit_cents > 0"))
}

func TestAnonymisedParentCannotBeReactivatedOrLinked(t *testing.T) {
	f := apptest.NewFixture(t)

	anonymiseParent(f).RequireSuccess()

	f.Admin.Delete(getAccountPath(f.Parent.ID)+"/deactivation").RequireError(http.StatusConflict, "record_anonymised")
	f.Admin.Put(getLinkPath(f, f.Parent.ID), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestAnonymiseRefusesWhileAnOrderIsOpen(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))

	anonymiseParent(f).RequireError(http.StatusConflict, "open_orders_remain")
	f.Admin.Post(getPupilPath(f)+"/anonymisation", nil).RequireError(http.StatusConflict, "open_orders_remain")

	assert.Len(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils")), 1)
}

func TestAnonymisePupilErasesCurrentAndEarlierNames(t *testing.T) {
	f := apptest.NewFixture(t)
	placeDeliveredOrder(f)
	require.Contains(t, listTablesContaining(f, "Lucía"), "notifications")
	f.Admin.Delete(getLinkPath(f, f.OtherParent.ID)).RequireSuccess()
	change := api.PupilChange{FullName: "Lucía Soler", SchoolID: f.School.ID, YearGroup: "ESO 1", ExternalID: new("EXP-17")}
	f.Admin.Put(getPupilPath(f), change).RequireSuccess()

	f.Admin.Post(getPupilPath(f)+"/anonymisation", nil).RequireSuccess()

	assert.Empty(t, listTablesContaining(f, "Lucía"))
	assert.Empty(t, listTablesContaining(f, "EXP-17"))
}

func TestOrderOfAnonymisedPupilStaysReadable(t *testing.T) {
	f := apptest.NewFixture(t)
	order := placeDeliveredOrder(f)

	f.Admin.Post(getPupilPath(f)+"/anonymisation", nil).RequireSuccess()

	storedOrder := f.Parent.GetOrder(order.ID)
	assert.Equal(t, order.TotalCents, storedOrder.TotalCents)
	assert.Equal(t, "Anonymised pupil", storedOrder.Lines[0].PupilName)
}

func TestAnonymiseRefusesWhileAReturnIsOpen(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), 1))
	f.Parent.RequestReturn(apptest.NewReturnInput(order.Lines[0], api.ReturnMethodPickup))

	anonymiseParent(f).RequireError(http.StatusConflict, "open_orders_remain")
}
