package redsys

import (
	"context"
	"encoding/xml"
	"fmt"
	"net/http"
	"slices"

	"cabas/internal/payment"
)

const (
	stateFinished    = "F"
	noOperationsCode = "XML0024"
)

// A Monitor query lists every operation of one order. Its values are digits and letters, so need no escaping.
const (
	monitorFormat = `<Version Ds_Version="0.0"><Message><Monitor><Ds_MerchantCode>%s</Ds_MerchantCode>` +
		`<Ds_Terminal>%s</Ds_Terminal><Ds_Order>%s</Ds_Order></Monitor></Message></Version>`
	envelopeFormat = `<soapenv:Envelope xmlns:soapenv="http://schemas.xmlsoap.org/soap/envelope/" ` +
		`xmlns:web="http://webservices.apl02.redsys.es"><soapenv:Header/><soapenv:Body><web:consultaOperaciones>` +
		`<cadenaXML><![CDATA[<Messages>%s<Signature>%s</Signature><SignatureVersion>%s</SignatureVersion></Messages>]]>` +
		`</cadenaXML></web:consultaOperaciones></soapenv:Body></soapenv:Envelope>`
)

// QueryCharge implements payment.Gateway.
func (g *Gateway) QueryCharge(ctx context.Context, paymentRef string) (payment.ChargeResult, error) {
	attempts, err := g.listOperations(ctx, paymentRef, typeCharge)
	if err != nil {
		return payment.ChargeResult{}, err
	}
	// A terminal may allow another card after a decline, so the order is declined only if every attempt is.
	var result payment.ChargeResult
	hasOpenAttempt := false
	for _, attempt := range attempts {
		result = attempt.toChargeResult()
		switch {
		case attempt.State != stateFinished || result.Outcome == payment.OutcomePending:
			hasOpenAttempt = true
		case result.Outcome == payment.OutcomeApproved:
			return result, nil
		}
	}
	if hasOpenAttempt {
		return payment.ChargeResult{Outcome: payment.OutcomePending}, nil
	}
	return result, nil
}

// QueryRefundedCents implements payment.Gateway.
func (g *Gateway) QueryRefundedCents(ctx context.Context, paymentRef string) (int, error) {
	refunds, err := g.listOperations(ctx, paymentRef, typeRefund)
	if err != nil {
		return 0, err
	}
	refundedCents := 0
	for _, refund := range refunds {
		result, _ := refund.toRefundResult()
		switch {
		case refund.State != stateFinished && result.RefusalCode == "":
			return 0, fmt.Errorf("payment_ref=%s has an unfinished refund in state=%q", paymentRef, refund.State)
		case result.IsRefunded:
			refundedCents += refund.AmountCents
		}
	}
	return refundedCents, nil
}

func (g *Gateway) listOperations(ctx context.Context, paymentRef, transactionType string) ([]operation, error) {
	versionXML := fmt.Sprintf(monitorFormat, g.settings.MerchantCode, g.settings.Terminal, paymentRef)
	envelope := fmt.Appendf(nil, envelopeFormat, versionXML, g.signer.signSHA256(paymentRef, versionXML), versionSHA256V1)
	header := http.Header{"Content-Type": {"text/xml; charset=utf-8"}, "SOAPAction": {"consultaOperaciones"}}
	body, err := g.sendRequest(ctx, queryPath, header, envelope)
	if err != nil {
		return nil, err
	}
	operations, err := parseQueryResponse(body)
	if err != nil {
		return nil, err
	}
	for _, listed := range operations {
		isOtherCurrency := listed.Currency != "" && listed.Currency != currencyEuro
		if listed.PaymentRef != paymentRef || listed.Type == "" || isOtherCurrency {
			return nil, fmt.Errorf("status query listed unexpected payment_ref=%q type=%q currency=%q",
				listed.PaymentRef, listed.Type, listed.Currency)
		}
	}
	return slices.DeleteFunc(operations, func(listed operation) bool { return listed.Type != transactionType }), nil
}

// parseQueryResponse reads a SOAP envelope whose return value is a second XML document, sent as text.
func parseQueryResponse(body []byte) ([]operation, error) {
	var envelope struct {
		Document []byte `xml:"Body>consultaOperacionesResponse>consultaOperacionesReturn"`
	}
	if err := xml.Unmarshal(body, &envelope); err != nil {
		return nil, fmt.Errorf("parse status query envelope: %w", err)
	}
	var document struct {
		Operations []operation `xml:"Version>Message>Response"`
		ErrorCode  string      `xml:"Version>Message>ErrorMsg>Ds_ErrorCode"`
	}
	if err := xml.Unmarshal(envelope.Document, &document); err != nil {
		return nil, fmt.Errorf("parse status query result: %w", err)
	}
	if len(document.Operations) == 0 && document.ErrorCode != noOperationsCode {
		return nil, fmt.Errorf("status query failed with error_code=%q", document.ErrorCode)
	}
	return document.Operations, nil
}
