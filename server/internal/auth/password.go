package auth

import (
	"errors"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/linktoken"
)

const (
	minPasswordLength = 10
	maxPasswordBytes  = 72
)

// ErrPasswordLinkInvalid refuses an unknown, used or expired invitation or reset link.
var ErrPasswordLinkInvalid = apperror.Invalid("password_link_invalid")

// HashPassword checks a new password's length and hashes it.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.Invalid("password_too_short").WithField("password", "password_too_short").
			WithParams(i18n.Params{"MinLength": minPasswordLength})
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid("password_too_long").WithField("password", "too_long")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

// FindPasswordLinkAccount returns the account of a valid link, without consuming the link.
func FindPasswordLinkAccount(db *gorm.DB, token string) (api.Account, error) {
	account, err := database.ScanOne[api.Account](db.Raw(`
		SELECT `+AccountColumns+` FROM password_links JOIN accounts ON accounts.id = password_links.account_id
		WHERE token_hash = ? AND expires_at > ? AND accounts.deactivated_at IS NULL`,
		linktoken.Hash(token), db.NowFunc()))
	if errors.Is(err, apperror.ErrNotFound) {
		return account, ErrPasswordLinkInvalid
	}
	return account, err
}

// SetPassword consumes a link, stores the password and ends the account's sessions.
func SetPassword(db *gorm.DB, token, password string) (api.Account, error) {
	account, err := FindPasswordLinkAccount(db, token)
	if err != nil {
		return account, err
	}
	passwordHash, err := HashPassword(password)
	if err != nil {
		return account, err
	}
	return account, db.Transaction(func(tx *gorm.DB) error {
		// Of two simultaneous requests, only the first finds the account's links still there.
		result := tx.Exec(`DELETE FROM password_links WHERE account_id = ?`, account.ID)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return ErrPasswordLinkInvalid
		}
		if err := StorePasswordHash(tx, account.ID, passwordHash); err != nil {
			return err
		}
		return EndAllSessions(tx, account.ID)
	})
}

// StorePasswordHash replaces an account's password with the result of HashPassword.
func StorePasswordHash(tx *gorm.DB, accountID uuid.UUID, passwordHash string) error {
	return tx.Exec(`UPDATE accounts SET password_hash = ? WHERE id = ?`, passwordHash, accountID).Error
}
