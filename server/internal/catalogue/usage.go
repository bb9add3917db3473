package catalogue

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// productUsage lists the records that an edit of a product would leave inconsistent.
type productUsage struct {
	IsAreaFixed        bool
	HasPendingLicences bool
	// ListingSchools names the schools that the edit removes and that have the book on an open list.
	ListingSchools string
}

// checkProductUsage locks a product and refuses an edit that other records depend on.
func checkProductUsage(tx *gorm.DB, productID uuid.UUID, input api.ProductInput) error {
	err := database.RequireRows(tx.Exec(`SELECT FROM products WHERE id = ? FOR NO KEY UPDATE`, productID))
	if err != nil {
		return err
	}
	usage, err := database.ScanOne[productUsage](tx.Raw(`
		SELECT
			area <> @area AND (
				EXISTS (SELECT FROM book_list_entries WHERE product_id = @id)
				OR EXISTS (SELECT FROM order_lines WHERE product_id = @id)
			) AS is_area_fixed,
			EXISTS (
				SELECT FROM licences WHERE product_id = @id AND code_id IS NULL AND voided_at IS NULL
			) AS has_pending_licences,
			array_to_string(ARRAY(
				SELECT DISTINCT schools.name FROM book_list_entries entries
				JOIN schools ON schools.id = entries.school_id
				JOIN school_years ON school_years.start_year = entries.school_year
				WHERE entries.product_id = @id AND school_years.status <> 'past' AND schools.id <> ALL(@schoolIDs)
			), ', ') AS listing_schools
		FROM products WHERE id = @id`, buildProductArgs(productID, input)))
	switch {
	case usage.IsAreaFixed:
		return newUsageError("area", "area_fixed", "")
	case usage.HasPendingLicences && !input.HasLicence:
		return newUsageError("hasLicence", "licences_pending", "")
	case usage.ListingSchools != "":
		return newUsageError("schoolIds", "book_listed", usage.ListingSchools)
	}
	return err
}

func newUsageError(field, fieldCode, names string) error {
	return apperror.Conflict("product_in_use").WithField(field, fieldCode).WithParams(i18n.Params{"Names": names})
}
