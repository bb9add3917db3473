package httpapi

import (
	"context"

	"cabas/api"
)

func (h *Handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *Handler) GetLegalLinks(context.Context, api.GetLegalLinksRequestObject) (api.GetLegalLinksResponseObject, error) {
	return api.GetLegalLinks200JSONResponse{PrivacyURL: h.Config.PrivacyURL, TermsURL: h.Config.TermsURL}, nil
}
