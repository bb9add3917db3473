package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

const (
	// shapeSampleSize is the number of leading rows from which the usual shape of a file's codes is taken.
	shapeSampleSize = 200
	// minUniformCodeCount is the number of codes that must share a format before a value can break it.
	minUniformCodeCount = 3
)

var alphanumeric = regexp.MustCompile(`[\pL\pN]`)

// otherDataLayout holds the titles that say that a column has something other than codes.
var otherDataLayout = slices.Concat(familyLayout, productLayout, bookListLayout, spreadsheet.Layout{{
	English: []string{"Email", "Emails", "Phone", "Quantity", "Date", "User", "Username", "EAN"},
	Spanish: []string{"Correo", "Correo electrónico", "Teléfono", "Cantidad", "Fecha", "Usuario"},
}})

// heading is the last of the leading rows that read as words and not as the codes below them. Its
// rowNumber is 0 if the file starts with a code.
type heading struct {
	rowNumber int
	text      string
	// doubtfulRowNumber is the row of a first code that could as well be a heading, or 0.
	doubtfulRowNumber int
}

// findHeading inspects the rows of a file without a known header, so that a title does not reach a pupil
// as a code. It refuses a column that is headed as other data, such as "ISBN" or "Email".
func findHeading(rows []spreadsheet.Row, language i18n.Language) (heading, error) {
	sample := make([]string, min(len(rows), shapeSampleSize))
	for index := range sample {
		sample[index], _ = rows[index].GetCell(codeColumn)
	}
	var last heading
	for index, value := range sample {
		if otherDataLayout.HasTitle(value) {
			return heading{}, apperror.Invalid("column_missing").
				WithParams(i18n.Params{"Row": rows[index].Number, "Column": codeColumn.GetTitle(language)})
		}
		if value != "" && !readsAsWords(value, sample) && !breaksFormat(value, sample[index+1:]) {
			if isUnusual(value, sample, lacksDigit) {
				last.doubtfulRowNumber = rows[index].Number
			}
			break
		}
		last = heading{rowNumber: rows[index].Number, text: cmp.Or(value, last.text)}
	}
	return last, nil
}

func readsAsWords(value string, sample []string) bool {
	hasUniqueLength := !slices.ContainsFunc(sample, func(other string) bool {
		return other != value && len(other) == len(value)
	})
	hasUnusualCase := isUnusual(value, sample, hasLowercase)
	return isUnusual(value, sample, hasSpace) ||
		(isUnusual(value, sample, lacksDigit) && (hasUniqueLength || hasUnusualCase)) ||
		(hasUnusualCase && hasUniqueLength && (hasSpace(value) || lacksDigit(value)))
}

// isUnusual reports whether value has a trait that at least half of sample lacks.
func isUnusual(value string, sample []string, hasTrait func(string) bool) bool {
	withoutTrait := slices.DeleteFunc(slices.Clone(sample), hasTrait)
	return hasTrait(value) && len(withoutTrait)*2 >= len(sample)
}

// breaksFormat reports whether the values below share a length and punctuation, or an alphabet, and value does
// not, as "LOTE2027" above "AB12-CD34".
func breaksFormat(value string, valuesBelow []string) bool {
	codes := slices.DeleteFunc(slices.Clone(valuesBelow), func(code string) bool {
		return code == "" || footerText.MatchString(code)
	})
	if len(codes) < minUniformCodeCount {
		return false
	}
	hasOneMask := !slices.ContainsFunc(codes, func(code string) bool { return buildMask(code) != buildMask(codes[0]) })
	return (hasOneMask && buildMask(value) != buildMask(codes[0])) ||
		(hasLetter(value) && !slices.ContainsFunc(codes, hasLetter)) ||
		(hasLowercase(value) && !slices.ContainsFunc(codes, hasLowercase))
}

// buildMask turns "AB12-CD34" into "****-****".
func buildMask(value string) string { return alphanumeric.ReplaceAllString(value, "*") }

func hasLetter(value string) bool    { return strings.ContainsFunc(value, unicode.IsLetter) }
func hasSpace(value string) bool     { return strings.ContainsFunc(value, unicode.IsSpace) }
func hasLowercase(value string) bool { return strings.ContainsFunc(value, unicode.IsLower) }
func lacksDigit(value string) bool   { return !strings.ContainsFunc(value, unicode.IsDigit) }
