// Package timetabletest builds timetables for tests from a short text.
//
// Each line is one statement. Options have the form key=value, and "_" in a value stands for a space.
//
//	network ID [from=2026-11-01] [until=2026-12-31]
//	stop ID [x=METRES] [y=METRES] [parent=ID] [name=] [code=] [platform=] [wheelchair=yes|no]
//	line ID [mode=train]
//	booking ID [message=] [phone=] [url=] [notice=2h] [lastDay=1 lastTime=16:00]
//	trip LINE [id=] [dates=DATE,DATE] [direction=1] [headsign=] [wheelchair=yes|no] : CALL, CALL...
//	transfer STOP STOP [min=SECONDS] [forbidden] [fromLine=] [toLine=] [fromTrip=] [toTrip=]
//	continue TRIP TRIP
//
// A CALL is "STOP 08:00" or "STOP 08:00-08:02", then any of noBoarding, noAlighting and booking=ID.
//
// Statements belong to the last network, "net" by default, and IDs become "network:ID". A stop or
// line that is not declared is created on first use. A stop without x and y lies 5 km from any
// other. A stop without a parent gets the parent "ID-parent". Trips run on every date of their
// network, and their default IDs are "LINE-1", "LINE-2" and so on.
package timetabletest

import (
	"fmt"
	"math"
	"strings"
	"testing"
	"time"
	_ "time/tzdata" // Location must load on a system without a time zone database.

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

// Date is the reference date of tests: Tuesday 2026-12-01.
var Date = timetable.NewDate(2026, time.December, 1)

// Location is the time zone of every built timetable: Europe/Paris.
var Location = loadLocation()

func loadLocation() *time.Location {
	location, err := time.LoadLocation("Europe/Paris")
	if err != nil {
		panic(err)
	}
	return location
}

// Build returns the timetable that text describes. It fails the test when text is invalid.
func Build(t testing.TB, text string) *timetable.Timetable {
	t.Helper()
	built, err := Parse(text)
	if err != nil {
		t.Fatal(err)
	}
	return built
}

// Parse returns the timetable that text describes.
func Parse(text string) (*timetable.Timetable, error) {
	b := newBuilder()
	for line := range strings.Lines(text) {
		if line = strings.TrimSpace(line); line == "" {
			continue
		}
		if b.addStatement(line); b.err != nil {
			return nil, fmt.Errorf("timetable statement %q: %w", line, b.err)
		}
	}
	return timetable.New(b.schedule, Location), nil
}

// NewPoint returns the point eastM and northM metres from the point where x and y are 0.
func NewPoint(eastM, northM float64) geo.Point {
	const lat, lon, metresPerDegree = 43.6, 7.0, 111195.08
	return geo.Point{
		Lat: lat + northM/metresPerDegree,
		Lon: lon + eastM/(metresPerDegree*math.Cos(lat*math.Pi/180)),
	}
}

// ParseInstant parses "08:00" (on Date), "08:00:30" or "2026-12-02 08:00" in Location. It panics
// when text has another form.
func ParseInstant(text string) time.Time {
	if !strings.Contains(text, " ") {
		text = Date.String() + " " + text
	}
	if strings.Count(text, ":") == 1 {
		text += ":00"
	}
	instant, err := time.ParseInLocation(time.DateTime, text, Location)
	if err != nil {
		panic(err)
	}
	return instant
}

// NewDelay returns a live update in which every call of trip is delaySeconds late.
func NewDelay(source *timetable.Timetable, trip timetable.TripIndex, delaySeconds int32) *timetable.TripUpdate {
	calls := make([]timetable.CallUpdate, len(source.GetPattern(trip).Calls))
	for callIndex := range calls {
		arrival, departure := source.GetScheduledTimes(trip, callIndex)
		calls[callIndex] = timetable.CallUpdate{Arrival: arrival + delaySeconds, Departure: departure + delaySeconds, IsLive: true}
	}
	return &timetable.TripUpdate{Calls: calls}
}
