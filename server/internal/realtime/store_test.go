package realtime_test

import (
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/timetable/timetabletest"
)

const (
	delayedTrip   = `trip_update {trip {trip_id: "T"} delay: 60}`
	delayedCalls  = "+60 +60 +60 +60 +60"
	cancelledTrip = `trip_update {trip {trip_id: "T" schedule_relationship: CANCELED}}`
)

func TestEstimateExpiresAfter120Seconds(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, delayedTrip)

	expectTrip(t, feeds.GetSnapshot(pollTime.Add(119*time.Second)), delayedCalls)
	expectTrip(t, feeds.GetSnapshot(pollTime.Add(120*time.Second)), "no update")
}

func TestCancellationOutlivesEstimates(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, cancelledTrip)
	expectTrip(t, feeds.GetSnapshot(pollTime.Add(30*time.Minute)), "cancelled")
}

func TestSkippedCallOutlivesEstimates(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime,
		formatTripUpdate(`stop_sequence: 1 departure {delay: 60}`, `stop_sequence: 3 schedule_relationship: SKIPPED`))
	expectTrip(t, feeds.GetSnapshot(pollTime.Add(10*time.Minute)), "- - skipped - -")
}

func TestTripThatLeavesFeedLosesItsUpdate(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, cancelledTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime)
	expectTrip(t, feeds.GetSnapshot(pollTime), "no update")
}

func TestRefusedBodyKeepsPreviousMessage(t *testing.T) {
	for expectedCause, body := range map[string][]byte{
		"no GTFS-realtime header":     {},
		"not a GTFS-realtime message": []byte("<html>Service unavailable</html>"),
		"is not in Unix seconds":      realtimetest.EncodeFeed(t, time.Unix(pollTime.UnixMilli(), 0)),
		"more than 5m0s old":          realtimetest.EncodeFeed(t, pollTime.Add(-5*time.Minute)),
	} {
		t.Run(expectedCause, func(t *testing.T) {
			feeds := newFeeds(t, fiveCallTrip)
			feeds.Publish(realtime.TripUpdatesFeed, pollTime, delayedTrip)
			feed, nextPollTime := realtime.Feed{Kind: realtime.TripUpdatesFeed}, pollTime.Add(time.Minute)

			err := feeds.Store.Accept(feed, body, nextPollTime)

			expect.ErrorText(t, err, expectedCause)
			expectTrip(t, feeds.GetSnapshot(nextPollTime), delayedCalls)
			if receivedAt := feeds.Store.GetStatuses()[feed].ReceivedAt; !receivedAt.Equal(pollTime) {
				t.Errorf("receivedAt = %s, expected %s", receivedAt, pollTime)
			}
		})
	}
}

func TestExpiryAffectsOnlyItsNetwork(t *testing.T) {
	feeds := newFeeds(t, "network other\n"+fiveCallTrip+"\nnetwork net\n"+fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, delayedTrip)
	nextPollTime := pollTime.Add(time.Minute)
	secondFeed := realtime.Feed{Network: 1, Kind: realtime.TripUpdatesFeed}
	expect.NoError(t, feeds.Store.Accept(secondFeed, realtimetest.EncodeFeed(t, nextPollTime, delayedTrip), nextPollTime))

	snapshot := feeds.GetSnapshot(pollTime.Add(realtime.EstimateLifetime))

	expectTrip(t, snapshot, delayedCalls)
	if updateCount := len(*snapshot.TripUpdates); updateCount != 1 {
		t.Errorf("update count = %d, expected 1", updateCount)
	}
}

func TestNewTimetableReceivesLastMessage(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, delayedTrip)

	overlay := feeds.Store.AttachTimetable(timetabletest.Build(t, "trip M: X 07:00, Y 07:10\n"+fiveCallTrip))

	expectTrip(t, overlay.GetSnapshot(pollTime), delayedCalls)
}

func TestTripUpdatesPointerSurvivesOtherFeeds(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.TripUpdatesFeed, pollTime, delayedTrip)
	updates := feeds.GetSnapshot(pollTime).TripUpdates

	feeds.Publish(realtime.VehiclesFeed, pollTime)

	if feeds.GetSnapshot(pollTime).TripUpdates != updates {
		t.Error("a vehicles feed replaced TripUpdates")
	}
}
