// Package school holds the schools, year groups and school years.
package school

import (
	"strings"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// Create adds a school.
func Create(db *gorm.DB, input api.SchoolInput) (api.School, error) {
	created, err := database.ScanOne[api.School](db.Raw(`
		INSERT INTO schools (name, shop_enabled, phone, email) VALUES (?, ?, ?, btrim(?)) RETURNING *`,
		strings.TrimSpace(input.Name), input.ShopEnabled, input.Phone, input.Email))
	return created, database.MapConstraintError(err, map[string]error{
		"schools_name_key": apperror.Conflict("school_name_taken").WithField("name", "taken"),
	})
}

// List returns every school by name.
func List(db *gorm.DB) ([]api.School, error) {
	return database.ScanAll[api.School](db.Raw(`SELECT * FROM schools ORDER BY name`))
}

// ListYearGroups returns the year groups, youngest first.
func ListYearGroups(db *gorm.DB) ([]api.YearGroup, error) {
	return database.ScanAll[api.YearGroup](db.Raw(`SELECT name FROM year_groups ORDER BY position`))
}
