package importer_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

const bookListHeader = "School;Year group;ISBN;Required\n"

func TestImportedBookListReachesTheParent(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow)

	importFile(f, "book-lists", bookListHeader+"Monteverde;Primary 4;978-84-1234-567-8\n")

	assert.Equal(t, 1, apptest.DecodeItems[api.PupilSummary](f.Parent.Get("/pupils"))[0].OutstandingCount)
}

func TestBookListImportMakesABookOptionalOnce(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow)
	importFile(f, "book-lists", bookListHeader+"Monteverde;Primary 4;9788412345678;Sí\n")
	content := bookListHeader + "Monteverde;Primary 4;9788412345678;No\n"

	first, second := importFile(f, "book-lists", content), importFile(f, "book-lists", content)

	assert.Equal(t, []int{1, 1}, []int{first.UpdatedCount, second.DuplicateCount})
	assert.Equal(t, 1, f.CountRows("book_list_entries WHERE NOT required"))
}

func TestBookListRowNeedsABookOfThatSchool(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow+poloRow)
	f.CreateSchool("Miramar")
	for row, expectedCode := range map[string]string{
		"Monteverde;ESO 1;NONE":       "book_row_unknown",
		"Monteverde;ESO 1;POLO":       "book_row_not_book",
		"Miramar;ESO 1;9788412345678": "book_row_other_school",
	} {
		result := importFile(f, "book-lists", bookListHeader+row)

		require.Len(t, result.RowErrors, 1, row)
		assert.Equal(t, expectedCode, result.RowErrors[0].Code)
	}
}

func TestBookListsGoToTheDraftYearOnceItExists(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow)
	nextYear := apptest.Decode[api.Rollover](f.Admin.Get("/admin/rollover")).NextYear
	target, content := fmt.Sprintf("book-lists?schoolYear=%d", nextYear), bookListHeader+"Monteverde;Primary 4;9788412345678\n"
	f.Admin.Upload("/admin/imports/"+target, []byte(content)).RequireError(http.StatusUnprocessableEntity, "invalid_input")
	f.Admin.Post("/admin/rollover/preparation", api.RolloverStep{SchoolYear: nextYear}).RequireSuccess()

	importFile(f, target, content)

	assert.Equal(t, 1, f.CountRows("book_list_entries WHERE school_year = ?", nextYear))
}
