package httpapi

import (
	"bytes"
	"cmp"
	"errors"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

const maxJSONBodyMegabytes = 1

var errMalformedRequest = apperror.Invalid("malformed_request")

// isUpload reports whether the body is a file. It is streamed to readUploadedFile, which applies that kind
// of file's own limit.
func isUpload(route *routers.Route) bool {
	requestBody := route.Operation.RequestBody
	return requestBody != nil && requestBody.Value.Content.Get("multipart/form-data") != nil
}

// bufferJSONBody reads any body but an upload into memory.
func bufferJSONBody(c *gin.Context, route *routers.Route) error {
	if c.Request.Body == http.NoBody || isUpload(route) {
		return nil
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyMegabytes<<20))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newTooLargeError(maxJSONBodyMegabytes)
	}
	if err != nil {
		return errMalformedRequest
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// validateRequest checks a request against the contract; the generated code enforces no constraint.
func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      route,
		Options: &openapi3filter.Options{
			MultiError:         true,
			ExcludeRequestBody: isUpload(route),
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err == nil {
		return nil
	}

	// The text of err quotes the request, passwords included, so it is neither sent nor logged.
	refusal := apperror.Invalid("invalid_input")
	refusal.Fields = map[string]string{}
	collectFieldErrors(err, "", refusal)
	if len(refusal.Fields) == 0 {
		return errMalformedRequest
	}
	return refusal
}

// collectFieldErrors walks the validator's error tree. The first limit exceeded becomes the message.
func collectFieldErrors(err error, parameterName string, refusal *apperror.Error) {
	switch cause := err.(type) { //nolint:errorlint // Each level of the tree is handled on its own.
	case openapi3.MultiError:
		for _, child := range cause {
			collectFieldErrors(child, parameterName, refusal)
		}
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			parameterName = cause.Parameter.Name
			refusal.Fields[parameterName] = "invalid"
		}
		collectFieldErrors(cause.Err, parameterName, refusal)
	case *openapi3.SchemaError:
		field := cmp.Or(parameterName, strings.Join(cause.JSONPointer(), "."))
		if field == "" {
			return
		}
		fieldCode, limit := describeSchemaError(cause)
		refusal.Fields[field] = fieldCode
		if limit != nil && refusal.Params == nil {
			refusal.Code, refusal.Params = "limit_exceeded", i18n.Params{"Field": field, "Limit": limit}
		}
	}
}

// describeSchemaError returns a field code, and the limit if the value exceeded one.
func describeSchemaError(cause *openapi3.SchemaError) (fieldCode string, limit any) {
	switch cause.SchemaField {
	case "required", "minLength", "minItems":
		return "required", nil
	case "maxLength":
		return "too_long", *cause.Schema.MaxLength
	case "maxItems":
		return "too_large", *cause.Schema.MaxItems
	case "maximum":
		return "too_large", int(*cause.Schema.Max)
	default:
		return "invalid", nil
	}
}

func newTooLargeError(maxMegabytes int) error {
	return apperror.New(http.StatusRequestEntityTooLarge, "request_too_large").
		WithParams(i18n.Params{"MaxMegabytes": maxMegabytes})
}
