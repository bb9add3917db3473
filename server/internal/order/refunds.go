package order

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// ListRefunds returns the refunds of an order's payment, oldest first.
func ListRefunds(db *gorm.DB, orderID uuid.UUID) ([]api.OrderRefund, error) {
	return database.ScanAll[api.OrderRefund](db.Raw(`
		SELECT refunds.id, refunds.order_line_id, refunds.qty, refunds.amount_cents, refunds.created_at,
			refunds.status = 'refunded' AS is_confirmed
		FROM orders
		JOIN payments ON payments.payment_ref = orders.payment_ref
		JOIN refunds ON refunds.payment_id = payments.id
		WHERE orders.id = ? ORDER BY refunds.created_at, refunds.id`, orderID))
}
