package routing

import (
	"encoding/binary"
	"slices"

	"mimosa/server/internal/timetable"
)

// routeGraph is the part of the search's data that does not depend on the date.
type routeGraph struct {
	nodes []node
	// stopNodes lists the nodes of each stop.
	stopNodes [][]int32
	routes    []route
	// patternRoutes gives the route of each pattern.
	patternRoutes []int32
	// profiles holds the timetable's time profiles, by pattern and profile index.
	profiles [][]profile
	// maxTripSeconds is the latest time of any call, counted from the start of its service date.
	maxTripSeconds int32
}

// node is a platform as served by one mode. The minimum time of a transfer depends on the modes on
// both sides, so a platform with both buses and trains has two nodes.
type node struct {
	stop       timetable.StopIndex
	mode       timetable.Mode
	wheelchair timetable.Wheelchair
}

// route is a sequence of calls, by direction. Patterns that differ only in line, headsign or shape
// share one.
type route [2][]call

type call struct {
	node                int32
	boarding, alighting permission
}

// permission says on what terms a rider can board or alight. Its values are ordered.
type permission uint8

const (
	forbidden permission = iota
	withReservation
	unrestricted
)

// callTimes is in seconds after the start time of a trip.
type callTimes struct{ arrival, departure int32 }

// profile gives the times of each call, by direction.
type profile [2][]callTimes

func newRouteGraph(source *timetable.Timetable) *routeGraph {
	g := &routeGraph{stopNodes: make([][]int32, len(source.Stops))}
	routesByKey := map[string]int32{}
	for patternIndex := range source.Patterns {
		pattern := &source.Patterns[patternIndex]
		calls := g.convertCalls(source, pattern)
		key := encodeCalls(calls)
		if _, isKnown := routesByKey[key]; !isKnown {
			routesByKey[key] = int32(len(g.routes))
			g.routes = append(g.routes, newRoute(calls))
		}
		g.patternRoutes = append(g.patternRoutes, routesByKey[key])
		g.addProfiles(pattern)
	}
	for tripIndex := range source.Trips {
		trip := timetable.TripIndex(tripIndex)
		arrival, _ := source.GetScheduledTimes(trip, len(source.GetPattern(trip).Calls)-1)
		g.maxTripSeconds = max(g.maxTripSeconds, arrival)
	}
	return g
}

func (g *routeGraph) convertCalls(source *timetable.Timetable, pattern *timetable.Pattern) []call {
	calls := make([]call, len(pattern.Calls))
	for callIndex, c := range pattern.Calls {
		calls[callIndex] = call{
			node:      g.findOrAddNode(node{c.Stop, pattern.Mode, source.Stops[c.Stop].Wheelchair}),
			boarding:  toPermission(c.CanBoard, c.BoardingRule),
			alighting: toPermission(c.CanAlight, c.AlightingRule),
		}
	}
	return calls
}

func toPermission(isAllowed bool, rule timetable.BookingRuleIndex) permission {
	switch {
	case !isAllowed:
		return forbidden
	case rule != timetable.NoIndex:
		return withReservation
	default:
		return unrestricted
	}
}

func (g *routeGraph) findOrAddNode(n node) int32 {
	for _, index := range g.stopNodes[n.stop] {
		if g.nodes[index] == n {
			return index
		}
	}
	index := int32(len(g.nodes))
	g.nodes = append(g.nodes, n)
	g.stopNodes[n.stop] = append(g.stopNodes[n.stop], index)
	return index
}

func (g *routeGraph) addProfiles(pattern *timetable.Pattern) {
	profiles := make([]profile, len(pattern.Profiles))
	for profileIndex, source := range pattern.Profiles {
		times := make([]callTimes, len(pattern.Calls))
		for callIndex := range times {
			times[callIndex] = callTimes{source.Arrivals[callIndex], source.Departures[callIndex]}
		}
		profiles[profileIndex] = newProfile(times)
	}
	g.profiles = append(g.profiles, profiles)
}

// encodeCalls returns a map key that is equal for equal calls.
func encodeCalls(calls []call) string {
	var key []byte
	for _, c := range calls {
		key = append(binary.AppendVarint(key, int64(c.node)), byte(c.boarding), byte(c.alighting))
	}
	return string(key)
}

func newRoute(calls []call) route {
	reversed := make([]call, 0, len(calls))
	for _, c := range slices.Backward(calls) {
		reversed = append(reversed, call{node: c.node, boarding: c.alighting, alighting: c.boarding})
	}
	return route{forward: calls, backward: reversed}
}

// newProfile adds the backward times, which count from the last departure.
func newProfile(times []callTimes) profile {
	duration, reversed := times[len(times)-1].departure, make([]callTimes, 0, len(times))
	for _, t := range slices.Backward(times) {
		reversed = append(reversed, callTimes{arrival: duration - t.departure, departure: duration - t.arrival})
	}
	return profile{forward: times, backward: reversed}
}

// newTrip returns, in both directions, a trip that follows the profile from startTime.
func (p profile) newTrip(startTime, id int32) [2]trip {
	endTime := startTime + p[forward][len(p[forward])-1].departure
	return [2]trip{forward: {p[forward], startTime, id}, backward: {p[backward], -endTime, id}}
}
