package auth

import (
	"cmp"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/jobs"
)

type mailPasswordChangedArgs struct {
	AccountID uuid.UUID `json:"accountId"`
}

func (mailPasswordChangedArgs) Kind() string { return "mail_password_changed" }

// ChangePassword replaces the caller's password, revokes the account's other sessions and its links, and
// mails a notice. A wrong current password counts as a failed sign-in.
func ChangePassword(db *gorm.DB, caller Caller, clientAddress string, input api.PasswordChange) error {
	profile, err := GetProfile(db, caller.AccountID)
	if err != nil {
		return err
	}
	_, err = verifyAttempt(db, Attempt{Email: profile.Email, ClientAddress: clientAddress}, input.CurrentPassword)
	if errors.Is(err, errWrongPassword) || errors.Is(err, errPasswordNotSet) {
		return apperror.InvalidField("currentPassword", "wrong_password")
	}
	if err != nil {
		return err
	}
	passwordHash, err := HashPassword(input.Password)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		return cmp.Or(
			tx.Exec(`DELETE FROM password_links WHERE account_id = ?`, caller.AccountID).Error,
			StorePasswordHash(tx, caller.AccountID, passwordHash),
			changeAccount(tx, caller.AccountID, `DELETE FROM sessions WHERE account_id = ? AND id <> ?`,
				caller.AccountID, caller.SessionID),
			jobs.Enqueue(tx, mailPasswordChangedArgs{AccountID: caller.AccountID}),
		)
	})
}
