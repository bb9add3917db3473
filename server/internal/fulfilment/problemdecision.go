package fulfilment

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

var (
	errProblemClosed = apperror.Conflict("problem_closed")
	errNoUnitsLeft   = apperror.Conflict("problem_units_claimed")
)

// lockedProblem is a problem whose order the transaction has locked.
type lockedProblem struct {
	api.OrderProblem
	order order.Locked
	line  order.Line
}

// RefundProblem refunds the problem's units. A line that is not delivered is cancelled. reply may be empty.
func RefundProblem(db *gorm.DB, actor order.Actor, problemID uuid.UUID, reply string) error {
	return decideProblem(db, actor, problemID, api.OrderProblemStatusRefunded, reply, func(tx *gorm.DB, problem lockedProblem) error {
		if problem.line.Status != api.OrderStatusDelivered {
			return cancelLines(tx, problem.order, actor, []order.Line{problem.line})
		}
		if problem.line.UnclaimedQty == 0 {
			return errNoUnitsLeft
		}
		return refundUnits(tx, problem.order, problem.line, min(problem.Qty, problem.line.UnclaimedQty))
	})
}

// ResendProblem has the supplier ship again: the line itself if it never arrived, or else a zero-price
// replacement for the problem's units. reply may be empty.
func ResendProblem(db *gorm.DB, actor order.Actor, problemID uuid.UUID, reply string) error {
	return decideProblem(db, actor, problemID, api.OrderProblemStatusResent, reply, func(tx *gorm.DB, problem lockedProblem) error {
		switch {
		case problem.line.IsAwaitingShipment():
			return apperror.Conflict("line_not_shipped")
		case problem.line.Status == api.OrderStatusShipped:
			return reorderLine(tx, problem.order, problem.line)
		case problem.line.UnclaimedQty == 0:
			return errNoUnitsLeft
		}
		claim, err := ClaimUnits(tx, problem.order, problem.line, min(problem.Qty, problem.line.UnclaimedQty))
		if err != nil {
			return err
		}
		_, err = ReplaceClaim(tx, problem.order, claim, problem.line.Variant)
		return err
	})
}

// DeclineProblem closes a problem with nothing but a reply to the buyer.
func DeclineProblem(db *gorm.DB, actor order.Actor, problemID uuid.UUID, reply string) error {
	return decideProblem(db, actor, problemID, api.OrderProblemStatusDeclined, reply, func(*gorm.DB, lockedProblem) error {
		if strings.TrimSpace(reply) == "" {
			return apperror.InvalidField("reply", "required")
		}
		return nil
	})
}

// WithdrawProblem closes a problem at its buyer's request.
func WithdrawProblem(db *gorm.DB, parentID, problemID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		problem, err := lockProblem(tx, problemID)
		if err != nil {
			return err
		}
		if err := order.RequireBuyer(tx, parentID, problem.order.ID); err != nil {
			return err
		}
		if problem.Status != api.OrderProblemStatusOpen {
			return errProblemClosed
		}
		return closeProblem(tx, problem, order.NewAccountActor(parentID), api.OrderProblemStatusWithdrawn, "")
	})
}

// decideProblem runs applyDecision on an open problem, closes it with status and tells the buyer.
func decideProblem(
	db *gorm.DB, actor order.Actor, problemID uuid.UUID, status api.OrderProblemStatus, reply string,
	applyDecision func(*gorm.DB, lockedProblem) error,
) error {
	reply = strings.TrimSpace(reply)
	return db.Transaction(func(tx *gorm.DB) error {
		problem, err := lockProblem(tx, problemID)
		if err != nil {
			return err
		}
		if problem.Status != api.OrderProblemStatusOpen {
			return errProblemClosed
		}
		if err := closeProblem(tx, problem, actor, status, reply); err != nil {
			return err
		}
		if err := applyDecision(tx, problem); err != nil {
			return err
		}
		params := i18n.Params{"ProductName": problem.line.Name, "Reply": reply}
		return order.NotifyBuyer(tx, problem.order, "problem_"+string(status), params)
	})
}

func lockProblem(tx *gorm.DB, problemID uuid.UUID) (problem lockedProblem, err error) {
	lineID, err := database.ScanOne[uuid.UUID](tx.Raw(`SELECT order_line_id FROM order_problems WHERE id = ?`, problemID))
	if err != nil {
		return problem, err
	}
	if problem.order, problem.line, err = LockLine(tx, lineID); err != nil {
		return problem, err
	}
	problem.OrderProblem, err = database.ScanOne[api.OrderProblem](tx.Raw(`SELECT * FROM order_problems WHERE id = ?`, problemID))
	return problem, err
}

func closeProblem(tx *gorm.DB, problem lockedProblem, actor order.Actor, status api.OrderProblemStatus, reply string) error {
	if err := order.RecordAction(tx, problem.order, actor, api.OrderActionKind("problem_"+status), problem.line.ID); err != nil {
		return err
	}
	return closeProblems(tx, problemClosure{LineIDs: []uuid.UUID{problem.line.ID}, Status: status, Reply: reply})
}

// reorderLine takes a shipped line back to paid, and moves it from its shipment notice to a new one.
func reorderLine(tx *gorm.DB, locked order.Locked, line order.Line) error {
	err := tx.Exec(`UPDATE supplier_notices SET line_ids = array_remove(line_ids, ?) WHERE order_id = ? AND kind = 'shipment'`,
		line.ID, locked.ID).Error
	if err != nil {
		return err
	}
	reversal := order.Transition{LineIDs: []uuid.UUID{line.ID}, Status: api.OrderStatusPaid, IsReversal: true}
	paidLines, err := order.ApplyTransition(tx, locked, reversal)
	if err != nil {
		return err
	}
	return CreateNotices(tx, locked.ID, paidLines)
}
