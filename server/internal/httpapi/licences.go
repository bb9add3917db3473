package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/licence"
)

func (h *Handler) ListLicences(ctx context.Context, _ api.ListLicencesRequestObject) (api.ListLicencesResponseObject, error) {
	licences, err := licence.List(h.getDB(ctx), getCaller(ctx).AccountID)
	return api.ListLicences200JSONResponse{Items: licences}, err
}

func (h *Handler) MarkLicenceViewed(ctx context.Context, request api.MarkLicenceViewedRequestObject) (api.MarkLicenceViewedResponseObject, error) {
	return api.MarkLicenceViewed204Response{}, licence.MarkViewed(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
}

func (h *Handler) GetLicencePool(ctx context.Context, request api.GetLicencePoolRequestObject) (api.GetLicencePoolResponseObject, error) {
	pool, err := licence.GetPool(h.getDB(ctx), request.ID)
	return api.GetLicencePool200JSONResponse(pool), err
}
