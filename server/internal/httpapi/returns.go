package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/returns"
)

func (h *Handler) CreateReturn(ctx context.Context, request api.CreateReturnRequestObject) (api.CreateReturnResponseObject, error) {
	created, err := returns.Create(h.getDB(ctx), getCaller(ctx).AccountID, *request.Body)
	return api.CreateReturn201JSONResponse(created), err
}

func (h *Handler) GetReturn(ctx context.Context, request api.GetReturnRequestObject) (api.GetReturnResponseObject, error) {
	found, err := returns.GetForBuyer(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.GetReturn200JSONResponse(found), err
}

func (h *Handler) WithdrawReturn(ctx context.Context, request api.WithdrawReturnRequestObject) (api.WithdrawReturnResponseObject, error) {
	return api.WithdrawReturn204Response{}, returns.Withdraw(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
}
