// Package api holds the OpenAPI contract and the models and server interface generated from it.
package api

import (
	_ "embed"
	"fmt"
	"net/mail"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contractYAML []byte

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("email-address", openapi3.NewCallbackValidator(ValidateEmail))
}

// LoadContract parses openapi.yaml once. Callers share the result and must not change it.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contractYAML)
})

// ValidateEmail accepts a bare address with a dotted domain, ignoring surrounding whitespace.
func ValidateEmail(value string) error {
	trimmed := strings.TrimSpace(value)
	parsed, err := mail.ParseAddress(trimmed)
	if err != nil {
		return fmt.Errorf("parse email: %w", err)
	}
	_, domain, _ := strings.Cut(parsed.Address, "@")
	if parsed.Address != trimmed || !strings.Contains(domain, ".") {
		return fmt.Errorf("email with domain=%q is not a bare address with a dotted domain", domain)
	}
	return nil
}
