package fulfilment_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

// placeTwoLineOrder returns an order of two garments and the path of its notice's link.
func placeTwoLineOrder(f *apptest.Fixture) (api.Order, string) {
	order := f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1), f.NewLine(f.CreateUniform("Jumper"), 1))
	return order, f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath()
}

func confirmShipment(f *apptest.Fixture, linkPath string, lines ...api.OrderLine) apptest.Response {
	form := url.Values{"tracking": {"PQ4K 8820"}}
	for _, line := range lines {
		form.Add("lineId", line.ID.String())
	}
	return f.NewClient().PostForm(linkPath, form)
}

func TestEachSupplierGetsOnlyItsOwnLines(t *testing.T) {
	f := apptest.NewFixture(t)
	textileSupplier := f.CreateSupplier("Norte")
	polo := f.CreateProduct(api.ProductInput{Area: api.AreaUniform, Name: "Polo", PriceCents: 1650, SupplierID: textileSupplier.ID})

	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1), f.NewLine(polo, 2))

	notice := f.GetLastMail(textileSupplier.NoticeEmail)
	assert.Contains(t, notice.Text, "2 × Polo")
	assert.NotContains(t, notice.Text, "Mathematics 4")
}

func TestNoticeHasTheRecipientAndNoLicenceCode(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))

	notice := f.GetLastMail(f.Supplier.NoticeEmail)
	assert.Contains(t, notice.Text, "Calle del Olmo 14")
	assert.Contains(t, notice.Text, "600 555 101")
	assert.NotContains(t, notice.Text+notice.HTML, "CODE-1")
}

func TestOpeningALinkChangesNothing(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)

	f.NewClient().Send(http.MethodHead, linkPath, "", nil).RequireSuccess()
	f.NewClient().Get(linkPath).RequireSuccess()

	assert.Equal(t, api.OrderStatusSentToSupplier, f.Parent.GetOrder(order.ID).Status)
}

func TestConfirmedShipmentReachesTheTimeline(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)

	confirmShipment(f, linkPath, order.Lines...).RequireSuccess()

	order = f.Parent.GetOrder(order.ID)
	assert.Equal(t, api.OrderStatusShipped, order.Status)
	assert.Equal(t, new("PQ4K 8820"), order.Lines[0].Tracking)
	require.Len(t, order.Events, 3)
	assert.Equal(t, api.OrderStatusShipped, order.Events[2].Status)
}

func TestConsumedLinkShowsNoPersonalData(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)
	confirmShipment(f, linkPath, order.Lines[0]).RequireSuccess()

	page := f.NewClient().Get(linkPath)

	assert.Equal(t, http.StatusGone, page.Status)
	assert.NotContains(t, string(page.Body), "Calle del Olmo")
}

func TestLinesLeftOverGetANewLink(t *testing.T) {
	f := apptest.NewFixture(t)
	order, linkPath := placeTwoLineOrder(f)
	confirmShipment(f, linkPath, order.Lines[0]).RequireSuccess()
	require.Equal(t, api.OrderStatusSentToSupplier, f.Parent.GetOrder(order.ID).Status)

	confirmShipment(f, f.GetLastMail(f.Supplier.NoticeEmail).GetLinkPath(), order.Lines[1]).RequireSuccess()

	assert.Equal(t, api.OrderStatusShipped, f.Parent.GetOrder(order.ID).Status)
}

func TestLinkRefusesAnotherOrdersLine(t *testing.T) {
	f := apptest.NewFixture(t)
	_, linkPath := placeTwoLineOrder(f)
	otherOrder, _ := placeTwoLineOrder(f)

	assert.Equal(t, http.StatusConflict, confirmShipment(f, linkPath, otherOrder.Lines[0]).Status)
}

func TestLinkExpiresAfter30Days(t *testing.T) {
	f := apptest.NewFixture(t)
	_, linkPath := placeTwoLineOrder(f)

	f.AdvanceClock(31 * 24 * time.Hour)

	assert.Equal(t, http.StatusGone, f.NewClient().Get(linkPath).Status)
}

func TestNoticeArrivesAndItsAlertClearsOnceSMTPIsRestored(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Mail.IsDown.Store(true)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))
	f.WaitForJobs()
	require.Equal(t, 1, f.CountRows("alerts WHERE kind = 'notice_failed' AND resolved_at IS NULL"))

	f.Mail.IsDown.Store(false)
	f.RetryJobs()

	assert.Len(t, f.ListMail(f.Supplier.NoticeEmail), 1)
	assert.Zero(t, f.CountRows("alerts WHERE resolved_at IS NULL"))
}
