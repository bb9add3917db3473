package redsys_test

import (
	"fmt"
	"html"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/fakebank"
	"cabas/internal/payment"
	"cabas/internal/redsys"
)

const samplePaymentRef = "7010ABCDEFGH"

// newCannedGateway returns a gateway whose bank answers every request with responseBody.
func newCannedGateway(t *testing.T, responseBody string) *redsys.Gateway {
	bankServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { fmt.Fprint(w, responseBody) }))
	t.Cleanup(bankServer.Close)
	return newGateway(t, bankServer.URL, terminal.SecretKey, "https://store.example")
}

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

func TestRefundOutcomeIsUnknownAfterTheBanksOwnFailure(t *testing.T) {
	signCode := func(responseCode string) string {
		bank := fakebank.Bank{Terminal: terminal}
		form := terminal.SignResult(bank.BuildResult(fakebank.Operation{
			Order: samplePaymentRef, Type: fakebank.TypeRefund, AmountCents: bookCents, ResponseCode: responseCode,
		}))
		return fmt.Sprintf(`{"Ds_SignatureVersion": %q, "Ds_MerchantParameters": %q, "Ds_Signature": %q}`,
			form.Get("Ds_SignatureVersion"), form.Get("Ds_MerchantParameters"), form.Get("Ds_Signature"))
	}
	for _, body := range []string{`{"errorCode": "SIS0130"}`, `{"errorCode": "0900"}`, signCode("0909"), signCode("9912")} {
		_, err := newCannedGateway(t, body).Refund(t.Context(), samplePaymentRef, bookCents)

		assert.ErrorContains(t, err, "inconclusive", body)
	}
}

func TestUnfinishedRefundLeavesTheRefundedTotalUnknown(t *testing.T) {
	for _, state := range []string{"S", "P", "T"} {
		document := `<Messages><Version><Message><Response><Ds_Order>` + samplePaymentRef + `</Ds_Order>` +
			`<Ds_TransactionType>3</Ds_TransactionType><Ds_State>` + state + `</Ds_State></Response></Message></Version></Messages>`
		gateway := newCannedGateway(t, `<Envelope><Body><consultaOperacionesResponse><consultaOperacionesReturn>`+
			html.EscapeString(document)+`</consultaOperacionesReturn></consultaOperacionesResponse></Body></Envelope>`)

		_, err := gateway.QueryRefundedCents(t.Context(), samplePaymentRef)

		assert.ErrorContains(t, err, "unfinished refund", state)
	}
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
