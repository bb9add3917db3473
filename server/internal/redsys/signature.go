package redsys

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"crypto/des"
	"crypto/hmac"
	"crypto/sha256"
	"crypto/sha512"
	"encoding/base64"
	"fmt"
	"strings"
)

const (
	parametersSignatureVersion = "HMAC_SHA512_V2"
	querySignatureVersion      = "HMAC_SHA256_V1"
)

// signer derives a key for each order by encrypting its reference with the terminal's secret.
type signer struct {
	parametersCipher cipher.Block
	queryCipher      cipher.Block
}

func newSigner(secretKey string) (signer, error) {
	decodedKey, err := base64.StdEncoding.DecodeString(secretKey)
	if err != nil {
		return signer{}, fmt.Errorf("decode REDSYS_SECRET_KEY: %w", err)
	}
	queryCipher, err := des.NewTripleDESCipher(decodedKey)
	if err != nil {
		return signer{}, fmt.Errorf("use REDSYS_SECRET_KEY: %w", err)
	}
	// HMAC_SHA512_V2 uses the secret's first 16 characters as they are, not decoded.
	parametersCipher, err := aes.NewCipher([]byte(secretKey[:aes.BlockSize]))
	return signer{parametersCipher: parametersCipher, queryCipher: queryCipher}, err
}

// signParameters returns the HMAC_SHA512_V2 signature of encodedParameters.
func (s signer) signParameters(paymentRef, encodedParameters string) string {
	paddingSize := aes.BlockSize - len(paymentRef)%aes.BlockSize
	orderKey := encryptRef(s.parametersCipher, paymentRef, bytes.Repeat([]byte{byte(paddingSize)}, paddingSize))
	mac := hmac.New(sha512.New, []byte(base64.StdEncoding.EncodeToString(orderKey)))
	mac.Write([]byte(encodedParameters))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

// signQuery returns the HMAC_SHA256_V1 signature of a status query's Version element.
func (s signer) signQuery(paymentRef, versionXML string) string {
	paddingSize := (des.BlockSize - len(paymentRef)%des.BlockSize) % des.BlockSize
	mac := hmac.New(sha256.New, encryptRef(s.queryCipher, paymentRef, make([]byte, paddingSize)))
	mac.Write([]byte(versionXML))
	return base64.StdEncoding.EncodeToString(mac.Sum(nil))
}

// encryptRef runs CBC with a zero IV, as both signature versions prescribe.
func encryptRef(block cipher.Block, paymentRef string, padding []byte) []byte {
	buffer := append([]byte(paymentRef), padding...)
	cipher.NewCBCEncrypter(block, make([]byte, block.BlockSize())).CryptBlocks(buffer, buffer)
	return buffer
}

// normalizeBase64 converts either alphabet, padded or not, to unpadded Base64URL. The bank sends all four.
var normalizeBase64 = strings.NewReplacer("+", "-", "/", "_", "=", "").Replace
