package people

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/auth"
	"cabas/internal/database"
)

// UpdateStaffUser replaces a staff user's details, role and school.
func UpdateStaffUser(db *gorm.DB, accountID uuid.UUID, input api.StaffUserInput) (api.AdminAccount, error) {
	err := changeAccount(db, accountID, func(tx *gorm.DB, account api.AdminAccount) error {
		if account.Role == api.RoleParent {
			return apperror.ErrNotFound
		}
		if err := updateRole(tx, account, input.Role, input.SchoolID); err != nil {
			return err
		}
		return updateIdentity(tx, account, input.FullName, input.Email)
	})
	if err != nil {
		return api.AdminAccount{}, err
	}
	return GetAccount(db, accountID)
}

// updateRole ends the account's sessions on a change, because the app reads role and school at sign-in.
func updateRole(tx *gorm.DB, account api.AdminAccount, role api.StaffRole, schoolID *uuid.UUID) error {
	if role == api.StaffRoleAdmin {
		schoolID = nil
	} else if schoolID == nil {
		return apperror.InvalidField("schoolId", "required")
	} else if err := requireOtherAdmin(tx, account); err != nil {
		return err
	}
	// school_id is NULL exactly for administrators, so it also differs when the role does.
	result := tx.Exec(`
		UPDATE accounts SET role = @role, school_id = @schoolID
		WHERE id = @id AND school_id IS DISTINCT FROM @schoolID`,
		database.Args{"id": account.ID, "role": role, "schoolID": schoolID})
	if result.Error != nil || result.RowsAffected == 0 {
		return database.MapForeignKeyError(result.Error, apperror.InvalidField("schoolId", "unknown"))
	}
	return auth.EndAllSessions(tx, account.ID)
}

// requireOtherAdmin refuses to remove an administrator unless another one can sign in.
func requireOtherAdmin(tx *gorm.DB, account api.AdminAccount) error {
	if account.Role != api.RoleAdmin {
		return nil
	}
	// Without the lock, two administrators who remove each other would each count the other.
	if err := tx.Exec(`SELECT pg_advisory_xact_lock(hashtext('remove_admin'))`).Error; err != nil {
		return err
	}
	hasOtherAdmin, err := database.ScanOne[bool](tx.Raw(
		`SELECT EXISTS (SELECT FROM accounts WHERE role = 'admin' AND account_status = 'active' AND id <> ?)`, account.ID))
	if err == nil && !hasOtherAdmin {
		return apperror.Conflict("last_administrator")
	}
	return err
}
