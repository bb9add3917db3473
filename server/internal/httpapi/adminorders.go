package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/adminorder"
	"cabas/internal/fulfilment"
	"cabas/internal/licence"
	"cabas/internal/order"
	"cabas/internal/returns"
)

func (h *Handler) ListAdminOrders(ctx context.Context, request api.ListAdminOrdersRequestObject) (api.ListAdminOrdersResponseObject, error) {
	page, err := adminorder.List(h.getDB(ctx), request.Params)
	return api.ListAdminOrders200JSONResponse(page), err
}

func (h *Handler) GetAdminOrder(ctx context.Context, request api.GetAdminOrderRequestObject) (api.GetAdminOrderResponseObject, error) {
	found, err := adminorder.Get(h.getDB(ctx), request.ID, getLanguage(ctx))
	return api.GetAdminOrder200JSONResponse(found), err
}

func (h *Handler) ShipAdminOrderLines(ctx context.Context, request api.ShipAdminOrderLinesRequestObject) (api.ShipAdminOrderLinesResponseObject, error) {
	shipment := fulfilment.Shipment{LineIDs: request.Body.LineIDs, Tracking: request.Body.Tracking}
	return api.ShipAdminOrderLines204Response{}, fulfilment.MarkShipped(h.getDB(ctx), getOrderActor(ctx), request.ID, shipment)
}

func (h *Handler) DeliverAdminOrderLines(ctx context.Context, request api.DeliverAdminOrderLinesRequestObject) (api.DeliverAdminOrderLinesResponseObject, error) {
	err := fulfilment.MarkDelivered(h.getDB(ctx), getOrderActor(ctx), request.ID, request.Body.LineIDs)
	return api.DeliverAdminOrderLines204Response{}, err
}

func (h *Handler) CancelAdminOrderLines(ctx context.Context, request api.CancelAdminOrderLinesRequestObject) (api.CancelAdminOrderLinesResponseObject, error) {
	err := fulfilment.CancelLines(h.getDB(ctx), getOrderActor(ctx), request.ID, request.Body.LineIDs)
	return api.CancelAdminOrderLines204Response{}, err
}

func (h *Handler) ResendSupplierNotice(ctx context.Context, request api.ResendSupplierNoticeRequestObject) (api.ResendSupplierNoticeResponseObject, error) {
	return api.ResendSupplierNotice204Response{}, fulfilment.RequestResend(h.getDB(ctx), getOrderActor(ctx), request.ID)
}

func (h *Handler) ReplaceLicenceCode(ctx context.Context, request api.ReplaceLicenceCodeRequestObject) (api.ReplaceLicenceCodeResponseObject, error) {
	return api.ReplaceLicenceCode204Response{}, licence.ReplaceCode(h.getDB(ctx), getOrderActor(ctx), request.ID)
}

func (h *Handler) DecideOrderProblem(ctx context.Context, request api.DecideOrderProblemRequestObject) (api.DecideOrderProblemResponseObject, error) {
	err := adminorder.DecideProblem(h.getDB(ctx), getOrderActor(ctx), request.ID, *request.Body)
	return api.DecideOrderProblem204Response{}, err
}

func (h *Handler) ListAdminReturns(ctx context.Context, request api.ListAdminReturnsRequestObject) (api.ListAdminReturnsResponseObject, error) {
	page, err := returns.ListForAdmin(h.getDB(ctx), request.Params)
	return api.ListAdminReturns200JSONResponse(page), err
}

func (h *Handler) DecideReturn(ctx context.Context, request api.DecideReturnRequestObject) (api.DecideReturnResponseObject, error) {
	return api.DecideReturn204Response{}, adminorder.DecideReturn(h.getDB(ctx), getOrderActor(ctx), request.ID, *request.Body)
}

func getOrderActor(ctx context.Context) order.Actor {
	return order.NewAccountActor(getCaller(ctx).AccountID)
}
