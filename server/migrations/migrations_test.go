package migrations_test

import (
	"database/sql"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/apptest"
	"cabas/migrations"
)

// upgradeFromVersion15 returns a database that got its rows at schema version 15 and was then upgraded.
func upgradeFromVersion15(t *testing.T) *sql.DB {
	db, err := sql.Open("pgx", apptest.CreateEmptyDatabase(t))
	require.NoError(t, err)
	t.Cleanup(func() { db.Close() })
	provider, err := migrations.NewProvider(db)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 15)
	require.NoError(t, err)
	rows, err := os.ReadFile("testdata/version15.sql")
	require.NoError(t, err)
	_, err = db.Exec(string(rows))
	require.NoError(t, err)
	require.NoError(t, migrations.Apply(t.Context(), db))
	return db
}

func queryText(t *testing.T, db *sql.DB, query string) (text string) {
	require.NoError(t, db.QueryRow(query).Scan(&text))
	return text
}

func TestUpgradeGivesOrderLinesTheirSchool(t *testing.T) {
	db := upgradeFromVersion15(t)

	assert.Equal(t, "Monteverde", queryText(t, db, `SELECT schools.name FROM order_lines JOIN schools ON schools.id = pupil_school_id`))
}

func TestUpgradeMakesReturnsSearchable(t *testing.T) {
	db := upgradeFromVersion15(t)

	assert.Contains(t, queryText(t, db, `SELECT staff_text FROM return_search_entries`), "lucia soler")
}
