package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/auth"
	"cabas/internal/family"
)

func (h *Handler) CreateParent(ctx context.Context, request api.CreateParentRequestObject) (api.CreateParentResponseObject, error) {
	parent, err := auth.InviteAccount(h.getDB(ctx), auth.NewAccount{
		Role:     api.RoleParent,
		FullName: request.Body.FullName,
		Email:    request.Body.Email,
		Phone:    request.Body.Phone,
		Language: getLanguage(ctx),
	})
	return api.CreateParent201JSONResponse(parent), err
}

func (h *Handler) CreateStaffUser(ctx context.Context, request api.CreateStaffUserRequestObject) (api.CreateStaffUserResponseObject, error) {
	staffUser, err := auth.InviteAccount(h.getDB(ctx), auth.NewAccount{
		Role:     api.Role(request.Body.Role),
		FullName: request.Body.FullName,
		Email:    request.Body.Email,
		SchoolID: request.Body.SchoolID,
		Language: getLanguage(ctx),
	})
	return api.CreateStaffUser201JSONResponse(staffUser), err
}

func (h *Handler) CreatePupil(ctx context.Context, request api.CreatePupilRequestObject) (api.CreatePupilResponseObject, error) {
	pupil, err := family.CreatePupil(h.getDB(ctx), *request.Body)
	return api.CreatePupil201JSONResponse(pupil), err
}
