// Package migrations holds the database schema. A released migration is never edited.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
)

// Files holds the SQL migrations. Version 1 is migrateRiver.
//
//go:embed *.sql
var Files embed.FS

// riverSchemaVersion is pinned so that a River upgrade changes the schema only through a new migration.
const riverSchemaVersion = 8

// NewProvider returns the migrations of db. A session lock lets several replicas run them at once.
func NewProvider(db *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, db, Files,
		goose.WithSessionLocker(locker),
		goose.WithGoMigrations(goose.NewGoMigration(1, &goose.GoFunc{RunDB: migrateRiver}, nil)),
	)
}

// Apply runs the pending migrations.
func Apply(ctx context.Context, db *sql.DB) error {
	provider, err := NewProvider(db)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func migrateRiver(ctx context.Context, db *sql.DB) error {
	migrator, err := rivermigrate.New(riverdatabasesql.New(db), nil)
	if err != nil {
		return err
	}
	options := &rivermigrate.MigrateOpts{TargetVersion: riverSchemaVersion}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, options)
	return err
}
