// Package booklist holds each year group's books and each pupil's progress on them.
package booklist

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/family"
)

// ListPupils returns a parent's pupils by name, with their counts of required books.
func ListPupils(db *gorm.DB, parentID uuid.UUID) ([]api.PupilSummary, error) {
	return database.ScanAll[api.PupilSummary](db.Raw(`
		SELECT pupils.id, pupils.full_name, pupils.school_id, pupils.year_group, schools.name AS school_name,
			(SELECT start_year FROM current_school_year) AS school_year,
			counts.required_count, counts.outstanding_count
		FROM pupil_parents
		JOIN pupils ON pupils.id = pupil_parents.pupil_id
		JOIN schools ON schools.id = pupils.school_id,
		LATERAL (
			SELECT count(*) AS required_count, count(*) FILTER (WHERE status = 'pending') AS outstanding_count
			FROM pupil_books WHERE pupil_id = pupils.id AND required
		) counts
		WHERE pupil_parents.parent_id = ? AND NOT pupils.archived
		ORDER BY pupils.full_name, pupils.id`, parentID))
}

// GetList returns the book list of one of a parent's pupils, required books first.
func GetList(db *gorm.DB, parentID, pupilID uuid.UUID) ([]api.BookListItem, error) {
	items, err := database.ScanAll[api.BookListItem](db.Raw(`
		SELECT books.product_id, books.required, books.status,
			products.name, products.price_cents, products.image_id, products.has_licence,
			products.id IN (
				SELECT product_id FROM licences WHERE pupil_id = @pupilID AND code_id IS NULL AND voided_at IS NULL
			) AS is_licence_pending
		FROM pupil_books books JOIN products ON products.id = books.product_id
		WHERE books.pupil_id = @pupilID AND EXISTS (SELECT FROM pupil_parents WHERE pupil_id = @pupilID AND parent_id = @parentID)
		ORDER BY books.required DESC, products.name`, database.Args{"pupilID": pupilID, "parentID": parentID}))
	if err == nil && len(items) == 0 {
		// Another family's pupil also gives an empty list, and must be apperror.ErrNotFound.
		_, err = family.GetLinkedPupil(db, parentID, pupilID)
	}
	return items, err
}
