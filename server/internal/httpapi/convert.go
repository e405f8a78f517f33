package httpapi

import (
	"time"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bundle"
	"mimosa/server/internal/timetable"
)

// toAPITime returns instant in the region's UTC offset, in whole seconds.
func toAPITime(tt *timetable.Timetable, instant time.Time) time.Time {
	return instant.In(tt.Location).Truncate(time.Second)
}

// toOptionalAPITime is toAPITime, with nil for the zero time.
func toOptionalAPITime(tt *timetable.Timetable, instant time.Time) *time.Time {
	if instant.IsZero() {
		return nil
	}
	return new(toAPITime(tt, instant))
}

// toAPIBookingRule returns nil for timetable.NoIndex.
func toAPIBookingRule(tt *timetable.Timetable, index timetable.BookingRuleIndex) *api.BookingRule {
	if index == timetable.NoIndex {
		return nil
	}
	return new(bundle.ToBookingRule(tt.BookingRules[index]))
}
