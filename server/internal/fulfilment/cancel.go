package fulfilment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

// MarkUnavailable cancels and refunds the lines that a supplier cannot ship, and returns the number of
// lines left. The link stays valid for those.
func MarkUnavailable(db *gorm.DB, token string, lineIDs []uuid.UUID) (remainingCount int, err error) {
	err = AnswerNotice(db, token, NoticeShipment, func(tx *gorm.DB, locked order.Locked, notice Notice) error {
		lines, err := listChosenLines(tx, notice, lineIDs)
		if err != nil {
			return err
		}
		remainingCount = len(notice.Lines) - len(lines)
		if err := cancelLines(tx, locked, order.NewSupplierActor(notice.SupplierID), lines); err != nil {
			return err
		}
		return notifyCancellation(tx, locked, "lines_unavailable", lines)
	})
	return remainingCount, err
}

// CancelLines cancels and refunds lines that are not delivered, and tells their suppliers and the buyer.
func CancelLines(db *gorm.DB, actor order.Actor, orderID uuid.UUID, lineIDs []uuid.UUID) error {
	return changeLines(db, orderID, lineIDs, func(tx *gorm.DB, locked order.Locked, lines []order.Line) error {
		if err := cancelLines(tx, locked, actor, lines); err != nil {
			return err
		}
		return notifyCancellation(tx, locked, "lines_cancelled", lines)
	})
}

// cancelLines also closes the lines' open problems as refunded.
func cancelLines(tx *gorm.DB, locked order.Locked, actor order.Actor, lines []order.Line) error {
	lineIDs := order.ListLineIDs(lines)
	cancelledLines, err := order.ApplyTransition(tx, locked, order.Transition{LineIDs: lineIDs, Status: api.OrderStatusCancelled})
	if err != nil {
		return err
	}
	if len(cancelledLines) != len(lines) {
		return apperror.Conflict("line_not_cancellable")
	}
	for _, line := range lines {
		if err := refundUnits(tx, locked, line, line.UnclaimedQty); err != nil {
			return err
		}
	}
	// A line that is still 'paid' may be in a mail that is being sent, so its supplier is told too.
	if !actor.IsSupplier() {
		if err := insertNotices(tx, NoticeCancellation, locked.ID, lineIDs, nil); err != nil {
			return err
		}
	}
	if err := order.RecordAction(tx, locked, actor, api.OrderActionKindCancelled, lineIDs...); err != nil {
		return err
	}
	if err := closeFinishedNotices(tx, locked); err != nil {
		return err
	}
	return closeProblems(tx, problemClosure{LineIDs: lineIDs, Status: api.OrderProblemStatusRefunded})
}

func notifyCancellation(tx *gorm.DB, locked order.Locked, kind string, lines []order.Line) error {
	refundCents := 0
	for _, line := range lines {
		refundCents += line.UnclaimedQty * line.PaidUnitCents
	}
	names := joinDistinct(lines, func(line order.Line) string { return line.Name })
	return order.NotifyBuyer(tx, locked, kind, i18n.Params{"Names": names, "RefundCents": refundCents})
}
