package spreadsheet

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func encodeWorkbook(t *testing.T, workbook *excelize.File) []byte {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func TestWorkbookCellIsReadAsItsAuthorMeantIt(t *testing.T) {
	for _, testCase := range []struct {
		name     string
		value    any
		format   string
		expected string
	}{
		{"leading zeros from a format", 123, "000000", "000123"},
		{"dashes from a format", 120034, "0000-0000", "0012-0034"},
		{"ISBN shown in scientific notation", 9788412345678, "0.00E+00", "9788412345678"},
		{"price rounded by its format", 12.5, "0", "12.5"},
		{"currency format", 1234.5, `#,##0.00 "€"`, "1234.5"},
		{"percentage", 0.21, "0%", "21%"},
		{"date", 46000, "d-mmm", "cell_is_date"},
		{"long digits stored as text", "12345678901234500", "@", "12345678901234500"},
		{"long digits stored as a number", 12345678901234500, "General", "1.23456789012345E+16"},
		{"long digits in a digit format", 1234567890123450, "0", "1.23456789012345E+15"},
		{"text with leading zeros", "00123", "0.00", "00123"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			workbook := excelize.NewFile()
			style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &testCase.format})
			require.NoError(t, err)
			require.NoError(t, workbook.SetCellValue(sheetName, "B3", testCase.value))
			require.NoError(t, workbook.SetCellStyle(sheetName, "B3", "B3", style))

			assert.Equal(t, []string{testCase.expected}, readValues(t, encodeWorkbook(t, workbook), nameLayout))
		})
	}
}

func TestWorkbookNumberLosesItsFloatNoise(t *testing.T) {
	workbook := excelize.NewFile()
	// SetCellValue would round the number that Excel stores.
	require.NoError(t, workbook.SetCellDefault(sheetName, "A1", "59.699999999999996"))

	assert.Equal(t, []string{"59.7"}, readValues(t, encodeWorkbook(t, workbook), nameLayout))
}

func TestVisibleSheetWithTheHeaderIsRead(t *testing.T) {
	workbook := excelize.NewFile()
	for _, sheet := range [][]string{{"Hidden", "Name", "Old"}, {"Notes", "Read me", "first"}, {"Data", "Name", "Lápiz"}} {
		_, err := workbook.NewSheet(sheet[0])
		require.NoError(t, err)
		require.NoError(t, workbook.SetSheetCol(sheet[0], "A1", new(sheet[1:])))
	}
	require.NoError(t, workbook.SetSheetVisible("Hidden", false))
	data := encodeWorkbook(t, workbook)

	table, err := Read(File{Data: data}, nameLayout)

	require.NoError(t, err)
	assert.Equal(t, []string{"Lápiz"}, readValues(t, data, nameLayout))
	assert.Equal(t, []string{"Notes"}, table.IgnoredSheets)
}

func TestWorkbookRowLimitCountsOnlyRowsWithValues(t *testing.T) {
	for row, expectedErr := range map[string]error{
		`<row><c><v>1</v></c></row>`: errTooManyRows,
		`<row><c s="1"/></row>`:      nil,
	} {
		var data bytes.Buffer
		archive := zip.NewWriter(&data)
		sheet, err := archive.Create("xl/worksheets/sheet1.xml")
		require.NoError(t, err)
		_, err = sheet.Write([]byte(strings.Repeat(row, maxRecordCount+1)))
		require.NoError(t, err)
		require.NoError(t, archive.Close())

		assert.Equal(t, expectedErr, checkWorkbookRowCount(data.Bytes()), row)
	}
}
