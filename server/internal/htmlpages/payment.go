package htmlpages

import (
	"github.com/gin-gonic/gin"

	"cabas/internal/i18n"
	"cabas/internal/payment"
)

// BankForm is the signed form with which a browser starts a payment on the bank's page.
type BankForm struct {
	ActionURL string
	Fields    map[string]string
}

// RenderBankRedirect sends a page that submits form, or offers a button where JavaScript is off.
func RenderBankRedirect(c *gin.Context, language i18n.Language, amountCents int, form BankForm) {
	title := language.Translate("page.payment.redirect_title", i18n.Params{"AmountCents": amountCents})
	renderPage(c, "bankredirect.gohtml", Page{Language: language, Title: title, Data: form}, nil)
}

// RenderPaymentStatus sends a payment's stored state, with the link back to the app.
func RenderPaymentStatus(c *gin.Context, language i18n.Language, current payment.Payment) {
	switch {
	case current.Status == payment.StatusPending, current.Status == payment.StatusApproved:
		renderPaymentMessage(c, language, string(current.Status), nil)
	case current.LateApprovedAt != nil:
		renderPaymentMessage(c, language, "late", nil)
	default:
		reason := language.Translate("decline."+current.DeclineCode, nil)
		renderPaymentMessage(c, language, "unpaid", i18n.Params{"Reason": reason})
	}
}

// RenderPaymentStarted tells the parent that the bank's page cannot be opened a second time.
func RenderPaymentStarted(c *gin.Context, language i18n.Language) {
	renderPaymentMessage(c, language, "started", nil)
}

// RenderPaymentError sends the page of a payment that could not be read.
func RenderPaymentError(c *gin.Context, err error) { renderError(c, err) }

var paymentIcons = map[string]messageIcon{
	"approved": iconSuccess, "pending": iconPending, "started": iconPending, "late": iconFailure, "unpaid": iconFailure,
}

func renderPaymentMessage(c *gin.Context, language i18n.Language, messageName string, params i18n.Params) {
	renderPage(c, "message.gohtml", Page{
		Language: language,
		Title:    language.Translate("page.payment."+messageName+"_title", nil),
		Data: message{
			Icon:        paymentIcons[messageName],
			Body:        language.Translate("page.payment."+messageName+"_body", params),
			ActionLabel: language.Translate("page.open_app", nil),
			ActionURL:   buildAppURL("cart"),
		},
	}, nil)
}
