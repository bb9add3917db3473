package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/booklist"
)

func (h *Handler) ListPupils(ctx context.Context, _ api.ListPupilsRequestObject) (api.ListPupilsResponseObject, error) {
	pupils, err := booklist.ListPupils(h.getDB(ctx), getCaller(ctx).AccountID)
	return api.ListPupils200JSONResponse{Items: pupils}, err
}

func (h *Handler) GetBookList(ctx context.Context, request api.GetBookListRequestObject) (api.GetBookListResponseObject, error) {
	books, err := booklist.GetList(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.GetBookList200JSONResponse{Items: books}, err
}

func (h *Handler) ListOrderedItems(ctx context.Context, request api.ListOrderedItemsRequestObject) (api.ListOrderedItemsResponseObject, error) {
	items, err := booklist.ListOrderedItems(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.ListOrderedItems200JSONResponse{Items: items}, err
}

func (h *Handler) AddOwnedMark(ctx context.Context, request api.AddOwnedMarkRequestObject) (api.AddOwnedMarkResponseObject, error) {
	err := booklist.AddOwnedMark(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, request.ProductID)
	return api.AddOwnedMark204Response{}, err
}

func (h *Handler) RemoveOwnedMark(ctx context.Context, request api.RemoveOwnedMarkRequestObject) (api.RemoveOwnedMarkResponseObject, error) {
	err := booklist.RemoveOwnedMark(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, request.ProductID)
	return api.RemoveOwnedMark204Response{}, err
}
