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
	query := searchProductsByName(selectAdminProducts(db), params.Search, params.Cursor).
		Where("archived = ?", params.Archived)
	if params.Area != nil {
		query = query.Where("area = ?", params.Area)
	}
	if params.SchoolID != nil {
		query = query.Where("id IN (SELECT product_id FROM product_schools WHERE school_id = ?)", params.SchoolID)
	}
	return database.ScanPage(query, params.Limit, func(product api.AdminProduct) uuid.UUID { return product.ID })
}

// ListLicencePools returns a page of the licensed books that are on sale or still have pending units.
func ListLicencePools(db *gorm.DB, params api.ListLicencePoolsParams) (database.Page[api.LicencePoolSummary], error) {
	const (
		codes        = `licence_codes WHERE product_id = products.id`
		pendingUnits = `licences WHERE product_id = products.id AND code_id IS NULL AND voided_at IS NULL`
	)
	query := searchProductsByName(db.Table("products"), params.Search, params.Cursor).
		Select(`id AS product_id, name, image_id,
			(SELECT count(*) FROM ` + codes + ` AND status = 'free') AS free_count,
			(SELECT count(*) FROM ` + codes + ` AND status = 'assigned') AS assigned_count,
			(SELECT count(*) FROM ` + pendingUnits + `) AS pending_count`).
		Where(`has_licence AND (NOT archived OR EXISTS (SELECT FROM ` + pendingUnits + `))`)
	if params.IsEmpty {
		query = query.Where(`NOT EXISTS (SELECT FROM ` + codes + ` AND status = 'free')`)
	}
	return database.ScanPage(query, params.Limit, func(pool api.LicencePoolSummary) uuid.UUID { return pool.ProductID })
}

func selectAdminProducts(db *gorm.DB) *gorm.DB {
	return db.Table("products").Select(`
		id, area, name, description, sku, price_cents, vat_rate, supplier_id, has_licence,
		classroom_url, min_qty, image_id, archived,
		(SELECT name FROM suppliers WHERE id = products.supplier_id) AS supplier_name,
		to_json(year_groups) AS year_groups, to_json(variants) AS variants,
		to_json(ARRAY(SELECT school_id FROM product_schools WHERE product_id = products.id)) AS school_ids`)
}

func searchProductsByName(query *gorm.DB, search *string, cursor *uuid.UUID) *gorm.DB {
	if cursor != nil {
		query = query.Where("(name, id) > (SELECT name, id FROM products WHERE id = ?)", cursor)
	}
	return query.Scopes(database.MatchSearch("search_text", search)).Order("name, id")
}
