package payment

import (
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
)

// ActionKind is a decision that an administrator takes about a payment or a refund.
type ActionKind string

const (
	ActionRequery      ActionKind = "requery"
	ActionMarkPaid     ActionKind = "mark_paid"
	ActionMarkNotPaid  ActionKind = "mark_not_paid"
	ActionMarkRefunded ActionKind = "mark_refunded"
	ActionRetryRefund  ActionKind = "retry_refund"
)

// Action is a row of the audit log.
type Action struct {
	PaymentID uuid.UUID
	RefundID  *uuid.UUID
	AccountID uuid.UUID
	Kind      ActionKind
}

var errRefundNotUnresolved = apperror.Conflict("refund_not_unresolved")

// RecordAction appends to the audit log.
func RecordAction(tx *gorm.DB, action Action) error {
	return tx.Exec(`INSERT INTO payment_actions (payment_id, refund_id, account_id, kind, created_at) VALUES (?, ?, ?, ?, ?)`,
		action.PaymentID, action.RefundID, action.AccountID, action.Kind, tx.NowFunc()).Error
}

// MarkRefunded records that the administrator accountID has seen a refused or unknown refund reach the buyer.
func MarkRefunded(db *gorm.DB, accountID, refundID uuid.UUID) error {
	return updateRefund(db, refundID, func(tx *gorm.DB, current *refund) error {
		if !current.isUnresolved() {
			return errRefundNotUnresolved
		}
		current.Status = RefundStatusRefunded
		return RecordAction(tx, Action{current.PaymentID, &refundID, accountID, ActionMarkRefunded})
	})
}

// RetryRefund submits a refused or unknown refund again, for the administrator accountID. An unknown one
// is queried first, and is submitted only if the gateway cannot have made it.
func RetryRefund(db *gorm.DB, gateway Gateway, accountID, refundID uuid.UUID) error {
	unresolved, err := getRefund(db, refundID)
	if err != nil {
		return err
	}
	if !unresolved.isUnresolved() {
		return errRefundNotUnresolved
	}
	isAmbiguous, err := queryRefund(db, gateway, refundID)
	if err != nil {
		slog.Warn("refund not retried", "refund_id", refundID, "error", err)
		return apperror.Conflict("gateway_unreachable")
	}
	if isAmbiguous {
		return apperror.Conflict("refund_ambiguous")
	}
	return updateRefund(db, refundID, func(tx *gorm.DB, current *refund) error {
		// The status is compared so that a concurrent retry, whose outcome was not queried, is not repeated.
		if current.Status == unresolved.Status {
			current.Status, current.RefusalCode = RefundStatusQueued, ""
		}
		return RecordAction(tx, Action{current.PaymentID, &refundID, accountID, ActionRetryRefund})
	})
}
