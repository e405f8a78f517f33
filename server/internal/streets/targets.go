package streets

import "mimosa/server/internal/geo"

// TargetSet is an immutable set of points, such as platforms, that are snapped once for one
// profile. It is safe for concurrent use.
type TargetSet struct {
	graph     *Graph
	profile   Profile
	locations []location
	index     *geo.PointIndex
}

// Reach is a target within a search's limit.
type Reach struct {
	// Index is the target's index in the points of NewTargetSet.
	Index     int
	DistanceM int
	// IsVerified is false for an estimate, and for a step-free walk whose ends may have stairs.
	IsVerified bool
}

// NewTargetSet snaps points, which the caller must not modify afterwards.
func (g *Graph) NewTargetSet(points []geo.Point, profile Profile) *TargetSet {
	locations := make([]location, len(points))
	for index, point := range points {
		locations[index] = g.snapPoint(point, profile)
	}
	return &TargetSet{graph: g, profile: profile, locations: locations, index: geo.NewPointIndex(points)}
}

// AppendReachable appends the targets within limitM of point to reached, in no particular order.
func (t *TargetSet) AppendReachable(reached []Reach, point geo.Point, direction Direction, limitM int) []Reach {
	type candidate struct {
		index int
		rule  distanceRule
	}
	origin, limit := t.graph.snapPoint(point, t.profile), toLimit(limitM)
	const usualCandidateCount = 256
	candidates := make([]candidate, 0, usualCandidateCount)
	searchLimit := decimetres(-1)
	for index, greatCircleM := range t.index.FindWithin(point, float64(limitM+1)) {
		rule := newDistanceRule(&origin, &t.locations[index], greatCircleM, t.profile)
		if candidateLimit := rule.getSearchLimit(limit); candidateLimit >= 0 {
			candidates = append(candidates, candidate{index, rule})
			searchLimit = max(searchLimit, candidateLimit)
		} else if rule.estimate <= limit {
			reached = append(reached, Reach{Index: index, DistanceM: toMetres(rule.estimate)})
		}
	}
	if len(candidates) == 0 {
		return reached
	}

	s := t.graph.acquireSearch(t.profile, direction, searchLimit)
	defer s.release()
	s.setOrigin(origin)
	s.run()
	for _, c := range candidates {
		distance, _ := s.measureTo(&t.locations[c.index])
		isVerified := !c.rule.mayCrossStairs
		if distance > c.rule.maxStreet {
			distance, isVerified = c.rule.estimate, false
		}
		if distance <= limit {
			reached = append(reached, Reach{Index: c.index, DistanceM: toMetres(distance), IsVerified: isVerified})
		}
	}
	return reached
}
