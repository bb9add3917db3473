// Package report computes the figures of the administrator's Overview, and the accounting export.
package report

import (
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/calendar"
	"cabas/internal/database"
)

const salesDayCount = 14

// ListSalesDays returns the sales of each of the last salesDayCount days in the group's time zone.
func ListSalesDays(db *gorm.DB) ([]api.SalesDay, error) {
	now := db.NowFunc()
	var dates, startTimes, endTimes pq.StringArray
	for index := range salesDayCount {
		date := calendar.DateOf(now).AddDays(index + 1 - salesDayCount)
		dates = append(dates, date.String())
		startTimes = append(startTimes, date.StartIn(now.Location()).Format(time.RFC3339))
		endTimes = append(endTimes, date.AddDays(1).StartIn(now.Location()).Format(time.RFC3339))
	}
	return database.ScanAll[api.SalesDay](db.Raw(`
		SELECT days.date, online.*, counter.*
		FROM unnest(CAST(? AS date[]), CAST(? AS timestamptz[]), CAST(? AS timestamptz[])) days (date, starts_at, ends_at),
		LATERAL (
			SELECT coalesce(sum(total_cents), 0) AS online_cents, count(*) AS order_count FROM orders
			WHERE created_at >= starts_at AND created_at < ends_at AND status <> 'pending_payment'
		) online,
		LATERAL (
			SELECT coalesce(sum(total_cents), 0) AS counter_cents, count(*) AS counter_sale_count FROM counter_sales
			WHERE created_at >= starts_at AND created_at < ends_at
		) counter
		ORDER BY days.date`, dates, startTimes, endTimes))
}

// ListBookCompletion counts, for each school, the pupils who have every required book of the current
// school year. It is the set-based form of the pupil_books view, whose subqueries run once for each row.
func ListBookCompletion(db *gorm.DB) ([]api.SchoolBookCompletion, error) {
	return database.ScanAll[api.SchoolBookCompletion](db.Raw(`
		WITH required AS (
			SELECT school_id, year_group, array_agg(product_id) AS product_ids
			FROM book_list_entries entries JOIN products ON products.id = entries.product_id
			WHERE school_year = (SELECT start_year FROM current_school_year) AND required AND NOT products.archived
			GROUP BY school_id, year_group
		), ordered AS (
			SELECT pupil_id, array_agg(product_id) AS product_ids FROM active_order_lines
			WHERE school_year = (SELECT start_year FROM current_school_year) AND line_status <> 'pending_payment'
			GROUP BY pupil_id
		), owned AS (
			SELECT pupil_id, array_agg(product_id) AS product_ids FROM owned_marks
			WHERE school_year = (SELECT start_year FROM current_school_year)
			GROUP BY pupil_id
		), counts AS (
			SELECT pupils.school_id, count(*) AS pupil_count,
				count(*) FILTER (WHERE required.product_ids <@ (ordered.product_ids || owned.product_ids)) AS complete_count
			FROM pupils
			JOIN required USING (school_id, year_group)
			LEFT JOIN ordered ON ordered.pupil_id = pupils.id
			LEFT JOIN owned ON owned.pupil_id = pupils.id
			WHERE NOT pupils.archived
			GROUP BY pupils.school_id
		)
		SELECT schools.id AS school_id, schools.name AS school_name,
			coalesce(pupil_count, 0) AS pupil_count, coalesce(complete_count, 0) AS complete_count
		FROM schools LEFT JOIN counts ON counts.school_id = schools.id
		ORDER BY schools.name`))
}

// GetSetupProgress reports which of the records that a first sale needs exist.
func GetSetupProgress(db *gorm.DB) (api.SetupProgress, error) {
	return database.ScanOne[api.SetupProgress](db.Raw(`
		SELECT EXISTS (SELECT FROM schools) AS has_school,
			EXISTS (SELECT FROM suppliers) AS has_supplier,
			EXISTS (SELECT FROM products) AS has_product,
			EXISTS (SELECT FROM book_list_entries) AS has_book_list,
			EXISTS (SELECT FROM pupils) AS has_pupil,
			EXISTS (SELECT FROM accounts WHERE role = 'parent' AND account_status IN ('invited', 'active')) AS has_invited_parent`))
}
