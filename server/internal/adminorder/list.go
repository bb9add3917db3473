// Package adminorder reads orders and payments for administrators, and dispatches their decisions to the
// packages that hold the rules.
package adminorder

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// List returns a page of all orders, newest first.
func List(db *gorm.DB, params api.ListAdminOrdersParams) (database.Page[api.AdminOrderSummary], error) {
	query := db.Table("orders").
		Select(`id, number, status, total_cents, created_at,
			(SELECT full_name FROM accounts WHERE id = orders.parent_id) AS buyer_name,
			to_json(ARRAY(
				SELECT full_name FROM pupils
				WHERE id IN (SELECT pupil_id FROM order_lines WHERE order_id = orders.id) ORDER BY full_name
			)) AS pupil_names`).
		Order("created_at DESC, id DESC")
	if params.Search != nil && strings.TrimSpace(*params.Search) != "" {
		query = query.Where("id IN (?)", selectMatchingIDs(db, params.Search))
	}
	if params.Status != nil {
		query = query.Where("status = ?", params.Status)
	}
	if params.Cursor != nil {
		query = query.Where("(created_at, id) < (SELECT created_at, id FROM orders WHERE id = ?)", params.Cursor)
	}
	return database.ScanPage(query, params.Limit, func(summary api.AdminOrderSummary) uuid.UUID { return summary.ID })
}

// selectMatchingIDs is a union, so that each of its three searches uses its own trigram index.
func selectMatchingIDs(db *gorm.DB, search *string) *gorm.DB {
	selectIDs := func(table, column string) *gorm.DB {
		return database.MatchSearch(column, search)(db.Table(table).Select("id"))
	}
	return db.Raw(`?
		UNION ALL SELECT id FROM orders WHERE parent_id IN (?)
		UNION ALL SELECT order_id FROM order_lines WHERE pupil_id IN (?)`,
		selectIDs("orders", "normalize_search_text(number || ' ' || payment_ref)"),
		selectIDs("accounts", "search_text"),
		selectIDs("pupils", "search_text"))
}
