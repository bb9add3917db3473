package school

import (
	"errors"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// ListYears returns the school years, latest first.
func ListYears(db *gorm.DB) ([]api.SchoolYear, error) {
	return database.ScanAll[api.SchoolYear](db.Raw(`SELECT * FROM school_years ORDER BY start_year DESC`))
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
