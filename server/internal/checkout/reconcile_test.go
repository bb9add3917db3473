package checkout_test

import (
	"net/url"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
	"cabas/internal/payment"
)

func answerChallenge(f *apptest.Fixture, result api.CheckoutResult, decision string) {
	bankPath := strings.TrimPrefix(result.AuthorizationURL, f.URL)
	f.NewClient().PostForm(bankPath, url.Values{"decision": {decision}}).RequireSuccess()
}

func TestApprovedChallengePaysTheOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)

	answerChallenge(f, f.Parent.SubmitCheckout(request), "approve")

	assert.NotNil(t, f.Parent.SubmitCheckout(request).OrderID)
}

func TestAbandonedChallengeStaysPending(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)
	firstResult := f.Parent.SubmitCheckout(request)

	f.AdvanceClock(44 * time.Minute)

	assert.Equal(t, api.CheckoutResult{Pending: true, AuthorizationURL: firstResult.AuthorizationURL}, f.Parent.SubmitCheckout(request))
	assert.Empty(t, f.Parent.ListLicences())
}

func TestPendingPaymentExpiresAfter45Minutes(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)
	f.Parent.SubmitCheckout(request)

	f.AdvanceClock(46 * time.Minute)

	assert.True(t, f.Parent.SubmitCheckout(request).Declined)
	assert.Zero(t, f.CountRows("orders"))
}

func TestCancellingAPendingPaymentDeletesItsOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)
	f.Parent.SubmitCheckout(request)

	result := apptest.Decode[api.CheckoutResult](f.Parent.Post("/checkout/cancellation", nil))

	assert.True(t, result.Declined)
	assert.Zero(t, f.CountRows("orders"))
}

func TestCancellingAChargedPaymentSettlesIt(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenTimeout)
	require.True(t, f.Parent.SubmitCheckout(request).Pending)

	result := apptest.Decode[api.CheckoutResult](f.Parent.Post("/checkout/cancellation", nil))

	assert.NotNil(t, result.OrderID)
}

func TestUnannouncedApprovalAfterCancellationIsRefunded(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenChallenge)
	paymentRef := path.Base(f.Parent.SubmitCheckout(request).AuthorizationURL)
	f.Parent.Post("/checkout/cancellation", nil).RequireSuccess()
	require.NoError(t, f.Gateway.CompleteChallenge(t.Context(), paymentRef, payment.OutcomeApproved))

	f.AdvanceClock(time.Minute)

	assert.Equal(t, "We've refunded €38.50", f.GetLastMail(f.Parent.Email).Subject)
	assert.Equal(t, 3850, f.ListCharges()[0].RefundedCents)
	assert.Zero(t, f.CountRows("orders"))
}

func TestFailedOrderWriteIsReconciledWithOneCharge(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenApproved)
	f.Exec(`ALTER TABLE supplier_notices ADD CONSTRAINT injected_fault CHECK (false)`)
	require.True(t, f.Parent.SubmitCheckout(request).Pending)
	f.Exec(`ALTER TABLE supplier_notices DROP CONSTRAINT injected_fault`)

	f.AdvanceClock(time.Minute)

	assert.Equal(t, 1, f.CountRows("orders WHERE status <> 'pending_payment'"))
	assert.Equal(t, 1, f.ListCharges()[0].ChargeCount)
}

func TestReplayRacingReconciliationAssignsOneCode(t *testing.T) {
	f := apptest.NewFixture(t)
	request, book := newBookCheckout(f, fakegateway.TokenTimeout)
	f.Parent.SubmitCheckout(request)

	apptest.RunConcurrently(8, func(index int) bool {
		if index%2 == 0 {
			return assert.NoError(t, f.Jobs.CheckDeadlines(t.Context()))
		}
		return assert.NotNil(t, f.Parent.SubmitCheckout(request).OrderID)
	})

	assert.Equal(t, api.LicencePool{FreeCount: 2, AssignedCount: 1}, f.GetPool(book))
}

func TestPendingPaymentIsReconciledBeforeOlderClosedOnes(t *testing.T) {
	f := apptest.NewFixture(t)
	request, closed := startPendingPayment(f)
	f.Parent.Post("/checkout/cancellation", nil).RequireSuccess()
	request.IdempotencyKey += "-2"
	f.Parent.SubmitCheckout(request)

	payments, err := payment.ListUnreconciled(f.DB)

	require.NoError(t, err)
	require.Len(t, payments, 2)
	assert.Equal(t, closed.ID, payments[1].ID)
}

func TestClosedPaymentIsNotQueriedAfterSevenDays(t *testing.T) {
	f := apptest.NewFixture(t)
	startPendingPayment(f)
	f.Parent.Post("/checkout/cancellation", nil).RequireSuccess()
	f.Clock.Set(f.Clock.Now().Add(8 * 24 * time.Hour))

	payments, err := payment.ListUnreconciled(f.DB)

	require.NoError(t, err)
	assert.Empty(t, payments)
}
