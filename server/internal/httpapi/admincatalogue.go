package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/booklist"
	"cabas/internal/catalogue"
)

func (h *Handler) CreateSupplier(ctx context.Context, request api.CreateSupplierRequestObject) (api.CreateSupplierResponseObject, error) {
	supplier, err := catalogue.CreateSupplier(h.getDB(ctx), *request.Body, getLanguage(ctx))
	return api.CreateSupplier201JSONResponse(supplier), err
}

func (h *Handler) CreateProduct(ctx context.Context, request api.CreateProductRequestObject) (api.CreateProductResponseObject, error) {
	product, err := catalogue.CreateProduct(h.getDB(ctx), *request.Body)
	return api.CreateProduct201JSONResponse(product), err
}

func (h *Handler) CreateBookListEntry(ctx context.Context, request api.CreateBookListEntryRequestObject) (api.CreateBookListEntryResponseObject, error) {
	entry, err := booklist.CreateEntry(h.getDB(ctx), *request.Body)
	return api.CreateBookListEntry201JSONResponse(entry), err
}
