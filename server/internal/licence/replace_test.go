package licence_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
	"cabas/internal/licence"
)

// replaceBoughtCode buys a book whose pool has codeCount codes, and replaces the licence's code.
func replaceBoughtCode(f *apptest.Fixture, codeCount int) (api.AdminProduct, error) {
	book := f.CreateBook("Mathematics 4", codeCount)
	f.Parent.PlaceOrder(f.NewLine(book, 1))
	return book, licence.ReplaceCode(f.DB, f.GetAdminActor(), f.Parent.ListLicences()[0].ID)
}

func TestReplacingACodeVoidsItAndAssignsTheNext(t *testing.T) {
	f := apptest.NewFixture(t)

	book, err := replaceBoughtCode(f, 2)

	require.NoError(t, err)
	assert.Equal(t, new("CODE-2"), f.Parent.ListLicences()[0].Code)
	assert.Equal(t, api.LicencePool{AssignedCount: 1}, f.GetPool(book))
}

func TestReplacingACodeFromAnEmptyPoolLeavesTheLicencePending(t *testing.T) {
	f := apptest.NewFixture(t)

	book, err := replaceBoughtCode(f, 1)

	require.NoError(t, err)
	assert.Equal(t, api.LicencePool{PendingCount: 1}, f.GetPool(book))
}

func TestPendingLicenceHasNoCodeToReplace(t *testing.T) {
	f := apptest.NewFixture(t)

	_, err := replaceBoughtCode(f, 0)

	assert.ErrorContains(t, err, "licence_not_replaceable")
}
