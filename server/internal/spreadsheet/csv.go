package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"strings"

	textencoding "golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
)

// Encoding names a CSV file's character encoding. It is never guessed; the zero value is UTF-8.
type Encoding string

// Windows1252 is the encoding of Excel's older CSV format.
const Windows1252 Encoding = "windows-1252"

const separators = "\t;,"

// encoding/csv reads a file with CR line ends as one record.
var lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readCSV(data []byte, encoding Encoding, layout Layout) ([]record, error) {
	decoder := textencoding.UTF8Validator
	if encoding == Windows1252 {
		decoder = charmap.Windows1252.NewDecoder()
	}
	decoded, _, err := transform.Bytes(unicode.BOMOverride(decoder), data)
	text := lineEndNormalizer.Replace(string(decoded))
	if err != nil {
		return nil, apperror.Invalid("encoding_unreadable").WithParams(i18n.Params{"Row": strings.Count(text, "\n") + 1})
	}
	return parseCSV(text, chooseSeparator(text, layout), math.MaxInt)
}

// chooseSeparator returns the separator under which the header has the most cells. Without a header it
// returns one that occurs in the text, so that a second column is reported and not read as part of a value.
func chooseSeparator(text string, layout Layout) rune {
	chosen, bestScore := ',', 0
	for _, separator := range separators {
		score := 0
		if strings.ContainsRune(text, separator) {
			score = 1
		}
		records, _ := parseCSV(text, separator, maxTitleRowCount+1)
		if headerIndex, _ := layout.findHeader(records); headerIndex >= 0 {
			score += 2 * len(records[headerIndex].cells)
		}
		if score > bestScore {
			chosen, bestScore = separator, score
		}
	}
	return chosen
}

// parseCSV returns up to maxRecordCount records; on an error, those before it.
func parseCSV(text string, separator rune, maxRecordCount int) ([]record, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	var records []record
	for len(records) < maxRecordCount {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return records, apperror.Invalid("quote_unbalanced").WithParams(i18n.Params{"Row": parseError.StartLine})
		}
		lineNumber, _ := reader.FieldPos(0)
		if records, err = appendRecord(records, record{number: lineNumber, cells: cells}); err != nil {
			return nil, err
		}
	}
	return records, nil
}
