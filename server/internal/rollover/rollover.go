// Package rollover moves the group to its next school year in two steps, Prepare and Start. Each names
// the year, so repeating a step changes nothing.
package rollover

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/internal/activity"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/realtime"
	"cabas/internal/school"
)

var errNotPrepared = apperror.Conflict("rollover_not_prepared")

type schoolYears struct {
	CurrentYear int
	HasDraft    bool
}

// lockYears takes the bulk change lock, under which the school years cannot change, and reads them.
func lockYears(tx *gorm.DB) (schoolYears, error) {
	if err := school.LockBulkChanges(tx); err != nil {
		return schoolYears{}, err
	}
	return database.ScanOne[schoolYears](tx.Raw(`
		SELECT start_year AS current_year, EXISTS (SELECT FROM school_years WHERE status = 'draft') AS has_draft
		FROM current_school_year`))
}

// Prepare creates startYear as a draft, with a copy of the current year's book lists and activities.
func Prepare(db *gorm.DB, startYear int) error {
	return db.Transaction(func(tx *gorm.DB) error {
		years, err := lockYears(tx)
		switch {
		case err != nil:
			return err
		case startYear > years.CurrentYear+1:
			return apperror.Conflict("rollover_not_next_year")
		case startYear <= years.CurrentYear || years.HasDraft:
			return nil
		}
		err = tx.Exec(`
			WITH draft AS (INSERT INTO school_years (start_year, status) VALUES (@startYear, 'draft'))
			INSERT INTO book_list_entries (school_year, school_id, year_group, product_id, required)
			SELECT @startYear, entries.school_id, entries.year_group, entries.product_id, entries.required
			FROM book_list_entries entries JOIN products ON products.id = entries.product_id
			WHERE entries.school_year = @currentYear AND NOT products.archived`,
			database.Args{"startYear": startYear, "currentYear": years.CurrentYear}).Error
		if err != nil {
			return err
		}
		if _, err := activity.CopyToSchoolYear(tx, years.CurrentYear, startYear); err != nil {
			return err
		}
		return realtime.PublishToAdmins(tx, "/admin")
	})
}

// Start applies each pupil's outcome and makes the draft year startYear the current one.
func Start(db *gorm.DB, startYear int) error {
	return db.Transaction(func(tx *gorm.DB) error {
		years, err := lockYears(tx)
		switch {
		case err != nil || startYear <= years.CurrentYear:
			return err
		case startYear > years.CurrentYear+1 || !years.HasDraft:
			return errNotPrepared
		}
		if err := advancePupils(tx); err != nil {
			return err
		}
		// The unique index on status is checked row by row, so the current year ends first.
		err = tx.Exec(`
			DELETE FROM rollover_decisions;
			UPDATE school_years SET status = 'past' WHERE status = 'current';
			UPDATE school_years SET status = 'current' WHERE status = 'draft'`).Error
		if err != nil {
			return err
		}
		return school.PublishBulkChange(tx, "/pupils", "/products", "/activities")
	})
}

func advancePupils(tx *gorm.DB) error {
	if err := tx.Exec(`SELECT FROM pupils WHERE NOT archived ORDER BY id FOR NO KEY UPDATE`).Error; err != nil {
		return err
	}
	departedIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`SELECT id FROM rollover_pupils WHERE next_year_group IS NULL`))
	if err != nil {
		return err
	}
	// Leavers are archived first, since a pupil promoted into the final year group would then count as one.
	if err := tx.Exec(`UPDATE pupils SET archived = true WHERE id = ANY(?)`, pq.Array(departedIDs)).Error; err != nil {
		return err
	}
	err = tx.Exec(`
		UPDATE pupils SET year_group = planned.next_year_group
		FROM rollover_pupils planned WHERE planned.id = pupils.id AND planned.outcome = 'promote'`).Error
	if err != nil {
		return err
	}
	if err := activity.EndPupilEnrolments(tx, departedIDs); err != nil {
		return err
	}
	return family.PublishToParents(tx, departedIDs, "/pupils")
}
