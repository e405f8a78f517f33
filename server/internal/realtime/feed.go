// Package realtime matches GTFS-realtime feeds to a timetable and publishes the result as
// immutable snapshots.
package realtime

import (
	"errors"
	"fmt"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/proto"

	"mimosa/server/internal/timetable"
)

const (
	// EstimateLifetime is how long after its poll an estimate or a vehicle position is live.
	EstimateLifetime = 120 * time.Second
	// maxFeedAge is the age of a header or vehicle timestamp above which the data is stale.
	maxFeedAge = 5 * time.Minute
	// maxTimestamp is the start of the year 9999, in Unix seconds.
	maxTimestamp = 253370764800
)

// FeedKind is what a feed publishes.
type FeedKind string

// FeedKind values.
const (
	TripUpdatesFeed FeedKind = "tripUpdates"
	AlertsFeed      FeedKind = "alerts"
	VehiclesFeed    FeedKind = "vehicles"
)

// Feed identifies one feed of one network.
type Feed struct {
	Network timetable.NetworkIndex
	Kind    FeedKind
}

// decodeFeed decodes a response body and refuses one that must not replace the previous message.
func decodeFeed(kind FeedKind, body []byte, now time.Time) (*gtfsrt.FeedMessage, error) {
	message := &gtfsrt.FeedMessage{}
	// Without AllowPartial, one entity that lacks a required field fails the whole message.
	if err := (proto.UnmarshalOptions{AllowPartial: true}).Unmarshal(body, message); err != nil {
		return nil, fmt.Errorf("the body is not a GTFS-realtime message: %w", err)
	}
	header := message.GetHeader()
	if header == nil {
		return nil, errors.New("the body has no GTFS-realtime header")
	}
	if header.GetIncrementality() == gtfsrt.FeedHeader_DIFFERENTIAL {
		return nil, errors.New("incrementality is DIFFERENTIAL; only FULL_DATASET is supported")
	}
	// Publishers stamp an alerts feed when it changes, so an old one is still current.
	if kind == AlertsFeed {
		return message, nil
	}
	if header.GetTimestamp() >= maxTimestamp {
		return nil, fmt.Errorf("header timestamp %d is not in Unix seconds", header.GetTimestamp())
	}
	if isStale(header.GetTimestamp(), now) {
		return nil, fmt.Errorf("header timestamp %s is more than %s old",
			toTime(header.GetTimestamp()).UTC().Format(time.RFC3339), maxFeedAge)
	}
	return message, nil
}

// isStale reports whether timestamp, which is optional, is too old.
func isStale(timestamp uint64, now time.Time) bool {
	return timestamp != 0 && now.Sub(toTime(timestamp)) > maxFeedAge
}

// toTime converts Unix seconds. It returns the zero time for an absent timestamp and for one past
// the year 9998, which publishers use for "never" and which RFC 3339 cannot hold in every zone.
func toTime(timestamp uint64) time.Time {
	if timestamp == 0 || timestamp >= maxTimestamp {
		return time.Time{}
	}
	return time.Unix(int64(timestamp), 0)
}
