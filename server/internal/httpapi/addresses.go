package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/family"
)

func (h *Handler) ListAddresses(ctx context.Context, _ api.ListAddressesRequestObject) (api.ListAddressesResponseObject, error) {
	addresses, err := family.ListAddresses(h.getDB(ctx), getCaller(ctx).AccountID)
	return api.ListAddresses200JSONResponse{Items: addresses}, err
}

func (h *Handler) CreateAddress(ctx context.Context, request api.CreateAddressRequestObject) (api.CreateAddressResponseObject, error) {
	address, err := family.CreateAddress(h.getDB(ctx), getCaller(ctx).AccountID, *request.Body)
	return api.CreateAddress201JSONResponse(address), err
}
