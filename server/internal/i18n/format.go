package i18n

import (
	"fmt"
	"text/template"

	"github.com/spf13/cast"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"cabas/internal/calendar"
)

var spanishMonths = [...]string{
	"enero", "febrero", "marzo", "abril", "mayo", "junio",
	"julio", "agosto", "septiembre", "octubre", "noviembre", "diciembre",
}

// FormatMoney writes an amount in euros: "€1,234.50" or "1.234,50 €".
func (l Language) FormatMoney(cents int) string {
	amount := message.NewPrinter(language.Make(string(l))).Sprintf("%.2f", float64(cents)/100)
	if l == Spanish {
		return amount + "\u00a0€"
	}
	return "€" + amount
}

// FormatDate writes a day and month: "24 October" or "24 de octubre".
func (l Language) FormatDate(date calendar.Date) string {
	if l == Spanish {
		return fmt.Sprintf("%d de %s", date.Day(), l.FormatMonth(date))
	}
	return fmt.Sprintf("%d %s", date.Day(), l.FormatMonth(date))
}

// FormatMonth writes the name of the date's month.
func (l Language) FormatMonth(date calendar.Date) string {
	if l == Spanish {
		return spanishMonths[date.Month()-1]
	}
	return date.Month().String()
}

// The functions take any, because params that were stored as JSON hold float64 and string values.
func (l Language) getTemplateFuncs() template.FuncMap {
	return template.FuncMap{
		"money": func(cents any) string { return l.FormatMoney(cast.ToInt(cents)) },
		"date": func(value any) (string, error) {
			date, err := calendar.ParseDate(fmt.Sprint(value))
			return l.FormatDate(date), err
		},
		"month": func(value any) (string, error) {
			date, err := calendar.ParseDate(fmt.Sprint(value))
			return l.FormatMonth(date), err
		},
	}
}
