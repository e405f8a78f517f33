package realtime_test

import (
	"testing"

	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/timetable/timetabletest"
)

func FuzzAcceptKeepsTimesOrdered(f *testing.F) {
	tt := timetabletest.Build(f, fiveCallTrip)
	f.Add(realtimetest.EncodeFeed(f, pollTime,
		formatTripUpdate(`stop_sequence: 2 arrival {delay: 900}`, `stop_id: "D" departure {time: 1796110200}`),
		`alert {informed_entity {trip {trip_id: "T"}} active_period {start: 1} header_text {translation {text: "<p>a&amp;b</p>"}}}`,
		`vehicle {trip {trip_id: "T"} `+vehiclePosition+`}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		feeds := realtimetest.NewFeeds(t, tt)
		for _, kind := range []realtime.FeedKind{realtime.TripUpdatesFeed, realtime.AlertsFeed, realtime.VehiclesFeed} {
			_ = feeds.Store.Accept(realtime.Feed{Kind: kind}, body, pollTime) // A refusal is a valid result.
		}
		for _, update := range *feeds.GetSnapshot(pollTime).TripUpdates {
			previousDeparture := update.Calls[0].Arrival
			for _, call := range update.Calls {
				if call.Arrival < previousDeparture || call.Departure < call.Arrival {
					t.Fatalf("times decrease: %v", update.Calls)
				}
				previousDeparture = call.Departure
			}
		}
	})
}
