package planning

import (
	"cmp"
	"slices"
	"sync"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/routing"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
)

const (
	bikeSpeedKmh = 15
	// maxBikeM bounds a bike leg to one hour.
	maxBikeM = 15_000
)

// rental is a bike ride with the walks on either side, in travel order.
type rental struct {
	pickUp, dropOff              *bikes.Station
	firstWalkM, bikeM, lastWalkM int
}

// bikeLayout caches the distances that depend only on where the stations are. Each is computed on
// first use, since a region can have thousands of stations.
type bikeLayout struct {
	version        uint64
	getWalkTargets map[streets.Profile]func() *streets.TargetSet
	// getRides lists, by direction and station, the other stations within maxBikeM.
	getRides map[streets.Direction][]func() []neighbour
	// getPlatforms lists, by profile and station, the platforms within routing.MaxWalkM.
	getPlatforms map[streets.Profile][]func() []neighbour
}

// neighbour is a compact streets.Reach. Lists of them are ordered by distance.
type neighbour struct{ index, distanceM int32 }

// stationReach is the fastest way between a place and a station: a walk to another station and a
// bike ride. Its seconds are zero when there is none.
type stationReach struct{ seconds, nearStation, walkM, bikeM int32 }

func (p *Planner) getBikeLayout(snapshot *bikes.Snapshot) *bikeLayout {
	if cached := p.bikeLayout.Load(); cached != nil && cached.version == snapshot.LayoutVersion {
		return cached
	}
	points := make([]geo.Point, len(snapshot.Stations))
	for index := range points {
		points[index] = snapshot.Stations[index].Point
	}
	getBikeTargets := sync.OnceValue(func() *streets.TargetSet { return p.streets.NewTargetSet(points, streets.Bike) })
	layout := &bikeLayout{
		version:        snapshot.LayoutVersion,
		getWalkTargets: newWalkTargets(p.streets, points),
		getRides: map[streets.Direction][]func() []neighbour{
			streets.Outbound: newNeighbourLists(points, getBikeTargets, streets.Outbound, maxBikeM),
			streets.Inbound:  newNeighbourLists(points, getBikeTargets, streets.Inbound, maxBikeM),
		},
		getPlatforms: map[streets.Profile][]func() []neighbour{},
	}
	for profile, getTargets := range p.getPlatformTargets {
		layout.getPlatforms[profile] = newNeighbourLists(points, getTargets, streets.Outbound, routing.MaxWalkM)
	}
	p.bikeLayout.Store(layout)
	return layout
}

func newNeighbourLists(points []geo.Point, getTargets func() *streets.TargetSet, direction streets.Direction, limitM int) []func() []neighbour {
	lists := make([]func() []neighbour, len(points))
	for pointIndex, point := range points {
		lists[pointIndex] = sync.OnceValue(func() []neighbour {
			reached := getTargets().AppendReachable(nil, point, direction, limitM)
			neighbours := make([]neighbour, len(reached))
			for index, reach := range reached {
				neighbours[index] = neighbour{int32(reach.Index), int32(reach.DistanceM)}
			}
			slices.SortFunc(neighbours, func(a, b neighbour) int { return cmp.Compare(a.distanceM, b.distanceM) })
			return neighbours
		})
	}
	return lists
}

// addBikePaths adds the bike rides that come first, come last, or are the whole trip.
func (q *query) addBikePaths() {
	layout := q.planner.getBikeLayout(q.live.Bikes)
	stationTargets := layout.getWalkTargets[q.walkProfile]()
	nearOrigin := stationTargets.AppendReachable(nil, q.origin.point, streets.Outbound, q.MaxWalkM)
	nearDestination := stationTargets.AppendReachable(nil, q.destination.point, streets.Outbound, q.MaxWalkM)
	fromOrigin := q.reachStations(layout, nearOrigin, streets.Outbound)
	q.addDirectBikePath(fromOrigin, nearDestination)
	q.addPlatformBikePaths(layout, &q.origin, fromOrigin, streets.Outbound)
	q.addPlatformBikePaths(layout, &q.destination, q.reachStations(layout, nearDestination, streets.Inbound), streets.Inbound)
}

