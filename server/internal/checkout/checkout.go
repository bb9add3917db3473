// Package checkout turns a cart into a paid order, and charges each payment at most once.
package checkout

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/family"
	"cabas/internal/i18n"
	"cabas/internal/order"
	"cabas/internal/payment"
)

// gatewayTimeout is below the app's request timeout, so that the app hears "pending" first.
const gatewayTimeout = 10 * time.Second

// Submit pays for a cart, or replays the result if the parent has used the idempotency key before.
// gateway is nil while online payment is not set up.
func Submit(db *gorm.DB, gateway payment.Gateway, parentID uuid.UUID, request api.CheckoutRequest, language i18n.Language) (api.CheckoutResult, error) {
	if gateway == nil {
		return api.CheckoutResult{}, apperror.Conflict("payment_not_configured")
	}
	var err error
	if request.Lines, err = mergeLines(request.Lines); err != nil {
		return api.CheckoutResult{}, err
	}
	attempt := payment.Payment{
		ParentID:       parentID,
		IdempotencyKey: request.IdempotencyKey,
		CartHash:       hashCart(request),
		AmountCents:    request.ExpectedTotalCents,
	}
	isNew, err := reserveOrder(db, &attempt, request, language)
	if err != nil {
		return api.CheckoutResult{}, err
	}
	if !isNew {
		return replayCheckout(db, gateway, attempt, language)
	}

	// Money may move from here on, so a client that disconnects must not interrupt the work.
	db = db.WithContext(context.WithoutCancel(db.Statement.Context))
	result, err := chargePayment(db.Statement.Context, gateway, payment.Charge{
		PaymentRef:   attempt.PaymentRef,
		AmountCents:  attempt.AmountCents,
		PaymentToken: request.PaymentToken,
		Language:     language,
	})
	if err != nil {
		return describeUnknownOutcome(attempt, err), nil
	}
	updated, err := ApplyChargeResult(db, attempt.PaymentRef, result)
	if err != nil {
		return describeUnknownOutcome(attempt, err), nil
	}
	return describePayment(updated, language), nil
}

// reserveOrder writes the payment and its pending order. If the payment cannot be inserted, it reports
// false without validating the cart, because a replay must not be refused by later changes.
func reserveOrder(db *gorm.DB, attempt *payment.Payment, request api.CheckoutRequest, language i18n.Language) (isNew bool, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		pupilIDs, _ := listLineIDs(request.Lines)
		pupils, err := family.LockLinkedPupils(tx, attempt.ParentID, pupilIDs)
		if err != nil {
			return err
		}
		if isNew, err = payment.InsertPending(tx, attempt); err != nil || !isNew {
			return err
		}
		lines, err := validateCart(tx, request, pupils, language)
		if err != nil {
			return err
		}
		address, err := family.GetDeliveryAddress(tx, attempt.ParentID, request.AddressID)
		if err != nil {
			return err
		}
		return order.CreatePending(tx, order.NewOrder{
			ParentID: attempt.ParentID, PaymentRef: attempt.PaymentRef, TotalCents: attempt.AmountCents,
			Address: address, Lines: lines,
		})
	})
	return isNew, err
}

func chargePayment(ctx context.Context, gateway payment.Gateway, charge payment.Charge) (payment.ChargeResult, error) {
	if charge.AmountCents == 0 {
		return payment.ChargeResult{Outcome: payment.OutcomeApproved}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	return gateway.Charge(ctx, charge)
}

func replayCheckout(db *gorm.DB, gateway payment.Gateway, attempt payment.Payment, language i18n.Language) (api.CheckoutResult, error) {
	stored, err := payment.GetByIdempotencyKey(db, attempt.ParentID, attempt.IdempotencyKey)
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return api.CheckoutResult{}, apperror.Conflict("payment_in_progress")
	case err != nil:
		return api.CheckoutResult{}, err
	case stored.CartHash != attempt.CartHash:
		return api.CheckoutResult{}, apperror.Conflict("idempotency_key_reused")
	case stored.Status != payment.StatusPending:
		return describePayment(stored, language), nil
	}
	updated, err := RefreshPayment(db, gateway, stored.PaymentRef)
	if err != nil {
		return describeUnknownOutcome(stored, err), nil
	}
	return describePayment(updated, language), nil
}

// describeUnknownOutcome answers "pending"; a replay or the reconciliation job finds out the rest.
func describeUnknownOutcome(pending payment.Payment, cause error) api.CheckoutResult {
	slog.Warn("payment outcome unknown", "payment_ref", pending.PaymentRef, "error", cause)
	return api.CheckoutResult{Pending: true, AuthorizationURL: pending.AuthorizationURL}
}

func describePayment(current payment.Payment, language i18n.Language) api.CheckoutResult {
	switch current.Status {
	case payment.StatusPending:
		return api.CheckoutResult{Pending: true, AuthorizationURL: current.AuthorizationURL}
	case payment.StatusApproved:
		return api.CheckoutResult{OrderID: current.OrderID}
	default:
		return api.CheckoutResult{Declined: true, Reason: language.Translate("decline."+current.DeclineCode, nil)}
	}
}
