package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/order"
)

func (h *Handler) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	page, err := order.List(h.getDB(ctx), getCaller(ctx).AccountID, request.Params)
	return api.ListOrders200JSONResponse(page), err
}

func (h *Handler) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	found, err := order.Get(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.GetOrder200JSONResponse(found), err
}
