package httpapi

import (
	"github.com/gin-gonic/gin"

	"cabas/api"
	"cabas/internal/middleware"
)

// RespondWithError ends a request with {code, message}.
func RespondWithError(c *gin.Context, err error) {
	refusal := middleware.ClassifyError(c, err)
	language := getLanguage(c)
	c.AbortWithStatusJSON(refusal.Status, api.Error{
		Code:    refusal.Code,
		Message: refusal.TranslateMessage(language),
		Fields:  refusal.TranslateFields(language),
		Details: refusal.Details,
	})
}
