package payment

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/jobs"
)

const (
	refundTimeout = 40 * time.Second
	queryTimeout  = 10 * time.Second
	// confirmationDeadline outlasts refundTimeout, so no call is running once an administrator can retry.
	confirmationDeadline = 5 * time.Minute
	// refundQueryWindow is how long after its submission a refund is queried every minute.
	refundQueryWindow = 24 * time.Hour
)

type refundArgs struct {
	RefundID uuid.UUID `json:"refundId"`
}

func (refundArgs) Kind() string { return "submit_refund" }

// RegisterJobs adds the submission and the reconciliation of refunds. gateway may be nil.
func RegisterJobs(registry *jobs.Registry, gateway Gateway) {
	jobs.AddHandler(registry, func(db *gorm.DB, args refundArgs) error { return submitRefund(db, gateway, args.RefundID) })
	registry.AddDeadlineCheck(func(db *gorm.DB) error { return reconcileRefunds(db, gateway) })
}

// submitRefund calls the gateway only in the run that moved the refund from queued to submitting.
func submitRefund(db *gorm.DB, gateway Gateway, refundID uuid.UUID) error {
	claimed, isClaimed, err := claimRefund(db, refundID)
	if err != nil {
		return err
	}
	if !isClaimed {
		return refreshRefund(db, gateway, refundID)
	}
	result, err := callRefund(db.Statement.Context, gateway, claimed)
	if err != nil {
		slog.Warn("refund outcome unknown", "refund_id", refundID, "payment_ref", claimed.PaymentRef, "error", err)
		return refreshRefund(db, gateway, refundID)
	}
	return updateRefund(db, refundID, func(_ *gorm.DB, current *refund) error {
		switch {
		case result.IsRefunded:
			current.Status = RefundStatusRefunded
		case current.isInFlight():
			current.Status, current.RefusalCode = RefundStatusRefused, result.RefusalCode
		}
		return nil
	})
}

// claimRefund commits a queued refund as submitting, unless its payment has another in flight.
func claimRefund(db *gorm.DB, refundID uuid.UUID) (claimed refund, isClaimed bool, err error) {
	err = updateRefund(db, refundID, func(tx *gorm.DB, current *refund) error {
		isBusy, err := database.ScanOne[bool](tx.Raw(
			`SELECT EXISTS (SELECT FROM refunds WHERE payment_id = ? AND status IN ('submitting', 'unknown'))`,
			current.PaymentID))
		if err != nil || isBusy || current.Status != RefundStatusQueued {
			return err
		}
		current.Status, current.SubmittedAt = RefundStatusSubmitting, new(tx.NowFunc())
		claimed, isClaimed = *current, true
		return nil
	})
	return claimed, isClaimed, err
}

func callRefund(ctx context.Context, gateway Gateway, claimed refund) (RefundResult, error) {
	if gateway == nil {
		return RefundResult{RefusalCode: "gateway_not_configured"}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, refundTimeout)
	defer cancel()
	return gateway.Refund(ctx, claimed.PaymentRef, claimed.AmountCents)
}

func refreshRefund(db *gorm.DB, gateway Gateway, refundID uuid.UUID) error {
	_, err := queryRefund(db, gateway, refundID)
	return err
}

// queryRefund confirms an in-flight refund if the gateway's total includes it. The gateway keeps no id
// for a refund; the total identifies it because a payment has only one in flight. isAmbiguous reports a
// total that neither confirms the refund nor rules it out.
func queryRefund(db *gorm.DB, gateway Gateway, refundID uuid.UUID) (isAmbiguous bool, err error) {
	queried, err := getRefund(db, refundID)
	if err != nil || !queried.isInFlight() || gateway == nil {
		return false, err
	}
	ctx, cancel := context.WithTimeout(db.Statement.Context, queryTimeout)
	defer cancel()
	gatewayCents, err := gateway.QueryRefundedCents(ctx, queried.PaymentRef)
	if err != nil {
		return false, fmt.Errorf("query refunds of payment_ref=%s: %w", queried.PaymentRef, err)
	}
	err = updateRefund(db, refundID, func(tx *gorm.DB, current *refund) error {
		// A refund that an administrator marked may have been paid in cash, so the gateway's total may lack it.
		earlier, err := database.ScanOne[struct{ AllCents, UnmarkedCents int }](tx.Raw(`
			SELECT coalesce(sum(amount_cents), 0) AS all_cents, coalesce(sum(amount_cents) FILTER (WHERE id NOT IN (
				SELECT refund_id FROM payment_actions WHERE payment_id = @paymentID AND kind = 'mark_refunded'
			)), 0) AS unmarked_cents
			FROM refunds WHERE payment_id = @paymentID AND status = 'refunded'`, database.Args{"paymentID": current.PaymentID}))
		if err != nil || !current.isInFlight() {
			return err
		}
		if gatewayCents == earlier.AllCents+current.AmountCents {
			current.Status = RefundStatusRefunded
		} else {
			isAmbiguous = gatewayCents >= earlier.UnmarkedCents+current.AmountCents
		}
		return nil
	})
	return isAmbiguous, err
}

func reconcileRefunds(db *gorm.DB, gateway Gateway) error {
	refundIDs, err := database.ScanAll[uuid.UUID](db.Raw(`
		SELECT id FROM refunds WHERE status = 'submitting' OR (status = 'unknown' AND submitted_at > ?)
		ORDER BY status, submitted_at`, db.NowFunc().Add(-refundQueryWindow)))
	for _, refundID := range refundIDs {
		err = errors.Join(err, refreshRefund(db, gateway, refundID), updateRefund(db, refundID, flagOverdueRefund))
	}
	return err
}

func flagOverdueRefund(tx *gorm.DB, current *refund) error {
	if current.Status == RefundStatusSubmitting && tx.NowFunc().Sub(*current.SubmittedAt) >= confirmationDeadline {
		current.Status = RefundStatusUnknown
	}
	return nil
}
