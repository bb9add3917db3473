package app_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
	"cabas/internal/database"
)

// privateTables hold what belongs to one family or to one school's shop.
var privateTables = []string{
	"pupils", "addresses", "orders", "order_lines", "licences", "return_requests", "order_problems",
	"enrolments", "waiting_list_entries", "notifications", "counter_sales",
}

// records is a fixture whose family and shop have a row in each of privateTables.
type records struct {
	*apptest.Fixture
	staff      *apptest.Client
	ids        idsByName
	privateIDs []uuid.UUID
}

func createRecords(t *testing.T) records {
	f := apptest.NewFixture(t)
	book, polo := f.CreateBook("Mathematics 4", 1), f.CreateUniform("Polo")
	order := f.PlaceDeliveredOrder(f.NewLine(book, 1), f.NewLine(polo, 2), f.NewLine(f.CreateUniform("Jumper"), 1))
	f.Parent.RequestReturn(apptest.NewReturnInput(order.Lines[1], api.ReturnMethodShop))
	f.Parent.ReportProblem(order.Lines[2], api.OrderProblemKindFaulty)

	openSlotID, fullSlotID := createSlot(f, 1), createSlot(f, 2)
	f.Parent.Post("/enrolments", apptest.JSON{"pupilId": f.Pupil.ID, "slotId": openSlotID}).RequireSuccess()
	f.Exec(`UPDATE activity_slots SET capacity = 0 WHERE id = ?`, fullSlotID)
	f.Parent.Post("/waiting-list", apptest.JSON{"pupilId": f.Pupil.ID, "slotId": fullSlotID}).RequireSuccess()

	staff := f.CreateShopStaff(f.School)
	staff.AddStock(polo, "M", 5)
	sale := apptest.Decode[api.CounterSale](staff.Post("/staff/sales", api.CounterSaleInput{
		IdempotencyKey: "sale", PaymentMethod: api.CounterPaymentMethodCash,
		Lines: []api.CounterSaleLineInput{{ProductID: polo.ID, Variant: "M", Qty: 1}},
	}))
	f.WaitForJobs()

	created := records{Fixture: f, staff: staff.Client, ids: idsByName{
		"pupilId": f.Pupil.ID, "parentId": f.Parent.ID, "addressId": f.Parent.AddressID, "productId": book.ID,
		"orderLineId": order.Lines[1].ID, "lineId": sale.Lines[0].ID, "slotId": openSlotID,
		"schoolId": f.School.ID, "supplierId": f.Supplier.ID,
	}}
	for _, table := range privateTables {
		created.privateIDs = append(created.privateIDs, listIDs(t, f, table)...)
	}
	return created
}

func createSlot(f *apptest.Fixture, weekday int) uuid.UUID {
	today := calendar.DateOf(f.DB.NowFunc())
	return apptest.Decode[api.AdminActivity](f.Admin.Post("/admin/activities", api.ActivityInput{
		SchoolID: f.School.ID, Name: "Chess", AllowCancel: true, AllowSlotChange: true,
		StartsOn: today.AddDays(30), EndsOn: today.AddDays(200),
		Slots: []api.ActivitySlotInput{{Weekdays: []int{weekday}, Start: "17:00", End: "18:00", Capacity: 5}},
	})).Slots[0].ID
}

func listIDs(t *testing.T, f *apptest.Fixture, fromClause string) []uuid.UUID {
	ids, err := database.ScanAll[uuid.UUID](f.DB.Raw("SELECT id FROM " + fromClause))
	require.NoError(t, err)
	require.NotEmpty(t, ids, fromClause)
	return ids
}

// listSamples returns the operation's sample request, once for each of pathIDs if it has an id in its path.
func (r records) listSamples(target operation, pathIDs []uuid.UUID) []sampleRequest {
	if target.Parameters.GetByInAndName("path", "id") == nil {
		return []sampleRequest{target.buildSample(r.ids)}
	}
	samples := make([]sampleRequest, len(pathIDs))
	for index, pathID := range pathIDs {
		ids := maps.Clone(r.ids)
		ids["id"] = pathID
		samples[index] = target.buildSample(ids)
	}
	return samples
}

// getClient returns a client that the operation admits.
func (r records) getClient(target operation) *apptest.Client {
	switch {
	case target.isAllowedFor(api.RoleParent):
		return r.Parent.Client
	case target.isAllowedFor(api.RoleShop):
		return r.staff
	default:
		return r.Admin
	}
}
