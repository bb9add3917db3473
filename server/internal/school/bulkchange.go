package school

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/realtime"
)

// LockBulkChanges makes rollovers and the imports of families, products and book lists run one at a time.
// It comes before every other lock.
func LockBulkChanges(tx *gorm.DB) error {
	return tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('bulk_changes'))`).Error
}

// PublishBulkChange tells the parents and staff of every school that apiPaths are stale, and administrators
// that all of their screens are.
func PublishBulkChange(tx *gorm.DB, apiPaths ...string) error {
	schoolIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`SELECT id FROM schools`))
	if err != nil {
		return err
	}
	var audiences []realtime.Audience
	for _, schoolID := range schoolIDs {
		audiences = append(audiences, realtime.ToSchoolParents(schoolID)...)
		audiences = append(audiences, realtime.ToSchoolStaff(schoolID)...)
	}
	if err := realtime.Publish(tx, audiences, apiPaths...); err != nil {
		return err
	}
	return realtime.Publish(tx, []realtime.Audience{realtime.AdminAudience}, "/admin")
}
