// Package fulfilment sends orders to suppliers, records what they answer, and follows each line to its
// delivery, cancellation or replacement.
package fulfilment

import (
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/order"
)

// NoticeKind says what a notice asks of or tells a supplier, and selects the messages mail.notice.<kind>.
type NoticeKind string

const (
	NoticeShipment        NoticeKind = "shipment"
	NoticeCancellation    NoticeKind = "cancellation"
	NoticeReturnApproval  NoticeKind = "return_approval"
	NoticeReturnReceipt   NoticeKind = "return_receipt"
	NoticeReturnForwarded NoticeKind = "return_forwarded"
	NoticeReturnClosed    NoticeKind = "return_closed"
)

// Notice is a numbered mail to one supplier about one order.
type Notice struct {
	ID           uuid.UUID
	Kind         NoticeKind
	Number       int
	OrderID      uuid.UUID
	OrderNumber  string
	SupplierID   uuid.UUID
	SupplierName string
	NoticeEmail  string
	Language     i18n.Language
	IsSent       bool
	Address      api.Address `gorm:"serializer:json"`
	// Lines of a shipment notice are those that the supplier has still to ship.
	Lines  []NoticeLine  `gorm:"serializer:json"`
	Return *NoticeReturn `gorm:"serializer:json"`
}

// NoticeLine is what a supplier needs to identify one order line.
type NoticeLine struct {
	ID            uuid.UUID
	Name          string
	SKU           string
	Variant       string
	Qty           int
	IsReplacement bool
}

// NoticeReturn is what a supplier needs to know of a return request.
type NoticeReturn struct {
	ID            uuid.UUID
	Number        string
	Kind          api.ReturnKind
	NewVariant    string
	Reason        string
	Method        api.ReturnMethod
	PickupAddress *api.Address
	Status        api.ReturnStatus
	SchoolName    string
}

// DescribeDetails writes what a supplier needs besides a line's name and quantity, in the notice's language.
func (notice Notice) DescribeDetails(line NoticeLine) string {
	var details []string
	if line.Variant != "" {
		details = append(details, notice.Translate("page.supplier.size")+" "+line.Variant)
	}
	if line.SKU != "" {
		details = append(details, notice.Translate("page.supplier.sku")+" "+line.SKU)
	}
	if line.IsReplacement {
		details = append(details, notice.Translate("mail.notice.replacement"))
	}
	return strings.Join(details, " · ")
}

// CreateNotices writes one shipment notice for each supplier of lines and queues its mail.
func CreateNotices(tx *gorm.DB, orderID uuid.UUID, lines []order.ChangedLine) error {
	lineIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		lineIDs[index] = line.ID
	}
	return insertNotices(tx, NoticeShipment, orderID, lineIDs, nil)
}

// CreateReturnNotice writes a notice about the return request of a line and queues its mail.
func CreateReturnNotice(tx *gorm.DB, kind NoticeKind, line order.Line, returnRequestID uuid.UUID) error {
	return insertNotices(tx, kind, line.OrderID, []uuid.UUID{line.ID}, &returnRequestID)
}

// ResendNotice queues a notice's mail again, with a new link and the lines that are still open.
func ResendNotice(tx *gorm.DB, noticeID uuid.UUID) error {
	if err := database.RequireRows(tx.Exec(`UPDATE supplier_notices SET sent_at = NULL WHERE id = ?`, noticeID)); err != nil {
		return err
	}
	return jobs.Enqueue(tx, mailNoticeArgs{NoticeID: noticeID})
}

func insertNotices(tx *gorm.DB, kind NoticeKind, orderID uuid.UUID, lineIDs []uuid.UUID, returnRequestID *uuid.UUID) error {
	now := tx.NowFunc()
	mailJobs, err := database.ScanAll[mailNoticeArgs](tx.Raw(`
		INSERT INTO supplier_notices (kind, order_id, supplier_id, line_ids, return_request_id, created_at, overdue_at)
		SELECT @kind, order_id, supplier_id, array_agg(id), @returnRequestID, @now,
			CASE WHEN @kind = 'shipment' THEN CAST(@overdueAt AS timestamptz) END
		FROM order_lines WHERE order_id = @orderID AND id = ANY(@lineIDs) GROUP BY order_id, supplier_id
		RETURNING id AS notice_id`,
		database.Args{
			"kind": kind, "orderID": orderID, "lineIDs": pq.Array(lineIDs), "returnRequestID": returnRequestID,
			"now": now, "overdueAt": now.Add(SupplierResponseTimeout),
		}))
	if err != nil {
		return err
	}
	return jobs.Enqueue(tx, mailJobs...)
}

func getNotice(db *gorm.DB, noticeID uuid.UUID) (Notice, error) {
	return database.ScanOne[Notice](db.Raw(`
		SELECT notices.id, notices.kind, notices.number, notices.order_id, notices.supplier_id,
			notices.sent_at IS NOT NULL AS is_sent, orders.number AS order_number, orders.address_snapshot AS address,
			suppliers.name AS supplier_name, suppliers.notice_email, suppliers.language,
			to_json(ARRAY(
				SELECT json_build_object(
					'id', lines.id, 'name', lines.name, 'sku', products.sku, 'variant', lines.variant,
					'qty', coalesce(requests.qty, lines.qty), 'isReplacement', lines.original_line_id IS NOT NULL)
				FROM order_lines lines JOIN products ON products.id = lines.product_id
				WHERE lines.id = ANY(notices.line_ids)
					AND (notices.kind <> 'shipment' OR lines.line_status IN ('paid', 'sent_to_supplier'))
				ORDER BY lines.position
			)) AS lines, (
				SELECT json_build_object(
					'id', requests.id, 'number', requests.number, 'kind', requests.kind, 'newVariant', requests.new_variant,
					'reason', requests.reason, 'method', requests.method, 'pickupAddress', requests.pickup_address,
					'status', requests.status, 'schoolName', schools.name)
				FROM schools WHERE schools.id = requests.school_id
			) AS return
		FROM supplier_notices notices
		JOIN orders ON orders.id = notices.order_id
		JOIN suppliers ON suppliers.id = notices.supplier_id
		LEFT JOIN return_requests requests ON requests.id = notices.return_request_id
		WHERE notices.id = ?`, noticeID))
}

// hasLink reports whether the notice asks the supplier for an answer.
func (notice Notice) hasLink() bool {
	return notice.Kind == NoticeShipment || notice.Kind == NoticeReturnApproval || notice.Kind == NoticeReturnReceipt
}

// isObsolete reports whether what the notice asks for has been done or called off.
func (notice Notice) isObsolete() bool {
	switch notice.Kind {
	case NoticeShipment:
		return len(notice.Lines) == 0
	case NoticeReturnApproval:
		return notice.Return.Status != api.ReturnStatusRequested
	case NoticeReturnReceipt:
		return notice.Return.Status != api.ReturnStatusApproved
	default:
		return false
	}
}

func (notice Notice) listLineIDs() []uuid.UUID {
	lineIDs := make([]uuid.UUID, len(notice.Lines))
	for index, line := range notice.Lines {
		lineIDs[index] = line.ID
	}
	return lineIDs
}
