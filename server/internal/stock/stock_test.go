package stock_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestStockListsEveryUniformSizeWithItsLevel(t *testing.T) {
	f := newShopFixture(t)
	f.CreateBook("Mathematics", 0)
	f.staff.AddStock(f.polo, "M", 3)
	f.staff.AddStock(f.polo, "L", 4)

	assert.Equal(t, []api.StockItem{
		{ProductID: f.polo.ID, Name: "Polo", PriceCents: 1650, Variant: "S", OnHand: 0, Level: api.StockLevelEmpty},
		{ProductID: f.polo.ID, Name: "Polo", PriceCents: 1650, Variant: "M", OnHand: 3, Level: api.StockLevelLow},
		{ProductID: f.polo.ID, Name: "Polo", PriceCents: 1650, Variant: "L", OnHand: 4, Level: api.StockLevelNormal},
	}, f.listItems(""))
}

func TestUniformWithoutSizesHasOneItem(t *testing.T) {
	f := newShopFixture(t)
	scarf := f.CreateProduct(api.ProductInput{Area: api.AreaUniform, Name: "Scarf", PriceCents: 900})

	f.staff.AddStock(scarf, "", 5)

	assert.Equal(t, 5, f.staff.GetOnHand(scarf, ""))
}

func TestArchivedProductIsListedWhileUnitsRemain(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 1)

	f.Exec(`UPDATE products SET archived = true`)

	items := f.listItems("")
	require.Len(t, items, 1)
	assert.Equal(t, "M", items[0].Variant)
}

func TestStockSearchMatchesNameAndSizeWithoutAccents(t *testing.T) {
	f := newShopFixture(t)
	f.CreateUniform("Chándal")

	items := f.listItems("?search=CHANDAL+m")

	require.Len(t, items, 1)
	assert.Equal(t, []string{"Chándal", "M"}, []string{items[0].Name, items[0].Variant})
}

func TestStockPageHoldsEverySizeOfItsProducts(t *testing.T) {
	f := newShopFixture(t)
	skirt := f.CreateUniform("Skirt")

	firstPage := apptest.Decode[api.ListStockItems200JSONResponse](f.staff.Get("/staff/stock?limit=1"))

	assert.Equal(t, f.listItems("?productId="+f.polo.ID.String()), firstPage.Items)
	assert.Len(t, firstPage.Items, len(f.polo.Variants))
	assert.Equal(t, f.listItems("?productId="+skirt.ID.String()), f.listItems("?cursor="+firstPage.NextCursor.String()))
}

func TestLevelFilterKeepsEverySizeOfAProductWithThatLevel(t *testing.T) {
	f := newShopFixture(t)
	f.CreateUniform("Skirt")
	f.staff.AddStock(f.polo, "M", 1)

	items := f.listItems("?level=low")

	require.Len(t, items, len(f.polo.Variants))
	assert.Equal(t, "Polo", items[0].Name)
}

func TestMoveCannotTakeStockBelowZero(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 2)

	f.staff.MoveStock(f.polo, "M", -3, api.StockMoveReasonAdjust).RequireError(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, 2, f.staff.GetOnHand(f.polo, "M"))
}

func TestInvalidMovesAreRefused(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 2)

	for expectedField, responses := range map[string][]apptest.Response{
		"delta": {
			f.staff.MoveStock(f.polo, "M", 0, api.StockMoveReasonAdjust),
			f.staff.MoveStock(f.polo, "M", -1, api.StockMoveReasonDelivery),
			f.staff.MoveStock(f.polo, "M", 1, api.StockMoveReasonSale),
		},
		"variant": {f.staff.MoveStock(f.polo, "XXL", 1, api.StockMoveReasonDelivery)},
	} {
		for _, response := range responses {
			response.RequireError(http.StatusUnprocessableEntity, "invalid_input")
			assert.Contains(t, string(response.Body), `"`+expectedField+`"`)
		}
	}
	assert.Equal(t, 1, f.CountRows("stock_moves"))
}

