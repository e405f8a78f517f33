package streets

const (
	// detourFactor converts a great-circle distance to an estimated street distance.
	detourFactor = 1.3
	// maxBoundaryDetour is how many times longer than the estimate a path near the boundary can be
	// before the detour is attributed to streets that the extract lacks.
	maxBoundaryDetour = 2
	// Two points up to maxCrossing apart are joined directly rather than by a path longer than maxCrossingDetour.
	maxCrossing       decimetres = 15 * 10
	maxCrossingDetour decimetres = 100 * 10
)

// distanceRule says how the distance between two locations is found: along streets if a path of
// at most maxStreet exists, and otherwise as estimate. It does not depend on a query's limit, so
// distances that were computed with a large limit can be filtered by a smaller one.
type distanceRule struct {
	maxStreet, estimate decimetres
	mayCrossStairs      bool
}

func newDistanceRule(from, to *location, greatCircleM float64, profile Profile) distanceRule {
	greatCircle := toDecimetres(greatCircleM)
	rule := distanceRule{
		estimate:       toDecimetres(detourFactor * greatCircleM),
		mayCrossStairs: from.mayCrossStairs || to.mayCrossStairs,
	}
	switch {
	case !from.isCovered || !to.isCovered:
		rule.maxStreet = -1
	case 2*greatCircle < min(from.connector, to.connector):
		// Both are much nearer to each other than to a street, as in one campus.
		rule.maxStreet = -1
	case profile == Walk && greatCircle <= maxCrossing:
		// The two points adjoin, even if their nearest ways, such as a road and its separately
		// mapped pavement, meet only far away.
		rule.maxStreet = maxCrossingDetour
	case from.isNearBoundary || to.isNearBoundary:
		// A path through the outside must at least reach the boundary and come back.
		rule.estimate = min(max(rule.estimate, from.boundaryDistance+to.boundaryDistance), unreachable)
		rule.maxStreet = maxBoundaryDetour * rule.estimate
	default:
		rule.maxStreet, rule.estimate = unreachable, unreachable
	}
	return rule
}

// getSearchLimit returns how far a search must go to apply the rule to a query with limit. It is
// negative when no search is needed.
func (r distanceRule) getSearchLimit(limit decimetres) decimetres {
	if r.estimate <= limit {
		return r.maxStreet
	}
	return min(r.maxStreet, limit)
}

// toLimit returns the longest distance that toMetres rounds to at most limitM.
func toLimit(limitM int) decimetres {
	const maxLimitM = 1_000_000
	return decimetres(min(limitM, maxLimitM))*10 + 4
}
