package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/notification"
)

func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := notification.ListInbox(h.getDB(ctx), getCaller(ctx).AccountID, getLanguage(ctx), request.Params)
	return api.ListNotifications200JSONResponse(page), err
}

func (h *Handler) CountUnreadNotifications(ctx context.Context, _ api.CountUnreadNotificationsRequestObject) (api.CountUnreadNotificationsResponseObject, error) {
	unreadCount, err := notification.CountUnread(h.getDB(ctx), getCaller(ctx).AccountID)
	return api.CountUnreadNotifications200JSONResponse{UnreadCount: unreadCount}, err
}

func (h *Handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	includeOlder := request.Params.IncludeOlder != nil && *request.Params.IncludeOlder
	err := notification.MarkRead(h.getDB(ctx), getCaller(ctx).AccountID, request.ID, includeOlder)
	return api.MarkNotificationRead204Response{}, err
}
