// Package notification writes parents' inbox rows and mails them.
package notification

import (
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/realtime"
)

const inboxPath = "/notifications"

// Category is the toggle that decides whether a notification is also mailed.
type Category string

const (
	CategoryOrders     Category = "orders"
	CategoryLicences   Category = "licences"
	CategoryActivities Category = "activities"
)

// Notification goes to one account, or to every parent of one pupil. Whatever is private to a buyer
// must use AccountID.
type Notification struct {
	AccountID uuid.UUID `json:"account_id,omitzero"`
	PupilID   uuid.UUID `json:"pupil_id,omitzero"`
	Category  Category  `json:"category"`
	// Kind selects the messages notification.<kind>.title and notification.<kind>.body.
	Kind   string      `json:"kind"`
	Params i18n.Params `json:"params"`
	// AppPath is the app route that shows the subject, such as /orders/<id>.
	AppPath string `json:"app_path"`
}

// Send stores the notifications and queues their mail.
func Send(tx *gorm.DB, notifications ...Notification) error {
	if len(notifications) == 0 {
		return nil
	}
	encoded, err := json.Marshal(notifications)
	if err != nil {
		return err
	}
	rows, err := database.ScanAll[struct{ ID, AccountID uuid.UUID }](tx.Raw(`
		INSERT INTO notifications (account_id, category, kind, params, app_path, created_at)
		SELECT recipient.id, input.category, input.kind, coalesce(input.params, '{}'), input.app_path, ?
		FROM jsonb_to_recordset(?)
			AS input (account_id uuid, pupil_id uuid, category text, kind text, params jsonb, app_path text),
		LATERAL (
			SELECT input.account_id AS id WHERE input.account_id IS NOT NULL
			UNION ALL SELECT parent_id FROM pupil_parents WHERE pupil_id = input.pupil_id
		) recipient
		RETURNING id, account_id`, tx.NowFunc(), string(encoded)))
	if err != nil {
		return err
	}

	mailJobs := make([]mailArgs, len(rows))
	accountIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		mailJobs[index] = mailArgs{NotificationID: row.ID}
		accountIDs[index] = row.AccountID
	}
	if err := jobs.Enqueue(tx, mailJobs...); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.ToAccounts(accountIDs...), inboxPath)
}
