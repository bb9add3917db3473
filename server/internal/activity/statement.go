package activity

import (
	"bytes"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

// billedEnrolmentsQuery selects the enrolments in the query's "activities" row that cover at least one day of a
// month, counting scheduled changes. A pupil who left and rejoined an activity in the month is billed once,
// on the first enrolment.
const billedEnrolmentsQuery = `
	SELECT DISTINCT ON (enrolments.pupil_id) enrolments.pupil_id, enrolments.monthly_cents,
		coalesce(
			(
				SELECT slot_id FROM enrolment_past_slots
				WHERE enrolment_id = enrolments.id AND replaced_on > covered.last_day ORDER BY id LIMIT 1
			),
			CASE WHEN enrolments.scheduled_on <= covered.last_day THEN enrolments.scheduled_slot_id END,
			enrolments.slot_id
		) AS slot_id
	FROM enrolments
	CROSS JOIN LATERAL (
		SELECT greatest(@firstDay, activities.starts_on, enrolments.joined_on) AS first_day,
			least(@lastDay, activities.ends_on, enrolments.left_on - 1,
				CASE WHEN enrolments.scheduled_slot_id IS NULL THEN enrolments.scheduled_on - 1 END) AS last_day
	) covered
	WHERE enrolments.activity_id = activities.id AND covered.first_day <= covered.last_day
	ORDER BY enrolments.pupil_id, enrolments.created_at`

// GetStatementTotals returns what each activity bills in month, written 2027-10, at one school or all.
func GetStatementTotals(db *gorm.DB, month string, schoolID *uuid.UUID) ([]api.ActivityStatementTotal, error) {
	return scanStatement[api.ActivityStatementTotal](db, month, schoolID, `
		SELECT activities.id AS activity_id, activity_name, category, school_name, totals.*
		FROM running_activities activities, LATERAL (
			SELECT count(*) AS pupil_count, sum(monthly_cents) AS total_cents FROM (`+billedEnrolmentsQuery+`) billed
		) totals
		WHERE pupil_count > 0
		ORDER BY school_name, activity_name, activities.id`)
}

type statementRow struct {
	SchoolName, PupilName, ExternalID, YearGroup string
	ActivityName, ParentNames, ParentEmails      string
	Slot                                         api.SlotSchedule `gorm:"serializer:json"`
	MonthlyCents                                 int
}

// ExportStatement returns the month's statement as a workbook, with one row for each pupil and activity.
func ExportStatement(db *gorm.DB, month string, schoolID *uuid.UUID, language i18n.Language) (*bytes.Buffer, error) {
	lines, err := scanStatement[statementRow](db, month, schoolID, `
		SELECT billed.*, parents.*, activity_name, school_name, to_jsonb(schedule) AS slot,
			pupils.full_name AS pupil_name, pupils.year_group, coalesce(pupils.external_id, '') AS external_id
		FROM running_activities activities
		CROSS JOIN LATERAL (`+billedEnrolmentsQuery+`) billed
		JOIN slot_schedules schedule ON schedule.id = billed.slot_id
		JOIN pupils ON pupils.id = billed.pupil_id `+parentContactsJoin+`
		ORDER BY school_name, pupils.full_name, pupils.id, activity_name`)
	if err != nil {
		return nil, err
	}
	headers := translateHeaders(language,
		"month", "school", "pupil", "pupil_id", "year_group", "activity", "slot", "amount", "parents", "emails")
	return spreadsheet.WriteXLSX(headers, lines, func(line statementRow) []any {
		return []any{
			month, line.SchoolName, line.PupilName, line.ExternalID, line.YearGroup, line.ActivityName,
			formatSchedule(line.Slot, language), spreadsheet.Cents(line.MonthlyCents), line.ParentNames, line.ParentEmails,
		}
	})
}

// scanStatement runs query, which reads the month's activities as "running_activities".
func scanStatement[Row any](db *gorm.DB, month string, schoolID *uuid.UUID, query string) ([]Row, error) {
	firstDay, err := calendar.ParseDate(month + "-01")
	if err != nil {
		return nil, err
	}
	return database.ScanAll[Row](db.Raw(`
		WITH running_activities AS (
			SELECT activities.*, activities.name AS activity_name, schools.name AS school_name
			FROM activities JOIN schools ON schools.id = activities.school_id
			WHERE starts_on <= @lastDay AND ends_on >= @firstDay AND school_id = coalesce(@schoolID, school_id)
		) `+query, database.Args{
		"firstDay": firstDay, "lastDay": firstDay.StartOfNextMonth().AddDays(-1), "schoolID": schoolID,
	}))
}
