package importer

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"cabas/internal/i18n"
	"cabas/internal/spreadsheet"
)

const (
	maxPriceCents = 1_000_000
	// centTolerance admits float noise such as 59.699999999999996, and no real fraction of a cent.
	centTolerance = 1e-6
)

var (
	currencyMarks = regexp.MustCompile(`^(?i)(€|eur)[\s\p{Zs}]*|[\s\p{Zs}]*(€|euros?|eur)$`)
	// In 1.234 and 1,234 the mark may separate thousands or decimals.
	ambiguousPrice = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	plainPrice     = regexp.MustCompile(`^(\d*)(?:[.,'](\d+))?$`)
	groupedPrice   = regexp.MustCompile(`^(\d{1,3})(?:\.(\d{3}),|,(\d{3})\.|[\p{Zs}'](\d{3})(?:[.,]|$))(\d*)$`)
)

// readPrice returns an amount in euros as cents.
func (p *rowParser) readPrice(column *spreadsheet.Column) *int {
	value := p.readCell(column)
	if value == "" {
		return nil
	}
	cents, problemCode := parsePrice(value)
	if problemCode != "" {
		p.reject(column, problemCode, i18n.Params{"MaxCents": maxPriceCents})
	}
	return &cents
}

func parsePrice(value string) (cents int, problemCode string) {
	amount := currencyMarks.ReplaceAllString(value, "")
	if ambiguousPrice.MatchString(amount) {
		return 0, "price_ambiguous"
	}
	parts := groupedPrice.FindStringSubmatch(amount)
	if parts == nil {
		parts = plainPrice.FindStringSubmatch(amount)
	}
	if parts == nil {
		return 0, "price_invalid"
	}
	fractionIndex := len(parts) - 1
	euros, err := strconv.ParseFloat(strings.Join(parts[1:fractionIndex], "")+"."+parts[fractionIndex], 64)
	roundedCents := math.Round(euros * 100)
	switch {
	case err != nil || math.Abs(euros*100-roundedCents) > centTolerance:
		return 0, "price_invalid"
	case roundedCents > maxPriceCents:
		return 0, "price_too_high"
	}
	return int(roundedCents), ""
}
