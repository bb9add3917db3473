package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"cabas/dev/apptest"
	"cabas/internal/database"
)

func TestSearchLeavesNoPreparedStatementWhosePlanCouldBeCached(t *testing.T) {
	f := apptest.NewFixture(t)
	search := new("LUCIA")
	var preparedCount int

	err := f.DB.Transaction(func(tx *gorm.DB) (err error) {
		names, err := database.ScanAll[string](tx.Table("pupils searched").Select("full_name").
			Scopes(database.MatchSearch("search_text", search), database.PlanSearch(search)))
		require.NoError(t, err)
		require.Len(t, names, 1)
		preparedCount, err = database.ScanOne[int](tx.Raw(
			`SELECT count(*) FROM pg_prepared_statements WHERE statement LIKE ?`, "%pupils searched%"))
		return err
	})

	require.NoError(t, err)
	assert.Zero(t, preparedCount)
}
