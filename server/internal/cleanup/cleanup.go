// Package cleanup deletes the rows that are useless once they expire. River removes finished jobs itself.
package cleanup

import (
	"errors"

	"gorm.io/gorm"

	"cabas/internal/jobs"
)

var expiringTables = []string{"sessions", "password_links", "supplier_links", "rate_limit_counters"}

// RegisterJobs adds the deletion of expired rows.
func RegisterJobs(registry *jobs.Registry) {
	registry.AddDeadlineCheck(func(db *gorm.DB) (err error) {
		for _, table := range expiringTables {
			err = errors.Join(err, db.Exec(`DELETE FROM `+table+` WHERE expires_at < ?`, db.NowFunc()).Error)
		}
		return err
	})
}
