package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// List returns a page of a parent's orders, newest first.
func List(db *gorm.DB, parentID uuid.UUID, params api.ListOrdersParams) (database.Page[api.OrderSummary], error) {
	orders := db.Table("orders").Select("id, number, status, total_cents, created_at").
		Where("parent_id = ?", parentID).
		Order("created_at DESC, id DESC")
	if params.Status != nil {
		orders = orders.Where("status = ?", params.Status)
	}
	if params.Cursor != nil {
		orders = orders.Where("(created_at, id) < (SELECT created_at, id FROM orders WHERE id = ?)", params.Cursor)
	}
	summaries, err := scanSummaries(db, database.LimitToPage(orders, params.Limit))
	return database.NewPage(summaries, params.Limit, func(summary api.OrderSummary) uuid.UUID { return summary.ID }), err
}

// scanSummaries reads one row for each line of the given orders, and groups them by order.
func scanSummaries(db, orders *gorm.DB) ([]api.OrderSummary, error) {
	query := db.Raw(`
		SELECT orders.*, lines.id, product_id, full_name, lines.name, area, image_id,
			variant, qty, unit_cents, line_status, tracking
		FROM (?) orders
		JOIN order_lines lines ON lines.order_id = orders.id AND lines.original_line_id IS NULL
		JOIN pupils ON pupils.id = lines.pupil_id
		JOIN products ON products.id = lines.product_id
		ORDER BY orders.created_at DESC, orders.id DESC, position`, orders)

	var summary api.OrderSummary
	var line api.OrderSummaryLine
	columns := []any{
		&summary.ID, &summary.Number, &summary.Status, &summary.TotalCents, &summary.CreatedAt,
		&line.ID, &line.ProductID, &line.PupilName, &line.Name, &line.Area, &line.ImageID,
		&line.Variant, &line.Qty, &line.UnitCents, &line.LineStatus, &line.Tracking,
	}
	summaries := []api.OrderSummary{}
	err := database.ScanEach(query, columns, func() error {
		if len(summaries) == 0 || summaries[len(summaries)-1].ID != summary.ID {
			summaries = append(summaries, summary)
		}
		last := &summaries[len(summaries)-1]
		last.Lines = append(last.Lines, line)
		return nil
	})
	return summaries, err
}
