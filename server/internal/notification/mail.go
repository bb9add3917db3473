package notification

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/mail"
)

type mailArgs struct {
	NotificationID uuid.UUID `json:"notificationId"`
}

func (mailArgs) Kind() string { return "mail_notification" }

// RegisterJobs adds the package's job handlers.
func RegisterJobs(registry *jobs.Registry, sender mail.Sender) {
	jobs.AddHandler(registry, func(db *gorm.DB, args mailArgs) error {
		return sendMail(db, sender, args.NotificationID)
	})
}

func sendMail(db *gorm.DB, sender mail.Sender, notificationID uuid.UUID) error {
	row, err := database.ScanOne[struct {
		Email    string
		Language i18n.Language
		Kind     string
		Params   i18n.Params `gorm:"serializer:json"`
	}](db.Raw(`
		SELECT accounts.email, accounts.language, notifications.kind, notifications.params
		FROM notifications JOIN accounts ON accounts.id = notifications.account_id
		WHERE notifications.id = ? AND accounts.deactivated_at IS NULL
			AND notifications.category <> ALL(accounts.muted_mail_categories)`, notificationID))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	title, body := translateNotification(row.Language, row.Kind, row.Params)
	return sender.Send(db.Statement.Context, mail.Message{
		To:          row.Email,
		Language:    row.Language,
		Subject:     title,
		Paragraphs:  []string{body},
		ActionLabel: row.Language.Translate("mail.notification_action", nil),
		ActionURL:   sender.PublicURL + "/open/" + notificationID.String(),
		Footnote:    row.Language.Translate("mail.notification_footnote", nil),
	})
}
