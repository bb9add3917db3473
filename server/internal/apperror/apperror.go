// Package apperror defines the refusals that users see. The message of code X is "error.X" in the
// locale files, and the message of a field's code Y is "field.Y".
package apperror

import (
	"fmt"
	"net/http"

	"cabas/internal/i18n"
)

// Error is a refusal with an HTTP status and a snake_case code.
type Error struct {
	Status int
	Code   string
	Params i18n.Params
	// Fields maps an input field's dotted path to a field code.
	Fields map[string]string
	// Details is sent to the client as it is.
	Details any
}

// ErrNotFound is the answer for a missing record and for one that the caller may not see.
var ErrNotFound = New(http.StatusNotFound, "not_found")

// New returns a refusal with any status.
func New(status int, code string) *Error {
	return &Error{Status: status, Code: code}
}

// Conflict returns a refusal of a request that conflicts with current state.
func Conflict(code string) *Error { return New(http.StatusConflict, code) }

// Invalid returns a refusal of invalid input.
func Invalid(code string) *Error { return New(http.StatusUnprocessableEntity, code) }

// InvalidField returns a refusal of one input field.
func InvalidField(field, fieldCode string) *Error {
	return Invalid("invalid_input").WithField(field, fieldCode)
}

// WithParams returns a copy whose messages are rendered with params.
func (e Error) WithParams(params i18n.Params) *Error {
	e.Params = params
	return &e
}

// WithField returns a copy that names one invalid field.
func (e Error) WithField(field, fieldCode string) *Error {
	e.Fields = map[string]string{field: fieldCode}
	return &e
}

// WithDetails returns a copy that carries details.
func (e Error) WithDetails(details any) *Error {
	e.Details = details
	return &e
}

func (e *Error) Error() string {
	return fmt.Sprintf("request refused: status=%d code=%s fields=%v", e.Status, e.Code, e.Fields)
}

// TranslateMessage renders the message for the user.
func (e *Error) TranslateMessage(language i18n.Language) string {
	return language.Translate("error."+e.Code, e.Params)
}

// TranslateFields renders a message for each invalid field.
func (e *Error) TranslateFields(language i18n.Language) map[string]string {
	messages := make(map[string]string, len(e.Fields))
	for field, fieldCode := range e.Fields {
		messages[field] = language.Translate("field."+fieldCode, e.Params)
	}
	return messages
}
