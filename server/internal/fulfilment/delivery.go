package fulfilment

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

const assumedDeliveryDelay = 7 * 24 * time.Hour

type dueDelivery struct {
	OrderID   uuid.UUID
	LineIDs   []uuid.UUID `gorm:"serializer:json"`
	AssumedAt time.Time
}

// ConfirmLineDelivery is ConfirmDelivery for one line.
func ConfirmLineDelivery(db *gorm.DB, parentID, lineID uuid.UUID) error {
	line, err := order.GetLine(db, lineID)
	if err != nil {
		return err
	}
	return ConfirmDelivery(db, parentID, line.OrderID, []uuid.UUID{lineID})
}

// ConfirmDelivery is MarkDelivered by the order's buyer.
func ConfirmDelivery(db *gorm.DB, parentID, orderID uuid.UUID, lineIDs []uuid.UUID) error {
	if err := order.RequireBuyer(db, parentID, orderID); err != nil {
		return err
	}
	return MarkDelivered(db, order.NewAccountActor(parentID), orderID, lineIDs)
}

// MarkDelivered records that shipped lines have arrived, which withdraws their "not arrived" problems.
// A line that is already delivered stays as it is.
func MarkDelivered(db *gorm.DB, actor order.Actor, orderID uuid.UUID, lineIDs []uuid.UUID) error {
	return changeLines(db, orderID, lineIDs, func(tx *gorm.DB, locked order.Locked, lines []order.Line) error {
		var shippedIDs []uuid.UUID
		for _, line := range lines {
			if line.Status == api.OrderStatusShipped {
				shippedIDs = append(shippedIDs, line.ID)
			} else if line.Status != api.OrderStatusDelivered {
				return apperror.Conflict("line_not_shipped")
			}
		}
		if len(shippedIDs) == 0 {
			return nil
		}
		transition := order.Transition{LineIDs: shippedIDs, Status: api.OrderStatusDelivered}
		if _, err := order.ApplyTransition(tx, locked, transition); err != nil {
			return err
		}
		if err := order.RecordAction(tx, locked, actor, api.OrderActionKindDelivered, shippedIDs...); err != nil {
			return err
		}
		return closeProblems(tx, problemClosure{
			LineIDs: shippedIDs, Kind: new(api.OrderProblemKindNotArrived), Status: api.OrderProblemStatusWithdrawn,
		})
	})
}

func assumeDeliveries(db *gorm.DB) error {
	deliveries, err := listDueDeliveries(db)
	for _, delivery := range deliveries {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error { return assumeOrderDeliveries(tx, delivery.OrderID) }))
	}
	return err
}

func assumeOrderDeliveries(tx *gorm.DB, orderID uuid.UUID) error {
	locked, err := order.Lock(tx, orderID)
	if err != nil {
		return err
	}
	// The buyer may have confirmed a line, or reported it, before the lock was granted.
	deliveries, err := listDueDeliveries(tx.Where("order_id = ?", orderID))
	if err != nil || len(deliveries) == 0 {
		return err
	}
	for _, delivery := range deliveries {
		transition := order.Transition{LineIDs: delivery.LineIDs, Status: api.OrderStatusDelivered, AssumedAt: &delivery.AssumedAt}
		if _, err := order.ApplyTransition(tx, locked, transition); err != nil {
			return err
		}
		if err := order.RecordAction(tx, locked, order.Actor{}, api.OrderActionKindDelivered, delivery.LineIDs...); err != nil {
			return err
		}
	}
	return order.NotifyBuyer(tx, locked, "delivery_assumed", i18n.Params{})
}

// listDueDeliveries groups the lines whose delivery can be assumed by order and time. A "not arrived"
// problem suspends the assumption, and the return window then starts no earlier than the problem's end.
func listDueDeliveries(query *gorm.DB) ([]dueDelivery, error) {
	return database.ScanAll[dueDelivery](query.Table("order_lines lines").
		Select(`order_id, to_json(array_agg(id)) AS line_ids,
			greatest(shipped_at + make_interval(secs => ?), problems.last_closed_at) AS assumed_at`,
			assumedDeliveryDelay.Seconds()).
		Joins(`CROSS JOIN LATERAL (
			SELECT max(closed_at) AS last_closed_at, count(*) FILTER (WHERE status = 'open') AS open_count
			FROM order_problems WHERE order_line_id = lines.id AND kind = 'not_arrived'
		) problems`).
		Where("line_status = 'shipped' AND shipped_at <= ?", query.NowFunc().Add(-assumedDeliveryDelay)).
		Where("problems.open_count = 0").
		Group("order_id, assumed_at"))
}
