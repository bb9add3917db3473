package payment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/database"
	"cabas/internal/jobs"
)

// RefundStatus is a refund's state. Only RefundStatusRefunded may be shown as refunded.
type RefundStatus string

const (
	RefundStatusQueued RefundStatus = "queued"
	// RefundStatusSubmitting is committed before the gateway is called.
	RefundStatusSubmitting RefundStatus = "submitting"
	// RefundStatusUnknown was submitted but not confirmed in time. It has an alert, and is still in flight.
	RefundStatusUnknown RefundStatus = "unknown"
	// RefundStatusRefused has an alert.
	RefundStatusRefused  RefundStatus = "refused"
	RefundStatusRefunded RefundStatus = "refunded"
)

// NewRefund is money to return to the card of a payment.
type NewRefund struct {
	PaymentRef string
	// OrderLineID is nil, and Qty 0, for a payment that has no order.
	OrderLineID *uuid.UUID
	Qty         int
	AmountCents int
}

type refund struct {
	ID          uuid.UUID
	PaymentID   uuid.UUID
	PaymentRef  string
	AmountCents int
	Status      RefundStatus
	RefusalCode string
	SubmittedAt *time.Time
}

func (r refund) isInFlight() bool {
	return r.Status == RefundStatusSubmitting || r.Status == RefundStatusUnknown
}

func (r refund) isUnresolved() bool {
	return r.Status == RefundStatusUnknown || r.Status == RefundStatusRefused
}

// RequestRefund stores a refund and queues its submission; an amount of 0 is refunded at once. It takes no
// lock. The caller holds the order's lock (or the payment's, if there is no order), which serialises the
// check that a payment's refunds never exceed it, and keeps order_lines.refunded_qty.
func RequestRefund(tx *gorm.DB, input NewRefund) (uuid.UUID, error) {
	refundID, status := uuid.New(), RefundStatusQueued
	var refundedAt *time.Time
	if input.AmountCents == 0 {
		status, refundedAt = RefundStatusRefunded, new(tx.NowFunc())
	}
	result := tx.Exec(`
		INSERT INTO refunds (id, payment_id, order_line_id, qty, amount_cents, status, refunded_at, created_at)
		SELECT @id, id, @orderLineID, @qty, @amountCents, @status, @refundedAt, @now FROM payments
		WHERE payment_ref = @paymentRef AND amount_cents >= @amountCents
			+ (SELECT coalesce(sum(amount_cents), 0) FROM refunds WHERE payment_id = payments.id)`,
		database.Args{
			"id": refundID, "paymentRef": input.PaymentRef, "orderLineID": input.OrderLineID, "qty": input.Qty,
			"amountCents": input.AmountCents, "status": status, "refundedAt": refundedAt, "now": tx.NowFunc(),
		})
	switch {
	case result.Error != nil:
		return uuid.Nil, result.Error
	case result.RowsAffected == 0:
		return uuid.Nil, fmt.Errorf("refund amount_cents=%d exceeds the refundable amount of payment_ref=%s",
			input.AmountCents, input.PaymentRef)
	case status == RefundStatusRefunded:
		return refundID, nil
	}
	return refundID, jobs.Enqueue(tx, refundArgs{RefundID: refundID})
}

const selectRefunds = `
	SELECT refunds.*, payments.payment_ref FROM refunds JOIN payments ON payments.id = refunds.payment_id`

func getRefund(db *gorm.DB, refundID uuid.UUID) (refund, error) {
	return database.ScanOne[refund](db.Raw(selectRefunds+` WHERE refunds.id = ?`, refundID))
}
