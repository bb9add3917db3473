package checkout_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/dev/fakegateway"
)

func TestCheckoutRejectsAnArchivedItemByName(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenApproved)
	f.Exec(`UPDATE products SET archived = true`)

	refusal := f.Parent.Post("/checkout", request).RequireError(http.StatusConflict, "item_unavailable")

	assert.Contains(t, refusal.Message, "Mathematics 4")
	assert.Zero(t, f.CountRows("payments"))
}

func TestCheckoutRejectsARepricedItemByName(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 1)
	request := f.Parent.NewCheckout(f.NewLine(book, 1), f.NewLine(f.CreateUniform("Polo"), 1))
	f.Exec(`UPDATE products SET price_cents = 4000 WHERE id = ?`, book.ID)

	refusal := f.Parent.Post("/checkout", request).RequireError(http.StatusConflict, "price_changed")

	assert.Contains(t, refusal.Message, "(Mathematics 4: €40.00)")
	assert.Empty(t, f.ListCharges())
}

func TestCheckoutRejectsAnotherSchoolsProduct(t *testing.T) {
	f := apptest.NewFixture(t)
	product := f.CreateProduct(api.ProductInput{
		Area: api.AreaSupply, Name: "Diary", PriceCents: 500, SchoolIDs: []uuid.UUID{f.CreateSchool("La Ribera").ID},
	})

	f.Parent.Post("/checkout", f.Parent.NewCheckout(f.NewLine(product, 1))).RequireError(http.StatusConflict, "item_unavailable")
}

func TestCheckoutRejectsAMissingVariant(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.NewLine(f.CreateUniform("Polo"), 1)
	line.Variant = ""

	f.Parent.Post("/checkout", f.Parent.NewCheckout(line)).RequireError(http.StatusUnprocessableEntity, "invalid_variant")
}

func TestCheckoutRejectsPackBelowMinQty(t *testing.T) {
	f := apptest.NewFixture(t)
	pack := f.CreateProduct(api.ProductInput{Area: api.AreaSupply, Name: "Class pack", PriceCents: 1800, MinQty: new(2)})

	refusal := f.Parent.Post("/checkout", f.Parent.NewCheckout(f.NewLine(pack, 1))).
		RequireError(http.StatusUnprocessableEntity, "below_minimum")

	assert.Equal(t, "Minimum 2 packs", refusal.Message)
}

func TestIdenticalLinesAreMergedBeforeTheMinimum(t *testing.T) {
	f := apptest.NewFixture(t)
	pack := f.CreateProduct(api.ProductInput{Area: api.AreaSupply, Name: "Class pack", PriceCents: 1800, MinQty: new(2)})

	order := f.Parent.PlaceOrder(f.NewLine(pack, 1), f.NewLine(pack, 1))

	assert.Equal(t, 2, order.Lines[0].Qty)
}

func TestBookInTheOtherParentsPendingOrderIsADuplicate(t *testing.T) {
	f := apptest.NewFixture(t)
	request, book := newBookCheckout(f, fakegateway.TokenChallenge)
	f.Parent.SubmitCheckout(request)

	f.OtherParent.Post("/checkout", f.OtherParent.NewCheckout(f.NewLine(book, 1))).
		RequireError(http.StatusConflict, "duplicate_book")
}

func TestParentsBuyingOneBookAtOnceGiveOneOrder(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.NewLine(f.CreateBook("Mathematics 4", 3), 1)
	parents := []*apptest.Parent{f.Parent, f.OtherParent}

	statuses := apptest.RunConcurrently(2, func(index int) int {
		return parents[index].Post("/checkout", parents[index].NewCheckout(line)).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestConfirmedDuplicateGetsACodePerUnit(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.NewLine(f.CreateBook("Mathematics 4", 3), 2)
	line.ConfirmDuplicate = true

	f.Parent.PlaceOrder(line)

	assert.Len(t, f.Parent.ListLicences(), 2)
}

func TestCheckoutHidesAnotherFamilysPupil(t *testing.T) {
	f := apptest.NewFixture(t)
	line := f.CreateFamily("Hugo García").NewLine(f.CreateUniform("Polo"), 1)

	f.Parent.Post("/checkout", f.Parent.NewCheckout(line)).RequireError(http.StatusNotFound, "not_found")
}

func TestCheckoutHidesTheOtherParentsAddress(t *testing.T) {
	f := apptest.NewFixture(t)
	request, _ := newBookCheckout(f, fakegateway.TokenApproved)
	request.AddressID = f.OtherParent.AddressID

	f.Parent.Post("/checkout", request).RequireError(http.StatusNotFound, "not_found")
}
