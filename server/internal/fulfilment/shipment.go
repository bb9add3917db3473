package fulfilment

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/notification"
	"cabas/internal/order"
)

const maxTrackingLength = 200

// Shipment is what a supplier submits through a notice's link.
type Shipment struct {
	LineIDs  []uuid.UUID
	Tracking string
}

// ConfirmShipment consumes a link and marks the chosen lines shipped. It returns the number of lines
// left, for which the supplier is mailed a new link.
func ConfirmShipment(db *gorm.DB, token string, shipment Shipment) (remainingCount int, err error) {
	notice, err := FindNoticeByLink(db, token)
	if err != nil {
		return 0, err
	}
	shipment.Tracking = strings.TrimSpace(shipment.Tracking)
	err = db.Transaction(func(tx *gorm.DB) error {
		locked, err := order.Lock(tx, notice.OrderID)
		if err != nil {
			return err
		}
		// The link may have been consumed, or a line cancelled, before the lock was granted.
		if notice, err = FindNoticeByLink(tx, token); err != nil {
			return err
		}
		if err := validateShipment(notice, shipment); err != nil {
			return err
		}
		shippedLines, err := order.ApplyTransition(tx, locked, order.Transition{
			LineIDs: shipment.LineIDs, Status: api.OrderStatusShipped, Tracking: &shipment.Tracking,
		})
		if err != nil {
			return err
		}
		if err := consumeLinks(tx, notice.ID); err != nil {
			return err
		}
		if remainingCount = len(notice.OpenLines) - len(shippedLines); remainingCount > 0 {
			if err := ResendNotice(tx, notice.ID); err != nil {
				return err
			}
		}
		return notification.Send(tx, notification.Notification{
			AccountID: locked.ParentID,
			Category:  notification.CategoryOrders,
			Kind:      "order_shipped",
			Params:    i18n.Params{"Number": locked.Number, "SupplierName": notice.SupplierName, "Tracking": shipment.Tracking},
			AppPath:   "/orders/" + locked.ID.String(),
		})
	})
	return remainingCount, err
}

func validateShipment(notice Notice, shipment Shipment) error {
	switch {
	case len(shipment.LineIDs) == 0:
		return apperror.Invalid("no_lines_chosen")
	case shipment.Tracking == "":
		return apperror.Invalid("tracking_required")
	case utf8.RuneCountInString(shipment.Tracking) > maxTrackingLength:
		return apperror.Invalid("tracking_too_long").WithParams(i18n.Params{"MaxLength": maxTrackingLength})
	}
	openLineIDs := notice.listOpenLineIDs()
	for _, lineID := range shipment.LineIDs {
		if !slices.Contains(openLineIDs, lineID) {
			return apperror.Conflict("line_not_open")
		}
	}
	return nil
}
