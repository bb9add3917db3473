package spreadsheet

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"cabas/internal/apperror"
)

var formulaError = regexp.MustCompile(`^#(N/[AD]|[¡¿]?[\pL/0]+[!?])$`)

// Row is one non-empty row below the header.
type Row struct {
	// Number counts from 1, and includes titles and empty rows.
	Number int
	record *record
	header *header
}

// CheckShape returns a problem if the row's cells do not line up with the header.
func (row Row) CheckShape() *apperror.Error {
	switch {
	case row.record.isSplitAtDecimalComma:
		return apperror.Invalid("decimal_comma_unquoted")
	case len(row.record.cells) > row.header.cellCount:
		return apperror.Invalid("extra_cells")
	}
	return nil
}

// GetCell returns a column's trimmed value, which is empty if the file lacks the column, and a problem if
// the program that saved the file has damaged the value.
func (row Row) GetCell(column *Column) (string, *apperror.Error) {
	cellIndex, isPresent := row.header.cellIndexes[column]
	if !isPresent || cellIndex >= len(row.record.cells) {
		return "", nil
	}
	value := row.record.cells[cellIndex]
	switch {
	case slices.Contains(row.record.dateIndexes, cellIndex):
		return value, apperror.Invalid("cell_is_date")
	case formulaError.MatchString(value):
		return value, apperror.Invalid("cell_formula_error")
	case strings.ContainsFunc(value, isUnreadable):
		return value, apperror.Invalid("cell_unreadable")
	}
	return value, nil
}

func isUnreadable(character rune) bool {
	return character == utf8.RuneError || (unicode.IsControl(character) && !unicode.IsSpace(character))
}
