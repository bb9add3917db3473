package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/catalogue"
)

const maxImageMegabytes = 5

func (h *Handler) ListAdminProducts(ctx context.Context, request api.ListAdminProductsRequestObject) (api.ListAdminProductsResponseObject, error) {
	page, err := catalogue.ListAdminProducts(h.getDB(ctx), request.Params)
	return api.ListAdminProducts200JSONResponse(page), err
}

func (h *Handler) GetAdminProduct(ctx context.Context, request api.GetAdminProductRequestObject) (api.GetAdminProductResponseObject, error) {
	product, err := catalogue.GetAdminProduct(h.getDB(ctx), request.ID)
	return api.GetAdminProduct200JSONResponse(product), err
}

func (h *Handler) CreateProduct(ctx context.Context, request api.CreateProductRequestObject) (api.CreateProductResponseObject, error) {
	product, err := catalogue.CreateProduct(h.getDB(ctx), *request.Body)
	return api.CreateProduct201JSONResponse(product), err
}

func (h *Handler) UpdateProduct(ctx context.Context, request api.UpdateProductRequestObject) (api.UpdateProductResponseObject, error) {
	product, err := catalogue.UpdateProduct(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdateProduct200JSONResponse(product), err
}

func (h *Handler) ArchiveProduct(ctx context.Context, request api.ArchiveProductRequestObject) (api.ArchiveProductResponseObject, error) {
	return api.ArchiveProduct204Response{}, catalogue.SetProductArchived(h.getDB(ctx), request.ID, true)
}

func (h *Handler) RestoreProduct(ctx context.Context, request api.RestoreProductRequestObject) (api.RestoreProductResponseObject, error) {
	return api.RestoreProduct204Response{}, catalogue.SetProductArchived(h.getDB(ctx), request.ID, false)
}

func (h *Handler) UploadProductImage(ctx context.Context, request api.UploadProductImageRequestObject) (api.UploadProductImageResponseObject, error) {
	data, err := readUploadedFile(request.Body, maxImageMegabytes)
	if err != nil {
		return nil, err
	}
	return api.UploadProductImage204Response{}, catalogue.SetProductImage(h.getDB(ctx), request.ID, data)
}

func (h *Handler) RemoveProductImage(ctx context.Context, request api.RemoveProductImageRequestObject) (api.RemoveProductImageResponseObject, error) {
	return api.RemoveProductImage204Response{}, catalogue.RemoveProductImage(h.getDB(ctx), request.ID)
}

func (h *Handler) ListLicencePools(ctx context.Context, request api.ListLicencePoolsRequestObject) (api.ListLicencePoolsResponseObject, error) {
	page, err := catalogue.ListLicencePools(h.getDB(ctx), request.Params)
	return api.ListLicencePools200JSONResponse(page), err
}
