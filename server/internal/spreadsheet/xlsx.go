package spreadsheet

import (
	"bytes"
	"slices"

	"github.com/xuri/excelize/v2"

	"cabas/internal/apperror"
)

const maxUnzippedBytes = 200 << 20

var errWorkbookUnreadable = apperror.Invalid("workbook_unreadable")

// readXLSX reads the first visible sheet. It takes raw values, because formatting shortens long numbers.
func readXLSX(data []byte) ([]record, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, errWorkbookUnreadable
	}
	defer workbook.Close()

	sheets := workbook.GetSheetList()
	sheetIndex := slices.IndexFunc(sheets, func(sheet string) bool {
		isVisible, err := workbook.GetSheetVisible(sheet)
		return err == nil && isVisible
	})
	if sheetIndex < 0 {
		return nil, errWorkbookUnreadable
	}
	rows, err := workbook.Rows(sheets[sheetIndex])
	if err != nil {
		return nil, errWorkbookUnreadable
	}
	defer rows.Close()

	var records []record
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, errWorkbookUnreadable
		}
		if records, err = appendRecord(records, record{number: rowNumber, cells: cells}); err != nil {
			return nil, err
		}
	}
	return records, nil
}
