package payment

import (
	"context"

	"cabas/internal/i18n"
)

// Gateway is the card processor. An error means that the outcome is unknown, never that it failed.
type Gateway interface {
	// Charge is called at most once for a paymentRef.
	Charge(ctx context.Context, charge Charge) (ChargeResult, error)
	// QueryCharge reports OutcomePending for a paymentRef that the processor has not decided or not seen.
	QueryCharge(ctx context.Context, paymentRef string) (ChargeResult, error)
	// Refund returns money to the card of a charge. It is not idempotent: each call may move money.
	Refund(ctx context.Context, paymentRef string, amountCents int) (RefundResult, error)
	// QueryRefundedCents returns the sum of the refunds that the processor has made for a paymentRef.
	QueryRefundedCents(ctx context.Context, paymentRef string) (int, error)
}

// Charge is a request to collect money.
type Charge struct {
	PaymentRef  string
	AmountCents int
	// PaymentToken is what the app's PaymentSheet collected, if anything. It is never a card number.
	PaymentToken string
	Language     i18n.Language
}

// Outcome is what the gateway knows about a charge.
type Outcome int

const (
	OutcomePending Outcome = iota
	OutcomeApproved
	OutcomeDeclined
)

// ChargeResult is the gateway's answer about a charge.
type ChargeResult struct {
	Outcome Outcome
	// ApprovedCents is the amount that the processor says it collected, if it says.
	ApprovedCents *int
	// DeclineCode selects the message decline.<code>.
	DeclineCode string
	// AuthorizationURL is the bank page on which the parent completes a pending charge.
	AuthorizationURL string
}

// RefundResult is the gateway's definite answer about a refund.
type RefundResult struct {
	IsRefunded bool
	// RefusalCode is the processor's own code.
	RefusalCode string
}
