package fulfilment

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/order"
)

// ListNotices returns an order's notices with the state of their mail, oldest first.
func ListNotices(db *gorm.DB, orderID uuid.UUID) ([]api.AdminNotice, error) {
	notices, err := database.ScanAll[api.AdminNotice](db.Raw(`
		SELECT notices.id, notices.number, notices.kind, notices.sent_at, notices.supplier_id,
			suppliers.name AS supplier_name, suppliers.notice_email,
			EXISTS (SELECT FROM alerts WHERE kind = ? AND subject_id = notices.id AND resolved_at IS NULL) AS has_failed,
			EXISTS (SELECT FROM alerts WHERE kind = ? AND subject_id = notices.id AND resolved_at IS NULL) AS is_overdue
		FROM supplier_notices notices JOIN suppliers ON suppliers.id = notices.supplier_id
		WHERE notices.order_id = ? ORDER BY notices.number`, alert.KindNoticeFailed, AlertShipmentOverdue, orderID))
	if err != nil {
		return nil, err
	}
	// An order has a few notices, and reading each keeps the rule in one place.
	for index := range notices {
		notice, err := getNotice(db, notices[index].ID)
		if err != nil {
			return nil, err
		}
		notices[index].CanResend = !notice.isObsolete()
	}
	return notices, nil
}

// RequestResend is ResendNotice on an actor's decision, which it records.
func RequestResend(db *gorm.DB, actor order.Actor, noticeID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		notice, err := getNotice(tx, noticeID)
		if err != nil {
			return err
		}
		if notice.isObsolete() {
			return apperror.Conflict("notice_obsolete")
		}
		locked, err := order.Lock(tx, notice.OrderID)
		if err != nil {
			return err
		}
		if err := ResendNotice(tx, noticeID); err != nil {
			return err
		}
		return order.RecordAction(tx, locked, actor, api.OrderActionKindNoticeResent, notice.listLineIDs()...)
	})
}
