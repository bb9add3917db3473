package redsys_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cabas/dev/apptest"
	"cabas/dev/fakebank"
)

func TestRepeatedNotificationSettlesOnce(t *testing.T) {
	f := newBankFixture(t)
	form := terminal.SignResult(f.buildApproval())

	statuses := apptest.RunConcurrently(4, func(int) int { return f.postNotification(form) })

	assert.Equal(t, []int{200, 200, 200, 200}, statuses)
	assert.Equal(t, 1, f.countPaidOrders())
	assert.Equal(t, 1, f.CountRows("licences"))
	assert.Equal(t, 1, f.CountRows("supplier_notices"))
	assert.Zero(t, f.CountRows("refunds"))
}

func TestLateApprovalIsRefundedOnce(t *testing.T) {
	closersByStatus := map[string]func(f *bankFixture){
		"cancelled": func(f *bankFixture) { f.cancelCheckout() },
		"expired":   func(f *bankFixture) { f.AdvanceClock(46 * time.Minute) },
		"declined": func(f *bankFixture) {
			decline := f.buildApproval()
			decline["Ds_Response"] = fakebank.CodeDeclined
			f.postNotification(terminal.SignResult(decline))
		},
	}
	for status, closePayment := range closersByStatus {
		t.Run(status, func(t *testing.T) {
			f := newBankFixture(t)
			f.openCardPage()
			closePayment(f)

			returnPage := f.decideCharge(fakebank.CodeApproved)
			apptest.RunConcurrently(3, func(int) int { return f.postNotification(terminal.SignResult(f.buildApproval())) })
			f.WaitForJobs()

			assert.Contains(t, returnPage, "refunding this payment")
			assert.Equal(t, 1, f.CountRows("refunds"))
			assert.Equal(t, bookCents, f.bank.SumCents(fakebank.CodeRefunded))
			assert.Zero(t, f.CountRows("orders"))
		})
	}
}

func TestLateDeclineLeavesAPaidOrderPaid(t *testing.T) {
	f := newBankFixture(t)
	f.payAtBank(fakebank.CodeApproved)
	decline := f.buildApproval()
	decline["Ds_Response"] = fakebank.CodeDeclined

	f.postNotification(terminal.SignResult(decline))

	assert.NotNil(t, f.replayCheckout().OrderID)
}

func TestWronglySignedNotificationIsRefused(t *testing.T) {
	f := newBankFixture(t)
	otherTerminal := terminal
	otherTerminal.SecretKey = "vutsrqponmlkjihgfedcba9876543210"
	decline := f.buildApproval()
	decline["Ds_Response"] = fakebank.CodeDeclined
	replaceField := func(name, value string) url.Values {
		form := terminal.SignResult(f.buildApproval())
		form.Set(name, value)
		return form
	}

	for name, form := range map[string]url.Values{
		"another key":                   otherTerminal.SignResult(f.buildApproval()),
		"the signature of a decline":    replaceField("Ds_Signature", terminal.SignResult(decline).Get("Ds_Signature")),
		"no signature":                  replaceField("Ds_Signature", ""),
		"another signature version":     replaceField("Ds_SignatureVersion", "NONE"),
		"unreadable parameters":         replaceField("Ds_MerchantParameters", "%%%"),
		"the server's own payment form": f.getBankForm(),
		"an empty form":                 {},
	} {
		assert.Equal(t, http.StatusBadRequest, f.postNotification(form), name)
	}
	assert.True(t, f.replayCheckout().Pending)
}

func TestSignedNotificationWithOtherValuesPaysNothing(t *testing.T) {
	f := newBankFixture(t)

	for _, testCase := range []struct {
		field, value   string
		expectedStatus int
	}{
		{"Ds_Amount", "3849", http.StatusBadRequest},
		{"Ds_Amount", "3851", http.StatusBadRequest},
		{"Ds_Amount", "0", http.StatusBadRequest},
		{"Ds_Currency", "840", http.StatusBadRequest},
		{"Ds_MerchantCode", "987654321", http.StatusBadRequest},
		{"Ds_Order", "0000UNKNOWN", http.StatusNotFound},
		{"Ds_TransactionType", fakebank.TypeRefund, http.StatusOK},
		{"Ds_Response", "", http.StatusOK},
		{"Ds_Response", "9999", http.StatusOK},
		{"Ds_Response", "9930", http.StatusOK},
		{"Ds_Response", "0913", http.StatusOK},
	} {
		parameters := f.buildApproval()
		parameters[testCase.field] = testCase.value
		assert.Equal(t, testCase.expectedStatus, f.postNotification(terminal.SignResult(parameters)), testCase)
	}
	assert.True(t, f.replayCheckout().Pending)
}

func TestMerchantCodeMatchesWithALeadingZero(t *testing.T) {
	f := newBankFixture(t)
	approval := f.buildApproval()
	approval["Ds_MerchantCode"] = "0" + terminal.MerchantCode

	f.postNotification(terminal.SignResult(approval))

	assert.Equal(t, 1, f.countPaidOrders())
}

func TestWrongAmountAfterCancellationRefundsNothing(t *testing.T) {
	f := newBankFixture(t)
	f.cancelCheckout()
	approval := f.buildApproval()
	approval["Ds_Amount"] = "1"

	f.postNotification(terminal.SignResult(approval))

	assert.Zero(t, f.CountRows("refunds"))
}

func TestLostNotificationIsFoundByTheStatusQuery(t *testing.T) {
	f := newBankFixture(t)
	f.bank.DropsNotifications.Store(true)
	f.payAtBank(fakebank.CodeApproved)

	f.AdvanceClock(time.Minute)

	assert.Equal(t, 1, f.countPaidOrders())
}

func TestQueriedApprovalOfAnotherAmountPaysNothing(t *testing.T) {
	f := newBankFixture(t)
	f.bank.DropsNotifications.Store(true)
	f.payAtBank(fakebank.CodeApproved)
	f.Exec(`UPDATE payments SET amount_cents = amount_cents + 1`)

	assert.True(t, f.replayCheckout().Pending)
}
