package activity

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/school"
)

// Dates outside these years are typing errors.
const (
	minYear = 2000
	maxYear = 2200
)

// Create adds an activity. It belongs to the draft school year if one exists and the activity starts in
// or after that year's August; otherwise to the current one.
func Create(db *gorm.DB, input api.ActivityInput) (api.AdminActivity, error) {
	activityID := uuid.New()
	err := db.Transaction(func(tx *gorm.DB) error {
		columns, err := buildColumns(tx, input)
		if err != nil {
			return err
		}
		columns["id"], columns["school_id"] = activityID, input.SchoolID
		columns["school_year"] = gorm.Expr(`(
			SELECT max(start_year) FROM school_years
			WHERE status = 'current' OR (status = 'draft' AND make_date(start_year, 8, 1) <= ?))`, input.StartsOn)
		if err := tx.Table("activities").Create(columns).Error; err != nil {
			return err
		}
		if err := saveSlots(tx, activityID, nil, input.Slots); err != nil {
			return err
		}
		return publishCapacity(tx, input.SchoolID)
	})
	if err != nil {
		return api.AdminActivity{}, database.MapConstraintError(err, map[string]error{
			"activities_school_id_fkey": apperror.InvalidField("schoolId", "unknown"),
		})
	}
	return GetForAdmin(db, activityID)
}

// Update replaces an activity's details and slots. Existing enrolments keep their price.
func Update(db *gorm.DB, activityID uuid.UUID, input api.ActivityInput) (api.AdminActivity, error) {
	err := db.Transaction(func(tx *gorm.DB) error {
		columns, err := buildColumns(tx, input)
		if err != nil {
			return err
		}
		pupilIDs, lock, err := lockEnrolledPupilsAndSlots(tx, activityID)
		if err != nil {
			return err
		}
		current, err := GetForAdmin(tx, activityID)
		if err != nil {
			return err
		}
		if input.SchoolID != current.SchoolID {
			return apperror.InvalidField("schoolId", "activity_school_fixed")
		}
		if err := tx.Table("activities").Where("id = ?", activityID).Updates(columns).Error; err != nil {
			return err
		}
		if err := saveSlots(tx, activityID, current.Slots, input.Slots); err != nil {
			return err
		}
		if err := checkEnrolledPupilClashes(tx, activityID); err != nil {
			return err
		}
		if err := publishEnrolments(tx, pupilIDs); err != nil {
			return err
		}
		return lock.releaseVacancies(tx)
	})
	if err != nil {
		return api.AdminActivity{}, err
	}
	return GetForAdmin(db, activityID)
}

// buildColumns validates input and returns the columns that an administrator may edit.
func buildColumns(tx *gorm.DB, input api.ActivityInput) (map[string]any, error) {
	switch {
	case input.StartsOn.Year() < minYear:
		return nil, apperror.InvalidField("startsOn", "invalid")
	case input.EndsOn.Year() > maxYear:
		return nil, apperror.InvalidField("endsOn", "invalid")
	case input.EndsOn.Before(input.StartsOn):
		return nil, apperror.InvalidField("endsOn", "before_start")
	case input.EnrolmentOpensAt != nil && (input.EnrolmentOpensAt.Year() < minYear || input.EnrolmentOpensAt.Year() > maxYear):
		return nil, apperror.InvalidField("enrolmentOpensAt", "invalid")
	}
	if err := school.LockYearGroups(tx, input.YearGroups); err != nil {
		return nil, err
	}
	category := api.ActivityCategoryOther
	if input.Category != nil {
		category = *input.Category
	}
	return map[string]any{
		"name":                 strings.TrimSpace(input.Name),
		"description":          strings.TrimSpace(input.Description),
		"category":             category,
		"monthly_cents":        input.MonthlyCents,
		"change_deadline_days": input.ChangeDeadlineDays,
		"allow_slot_change":    input.AllowSlotChange,
		"allow_cancel":         input.AllowCancel,
		"starts_on":            input.StartsOn,
		"ends_on":              input.EndsOn,
		"year_groups":          append(pq.StringArray{}, input.YearGroups...),
		"enrolment_opens_at":   input.EnrolmentOpensAt,
	}, nil
}

// checkEnrolledPupilClashes refuses new times or dates that would give an enrolled pupil overlapping slots.
func checkEnrolledPupilClashes(tx *gorm.DB, activityID uuid.UUID) error {
	clashes, err := database.ScanAll[subject](tx.Raw(`
		SELECT pupils.full_name AS pupil_name, eligibility.clashing_activity_name AS activity_name
		FROM slot_holdings held JOIN pupils ON pupils.id = held.pupil_id,
		get_slot_eligibility(held.pupil_id, held.slot_id, greatest(held.first_day, ?), held.last_day) eligibility
		WHERE held.activity_id = ? AND eligibility.clashing_activity_name IS NOT NULL
		ORDER BY pupils.full_name LIMIT 1`, getToday(tx), activityID))
	if err != nil || len(clashes) == 0 {
		return err
	}
	return apperror.Conflict("schedule_clash").
		WithParams(i18n.Params{"PupilName": clashes[0].PupilName, "ActivityName": clashes[0].ActivityName})
}
