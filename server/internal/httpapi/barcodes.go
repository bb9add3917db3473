package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/stock"
)

func (h *Handler) LinkShopBarcode(ctx context.Context, request api.LinkShopBarcodeRequestObject) (api.LinkShopBarcodeResponseObject, error) {
	key := stock.ItemKey{ProductID: request.Body.ProductID, Variant: request.Body.Variant}
	barcode, err := stock.LinkShopBarcode(h.getDB(ctx), getCaller(ctx).SchoolID, request.Body.Barcode, key)
	return api.LinkShopBarcode201JSONResponse(barcode), err
}

func (h *Handler) ListProductBarcodes(ctx context.Context, request api.ListProductBarcodesRequestObject) (api.ListProductBarcodesResponseObject, error) {
	barcodes, err := stock.ListBarcodes(h.getDB(ctx), request.ID)
	return api.ListProductBarcodes200JSONResponse{Items: barcodes}, err
}

func (h *Handler) LinkProductBarcode(ctx context.Context, request api.LinkProductBarcodeRequestObject) (api.LinkProductBarcodeResponseObject, error) {
	key := stock.ItemKey{ProductID: request.ID, Variant: request.Body.Variant}
	barcode, err := stock.LinkBarcode(h.getDB(ctx), request.Body.Barcode, key)
	return api.LinkProductBarcode201JSONResponse(barcode), err
}

func (h *Handler) UnlinkBarcode(ctx context.Context, request api.UnlinkBarcodeRequestObject) (api.UnlinkBarcodeResponseObject, error) {
	err := stock.UnlinkBarcode(h.getDB(ctx), request.Barcode)
	return api.UnlinkBarcode204Response{}, err
}
