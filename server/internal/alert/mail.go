package alert

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/mail"
)

type mailArgs struct {
	AlertID   uuid.UUID `json:"alertId"`
	AccountID uuid.UUID `json:"accountId"`
}

func (mailArgs) Kind() string { return "mail_alert" }

// RegisterJobs adds the package's job handlers.
func RegisterJobs(registry *jobs.Registry, sender mail.Sender) {
	jobs.AddHandler(registry, func(db *gorm.DB, args mailArgs) error {
		return sendMail(db, sender, args)
	})
}

func sendMail(db *gorm.DB, sender mail.Sender, args mailArgs) error {
	row, err := database.ScanOne[struct {
		Email    string
		Language i18n.Language
		Kind     Kind
		Params   i18n.Params `gorm:"serializer:json"`
	}](db.Raw(`
		SELECT accounts.email, accounts.language, alerts.kind, alerts.params
		FROM alerts, accounts WHERE alerts.id = ? AND accounts.id = ?`, args.AlertID, args.AccountID))
	if err != nil {
		return err
	}
	title, body := translateTexts(row.Kind, row.Params, row.Language)
	return sender.Send(db.Statement.Context, mail.Message{
		To:         row.Email,
		Language:   row.Language,
		Subject:    title,
		Paragraphs: []string{body},
		Footnote:   row.Language.Translate("mail.alert_footnote", nil),
	})
}
