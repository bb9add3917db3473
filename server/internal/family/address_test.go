package family_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

var gironaAddress = api.Address{Line1: "Carrer Major 3", City: "Girona", Postcode: "17001", Province: "Girona"}

func buildAddressPath(addressID uuid.UUID) string { return "/me/addresses/" + addressID.String() }

func createAddress(parent *apptest.Parent) uuid.UUID {
	return apptest.Decode[api.SavedAddress](parent.Post("/me/addresses", gironaAddress)).ID
}

func listDefaultAddressIDs(parent *apptest.Parent) (addressIDs []uuid.UUID) {
	for _, address := range apptest.DecodeItems[api.SavedAddress](parent.Get("/me/addresses")) {
		if address.IsDefault {
			addressIDs = append(addressIDs, address.ID)
		}
	}
	return addressIDs
}

func TestUpdateAddressKeepsThePlacedOrdersSnapshot(t *testing.T) {
	f := apptest.NewFixture(t)
	order := f.Parent.PlaceOrder(f.NewLine(f.CreateUniform("Polo"), 1))

	saved := apptest.Decode[api.SavedAddress](f.Parent.Put(buildAddressPath(f.Parent.AddressID), gironaAddress))

	assert.Equal(t, "Girona", saved.City)
	assert.Equal(t, "Barcelona", f.Parent.GetOrder(order.ID).AddressSnapshot.City)
}

func TestSetDefaultAddressReplacesThePreviousDefault(t *testing.T) {
	f := apptest.NewFixture(t)
	addressID := createAddress(f.Parent)

	f.Parent.Put(buildAddressPath(addressID)+"/default", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{addressID}, listDefaultAddressIDs(f.Parent))
}

func TestDeletingTheDefaultAddressPromotesTheOldest(t *testing.T) {
	f := apptest.NewFixture(t)
	oldestID := createAddress(f.Parent)
	createAddress(f.Parent)

	f.Parent.Delete(buildAddressPath(f.Parent.AddressID)).RequireSuccess()

	assert.Equal(t, []uuid.UUID{oldestID}, listDefaultAddressIDs(f.Parent))
}

func TestConcurrentDefaultChangesLeaveOneDefaultAddress(t *testing.T) {
	f := apptest.NewFixture(t)

	apptest.RunConcurrently(8, func(int) apptest.Response {
		return f.Parent.Put(buildAddressPath(createAddress(f.Parent))+"/default", nil).RequireSuccess()
	})

	assert.Len(t, listDefaultAddressIDs(f.Parent), 1)
}

func TestOtherParentCannotChangeAnAddress(t *testing.T) {
	f := apptest.NewFixture(t)
	addressPath := buildAddressPath(f.Parent.AddressID)

	f.OtherParent.Put(addressPath, gironaAddress).RequireError(http.StatusNotFound, "not_found")
	f.OtherParent.Put(addressPath+"/default", nil).RequireError(http.StatusNotFound, "not_found")
	f.OtherParent.Delete(addressPath).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, []uuid.UUID{f.OtherParent.AddressID}, listDefaultAddressIDs(f.OtherParent))
}

func TestCreateAddressRejectsMoreThanFifty(t *testing.T) {
	f := apptest.NewFixture(t)
	for range 49 {
		createAddress(f.Parent)
	}

	f.Parent.Post("/me/addresses", gironaAddress).RequireError(http.StatusConflict, "too_many_addresses")
}
