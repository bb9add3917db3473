// Package family holds pupils, their links to parents, and parents' addresses.
package family

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

// Pupil is a pupil who has not left the group.
type Pupil struct {
	ID        uuid.UUID
	SchoolID  uuid.UUID
	YearGroup string
	FullName  string
}

const linkedPupilsQuery = `
	SELECT pupils.id, pupils.school_id, pupils.year_group, pupils.full_name
	FROM pupils JOIN pupil_parents ON pupil_parents.pupil_id = pupils.id
	WHERE pupil_parents.parent_id = ? AND NOT pupils.archived`

// CreatePupil adds a pupil and links the given parents.
func CreatePupil(db *gorm.DB, input api.PupilInput) (api.Pupil, error) {
	pupil := api.Pupil{
		ID:        uuid.New(),
		FullName:  strings.TrimSpace(input.FullName),
		SchoolID:  input.SchoolID,
		YearGroup: input.YearGroup,
		ParentIDs: input.ParentIDs,
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(`INSERT INTO pupils (id, school_id, year_group, full_name) VALUES (?, ?, ?, ?)`,
			pupil.ID, pupil.SchoolID, pupil.YearGroup, pupil.FullName).Error
		if err != nil {
			return err
		}
		return linkParents(tx, pupil.ID, pupil.ParentIDs)
	})
	return pupil, database.MapConstraintError(err, map[string]error{
		"pupils_school_id_fkey":  apperror.InvalidField("schoolId", "unknown"),
		"pupils_year_group_fkey": apperror.InvalidField("yearGroup", "unknown"),
	})
}

// GetLinkedPupil returns one of a parent's pupils, or apperror.ErrNotFound.
func GetLinkedPupil(db *gorm.DB, parentID, pupilID uuid.UUID) (Pupil, error) {
	return database.ScanOne[Pupil](db.Raw(linkedPupilsQuery+` AND pupils.id = ?`, parentID, pupilID))
}

// LockLinkedPupils locks and returns those of pupilIDs that are the parent's. Pupils come first in the
// lock order.
func LockLinkedPupils(tx *gorm.DB, parentID uuid.UUID, pupilIDs []uuid.UUID) ([]Pupil, error) {
	return database.ScanAll[Pupil](tx.Raw(
		linkedPupilsQuery+` AND pupils.id = ANY(?) ORDER BY pupils.id FOR NO KEY UPDATE OF pupils`,
		parentID, pq.Array(pupilIDs)))
}

// PublishToParents tells every parent of the given pupils that apiPaths are stale.
func PublishToParents(tx *gorm.DB, pupilIDs []uuid.UUID, apiPaths ...string) error {
	parentIDs, err := database.ScanAll[uuid.UUID](tx.Raw(
		`SELECT DISTINCT parent_id FROM pupil_parents WHERE pupil_id = ANY(?)`, pq.Array(pupilIDs)))
	if err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.ToAccounts(parentIDs...), apiPaths...)
}

func linkParents(tx *gorm.DB, pupilID uuid.UUID, parentIDs []uuid.UUID) error {
	result := tx.Exec(`
		INSERT INTO pupil_parents (pupil_id, parent_id)
		SELECT ?, id FROM accounts WHERE id = ANY(?) AND role = 'parent'`, pupilID, pq.Array(parentIDs))
	if result.Error != nil {
		return result.Error
	}
	if int(result.RowsAffected) != len(parentIDs) {
		return apperror.InvalidField("parentIds", "unknown")
	}
	return realtime.Publish(tx, realtime.ToAccounts(parentIDs...), "/pupils")
}
