package order

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
	"cabas/internal/family"
	"cabas/internal/realtime"
)

// ReturnWindowDays is the number of days after delivery through which a line can be returned.
const ReturnWindowDays = 30

// previousStatuses lists, for each status, the statuses from which a line may reach it.
var previousStatuses = map[api.OrderStatus]pq.StringArray{
	api.OrderStatusPaid:           {"pending_payment"},
	api.OrderStatusSentToSupplier: {"paid"},
	// A supplier may ship before the job that mailed the notice has recorded it.
	api.OrderStatusShipped:   {"paid", "sent_to_supplier"},
	api.OrderStatusDelivered: {"shipped"},
	api.OrderStatusCancelled: {"paid", "sent_to_supplier", "shipped"},
}

// reversibleStatuses lists, for each status, the statuses from which a line may go back to it.
var reversibleStatuses = map[api.OrderStatus]pq.StringArray{
	// A lost parcel is sent again.
	api.OrderStatusPaid: {"shipped"},
	// An assumed delivery is undone.
	api.OrderStatusShipped: {"delivered"},
}

// Locked is an order whose row lock the transaction holds. Every change to its lines needs one.
type Locked struct {
	ID         uuid.UUID
	ParentID   uuid.UUID
	Number     string
	TotalCents int
	PaymentRef string
}

// Transition moves some of an order's lines to a status.
type Transition struct {
	// LineIDs is nil for all lines.
	LineIDs  []uuid.UUID
	Status   api.OrderStatus
	Tracking *string
	// IsReversal moves the lines back to Status.
	IsReversal bool
	// AssumedAt is the time of a delivery that nobody confirmed.
	AssumedAt *time.Time
}

// ChangedLine is a line that a Transition moved.
type ChangedLine struct {
	ID         uuid.UUID
	ProductID  uuid.UUID
	PupilID    uuid.UUID
	SupplierID uuid.UUID
}

// Lock takes an order's row lock.
func Lock(tx *gorm.DB, orderID uuid.UUID) (Locked, error) {
	return database.ScanOne[Locked](tx.Raw(
		`SELECT id, parent_id, number, total_cents, payment_ref FROM orders WHERE id = ? FOR NO KEY UPDATE`, orderID))
}

// ApplyTransition moves those of the lines for which the move is legal, and returns them. It writes the
// timeline events, derives the order's status and tells the open apps.
func ApplyTransition(tx *gorm.DB, locked Locked, transition Transition) ([]ChangedLine, error) {
	legalStatuses := previousStatuses[transition.Status]
	if transition.IsReversal {
		legalStatuses = reversibleStatuses[transition.Status]
	}
	changedLines, err := database.ScanAll[ChangedLine](tx.Raw(`
		WITH changed AS (
			UPDATE order_lines SET
				line_status = @status,
				tracking = CASE WHEN @status <> 'paid' THEN coalesce(@tracking, tracking) END,
				shipped_at = CASE
					WHEN @status = 'shipped' THEN coalesce(shipped_at, @occurredAt)
					WHEN @status <> 'paid' THEN shipped_at
				END,
				delivered_at = CASE WHEN @status = 'delivered' THEN CAST(@occurredAt AS timestamptz) END,
				is_delivery_assumed = @isAssumed
			WHERE order_id = @orderID AND line_status = ANY(@legalStatuses)
				AND coalesce(id = ANY(@lineIDs), true)
			RETURNING id, product_id, pupil_id, supplier_id, line_status
		), events AS (
			INSERT INTO order_events (order_id, supplier_id, status, line_ids, created_at)
			SELECT CAST(@orderID AS uuid), supplier_id, line_status, array_agg(id), CAST(@occurredAt AS timestamptz)
			FROM changed GROUP BY supplier_id, line_status
		), derived AS (
			UPDATE orders SET status = (
				SELECT min(coalesce(changed.line_status, order_lines.line_status))
				FROM order_lines LEFT JOIN changed USING (id)
				WHERE order_id = @orderID AND original_line_id IS NULL
			)
			WHERE id = @orderID
		)
		SELECT id, product_id, pupil_id, supplier_id FROM changed`,
		database.Args{
			"orderID": locked.ID, "lineIDs": pq.Array(transition.LineIDs), "status": transition.Status,
			"legalStatuses": legalStatuses, "tracking": transition.Tracking, "isAssumed": transition.AssumedAt != nil,
			"occurredAt": cmp.Or(transition.AssumedAt, new(tx.NowFunc())),
		}))
	if err != nil || len(changedLines) == 0 {
		return nil, err
	}

	pupilIDs := make([]uuid.UUID, len(changedLines))
	for index, line := range changedLines {
		pupilIDs[index] = line.PupilID
	}
	if err := family.PublishToParents(tx, pupilIDs, "/pupils", "/licences"); err != nil {
		return nil, err
	}
	if err := realtime.PublishToAdmins(tx, "/admin/orders"); err != nil {
		return nil, err
	}
	return changedLines, realtime.Publish(tx, realtime.ToAccounts(locked.ParentID), "/orders")
}
