package returns

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/order"
)

const maxReplyLength = 500

// Approve lets the buyer send the item back. instructions, such as a pickup date, may be empty.
func Approve(db *gorm.DB, actor order.Actor, requestID uuid.UUID, instructions string) error {
	return changeRequest(db, requestID, func(tx *gorm.DB, request *lockedRequest) error {
		instructions, err := parseReply("instructions", instructions)
		if err != nil {
			return err
		}
		if err := request.moveTo(tx, actor, api.ReturnStatusApproved, instructions); err != nil {
			return err
		}
		if err := request.askSupplier(tx, fulfilment.NoticeReturnReceipt); err != nil {
			return err
		}
		return request.notifyBuyer(tx, "return_approved", instructions)
	})
}

// Reject closes an open or held request, with a reason that the buyer reads.
func Reject(db *gorm.DB, actor order.Actor, requestID uuid.UUID, reason string) error {
	return changeRequest(db, requestID, func(tx *gorm.DB, request *lockedRequest) error {
		return request.reject(tx, actor, reason)
	})
}

// Receive records that the item is back, and refunds or replaces it. If the licence code of a book to
// refund was viewed since the request, the request is held for RefundHeld or Reject.
func Receive(db *gorm.DB, actor order.Actor, requestID uuid.UUID) error {
	return changeRequest(db, requestID, func(tx *gorm.DB, request *lockedRequest) error {
		return request.receive(tx, actor)
	})
}

// RefundHeld refunds a received request although its licence code was viewed.
func RefundHeld(db *gorm.DB, actor order.Actor, requestID uuid.UUID) error {
	return changeRequest(db, requestID, func(tx *gorm.DB, request *lockedRequest) error {
		return request.refund(tx, actor)
	})
}

// Withdraw closes a request at its buyer's wish, until the item is received.
func Withdraw(db *gorm.DB, parentID, requestID uuid.UUID) error {
	return changeRequest(db, requestID, func(tx *gorm.DB, request *lockedRequest) error {
		if err := order.RequireBuyer(tx, parentID, request.order.ID); err != nil {
			return err
		}
		return request.release(tx, order.NewAccountActor(parentID), api.ReturnStatusWithdrawn, "")
	})
}

func (request *lockedRequest) reject(tx *gorm.DB, actor order.Actor, reason string) error {
	reason, err := parseReply("reason", reason)
	if err != nil {
		return err
	}
	if reason == "" {
		return apperror.Invalid("rejection_reason_required").WithField("reason", "required")
	}
	if err := request.release(tx, actor, api.ReturnStatusRejected, reason); err != nil {
		return err
	}
	return request.notifyBuyer(tx, "return_rejected", reason)
}

// release closes the request and leaves the buyer with the units and their licences.
func (request *lockedRequest) release(tx *gorm.DB, actor order.Actor, status api.ReturnStatus, reply string) error {
	if err := request.moveTo(tx, actor, status, reply); err != nil {
		return err
	}
	if request.Handler == api.ReturnHandlerSupplier && !actor.IsSupplier() {
		if err := fulfilment.CreateReturnNotice(tx, fulfilment.NoticeReturnClosed, request.claim.Line, request.ID); err != nil {
			return err
		}
	}
	return fulfilment.ReleaseClaim(tx, request.order, request.claim)
}

func (request *lockedRequest) receive(tx *gorm.DB, actor order.Actor) error {
	if err := request.moveTo(tx, actor, api.ReturnStatusReceived, ""); err != nil {
		return err
	}
	if request.Kind == api.ReturnKindExchange {
		return request.exchange(tx, actor)
	}
	if !slices.ContainsFunc(request.claim.Licences, func(unit licence.Unit) bool { return unit.IsViewed }) {
		return request.refund(tx, actor)
	}
	if err := request.notifyBuyer(tx, "return_held", ""); err != nil {
		return err
	}
	return request.raiseAlert(tx, AlertAwaitingAdmin)
}

func (request *lockedRequest) refund(tx *gorm.DB, actor order.Actor) error {
	if err := request.moveTo(tx, actor, api.ReturnStatusRefunded, ""); err != nil {
		return err
	}
	refundID, err := fulfilment.RefundClaim(tx, request.order, request.claim)
	if err != nil {
		return err
	}
	if err := tx.Exec(`UPDATE return_requests SET refund_id = ? WHERE id = ?`, refundID, request.ID).Error; err != nil {
		return err
	}
	return request.notifyBuyer(tx, "return_received", "")
}

func (request *lockedRequest) exchange(tx *gorm.DB, actor order.Actor) error {
	if err := request.moveTo(tx, actor, api.ReturnStatusExchanged, ""); err != nil {
		return err
	}
	lineID, err := fulfilment.ReplaceClaim(tx, request.order, request.claim, request.NewVariant)
	if err != nil {
		return err
	}
	if err := tx.Exec(`UPDATE return_requests SET replacement_line_id = ? WHERE id = ?`, lineID, request.ID).Error; err != nil {
		return err
	}
	return request.notifyBuyer(tx, "return_exchanged", "")
}

// parseReply trims the text of an input field and checks its length.
func parseReply(field, text string) (string, error) {
	text = strings.TrimSpace(text)
	if utf8.RuneCountInString(text) > maxReplyLength {
		return "", apperror.Invalid("return_reply_too_long").
			WithParams(i18n.Params{"MaxLength": maxReplyLength}).WithField(field, "too_long")
	}
	return text, nil
}
