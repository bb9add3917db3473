package stock_test

import (
	"testing"

	"github.com/google/uuid"

	"cabas/api"
	"cabas/dev/apptest"
)

// shopFixture adds a staff user and a polo, in sizes S, M and L at 1650 cents, with no stock.
type shopFixture struct {
	*apptest.Fixture
	staff apptest.ShopStaff
	polo  api.AdminProduct
}

func newShopFixture(t *testing.T) shopFixture {
	f := apptest.NewFixture(t)
	return shopFixture{Fixture: f, staff: f.CreateShopStaff(f.School), polo: f.CreateUniform("Polo")}
}

func (f shopFixture) newLine(variant string, qty int) api.CounterSaleLineInput {
	return api.CounterSaleLineInput{ProductID: f.polo.ID, Variant: variant, Qty: qty}
}

func newCashSale(lines ...api.CounterSaleLineInput) api.CounterSaleInput {
	return api.CounterSaleInput{IdempotencyKey: uuid.NewString(), PaymentMethod: api.CounterPaymentMethodCash, Lines: lines}
}

// stockAndSell receives qty units of size M and sells them all for cash.
func (f shopFixture) stockAndSell(qty int) api.CounterSale {
	f.staff.AddStock(f.polo, "M", qty)
	return apptest.Decode[api.CounterSale](f.staff.Post("/staff/sales", newCashSale(f.newLine("M", qty))))
}

// postReturn returns units of the sale's first line unless input names another.
func postReturn(staff apptest.ShopStaff, sale api.CounterSale, input api.CounterReturnInput) apptest.Response {
	if input.IdempotencyKey == "" {
		input.IdempotencyKey = uuid.NewString()
	}
	if input.LineID == uuid.Nil {
		input.LineID = sale.Lines[0].ID
	}
	return staff.Post("/staff/sales/"+sale.ID.String()+"/returns", input)
}

func (f shopFixture) listItems(query string) []api.StockItem {
	return apptest.DecodeItems[api.StockItem](f.staff.Get("/staff/stock" + query))
}

func (f shopFixture) listSales(query string) []api.CounterSale {
	return apptest.DecodeItems[api.CounterSale](f.staff.Get("/staff/sales" + query))
}
