package cleanup_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"cabas/dev/apptest"
)

func TestRowsAreDeletedOnlyOnceTheyExpire(t *testing.T) {
	f := apptest.NewFixture(t)
	f.NewClient().Post("/auth/reset", apptest.JSON{"email": f.Parent.Email}).RequireSuccess()
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))
	f.WaitForJobs()
	tables := []string{"sessions", "password_links", "supplier_links", "rate_limit_counters"}

	f.AdvanceClock(59 * time.Minute)
	for _, table := range tables {
		assert.Positive(t, f.CountRows(table), table)
	}
	f.AdvanceClock(61 * 24 * time.Hour)
	for _, table := range tables {
		assert.Zero(t, f.CountRows(table), table)
	}
}
