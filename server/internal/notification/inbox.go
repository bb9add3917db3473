package notification

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/realtime"
)

type inboxRow struct {
	api.Notification
	Kind   string
	Params i18n.Params `gorm:"serializer:json"`
}

// ListInbox returns a page of an account's notifications, newest first.
func ListInbox(
	db *gorm.DB, accountID uuid.UUID, language i18n.Language, params api.ListNotificationsParams,
) (database.Page[api.Notification], error) {
	query := db.Table("notifications").
		Select("id, category, kind, params, app_path, read_at IS NOT NULL AS is_read, created_at").
		Where("account_id = ?", accountID).Order("created_at DESC, id DESC")
	if params.Cursor != nil {
		query = query.Where("(created_at, id) < (SELECT created_at, id FROM notifications WHERE id = ? AND account_id = ?)",
			params.Cursor, accountID)
	}
	rows, err := database.ScanPage(query, params.Limit, func(row inboxRow) uuid.UUID { return row.ID })

	items := make([]api.Notification, len(rows.Items))
	for index, row := range rows.Items {
		row.Title, row.Body = translateNotification(language, row.Kind, row.Params)
		items[index] = row.Notification
	}
	return database.Page[api.Notification]{Items: items, NextCursor: rows.NextCursor}, err
}

// CountUnread returns the number of an account's unread notifications.
func CountUnread(db *gorm.DB, accountID uuid.UUID) (int, error) {
	return database.ScanOne[int](db.Raw(
		`SELECT count(*) FROM notifications WHERE account_id = ? AND read_at IS NULL`, accountID))
}

// MarkRead marks one of an account's notifications and, with includeOlder, the unread ones before it.
func MarkRead(db *gorm.DB, accountID, notificationID uuid.UUID, includeOlder bool) error {
	err := database.RequireRows(db.Exec(`
		UPDATE notifications SET read_at = coalesce(notifications.read_at, @now)
		FROM notifications target
		WHERE target.id = @id AND target.account_id = @accountID AND notifications.account_id = @accountID
			AND (notifications.id = target.id OR (@includeOlder AND notifications.read_at IS NULL
				AND (notifications.created_at, notifications.id) < (target.created_at, target.id)))`,
		database.Args{"id": notificationID, "accountID": accountID, "includeOlder": includeOlder, "now": db.NowFunc()}))
	if err != nil {
		return err
	}
	return realtime.Publish(db, realtime.ToAccounts(accountID), inboxPath)
}

// GetAppPath returns the app route of any account's notification, for the link in its mail.
func GetAppPath(db *gorm.DB, notificationID uuid.UUID) (string, error) {
	return database.ScanOne[string](db.Raw(`SELECT app_path FROM notifications WHERE id = ?`, notificationID))
}

func translateNotification(language i18n.Language, kind string, params i18n.Params) (title, body string) {
	prefix := "notification." + kind
	return language.Translate(prefix+".title", params), language.Translate(prefix+".body", params)
}
