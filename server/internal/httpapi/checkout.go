package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/checkout"
)

func (h *Handler) SubmitCheckout(ctx context.Context, request api.SubmitCheckoutRequestObject) (api.SubmitCheckoutResponseObject, error) {
	result, err := checkout.Submit(h.getDB(ctx), h.Gateway, getCaller(ctx).AccountID, *request.Body, getLanguage(ctx))
	return api.SubmitCheckout200JSONResponse(result), err
}

func (h *Handler) CancelCheckout(ctx context.Context, _ api.CancelCheckoutRequestObject) (api.CancelCheckoutResponseObject, error) {
	result, err := checkout.Cancel(h.getDB(ctx), h.Gateway, getCaller(ctx).AccountID, getLanguage(ctx))
	return api.CancelCheckout200JSONResponse(result), err
}
