package stock

import (
	"encoding/json"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/apperror"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/realtime"
)

// newSaleLine holds the product's values at the time of the sale.
type newSaleLine struct {
	ItemKey
	Name      string `json:"name"`
	Qty       int    `json:"qty"`
	UnitCents int    `json:"unit_cents"`
}

// CreateSale records a counter sale and deducts all of its lines, or changes nothing.
func CreateSale(db *gorm.DB, staff Staff, input api.CounterSaleInput) (api.CounterSale, error) {
	saleID, err := writeOnce(db, staff.SchoolID, input.IdempotencyKey, input, func(tx *gorm.DB, saleID uuid.UUID) error {
		lines, err := priceLines(tx, staff.SchoolID, input.Lines)
		if err != nil {
			return err
		}
		if err := insertSale(tx, staff, saleID, input, lines); err != nil {
			return err
		}
		moves := make([]Move, len(lines))
		for index, line := range lines {
			moves[index] = Move{ItemKey: line.ItemKey, Delta: -line.Qty, Reason: api.StockMoveReasonSale, SaleID: &saleID}
		}
		if err := ApplyMoves(tx, staff, moves...); err != nil {
			return err
		}
		return publishSalesChanged(tx, staff.SchoolID)
	})
	if err != nil {
		return api.CounterSale{}, err
	}
	return GetSale(db, staff.SchoolID, saleID)
}

// priceLines merges the inputs of one size, and adds each product's current name and price.
func priceLines(tx *gorm.DB, schoolID uuid.UUID, inputs []api.CounterSaleLineInput) ([]newSaleLine, error) {
	var keys []ItemKey
	qtyByKey := map[ItemKey]int{}
	for _, input := range inputs {
		key := ItemKey{input.ProductID, input.Variant}
		if qtyByKey[key] == 0 {
			keys = append(keys, key)
		}
		qtyByKey[key] += input.Qty
	}
	items, err := getItems(tx, schoolID, "lines", keys...)
	lines := make([]newSaleLine, len(items))
	for index, item := range items {
		lines[index] = newSaleLine{ItemKey: keys[index], Name: item.Name, Qty: qtyByKey[keys[index]], UnitCents: item.PriceCents}
	}
	return lines, err
}

func insertSale(tx *gorm.DB, staff Staff, saleID uuid.UUID, input api.CounterSaleInput, lines []newSaleLine) error {
	totalCents := 0
	var searchWords []string
	for _, line := range lines {
		totalCents += line.Qty * line.UnitCents
		searchWords = append(searchWords, line.Name, line.Variant)
	}
	if input.ExpectedTotalCents != nil && *input.ExpectedTotalCents != totalCents {
		return apperror.Conflict("sale_price_changed").WithParams(i18n.Params{"TotalCents": totalCents})
	}
	encodedLines, err := json.Marshal(lines)
	if err != nil {
		return err
	}
	return tx.Exec(`
		WITH sale AS (
			INSERT INTO counter_sales (id, school_id, staff_id, payment_method, total_cents, search_text, created_at)
			VALUES (@saleID, @schoolID, @staffID, @paymentMethod, @totalCents, normalize_search_text(@searchText), @now)
		)
		INSERT INTO counter_sale_lines (sale_id, product_id, name, variant, qty, unit_cents, vat_rate)
		SELECT @saleID, lines.product_id, lines.name, lines.variant, lines.qty, lines.unit_cents, products.vat_rate
		FROM json_populate_recordset(NULL::counter_sale_lines, @lines) WITH ORDINALITY lines
		JOIN products ON products.id = lines.product_id
		ORDER BY ordinality`, database.Args{
		"saleID": saleID, "schoolID": staff.SchoolID, "staffID": staff.AccountID, "paymentMethod": input.PaymentMethod,
		"totalCents": totalCents, "searchText": strings.Join(searchWords, " "), "lines": string(encodedLines),
		"now": tx.NowFunc(),
	}).Error
}

func publishSalesChanged(tx *gorm.DB, schoolID uuid.UUID) error {
	return realtime.Publish(tx, realtime.ToSchoolStaff(schoolID), "/staff/sales")
}
