package report

import (
	"bytes"
	"time"

	"gorm.io/gorm"

	"cabas/internal/apperror"
	"cabas/internal/calendar"
	"cabas/internal/database"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

const maxExportRowCount = 250_000

var accountingColumns = []string{
	"date", "kind", "channel", "number", "payment_method", "payment_ref", "school", "sku", "item", "variant", "qty",
	"vat_rate", "net", "vat", "total",
}

// accountingQuery selects the lines sold and refunded in a period. Replacement lines and size swaps move
// no money, so they are left out.
const accountingQuery = `
	WITH online_lines AS NOT MATERIALIZED (
		SELECT lines.*, orders.number, orders.payment_ref, orders.created_at, orders.status, pupil_school_id AS school_id
		FROM orders JOIN order_lines lines ON lines.order_id = orders.id
	), counter_lines AS NOT MATERIALIZED (
		SELECT lines.*, CAST(sales.number AS text) AS number, sales.payment_method, sales.created_at, sales.school_id
		FROM counter_sales sales JOIN counter_sale_lines lines ON lines.sale_id = sales.id
	), entries AS (
		SELECT order_id AS document_id, position, created_at AS occurred_at, 'sale' AS kind, 'online' AS channel, number,
			'card' AS payment_method, payment_ref, school_id, product_id, name, variant, vat_rate,
			qty, qty * unit_cents AS gross_cents
		FROM online_lines WHERE status <> 'pending_payment' AND original_line_id IS NULL
		UNION ALL
		SELECT refunds.id, position, refunds.refunded_at, 'refund', 'online', number,
			'card', payment_ref, school_id, product_id, name, variant, vat_rate, -refunds.qty, -refunds.amount_cents
		FROM refunds JOIN online_lines ON online_lines.id = refunds.order_line_id
		UNION ALL
		SELECT sale_id, position, created_at, 'sale', 'counter', number,
			payment_method, '', school_id, product_id, name, variant, vat_rate, qty, qty * unit_cents
		FROM counter_lines WHERE original_line_id IS NULL
		UNION ALL
		SELECT refunds.id, position, refunds.created_at, 'refund', 'counter', number,
			payment_method, '', refunds.school_id, product_id, name, variant, vat_rate, -refunds.qty, -refunds.refund_cents
		FROM counter_returns refunds JOIN counter_lines ON counter_lines.id = refunds.line_id
		WHERE refunds.new_variant IS NULL
	), selected AS (
		SELECT * FROM entries WHERE occurred_at >= @startsAt AND occurred_at < @endsAt LIMIT @limit
	)
	SELECT selected.*, schools.name AS school_name, coalesce(products.sku, '') AS sku,
		-- Rounding the running total makes a document's lines add up to its receipt, which rounds once a rate.
		round(sum(gross_cents) OVER running * 100.0 / (100 + selected.vat_rate))
			- round((sum(gross_cents) OVER running - gross_cents) * 100.0 / (100 + selected.vat_rate)) AS net_cents
	FROM selected
	JOIN schools ON schools.id = selected.school_id
	JOIN products ON products.id = selected.product_id
	WINDOW running AS (PARTITION BY document_id, selected.vat_rate ORDER BY position)
	ORDER BY occurred_at, kind DESC, number, position`

type accountingEntry struct {
	OccurredAt                                       time.Time
	Kind, Channel, Number, PaymentMethod, PaymentRef string
	SchoolName, SKU, Name, Variant                   string
	Qty, VATRate, NetCents, GrossCents               int
}

// ExportAccounting returns the sales and confirmed refunds from firstDate through lastDate as a workbook.
// A refund's quantity and amounts are negative.
func ExportAccounting(db *gorm.DB, firstDate, lastDate calendar.Date, language i18n.Language) (*bytes.Buffer, error) {
	if lastDate.Before(firstDate) {
		return nil, apperror.Invalid("export_period_reversed").WithField("to", "invalid")
	}
	location := db.NowFunc().Location()
	entries, err := database.ScanAll[accountingEntry](db.Raw(accountingQuery, database.Args{
		"startsAt": firstDate.StartIn(location), "endsAt": lastDate.AddDays(1).StartIn(location), "limit": maxExportRowCount + 1,
	}))
	if err != nil {
		return nil, err
	}
	if len(entries) > maxExportRowCount {
		return nil, apperror.Invalid("export_too_large").WithParams(i18n.Params{"MaxRowCount": maxExportRowCount})
	}

	labels := map[string]string{}
	for _, value := range []string{"sale", "refund", "online", "counter", "card", "cash"} {
		labels[value] = language.Translate("accounting.value."+value, nil)
	}
	headers := make([]string, len(accountingColumns))
	for index, column := range accountingColumns {
		headers[index] = language.Translate("accounting.column."+column, nil)
	}
	return spreadsheet.WriteXLSX(headers, entries, func(entry accountingEntry) []any {
		return []any{
			calendar.DateOf(entry.OccurredAt.In(location)).String(), labels[entry.Kind], labels[entry.Channel],
			entry.Number, labels[entry.PaymentMethod], entry.PaymentRef, entry.SchoolName,
			entry.SKU, entry.Name, entry.Variant, entry.Qty, entry.VATRate, spreadsheet.Cents(entry.NetCents),
			spreadsheet.Cents(entry.GrossCents - entry.NetCents), spreadsheet.Cents(entry.GrossCents),
		}
	})
}
