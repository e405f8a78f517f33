package timetable

import (
	"cmp"
	"slices"
	"time"
)

// Timetable is a Schedule with its lookup indexes. It is immutable and safe for concurrent use.
type Timetable struct {
	Schedule
	Location *time.Location
	// PatternTrips lists each pattern's trips by ascending StartTime.
	PatternTrips [][]TripIndex
	// StopCalls lists the calls at each platform.
	StopCalls [][]PatternCall
	// Platforms lists each parent stop's platforms. For a platform, it lists that platform.
	Platforms [][]StopIndex

	stopsByID map[string]StopIndex
	linesByID map[string]LineIndex
	tripsByID map[string][]TripIndex
}

// PatternCall identifies one call of one pattern.
type PatternCall struct {
	Pattern   PatternIndex
	CallIndex int32
}

// New indexes schedule, which the caller must not modify afterwards.
func New(schedule Schedule, location *time.Location) *Timetable {
	t := &Timetable{Schedule: schedule, Location: location}
	t.indexStops()
	t.indexLines()
	t.indexTrips()
	return t
}

func (t *Timetable) indexStops() {
	t.stopsByID = make(map[string]StopIndex, len(t.Stops))
	t.Platforms = make([][]StopIndex, len(t.Stops))
	for index, stop := range t.Stops {
		t.stopsByID[stop.ID] = StopIndex(index)
		if stop.Parent != NoIndex {
			t.Platforms[index] = []StopIndex{StopIndex(index)}
			t.Platforms[stop.Parent] = append(t.Platforms[stop.Parent], StopIndex(index))
		}
	}
	t.StopCalls = make([][]PatternCall, len(t.Stops))
	for patternIndex, pattern := range t.Patterns {
		for callIndex, call := range pattern.Calls {
			t.StopCalls[call.Stop] = append(t.StopCalls[call.Stop], PatternCall{PatternIndex(patternIndex), int32(callIndex)})
		}
	}
}

func (t *Timetable) indexLines() {
	t.linesByID = make(map[string]LineIndex, len(t.Lines))
	for index, line := range t.Lines {
		t.linesByID[line.ID] = LineIndex(index)
	}
}

func (t *Timetable) indexTrips() {
	t.tripsByID = make(map[string][]TripIndex, len(t.Trips))
	t.PatternTrips = make([][]TripIndex, len(t.Patterns))
	for index, trip := range t.Trips {
		t.tripsByID[trip.ID] = append(t.tripsByID[trip.ID], TripIndex(index))
		t.PatternTrips[trip.Pattern] = append(t.PatternTrips[trip.Pattern], TripIndex(index))
	}
	for _, trips := range t.PatternTrips {
		slices.SortStableFunc(trips, func(a, b TripIndex) int {
			return cmp.Compare(t.Trips[a].StartTime, t.Trips[b].StartTime)
		})
	}
}

// FindStop returns the index of the parent stop or platform with the given ID.
func (t *Timetable) FindStop(id string) (StopIndex, bool) {
	index, isFound := t.stopsByID[id]
	return index, isFound
}

// FindLine returns the index of the line with the given ID.
func (t *Timetable) FindLine(id string) (LineIndex, bool) {
	index, isFound := t.linesByID[id]
	return index, isFound
}

// FindTrips returns the trips with the given ID: one for each feed version that has it.
func (t *Timetable) FindTrips(id string) []TripIndex { return t.tripsByID[id] }

// FindDatedTrip returns the trip with the given ID that runs on date.
func (t *Timetable) FindDatedTrip(id string, date Date) (DatedTrip, bool) {
	for _, trip := range t.tripsByID[id] {
		if t.RunsOn(trip, date) {
			return DatedTrip{trip, date}, true
		}
	}
	return DatedTrip{}, false
}

// RunsOn reports whether trip runs on the service date.
func (t *Timetable) RunsOn(trip TripIndex, date Date) bool {
	return t.Services[t.Trips[trip].Service].RunsOn(date)
}

// GetPattern returns the pattern of trip.
func (t *Timetable) GetPattern(trip TripIndex) *Pattern { return &t.Patterns[t.Trips[trip].Pattern] }

// GetScheduledTimes returns the times of one call of trip, in seconds after Date.Start.
func (t *Timetable) GetScheduledTimes(trip TripIndex, callIndex int) (arrival, departure int32) {
	startTime := t.Trips[trip].StartTime
	profile := &t.GetPattern(trip).Profiles[t.Trips[trip].ProfileIndex]
	return startTime + profile.Arrivals[callIndex], startTime + profile.Departures[callIndex]
}

// ToInstant converts seconds after the start of a service date to an instant in the region.
func (t *Timetable) ToInstant(date Date, seconds int32) time.Time {
	return date.Start(t.Location).Add(time.Duration(seconds) * time.Second)
}
