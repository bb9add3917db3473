package importer

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

const (
	maxNameLength = 200
	// maxQuotedLength is how much of a value a message repeats.
	maxQuotedLength = 60
)

var (
	listSeparator = regexp.MustCompile(`[,;|\n]`)
	// decimalIdentifier is an identifier that an exporter wrote as a number: 7412.0.
	decimalIdentifier = regexp.MustCompile(`^\d+[.,]0{1,2}$`)
	wholeNumber       = regexp.MustCompile(`^(\d{1,9})([.,]0{1,2})?\s*%?$`)

	trueWords  = []string{"yes", "y", "true", "1", "x", "required", "si", "s", "verdadero", "obligatorio"}
	falseWords = []string{"no", "n", "false", "0", "optional", "falso", "opcional"}
)

// rowParser converts a row's cells and keeps the first problem, so that a caller checks once, at the end.
// An empty cell gives a zero value.
type rowParser struct {
	spreadsheet.Row
	language      i18n.Language
	problem       *apperror.Error
	problemColumn *spreadsheet.Column
	warnings      []message
}

// reject records a problem. Its message gets the cell as Value, unless params has one.
func (p *rowParser) reject(column *spreadsheet.Column, code string, params i18n.Params) {
	if p.problem != nil {
		return
	}
	if params == nil {
		params = i18n.Params{}
	}
	cell, _ := p.GetCell(column)
	params["Value"] = fmt.Sprintf("%.*s", maxQuotedLength, cmp.Or[any](params["Value"], cell))
	p.problem, p.problemColumn = apperror.Invalid(code).WithParams(params), column
}

func (p *rowParser) warn(messageID string, params i18n.Params) {
	p.warnings = append(p.warnings, message{messageID, params})
}

// readCell returns a cell as it is in the file.
func (p *rowParser) readCell(column *spreadsheet.Column) string {
	value, problem := p.GetCell(column)
	switch {
	case problem != nil:
		p.reject(column, problem.Code, nil)
	case value == "" && column.IsRequired:
		p.reject(column, "cell_required", nil)
	}
	return value
}

func (p *rowParser) limitLength(column *spreadsheet.Column, value string, maxLength int) string {
	if utf8.RuneCountInString(value) > maxLength {
		p.reject(column, "cell_too_long", i18n.Params{"MaxLength": maxLength})
	}
	return value
}

// readName joins the cells of columns, such as a first name and surnames, with single spaces.
func (p *rowParser) readName(columns ...*spreadsheet.Column) string {
	var words []string
	for _, column := range columns {
		words = append(words, strings.Fields(p.readCell(column))...)
	}
	return p.limitLength(columns[0], norm.NFC.String(strings.Join(words, " ")), maxNameLength)
}

// readIdentifier returns a code or an id exactly as given.
func (p *rowParser) readIdentifier(column *spreadsheet.Column, maxLength int) string {
	value := p.readCell(column)
	switch {
	case spreadsheet.IsShortenedNumber(value):
		p.reject(column, "code_shortened", nil)
	case decimalIdentifier.MatchString(value):
		p.reject(column, "code_has_decimals", nil)
	case strings.ContainsAny(value, "\n\t"):
		p.reject(column, "cell_multiline", nil)
	}
	return p.limitLength(column, value, maxLength)
}

// readList returns the distinct items of a cell such as "S, M, L".
func (p *rowParser) readList(column *spreadsheet.Column) []string {
	const maxItemCount = 100
	var items []string
	for _, item := range listSeparator.Split(p.readCell(column), -1) {
		if item = strings.TrimSpace(item); item != "" && !slices.Contains(items, item) {
			items = append(items, item)
		}
		if len(items) > maxItemCount {
			p.reject(column, "cell_too_many_items", i18n.Params{"MaxCount": maxItemCount})
			return nil
		}
	}
	return items
}

func (p *rowParser) readInteger(column *spreadsheet.Column, minimum, maximum int) *int {
	value := p.readCell(column)
	if value == "" {
		return nil
	}
	number, err := strconv.Atoi(wholeNumber.ReplaceAllString(value, "$1"))
	if err != nil || number < minimum || number > maximum {
		p.reject(column, "cell_not_integer", i18n.Params{"Minimum": minimum, "Maximum": maximum})
	}
	return &number
}

func (p *rowParser) readBoolean(column *spreadsheet.Column) *bool {
	value := p.readCell(column)
	word := spreadsheet.NormalizeKey(value)
	switch {
	case slices.Contains(trueWords, word):
		return new(true)
	case slices.Contains(falseWords, word):
		return new(false)
	case value != "":
		p.reject(column, "cell_not_boolean", nil)
	}
	return nil
}

// describeChange returns "Price: 12.00 → 13.00" as a list of one item, or no item if the values are equal.
func (p *rowParser) describeChange(column *spreadsheet.Column, before, after string) []string {
	if before == after {
		return nil
	}
	return []string{fmt.Sprintf("%s: %.*s → %.*s",
		column.GetTitle(p.language), maxQuotedLength, cmp.Or(before, "–"), maxQuotedLength, cmp.Or(after, "–"))}
}

func (p *rowParser) formatBoolean(value bool) string {
	return p.language.Translate("import.boolean_"+strconv.FormatBool(value), nil)
}
