package planning

import (
	"testing"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/timetable/timetabletest"
)

// trainBetweenTowns runs for 30 km, which is too far to cycle.
const trainBetweenTowns = `
	stop West x=0 y=0
	stop East x=30000 y=0
	line TER mode=train
	trip TER dates=2026-12-01: West 08:30, East 08:50
	trip TER dates=2026-12-01: East 08:30, West 08:50`

// addStations allows bikes, and adds a station with a bike and a free dock at each of northM metres
// north of the point 0,0.
func (f *fixture) addStations(northM ...float64) []bikes.Station {
	f.request.AllowsBike, f.live.Bikes = true, &bikes.Snapshot{}
	for _, y := range northM {
		station := bikes.Station{Point: timetabletest.NewPoint(0, y), FreeBikes: 1, EmptySlots: new(1), UpdatedAt: f.live.Now}
		f.live.Bikes.Stations = append(f.live.Bikes.Stations, station)
	}
	return f.live.Bikes.Stations
}

func TestBikeLegComesFirstInBothTimeModes(t *testing.T) {
	f := newFixture(t, trainBetweenTowns)
	f.addStations(2950, 50)
	const expected = "walk 1 > bike 16 > walk 1 > TER West 08:30 East 08:50"
	f.expectItineraries(f.departAt("0,3000", "East", "08:00"), expected)
	f.expectItineraries(f.arriveBy("0,3000", "East", "09:00"), expected)
}

func TestBikeLegComesLastInBothTimeModes(t *testing.T) {
	f := newFixture(t, trainBetweenTowns)
	f.addStations(2900, 50)
	const expected = "TER East 08:30 West 08:50 > walk 1 > bike 15 > walk 2"
	f.expectItineraries(f.departAt("East", "0,3000", "08:00"), expected)
	f.expectItineraries(f.arriveBy("East", "0,3000", "09:30"), expected)
}

func TestBikeLegIsTheWholeTripInBothTimeModes(t *testing.T) {
	f := newFixture(t, trainBetweenTowns)
	f.addStations(2950, 50)
	f.expectItineraries(f.departAt("0,3000", "0,0", "08:00"), "walk 1 > bike 16 > walk 1")
	expectDepartures(t, f.arriveBy("0,3000", "0,0", "09:00"), "08:42")
}

func TestBusIsOfferedBesideAFasterBikeTrip(t *testing.T) {
	f := newFixture(t, `
		stop A x=0 y=3000
		stop B x=0 y=0
		trip L1 dates=2026-12-01: A 08:20, B 08:45`)
	f.addStations(2950, 50)
	f.expectItineraries(f.departAt("A", "B", "08:00"), "walk 1 > bike 16 > walk 1", "L1 A 08:20 B 08:45")
}

func TestBikeLegNeedsUsableStations(t *testing.T) {
	for name, adjust := range map[string]func(f *fixture, pickUp, dropOff *bikes.Station){
		"bikes are not allowed": func(f *fixture, _, _ *bikes.Station) { f.request.AllowsBike = false },
		"no bike":               func(_ *fixture, pickUp, _ *bikes.Station) { pickUp.FreeBikes = 0 },
		"no free dock":          func(_ *fixture, _, dropOff *bikes.Station) { dropOff.EmptySlots = new(0) },
		"another operator":      func(_ *fixture, _, dropOff *bikes.Station) { dropOff.SystemIndex = 1 },
		"a stale status":        func(f *fixture, _, _ *bikes.Station) { f.live.Now = f.live.Now.Add(bikes.MaxStatusAge) },
	} {
		t.Run(name, func(t *testing.T) {
			first, last := newFixture(t, trainBetweenTowns), newFixture(t, trainBetweenTowns)
			stations := first.addStations(2950, 50)
			adjust(first, &stations[0], &stations[1])
			first.expectReason(first.departAt("0,3000", "East", "08:00"), NoStopNearOrigin)
			stations = last.addStations(50, 2950)
			adjust(last, &stations[0], &stations[1])
			last.expectReason(last.departAt("East", "0,3000", "08:00"), NoStopNearDestination)
		})
	}
}

func TestParkingZoneWithoutCapacityAcceptsABike(t *testing.T) {
	f := newFixture(t, trainBetweenTowns)
	f.addStations(2950, 50)[1].EmptySlots = nil
	f.expectItineraries(f.departAt("0,3000", "0,0", "08:00"), "walk 1 > bike 16 > walk 1")
}

func TestFullStationIsPassedForTheNextOne(t *testing.T) {
	f := newFixture(t, trainBetweenTowns)
	f.addStations(2950, 50, 300)[1].EmptySlots = new(0)
	f.expectItineraries(f.departAt("0,3000", "0,0", "08:00"), "walk 1 > bike 14 > walk 6")
}

func TestMovedStationsAreMeasuredAgain(t *testing.T) {
	f := newFixture(t, trainBetweenTowns)
	f.addStations(2950, 50)
	f.departAt("0,3000", "0,0", "08:00")
	f.addStations(1950, 50)
	f.live.Bikes.LayoutVersion++
	f.expectItineraries(f.departAt("0,2000", "0,0", "08:00"), "walk 1 > bike 10 > walk 1")
}

func TestLastBikeLegRespectsOneWayStreets(t *testing.T) {
	f := newStreetFixture(t, trainBetweenTowns,
		newWay("highway=residential,oneway=yes", 0, 1490, 0, 0), newWay("highway=residential", 0, 0, 500, 0, 500, 1490, 0, 1490))
	f.addStations(0, 1490)
	f.expectItineraries(f.departAt("0,1490", "East", "08:00"), "bike 6 > TER West 08:30 East 08:50")
	f.expectItineraries(f.departAt("East", "0,1490", "08:00"), "TER East 08:30 West 08:50 > bike 10")
}
