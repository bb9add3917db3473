package redsys

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"

	"cabas/internal/payment"
)

// Refund implements payment.Gateway.
func (g *Gateway) Refund(ctx context.Context, paymentRef string, amountCents int) (payment.RefundResult, error) {
	request, err := g.signRequest(g.buildParameters(typeRefund, paymentRef, amountCents))
	if err != nil {
		return payment.RefundResult{}, err
	}
	requestBody, err := json.Marshal(request)
	if err != nil {
		return payment.RefundResult{}, err
	}
	responseBody, err := g.sendRequest(ctx, refundPath, http.Header{"Content-Type": {"application/json"}}, requestBody)
	if err != nil {
		return payment.RefundResult{}, err
	}
	return g.parseRefundResponse(responseBody, paymentRef, amountCents)
}

func (g *Gateway) parseRefundResponse(body []byte, paymentRef string, amountCents int) (payment.RefundResult, error) {
	var response struct {
		signedMessage
		// ErrorCode comes without a signature, so it never confirms a refund.
		ErrorCode string `json:"errorCode"`
	}
	switch err := json.Unmarshal(body, &response); {
	case err != nil:
		return payment.RefundResult{}, fmt.Errorf("parse refund response: %w", err)
	case slices.Contains(refundRefusalCodes, response.ErrorCode):
		return payment.RefundResult{RefusalCode: response.ErrorCode}, nil
	case response.ErrorCode != "":
		return payment.RefundResult{}, fmt.Errorf("refund is inconclusive with error_code=%.20q", response.ErrorCode)
	}
	result, err := g.verifyResult(response.signedMessage)
	if err != nil {
		return payment.RefundResult{}, err
	}
	if result.PaymentRef != paymentRef || result.AmountCents != amountCents {
		return payment.RefundResult{}, fmt.Errorf("refund response has unexpected payment_ref=%s or amount_cents=%d",
			result.PaymentRef, result.AmountCents)
	}
	return result.toRefundResult()
}
