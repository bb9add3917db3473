// Package database opens PostgreSQL through GORM and holds the query helpers that features share.
package database

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout = 5 * time.Second
	// queryTimeout bounds a statement with its lock waits, and a pause inside a transaction.
	queryTimeout = "60s"
)

// Open connects to databaseURL. getNow becomes the handle's NowFunc, which is how every feature reads
// the clock; it must return instants in the group's time zone.
func Open(ctx context.Context, databaseURL string, poolSize int, getNow func() time.Time) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	connectionConfig.ConnectTimeout = connectTimeout
	// Compiling a plan costs more than running any of this server's queries.
	connectionConfig.RuntimeParams["jit"] = "off"
	connectionConfig.RuntimeParams["statement_timeout"] = queryTimeout
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = queryTimeout

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTextCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(NewUnreachableError(err), pool.Close())
	}
	return gorm.Open(postgres.New(postgres.Config{Conn: batchingPool{pool}}), &gorm.Config{
		NowFunc:                getNow,
		SkipDefaultTransaction: true,
		// GORM's logger prints parameter values, which include licence codes and addresses.
		Logger: logger.Discard,
	})
}

// registerTextCodecs sends UUIDs and arrays in the text format, which uuid.UUID and pq.Array produce.
// By default pgx parses that text again, to send it in the binary format.
func registerTextCodecs(_ context.Context, connection *pgx.Conn) error {
	typeMap := connection.TypeMap()
	for _, name := range []string{"uuid", "_uuid", "_text", "_int2", "_jsonb", "_bytea", "_timestamptz"} {
		original, _ := typeMap.TypeForName(name)
		typeMap.RegisterType(&pgtype.Type{Name: name, OID: original.OID, Codec: &pgtype.TextFormatOnlyCodec{Codec: original.Codec}})
	}
	return nil
}

// NewUnreachableError describes a failed connection on one line.
func NewUnreachableError(cause error) error {
	reason := strings.Join(strings.Fields(cause.Error()), " ")
	return fmt.Errorf("cannot reach PostgreSQL at DATABASE_URL: %s", reason)
}
