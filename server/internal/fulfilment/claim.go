package fulfilment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/family"
	"cabas/internal/licence"
	"cabas/internal/order"
	"cabas/internal/payment"
)

// Claim is some units of one line that are set aside to be refunded or replaced.
type Claim struct {
	Line order.Line
	Qty  int
	// Licences is empty for a product without a licence.
	Licences []licence.Unit
}

// GetRefundCents returns what the buyer paid for the units.
func (claim Claim) GetRefundCents() int { return claim.Qty * claim.Line.PaidUnitCents }

// ClaimUnits sets aside qty units of a line, which must not exceed line.UnclaimedQty.
func ClaimUnits(tx *gorm.DB, locked order.Locked, line order.Line, qty int) (Claim, error) {
	if err := order.AddClaimedQty(tx, locked, line.ID, qty); err != nil {
		return Claim{}, err
	}
	licences, err := licence.LockUnclaimedUnits(tx, line.ID, qty)
	return Claim{Line: line, Qty: qty, Licences: licences}, err
}

// ReleaseClaim gives a claim's units back to the buyer.
func ReleaseClaim(tx *gorm.DB, locked order.Locked, claim Claim) error {
	if err := order.AddClaimedQty(tx, locked, claim.Line.ID, -claim.Qty); err != nil {
		return err
	}
	return licence.ReleaseUnits(tx, claim.Licences)
}

// RefundClaim voids a claim's licences and refunds its units to the original payment. It returns the
// refund's id.
func RefundClaim(tx *gorm.DB, locked order.Locked, claim Claim) (uuid.UUID, error) {
	if err := order.AddRefundedQty(tx, locked, claim.Line, claim.Qty); err != nil {
		return uuid.Nil, err
	}
	if err := licence.VoidUnits(tx, claim.Licences); err != nil {
		return uuid.Nil, err
	}
	// A fully refunded book is pending again on the pupil's list.
	if err := family.PublishToParents(tx, []uuid.UUID{claim.Line.PupilID}, "/pupils"); err != nil {
		return uuid.Nil, err
	}
	return payment.RequestRefund(tx, payment.NewRefund{
		PaymentRef: locked.PaymentRef, OrderLineID: &claim.Line.PaidLineID, Qty: claim.Qty, AmountCents: claim.GetRefundCents(),
	})
}

// ReplaceClaim orders a claim's units again at no charge, in variant, and moves their licences to the
// new line. It returns that line's id.
func ReplaceClaim(tx *gorm.DB, locked order.Locked, claim Claim, variant string) (uuid.UUID, error) {
	replacement, err := order.CreateReplacement(tx, locked, claim.Line, claim.Qty, variant)
	if err != nil {
		return uuid.Nil, err
	}
	if err := licence.MoveUnits(tx, claim.Licences, replacement.ID); err != nil {
		return uuid.Nil, err
	}
	return replacement.ID, CreateNotices(tx, locked.ID, []order.ChangedLine{replacement})
}

func refundUnits(tx *gorm.DB, locked order.Locked, line order.Line, qty int) error {
	claim, err := ClaimUnits(tx, locked, line, qty)
	if err != nil {
		return err
	}
	_, err = RefundClaim(tx, locked, claim)
	return err
}
