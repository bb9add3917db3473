package importer_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cabas/dev/apptest"
)

const (
	productHeader = "SKU;Name;Area;Price;Supplier;Schools;Year groups;Sizes;VAT;Classroom URL\n"
	bookRow       = "9788412345678;Lengua 4;Libro;36,20 €;Atlas;Todos;4º Primaria;;;https://classroom.example/lengua\n"
	poloRow       = "POLO;Polo;Uniform;16.50;Atlas;Monteverde;;S, M;21%\n"
)

func TestPricesAreReadInCents(t *testing.T) {
	f := apptest.NewFixture(t)
	expectedCents := map[string]int{
		"2,4": 240, "12,34": 1234, "19.99": 1999, "€ 1.234,50": 123450, "1,234.5": 123450, "7": 700, "59.699999999999996": 5970,
	}
	content := productHeader
	for price := range expectedCents {
		content += fmt.Sprintf("P%s;%[1]s;Supply;%[1]s;Atlas;All\n", price)
	}

	importFile(f, "products", content)

	for price, cents := range expectedCents {
		assert.Equal(t, 1, f.CountRows("products WHERE name = ? AND price_cents = ?", price, cents), price)
	}
}

func TestImportedProductsHaveEveryColumn(t *testing.T) {
	f := apptest.NewFixture(t)

	importFile(f, "products", productHeader+bookRow+poloRow)

	assert.Equal(t, 1, f.CountRows("products WHERE area = 'book' AND has_licence AND vat_rate = 4 AND year_groups = '{Primary 4}'"))
	assert.Equal(t, 1, f.CountRows("products WHERE area = 'uniform' AND NOT has_licence AND variants = '{S,M}'"))
	assert.Equal(t, 2, f.CountRows("product_schools"))
}

func TestRepeatedProductImportChangesNothing(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow+poloRow)

	assert.Equal(t, 2, importFile(f, "products", productHeader+bookRow+poloRow).DuplicateCount)
}

func TestPriceListUpdatesOnlyPrices(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow)

	result := importFile(f, "products", "ISBN;PVP\n978-84-1234-567-8;0\n")

	assert.Equal(t, "Lengua 4 · Price: €36.20 → €0.00", result.RowNotes[0].Message)
	assert.Equal(t, 1, f.CountRows("products WHERE price_cents = 0 AND has_licence AND year_groups = '{Primary 4}'"))
}

func TestISBNMatchesHoweverItIsPunctuated(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+bookRow)

	result := importFile(f, "products", "ISBN;PVP\n978 84 1234 567 8\n9.788.412.345.678\n978–8412345678\n")

	assert.Equal(t, 3, result.DuplicateCount)
}

func TestImportAddsSizesAndRemovesNone(t *testing.T) {
	f := apptest.NewFixture(t)
	importFile(f, "products", productHeader+poloRow)

	importFile(f, "products", "SKU;Sizes\npolo;M, L\n")

	assert.Equal(t, 1, f.CountRows("products WHERE variants = '{S,M,L}'"))
}

func TestInvalidProductRowIsReported(t *testing.T) {
	f := apptest.NewFixture(t)
	for row, expectedCode := range map[string]string{
		"A;Pen;Supply;;Atlas;All":                         "cell_required_if_new",
		"A;Pen;Toy;1;Atlas;All":                           "cell_unknown_area",
		"A;Pen;Supply;1.234;Atlas;All":                    "price_ambiguous",
		"A;Pen;Supply;-1;Atlas;All":                       "price_invalid",
		"A;Pen;Supply;1,2345;Atlas;All":                   "price_invalid",
		"A;Pen;Supply;10000,01;Atlas;All":                 "price_too_high",
		"A;Pen;Supply;1;Nobody;All":                       "cell_unknown_supplier",
		"A;Pen;Supply;1;Atlas;All;;;101":                  "cell_not_integer",
		"A;Pen;Supply;1;Atlas;All;;S/M/L":                 "product_row_sizes_ambiguous",
		"A;Pen;Supply;1;Atlas;All;;;;https://a.example":   "product_row_licence_not_book",
		"A;Atlas;Book;1;Atlas;All;;;;javascript:alert(1)": "cell_not_https",
		"9,78841E+12;Atlas;Book;1;Atlas;All":              "code_shortened",
		"7412.0;Atlas;Book;1;Atlas;All":                   "code_has_decimals",
		"POLO;Polo;Uniform;17;Atlas;All":                  "row_conflict",
	} {
		result := importFile(f, "products?dryRun=true", productHeader+poloRow+row)

		require.Len(t, result.RowErrors, 1, row)
		assert.Equal(t, expectedCode, result.RowErrors[0].Code, row)
	}
}
