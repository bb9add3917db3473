package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// RequireBuyer returns apperror.ErrNotFound unless the parent bought the order.
func RequireBuyer(db *gorm.DB, parentID, orderID uuid.UUID) error {
	_, err := database.ScanOne[uuid.UUID](db.Raw(`SELECT id FROM orders WHERE id = ? AND parent_id = ?`, orderID, parentID))
	return err
}

// GetByID returns any order with its lines and timeline. Package orderdetail adds its returns, problems
// and refunds, and what the buyer can do with each line.
func GetByID(db *gorm.DB, orderID uuid.UUID) (api.Order, error) {
	return database.ScanOne[api.Order](db.Raw(`
		SELECT id, number, status, total_cents, payment_ref, address_snapshot, created_at, (
			SELECT json_agg(json_build_object(
				'id', lines.id, 'productId', lines.product_id, 'pupilName', pupils.full_name, 'name', lines.name,
				'area', products.area, 'imageId', products.image_id, 'variant', lines.variant, 'qty', lines.qty,
				'unitCents', lines.unit_cents, 'lineStatus', lines.line_status,
				'pupilId', lines.pupil_id, 'supplierId', lines.supplier_id, 'supplierName', suppliers.name,
				'tracking', lines.tracking, 'originalLineId', lines.original_line_id, 'refundedQty', lines.refunded_qty,
				'unclaimedQty', lines.qty - lines.claimed_qty, 'isDeliveryAssumed', lines.is_delivery_assumed
			) ORDER BY lines.position)
			FROM order_lines lines
			JOIN pupils ON pupils.id = lines.pupil_id
			JOIN products ON products.id = lines.product_id
			JOIN suppliers ON suppliers.id = lines.supplier_id
			WHERE lines.order_id = orders.id
		) AS lines, to_json(ARRAY(
			SELECT json_build_object(
				'supplierId', supplier_id, 'lineIds', line_ids, 'status', status, 'createdAt', created_at)
			FROM order_events WHERE order_id = orders.id ORDER BY id
		)) AS events
		FROM orders WHERE id = ?`, orderID))
}
