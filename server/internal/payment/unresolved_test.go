package payment_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
	"cabas/internal/payment"
)

// faultyGateway injects faults into the fake gateway's refunds.
type faultyGateway struct {
	*fakegateway.Gateway
	refusesRefunds, dropsRequests, dropsResponses, failsQueries atomic.Bool
	refundCallCount                                             atomic.Int32
}

var errInjected = errors.New("injected fault")

func (g *faultyGateway) Refund(ctx context.Context, paymentRef string, amountCents int) (payment.RefundResult, error) {
	g.refundCallCount.Add(1)
	if g.refusesRefunds.Load() {
		return payment.RefundResult{RefusalCode: "SIS0057"}, nil
	}
	if g.dropsRequests.Load() {
		return payment.RefundResult{}, errInjected
	}
	result, err := g.Gateway.Refund(ctx, paymentRef, amountCents)
	if g.dropsResponses.Load() {
		return payment.RefundResult{}, errInjected
	}
	return result, err
}

func (g *faultyGateway) QueryRefundedCents(ctx context.Context, paymentRef string) (int, error) {
	if g.failsQueries.Load() {
		return 0, errInjected
	}
	return g.Gateway.QueryRefundedCents(ctx, paymentRef)
}

func newFaultyFixture(t *testing.T) (*apptest.Fixture, *faultyGateway) {
	t.Parallel()
	gateway := &faultyGateway{}
	return apptest.Populate(apptest.StartWithGateway(t, func(fake *fakegateway.Gateway) payment.Gateway {
		gateway.Gateway = fake
		return gateway
	})), gateway
}

func countOpenAlerts(f *apptest.Fixture, refundID uuid.UUID) int {
	return f.CountRows("alerts WHERE kind = 'refund_unresolved' AND subject_id = ? AND resolved_at IS NULL", refundID)
}

// createUnknownRefund leaves a refund that the gateway has made, and about which it answers nothing.
func createUnknownRefund(f *apptest.Fixture, gateway *faultyGateway) uuid.UUID {
	gateway.dropsResponses.Store(true)
	gateway.failsQueries.Store(true)
	refundID := refundUnit(f, placeOrder(f, 2))
	f.Clock.Set(f.Clock.Now().Add(6 * time.Minute))
	require.ErrorIs(f.T, f.Jobs.CheckDeadlines(f.T.Context()), errInjected)
	require.Equal(f.T, 1, countOpenAlerts(f, refundID))
	return refundID
}

func TestRerunOfASubmittedRefundOnlyQueries(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	createUnknownRefund(f, gateway)
	gateway.failsQueries.Store(false)

	f.RetryJobs()

	assert.Equal(t, 1, countRefunds(f, payment.RefundStatusRefunded))
	assert.EqualValues(t, 1, gateway.refundCallCount.Load())
}

func TestUnconfirmedRefundRaisesAnAlertAndTellsTheBuyerNothing(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	gateway.dropsRequests.Store(true)
	refundID := refundUnit(f, placeOrder(f, 1))

	f.AdvanceClock(6 * time.Minute)

	assert.Equal(t, 1, countOpenAlerts(f, refundID))
	assert.Zero(t, f.CountRows("notifications WHERE kind = 'refund_confirmed'"))
}

func TestRefusedRefundMailsTheBanksCode(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	gateway.refusesRefunds.Store(true)

	refundUnit(f, placeOrder(f, 1))

	assert.Contains(t, f.GetLastMail(f.Admin.Email).Text, "refused a refund of €16.50 (code SIS0057)")
}

func TestSecondRefundWaitsUntilTheFirstIsResolved(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	paid := placeOrder(f, 2)
	gateway.dropsRequests.Store(true)
	firstRefundID := refundUnit(f, paid)
	gateway.dropsRequests.Store(false)
	refundUnit(f, paid)
	f.AdvanceClock(6 * time.Minute)
	require.Equal(t, 1, countRefunds(f, payment.RefundStatusQueued))

	require.NoError(t, payment.MarkRefunded(f.DB, f.Admin.ID, firstRefundID))
	f.WaitForJobs()

	assert.Equal(t, 2, countRefunds(f, payment.RefundStatusRefunded))
}

func TestMarkingARefundRecordsTheAdministrator(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	refundID := createUnknownRefund(f, gateway)

	require.NoError(t, payment.MarkRefunded(f.DB, f.Admin.ID, refundID))

	assert.Equal(t, 1, f.CountRows("payment_actions WHERE kind = 'mark_refunded' AND account_id = ?", f.Admin.ID))
	assert.Zero(t, countOpenAlerts(f, refundID))
}

func TestConcurrentRetriesOfARefusedRefundPayOnce(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	gateway.refusesRefunds.Store(true)
	refundID := refundUnit(f, placeOrder(f, 2))
	gateway.refusesRefunds.Store(false)

	apptest.RunConcurrently(4, func(int) error { return payment.RetryRefund(f.DB, gateway, f.Admin.ID, refundID) })
	f.WaitForJobs()

	assert.Equal(t, unitCents, f.ListCharges()[0].RefundedCents)
	assert.Zero(t, countOpenAlerts(f, refundID))
}

func TestRetryNeverRepeatsARefundThatTheGatewayMade(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	refundID := createUnknownRefund(f, gateway)
	f.Exec(`DELETE FROM river_job WHERE kind = 'submit_refund'`)
	require.ErrorContains(t, payment.RetryRefund(f.DB, gateway, f.Admin.ID, refundID), "gateway_unreachable")
	gateway.failsQueries.Store(false)

	require.NoError(t, payment.RetryRefund(f.DB, gateway, f.Admin.ID, refundID))
	f.WaitForJobs()

	assert.Equal(t, 1, countRefunds(f, payment.RefundStatusRefunded))
	assert.Equal(t, unitCents, f.ListCharges()[0].RefundedCents)
}

func TestRetryAfterACashRefundNeverRepeatsARefundThatTheGatewayMade(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	paid := placeOrder(f, 2)
	gateway.refusesRefunds.Store(true)
	require.NoError(t, payment.MarkRefunded(f.DB, f.Admin.ID, refundUnit(f, paid)))
	gateway.refusesRefunds.Store(false)
	gateway.dropsResponses.Store(true)
	refundID := refundUnit(f, paid)
	f.AdvanceClock(6 * time.Minute)

	err := payment.RetryRefund(f.DB, gateway, f.Admin.ID, refundID)
	f.WaitForJobs()

	require.ErrorContains(t, err, "refund_ambiguous")
	assert.Equal(t, unitCents, f.ListCharges()[0].RefundedCents)
}

func TestRetrySubmitsARefundThatNeverReachedTheGateway(t *testing.T) {
	f, gateway := newFaultyFixture(t)
	gateway.dropsRequests.Store(true)
	refundID := refundUnit(f, placeOrder(f, 2))
	f.AdvanceClock(6 * time.Minute)
	gateway.dropsRequests.Store(false)

	require.NoError(t, payment.RetryRefund(f.DB, gateway, f.Admin.ID, refundID))
	f.WaitForJobs()

	assert.Equal(t, unitCents, f.ListCharges()[0].RefundedCents)
}

func TestConfirmedRefundTakesNoDecision(t *testing.T) {
	f, gateway := newFaultyFixture(t)

	refundID := refundUnit(f, placeOrder(f, 2))

	assert.ErrorContains(t, payment.RetryRefund(f.DB, gateway, f.Admin.ID, refundID), "refund_not_unresolved")
	assert.ErrorContains(t, payment.MarkRefunded(f.DB, f.Admin.ID, refundID), "refund_not_unresolved")
}
