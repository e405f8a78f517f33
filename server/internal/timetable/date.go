package timetable

import (
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date, counted in days since 1970-01-01. Date+1 is the next day.
type Date int32

// NewDate returns the Date of a year, month and day.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateAt returns the calendar date of instant in location.
func DateAt(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return 0, fmt.Errorf("date %q is not a valid YYYY-MM-DD date", text)
	}
	return NewDate(parsed.Date()), nil
}

// String formats the date as YYYY-MM-DD.
func (d Date) String() string { return d.toUTC().Format(time.DateOnly) }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.toUTC().Weekday() }

// Start returns the instant from which the date's GTFS times count: local noon minus 12 h, which
// differs from midnight on daylight-saving days.
func (d Date) Start(location *time.Location) time.Time {
	year, month, day := d.toUTC().Date()
	return time.Date(year, month, day, 12, 0, 0, 0, location).Add(-12 * time.Hour)
}

func (d Date) toUTC() time.Time { return time.Unix(int64(d)*secondsPerDay, 0).UTC() }
