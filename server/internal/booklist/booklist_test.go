package booklist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"cabas/api"
	"cabas/dev/apptest"
)

func getOutstandingCount(parent *apptest.Parent) int {
	return apptest.DecodeItems[api.PupilSummary](parent.Get("/pupils"))[0].OutstandingCount
}

func getBookList(f *apptest.Fixture, parent *apptest.Parent) apptest.Response {
	return parent.Get("/pupils/" + f.Pupil.ID.String() + "/book-list")
}

func buildMarkPath(f *apptest.Fixture, book api.AdminProduct) string {
	return "/pupils/" + f.Pupil.ID.String() + "/owned-marks/" + book.ID.String()
}

func TestOwnedMarkIsSharedByBothParents(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	f.CreateBook("Lengua 4", 0)

	f.Parent.Put(buildMarkPath(f, book), nil).RequireSuccess()

	assert.Equal(t, 1, getOutstandingCount(f.OtherParent))
}

func TestRemovingAMarkMakesTheBookPendingAgain(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	f.Parent.Put(buildMarkPath(f, book), nil).RequireSuccess()

	f.OtherParent.Delete(buildMarkPath(f, book)).RequireSuccess()

	assert.Equal(t, 1, getOutstandingCount(f.Parent))
}

func TestOrderedBookShowsAsOrderedToTheOtherParent(t *testing.T) {
	f := apptest.NewFixture(t)

	f.Parent.PlaceOrder(f.NewLine(f.CreateBook("Mathematics 4", 1), 1))

	assert.Equal(t, api.BookStatusOrdered, apptest.DecodeItems[api.BookListItem](getBookList(f, f.OtherParent))[0].Status)
}

func TestOrderedBookCannotBeMarked(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 1)
	f.Parent.PlaceOrder(f.NewLine(book, 1))

	f.OtherParent.Put(buildMarkPath(f, book), nil).RequireError(http.StatusConflict, "book_already_ordered")
}

func TestOptionalBookIsNotOutstanding(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateProduct(api.ProductInput{Area: api.AreaBook, Name: "Dictionary", PriceCents: 1690})

	f.Admin.Post("/admin/book-list-entries", api.BookListEntryInput{
		SchoolID: f.School.ID, YearGroup: apptest.YearGroup, ProductID: book.ID, Required: false,
	}).RequireSuccess()

	assert.Zero(t, getOutstandingCount(f.Parent))
}

func TestAnotherFamilysPupilIsNotFound(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Mathematics 4", 0)
	unrelatedParent := f.CreateFamily("Hugo García").Parent

	getBookList(f, unrelatedParent).RequireError(http.StatusNotFound, "not_found")
	unrelatedParent.Put(buildMarkPath(f, book), nil).RequireError(http.StatusNotFound, "not_found")
}
