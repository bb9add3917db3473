// Package fakegateway stands in for the card processor. Its ledger is a table, so it survives a restart,
// and it records every charge without deduplicating, so a double charge shows.
package fakegateway

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/payment"
)

// The payment tokens of the test cards. Any other token is declined.
const (
	TokenApproved  = "test_approved"
	TokenDeclined  = "test_declined"
	TokenChallenge = "test_challenge"
	// TokenTimeout charges the card, then returns an error.
	TokenTimeout = "test_timeout"
)

const poolSize = 4

// Gateway implements payment.Gateway.
type Gateway struct {
	db *gorm.DB
	// PublicURL is the address of the server that the gateway serves.
	PublicURL string
}

// LedgerEntry sums the money moved for one payment reference.
type LedgerEntry struct {
	PaymentRef    string `json:"paymentRef"`
	ChargeCount   int    `json:"chargeCount"`
	AmountCents   int    `json:"amountCents"`
	RefundedCents int    `json:"refundedCents"`
}

// Open connects with a pool of its own, as a bank shares no transaction with the server.
func Open(ctx context.Context, databaseURL, publicURL string) (*Gateway, error) {
	db, err := database.Open(ctx, databaseURL, poolSize, time.Now)
	if err != nil {
		return nil, err
	}
	return &Gateway{db: db, PublicURL: publicURL}, db.Exec(`
		SELECT pg_advisory_xact_lock(hashtext('dev_charges'));
		CREATE TABLE IF NOT EXISTS dev_charges (
			id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
			payment_ref text NOT NULL,
			amount_cents integer NOT NULL,
			refunded_cents integer NOT NULL DEFAULT 0,
			outcome integer NOT NULL,
			decline_code text NOT NULL
		);
		CREATE INDEX IF NOT EXISTS dev_charges_payment_index ON dev_charges (payment_ref)`).Error
}

// Close closes the gateway's connections.
func (g *Gateway) Close() error {
	pool, err := g.db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Charge implements payment.Gateway.
func (g *Gateway) Charge(ctx context.Context, charge payment.Charge) (payment.ChargeResult, error) {
	result := payment.ChargeResult{Outcome: payment.OutcomeDeclined, DeclineCode: "insufficient_funds"}
	switch charge.PaymentToken {
	case TokenApproved, TokenTimeout:
		result = payment.ChargeResult{Outcome: payment.OutcomeApproved}
	case TokenChallenge:
		result = payment.ChargeResult{Outcome: payment.OutcomePending, AuthorizationURL: g.PublicURL + "/dev/bank/" + charge.PaymentRef}
	}
	err := g.db.WithContext(ctx).Exec(
		`INSERT INTO dev_charges (payment_ref, amount_cents, outcome, decline_code) VALUES (?, ?, ?, ?)`,
		charge.PaymentRef, charge.AmountCents, result.Outcome, result.DeclineCode).Error
	if err == nil && charge.PaymentToken == TokenTimeout {
		return payment.ChargeResult{}, fmt.Errorf("charge payment_ref=%s: %w", charge.PaymentRef, context.DeadlineExceeded)
	}
	return result, err
}

// QueryCharge implements payment.Gateway.
func (g *Gateway) QueryCharge(ctx context.Context, paymentRef string) (payment.ChargeResult, error) {
	result, err := database.ScanOne[payment.ChargeResult](g.db.WithContext(ctx).Raw(
		`SELECT outcome, decline_code FROM dev_charges WHERE payment_ref = ?`, paymentRef))
	if errors.Is(err, apperror.ErrNotFound) {
		return payment.ChargeResult{Outcome: payment.OutcomePending}, nil
	}
	return result, err
}

// Refund implements payment.Gateway. It refuses only a payment that was never charged, so a refund that
// is repeated or too large shows in the ledger.
func (g *Gateway) Refund(ctx context.Context, paymentRef string, amountCents int) (payment.RefundResult, error) {
	result := g.db.WithContext(ctx).Exec(`
		UPDATE dev_charges SET refunded_cents = refunded_cents + ?
		WHERE id = (SELECT min(id) FROM dev_charges WHERE payment_ref = ? AND outcome = ?)`,
		amountCents, paymentRef, payment.OutcomeApproved)
	if result.RowsAffected == 0 {
		return payment.RefundResult{RefusalCode: "charge_not_found"}, result.Error
	}
	return payment.RefundResult{IsRefunded: true}, result.Error
}

// QueryRefundedCents implements payment.Gateway.
func (g *Gateway) QueryRefundedCents(ctx context.Context, paymentRef string) (int, error) {
	return database.ScanOne[int](g.db.WithContext(ctx).Raw(
		`SELECT coalesce(sum(refunded_cents), 0) FROM dev_charges WHERE payment_ref = ?`, paymentRef))
}

// CompleteChallenge decides a charge that waits on the bank page.
func (g *Gateway) CompleteChallenge(ctx context.Context, paymentRef string, outcome payment.Outcome) error {
	return g.db.WithContext(ctx).Exec(`
		UPDATE dev_charges SET outcome = ?, decline_code = 'authentication_failed' WHERE payment_ref = ? AND outcome = ?`,
		outcome, paymentRef, payment.OutcomePending).Error
}

// ListLedger returns the approved charges, oldest first.
func (g *Gateway) ListLedger(ctx context.Context) ([]LedgerEntry, error) {
	return database.ScanAll[LedgerEntry](g.db.WithContext(ctx).Raw(`
		SELECT payment_ref, count(*) AS charge_count, sum(amount_cents) AS amount_cents, sum(refunded_cents) AS refunded_cents
		FROM dev_charges WHERE outcome = ? GROUP BY payment_ref ORDER BY min(id)`, payment.OutcomeApproved))
}
