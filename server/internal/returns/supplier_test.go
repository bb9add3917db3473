package returns_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/alert"
	"cabas/internal/returns"
)

func TestSuppliersRejectionReachesTheBuyer(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodParcel)

	f.SubmitSupplierForm(url.Values{"action": {"reject"}, "reason": {"It has a name tag"}}).RequireSuccess()

	assert.Equal(t, api.ReturnStatusRejected, f.Parent.GetReturn(request.ID).Status)
	assert.Contains(t, f.GetLastMail(f.Parent.Email).Text, "It has a name tag")
}

func TestRejectionWithoutAReasonKeepsTheLinkValid(t *testing.T) {
	f := apptest.NewFixture(t)
	requestPoloReturn(f, api.ReturnMethodParcel)

	refused := f.SubmitSupplierForm(url.Values{"action": {"reject"}, "reason": {" "}})

	assert.Equal(t, http.StatusUnprocessableEntity, refused.Status)
	f.SubmitSupplierForm(url.Values{"action": {"approve"}}).RequireSuccess()
}

func TestApprovalLinkCannotConfirmReceipt(t *testing.T) {
	f := apptest.NewFixture(t)
	requestPoloReturn(f, api.ReturnMethodParcel)

	assert.Equal(t, http.StatusUnprocessableEntity, f.SubmitSupplierForm(url.Values{"action": {"receive"}}).Status)
	assert.Zero(t, f.SumRefundedCents())
}

func TestWithdrawalEndsTheLinkAndTellsTheSupplier(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, api.ReturnMethodPickup)
	linkPath := f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath()

	f.Parent.Post("/returns/"+request.ID.String()+"/withdrawal", nil).RequireSuccess()

	page := f.NewClient().Get(linkPath)
	assert.Equal(t, http.StatusGone, page.Status)
	assert.NotContains(t, string(page.Body), "Calle del Pino")
	assert.Contains(t, f.GetLastMail(f.Supplier.NoticeEmail).Subject, "is closed")
}

func TestReasonStaysTextOnTheSuppliersPage(t *testing.T) {
	f := apptest.NewFixture(t)
	input := apptest.NewReturnInput(deliverPolos(f, 1), api.ReturnMethodParcel)
	input.Reason = "<b>Too small</b>"
	f.Parent.RequestReturn(input)

	page := f.NewClient().Get(f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath()).RequireSuccess()

	assert.Contains(t, string(page.Body), "&lt;b&gt;Too small&lt;/b&gt;")
}

func TestReturnNoticeArrivesOnceSMTPIsRestored(t *testing.T) {
	f := apptest.NewFixture(t)
	line := deliverPolos(f, 1)
	f.Mail.IsDown.Store(true)
	request := f.Parent.RequestReturn(apptest.NewReturnInput(line, api.ReturnMethodParcel))
	f.WaitForJobs()
	require.True(t, f.HasOpenAlert(alert.KindNoticeFailed))

	f.Mail.IsDown.Store(false)
	f.RetryJobs()

	assert.Contains(t, f.GetLastMail(f.Supplier.NoticeEmail).Subject, request.Number)
	assert.False(t, f.HasOpenAlert(alert.KindNoticeFailed))
}

func TestUnansweredReturnIsFlaggedAfter7DaysUntilTheSupplierAnswers(t *testing.T) {
	f := apptest.NewFixture(t)
	requestPoloReturn(f, api.ReturnMethodParcel)
	f.WaitForJobs()
	f.AdvanceClock(6 * 24 * time.Hour)
	require.False(t, f.HasOpenAlert(returns.AlertOverdue))

	f.AdvanceClock(25 * time.Hour)
	require.True(t, f.HasOpenAlert(returns.AlertOverdue))

	f.SubmitSupplierForm(url.Values{"action": {"approve"}}).RequireSuccess()
	assert.False(t, f.HasOpenAlert(returns.AlertOverdue))
}

func TestReturnPageIsInTheSuppliersLanguage(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Exec(`UPDATE suppliers SET language = 'es'`)
	input := apptest.NewReturnInput(deliverPolos(f, 1), api.ReturnMethodPickup)
	input.Kind, input.NewVariant = api.ReturnKindExchange, "M"
	f.Parent.RequestReturn(input)

	page := f.NewClient().Get(f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath()).RequireSuccess()

	assert.Contains(t, string(page.Body), "Cambio por la talla M")
}