// reachStations returns a stationReach for each station, from the stations near one place.
func (q *query) reachStations(layout *bikeLayout, nearStations []streets.Reach, direction streets.Direction) []stationReach {
	stations := q.live.Bikes.Stations
	canUseNear, canUseFar := (*bikes.Station).CanRent, (*bikes.Station).CanReturn
	if direction == streets.Inbound {
		canUseNear, canUseFar = canUseFar, canUseNear
	}
	reaches := make([]stationReach, len(stations))
	for _, near := range nearStations {
		if !canUseNear(&stations[near.Index], q.live.Now) {
			continue
		}
		walkSeconds, system := q.getWalkSeconds(near.DistanceM), stations[near.Index].SystemIndex
		for _, far := range layout.getRides[direction][near.Index]() {
			seconds, best := walkSeconds+routing.GetTravelSeconds(int(far.distanceM), bikeSpeedKmh), &reaches[far.index]
			isBetter := best.seconds == 0 || seconds < best.seconds || seconds == best.seconds && int32(near.DistanceM) < best.walkM
			if isBetter && far.distanceM > 0 && stations[far.index].SystemIndex == system {
				*best = stationReach{seconds, int32(near.Index), int32(near.DistanceM), far.distanceM}
			}
		}
	}
	for index := range reaches {
		if reaches[index].seconds > 0 && !canUseFar(&stations[index], q.live.Now) {
			reaches[index] = stationReach{}
		}
	}
	return reaches
}

// addDirectBikePath adds the fastest ride from origin to destination, unless walking is as fast.
func (q *query) addDirectBikePath(fromOrigin []stationReach, nearDestination []streets.Reach) {
	candidates := slices.Clone(q.directPaths)
	for _, near := range nearDestination {
		if reach := fromOrigin[near.Index]; reach.seconds > 0 {
			candidates = append(candidates, q.newBikePath(timetable.NoIndex, reach, near.Index, near.DistanceM, streets.Outbound))
		}
	}
	if len(candidates) == 0 {
		return
	}
	fastest := slices.MinFunc(candidates, func(a, b streetPath) int { return cmp.Compare(a.GetSeconds(), b.GetSeconds()) })
	if fastest.rental != nil {
		q.directPaths = append(q.directPaths, fastest)
	}
}

// addPlatformBikePaths adds the fastest bike path to each platform, unless walking is as fast.
func (q *query) addPlatformBikePaths(layout *bikeLayout, access *placeAccess, reaches []stationReach, direction streets.Direction) {
	type choice struct{ seconds, station, walkM int32 }
	choices := make([]choice, len(q.planner.platforms))
	getPlatforms := layout.getPlatforms[q.walkProfile]
	for station, reach := range reaches {
		if reach.seconds == 0 {
			continue
		}
		for _, platform := range getPlatforms[station]() {
			if int(platform.distanceM) > q.MaxWalkM {
				break
			}
			seconds, best := reach.seconds+q.getWalkSeconds(int(platform.distanceM)), &choices[platform.index]
			if best.seconds == 0 || seconds < best.seconds || seconds == best.seconds && platform.distanceM < best.walkM {
				*best = choice{seconds, int32(station), platform.distanceM}
			}
		}
	}
	for _, walk := range access.paths {
		if index, isFound := slices.BinarySearch(q.planner.platforms, walk.Stop); isFound && walk.WalkSeconds <= choices[index].seconds {
			choices[index] = choice{}
		}
	}
	for index, c := range choices {
		if c.seconds > 0 {
			access.paths = append(access.paths, q.newBikePath(q.planner.platforms[index], reaches[c.station], int(c.station), int(c.walkM), direction))
		}
	}
}

// newBikePath extends the reach of farStation by a walk of farWalkM.
func (q *query) newBikePath(stop timetable.StopIndex, reach stationReach, farStation, farWalkM int, direction streets.Direction) streetPath {
	stations := q.live.Bikes.Stations
	r := &rental{&stations[reach.nearStation], &stations[farStation], int(reach.walkM), int(reach.bikeM), farWalkM}
	if direction == streets.Inbound {
		r.pickUp, r.dropOff, r.firstWalkM, r.lastWalkM = r.dropOff, r.pickUp, r.lastWalkM, r.firstWalkM
	}
	return streetPath{rental: r, StreetPath: routing.StreetPath{
		Stop:        stop,
		WalkSeconds: q.getWalkSeconds(r.firstWalkM) + q.getWalkSeconds(r.lastWalkM),
		BikeSeconds: routing.GetTravelSeconds(r.bikeM, bikeSpeedKmh),
		WalkM:       int32(r.firstWalkM + r.lastWalkM),
	}}
}
