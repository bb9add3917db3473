package catalogue

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/realtime"
)

// CreateSupplier adds a supplier, whose notices use defaultLanguage unless the input names one.
func CreateSupplier(db *gorm.DB, input api.SupplierInput, defaultLanguage i18n.Language) (api.Supplier, error) {
	created, err := database.ScanOne[api.Supplier](db.Raw(`
		INSERT INTO suppliers (name, notice_email, handles_returns, return_address, language)
		VALUES (?, ?, ?, nullif(btrim(?), ''), coalesce(?, ?)) RETURNING *`,
		strings.TrimSpace(input.Name), strings.TrimSpace(input.NoticeEmail), input.HandlesReturns,
		input.ReturnAddress, input.Language, defaultLanguage))
	if err != nil {
		return created, err
	}
	return created, realtime.PublishToAdmins(db, "/admin/suppliers")
}

// UpdateSupplier replaces a supplier's details. The language stays unless the input names one.
func UpdateSupplier(db *gorm.DB, supplierID uuid.UUID, input api.SupplierInput) (api.Supplier, error) {
	updated, err := database.ScanOne[api.Supplier](db.Raw(`
		UPDATE suppliers SET name = ?, notice_email = ?, handles_returns = ?,
			return_address = nullif(btrim(?), ''), language = coalesce(?, language)
		WHERE id = ? RETURNING *`,
		strings.TrimSpace(input.Name), strings.TrimSpace(input.NoticeEmail), input.HandlesReturns,
		input.ReturnAddress, input.Language, supplierID))
	if err != nil {
		return updated, err
	}
	return updated, realtime.PublishToAdmins(db, "/admin/suppliers", "/admin/products")
}

// DeleteSupplier removes a supplier that has no products or orders.
func DeleteSupplier(db *gorm.DB, supplierID uuid.UUID) error {
	if err := database.RequireRows(db.Exec(`DELETE FROM suppliers WHERE id = ?`, supplierID)); err != nil {
		return database.MapForeignKeyError(err, apperror.Conflict("supplier_in_use"))
	}
	return realtime.PublishToAdmins(db, "/admin/suppliers")
}

// GetSupplier returns one supplier.
func GetSupplier(db *gorm.DB, supplierID uuid.UUID) (api.Supplier, error) {
	return database.ScanOne[api.Supplier](db.Raw(`SELECT * FROM suppliers WHERE id = ?`, supplierID))
}

// ListSuppliers returns a page of suppliers by name.
func ListSuppliers(db *gorm.DB, params api.ListSuppliersParams) (database.Page[api.Supplier], error) {
	query := db.Table("suppliers").Select("*").
		Scopes(database.MatchSearch("normalize_search_text(name || ' ' || notice_email)", params.Search)).
		Order("name, id")
	if params.Cursor != nil {
		query = query.Where("(name, id) > (SELECT name, id FROM suppliers WHERE id = ?)", params.Cursor)
	}
	return database.ScanPage(query, params.Limit, func(supplier api.Supplier) uuid.UUID { return supplier.ID })
}
