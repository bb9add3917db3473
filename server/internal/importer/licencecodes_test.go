package importer_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/api"
	"cabas/dev/apptest"
)

func TestRepeatedCodeImportAddsNothing(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)

	first := apptest.Decode[api.ImportResult](f.ImportCodes(book, "A1\nA1\nA2\n"))
	second := apptest.Decode[api.ImportResult](f.ImportCodes(book, "A1\nA1\nA2\n"))

	assert.Equal(t, 2, first.CreatedCount)
	assert.Equal(t, 1, first.DuplicateCount)
	assert.Zero(t, second.CreatedCount)
}

func TestDryRunStoresNoCode(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)

	response := f.Admin.Upload("/admin/products/"+book.ID.String()+"/licence-imports?dryRun=true", []byte("A1\nA2"))

	assert.Equal(t, 2, apptest.Decode[api.ImportResult](response).CreatedCount)
	assert.Zero(t, f.GetPool(book).FreeCount)
}

func TestCodeShortenedByASpreadsheetIsReportedWithItsRow(t *testing.T) {
	f := apptest.NewFixture(t)

	result := apptest.Decode[api.ImportResult](f.ImportCodes(f.CreateBook("Workbook 4", 0), "Código;Lote\nA1;1\n9,78841E+12;1\n"))

	require.Len(t, result.RowErrors, 1)
	assert.Equal(t, 3, result.RowErrors[0].Row)
	assert.Equal(t, "code_shortened", result.RowErrors[0].Code)
}

func TestUnreadableEncodingNamesTheRow(t *testing.T) {
	f := apptest.NewFixture(t)

	refusal := f.ImportCodes(f.CreateBook("Workbook 4", 0), "A1\nA\xf1O\n").
		RequireError(http.StatusUnprocessableEntity, "encoding_unreadable")

	assert.Contains(t, refusal.Message, "Row 2")
}
