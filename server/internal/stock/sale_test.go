package stock_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestSaleOfMoreThanOnHandIsRefused(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 1)

	refusal := f.staff.Post("/staff/sales", newCashSale(f.newLine("M", 2))).RequireError(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, "Not enough stock: Polo, size M, has 1 left.", refusal.Message)
	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "M"))
}

func TestSaleFailsWholeWhenOneLineIsShort(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "S", 5)

	f.staff.Post("/staff/sales", newCashSale(f.newLine("S", 1), f.newLine("M", 1))).RequireError(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, 5, f.staff.GetOnHand(f.polo, "S"))
	assert.Empty(t, f.listSales(""))
}

func TestLastUnitSoldReloadsAsZero(t *testing.T) {
	f := newShopFixture(t)

	f.stockAndSell(1)

	assert.Zero(t, f.staff.GetOnHand(f.polo, "M"))
}

func TestLinesOfOneSizeAreMergedAndPriced(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 3)

	sale := apptest.Decode[api.CounterSale](f.staff.Post("/staff/sales", newCashSale(f.newLine("M", 1), f.newLine("M", 2))))

	require.Len(t, sale.Lines, 1)
	assert.Equal(t, 3, sale.Lines[0].Qty)
	assert.Equal(t, 4950, sale.TotalCents)
}

func TestSaleAtAStaleTotalIsRefused(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 1)
	input := newCashSale(f.newLine("M", 1))
	input.ExpectedTotalCents = new(1500)

	f.staff.Post("/staff/sales", input).RequireError(http.StatusConflict, "sale_price_changed")

	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "M"))
}

func TestTwoConcurrentSalesOfTwoFromThreeSellOnce(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 3)
	staffUsers := []apptest.ShopStaff{f.staff, f.CreateShopStaff(f.School)}

	statuses := apptest.RunConcurrently(2, func(index int) int {
		return staffUsers[index].Post("/staff/sales", newCashSale(f.newLine("M", 2))).Status
	})

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "M"))
	assert.Equal(t, 1, f.CountRows("stock_moves WHERE reason = 'sale'"))
}

func TestConcurrentSalesInOppositeLineOrderDoNotDeadlock(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "S", 20)
	f.staff.AddStock(f.polo, "M", 20)
	lines := []api.CounterSaleLineInput{f.newLine("S", 1), f.newLine("M", 1)}

	statuses := apptest.RunConcurrently(20, func(index int) int {
		return f.staff.Post("/staff/sales", newCashSale(lines[index%2], lines[1-index%2])).Status
	})

	assert.NotContains(t, statuses, http.StatusInternalServerError)
	assert.Zero(t, f.staff.GetOnHand(f.polo, "M"))
}

func TestSaleSentTenTimesWithOneKeyDeductsOnce(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 3)
	input := newCashSale(f.newLine("M", 2))

	saleIDs := apptest.RunConcurrently(10, func(int) uuid.UUID {
		return apptest.Decode[api.CounterSale](f.staff.Post("/staff/sales", input)).ID
	})

	for _, saleID := range saleIDs {
		assert.Equal(t, saleIDs[0], saleID)
	}
	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "M"))
}

func TestKeyReusedForAnotherSaleIsRefused(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 3)
	input := newCashSale(f.newLine("M", 1))
	f.staff.Post("/staff/sales", input).RequireSuccess()

	input.Lines[0].Qty = 2

	f.staff.Post("/staff/sales", input).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestTotalsCountARefundOnItsOwnLocalDay(t *testing.T) {
	f := newShopFixture(t)
	// 23:30 and 00:30 in Madrid fall on one UTC date.
	f.SetClock(time.Date(2027, time.September, 8, 21, 30, 0, 0, time.UTC))
	cashSale := f.stockAndSell(2)
	f.AdvanceClock(time.Hour)
	postReturn(f.staff, cashSale, api.CounterReturnInput{Qty: 1}).RequireSuccess()
	cardSale := newCashSale(f.newLine("M", 1))
	cardSale.PaymentMethod = api.CounterPaymentMethodCard
	f.staff.Post("/staff/sales", cardSale).RequireSuccess()

	totals := apptest.Decode[api.CounterTotals](f.staff.Get("/staff/sales/totals"))

	assert.Equal(t, "2027-09-09", totals.Date.String())
	assert.Equal(t, []api.CounterMethodTotal{
		{PaymentMethod: api.CounterPaymentMethodCash, RefundsCents: 1650},
		{PaymentMethod: api.CounterPaymentMethodCard, SaleCount: 1, SalesCents: 1650},
	}, totals.Methods)
}

func TestPastSaleIsFoundByDateNumberOrItem(t *testing.T) {
	f := newShopFixture(t)
	f.SetClock(time.Date(2027, time.September, 8, 10, 0, 0, 0, time.UTC))
	sale := f.stockAndSell(1)

	f.AdvanceClock(48 * time.Hour)

	assert.Empty(t, f.listSales(""))
	assert.Empty(t, f.listSales("?search=jumper"))
	for _, query := range []string{"?date=2027-09-08", fmt.Sprint("?search=", sale.Number), "?search=polo+m"} {
		assert.Len(t, f.listSales(query), 1, query)
	}
}
