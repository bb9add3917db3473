package people

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/auth"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/realtime"
)

// CreateAccount adds and invites an account. With pupilID, it also links the new parent to that pupil.
func CreateAccount(db *gorm.DB, input auth.NewAccount, pupilID *uuid.UUID) (account api.Account, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if account, err = auth.InviteAccount(tx, input); err != nil {
			return err
		}
		if pupilID != nil {
			return family.LinkParent(tx, *pupilID, account.ID)
		}
		return family.PublishPeopleChange(tx)
	})
	return account, err
}

// UpdateParent replaces a parent's details.
func UpdateParent(db *gorm.DB, parentID uuid.UUID, input api.ParentInput) (api.AdminAccount, error) {
	err := changeAccount(db, parentID, func(tx *gorm.DB, account api.AdminAccount) error {
		if account.Role != api.RoleParent {
			return apperror.ErrNotFound
		}
		if err := tx.Exec(`UPDATE accounts SET phone = ? WHERE id = ?`, input.Phone, parentID).Error; err != nil {
			return err
		}
		return updateIdentity(tx, account, input.FullName, input.Email)
	})
	if err != nil {
		return api.AdminAccount{}, err
	}
	return GetAccount(db, parentID)
}

// DeactivateAccount signs an account out everywhere and keeps it from signing in.
func DeactivateAccount(db *gorm.DB, accountID uuid.UUID) error {
	return changeAccount(db, accountID, func(tx *gorm.DB, account api.AdminAccount) error {
		if err := requireOtherAdmin(tx, account); err != nil {
			return err
		}
		err := tx.Exec(`UPDATE accounts SET deactivated_at = coalesce(deactivated_at, ?) WHERE id = ?`,
			tx.NowFunc(), accountID).Error
		if err != nil {
			return err
		}
		return revokeAccess(tx, accountID)
	})
}

// ReactivateAccount lets an account sign in again with its password.
func ReactivateAccount(db *gorm.DB, accountID uuid.UUID) error {
	return changeAccount(db, accountID, func(tx *gorm.DB, _ api.AdminAccount) error {
		return tx.Exec(`UPDATE accounts SET deactivated_at = NULL WHERE id = ?`, accountID).Error
	})
}

// updateIdentity stores a name and an email. The previous address may be someone else's, so a new one
// revokes what was sent to it, and an open invitation is sent again.
func updateIdentity(tx *gorm.DB, account api.AdminAccount, fullName, email string) error {
	email = auth.NormalizeEmail(email)
	err := tx.Exec(`UPDATE accounts SET full_name = ?, email = ? WHERE id = ?`,
		strings.TrimSpace(fullName), email, account.ID).Error
	if err != nil || email == account.Email {
		return database.MapConstraintError(err, map[string]error{
			"accounts_email_key": apperror.Conflict("email_taken").WithField("email", "taken"),
		})
	}
	if err := revokeAccess(tx, account.ID); err != nil || account.Status != api.AccountStatusInvited {
		return err
	}
	return auth.SendInvitations(tx, account.ID)
}

// revokeAccess ends an account's sessions and password links.
func revokeAccess(tx *gorm.DB, accountID uuid.UUID) error {
	if err := tx.Exec(`DELETE FROM password_links WHERE account_id = ?`, accountID).Error; err != nil {
		return err
	}
	return auth.EndAllSessions(tx, accountID)
}

// changeAccount runs change under the account's lock, unless the account is anonymised.
func changeAccount(db *gorm.DB, accountID uuid.UUID, change func(tx *gorm.DB, account api.AdminAccount) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		account, err := database.ScanOne[api.AdminAccount](tx.Raw(
			`SELECT `+auth.AccountColumns+`, account_status AS status FROM accounts WHERE id = ? FOR NO KEY UPDATE`, accountID))
		if err != nil {
			return err
		}
		if account.Status == api.AccountStatusAnonymised {
			return family.ErrAnonymised
		}
		if err := change(tx, account); err != nil {
			return err
		}
		if err := realtime.Publish(tx, realtime.ToAccounts(accountID), "/me"); err != nil {
			return err
		}
		return family.PublishPeopleChange(tx)
	})
}