func TestRepeatedMoveIsAppliedOnce(t *testing.T) {
	f := newShopFixture(t)
	input := api.StockMoveInput{
		IdempotencyKey: "key", ProductID: f.polo.ID, Variant: "M", Delta: 12, Reason: api.StockMoveReasonDelivery,
	}

	first := apptest.Decode[api.StockMove](f.staff.Post("/staff/stock-moves", input))
	replay := apptest.Decode[api.StockMove](f.staff.Post("/staff/stock-moves", input))

	assert.Equal(t, first, replay)
	assert.Equal(t, 12, f.staff.GetOnHand(f.polo, "M"))
}

func TestHistoryIsPagedNewestFirstWithTheRunningQuantity(t *testing.T) {
	f := newShopFixture(t)
	f.stockAndSell(5)
	f.staff.AddStock(f.polo, "M", 2)

	firstPage := apptest.Decode[api.ListStockMoves200JSONResponse](f.staff.Get("/staff/stock-moves?limit=2"))
	lastPage := apptest.DecodeItems[api.StockMove](f.staff.Get("/staff/stock-moves?cursor=" + firstPage.NextCursor.String()))

	var history [][2]int
	for _, move := range append(firstPage.Items, lastPage...) {
		history = append(history, [2]int{move.Delta, move.OnHandAfter})
	}
	assert.Equal(t, [][2]int{{2, 2}, {-5, 0}, {5, 5}}, history)
}

func TestOnlineUniformOrderNeverTouchesShopStock(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "S", 1)

	f.Parent.PlaceOrder(f.NewLine(f.polo, 3))
	f.WaitForJobs()

	assert.Equal(t, 1, f.staff.GetOnHand(f.polo, "S"))
	assert.Equal(t, 1, f.CountRows("stock_moves"))
}

func TestDisabledShopRefusesChanges(t *testing.T) {
	f := newShopFixture(t)
	f.staff.AddStock(f.polo, "M", 1)

	f.Exec(`UPDATE schools SET shop_enabled = false`)

	assert.False(t, apptest.Decode[api.StaffShop](f.staff.Get("/staff/shop")).ShopEnabled)
	f.staff.Post("/staff/sales", newCashSale(f.newLine("M", 1))).RequireError(http.StatusConflict, "shop_not_enabled")
	f.staff.MoveStock(f.polo, "M", 1, api.StockMoveReasonDelivery).RequireError(http.StatusConflict, "shop_not_enabled")
}

func TestStaffCannotReadAnotherSchoolsShop(t *testing.T) {
	f := newShopFixture(t)
	sale := f.stockAndSell(1)
	f.staff.AddStock(f.polo, "M", 1)
	f.Admin.Post("/admin/products/"+f.polo.ID.String()+"/barcodes", apptest.JSON{"barcode": "ABC", "variant": "M"}).RequireSuccess()
	outsider := f.CreateShopStaff(f.CreateSchool("La Ribera"))

	for _, path := range []string{"/staff/stock", "/staff/stock?search=ABC", "/staff/stock-moves", "/staff/sales"} {
		assert.Empty(t, apptest.DecodeItems[apptest.JSON](outsider.Get(path)), path)
	}
	outsider.Get("/staff/sales/"+sale.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestStaffCannotChangeAnotherSchoolsShop(t *testing.T) {
	f := newShopFixture(t)
	sale := f.stockAndSell(1)
	outsider := f.CreateShopStaff(f.CreateSchool("La Ribera"))

	outsider.MoveStock(f.polo, "M", 1, api.StockMoveReasonDelivery).RequireError(http.StatusNotFound, "not_found")
	outsider.Post("/staff/sales", newCashSale(f.newLine("M", 1))).RequireError(http.StatusNotFound, "not_found")
	postReturn(outsider, sale, api.CounterReturnInput{Qty: 1}).RequireError(http.StatusNotFound, "not_found")
}

func TestSchoolsThatShareAProductKeepSeparateStock(t *testing.T) {
	f := newShopFixture(t)
	otherSchool := f.CreateSchool("La Ribera")
	scarf := f.CreateProduct(api.ProductInput{Area: api.AreaUniform, Name: "Scarf", SchoolIDs: []uuid.UUID{f.School.ID, otherSchool.ID}})

	f.CreateShopStaff(otherSchool).AddStock(scarf, "", 4)

	assert.Zero(t, f.staff.GetOnHand(scarf, ""))
}
