package importer

import (
	"slices"
	"strings"
	"unicode"

	"cabas/internal/spreadsheet"
)

// shapeSampleSize is the number of leading rows from which the usual shape of a file's codes is taken.
const shapeSampleSize = 200

// findLastHeadingNumber returns the number of the last of the leading rows that read as words and not as
// the codes below them, or 0. Without it, a title or an unknown header would reach a pupil as a code.
func findLastHeadingNumber(rows []spreadsheet.Row) int {
	sample := make([]string, min(len(rows), shapeSampleSize))
	for index := range sample {
		sample[index], _ = rows[index].GetCell(codeColumn)
	}
	lastNumber := 0
	for index, value := range sample {
		if value != "" && !isHeading(value, sample) {
			break
		}
		lastNumber = rows[index].Number
	}
	return lastNumber
}

func isHeading(value string, sample []string) bool {
	// A trait is unusual if value has it and at least half of the sample does not.
	isUnusual := func(hasTrait func(string) bool) bool {
		withoutTrait := slices.DeleteFunc(slices.Clone(sample), hasTrait)
		return hasTrait(value) && len(withoutTrait)*2 >= len(sample)
	}
	hasUniqueLength := !slices.ContainsFunc(sample, func(other string) bool { return other != value && len(other) == len(value) })
	return isUnusual(hasSpace) ||
		(isUnusual(lacksDigit) && (hasUniqueLength || isUnusual(hasLowercase))) ||
		(isUnusual(hasLowercase) && hasUniqueLength && (hasSpace(value) || lacksDigit(value)))
}

func hasSpace(value string) bool     { return strings.ContainsFunc(value, unicode.IsSpace) }
func hasLowercase(value string) bool { return strings.ContainsFunc(value, unicode.IsLower) }
func lacksDigit(value string) bool   { return !strings.ContainsFunc(value, unicode.IsDigit) }
