// Package order holds orders, their lines and the timeline of status changes.
package order

import (
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// NewOrder is a validated cart.
type NewOrder struct {
	ParentID   uuid.UUID
	PaymentRef string
	TotalCents int
	Address    api.Address
	Lines      []NewLine
}

// NewLine holds the product's values at checkout, which later catalogue changes do not touch.
type NewLine struct {
	Position      int       `json:"position"`
	ProductID     uuid.UUID `json:"product_id"`
	PupilID       uuid.UUID `json:"pupil_id"`
	PupilSchoolID uuid.UUID `json:"pupil_school_id"`
	SupplierID    uuid.UUID `json:"supplier_id"`
	Name          string    `json:"name"`
	Variant       string    `json:"variant"`
	Qty           int       `json:"qty"`
	UnitCents     int       `json:"unit_cents"`
	VATRate       int       `json:"vat_rate"`
}

// CreatePending writes an order that waits for its payment.
func CreatePending(tx *gorm.DB, input NewOrder) error {
	address, addressErr := json.Marshal(input.Address)
	lines, linesErr := json.Marshal(input.Lines)
	if err := errors.Join(addressErr, linesErr); err != nil {
		return err
	}
	now := tx.NowFunc()
	return tx.Exec(`
		WITH created AS (
			INSERT INTO orders (parent_id, number, status, total_cents, payment_ref, address_snapshot, created_at)
			VALUES (@parentID, @numberPrefix || to_char(nextval('order_numbers'), 'FM9999000000'), 'pending_payment',
				@totalCents, @paymentRef, @address, @now)
			RETURNING id
		)
		INSERT INTO order_lines (order_id, position, school_year, product_id, pupil_id, pupil_school_id,
			supplier_id, name, variant, qty, unit_cents, vat_rate, line_status)
		SELECT created.id, position, (SELECT start_year FROM current_school_year), product_id, pupil_id, pupil_school_id,
			supplier_id, name, variant, qty, unit_cents, vat_rate, 'pending_payment'
		FROM created, json_populate_recordset(NULL::order_lines, @lines)`,
		database.Args{
			"parentID": input.ParentID, "numberPrefix": now.Format("06-"), "totalCents": input.TotalCents,
			"paymentRef": input.PaymentRef, "address": string(address), "lines": string(lines), "now": now,
		}).Error
}

// DeletePending removes the order of a payment that did not succeed.
func DeletePending(tx *gorm.DB, paymentRef string) error {
	return tx.Exec(`DELETE FROM orders WHERE payment_ref = ? AND status = 'pending_payment'`, paymentRef).Error
}
