package report_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/dev/apptest"
	"cabas/internal/calendar"
)

func TestExportOverTheRowLimitIsRefusedWithTheLimit(t *testing.T) {
	f := apptest.NewFixture(t)
	sellAtCounter(f.CreateShopStaff(f.School), f.CreateUniform("Polo"), 1)
	f.Exec(`
		INSERT INTO counter_sale_lines (sale_id, product_id, name, variant, qty, unit_cents, vat_rate)
		SELECT sale_id, product_id, name, variant, qty, unit_cents, vat_rate FROM counter_sale_lines, generate_series(1, 250000)`)
	today := calendar.DateOf(f.DB.NowFunc()).String()

	refusal := f.Admin.Get("/admin/accounting-export?from="+today+"&to="+today).
		RequireError(http.StatusUnprocessableEntity, "export_too_large")

	assert.Contains(t, refusal.Message, "250000")
}
