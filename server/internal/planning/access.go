package planning

import (
	"slices"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/routing"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
)

// samePlaceRadiusM is the distance under which two points are one place.
const samePlaceRadiusM = 1

// query is a Request with the ways between its places and the platforms.
type query struct {
	Request
	planner             *Planner
	live                LiveData
	walkProfile         streets.Profile
	origin, destination placeAccess
	// directPaths holds the walk and the bike ride from origin to destination that exist.
	directPaths []streetPath
}

// resolvedPlace is a Place with its stop looked up.
type resolvedPlace struct {
	label string
	point geo.Point
	// stop is timetable.NoIndex for a place that is not a stop.
	stop timetable.StopIndex
}

// placeAccess lists the ways between a place and platforms: walks first, then bike rides.
type placeAccess struct {
	resolvedPlace
	paths     []streetPath
	walkCount int
}

// streetPath is a walk, or a walk, a bike ride and a walk.
type streetPath struct {
	routing.StreetPath
	// rental is nil for a walk.
	rental *rental
}

func (p *Planner) resolvePlace(place Place) resolvedPlace {
	if stop, isFound := p.Timetable.FindStop(place.StopID); isFound {
		return resolvedPlace{place.Label, p.Timetable.Stops[stop].Point, stop}
	}
	return resolvedPlace{place.Label, place.Point, timetable.NoIndex}
}

func (p *Planner) getParent(stop timetable.StopIndex) timetable.StopIndex {
	if parent := p.Timetable.Stops[stop].Parent; parent != timetable.NoIndex {
		return parent
	}
	return stop
}

func (p *Planner) isSamePlace(a, b resolvedPlace) bool {
	if a.stop != timetable.NoIndex && b.stop != timetable.NoIndex {
		return p.getParent(a.stop) == p.getParent(b.stop)
	}
	return geo.DistanceM(a.point, b.point) < samePlaceRadiusM
}

func (p *Planner) newQuery(request Request, live LiveData) *query {
	q := &query{Request: request, planner: p, live: live, walkProfile: getWalkProfile(request.IsStepFree)}
	q.origin, q.destination = q.findWalks(request.Origin), q.findWalks(request.Destination)
	if walk, isFound := p.streets.FindPath(q.origin.point, q.destination.point, q.walkProfile, q.MaxWalkM); isFound {
		q.directPaths = append(q.directPaths, q.newWalk(timetable.NoIndex, walk.DistanceM))
	}
	if request.AllowsBike && live.Bikes != nil && len(live.Bikes.Stations) > 0 {
		q.addBikePaths()
	}
	return q
}

// findWalks returns the platforms within walking distance of place. A stop's own cost no walk.
func (q *query) findWalks(place Place) placeAccess {
	p := q.planner
	access := placeAccess{resolvedPlace: p.resolvePlace(place)}
	var ownPlatforms []timetable.StopIndex
	if access.stop != timetable.NoIndex {
		ownPlatforms = p.Timetable.Platforms[access.stop]
	}
	reached := p.getPlatformTargets[q.walkProfile]().AppendReachable(nil, access.point, streets.Outbound, q.MaxWalkM)
	access.paths = make([]streetPath, 0, len(ownPlatforms)+len(reached))
	for _, platform := range ownPlatforms {
		access.paths = append(access.paths, q.newWalk(platform, 0))
	}
	for _, reach := range reached {
		if platform := p.platforms[reach.Index]; !slices.Contains(ownPlatforms, platform) {
			access.paths = append(access.paths, q.newWalk(platform, reach.DistanceM))
		}
	}
	access.walkCount = len(access.paths)
	return access
}

func (q *query) newWalk(stop timetable.StopIndex, distanceM int) streetPath {
	return streetPath{StreetPath: routing.StreetPath{Stop: stop, WalkSeconds: q.getWalkSeconds(distanceM), WalkM: int32(distanceM)}}
}

func (q *query) getWalkSeconds(distanceM int) int32 {
	return routing.GetTravelSeconds(distanceM, q.WalkSpeedKmh)
}

// listRoutingPaths returns the paths for package routing, at the same indexes as in a.paths.
func (a *placeAccess) listRoutingPaths(includesBikes bool) []routing.StreetPath {
	count := a.walkCount
	if includesBikes {
		count = len(a.paths)
	}
	paths := make([]routing.StreetPath, count)
	for index := range paths {
		paths[index] = a.paths[index].StreetPath
	}
	return paths
}
