package fulfilment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/licence"
	"cabas/internal/order"
)

// LockLine locks a line's order and returns the line as it is under that lock.
func LockLine(tx *gorm.DB, lineID uuid.UUID) (order.Locked, order.Line, error) {
	line, err := order.GetLine(tx, lineID)
	if err != nil {
		return order.Locked{}, order.Line{}, err
	}
	locked, err := lockOrder(tx, line.OrderID)
	if err != nil {
		return order.Locked{}, order.Line{}, err
	}
	line, err = order.GetLine(tx, lineID)
	return locked, line, err
}

// LockBuyerLine is LockLine for the parent who bought the line. For anyone else the line does not exist.
func LockBuyerLine(tx *gorm.DB, parentID, lineID uuid.UUID) (order.Locked, order.Line, error) {
	locked, line, err := LockLine(tx, lineID)
	if err != nil {
		return locked, line, err
	}
	return locked, line, order.RequireBuyer(tx, parentID, locked.ID)
}

// lockOrder takes the order's licence pools first, so that its licences can be voided or moved.
func lockOrder(tx *gorm.DB, orderID uuid.UUID) (order.Locked, error) {
	if err := licence.LockOrderPools(tx, orderID); err != nil {
		return order.Locked{}, err
	}
	return order.Lock(tx, orderID)
}

// changeLines runs change in a transaction, on the chosen lines of an order and under the order's lock.
func changeLines(db *gorm.DB, orderID uuid.UUID, lineIDs []uuid.UUID, change func(*gorm.DB, order.Locked, []order.Line) error) error {
	if len(lineIDs) == 0 {
		return errNoLinesChosen
	}
	return db.Transaction(func(tx *gorm.DB) error {
		locked, err := lockOrder(tx, orderID)
		if err != nil {
			return err
		}
		lines, err := order.ListLines(tx, orderID, lineIDs)
		if err != nil {
			return err
		}
		return change(tx, locked, lines)
	})
}
