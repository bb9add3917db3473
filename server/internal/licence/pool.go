package licence

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// GetPool counts a product's codes and its pending units.
func GetPool(db *gorm.DB, productID uuid.UUID) (api.LicencePool, error) {
	return database.ScanOne[api.LicencePool](db.Raw(`
		SELECT
			(SELECT count(*) FROM licence_codes WHERE product_id = products.id AND status = 'free') AS free_count,
			(SELECT count(*) FROM licence_codes WHERE product_id = products.id AND status = 'assigned') AS assigned_count,
			(SELECT count(*) FROM licences WHERE product_id = products.id AND code_id IS NULL AND voided_at IS NULL)
				AS pending_count
		FROM products WHERE id = ?`, productID))
}

// AddCodes puts those of codes that a product does not have yet in its pool, fills its pending units,
// and returns the number of new codes.
func AddCodes(tx *gorm.DB, productID uuid.UUID, codes []string) (int, error) {
	if err := LockPool(tx, productID); err != nil {
		return 0, err
	}
	result := tx.Exec(`
		INSERT INTO licence_codes (product_id, code, created_at)
		SELECT ?, unnest(CAST(? AS text[])), ? ON CONFLICT DO NOTHING`, productID, pq.Array(codes), tx.NowFunc())
	if result.Error != nil {
		return 0, result.Error
	}
	return int(result.RowsAffected), FillPending(tx, productID)
}

// CountNewCodes returns the number that AddCodes would return.
func CountNewCodes(db *gorm.DB, productID uuid.UUID, codes []string) (int, error) {
	return database.ScanOne[int](db.Raw(`
		SELECT count(*) FROM (
			SELECT unnest(CAST(? AS text[])) EXCEPT SELECT code FROM licence_codes WHERE product_id = ?
		) new_codes`, pq.Array(codes), productID))
}
