package redsys_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakebank"
	"cabas/dev/fakegateway"
	"cabas/internal/payment"
	"cabas/internal/redsys"
)

const bookCents = 3850

var (
	terminal           = fakebank.Terminal{MerchantCode: "123456789", Number: "1", SecretKey: "0123456789abcdefghijklmnopqrstuv"}
	hiddenInputPattern = regexp.MustCompile(`<input type="hidden" name="(\w+)" value="([^"]+)">`)
)

// bankFixture is a server on the Redsys gateway, with one book whose payment is pending.
type bankFixture struct {
	*apptest.Fixture
	bank         *fakebank.Bank
	bankURL      string
	gateway      *redsys.Gateway
	request      api.CheckoutRequest
	paymentRef   string
	redirectPath string
}

func newGateway(t *testing.T, bankURL, secretKey, publicURL string) *redsys.Gateway {
	gateway, err := redsys.NewGateway(redsys.Settings{
		BankURL: bankURL, MerchantCode: terminal.MerchantCode, Terminal: terminal.Number, SecretKey: secretKey,
	}, publicURL)
	require.NoError(t, err)
	return gateway
}

func newBankFixture(t *testing.T) *bankFixture {
	t.Parallel()
	f := &bankFixture{bank: &fakebank.Bank{Terminal: terminal}}
	bankServer := httptest.NewServer(f.bank.NewHandler())
	t.Cleanup(bankServer.Close)
	f.bankURL = bankServer.URL
	server := apptest.StartWithGateway(t, func(fake *fakegateway.Gateway) payment.Gateway {
		f.gateway = newGateway(t, f.bankURL, terminal.SecretKey, fake.PublicURL)
		return f.gateway
	})
	f.gateway.RegisterRoutes(server.Router, server.DB)
	f.Fixture = apptest.Populate(server)

	f.request = f.Parent.NewCheckout(f.NewLine(f.CreateBook("Mathematics 4", 3), 1))
	f.redirectPath = strings.TrimPrefix(f.replayCheckout().AuthorizationURL, f.URL)
	f.paymentRef = path.Base(f.redirectPath)
	return f
}

func (f *bankFixture) replayCheckout() api.CheckoutResult { return f.Parent.SubmitCheckout(f.request) }

func (f *bankFixture) cancelCheckout() {
	f.Parent.Post("/checkout/cancellation", nil).RequireSuccess()
}

func (f *bankFixture) getPage(pagePath string) string {
	return string(f.NewClient().Get(pagePath).RequireSuccess().Body)
}

func (f *bankFixture) getBankForm() url.Values {
	form := url.Values{}
	for _, match := range hiddenInputPattern.FindAllStringSubmatch(f.getPage(f.redirectPath), -1) {
		form.Set(match[1], match[2])
	}
	return form
}

// postToBank submits a form as the parent's browser would, and returns the page that it ends on.
func (f *bankFixture) postToBank(bankPath string, form url.Values) string {
	response, err := http.PostForm(f.bankURL+bankPath, form)
	require.NoError(f.T, err)
	defer response.Body.Close()
	page, err := io.ReadAll(response.Body)
	require.NoError(f.T, err)
	return string(page)
}

func (f *bankFixture) openCardPage() {
	require.Contains(f.T, f.postToBank("/sis/realizarPago", f.getBankForm()), "38.50 EUR")
}

// decideCharge ends the card page with responseCode and returns the server's return page.
func (f *bankFixture) decideCharge(responseCode string) string {
	return f.postToBank("/sis/decision", url.Values{"order": {f.paymentRef}, "code": {responseCode}})
}

func (f *bankFixture) payAtBank(responseCode string) string {
	f.openCardPage()
	return f.decideCharge(responseCode)
}

func (f *bankFixture) buildApproval() map[string]string {
	return f.bank.BuildResult(fakebank.Operation{
		Order: f.paymentRef, Type: fakebank.TypeCharge, AmountCents: bookCents, ResponseCode: fakebank.CodeApproved,
	})
}

func (f *bankFixture) postNotification(form url.Values) int {
	return f.NewClient().PostForm("/redsys/notification", form).Status
}

func (f *bankFixture) countPaidOrders() int {
	return f.CountRows("orders WHERE status <> 'pending_payment'")
}
