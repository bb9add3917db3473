package fakebank

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/des"
	"crypto/hmac"
	"crypto/sha256"
	"crypto/sha512"
	"encoding/base64"
	"encoding/json"
	"net/url"
	"regexp"
)

var orderPattern = regexp.MustCompile(`^\d{4}[0-9A-Za-z]{0,8}$`)

type merchantRequest struct {
	MerchantCode    string `json:"DS_MERCHANT_MERCHANTCODE"`
	Terminal        string `json:"DS_MERCHANT_TERMINAL"`
	Type            string `json:"DS_MERCHANT_TRANSACTIONTYPE"`
	Order           string `json:"DS_MERCHANT_ORDER"`
	AmountCents     int    `json:"DS_MERCHANT_AMOUNT,string"`
	Currency        string `json:"DS_MERCHANT_CURRENCY"`
	NotificationURL string `json:"DS_MERCHANT_MERCHANTURL"`
	ApprovedURL     string `json:"DS_MERCHANT_URLOK"`
	DeclinedURL     string `json:"DS_MERCHANT_URLKO"`
}

// SignResult returns the form that carries parameters to the merchant.
func (t Terminal) SignResult(parameters map[string]string) url.Values {
	content := requireValue(json.Marshal(parameters))
	encoded := base64.URLEncoding.EncodeToString(content)
	return url.Values{
		"Ds_SignatureVersion":   {"HMAC_SHA512_V2"},
		"Ds_MerchantParameters": {encoded},
		"Ds_Signature":          {t.computeSHA512(parameters["Ds_Order"], encoded)},
	}
}

// verifyRequest returns the request in a signed message, or the bank's error code.
func (t Terminal) verifyRequest(getField func(name string) string, expectedType string) (merchantRequest, string) {
	var request merchantRequest
	encoded := getField("Ds_MerchantParameters")
	content, err := base64.RawURLEncoding.DecodeString(encoded)
	switch {
	case err != nil || json.Unmarshal(content, &request) != nil:
		return request, "SIS0431"
	case !orderPattern.MatchString(request.Order):
		return request, "SIS0076"
	case request.MerchantCode != t.MerchantCode || request.Terminal != t.Number:
		return request, "SIS0026"
	case getField("Ds_SignatureVersion") != "HMAC_SHA512_V2" ||
		getField("Ds_Signature") != t.computeSHA512(request.Order, encoded):
		return request, "SIS0042"
	case request.Type != expectedType || request.Currency != "978" || request.AmountCents <= 0:
		return request, "SIS0023"
	}
	return request, ""
}

// An order has at most 12 characters, so with its padding it is one AES block, for which CBC with a zero
// IV is the plain cipher.
func (t Terminal) computeSHA512(order, content string) string {
	var block [aes.BlockSize]byte
	for index := copy(block[:], order); index < len(block); index++ {
		block[index] = byte(len(block) - len(order))
	}
	requireValue(aes.NewCipher([]byte(t.SecretKey)[:16])).Encrypt(block[:], block[:])
	mac := hmac.New(sha512.New, base64.StdEncoding.AppendEncode(nil, block[:]))
	mac.Write([]byte(content))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

func (t Terminal) computeSHA256(order, content string) string {
	key := make([]byte, (len(order)+7)/8*8)
	copy(key, order)
	block := requireValue(des.NewTripleDESCipher(requireValue(base64.StdEncoding.DecodeString(t.SecretKey))))
	cipher.NewCBCEncrypter(block, make([]byte, des.BlockSize)).CryptBlocks(key, key)
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(content))
	return base64.StdEncoding.EncodeToString(mac.Sum(nil))
}

// requireValue panics on an error, which only a malformed SecretKey can cause.
func requireValue[Value any](value Value, err error) Value {
	if err != nil {
		panic(err)
	}
	return value
}
