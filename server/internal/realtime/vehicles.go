package realtime

import (
	"cmp"
	"math"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

var worldBounds = geo.BoundingBox{West: -180, South: -90, East: 180, North: 90}

// Vehicle is the last reported position of a bus or train.
type Vehicle struct {
	ID   string
	Line timetable.LineIndex
	// Trip is nil when the feed names only the line.
	Trip  *timetable.DatedTrip
	Point geo.Point
	// Bearing is in degrees clockwise from north, or nil.
	Bearing   *float64
	UpdatedAt time.Time
}

func (m *matcher) matchVehicles(message *gtfsrt.FeedMessage) ([]Vehicle, Report) {
	var vehicles []Vehicle
	report := Report{}
	for _, entity := range message.GetEntity() {
		if entity.GetVehicle() == nil || entity.GetIsDeleted() {
			continue
		}
		vehicle, outcome := m.matchVehicle(entity)
		if outcome == Matched {
			vehicles = append(vehicles, vehicle)
		}
		report[outcome]++
	}
	return vehicles, report
}

func (m *matcher) matchVehicle(entity *gtfsrt.FeedEntity) (Vehicle, Outcome) {
	source := entity.GetVehicle()
	position := source.GetPosition()
	vehicle := Vehicle{
		ID:        m.qualifyID(cmp.Or(source.GetVehicle().GetId(), source.GetVehicle().GetLabel(), entity.GetId())),
		Point:     geo.Point{Lat: float64(position.GetLatitude()), Lon: float64(position.GetLongitude())},
		UpdatedAt: cmp.Or(toTime(source.GetTimestamp()), m.receivedAt),
	}
	if vehicle.Point == (geo.Point{}) || !worldBounds.Contains(vehicle.Point) || isStale(source.GetTimestamp(), m.receivedAt) {
		return Vehicle{}, NoUsableData
	}
	// Feeds without bearings publish 0 for every vehicle.
	if bearing := float64(position.GetBearing()); bearing > 0 && bearing <= 360 {
		vehicle.Bearing = new(math.Mod(bearing, 360))
	}

	trip, outcome := m.matchTrip(source.GetTrip())
	if outcome == Matched {
		vehicle.Trip, vehicle.Line = &trip, m.timetable.GetPattern(trip.Trip).Line
		return vehicle, Matched
	}
	if line, isKnown := m.timetable.FindLine(m.qualifyID(source.GetTrip().GetRouteId())); isKnown {
		vehicle.Line = line
		return vehicle, Matched
	}
	return Vehicle{}, outcome
}
