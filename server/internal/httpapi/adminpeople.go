package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/auth"
	"cabas/internal/people"
)

func (h *Handler) ListParents(ctx context.Context, request api.ListParentsRequestObject) (api.ListParentsResponseObject, error) {
	page, err := people.ListParents(h.getDB(ctx), request.Params)
	return api.ListParents200JSONResponse(page), err
}

func (h *Handler) CreateParent(ctx context.Context, request api.CreateParentRequestObject) (api.CreateParentResponseObject, error) {
	parent, err := people.CreateAccount(h.getDB(ctx), auth.NewAccount{
		Role:     api.RoleParent,
		FullName: request.Body.FullName,
		Email:    request.Body.Email,
		Phone:    request.Body.Phone,
		Language: getLanguage(ctx),
	}, request.Params.PupilID)
	return api.CreateParent201JSONResponse(parent), err
}

func (h *Handler) UpdateParent(ctx context.Context, request api.UpdateParentRequestObject) (api.UpdateParentResponseObject, error) {
	parent, err := people.UpdateParent(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdateParent200JSONResponse(parent), err
}

func (h *Handler) AnonymiseParent(ctx context.Context, request api.AnonymiseParentRequestObject) (api.AnonymiseParentResponseObject, error) {
	return api.AnonymiseParent204Response{}, people.AnonymiseParent(h.getDB(ctx), request.ID, getLanguage(ctx))
}

func (h *Handler) ListStaffUsers(ctx context.Context, request api.ListStaffUsersRequestObject) (api.ListStaffUsersResponseObject, error) {
	page, err := people.ListStaffUsers(h.getDB(ctx), request.Params)
	return api.ListStaffUsers200JSONResponse(page), err
}

func (h *Handler) CreateStaffUser(ctx context.Context, request api.CreateStaffUserRequestObject) (api.CreateStaffUserResponseObject, error) {
	staffUser, err := people.CreateAccount(h.getDB(ctx), auth.NewAccount{
		Role:     api.Role(request.Body.Role),
		FullName: request.Body.FullName,
		Email:    request.Body.Email,
		SchoolID: request.Body.SchoolID,
		Language: getLanguage(ctx),
	}, nil)
	return api.CreateStaffUser201JSONResponse(staffUser), err
}

func (h *Handler) UpdateStaffUser(ctx context.Context, request api.UpdateStaffUserRequestObject) (api.UpdateStaffUserResponseObject, error) {
	staffUser, err := people.UpdateStaffUser(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdateStaffUser200JSONResponse(staffUser), err
}

func (h *Handler) GetAdminAccount(ctx context.Context, request api.GetAdminAccountRequestObject) (api.GetAdminAccountResponseObject, error) {
	account, err := people.GetAccount(h.getDB(ctx), request.ID)
	return api.GetAdminAccount200JSONResponse(account), err
}

func (h *Handler) InviteAccount(ctx context.Context, request api.InviteAccountRequestObject) (api.InviteAccountResponseObject, error) {
	return api.InviteAccount204Response{}, people.InviteAccount(h.getDB(ctx), request.ID)
}

func (h *Handler) DeactivateAccount(ctx context.Context, request api.DeactivateAccountRequestObject) (api.DeactivateAccountResponseObject, error) {
	return api.DeactivateAccount204Response{}, people.DeactivateAccount(h.getDB(ctx), request.ID)
}

func (h *Handler) ReactivateAccount(ctx context.Context, request api.ReactivateAccountRequestObject) (api.ReactivateAccountResponseObject, error) {
	return api.ReactivateAccount204Response{}, people.ReactivateAccount(h.getDB(ctx), request.ID)
}

func (h *Handler) ListSchoolInvitations(ctx context.Context, _ api.ListSchoolInvitationsRequestObject) (api.ListSchoolInvitationsResponseObject, error) {
	summaries, err := people.ListSchoolInvitations(h.getDB(ctx))
	return api.ListSchoolInvitations200JSONResponse{Items: summaries}, err
}

func (h *Handler) InviteSchoolParents(ctx context.Context, request api.InviteSchoolParentsRequestObject) (api.InviteSchoolParentsResponseObject, error) {
	invitedCount, err := people.InviteSchoolParents(h.getDB(ctx), request.ID, request.Params.IsReminder)
	return api.InviteSchoolParents200JSONResponse{InvitedCount: invitedCount}, err
}
