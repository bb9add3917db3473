package database

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ScanPageByID finds a page's ids with the ordered idQuery, and then reads them from itemQuery by idColumn.
// The filters thus run on one narrow index, and the joins of itemQuery keep one cached plan.
func ScanPageByID[Item any](idQuery *gorm.DB, limit *int, itemQuery *gorm.DB, idColumn string) (Page[Item], error) {
	idPage, err := ScanPage(idQuery, limit, func(id uuid.UUID) uuid.UUID { return id })
	if err != nil || len(idPage.Items) == 0 {
		return Page[Item]{Items: []Item{}}, err
	}
	ids := BindIDs(idPage.Items)
	items, err := ScanAll[Item](itemQuery.Where(idColumn+" = ANY(?)", ids).
		Order(clause.OrderBy{Expression: gorm.Expr("array_position(?, "+idColumn+")", ids)}))
	return Page[Item]{Items: items, NextCursor: idPage.NextCursor}, err
}

// BindIDs is a uuid[] argument whose length the planner cannot see. Given a short pq.Array, PostgreSQL
// rates a new plan cheaper than the cached one, and plans the statement again on every call.
func BindIDs(ids []uuid.UUID) clause.Expr {
	return gorm.Expr("CAST((SELECT CAST(? AS uuid[])) AS uuid[])", pq.Array(ids))
}
