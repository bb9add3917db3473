package redsys

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/internal/payment"
)

// The example of Redsys's guide "Firmar una operación", as the tests of nowo-tech/RedsysPhp quote it.
const (
	exampleSecretKey  = "sq7HjrUOBfKmC576ILgskD5srU870gJ7"
	exampleOrder      = "1234567890"
	exampleSignature  = "Vjo02eSWq249IeZZp3R-ArFnGLhKY0OuzDDlx1BuVtZDC2yhczA7_11uZhsYzLZBCMFAz8u8uzGDX3AErHKmmw"
	exampleParameters = "" +
		"eyJEU19NRVJDSEFOVF9BTU9VTlQiOiI5OTkiLCJEU19NRVJDSEFOVF9PUkRFUiI6IjEyMzQ1Njc4OTAiLCJEU19NRVJDSEFOVF9NRVJD" +
		"SEFOVENPREUiOiI5OTkwMDg4ODEiLCJEU19NRVJDSEFOVF9DVVJSRU5DWSI6Ijk3OCIsIkRTX01FUkNIQU5UX1RSQU5TQUNUSU9OVFlQ" +
		"RSI6IjAiLCJEU19NRVJDSEFOVF9URVJNSU5BTCI6IjEiLCJEU19NRVJDSEFOVF9NRVJDSEFOVFVSTCI6Imh0dHA6XC9cL3d3dy5wcnVl" +
		"YmEuY29tXC91cmxOb3RpZmljYWNpb24ucGhwIiwiRFNfTUVSQ0hBTlRfVVJMT0siOiJodHRwOlwvXC93d3cucHJ1ZWJhLmNvbVwvdXJs" +
		"T0sucGhwIiwiRFNfTUVSQ0hBTlRfVVJMS08iOiJodHRwOlwvXC93d3cucHJ1ZWJhLmNvbVwvdXJsS08ucGhwIn0"
)

func TestParametersSignatureMatchesThePublishedVector(t *testing.T) {
	exampleSigner, err := newSigner(exampleSecretKey)

	require.NoError(t, err)
	assert.Equal(t, exampleSignature, exampleSigner.signSHA512(exampleOrder, exampleParameters))
}

// Redsys's test environment signed these two messages; the fixtures of javiertury/redsys-easy record them.
var (
	recordedSHA256Notification = signedMessage{
		SignatureVersion: "HMAC_SHA256_V1",
		Signature:        "52nPyUkyDws__OfMqDka_yN-arxzulELZC1TYTvvR0s=",
		Parameters: "" +
			"eyJEc19EYXRlIjoiMjIlMkYxMCUyRjIwMjEiLCJEc19Ib3VyIjoiMjIlM0E1MSIsIkRzX1NlY3VyZVBheW1lbnQiOiIxIiwiRHNfQ2Fy" +
			"ZF9OdW1iZXIiOiI0NTQ4ODEqKioqKiowMDA0IiwiRHNfQ2FyZF9Db3VudHJ5IjoiNzI0IiwiRHNfQW1vdW50IjoiNDk5OSIsIkRzX0N1" +
			"cnJlbmN5IjoiOTc4IiwiRHNfT3JkZXIiOiIwNzI2cUkzSDdzWngiLCJEc19NZXJjaGFudENvZGUiOiI5OTkwMDg4ODEiLCJEc19UZXJt" +
			"aW5hbCI6IjAwMSIsIkRzX1Jlc3BvbnNlIjoiMDAwMCIsIkRzX01lcmNoYW50RGF0YSI6IiIsIkRzX1RyYW5zYWN0aW9uVHlwZSI6IjAi" +
			"LCJEc19Db25zdW1lckxhbmd1YWdlIjoiMSIsIkRzX0F1dGhvcmlzYXRpb25Db2RlIjoiMDUyMDI5IiwiRHNfQ2FyZF9CcmFuZCI6IjEi" +
			"LCJEc19Qcm9jZXNzZWRQYXlNZXRob2QiOiIxIn0=",
	}
	recordedSHA512V1Response = signedMessage{
		SignatureVersion: "HMAC_SHA512_V1",
		Signature:        "AnEZQypk0dDj8OpAYNVa-f8QaJITCw_L2LDVh8uqThmkB1INrd46m9Ya3kQpIPc3jHlnO43ADaTm6wnDyE10Rg==",
		Parameters: "" +
			"eyJEc19PcmRlciI6IjM0NDE3NTA1OTY1NiIsIkRzX01lcmNoYW50Q29kZSI6Ijk5OTAwODg4MSIsIkRzX1Rlcm1pbmFsIjoiMSIsIkRz" +
			"X1RyYW5zYWN0aW9uVHlwZSI6IjAiLCJEc19FTVYzRFMiOnsicHJvdG9jb2xWZXJzaW9uIjoiMi4yLjAiLCJ0aHJlZURTU2VydmVyVHJh" +
			"bnNJRCI6Ijk5NmU2MzExLTA4NTEtNDkxZi1iMzljLWM5NjI4OTBhZmUyYSIsInRocmVlRFNJbmZvIjoiQ2FyZENvbmZpZ3VyYXRpb24i" +
			"fSwiRHNfQ2FyZF9QU0QyIjoiWSJ9",
	}
)

func TestRecordedSHA256NotificationIsAnApproval(t *testing.T) {
	settings := Settings{BankURL: "https://bank.example", MerchantCode: "999008881", Terminal: "1", SecretKey: exampleSecretKey}
	gateway, err := NewGateway(settings, "https://store.example")
	require.NoError(t, err)

	result, err := gateway.verifyResult(recordedSHA256Notification)

	require.NoError(t, err)
	assert.Equal(t, payment.ChargeResult{Outcome: payment.OutcomeApproved, ApprovedCents: new(4999)}, result.toChargeResult())
}

func TestRecordedSHA512V1SignatureIsValid(t *testing.T) {
	exampleSigner, err := newSigner(exampleSecretKey)

	require.NoError(t, err)
	assert.NoError(t, exampleSigner.verifySignature("344175059656", recordedSHA512V1Response))
}

func TestMessageWithoutAnOrderHasNoValidSignature(t *testing.T) {
	exampleSigner, err := newSigner(exampleSecretKey)
	require.NoError(t, err)
	message := signedMessage{SignatureVersion: "HMAC_SHA256_V1", Parameters: "e30", Signature: exampleSigner.signSHA256("", "e30")}

	assert.Error(t, exampleSigner.verifySignature("", message))
}
