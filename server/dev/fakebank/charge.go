package fakebank

import (
	"fmt"
	"log/slog"
	"net/http"
)

// cardPageFormat takes the euros, the cents and the order, which orderPattern has checked.
const cardPageFormat = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Fake bank</title>
<style>body { font: 16px system-ui; margin: 24px } input, button { font: inherit; padding: 12px; margin: 8px 0 }</style>
<main><h1>Fake bank</h1><p>Amount: %d.%02d EUR</p>
<form method="post" action="/sis/decision"><input type="hidden" name="order" value="%s">
<label>Card number <input value="0000 0000 0000 0000" readonly></label><br>
<button name="code" value="` + CodeApproved + `">Approve</button>
<button name="code" value="` + CodeDeclined + `">Decline</button></form></main>`

func (b *Bank) startCharge(w http.ResponseWriter, r *http.Request) {
	request, errorCode := b.Terminal.verifyRequest(r.PostFormValue, TypeCharge)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if errorCode == "" && b.findCharge(request.Order) != nil {
		errorCode = "SIS0051"
	}
	if errorCode != "" {
		http.Error(w, errorCode, http.StatusBadRequest)
		return
	}
	b.operations = append(b.operations, Operation{
		Order: request.Order, Type: TypeCharge, AmountCents: request.AmountCents, ResponseCode: codeAwaitsCard,
		request: request,
	})
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	fmt.Fprintf(w, cardPageFormat, request.AmountCents/100, request.AmountCents%100, request.Order)
}

// decideCharge ends a charge with the form's code, notifies the merchant and sends the browser back.
func (b *Bank) decideCharge(w http.ResponseWriter, r *http.Request) {
	charge, isOpen := b.closeCharge(r.PostFormValue("order"), r.PostFormValue("code"))
	if !isOpen {
		http.Error(w, "order has no open charge", http.StatusConflict)
		return
	}
	result := b.Terminal.SignResult(b.BuildResult(charge))
	if !b.DropsNotifications.Load() {
		if response, err := http.PostForm(charge.request.NotificationURL, result); err != nil {
			slog.Warn("notification failed", "order", charge.Order, "error", err)
		} else {
			response.Body.Close()
		}
	}
	returnURL := charge.request.DeclinedURL
	if charge.ResponseCode == CodeApproved {
		returnURL = charge.request.ApprovedURL
	}
	http.Redirect(w, r, returnURL+"?"+result.Encode(), http.StatusSeeOther)
}

func (b *Bank) closeCharge(order, responseCode string) (closed Operation, isOpen bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	charge := b.findCharge(order)
	if charge == nil || charge.ResponseCode != codeAwaitsCard {
		return Operation{}, false
	}
	charge.ResponseCode = responseCode
	return *charge, true
}
