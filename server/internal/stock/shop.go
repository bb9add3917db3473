// Package stock holds each school shop's stock, its barcodes and its counter sales.
package stock

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// Staff is a shop staff user. Every function here acts on SchoolID only.
type Staff struct {
	AccountID uuid.UUID
	SchoolID  uuid.UUID
}

// GetShop returns a school's name and whether it has a shop.
func GetShop(db *gorm.DB, schoolID uuid.UUID) (api.StaffShop, error) {
	return database.ScanOne[api.StaffShop](db.Raw(
		`SELECT name AS school_name, shop_enabled FROM schools WHERE id = ?`, schoolID))
}

func requireEnabledShop(db *gorm.DB, schoolID uuid.UUID) error {
	shop, err := GetShop(db, schoolID)
	if err == nil && !shop.ShopEnabled {
		return apperror.Conflict("shop_not_enabled")
	}
	return err
}

// writeOnce runs write in a transaction and returns the id that write was given for its record. A replay
// of idempotencyKey returns the first id without running write. A refused request leaves the key unused.
func writeOnce(
	db *gorm.DB, schoolID uuid.UUID, idempotencyKey string, request any, write func(tx *gorm.DB, id uuid.UUID) error,
) (resultID uuid.UUID, err error) {
	encoded, err := json.Marshal(request)
	if err != nil {
		return uuid.Nil, err
	}
	requestHash, newID := fmt.Sprintf("%x", sha256.Sum256(encoded)), uuid.New()

	err = db.Transaction(func(tx *gorm.DB) error {
		// The no-op update waits for a concurrent request with this key, and returns that request's row.
		stored, err := database.ScanOne[struct {
			RequestHash string
			ResultID    uuid.UUID
		}](tx.Raw(`
			INSERT INTO shop_idempotency_keys AS keys VALUES (?, ?, ?, ?)
			ON CONFLICT (school_id, idempotency_key) DO UPDATE SET result_id = keys.result_id
			RETURNING request_hash, result_id`, schoolID, idempotencyKey, requestHash, newID))
		resultID = stored.ResultID
		switch {
		case err != nil:
			return err
		case stored.RequestHash != requestHash:
			return apperror.Conflict("idempotency_key_reused")
		case resultID != newID:
			return nil
		}
		if err := requireEnabledShop(tx, schoolID); err != nil {
			return err
		}
		return write(tx, newID)
	})
	return resultID, err
}
