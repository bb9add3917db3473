package fakegateway

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"cabas/internal/checkout"
	"cabas/internal/httpapi"
	"cabas/internal/payment"
)

const pageHead = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Test bank</title>
<link rel="stylesheet" href="/assets/pages.css"><main><h1>Test bank</h1>`

const challengePage = pageHead + `<form method="post" class="card"><p>Do you approve this payment?</p>
<button class="button" name="decision" value="approve">Approve</button>
<button class="button secondary" name="decision" value="decline">Decline</button></form></main>`

const completedPage = pageHead + `<p class="card">Done. Close this page to return to the app.</p>
<a class="button" href="cabas://cart">Open in the app</a></main>`

// RegisterRoutes adds the ledger and the bank page. serverDB receives the bank's notification.
func (g *Gateway) RegisterRoutes(router *gin.Engine, serverDB *gorm.DB) {
	router.GET("/dev/payments", func(c *gin.Context) {
		entries, err := g.ListLedger(c.Request.Context())
		if err != nil {
			httpapi.RespondWithError(c, err)
			return
		}
		c.JSON(http.StatusOK, gin.H{"items": entries, "nextCursor": nil})
	})
	router.GET("/dev/bank/:paymentRef", func(c *gin.Context) {
		c.Data(http.StatusOK, gin.MIMEHTML, []byte(challengePage))
	})
	router.POST("/dev/bank/:paymentRef", func(c *gin.Context) {
		outcome := payment.OutcomeApproved
		if c.PostForm("decision") == "decline" {
			outcome = payment.OutcomeDeclined
		}
		ctx, paymentRef := c.Request.Context(), c.Param("paymentRef")
		err := g.CompleteChallenge(ctx, paymentRef, outcome)
		if err == nil {
			_, err = checkout.RefreshPayment(serverDB.WithContext(ctx), g, paymentRef)
		}
		if err != nil {
			httpapi.RespondWithError(c, err)
			return
		}
		c.Data(http.StatusOK, gin.MIMEHTML, []byte(completedPage))
	})
}
