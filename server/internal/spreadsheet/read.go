// Package spreadsheet reads CSV and xlsx files as people save them. Every value stays text.
package spreadsheet

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

const (
	maxRowCount = 200_000
	// maxTitleRowCount is the number of non-empty rows that may stand above the header.
	maxTitleRowCount = 10
)

var (
	errTooManyRows = apperror.Invalid("too_many_rows").WithParams(i18n.Params{"MaxRowCount": maxRowCount})
	zipSignature   = []byte("PK\x03\x04")
)

// Column is one column of a Layout. Its headers match in any case, with or without accents.
type Column struct {
	Headers    []string
	IsRequired bool
}

// Layout lists the columns to read. A file for a one-column layout needs no header.
type Layout []Column

// Row is one non-empty row below the header. Cells are trimmed and follow the layout's order.
type Row struct {
	Number int
	Cells  []string
	// Problem is set if the row cannot be read safely.
	Problem *apperror.Error
}

// record is one non-empty row of the file, before columns are matched.
type record struct {
	number  int
	cells   []string
	problem *apperror.Error
}

// Read returns the rows of a CSV or xlsx file. encoding applies to a CSV file without a byte order mark.
func Read(data []byte, encoding Encoding, layout Layout) ([]Row, error) {
	var records []record
	var err error
	if bytes.HasPrefix(data, zipSignature) {
		records, err = readXLSX(data)
	} else {
		records, err = readCSV(data, encoding, layout)
	}
	if err != nil {
		return nil, err
	}

	headerIndex, cellIndexes := layout.findHeader(records)
	columnCount := 1
	switch {
	case headerIndex >= 0:
		columnCount = len(records[headerIndex].cells)
	case len(layout) == 1:
		cellIndexes = []int{0}
	default:
		return nil, apperror.Invalid("header_missing")
	}
	records = records[headerIndex+1:]
	if len(records) == 0 {
		return nil, apperror.Invalid("file_empty")
	}
	if len(records) > maxRowCount {
		return nil, errTooManyRows
	}

	rows := make([]Row, len(records))
	for index, record := range records {
		rows[index] = record.selectCells(cellIndexes, columnCount)
	}
	return rows, nil
}

// findHeader returns the index of the first record that has every required column, or -1, and the index
// of each column's cell, or -1.
func (layout Layout) findHeader(records []record) (headerIndex int, cellIndexes []int) {
	for recordIndex, candidate := range records[:min(len(records), maxTitleRowCount+1)] {
		cellIndexes, isComplete := make([]int, len(layout)), true
		for columnIndex, column := range layout {
			cellIndexes[columnIndex] = slices.IndexFunc(candidate.cells, column.matchesHeader)
			isComplete = isComplete && (cellIndexes[columnIndex] >= 0 || !column.IsRequired)
		}
		if isComplete {
			return recordIndex, cellIndexes
		}
	}
	return -1, nil
}

func (column Column) matchesHeader(cell string) bool {
	return slices.ContainsFunc(column.Headers, func(header string) bool {
		return normalizeHeader(header) == normalizeHeader(cell)
	})
}

// normalizeHeader keeps lowercase letters and digits; NFD separates accents from their letters.
func normalizeHeader(header string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFD.String(header))
}

func (r record) selectCells(cellIndexes []int, columnCount int) Row {
	row := Row{Number: r.number, Cells: make([]string, len(cellIndexes)), Problem: r.problem}
	for columnIndex, cellIndex := range cellIndexes {
		if cellIndex >= 0 && cellIndex < len(r.cells) {
			row.Cells[columnIndex] = r.cells[cellIndex]
		}
	}
	if len(r.cells) > columnCount {
		row.Problem = apperror.Invalid("extra_cells")
	}
	return row
}

// appendRecord trims the cells, drops the trailing empty ones, and skips the record if none is left.
func appendRecord(records []record, next record) ([]record, error) {
	for index, cell := range next.cells {
		next.cells[index] = strings.TrimSpace(cell)
	}
	for len(next.cells) > 0 && next.cells[len(next.cells)-1] == "" {
		next.cells = next.cells[:len(next.cells)-1]
	}
	if len(next.cells) == 0 {
		return records, nil
	}
	if len(records) > maxRowCount+maxTitleRowCount {
		return nil, errTooManyRows
	}
	return append(records, next), nil
}
