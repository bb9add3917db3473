// Package redsys implements payment.Gateway with the Redsys redirect protocol: the parent enters the card
// on the bank's page, and the bank posts the signed result to this server.
package redsys

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"cabas/internal/i18n"
	"cabas/internal/payment"
)

const (
	chargePath = "/sis/realizarPago"
	refundPath = "/sis/rest/trataPeticionREST"
	queryPath  = "/apl02/services/SerClsWSConsulta"

	maxResponseBytes = 1 << 20
)

// Gateway talks to one terminal. Its caller's context bounds each request.
type Gateway struct {
	settings   Settings
	publicURL  string
	signer     signer
	httpClient *http.Client
}

// NewGateway returns the gateway of the server at publicURL.
func NewGateway(settings Settings, publicURL string) (*Gateway, error) {
	if err := checkBankURL(settings.BankURL); err != nil {
		return nil, err
	}
	settings.BankURL = strings.TrimRight(settings.BankURL, "/")
	signer, err := newSigner(settings.SecretKey)
	if err != nil {
		return nil, err
	}
	// Following a redirect could submit a refund twice, or to another host.
	httpClient := &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	return &Gateway{settings: settings, publicURL: publicURL, signer: signer, httpClient: httpClient}, nil
}

// Charge implements payment.Gateway. It moves no money: the parent's browser starts the payment.
func (g *Gateway) Charge(_ context.Context, charge payment.Charge) (payment.ChargeResult, error) {
	authorizationURL := g.buildPageURL(redirectRoute, charge.PaymentRef, charge.Language)
	return payment.ChargeResult{Outcome: payment.OutcomePending, AuthorizationURL: authorizationURL}, nil
}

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
		ErrorCode string `json:"errorCode"`
	}
	switch err := json.Unmarshal(body, &response); {
	case err != nil:
		return payment.RefundResult{}, fmt.Errorf("parse refund response: %w", err)
	case slices.Contains(internalErrorCodes, response.ErrorCode):
		return payment.RefundResult{}, fmt.Errorf("bank failed with error_code=%s", response.ErrorCode)
	case response.ErrorCode != "":
		return payment.RefundResult{RefusalCode: response.ErrorCode}, nil
	}
	result, err := g.verifyResult(response.signedMessage)
	if err != nil {
		return payment.RefundResult{}, err
	}
	code, isDecided := result.parseResponseCode()
	switch {
	case result.PaymentRef != paymentRef || result.AmountCents != amountCents || !isDecided || code <= maxApprovedCode:
		return payment.RefundResult{}, fmt.Errorf("inconclusive refund response: payment_ref=%s amount_cents=%d code=%s",
			result.PaymentRef, result.AmountCents, result.ResponseCode)
	case code == refundedCode:
		return payment.RefundResult{IsRefunded: true}, nil
	default:
		return payment.RefundResult{RefusalCode: result.ResponseCode}, nil
	}
}

func (g *Gateway) sendRequest(ctx context.Context, path string, header http.Header, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.settings.BankURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header = header
	response, err := g.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("bank answered path=%s with status=%d", path, response.StatusCode)
	}
	return io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
}

func (g *Gateway) buildPageURL(route, paymentRef string, language i18n.Language) string {
	return g.publicURL + strings.NewReplacer(":language", string(language), ":paymentRef", paymentRef).Replace(route)
}
