// Package calendar provides dates without a time of day.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Date is a calendar date, written 2027-10-01 in JSON and stored in a date column.
// Dates are comparable with ==.
type Date struct {
	midnightUTC time.Time
}

// NewDate normalises out-of-range values as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// DateOf returns the date of instant in the instant's own location.
func DateOf(instant time.Time) Date {
	return NewDate(instant.Date())
}

// ParseDate parses a date written 2027-10-01.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	return Date{parsed}, err
}

func (d Date) Year() int              { return d.midnightUTC.Year() }
func (d Date) Month() time.Month      { return d.midnightUTC.Month() }
func (d Date) Day() int               { return d.midnightUTC.Day() }
func (d Date) Before(other Date) bool { return d.midnightUTC.Before(other.midnightUTC) }
func (d Date) After(other Date) bool  { return d.midnightUTC.After(other.midnightUTC) }
func (d Date) String() string         { return d.midnightUTC.Format(time.DateOnly) }

// AddDays returns the date dayCount days later, or earlier for a negative count.
func (d Date) AddDays(dayCount int) Date {
	return Date{d.midnightUTC.AddDate(0, 0, dayCount)}
}

// StartIn returns the instant at which the date begins in location.
func (d Date) StartIn(location *time.Location) time.Time {
	return time.Date(d.Year(), d.Month(), d.Day(), 0, 0, 0, 0, location)
}

func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind lets the generated server read a Date from a query parameter.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

func (d Date) Value() (driver.Value, error) { return d.String(), nil }

func (d *Date) Scan(value any) error {
	midnightUTC, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan value of type %T into calendar.Date", value)
	}
	*d = DateOf(midnightUTC)
	return nil
}

// StartOfMonth returns the first day of the date's month.
func (d Date) StartOfMonth() Date { return NewDate(d.Year(), d.Month(), 1) }

// StartOfNextMonth returns the first day of the month after the date's.
func (d Date) StartOfNextMonth() Date { return NewDate(d.Year(), d.Month()+1, 1) }

// Latest returns the later of two dates.
func Latest(first, second Date) Date {
	if second.After(first) {
		return second
	}
	return first
}
