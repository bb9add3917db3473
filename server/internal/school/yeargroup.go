package school

import (
	"slices"
	"strings"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

// yearGroupArrayTables store names in a year_groups array, which no foreign key covers.
var yearGroupArrayTables = []string{"activities", "products"}

var (
	errYearGroupTaken = apperror.Conflict("year_group_taken").WithField("name", "taken")
	errYearGroupInUse = apperror.Conflict("year_group_in_use")
)

// ListYearGroups returns the year groups, youngest first.
func ListYearGroups(db *gorm.DB) ([]api.YearGroup, error) {
	return database.ScanAll[api.YearGroup](db.Raw(`SELECT name FROM year_groups ORDER BY position`))
}

// LockYearGroups refuses unknown names, and keeps the others from being renamed or deleted until tx
// ends. Call it before storing names in a year_groups array.
func LockYearGroups(tx *gorm.DB, names []string) error {
	knownNames, err := database.ScanAll[string](tx.Raw(
		`SELECT name FROM year_groups WHERE name = ANY(?) FOR KEY SHARE`, pq.Array(names)))
	if err == nil && len(knownNames) != len(names) {
		return apperror.InvalidField("yearGroups", "unknown")
	}
	return err
}

// CreateYearGroup adds a year group after the last one.
func CreateYearGroup(db *gorm.DB, name string) (api.YearGroup, error) {
	created := api.YearGroup{Name: strings.TrimSpace(name)}
	return created, changeYearGroups(db, func(tx *gorm.DB) error {
		return tx.Exec(`
			INSERT INTO year_groups (name, position) SELECT ?, coalesce(max(position), 0) + 1 FROM year_groups`,
			created.Name).Error
	})
}

// RenameYearGroup changes a name in every record that stores it.
func RenameYearGroup(db *gorm.DB, name, newName string) error {
	args := database.Args{"name": name, "newName": strings.TrimSpace(newName)}
	return changeYearGroups(db, func(tx *gorm.DB) error {
		// The rename cascades to the pupils, whose locks come before the year group's and in id order.
		err := tx.Exec(`SELECT FROM pupils WHERE year_group = @name ORDER BY id FOR NO KEY UPDATE`, args).Error
		if err != nil {
			return err
		}
		err = database.RequireRows(tx.Exec(`UPDATE year_groups SET name = @newName WHERE name = @name`, args))
		if err != nil {
			return err
		}
		for _, table := range yearGroupArrayTables {
			err := tx.Exec(`UPDATE `+table+` SET year_groups = array_replace(year_groups, @name, @newName)
				WHERE @name = ANY(year_groups)`, args).Error
			if err != nil {
				return err
			}
		}
		return PublishBulkChange(tx, "/pupils", "/activities")
	})
}

// ReorderYearGroups stores the order in which the rollover promotes pupils.
func ReorderYearGroups(db *gorm.DB, names []string) error {
	return changeYearGroups(db, func(tx *gorm.DB) error {
		storedNames, err := database.ScanAll[string](tx.Raw(`SELECT name FROM year_groups`))
		if err != nil {
			return err
		}
		slices.Sort(storedNames)
		if !slices.Equal(storedNames, slices.Sorted(slices.Values(names))) {
			return apperror.Conflict("year_groups_changed")
		}
		return tx.Exec(`UPDATE year_groups SET position = array_position(CAST(? AS text[]), name)`, pq.Array(names)).Error
	})
}

// DeleteYearGroup removes a year group that no other record refers to.
func DeleteYearGroup(db *gorm.DB, name string) error {
	return changeYearGroups(db, func(tx *gorm.DB) error {
		// Deleting first waits for the holders of LockYearGroups, so the checks below see their rows.
		if err := database.RequireRows(tx.Exec(`DELETE FROM year_groups WHERE name = ?`, name)); err != nil {
			return database.MapForeignKeyError(err, errYearGroupInUse)
		}
		for _, table := range yearGroupArrayTables {
			isInUse, err := database.ScanOne[bool](tx.Raw(
				`SELECT EXISTS (SELECT FROM `+table+` WHERE ? = ANY(year_groups))`, name))
			if err != nil {
				return err
			}
			if isInUse {
				return errYearGroupInUse
			}
		}
		return nil
	})
}

// changeYearGroups runs one change at a time, because each depends on the whole ordered list, as
// do imports and the rollover.
func changeYearGroups(db *gorm.DB, change func(tx *gorm.DB) error) error {
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := LockBulkChanges(tx); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		return realtime.PublishToAdmins(tx, "/admin/year-groups", "/admin/book-lists", "/admin/rollover")
	})
	return database.MapConstraintError(err, map[string]error{
		"year_groups_pkey": errYearGroupTaken, "year_groups_name_key": errYearGroupTaken,
	})
}
