package spreadsheet

import (
	"bytes"
	"cmp"
	"math"
	"strings"

	"github.com/xuri/excelize/v2"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

const (
	maxUnzippedMegabytes = 200
	maxSheetCount        = 100
)

var errWorkbookUnreadable = apperror.Invalid("workbook_unreadable").
	WithParams(i18n.Params{"MaxMegabytes": maxUnzippedMegabytes})

// readXLSX reads the visible sheet that best matches layout, and names the other visible sheets with data.
func readXLSX(data []byte, layout Layout) (records []record, ignoredSheets []string, err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{UnzipSizeLimit: maxUnzippedMegabytes << 20})
	if err != nil {
		return nil, nil, errWorkbookUnreadable
	}
	defer workbook.Close()
	sheets := workbook.GetSheetList()
	if len(sheets) == 0 || len(sheets) > maxSheetCount {
		return nil, nil, errWorkbookUnreadable
	}
	if err := checkWorkbookRowCount(data); err != nil {
		return nil, nil, err
	}

	chosenSheet, bestScore := "", -1
	for _, sheet := range sheets {
		if isVisible, err := workbook.GetSheetVisible(sheet); err != nil || !isVisible {
			continue
		}
		leadingRecords, err := readSheet(workbook, sheet, maxTitleRowCount+1)
		if err != nil {
			return nil, nil, err
		}
		if len(leadingRecords) == 0 {
			continue
		}
		ignoredSheet := sheet
		if _, score := layout.findHeader(leadingRecords); score > bestScore {
			ignoredSheet, chosenSheet, bestScore = chosenSheet, sheet, score
		}
		if ignoredSheet != "" {
			ignoredSheets = append(ignoredSheets, ignoredSheet)
		}
	}
	if chosenSheet == "" {
		return nil, nil, errFileEmpty
	}
	records, err = readSheet(workbook, chosenSheet, math.MaxInt)
	return records, ignoredSheets, err
}

// readSheet streams each row twice: stored values keep their precision, and displayed values keep what a
// number format adds.
func readSheet(workbook *excelize.File, sheet string, recordLimit int) ([]record, error) {
	storedRows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, errWorkbookUnreadable
	}
	defer storedRows.Close()
	displayedRows, err := workbook.Rows(sheet)
	if err != nil {
		return nil, errWorkbookUnreadable
	}
	defer displayedRows.Close()

	var records []record
	for rowNumber := 1; len(records) < recordLimit && storedRows.Next() && displayedRows.Next(); rowNumber++ {
		storedCells, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		displayedCells, displayedErr := displayedRows.Columns()
		if cmp.Or(storedErr, displayedErr) != nil {
			return nil, errWorkbookUnreadable
		}
		next := record{number: rowNumber, cells: storedCells}
		for index, displayed := range displayedCells[:min(len(displayedCells), len(storedCells))] {
			stored, displayed := strings.TrimSpace(storedCells[index]), strings.TrimSpace(displayed)
			if stored == displayed && !isRoundedNumber(workbook, sheet, index+1, rowNumber, stored) {
				continue
			}
			var isDate bool
			if next.cells[index], isDate = formatNumber(stored, displayed); isDate {
				next.dateIndexes = append(next.dateIndexes, index)
			}
		}
		if records, err = appendRecord(records, next); err != nil {
			return nil, err
		}
	}
	if storedRows.Error() != nil {
		return nil, errWorkbookUnreadable
	}
	return records, nil
}

// isRoundedNumber reports whether a cell holds a number of more digits than a spreadsheet keeps. The
// pattern comes first, because GetCellType loads the whole sheet.
func isRoundedNumber(workbook *excelize.File, sheet string, columnNumber, rowNumber int, value string) bool {
	if len(value) <= significantDigitCount || !zeroFilledNumber.MatchString(value) {
		return false
	}
	cellName, nameErr := excelize.CoordinatesToCellName(columnNumber, rowNumber)
	cellType, typeErr := workbook.GetCellType(sheet, cellName)
	return cmp.Or(nameErr, typeErr) != nil || cellType == excelize.CellTypeUnset || cellType == excelize.CellTypeNumber
}
