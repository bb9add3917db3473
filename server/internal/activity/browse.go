package activity

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

const activityColumns = `
	activities.id, activities.school_id, schools.name AS school_name, activities.name, description, category,
	monthly_cents, change_deadline_days, allow_slot_change, allow_cancel, starts_on, ends_on,
	to_jsonb(year_groups) AS year_groups, enrolment_opens_at`

// List returns a page of the activities that parents can browse: those open to one of the parent's
// pupils, those of one school, or all.
func List(
	db *gorm.DB, parentID uuid.UUID, params api.ListActivitiesParams, language i18n.Language,
) (database.Page[api.ActivityListing], error) {
	today := getToday(db)
	query := selectActivities(db, "published_activities", activityColumns, params.SchoolID, params.Cursor).
		Where("ends_on >= ?", today)
	if params.PupilID != nil {
		pupil, err := database.ScanOne[struct {
			SchoolID  uuid.UUID
			YearGroup string
		}](db.Raw(`
			SELECT school_id, year_group FROM pupils JOIN pupil_parents ON pupil_id = id
			WHERE id = ? AND parent_id = ? AND NOT archived`, *params.PupilID, parentID))
		if err != nil {
			return database.Page[api.ActivityListing]{}, err
		}
		query = query.Where("school_id = ? AND (year_groups = '{}' OR ? = ANY(year_groups))", pupil.SchoolID, pupil.YearGroup)
	}

	getID := func(listing api.ActivityListing) uuid.UUID { return listing.ID }
	page, err := database.ScanPage(query, params.Limit, getID)
	if err != nil {
		return page, err
	}
	slots, err := listSlots(db, collectIDs(page.Items, getID), params.PupilID, today)
	for index := range page.Items {
		listing := &page.Items[index]
		rule := ChangeRule{
			StartsOn: listing.StartsOn, EndsOn: listing.EndsOn, ChangeDeadlineDays: listing.ChangeDeadlineDays,
			AllowSlotChange: listing.AllowSlotChange, AllowCancel: listing.AllowCancel,
		}
		listing.Slots = slots[listing.ID]
		listing.Terms = rule.describeTerms(listing.MonthlyCents, today)
		listing.EnrolDisabledReason = translateRefusal(checkEnrolmentOpen(listing.EnrolmentOpensAt, db.NowFunc()), language)
	}
	return page, err
}

// ListForAdmin returns a page of the activities of every school year.
func ListForAdmin(db *gorm.DB, params api.ListAdminActivitiesParams) (database.Page[api.AdminActivity], error) {
	query := selectAdminActivities(db, params.SchoolID, params.Cursor).
		Scopes(database.MatchSearch("activities.search_text", params.Search), database.PlanSearch(params.Search))
	if params.Status != nil {
		query = query.Where("lifecycle.status = ?", *params.Status)
	}
	getID := func(activity api.AdminActivity) uuid.UUID { return activity.ID }
	page, err := database.ScanPage(query, params.Limit, getID)
	if err != nil {
		return page, err
	}
	slots, err := listSlots(db, collectIDs(page.Items, getID), nil, getToday(db))
	for index, activity := range page.Items {
		page.Items[index].Slots = slots[activity.ID]
	}
	return page, err
}

// GetForAdmin returns an activity of any school year.
func GetForAdmin(db *gorm.DB, activityID uuid.UUID) (api.AdminActivity, error) {
	activity, err := database.ScanOne[api.AdminActivity](selectAdminActivities(db, nil, nil).Where("activities.id = ?", activityID))
	if err != nil {
		return activity, err
	}
	slots, err := listSlots(db, []uuid.UUID{activityID}, nil, getToday(db))
	activity.Slots = slots[activityID]
	return activity, err
}

func selectActivities(db *gorm.DB, relation, columns string, schoolID, cursor *uuid.UUID) *gorm.DB {
	query := db.Table(relation + " AS activities").Select(columns).
		Joins("JOIN schools ON schools.id = activities.school_id").Order("activities.name, activities.id")
	if schoolID != nil {
		query = query.Where("activities.school_id = ?", *schoolID)
	}
	if cursor != nil {
		query = query.Where("(activities.name, activities.id) > (SELECT name, id FROM activities WHERE id = ?)", *cursor)
	}
	return query
}

func selectAdminActivities(db *gorm.DB, schoolID, cursor *uuid.UUID) *gorm.DB {
	return selectActivities(db, "activities", activityColumns+", lifecycle.status", schoolID, cursor).Joins(`
		JOIN school_years ON school_years.start_year = activities.school_year
		CROSS JOIN LATERAL (SELECT CASE
			WHEN activities.archived THEN 'archived'
			WHEN school_years.status = 'draft' THEN 'draft'
			WHEN activities.ends_on < ? THEN 'ended'
			ELSE 'published'
		END AS status) lifecycle`, getToday(db))
}

// listSlots returns slots by activity id. With pupilID, each says how it stands for that pupil from fromDay.
func listSlots(
	db *gorm.DB, activityIDs []uuid.UUID, pupilID *uuid.UUID, fromDay calendar.Date,
) (map[uuid.UUID][]api.ActivitySlot, error) {
	columns := "slots.*, schedule.weekdays, schedule.start, schedule.end"
	if pupilID != nil {
		columns += `,
			(SELECT clashing_activity_name FROM get_slot_eligibility(@pupilID, slots.id, @fromDay)) AS clashing_activity_name,
			slots.id IN (SELECT slot_id FROM enrolments WHERE pupil_id = @pupilID AND status = 'active') AS is_held_by_pupil,
			(SELECT position FROM ranked_waiting_list_entries WHERE pupil_id = @pupilID AND slot_id = slots.id) AS waiting_position`
	}
	slots, err := database.ScanAll[api.ActivitySlot](db.Raw(`
		SELECT `+columns+` FROM slot_occupancy slots JOIN slot_schedules schedule USING (id)
		WHERE slots.activity_id = ANY(@activityIDs)
		ORDER BY schedule.weekdays -> 0, schedule.start, slots.id`,
		database.Args{"activityIDs": database.BindIDs(activityIDs), "pupilID": pupilID, "fromDay": fromDay}))
	slotsByActivity := map[uuid.UUID][]api.ActivitySlot{}
	for _, slot := range slots {
		slotsByActivity[slot.ActivityID] = append(slotsByActivity[slot.ActivityID], slot)
	}
	return slotsByActivity, err
}

func collectIDs[Item any](items []Item, getID func(Item) uuid.UUID) []uuid.UUID {
	ids := make([]uuid.UUID, len(items))
	for index, item := range items {
		ids[index] = getID(item)
	}
	return ids
}
