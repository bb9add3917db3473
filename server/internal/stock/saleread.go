package stock

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/calendar"
	"cabas/internal/database"
)

// GetSale returns one of a school's counter sales.
func GetSale(db *gorm.DB, schoolID, saleID uuid.UUID) (api.CounterSale, error) {
	return database.ScanOne[api.CounterSale](selectSales(db, schoolID).Where("sales.id = ?", saleID))
}

// ListSales returns a page of one day's sales, or of the sales that match a search, newest first.
func ListSales(db *gorm.DB, schoolID uuid.UUID, params api.ListCounterSalesParams) (database.Page[api.CounterSale], error) {
	query := db.Table("counter_sales sales").Select("id").Where("sales.school_id = ?", schoolID).
		Order("sales.created_at DESC, sales.id DESC")
	search := ""
	if params.Search != nil {
		search = strings.TrimSpace(*params.Search)
	}
	if number, err := strconv.ParseInt(search, 10, 64); err == nil {
		query = query.Where("sales.number = ?", number)
	} else {
		query = query.Scopes(database.MatchSearch("sales.search_text", &search), database.PlanSearch(&search))
	}
	if params.Date != nil || search == "" {
		_, start, end := getDayBounds(db, params.Date)
		query = query.Where("sales.created_at >= ? AND sales.created_at < ?", start, end)
	}
	if params.Cursor != nil {
		query = query.Where(
			"(sales.created_at, sales.id) < (SELECT created_at, id FROM counter_sales WHERE id = ?)", params.Cursor)
	}
	return database.ScanPageByID[api.CounterSale](query, params.Limit, selectSales(db, schoolID), "sales.id")
}

// GetTotals returns one day's takings. A refund counts on the day it was paid, under its sale's method.
func GetTotals(db *gorm.DB, schoolID uuid.UUID, requestedDate *calendar.Date) (api.CounterTotals, error) {
	date, start, end := getDayBounds(db, requestedDate)
	methods, err := database.ScanAll[api.CounterMethodTotal](db.Raw(`
		SELECT method AS payment_method, sold.*, refunded.*
		FROM unnest(ARRAY['cash', 'card']) method,
		LATERAL (
			SELECT count(*) AS sale_count, CAST(coalesce(sum(total_cents), 0) AS bigint) AS sales_cents
			FROM counter_sales
			WHERE school_id = @schoolID AND payment_method = method AND created_at >= @start AND created_at < @end
		) sold,
		LATERAL (
			SELECT coalesce(sum(refund_cents), 0) AS refunds_cents
			FROM counter_returns returns JOIN counter_sales sales ON sales.id = returns.sale_id
			WHERE returns.school_id = @schoolID AND payment_method = method
				AND returns.created_at >= @start AND returns.created_at < @end
		) refunded
		ORDER BY method DESC`, database.Args{"schoolID": schoolID, "start": start, "end": end}))
	return api.CounterTotals{Date: date, Methods: methods}, err
}

// getDayBounds returns requestedDate, or today if it is nil, with its bounds in the group's time zone.
func getDayBounds(db *gorm.DB, requestedDate *calendar.Date) (date calendar.Date, start, end time.Time) {
	now := db.NowFunc()
	date = calendar.DateOf(now)
	if requestedDate != nil {
		date = *requestedDate
	}
	return date, date.StartIn(now.Location()), date.AddDays(1).StartIn(now.Location())
}

func selectSales(db *gorm.DB, schoolID uuid.UUID) *gorm.DB {
	return db.Table("counter_sales sales").
		Select(`sales.id, number, payment_method, total_cents, sales.created_at, accounts.full_name AS staff_name, (
			SELECT json_agg(json_build_object(
				'id', lines.id, 'productId', product_id, 'name', lines.name, 'imageId', image_id, 'variant', variant,
				'qty', qty, 'unitCents', unit_cents, 'returnedQty', returned_qty,
				'isReplacement', original_line_id IS NOT NULL
			) ORDER BY position)
			FROM counter_sale_lines lines JOIN products ON products.id = lines.product_id
			WHERE lines.sale_id = sales.id
		) AS lines, to_json(ARRAY(
			SELECT json_build_object(
				'id', returns.id, 'name', name, 'variant', variant, 'qty', returns.qty, 'refundCents', refund_cents,
				'newVariant', new_variant, 'isDamaged', is_damaged, 'createdAt', returns.created_at)
			FROM counter_returns returns JOIN counter_sale_lines lines ON lines.id = returns.line_id
			WHERE returns.sale_id = sales.id ORDER BY returns.created_at
		)) AS returns`).
		Joins("JOIN accounts ON accounts.id = sales.staff_id").
		Where("sales.school_id = ?", schoolID)
}
