package booklist

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/family"
)

// AddOwnedMark records that a pupil already has a listed book. Repeating it changes nothing.
func AddOwnedMark(db *gorm.DB, parentID, pupilID, productID uuid.UUID) error {
	return changeOwnedMarks(db, parentID, pupilID, func(tx *gorm.DB) error {
		status, err := database.ScanOne[api.BookStatus](tx.Raw(
			`SELECT status FROM pupil_books WHERE pupil_id = ? AND product_id = ?`, pupilID, productID))
		if err != nil {
			return err
		}
		if status == api.BookStatusOrdered {
			return apperror.Conflict("book_already_ordered")
		}
		return tx.Exec(`
			INSERT INTO owned_marks (pupil_id, school_year, product_id, created_at)
			SELECT ?, start_year, ?, ? FROM current_school_year ON CONFLICT DO NOTHING`,
			pupilID, productID, tx.NowFunc()).Error
	})
}

// RemoveOwnedMark deletes this school year's mark, if there is one.
func RemoveOwnedMark(db *gorm.DB, parentID, pupilID, productID uuid.UUID) error {
	return changeOwnedMarks(db, parentID, pupilID, func(tx *gorm.DB) error {
		return tx.Exec(`
			DELETE FROM owned_marks
			WHERE pupil_id = ? AND product_id = ? AND school_year = (SELECT start_year FROM current_school_year)`,
			pupilID, productID).Error
	})
}

// changeOwnedMarks runs change under the pupil's lock, which checkout's duplicate check also holds.
func changeOwnedMarks(db *gorm.DB, parentID, pupilID uuid.UUID, change func(tx *gorm.DB) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		pupilIDs := []uuid.UUID{pupilID}
		pupils, err := family.LockLinkedPupils(tx, parentID, pupilIDs)
		if err != nil {
			return err
		}
		if len(pupils) == 0 {
			return apperror.ErrNotFound
		}
		if err := change(tx); err != nil {
			return err
		}
		return family.PublishToParents(tx, pupilIDs, "/pupils")
	})
}
