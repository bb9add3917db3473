package adminorder_test

import (
	"context"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
	"cabas/internal/payment"
)

// firstRefundRefusingGateway refuses one refund, and then behaves as the fake gateway.
type firstRefundRefusingGateway struct {
	*fakegateway.Gateway
	hasRefused atomic.Bool
}

func (g *firstRefundRefusingGateway) Refund(ctx context.Context, paymentRef string, amountCents int) (payment.RefundResult, error) {
	if !g.hasRefused.Swap(true) {
		return payment.RefundResult{RefusalCode: "SIS0057"}, nil
	}
	return g.Gateway.Refund(ctx, paymentRef, amountCents)
}

func getPayment(f *apptest.Fixture, paymentID uuid.UUID) api.AdminPayment {
	return apptest.Decode[api.AdminPayment](f.Admin.Get("/admin/payments/" + paymentID.String()))
}

func TestPaymentDecisionIsAppliedAndRecorded(t *testing.T) {
	for decision, expectedStatus := range map[api.PaymentDecision]api.AdminPaymentStatus{
		api.PaymentDecisionRequery:     api.AdminPaymentStatusPending,
		api.PaymentDecisionMarkPaid:    api.AdminPaymentStatusApproved,
		api.PaymentDecisionMarkNotPaid: api.AdminPaymentStatusCancelled,
	} {
		t.Run(string(decision), func(t *testing.T) {
			f := newFixture(t)
			request := f.Parent.NewCheckout(newPoloLine(f))
			request.PaymentToken = fakegateway.TokenChallenge
			f.Parent.SubmitCheckout(request)
			pending, err := payment.GetPending(f.DB, f.Parent.ID)
			require.NoError(t, err)

			f.Admin.Post("/admin/payments/"+pending.ID.String()+"/decision", api.PaymentDecisionInput{Decision: decision}).
				RequireSuccess()

			decided := getPayment(f, pending.ID)
			assert.Equal(t, expectedStatus, decided.Status)
			require.Len(t, decided.Actions, 1)
			assert.EqualValues(t, decision, decided.Actions[0].Kind)
			assert.Equal(t, adminName, decided.Actions[0].ActorName)
		})
	}
}

func TestRefundDecisionResolvesTheAlertAndIsRecorded(t *testing.T) {
	for decision, expectedKind := range map[api.RefundDecision]api.PaymentActionKind{
		api.RefundDecisionMarkRefunded: api.PaymentActionKindMarkRefunded,
		api.RefundDecisionRetry:        api.PaymentActionKindRetryRefund,
	} {
		t.Run(string(decision), func(t *testing.T) {
			t.Parallel()
			f := nameAdmin(apptest.Populate(apptest.StartWithGateway(t, func(fake *fakegateway.Gateway) payment.Gateway {
				return &firstRefundRefusingGateway{Gateway: fake}
			})))
			placed := f.Parent.PlaceOrder(newPoloLine(f))
			postLines(f, placed, "cancellation").RequireSuccess()
			f.WaitForJobs()
			require.True(t, getOrder(f, placed.ID).HasUnresolvedRefund)
			raised := apptest.DecodeItems[api.Alert](f.Admin.Get("/admin/alerts"))[0]

			f.Admin.Post("/admin/refunds/"+raised.SubjectID.String()+"/decision", api.RefundDecisionInput{Decision: decision}).
				RequireSuccess()
			f.WaitForJobs()

			decided := getPayment(f, *raised.PaymentID)
			assert.Equal(t, api.AdminRefundStatusRefunded, decided.Refunds[0].Status)
			assert.Equal(t, expectedKind, decided.Actions[0].Kind)
			assert.Equal(t, adminName, decided.Actions[0].ActorName)
			assert.False(t, f.HasOpenAlert(payment.AlertKindRefundUnresolved))
		})
	}
}
