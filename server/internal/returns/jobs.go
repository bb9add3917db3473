package returns

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/jobs"
)

// RegisterJobs adds the package's deadline check.
func RegisterJobs(registry *jobs.Registry) {
	registry.AddDeadlineCheck(flagOverdueRequests)
}

func flagOverdueRequests(db *gorm.DB) error {
	requestIDs, err := database.ScanAll[uuid.UUID](db.Raw(
		`SELECT id FROM return_requests WHERE overdue_at < ? ORDER BY overdue_at`, db.NowFunc()))
	for _, requestID := range requestIDs {
		err = errors.Join(err, changeRequest(db, requestID, flagOverdueRequest))
	}
	return err
}

func flagOverdueRequest(tx *gorm.DB, request *lockedRequest) error {
	// No row matches if the supplier answered before the lock was granted.
	result := tx.Exec(`UPDATE return_requests SET overdue_at = NULL WHERE id = ? AND overdue_at < ?`, request.ID, tx.NowFunc())
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return request.raiseAlert(tx, AlertOverdue)
}
