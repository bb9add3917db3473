package checkout

import (
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/payment"
)

// RequeryPayment reconciles a payment now, for the administrator accountID, and returns its new state.
func RequeryPayment(db *gorm.DB, gateway payment.Gateway, accountID, paymentID uuid.UUID) (payment.Payment, error) {
	stuck, err := payment.Get(db, paymentID)
	if err != nil {
		return payment.Payment{}, err
	}
	action := payment.Action{PaymentID: paymentID, AccountID: accountID, Kind: payment.ActionRequery}
	if err := payment.RecordAction(db, action); err != nil {
		return payment.Payment{}, err
	}
	if err := reconcilePayment(db, gateway, stuck); err != nil {
		slog.Warn("payment not reconciled", "payment_ref", stuck.PaymentRef, "error", err)
		return payment.Payment{}, apperror.Conflict("gateway_unreachable")
	}
	return payment.Get(db, paymentID)
}

// MarkPaid settles a pending payment that the administrator accountID has found in the bank's records.
func MarkPaid(db *gorm.DB, accountID, paymentID uuid.UUID) (payment.Payment, error) {
	action := payment.Action{PaymentID: paymentID, AccountID: accountID, Kind: payment.ActionMarkPaid}
	return decidePayment(db, action, approvePayment)
}

// MarkNotPaid cancels a pending payment for the administrator accountID. If the gateway approves it after
// all, it is refunded like any late approval.
func MarkNotPaid(db *gorm.DB, accountID, paymentID uuid.UUID) (payment.Payment, error) {
	action := payment.Action{PaymentID: paymentID, AccountID: accountID, Kind: payment.ActionMarkNotPaid}
	return decidePayment(db, action, func(tx *gorm.DB, current *payment.Payment) error {
		return abandonPayment(tx, current, payment.StatusCancelled, string(payment.StatusCancelled))
	})
}

func decidePayment(db *gorm.DB, action payment.Action, decide func(*gorm.DB, *payment.Payment) error) (payment.Payment, error) {
	stuck, err := payment.Get(db, action.PaymentID)
	if err != nil {
		return payment.Payment{}, err
	}
	return updatePayment(db, stuck.PaymentRef, func(tx *gorm.DB, current *payment.Payment) error {
		if current.Status != payment.StatusPending {
			return apperror.Conflict("payment_already_resolved")
		}
		if err := payment.RecordAction(tx, action); err != nil {
			return err
		}
		return decide(tx, current)
	})
}
