package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/adminorder"
)

func (h *Handler) GetAdminPayment(ctx context.Context, request api.GetAdminPaymentRequestObject) (api.GetAdminPaymentResponseObject, error) {
	found, err := adminorder.GetPayment(h.getDB(ctx), request.ID)
	return api.GetAdminPayment200JSONResponse(found), err
}

func (h *Handler) DecidePayment(ctx context.Context, request api.DecidePaymentRequestObject) (api.DecidePaymentResponseObject, error) {
	err := adminorder.DecidePayment(h.getDB(ctx), h.Gateway, getCaller(ctx).AccountID, request.ID, request.Body.Decision)
	return api.DecidePayment204Response{}, err
}

func (h *Handler) DecideRefund(ctx context.Context, request api.DecideRefundRequestObject) (api.DecideRefundResponseObject, error) {
	err := adminorder.DecideRefund(h.getDB(ctx), h.Gateway, getCaller(ctx).AccountID, request.ID, request.Body.Decision)
	return api.DecideRefund204Response{}, err
}
