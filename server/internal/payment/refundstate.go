package payment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/alert"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/jobs"
	"cabas/internal/notification"
	"cabas/internal/realtime"
)

// AlertKindRefundUnresolved has a refund as its subject.
const AlertKindRefundUnresolved alert.Kind = "refund_unresolved"

// updateRefund runs change under the lock of the refund's payment. It saves the fields that change set,
// and applies the effects of a new status.
func updateRefund(db *gorm.DB, refundID uuid.UUID, change func(tx *gorm.DB, current *refund) error) error {
	return db.Transaction(func(tx *gorm.DB) error {
		err := tx.Exec(
			`SELECT FROM payments WHERE id = (SELECT payment_id FROM refunds WHERE id = ?) FOR NO KEY UPDATE`, refundID).Error
		if err != nil {
			return err
		}
		previous, err := getRefund(tx, refundID)
		if err != nil {
			return err
		}
		current := previous
		if err := change(tx, &current); err != nil || current.Status == previous.Status {
			return err
		}
		if err := saveRefund(tx, current); err != nil {
			return err
		}
		if current.Status == RefundStatusSubmitting {
			return nil
		}
		if err := enqueueNextRefund(tx, current.PaymentID); err != nil {
			return err
		}
		if current.Status == RefundStatusRefunded {
			if err := notifyBuyer(tx, current); err != nil {
				return err
			}
		}
		return updateAlert(tx, current)
	})
}

func saveRefund(tx *gorm.DB, current refund) error {
	return tx.Exec(`
		UPDATE refunds SET status = @status, refusal_code = @refusalCode, submitted_at = @submittedAt,
			refunded_at = CASE WHEN @status = 'refunded' THEN CAST(@now AS timestamptz) END
		WHERE id = @id`,
		database.Args{
			"id": current.ID, "status": current.Status, "refusalCode": current.RefusalCode,
			"submittedAt": current.SubmittedAt, "now": tx.NowFunc(),
		}).Error
}

// enqueueNextRefund restarts the payment's oldest queued refund, whose job ended if another was in flight.
func enqueueNextRefund(tx *gorm.DB, paymentID uuid.UUID) error {
	next, err := database.ScanAll[refundArgs](tx.Raw(`
		SELECT id AS refund_id FROM refunds WHERE payment_id = ? AND status = 'queued' ORDER BY created_at LIMIT 1`,
		paymentID))
	if err != nil {
		return err
	}
	return jobs.Enqueue(tx, next...)
}

func updateAlert(tx *gorm.DB, current refund) error {
	if err := realtime.PublishToAdmins(tx, "/admin/orders", "/admin/returns", "/admin/payments"); err != nil {
		return err
	}
	if !current.isUnresolved() {
		return alert.Resolve(tx, AlertKindRefundUnresolved, current.ID)
	}
	return alert.Raise(tx, AlertKindRefundUnresolved, current.ID, i18n.Params{
		"PaymentRef": current.PaymentRef, "AmountCents": current.AmountCents, "RefusalCode": current.RefusalCode,
	})
}

func notifyBuyer(tx *gorm.DB, confirmed refund) error {
	subject, err := database.ScanOne[struct {
		ParentID     uuid.UUID
		OrderID      *uuid.UUID
		Number, Name string
	}](tx.Raw(`
		SELECT payments.parent_id, orders.id AS order_id, orders.number, order_lines.name
		FROM refunds
		JOIN payments ON payments.id = refunds.payment_id
		LEFT JOIN order_lines ON order_lines.id = refunds.order_line_id
		LEFT JOIN orders ON orders.id = order_lines.order_id
		WHERE refunds.id = ?`, confirmed.ID))
	if err != nil {
		return err
	}
	message := notification.Notification{
		AccountID: subject.ParentID,
		Category:  notification.CategoryOrders,
		Kind:      "late_payment_refunded",
		Params:    i18n.Params{"AmountCents": confirmed.AmountCents, "Number": subject.Number, "Name": subject.Name},
		AppPath:   "/cart",
	}
	if subject.OrderID != nil {
		message.Kind, message.AppPath = "refund_confirmed", "/orders/"+subject.OrderID.String()
	}
	if err := notification.Send(tx, message); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.ToAccounts(subject.ParentID), "/orders", "/returns")
}
