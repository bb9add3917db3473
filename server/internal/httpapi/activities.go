package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/activity"
)

func (h *Handler) ListActivities(ctx context.Context, request api.ListActivitiesRequestObject) (api.ListActivitiesResponseObject, error) {
	page, err := activity.List(h.getDB(ctx), getCaller(ctx).AccountID, request.Params, getLanguage(ctx))
	return api.ListActivities200JSONResponse(page), err
}

func (h *Handler) ListEnrolments(ctx context.Context, _ api.ListEnrolmentsRequestObject) (api.ListEnrolmentsResponseObject, error) {
	enrolments, err := activity.ListEnrolments(h.getDB(ctx), getCaller(ctx).AccountID, getLanguage(ctx))
	return api.ListEnrolments200JSONResponse{Items: enrolments}, err
}

func (h *Handler) CreateEnrolment(ctx context.Context, request api.CreateEnrolmentRequestObject) (api.CreateEnrolmentResponseObject, error) {
	enrolment, err := activity.Enrol(h.getDB(ctx), getActivityActor(ctx), *request.Body, getLanguage(ctx))
	return api.CreateEnrolment201JSONResponse(enrolment), err
}

func (h *Handler) ListEnrolmentSlots(ctx context.Context, request api.ListEnrolmentSlotsRequestObject) (api.ListEnrolmentSlotsResponseObject, error) {
	slots, err := activity.ListEnrolmentSlots(h.getDB(ctx), getCaller(ctx).AccountID, request.ID)
	return api.ListEnrolmentSlots200JSONResponse{Items: slots}, err
}

func (h *Handler) ChangeEnrolmentSlot(ctx context.Context, request api.ChangeEnrolmentSlotRequestObject) (api.ChangeEnrolmentSlotResponseObject, error) {
	enrolment, err := activity.ChangeSlot(h.getDB(ctx), getActivityActor(ctx), request.ID, request.Body.SlotID, getLanguage(ctx))
	return api.ChangeEnrolmentSlot200JSONResponse(enrolment), err
}

func (h *Handler) CancelEnrolment(ctx context.Context, request api.CancelEnrolmentRequestObject) (api.CancelEnrolmentResponseObject, error) {
	enrolment, err := activity.Cancel(h.getDB(ctx), getActivityActor(ctx), request.ID, getLanguage(ctx))
	return api.CancelEnrolment200JSONResponse(enrolment), err
}

func (h *Handler) WithdrawEnrolmentChange(ctx context.Context, request api.WithdrawEnrolmentChangeRequestObject) (api.WithdrawEnrolmentChangeResponseObject, error) {
	enrolment, err := activity.WithdrawChange(h.getDB(ctx), getActivityActor(ctx), request.ID, getLanguage(ctx))
	return api.WithdrawEnrolmentChange200JSONResponse(enrolment), err
}

func (h *Handler) ListWaitingListEntries(ctx context.Context, _ api.ListWaitingListEntriesRequestObject) (api.ListWaitingListEntriesResponseObject, error) {
	entries, err := activity.ListWaitingListEntries(h.getDB(ctx), getCaller(ctx).AccountID)
	return api.ListWaitingListEntries200JSONResponse{Items: entries}, err
}

func (h *Handler) JoinWaitingList(ctx context.Context, request api.JoinWaitingListRequestObject) (api.JoinWaitingListResponseObject, error) {
	entry, err := activity.JoinWaitingList(h.getDB(ctx), getActivityActor(ctx), *request.Body)
	return api.JoinWaitingList201JSONResponse(entry), err
}

func (h *Handler) LeaveWaitingList(ctx context.Context, request api.LeaveWaitingListRequestObject) (api.LeaveWaitingListResponseObject, error) {
	return api.LeaveWaitingList204Response{}, activity.LeaveWaitingList(h.getDB(ctx), getActivityActor(ctx), request.ID)
}

func getActivityActor(ctx context.Context) activity.Actor {
	caller := getCaller(ctx)
	return activity.Actor{AccountID: caller.AccountID, IsAdmin: caller.Role == api.RoleAdmin}
}
