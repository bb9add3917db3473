package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/stock"
)

// getStaff returns the signed-in staff user of an operation for the shop role.
func getStaff(ctx context.Context) stock.Staff {
	caller := getCaller(ctx)
	return stock.Staff{AccountID: caller.AccountID, SchoolID: caller.SchoolID}
}

func (h *Handler) GetStaffShop(ctx context.Context, _ api.GetStaffShopRequestObject) (api.GetStaffShopResponseObject, error) {
	shop, err := stock.GetShop(h.getDB(ctx), getCaller(ctx).SchoolID)
	return api.GetStaffShop200JSONResponse(shop), err
}

func (h *Handler) ListStockItems(ctx context.Context, request api.ListStockItemsRequestObject) (api.ListStockItemsResponseObject, error) {
	page, err := stock.ListItems(h.getDB(ctx), getCaller(ctx).SchoolID, request.Params)
	return api.ListStockItems200JSONResponse(page), err
}

func (h *Handler) ListStockMoves(ctx context.Context, request api.ListStockMovesRequestObject) (api.ListStockMovesResponseObject, error) {
	page, err := stock.ListMoves(h.getDB(ctx), getCaller(ctx).SchoolID, request.Params)
	return api.ListStockMoves200JSONResponse(page), err
}

func (h *Handler) CreateStockMove(ctx context.Context, request api.CreateStockMoveRequestObject) (api.CreateStockMoveResponseObject, error) {
	move, err := stock.CreateMove(h.getDB(ctx), getStaff(ctx), *request.Body)
	return api.CreateStockMove201JSONResponse(move), err
}
