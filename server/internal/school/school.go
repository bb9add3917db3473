// Package school holds the schools, year groups and school years.
package school

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

var schoolRefusals = map[string]error{
	"schools_name_key": apperror.Conflict("school_name_taken").WithField("name", "taken"),
}

// Create adds a school.
func Create(db *gorm.DB, input api.SchoolInput) (api.School, error) {
	created, err := database.ScanOne[api.School](db.Raw(`
		INSERT INTO schools (name, shop_enabled, phone, email) VALUES (?, ?, ?, btrim(?)) RETURNING *`,
		strings.TrimSpace(input.Name), input.ShopEnabled, input.Phone, input.Email))
	if err != nil {
		return created, database.MapConstraintError(err, schoolRefusals)
	}
	return created, realtime.PublishToAdmins(db, "/schools")
}

// Update replaces a school's details.
func Update(db *gorm.DB, schoolID uuid.UUID, input api.SchoolInput) (api.School, error) {
	updated, err := database.ScanOne[api.School](db.Raw(`
		UPDATE schools SET name = ?, shop_enabled = ?, phone = ?, email = btrim(?) WHERE id = ? RETURNING *`,
		strings.TrimSpace(input.Name), input.ShopEnabled, input.Phone, input.Email, schoolID))
	if err != nil {
		return updated, database.MapConstraintError(err, schoolRefusals)
	}
	return updated, realtime.PublishToSchools(db, []uuid.UUID{schoolID}, "/schools", "/pupils")
}

// Delete removes a school that no other record refers to.
func Delete(db *gorm.DB, schoolID uuid.UUID) error {
	if err := database.RequireRows(db.Exec(`DELETE FROM schools WHERE id = ?`, schoolID)); err != nil {
		return database.MapForeignKeyError(err, apperror.Conflict("school_in_use"))
	}
	return realtime.PublishToAdmins(db, "/schools")
}

// Get returns one school.
func Get(db *gorm.DB, schoolID uuid.UUID) (api.School, error) {
	return database.ScanOne[api.School](db.Raw(`SELECT * FROM schools WHERE id = ?`, schoolID))
}

// List returns every school by name.
func List(db *gorm.DB) ([]api.School, error) {
	return database.ScanAll[api.School](db.Raw(`SELECT * FROM schools ORDER BY name`))
}
