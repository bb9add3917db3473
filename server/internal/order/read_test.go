package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestOrdersArePagedNewestFirst(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.NewLine(f.CreateUniform("Polo"), 1)
	oldest, middle, newest := f.Parent.PlaceOrder(line), f.Parent.PlaceOrder(line), f.Parent.PlaceOrder(line)

	firstPage := apptest.Decode[api.ListOrders200JSONResponse](f.Parent.Get("/orders?limit=2"))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apptest.Decode[api.ListOrders200JSONResponse](f.Parent.Get("/orders?limit=2&cursor=" + firstPage.NextCursor.String()))

	var numbers []string
	for _, summary := range append(firstPage.Items, lastPage.Items...) {
		numbers = append(numbers, summary.Number)
	}
	assert.Equal(t, []string{newest.Number, middle.Number, oldest.Number}, numbers)
	assert.Nil(t, lastPage.NextCursor)
}

func TestOrdersAreFilteredByStatus(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))
	f.WaitForJobs()

	assert.Len(t, apptest.DecodeItems[api.OrderSummary](f.Parent.Get("/orders?status=sent_to_supplier")), 1)
	assert.Empty(t, apptest.DecodeItems[api.OrderSummary](f.Parent.Get("/orders?status=shipped")))
}

func TestOrderIsPrivateToItsBuyer(t *testing.T) {
	f := apptest.NewFixture(t)

	order := f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))

	f.OtherParent.Get("/orders/"+order.ID.String()).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, apptest.DecodeItems[api.OrderSummary](f.OtherParent.Get("/orders")))
}

func TestListedOrderHasItsTrackingText(t *testing.T) {
	f := apptest.NewFixture(t)
	shipped := f.PlaceShippedOrder(f.NewLine(f.CreateBook("Mathematics 4", 0), 1))

	summaries := apptest.DecodeItems[api.OrderSummary](f.Parent.Get("/orders"))

	require.NotNil(t, shipped.Lines[0].Tracking)
	assert.Equal(t, shipped.Lines[0].Tracking, summaries[0].Lines[0].Tracking)
}
