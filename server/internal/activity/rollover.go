package activity

import (
	"gorm.io/gorm"

	"cabas/internal/database"
)

// CopyToSchoolYear copies a school year's activities and slots, without enrolments, into another year and
// moves their dates along. Archived activities, and those copied before, are skipped.
func CopyToSchoolYear(tx *gorm.DB, fromStartYear, toStartYear int) (copiedCount int, err error) {
	copiedCount, err = database.ScanOne[int](tx.Raw(`
		WITH copies AS (
			INSERT INTO activities (
				copied_from_id, school_year, school_id, name, description, category, monthly_cents, year_groups,
				change_deadline_days, allow_slot_change, allow_cancel, starts_on, ends_on, enrolment_opens_at)
			SELECT id, @toStartYear, school_id, name, description, category, monthly_cents, year_groups,
				change_deadline_days, allow_slot_change, allow_cancel, starts_on + shift, ends_on + shift,
				(enrolment_opens_at AT TIME ZONE @timeZone + shift) AT TIME ZONE @timeZone
			FROM activities, make_interval(years => @yearCount) shift
			WHERE school_year = @fromStartYear AND NOT archived
			ON CONFLICT (copied_from_id) DO NOTHING
			RETURNING id, copied_from_id
		), copied_slots AS (
			INSERT INTO activity_slots (activity_id, weekdays, start_time, end_time, capacity)
			SELECT copies.id, weekdays, start_time, end_time, capacity
			FROM copies JOIN activity_slots ON activity_slots.activity_id = copies.copied_from_id
			WHERE NOT removed
		)
		SELECT count(*) FROM copies`, database.Args{
		"fromStartYear": fromStartYear, "toStartYear": toStartYear, "yearCount": toStartYear - fromStartYear,
		"timeZone": tx.NowFunc().Location().String(),
	}))
	if err != nil {
		return 0, err
	}
	return copiedCount, publishCapacity(tx)
}
