package redsys

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/checkout"
	"cabas/internal/htmlpages"
	"cabas/internal/i18n"
	"cabas/internal/middleware"
	"cabas/internal/payment"
)

// The pages' addresses hold the language, because the app's may differ from the browser's.
const (
	redirectRoute     = "/redsys/pay/:language/:paymentRef"
	returnRoute       = "/redsys/return/:language/:paymentRef"
	notificationRoute = "/redsys/notification"
)

// startedQueryTimeout bounds the delay that the status query adds to the redirect page.
const startedQueryTimeout = 3 * time.Second

var consumerLanguages = map[i18n.Language]string{i18n.Spanish: "1", i18n.English: "2"}

// RegisterRoutes adds the pages before and after the bank's, and the address of the bank's notification.
func (g *Gateway) RegisterRoutes(router *gin.Engine, db *gorm.DB) {
	group := router.Group("", htmlpages.ProtectPage)
	group.GET(redirectRoute, handlePaymentPage(db, g.showRedirectPage))
	// The browser's return carries a result too, which is ignored: the page shows the stored state.
	group.GET(returnRoute, handlePaymentPage(db, htmlpages.RenderPaymentStatus))
	group.POST(notificationRoute, func(c *gin.Context) {
		// The bank may hang up before the order is written.
		err := g.applyNotification(c, db.WithContext(context.WithoutCancel(c.Request.Context())))
		if err != nil {
			c.Status(middleware.ClassifyError(c, err).Status)
		}
	})
}

func handlePaymentPage(db *gorm.DB, showPage func(*gin.Context, i18n.Language, payment.Payment)) gin.HandlerFunc {
	return func(c *gin.Context) {
		current, err := payment.GetByRef(db.WithContext(c.Request.Context()), c.Param("paymentRef"))
		if err != nil {
			htmlpages.RenderPaymentError(c, err)
			return
		}
		showPage(c, i18n.ParseLanguage(c.Param("language")), current)
	}
}

func (g *Gateway) showRedirectPage(c *gin.Context, language i18n.Language, current payment.Payment) {
	if current.Status != payment.StatusPending {
		htmlpages.RenderPaymentStatus(c, language, current)
		return
	}
	if g.isStartedAtBank(c.Request.Context(), current.PaymentRef) {
		htmlpages.RenderPaymentStarted(c, language)
		return
	}
	returnURL := g.buildPageURL(returnRoute, current.PaymentRef, language)
	parameters := g.buildParameters(typeCharge, current.PaymentRef, current.AmountCents)
	parameters["DS_MERCHANT_MERCHANTURL"] = g.publicURL + notificationRoute
	parameters["DS_MERCHANT_URLOK"], parameters["DS_MERCHANT_URLKO"] = returnURL, returnURL
	parameters["DS_MERCHANT_CONSUMERLANGUAGE"] = consumerLanguages[language]
	request, err := g.signRequest(parameters)
	if err != nil {
		htmlpages.RenderPaymentError(c, err)
		return
	}
	htmlpages.RenderBankRedirect(c, language, current.AmountCents, htmlpages.BankForm{
		ActionURL: g.settings.BankURL + chargePath,
		Fields: map[string]string{
			"Ds_SignatureVersion":   request.SignatureVersion,
			"Ds_MerchantParameters": request.Parameters,
			"Ds_Signature":          request.Signature,
		},
	})
}

// isStartedAtBank spares the parent the bank's error page for a repeated order. That refusal is what
// prevents a second charge, so a failed query may report false.
func (g *Gateway) isStartedAtBank(ctx context.Context, paymentRef string) bool {
	ctx, cancel := context.WithTimeout(ctx, startedQueryTimeout)
	defer cancel()
	attempts, err := g.listOperations(ctx, paymentRef, typeCharge)
	return err == nil && len(attempts) > 0
}

func (g *Gateway) applyNotification(c *gin.Context, db *gorm.DB) error {
	var message signedMessage
	if err := c.ShouldBindWith(&message, binding.FormPost); err != nil {
		return refuseNotification(err)
	}
	result, err := g.verifyResult(message)
	if err != nil {
		return refuseNotification(err)
	}
	if result.Type != typeCharge {
		// A refund's notification does not identify the refund, so its response or a query confirms it.
		return nil
	}
	_, err = checkout.ApplyChargeResult(db, result.PaymentRef, result.toChargeResult())
	if errors.Is(err, checkout.ErrAmountMismatch) {
		return refuseNotification(err)
	}
	return err
}

func refuseNotification(cause error) error {
	slog.Warn("bank notification refused", "error", cause)
	return apperror.New(http.StatusBadRequest, "malformed_request")
}
