package seed

import (
	"github.com/google/uuid"
	"github.com/lib/pq"

	"cabas/api"
	"cabas/internal/alert"
	"cabas/internal/database"
	"cabas/internal/fulfilment"
	"cabas/internal/i18n"
	"cabas/internal/licence"
	"cabas/internal/order"
	"cabas/internal/payment"
)

// These families have no other order. The last one's year group has none of the test logins' children.
const (
	overdueFamilyIndex = otherFamilyCount - 4
	refundFamilyIndex  = otherFamilyCount - 3
	licenceFamilyIndex = otherFamilyCount - 2
)

func (s *seeder) seedAlerts() error {
	if err := s.seedOverdueShipment(); err != nil {
		return err
	}
	if err := s.seedRefusedRefund(); err != nil {
		return err
	}
	return s.seedPendingLicences()
}

// seedOverdueShipment raises the alert that the deadline check would have raised two days ago.
func (s *seeder) seedOverdueShipment() error {
	placed, err := s.placeUnshippedOrder(overdueFamilyIndex, 9, "Scientific calculator", "School backpack")
	if err != nil {
		return err
	}
	notices, err := fulfilment.ListNotices(s.tx, placed.ID)
	if err != nil {
		return err
	}
	params := i18n.Params{"SupplierName": notices[0].SupplierName, "OrderNumber": placed.Number}
	return alert.Raise(s.rewindClock(2), fulfilment.AlertShipmentOverdue, notices[0].ID, params)
}

// seedRefusedRefund writes the refusal itself, because the fake gateway accepts every valid refund.
func (s *seeder) seedRefusedRefund() error {
	const refusalCode = "0180"
	placed, err := s.placeUnshippedOrder(refundFamilyIndex, 3, "Scientific calculator", "Steel water bottle")
	if err != nil {
		return err
	}
	line, admin := placed.Lines[0], order.NewAccountActor(s.accounts["admin"])
	if err := fulfilment.CancelLines(s.rewindClock(1), admin, placed.ID, []uuid.UUID{line.ID}); err != nil {
		return err
	}
	refundID, err := database.ScanOne[uuid.UUID](s.tx.Raw(
		`UPDATE refunds SET status = 'refused', refusal_code = ? WHERE order_line_id = ? RETURNING id`, refusalCode, line.ID))
	if err != nil {
		return err
	}
	params := i18n.Params{"PaymentRef": placed.PaymentRef, "AmountCents": line.UnitCents, "RefusalCode": refusalCode}
	return alert.Raise(s.rewindClock(1), payment.AlertKindRefundUnresolved, refundID, params)
}

// seedPendingLicences empties the pool of one book, which a family then buys.
func (s *seeder) seedPendingLicences() error {
	other := describeOtherFamily(licenceFamilyIndex)
	lines := s.listRequiredBooks(other.pupilName, other.yearGroup)
	productIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		productIDs[index] = line.ProductID
	}
	bookID, err := database.ScanOne[uuid.UUID](s.tx.Raw(
		`SELECT id FROM products WHERE id = ANY(?) AND has_licence ORDER BY name LIMIT 1`, pq.Array(productIDs)))
	if err != nil {
		return err
	}
	if err := s.tx.Exec(`DELETE FROM licence_codes WHERE product_id = ? AND status = 'free'`, bookID).Error; err != nil {
		return err
	}
	if _, err := s.placeOrder(pastOrder{other.parentLocalPart, 0, api.OrderStatusSentToSupplier, lines}); err != nil {
		return err
	}
	// The queued assignment job would raise the alert after discardMail, and its mail would then be sent.
	return licence.FillPending(s.tx, bookID)
}

func (s *seeder) placeUnshippedOrder(familyIndex, daysAgo int, productNames ...string) (api.Order, error) {
	other := describeOtherFamily(familyIndex)
	lines := make([]api.CartLine, len(productNames))
	for index, productName := range productNames {
		lines[index] = s.newLine(other.pupilName, productName, "", 1)
	}
	orderID, err := s.placeOrder(pastOrder{other.parentLocalPart, daysAgo, api.OrderStatusSentToSupplier, lines})
	if err != nil {
		return api.Order{}, err
	}
	return order.GetByID(s.tx, orderID)
}
