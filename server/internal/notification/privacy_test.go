package notification_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

const (
	buyerPhone = "699 000 777"
	tracking   = "TRACK-4471"
)

// shipBookOrder lets f.Parent buy a book whose licence arrives later, and the supplier ship it.
func shipBookOrder(f *apptest.Fixture) api.Order {
	f.Parent.Put("/me", apptest.JSON{"fullName": "Elena", "phone": buyerPhone}).RequireSuccess()
	book := f.CreateBook("Mathematics 4", 0)
	order := f.Parent.PlaceOrder(f.NewLine(book, 1))
	f.ImportCodes(book, "CODE-1\n").RequireSuccess()
	form := url.Values{"lineId": {order.Lines[0].ID.String()}, "tracking": {tracking}}
	f.NewClient().PostForm(f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath(), form).RequireSuccess()
	f.WaitForJobs()
	return order
}

// collectVisibleText joins a parent's API responses and mail.
func collectVisibleText(f *apptest.Fixture, parent *apptest.Parent, order api.Order) string {
	var text strings.Builder
	for _, apiPath := range []string{
		"/me", "/me/addresses", "/pupils", "/pupils/" + f.Pupil.ID.String() + "/book-list",
		"/orders", "/orders/" + order.ID.String(), "/licences", "/notifications",
		"/pupils/" + f.Pupil.ID.String() + "/ordered-items",
	} {
		text.Write(parent.Get(apiPath).Body)
	}
	for _, message := range f.ListMail(parent.Email) {
		text.WriteString(message.Subject + message.Text + message.HTML)
	}
	return text.String()
}

func listPrivateValues(f *apptest.Fixture, order api.Order) []string {
	return []string{
		order.ID.String(), order.Number, order.PaymentRef, order.AddressSnapshot.Line1, buyerPhone, f.Parent.Email, tracking,
	}
}

func TestOnlyTheBuyerSeesPrivateOrderValues(t *testing.T) {
	f := apptest.NewFixture(t)
	order := shipBookOrder(f)

	buyerText, otherParentText := collectVisibleText(f, f.Parent, order), collectVisibleText(f, f.OtherParent, order)

	for _, value := range listPrivateValues(f, order) {
		assert.Contains(t, buyerText, value)
		assert.NotContains(t, otherParentText, value)
	}
}

func TestOnlyTheBuyerSeesAReturnRequest(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), 1))
	input := apptest.NewReturnInput(order.Lines[0], api.ReturnMethodPickup)
	request := f.Parent.RequestReturn(input)
	f.SubmitSupplierForm(url.Values{"action": {"approve"}}).RequireSuccess()
	f.SubmitSupplierForm(url.Values{"action": {"receive"}}).RequireSuccess()

	buyerText, otherParentText := collectVisibleText(f, f.Parent, order), collectVisibleText(f, f.OtherParent, order)

	for _, value := range []string{request.ID.String(), request.Number, input.Reason, input.PickupAddress.Line1} {
		assert.Contains(t, buyerText, value)
		assert.NotContains(t, otherParentText, value)
	}
}

func TestOtherParentIsNotifiedOnlyOfTheSharedLicence(t *testing.T) {
	f := apptest.NewFixture(t)

	shipBookOrder(f)

	inbox := listInbox(f.OtherParent)
	if assert.Len(t, inbox, 1) {
		assert.Equal(t, api.NotificationCategoryLicences, inbox[0].Category)
	}
	assert.Len(t, f.ListMail(f.OtherParent.Email), 1)
}

func TestOnlyTheBuyerReceivesOrderEvents(t *testing.T) {
	f := apptest.NewFixture(t)
	buyerSocket, otherParentSocket := f.Parent.OpenSocket(), f.OtherParent.OpenSocket()

	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))

	otherParentPaths := otherParentSocket.DrainPaths()
	assert.Contains(t, buyerSocket.DrainPaths(), "/orders")
	assert.Contains(t, otherParentPaths, "/pupils")
	assert.NotContains(t, otherParentPaths, "/orders")
	assert.NotContains(t, otherParentPaths, "/notifications")
}

func TestAnotherFamilySeesNothingOfAPupilOrOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	unrelatedParent := f.CreateFamily("Pau Vidal").OtherParent
	order := shipBookOrder(f)

	text := collectVisibleText(f, unrelatedParent, order)

	for _, value := range append(listPrivateValues(f, order), f.Pupil.FullName, "CODE-1") {
		assert.NotContains(t, text, value)
	}
	unrelatedParent.Get("/orders/"+order.ID.String()).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, listInbox(unrelatedParent))
}

func TestAnotherFamilyGetsNoReceiptOrReturnRequest(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), 1))
	request := f.Parent.RequestReturn(apptest.NewReturnInput(order.Lines[0], api.ReturnMethodShop))
	unrelatedParent := f.CreateFamily("Pau Vidal").Parent

	for _, apiPath := range []string{"/orders/" + order.ID.String() + "/receipt", "/returns/" + request.ID.String()} {
		unrelatedParent.Get(apiPath).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestAnotherFamilyReceivesNoEventOfAPurchase(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 1)
	socket := f.CreateFamily("Pau Vidal").Parent.OpenSocket()
	socket.DrainPaths()

	f.Parent.PlaceOrder(f.NewLine(book, 1))

	assert.Empty(t, socket.DrainPaths())
}
