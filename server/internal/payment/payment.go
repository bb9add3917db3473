// Package payment holds the record of each attempt to pay, its refunds, and the interface of the card processor.
package payment

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cabas/internal/database"
)

// closedPaymentRetryWindow is how long past its ReconcileUntil a closed payment is queried while the queries fail.
const closedPaymentRetryWindow = 7 * 24 * time.Hour

// Status is a payment's state. Every status but StatusPending is final.
type Status string

const (
	StatusPending   Status = "pending"
	StatusApproved  Status = "approved"
	StatusDeclined  Status = "declined"
	StatusCancelled Status = "cancelled"
	StatusExpired   Status = "expired"
)

// Payment is one attempt to pay for one cart.
type Payment struct {
	ID               uuid.UUID
	ParentID         uuid.UUID
	IdempotencyKey   string
	CartHash         string
	PaymentRef       string
	AmountCents      int
	Status           Status
	DeclineCode      string
	AuthorizationURL string
	ReconcileUntil   *time.Time
	LateApprovedAt   *time.Time
	CreatedAt        time.Time
	// OrderID is nil once the order of an unpaid payment has been deleted.
	OrderID *uuid.UUID `gorm:"->"`
}

const paymentQuery = `SELECT *, (SELECT id FROM orders WHERE payment_ref = payments.payment_ref) AS order_id FROM payments`

// InsertPending gives payment its id and reference and stores it. It reports false, and stores nothing,
// if the parent has already used the idempotency key or has a pending payment.
func InsertPending(tx *gorm.DB, payment *Payment) (bool, error) {
	payment.ID = uuid.New()
	payment.PaymentRef = generatePaymentRef(tx.NowFunc())
	payment.Status = StatusPending
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(payment)
	return result.RowsAffected == 1, result.Error
}

// GetByIdempotencyKey returns the payment that a parent started with idempotencyKey.
func GetByIdempotencyKey(db *gorm.DB, parentID uuid.UUID, idempotencyKey string) (Payment, error) {
	return database.ScanOne[Payment](db.Raw(
		paymentQuery+` WHERE parent_id = ? AND idempotency_key = ?`, parentID, idempotencyKey))
}

// Get returns a payment by its id.
func Get(db *gorm.DB, paymentID uuid.UUID) (Payment, error) {
	return database.ScanOne[Payment](db.Raw(paymentQuery+` WHERE id = ?`, paymentID))
}

// GetByRef returns a payment by the reference that the gateway knows it by.
func GetByRef(db *gorm.DB, paymentRef string) (Payment, error) {
	return database.ScanOne[Payment](db.Raw(paymentQuery+` WHERE payment_ref = ?`, paymentRef))
}

// GetPending returns a parent's pending payment.
func GetPending(db *gorm.DB, parentID uuid.UUID) (Payment, error) {
	return database.ScanOne[Payment](db.Raw(paymentQuery+` WHERE parent_id = ? AND status = 'pending'`, parentID))
}

// ListUnreconciled returns the payments whose outcome may still change: the pending ones, then the closed ones,
// each oldest first.
func ListUnreconciled(db *gorm.DB) ([]Payment, error) {
	return database.ScanAll[Payment](db.Raw(
		paymentQuery+` WHERE status = 'pending' OR reconcile_until > ? ORDER BY status <> 'pending', created_at`,
		db.NowFunc().Add(-closedPaymentRetryWindow)))
}

// Lock takes a payment's row lock and returns its current state.
func Lock(tx *gorm.DB, paymentRef string) (Payment, error) {
	return database.ScanOne[Payment](tx.Raw(paymentQuery+` WHERE payment_ref = ? FOR NO KEY UPDATE`, paymentRef))
}

// SaveState writes the fields of a locked payment that change after it is inserted.
func SaveState(tx *gorm.DB, payment Payment) error {
	return tx.Exec(`
		UPDATE payments SET status = ?, decline_code = ?, authorization_url = ?, reconcile_until = ?, late_approved_at = ?
		WHERE id = ?`,
		payment.Status, payment.DeclineCode, payment.AuthorizationURL, payment.ReconcileUntil,
		payment.LateApprovedAt, payment.ID).Error
}

// generatePaymentRef follows the bank's format for an order reference: 4 digits, then 8 letters or digits.
func generatePaymentRef(now time.Time) string {
	return fmt.Sprintf("%d%03d%s", now.Year()%10, now.YearDay(), rand.Text()[:8])
}
