package order

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/notification"
	"cabas/internal/realtime"
)

// Actor is who acts on an order: an account, a supplier or, as the zero value, the server.
type Actor struct {
	accountID  *uuid.UUID
	supplierID *uuid.UUID
}

// NewAccountActor returns the actor for a parent, a staff user or an administrator.
func NewAccountActor(accountID uuid.UUID) Actor { return Actor{accountID: &accountID} }

// NewSupplierActor returns the actor for a supplier who uses a mailed link.
func NewSupplierActor(supplierID uuid.UUID) Actor { return Actor{supplierID: &supplierID} }

// IsSupplier reports whether a supplier acts.
func (actor Actor) IsSupplier() bool { return actor.supplierID != nil }

// RecordAction stores who did what to some of an order's lines, and tells the apps that show the order.
func RecordAction(tx *gorm.DB, locked Locked, actor Actor, kind api.OrderActionKind, lineIDs ...uuid.UUID) error {
	err := tx.Exec(`
		INSERT INTO order_actions (order_id, kind, line_ids, account_id, supplier_id, created_at)
		VALUES (?, ?, ?, ?, ?, ?)`,
		locked.ID, kind, pq.Array(lineIDs), actor.accountID, actor.supplierID, tx.NowFunc()).Error
	if err != nil {
		return err
	}
	if err := realtime.PublishToAdmins(tx, "/admin/orders", "/admin/returns"); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.ToAccounts(locked.ParentID), "/orders", "/returns")
}

// ListActions returns what RecordAction stored for an order, oldest first.
func ListActions(db *gorm.DB, orderID uuid.UUID) ([]api.OrderAction, error) {
	return database.ScanAll[api.OrderAction](db.Raw(`
		SELECT actions.kind, to_json(actions.line_ids) AS line_ids, actions.created_at,
			coalesce(accounts.full_name, suppliers.name) AS actor_name
		FROM order_actions actions
		LEFT JOIN accounts ON accounts.id = actions.account_id
		LEFT JOIN suppliers ON suppliers.id = actions.supplier_id
		WHERE actions.order_id = ? ORDER BY actions.id`, orderID))
}

// NotifyBuyer sends a notification that opens the order. Its messages also get the order's Number.
func NotifyBuyer(tx *gorm.DB, locked Locked, kind string, params i18n.Params) error {
	params["Number"] = locked.Number
	return notification.Send(tx, notification.Notification{
		AccountID: locked.ParentID,
		Category:  notification.CategoryOrders,
		Kind:      kind,
		Params:    params,
		AppPath:   "/orders/" + locked.ID.String(),
	})
}
