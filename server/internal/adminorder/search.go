package adminorder

import (
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"cabas/api"
	"cabas/internal/database"
)

// maxRareMatchCount is the most people whose orders are all read. More people have a page of orders among
// the newest ones.
const maxRareMatchCount = 1000

// referencePattern tells a search that may be part of a number or payment reference. One or two letters
// identify neither, and no trigram index can find them.
var referencePattern = regexp.MustCompile(`\d|\S{3}`)

// selectMatchingIDs merges one page of each of three searches, so that each has its own plan.
func selectMatchingIDs(db *gorm.DB, params api.ListAdminOrdersParams) (*gorm.DB, error) {
	isMatchingBuyer, err := matchPeople(db, "accounts", "parent_id", params.Search)
	if err != nil {
		return nil, err
	}
	isMatchingPupil, err := matchPeople(db, "pupils", "pupil_id", params.Search)
	if err != nil {
		return nil, err
	}
	selectOrders := func() *gorm.DB {
		return database.LimitToPage(selectFilteredOrders(db, params).Select("id, created_at"), params.Limit)
	}
	byReference := selectOrders().Where("?", referencePattern.MatchString(*params.Search)).
		Scopes(database.MatchSearch("normalize_search_text(number || ' ' || payment_ref)", params.Search))
	byBuyer := selectOrders().Where(isMatchingBuyer)
	byPupil := selectOrders().Where("id IN (SELECT order_id FROM order_lines WHERE ?)", isMatchingPupil)
	return db.Table("((?) UNION (?) UNION (?)) AS matches", byReference, byBuyer, byPupil).
		Select("id").Order(newestFirst).Scopes(database.PlanSearch(params.Search)), nil
}

// matchPeople returns the condition that idColumn is a row of table that matches search. For a rare name it
// lists the ids, because the planner underrates the cost of checking order after order until a page is full.
func matchPeople(db *gorm.DB, table, idColumn string, search *string) (clause.Expr, error) {
	selectIDs := func() *gorm.DB {
		return db.Table(table).Select("id").Scopes(database.MatchSearch("search_text", search))
	}
	ids, err := database.ScanAll[uuid.UUID](selectIDs().Limit(maxRareMatchCount + 1).Scopes(database.PlanSearch(search)))
	if len(ids) > maxRareMatchCount {
		return gorm.Expr(idColumn+" IN (?)", selectIDs()), err
	}
	return gorm.Expr(idColumn+" = ANY(?)", database.BindIDs(ids)), err
}
