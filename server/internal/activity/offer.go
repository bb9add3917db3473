package activity

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/database"
)

const offerDuration = 48 * time.Hour

// offerCandidatesQuery selects the eligible entries of slots that have a vacancy, ranked within each slot.
const offerCandidatesQuery = `
	SELECT entries.id, entries.slot_id, slots.activity_id, slots.remaining_capacity,
		row_number() OVER (PARTITION BY entries.slot_id ORDER BY entries.sequence_number) AS rank
	FROM slot_occupancy slots
	JOIN published_activities activities ON activities.id = slots.activity_id
	JOIN waiting_list_entries entries ON entries.slot_id = slots.id,
	get_slot_eligibility(entries.pupil_id, entries.slot_id, @today) eligibility
	WHERE slots.remaining_capacity > 0 AND activities.ends_on >= @today AND entries.offer_expires_at IS NULL
		AND is_same_school AND is_year_group_allowed AND NOT is_enrolled AND clashing_activity_name IS NULL`

// releaseVacancies offers the locked slots' vacancies to their waiting lists, and announces the new counts.
func (l slotLock) releaseVacancies(tx *gorm.DB) error {
	if len(l.slotIDs) == 0 {
		return nil
	}
	if err := offerVacancies(tx, l.slotIDs); err != nil {
		return err
	}
	return publishCapacity(tx, l.schoolIDs...)
}

// offerVacancies gives each vacancy of the locked slots to the first eligible pupil who is waiting.
func offerVacancies(tx *gorm.DB, slotIDs []uuid.UUID) error {
	expiresAt := tx.NowFunc().Add(offerDuration)
	subjects, err := scanSubjects(tx, `
		UPDATE waiting_list_entries offered SET offer_expires_at = @expiresAt
		FROM (`+offerCandidatesQuery+` AND slots.id = ANY(@slotIDs)) candidates
		WHERE candidates.id = offered.id AND candidates.rank <= candidates.remaining_capacity
		RETURNING offered.pupil_id, candidates.activity_id`,
		database.Args{"slotIDs": pq.Array(slotIDs), "today": getToday(tx), "expiresAt": expiresAt})
	if err != nil {
		return err
	}
	return notifyParents(tx, "vacancy_offered", describeInstant(expiresAt), subjects...)
}
