package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"regexp"
	"slices"
	"strings"

	textencoding "golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"cabas/internal/apperror"
)

// Encoding names a CSV file's character encoding. It is never guessed; the zero value is UTF-8.
type Encoding string

// Windows1252 is the encoding of Excel's older CSV format.
const Windows1252 Encoding = "windows-1252"

const (
	separators = "\t;,|"
	// maxLineBytes bounds the cells that encoding/csv allocates for one line.
	maxLineBytes = 100_000
)

var (
	// encoding/csv reads a file with CR line ends as one record.
	lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// separatorDirective is the first line by which exporters tell Excel the separator.
	separatorDirective = regexp.MustCompile(`^(?i)"?sep=([\t;,|])"?[\t;, ]*(?m:$)`)
	// otherFormatPrefix matches PDF, HTML, XML, RTF and JSON, which would pass for one column of codes.
	otherFormatPrefix = regexp.MustCompile(`^\s*(%PDF-|<[?!]|<(?i:html|table)|\{\\rtf|[\[{]\s*["{])`)
	// textFormula is how exporters keep Excel from dropping leading zeros: ="00123".
	textFormula  = regexp.MustCompile(`^="([^"]*)"$`)
	decimalComma = regexp.MustCompile(`(^|,)[€ ]*\d+,\d{1,2}[€ ]*(,|$)`)
)

func readCSV(data []byte, encoding Encoding, layout Layout) ([]record, error) {
	decoder := textencoding.UTF8Validator
	if encoding == Windows1252 {
		decoder = charmap.Windows1252.NewDecoder()
	}
	decoded, _, decodeErr := transform.Bytes(unicode.BOMOverride(decoder), data)
	text := lineEndNormalizer.Replace(string(decoded))
	if err := checkPlainText(text); err != nil {
		return nil, err
	}
	if decodeErr != nil {
		return nil, newRowRefusal("encoding_unreadable", strings.Count(text, "\n")+1)
	}
	if directive := separatorDirective.FindStringSubmatch(text); directive != nil {
		return parseCSV(text[len(directive[0]):], rune(directive[1][0]), math.MaxInt)
	}
	return parseCSV(text, chooseSeparator(text, layout), math.MaxInt)
}

func checkPlainText(text string) error {
	if otherFormatPrefix.MatchString(text) {
		return apperror.Invalid("file_not_spreadsheet")
	}
	lineNumber := 0
	for line := range strings.Lines(text) {
		lineNumber++
		switch {
		case strings.Contains(line, "\x00"):
			return newRowRefusal("file_not_text", lineNumber)
		case len(line) > maxLineBytes:
			return newRowRefusal("row_too_long", lineNumber)
		}
	}
	return nil
}

// chooseSeparator returns the separator under which a row best matches the layout's titles. Otherwise it
// returns the most frequent one, so that a second column is reported and not read as part of a value.
func chooseSeparator(text string, layout Layout) rune {
	chosen, bestScore, bestFrequency := ',', 0, 0
	for _, separator := range separators {
		records, _ := parseCSV(text, separator, maxTitleRowCount+1)
		_, score := layout.findHeader(records)
		frequency := strings.Count(text, string(separator))
		if score > bestScore || (score == bestScore && frequency > bestFrequency) {
			chosen, bestScore, bestFrequency = separator, score, frequency
		}
	}
	return chosen
}

// parseCSV returns up to recordLimit records; on a quoting error, those before it.
func parseCSV(text string, separator rune, recordLimit int) ([]record, error) {
	reader := newCSVReader(text, separator)
	var records []record
	expectedCellCount := 0
	for len(records) < recordLimit {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		source := strings.Trim(text[startOffset:reader.InputOffset()], "\n")
		next := record{cells: cells}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			next.number = parseError.StartLine
			if next.cells, ok = parseBareQuotes(source, separator, parseError); !ok {
				return records, newRowRefusal("quote_unbalanced", next.number)
			}
		} else {
			next.number, _ = reader.FieldPos(0)
		}
		if hasSwallowedRow(next.cells, separator) {
			return records, newRowRefusal("quote_unbalanced", next.number)
		}

		// A row that ends in empty cells hides a split from the check for extra cells.
		next.isSplitAtDecimalComma = separator == ',' && len(next.cells) > expectedCellCount &&
			expectedCellCount > 1 && decimalComma.MatchString(source)
		if len(records) <= maxTitleRowCount && !next.isSplitAtDecimalComma {
			expectedCellCount = max(expectedCellCount, len(next.cells))
		}
		for index, cell := range next.cells {
			if match := textFormula.FindStringSubmatch(cell); match != nil {
				next.cells[index] = match[1]
			}
		}
		if records, err = appendRecord(records, next); err != nil {
			return nil, err
		}
	}
	return records, nil
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs, trimming would drop empty cells.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

// parseBareQuotes reads a line with a quotation mark inside an unquoted cell, as in `Ruler 12"`. LazyQuotes
// is applied to that line alone, because over a whole file it swallows rows.
func parseBareQuotes(line string, separator rune, cause *csv.ParseError) (cells []string, ok bool) {
	if !errors.Is(cause, csv.ErrBareQuote) || cause.Line != cause.StartLine {
		return nil, false
	}
	reader := newCSVReader(line+"\n", separator)
	reader.LazyQuotes = true
	cells, err := reader.Read()
	hasOpenQuote := err != nil || strings.HasSuffix(cells[len(cells)-1], "\n")
	return cells, !hasOpenQuote
}

// hasSwallowedRow reports whether two stray quotation marks have joined rows: a cell then spans lines and
// holds a whole row's separators. In prose, a space follows a separator.
func hasSwallowedRow(cells []string, separator rune) bool {
	return slices.ContainsFunc(cells, func(cell string) bool {
		if !strings.Contains(strings.TrimSpace(cell), "\n") {
			return false
		}
		separatorCount := strings.Count(cell, string(separator)) - strings.Count(cell, string(separator)+" ")
		return separatorCount > 0 && separatorCount >= len(cells)-1
	})
}
