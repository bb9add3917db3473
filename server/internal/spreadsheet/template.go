package spreadsheet

import (
	"bytes"
	"cmp"

	"github.com/xuri/excelize/v2"

	"cabas/internal/i18n"
)

// textFormat is Excel's built-in number format "@".
const textFormat = 49

// WriteTemplate returns a workbook with a layout's titles. Its columns are formatted as text, so that the
// codes typed or pasted into them keep every digit.
func WriteTemplate(layout Layout, language i18n.Language) (*bytes.Buffer, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	titleStyle, titleErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	textStyle, textErr := workbook.NewStyle(&excelize.Style{NumFmt: textFormat})
	lastColumn, columnErr := excelize.ColumnNumberToName(len(layout))
	if err := cmp.Or(titleErr, textErr, columnErr); err != nil {
		return nil, err
	}
	titles := make([]string, len(layout))
	for index, column := range layout {
		titles[index] = column.GetTitle(language)
	}
	err := cmp.Or(
		workbook.SetColStyle(sheetName, "A:"+lastColumn, textStyle),
		workbook.SetColWidth(sheetName, "A", lastColumn, columnWidth),
		workbook.SetSheetRow(sheetName, "A1", &titles),
		workbook.SetCellStyle(sheetName, "A1", lastColumn+"1", titleStyle),
	)
	if err != nil {
		return nil, err
	}
	return workbook.WriteToBuffer()
}
