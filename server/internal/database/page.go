package database

import (
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const defaultPageSize = 50

// Page is one page of a list. NextCursor is the id of its last item, or nil on the last page.
// It converts to any generated list response.
type Page[Item any] struct {
	Items      []Item
	NextCursor *uuid.UUID
}

// literalLimit writes its row count into the statement. GORM's Limit binds it, and PostgreSQL then plans the
// prepared statement again on every call.
type literalLimit int

func (literalLimit) Name() string                        { return "LIMIT" }
func (l literalLimit) Build(builder clause.Builder)      { _, _ = builder.WriteString(strconv.Itoa(int(l))) }
func (l literalLimit) MergeClause(target *clause.Clause) { target.Expression = l }

// ScanPage runs an ordered query, which the caller has already restricted to the rows after the cursor.
func ScanPage[Item any](query *gorm.DB, limit *int, getID func(Item) uuid.UUID) (Page[Item], error) {
	pageSize := defaultPageSize
	if limit != nil {
		pageSize = *limit
	}
	items, err := ScanAll[Item](query.Clauses(literalLimit(pageSize + 1)))
	if len(items) <= pageSize {
		return Page[Item]{Items: items}, err
	}
	return Page[Item]{Items: items[:pageSize], NextCursor: new(getID(items[pageSize-1]))}, err
}
