package booklist

import (
	"errors"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// CreateEntry adds a book to a year group's list in the current school year.
func CreateEntry(db *gorm.DB, input api.BookListEntryInput) (api.BookListEntry, error) {
	entry, err := database.ScanOne[api.BookListEntry](db.Raw(`
		INSERT INTO book_list_entries (school_year, school_id, year_group, product_id, required)
		SELECT current_school_year.start_year, product_schools.school_id, ?, products.id, ?
		FROM current_school_year, products JOIN product_schools ON product_schools.product_id = products.id
		WHERE products.id = ? AND products.area = 'book' AND product_schools.school_id = ?
		RETURNING *`, input.YearGroup, input.Required, input.ProductID, input.SchoolID))
	if errors.Is(err, apperror.ErrNotFound) {
		return entry, apperror.InvalidField("productId", "not_a_school_book")
	}
	return entry, database.MapConstraintError(err, map[string]error{
		"book_list_entries_product_key":     apperror.Conflict("book_already_listed"),
		"book_list_entries_year_group_fkey": apperror.InvalidField("yearGroup", "unknown"),
	})
}
