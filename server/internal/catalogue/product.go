// Package catalogue holds products, their images and their suppliers.
package catalogue

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

const (
	bookVATRate     = 4
	standardVATRate = 21
)

var productRefusals = map[string]error{
	"products_sku_key":               apperror.Conflict("sku_taken").WithField("sku", "taken"),
	"products_supplier_id_fkey":      apperror.InvalidField("supplierId", "unknown"),
	"product_schools_school_id_fkey": apperror.InvalidField("schoolIds", "unknown"),
}

// CreateProduct adds a product; with MinQty it is a pack.
func CreateProduct(db *gorm.DB, input api.ProductInput) (api.AdminProduct, error) {
	if err := validateProduct(db, input); err != nil {
		return api.AdminProduct{}, err
	}
	productID := uuid.New()
	err := db.Exec(`
		WITH product AS (
			INSERT INTO products (id, area, name, description, sku, price_cents, vat_rate, supplier_id,
				year_groups, variants, has_licence, classroom_url, min_qty, archived)
			VALUES (@id, @area, @name, @description, btrim(@sku), @priceCents, @vatRate, @supplierID,
				@yearGroups, @variants, @hasLicence, @classroomURL, @minQty, @archived)
		)
		INSERT INTO product_schools (product_id, school_id)
		SELECT DISTINCT CAST(@id AS uuid), unnest(CAST(@schoolIDs AS uuid[]))`, buildProductArgs(productID, input)).Error
	if err != nil {
		return api.AdminProduct{}, database.MapConstraintError(err, productRefusals)
	}
	return GetAdminProduct(db, productID)
}

// GetAdminProduct returns a product with every field that an administrator edits.
func GetAdminProduct(db *gorm.DB, productID uuid.UUID) (api.AdminProduct, error) {
	return database.ScanOne[api.AdminProduct](db.Raw(`
		SELECT id, area, name, description, sku, price_cents, vat_rate, supplier_id, has_licence,
			classroom_url, min_qty, image_id, archived,
			to_json(year_groups) AS year_groups, to_json(variants) AS variants,
			to_json(ARRAY(SELECT school_id FROM product_schools WHERE product_id = products.id)) AS school_ids
		FROM products WHERE id = ?`, productID))
}

// GetDefaultVATRate returns the Spanish VAT rate, in percent, that usually applies in an area.
func GetDefaultVATRate(area api.Area) int {
	if area == api.AreaBook {
		return bookVATRate
	}
	return standardVATRate
}

func validateProduct(db *gorm.DB, input api.ProductInput) error {
	isBook := input.Area == api.AreaBook
	switch {
	case input.HasLicence && !isBook:
		return apperror.InvalidField("hasLicence", "books_only")
	case input.HasLicence && input.ClassroomURL == nil:
		return apperror.InvalidField("classroomUrl", "required")
	case isBook && len(input.Variants) > 0:
		return apperror.InvalidField("variants", "not_for_books")
	}
	knownCount, err := database.ScanOne[int](db.Raw(
		`SELECT count(*) FROM year_groups WHERE name = ANY(?)`, pq.Array(input.YearGroups)))
	if err == nil && knownCount != len(input.YearGroups) {
		return apperror.InvalidField("yearGroups", "unknown")
	}
	return err
}

func buildProductArgs(productID uuid.UUID, input api.ProductInput) database.Args {
	vatRate := GetDefaultVATRate(input.Area)
	if input.VATRate != nil {
		vatRate = *input.VATRate
	}
	return database.Args{
		"id": productID, "area": input.Area, "name": strings.TrimSpace(input.Name),
		"description": strings.TrimSpace(input.Description), "sku": input.SKU,
		"priceCents": input.PriceCents, "vatRate": vatRate, "supplierID": input.SupplierID,
		"hasLicence": input.HasLicence, "classroomURL": input.ClassroomURL,
		"minQty": input.MinQty, "archived": input.Archived, "schoolIDs": pq.Array(input.SchoolIDs),
		// A nil array would be stored as NULL.
		"yearGroups": append(pq.StringArray{}, input.YearGroups...),
		"variants":   append(pq.StringArray{}, input.Variants...),
	}
}
