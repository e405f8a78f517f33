// Package streets measures walks and bike rides along the streets of an OpenStreetMap extract.
//
// Where the graph does not cover both ends, a distance is estimated from the great-circle distance.
// A nil *Graph is valid and covers nothing.
package streets

import (
	"math"
	"sync"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
)

// Profile is a way of moving, which decides the streets that can be used.
type Profile uint8

// The values index stored arrays, so new ones go last.
const (
	Walk Profile = iota
	StepFreeWalk
	Bike

	profileCount = 3
)

// Direction says at which end of a trip the point of a one-to-many search is.
type Direction uint8

// The two directions give different distances only for Bike.
const (
	// Outbound measures from the point to each target.
	Outbound Direction = iota
	// Inbound measures from each target to the point.
	Inbound
)

// profileSet has one bit for each Profile.
type profileSet uint8

func (p Profile) toSet() profileSet { return 1 << p }

func (s profileSet) has(profile Profile) bool { return s&profile.toSet() != 0 }

// decimetres is an integer, so that a distance does not depend on the order of its additions.
type decimetres = int32

// unreachable is small enough that the sum of three distances does not overflow.
const unreachable decimetres = math.MaxInt32 / 4

func toDecimetres(metres float64) decimetres {
	return decimetres(min(math.Ceil(metres*10), float64(unreachable)))
}

func toMetres(distance decimetres) int { return int(distance+5) / 10 }

// edge is a stretch of one way between two nodes.
type edge struct {
	from, to int32
	// firstVertex and lastVertex delimit the geometry, both ends included.
	firstVertex, lastVertex int32
	length                  decimetres
	// forward and backward are the profiles that can move towards the node `to` and towards `from`.
	forward, backward profileSet
	// main are the profiles for which the edge is part of a large, strongly connected network.
	main profileSet
	// snappable are the profiles that can start or end on the edge.
	snappable profileSet
}

// getProfiles returns the profiles for which a search in direction can follow the edge towards
// its node `to`, and towards `from`.
func (e *edge) getProfiles(direction Direction) (towardsTo, towardsFrom profileSet) {
	if direction == Inbound {
		return e.backward, e.forward
	}
	return e.forward, e.backward
}

// network is the stored part of a graph.
type network struct {
	bounds    geo.BoundingBox
	nodeCount int
	edges     []edge
	vertices  geo.PackedPoints
	// boundaryDistances has, for each profile and node, the distance to the nearest street that
	// leaves the extract.
	boundaryDistances [profileCount][]decimetres
}

// arc is one end of an edge, as seen from its node.
type arc struct {
	head, edgeIndex int32
	length          decimetres
	// profiles is indexed by Direction.
	profiles [2]profileSet
}

// Graph is an immutable street network. It is safe for concurrent use.
type Graph struct {
	network
	// The arcs of node n are arcs[arcStarts[n]:arcStarts[n+1]].
	arcStarts    []int32
	arcs         []arc
	nodeVertices []int32
	edgeGrid     *geo.Grid
	searches     sync.Pool
}

// newGraph derives the adjacency lists and the spatial index, which are not stored.
func newGraph(stored network) *Graph {
	g := &Graph{
		network:      stored,
		arcStarts:    make([]int32, stored.nodeCount+1),
		arcs:         make([]arc, 2*len(stored.edges)),
		nodeVertices: make([]int32, stored.nodeCount),
	}
	g.searches.New = func() any { return newSearch(g) }

	// Counting sort: arcStarts[n] first becomes the end of node n's arcs, then moves back to their start.
	for _, e := range g.edges {
		g.arcStarts[e.from]++
		g.arcStarts[e.to]++
	}
	for node := range g.nodeCount {
		g.arcStarts[node+1] += g.arcStarts[node]
	}
	boxes := make([]geo.BoundingBox, len(g.edges))
	var geometry []geo.Point
	for index, e := range g.edges {
		g.arcStarts[e.from]--
		g.arcs[g.arcStarts[e.from]] = arc{e.to, int32(index), e.length, [2]profileSet{e.forward, e.backward}}
		g.arcStarts[e.to]--
		g.arcs[g.arcStarts[e.to]] = arc{e.from, int32(index), e.length, [2]profileSet{e.backward, e.forward}}
		g.nodeVertices[e.from], g.nodeVertices[e.to] = e.firstVertex, e.lastVertex

		geometry = g.appendVertices(geometry[:0], e.firstVertex, e.lastVertex)
		boxes[index] = geo.BoundPoints(geometry)
	}
	const cellSizeM = 64
	g.edgeGrid = geo.NewGrid(boxes, cellSizeM)
	return g
}

// appendVertices appends the vertices from first to last, both included, in either order.
func (g *Graph) appendVertices(points []geo.Point, first, last int32) []geo.Point {
	step := int32(1)
	if last < first {
		step = -1
	}
	for vertex := first; vertex != last+step; vertex += step {
		points = append(points, g.vertices.Get(vertex))
	}
	return points
}

// toProfileSets returns the profiles that access allows along a way, and against it.
func toProfileSets(access osm.Access) (forward, backward profileSet) {
	if access&osm.AccessWalk != 0 {
		forward |= Walk.toSet()
	}
	if access&osm.AccessStepFree != 0 {
		forward |= StepFreeWalk.toSet()
	}
	backward = forward
	if access&osm.AccessBikeForward != 0 {
		forward |= Bike.toSet()
	}
	if access&osm.AccessBikeBackward != 0 {
		backward |= Bike.toSet()
	}
	return forward, backward
}
