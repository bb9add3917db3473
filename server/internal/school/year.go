package school

import (
	"time"

	"gorm.io/gorm"
)

// EnsureCurrentYear gives a new database its first school year. Books go on sale in June, so from
// that month on it is the year that starts in September.
func EnsureCurrentYear(db *gorm.DB) error {
	now := db.NowFunc()
	startYear := now.Year()
	if now.Month() < time.June {
		startYear--
	}
	return db.Exec(`INSERT INTO school_years (start_year, status) VALUES (?, 'current') ON CONFLICT DO NOTHING`,
		startYear).Error
}
