package school_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/i18n"
	"cabas/internal/school"
)

func TestNewDatabaseHasSpanishYearGroupsByDefault(t *testing.T) {
	yearGroups, err := school.ListYearGroups(apptest.OpenDatabase(t))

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
