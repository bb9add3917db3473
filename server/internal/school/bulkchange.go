package school

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/realtime"
)

// LockBulkChanges makes rollovers, changes to year groups, and the imports of families, products and book
// lists run one at a time. It comes before every other lock.
func LockBulkChanges(tx *gorm.DB) error {
	return tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('bulk_changes'))`).Error
}

// PublishBulkChange tells every open app that apiPaths and all of the administrator's screens are stale.
func PublishBulkChange(tx *gorm.DB, apiPaths ...string) error {
	schoolIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`SELECT id FROM schools`))
	if err != nil {
		return err
	}
	return realtime.PublishToSchools(tx, schoolIDs, append(apiPaths, "/admin")...)
}
