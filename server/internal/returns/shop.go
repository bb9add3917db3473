package returns

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/fulfilment"
	"cabas/internal/order"
)

// Disposition is what a school shop does with an item that it receives.
type Disposition string

const (
	DispositionRestock Disposition = "restock"
	DispositionForward Disposition = "forward"
)

// ReceivedItem is what came back to the shop.
type ReceivedItem struct {
	ProductID uuid.UUID
	Variant   string
	Qty       int
}

// ReceiveAtShop is Receive for a drop-off at one school's shop. Forwarding mails the supplier; for a
// restock, the caller writes the stock move in the same transaction.
func ReceiveAtShop(tx *gorm.DB, actor order.Actor, schoolID, requestID uuid.UUID, disposition Disposition) (ReceivedItem, error) {
	request, err := lockDropOff(tx, schoolID, requestID)
	if err != nil {
		return ReceivedItem{}, err
	}
	line := request.claim.Line
	if disposition == DispositionRestock && line.Area != api.AreaUniform {
		return ReceivedItem{}, apperror.Invalid("return_restock_uniforms_only").WithField("disposition", "unknown")
	}
	if err := request.receive(tx, actor); err != nil {
		return ReceivedItem{}, err
	}
	if disposition == DispositionForward {
		if err := fulfilment.CreateReturnNotice(tx, fulfilment.NoticeReturnForwarded, line, requestID); err != nil {
			return ReceivedItem{}, err
		}
	}
	err = tx.Exec(`UPDATE return_requests SET disposition = ? WHERE id = ?`, disposition, requestID).Error
	return ReceivedItem{ProductID: line.ProductID, Variant: line.Variant, Qty: request.Qty}, err
}

// RejectAtShop is Reject for a drop-off at one school's shop. Only an administrator decides a held request.
func RejectAtShop(tx *gorm.DB, actor order.Actor, schoolID, requestID uuid.UUID, reason string) error {
	request, err := lockDropOff(tx, schoolID, requestID)
	if err != nil {
		return err
	}
	if request.Status == api.ReturnStatusReceived {
		return errStatusChanged
	}
	return request.reject(tx, actor, reason)
}

// lockDropOff answers apperror.ErrNotFound for another school's request, and for another method.
func lockDropOff(tx *gorm.DB, schoolID, requestID uuid.UUID) (*lockedRequest, error) {
	request, err := lockRequest(tx, requestID)
	if err == nil && (request.SchoolID != schoolID || request.Handler != api.ReturnHandlerShop) {
		return nil, apperror.ErrNotFound
	}
	return request, err
}
