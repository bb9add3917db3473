package spreadsheet

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

// significantDigitCount is a spreadsheet's precision. It replaces any further digits with zeros.
const significantDigitCount = 15

var (
	storedNumber     = regexp.MustCompile(`^-?(0|[1-9]\d*)(\.\d+)?([eE][-+]?\d+)?$`)
	zeroFilledNumber = regexp.MustCompile(`^[1-9]\d{14}0+$`)
	displayedDate    = regexp.MustCompile(`\d[-/:][\d\pL]|\pL{3}[-/]\d|\d[ .,]+\d{4}$|\pL{3} \d{4}$`)
	nonDigits        = regexp.MustCompile(`\D`)
	// A spreadsheet that took an identifier for a number writes it like 9,78841E+12.
	scientificNotation = regexp.MustCompile(`^\d([.,]\d+[eE]\+?|[eE]\+)\d+$`)
)

// IsShortenedNumber reports whether value is a long number of which a spreadsheet has dropped digits.
func IsShortenedNumber(value string) bool {
	return scientificNotation.MatchString(value)
}

// formatNumber returns the text of an xlsx cell from its stored and displayed values.
func formatNumber(stored, displayed string) (text string, isDate bool) {
	number, err := strconv.ParseFloat(stored, 64)
	if err != nil || !storedNumber.MatchString(stored) {
		return stored, false
	}
	if math.Abs(number) >= math.Pow10(significantDigitCount) {
		return strconv.FormatFloat(number, 'E', -1, 64), false
	}
	plain := formatWithoutFloatNoise(number)
	displayedDigits := strings.TrimLeft(nonDigits.ReplaceAllString(displayed, ""), "0")
	switch {
	case strings.HasSuffix(displayed, "%"):
		return formatWithoutFloatNoise(number*100) + "%", false
	case displayedDigits == plain && !strings.ContainsAny(displayed, ".,"):
		// The format only adds leading zeros, dashes or a prefix, which belong to an identifier.
		return displayed, false
	case displayedDate.MatchString(displayed):
		return displayed, true
	}
	return plain, false
}

// formatWithoutFloatNoise writes 59.699999999999996 as 59.7.
func formatWithoutFloatNoise(number float64) string {
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(number, 'g', significantDigitCount, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}
