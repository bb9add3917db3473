package fakebank

import (
	"encoding/json"
	"net/http"
)

func (b *Bank) refundCharge(w http.ResponseWriter, r *http.Request) {
	var message map[string]string
	if err := json.NewDecoder(r.Body).Decode(&message); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	request, errorCode := b.Terminal.verifyRequest(func(name string) string { return message[name] }, TypeRefund)
	refund := Operation{Order: request.Order, Type: TypeRefund, AmountCents: request.AmountCents, ResponseCode: CodeRefunded}
	if errorCode == "" {
		errorCode = b.recordRefund(refund)
	}
	switch {
	case errorCode != "":
		writeJSON(w, map[string]string{"errorCode": errorCode})
	case b.DropsRefundResponses.Load():
		w.WriteHeader(http.StatusGatewayTimeout)
	default:
		response := map[string]string{}
		for name, values := range b.Terminal.SignResult(b.BuildResult(refund)) {
			response[name] = values[0]
		}
		writeJSON(w, response)
	}
}

// recordRefund deduplicates nothing; like the real bank, it refuses only what exceeds the charge.
func (b *Bank) recordRefund(refund Operation) (errorCode string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	charge := b.findCharge(refund.Order)
	if charge == nil || charge.ResponseCode != CodeApproved {
		return "SIS0054"
	}
	refundableCents := charge.AmountCents
	for _, earlier := range b.operations {
		if earlier.Order == refund.Order && earlier.Type == TypeRefund {
			refundableCents -= earlier.AmountCents
		}
	}
	if refund.AmountCents > refundableCents {
		return "SIS0057"
	}
	b.operations = append(b.operations, refund)
	return ""
}
