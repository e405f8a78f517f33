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
	// visits lists, by direction and node, the calls at which a rider can board.
	visits [2][][]visit
	// profiles holds the timetable's time profiles, by direction, pattern and profile index.
	profiles [2][][][]callTimes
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

// route is a sequence of calls, shared by all patterns that differ only in line, headsign or shape.
type route struct {
	calls [2][]call
	mode  timetable.Mode
}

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

type visit struct{ route, callIndex int32 }

// callTimes is in seconds after the start time of a trip.
type callTimes struct{ arrival, departure int32 }

func newRouteGraph(source *timetable.Timetable) *routeGraph {
	g := &routeGraph{stopNodes: make([][]int32, len(source.Stops))}
	routesByKey := map[string]int32{}
	for patternIndex := range source.Patterns {
		pattern := &source.Patterns[patternIndex]
		calls := g.convertCalls(source, pattern)
		key := encodeCalls(calls)
		if _, isKnown := routesByKey[key]; !isKnown {
			routesByKey[key] = int32(len(g.routes))
			g.routes = append(g.routes, route{calls: [2][]call{calls, reverseCalls(calls)}, mode: pattern.Mode})
		}
		g.patternRoutes = append(g.patternRoutes, routesByKey[key])
		g.addProfiles(pattern)
	}
	for tripIndex := range source.Trips {
		trip := timetable.TripIndex(tripIndex)
		arrival, _ := source.GetScheduledTimes(trip, len(source.GetPattern(trip).Calls)-1)
		g.maxTripSeconds = max(g.maxTripSeconds, arrival)
	}
	g.indexVisits(forward)
	g.indexVisits(backward)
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
	var profiles [2][][]callTimes
	for _, profile := range pattern.Profiles {
		times := make([]callTimes, len(pattern.Calls))
		for callIndex := range times {
			times[callIndex] = callTimes{profile.Arrivals[callIndex], profile.Departures[callIndex]}
		}
		profiles[forward] = append(profiles[forward], times)
		profiles[backward] = append(profiles[backward], reverseTimes(times))
	}
	g.profiles[forward] = append(g.profiles[forward], profiles[forward])
	g.profiles[backward] = append(g.profiles[backward], profiles[backward])
}

func (g *routeGraph) indexVisits(d direction) {
	visits := make([][]visit, len(g.nodes))
	for routeIndex, r := range g.routes {
		for callIndex, c := range r.calls[d] {
			if c.boarding != forbidden {
				visits[c.node] = append(visits[c.node], visit{int32(routeIndex), int32(callIndex)})
			}
		}
	}
	g.visits[d] = visits
}

// encodeCalls returns a map key that is equal for equal calls.
func encodeCalls(calls []call) string {
	var key []byte
	for _, c := range calls {
		key = append(binary.AppendVarint(key, int64(c.node)), byte(c.boarding), byte(c.alighting))
	}
	return string(key)
}

func reverseCalls(calls []call) []call {
	reversed := make([]call, 0, len(calls))
	for _, c := range slices.Backward(calls) {
		reversed = append(reversed, call{node: c.node, boarding: c.alighting, alighting: c.boarding})
	}
	return reversed
}

func reverseTimes(times []callTimes) []callTimes {
	reversed := make([]callTimes, 0, len(times))
	for _, t := range slices.Backward(times) {
		reversed = append(reversed, callTimes{arrival: -t.departure, departure: -t.arrival})
	}
	return reversed
}
