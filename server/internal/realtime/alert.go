package realtime

import (
	"slices"
	"time"

	"mimosa/server/internal/timetable"
)

// Severity orders alerts from least to most severe.
type Severity uint8

// Severity values.
const (
	SeverityInfo Severity = iota
	SeverityWarning
	SeveritySevere
)

// String returns "info", "warning" or "severe".
func (s Severity) String() string { return [...]string{"info", "warning", "severe"}[s] }

// Period is a time range that excludes End. A zero End means no end.
type Period struct {
	Start, End time.Time
}

func (p Period) endsAfter(instant time.Time) bool { return p.End.IsZero() || p.End.After(instant) }

// anyDate is the date of a trip descriptor without start_date.
const anyDate timetable.Date = 0

// Alert is a disruption or notice of one network. One that names no line, stop or trip concerns
// the whole network.
type Alert struct {
	ID        string
	NetworkID string
	Lines     []timetable.LineIndex
	// Stops are affected whatever the line, and AffectedStops only for Lines and Trips.
	Stops         []timetable.StopIndex
	AffectedStops []timetable.StopIndex
	Trips         []timetable.TripIndex
	Severity      Severity
	Header        Translations
	Description   Translations
	URL           Translations
	// Periods is not empty, and is ordered by Start.
	Periods []Period
	// datedTrips has each of Trips with the date that its selector names, or with anyDate.
	datedTrips []timetable.DatedTrip
	// Fingerprint is a hash of the other fields.
	Fingerprint uint64
}

// CurrentAlert is an alert that has not expired, with its current or next period.
type CurrentAlert struct {
	*Alert
	Period     Period
	IsUpcoming bool
}

// findPeriod returns the current or next period. There is none when the alert has expired.
func (a *Alert) findPeriod(now time.Time) (Period, bool) {
	index := slices.IndexFunc(a.Periods, func(period Period) bool { return period.endsAfter(now) })
	if index < 0 {
		return Period{}, false
	}
	return a.Periods[index], true
}

// Ride is a part of one trip, between two of its calls.
type Ride struct {
	Trip             timetable.TripIndex
	Date             timetable.Date
	FromCall, ToCall int
	Start, End       time.Time
}

// affectsRide reports whether the alert is active during ride and names its line, its trip, or the
// stop where it starts or ends.
func (a *Alert) affectsRide(tt *timetable.Timetable, ride Ride) bool {
	if period, isFound := a.findPeriod(ride.Start); !isFound || period.Start.After(ride.End) {
		return false
	}
	pattern := tt.GetPattern(ride.Trip)
	isRidden := func(trip timetable.DatedTrip) bool {
		return trip.Trip == ride.Trip && (trip.Date == anyDate || trip.Date == ride.Date)
	}
	return slices.Contains(a.Lines, pattern.Line) || slices.ContainsFunc(a.datedTrips, isRidden) ||
		a.affectsPlatform(tt, pattern.Calls[ride.FromCall].Stop) || a.affectsPlatform(tt, pattern.Calls[ride.ToCall].Stop)
}

func (a *Alert) affectsPlatform(tt *timetable.Timetable, platform timetable.StopIndex) bool {
	return slices.Contains(a.Stops, platform) || slices.Contains(a.Stops, tt.Stops[platform].Parent)
}
