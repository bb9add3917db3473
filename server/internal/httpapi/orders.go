package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/fulfilment"
	"cabas/internal/order"
	"cabas/internal/orderdetail"
)

func (h *Handler) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	page, err := order.List(h.getDB(ctx), getCaller(ctx).AccountID, request.Params)
	return api.ListOrders200JSONResponse(page), err
}

func (h *Handler) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	found, err := orderdetail.GetForBuyer(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, getLanguage(ctx))
	return api.GetOrder200JSONResponse(found), err
}

func (h *Handler) ConfirmOrderDelivery(ctx context.Context, request api.ConfirmOrderDeliveryRequestObject) (api.ConfirmOrderDeliveryResponseObject, error) {
	err := fulfilment.ConfirmDelivery(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, request.Body.LineIDs)
	return api.ConfirmOrderDelivery204Response{}, err
}

func (h *Handler) ConfirmLineDelivery(ctx context.Context, request api.ConfirmLineDeliveryRequestObject) (api.ConfirmLineDeliveryResponseObject, error) {
	err := fulfilment.ConfirmLineDelivery(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.ConfirmLineDelivery204Response{}, err
}

func (h *Handler) ReportOrderProblem(ctx context.Context, request api.ReportOrderProblemRequestObject) (api.ReportOrderProblemResponseObject, error) {
	problem, err := fulfilment.ReportProblem(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, *request.Body)
	return api.ReportOrderProblem201JSONResponse(problem), err
}

func (h *Handler) WithdrawOrderProblem(ctx context.Context, request api.WithdrawOrderProblemRequestObject) (api.WithdrawOrderProblemResponseObject, error) {
	err := fulfilment.WithdrawProblem(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.WithdrawOrderProblem204Response{}, err
}
