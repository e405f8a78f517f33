package timetable

import "time"

// DatedTrip is one trip on one service date.
type DatedTrip struct {
	Trip TripIndex
	Date Date
}

// TripUpdates is the immutable realtime overlay of one Timetable. It holds no expired estimate.
type TripUpdates map[DatedTrip]*TripUpdate

// TripUpdate is the live state of one dated trip.
type TripUpdate struct {
	// IsCancelled means that the trip does not run. With IsDeleted, riders are not shown it either.
	IsCancelled bool
	IsDeleted   bool
	// Calls has one element for each call of the pattern, whatever the trip's state.
	Calls []CallUpdate
	// ReceivedAt is the time of the last accepted poll that had this trip.
	ReceivedAt time.Time
}

// CallUpdate is the live state of one call.
type CallUpdate struct {
	// Arrival and Departure are in seconds after Date.Start, and never decrease along a trip.
	// Without IsLive they are the scheduled times, moved only as far as that order requires.
	Arrival   int32
	Departure int32
	IsLive    bool
	IsSkipped bool
}
