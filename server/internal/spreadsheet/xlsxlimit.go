package spreadsheet

import (
	"archive/zip"
	"bufio"
	"bytes"
	"io/fs"
)

var rowEndTag = []byte("</row>")

// checkWorkbookRowCount refuses a workbook that has a sheet over the row limit. Searching the XML for tags
// takes a fraction of the time that parsing it up to the limit would.
func checkWorkbookRowCount(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return errWorkbookUnreadable
	}
	sheetPaths, err := fs.Glob(archive, "xl/worksheets/*.xml")
	if err != nil {
		return errWorkbookUnreadable
	}
	for _, sheetPath := range sheetPaths {
		rowCount, err := countRowsWithValues(archive, sheetPath)
		if err != nil {
			return errWorkbookUnreadable
		}
		if rowCount > maxRecordCount {
			return errTooManyRows
		}
	}
	return nil
}

func countRowsWithValues(archive fs.FS, sheetPath string) (int, error) {
	sheet, err := archive.Open(sheetPath)
	if err != nil {
		return 0, err
	}
	defer sheet.Close()
	scanner := bufio.NewScanner(sheet)
	scanner.Buffer(nil, maxUnzippedMegabytes<<20)
	scanner.Split(func(data []byte, _ bool) (advance int, row []byte, err error) {
		if row, _, isComplete := bytes.Cut(data, rowEndTag); isComplete {
			return len(row) + len(rowEndTag), row, nil
		}
		return 0, nil, nil
	})
	rowCount := 0
	for rowCount <= maxRecordCount && scanner.Scan() {
		if bytes.Contains(scanner.Bytes(), []byte("</v>")) || bytes.Contains(scanner.Bytes(), []byte("</is>")) {
			rowCount++
		}
	}
	return rowCount, scanner.Err()
}
