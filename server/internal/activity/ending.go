package activity

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/database"
)

// EndPupilEnrolments ends, from today, the enrolments and waiting-list entries of pupils who leave or
// change school, and offers the vacancies to the waiting lists.
func EndPupilEnrolments(tx *gorm.DB, pupilIDs []uuid.UUID) error {
	if len(pupilIDs) == 0 {
		return nil
	}
	if _, err := lockPupils(tx, `SELECT unnest(CAST(? AS uuid[]))`, pq.Array(pupilIDs)); err != nil {
		return err
	}
	lock, err := lockPupilSlots(tx, pupilIDs)
	if err != nil {
		return err
	}
	if _, err := endParticipation(tx, "pupil_id", pupilIDs); err != nil {
		return err
	}
	if err := publishEnrolments(tx, pupilIDs); err != nil {
		return err
	}
	return lock.releaseVacancies(tx)
}

// Archive withdraws an activity. Its enrolments and waiting lists end today, and the families are told.
func Archive(db *gorm.DB, activityID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := storeArchived(tx, activityID, true); err != nil {
			return err
		}
		subjects, err := endParticipation(tx, "activity_id", []uuid.UUID{activityID})
		if err != nil {
			return err
		}
		return notifyParents(tx, "activity_archived", nil, subjects...)
	})
}

// Restore offers an archived activity again. Ended enrolments stay ended.
func Restore(db *gorm.DB, activityID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error { return storeArchived(tx, activityID, false) })
}

func storeArchived(tx *gorm.DB, activityID uuid.UUID, archived bool) error {
	lock, err := lockActivitySlots(tx, activityID)
	if err != nil {
		return err
	}
	if err := database.RequireRows(tx.Exec(`UPDATE activities SET archived = ? WHERE id = ?`, archived, activityID)); err != nil {
		return err
	}
	return publishCapacity(tx, lock.schoolIDs...)
}

// endParticipation ends the enrolments and entries whose idColumn is one of ids, and returns whom that
// affects. Enrolments in activities that have ended stay as they are.
func endParticipation(tx *gorm.DB, idColumn string, ids []uuid.UUID) ([]subject, error) {
	if err := applyDueChanges(tx, idColumn, ids); err != nil {
		return nil, err
	}
	args := database.Args{"ids": pq.Array(ids), "today": getToday(tx), "now": tx.NowFunc()}
	enrolled, err := scanSubjects(tx, `
		UPDATE enrolments
		SET status = 'cancelled', left_on = @today, scheduled_on = NULL, scheduled_slot_id = NULL, changed_at = @now
		WHERE `+idColumn+` = ANY(@ids) AND status = 'active'
			AND activity_id IN (SELECT id FROM activities WHERE ends_on >= @today)
		RETURNING pupil_id, activity_id`, args)
	if err != nil {
		return nil, err
	}
	waiting, err := deleteEntries(tx, idColumn+` = ANY(@ids)`, args)
	return append(enrolled, waiting...), err
}
