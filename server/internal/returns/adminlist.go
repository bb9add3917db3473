package returns

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// ListForAdmin returns a page of every school's open or closed requests, newest first.
func ListForAdmin(db *gorm.DB, params api.ListAdminReturnsParams) (database.Page[api.ReturnRequest], error) {
	query := SelectRequests(db).
		Joins("JOIN accounts buyers ON buyers.id = orders.parent_id").
		Where("(requests.closed_at IS NOT NULL) = ?", params.IsClosed).
		Scopes(database.MatchSearch(`buyers.search_text || ' ' || `+dropOffSearchText, params.Search)).
		Order("requests.created_at DESC, requests.id DESC")
	if params.Cursor != nil {
		query = query.Where(
			"(requests.created_at, requests.id) < (SELECT created_at, id FROM return_requests WHERE id = ?)", params.Cursor)
	}
	return database.ScanPage(query, params.Limit, func(request api.ReturnRequest) uuid.UUID { return request.ID })
}
