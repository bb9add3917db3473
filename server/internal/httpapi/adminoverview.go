package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/report"
)

func (h *Handler) ListAlerts(ctx context.Context, request api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	page, err := alert.List(h.getDB(ctx), request.Params, getLanguage(ctx))
	return api.ListAlerts200JSONResponse(page), err
}

func (h *Handler) GetSetupProgress(ctx context.Context, _ api.GetSetupProgressRequestObject) (api.GetSetupProgressResponseObject, error) {
	progress, err := report.GetSetupProgress(h.getDB(ctx))
	return api.GetSetupProgress200JSONResponse(progress), err
}

func (h *Handler) GetSalesReport(ctx context.Context, _ api.GetSalesReportRequestObject) (api.GetSalesReportResponseObject, error) {
	days, err := report.ListSalesDays(h.getDB(ctx))
	return api.GetSalesReport200JSONResponse{Items: days}, err
}

func (h *Handler) GetBookCompletionReport(ctx context.Context, _ api.GetBookCompletionReportRequestObject) (api.GetBookCompletionReportResponseObject, error) {
	schools, err := h.bookCompletionCache.Load(h.getDB(ctx), report.ListBookCompletion)
	return api.GetBookCompletionReport200JSONResponse{Items: schools}, err
}

func (h *Handler) ExportAccounting(ctx context.Context, request api.ExportAccountingRequestObject) (api.ExportAccountingResponseObject, error) {
	workbook, err := report.ExportAccounting(h.getDB(ctx), request.Params.From, request.Params.To, getLanguage(ctx))
	return api.ExportAccounting200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}
