package catalogue

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// shopSummaryColumns are the columns of an api.ShopProductSummary.
const shopSummaryColumns = `products.id, products.area, products.name, products.price_cents, products.image_id,
	products.has_licence, products.min_qty, to_json(products.variants) AS variants`

// shopSortKey puts packs first. The products_shop indexes have the same key.
const shopSortKey = `min_qty IS NULL, name, id`

// ListShopProducts returns a page of what a parent can buy, in one statement unless the page is empty.
func ListShopProducts(db *gorm.DB, parentID uuid.UUID, params api.ListProductsParams) (database.Page[api.ShopProductSummary], error) {
	// The subqueries over pupils are uncorrelated, so each runs once and not once a product.
	query := db.Table("products").Select(shopSummaryColumns).
		Where(`NOT archived AND EXISTS (
			SELECT FROM product_schools WHERE product_id = products.id AND school_id = ANY(ARRAY(?))
		)`, selectLinkedPupils(db, parentID, params.PupilID, "school_id")).
		Scopes(database.MatchSearch("search_text", params.Search)).
		Order(shopSortKey)
	if params.Area != nil {
		query = query.Where("area = ?", params.Area)
	}
	isSearching := params.Search != nil && strings.TrimSpace(*params.Search) != ""
	if params.PupilID != nil && !isSearching {
		query = query.Scopes(matchPupilYear(*params.PupilID))
	}
	if params.Cursor != nil {
		query = query.Where("("+shopSortKey+") > (SELECT "+shopSortKey+" FROM products WHERE id = ?)", params.Cursor)
	}
	page, err := database.ScanPage(query, params.Limit, func(product api.ShopProductSummary) uuid.UUID { return product.ID })
	if err == nil && len(page.Items) == 0 && params.PupilID != nil {
		// Another family's pupil also gives an empty page, and must be apperror.ErrNotFound.
		_, err = database.ScanOne[uuid.UUID](selectLinkedPupils(db, parentID, params.PupilID, "id"))
	}
	return page, err
}

// selectLinkedPupils selects one column of the parent's pupils, or of pupilID alone if it is not nil.
func selectLinkedPupils(db *gorm.DB, parentID uuid.UUID, pupilID *uuid.UUID, column string) *gorm.DB {
	query := db.Table("pupils JOIN pupil_parents ON pupil_parents.pupil_id = pupils.id").Select("pupils."+column).
		Where("pupil_parents.parent_id = ? AND NOT pupils.archived", parentID)
	if pupilID != nil {
		query = query.Where("pupils.id = ?", pupilID)
	}
	return query
}

// matchPupilYear is a scope that keeps the products of the pupil's year group and book list.
func matchPupilYear(pupilID uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where(`(
			year_groups = '{}' OR (SELECT year_group FROM pupils WHERE id = @pupilID) = ANY(year_groups)
			OR products.id IN (
				SELECT product_id FROM book_list_entries JOIN pupils USING (school_id, year_group)
				WHERE pupils.id = @pupilID AND school_year = (SELECT start_year FROM current_school_year)
			)
		)`, database.Args{"pupilID": pupilID})
	}
}
