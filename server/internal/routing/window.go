package routing

import (
	"cmp"
	"slices"

	"mimosa/server/internal/timetable"
)

const secondsPerDay = 24 * 60 * 60

// window holds every dated trip that a search on one date can use. Its times are in seconds after
// epoch. It is immutable once built.
type window struct {
	// epoch is the start of the date, in Unix seconds.
	epoch int64
	// dateOffsets gives the start of each service date in the window.
	dateOffsets map[timetable.Date]int32
	// datedTrips and locations are indexed by trip.id.
	datedTrips []timetable.DatedTrip
	locations  []tripLocation
	// continuations lists, by direction and trip.id, the trips that the same vehicle goes on as.
	continuations [2][][]int32
	// groups holds the trips by direction and route.
	groups [2][][]tripGroup
}

// tripGroup holds trips of one route, in order. None overtakes another, so at every call the first
// trip that a rider can catch is also the first to arrive.
type tripGroup struct {
	// calls are the route's, except that skipped calls are forbidden.
	calls []call
	trips []trip
	// startTimes repeats the start time of each trip.
	startTimes []int32
	// continuing lists the indexes of the trips that have a continuation, ascending.
	continuing     []int32
	isInaccessible bool
}

type trip struct {
	times     []callTimes
	startTime int32
	id        int32
}

func (t *trip) getArrival(callIndex int) int32   { return t.startTime + t.times[callIndex].arrival }
func (t *trip) getDeparture(callIndex int) int32 { return t.startTime + t.times[callIndex].departure }

// tripLocation is the position of a trip in the forward groups. A cancelled trip has no group.
type tripLocation struct{ route, group, index int32 }

// tripEntry is a trip in both directions, before it has a group.
type tripEntry struct {
	trip           [2]trip
	calls          [2][]call
	isInaccessible bool
}

// findTrip returns the group of a trip and its index there. The group is nil for a cancelled trip.
func (w *window) findTrip(d direction, id int32) (group *tripGroup, index int) {
	location := w.locations[id]
	if location.group == noIndex {
		return nil, 0
	}
	group = &w.groups[d][location.route][location.group]
	if d == backward {
		return group, len(group.trips) - 1 - int(location.index)
	}
	return group, int(location.index)
}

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

// buildWindow returns the scheduled trips around date.
func (r *Router) buildWindow(date timetable.Date) *window {
	const firstTime, lastTime = -maxSpanSeconds - 3600, secondsPerDay + maxSpanSeconds + 3600 // A day can have 25 h.
	source, routeCount := r.timetable, len(r.graph.routes)
	w := &window{
		epoch:       date.Start(source.Location).Unix(),
		dateOffsets: map[timetable.Date]int32{},
		groups:      [2][][]tripGroup{make([][]tripGroup, routeCount), make([][]tripGroup, routeCount)},
	}
	entries := make([][]tripEntry, routeCount)
	isRunning := make([]bool, len(source.Services))
	firstDate := date + timetable.Date((firstTime-r.graph.maxTripSeconds)/secondsPerDay)
	for serviceDate := firstDate; serviceDate <= date+timetable.Date(lastTime/secondsPerDay); serviceDate++ {
		offset := int32(serviceDate.Start(source.Location).Unix() - w.epoch)
		w.dateOffsets[serviceDate] = offset
		for index, service := range source.Services {
			isRunning[index] = service.RunsOn(serviceDate)
		}
		for tripIndex := range source.Trips {
			if !isRunning[source.Trips[tripIndex].Service] {
				continue
			}
			entry := r.newScheduledEntry(timetable.TripIndex(tripIndex), offset, int32(len(w.datedTrips)))
			if t := &entry.trip[forward]; t.getDeparture(0) <= lastTime && t.getArrival(len(t.times)-1) >= firstTime {
				routeIndex := r.graph.patternRoutes[source.Trips[tripIndex].Pattern]
				entries[routeIndex] = append(entries[routeIndex], entry)
				w.datedTrips = append(w.datedTrips, timetable.DatedTrip{Trip: timetable.TripIndex(tripIndex), Date: serviceDate})
			}
		}
	}
	w.locations = make([]tripLocation, len(w.datedTrips))
	r.linkContinuations(w)
	for routeIndex := range entries {
		w.setRouteTrips(int32(routeIndex), entries[routeIndex])
	}
	return w
}

func (r *Router) newScheduledEntry(tripIndex timetable.TripIndex, dateOffset, id int32) tripEntry {
	t, g := &r.timetable.Trips[tripIndex], r.graph
	return tripEntry{
		trip:           g.profiles[t.Pattern][t.ProfileIndex].newTrip(dateOffset+t.StartTime, id),
		calls:          g.routes[g.patternRoutes[t.Pattern]].calls,
		isInaccessible: t.Wheelchair == timetable.WheelchairNo,
	}
}

func (r *Router) linkContinuations(w *window) {
	ids := make(map[timetable.DatedTrip]int32, len(w.datedTrips))
	for id, datedTrip := range w.datedTrips {
		ids[datedTrip] = int32(id)
	}
	next, previous := make([][]int32, len(w.datedTrips)), make([][]int32, len(w.datedTrips))
	for fromID, from := range w.datedTrips {
		for _, continuation := range r.continuationsFrom[from.Trip] {
			toID, isInWindow := ids[timetable.DatedTrip{Trip: continuation.To, Date: from.Date}]
			if isInWindow && r.timetable.Services[continuation.Service].RunsOn(from.Date) {
				next[fromID] = append(next[fromID], toID)
				previous[toID] = append(previous[toID], int32(fromID))
			}
		}
	}
	w.continuations = [2][][]int32{forward: next, backward: previous}
}

// setRouteTrips replaces the groups of one route. Each trip joins the first group that it can follow.
func (w *window) setRouteTrips(routeIndex int32, entries []tripEntry) {
	slices.SortFunc(entries, func(a, b tripEntry) int {
		return cmp.Compare(a.trip[forward].getDeparture(0), b.trip[forward].getDeparture(0))
	})
	var groups [2][]tripGroup
	for index := range entries {
		entry := &entries[index]
		groupIndex := slices.IndexFunc(groups[forward], entry.canFollow)
		if groupIndex == noIndex {
			groupIndex = len(groups[forward])
			for d := range groups {
				groups[d] = append(groups[d], tripGroup{calls: entry.calls[d], isInaccessible: entry.isInaccessible})
			}
		}
		w.locations[entry.trip[forward].id] = tripLocation{routeIndex, int32(groupIndex), int32(len(groups[forward][groupIndex].trips))}
		for d := range groups {
			groups[d][groupIndex].trips = append(groups[d][groupIndex].trips, entry.trip[d])
		}
	}
	for _, group := range groups[backward] {
		slices.Reverse(group.trips)
	}
	for d := range groups {
		for groupIndex := range groups[d] {
			groups[d][groupIndex].indexTrips(w.continuations[d])
		}
		w.groups[d][routeIndex] = groups[d]
	}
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

func (g *tripGroup) indexTrips(continuations [][]int32) {
	g.startTimes = make([]int32, len(g.trips))
	for index, t := range g.trips {
		g.startTimes[index] = t.startTime
		if len(continuations[t.id]) > 0 {
			g.continuing = append(g.continuing, int32(index))
		}
	}
}
