package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
)

const foreignKeyViolationCode = "23503"

// MapForeignKeyError replaces the violation of any foreign key with refusal.
func MapForeignKeyError(err, refusal error) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == foreignKeyViolationCode {
		return refusal
	}
	return err
}
