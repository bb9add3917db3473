package returns

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/fulfilment"
	"cabas/internal/order"
)

// ApproveByLink is Approve by the supplier who holds an approval link.
func ApproveByLink(db *gorm.DB, token, instructions string) error {
	return decideByLink(db, token, fulfilment.NoticeReturnApproval, func(tx *gorm.DB, supplier order.Actor, requestID uuid.UUID) error {
		return Approve(tx, supplier, requestID, instructions)
	})
}

// RejectByLink is Reject by the supplier who holds an approval link.
func RejectByLink(db *gorm.DB, token, reason string) error {
	return decideByLink(db, token, fulfilment.NoticeReturnApproval, func(tx *gorm.DB, supplier order.Actor, requestID uuid.UUID) error {
		return Reject(tx, supplier, requestID, reason)
	})
}

// ReceiveByLink is Receive by the supplier who holds a receipt link.
func ReceiveByLink(db *gorm.DB, token string) error {
	return decideByLink(db, token, fulfilment.NoticeReturnReceipt, Receive)
}

// decideByLink consumes the link only if decide succeeds.
func decideByLink(db *gorm.DB, token string, kind fulfilment.NoticeKind, decide func(*gorm.DB, order.Actor, uuid.UUID) error) error {
	return fulfilment.AnswerNotice(db, token, kind, func(tx *gorm.DB, _ order.Locked, notice fulfilment.Notice) error {
		if err := decide(tx, order.NewSupplierActor(notice.SupplierID), notice.Return.ID); err != nil {
			return err
		}
		return fulfilment.ConsumeLinks(tx, notice.ID)
	})
}
