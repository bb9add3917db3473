package order

import (
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
)

// Line is the state of an order line that the rules after payment read.
type Line struct {
	ID                uuid.UUID
	OrderID           uuid.UUID
	ProductID         uuid.UUID
	PupilID           uuid.UUID
	SupplierID        uuid.UUID
	SupplierName      string
	Name              string
	Area              api.Area
	Variant           string
	Qty               int
	Status            api.OrderStatus
	IsDeliveryAssumed bool
	// UnclaimedQty counts the units that are not refunded, replaced or in an open return.
	UnclaimedQty int
	// PaidLineID is the line that the buyer paid for: this one, or the original of a replacement.
	PaidLineID    uuid.UUID
	PaidUnitCents int
}

const lineQuery = `
	SELECT lines.id, lines.order_id, lines.product_id, lines.pupil_id, lines.supplier_id, lines.name, lines.variant,
		lines.qty, lines.line_status AS status, lines.is_delivery_assumed, lines.qty - lines.claimed_qty AS unclaimed_qty,
		suppliers.name AS supplier_name, products.area, paid.id AS paid_line_id, paid.unit_cents AS paid_unit_cents
	FROM order_lines lines
	JOIN order_lines paid ON paid.id = coalesce(lines.original_line_id, lines.id)
	JOIN suppliers ON suppliers.id = lines.supplier_id
	JOIN products ON products.id = lines.product_id`

// IsAwaitingShipment reports whether the supplier has still to ship the line.
func (line Line) IsAwaitingShipment() bool {
	return line.Status == api.OrderStatusPaid || line.Status == api.OrderStatusSentToSupplier
}

// GetLine returns any order line.
func GetLine(db *gorm.DB, lineID uuid.UUID) (Line, error) {
	return database.ScanOne[Line](db.Raw(lineQuery+` WHERE lines.id = ?`, lineID))
}

// ListLines returns the chosen lines of an order, or apperror.ErrNotFound if one of them is not in it.
func ListLines(db *gorm.DB, orderID uuid.UUID, lineIDs []uuid.UUID) ([]Line, error) {
	lines, err := database.ScanAll[Line](db.Raw(
		lineQuery+` WHERE lines.order_id = ? AND lines.id = ANY(?) ORDER BY lines.position`, orderID, pq.Array(lineIDs)))
	if err != nil {
		return nil, err
	}
	foundIDs := ListLineIDs(lines)
	if slices.ContainsFunc(lineIDs, func(lineID uuid.UUID) bool { return !slices.Contains(foundIDs, lineID) }) {
		return nil, apperror.ErrNotFound
	}
	return lines, nil
}

// ListLineIDs returns the ids of lines.
func ListLineIDs(lines []Line) []uuid.UUID {
	lineIDs := make([]uuid.UUID, len(lines))
	for index, line := range lines {
		lineIDs[index] = line.ID
	}
	return lineIDs
}

// AddClaimedQty takes units of a line for a return, refund or replacement. A negative qty gives them back.
func AddClaimedQty(tx *gorm.DB, locked Locked, lineID uuid.UUID, qty int) error {
	return database.RequireRows(tx.Exec(
		`UPDATE order_lines SET claimed_qty = claimed_qty + ? WHERE id = ? AND order_id = ?`, qty, lineID, locked.ID))
}

// AddRefundedQty counts refunded units on the line that the buyer paid for.
func AddRefundedQty(tx *gorm.DB, locked Locked, line Line, qty int) error {
	return database.RequireRows(tx.Exec(
		`UPDATE order_lines SET refunded_qty = refunded_qty + ? WHERE id = ? AND order_id = ?`,
		qty, line.PaidLineID, locked.ID))
}

// CreateReplacement adds a paid, zero-price line for qty units of line, in variant.
func CreateReplacement(tx *gorm.DB, locked Locked, line Line, qty int, variant string) (ChangedLine, error) {
	replacementID, err := database.ScanOne[uuid.UUID](tx.Raw(`
		INSERT INTO order_lines (order_id, position, school_year, product_id, pupil_id, pupil_school_id,
			supplier_id, name, variant, qty, unit_cents, vat_rate, line_status, original_line_id)
		SELECT order_id, (SELECT max(position) + 1 FROM order_lines WHERE order_id = @orderID), school_year,
			product_id, pupil_id, pupil_school_id, supplier_id, name, @variant, @qty, 0, vat_rate, 'pending_payment', id
		FROM order_lines WHERE id = @paidLineID AND order_id = @orderID
		RETURNING id`,
		database.Args{"orderID": locked.ID, "paidLineID": line.PaidLineID, "variant": variant, "qty": qty}))
	if err != nil {
		return ChangedLine{}, err
	}
	paidLines, err := ApplyTransition(tx, locked, Transition{LineIDs: []uuid.UUID{replacementID}, Status: api.OrderStatusPaid})
	if err != nil {
		return ChangedLine{}, err
	}
	return paidLines[0], nil
}
