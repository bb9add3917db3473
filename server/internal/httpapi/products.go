package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/catalogue"
)

func (h *Handler) ListProducts(ctx context.Context, request api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	page, err := catalogue.ListShopProducts(h.getDB(ctx), getCaller(ctx).AccountID, request.Params)
	return api.ListProducts200JSONResponse(page), err
}

func (h *Handler) GetProduct(ctx context.Context, request api.GetProductRequestObject) (api.GetProductResponseObject, error) {
	product, err := catalogue.GetShopProduct(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.GetProduct200JSONResponse(product), err
}

func (h *Handler) ListCartProducts(ctx context.Context, request api.ListCartProductsRequestObject) (api.ListCartProductsResponseObject, error) {
	products, err := catalogue.ListCartProducts(h.getDB(ctx), getCaller(ctx).AccountID, request.Body.ProductIDs)
	return api.ListCartProducts200JSONResponse{Items: products}, err
}
