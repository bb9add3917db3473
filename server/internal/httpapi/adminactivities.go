package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/activity"
)

func (h *Handler) ListAdminActivities(ctx context.Context, request api.ListAdminActivitiesRequestObject) (api.ListAdminActivitiesResponseObject, error) {
	page, err := activity.ListForAdmin(h.getDB(ctx), request.Params)
	return api.ListAdminActivities200JSONResponse(page), err
}

func (h *Handler) CreateActivity(ctx context.Context, request api.CreateActivityRequestObject) (api.CreateActivityResponseObject, error) {
	created, err := activity.Create(h.getDB(ctx), *request.Body)
	return api.CreateActivity201JSONResponse(created), err
}

func (h *Handler) GetAdminActivity(ctx context.Context, request api.GetAdminActivityRequestObject) (api.GetAdminActivityResponseObject, error) {
	found, err := activity.GetForAdmin(h.getDB(ctx), request.ID)
	return api.GetAdminActivity200JSONResponse(found), err
}

func (h *Handler) UpdateActivity(ctx context.Context, request api.UpdateActivityRequestObject) (api.UpdateActivityResponseObject, error) {
	updated, err := activity.Update(h.getDB(ctx), request.ID, *request.Body)
	return api.UpdateActivity200JSONResponse(updated), err
}

func (h *Handler) ArchiveActivity(ctx context.Context, request api.ArchiveActivityRequestObject) (api.ArchiveActivityResponseObject, error) {
	return api.ArchiveActivity204Response{}, activity.Archive(h.getDB(ctx), request.ID)
}

func (h *Handler) RestoreActivity(ctx context.Context, request api.RestoreActivityRequestObject) (api.RestoreActivityResponseObject, error) {
	return api.RestoreActivity204Response{}, activity.Restore(h.getDB(ctx), request.ID)
}

func (h *Handler) GetActivityRoster(ctx context.Context, request api.GetActivityRosterRequestObject) (api.GetActivityRosterResponseObject, error) {
	entries, err := activity.GetRoster(h.getDB(ctx), request.ID)
	return api.GetActivityRoster200JSONResponse{Items: entries}, err
}

func (h *Handler) ExportActivityRoster(ctx context.Context, request api.ExportActivityRosterRequestObject) (api.ExportActivityRosterResponseObject, error) {
	workbook, err := activity.ExportRoster(h.getDB(ctx), request.ID, getLanguage(ctx))
	return api.ExportActivityRoster200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}

func (h *Handler) CreateAdminEnrolment(ctx context.Context, request api.CreateAdminEnrolmentRequestObject) (api.CreateAdminEnrolmentResponseObject, error) {
	enrolment, err := activity.Enrol(h.getDB(ctx), getActivityActor(ctx), *request.Body, getLanguage(ctx))
	return api.CreateAdminEnrolment201JSONResponse(enrolment), err
}

func (h *Handler) CancelAdminEnrolment(ctx context.Context, request api.CancelAdminEnrolmentRequestObject) (api.CancelAdminEnrolmentResponseObject, error) {
	return api.CancelAdminEnrolment204Response{}, activity.RemovePupil(h.getDB(ctx), request.ID, request.Body.AtMonthEnd)
}

func (h *Handler) GetActivityStatement(ctx context.Context, request api.GetActivityStatementRequestObject) (api.GetActivityStatementResponseObject, error) {
	totals, err := activity.GetStatementTotals(h.getDB(ctx), request.Params.Month, request.Params.SchoolID)
	return api.GetActivityStatement200JSONResponse{Items: totals}, err
}

func (h *Handler) ExportActivityStatement(ctx context.Context, request api.ExportActivityStatementRequestObject) (api.ExportActivityStatementResponseObject, error) {
	workbook, err := activity.ExportStatement(h.getDB(ctx), request.Params.Month, request.Params.SchoolID, getLanguage(ctx))
	return api.ExportActivityStatement200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}
