package redsys

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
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
	assert.Equal(t, exampleSignature, exampleSigner.signParameters(exampleOrder, exampleParameters))
}

// The expected value was computed with Node's crypto module; it is not a published vector.
func TestQuerySignatureMatchesAnotherImplementation(t *testing.T) {
	exampleSigner, err := newSigner(exampleSecretKey)

	require.NoError(t, err)
	assert.Equal(t, "RnFaSRfTAs54jPSn4K21K6DY3Ftc4X7qOvUibbrx4Ws=", exampleSigner.signQuery(exampleOrder, "<Version/>"))
}
