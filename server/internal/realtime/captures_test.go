package realtime_test

import (
	"maps"
	"os"
	"slices"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

// capture is one real feed, recorded at polledAt, with the outcome of its entities.
type capture struct {
	path     string
	kind     realtime.FeedKind
	gtfsPath string
	polledAt string
	expected realtime.Report
}

var captures = []capture{
	{"grandole-2026/trip_updates.pb", realtime.TripUpdatesFeed, "realtime/grandole-2026/gtfs.zip", "2026-10-07 14:55",
		realtime.Report{realtime.Matched: 24}},
	{"grandole-2026/vehicle_positions.pb", realtime.VehiclesFeed, "realtime/grandole-2026/gtfs.zip", "2026-10-07 14:55",
		realtime.Report{realtime.Matched: 8}},
	// This timetable is an extract. Three updates name only calls that it lacks, and three alerts have no text.
	{"naolib-2026-11-08/trip_updates.pb", realtime.TripUpdatesFeed, "realtime/naolib-2026-11-08/gtfs.zip", "2026-11-08 00:08",
		realtime.Report{realtime.Matched: 76, realtime.NoUsableData: 3}},
	{"naolib-2026-11-08/alerts.pb", realtime.AlertsFeed, "realtime/naolib-2026-11-08/gtfs.zip", "2026-11-08 00:08",
		realtime.Report{realtime.Matched: 5, realtime.NoUsableData: 3, realtime.OutsideRegion: 39}},
	{"sncf-2026-08/trip_updates.pb", realtime.TripUpdatesFeed, "realtime/sncf-2026-08/gtfs.zip", "2026-08-26 10:18",
		realtime.Report{realtime.Matched: 7, realtime.AddedTrip: 2}},
	{"sncf-2026-08/service_alerts.pb", realtime.AlertsFeed, "realtime/sncf-2026-08/gtfs.zip", "2026-08-26 10:18",
		realtime.Report{realtime.Matched: 10}},
	// This timetable starts two days after the capture, so none of its trips runs on that date.
	{"sncf-2026-11-16/trip_updates.pb", realtime.TripUpdatesFeed, "riviera/sncf-national.zip", "2026-11-16 15:59",
		realtime.Report{realtime.NotRunning: 199, realtime.UnknownTrip: 39, realtime.AddedTrip: 15}},
	{"sncf-2026-11-16/alerts.pb", realtime.AlertsFeed, "riviera/sncf-national.zip", "2026-11-16 15:59",
		realtime.Report{realtime.Matched: 110}},
}

func readCapture(t testing.TB, path string) []byte {
	body, err := os.ReadFile(testfeeds.GetPath(t, "realtime/"+path))
	expect.NoError(t, err)
	return body
}

func TestRealCapturesMatchTheirTimetables(t *testing.T) {
	for _, capture := range captures {
		t.Run(capture.path, func(t *testing.T) {
			feeds := realtimetest.NewFeeds(t, testfeeds.LoadFeed(t, "net", capture.gtfsPath, "Europe/Paris"))
			report := feeds.PublishBody(capture.kind, timetabletest.ParseInstant(capture.polledAt), readCapture(t, capture.path))
			if !maps.Equal(report, capture.expected) {
				t.Errorf("report = %v, expected %v", report, capture.expected)
			}
		})
	}
}

// BenchmarkApplySNCFCapture decodes and applies the national trip updates and alerts. Target: 20 ms.
func BenchmarkApplySNCFCapture(b *testing.B) {
	tt := testfeeds.LoadFeed(b, "net", "riviera/sncf-national.zip", "Europe/Paris")
	// Extend every service to the capture's date, so that its trips match and their calls are updated.
	schedule := tt.Schedule
	schedule.Services = slices.Repeat([]timetable.Service{{timetable.NewDate(2026, time.November, 16)}}, len(tt.Services))
	feeds := realtimetest.NewFeeds(b, timetable.New(schedule, tt.Location))
	polledAt := timetabletest.ParseInstant("2026-11-16 15:59")
	tripUpdates, alerts := readCapture(b, "sncf-2026-11-16/trip_updates.pb"), readCapture(b, "sncf-2026-11-16/alerts.pb")
	var report realtime.Report
	for b.Loop() {
		report = feeds.PublishBody(realtime.TripUpdatesFeed, polledAt, tripUpdates)
		feeds.PublishBody(realtime.AlertsFeed, polledAt, alerts)
	}
	b.ReportMetric(float64(report[realtime.Matched]), "trips")
}
