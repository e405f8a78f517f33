package planning

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

var testArea = geo.BoundingBox{West: 6.6, South: 43.4, East: 7.45, North: 43.95}

// fixture is a planner with the request and live data that a test adjusts before it plans.
type fixture struct {
	t       testing.TB
	planner *Planner
	request Request
	live    LiveData
}

// newFixture returns a fixture for a text timetable, with the app's default preferences.
func newFixture(t testing.TB, text string) *fixture {
	t.Helper()
	return newFixtureFor(t, timetabletest.Build(t, text), nil)
}

func newFixtureFor(t testing.TB, source *timetable.Timetable, graph *streets.Graph) *fixture {
	return &fixture{
		t:       t,
		planner: New(source, graph, testArea),
		request: Request{Modes: []timetable.Mode{timetable.ModeBus, timetable.ModeTrain}, WalkSpeedKmh: 4.5, MaxWalkM: 1000},
		live:    LiveData{Now: timetabletest.ParseInstant("05:00")},
	}
}

// findPlace returns the parent stop with the given name, or the point "x,y" in metres.
func (f *fixture) findPlace(name string) Place {
	f.t.Helper()
	var x, y float64
	if _, err := fmt.Sscanf(name, "%f,%f", &x, &y); err == nil {
		return Place{Label: name, Point: timetabletest.NewPoint(x, y)}
	}
	for _, stop := range f.planner.Timetable.Stops {
		if stop.Name == name && stop.Parent == timetable.NoIndex {
			return Place{Label: name, Point: stop.Point, StopID: stop.ID}
		}
	}
	f.t.Fatalf("no parent stop is named %q", name)
	return Place{}
}

func (f *fixture) setRequest(origin, destination, instant string, isArriveBy bool) {
	f.t.Helper()
	f.request.Origin, f.request.Destination = f.findPlace(origin), f.findPlace(destination)
	f.request.Time, f.request.IsArriveBy = timetabletest.ParseInstant(instant), isArriveBy
}

func (f *fixture) departAt(origin, destination, instant string) Result {
	f.t.Helper()
	f.setRequest(origin, destination, instant, false)
	return f.planPage("")
}

func (f *fixture) arriveBy(origin, destination, instant string) Result {
	f.t.Helper()
	f.setRequest(origin, destination, instant, true)
	return f.planPage("")
}

// planPage plans the current request at cursor.
func (f *fixture) planPage(cursor string) Result {
	f.t.Helper()
	request := f.request
	request.Cursor = cursor
	result, err := f.planner.Plan(request, f.live)
	if err != nil {
		f.t.Fatal(err)
	}
	return result
}

// delayTrip makes a trip late on the reference date, and returns its update for further changes.
func (f *fixture) delayTrip(tripID string, delay time.Duration) *timetable.TripUpdate {
	f.t.Helper()
	trip, isFound := f.planner.Timetable.FindDatedTrip(tripID, timetabletest.Date)
	if !isFound {
		f.t.Fatalf("trip %q does not run on the reference date", tripID)
	}
	if f.live.TripUpdates == nil {
		f.live.TripUpdates = &timetable.TripUpdates{}
	}
	update := timetabletest.NewDelay(f.planner.Timetable, trip.Trip, int32(delay.Seconds()))
	(*f.live.TripUpdates)[trip] = update
	return update
}

// expectItineraries compares all of result with the lines of formatItinerary.
func (f *fixture) expectItineraries(result Result, expected ...string) {
	f.t.Helper()
	if diff := cmp.Diff(expected, f.formatItineraries(result)); diff != "" {
		f.t.Errorf("itineraries (-expected +actual):\n%s", diff)
	}
}

// expectFirst compares only the first itinerary of result.
func (f *fixture) expectFirst(result Result, expected string) {
	f.t.Helper()
	if actual := f.formatItineraries(result); len(actual) == 0 || actual[0] != expected {
		f.t.Errorf("itineraries = %q, expected the first to be %q", actual, expected)
	}
}

func (f *fixture) expectReason(result Result, expected NoResultReason) {
	f.t.Helper()
	if len(result.Itineraries) > 0 || result.NoResultReason != expected {
		f.t.Errorf("reason = %q with itineraries %q, expected %q", result.NoResultReason, f.formatItineraries(result), expected)
	}
}

func (f *fixture) formatItineraries(result Result) []string {
	var lines []string
	for _, itinerary := range result.Itineraries {
		lines = append(lines, f.formatItinerary(itinerary))
	}
	return lines
}

// formatItinerary returns a line such as "walk 6 > L1 A 08:00 B 08:10 > stay L2 B 08:10 C 08:20".
// A walk or bike ride shows its minutes, and a time on another date than the reference its day offset.
func (f *fixture) formatItinerary(itinerary Itinerary) string {
	source := f.planner.Timetable
	var parts []string
	for _, leg := range itinerary.Legs {
		if leg.Ride == nil {
			parts = append(parts, fmt.Sprintf("%s %.0f", leg.Mode, leg.End.Sub(leg.Start).Minutes()))
			continue
		}
		part := fmt.Sprintf("%s %s %s %s %s", source.Lines[source.GetPattern(leg.Ride.Trip).Line].ShortName,
			leg.From.Name, formatTime(leg.Start), leg.To.Name, formatTime(leg.End))
		if leg.Ride.IsInSeatTransfer {
			part = "stay " + part
		}
		parts = append(parts, part)
	}
	return strings.Join(parts, " > ")
}

func formatTime(instant time.Time) string {
	text := instant.In(timetabletest.Location).Format("15:04")
	if dayOffset := timetable.DateAt(instant, timetabletest.Location) - timetabletest.Date; dayOffset != 0 {
		text += fmt.Sprintf("%+d", dayOffset)
	}
	return text
}
