package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/booklist"
)

func (h *Handler) ListBookLists(ctx context.Context, request api.ListBookListsRequestObject) (api.ListBookListsResponseObject, error) {
	overviews, err := booklist.ListOverviews(h.getDB(ctx), request.Params)
	return api.ListBookLists200JSONResponse{Items: overviews}, err
}

func (h *Handler) ListBookListEntries(ctx context.Context, request api.ListBookListEntriesRequestObject) (api.ListBookListEntriesResponseObject, error) {
	entries, err := booklist.ListEntries(h.getDB(ctx), request.Params)
	return api.ListBookListEntries200JSONResponse{Items: entries}, err
}

func (h *Handler) CreateBookListEntry(ctx context.Context, request api.CreateBookListEntryRequestObject) (api.CreateBookListEntryResponseObject, error) {
	entry, err := booklist.CreateEntry(h.getDB(ctx), *request.Body)
	return api.CreateBookListEntry201JSONResponse(entry), err
}

func (h *Handler) UpdateBookListEntry(ctx context.Context, request api.UpdateBookListEntryRequestObject) (api.UpdateBookListEntryResponseObject, error) {
	return api.UpdateBookListEntry204Response{}, booklist.SetEntryRequired(h.getDB(ctx), request.ID, request.Body.Required)
}

func (h *Handler) DeleteBookListEntry(ctx context.Context, request api.DeleteBookListEntryRequestObject) (api.DeleteBookListEntryResponseObject, error) {
	return api.DeleteBookListEntry204Response{}, booklist.DeleteEntry(h.getDB(ctx), request.ID)
}

func (h *Handler) CopyBookList(ctx context.Context, request api.CopyBookListRequestObject) (api.CopyBookListResponseObject, error) {
	result, err := booklist.CopyList(h.getDB(ctx), request.Body.Source, request.Body.Target)
	return api.CopyBookList200JSONResponse(result), err
}
