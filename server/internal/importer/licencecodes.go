package importer

import (
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/catalogue"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/realtime"
	"cabas/internal/spreadsheet"
)

const maxCodeLength = 200

var (
	codeColumn = &spreadsheet.Column{
		IsRequired: true,
		English: []string{
			"Code", "Codes", "Licence", "Licences", "License", "Licenses", "Licence code", "Licence codes", "License code",
			"License codes", "Licence key", "License key", "Access code", "Access codes", "Activation code", "Key",
		},
		Spanish: []string{
			"Código", "Códigos", "Licencia", "Licencias", "Código de licencia", "Códigos de licencia", "Código licencia",
			"Código de acceso", "Códigos de acceso", "Código de activación", "Clave", "Claves", "Clave de acceso",
		},
	}
	licenceCodeLayout = spreadsheet.Layout{codeColumn}

	// footerText matches a totals row or a comment.
	footerText = regexp.MustCompile(`^(?i)((sub)?total(e?s)?($|[:\s])|#\s)`)
)

type licenceCodePlan struct {
	productID   uuid.UUID
	heading     heading
	importTimes map[string]time.Time
	rowNumbers  map[string]int
	newCodes    []string
	location    *time.Location
}

// ImportLicenceCodes adds a file's new codes to a product's pool, and gives them to the units that wait.
func ImportLicenceCodes(db *gorm.DB, productID uuid.UUID, file File) (result api.ImportResult, err error) {
	product, err := catalogue.GetAdminProduct(db, productID)
	if err != nil {
		return result, err
	}
	if !product.HasLicence {
		return result, apperror.Conflict("product_has_no_licence")
	}
	table, err := spreadsheet.Read(file.File, licenceCodeLayout)
	if err != nil {
		return result, err
	}
	changes := &licenceCodePlan{productID: productID, rowNumbers: map[string]int{}, location: db.NowFunc().Location()}
	if !table.HasHeader {
		if changes.heading, err = findHeading(table.Rows, file.Language); err != nil {
			return result, err
		}
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if !file.IsDryRun {
			if err := licence.LockPool(tx, productID); err != nil {
				return err
			}
		}
		if result, err = classifyRows(tx, table, file.Language, changes); err != nil {
			return err
		}
		result.AssignedPupilCount, err = licence.CountAssignablePupils(tx, productID, result.CreatedCount)
		if err != nil || file.IsDryRun {
			return err
		}
		return changes.store(tx)
	})
	if changes.heading.text != "" {
		result.UnknownHeading = &changes.heading.text
	}
	return result, err
}

func (p *licenceCodePlan) load(tx *gorm.DB) (err error) {
	p.importTimes, err = licence.GetImportTimes(tx, p.productID)
	return err
}

func (p *licenceCodePlan) addRow(row *rowParser) outcome {
	code := row.readIdentifier(codeColumn, maxCodeLength)
	switch {
	case row.Number <= p.heading.rowNumber:
		row.reject(codeColumn, "code_is_heading", nil)
	case footerText.MatchString(code):
		row.reject(codeColumn, "code_is_footer", nil)
	}
	if row.problem != nil {
		return outcome{}
	}
	if firstRowNumber, isRepeated := p.rowNumbers[code]; isRepeated {
		return outcome{api.RowNoteKindDuplicate, message{"code_repeated", i18n.Params{"Row": firstRowNumber}}}
	}
	p.rowNumbers[code] = row.Number
	if importedAt, isKnown := p.importTimes[code]; isKnown {
		date := calendar.DateOf(importedAt.In(p.location))
		return outcome{api.RowNoteKindDuplicate, message{"code_known", i18n.Params{"Date": date}}}
	}
	if row.Number == p.heading.doubtfulRowNumber {
		row.warn("code_may_be_heading", i18n.Params{"Value": code})
	}
	p.newCodes = append(p.newCodes, code)
	return newCreatedOutcome(code)
}

func (p *licenceCodePlan) store(tx *gorm.DB) error {
	if _, err := licence.AddCodes(tx, p.productID, p.newCodes); err != nil {
		return err
	}
	return realtime.PublishToAdmins(tx, "/admin")
}
