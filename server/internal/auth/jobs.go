package auth

import (
	"cmp"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/mail"
)

// RegisterJobs adds the package's job handlers.
func RegisterJobs(registry *jobs.Registry, sender mail.Sender) {
	jobs.AddHandler(registry, func(db *gorm.DB, args mailLinkArgs) error {
		return sendSecurityMail(db, sender, args.AccountID, args.Language, string(args.Purpose), func() (string, error) {
			return CreatePasswordLink(db, sender.PublicURL, args.AccountID, args.Purpose)
		})
	})
	jobs.AddHandler(registry, func(db *gorm.DB, args mailPasswordChangedArgs) error {
		return sendSecurityMail(db, sender, args.AccountID, "", "password_changed", nil)
	})
}

// sendSecurityMail sends the messages mail.<kind>.* to an active account, whatever its toggles.
// An empty language means the account's. createActionURL is nil for a mail without a button.
func sendSecurityMail(
	db *gorm.DB, sender mail.Sender, accountID uuid.UUID, language i18n.Language, kind string,
	createActionURL func() (string, error),
) error {
	account, err := database.ScanOne[struct {
		FullName, Email string
		Language        i18n.Language
	}](db.Raw(`SELECT full_name, email, language FROM accounts WHERE id = ? AND deactivated_at IS NULL`, accountID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	language = cmp.Or(language, account.Language)
	translate := func(part string) string {
		return language.Translate("mail."+kind+"."+part, i18n.Params{"FullName": account.FullName})
	}
	message := mail.Message{
		To:         account.Email,
		Language:   language,
		Subject:    translate("subject"),
		Paragraphs: []string{translate("body")},
		Footnote:   translate("footnote"),
	}
	if createActionURL != nil {
		message.ActionLabel = translate("action")
		if message.ActionURL, err = createActionURL(); err != nil {
			return err
		}
	}
	return sender.Send(db.Statement.Context, message)
}
