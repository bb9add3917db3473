package adminorder_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

const adminName = "Carmen Ibáñez"

func newFixture(t *testing.T) *apptest.Fixture {
	return nameAdmin(apptest.NewFixture(t))
}

func nameAdmin(f *apptest.Fixture) *apptest.Fixture {
	f.Exec(`UPDATE accounts SET full_name = ? WHERE id = ?`, adminName, f.Admin.ID)
	return f
}

func newPoloLine(f *apptest.Fixture) api.CartLine { return f.NewLine(f.CreateUniform("Polo"), 1) }

func getOrder(f *apptest.Fixture, orderID uuid.UUID) api.AdminOrder {
	return apptest.Decode[api.AdminOrder](f.Admin.Get("/admin/orders/" + orderID.String()))
}

func listOrderNumbers(f *apptest.Fixture, query string) (numbers []string) {
	for _, summary := range apptest.DecodeItems[api.AdminOrderSummary](f.Admin.Get("/admin/orders?" + query)) {
		numbers = append(numbers, summary.Number)
	}
	return numbers
}

func postLines(f *apptest.Fixture, placed api.Order, action string) apptest.Response {
	body := api.AdminLinesInput{LineIDs: []uuid.UUID{placed.Lines[0].ID}}
	return f.Admin.Post("/admin/orders/"+placed.ID.String()+"/"+action, body)
}

func assertLastAdminAction(f *apptest.Fixture, orderID uuid.UUID, expectedKind api.OrderActionKind) {
	f.T.Helper()
	actions := getOrder(f, orderID).Actions
	require.NotEmpty(f.T, actions)
	assert.Equal(f.T, expectedKind, actions[len(actions)-1].Kind)
	assert.Equal(f.T, new(adminName), actions[len(actions)-1].ActorName)
}

func TestSearchFindsAnOrderByNumberReferenceBuyerOrPupil(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	f.Parent.PlaceOrder(line)
	family := f.CreateFamily("Iñaki Álvarez")
	f.Exec(`UPDATE accounts SET full_name = 'Raúl Muñoz' WHERE id = ?`, family.Parent.ID)
	line.PupilID = family.Pupil.ID
	placed := family.Parent.PlaceOrder(line)

	for _, search := range []string{placed.Number, placed.PaymentRef, "munoz RAUL", "inaki alvarez"} {
		assert.Equal(t, []string{placed.Number}, listOrderNumbers(f, "search="+url.QueryEscape(search)), search)
	}
}

func TestSearchIsPagedNewestFirstAcrossBuyersAndPupils(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	f.Exec(`UPDATE accounts SET full_name = 'Raúl Zamora' WHERE id = ?`, f.Parent.ID)
	byBuyer := f.Parent.PlaceOrder(line)
	family := f.CreateFamily("Iñaki Zamora")
	line.PupilID = family.Pupil.ID
	byPupil := family.Parent.PlaceOrder(line)

	assert.Equal(t, []string{byPupil.Number}, listOrderNumbers(f, "search=zamora&limit=1"))
	assert.Equal(t, []string{byBuyer.Number}, listOrderNumbers(f, "search=zamora&limit=1&cursor="+byPupil.ID.String()))
}

func TestSearchKeepsTheStatusFilter(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	delivered := f.PlaceDeliveredOrder(line)
	f.Parent.PlaceOrder(line)

	assert.Equal(t, []string{delivered.Number}, listOrderNumbers(f, "search=lucia&status=delivered"))
}

func TestSearchFindsAnOrderByANameThatThousandsShare(t *testing.T) {
	f := newFixture(t)
	f.Exec(`INSERT INTO pupils (school_id, year_group, full_name)
		SELECT school_id, year_group, 'Iñaki Zamora' FROM pupils, generate_series(1, 2000)`)
	line := newPoloLine(f)
	f.Parent.PlaceOrder(line)
	family := f.CreateFamily("Julia Zamora")
	line.PupilID = family.Pupil.ID
	placed := family.Parent.PlaceOrder(line)

	assert.Equal(t, []string{placed.Number}, listOrderNumbers(f, "search=zamora"))
}

