package database

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const defaultPageSize = 50

// Page is one page of a list. NextCursor is the id of its last item, or nil on the last page.
// It converts to any generated list response.
type Page[Item any] struct {
	Items      []Item
	NextCursor *uuid.UUID
}

// ScanPage runs an ordered query, which the caller has already restricted to the rows after the cursor.
func ScanPage[Item any](query *gorm.DB, limit *int, getID func(Item) uuid.UUID) (Page[Item], error) {
	pageSize := defaultPageSize
	if limit != nil {
		pageSize = *limit
	}
	items, err := ScanAll[Item](query.Limit(pageSize + 1))
	if len(items) <= pageSize {
		return Page[Item]{Items: items}, err
	}
	return Page[Item]{Items: items[:pageSize], NextCursor: new(getID(items[pageSize-1]))}, err
}
