package checkout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
	"cabas/internal/checkout"
	"cabas/internal/payment"
)

func startPendingPayment(f *apptest.Fixture) (api.CheckoutRequest, payment.Payment) {
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)
	f.Parent.SubmitCheckout(request)
	pending, err := payment.GetPending(f.DB, f.Parent.ID)
	require.NoError(f.T, err)
	return request, pending
}

func TestRequerySettlesAPaymentThatTheGatewayApproved(t *testing.T) {
	f := apptest.NewFixture(t)
	_, pending := startPendingPayment(f)
	require.NoError(t, f.Gateway.CompleteChallenge(t.Context(), pending.PaymentRef, payment.OutcomeApproved))

	resolved, err := checkout.RequeryPayment(f.DB, f.Gateway, f.Admin.ID, pending.ID)

	require.NoError(t, err)
	assert.Equal(t, payment.StatusApproved, resolved.Status)
}

func TestMarkingPaidSettlesTheOrderAndRecordsTheAdministrator(t *testing.T) {
	f := apptest.NewFixture(t)
	request, pending := startPendingPayment(f)

	_, err := checkout.MarkPaid(f.DB, f.Admin.ID, pending.ID)

	require.NoError(t, err)
	assert.NotNil(t, f.Parent.SubmitCheckout(request).OrderID)
	assert.Equal(t, 1, f.CountRows("payment_actions WHERE kind = 'mark_paid' AND account_id = ?", f.Admin.ID))
}

func TestApprovalAfterMarkingNotPaidIsRefunded(t *testing.T) {
	f := apptest.NewFixture(t)
	_, pending := startPendingPayment(f)
	_, err := checkout.MarkNotPaid(f.DB, f.Admin.ID, pending.ID)
	require.NoError(t, err)

	answerChallenge(f, api.CheckoutResult{AuthorizationURL: pending.AuthorizationURL}, "approve")
	f.WaitForJobs()

	assert.Equal(t, pending.AmountCents, f.ListCharges()[0].RefundedCents)
	assert.Zero(t, f.CountRows("orders"))
}

func TestClosedPaymentCannotBeMarkedPaid(t *testing.T) {
	f := apptest.NewFixture(t)
	_, pending := startPendingPayment(f)
	f.Parent.Post("/checkout/cancellation", nil).RequireSuccess()

	_, err := checkout.MarkPaid(f.DB, f.Admin.ID, pending.ID)

	assert.ErrorContains(t, err, "payment_already_resolved")
}
