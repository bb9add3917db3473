// Package adminorder reads orders and payments for administrators, and dispatches their decisions to the
// packages that hold the rules.
package adminorder

import (
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

const newestFirst = "created_at DESC, id DESC"

// List returns a page of all orders, newest first.
func List(db *gorm.DB, params api.ListAdminOrdersParams) (database.Page[api.AdminOrderSummary], error) {
	query := selectFilteredOrders(db, params).Select("id")
	if database.IsSearching(params.Search) {
		var err error
		if query, err = selectMatchingIDs(db, params); err != nil {
			return database.Page[api.AdminOrderSummary]{}, err
		}
	}
	summaries := db.Table("orders").Select(`id, number, status, total_cents, created_at,
		(SELECT full_name FROM accounts WHERE id = orders.parent_id) AS buyer_name,
		to_json(ARRAY(
			SELECT full_name FROM pupils
			WHERE id IN (SELECT pupil_id FROM order_lines WHERE order_id = orders.id) ORDER BY full_name
		)) AS pupil_names`)
	return database.ScanPageByID[api.AdminOrderSummary](query, params.Limit, summaries, "id")
}

func selectFilteredOrders(db *gorm.DB, params api.ListAdminOrdersParams) *gorm.DB {
	query := db.Table("orders").Order(newestFirst)
	if params.Status != nil {
		query = query.Where("status = ?", params.Status)
	}
	if params.Cursor != nil {
		query = query.Where("(created_at, id) < (SELECT created_at, id FROM orders WHERE id = ?)", params.Cursor)
	}
	return query
}
