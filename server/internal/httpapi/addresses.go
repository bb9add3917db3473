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

func (h *Handler) UpdateAddress(ctx context.Context, request api.UpdateAddressRequestObject) (api.UpdateAddressResponseObject, error) {
	address, err := family.UpdateAddress(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, *request.Body)
	return api.UpdateAddress200JSONResponse(address), err
}

func (h *Handler) DeleteAddress(ctx context.Context, request api.DeleteAddressRequestObject) (api.DeleteAddressResponseObject, error) {
	return api.DeleteAddress204Response{}, family.DeleteAddress(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
}

func (h *Handler) SetDefaultAddress(ctx context.Context, request api.SetDefaultAddressRequestObject) (api.SetDefaultAddressResponseObject, error) {
	return api.SetDefaultAddress204Response{}, family.SetDefaultAddress(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
}