func TestTwoLettersDoNotMatchAPaymentReference(t *testing.T) {
	f := newFixture(t)
	placed := f.Parent.PlaceOrder(newPoloLine(f))
	f.Exec(`WITH renamed AS (UPDATE payments SET payment_ref = '7001WXYZ') UPDATE orders SET payment_ref = '7001WXYZ'`)

	assert.Empty(t, listOrderNumbers(f, "search=wx"))
	assert.Equal(t, []string{placed.Number}, listOrderNumbers(f, "search=wxy"))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	f := newFixture(t)
	f.Parent.PlaceOrder(newPoloLine(f))

	assert.Empty(t, listOrderNumbers(f, "search="+url.QueryEscape("% ?")))
}

func TestOrderListFiltersByStatus(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	shipped := f.PlaceShippedOrder(line)
	f.Parent.PlaceOrder(line)

	assert.Equal(t, []string{shipped.Number}, listOrderNumbers(f, "status=shipped"))
}

func TestOrderListContinuesAfterTheCursor(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	f.Parent.PlaceOrder(line)
	f.Parent.PlaceOrder(line)
	orders := apptest.DecodeItems[api.AdminOrderSummary](f.Admin.Get("/admin/orders"))

	assert.Equal(t, []string{orders[1].Number}, listOrderNumbers(f, "cursor="+orders[0].ID.String()))
}

func TestUnknownOrderIsNotFound(t *testing.T) {
	newFixture(t).Admin.Get("/admin/orders/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
}

func TestNewOrderReachesAnAdministratorsOpenScreen(t *testing.T) {
	f := newFixture(t)
	line := newPoloLine(f)
	socket := f.Admin.OpenSocket()

	f.Parent.PlaceOrder(line)

	socket.WaitForPath("/admin/orders")
}

func TestAdministratorMarksALineShipped(t *testing.T) {
	f := newFixture(t)
	placed := f.Parent.PlaceOrder(newPoloLine(f))
	input := api.AdminShipmentInput{LineIDs: []uuid.UUID{placed.Lines[0].ID}, Tracking: "SEUR 42"}

	f.Admin.Post("/admin/orders/"+placed.ID.String()+"/shipment", input).RequireSuccess()

	assert.Equal(t, new("SEUR 42"), f.Parent.GetOrder(placed.ID).Lines[0].Tracking)
	assertLastAdminAction(f, placed.ID, api.OrderActionKindShipped)
}

func TestAdministratorMarksALineDelivered(t *testing.T) {
	f := newFixture(t)
	shipped := f.PlaceShippedOrder(newPoloLine(f))

	postLines(f, shipped, "delivery").RequireSuccess()

	assert.Equal(t, api.OrderStatusDelivered, f.Parent.GetOrder(shipped.ID).Status)
	assertLastAdminAction(f, shipped.ID, api.OrderActionKindDelivered)
}

func TestAdministratorCancelsAndRefundsALine(t *testing.T) {
	f := newFixture(t)
	placed := f.Parent.PlaceOrder(newPoloLine(f))

	postLines(f, placed, "cancellation").RequireSuccess()

	assert.Equal(t, placed.TotalCents, f.SumRefundedCents())
	assertLastAdminAction(f, placed.ID, api.OrderActionKindCancelled)
}

func TestAdministratorResendsANotice(t *testing.T) {
	f := newFixture(t)
	placed := f.Parent.PlaceOrder(newPoloLine(f))
	f.WaitForJobs()

	f.Admin.Post("/admin/supplier-notices/"+getOrder(f, placed.ID).Notices[0].ID.String()+"/resend", nil).RequireSuccess()

	assert.Len(t, f.ListMail(f.Supplier.NoticeEmail), 2)
	assertLastAdminAction(f, placed.ID, api.OrderActionKindNoticeResent)
}

func TestNoticeOfShippedLinesCannotBeResent(t *testing.T) {
	f := newFixture(t)
	notice := getOrder(f, f.PlaceShippedOrder(newPoloLine(f)).ID).Notices[0]

	response := f.Admin.Post("/admin/supplier-notices/"+notice.ID.String()+"/resend", nil)

	response.RequireError(http.StatusConflict, "notice_obsolete")
	assert.False(t, notice.CanResend)
}

func TestAdministratorReplacesALicenceCode(t *testing.T) {
	f := newFixture(t)
	placed := f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Maths 4", 2), 1))
	faultyCode := f.Parent.ListLicences()[0].Code

	f.Admin.Post("/admin/licences/"+getOrder(f, placed.ID).Licences[0].ID.String()+"/replacement", nil).RequireSuccess()

	assert.NotEqual(t, faultyCode, f.Parent.ListLicences()[0].Code)
	assertLastAdminAction(f, placed.ID, api.OrderActionKindLicenceReplaced)
}
