// Package middleware holds the request handling that the JSON API and the HTML pages share.
package middleware

import (
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"cabas/internal/apperror"
	"cabas/internal/database"
)

// statusClientClosedRequest is nginx's status for a client that left before the response.
const statusClientClosedRequest = 499

// LogRequest logs each request under a new id, which the response carries in X-Request-Id. It logs the route
// pattern, because paths hold link tokens.
func LogRequest(c *gin.Context) {
	startedAt, requestID := time.Now(), uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()
	attributes := []any{
		"request_id", requestID, "method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(),
		"duration_ms", time.Since(startedAt).Milliseconds(),
	}
	if failure := c.Errors.Last(); failure != nil {
		slog.Error("request failed", append(attributes, "error", failure.Err)...)
	} else {
		slog.Info("request", attributes...)
	}
}

// ClassifyError returns the refusal to show for err. An unexpected error is kept for LogRequest, and the
// client learns nothing of it.
func ClassifyError(c *gin.Context, err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if database.IsInvalidText(err) {
		return apperror.Invalid("invalid_text")
	}
	if c.Request.Context().Err() != nil {
		return apperror.New(statusClientClosedRequest, "internal")
	}
	_ = c.Error(err)
	return apperror.New(http.StatusInternalServerError, "internal")
}
