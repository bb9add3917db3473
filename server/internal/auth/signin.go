package auth

import (
	"errors"
	"net/http"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

var (
	errUnknownAccount = apperror.New(http.StatusNotFound, "unknown_account")
	errWrongPassword  = apperror.New(http.StatusUnauthorized, "wrong_password")
	errPasswordNotSet = apperror.New(http.StatusUnauthorized, "password_not_set")
)

// Attempt identifies who tries to sign in or to reset a password.
type Attempt struct {
	Email         string
	ClientAddress string
	Language      i18n.Language
}

type accountWithPassword struct {
	api.Account
	PasswordHash string
}

// SignIn checks a password and starts a session.
func SignIn(db *gorm.DB, key SigningKey, attempt Attempt, password string) (api.Session, error) {
	account, err := verifyAttempt(db, attempt, password)
	if err != nil {
		return api.Session{}, err
	}
	return StartSessionInLanguage(db, key, account, attempt.Language)
}

// StartSessionInLanguage is StartSession for a device whose language the account's mail then follows.
func StartSessionInLanguage(db *gorm.DB, key SigningKey, account api.Account, language i18n.Language) (api.Session, error) {
	if err := db.Exec(`UPDATE accounts SET language = ? WHERE id = ?`, language, account.ID).Error; err != nil {
		return api.Session{}, err
	}
	return StartSession(db, key, account)
}

// verifyAttempt is verifyPassword under the rate limit.
func verifyAttempt(db *gorm.DB, attempt Attempt, password string) (api.Account, error) {
	if err := failedSignInLimit.countAttempt(db, attempt); err != nil {
		return api.Account{}, err
	}
	account, err := verifyPassword(db, attempt.Email, password)
	if err != nil {
		return api.Account{}, err
	}
	return account, failedSignInLimit.discountAttempt(db, attempt)
}

func verifyPassword(db *gorm.DB, email, password string) (api.Account, error) {
	account, err := findActiveAccount(db, email)
	if err != nil {
		return api.Account{}, err
	}
	if account.PasswordHash == "" {
		return api.Account{}, errPasswordNotSet
	}
	// bcrypt ignores the bytes past its limit, and no stored password is that long.
	if len(password) > maxPasswordBytes ||
		bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(password)) != nil {
		return api.Account{}, errWrongPassword
	}
	return account.Account, nil
}

func findActiveAccount(db *gorm.DB, email string) (accountWithPassword, error) {
	account, err := database.ScanOne[accountWithPassword](db.Raw(`
		SELECT `+AccountColumns+`, password_hash FROM accounts WHERE email = ? AND deactivated_at IS NULL`,
		NormalizeEmail(email)))
	if errors.Is(err, apperror.ErrNotFound) {
		return account, errUnknownAccount
	}
	return account, err
}
