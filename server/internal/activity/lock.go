package activity

import (
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
)

// Two locks protect the rules, always taken in this order. A pupil's lock covers the pupil's timetable,
// so that no two slots overlap. A slot's lock covers its enrolments and waiting list, so that capacity holds.

// lockNotAvailableCode is the SQLSTATE of a failed NOWAIT lock.
const lockNotAvailableCode = "55P03"

// Actor is who acts on a pupil: one of the pupil's parents, or an administrator.
type Actor struct {
	AccountID uuid.UUID
	IsAdmin   bool
}

// slotLock lists slots that the transaction has locked, and their schools.
type slotLock struct {
	slotIDs   []uuid.UUID
	schoolIDs []uuid.UUID
}

// lockPupil returns the pupil's name, or apperror.ErrNotFound unless actor may act on the pupil.
func lockPupil(tx *gorm.DB, actor Actor, pupilID uuid.UUID) (string, error) {
	return database.ScanOne[string](tx.Raw(`
		SELECT full_name FROM pupils
		WHERE id = ? AND NOT archived
			AND (? OR EXISTS (SELECT FROM pupil_parents WHERE pupil_id = pupils.id AND parent_id = ?))
		FOR NO KEY UPDATE`, pupilID, actor.IsAdmin, actor.AccountID))
}

// lockPupils locks and returns the pupils whose ids idQuery selects.
func lockPupils(tx *gorm.DB, idQuery string, args ...any) ([]uuid.UUID, error) {
	return database.ScanAll[uuid.UUID](tx.Raw(
		`SELECT id FROM pupils WHERE id IN (`+idQuery+`) ORDER BY id FOR NO KEY UPDATE`, args...))
}

// lockSlots locks the slots whose ids idQuery selects. Counts must be read by a later statement, because
// this one's snapshot predates its wait.
func lockSlots(tx *gorm.DB, idQuery string, args ...any) (slotLock, error) {
	rows, err := database.ScanAll[struct{ ID, SchoolID uuid.UUID }](tx.Raw(`
		SELECT slots.id, activities.school_id
		FROM activity_slots slots JOIN activities ON activities.id = slots.activity_id
		WHERE slots.id IN (`+idQuery+`) ORDER BY slots.id FOR NO KEY UPDATE OF slots`, args...))
	var lock slotLock
	for _, row := range rows {
		lock.slotIDs = append(lock.slotIDs, row.ID)
		lock.schoolIDs = append(lock.schoolIDs, row.SchoolID)
	}
	return lock, err
}

func lockActivitySlots(tx *gorm.DB, activityID uuid.UUID) (slotLock, error) {
	return lockSlots(tx, `SELECT id FROM activity_slots WHERE activity_id = ?`, activityID)
}

// lockPupilSlots locks every slot that the pupils, already locked, hold or wait for.
func lockPupilSlots(tx *gorm.DB, pupilIDs []uuid.UUID) (slotLock, error) {
	return lockSlots(tx, `
		SELECT slot_id FROM slot_holdings WHERE pupil_id = ANY(@pupilIDs)
		UNION SELECT slot_id FROM waiting_list_entries WHERE pupil_id = ANY(@pupilIDs)`,
		database.Args{"pupilIDs": pq.Array(pupilIDs)})
}

// lockEnrolledPupilsAndSlots locks and returns an activity's pupils, and locks its slots.
func lockEnrolledPupilsAndSlots(tx *gorm.DB, activityID uuid.UUID) ([]uuid.UUID, slotLock, error) {
	const idQuery = `SELECT pupil_id FROM enrolments WHERE activity_id = ? AND status = 'active'`
	if _, err := lockPupils(tx, idQuery, activityID); err != nil {
		return nil, slotLock{}, err
	}
	lock, err := lockActivitySlots(tx, activityID)
	if err != nil {
		return nil, lock, err
	}
	// A pupil may have enrolled between the two locks. Waiting for that pupil now would break the lock order.
	pupilIDs, err := database.ScanAll[uuid.UUID](tx.Raw(
		`SELECT id FROM pupils WHERE id IN (`+idQuery+`) FOR NO KEY UPDATE NOWAIT`, activityID))
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == lockNotAvailableCode {
		err = apperror.Conflict("activity_busy")
	}
	return pupilIDs, lock, err
}
