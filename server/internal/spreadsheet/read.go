// Package spreadsheet reads CSV and xlsx files as people save them. Every value stays text.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

const (
	maxRowCount    = 200_000
	maxColumnCount = 200
	// maxTitleRowCount is the number of non-empty rows that may stand above the header.
	maxTitleRowCount = 10
	maxRecordCount   = maxTitleRowCount + 1 + maxRowCount
)

var (
	errTooManyRows = apperror.Invalid("too_many_rows").WithParams(i18n.Params{"MaxRowCount": maxRowCount})
	errFileEmpty   = apperror.Invalid("file_empty")

	zipSignature = []byte("PK\x03\x04")
	// An Excel 97-2003 workbook and a password-protected xlsx file are both compound files.
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// File is a CSV or xlsx file.
type File struct {
	Data []byte
	// Encoding applies to a CSV file without a byte order mark.
	Encoding Encoding
	// Language is that of the column titles in refusals.
	Language i18n.Language
}

// Table holds a file's rows and names the parts of the file that were not read.
type Table struct {
	Rows           []Row
	HasHeader      bool
	IgnoredColumns []string
	IgnoredSheets  []string
}

// record is one non-empty row of the file, before columns are matched.
type record struct {
	number int
	// cells are trimmed and end with a non-empty one.
	cells []string
	// dateIndexes lists the xlsx cells that are formatted as dates.
	dateIndexes []int
	// isSplitAtDecimalComma is set if an unquoted decimal comma has shifted the cells that follow it.
	isSplitAtDecimalComma bool
}

// Read returns the non-empty rows below the header. A file for a one-column layout needs no header.
func Read(file File, layout Layout) (Table, error) {
	var table Table
	var records []record
	var err error
	switch {
	case bytes.HasPrefix(file.Data, zipSignature):
		records, table.IgnoredSheets, err = readXLSX(file.Data, layout)
	case bytes.HasPrefix(file.Data, compoundFileSignature):
		err = apperror.Invalid("workbook_legacy")
	default:
		records, err = readCSV(file.Data, file.Encoding, layout)
	}
	if err != nil {
		return Table{}, err
	}
	if len(records) == 0 {
		return Table{}, errFileEmpty
	}

	fileHeader, err := layout.resolveHeader(records, file.Language)
	if err != nil {
		return Table{}, err
	}
	table.HasHeader, table.IgnoredColumns = fileHeader.recordIndex >= 0, fileHeader.unknownTitles
	for index := fileHeader.recordIndex + 1; index < len(records); index++ {
		if !fileHeader.isRepeatedBy(records[index]) {
			table.Rows = append(table.Rows, Row{Number: records[index].number, record: &records[index], header: &fileHeader})
		}
	}
	switch {
	case len(table.Rows) == 0:
		return Table{}, errFileEmpty
	case len(table.Rows) > maxRowCount:
		return Table{}, errTooManyRows
	}
	return table, nil
}

// appendRecord trims the cells, drops the trailing empty ones, and skips a record without a letter or a
// digit, such as an empty row or a line of dashes.
func appendRecord(records []record, next record) ([]record, error) {
	cellCount := 0
	for index, cell := range next.cells {
		if next.cells[index] = strings.TrimFunc(cell, isInvisible); next.cells[index] != "" {
			cellCount = index + 1
		}
	}
	switch {
	case !slices.ContainsFunc(next.cells, hasLetterOrDigit):
		return records, nil
	case cellCount > maxColumnCount:
		return nil, apperror.Invalid("too_many_columns").
			WithParams(i18n.Params{"Row": next.number, "MaxColumnCount": maxColumnCount})
	case len(records) == maxRecordCount:
		return nil, errTooManyRows
	}
	next.cells = slices.Clone(next.cells[:cellCount])
	return append(records, next), nil
}

func hasLetterOrDigit(cell string) bool {
	return strings.ContainsFunc(cell, func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Digit) })
}

// isInvisible covers spaces, zero-width characters, a stray byte order mark and DOS's end-of-file mark.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character) || character == '\x1a'
}

func newRowRefusal(code string, rowNumber int) error {
	return apperror.Invalid(code).WithParams(i18n.Params{"Row": rowNumber})
}
