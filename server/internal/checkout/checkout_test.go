package checkout_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
	"cabas/internal/payment"
)

// newBookCheckout returns a checkout of one new book, whose pool has 3 codes.
func newBookCheckout(f *apptest.Fixture, paymentToken string) (api.CheckoutRequest, api.AdminProduct) {
	book := f.CreateBook("Mathematics 4", 3)
	request := f.Parent.NewCheckout(f.NewLine(book, 1))
	request.PaymentToken = paymentToken
	return request, book
}

func TestApprovedPaymentAssignsOneCode(t *testing.T) {
	f := apptest.NewFixture(t)
	request, book := newBookCheckout(f, fakegateway.TokenApproved)

	require.NotNil(t, f.Parent.SubmitCheckout(request).OrderID)

	assert.Equal(t, api.LicencePool{FreeCount: 2, AssignedCount: 1}, f.GetPool(book))
	assert.Equal(t, new("CODE-1"), f.Parent.ListLicences()[0].Code)
}

func TestOrderKeepsThePriceOfCheckout(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 3))

	f.Exec(`UPDATE products SET price_cents = 9900`)

	order = f.Parent.GetOrder(order.ID)
	assert.Equal(t, 1650, order.Lines[0].UnitCents)
	assert.Equal(t, 4950, order.TotalCents)
}

func TestDeclinedPaymentLeavesNoOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenDeclined)

	result := f.Parent.SubmitCheckout(request)

	assert.True(t, result.Declined)
	assert.Contains(t, result.Reason, "not enough funds")
	assert.Zero(t, f.CountRows("orders"))
}

func TestDeclineThenGoodCardGivesOnePaidOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	request, book := newBookCheckout(f, fakegateway.TokenDeclined)
	f.Parent.SubmitCheckout(request)

	f.Parent.PlaceOrder(f.NewLine(book, 1))

	assert.Equal(t, 1, f.CountRows("orders"))
	assert.Len(t, f.ListCharges(), 1)
}

func TestSimultaneousCheckoutsWithOneKeyChargeOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenApproved)

	apptest.RunConcurrently(10, func(int) api.CheckoutResult { return f.Parent.SubmitCheckout(request) })

	require.Len(t, f.ListCharges(), 1)
	assert.Equal(t, 1, f.ListCharges()[0].ChargeCount)
	assert.Equal(t, 1, f.CountRows("orders"))
	assert.Len(t, f.Parent.ListLicences(), 1)
	assert.Len(t, f.ListMail(f.Supplier.NoticeEmail), 1)
}

func TestReplayIsNotValidatedAgain(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenApproved)
	firstResult := f.Parent.SubmitCheckout(request)

	f.Exec(`UPDATE products SET archived = true`)

	assert.Equal(t, firstResult, f.Parent.SubmitCheckout(request))
}

func TestKeyReusedWithAnotherCartIsRejected(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenApproved)
	f.Parent.SubmitCheckout(request)

	request.Lines[0].Qty = 2

	f.Parent.Post("/checkout", request).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestParentHasAtMostOnePendingPayment(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)
	f.Parent.SubmitCheckout(request)

	f.Parent.Post("/checkout", f.Parent.NewCheckout(f.NewLine(f.CreateUniform("Polo"), 1))).
		RequireError(http.StatusConflict, "payment_in_progress")
}

func TestFreeOrderSkipsTheGateway(t *testing.T) {
	f := apptest.NewFixture(t)
	diary := f.CreateProduct(api.ProductInput{Area: api.AreaSupply, Name: "School diary", PriceCents: 0})

	f.Parent.PlaceOrder(f.NewLine(diary, 1))

	assert.Empty(t, f.ListCharges())
}

func TestCheckoutWithoutAGatewaySaysSo(t *testing.T) {
	t.Parallel()
	f := apptest.Populate(apptest.StartWithGateway(t, func(*fakegateway.Gateway) payment.Gateway { return nil }))
	request, _ := newBookCheckout(f, "")

	f.Parent.Post("/checkout", request).RequireError(http.StatusConflict, "payment_not_configured")
}
