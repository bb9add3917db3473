package importer

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"cabas/internal/apperror"
	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

// shapeSampleSize is the number of leading rows from which the usual shape of a file's codes is taken.
const shapeSampleSize = 200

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
		if value != "" && !isHeading(value, sample) {
			break
		}
		last = heading{rowNumber: rows[index].Number, text: cmp.Or(value, last.text)}
	}
	return last, nil
}

func isHeading(value string, sample []string) bool {
	// A trait is unusual if value has it and at least half of the sample does not.
	isUnusual := func(hasTrait func(string) bool) bool {
		withoutTrait := slices.DeleteFunc(slices.Clone(sample), hasTrait)
		return hasTrait(value) && len(withoutTrait)*2 >= len(sample)
	}
	hasUniqueLength := !slices.ContainsFunc(sample, func(other string) bool {
		return other != value && len(other) == len(value)
	})
	return isUnusual(hasSpace) ||
		(isUnusual(lacksDigit) && (hasUniqueLength || isUnusual(hasLowercase))) ||
		(isUnusual(hasLowercase) && hasUniqueLength && (hasSpace(value) || lacksDigit(value)))
}

func hasSpace(value string) bool     { return strings.ContainsFunc(value, unicode.IsSpace) }
func hasLowercase(value string) bool { return strings.ContainsFunc(value, unicode.IsLower) }
func lacksDigit(value string) bool   { return !strings.ContainsFunc(value, unicode.IsDigit) }
