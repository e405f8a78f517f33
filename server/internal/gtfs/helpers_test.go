package gtfs

import (
	"bytes"
	"fmt"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

const stopTimesHeader = "trip_id,arrival_time,departure_time,stop_id,stop_sequence"

func newOptions(tb testing.TB) Options {
	tb.Helper()
	location, err := time.LoadLocation("Europe/Paris")
	expect.NoError(tb, err)
	return Options{
		Network:     region.Network{ID: "n", Name: "Network", Colour: "#123456"},
		Location:    location,
		BoundingBox: geo.BoundingBox{West: 6.6, South: 43.4, East: 7.45, North: 43.95},
	}
}

func readArchive(tb testing.TB, archive []byte, options Options) (*Feed, error) {
	return Read(tb.Context(), bytes.NewReader(archive), int64(len(archive)), options)
}

func readFeed(tb testing.TB, files gtfstest.Feed, overrides ...func(*Options)) *Feed {
	tb.Helper()
	options := newOptions(tb)
	for _, override := range overrides {
		override(&options)
	}
	feed, err := readArchive(tb, files.Zip(tb), options)
	expect.NoError(tb, err)
	return feed
}

func readTimetable(tb testing.TB, files gtfstest.Feed, overrides ...func(*Options)) *timetable.Timetable {
	tb.Helper()
	return timetable.New(readFeed(tb, files, overrides...).Schedule, newOptions(tb).Location)
}

func joinRows(rows ...string) string { return strings.Join(rows, "\n") + "\n" }

// formatStopTimes converts calls such as "A 08:00, B 08:10" to rows of stop_times.txt.
func formatStopTimes(tripID, calls string) string {
	var rows strings.Builder
	for index, call := range strings.Split(calls, ", ") {
		stopID, clockTime, _ := strings.Cut(call, " ")
		fmt.Fprintf(&rows, "%s,%s:00,%[2]s:00,%s,%d\n", tripID, clockTime, stopID, index+1)
	}
	return rows.String()
}

// describeCalls formats each call of a trip as its stop id and departure time.
func describeCalls(tb testing.TB, tt *timetable.Timetable, tripID string) string {
	tb.Helper()
	trip := findTrip(tb, tt, tripID)
	var calls []string
	for index, call := range tt.GetPattern(trip).Calls {
		_, departure := tt.GetScheduledTimes(trip, index)
		calls = append(calls, strings.TrimPrefix(tt.Stops[call.Stop].ID, "n:")+" "+formatTime(departure))
	}
	return strings.Join(calls, ", ")
}

func findTrip(tb testing.TB, tt *timetable.Timetable, tripID string) timetable.TripIndex {
	tb.Helper()
	trips := tt.FindTrips("n:" + tripID)
	if len(trips) != 1 {
		tb.Fatalf("found %d trips with id %s, expected 1", len(trips), tripID)
	}
	return trips[0]
}

func findStop(tb testing.TB, tt *timetable.Timetable, stopID string) timetable.Stop {
	tb.Helper()
	index, isFound := tt.FindStop("n:" + stopID)
	if !isFound {
		tb.Fatalf("stop %s is missing", stopID)
	}
	return tt.Stops[index]
}

func findParent(tb testing.TB, tt *timetable.Timetable, stopID string) timetable.Stop {
	tb.Helper()
	return tt.Stops[findStop(tb, tt, stopID).Parent]
}

func listTripIDs(schedule timetable.Schedule) []string {
	var ids []string
	for _, trip := range schedule.Trips {
		ids = append(ids, trip.ID)
	}
	return ids
}
