package returns

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"cabas/api"
	"cabas/internal/database"
)

// ListForAdmin returns a page of every school's open or closed requests, newest first.
func ListForAdmin(db *gorm.DB, params api.ListAdminReturnsParams) (database.Page[api.ReturnRequest], error) {
	stateCondition := "closed_at IS NULL"
	if params.IsClosed {
		stateCondition = "closed_at IS NOT NULL"
	}
	query := selectRequestIDs(db, "admin_text", params.Search, params.Cursor).Where(stateCondition)
	return database.ScanPageByID[api.ReturnRequest](query, params.Limit, SelectRequests(db), "requests.id")
}

// selectRequestIDs selects, newest first, the requests after cursor whose searchColumn of return_search_entries
// matches search.
func selectRequestIDs(db *gorm.DB, searchColumn string, search *string, cursor *uuid.UUID) *gorm.DB {
	query := db.Table("return_requests requests").Select("id").Order("created_at DESC, id DESC")
	if database.IsSearching(search) {
		query = query.Joins("JOIN return_search_entries ON request_id = id").
			Scopes(database.MatchSearch(searchColumn, search), database.PlanSearch(search))
	}
	if cursor != nil {
		query = query.Where("(created_at, id) < (SELECT created_at, id FROM return_requests WHERE id = ?)", cursor)
	}
	return query
}
