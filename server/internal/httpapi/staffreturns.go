package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/returns"
)

func (h *Handler) ListDropOffs(ctx context.Context, request api.ListDropOffsRequestObject) (api.ListDropOffsResponseObject, error) {
	page, err := returns.ListDropOffs(h.getDB(ctx), getCaller(ctx).SchoolID, request.Params)
	return api.ListDropOffs200JSONResponse(page), err
}

func (h *Handler) ReceiveDropOff(ctx context.Context, request api.ReceiveDropOffRequestObject) (api.ReceiveDropOffResponseObject, error) {
	dropOff, err := returns.ReceiveDropOff(h.getDB(ctx), getStaff(ctx), request.ID, returns.Disposition(request.Body.Disposition))
	return api.ReceiveDropOff200JSONResponse(dropOff), err
}

func (h *Handler) RejectDropOff(ctx context.Context, request api.RejectDropOffRequestObject) (api.RejectDropOffResponseObject, error) {
	dropOff, err := returns.RejectDropOff(h.getDB(ctx), getStaff(ctx), request.ID, request.Body.Reason)
	return api.RejectDropOff200JSONResponse(dropOff), err
}
