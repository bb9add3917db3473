package catalogue

import (
	"strings"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// CreateSupplier adds a supplier, whose notices use defaultLanguage unless the input names one.
func CreateSupplier(db *gorm.DB, input api.SupplierInput, defaultLanguage i18n.Language) (api.Supplier, error) {
	return database.ScanOne[api.Supplier](db.Raw(`
		INSERT INTO suppliers (name, notice_email, handles_returns, return_address, language)
		VALUES (?, ?, ?, ?, coalesce(?, ?)) RETURNING *`,
		strings.TrimSpace(input.Name), strings.TrimSpace(input.NoticeEmail), input.HandlesReturns,
		input.ReturnAddress, input.Language, defaultLanguage))
}
