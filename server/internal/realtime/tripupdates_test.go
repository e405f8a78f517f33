package realtime_test

import (
	"fmt"
	"maps"
	"strings"
	"testing"

	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

const fiveCallTrip = `trip L id=T: A 08:00, B 08:10, C 08:20, D 08:30, E 08:40`

var pollTime = timetabletest.ParseInstant("08:00")

func newFeeds(t *testing.T, timetableText string) *realtimetest.Feeds {
	return realtimetest.NewFeeds(t, timetabletest.Build(t, timetableText))
}

func toUnix(clockTime string) int64 { return timetabletest.ParseInstant(clockTime).Unix() }

// describeTrip returns the departure delay of each call of trip T on the test date, such as
// "- +240 skipped", where "-" is a scheduled call.
func describeTrip(snapshot *realtime.Snapshot) string {
	trip, _ := snapshot.Timetable.FindDatedTrip("net:T", timetabletest.Date)
	update := (*snapshot.TripUpdates)[trip]
	switch {
	case update == nil:
		return "no update"
	case update.IsDeleted:
		return "deleted"
	case update.IsCancelled:
		return "cancelled"
	}
	descriptions := make([]string, len(update.Calls))
	for callIndex, call := range update.Calls {
		_, scheduledDeparture := snapshot.Timetable.GetScheduledTimes(trip.Trip, callIndex)
		switch {
		case call.IsSkipped:
			descriptions[callIndex] = "skipped"
		case call.IsLive:
			descriptions[callIndex] = fmt.Sprintf("%+d", call.Departure-scheduledDeparture)
		default:
			descriptions[callIndex] = "-"
		}
	}
	return strings.Join(descriptions, " ")
}

func expectTrip(t *testing.T, snapshot *realtime.Snapshot, expected string) {
	t.Helper()
	if actual := describeTrip(snapshot); actual != expected {
		t.Errorf("trip = %q, expected %q", actual, expected)
	}
}

func formatTripUpdate(stopTimeUpdates ...string) string {
	return `trip_update {trip {trip_id: "T"} stop_time_update: [{` + strings.Join(stopTimeUpdates, "}, {") + `}]}`
}

func TestStopTimeUpdates(t *testing.T) {
	tests := map[string]struct {
		updates  []string
		expected string
	}{
		"delay propagates to later calls only": {
			[]string{`stop_sequence: 3 departure {delay: 240}`}, "- - +240 +240 +240"},
		"delay propagates across a skipped call": {
			[]string{`stop_sequence: 2 departure {delay: 240}`, `stop_sequence: 3 schedule_relationship: SKIPPED`},
			"- +240 skipped +240 +240"},
		"delay ends at the next update": {
			[]string{`stop_sequence: 1 departure {delay: 240}`, `stop_sequence: 4 departure {delay: 60}`}, "+240 +240 +240 +60 +60"},
		"delay ends at NO_DATA": {
			[]string{`stop_sequence: 1 departure {delay: 240}`, `stop_sequence: 3 schedule_relationship: NO_DATA`}, "+240 +240 - - -"},
		"delay is derived from time": {
			[]string{fmt.Sprintf(`stop_sequence: 4 departure {time: %d}`, toUnix("08:33"))}, "- - - +180 +180"},
		"time wins over delay": {
			[]string{fmt.Sprintf(`stop_sequence: 4 departure {delay: 30 time: %d}`, toUnix("08:33"))}, "- - - +180 +180"},
		"departure is derived from arrival": {
			[]string{`stop_sequence: 4 arrival {delay: 120}`}, "- - - +120 +120"},
		"stop_id matches without stop_sequence": {
			[]string{`stop_id: "D" departure {delay: 60}`}, "- - - +60 +60"},
		"parent stop id matches": {
			[]string{`stop_id: "D-parent" departure {delay: 60}`}, "- - - +60 +60"},
		"stop_id wins over a stop_sequence of another stop": {
			[]string{`stop_sequence: 3 stop_id: "D" departure {delay: 60}`}, "- - - +60 +60"},
		"unknown stop is ignored": {
			[]string{`stop_id: "Z" departure {delay: 600}`, `stop_id: "D" departure {delay: 60}`}, "- - - +60 +60"},
		"estimate more than 10 minutes early is ignored": {
			[]string{`stop_sequence: 1 departure {delay: -601}`, `stop_sequence: 3 departure {delay: 0}`}, "- - +0 +0 +0"},
		"estimate of another day is ignored": {
			[]string{fmt.Sprintf(`stop_sequence: 1 departure {time: %d}`, toUnix("2026-12-02 08:00"))}, "no update"},
		"propagated delay yields to a later estimate": {
			[]string{`stop_sequence: 1 departure {delay: 900}`, `stop_sequence: 3 departure {delay: 0}`}, "+900 +600 +0 +0 +0"},
		"contradictory estimates never decrease": {
			[]string{`stop_sequence: 1 departure {delay: 900}`, `stop_sequence: 2 departure {delay: 0}`}, "+900 +300 +0 +0 +0"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			feeds := newFeeds(t, fiveCallTrip)
			feeds.Publish(realtime.TripUpdatesFeed, pollTime, formatTripUpdate(test.updates...))
			expectTrip(t, feeds.GetSnapshot(pollTime), test.expected)
		})
	}
}

