package spreadsheet

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

var (
	nameColumn  = &Column{English: []string{"Name"}, Spanish: []string{"Artículo"}, IsRequired: true}
	priceColumn = &Column{English: []string{"Price"}, Spanish: []string{"Precio"}, IsRequired: true}
	priceLayout = Layout{nameColumn, priceColumn}
	nameLayout  = Layout{nameColumn}
)

// readValues returns each row as its cells joined by "=". A problem appears as its code.
func readValues(t *testing.T, data []byte, layout Layout) []string {
	t.Helper()
	table, err := Read(File{Data: data, Language: i18n.English}, layout)
	require.NoError(t, err)
	var values []string
	for _, row := range table.Rows {
		var cells []string
		for _, column := range layout {
			cell, problem := row.GetCell(column)
			if problem != nil {
				cell = problem.Code
			}
			cells = append(cells, cell)
		}
		if problem := row.CheckShape(); problem != nil {
			cells = []string{problem.Code}
		}
		values = append(values, strings.Join(cells, "="))
	}
	return values
}

func TestWaysOfSavingGiveTheSameRows(t *testing.T) {
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Name\tPrice\r\nLápiz\t2\r\nGoma\t1\r\n")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"commas":                    "Name,Price\nLápiz,2\nGoma,1\n",
		"semicolons and CRLF":       "Name;Price\r\nLápiz;2\r\nGoma;1",
		"tabs and CR":               "Name\tPrice\rLápiz\t2\rGoma\t1\r",
		"UTF-8 byte order mark":     "\ufeffName,Price\nLápiz,2\nGoma,1\n",
		"UTF-16":                    utf16,
		"separator directive":       "sep=;\nName;Price\nLápiz;2\nGoma;1\n",
		"title and empty rows":      "Prices, 2027;\n;\nName;Price\n\nLápiz;2\n;;\nGoma;1\n\n",
		"title equal to a header":   "Price\nName;Price\nLápiz;2\nGoma;1\n",
		"Spanish in another order":  "PRECIO (€);articulo\n2;Lápiz\n1;Goma\n",
		"padding and quotes":        "Name, Price\n \"Lápiz\", 2\u00a0\n\u200bGoma , \"1\"\n",
		"empty and unknown columns": ",Name,Notes,Price,\n,Lápiz,\"a,\nb\",2,\n,Goma,,1,\n",
		"trailing separators":       "Name,Price\nLápiz,2,\nGoma,1,\n",
		"lines of punctuation":      "```\nName,Price\n----,-----\nLápiz,2\nGoma,1\n```\n",
		"joined files":              "Name,Price\nLápiz,2\nName,Price\nGoma,1\n",
		"text formulas":             "Name,Price\n=\"Lápiz\",2\nGoma,=\"1\"\n",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{"Lápiz=2", "Goma=1"}, readValues(t, []byte(content), priceLayout))
		})
	}
}

func TestUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	for _, testCase := range []struct {
		name, content, expectedCode string
		expectedRow                 any
	}{
		{"empty", " \n", "file_empty", nil},
		{"header only", "Name,Price\n", "file_empty", nil},
		{"no header", "Lápiz,2\n", "header_missing", nil},
		{"missing column", "Title\nName,Cost\nLápiz,2\n", "column_missing", 2},
		{"repeated column", "Name,Price,Precio\nLápiz,2,3\n", "column_repeated", 1},
		{"unclosed quote", "Name,Price\n\"Lápiz,2\nGoma,1\n", "quote_unbalanced", 2},
		{"quotes that join rows", "Name,Price\n\"Lápiz,2\nRegla 12\",1\n", "quote_unbalanced", 2},
		{"NUL byte", "Name,Price\nLá\x00piz,2\n", "file_not_text", 2},
		{"old workbook", "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "workbook_legacy", nil},
		{"damaged workbook", "PK\x03\x04abc", "workbook_unreadable", nil},
		{"HTML saved as xls", "<html><table>", "file_not_spreadsheet", nil},
		{"too many rows", "Name,Price\n" + strings.Repeat("a,1\n", maxRowCount+1), "too_many_rows", nil},
		{"too many columns", "Name,Price\n" + strings.Repeat("a,", maxColumnCount+1), "too_many_columns", 2},
		{"line too long", "Name,Price\n" + strings.Repeat(",", maxLineBytes+1), "row_too_long", 2},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := Read(File{Data: []byte(testCase.content)}, priceLayout)

			var refusal *apperror.Error
			require.ErrorAs(t, err, &refusal)
			assert.Equal(t, testCase.expectedCode, refusal.Code)
			assert.Equal(t, testCase.expectedRow, refusal.Params["Row"])
		})
	}
}

func TestDamagedRowIsReportedAlone(t *testing.T) {
	for row, expected := range map[string]string{
		"Lápiz,12,34,":    "decimal_comma_unquoted",
		"Lápiz,2,a,b":     "extra_cells",
		"L\ufffdpiz,2,":   "cell_unreadable=2",
		"Lápiz,#¡VALOR!,": "Lápiz=cell_formula_error",
	} {
		content := "Name,Price,Notes\n" + row + "\nGoma,1,\n"

		assert.Equal(t, []string{expected, "Goma=1"}, readValues(t, []byte(content), priceLayout), row)
	}
}

func TestInchMarkIsPartOfItsCell(t *testing.T) {
	content := "Name,Price\nRegla 12\",2\nRegla 6\",1\n"

	assert.Equal(t, []string{`Regla 12"=2`, `Regla 6"=1`}, readValues(t, []byte(content), priceLayout))
}

func TestOneColumnNeedsNoHeader(t *testing.T) {
	for _, content := range []string{"007\nA1\n", ";007\n;A1\n", "sep=,\n007\nA1\n"} {
		assert.Equal(t, []string{"007", "A1"}, readValues(t, []byte(content), nameLayout), content)
	}
}

func TestUnknownColumnsAreNamed(t *testing.T) {
	table, err := Read(File{Data: []byte("Name,Colour,Price\nLápiz,red,2\n")}, priceLayout)

	require.NoError(t, err)
	assert.Equal(t, []string{"Colour"}, table.IgnoredColumns)
}
