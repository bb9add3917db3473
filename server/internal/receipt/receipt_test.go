package receipt_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
)

func createReceiptPath(f *apptest.Fixture) string {
	return "/orders/" + f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo 👕"), 2)).ID.String() + "/receipt"
}

func TestBuyerGetsAPDF(t *testing.T) {
	f := apptest.NewFixture(t)

	response := f.Parent.Get(createReceiptPath(f)).RequireSuccess()

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	assert.True(t, bytes.HasPrefix(response.Body, []byte("%PDF-")))
}

func TestFileNameFollowsTheRequestsLanguage(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.Language = "es-ES"

	response := f.Parent.Get(createReceiptPath(f)).RequireSuccess()

	assert.Regexp(t, `^attachment; filename=cabas-recibo-\d\d-\d+\.pdf$`, response.Header.Get("Content-Disposition"))
}

func TestOtherParentGetsNoReceipt(t *testing.T) {
	f := apptest.NewFixture(t)

	f.OtherParent.Get(createReceiptPath(f)).RequireError(http.StatusNotFound, "not_found")
}

func TestUnpaidOrderHasNoReceipt(t *testing.T) {
	f := apptest.NewFixture(t)
	request := f.Parent.NewCheckout(f.NewLine(f.CreateUniform("Polo"), 1))
	request.PaymentToken = fakegateway.TokenChallenge
	f.Parent.SubmitCheckout(request)
	pendingOrder := apptest.DecodeItems[struct{ ID string }](f.Parent.Get("/orders?status=pending_payment"))[0]

	f.Parent.Get("/orders/"+pendingOrder.ID+"/receipt").RequireError(http.StatusConflict, "receipt_not_available")
}
