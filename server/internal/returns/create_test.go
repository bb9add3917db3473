package returns_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/returns"
)

// deliverPolos returns a delivered line of qty polos in size S.
func deliverPolos(f *apptest.Fixture, qty int) api.OrderLine {
	return f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), qty)).Lines[0]
}

func requestPoloReturn(f *apptest.Fixture, method api.ReturnMethod) api.ReturnRequest {
	return f.Parent.RequestReturn(apptest.NewReturnInput(deliverPolos(f, 1), method))
}

func TestPickupNeedsAnAddress(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 1), api.ReturnMethodPickup)
	input.PickupAddress = nil

	refusal := f.Parent.Post("/returns", input).RequireError(http.StatusUnprocessableEntity, "pickup_address_required")

	assert.Contains(t, refusal.Fields, "pickupAddress")
	assert.Zero(t, f.CountRows("return_requests"))
}

func TestPickupNoticeHasTheAddressAndTheBuyersPhone(t *testing.T) {
	f := apptest.NewFixture(t)

	request := requestPoloReturn(f, api.ReturnMethodPickup)

	assert.Equal(t, api.ReturnStatusRequested, request.Status)
	notice := f.GetLastMail(f.Supplier.NoticeEmail)
	assert.Contains(t, notice.Subject, request.Number)
	assert.Contains(t, notice.Text, "Calle del Pino 3")
	assert.Contains(t, notice.Text, "600 555 101")
}

func TestUndeliveredLineSaysWhyItCannotBeReturned(t *testing.T) {
	f := apptest.NewFixture(t)

	line := f.PlaceShippedOrder(f.NewLine(f.CreateUniform("Polo"), 1)).Lines[0]

	assert.Equal(t, new("Available for 30 days once your order is delivered"), line.ReturnOptions.ReturnDisabledReason)
	f.Parent.Post("/returns", apptest.NewReturnInput(line, api.ReturnMethodShop)).
		RequireError(http.StatusConflict, "return_not_delivered")
}

func TestWindowRunsToTheEndOfThe30thDayInTheGroupsTimeZone(t *testing.T) {
	f := apptest.NewFixture(t)
	// In UTC this delivery is still on 1 March, and the clocks change before the window ends.
	f.SetClock(time.Date(2027, time.March, 2, 0, 30, 0, 0, f.Config.Location))
	input := apptest.NewReturnInput(deliverPolos(f, 2), api.ReturnMethodShop)

	f.SetClock(time.Date(2027, time.April, 1, 23, 58, 0, 0, f.Config.Location))
	f.Parent.Post("/returns", input).RequireSuccess()

	f.SetClock(time.Date(2027, time.April, 2, 0, 0, 0, 0, f.Config.Location))
	refusal := f.Parent.Post("/returns", input).RequireError(http.StatusConflict, "return_window_closed")
	assert.Equal(t, "Returns closed on 1 April.", refusal.Message)
}

func TestOpenRequestCountsAgainstTheQuantity(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 2), api.ReturnMethodShop)
	f.Parent.RequestReturn(input)

	input.Qty = 2

	f.Parent.Post("/returns", input).RequireError(http.StatusConflict, "return_qty_exceeded")
}

func TestSimultaneousRequestsNeverExceedTheQuantity(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 2), api.ReturnMethodShop)

	statuses := apptest.RunConcurrently(4, func(int) int { return f.Parent.Post("/returns", input).Status })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusCreated, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestRejectedAndWithdrawnRequestsFreeTheirQuantity(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 2), api.ReturnMethodShop)
	rejected, withdrawn := f.Parent.RequestReturn(input), f.Parent.RequestReturn(input)

	require.NoError(t, returns.Reject(f.DB, f.GetAdminActor(), rejected.ID, "It was worn"))
	f.Parent.Post("/returns/"+withdrawn.ID.String()+"/withdrawal", nil).RequireSuccess()

	assert.Equal(t, 2, f.Parent.GetOrder(rejected.OrderID).Lines[0].ReturnOptions.ReturnableQty)
}

func TestSchoolWithoutAShopTakesNoDropOff(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Exec(`UPDATE schools SET shop_enabled = false`)
	line := deliverPolos(f, 1)

	assert.NotContains(t, line.ReturnOptions.Methods, api.ReturnMethodShop)
	f.Parent.Post("/returns", apptest.NewReturnInput(line, api.ReturnMethodShop)).
		RequireError(http.StatusConflict, "return_shop_unavailable")
}

func TestExchangeRefusesAnUnknownSize(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 1), api.ReturnMethodShop)
	input.Kind, input.NewVariant = api.ReturnKindExchange, "XXL"

	refusal := f.Parent.Post("/returns", input).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Contains(t, refusal.Fields, "newVariant")
}

func TestArchivedProductCannotBeExchanged(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 1), api.ReturnMethodShop)
	input.Kind = api.ReturnKindExchange
	f.Exec(`UPDATE products SET archived = true`)

	f.Parent.Post("/returns", input).RequireError(http.StatusConflict, "exchange_unavailable")
}

func TestReturnsArePrivateToTheBuyer(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 2), api.ReturnMethodShop)
	path := "/returns/" + f.Parent.RequestReturn(input).ID.String()

	f.OtherParent.Post("/returns", input).RequireError(http.StatusNotFound, "not_found")
	f.OtherParent.Get(path).RequireError(http.StatusNotFound, "not_found")
	f.OtherParent.Post(path+"/withdrawal", nil).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, f.ListMail(f.OtherParent.Email))
}

func TestDropOffConfirmationNamesTheShopAndTheReference(t *testing.T) {
	f := apptest.NewFixture(t)

	request := requestPoloReturn(f, api.ReturnMethodShop)

	assert.Contains(t, f.GetLastMail(f.Parent.Email).Text, "Take it to the Monteverde shop and give the reference "+request.Number)
}
