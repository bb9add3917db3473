package redsys_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/dev/fakebank"
)

func TestApprovalAtTheBankPaysTheOrder(t *testing.T) {
	f := newBankFixture(t)

	returnPage := f.payAtBank(fakebank.CodeApproved)

	assert.Contains(t, returnPage, "Payment received")
	assert.Contains(t, returnPage, `href="cabas://cart">Open in the app`)
	assert.Equal(t, 1, f.countPaidOrders())
}

func TestDeclineIsExplainedInTheParentsWords(t *testing.T) {
	for responseCode, expectedReason := range map[string]string{
		"0101": "Your card has expired. Try another card.",
		"9915": "The payment was cancelled.",
		"0190": "Your bank declined the payment. Try another card.",
	} {
		t.Run(responseCode, func(t *testing.T) {
			f := newBankFixture(t)

			returnPage := f.payAtBank(responseCode)

			assert.Contains(t, returnPage, expectedReason)
			assert.Equal(t, expectedReason, f.replayCheckout().Reason)
		})
	}
}

func TestBrowsersReturnPaysNothing(t *testing.T) {
	f := newBankFixture(t)

	page := f.getPage("/redsys/return/es/" + f.paymentRef + "?" + terminal.SignResult(f.buildApproval()).Encode())

	assert.Contains(t, page, "Estamos comprobando tu pago")
	assert.Zero(t, f.countPaidOrders())
}

func TestPaidPaymentOffersNoBankForm(t *testing.T) {
	f := newBankFixture(t)

	f.payAtBank(fakebank.CodeApproved)

	assert.Empty(t, f.getBankForm())
}

func TestCancelledPaymentOffersNoBankForm(t *testing.T) {
	f := newBankFixture(t)

	f.cancelCheckout()

	assert.Empty(t, f.getBankForm())
}

func TestReopenedPaymentExplainsHowToStartAgain(t *testing.T) {
	f := newBankFixture(t)

	f.openCardPage()

	assert.Contains(t, f.getPage(f.redirectPath), "cancel the payment and check out again")
}

func TestResubmittedBankFormChargesOnce(t *testing.T) {
	f := newBankFixture(t)
	form := f.getBankForm()
	f.payAtBank(fakebank.CodeApproved)

	assert.Contains(t, f.postToBank("/sis/realizarPago", form), "SIS0051")
	assert.Equal(t, bookCents, f.bank.SumCents(fakebank.CodeApproved))
}

func TestUnknownPaymentHasNoPage(t *testing.T) {
	f := newBankFixture(t)

	assert.Equal(t, http.StatusNotFound, f.NewClient().Get("/redsys/pay/en/0000UNKNOWN").Status)
}
