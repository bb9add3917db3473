package people

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/activity"
	"cabas/internal/database"
	"cabas/internal/family"
)

// UpdatePupil replaces a pupil's details. A change of school ends the pupil's enrolments.
func UpdatePupil(db *gorm.DB, pupilID uuid.UUID, input api.PupilChange) (api.AdminPupil, error) {
	err := changePupil(db, pupilID, func(tx *gorm.DB, pupil family.Pupil) error {
		if err := family.UpdatePupil(tx, pupilID, input); err != nil || pupil.SchoolID == input.SchoolID {
			return err
		}
		return activity.EndPupilEnrolments(tx, []uuid.UUID{pupilID})
	})
	if err != nil {
		return api.AdminPupil{}, err
	}
	return GetPupil(db, pupilID)
}

// MarkPupilLeft takes a pupil off the parents' Home and ends the enrolments. Orders and licences stay.
func MarkPupilLeft(db *gorm.DB, pupilID uuid.UUID) error {
	return changePupil(db, pupilID, func(tx *gorm.DB, _ family.Pupil) error { return archivePupil(tx, pupilID) })
}

// ReadmitPupil reverses MarkPupilLeft, without restoring enrolments.
func ReadmitPupil(db *gorm.DB, pupilID uuid.UUID) error {
	return changePupil(db, pupilID, func(tx *gorm.DB, _ family.Pupil) error {
		return tx.Exec(`UPDATE pupils SET archived = false WHERE id = ?`, pupilID).Error
	})
}

func archivePupil(tx *gorm.DB, pupilID uuid.UUID) error {
	if err := tx.Exec(`UPDATE pupils SET archived = true WHERE id = ?`, pupilID).Error; err != nil {
		return err
	}
	return activity.EndPupilEnrolments(tx, []uuid.UUID{pupilID})
}

// changePupil runs change under the pupil's lock, and tells the parents who were linked before it.
func changePupil(db *gorm.DB, pupilID uuid.UUID, change func(tx *gorm.DB, pupil family.Pupil) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		pupil, err := family.LockEditablePupil(tx, pupilID)
		if err != nil {
			return err
		}
		parentIDs, err := database.ScanAll[uuid.UUID](tx.Raw(
			`SELECT parent_id FROM pupil_parents WHERE pupil_id = ?`, pupilID))
		if err != nil {
			return err
		}
		if err := change(tx, pupil); err != nil {
			return err
		}
		return family.PublishPupilsChange(tx, parentIDs)
	})
}
