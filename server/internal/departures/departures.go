// Package departures lists the next departures at a stop, with their live state.
package departures

import (
	"cmp"
	"slices"
	"sort"
	"time"

	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

const (
	maxCount = 10
	horizon  = 90 * time.Minute
	// gracePeriod keeps a departure listed while the vehicle may still be at the stop.
	gracePeriod = 30 * time.Second
	// maxServiceDayLag is how many days after its service date a trip can still be running.
	maxServiceDayLag = 3
)

// Status is the live state of a call.
type Status string

// Status values.
const (
	Scheduled Status = "scheduled"
	Live      Status = "live"
	Cancelled Status = "cancelled"
)

// GetCallStatus returns the status of one call of a trip whose update, which can be nil, is given.
func GetCallStatus(update *timetable.TripUpdate, callIndex int) Status {
	switch {
	case update == nil:
		return Scheduled
	case update.IsCancelled || update.Calls[callIndex].IsSkipped:
		return Cancelled
	case update.Calls[callIndex].IsLive:
		return Live
	default:
		return Scheduled
	}
}

// Departure is one call at which riders can board.
type Departure struct {
	timetable.DatedTrip
	CallIndex     int
	Status        Status
	ScheduledTime time.Time
	// ExpectedTime is the estimate when Status is Live, and ScheduledTime otherwise.
	ExpectedTime time.Time
	// ReceivedAt is zero when Status is Scheduled.
	ReceivedAt time.Time
}

// ListDepartures returns up to 10 departures within 90 minutes for each of stops, which are
// platforms or parent stops. They are ordered by expected time, and none is repeated.
func ListDepartures(snapshot *realtime.Snapshot, stops []timetable.StopIndex, now time.Time) []Departure {
	tt := snapshot.Timetable
	compareDepartures := func(a, b Departure) int {
		return cmp.Or(
			a.ExpectedTime.Compare(b.ExpectedTime),
			cmp.Compare(tt.Trips[a.Trip].ID, tt.Trips[b.Trip].ID),
			cmp.Compare(a.CallIndex, b.CallIndex),
			cmp.Compare(a.Date, b.Date),
		)
	}
	windows := listDayWindows(snapshot, now)
	var departures []Departure
	for _, stop := range stops {
		var stopDepartures []Departure
		for _, platform := range tt.Platforms[stop] {
			for _, call := range tt.StopCalls[platform] {
				stopDepartures = appendCallDepartures(stopDepartures, snapshot, call, windows)
			}
		}
		slices.SortFunc(stopDepartures, compareDepartures)
		departures = append(departures, stopDepartures[:min(len(stopDepartures), maxCount)]...)
	}
	slices.SortFunc(departures, compareDepartures)
	return slices.Compact(departures)
}

// dayWindow is the listed time range, in seconds after the start of one service date.
type dayWindow struct {
	date       timetable.Date
	dayStart   time.Time
	start, end int32
}

func listDayWindows(snapshot *realtime.Snapshot, now time.Time) []dayWindow {
	location := snapshot.Timetable.Location
	var windows []dayWindow
	today := timetable.DateAt(now, location)
	for date := today - maxServiceDayLag; date <= today+1; date++ {
		dayStart := date.Start(location)
		windows = append(windows, dayWindow{
			date:     date,
			dayStart: dayStart,
			start:    int32(now.Add(-gracePeriod).Unix() - dayStart.Unix()),
			end:      int32(now.Add(horizon).Unix() - dayStart.Unix()),
		})
	}
	return windows
}

func appendCallDepartures(departures []Departure, snapshot *realtime.Snapshot, call timetable.PatternCall, windows []dayWindow) []Departure {
	tt := snapshot.Timetable
	pattern := &tt.Patterns[call.Pattern]
	if !pattern.Calls[call.CallIndex].CanBoard {
		return departures
	}
	var maxOffset int32
	for _, profile := range pattern.Profiles {
		maxOffset = max(maxOffset, profile.Departures[call.CallIndex])
	}
	trips := tt.PatternTrips[call.Pattern]
	for _, window := range windows {
		earliestStart := window.start - maxOffset - snapshot.MaxDelaySec
		firstIndex := sort.Search(len(trips), func(index int) bool { return tt.Trips[trips[index]].StartTime >= earliestStart })
		for _, trip := range trips[firstIndex:] {
			if tt.Trips[trip].StartTime > window.end+realtime.MaxEarlinessSec {
				break
			}
			if departure, isListed := buildDeparture(snapshot, trip, int(call.CallIndex), window); isListed {
				departures = append(departures, departure)
			}
		}
	}
	return departures
}

func buildDeparture(snapshot *realtime.Snapshot, trip timetable.TripIndex, callIndex int, window dayWindow) (Departure, bool) {
	if !snapshot.Timetable.RunsOn(trip, window.date) {
		return Departure{}, false
	}
	datedTrip := timetable.DatedTrip{Trip: trip, Date: window.date}
	update := (*snapshot.TripUpdates)[datedTrip]
	if update != nil && update.IsDeleted {
		return Departure{}, false
	}
	departure := Departure{DatedTrip: datedTrip, CallIndex: callIndex, Status: GetCallStatus(update, callIndex)}
	_, scheduledTime := snapshot.Timetable.GetScheduledTimes(trip, callIndex)
	expectedTime := scheduledTime
	if departure.Status == Live {
		expectedTime = update.Calls[callIndex].Departure
	}
	if departure.Status != Scheduled {
		departure.ReceivedAt = update.ReceivedAt
	}
	departure.ScheduledTime = window.dayStart.Add(time.Duration(scheduledTime) * time.Second)
	departure.ExpectedTime = window.dayStart.Add(time.Duration(expectedTime) * time.Second)
	return departure, window.start <= expectedTime && expectedTime <= window.end
}
