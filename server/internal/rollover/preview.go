package rollover

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// GetPreview returns the state of the rollover and what Start would do.
func GetPreview(db *gorm.DB) (api.Rollover, error) {
	preview, err := database.ScanOne[api.Rollover](db.Raw(`
		WITH years AS (
			SELECT min(start_year) AS current_year, max(start_year) AS latest_year FROM school_years WHERE status <> 'past'
		), book_lists AS (
			SELECT DISTINCT entries.school_id, entries.year_group
			FROM book_list_entries entries JOIN products ON products.id = entries.product_id
			WHERE entries.school_year = (SELECT latest_year FROM years) AND NOT products.archived
		), counts AS (
			SELECT count(*) FILTER (WHERE outcome = 'promote') AS promoted_count,
				count(*) FILTER (WHERE outcome = 'repeat') AS repeater_count,
				count(*) FILTER (WHERE outcome = 'leave') AS leaver_count,
				count(*) FILTER (WHERE outcome = 'finish') AS finisher_count,
				count(next_year_group) FILTER (WHERE book_lists.school_id IS NULL) AS without_book_list_count
			FROM rollover_pupils pupils
			LEFT JOIN book_lists ON book_lists.school_id = pupils.school_id AND book_lists.year_group = pupils.next_year_group
		)
		SELECT current_year, current_year + 1 AS next_year, latest_year > current_year AS is_prepared, counts.*,
			(SELECT count(*) FROM book_lists) AS book_list_count,
			(SELECT count(*) FROM activities WHERE school_year = latest_year AND NOT archived) AS activity_count
		FROM years, counts`))
	if err != nil {
		return preview, err
	}
	preview.Schools, err = database.ScanAll[api.RolloverSchool](db.Raw(`
		SELECT schools.id, schools.name, coalesce(finishers.pupil_count, 0) AS finisher_count,
			coalesce(finals.year_group, (SELECT name FROM year_groups ORDER BY position DESC LIMIT 1), '') AS final_year_group
		FROM schools
		LEFT JOIN school_final_year_groups finals ON finals.school_id = schools.id
		LEFT JOIN (
			SELECT school_id, count(*) AS pupil_count FROM rollover_pupils WHERE outcome = 'finish' GROUP BY school_id
		) finishers ON finishers.school_id = schools.id
		ORDER BY schools.name`))
	return preview, err
}

// ListPupils returns a page of the current pupils by name, each with their outcome.
func ListPupils(db *gorm.DB, params api.ListRolloverPupilsParams) (database.Page[api.RolloverPupil], error) {
	query := db.Table("rollover_pupils planned").
		Select(`planned.id, planned.full_name, planned.year_group, planned.outcome, planned.default_next_year_group,
			coalesce(planned.decision, 'none') AS decision, schools.name AS school_name`).
		Joins("JOIN schools ON schools.id = planned.school_id").
		Scopes(database.MatchSearch("planned.search_text", params.Search), database.PlanSearch(params.Search)).
		Order("planned.full_name, planned.id")
	if params.Outcome != nil {
		query = query.Where("planned.outcome = ?", *params.Outcome)
		// Only a decision gives these outcomes. Saying so lets the query start from the few decisions.
		if *params.Outcome == api.RolloverOutcomeRepeat || *params.Outcome == api.RolloverOutcomeLeave {
			query = query.Where("planned.decision = ?", *params.Outcome)
		}
	}
	if params.Cursor != nil {
		query = query.Where("(planned.full_name, planned.id) > (SELECT full_name, id FROM pupils WHERE id = ?)", *params.Cursor)
	}
	return database.ScanPage(query, params.Limit, func(pupil api.RolloverPupil) uuid.UUID { return pupil.ID })
}
