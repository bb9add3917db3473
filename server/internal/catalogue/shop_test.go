package catalogue_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func listShopNames(f *apptest.Fixture, extraQuery string) []string {
	names := []string{}
	response := f.Parent.Get("/products?pupilId=" + f.Pupil.ID.String() + extraQuery)
	for _, product := range apptest.DecodeItems[api.ShopProductSummary](response) {
		names = append(names, product.Name)
	}
	return names
}

func createShopSupply(f *apptest.Fixture, input api.ProductInput) api.AdminProduct {
	input.Area, input.PriceCents = api.AreaSupply, 500
	return f.CreateProduct(input)
}

func getShopPupils(parent *apptest.Parent, product api.AdminProduct) []api.ShopProductPupil {
	return apptest.Decode[api.ShopProduct](parent.Get("/products/" + product.ID.String())).Pupils
}

func TestShopListsWhatAppliesToThePupil(t *testing.T) {
	f := apptest.NewFixture(t)
	createShopSupply(f, api.ProductInput{Name: "Any year"})
	createShopSupply(f, api.ProductInput{Name: "Own year", YearGroups: []string{apptest.YearGroup}})
	createShopSupply(f, api.ProductInput{Name: "Other year", YearGroups: []string{"ESO 1"}})
	createShopSupply(f, api.ProductInput{Name: "Other school", SchoolIDs: []uuid.UUID{f.CreateSchool("Altamar").ID}})
	createShopSupply(f, api.ProductInput{Name: "Archived", Archived: true})

	assert.Equal(t, []string{"Any year", "Own year"}, listShopNames(f, ""))
}

func TestShopListsAListedBookOfAnotherYearGroup(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Atlas", 0)

	f.Exec(`UPDATE products SET year_groups = '{ESO 1}'`)

	assert.Equal(t, []string{"Atlas"}, listShopNames(f, ""))
}

func TestShopFiltersByArea(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Mathematics 4", 0)
	f.CreateUniform("Polo")

	assert.Equal(t, []string{"Polo"}, listShopNames(f, "&area=uniform"))
}

func TestShopSearchReachesOtherYearGroupsAndIgnoresAccents(t *testing.T) {
	f := apptest.NewFixture(t)
	createShopSupply(f, api.ProductInput{Name: "Compás", YearGroups: []string{"ESO 1"}})
	createShopSupply(f, api.ProductInput{Name: "Regla"})

	assert.Equal(t, []string{"Compás"}, listShopNames(f, "&search=COMPAS"))
}

func TestShopPagesPacksBeforeExtras(t *testing.T) {
	f := apptest.NewFixture(t)
	createShopSupply(f, api.ProductInput{Name: "Eraser"})
	pack := createShopSupply(f, api.ProductInput{Name: "Primary pack", MinQty: new(2)})

	assert.Equal(t, []string{"Primary pack"}, listShopNames(f, "&limit=1"))
	assert.Equal(t, []string{"Eraser"}, listShopNames(f, "&limit=1&cursor="+pack.ID.String()))
}

func TestShopWithoutPupilIDListsTheFamilysSchools(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	createShopSupply(f, api.ProductInput{Name: "Other school", SchoolIDs: []uuid.UUID{f.CreateSchool("Altamar").ID}})

	products := apptest.DecodeItems[api.ShopProductSummary](f.Parent.Get("/products"))

	assert.Equal(t, []api.ShopProductSummary{
		{ID: polo.ID, Area: api.AreaUniform, Name: "Polo", PriceCents: 1650, Variants: []string{"S", "M", "L"}},
	}, products)
}

func TestEmptyShopIsNotAnError(t *testing.T) {
	assert.Empty(t, listShopNames(apptest.NewFixture(t), ""))
}

func TestShopOfAnotherFamilysPupilIsNotFound(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateUniform("Polo")

	response := f.CreateFamily("Hugo García").Parent.Get("/products?pupilId=" + f.Pupil.ID.String())

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestProductOfAnotherSchoolIsNotFound(t *testing.T) {
	f := apptest.NewFixture(t)
	product := createShopSupply(f, api.ProductInput{Name: "Ruler", SchoolIDs: []uuid.UUID{f.CreateSchool("Altamar").ID}})

	f.Parent.Get("/products/"+product.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestProductHasTheLastSizeBought(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	line := f.NewLine(polo, 1)
	f.Parent.PlaceOrder(line)
	f.AdvanceClock(time.Minute)
	line.Variant = "M"
	lastOrder := f.Parent.PlaceOrder(line)

	pupil := getShopPupils(f.Parent, polo)[0]

	assert.Equal(t, new("M"), pupil.LastVariant)
	require.NotNil(t, pupil.LastOrderedAt)
	assert.WithinDuration(t, lastOrder.CreatedAt, *pupil.LastOrderedAt, 0)
}

func TestOtherParentGetsTheLastSizeWithoutItsOrderDate(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")

	f.Parent.PlaceOrder(f.NewLine(polo, 1))

	assert.Equal(t, []api.ShopProductPupil{{PupilID: f.Pupil.ID, LastVariant: new("S")}}, getShopPupils(f.OtherParent, polo))
}

func TestProductShowsNothingOfAnotherFamilysPurchase(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	otherFamily := f.CreateFamily("Hugo García")

	f.Parent.PlaceOrder(f.NewLine(polo, 1))

	assert.Equal(t, []api.ShopProductPupil{{PupilID: otherFamily.Pupil.ID}}, getShopPupils(otherFamily.Parent, polo))
}

func TestBookOrderedByTheOtherParentIsAlreadyHeld(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 1)

	f.OtherParent.PlaceOrder(f.NewLine(book, 1))

	assert.True(t, getShopPupils(f.Parent, book)[0].IsAlreadyHeld)
}

func TestCartProductsLeaveOutWhatIsNotOnSale(t *testing.T) {
	f := apptest.NewFixture(t)
	polo := f.CreateUniform("Polo")
	archived := createShopSupply(f, api.ProductInput{Name: "Archived", Archived: true})

	products := apptest.DecodeItems[api.ShopProduct](f.Parent.Post("/cart/products",
		api.ListCartProductsJSONBody{ProductIDs: []uuid.UUID{polo.ID, archived.ID, uuid.New()}}))

	require.Len(t, products, 1)
	assert.Equal(t, polo.ID, products[0].ID)
}
