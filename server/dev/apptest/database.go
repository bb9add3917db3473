package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"testing"
	"time"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/dev/devdatabase"
	"cabas/internal/app"
	"cabas/internal/config"
	"cabas/migrations"
)

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}

// CreateDatabase clones a migrated database on the server of DATABASE_URL and returns its URL.
// The database is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, migrator{})
}

// CreateEmptyDatabase is CreateDatabase without the schema.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, pgtestdb.NoopMigrator{})
}

func cloneDatabase(t testing.TB, templateMigrator pgtestdb.Migrator) string {
	t.Helper()
	serverURL, err := url.Parse(devdatabase.GetURL())
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	serverConfig := pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		Database:   "postgres",
		Options:    serverURL.RawQuery,

		ForceTerminateConnections: true,
	}
	return pgtestdb.Custom(t, serverConfig, templateMigrator).URL()
}

// OpenDatabase opens a new database with the production defaults, and runs no server or worker on it.
func OpenDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	settings, err := config.Load(map[string]any{"DATABASE_URL": "unused"})
	require.NoError(t, err)
	settings.DatabaseURL = CreateDatabase(t)
	db, err := app.OpenDatabase(t.Context(), settings, time.Now)
	require.NoError(t, err)
	return db
}
