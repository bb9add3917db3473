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
	"errors"
	"fmt"
	"strings"
)

const (
	versionSHA512V2 = "HMAC_SHA512_V2"
	// versionSHA512V1 differs from versionSHA512V2 only in its Base64 padding.
	versionSHA512V1 = "HMAC_SHA512_V1"
	versionSHA256V1 = "HMAC_SHA256_V1"
)

// signer derives a key for each order by encrypting its reference with the terminal's secret.
type signer struct {
	aesCipher       cipher.Block
	tripleDESCipher cipher.Block
}

func newSigner(secretKey string) (signer, error) {
	decodedKey, err := base64.StdEncoding.DecodeString(secretKey)
	if err != nil {
		return signer{}, fmt.Errorf("decode REDSYS_SECRET_KEY: %w", err)
	}
	tripleDESCipher, err := des.NewTripleDESCipher(decodedKey)
	if err != nil {
		return signer{}, fmt.Errorf("use REDSYS_SECRET_KEY: %w", err)
	}
	// HMAC_SHA512_V2 uses the secret's first 16 characters as they are, not decoded.
	aesCipher, err := aes.NewCipher([]byte(secretKey[:aes.BlockSize]))
	return signer{aesCipher: aesCipher, tripleDESCipher: tripleDESCipher}, err
}

// signSHA512 returns the HMAC_SHA512_V2 signature of content.
func (s signer) signSHA512(paymentRef, content string) string {
	paddingSize := aes.BlockSize - len(paymentRef)%aes.BlockSize
	orderKey := encryptRef(s.aesCipher, paymentRef, bytes.Repeat([]byte{byte(paddingSize)}, paddingSize))
	mac := hmac.New(sha512.New, []byte(base64.StdEncoding.EncodeToString(orderKey)))
	mac.Write([]byte(content))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}

// signSHA256 returns the HMAC_SHA256_V1 signature of content.
func (s signer) signSHA256(paymentRef, content string) string {
	paddingSize := (des.BlockSize - len(paymentRef)%des.BlockSize) % des.BlockSize
	mac := hmac.New(sha256.New, encryptRef(s.tripleDESCipher, paymentRef, make([]byte, paddingSize)))
	mac.Write([]byte(content))
	return base64.StdEncoding.EncodeToString(mac.Sum(nil))
}

// verifySignature checks message in the version that it names, which the terminal's configuration may decide.
func (s signer) verifySignature(paymentRef string, message signedMessage) error {
	// HMAC_SHA256_V1 derives an empty key from an empty reference.
	if paymentRef == "" {
		return errors.New("message has no Ds_Order")
	}
	var expectedSignature string
	switch message.SignatureVersion {
	case versionSHA512V2, versionSHA512V1:
		expectedSignature = s.signSHA512(paymentRef, message.Parameters)
	case versionSHA256V1:
		expectedSignature = s.signSHA256(paymentRef, message.Parameters)
	default:
		return fmt.Errorf("unsupported signature_version=%.20q", message.SignatureVersion)
	}
	if !hmac.Equal([]byte(normalizeBase64(expectedSignature)), []byte(normalizeBase64(message.Signature))) {
		return fmt.Errorf("invalid signature for payment_ref=%.12q", paymentRef)
	}
	return nil
}

// encryptRef runs CBC with a zero IV, as both signature versions prescribe.
func encryptRef(block cipher.Block, paymentRef string, padding []byte) []byte {
	buffer := append([]byte(paymentRef), padding...)
	cipher.NewCBCEncrypter(block, make([]byte, block.BlockSize())).CryptBlocks(buffer, buffer)
	return buffer
}

// normalizeBase64 converts either alphabet, padded or not, to unpadded Base64URL. The bank sends all four.
var normalizeBase64 = strings.NewReplacer("+", "-", "/", "_", "=", "").Replace
