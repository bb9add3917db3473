package school_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/app"
	"cabas/internal/config"
	"cabas/internal/i18n"
	"cabas/internal/school"
)

func TestNewDatabaseHasSpanishYearGroupsByDefault(t *testing.T) {
	t.Setenv("DATABASE_URL", apptest.CreateDatabase(t))
	settings, err := config.Load(nil)
	require.NoError(t, err)

	db, err := app.OpenDatabase(t.Context(), settings, time.Now)

	require.NoError(t, err)
	yearGroups, err := school.ListYearGroups(db)
	require.NoError(t, err)
	require.Len(t, yearGroups, 15)
	assert.Equal(t, []api.YearGroup{{Name: "3º Infantil"}, {Name: "1º Primaria"}}, yearGroups[2:4])
}

func TestChangingTheDefaultLanguageKeepsTheYearGroups(t *testing.T) {
	f := apptest.NewFixture(t)
	expectedNames := listYearGroupNames(f)

	require.NoError(t, school.EnsureDefaults(f.DB, i18n.Spanish))

	assert.Equal(t, expectedNames, listYearGroupNames(f))
}
