package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/auth"
)

func (h *Handler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := auth.SignIn(h.getDB(ctx), h.SigningKey, newAttempt(ctx, request.Body.Email), request.Body.Password)
	return api.SignIn200JSONResponse(session), err
}

func (h *Handler) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := auth.RefreshSession(h.getDB(ctx), h.SigningKey, request.Body.RefreshToken)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, auth.EndSession(h.getDB(ctx), getCaller(ctx))
}

func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, auth.RequestPasswordReset(h.getDB(ctx), newAttempt(ctx, request.Body.Email))
}

func (h *Handler) SetPassword(ctx context.Context, request api.SetPasswordRequestObject) (api.SetPasswordResponseObject, error) {
	account, err := auth.SetPassword(h.getDB(ctx), request.Body.Token, request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := auth.StartSessionInLanguage(h.getDB(ctx), h.SigningKey, account, getLanguage(ctx))
	return api.SetPassword200JSONResponse(session), err
}

func (h *Handler) CheckPasswordLink(ctx context.Context, request api.CheckPasswordLinkRequestObject) (api.CheckPasswordLinkResponseObject, error) {
	account, err := auth.FindPasswordLinkAccount(h.getDB(ctx), request.Body.Token)
	return api.CheckPasswordLink200JSONResponse{Email: account.Email}, err
}

func newAttempt(ctx context.Context, email string) auth.Attempt {
	return auth.Attempt{Email: email, ClientAddress: getGinContext(ctx).ClientIP(), Language: getLanguage(ctx)}
}
