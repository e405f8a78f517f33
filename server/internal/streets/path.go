package streets

import (
	"slices"

	"mimosa/server/internal/geo"
)

// Path is a walk or a ride between two points.
type Path struct {
	DistanceM int
	// IsVerified is false for an estimate, and for a step-free walk whose ends may have stairs.
	IsVerified bool
	// Points starts and ends at the requested points. An estimate is a straight line.
	Points []geo.Point
}

// FindPath returns the shortest path of at most limitM. Its distance equals that of AppendReachable.
func (g *Graph) FindPath(from, to geo.Point, profile Profile, limitM int) (path Path, isFound bool) {
	origin, goal, limit := g.snapPoint(from, profile), g.snapPoint(to, profile), toLimit(limitM)
	rule := newDistanceRule(&origin, &goal, geo.DistanceM(from, to), profile)
	if searchLimit := rule.getSearchLimit(limit); searchLimit >= 0 {
		s := g.acquireSearch(profile, Outbound, searchLimit)
		defer s.release()
		s.setGoal(goal)
		s.setOrigin(origin)
		s.run()
		if distance, lastNode := s.measureTo(&goal); distance <= searchLimit {
			if distance > limit {
				return Path{}, false
			}
			return Path{DistanceM: toMetres(distance), IsVerified: !rule.mayCrossStairs, Points: s.tracePath(lastNode)}, true
		}
	}
	if rule.estimate > limit {
		return Path{}, false
	}
	return Path{DistanceM: toMetres(rule.estimate), Points: []geo.Point{from, to}}, true
}

// tracePath returns the geometry from the origin to the goal, whose path ends at lastNode.
func (s *search) tracePath(lastNode int32) []geo.Point {
	g := s.graph
	// The points are collected from the goal backwards.
	const usualPointCount = 64
	points := append(make([]geo.Point, 0, usualPointCount), s.goal.point, s.goal.streetPoint)
	switch {
	case lastNode != noNode:
		first, last := g.findVerticesToNode(&s.goal, lastNode)
		points = g.appendVertices(points, first, last)
		node := lastNode
		for s.parentEdges[node] != noEdge {
			e := &g.edges[s.parentEdges[node]]
			if node == e.to {
				points, node = g.appendVertices(points, e.lastVertex, e.firstVertex), e.from
			} else {
				points, node = g.appendVertices(points, e.firstVertex, e.lastVertex), e.to
			}
		}
		first, last = g.findVerticesToNode(&s.origin, node)
		points = g.appendVertices(points, last, first)
	case s.goal.segmentVertex > s.origin.segmentVertex:
		points = g.appendVertices(points, s.goal.segmentVertex, s.origin.segmentVertex+1)
	case s.goal.segmentVertex < s.origin.segmentVertex:
		points = g.appendVertices(points, s.goal.segmentVertex+1, s.origin.segmentVertex)
	}
	points = append(points, s.origin.streetPoint)
	points = append(slices.Compact(points), s.origin.point)
	slices.Reverse(points)
	return points
}

// findVerticesToNode returns the first and last vertex from a location to one end of its edge.
func (g *Graph) findVerticesToNode(l *location, node int32) (first, last int32) {
	e := &g.edges[l.edgeIndex]
	if node == e.from {
		return l.segmentVertex, e.firstVertex
	}
	return l.segmentVertex + 1, e.lastVertex
}
