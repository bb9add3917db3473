package alert

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

type listedAlert struct {
	api.Alert
	Params i18n.Params `gorm:"serializer:json"`
}

// List returns a page of the open alerts, newest first, each with the order or payment that resolves it.
func List(db *gorm.DB, params api.ListAlertsParams, language i18n.Language) (api.AlertPage, error) {
	// Ids are random UUIDs, so a subject matches in at most one of the tables.
	query := db.Table("alerts").
		Select(`id, kind, subject_id, params, created_at,
			coalesce(
				(SELECT order_id FROM supplier_notices WHERE id = alerts.subject_id),
				(SELECT order_id FROM order_lines WHERE id = coalesce(
					(SELECT order_line_id FROM order_problems WHERE id = alerts.subject_id),
					(SELECT order_line_id FROM return_requests WHERE id = alerts.subject_id)))
			) AS order_id,
			coalesce(
				(SELECT id FROM payments WHERE id = alerts.subject_id),
				(SELECT payment_id FROM refunds WHERE id = alerts.subject_id)
			) AS payment_id`).
		Where("resolved_at IS NULL").
		Order("created_at DESC, id DESC")
	if params.Cursor != nil {
		query = query.Where("(created_at, id) < (SELECT created_at, id FROM alerts WHERE id = ?)", params.Cursor)
	}
	page, err := database.ScanPage(query, params.Limit, func(row listedAlert) uuid.UUID { return row.ID })
	if err != nil {
		return api.AlertPage{}, err
	}
	alerts := make([]api.Alert, len(page.Items))
	for index, row := range page.Items {
		row.Title, row.Body = translateTexts(Kind(row.Kind), row.Params, language)
		alerts[index] = row.Alert
	}
	totalCount, err := database.ScanOne[int](db.Raw(`SELECT count(*) FROM alerts WHERE resolved_at IS NULL`))
	return api.AlertPage{Items: alerts, NextCursor: page.NextCursor, TotalCount: totalCount}, err
}

func translateTexts(kind Kind, params i18n.Params, language i18n.Language) (title, body string) {
	prefix := "alert." + string(kind)
	return language.Translate(prefix+".title", params), language.Translate(prefix+".body", params)
}
