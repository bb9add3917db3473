package redsys

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strconv"
	"strings"
)

const (
	currencyEuro = "978"
	typeCharge   = "0"
	typeRefund   = "3"
)

// signedMessage carries a request or a result, as JSON or as an HTML form.
type signedMessage struct {
	SignatureVersion string `json:"Ds_SignatureVersion" form:"Ds_SignatureVersion"`
	Parameters       string `json:"Ds_MerchantParameters" form:"Ds_MerchantParameters"`
	Signature        string `json:"Ds_Signature" form:"Ds_Signature"`
}

// operation is the bank's record of one charge or refund.
type operation struct {
	MerchantCode string `json:"Ds_MerchantCode" xml:"Ds_MerchantCode"`
	PaymentRef   string `json:"Ds_Order" xml:"Ds_Order"`
	Type         string `json:"Ds_TransactionType" xml:"Ds_TransactionType"`
	AmountCents  int    `json:"Ds_Amount,string" xml:"Ds_Amount"`
	Currency     string `json:"Ds_Currency" xml:"Ds_Currency"`
	ResponseCode string `json:"Ds_Response" xml:"Ds_Response"`
	// State is set only in the answer to a status query.
	State string `json:"-" xml:"Ds_State"`
}

func (g *Gateway) buildParameters(transactionType, paymentRef string, amountCents int) map[string]string {
	return map[string]string{
		"DS_MERCHANT_MERCHANTCODE":    g.settings.MerchantCode,
		"DS_MERCHANT_TERMINAL":        g.settings.Terminal,
		"DS_MERCHANT_TRANSACTIONTYPE": transactionType,
		"DS_MERCHANT_ORDER":           paymentRef,
		"DS_MERCHANT_AMOUNT":          strconv.Itoa(amountCents),
		"DS_MERCHANT_CURRENCY":        currencyEuro,
	}
}

func (g *Gateway) signRequest(parameters map[string]string) (signedMessage, error) {
	content, err := json.Marshal(parameters)
	encoded := base64.RawURLEncoding.EncodeToString(content)
	signature := g.signer.signSHA512(parameters["DS_MERCHANT_ORDER"], encoded)
	return signedMessage{SignatureVersion: versionSHA512V2, Parameters: encoded, Signature: signature}, err
}

// verifyResult returns the operation in message, if the bank signed it for this merchant and in euros.
func (g *Gateway) verifyResult(message signedMessage) (operation, error) {
	content, err := base64.RawURLEncoding.DecodeString(normalizeBase64(message.Parameters))
	if err != nil {
		return operation{}, fmt.Errorf("decode Ds_MerchantParameters: %w", err)
	}
	var result operation
	if err := json.Unmarshal(content, &result); err != nil {
		return operation{}, fmt.Errorf("parse Ds_MerchantParameters: %w", err)
	}
	if err := g.signer.verifySignature(result.PaymentRef, message); err != nil {
		return operation{}, err
	}
	// The merchant code is a number, which may be written with or without leading zeros.
	isOwnMerchant := strings.TrimLeft(result.MerchantCode, "0") == strings.TrimLeft(g.settings.MerchantCode, "0")
	if !isOwnMerchant || result.Currency != currencyEuro {
		return operation{}, fmt.Errorf("payment_ref=%s has unexpected merchant_code=%s or currency=%s",
			result.PaymentRef, result.MerchantCode, result.Currency)
	}
	return result, nil
}
