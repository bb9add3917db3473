package fulfilment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/calendar"
	"cabas/internal/fulfilment"
)

const day = 24 * time.Hour

func shipPolo(f *apptest.Fixture) api.Order {
	return f.PlaceShippedOrder(f.NewLine(f.CreateUniform("Polo"), 1))
}

func confirmDelivery(parent *apptest.Parent, line api.OrderLine) apptest.Response {
	return parent.Post("/order-lines/"+line.ID.String()+"/delivery", nil)
}

func TestRepeatedConfirmationWritesOneEvent(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipPolo(f)

	confirmDelivery(f.Parent, order.Lines[0]).RequireSuccess()
	confirmDelivery(f.Parent, order.Lines[0]).RequireSuccess()

	assert.Equal(t, 1, f.CountRows("order_events WHERE status = 'delivered'"))
}

func TestUnshippedLineCannotBeDelivered(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := placeTwoLineOrder(f)

	confirmDelivery(f.Parent, order.Lines[0]).RequireError(http.StatusConflict, "line_not_shipped")
}

func TestOnlyTheBuyerConfirmsDelivery(t *testing.T) {
	f := apptest.NewFixture(t)

	confirmDelivery(f.OtherParent, shipPolo(f).Lines[0]).RequireError(http.StatusNotFound, "not_found")
}

func TestDeliveryIsAssumed7DaysAfterShipping(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipPolo(f)
	f.AdvanceClock(7*day - time.Hour)
	require.Equal(t, api.OrderStatusShipped, f.Parent.GetOrder(order.ID).Status)

	f.AdvanceClock(time.Hour)

	order = f.Parent.GetOrder(order.ID)
	assert.Equal(t, api.OrderStatusDelivered, order.Status)
	assert.True(t, order.Lines[0].IsDeliveryAssumed)
}

func TestLateDeadlineCheckDoesNotLengthenTheReturnWindow(t *testing.T) {
	f := apptest.NewFixture(t)
	f.SetClock(time.Date(2027, time.July, 1, 12, 0, 0, 0, f.Config.Location))
	order := shipPolo(f)

	f.AdvanceClock(20 * day)

	assert.Equal(t, new(calendar.NewDate(2027, time.August, 7)), f.Parent.GetOrder(order.ID).Lines[0].ReturnOptions.LastReturnDate)
}

func TestUnshippedNoticeIsFlaggedAfter7DaysUntilItsLastLineShips(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := placeTwoLineOrder(f)
	f.AdvanceClock(6 * day)
	require.False(t, f.HasOpenAlert(fulfilment.AlertShipmentOverdue))

	f.AdvanceClock(2 * day)
	f.ShipLines(order.ID, order.Lines[0])
	require.True(t, f.HasOpenAlert(fulfilment.AlertShipmentOverdue))

	f.ShipLines(order.ID, order.Lines[1])
	assert.False(t, f.HasOpenAlert(fulfilment.AlertShipmentOverdue))
}

func TestPackingListHasTheOpenLinesAndTheAddress(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)
	f.ShipLines(order.ID, order.Lines[0])

	page := string(f.NewClient().Get(linkPath + "/packing-list").RequireSuccess().Body)

	assert.Contains(t, page, "Calle del Olmo 14")
	assert.Contains(t, page, "Jumper")
	assert.NotContains(t, page, "Polo")
}
