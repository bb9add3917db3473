package auth

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/realtime"
)

// GetProfile returns an account with its mail settings.
func GetProfile(db *gorm.DB, accountID uuid.UUID) (api.Profile, error) {
	return database.ScanOne[api.Profile](db.Raw(`
		SELECT `+AccountColumns+`, accounts.language, to_jsonb(muted_mail_categories) AS muted_mail_categories
		FROM accounts WHERE id = ?`, accountID))
}

// UpdateProfile replaces an account's name and phone.
func UpdateProfile(db *gorm.DB, accountID uuid.UUID, input api.ProfileInput) error {
	return changeAccount(db, accountID, `UPDATE accounts SET full_name = ?, phone = ? WHERE id = ?`,
		strings.TrimSpace(input.FullName), input.Phone, accountID)
}

// UpdateMailSettings changes the settings that input holds and keeps the others.
func UpdateMailSettings(db *gorm.DB, accountID uuid.UUID, input api.MailSettingsInput) error {
	return changeAccount(db, accountID, `
		UPDATE accounts
		SET language = coalesce(?, language), muted_mail_categories = coalesce(?, muted_mail_categories)
		WHERE id = ?`, input.Language, pq.Array(input.MutedMailCategories), accountID)
}

// changeAccount runs statement and tells the account's sockets.
func changeAccount(db *gorm.DB, accountID uuid.UUID, statement string, args ...any) error {
	if err := db.Exec(statement, args...).Error; err != nil {
		return err
	}
	return realtime.PublishAccountChange(db, accountID)
}
