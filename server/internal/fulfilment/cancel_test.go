package fulfilment_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/alert"
	"cabas/internal/apperror"
	"cabas/internal/fulfilment"
)

func cancelLine(f *apptest.Fixture, order api.Order, lineIndex int) error {
	return fulfilment.CancelLines(f.DB, f.GetAdminActor(), order.ID, []uuid.UUID{order.Lines[lineIndex].ID})
}

func markUnavailable(f *apptest.Fixture, linkPath string, line api.OrderLine) apptest.Response {
	return f.NewClient().PostForm(linkPath, url.Values{"action": {"unavailable"}, "lineId": {line.ID.String()}})
}

func TestUnavailableLineIsCancelledAndRefunded(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)

	markUnavailable(f, linkPath, order.Lines[0]).RequireSuccess()

	assert.Equal(t, 1650, f.SumRefundedCents())
	order = f.Parent.GetOrder(order.ID)
	assert.Equal(t, api.OrderStatusCancelled, order.Lines[0].LineStatus)
	assert.True(t, order.Refunds[0].IsConfirmed)
}

func TestLinkStillShipsTheRestAfterALineIsUnavailable(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)
	markUnavailable(f, linkPath, order.Lines[0]).RequireSuccess()

	confirmShipment(f, linkPath, order.Lines[1]).RequireSuccess()

	assert.Equal(t, api.OrderStatusShipped, f.Parent.GetOrder(order.ID).Status)
}

func TestRepeatedUnavailableFormRefundsOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)

	apptest.RunConcurrently(3, func(int) apptest.Response { return markUnavailable(f, linkPath, order.Lines[0]) })

	assert.Equal(t, 1650, f.SumRefundedCents())
}

func TestCancellingANotifiedLineTellsTheSupplier(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := placeTwoLineOrder(f)

	require.NoError(t, cancelLine(f, order, 0))

	notice := f.GetLastMail(f.Supplier.NoticeEmail)
	assert.Contains(t, notice.Subject, "Items cancelled")
	assert.Contains(t, notice.Text, "1 × Polo")
	assert.NotContains(t, notice.Text, "Jumper")
}

func TestOldLinkRefusesACancelledLine(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)
	require.NoError(t, cancelLine(f, order, 0))

	assert.Equal(t, http.StatusConflict, confirmShipment(f, linkPath, order.Lines...).Status)
	assert.Equal(t, api.OrderStatusCancelled, f.Parent.GetOrder(order.ID).Lines[0].LineStatus)
}

func TestOrderWithOneLineDeliveredAndOneCancelledIsDelivered(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := placeTwoLineOrder(f)
	f.ShipLines(order.ID, order.Lines[0])
	confirmDelivery(f.Parent, order.Lines[0]).RequireSuccess()

	require.NoError(t, cancelLine(f, order, 1))

	assert.Equal(t, api.OrderStatusDelivered, f.Parent.GetOrder(order.ID).Status)
}

func TestOrderIsCancelledWhenAllItsLinesAre(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 2))

	require.NoError(t, cancelLine(f, order, 0))

	assert.Equal(t, api.OrderStatusCancelled, f.Parent.GetOrder(order.ID).Status)
	assert.Equal(t, 3300, f.SumRefundedCents())
}

func TestDeliveredLineCannotBeCancelled(t *testing.T) {
	f := apptest.NewFixture(t)

	err := cancelLine(f, f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), 1)), 0)

	assert.ErrorContains(t, err, "line_not_cancellable")
}

func TestCancelRefusesAnotherOrdersLine(t *testing.T) {
	f := apptest.NewFixture(t)
	order, _ := placeTwoLineOrder(f)
	otherOrder, _ := placeTwoLineOrder(f)

	err := fulfilment.CancelLines(f.DB, f.GetAdminActor(), order.ID, []uuid.UUID{otherOrder.Lines[0].ID})

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestCancelledBooksCodeNeverReturnsToThePool(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 1)

	require.NoError(t, cancelLine(f, f.Parent.PlaceOrder(f.NewLine(book, 1)), 0))

	assert.Equal(t, api.LicencePool{}, f.GetPool(book))
}

func TestCancellingTheLastPendingLicenceResolvesItsAlert(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Workbook 4", 0), 1))
	f.WaitForJobs()
	require.True(t, f.HasOpenAlert(alert.KindLicencesPending))

	require.NoError(t, cancelLine(f, order, 0))
	f.WaitForJobs()

	assert.False(t, f.HasOpenAlert(alert.KindLicencesPending))
}
