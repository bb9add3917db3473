package school

import (
	"errors"
	"time"

	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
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

// ResolveOpenYear returns startYear if it is the current or the draft school year, and for nil the current one.
func ResolveOpenYear(db *gorm.DB, startYear *int) (int, error) {
	resolvedYear, err := database.ScanOne[int](db.Raw(`
		SELECT start_year FROM school_years
		WHERE status <> 'past' AND start_year = coalesce(?, (SELECT start_year FROM current_school_year))`, startYear))
	if errors.Is(err, apperror.ErrNotFound) {
		return 0, apperror.InvalidField("schoolYear", "unknown")
	}
	return resolvedYear, err
}
