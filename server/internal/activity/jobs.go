package activity

import (
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/jobs"
)

// RegisterJobs adds the package's jobs.
func RegisterJobs(registry *jobs.Registry) {
	registry.AddDeadlineCheck(func(db *gorm.DB) error { return db.Transaction(applyScheduledChanges) })
	registry.AddDeadlineCheck(func(db *gorm.DB) error { return db.Transaction(advanceWaitingLists) })
}

// applyScheduledChanges carries out the moves and cancellations whose day has come.
func applyScheduledChanges(tx *gorm.DB) error {
	pupilIDs, err := lockPupils(tx, `SELECT pupil_id FROM enrolments WHERE scheduled_on <= ?`, getToday(tx))
	if err != nil || len(pupilIDs) == 0 {
		return err
	}
	lock, err := lockPupilSlots(tx, pupilIDs)
	if err != nil {
		return err
	}
	if err := applyDueChanges(tx, "pupil_id", pupilIDs); err != nil {
		return err
	}
	if err := publishEnrolments(tx, pupilIDs); err != nil {
		return err
	}
	return lock.releaseVacancies(tx)
}

// advanceWaitingLists expires offers, closes the lists of ended activities, and serves pupils who have
// become eligible for an open vacancy.
func advanceWaitingLists(tx *gorm.DB) error {
	const hasEnded = `slots.activity_id IN (SELECT id FROM activities WHERE ends_on < @today)`
	const hasExpired = `entries.offer_expires_at <= @now`
	args := database.Args{"today": getToday(tx), "now": tx.NowFunc()}
	lock, err := lockSlots(tx, `
		SELECT entries.slot_id FROM waiting_list_entries entries JOIN activity_slots slots ON slots.id = entries.slot_id
		WHERE `+hasEnded+` OR `+hasExpired+`
		UNION SELECT slot_id FROM (`+offerCandidatesQuery+`) candidates`, args)
	if err != nil || len(lock.slotIDs) == 0 {
		return err
	}

	args["slotIDs"] = pq.Array(lock.slotIDs)
	if _, err := deleteEntries(tx, `slots.id = ANY(@slotIDs) AND `+hasEnded, args); err != nil {
		return err
	}
	expired, err := deleteEntries(tx, `slots.id = ANY(@slotIDs) AND `+hasExpired, args)
	if err != nil {
		return err
	}
	if err := notifyParents(tx, "offer_expired", nil, expired...); err != nil {
		return err
	}
	return lock.releaseVacancies(tx)
}
