package routing

import (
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
	continuations [2]packedLists[int32]
	// routeGroups holds the trips by route and direction, and groups the same by direction only.
	routeGroups [][2][]tripGroup
	groups      [2][]tripGroup
	// visits lists, by direction and node, the calls at which a rider can board.
	visits   [2]packedLists[visit]
	hopCount int32
}

// visit is a call of a group, given by the hop that leaves it.
type visit struct{ group, hopID int32 }

// tripLocation is the position of a trip in the forward groups. A cancelled trip has no group.
type tripLocation struct{ group, index int32 }

// findTrip returns the group of a trip and its index there. The group is nil for a cancelled trip.
func (w *window) findTrip(d direction, id int32) (group *tripGroup, index int) {
	location := w.locations[id]
	if location.group == noIndex {
		return nil, 0
	}
	group = &w.groups[d][location.group]
	if d == backward {
		return group, len(group.trips) - 1 - int(location.index)
	}
	return group, int(location.index)
}

// buildWindow returns the scheduled trips around date.
func (r *Router) buildWindow(date timetable.Date) *window {
	const firstTime, lastTime = -maxSpanSeconds - 3600, secondsPerDay + maxSpanSeconds + 3600 // A day can have 25 h.
	source, routeCount := r.timetable, len(r.graph.routes)
	w := &window{
		epoch:       date.Start(source.Location).Unix(),
		dateOffsets: map[timetable.Date]int32{},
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
	r.linkContinuations(w)
	for _, routeEntries := range entries {
		w.routeGroups = append(w.routeGroups, w.groupTrips(routeEntries))
	}
	w.indexGroups(len(r.graph.nodes))
	return w
}

func (r *Router) newScheduledEntry(tripIndex timetable.TripIndex, dateOffset, id int32) tripEntry {
	t, g := &r.timetable.Trips[tripIndex], r.graph
	return tripEntry{
		trip:           g.profiles[t.Pattern][t.ProfileIndex].newTrip(dateOffset+t.StartTime, id),
		calls:          g.routes[g.patternRoutes[t.Pattern]],
		mode:           r.timetable.Patterns[t.Pattern].Mode,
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
	w.continuations = [2]packedLists[int32]{forward: packLists(next), backward: packLists(previous)}
}

// indexGroups derives groups, locations and visits from routeGroups.
func (w *window) indexGroups(nodeCount int) {
	w.groups, w.hopCount = [2][]tripGroup{}, 0
	w.locations = slices.Repeat([]tripLocation{{group: noIndex}}, len(w.datedTrips))
	for _, groups := range w.routeGroups {
		for index, group := range groups[forward] {
			for tripIndex, t := range group.trips {
				w.locations[t.id] = tripLocation{int32(len(w.groups[forward])), int32(tripIndex)}
			}
			group.firstHopID = w.hopCount
			w.groups = [2][]tripGroup{append(w.groups[forward], group), append(w.groups[backward], groups[backward][index])}
			w.hopCount += int32(len(group.calls) - 1)
		}
	}
	for index, group := range w.groups[forward] {
		w.groups[backward][index].firstHopID = w.hopCount - group.firstHopID - int32(len(group.calls)-1)
	}
	for d := range w.groups {
		w.linkGroups(direction(d))
		w.visits[d] = listVisits(w.groups[d], nodeCount)
	}
}

// linkGroups sets the nextGroups of each group.
func (w *window) linkGroups(d direction) {
	for index := range w.groups[d] {
		group := &w.groups[d][index]
		for _, tripIndex := range group.continuing {
			for _, nextID := range w.continuations[d].get(group.trips[tripIndex].id) {
				if next := w.locations[nextID].group; next != noIndex && !slices.Contains(group.nextGroups, next) {
					group.nextGroups = append(group.nextGroups, next)
				}
			}
		}
	}
}

func listVisits(groups []tripGroup, nodeCount int) packedLists[visit] {
	visits := make([][]visit, nodeCount)
	for groupIndex, group := range groups {
		for callIndex, c := range group.calls[:len(group.calls)-1] {
			if c.boarding != forbidden {
				visits[c.node] = append(visits[c.node], visit{int32(groupIndex), group.firstHopID + int32(callIndex)})
			}
		}
	}
	return packLists(visits)
}
