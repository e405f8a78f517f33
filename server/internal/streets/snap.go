package streets

import "mimosa/server/internal/geo"

const (
	// stairsToleranceM is how much farther than the nearest path a step-free one can be before the
	// straight line to it is assumed to cross stairs.
	stairsToleranceM = 20
	// maxContraflow is how far a bike is pushed against a one-way street at either end of a ride.
	maxContraflow decimetres = 25 * 10
	// boundaryMargin is the distance from the extract's edge within which the shortest path may
	// use streets that the extract lacks.
	boundaryMargin decimetres = 300 * 10
)

// snapRadiiM are tried in turn, because most points have a street very near. A point with none
// within the last radius is not covered.
var snapRadiiM = [...]float64{16, 50, 200}

// location is a point and, if the graph covers it, its nearest position on a street.
type location struct {
	point     geo.Point
	isCovered bool

	edgeIndex int32
	// streetPoint is on the segment that starts at segmentVertex, at offset from the edge's first node.
	streetPoint   geo.Point
	segmentVertex int32
	offset        decimetres
	// connector is the length of the straight line from point to streetPoint.
	connector decimetres

	boundaryDistance decimetres
	isNearBoundary   bool
	mayCrossStairs   bool
}

// snapPoint locates point on the nearest edge that is connected for profile.
func (g *Graph) snapPoint(point geo.Point, profile Profile) location {
	if g == nil || !g.bounds.Contains(point) {
		return location{point: point}
	}
	for _, radiusM := range snapRadiiM {
		if nearest, isFound := g.findNearestSegment(point, profile, radiusM); isFound {
			return g.newLocation(point, profile, nearest)
		}
	}
	return location{point: point}
}

func (g *Graph) newLocation(point geo.Point, profile Profile, nearest segmentPosition) location {
	e := &g.edges[nearest.edgeIndex]
	segmentStart := g.vertices.Get(nearest.vertex)
	l := location{
		point: point, isCovered: true, edgeIndex: nearest.edgeIndex, segmentVertex: nearest.vertex,
		streetPoint: geo.Interpolate(segmentStart, g.vertices.Get(nearest.vertex+1), nearest.fraction),
		connector:   toDecimetres(nearest.distanceM),
	}
	offsetM := geo.DistanceM(segmentStart, l.streetPoint)
	for vertex := e.firstVertex; vertex < nearest.vertex; vertex++ {
		offsetM += geo.DistanceM(g.vertices.Get(vertex), g.vertices.Get(vertex+1))
	}
	l.offset = min(toDecimetres(offsetM), e.length)

	boundaryDistances := g.boundaryDistances[profile]
	l.boundaryDistance = l.connector + min(boundaryDistances[e.from]+l.offset, boundaryDistances[e.to]+e.length-l.offset)
	l.isNearBoundary = l.boundaryDistance <= boundaryMargin || !e.main.has(profile)
	if profile == StepFreeWalk && nearest.distanceM > stairsToleranceM {
		_, l.mayCrossStairs = g.findNearestSegment(point, Walk, nearest.distanceM-stairsToleranceM)
	}
	return l
}

// segmentPosition is a position between vertex and the next vertex of an edge.
type segmentPosition struct {
	edgeIndex, vertex   int32
	fraction, distanceM float64
}

func (g *Graph) findNearestSegment(point geo.Point, profile Profile, radiusM float64) (nearest segmentPosition, isFound bool) {
	projection := geo.NewProjection(point)
	nearest.distanceM = radiusM
	for edgeIndex := range g.edgeGrid.FindCandidates(geo.BoundCircle(point, radiusM)) {
		e := &g.edges[edgeIndex]
		if !e.snappable.has(profile) {
			continue
		}
		start := g.vertices.Get(e.firstVertex)
		for vertex := e.firstVertex; vertex < e.lastVertex; vertex++ {
			end := g.vertices.Get(vertex + 1)
			if fraction, distanceM := projection.ProjectOnSegment(start, end); distanceM < nearest.distanceM {
				nearest, isFound = segmentPosition{int32(edgeIndex), vertex, fraction, distanceM}, true
			}
			start = end
		}
	}
	return nearest, isFound
}

// measurePartialEdge returns length if profile can cover that much of an edge that is open to
// allowed, and unreachable otherwise.
func measurePartialEdge(length decimetres, allowed profileSet, profile Profile) decimetres {
	if allowed.has(profile) || length <= maxContraflow {
		return length
	}
	return unreachable
}
