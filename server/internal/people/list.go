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
	query := selectPupils(db).Where("archived = ? AND anonymised_at IS NULL", params.HasLeft).Order("full_name, id")
	if params.Search != nil && strings.TrimSpace(*params.Search) != "" {
		matchName := database.MatchSearch("search_text", params.Search)
		query = query.Where(matchName(db).Or("external_id = btrim(?)", params.Search))
	}
	if params.SchoolID != nil {
		query = query.Where("school_id = ?", params.SchoolID)
	}
	if params.YearGroup != nil {
		query = query.Where("year_group = ?", params.YearGroup)
	}
	if params.HasNoParent {
		query = query.Where("NOT EXISTS (SELECT FROM pupil_parents WHERE pupil_id = pupils.id)")
	}
	if params.Cursor != nil {
		query = query.Where("(full_name, id) > (SELECT full_name, id FROM pupils WHERE id = ?)", params.Cursor)
	}
	return database.ScanPage(query, params.Limit, func(pupil api.AdminPupil) uuid.UUID { return pupil.ID })
}

// GetAccount returns a staff user, or a parent with the linked pupils.
func GetAccount(db *gorm.DB, accountID uuid.UUID) (api.AdminAccount, error) {
	return database.ScanOne[api.AdminAccount](selectAccounts(db).Where("id = ?", accountID))
}

// ListParents returns a page of parents by name. Anonymised ones appear only under their own status.
func ListParents(db *gorm.DB, params api.ListParentsParams) (database.Page[api.AdminAccount], error) {
	query := selectAccounts(db).Where("role = 'parent'")
	if params.Status == nil {
		query = query.Where("anonymised_at IS NULL")
	} else {
		query = query.Where("account_status = ?", params.Status)
	}
	return scanAccountPage(query, params.Search, params.Cursor, params.Limit)
}

// ListStaffUsers returns a page of shop staff and administrators by name.
func ListStaffUsers(db *gorm.DB, params api.ListStaffUsersParams) (database.Page[api.AdminAccount], error) {
	query := selectAccounts(db).Where("role IN ('shop', 'admin')")
	return scanAccountPage(query, params.Search, params.Cursor, params.Limit)
}

func scanAccountPage(query *gorm.DB, search *string, cursor *uuid.UUID, limit *int) (database.Page[api.AdminAccount], error) {
	query = query.Scopes(database.MatchSearch("search_text", search)).Order("full_name, id")
	if cursor != nil {
		query = query.Where("(full_name, id) > (SELECT full_name, id FROM accounts WHERE id = ?)", cursor)
	}
	return database.ScanPage(query, limit, func(account api.AdminAccount) uuid.UUID { return account.ID })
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
