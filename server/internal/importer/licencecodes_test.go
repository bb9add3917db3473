package importer_test

import (
	"fmt"
	"net/http"
	"strings"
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

func TestHeadingsAndTotalsAreNotImportedAsCodes(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	for _, content := range []string{
		"Serial\nAB12CD\nEF34GH\n",
		"VOUCHER\nAB12CD\nEF34GH\n",
		"English Workbook 4\n\nSerial\nAB12CD\nEF34GH\n",
		"Pedido de junio\nAB12 CD34\nEF34 GH56\n",
		"Code\nAB12CD\nEF34GH\nTotal: 2\n",
		"ABCDEF\nEF34GH\n",
	} {
		response := f.Admin.Upload("/admin/products/"+book.ID.String()+"/licence-imports?dryRun=true", []byte(content))

		assert.Equal(t, 2, apptest.Decode[api.ImportResult](response).CreatedCount, content)
	}
}

func TestColumnHeadedAsOtherDataIsRefused(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	for _, content := range []string{
		"ISBN\n9788412345678\n9788412345685\n",
		"Nombre\nAna Ruiz\nLuis Gil\n",
		"Email\nana@family.example\nluis@family.example\n",
		"Pedido de junio\nISBN\n9788412345678\n9788412345685\n",
	} {
		f.ImportCodes(book, content).RequireError(http.StatusUnprocessableEntity, "column_missing")
	}

	assert.Zero(t, f.GetPool(book).FreeCount)
}

func TestUnknownHeadingAboveTheCodesIsNamed(t *testing.T) {
	f := apptest.NewFixture(t)

	response := f.ImportCodes(f.CreateBook("Workbook 4", 0), "English Workbook 4\nBatch\nAB12CD\nEF34GH\n")

	assert.Equal(t, new("Batch"), apptest.Decode[api.ImportResult](response).UnknownHeading)
}

func TestHeadingThatBreaksTheFormatOfTheCodesIsNamed(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	for expectedHeading, codes := range map[string]string{
		"LOTE2027":  "AB12CD\nEF34GH\nJK56LM\nTotal: 3\n",
		"WB4-2027A": "AB12-CD34\nEF56-GH78\nJK90-LM12\n",
		"SERIAL":    "104857\n209715\n419430\n",
		"Batch1":    "AB12CD\nEF34GH\nJK56LM\n",
	} {
		result := apptest.Decode[api.ImportResult](f.ImportCodes(book, expectedHeading+"\n"+codes))

		assert.Equal(t, &expectedHeading, result.UnknownHeading)
	}
}

func TestCodesOfSeveralFormatsHaveNoHeading(t *testing.T) {
	f := apptest.NewFixture(t)

	result := apptest.Decode[api.ImportResult](f.ImportCodes(f.CreateBook("Workbook 4", 0), "A-9\nA-10\nA-11\nA-100\n"))

	assert.Equal(t, 4, result.CreatedCount)
}

func TestFirstCodeThatMayBeAHeadingIsImportedWithAWarning(t *testing.T) {
	f := apptest.NewFixture(t)

	result := apptest.Decode[api.ImportResult](f.ImportCodes(f.CreateBook("Workbook 4", 0), "SERIAL\nAB12CD\nEF34GH\nJK56LM\n"))

	assert.Contains(t, result.RowNotes, api.RowNote{
		Row: 1, Kind: api.RowNoteKindWarning, Message: "“SERIAL” is read as a code. If it is a heading, change it to “Code”.",
	})
}

func TestDuplicateCodesSayWhereTheyWereSeen(t *testing.T) {
	f := apptest.NewFixture(t)

	result := apptest.Decode[api.ImportResult](f.ImportCodes(f.CreateBook("Workbook 4", 1), "CODE-1\nCODE-1\n"))

	require.Len(t, result.RowNotes, 2)
	assert.Contains(t, result.RowNotes[0].Message, "Already imported on")
	assert.Equal(t, "Same code as row 1", result.RowNotes[1].Message)
}

func TestPreviewCountsTheWaitingPupilsWhoGetACode(t *testing.T) {
	f := apptest.NewFixture(t)
	book := f.CreateBook("Workbook 4", 0)
	for _, family := range []apptest.Family{f.Family, f.CreateFamily("Hugo Romero"), f.CreateFamily("Sofía Ortega")} {
		family.Parent.PlaceOrder(family.NewLine(book, 1))
	}

	response := f.Admin.Upload("/admin/products/"+book.ID.String()+"/licence-imports?dryRun=true", []byte("A1\nA2"))

	assert.Equal(t, 2, apptest.Decode[api.ImportResult](response).AssignedPupilCount)
}

func TestRowErrorsAreCappedButAllCounted(t *testing.T) {
	f := apptest.NewFixture(t)

	result := apptest.Decode[api.ImportResult](f.ImportCodes(f.CreateBook("Workbook 4", 0), "Code\n"+strings.Repeat("1E+12\n", 150)))

	assert.Len(t, result.RowErrors, 100)
	assert.Equal(t, 150, result.ProblemCount)
}

func TestFileOverTheSizeLimitIsRefused(t *testing.T) {
	f := apptest.NewFixture(t)

	refusal := f.ImportCodes(f.CreateBook("Workbook 4", 0), strings.Repeat("A", 20<<20+1)).
		RequireError(http.StatusRequestEntityTooLarge, "request_too_large")

	assert.Contains(t, refusal.Message, "20 MB")
}

func TestImportRacingWithCheckoutsLeavesNoUnitPendingBesideAFreeCode(t *testing.T) {
	const familyCount = 6
	f := apptest.NewFixture(t)
	families := make([]apptest.Family, familyCount)
	for index := range families {
		families[index] = f.CreateFamily(fmt.Sprintf("Pupil %d", index))
	}
	for round := range 5 {
		book := f.CreateBook(fmt.Sprintf("Workbook %d", round), 0)

		apptest.RunConcurrently(familyCount+1, func(index int) any {
			if index == familyCount {
				return f.ImportCodes(book, "A1\nA2\nA3\nA4\nA5\nA6\nA7\n").RequireSuccess()
			}
			return families[index].Parent.PlaceOrder(families[index].NewLine(book, 1))
		})

		assert.Equal(t, api.LicencePool{FreeCount: 1, AssignedCount: familyCount}, f.GetPool(book))
	}
}
