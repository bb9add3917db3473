package booklist

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

var entryRefusals = map[string]error{
	"book_list_entries_product_key":     apperror.Conflict("book_already_listed"),
	"book_list_entries_year_group_fkey": apperror.InvalidField("yearGroup", "unknown"),
}

// CreateEntry adds a book to a year group's list, by default in the current school year.
func CreateEntry(db *gorm.DB, input api.BookListEntryInput) (entry api.BookListEntry, err error) {
	err = changeList(db, input.SchoolID, input.SchoolYear, func(tx *gorm.DB, schoolYear int) error {
		// The shared lock keeps the product a book of this school until the entry is committed.
		entry, err = database.ScanOne[api.BookListEntry](tx.Raw(`
			INSERT INTO book_list_entries (school_year, school_id, year_group, product_id, required)
			SELECT ?, product_schools.school_id, ?, products.id, ?
			FROM products JOIN product_schools ON product_schools.product_id = products.id
			WHERE products.id = ? AND products.area = 'book' AND product_schools.school_id = ?
			FOR SHARE
			RETURNING *`, schoolYear, input.YearGroup, input.Required, input.ProductID, input.SchoolID))
		if errors.Is(err, apperror.ErrNotFound) {
			return apperror.InvalidField("productId", "not_a_school_book")
		}
		return err
	})
	return entry, err
}

// SetEntryRequired makes a listed book required or optional.
func SetEntryRequired(db *gorm.DB, entryID uuid.UUID, isRequired bool) error {
	return changeEntry(db, entryID, `UPDATE book_list_entries SET required = ? WHERE id = ?`, isRequired, entryID)
}

// DeleteEntry takes a book off a list. Orders and owned marks stay.
func DeleteEntry(db *gorm.DB, entryID uuid.UUID) error {
	return changeEntry(db, entryID, `DELETE FROM book_list_entries WHERE id = ?`, entryID)
}

// CopyList adds to the target list those books of the source list that are on sale at the target's school.
func CopyList(db *gorm.DB, source, target api.BookListKey) (result api.BookListCopyResult, err error) {
	err = changeList(db, target.SchoolID, &target.SchoolYear, func(tx *gorm.DB, schoolYear int) error {
		result, err = database.ScanOne[api.BookListCopyResult](tx.Raw(`
			WITH source AS (
				SELECT entries.product_id, entries.required, NOT products.archived AND EXISTS (
					SELECT FROM product_schools WHERE product_id = products.id AND school_id = @schoolID
				) AS is_on_sale
				FROM book_list_entries entries JOIN products ON products.id = entries.product_id
				WHERE entries.school_year = @sourceYear AND entries.school_id = @sourceSchoolID
					AND entries.year_group = @sourceYearGroup
			), copied AS (
				INSERT INTO book_list_entries (school_year, school_id, year_group, product_id, required)
				SELECT @schoolYear, @schoolID, @yearGroup, product_id, required FROM source WHERE is_on_sale
				ON CONFLICT DO NOTHING RETURNING id
			)
			SELECT (SELECT count(*) FROM copied) AS copied_count,
				(SELECT count(*) FROM source WHERE NOT is_on_sale) AS unavailable_count`,
			database.Args{
				"sourceYear": source.SchoolYear, "sourceSchoolID": source.SchoolID, "sourceYearGroup": source.YearGroup,
				"schoolYear": schoolYear, "schoolID": target.SchoolID, "yearGroup": target.YearGroup,
			}))
		return err
	})
	return result, err
}

func changeEntry(db *gorm.DB, entryID uuid.UUID, statement string, args ...any) error {
	list, err := database.ScanOne[api.BookListKey](db.Raw(`SELECT * FROM book_list_entries WHERE id = ?`, entryID))
	if err != nil {
		return err
	}
	return changeList(db, list.SchoolID, &list.SchoolYear, func(tx *gorm.DB, _ int) error {
		return database.RequireRows(tx.Exec(statement, args...))
	})
}

// changeList runs change unless the school year is past. A nil schoolYear means the current one.
func changeList(db *gorm.DB, schoolID uuid.UUID, schoolYear *int, change func(tx *gorm.DB, schoolYear int) error) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		year, err := database.ScanOne[api.SchoolYear](tx.Raw(`
			SELECT * FROM school_years
			WHERE start_year = coalesce(?, (SELECT start_year FROM current_school_year)) FOR SHARE`, schoolYear))
		switch {
		case errors.Is(err, apperror.ErrNotFound):
			return apperror.InvalidField("schoolYear", "unknown")
		case err != nil:
			return err
		case year.Status == api.SchoolYearStatusPast:
			return apperror.Conflict("book_list_closed")
		}
		if err := change(tx, year.StartYear); err != nil {
			return err
		}
		if year.Status == api.SchoolYearStatusCurrent {
			if err := realtime.Publish(tx, realtime.ToSchoolParents(schoolID), "/pupils", "/products"); err != nil {
				return err
			}
		}
		return realtime.PublishToAdmins(tx, "/admin/book-lists", "/admin/book-list-entries")
	})
	return database.MapConstraintError(err, entryRefusals)
}
