// Package importer previews and commits administrators' files.
package importer

import (
	"cmp"
	"regexp"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/catalogue"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/spreadsheet"
)

const maxCodeLength = 200

var licenceCodeLayout = spreadsheet.Layout{{
	IsRequired: true,
	Headers: []string{
		"code", "codes", "licence", "license", "licence code", "license code", "access code",
		"código", "códigos", "licencia", "licencias", "código de licencia", "código de acceso", "clave",
	},
}}

// A spreadsheet that took a code for a number writes it like 9,78841E+12.
var scientificNotation = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)

// File is an uploaded file and how to import it.
type File struct {
	Data     []byte
	Encoding spreadsheet.Encoding
	IsDryRun bool
	// Language is that of the row errors.
	Language i18n.Language
}

// ImportLicenceCodes adds a file's valid codes to a product's pool in one transaction.
func ImportLicenceCodes(db *gorm.DB, productID uuid.UUID, file File) (api.ImportResult, error) {
	product, err := catalogue.GetAdminProduct(db, productID)
	if err != nil {
		return api.ImportResult{}, err
	}
	if !product.HasLicence {
		return api.ImportResult{}, apperror.Conflict("product_has_no_licence")
	}
	rows, err := spreadsheet.Read(file.Data, file.Encoding, licenceCodeLayout)
	if err != nil {
		return api.ImportResult{}, err
	}

	result := api.ImportResult{RowErrors: []api.RowError{}}
	var codes []string
	for _, row := range rows {
		if problem := cmp.Or(row.Problem, checkCode(row.Cells[0])); problem != nil {
			rowError := api.RowError{Row: row.Number, Code: problem.Code, Message: problem.TranslateMessage(file.Language)}
			result.RowErrors = append(result.RowErrors, rowError)
		} else {
			codes = append(codes, row.Cells[0])
		}
	}

	if file.IsDryRun {
		result.CreatedCount, err = licence.CountNewCodes(db, productID, codes)
	} else {
		err = db.Transaction(func(tx *gorm.DB) (err error) {
			result.CreatedCount, err = licence.AddCodes(tx, productID, codes)
			return err
		})
	}
	result.DuplicateCount = len(codes) - result.CreatedCount
	return result, err
}

func checkCode(code string) *apperror.Error {
	switch {
	case code == "":
		return apperror.Invalid("code_missing")
	case utf8.RuneCountInString(code) > maxCodeLength:
		return apperror.Invalid("code_too_long").WithParams(i18n.Params{"MaxLength": maxCodeLength})
	case scientificNotation.MatchString(code):
		return apperror.Invalid("code_shortened").WithParams(i18n.Params{"Value": code})
	}
	return nil
}
