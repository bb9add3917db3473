package booklist_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func getCurrentListKey(f *apptest.Fixture) api.BookListKey {
	year := apptest.DecodeItems[api.SchoolYear](f.Admin.Get("/admin/school-years"))[0]
	return api.BookListKey{SchoolYear: year.StartYear, SchoolID: f.School.ID, YearGroup: apptest.YearGroup}
}

func formatListQuery(key api.BookListKey) string {
	return fmt.Sprintf("?schoolYear=%d&schoolId=%s", key.SchoolYear, key.SchoolID)
}

func listEntries(f *apptest.Fixture, key api.BookListKey) []api.BookListEntryDetail {
	return apptest.DecodeItems[api.BookListEntryDetail](
		f.Admin.Get("/admin/book-list-entries" + formatListQuery(key) + "&yearGroup=" + url.QueryEscape(key.YearGroup)))
}

func copyList(f *apptest.Fixture, source, target api.BookListKey) apptest.Response {
	return f.Admin.Post("/admin/book-list-copies", api.BookListCopyInput{Source: source, Target: target})
}

func TestOptionalEntryLeavesTheRequiredTotal(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Lengua 4", 0)
	f.CreateBook("Music 4", 0)
	key := getCurrentListKey(f)

	f.Admin.Patch("/admin/book-list-entries/"+listEntries(f, key)[1].ID.String(), api.BookListEntryChange{}).RequireSuccess()

	overviews := apptest.DecodeItems[api.BookListOverview](f.Admin.Get("/admin/book-lists" + formatListQuery(key)))
	assert.Equal(t, api.BookListOverview{YearGroup: "Infant 1"}, overviews[0])
	assert.Contains(t, overviews,
		api.BookListOverview{YearGroup: apptest.YearGroup, RequiredCount: 1, OptionalCount: 1, RequiredCents: 3850})
}

func TestDeletedEntryLeavesTheParentsList(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Lengua 4", 0)

	f.Admin.Delete("/admin/book-list-entries/" + listEntries(f, getCurrentListKey(f))[0].ID.String()).RequireSuccess()

	assert.Zero(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils"))[0].RequiredCount)
}

func TestDraftYearEntryIsHiddenFromParents(t *testing.T) {
	f := apptest.NewFixture(t)
	draft := getCurrentListKey(f)
	draft.SchoolYear++
	f.Exec(`INSERT INTO school_years (start_year, status) VALUES (?, 'draft')`, draft.SchoolYear)
	book := f.CreateProduct(api.ProductInput{Area: api.AreaBook, Name: "Atlas"})

	f.Admin.Post("/admin/book-list-entries", api.BookListEntryInput{
		SchoolYear: &draft.SchoolYear, SchoolID: draft.SchoolID, YearGroup: draft.YearGroup, ProductID: book.ID, Required: true,
	}).RequireSuccess()

	require.Len(t, listEntries(f, draft), 1)
	assert.Zero(t, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils"))[0].RequiredCount)
}

func TestPastYearListIsReadOnly(t *testing.T) {
	f := apptest.NewFixture(t)
	current := getCurrentListKey(f)
	past := current
	past.SchoolYear--
	f.Exec(`INSERT INTO school_years (start_year, status) VALUES (?, 'past')`, past.SchoolYear)

	copyList(f, current, past).RequireError(http.StatusConflict, "book_list_closed")
}

func TestCopyListSkipsBooksNotSoldAtTheTargetSchool(t *testing.T) {
	f := apptest.NewFixture(t)
	source := getCurrentListKey(f)
	target := source
	target.SchoolID = f.CreateSchool("La Ribera").ID
	f.CreateBook("Lengua 4", 0)
	sharedBook := f.CreateProduct(api.ProductInput{
		Area: api.AreaBook, Name: "Atlas", SchoolIDs: []uuid.UUID{source.SchoolID, target.SchoolID},
	})
	f.Admin.Post("/admin/book-list-entries",
		api.BookListEntryInput{SchoolID: source.SchoolID, YearGroup: source.YearGroup, ProductID: sharedBook.ID}).RequireSuccess()

	result := apptest.Decode[api.BookListCopyResult](copyList(f, source, target))

	assert.Equal(t, api.BookListCopyResult{CopiedCount: 1, UnavailableCount: 1}, result)
	assert.Equal(t, sharedBook.ID, listEntries(f, target)[0].ProductID)
}

func TestRepeatedCopyAddsNothing(t *testing.T) {
	f := apptest.NewFixture(t)
	f.CreateBook("Lengua 4", 0)
	source := getCurrentListKey(f)
	target := source
	target.YearGroup = "Primary 5"
	copyList(f, source, target).RequireSuccess()

	assert.Zero(t, apptest.Decode[api.BookListCopyResult](copyList(f, source, target)).CopiedCount)
}
