package fulfilment

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/internal/alert"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/order"
)

// SupplierResponseTimeout is how long a shipment or a return waits on a supplier before it raises an alert.
const SupplierResponseTimeout = 7 * 24 * time.Hour

// AlertShipmentOverdue has a supplier notice as its subject.
const AlertShipmentOverdue alert.Kind = "shipment_overdue"

func flagOverdueShipments(db *gorm.DB) error {
	noticeIDs, err := database.ScanAll[uuid.UUID](db.Raw(
		`SELECT id FROM supplier_notices WHERE overdue_at < ? ORDER BY overdue_at`, db.NowFunc()))
	for _, noticeID := range noticeIDs {
		err = errors.Join(err, db.Transaction(func(tx *gorm.DB) error { return flagOverdueShipment(tx, noticeID) }))
	}
	return err
}

func flagOverdueShipment(tx *gorm.DB, noticeID uuid.UUID) error {
	notice, err := getNotice(tx, noticeID)
	if err != nil {
		return err
	}
	// No row matches if the supplier has finished meanwhile; closeFinishedNotices updates the same row.
	result := tx.Exec(`UPDATE supplier_notices SET overdue_at = NULL WHERE id = ? AND overdue_at IS NOT NULL`, noticeID)
	if result.Error != nil || result.RowsAffected == 0 || notice.isObsolete() {
		return result.Error
	}
	params := i18n.Params{"SupplierName": notice.SupplierName, "OrderNumber": notice.OrderNumber}
	return alert.Raise(tx, AlertShipmentOverdue, noticeID, params)
}

// closeFinishedNotices stops waiting for the order's shipment notices that have no open line left.
func closeFinishedNotices(tx *gorm.DB, locked order.Locked) error {
	noticeIDs, err := database.ScanAll[uuid.UUID](tx.Raw(`
		UPDATE supplier_notices SET overdue_at = NULL
		WHERE order_id = ? AND kind = 'shipment' AND NOT EXISTS (
			SELECT FROM order_lines WHERE id = ANY(line_ids) AND line_status IN ('paid', 'sent_to_supplier')
		)
		RETURNING id`, locked.ID))
	if err != nil {
		return err
	}
	for _, noticeID := range noticeIDs {
		if err := alert.Resolve(tx, AlertShipmentOverdue, noticeID); err != nil {
			return err
		}
	}
	return nil
}
