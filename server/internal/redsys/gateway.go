// Package redsys implements payment.Gateway with the Redsys redirect protocol: the parent enters the card
// on the bank's page, and the bank posts the signed result to this server.
package redsys

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"net/http"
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
