package redsys_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/fakebank"
	"cabas/internal/payment"
)

func TestPartialRefundsAddUpInTheStatusQuery(t *testing.T) {
	f := newBankFixture(t)
	f.payAtBank(fakebank.CodeApproved)

	for _, amountCents := range []int{1000, 250} {
		result, err := f.gateway.Refund(t.Context(), f.paymentRef, amountCents)
		require.NoError(t, err)
		require.True(t, result.IsRefunded)
	}
	refundedCents, err := f.gateway.QueryRefundedCents(t.Context(), f.paymentRef)

	require.NoError(t, err)
	assert.Equal(t, 1250, refundedCents)
}

func TestRefusedRefundCarriesTheBanksCode(t *testing.T) {
	f := newBankFixture(t)
	f.payAtBank(fakebank.CodeApproved)

	result, err := f.gateway.Refund(t.Context(), f.paymentRef, bookCents+1)

	require.NoError(t, err)
	assert.Equal(t, payment.RefundResult{RefusalCode: "SIS0057"}, result)
}

func TestLostRefundResponseIsConfirmedWithoutASecondRefund(t *testing.T) {
	f := newBankFixture(t)
	f.bank.DropsRefundResponses.Store(true)
	f.openCardPage()
	f.cancelCheckout()

	f.decideCharge(fakebank.CodeApproved)
	f.WaitForJobs()

	assert.Equal(t, 1, f.CountRows("refunds WHERE status = 'refunded'"))
	assert.Equal(t, bookCents, f.bank.SumCents(fakebank.CodeRefunded))
}

func TestRefusedStatusQueryIsAnErrorNotAPendingPayment(t *testing.T) {
	f := newBankFixture(t)
	misconfigured := newGateway(t, f.bankURL, "vutsrqponmlkjihgfedcba9876543210", f.URL)

	_, err := misconfigured.QueryCharge(t.Context(), f.paymentRef)

	assert.ErrorContains(t, err, "XML0023")
}
