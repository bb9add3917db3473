package importer

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/school"
	"cabas/internal/spreadsheet"
)

var (
	requiredColumn = &spreadsheet.Column{
		English: []string{"Required", "Mandatory", "Compulsory"},
		Spanish: []string{"Obligatorio", "Obligatoria", "Requerido"},
	}
	optionalColumn = &spreadsheet.Column{English: []string{"Optional"}, Spanish: []string{"Opcional", "Voluntario"}}

	bookListTemplate = spreadsheet.Layout{schoolColumn, yearGroupColumn, skuColumn, requiredColumn}
	bookListLayout   = slices.Concat(bookListTemplate, spreadsheet.Layout{optionalColumn})
)

// bookListEntry's JSON names are the book_list_entries table's columns.
type bookListEntry struct {
	SchoolYear int       `json:"school_year"`
	SchoolID   uuid.UUID `json:"school_id"`
	YearGroup  string    `json:"year_group"`
	ProductID  uuid.UUID `json:"product_id"`
	Required   bool      `json:"required"`
}

type entryKey struct {
	schoolID, productID uuid.UUID
	yearGroup           string
}

func (entry bookListEntry) getKey() entryKey {
	return entryKey{schoolID: entry.SchoolID, productID: entry.ProductID, yearGroup: entry.YearGroup}
}

type bookListPlan struct {
	requestedYear       *int
	schoolYear          int
	schools, yearGroups directory
	products            map[string]productRecord
	// entries holds the stored entries with the changes of the rows added so far.
	entries        map[entryKey]bookListEntry
	rowNumbers     map[entryKey]int
	changedEntries []bookListEntry
}

// ImportBookLists adds books, by SKU, to the lists of the current school year or, with schoolYear, the draft
// one. It removes no book from a list.
func ImportBookLists(db *gorm.DB, schoolYear *int, file File) (api.ImportResult, error) {
	return runImport(db, file, bookListLayout, &bookListPlan{requestedYear: schoolYear, rowNumbers: map[entryKey]int{}})
}

func (p *bookListPlan) load(tx *gorm.DB) (err error) {
	if p.schoolYear, err = school.ResolveOpenYear(tx, p.requestedYear); err != nil {
		return err
	}
	entries, entriesErr := database.ScanAll[bookListEntry](tx.Raw(
		`SELECT * FROM book_list_entries WHERE school_year = ?`, p.schoolYear))
	p.entries = indexBy(entries, bookListEntry.getKey)
	var schoolsErr, yearGroupsErr, productsErr error
	p.schools, schoolsErr = loadSchools(tx)
	p.yearGroups, yearGroupsErr = loadYearGroups(tx)
	p.products, productsErr = loadProducts(tx)
	return cmp.Or(entriesErr, schoolsErr, yearGroupsErr, productsErr)
}

func (p *bookListPlan) addRow(row *rowParser) outcome {
	listSchool := row.readRecord(schoolColumn, p.schools)
	yearGroup := row.readRecord(yearGroupColumn, p.yearGroups).Name
	book := p.readBook(row, listSchool)
	entry := bookListEntry{SchoolYear: p.schoolYear, SchoolID: listSchool.ID, YearGroup: yearGroup, ProductID: book.ID}
	key := entry.getKey()
	stored, isKnown := p.entries[key]
	entry.Required = *cmp.Or(row.readRequired(), new(stored.Required || !isKnown))
	firstRowNumber, isRepeated := p.rowNumbers[key]
	if isRepeated && entry != stored {
		row.reject(skuColumn, "row_conflict", i18n.Params{"Row": firstRowNumber})
	}
	switch {
	case row.problem != nil:
		return outcome{}
	case isRepeated:
		return newRepeatedOutcome(firstRowNumber)
	}

	p.entries[key], p.rowNumbers[key] = entry, row.Number
	name := book.Name + " · " + listSchool.Name + " · " + yearGroup
	if entry == stored {
		return newUnchangedOutcome(name)
	}
	p.changedEntries = append(p.changedEntries, entry)
	if !isKnown {
		return newCreatedOutcome(name, requiredColumn.GetTitle(row.language)+": "+row.formatBoolean(entry.Required))
	}
	return newUpdatedOutcome(name,
		row.describeChange(requiredColumn, row.formatBoolean(stored.Required), row.formatBoolean(entry.Required)))
}

func (p *bookListPlan) readBook(row *rowParser, listSchool namedRecord) productRecord {
	book, isKnown := p.products[buildSKUKey(row.readIdentifier(skuColumn, maxSKULength))]
	switch {
	case !isKnown:
		row.reject(skuColumn, "book_row_unknown", nil)
	case book.Area != api.AreaBook:
		row.reject(skuColumn, "book_row_not_book", i18n.Params{"Name": book.Name})
	case book.Archived:
		row.reject(skuColumn, "book_row_archived", i18n.Params{"Name": book.Name})
	case !slices.Contains(book.SchoolIDs, listSchool.ID):
		row.reject(skuColumn, "book_row_other_school", i18n.Params{"Name": book.Name, "School": listSchool.Name})
	}
	return book
}

// readRequired reads the Required column or, inverted, the Optional one.
func (p *rowParser) readRequired() *bool {
	isRequired, isOptional := p.readBoolean(requiredColumn), p.readBoolean(optionalColumn)
	if isRequired == nil && isOptional != nil {
		return new(!*isOptional)
	}
	return isRequired
}

func (p *bookListPlan) store(tx *gorm.DB) error {
	err := execWithRows(tx, `
		INSERT INTO book_list_entries (school_year, school_id, year_group, product_id, required)
		SELECT * FROM json_to_recordset(CAST(? AS json))
			AS input (school_year integer, school_id uuid, year_group text, product_id uuid, required boolean)
		ON CONFLICT ON CONSTRAINT book_list_entries_product_key DO UPDATE SET required = excluded.required`,
		p.changedEntries)
	if err != nil {
		return database.MapConstraintError(err, map[string]error{
			"book_list_entries_school_id_fkey":  errConcurrentChange,
			"book_list_entries_year_group_fkey": errConcurrentChange,
			"book_list_entries_product_id_fkey": errConcurrentChange,
		})
	}
	return school.PublishBulkChange(tx, "/pupils")
}
