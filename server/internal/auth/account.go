// Package auth holds accounts, passwords and sessions.
package auth

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// AccountColumns selects an api.Account from the accounts table.
const AccountColumns = "accounts.id, accounts.role, accounts.full_name, accounts.email, accounts.phone, accounts.school_id"

// NewAccount describes a parent or a staff user. SchoolID is set for the shop role only.
type NewAccount struct {
	Role     api.Role
	FullName string
	Email    string
	Phone    *string
	SchoolID *uuid.UUID
	Language i18n.Language
}

// NormalizeEmail returns the form in which emails are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// CreateAccount adds an account without a password.
func CreateAccount(tx *gorm.DB, input NewAccount) (api.Account, error) {
	if input.Role != api.RoleShop {
		input.SchoolID = nil
	} else if input.SchoolID == nil {
		return api.Account{}, apperror.InvalidField("schoolId", "required")
	}
	account, err := database.ScanOne[api.Account](tx.Raw(`
		INSERT INTO accounts (role, full_name, email, phone, school_id, language)
		VALUES (?, ?, ?, ?, ?, ?) RETURNING `+AccountColumns,
		input.Role, strings.TrimSpace(input.FullName), NormalizeEmail(input.Email),
		input.Phone, input.SchoolID, input.Language))
	return account, database.MapConstraintError(err, map[string]error{
		"accounts_email_key":      apperror.Conflict("email_taken").WithField("email", "taken"),
		"accounts_school_id_fkey": apperror.InvalidField("schoolId", "unknown"),
	})
}

// InviteAccount adds an account and queues its invitation.
func InviteAccount(db *gorm.DB, input NewAccount) (account api.Account, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if account, err = CreateAccount(tx, input); err != nil {
			return err
		}
		return SendInvitations(tx, account.ID)
	})
	return account, err
}
