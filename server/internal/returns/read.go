package returns

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// SelectRequests starts a query that scans into api.ReturnRequest. Its conditions can use the tables
// requests, lines and orders.
func SelectRequests(db *gorm.DB) *gorm.DB {
	return db.Table("return_requests requests").
		Select(`requests.id, requests.number, requests.order_line_id, requests.qty, requests.reason, requests.kind,
			requests.new_variant, requests.method, requests.pickup_address, requests.handler, requests.reply,
			requests.replacement_line_id, requests.created_at, requests.approved_at, requests.received_at, requests.closed_at,
			CASE WHEN refunds.status <> 'refunded' THEN 'received' ELSE requests.status END AS status,
			requests.status = 'received' AS is_held, requests.status IN ('requested', 'approved') AS can_withdraw,
			CASE WHEN requests.kind = 'return' THEN requests.qty * paid.unit_cents ELSE 0 END AS refund_cents,
			lines.order_id, orders.number AS order_number, lines.name, lines.variant, products.area, products.image_id,
			pupils.full_name AS pupil_name, schools.name AS school_name, schools.phone AS school_phone,
			suppliers.name AS supplier_name, suppliers.return_address AS supplier_return_address`).
		Joins(`JOIN order_lines lines ON lines.id = requests.order_line_id
			JOIN order_lines paid ON paid.id = coalesce(lines.original_line_id, lines.id)
			JOIN orders ON orders.id = lines.order_id
			JOIN products ON products.id = lines.product_id
			JOIN pupils ON pupils.id = lines.pupil_id
			JOIN suppliers ON suppliers.id = lines.supplier_id
			JOIN schools ON schools.id = requests.school_id
			LEFT JOIN refunds ON refunds.id = requests.refund_id`)
}

// GetByID returns any return request.
func GetByID(db *gorm.DB, requestID uuid.UUID) (api.ReturnRequest, error) {
	return database.ScanOne[api.ReturnRequest](SelectRequests(db).Where("requests.id = ?", requestID))
}

// GetForBuyer returns a return request of one of a parent's orders.
func GetForBuyer(db *gorm.DB, parentID, requestID uuid.UUID) (api.ReturnRequest, error) {
	return GetByID(db.Where("orders.parent_id = ?", parentID), requestID)
}

// ListByOrder returns an order's return requests, oldest first.
func ListByOrder(db *gorm.DB, orderID uuid.UUID) ([]api.ReturnRequest, error) {
	return database.ScanAll[api.ReturnRequest](
		SelectRequests(db).Where("lines.order_id = ?", orderID).Order("requests.created_at, requests.id"))
}
