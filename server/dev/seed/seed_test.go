package seed

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/auth"
	"cabas/internal/i18n"
)

// The seed derives its dates from the clock. On 31 August changes are closed and no term is running.
func TestSeedSucceedsOnTheLastDayOfAugust(t *testing.T) {
	server := apptest.Start(t)
	now := time.Date(2027, time.August, 31, 21, 0, 0, 0, time.UTC)
	server.SetClock(now)

	// The images depend on no date, and resizing them under the race detector takes a minute.
	require.NoError(t, runSteps(server.DB, server.Gateway, (*seeder).seedRecords))

	assert.Positive(t, server.CountRows("enrolments"))
	assert.Zero(t, server.CountRows("activities WHERE ends_on < ?", now))
}

func TestSeedRecordsAnActionForEachShipmentAndDelivery(t *testing.T) {
	server := apptest.Start(t)

	require.NoError(t, runSteps(server.DB, server.Gateway, (*seeder).seedRecords))

	const linesWithoutAction = `order_lines line WHERE line_status IN ? AND NOT EXISTS (
		SELECT FROM order_actions WHERE kind = ? AND line.id = ANY (line_ids))`
	require.Positive(t, server.CountRows("order_lines WHERE line_status = 'delivered'"))
	assert.Zero(t, server.CountRows(linesWithoutAction, []string{"shipped", "delivered"}, "shipped"))
	assert.Zero(t, server.CountRows(linesWithoutAction, []string{"delivered"}, "delivered"))
}

func TestSeedLeavesNoMailQueued(t *testing.T) {
	db := apptest.OpenDatabase(t)

	err := runSteps(db, nil, func(s *seeder) error {
		_, err := auth.InviteAccount(s.tx, auth.NewAccount{
			Role: api.RoleParent, FullName: "Elena Ferrer", Email: "elena@cabas.example", Language: i18n.English,
		})
		return err
	})

	require.NoError(t, err)
	var jobCount int64
	require.NoError(t, db.Table("river_job").Count(&jobCount).Error)
	assert.Zero(t, jobCount)
}
