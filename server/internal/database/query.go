package database

import (
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"cabas/internal/apperror"
)

// Args are a statement's named arguments, written @name. GORM ends a name only at whitespace, a comma
// or a parenthesis, so cast with CAST(@name AS type). Wrap slices in pq.Array and match with = ANY(@name).
type Args = map[string]any

// ScanAll runs query and returns its rows, never as a nil slice, which JSON would write as null.
func ScanAll[Row any](query *gorm.DB) ([]Row, error) {
	rows := []Row{}
	// Unlike Find, Scan renders the statement with its values for the logger, even one that discards it.
	err := query.Find(&rows).Error
	return rows, err
}

// ScanEach scans each row into columns and calls handleRow. It spares the busiest lists GORM's reflection.
func ScanEach(query *gorm.DB, columns []any, handleRow func() error) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		if err := rows.Scan(columns...); err != nil {
			return err
		}
		if err := handleRow(); err != nil {
			return err
		}
	}
	return rows.Err()
}

// ScanOne runs query and returns its first row, or apperror.ErrNotFound.
func ScanOne[Row any](query *gorm.DB) (Row, error) {
	rows, err := ScanAll[Row](query)
	if err == nil && len(rows) > 0 {
		return rows[0], nil
	}
	if err == nil {
		err = apperror.ErrNotFound
	}
	var zeroRow Row
	return zeroRow, err
}

// RequireRows returns the error of a finished statement, or apperror.ErrNotFound if it matched no row.
func RequireRows(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return result.Error
}

// MapConstraintError replaces the violation of a named constraint with that constraint's refusal.
func MapConstraintError(err error, refusals map[string]error) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && refusals[pgError.ConstraintName] != nil {
		return refusals[pgError.ConstraintName]
	}
	return err
}

// IsInvalidText reports whether PostgreSQL refused a NUL character or invalid UTF-8, in text or in JSON.
func IsInvalidText(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == "22021" || pgError.Code == "22P05")
}

// MatchSearch is a scope that keeps the rows whose column, built with normalize_search_text, contains
// every word of search. A nil or blank search keeps all rows.
func MatchSearch(column string, search *string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if search == nil {
			return query
		}
		for word := range strings.FieldsSeq(*search) {
			query = query.Where(column+" LIKE normalize_search_text(?)", "%"+likeEscaper.Replace(word)+"%")
		}
		return query
	}
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
