package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/stock"
)

func (h *Handler) ListCounterSales(ctx context.Context, request api.ListCounterSalesRequestObject) (api.ListCounterSalesResponseObject, error) {
	page, err := stock.ListSales(h.getDB(ctx), getCaller(ctx).SchoolID, request.Params)
	return api.ListCounterSales200JSONResponse(page), err
}

func (h *Handler) CreateCounterSale(ctx context.Context, request api.CreateCounterSaleRequestObject) (api.CreateCounterSaleResponseObject, error) {
	sale, err := stock.CreateSale(h.getDB(ctx), getStaff(ctx), *request.Body)
	return api.CreateCounterSale201JSONResponse(sale), err
}

func (h *Handler) GetCounterTotals(ctx context.Context, request api.GetCounterTotalsRequestObject) (api.GetCounterTotalsResponseObject, error) {
	totals, err := stock.GetTotals(h.getDB(ctx), getCaller(ctx).SchoolID, request.Params.Date)
	return api.GetCounterTotals200JSONResponse(totals), err
}

func (h *Handler) GetCounterSale(ctx context.Context, request api.GetCounterSaleRequestObject) (api.GetCounterSaleResponseObject, error) {
	sale, err := stock.GetSale(h.getDB(ctx), getCaller(ctx).SchoolID, request.ID)
	return api.GetCounterSale200JSONResponse(sale), err
}

func (h *Handler) CreateCounterReturn(ctx context.Context, request api.CreateCounterReturnRequestObject) (api.CreateCounterReturnResponseObject, error) {
	sale, err := stock.CreateSaleReturn(h.getDB(ctx), getStaff(ctx), request.ID, *request.Body)
	return api.CreateCounterReturn201JSONResponse(sale), err
}
