package payment_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/order"
	"cabas/internal/payment"
)

const unitCents = 1650

func placeOrder(f *apptest.Fixture, qty int) api.Order {
	return f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), qty))
}

func requestRefund(f *apptest.Fixture, paid api.Order, amountCents int) (refundID uuid.UUID, err error) {
	err = f.DB.Transaction(func(tx *gorm.DB) error {
		if _, err := order.Lock(tx, paid.ID); err != nil {
			return err
		}
		refundID, err = payment.RequestRefund(tx, payment.NewRefund{
			PaymentRef: paid.PaymentRef, OrderLineID: &paid.Lines[0].ID, Qty: 1, AmountCents: amountCents,
		})
		return err
	})
	return refundID, err
}

// refundUnit refunds one unit of the order's first line and waits for its job.
func refundUnit(f *apptest.Fixture, paid api.Order) uuid.UUID {
	refundID, err := requestRefund(f, paid, unitCents)
	require.NoError(f.T, err)
	f.WaitForJobs()
	return refundID
}

func countRefunds(f *apptest.Fixture, status payment.RefundStatus) int {
	return f.CountRows("refunds WHERE status = ?", status)
}

func TestRefundReturnsMoneyToThePayment(t *testing.T) {
	f := apptest.NewFixture(t)

	refundUnit(f, placeOrder(f, 2))

	assert.Equal(t, unitCents, f.ListCharges()[0].RefundedCents)
	assert.Equal(t, 1, countRefunds(f, payment.RefundStatusRefunded))
}

func TestConfirmedRefundNotifiesOnlyTheBuyer(t *testing.T) {
	f := apptest.NewFixture(t)
	paid := placeOrder(f, 1)

	refundUnit(f, paid)

	assert.Equal(t, 1, f.CountRows("notifications WHERE kind = 'refund_confirmed' AND account_id = ?", f.Parent.ID))
	assert.Empty(t, f.ListMail(f.OtherParent.Email))
}

func TestConcurrentRefundsNeverExceedThePayment(t *testing.T) {
	f := apptest.NewFixture(t)
	paid := placeOrder(f, 3)

	apptest.RunConcurrently(5, func(int) error {
		_, err := requestRefund(f, paid, unitCents)
		return err
	})
	f.WaitForJobs()

	assert.Equal(t, 3, countRefunds(f, payment.RefundStatusRefunded))
	assert.Equal(t, paid.TotalCents, f.ListCharges()[0].RefundedCents)
}

func TestZeroRefundNeedsNoJob(t *testing.T) {
	f := apptest.NewFixture(t)

	_, err := requestRefund(f, placeOrder(f, 1), 0)

	require.NoError(t, err)
	assert.Equal(t, 1, countRefunds(f, payment.RefundStatusRefunded))
	assert.Zero(t, f.CountRows("river_job WHERE kind = 'submit_refund'"))
}
