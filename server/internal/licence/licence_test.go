package licence_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestEmptyPoolLeavesTheLicencePending(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Workbook 4", 0), 1))

	require.Len(t, f.Parent.ListLicences(), 1)
	assert.Nil(t, f.Parent.ListLicences()[0].Code)
}

func TestEmptyPoolMailsAdministratorsOncePerProduct(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	secondFamily := f.CreateFamily("Hugo García")

	f.Parent.PlaceOrder(f.NewLine(book, 1))
	secondFamily.Parent.PlaceOrder(secondFamily.NewLine(book, 1))

	require.Len(t, f.ListMail(f.Admin.Email), 1)
	assert.Contains(t, f.GetLastMail(f.Admin.Email).Text, "Workbook 4 has no codes left")
}

func TestImportFillsTheOldestPaymentFirst(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	secondFamily := f.CreateFamily("Hugo García")
	f.Parent.PlaceOrder(f.NewLine(book, 1))
	secondFamily.Parent.PlaceOrder(secondFamily.NewLine(book, 1))

	f.ImportCodes(book, "A1").RequireSuccess()

	assert.Equal(t, new("A1"), f.Parent.ListLicences()[0].Code)
	assert.Nil(t, secondFamily.Parent.ListLicences()[0].Code)
}

func TestImportThatFillsEveryUnitResolvesTheAlert(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	f.Parent.PlaceOrder(f.NewLine(book, 1))
	f.WaitForJobs()

	f.ImportCodes(book, "A1").RequireSuccess()

	assert.Equal(t, 1, f.CountRows("alerts WHERE resolved_at IS NOT NULL"))
}

func TestFilledLicenceIsMailedToTheOtherParent(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	f.Parent.PlaceOrder(f.NewLine(book, 1))

	f.ImportCodes(book, "A1").RequireSuccess()

	assert.Equal(t, "The licence for Workbook 4 is ready", f.GetLastMail(f.OtherParent.Email).Subject)
}

func TestSimultaneousOrdersNeverShareACode(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 4)
	families := apptest.RunConcurrently(6, func(int) apptest.Family { return f.CreateFamily("Hugo García") })

	apptest.RunConcurrently(6, func(index int) api.Order {
		return families[index].Parent.PlaceOrder(families[index].NewLine(book, 1))
	})
	f.WaitForJobs()

	assert.Equal(t, api.LicencePool{AssignedCount: 4, PendingCount: 2}, f.GetPool(book))
}

func TestViewByEitherParentCountsForBoth(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))
	unviewed := f.Parent.ListLicences()[0]
	require.True(t, unviewed.ViewEndsReturn)

	f.OtherParent.Post("/licences/"+unviewed.ID.String()+"/view", nil).RequireSuccess()

	viewed := f.Parent.ListLicences()[0]
	assert.NotNil(t, viewed.ViewedAt)
	assert.False(t, viewed.ViewEndsReturn)
}

func TestAnotherFamilyCannotReachALicence(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))
	unrelatedParent := f.CreateFamily("Hugo García").Parent

	assert.Empty(t, unrelatedParent.ListLicences())
	unrelatedParent.Post("/licences/"+f.Parent.ListLicences()[0].ID.String()+"/view", nil).
		RequireError(http.StatusNotFound, "not_found")
}

func TestLicenceOfAnArchivedPupilIsListedWithTheirName(t *testing.T) {
	f := apptest.NewFixture(t)
	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))

	require.NoError(t, f.DB.Exec(`UPDATE pupils SET archived = true WHERE id = ?`, f.Pupil.ID).Error)

	assert.Equal(t, f.Pupil.FullName, f.Parent.ListLicences()[0].PupilName)
}
