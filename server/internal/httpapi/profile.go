package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/auth"
)

func (h *Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	profile, err := auth.GetProfile(h.getDB(ctx), getCaller(ctx).AccountID)
	return api.GetProfile200JSONResponse(profile), err
}

func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	return api.UpdateProfile204Response{}, auth.UpdateProfile(h.getDB(ctx), getCaller(ctx).AccountID, *request.Body)
}

func (h *Handler) UpdateMailSettings(ctx context.Context, request api.UpdateMailSettingsRequestObject) (api.UpdateMailSettingsResponseObject, error) {
	return api.UpdateMailSettings204Response{}, auth.UpdateMailSettings(h.getDB(ctx), getCaller(ctx).AccountID, *request.Body)
}

func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	err := auth.ChangePassword(h.getDB(ctx), getCaller(ctx), getGinContext(ctx).ClientIP(), *request.Body)
	return api.ChangePassword204Response{}, err
}
