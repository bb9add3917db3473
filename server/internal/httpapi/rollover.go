package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/rollover"
)

func (h *Handler) GetRollover(ctx context.Context, _ api.GetRolloverRequestObject) (api.GetRolloverResponseObject, error) {
	preview, err := rollover.GetPreview(h.getDB(ctx))
	return api.GetRollover200JSONResponse(preview), err
}

func (h *Handler) PrepareRollover(ctx context.Context, request api.PrepareRolloverRequestObject) (api.PrepareRolloverResponseObject, error) {
	return api.PrepareRollover204Response{}, rollover.Prepare(h.getDB(ctx), request.Body.SchoolYear)
}

func (h *Handler) StartRollover(ctx context.Context, request api.StartRolloverRequestObject) (api.StartRolloverResponseObject, error) {
	return api.StartRollover204Response{}, rollover.Start(h.getDB(ctx), request.Body.SchoolYear)
}

func (h *Handler) ListRolloverPupils(ctx context.Context, request api.ListRolloverPupilsRequestObject) (api.ListRolloverPupilsResponseObject, error) {
	page, err := rollover.ListPupils(h.getDB(ctx), request.Params)
	return api.ListRolloverPupils200JSONResponse(page), err
}

func (h *Handler) SetRolloverDecision(ctx context.Context, request api.SetRolloverDecisionRequestObject) (api.SetRolloverDecisionResponseObject, error) {
	return api.SetRolloverDecision204Response{}, rollover.SetDecision(h.getDB(ctx), request.ID, request.Body.Decision)
}

func (h *Handler) SetRolloverFinalYearGroup(ctx context.Context, request api.SetRolloverFinalYearGroupRequestObject) (api.SetRolloverFinalYearGroupResponseObject, error) {
	return api.SetRolloverFinalYearGroup204Response{}, rollover.SetFinalYearGroup(h.getDB(ctx), request.ID, request.Body.YearGroup)
}
