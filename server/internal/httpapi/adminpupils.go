package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/family"
	"cabas/internal/people"
)

func (h *Handler) ListAdminPupils(ctx context.Context, request api.ListAdminPupilsRequestObject) (api.ListAdminPupilsResponseObject, error) {
	page, err := people.ListPupils(h.getDB(ctx), request.Params)
	return api.ListAdminPupils200JSONResponse(page), err
}

func (h *Handler) GetAdminPupil(ctx context.Context, request api.GetAdminPupilRequestObject) (api.GetAdminPupilResponseObject, error) {
	pupil, err := people.GetPupil(h.getDB(ctx), request.ID)
	return api.GetAdminPupil200JSONResponse(pupil), err
}

func (h *Handler) CreatePupil(ctx context.Context, request api.CreatePupilRequestObject) (api.CreatePupilResponseObject, error) {
	pupil, err := family.CreatePupil(h.getDB(ctx), *request.Body)
	return api.CreatePupil201JSONResponse(pupil), err
}

func (h *Handler) UpdatePupil(ctx context.Context, request api.UpdatePupilRequestObject) (api.UpdatePupilResponseObject, error) {
	pupil, err := people.UpdatePupil(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdatePupil200JSONResponse(pupil), err
}

func (h *Handler) LinkParent(ctx context.Context, request api.LinkParentRequestObject) (api.LinkParentResponseObject, error) {
	return api.LinkParent204Response{}, family.LinkParent(h.getDB(ctx), request.ID, request.ParentID)
}

func (h *Handler) UnlinkParent(ctx context.Context, request api.UnlinkParentRequestObject) (api.UnlinkParentResponseObject, error) {
	return api.UnlinkParent204Response{}, family.UnlinkParent(h.getDB(ctx), request.ID, request.ParentID)
}

func (h *Handler) MarkPupilLeft(ctx context.Context, request api.MarkPupilLeftRequestObject) (api.MarkPupilLeftResponseObject, error) {
	return api.MarkPupilLeft204Response{}, people.MarkPupilLeft(h.getDB(ctx), request.ID)
}

func (h *Handler) ReadmitPupil(ctx context.Context, request api.ReadmitPupilRequestObject) (api.ReadmitPupilResponseObject, error) {
	return api.ReadmitPupil204Response{}, people.ReadmitPupil(h.getDB(ctx), request.ID)
}

func (h *Handler) AnonymisePupil(ctx context.Context, request api.AnonymisePupilRequestObject) (api.AnonymisePupilResponseObject, error) {
	return api.AnonymisePupil204Response{}, people.AnonymisePupil(h.getDB(ctx), request.ID, getLanguage(ctx))
}
