// Package fulfilment sends orders to suppliers and records what they answer.
package fulfilment

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/order"
)

// Notice asks one supplier to ship its lines of one order.
type Notice struct {
	ID           uuid.UUID
	Number       int
	OrderID      uuid.UUID
	OrderNumber  string
	SupplierName string
	NoticeEmail  string
	Language     i18n.Language
	IsSent       bool
	Address      api.Address `gorm:"serializer:json"`
	// OpenLines are the lines that the supplier has still to ship.
	OpenLines []NoticeLine `gorm:"serializer:json"`
}

// NoticeLine is what a supplier needs to pick one order line.
type NoticeLine struct {
	ID      uuid.UUID
	Name    string
	SKU     string
	Variant string
	Qty     int
}

// Describe writes the line as "2 × Polo · 10 (SKU)".
func (line NoticeLine) Describe() string {
	text := fmt.Sprintf("%d × %s", line.Qty, line.Name)
	if line.Variant != "" {
		text += " · " + line.Variant
	}
	if line.SKU != "" {
		text += " (" + line.SKU + ")"
	}
	return text
}

// CreateNotices writes one notice for each supplier of lines and queues its mail.
func CreateNotices(tx *gorm.DB, orderID uuid.UUID, lines []order.ChangedLine) error {
	lineIDs := make([]uuid.UUID, len(lines))
	supplierIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		lineIDs[index], supplierIDs[index] = line.ID, line.SupplierID
	}
	mailJobs, err := database.ScanAll[mailNoticeArgs](tx.Raw(`
		INSERT INTO supplier_notices (order_id, supplier_id, line_ids, created_at)
		SELECT ?, supplier_id, array_agg(line_id), ?
		FROM unnest(CAST(? AS uuid[]), CAST(? AS uuid[])) AS input (line_id, supplier_id) GROUP BY supplier_id
		RETURNING id AS notice_id`, orderID, tx.NowFunc(), pq.Array(lineIDs), pq.Array(supplierIDs)))
	if err != nil {
		return err
	}
	return jobs.Enqueue(tx, mailJobs...)
}

// ResendNotice queues a notice's mail again, with a new link and the lines that are still open.
func ResendNotice(tx *gorm.DB, noticeID uuid.UUID) error {
	if err := database.RequireRows(tx.Exec(`UPDATE supplier_notices SET sent_at = NULL WHERE id = ?`, noticeID)); err != nil {
		return err
	}
	return jobs.Enqueue(tx, mailNoticeArgs{NoticeID: noticeID})
}

func getNotice(db *gorm.DB, noticeID uuid.UUID) (Notice, error) {
	return database.ScanOne[Notice](db.Raw(`
		SELECT notices.id, notices.number, notices.order_id, notices.sent_at IS NOT NULL AS is_sent,
			orders.number AS order_number, orders.address_snapshot AS address,
			suppliers.name AS supplier_name, suppliers.notice_email, suppliers.language,
			to_json(ARRAY(
				SELECT json_build_object(
					'id', lines.id, 'name', lines.name, 'sku', products.sku, 'variant', lines.variant, 'qty', lines.qty)
				FROM order_lines lines JOIN products ON products.id = lines.product_id
				WHERE lines.id = ANY(notices.line_ids) AND lines.line_status IN ('paid', 'sent_to_supplier')
				ORDER BY lines.position
			)) AS open_lines
		FROM supplier_notices notices
		JOIN orders ON orders.id = notices.order_id
		JOIN suppliers ON suppliers.id = notices.supplier_id
		WHERE notices.id = ?`, noticeID))
}

func (notice Notice) listOpenLineIDs() []uuid.UUID {
	lineIDs := make([]uuid.UUID, len(notice.OpenLines))
	for index, line := range notice.OpenLines {
		lineIDs[index] = line.ID
	}
	return lineIDs
}
