package catalogue

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// shopSummaryColumns are the columns of an api.ShopProductSummary.
const shopSummaryColumns = `products.id, products.area, products.name, products.price_cents, products.image_id,
	products.has_licence, products.min_qty, to_json(products.variants) AS variants`

// shopSortKey puts packs first. The indexes of shop_listings have the same key.
const shopSortKey = `min_qty IS NULL, name, id`

// ListShopProducts returns a page of what a parent can buy, in one statement unless the page is empty.
func ListShopProducts(db *gorm.DB, parentID uuid.UUID, params api.ListProductsParams) (database.Page[api.ShopProductSummary], error) {
	query := db.Table("shop_listings products").Scopes(database.MatchSearch("search_text", params.Search)).Order(shopSortKey)
	if params.Area != nil {
		query = query.Where("area = ?", params.Area)
	}
	if params.Cursor != nil {
		query = query.Where("("+shopSortKey+") > (SELECT "+shopSortKey+" FROM products WHERE id = ?)", params.Cursor)
	}
	schoolIDs := selectLinkedPupils(db, parentID, params.PupilID, "school_id")
	switch {
	case params.PupilID == nil:
		query = query.Select("DISTINCT ON ("+shopSortKey+") "+shopSummaryColumns).Where("school_id IN (?)", schoolIDs)
	case database.IsSearching(params.Search):
		// Selecting only the keys lets the search skip rows within shop_listings_school_index.
		keys := database.LimitToPage(query.Select("id, school_id").Where("school_id = (?)", schoolIDs), params.Limit)
		query = db.Table("shop_listings products").Select(shopSummaryColumns).Where("(id, school_id) IN (?)", keys).Order(shopSortKey)
	default:
		query = query.Select(shopSummaryColumns).Where("school_id = (?)", schoolIDs).Scopes(matchPupilYear(*params.PupilID))
	}
	products, err := scanShopSummaries(database.LimitToPage(query, params.Limit).Scopes(database.PlanSearch(params.Search)))
	page := database.NewPage(products, params.Limit, func(product api.ShopProductSummary) uuid.UUID { return product.ID })
	if err == nil && len(page.Items) == 0 && params.PupilID != nil {
		// Another family's pupil also gives an empty page, and must be apperror.ErrNotFound.
		_, err = database.ScanOne[uuid.UUID](selectLinkedPupils(db, parentID, params.PupilID, "id"))
	}
	return page, err
}

func scanShopSummaries(query *gorm.DB) ([]api.ShopProductSummary, error) {
	products := []api.ShopProductSummary{}
	var row api.ShopProductSummary
	var variants []byte
	columns := []any{&row.ID, &row.Area, &row.Name, &row.PriceCents, &row.ImageID, &row.HasLicence, &row.MinQty, &variants}
	err := database.ScanEach(query, columns, func() error {
		products = append(products, row)
		return json.Unmarshal(variants, &products[len(products)-1].Variants)
	})
	return products, err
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
