package fakebank

import (
	"encoding/xml"
	"fmt"
	"html"
	"net/http"
	"regexp"
	"strings"
)

const queryResponseFormat = `<?xml version="1.0" encoding="UTF-8"?>` +
	`<soapenv:Envelope xmlns:soapenv="http://schemas.xmlsoap.org/soap/envelope/"><soapenv:Header/><soapenv:Body>` +
	`<p259:consultaOperacionesResponse xmlns:p259="http://webservices.apl02.redsys.es">` +
	`<consultaOperacionesReturn>%s</consultaOperacionesReturn></p259:consultaOperacionesResponse>` +
	`</soapenv:Body></soapenv:Envelope>`

var signedElementPattern = regexp.MustCompile(`<Version .*</Version>`)

func (b *Bank) answerQuery(w http.ResponseWriter, r *http.Request) {
	var envelope struct {
		Document string `xml:"Body>consultaOperaciones>cadenaXML"`
	}
	var query struct {
		MerchantCode     string `xml:"Version>Message>Monitor>Ds_MerchantCode"`
		Order            string `xml:"Version>Message>Monitor>Ds_Order"`
		Signature        string
		SignatureVersion string
	}
	if xml.NewDecoder(r.Body).Decode(&envelope) != nil || xml.Unmarshal([]byte(envelope.Document), &query) != nil {
		http.Error(w, "malformed SOAP request", http.StatusInternalServerError)
		return
	}
	message := formatQueryError("XML0023")
	expectedSignature := b.Terminal.computeSHA256(query.Order, signedElementPattern.FindString(envelope.Document))
	if query.SignatureVersion == "HMAC_SHA256_V1" && query.Signature == expectedSignature &&
		query.MerchantCode == b.Terminal.MerchantCode {
		message = b.formatOperations(query.Order)
	}
	w.Header().Set("Content-Type", "text/xml; charset=utf-8")
	document := `<Messages><Version Ds_Version="0.0"><Message>` + message + `</Message></Version></Messages>`
	fmt.Fprintf(w, queryResponseFormat, html.EscapeString(document))
}

func (b *Bank) formatOperations(order string) string {
	var message strings.Builder
	for _, operation := range b.ListOperations() {
		if operation.Order != order {
			continue
		}
		fields := b.BuildResult(operation)
		fields["Ds_State"] = "F"
		if operation.ResponseCode == codeAwaitsCard {
			fields["Ds_State"] = "S"
		}
		message.WriteString("<Response>")
		for name, value := range fields {
			fmt.Fprintf(&message, "<%[1]s>%s</%[1]s>", name, html.EscapeString(value))
		}
		message.WriteString("</Response>")
	}
	if message.Len() == 0 {
		return formatQueryError("XML0024")
	}
	return message.String()
}

func formatQueryError(errorCode string) string {
	return "<ErrorMsg><Ds_ErrorCode>" + errorCode + "</Ds_ErrorCode></ErrorMsg>"
}