func TestTripRelationships(t *testing.T) {
	for relationship, expected := range map[string]string{
		"SCHEDULED": "+60 +60 +60 +60 +60", "CANCELED": "cancelled", "7": "deleted", "DUPLICATED": "no update", "ADDED": "no update",
	} {
		t.Run(relationship, func(t *testing.T) {
			feeds := newFeeds(t, fiveCallTrip)
			feeds.Publish(realtime.TripUpdatesFeed, pollTime, `trip_update {trip {trip_id: "T" schedule_relationship: `+relationship+`} delay: 60}`)
			expectTrip(t, feeds.GetSnapshot(pollTime), expected)
		})
	}
}

func TestArrivalIsDerivedFromDeparture(t *testing.T) {
	feeds := newFeeds(t, `trip L id=T: A 08:00, B 08:10-08:12, C 08:20`)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, formatTripUpdate(`stop_sequence: 2 departure {delay: 60}`))

	call := (*feeds.GetSnapshot(pollTime).TripUpdates)[timetable.DatedTrip{Date: timetabletest.Date}].Calls[1]

	if expected := int32(8*3600 + 11*60); call.Arrival != expected {
		t.Errorf("arrival = %d, expected %d", call.Arrival, expected)
	}
}

func TestLoopStopMatchesCallNearestInTime(t *testing.T) {
	feeds := newFeeds(t, `trip L id=T: A 08:00, B 08:10, A 08:20, C 08:30`)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, formatTripUpdate(fmt.Sprintf(`stop_id: "A" arrival {time: %d}`, toUnix("08:21"))))
	expectTrip(t, feeds.GetSnapshot(pollTime), "- - +60 +60")
}

func TestUpdateWithoutStartDateMatchesNearestServiceDate(t *testing.T) {
	feeds := newFeeds(t, `trip L id=T: A 23:50, B 24:20`)
	afterMidnight := timetabletest.ParseInstant("2026-12-02 00:05")
	feeds.Publish(realtime.TripUpdatesFeed, afterMidnight, formatTripUpdate(`stop_sequence: 2 arrival {delay: 60}`))
	expectTrip(t, feeds.GetSnapshot(afterMidnight), "- +60")
}

func TestStartDateSelectsServiceDate(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	dayBefore := timetabletest.ParseInstant("2026-11-30 08:00")
	feeds.Publish(realtime.TripUpdatesFeed, dayBefore, `trip_update {trip {trip_id: "T" start_date: "20261201" schedule_relationship: CANCELED}}`)
	expectTrip(t, feeds.GetSnapshot(dayBefore), "cancelled")
}

func TestStartTimeSelectsFrequencyTrip(t *testing.T) {
	feeds := newFeeds(t, "trip L id=F@07:40:00: A 07:40, B 07:50\ntrip L id=F@08:00:00: A 08:00, B 08:10")
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, `trip_update {trip {trip_id: "F" start_time: "8:00:00"} delay: 60}`)

	updates := *feeds.GetSnapshot(pollTime).TripUpdates

	if len(updates) != 1 || updates[timetable.DatedTrip{Trip: 1, Date: timetabletest.Date}] == nil {
		t.Errorf("updates = %v, expected only the 08:00 trip", updates)
	}
}

func TestUnmatchedEntitiesAreCountedAndSkipped(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)

	report := feeds.Publish(realtime.TripUpdatesFeed, pollTime,
		`trip_update {trip {trip_id: "other"} delay: 60}`,
		`trip_update {delay: 60}`,
		`trip_update {trip {trip_id: "T" start_date: "20280101"} delay: 60}`,
		formatTripUpdate(`stop_sequence: 5 arrival {delay: 60}`))

	expected := realtime.Report{realtime.UnknownTrip: 2, realtime.NotRunning: 1, realtime.Matched: 1}
	if !maps.Equal(report, expected) {
		t.Errorf("report = %v, expected %v", report, expected)
	}
	expectTrip(t, feeds.GetSnapshot(pollTime), "- - - - +60")
}
