package httpapi

import (
	"context"

	"cabas/api"
	"cabas/internal/importer"
	"cabas/internal/spreadsheet"
)

const maxImportMegabytes = 20

func (h *Handler) ImportLicenceCodes(ctx context.Context, request api.ImportLicenceCodesRequestObject) (api.ImportLicenceCodesResponseObject, error) {
	data, err := readUploadedFile(request.Body, maxImportMegabytes)
	if err != nil {
		return nil, err
	}
	result, err := importer.ImportLicenceCodes(h.getDB(ctx), request.ID, importer.File{
		Data:     data,
		Encoding: spreadsheet.Encoding(request.Params.Encoding),
		IsDryRun: request.Params.DryRun,
		Language: getLanguage(ctx),
	})
	return api.ImportLicenceCodes200JSONResponse(result), err
}
