package catalogue

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// GetAdminProduct returns a product with every field that an administrator edits.
func GetAdminProduct(db *gorm.DB, productID uuid.UUID) (api.AdminProduct, error) {
	return database.ScanOne[api.AdminProduct](selectAdminProducts(db).Where("id = ?", productID))
}

// ListAdminProducts returns a page of either the products on sale or the archived ones, by name.
func ListAdminProducts(db *gorm.DB, params api.ListAdminProductsParams) (database.Page[api.AdminProduct], error) {
	query := selectProductIDs(db, params.Search, params.Cursor).Where("archived = ?", params.Archived)
	if params.Area != nil {
		query = query.Where("area = ?", params.Area)
	}
	if params.SchoolID != nil {
		query = query.Where("id IN (SELECT product_id FROM product_schools WHERE school_id = ?)", params.SchoolID)
	}
	return database.ScanPageByID[api.AdminProduct](query, params.Limit, selectAdminProducts(db), "id")
}

// ListLicencePools returns a page of the licensed books that are on sale or still have pending units.
func ListLicencePools(db *gorm.DB, params api.ListLicencePoolsParams) (database.Page[api.LicencePoolSummary], error) {
	query := selectProductIDs(db, params.Search, params.Cursor).
		Where("has_licence AND (NOT archived OR (SELECT pending_count FROM licence_pools WHERE product_id = products.id) > 0)")
	if params.IsEmpty {
		query = query.Where("NOT EXISTS (SELECT FROM licence_codes WHERE product_id = products.id AND status = 'free')")
	}
	pools := db.Table("products JOIN licence_pools ON product_id = id").Select("licence_pools.*, name, image_id")
	return database.ScanPageByID[api.LicencePoolSummary](query, params.Limit, pools, "id")
}

func selectAdminProducts(db *gorm.DB) *gorm.DB {
	return db.Table("products").Select(`
		id, area, name, description, sku, price_cents, vat_rate, supplier_id, has_licence,
		classroom_url, min_qty, image_id, archived,
		(SELECT name FROM suppliers WHERE id = products.supplier_id) AS supplier_name,
		to_json(year_groups) AS year_groups, to_json(variants) AS variants,
		to_json(ARRAY(SELECT school_id FROM product_schools WHERE product_id = products.id)) AS school_ids`)
}

func selectProductIDs(db *gorm.DB, search *string, cursor *uuid.UUID) *gorm.DB {
	query := db.Table("products").Select("id").Order("name, id").
		Scopes(database.MatchSearch("search_text", search), database.PlanSearch(search))
	if cursor != nil {
		query = query.Where("(name, id) > (SELECT name, id FROM products WHERE id = ?)", cursor)
	}
	return query
}
