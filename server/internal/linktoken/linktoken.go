// Package linktoken creates the secrets in mailed links. Only their hashes are stored.
package linktoken

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
)

// Generate returns a random Base64URL token.
func Generate() string {
	secret := make([]byte, 32)
	_, _ = rand.Read(secret) // crypto/rand.Read never returns an error.
	return base64.RawURLEncoding.EncodeToString(secret)
}

// Hash returns the value that is stored for token.
func Hash(token string) string {
	digest := sha256.Sum256([]byte(token))
	return base64.RawURLEncoding.EncodeToString(digest[:])
}
