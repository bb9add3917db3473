// Package importer previews and commits administrators' files. A preview and its import classify the rows
// with the same code, and an import stores its valid rows in one transaction.
package importer

import (
	"bytes"
	"encoding/json"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/school"
	"cabas/internal/spreadsheet"
)

// errConcurrentChange answers an import that lost a race with an edit in the app.
var errConcurrentChange = apperror.Conflict("import_concurrent_change")

// File is an uploaded file and how to import it.
type File struct {
	spreadsheet.File
	IsDryRun bool
}

// plan collects the changes that a file asks for.
type plan interface {
	// load reads the records that rows are matched with.
	load(tx *gorm.DB) error
	// addRow classifies a row and, if it is valid, adds its changes to the plan.
	addRow(row *rowParser) outcome
	store(tx *gorm.DB) error
}

var templates = map[api.ImportKind]spreadsheet.Layout{
	api.ImportKindLicenceCodes: licenceCodeLayout,
	api.ImportKindFamilies:     familyTemplate,
	api.ImportKindProducts:     productLayout,
	api.ImportKindBookLists:    bookListTemplate,
}

// WriteTemplate returns an empty workbook for one kind of import.
func WriteTemplate(kind api.ImportKind, language i18n.Language) (*bytes.Buffer, error) {
	return spreadsheet.WriteTemplate(templates[kind], language)
}

// runImport reads file and applies it under the bulk change lock.
func runImport(db *gorm.DB, file File, layout spreadsheet.Layout, changes plan) (result api.ImportResult, err error) {
	table, err := spreadsheet.Read(file.File, layout)
	if err != nil {
		return result, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if !file.IsDryRun {
			if err := school.LockBulkChanges(tx); err != nil {
				return err
			}
		}
		if result, err = classifyRows(tx, table, file.Language, changes); err != nil || file.IsDryRun {
			return err
		}
		return changes.store(tx)
	})
	return result, err
}

func classifyRows(tx *gorm.DB, table spreadsheet.Table, language i18n.Language, changes plan) (api.ImportResult, error) {
	if err := changes.load(tx); err != nil {
		return api.ImportResult{}, err
	}
	summary := newReport(table, language)
	for _, row := range table.Rows {
		parser := &rowParser{Row: row, language: language, problem: row.CheckShape()}
		summary.addRow(parser, changes.addRow(parser))
	}
	return summary.result, nil
}

// execWithRows runs a statement whose one argument is rows as a JSON array, for json_to_recordset.
func execWithRows[Row any](tx *gorm.DB, statement string, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return tx.Exec(statement, string(encoded)).Error
}

func indexBy[Key comparable, Record any](records []Record, getKey func(Record) Key) map[Key]Record {
	recordsByKey := make(map[Key]Record, len(records))
	for _, record := range records {
		recordsByKey[getKey(record)] = record
	}
	return recordsByKey
}
