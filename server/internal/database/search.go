package database

import (
	"strings"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// IsSearching reports whether search has a word.
func IsSearching(search *string) bool {
	return search != nil && strings.TrimSpace(*search) != ""
}

// PlanSearch is a scope, for an outermost query, that has PostgreSQL plan it for the words of search. A common
// word needs a scan in the list's order and a rare one the trigram index, so no cached plan suits both.
func PlanSearch(search *string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if IsSearching(search) {
			// pgx takes the mode from the first argument, and this mode prepares no named statement.
			query.Statement.Vars = append([]any{pgx.QueryExecModeCacheDescribe}, query.Statement.Vars...)
		}
		return query
	}
}
