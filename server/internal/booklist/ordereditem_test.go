package booklist_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/returns"
)

func getOrderedItems(f *apptest.Fixture, parent *apptest.Parent) apptest.Response {
	return parent.Get("/pupils/" + f.Pupil.ID.String() + "/ordered-items")
}

func listOrderedItems(f *apptest.Fixture) []api.PupilOrderedItem {
	return apptest.DecodeItems[api.PupilOrderedItem](getOrderedItems(f, f.OtherParent))
}

func TestOtherParentSeesOnlyItemSizeQuantityAndStatus(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 2))

	items := apptest.DecodeItems[map[string]any](getOrderedItems(f, f.OtherParent))

	require.Len(t, items, 1)
	assert.ElementsMatch(t, []string{"productId", "area", "name", "variant", "qty", "lineStatus"},
		slices.Collect(maps.Keys(items[0])))
	assert.Subset(t, items[0], map[string]any{"name": "Polo", "variant": "S", "qty": 2.0})
}

func TestOrderedItemsLeaveOutTheBooksOfTheList(t *testing.T) {
	f := apptest.NewFixture(t)
	dictionary := f.CreateProduct(api.ProductInput{Area: api.AreaBook, Name: "Dictionary", PriceCents: 1690})
	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1), f.NewLine(dictionary, 1))

	items := listOrderedItems(f)

	require.Len(t, items, 1)
	assert.Equal(t, "Dictionary", items[0].Name)
}

// requestPoloReturn delivers qty polos in size S and asks to return one, or to exchange it for newVariant.
func requestPoloReturn(f *apptest.Fixture, qty int, newVariant string) api.ReturnRequest {
	delivered := f.PlaceDeliveredOrder(f.NewLine(f.CreateUniform("Polo"), qty))
	input := apptest.NewReturnInput(delivered.Lines[0], api.ReturnMethodShop)
	if newVariant != "" {
		input.Kind, input.NewVariant = api.ReturnKindExchange, newVariant
	}
	return f.Parent.RequestReturn(input)
}

func TestOrderedItemsDoNotRevealAnOpenReturn(t *testing.T) {
	f := apptest.NewFixture(t)

	requestPoloReturn(f, 3, "")

	assert.Equal(t, 3, listOrderedItems(f)[0].Qty)
}

func TestOrderedItemsLeaveOutRefundedUnits(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, 3, "")

	require.NoError(t, returns.Receive(f.DB, f.GetAdminActor(), request.ID))

	assert.Equal(t, 2, listOrderedItems(f)[0].Qty)
}

func TestExchangedUnitIsListedInItsNewSize(t *testing.T) {
	f := apptest.NewFixture(t)
	request := requestPoloReturn(f, 1, "M")

	require.NoError(t, returns.Receive(f.DB, f.GetAdminActor(), request.ID))

	items := listOrderedItems(f)
	require.Len(t, items, 1)
	assert.Equal(t, "M", items[0].Variant)
}

func TestOrderedItemsLeaveOutEarlierSchoolYears(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))

	f.Exec(`INSERT INTO school_years (start_year, status) VALUES (2000, 'past')`)
	f.Exec(`UPDATE order_lines SET school_year = 2000`)

	assert.Empty(t, listOrderedItems(f))
}

func TestAnotherFamilysOrderedItemsAreNotFound(t *testing.T) {
	f := apptest.NewFixture(t)

	getOrderedItems(f, f.CreateFamily("Hugo García").Parent).RequireError(http.StatusNotFound, "not_found")
}
