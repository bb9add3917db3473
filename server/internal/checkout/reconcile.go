package checkout

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/payment"
)

const (
	paymentLifetime = 45 * time.Minute
	// lateApprovalWindow outlasts a bank page that was still open when its payment was closed.
	lateApprovalWindow = time.Hour
)

// RegisterJobs adds the reconciliation of payments whose outcome is unknown.
func RegisterJobs(registry *jobs.Registry, gateway payment.Gateway) {
	if gateway != nil {
		registry.AddDeadlineCheck(func(db *gorm.DB) error { return reconcilePayments(db, gateway) })
	}
}

// Cancel closes a parent's pending payment, or settles its order if the gateway says that it was paid.
func Cancel(db *gorm.DB, gateway payment.Gateway, parentID uuid.UUID, language i18n.Language) (api.CheckoutResult, error) {
	pending, err := payment.GetPending(db, parentID)
	if err != nil {
		return api.CheckoutResult{}, err
	}
	if _, err := RefreshPayment(db, gateway, pending.PaymentRef); err != nil {
		slog.Warn("payment not cancelled", "payment_ref", pending.PaymentRef, "error", err)
		return api.CheckoutResult{}, apperror.Conflict("gateway_unreachable")
	}
	closed, err := closePayment(db, pending.PaymentRef, payment.StatusCancelled)
	if err != nil {
		return api.CheckoutResult{}, err
	}
	return describePayment(closed, language), nil
}

// RefreshPayment asks the gateway about a payment and applies the answer.
func RefreshPayment(db *gorm.DB, gateway payment.Gateway, paymentRef string) (payment.Payment, error) {
	if gateway == nil {
		return payment.Payment{}, fmt.Errorf("query payment_ref=%s: no gateway is configured", paymentRef)
	}
	ctx, cancel := context.WithTimeout(db.Statement.Context, gatewayTimeout)
	defer cancel()
	result, err := gateway.QueryCharge(ctx, paymentRef)
	if err != nil {
		return payment.Payment{}, fmt.Errorf("query payment_ref=%s: %w", paymentRef, err)
	}
	return ApplyChargeResult(db, paymentRef, result)
}

// closePayment ends a payment that is still pending as cancelled or expired, and deletes its order.
func closePayment(db *gorm.DB, paymentRef string, status payment.Status) (payment.Payment, error) {
	return updatePayment(db, paymentRef, func(tx *gorm.DB, current *payment.Payment) error {
		if current.Status != payment.StatusPending {
			return nil
		}
		return abandonPayment(tx, current, status, string(status))
	})
}

func reconcilePayments(db *gorm.DB, gateway payment.Gateway) error {
	payments, err := payment.ListUnreconciled(db)
	for _, unreconciled := range payments {
		err = errors.Join(err, reconcilePayment(db, gateway, unreconciled))
	}
	return err
}

func reconcilePayment(db *gorm.DB, gateway payment.Gateway, unreconciled payment.Payment) error {
	now := db.NowFunc()
	isOverdue := unreconciled.Status == payment.StatusPending && now.Sub(unreconciled.CreatedAt) >= paymentLifetime
	_, err := RefreshPayment(db, gateway, unreconciled.PaymentRef)
	switch {
	case err != nil && isOverdue:
		return errors.Join(err, flagUnresolvedPayment(db, unreconciled.PaymentRef))
	case err != nil:
		return err
	case isOverdue:
		_, err = closePayment(db, unreconciled.PaymentRef, payment.StatusExpired)
	case unreconciled.ReconcileUntil != nil && now.After(*unreconciled.ReconcileUntil):
		_, err = updatePayment(db, unreconciled.PaymentRef, func(_ *gorm.DB, current *payment.Payment) error {
			current.ReconcileUntil = nil
			return nil
		})
	}
	return err
}

func flagUnresolvedPayment(db *gorm.DB, paymentRef string) error {
	_, err := updatePayment(db, paymentRef, func(tx *gorm.DB, current *payment.Payment) error {
		if current.Status != payment.StatusPending {
			return nil
		}
		params := i18n.Params{"PaymentRef": current.PaymentRef, "AmountCents": current.AmountCents}
		return alert.Raise(tx, alert.KindPaymentUnresolved, current.ID, params)
	})
	return err
}
