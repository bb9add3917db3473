package spreadsheet

import (
	"bytes"
	"cmp"
	"strconv"

	"github.com/xuri/excelize/v2"
)

const (
	sheetName   = "Sheet1"
	columnWidth = 22
	// twoDecimalsFormat is Excel's built-in number format "#,##0.00".
	twoDecimalsFormat = 4
)

// Cents is a cell value that is written as a number of euros.
type Cents int

// WriteXLSX returns a workbook of one sheet. buildCells may return a string, which is stored as text so that
// no value can become a formula, an int or Cents.
func WriteXLSX[Row any](headers []string, rows []Row, buildCells func(Row) []any) (*bytes.Buffer, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	headerStyle, headerErr := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	moneyStyle, moneyErr := workbook.NewStyle(&excelize.Style{NumFmt: twoDecimalsFormat})
	stream, streamErr := workbook.NewStreamWriter(sheetName)
	if err := cmp.Or(headerErr, moneyErr, streamErr); err != nil {
		return nil, err
	}

	headerCells := make([]any, len(headers))
	for index, header := range headers {
		headerCells[index] = excelize.Cell{StyleID: headerStyle, Value: header}
	}
	if err := cmp.Or(stream.SetColWidth(1, len(headers), columnWidth), stream.SetRow("A1", headerCells)); err != nil {
		return nil, err
	}
	for rowIndex, row := range rows {
		cells := buildCells(row)
		for index, value := range cells {
			if cents, ok := value.(Cents); ok {
				cells[index] = excelize.Cell{StyleID: moneyStyle, Value: float64(cents) / 100}
			}
		}
		if err := stream.SetRow("A"+strconv.Itoa(rowIndex+2), cells); err != nil {
			return nil, err
		}
	}
	if err := stream.Flush(); err != nil {
		return nil, err
	}
	return workbook.WriteToBuffer()
}
