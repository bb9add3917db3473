package stock_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestReturnRestocksAndRefundsThePricePaid(t *testing.T) {
	f := newShopFixture(t)
	sale := f.stockAndSell(3)
	f.Exec(`UPDATE products SET price_cents = 2000`)

	sale = apptest.Decode[api.CounterSale](postReturn(f.staff, sale, api.CounterReturnInput{Qty: 2}))

	assert.Equal(t, 3300, sale.Returns[0].RefundCents)
	assert.Equal(t, 2, f.staff.GetOnHand(f.polo, "M"))
}

func TestConcurrentReturnsCannotExceedTheSale(t *testing.T) {
	f := newShopFixture(t)
	sale := f.stockAndSell(3)

	statuses := apptest.RunConcurrently(2, func(int) int {
		return postReturn(f.staff, sale, api.CounterReturnInput{Qty: 2}).Status
	})

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	assert.Equal(t, 2, f.staff.GetOnHand(f.polo, "M"))
}

func TestRepeatedReturnIsAppliedOnce(t *testing.T) {
	f := newShopFixture(t)
	sale := f.stockAndSell(3)

	for range 2 {
		postReturn(f.staff, sale, api.CounterReturnInput{IdempotencyKey: "key", Qty: 1}).RequireSuccess()
	}

	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "M"))
}

func TestDamagedReturnIsNotRestocked(t *testing.T) {
	f := newShopFixture(t)

	postReturn(f.staff, f.stockAndSell(1), api.CounterReturnInput{Qty: 1, IsDamaged: true}).RequireSuccess()

	assert.Zero(t, f.staff.GetOnHand(f.polo, "M"))
}

func TestSwapMovesBothSizesAndRefundsNothing(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "L", 1)

	sale := apptest.Decode[api.CounterSale](postReturn(f.staff, f.stockAndSell(1), api.CounterReturnInput{Qty: 1, NewVariant: new("L")}))

	assert.Zero(t, sale.Returns[0].RefundCents)
	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "M"))
	assert.Zero(t, f.staff.GetOnHand(f.polo, "L"))
}

func TestSwapToAnEmptySizeChangesNothing(t *testing.T) {
	f := newShopFixture(t)

	postReturn(f.staff, f.stockAndSell(1), api.CounterReturnInput{Qty: 1, NewVariant: new("L")}).
		RequireError(http.StatusConflict, "insufficient_stock")

	assert.Zero(t, f.staff.GetOnHand(f.polo, "M"))
	assert.Zero(t, f.CountRows("counter_returns"))
}

func TestSwapForTheSameSizeNeedsADamagedUnit(t *testing.T) {
	f := newShopFixture(t)
	sale := f.stockAndSell(1)
	f.staff.AddStock(f.polo, "M", 1)

	postReturn(f.staff, sale, api.CounterReturnInput{Qty: 1, NewVariant: new("M")}).
		RequireError(http.StatusUnprocessableEntity, "invalid_input")
	postReturn(f.staff, sale, api.CounterReturnInput{Qty: 1, NewVariant: new("M"), IsDamaged: true}).RequireSuccess()
}

func TestSwappedUnitIsRefundedOnlyThroughItsReplacement(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "L", 1)
	sale := apptest.Decode[api.CounterSale](postReturn(f.staff, f.stockAndSell(1), api.CounterReturnInput{Qty: 1, NewVariant: new("L")}))

	postReturn(f.staff, sale, api.CounterReturnInput{Qty: 1}).RequireError(http.StatusConflict, "sale_qty_exceeded")
	sale = apptest.Decode[api.CounterSale](postReturn(f.staff, sale, api.CounterReturnInput{LineID: sale.Lines[1].ID, Qty: 1}))

	assert.Equal(t, 1650, sale.Returns[1].RefundCents)
}
