package activity

import (
	"bytes"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

// parentContactsJoin adds the contact details of the parents of the query's "pupils" row.
const parentContactsJoin = `
	CROSS JOIN LATERAL (
		SELECT coalesce(string_agg(accounts.full_name, '; ' ORDER BY accounts.id), '') AS parent_names,
			coalesce(string_agg(accounts.email, '; ' ORDER BY accounts.id), '') AS parent_emails,
			coalesce(string_agg(accounts.phone, '; ' ORDER BY accounts.id), '') AS parent_phones
		FROM pupil_parents JOIN accounts ON accounts.id = pupil_parents.parent_id
		WHERE pupil_parents.pupil_id = pupils.id
	) parents`

type rosterRow struct {
	api.RosterEntry
	Slot         api.SlotSchedule `gorm:"serializer:json"`
	ParentNames  string
	ParentEmails string
	ParentPhones string
}

// GetRoster returns, slot by slot, the enrolled pupils by name and then the waiting list in order.
func GetRoster(db *gorm.DB, activityID uuid.UUID) ([]api.RosterEntry, error) {
	return scanRoster[api.RosterEntry](db, activityID)
}

// ExportRoster returns the roster as a workbook, with the parents' contact details.
func ExportRoster(db *gorm.DB, activityID uuid.UUID, language i18n.Language) (*bytes.Buffer, error) {
	entries, err := scanRoster[rosterRow](db, activityID)
	if err != nil {
		return nil, err
	}
	headers := translateHeaders(language, "slot", "pupil", "year_group", "status", "parents", "phones", "emails")
	return spreadsheet.WriteXLSX(headers, entries, func(entry rosterRow) []any {
		status := language.Translate("activity.roster_status."+string(entry.Status),
			i18n.Params{"Date": entry.ScheduledOn, "Position": entry.Position})
		return []any{
			formatSchedule(entry.Slot, language), entry.PupilName, entry.YearGroup, status,
			entry.ParentNames, entry.ParentPhones, entry.ParentEmails,
		}
	})
}

func scanRoster[Row any](db *gorm.DB, activityID uuid.UUID) ([]Row, error) {
	if _, err := database.ScanOne[uuid.UUID](db.Raw(`SELECT id FROM activities WHERE id = ?`, activityID)); err != nil {
		return nil, err
	}
	return database.ScanAll[Row](db.Raw(`
		SELECT members.*, slots.id AS slot_id, to_jsonb(schedule) AS slot, parents.*,
			pupils.full_name AS pupil_name, pupils.year_group
		FROM activity_slots slots
		JOIN slot_schedules schedule USING (id)
		CROSS JOIN LATERAL (
			SELECT id, pupil_id, scheduled_on, CASE WHEN slot_id = slots.id THEN 'enrolled' ELSE 'reserved' END AS status,
				CAST(NULL AS bigint) AS position, CAST(NULL AS timestamptz) AS offer_expires_at
			FROM enrolments WHERE status = 'active' AND (slot_id = slots.id OR scheduled_slot_id = slots.id)
			UNION ALL
			SELECT id, pupil_id, NULL, CASE WHEN offer_expires_at IS NULL THEN 'waiting' ELSE 'offered' END,
				position, offer_expires_at
			FROM ranked_waiting_list_entries WHERE slot_id = slots.id
		) members
		JOIN pupils ON pupils.id = members.pupil_id `+parentContactsJoin+`
		WHERE slots.activity_id = ?
		ORDER BY slots.weekdays[1], slots.start_time, slots.id, members.position NULLS FIRST, pupils.full_name`, activityID))
}

// formatSchedule writes a slot as "Mon, Wed 17:00–18:00".
func formatSchedule(slot api.SlotSchedule, language i18n.Language) string {
	weekdayNames := make([]string, len(slot.Weekdays))
	for index, weekday := range slot.Weekdays {
		weekdayNames[index] = language.Translate(fmt.Sprintf("activity.weekday.%d", weekday), nil)
	}
	return fmt.Sprintf("%s %s–%s", strings.Join(weekdayNames, ", "), slot.Start, slot.End)
}

func translateHeaders(language i18n.Language, columns ...string) []string {
	headers := make([]string, len(columns))
	for index, column := range columns {
		headers[index] = language.Translate("activity.column."+column, nil)
	}
	return headers
}
