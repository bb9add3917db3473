// Package devdatabase locates and creates the databases of development and tests.
package devdatabase

import (
	"cmp"
	"context"
	"fmt"
	"os"

	"github.com/jackc/pgx/v5"

	"cabas/internal/database"
)

// DefaultURL applies when DATABASE_URL is not set.
const DefaultURL = "postgres://postgres:postgres@localhost:5432/cabas_dev"

// GetURL returns DATABASE_URL or DefaultURL.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), DefaultURL)
}

// EnsureExists creates the database that databaseURL names, if it is missing.
func EnsureExists(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return database.NewUnreachableError(err)
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists)
	if err == nil && !exists {
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	}
	return err
}
