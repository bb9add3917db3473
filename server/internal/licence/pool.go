package licence

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// GetPool counts a product's codes and its pending units.
func GetPool(db *gorm.DB, productID uuid.UUID) (api.LicencePool, error) {
	return database.ScanOne[api.LicencePool](db.Raw(`SELECT * FROM licence_pools WHERE product_id = ?`, productID))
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

// GetImportTimes returns when each of a product's codes was added. Matching a file's codes in SQL instead
// risks a quadratic plan when the statistics predate the product's first import.
func GetImportTimes(db *gorm.DB, productID uuid.UUID) (map[string]time.Time, error) {
	type storedCode struct {
		Code      string
		CreatedAt time.Time
	}
	storedCodes, err := database.ScanAll[storedCode](db.Raw(
		`SELECT code, created_at FROM licence_codes WHERE product_id = ?`, productID))
	importTimes := make(map[string]time.Time, len(storedCodes))
	for _, stored := range storedCodes {
		importTimes[stored.Code] = stored.CreatedAt
	}
	return importTimes, err
}

// CountAssignablePupils returns how many waiting pupils get a code if the pool gains newCodeCount codes.
func CountAssignablePupils(db *gorm.DB, productID uuid.UUID, newCodeCount int) (int, error) {
	return database.ScanOne[int](db.Raw(`
		SELECT count(DISTINCT pupil_id) FROM (
			SELECT pupil_id FROM licences WHERE product_id = @productID AND code_id IS NULL AND voided_at IS NULL
			ORDER BY created_at, id
			LIMIT @newCodeCount + (SELECT count(*) FROM licence_codes WHERE product_id = @productID AND status = 'free')
		) units`, database.Args{"productID": productID, "newCodeCount": newCodeCount}))
}
