// Package receipt renders an order's receipt as a PDF.
package receipt

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
)

// File is a rendered receipt.
type File struct {
	Name    string
	Content []byte
}

type receipt struct {
	Number          string
	Status          api.OrderStatus
	TotalCents      int
	PaymentRef      string
	BuyerName       string
	AddressSnapshot api.Address `gorm:"serializer:json"`
	CreatedAt       time.Time
	Pupils          []pupilSection `gorm:"serializer:json"`
	Refunds         []refund       `gorm:"serializer:json"`
}

type pupilSection struct {
	Name  string
	Lines []line
}

type line struct {
	Name, Variant           string
	Qty, UnitCents, VATRate int
}

type refund struct {
	Name, Variant, PupilName string
	Qty, AmountCents         int
	// RefundedAt is nil until the gateway has confirmed the refund.
	RefundedAt *time.Time
}

type vatTotal struct{ rate, netCents, vatCents int }

// Create renders the receipt of one of a parent's orders.
func Create(db *gorm.DB, parentID, orderID uuid.UUID, language i18n.Language) (File, error) {
	data, err := getReceipt(db, parentID, orderID)
	if err != nil {
		return File{}, err
	}
	if data.Status == api.OrderStatusPendingPayment {
		return File{}, apperror.Conflict("receipt_not_available")
	}
	content, err := renderReceipt(data, language, db.NowFunc().Location())
	return File{Name: language.Translate("receipt.file_name", i18n.Params{"Number": data.Number}), Content: content}, err
}

// getReceipt leaves out replacement lines, for which nothing was paid.
func getReceipt(db *gorm.DB, parentID, orderID uuid.UUID) (receipt, error) {
	return database.ScanOne[receipt](db.Raw(`
		SELECT number, status, total_cents, payment_ref, address_snapshot, orders.created_at,
			accounts.full_name AS buyer_name,
			to_json(ARRAY(
				SELECT json_build_object('name', pupils.full_name, 'lines', json_agg(json_build_object(
					'name', lines.name, 'variant', lines.variant, 'qty', lines.qty,
					'unitCents', lines.unit_cents, 'vatRate', lines.vat_rate
				) ORDER BY lines.position))
				FROM order_lines lines JOIN pupils ON pupils.id = lines.pupil_id
				WHERE lines.order_id = orders.id AND lines.original_line_id IS NULL
				GROUP BY pupils.id ORDER BY min(lines.position)
			)) AS pupils,
			to_json(ARRAY(
				SELECT json_build_object(
					'name', lines.name, 'variant', lines.variant, 'pupilName', pupils.full_name, 'qty', refunds.qty,
					'amountCents', refunds.amount_cents, 'refundedAt', refunds.refunded_at
				)
				FROM refunds
				JOIN order_lines lines ON lines.id = refunds.order_line_id
				JOIN pupils ON pupils.id = lines.pupil_id
				WHERE lines.order_id = orders.id AND refunds.amount_cents > 0
				ORDER BY refunds.created_at
			)) AS refunds
		FROM orders JOIN accounts ON accounts.id = orders.parent_id
		WHERE orders.id = ? AND orders.parent_id = ?`, orderID, parentID))
}

// sumVAT rounds once for each rate, half up, so that net and VAT add up to what was paid.
func sumVAT(pupils []pupilSection) []vatTotal {
	grossCentsByRate := map[int]int{}
	for _, pupil := range pupils {
		for _, paid := range pupil.Lines {
			grossCentsByRate[paid.VATRate] += paid.Qty * paid.UnitCents
		}
	}
	var totals []vatTotal
	for _, rate := range slices.Sorted(maps.Keys(grossCentsByRate)) {
		grossCents, divisor := grossCentsByRate[rate], 100+rate
		netCents := (grossCents*200 + divisor) / (2 * divisor)
		totals = append(totals, vatTotal{rate: rate, netCents: netCents, vatCents: grossCents - netCents})
	}
	return totals
}
