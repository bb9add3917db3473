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
	"cabas/internal/realtime"
	"cabas/internal/school"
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
	productID := uuid.New()
	return saveProduct(db, productID, input, func(tx *gorm.DB) error {
		return tx.Exec(`
			INSERT INTO products (id, area, name, description, sku, price_cents, vat_rate, supplier_id,
				year_groups, variants, has_licence, classroom_url, min_qty, archived)
			VALUES (@id, @area, @name, @description, btrim(@sku), @priceCents, @vatRate, @supplierID,
				@yearGroups, @variants, @hasLicence, @classroomURL, @minQty, @archived)`,
			buildProductArgs(productID, input)).Error
	})
}

// UpdateProduct replaces a product's fields. An omitted classroom URL stays, for the licences already issued.
func UpdateProduct(db *gorm.DB, productID uuid.UUID, input api.ProductInput) (api.AdminProduct, error) {
	return saveProduct(db, productID, input, func(tx *gorm.DB) error {
		if err := checkProductUsage(tx, productID, input); err != nil {
			return err
		}
		// The schools that lose the product hear of it too.
		if err := publishProductChange(tx, productID); err != nil {
			return err
		}
		// A removed size keeps its barcodes only while a shop still has stock of it.
		return tx.Exec(`
			WITH removed AS (
				DELETE FROM product_schools WHERE product_id = @id AND school_id <> ALL(@schoolIDs)
			), freed AS (
				DELETE FROM barcodes
				WHERE product_id = @id AND variant <> ALL(@variants) AND (variant <> '' OR CAST(@variants AS text[]) <> '{}')
					AND variant NOT IN (SELECT variant FROM shop_stock WHERE product_id = @id AND on_hand > 0)
			)
			UPDATE products SET area = @area, name = @name, description = @description, sku = btrim(@sku),
				price_cents = @priceCents, vat_rate = @vatRate, supplier_id = @supplierID,
				year_groups = @yearGroups, variants = @variants, has_licence = @hasLicence,
				classroom_url = coalesce(@classroomURL, classroom_url), min_qty = @minQty, archived = @archived
			WHERE id = @id`, buildProductArgs(productID, input)).Error
	})
}

// SetProductArchived takes a product off sale, or puts it back. Its book-list entries stay.
func SetProductArchived(db *gorm.DB, productID uuid.UUID, isArchived bool) error {
	err := database.RequireRows(db.Exec(`UPDATE products SET archived = ? WHERE id = ?`, isArchived, productID))
	if err != nil {
		return err
	}
	return publishProductChange(db, productID)
}

// GetDefaultVATRate returns the Spanish VAT rate, in percent, that usually applies in an area.
func GetDefaultVATRate(area api.Area) int {
	if area == api.AreaBook {
		return bookVATRate
	}
	return standardVATRate
}

// saveProduct validates input, calls writeRow and adds the product's schools.
func saveProduct(
	db *gorm.DB, productID uuid.UUID, input api.ProductInput, writeRow func(tx *gorm.DB) error,
) (api.AdminProduct, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := validateProduct(tx, input); err != nil {
			return err
		}
		if err := writeRow(tx); err != nil {
			return err
		}
		err := tx.Exec(`
			INSERT INTO product_schools (product_id, school_id)
			SELECT ?, unnest(CAST(? AS uuid[])) ON CONFLICT DO NOTHING`, productID, pq.Array(input.SchoolIDs)).Error
		if err != nil {
			return err
		}
		return publishProductChange(tx, productID)
	})
	if err != nil {
		return api.AdminProduct{}, database.MapConstraintError(err, productRefusals)
	}
	return GetAdminProduct(db, productID)
}

func publishProductChange(db *gorm.DB, productID uuid.UUID) error {
	schoolIDs, err := database.ScanAll[uuid.UUID](db.Raw(
		`SELECT school_id FROM product_schools WHERE product_id = ?`, productID))
	if err != nil {
		return err
	}
	return realtime.PublishToSchools(db, schoolIDs, "/products", "/pupils", "/staff/stock",
		"/admin/products", "/admin/licence-pools", "/admin/book-lists", "/admin/book-list-entries")
}

func validateProduct(tx *gorm.DB, input api.ProductInput) error {
	isBook := input.Area == api.AreaBook
	switch {
	case input.HasLicence && !isBook:
		return apperror.InvalidField("hasLicence", "books_only")
	case input.HasLicence && input.ClassroomURL == nil:
		return apperror.InvalidField("classroomUrl", "required")
	case isBook && len(input.Variants) > 0:
		return apperror.InvalidField("variants", "not_for_books")
	}
	return school.LockYearGroups(tx, input.YearGroups)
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
