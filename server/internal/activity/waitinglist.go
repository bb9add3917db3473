package activity

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// JoinWaitingList adds a pupil, who could otherwise enrol, to the end of a full slot's waiting list.
func JoinWaitingList(db *gorm.DB, actor Actor, input api.WaitingListInput) (api.WaitingListEntry, error) {
	var created api.WaitingListEntry
	err := db.Transaction(func(tx *gorm.DB) error {
		lock, err := lockPupilAndSlot(tx, actor, input.PupilID, input.SlotID)
		if err != nil {
			return err
		}
		slot, err := getCandidate(tx, input.PupilID, input.SlotID, getToday(tx))
		if err != nil {
			return err
		}
		if err := slot.checkEligibility(actor, tx.NowFunc()); err != nil {
			return err
		}
		if slot.RemainingCapacity > 0 && slot.WaitingCount == 0 {
			return apperror.Conflict("slot_not_full")
		}
		entryID, err := database.ScanOne[uuid.UUID](tx.Raw(
			`INSERT INTO waiting_list_entries (pupil_id, slot_id, created_at) VALUES (?, ?, ?) RETURNING id`,
			input.PupilID, input.SlotID, tx.NowFunc()))
		if err != nil {
			return err
		}
		if err := lock.releaseVacancies(tx); err != nil {
			return err
		}
		entries, err := listEntries(tx, `entries.id = @id`, entryID)
		if err == nil {
			created = entries[0]
		}
		return err
	})
	return created, database.MapConstraintError(err, map[string]error{
		"waiting_list_entries_pupil_key": apperror.Conflict("already_waiting"),
	})
}

// LeaveWaitingList deletes an entry. A declined offer passes to the next pupil.
func LeaveWaitingList(db *gorm.DB, actor Actor, entryID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		entry, err := database.ScanOne[struct{ PupilID, SlotID uuid.UUID }](tx.Raw(
			`SELECT pupil_id, slot_id FROM waiting_list_entries WHERE id = ?`, entryID))
		if err != nil {
			return err
		}
		lock, err := lockPupilAndSlot(tx, actor, entry.PupilID, entry.SlotID)
		if err != nil {
			return err
		}
		subjects, err := deleteEntries(tx, `entries.id = @entryID`, database.Args{"entryID": entryID})
		if err != nil {
			return err
		}
		if err := notifyParents(tx, "waiting_list_left", nil, subjects...); err != nil {
			return err
		}
		return lock.releaseVacancies(tx)
	})
}

// ListWaitingListEntries returns the entries of a parent's pupils, offers first.
func ListWaitingListEntries(db *gorm.DB, parentID uuid.UUID) ([]api.WaitingListEntry, error) {
	return listEntries(db, `entries.pupil_id IN (SELECT pupil_id FROM pupil_parents WHERE parent_id = @id)`, parentID)
}

// listEntries returns the entries that match condition, in which @id stands for id.
func listEntries(db *gorm.DB, condition string, id uuid.UUID) ([]api.WaitingListEntry, error) {
	today := getToday(db)
	rows, err := database.ScanAll[struct {
		api.WaitingListEntry
		Rule         ChangeRule `gorm:"serializer:json"`
		MonthlyCents int
	}](db.Raw(`
		SELECT entries.*, activities.name AS activity_name, activities.category, activities.monthly_cents,
			`+changeRuleJSON+` AS rule, to_jsonb(schedule) AS slot, eligibility.clashing_activity_name
		FROM ranked_waiting_list_entries entries
		JOIN activity_slots slots ON slots.id = entries.slot_id
		JOIN slot_schedules schedule ON schedule.id = slots.id
		JOIN activities ON activities.id = slots.activity_id,
		get_slot_eligibility(entries.pupil_id, entries.slot_id, @today) eligibility
		WHERE `+condition+`
		ORDER BY entries.offer_expires_at, entries.sequence_number`, database.Args{"id": id, "today": today}))
	entries := make([]api.WaitingListEntry, len(rows))
	for index, row := range rows {
		entries[index] = row.WaitingListEntry
		entries[index].Terms = row.Rule.describeTerms(row.MonthlyCents, today)
	}
	return entries, err
}

func deleteEntries(tx *gorm.DB, condition string, args database.Args) ([]subject, error) {
	return scanSubjects(tx, `
		DELETE FROM waiting_list_entries entries USING activity_slots slots
		WHERE slots.id = entries.slot_id AND `+condition+`
		RETURNING entries.pupil_id, slots.activity_id`, args)
}

func lockPupilAndSlot(tx *gorm.DB, actor Actor, pupilID, slotID uuid.UUID) (slotLock, error) {
	if _, err := lockPupil(tx, actor, pupilID); err != nil {
		return slotLock{}, err
	}
	return lockSlots(tx, `SELECT CAST(? AS uuid)`, slotID)
}
