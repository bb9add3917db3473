package seed_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/apptest"
	"cabas/dev/seed"
)

// The seed derives its dates from the clock. On 31 August changes are closed and no term is running.
func TestSeedSucceedsOnTheLastDayOfAugust(t *testing.T) {
	server := apptest.Start(t)
	now := time.Date(2027, time.August, 31, 21, 0, 0, 0, time.UTC)
	server.SetClock(now)

	require.NoError(t, seed.EnsureSeeded(server.DB, server.Gateway))

	assert.Positive(t, server.CountRows("enrolments"))
	assert.Zero(t, server.CountRows("activities WHERE ends_on < ?", now))
}
