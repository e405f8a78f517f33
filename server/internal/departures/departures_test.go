package departures

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

// describeDepartures returns lines such as "net:T 08:04 live" for the given stops at 08:00.
func describeDepartures(t *testing.T, timetableText string, stopIDs []string, entities ...string) []string {
	tt, now := timetabletest.Build(t, timetableText), timetabletest.ParseInstant("08:00")
	feeds := realtimetest.NewFeeds(t, tt)
	feeds.Publish(realtime.TripUpdatesFeed, now, entities...)
	var stops []timetable.StopIndex
	for _, stopID := range stopIDs {
		stop, _ := tt.FindStop("net:" + stopID)
		stops = append(stops, stop)
	}
	var lines []string
	for _, departure := range ListDepartures(feeds.GetSnapshot(now), stops, now) {
		lines = append(lines, fmt.Sprint(tt.Trips[departure.Trip].ID, " ", departure.ExpectedTime.Format("15:04"), " ", departure.Status))
	}
	return lines
}

func TestLiveStateAtStop(t *testing.T) {
	tests := map[string]struct {
		timetable string
		entity    string
		expected  []string
	}{
		"late bus stays listed after its scheduled time": {
			"trip L id=T: A 07:55, B 08:10", `trip {trip_id: "T"} delay: 480`, []string{"net:T 08:03 live"}},
		"early bus that has left is not listed": {
			"trip L id=T: A 08:02, B 08:10", `trip {trip_id: "T"} delay: -180`, nil},
		"early bus enters the horizon": {
			"trip L id=T: A 09:32, B 09:40", `trip {trip_id: "T"} delay: -180`, []string{"net:T 09:29 live"}},
		"delay reorders departures": {
			"trip L id=T: A 08:05, B 08:10\ntrip L id=U: A 08:08, B 08:13", `trip {trip_id: "T"} delay: 240`,
			[]string{"net:U 08:08 scheduled", "net:T 08:09 live"}},
		"call before the first update is scheduled": {
			"trip L id=T: A 08:05, B 08:10", `trip {trip_id: "T"} stop_time_update {stop_id: "B" arrival {delay: 60}}`,
			[]string{"net:T 08:05 scheduled"}},
		"cancelled trip is listed as cancelled": {
			"trip L id=T: A 08:05, B 08:10", `trip {trip_id: "T" schedule_relationship: CANCELED}`, []string{"net:T 08:05 cancelled"}},
		"skipped call is listed as cancelled": {
			"trip L id=T: A 08:05, B 08:10", `trip {trip_id: "T"} stop_time_update {stop_id: "A" schedule_relationship: SKIPPED}`,
			[]string{"net:T 08:05 cancelled"}},
		"deleted trip is not listed": {
			"trip L id=T: A 08:05, B 08:10", `trip {trip_id: "T" schedule_relationship: 7}`, nil},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual := describeDepartures(t, test.timetable, []string{"A"}, "trip_update {"+test.entity+"}")
			if !slices.Equal(actual, test.expected) {
				t.Errorf("departures = %q, expected %q", actual, test.expected)
			}
		})
	}
}

func TestCountIsLimitedForEachStop(t *testing.T) {
	var text strings.Builder
	for minute := 10; minute < 25; minute++ {
		fmt.Fprintf(&text, "trip L: A 08:%d, B 09:%d, C 09:59\n", minute, minute)
	}
	if actual := describeDepartures(t, text.String(), []string{"A", "B"}); len(actual) != 2*maxCount {
		t.Errorf("departure count = %d, expected %d", len(actual), 2*maxCount)
	}
}

func TestPlatformAndItsParentShareOneDeparture(t *testing.T) {
	if actual := describeDepartures(t, "trip L: A 08:05, B 08:10", []string{"A", "A-parent"}); len(actual) != 1 {
		t.Errorf("departures = %q, expected one", actual)
	}
}
