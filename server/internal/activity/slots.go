package activity

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// saveSlots replaces an activity's locked slots with inputs, and tells the families whose times changed.
func saveSlots(tx *gorm.DB, activityID uuid.UUID, currentSlots []api.ActivitySlot, inputs []api.ActivitySlotInput) error {
	omittedSlots := map[uuid.UUID]api.ActivitySlot{}
	for _, slot := range currentSlots {
		omittedSlots[slot.ID] = slot
	}
	var rescheduledIDs []uuid.UUID
	for index, input := range inputs {
		fieldPrefix := fmt.Sprintf("slots.%d.", index)
		if input.End <= input.Start {
			return apperror.InvalidField(fieldPrefix+"end", "before_start")
		}
		if input.ID == nil {
			continue
		}
		slot, isKnown := omittedSlots[*input.ID]
		if !isKnown {
			return apperror.InvalidField(fieldPrefix+"id", "unknown")
		}
		delete(omittedSlots, slot.ID)
		if heldCount := slot.Capacity - slot.RemainingCapacity; input.Capacity < heldCount {
			return apperror.Conflict("capacity_below_enrolments").
				WithField(fieldPrefix+"capacity", "below_enrolments").WithParams(i18n.Params{"HeldCount": heldCount})
		}
		weekdays := slices.Sorted(slices.Values(input.Weekdays))
		if input.Start != slot.Start || input.End != slot.End || !slices.Equal(weekdays, slot.Weekdays) {
			rescheduledIDs = append(rescheduledIDs, slot.ID)
		}
	}
	for _, slot := range omittedSlots {
		if slot.RemainingCapacity < slot.Capacity || slot.WaitingCount > 0 {
			return apperror.Conflict("slot_in_use")
		}
	}

	if err := storeSlots(tx, activityID, inputs); err != nil {
		return err
	}
	subjects, err := scanSubjects(tx, `
		SELECT DISTINCT pupil_id, activity_id FROM slot_holdings WHERE slot_id = ANY(@slotIDs) AND last_day >= @today`,
		database.Args{"slotIDs": pq.Array(rescheduledIDs), "today": getToday(tx)})
	if err != nil {
		return err
	}
	return notifyParents(tx, "slot_rescheduled", nil, subjects...)
}

func storeSlots(tx *gorm.DB, activityID uuid.UUID, inputs []api.ActivitySlotInput) error {
	encoded, err := json.Marshal(inputs)
	if err != nil {
		return err
	}
	return tx.Exec(`
		WITH saved AS (
			INSERT INTO activity_slots (id, activity_id, weekdays, start_time, end_time, capacity)
			SELECT coalesce(id, gen_random_uuid()), @activityID, ARRAY(SELECT unnest(weekdays) ORDER BY 1), start, "end", capacity
			FROM jsonb_to_recordset(@inputs) AS input (id uuid, weekdays integer[], start time, "end" time, capacity integer)
			ON CONFLICT (id) DO UPDATE SET weekdays = excluded.weekdays,
				start_time = excluded.start_time, end_time = excluded.end_time, capacity = excluded.capacity
			RETURNING id
		)
		UPDATE activity_slots SET removed = true WHERE activity_id = @activityID AND id NOT IN (SELECT id FROM saved)`,
		database.Args{"activityID": activityID, "inputs": string(encoded)}).Error
}
