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
	items, err := ScanAll[Item](LimitToPage(query, limit))
	return NewPage(items, limit, getID), err
}

// LimitToPage selects one row more than the page holds, which tells NewPage that another page follows.
func LimitToPage(query *gorm.DB, limit *int) *gorm.DB {
	return query.Clauses(literalLimit(getPageSize(limit) + 1))
}

// NewPage returns the page for the rows of a LimitToPage query.
func NewPage[Item any](items []Item, limit *int, getID func(Item) uuid.UUID) Page[Item] {
	pageSize := getPageSize(limit)
	if len(items) <= pageSize {
		return Page[Item]{Items: items}
	}
	return Page[Item]{Items: items[:pageSize], NextCursor: new(getID(items[pageSize-1]))}
}

func getPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}
