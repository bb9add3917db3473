package checkout

import (
	"errors"
	"fmt"

	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/notification"
	"cabas/internal/order"
	"cabas/internal/payment"
	"cabas/internal/realtime"
)

// ErrAmountMismatch means that the gateway approved an amount other than the payment's. The payment keeps
// its status, so reconciliation hands a pending one to an administrator.
var ErrAmountMismatch = errors.New("approved amount differs from the payment's")

// ApplyChargeResult records what the gateway said about a payment and returns the payment's new state.
// Checkout, the bank's notification and reconciliation all call it; a repeated result changes nothing.
func ApplyChargeResult(db *gorm.DB, paymentRef string, result payment.ChargeResult) (payment.Payment, error) {
	return updatePayment(db, paymentRef, func(tx *gorm.DB, current *payment.Payment) error {
		isPending := current.Status == payment.StatusPending
		switch {
		case result.ApprovedCents != nil && *result.ApprovedCents != current.AmountCents:
			return fmt.Errorf("payment_ref=%s has amount_cents=%d, approved_cents=%d: %w",
				paymentRef, current.AmountCents, *result.ApprovedCents, ErrAmountMismatch)
		case isPending && result.Outcome == payment.OutcomeApproved:
			return approvePayment(tx, current)
		case isPending && result.Outcome == payment.OutcomeDeclined:
			return abandonPayment(tx, current, payment.StatusDeclined, result.DeclineCode)
		case isPending && result.AuthorizationURL != "":
			current.AuthorizationURL = result.AuthorizationURL
		case result.Outcome == payment.OutcomeApproved && current.Status != payment.StatusApproved:
			return refundLateApproval(tx, current)
		}
		return nil
	})
}

// updatePayment runs change under the payment's lock and saves the fields that it set.
func updatePayment(db *gorm.DB, paymentRef string, change func(tx *gorm.DB, current *payment.Payment) error) (current payment.Payment, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if current, err = payment.Lock(tx, paymentRef); err != nil {
			return err
		}
		previous := current
		if err := change(tx, &current); err != nil || current == previous {
			return err
		}
		if previous.Status != current.Status {
			if err := alert.Resolve(tx, alert.KindPaymentUnresolved, current.ID); err != nil {
				return err
			}
			if err := realtime.PublishToAdmins(tx, "/admin/orders", "/admin/payments"); err != nil {
				return err
			}
		}
		return payment.SaveState(tx, current)
	})
	return current, err
}

// abandonPayment gives a pending payment an unpaid status and deletes its order.
func abandonPayment(tx *gorm.DB, current *payment.Payment, status payment.Status, declineCode string) error {
	current.Status, current.DeclineCode = status, declineCode
	// Only a direct decline is final: a bank page may let the parent try another card after one.
	if status != payment.StatusDeclined || current.AuthorizationURL != "" {
		current.ReconcileUntil = new(tx.NowFunc().Add(lateApprovalWindow))
	}
	return order.DeletePending(tx, current.PaymentRef)
}

// approvePayment marks a pending payment's order paid, issues its licences and queues its notices.
func approvePayment(tx *gorm.DB, current *payment.Payment) error {
	current.Status = payment.StatusApproved
	orderID := *current.OrderID
	if err := licence.LockOrderPools(tx, orderID); err != nil {
		return err
	}
	locked, err := order.Lock(tx, orderID)
	if err != nil {
		return err
	}
	lines, err := order.ApplyTransition(tx, locked, order.Transition{Status: api.OrderStatusPaid})
	if err != nil {
		return err
	}
	if err := licence.IssueForOrder(tx, orderID); err != nil {
		return err
	}
	if err := fulfilment.CreateNotices(tx, orderID, lines); err != nil {
		return err
	}
	return notification.Send(tx, notification.Notification{
		AccountID: locked.ParentID,
		Category:  notification.CategoryOrders,
		Kind:      "order_paid",
		Params:    i18n.Params{"Number": locked.Number, "TotalCents": locked.TotalCents},
		AppPath:   "/orders/" + orderID.String(),
	})
}

// refundLateApproval returns the money collected for a payment whose order is already gone.
func refundLateApproval(tx *gorm.DB, current *payment.Payment) error {
	if current.LateApprovedAt != nil {
		return nil
	}
	current.LateApprovedAt, current.ReconcileUntil = new(tx.NowFunc()), nil
	_, err := payment.RequestRefund(tx, payment.NewRefund{PaymentRef: current.PaymentRef, AmountCents: current.AmountCents})
	return err
}
