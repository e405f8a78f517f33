package planning

import (
	"encoding/binary"
	"hash/fnv"
	"strconv"
	"time"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/routing"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
)

// Itinerary is one way from origin to destination.
type Itinerary struct {
	// ID is the same for the same rides, whatever their delays.
	ID string
	routing.Summary
	Legs []Leg
}

// LegMode is how a leg is travelled. Its values are those of the API.
type LegMode string

// LegMode values.
const (
	Walk  LegMode = "walk"
	Bike  LegMode = "bike"
	Bus   LegMode = "bus"
	Train LegMode = "train"
)

// Leg is one walk, bike ride or ride.
type Leg struct {
	Mode       LegMode
	From, To   Endpoint
	Start, End time.Time
	DistanceM  int
	Geometry   []geo.Point
	// FollowsStreets is false for a ride, and for a walk or bike ride that is estimated.
	FollowsStreets bool
	// Ride is nil for a walk or bike ride.
	Ride *Ride
}

// Endpoint is a platform, a bike station or a place of the request.
type Endpoint struct {
	Name  string
	Point geo.Point
	// Stop is timetable.NoIndex unless the endpoint is a platform.
	Stop    timetable.StopIndex
	Station *bikes.Station
}

func (r resolvedPlace) toEndpoint() Endpoint {
	return Endpoint{Name: r.label, Point: r.point, Stop: timetable.NoIndex}
}

func newStationEndpoint(station *bikes.Station) Endpoint {
	return Endpoint{Name: station.Name, Point: station.Point, Stop: timetable.NoIndex, Station: station}
}

func (q *query) newStopEndpoint(stop timetable.StopIndex) Endpoint {
	s := &q.planner.Timetable.Stops[stop]
	return Endpoint{Name: s.Name, Point: s.Point, Stop: stop}
}

func (q *query) buildDirectItinerary(path streetPath, summary routing.Summary) Itinerary {
	from, to, start := q.origin.toEndpoint(), q.destination.toEndpoint(), time.Unix(summary.Departure, 0)
	legs := q.appendStreetPath(nil, path, from, to, start)
	if len(legs) == 0 { // Two distinct stops can lie at one point.
		legs = append(legs, q.buildStreetLeg(Walk, from, to, start, 0))
	}
	return Itinerary{ID: q.hashLegs(legs), Summary: summary, Legs: legs}
}

func (q *query) buildItinerary(journey *routing.Journey) Itinerary {
	access, egress := q.origin.paths[journey.AccessIndex], q.destination.paths[journey.EgressIndex]
	legs := make([]Leg, 0, 2*len(journey.Rides)+1)
	legs = q.appendStreetPath(legs, access, q.origin.toEndpoint(), q.newStopEndpoint(access.Stop), time.Unix(journey.Departure, 0))
	var previous Leg
	for index, ride := range journey.Rides {
		leg := q.buildRideLeg(ride)
		if index > 0 {
			transfer := journey.Transfers[index-1]
			leg.Ride.IsInSeatTransfer, leg.Ride.MinTransferSeconds = transfer.IsInSeat, int(transfer.MinSeconds)
			legs = q.appendWalk(legs, previous.To, leg.From, previous.End, int(transfer.WalkM))
		}
		legs, previous = append(legs, leg), leg
	}
	legs = q.appendStreetPath(legs, egress, previous.To, q.destination.toEndpoint(), previous.End)
	return Itinerary{ID: q.hashLegs(legs), Summary: journey.Summary, Legs: legs}
}

func (q *query) appendStreetPath(legs []Leg, path streetPath, from, to Endpoint, start time.Time) []Leg {
	r := path.rental
	if r == nil {
		return q.appendWalk(legs, from, to, start, int(path.WalkM))
	}
	pickUp, dropOff := newStationEndpoint(r.pickUp), newStationEndpoint(r.dropOff)
	bikeLeg := q.buildStreetLeg(Bike, pickUp, dropOff, start.Add(time.Duration(q.getWalkSeconds(r.firstWalkM))*time.Second), r.bikeM)
	legs = append(q.appendWalk(legs, from, pickUp, start, r.firstWalkM), bikeLeg)
	return q.appendWalk(legs, dropOff, to, bikeLeg.End, r.lastWalkM)
}

// appendWalk appends nothing for a walk of no distance.
func (q *query) appendWalk(legs []Leg, from, to Endpoint, start time.Time, distanceM int) []Leg {
	if distanceM == 0 {
		return legs
	}
	return append(legs, q.buildStreetLeg(Walk, from, to, start, distanceM))
}

// buildStreetLeg adds the geometry to a walk or bike ride whose distance the search has found.
func (q *query) buildStreetLeg(mode LegMode, from, to Endpoint, start time.Time, distanceM int) Leg {
	profile, speedKmh := q.walkProfile, q.WalkSpeedKmh
	if mode == Bike {
		profile, speedKmh = streets.Bike, bikeSpeedKmh
	}
	// The search may have measured a walk from its other end, which can round differently.
	const roundingMarginM = 2
	path, isFound := q.planner.streets.FindPath(from.Point, to.Point, profile, distanceM+roundingMarginM)
	if !isFound {
		path.Points = []geo.Point{from.Point, to.Point}
	}
	end := start.Add(time.Duration(routing.GetTravelSeconds(distanceM, speedKmh)) * time.Second)
	return Leg{Mode: mode, From: from, To: to, Start: start, End: end, DistanceM: distanceM, Geometry: path.Points, FollowsStreets: path.IsVerified}
}

// hashLegs uses IDs rather than indexes, so that the hash survives a timetable import.
func (q *query) hashLegs(legs []Leg) string {
	var key []byte
	for _, leg := range legs {
		key = append(key, leg.Mode...)
		if ride := leg.Ride; ride != nil {
			key = append(key, q.planner.Timetable.Trips[ride.Trip].ID...)
			for _, value := range [...]int{int(ride.Date), ride.FromCall, ride.ToCall} {
				key = binary.AppendVarint(key, int64(value))
			}
		}
		if leg.Mode == Bike {
			key = append(append(key, leg.From.Station.ID...), leg.To.Station.ID...)
		}
	}
	hash := fnv.New64a()
	hash.Write(key)
	return strconv.FormatUint(hash.Sum64(), 36)
}
