package httpapi

import (
	"context"
	"net/http"
	"time"

	"cabas/api"
	"cabas/internal/apperror"
)

const readinessTimeout = 2 * time.Second

func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	timeoutCtx, cancel := context.WithTimeout(getGinContext(ctx).Request.Context(), readinessTimeout)
	defer cancel()
	if h.DB.WithContext(timeoutCtx).Exec("SELECT").Error != nil {
		return nil, apperror.New(http.StatusServiceUnavailable, "internal")
	}
	return api.GetReadiness204Response{}, nil
}

func (h *Handler) GetLegalLinks(context.Context, api.GetLegalLinksRequestObject) (api.GetLegalLinksResponseObject, error) {
	return api.GetLegalLinks200JSONResponse{PrivacyURL: h.Config.PrivacyURL, TermsURL: h.Config.TermsURL}, nil
}
