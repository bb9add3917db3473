package fulfilment

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

// AlertProblemReported has an order problem as its subject.
const AlertProblemReported alert.Kind = "problem_reported"

// problemKindsByStatus lists what can go wrong with a line in each status. "Faulty" also covers a
// licence code, which the family has from the moment of payment.
var problemKindsByStatus = map[api.OrderStatus][]api.OrderProblemKind{
	api.OrderStatusPaid:           {api.OrderProblemKindCancel, api.OrderProblemKindFaulty},
	api.OrderStatusSentToSupplier: {api.OrderProblemKindCancel, api.OrderProblemKindFaulty},
	api.OrderStatusShipped:        {api.OrderProblemKindNotArrived, api.OrderProblemKindFaulty},
	api.OrderStatusDelivered:      {api.OrderProblemKindNotArrived, api.OrderProblemKindFaulty},
}

// problemClosure selects the open problems of some lines, of one kind if Kind is set, and their new status.
type problemClosure struct {
	LineIDs []uuid.UUID
	Kind    *api.OrderProblemKind
	Status  api.OrderProblemStatus
	Reply   string
}

// ListReportableKinds returns, by line id, the problems that the buyer of an order can report now.
func ListReportableKinds(db *gorm.DB, orderID uuid.UUID) (map[uuid.UUID][]api.OrderProblemKind, error) {
	lines, err := database.ScanAll[struct {
		ID         uuid.UUID
		LineStatus api.OrderStatus
		HasCode    bool
	}](db.Raw(`
		SELECT id, line_status,
			EXISTS (SELECT FROM licences WHERE order_line_id = lines.id AND code_id IS NOT NULL) AS has_code
		FROM order_lines lines
		WHERE order_id = ? AND claimed_qty < qty
			AND NOT EXISTS (SELECT FROM order_problems WHERE order_line_id = lines.id AND status = 'open')`, orderID))
	kindsByLineID := map[uuid.UUID][]api.OrderProblemKind{}
	for _, line := range lines {
		for _, kind := range problemKindsByStatus[line.LineStatus] {
			if kind != api.OrderProblemKindFaulty || line.HasCode || line.LineStatus == api.OrderStatusDelivered {
				kindsByLineID[line.ID] = append(kindsByLineID[line.ID], kind)
			}
		}
	}
	return kindsByLineID, err
}

// ListProblems returns the problems of an order's lines, oldest first.
func ListProblems(db *gorm.DB, orderID uuid.UUID) ([]api.OrderProblem, error) {
	return database.ScanAll[api.OrderProblem](db.Raw(`
		SELECT problems.* FROM order_problems problems JOIN order_lines lines ON lines.id = problems.order_line_id
		WHERE lines.order_id = ? ORDER BY problems.created_at, problems.id`, orderID))
}

// ReportProblem opens a problem on a buyer's line and raises its alert.
func ReportProblem(db *gorm.DB, parentID, lineID uuid.UUID, input api.OrderProblemInput) (problem api.OrderProblem, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		locked, line, err := LockBuyerLine(tx, parentID, lineID)
		if err != nil {
			return err
		}
		qty, err := validateProblem(tx, line, input)
		if err != nil {
			return err
		}
		problem, err = database.ScanOne[api.OrderProblem](tx.Raw(`
			INSERT INTO order_problems (order_line_id, kind, qty, description, status, created_at)
			VALUES (?, ?, ?, ?, 'open', ?) RETURNING *`,
			lineID, input.Kind, qty, strings.TrimSpace(input.Description), tx.NowFunc()))
		if err != nil {
			return err
		}
		if input.Kind == api.OrderProblemKindNotArrived && line.IsDeliveryAssumed && qty == line.Qty {
			reversal := order.Transition{LineIDs: []uuid.UUID{lineID}, Status: api.OrderStatusShipped, IsReversal: true}
			if _, err := order.ApplyTransition(tx, locked, reversal); err != nil {
				return err
			}
		}
		err = order.RecordAction(tx, locked, order.NewAccountActor(parentID), api.OrderActionKindProblemReported, lineID)
		if err != nil {
			return err
		}
		params := i18n.Params{"OrderNumber": locked.Number, "ProductName": line.Name, "ProblemKind": input.Kind}
		return alert.Raise(tx, AlertProblemReported, problem.ID, params)
	})
	return problem, err
}

// validateProblem returns the number of units that the problem concerns.
func validateProblem(tx *gorm.DB, line order.Line, input api.OrderProblemInput) (int, error) {
	kindsByLineID, err := ListReportableKinds(tx, line.OrderID)
	switch {
	case err != nil:
		return 0, err
	case !slices.Contains(kindsByLineID[line.ID], input.Kind):
		return 0, apperror.Conflict("problem_not_reportable")
	case input.Qty == nil || line.Status != api.OrderStatusDelivered:
		return line.UnclaimedQty, nil
	case *input.Qty > line.UnclaimedQty:
		return 0, apperror.InvalidField("qty", "too_large")
	}
	return *input.Qty, nil
}

func closeProblems(tx *gorm.DB, closure problemClosure) error {
	problemIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`
		UPDATE order_problems SET status = ?, reply = nullif(?, ''), closed_at = ?
		WHERE order_line_id = ANY(?) AND status = 'open' AND kind = coalesce(?, kind)
		RETURNING id`, closure.Status, closure.Reply, tx.NowFunc(), pq.Array(closure.LineIDs), closure.Kind))
	if err != nil {
		return err
	}
	for _, problemID := range problemIDs {
		if err := alert.Resolve(tx, AlertProblemReported, problemID); err != nil {
			return err
		}
	}
	return nil
}
