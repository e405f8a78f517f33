// Package realtimetest builds GTFS-realtime feeds for tests.
package realtimetest

import (
	"fmt"
	"strings"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/encoding/prototext"
	"google.golang.org/protobuf/proto"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

// EncodeFeed returns the body of a feed stamped at timestamp. Each entity is a FeedEntity in
// protobuf text format, without its id; ids count from "1".
func EncodeFeed(t testing.TB, timestamp time.Time, entities ...string) []byte {
	t.Helper()
	var text strings.Builder
	fmt.Fprintf(&text, `header {gtfs_realtime_version: "2.0" timestamp: %d}`, timestamp.Unix())
	for index, entity := range entities {
		fmt.Fprintf(&text, ` entity {id: "%d" %s}`, index+1, entity)
	}
	message := &gtfsrt.FeedMessage{}
	expect.NoError(t, (prototext.UnmarshalOptions{AllowPartial: true}).Unmarshal([]byte(text.String()), message))
	body, err := proto.MarshalOptions{AllowPartial: true}.Marshal(message)
	expect.NoError(t, err)
	return body
}

// EncodeMorningDelays returns a feed, stamped at 08:00 on the test date, that delays every trip of tt
// that starts from 07:00 to 10:00.
func EncodeMorningDelays(t testing.TB, tt *timetable.Timetable, delaySec int) []byte {
	t.Helper()
	var entities []string
	for index, trip := range tt.Trips {
		if trip.StartTime >= 7*3600 && trip.StartTime <= 10*3600 && tt.RunsOn(timetable.TripIndex(index), timetabletest.Date) {
			_, gtfsID, _ := strings.Cut(trip.ID, ":")
			entities = append(entities, fmt.Sprintf(`trip_update {trip {trip_id: %q} delay: %d}`, gtfsID, delaySec))
		}
	}
	return EncodeFeed(t, timetabletest.ParseInstant("08:00"), entities...)
}

// Feeds is a store attached to a timetable, whose first network receives the published feeds.
type Feeds struct {
	*realtime.Overlay
	Store *realtime.Store
	t     testing.TB
}

// NewFeeds returns the feeds of tt, with nothing published.
func NewFeeds(t testing.TB, tt *timetable.Timetable) *Feeds {
	store := realtime.NewStore()
	return &Feeds{Overlay: store.AttachTimetable(tt), Store: store, t: t}
}

// Publish applies a feed of entities, as EncodeFeed takes them, polled at now.
func (f *Feeds) Publish(kind realtime.FeedKind, now time.Time, entities ...string) realtime.Report {
	f.t.Helper()
	return f.PublishBody(kind, now, EncodeFeed(f.t, now, entities...))
}

// PublishBody applies an encoded feed polled at now.
func (f *Feeds) PublishBody(kind realtime.FeedKind, now time.Time, body []byte) realtime.Report {
	f.t.Helper()
	feed := realtime.Feed{Kind: kind}
	expect.NoError(f.t, f.Store.Accept(feed, body, now))
	return f.Store.GetStatuses()[feed].Report
}
