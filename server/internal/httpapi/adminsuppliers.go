package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/catalogue"
)

func (h *Handler) ListSuppliers(ctx context.Context, request api.ListSuppliersRequestObject) (api.ListSuppliersResponseObject, error) {
	page, err := catalogue.ListSuppliers(h.getDB(ctx), request.Params)
	return api.ListSuppliers200JSONResponse(page), err
}

func (h *Handler) GetSupplier(ctx context.Context, request api.GetSupplierRequestObject) (api.GetSupplierResponseObject, error) {
	supplier, err := catalogue.GetSupplier(h.getDB(ctx), request.ID)
	return api.GetSupplier200JSONResponse(supplier), err
}

func (h *Handler) CreateSupplier(ctx context.Context, request api.CreateSupplierRequestObject) (api.CreateSupplierResponseObject, error) {
	supplier, err := catalogue.CreateSupplier(h.getDB(ctx), *request.Body, getLanguage(ctx))
	return api.CreateSupplier201JSONResponse(supplier), err
}

func (h *Handler) UpdateSupplier(ctx context.Context, request api.UpdateSupplierRequestObject) (api.UpdateSupplierResponseObject, error) {
	supplier, err := catalogue.UpdateSupplier(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdateSupplier200JSONResponse(supplier), err
}

func (h *Handler) DeleteSupplier(ctx context.Context, request api.DeleteSupplierRequestObject) (api.DeleteSupplierResponseObject, error) {
	return api.DeleteSupplier204Response{}, catalogue.DeleteSupplier(h.getDB(ctx), request.ID)
}
