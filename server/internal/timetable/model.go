// Package timetable holds the immutable in-memory timetable of a region.
package timetable

import (
	"cmp"
	"slices"
	"time"

	"mimosa/server/internal/geo"
)

// NoIndex is the value of an index field that refers to nothing.
const NoIndex = -1

type (
	// NetworkIndex is an index into Schedule.Networks.
	NetworkIndex int32
	// StopIndex is an index into Schedule.Stops.
	StopIndex int32
	// LineIndex is an index into Schedule.Lines.
	LineIndex int32
	// PatternIndex is an index into Schedule.Patterns.
	PatternIndex int32
	// TripIndex is an index into Schedule.Trips.
	TripIndex int32
	// ServiceIndex is an index into Schedule.Services.
	ServiceIndex int32
	// ShapeIndex is an index into Schedule.Shapes.
	ShapeIndex int32
	// BookingRuleIndex is an index into Schedule.BookingRules.
	BookingRuleIndex int32
)

// Schedule is the static data of one or more networks. Every ID has the form "networkId:gtfsId".
type Schedule struct {
	Networks      []Network
	Stops         []Stop
	Lines         []Line
	Patterns      []Pattern
	Trips         []Trip
	Services      []Service
	Shapes        [][]geo.Point
	BookingRules  []BookingRule
	TransferRules []TransferRule
	Continuations []Continuation
}

// Network is one operator's feed.
type Network struct {
	ID   string
	Name string
	// ValidFrom and ValidUntil are inclusive. Both are zero when the network has no timetable.
	ValidFrom  Date
	ValidUntil Date
	// UncoveredDates are the dates between the end of one feed and the start of the next.
	UncoveredDates Service
}

// Covers reports whether the network's timetable is valid on date.
func (n Network) Covers(date Date) bool {
	return n.ValidFrom <= date && date <= n.ValidUntil && !n.UncoveredDates.RunsOn(date)
}

// Wheelchair is the step-free access of a stop or trip. The values are those of GTFS.
type Wheelchair uint8

// Wheelchair values.
const (
	WheelchairUnknown Wheelchair = iota
	WheelchairYes
	WheelchairNo
)

// String returns "unknown", "yes" or "no".
func (w Wheelchair) String() string { return [...]string{"unknown", "yes", "no"}[w] }

// Mode is the kind of vehicle.
type Mode uint8

// Mode values.
const (
	ModeBus Mode = iota
	ModeTrain
)

// String returns "bus" or "train".
func (m Mode) String() string { return [...]string{"bus", "train"}[m] }

// Stop is a parent stop or a platform. Trips call only at platforms, and every platform has a parent.
type Stop struct {
	ID      string
	Network NetworkIndex
	// Parent is NoIndex for a parent stop.
	Parent       StopIndex
	Name         string
	Code         string
	PlatformCode string
	Point        geo.Point
	Wheelchair   Wheelchair
}

// Line is a GTFS route.
type Line struct {
	ID        string
	Network   NetworkIndex
	ShortName string
	LongName  string
	Mode      Mode
	// Colour and TextColour have the form "#RRGGBB".
	Colour     string
	TextColour string
}

// Pattern groups the trips of one line that have the same calls, headsign and shape.
type Pattern struct {
	ID   string
	Line LineIndex
	// Mode differs from the line's for a coach that runs under a rail line.
	Mode      Mode
	Direction uint8
	Headsign  string
	Calls     []Call
	Shape     ShapeIndex
	Profiles  []TimeProfile
}

// GetHeadsign returns the destination that the vehicle displays at one call.
func (p *Pattern) GetHeadsign(callIndex int) string {
	return cmp.Or(p.Calls[callIndex].Headsign, p.Headsign)
}

// Call is one stop of a pattern.
type Call struct {
	Stop StopIndex
	// Sequence is the GTFS stop_sequence, by which realtime feeds refer to the call.
	Sequence uint32
	// CanBoard is false on the last call, and CanAlight on the first.
	CanBoard  bool
	CanAlight bool
	// BoardingRule and AlightingRule are NoIndex unless a reservation is needed.
	BoardingRule  BookingRuleIndex
	AlightingRule BookingRuleIndex
	// ShapePointIndex is the index of the call's position in the pattern's shape. It never decreases.
	ShapePointIndex int32
	// Headsign is empty unless it differs from the pattern's.
	Headsign string
}

// TimeProfile gives each call's times in seconds after Trip.StartTime. Times never decrease.
type TimeProfile struct {
	Arrivals   []int32
	Departures []int32
}

// Trip is one run of a pattern. A trip of frequencies.txt is expanded to one Trip per start time,
// with "@HH:MM:SS" appended to its ID. Two trips share an ID only when their dates are disjoint.
type Trip struct {
	ID      string
	Pattern PatternIndex
	Service ServiceIndex
	// ProfileIndex is an index into the pattern's Profiles.
	ProfileIndex int32
	// StartTime is in seconds after Date.Start of the service date. It can exceed 24 h.
	StartTime  int32
	Wheelchair Wheelchair
}

// Service is the ascending list of dates on which a trip runs.
type Service []Date

// RunsOn reports whether date is one of the service's dates.
func (s Service) RunsOn(date Date) bool {
	_, isFound := slices.BinarySearch(s, date)
	return isFound
}

// BookingRule says how to reserve a ride. All fields are zero when the feed gives no details.
type BookingRule struct {
	Message     string
	PhoneNumber string
	URL         string
	// MinNotice, when positive, is the minimum time between booking and departure.
	MinNotice time.Duration
	// With HasLastDay, booking closes LastTime seconds into the day LastDay days before travel.
	HasLastDay bool
	LastDay    int32
	LastTime   int32
}

// TransferRule lengthens or forbids the transfer between two platforms. A line or trip that is not
// NoIndex restricts the rule to it; of several matching rules, the most specific applies.
type TransferRule struct {
	FromStop, ToStop StopIndex
	FromLine, ToLine LineIndex
	FromTrip, ToTrip TripIndex
	MinSeconds       int32
	IsForbidden      bool
}

// Continuation says that the vehicle of From goes on as To with riders on board, on the service
// dates of Service. Both trips run on the same service date.
type Continuation struct {
	From, To TripIndex
	Service  ServiceIndex
}
