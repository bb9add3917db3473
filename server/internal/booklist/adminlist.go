package booklist

import (
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// ListOverviews sums up one school's list for each year group. Like a parent's list, it omits archived books.
func ListOverviews(db *gorm.DB, params api.ListBookListsParams) ([]api.BookListOverview, error) {
	return database.ScanAll[api.BookListOverview](db.Raw(`
		SELECT year_groups.name AS year_group,
			count(*) FILTER (WHERE entries.required) AS required_count,
			count(*) FILTER (WHERE NOT entries.required) AS optional_count,
			coalesce(sum(products.price_cents) FILTER (WHERE entries.required), 0) AS required_cents
		FROM year_groups
		LEFT JOIN (
			book_list_entries entries JOIN products ON products.id = entries.product_id AND NOT products.archived
		) ON entries.year_group = year_groups.name AND entries.school_year = ? AND entries.school_id = ?
		GROUP BY year_groups.name ORDER BY year_groups.position`, params.SchoolYear, params.SchoolID))
}

// ListEntries returns one list's books by name, archived ones included.
func ListEntries(db *gorm.DB, params api.ListBookListEntriesParams) ([]api.BookListEntryDetail, error) {
	return database.ScanAll[api.BookListEntryDetail](db.Raw(`
		SELECT entries.id, entries.product_id, entries.required,
			products.name, products.price_cents, products.image_id, products.archived
		FROM book_list_entries entries JOIN products ON products.id = entries.product_id
		WHERE entries.school_year = ? AND entries.school_id = ? AND entries.year_group = ?
		ORDER BY products.name, products.id`, params.SchoolYear, params.SchoolID, params.YearGroup))
}
