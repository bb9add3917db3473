// Package people holds the administrator's workflows on pupils, parents and staff users.
package people

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/auth"
	"cabas/internal/database"
)

// GetPupil returns a pupil with the linked parents.
func GetPupil(db *gorm.DB, pupilID uuid.UUID) (api.AdminPupil, error) {
	return database.ScanOne[api.AdminPupil](selectPupils(db).Where("id = ?", pupilID))
}

// ListPupils returns a page of either the current pupils or those who have left, by name.
func ListPupils(db *gorm.DB, params api.ListAdminPupilsParams) (database.Page[api.AdminPupil], error) {
	matches := db.Table("pupils")
	if database.IsSearching(params.Search) {
		matchName := database.MatchSearch("search_text", params.Search)
		matches = matches.Where(matchName(db).Or("external_id = btrim(?)", params.Search))
	}
	query := selectIDsByName(db, "pupils", matches, params.Search, params.Cursor).
		Where("archived = ? AND anonymised_at IS NULL", params.HasLeft)
	if params.SchoolID != nil {
		query = query.Where("school_id = ?", params.SchoolID)
	}
	if params.YearGroup != nil {
		query = query.Where("year_group = ?", params.YearGroup)
	}
	if params.HasNoParent {
		query = query.Where("NOT EXISTS (SELECT FROM pupil_parents WHERE pupil_id = pupils.id)")
	}
	return database.ScanPageByID[api.AdminPupil](query, params.Limit, selectPupils(db), "id")
}

// GetAccount returns a staff user, or a parent with the linked pupils.
func GetAccount(db *gorm.DB, accountID uuid.UUID) (api.AdminAccount, error) {
	return database.ScanOne[api.AdminAccount](selectAccounts(db).Where("id = ?", accountID))
}

// ListParents returns a page of parents by name. Anonymised ones appear only under their own status.
func ListParents(db *gorm.DB, params api.ListParentsParams) (database.Page[api.AdminAccount], error) {
	query := selectAccountIDs(db, params.Search, params.Cursor).Where("role = 'parent'")
	if params.Status == nil {
		query = query.Where("account_status <> 'anonymised'")
	} else {
		query = query.Where("account_status = ?", params.Status)
	}
	return database.ScanPageByID[api.AdminAccount](query, params.Limit, selectAccounts(db), "id")
}

// ListStaffUsers returns a page of shop staff and administrators by name.
func ListStaffUsers(db *gorm.DB, params api.ListStaffUsersParams) (database.Page[api.AdminAccount], error) {
	query := selectAccountIDs(db, params.Search, params.Cursor).Where("role IN ('shop', 'admin')")
	return database.ScanPageByID[api.AdminAccount](query, params.Limit, selectAccounts(db), "id")
}

func selectAccountIDs(db *gorm.DB, search *string, cursor *uuid.UUID) *gorm.DB {
	return selectIDsByName(db, "accounts", db.Table("accounts").Scopes(database.MatchSearch("search_text", search)), search, cursor)
}

// selectIDsByName orders matches, the rows of table that search finds, and selects the ids after cursor.
func selectIDsByName(db *gorm.DB, table string, matches *gorm.DB, search *string, cursor *uuid.UUID) *gorm.DB {
	query := matches
	if search != nil && len(strings.Fields(*search)) > 1 {
		// A full name has few matches, and they are adjacent. The OFFSET rules out a scan from A up to them.
		query = db.Table("(? OFFSET 0) AS "+table, matches)
	}
	if cursor != nil {
		query = query.Where("(full_name, id) > (SELECT full_name, id FROM "+table+" WHERE id = ?)", cursor)
	}
	return query.Select("id").Order("full_name, id").Scopes(database.PlanSearch(search))
}

func selectPupils(db *gorm.DB) *gorm.DB {
	return db.Table("pupils").Select(`
		id, full_name, school_id, year_group, external_id,
		archived AS has_left, anonymised_at IS NOT NULL AS is_anonymised,
		(SELECT name FROM schools WHERE id = pupils.school_id) AS school_name,
		to_json(ARRAY(
			SELECT json_build_object(
				'id', accounts.id, 'fullName', accounts.full_name, 'email', accounts.email, 'status', accounts.account_status)
			FROM pupil_parents JOIN accounts ON accounts.id = pupil_parents.parent_id
			WHERE pupil_parents.pupil_id = pupils.id ORDER BY accounts.full_name
		)) AS parents`)
}

func selectAccounts(db *gorm.DB) *gorm.DB {
	return db.Table("accounts").Select(auth.AccountColumns + `, account_status AS status, invited_at,
		(SELECT name FROM schools WHERE id = accounts.school_id) AS school_name,
		to_json(ARRAY(
			SELECT json_build_object(
				'id', pupils.id, 'fullName', pupils.full_name, 'schoolName', schools.name,
				'yearGroup', pupils.year_group, 'hasLeft', pupils.archived)
			FROM pupil_parents
			JOIN pupils ON pupils.id = pupil_parents.pupil_id
			JOIN schools ON schools.id = pupils.school_id
			WHERE pupil_parents.parent_id = accounts.id ORDER BY pupils.full_name
		)) AS pupils`)
}
