package httpapi

import (
	"context"
	"mime/multipart"

	"cabas/api"
	"cabas/internal/importer"
	"cabas/internal/spreadsheet"
)

const maxImportMegabytes = 20

func (h *Handler) ImportLicenceCodes(ctx context.Context, request api.ImportLicenceCodesRequestObject) (api.ImportLicenceCodesResponseObject, error) {
	file, err := readImportFile(ctx, request.Body, request.Params.Encoding, request.Params.DryRun)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportLicenceCodes(h.getDB(ctx), request.ID, file)
	return api.ImportLicenceCodes200JSONResponse(result), err
}

func (h *Handler) ImportFamilies(ctx context.Context, request api.ImportFamiliesRequestObject) (api.ImportFamiliesResponseObject, error) {
	file, err := readImportFile(ctx, request.Body, request.Params.Encoding, request.Params.DryRun)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportFamilies(h.getDB(ctx), file)
	return api.ImportFamilies200JSONResponse(result), err
}

func (h *Handler) ImportProducts(ctx context.Context, request api.ImportProductsRequestObject) (api.ImportProductsResponseObject, error) {
	file, err := readImportFile(ctx, request.Body, request.Params.Encoding, request.Params.DryRun)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportProducts(h.getDB(ctx), file)
	return api.ImportProducts200JSONResponse(result), err
}

func (h *Handler) ImportBookLists(ctx context.Context, request api.ImportBookListsRequestObject) (api.ImportBookListsResponseObject, error) {
	file, err := readImportFile(ctx, request.Body, request.Params.Encoding, request.Params.DryRun)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportBookLists(h.getDB(ctx), request.Params.SchoolYear, file)
	return api.ImportBookLists200JSONResponse(result), err
}

func (h *Handler) GetImportTemplate(ctx context.Context, request api.GetImportTemplateRequestObject) (api.GetImportTemplateResponseObject, error) {
	workbook, err := importer.WriteTemplate(request.Kind, getLanguage(ctx))
	return api.GetImportTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}

func readImportFile(ctx context.Context, body *multipart.Reader, encoding *api.TextEncoding, isDryRun *bool) (importer.File, error) {
	data, err := readUploadedFile(body, maxImportMegabytes)
	file := spreadsheet.File{Data: data, Language: getLanguage(ctx)}
	if encoding != nil {
		file.Encoding = spreadsheet.Encoding(*encoding)
	}
	return importer.File{File: file, IsDryRun: isDryRun != nil && *isDryRun}, err
}
