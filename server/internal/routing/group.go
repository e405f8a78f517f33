package routing

import (
	"cmp"
	"slices"

	"mimosa/server/internal/timetable"
)

// tripGroup holds trips of one route, in order. None overtakes another, so at every call the first
// trip that a rider can catch is also the first to arrive.
type tripGroup struct {
	// calls are the route's, except that skipped calls are forbidden.
	calls []call
	trips []trip
	// startTimes repeats the start time of each trip.
	startTimes []int32
	// continuing lists the indexes of the trips that have a continuation, ascending.
	continuing []int32
	// nextGroups lists the groups of those continuations.
	nextGroups []int32
	// minHopSeconds gives the shortest time of any trip for each hop.
	minHopSeconds []int32
	// A hop leads from one call to the next. The hops of a window are numbered consecutively, from
	// firstHopID in this group. The two directions number them in opposite orders.
	firstHopID     int32
	mode           timetable.Mode
	isInaccessible bool
}

type trip struct {
	times     []callTimes
	startTime int32
	id        int32
}

// tripEntry is a trip in both directions, before it has a group.
type tripEntry struct {
	trip           [2]trip
	calls          route
	mode           timetable.Mode
	isInaccessible bool
}

func (t *trip) getArrival(callIndex int) int32   { return t.startTime + t.times[callIndex].arrival }
func (t *trip) getDeparture(callIndex int) int32 { return t.startTime + t.times[callIndex].departure }

// findFirstDeparture returns the index of the first trip that leaves a call at or after time. It
// searches the start times for an estimate, since they are contiguous in memory and running times
// vary little.
func (g *tripGroup) findFirstDeparture(callIndex int, time int32) int {
	estimate, _ := slices.BinarySearch(g.startTimes, time-g.trips[len(g.trips)/2].times[callIndex].departure)
	return g.adjustFirstDeparture(estimate, callIndex, time)
}

// adjustFirstDeparture is findFirstDeparture, given an index that is near the answer.
func (g *tripGroup) adjustFirstDeparture(index, callIndex int, time int32) int {
	for index > 0 && g.trips[index-1].getDeparture(callIndex) >= time {
		index--
	}
	for index < len(g.trips) && g.trips[index].getDeparture(callIndex) < time {
		index++
	}
	return index
}

// groupTrips returns the groups of one route, by direction. Each trip joins the first group that it
// can follow.
func (w *window) groupTrips(entries []tripEntry) (groups [2][]tripGroup) {
	slices.SortFunc(entries, func(a, b tripEntry) int { return cmp.Compare(a.trip[forward].startTime, b.trip[forward].startTime) })
	for index := range entries {
		entry := &entries[index]
		groupIndex := slices.IndexFunc(groups[forward], entry.canFollow)
		if groupIndex == noIndex {
			groupIndex = len(groups[forward])
			for d := range groups {
				groups[d] = append(groups[d], tripGroup{calls: entry.calls[d], mode: entry.mode, isInaccessible: entry.isInaccessible})
			}
		}
		for d := range groups {
			groups[d][groupIndex].trips = append(groups[d][groupIndex].trips, entry.trip[d])
		}
	}
	for groupIndex := range groups[forward] {
		slices.Reverse(groups[backward][groupIndex].trips)
		for d := range groups {
			groups[d][groupIndex].indexTrips(&w.continuations[d])
		}
	}
	return groups
}

func (e *tripEntry) canFollow(group tripGroup) bool {
	if group.isInaccessible != e.isInaccessible {
		return false
	}
	last, next := &group.trips[len(group.trips)-1], &e.trip[forward]
	for callIndex, c := range e.calls[forward] {
		if c != group.calls[callIndex] ||
			next.getArrival(callIndex) < last.getArrival(callIndex) ||
			next.getDeparture(callIndex) < last.getDeparture(callIndex) {
			return false
		}
	}
	return true
}

func (g *tripGroup) indexTrips(continuations *packedLists[int32]) {
	g.minHopSeconds = newFilled(len(g.calls)-1, unreached)
	g.startTimes = make([]int32, len(g.trips))
	for index, t := range g.trips {
		g.startTimes[index] = t.startTime
		for hop, seconds := range g.minHopSeconds {
			g.minHopSeconds[hop] = min(seconds, t.times[hop+1].arrival-t.times[hop].departure)
		}
		if len(continuations.get(t.id)) > 0 {
			g.continuing = append(g.continuing, int32(index))
		}
	}
}
