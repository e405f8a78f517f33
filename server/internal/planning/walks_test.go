package planning

import (
	"testing"

	"mimosa/server/internal/osm/osmtest"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable/timetabletest"
)

// lineFromA has stop A at 0,0, which is an estimated walk of 430 m from the point 0,331.
const lineFromA = `
	stop A x=0 y=0
	trip L1: A 08:00, B 08:20`

func newWay(tags string, coordinates ...float64) osmtest.Way {
	way := osmtest.NewWay(tags)
	for index := 0; index < len(coordinates); index += 2 {
		way.Points = append(way.Points, timetabletest.NewPoint(coordinates[index], coordinates[index+1]))
	}
	return way
}

// newStreetFixture surrounds ways with a ring road, so that they lie well inside the covered area.
func newStreetFixture(t *testing.T, text string, ways ...osmtest.Way) *fixture {
	t.Helper()
	ring := newWay("highway=residential", 0, 0, -3000, 0, -3000, -3000, 3000, -3000, 3000, 3000, -3000, 3000)
	graph := streets.Build(osmtest.File{Ways: append(ways, ring)}.Read(t))
	return newFixtureFor(t, timetabletest.Build(t, text), graph)
}

func TestWalkTimeIsRoundedUpAtEachSpeed(t *testing.T) {
	for speedKmh, expected := range map[float64]string{3: "walk 9", 4.5: "walk 6", 6: "walk 5"} {
		f := newFixture(t, lineFromA)
		f.request.WalkSpeedKmh = speedKmh
		f.expectFirst(f.departAt("0,331", "B", "07:00"), expected+" > L1 A 08:00 B 08:20")
	}
}

func TestWalkOutsideTheStreetGraphIsAnEstimate(t *testing.T) {
	walk := newFixture(t, lineFromA).departAt("0,331", "B", "07:00").Itineraries[0].Legs[0]
	if walk.DistanceM != 430 || walk.FollowsStreets {
		t.Errorf("DistanceM = %d and FollowsStreets = %t, expected 430 and false", walk.DistanceM, walk.FollowsStreets)
	}
}

func TestAccessWalkFollowsStreets(t *testing.T) {
	f := newStreetFixture(t, lineFromA, newWay("highway=residential", 0, 0, 200, 0, 200, 300, 0, 300))
	walk := f.departAt("0,300", "B", "07:00").Itineraries[0].Legs[0]
	if walk.DistanceM != 700 || !walk.FollowsStreets || len(walk.Geometry) < 4 {
		t.Errorf("walk = %+v, expected 700 m along the street", walk)
	}
}

func TestTransferTakesTheTimeOfTheStreetWalk(t *testing.T) {
	f := newStreetFixture(t, `
		stop B x=0 y=0
		stop C x=0 y=100
		trip L1: A 07:40, B 08:00
		trip L2: C 08:05, D 08:25
		trip L2: C 08:10, D 08:30`,
		newWay("highway=residential", 0, 0, 200, 0, 200, 100, 0, 100))
	f.expectFirst(f.departAt("A", "D", "07:00"), "L1 A 07:40 B 08:00 > walk 7 > L2 C 08:10 D 08:30")
}

func TestStepFreeTransferAvoidsStairs(t *testing.T) {
	f := newStreetFixture(t, `
		stop B x=0 y=0
		stop C x=0 y=100
		trip L1: A 07:40, B 08:00
		trip L2: C 08:10, D 08:30`,
		newWay("highway=steps", 0, 0, 0, 100), newWay("highway=residential", 0, 0, 200, 0, 200, 100, 0, 100))
	f.expectFirst(f.departAt("A", "D", "07:00"), "L1 A 07:40 B 08:00 > walk 2 > L2 C 08:10 D 08:30")
	f.request.IsStepFree, f.request.AllowsUnknownAccess = true, true
	f.expectFirst(f.departAt("A", "D", "07:00"), "L1 A 07:40 B 08:00 > walk 7 > L2 C 08:10 D 08:30")
}

func TestWalkLimitAppliesToTheStreetDistance(t *testing.T) {
	f := newStreetFixture(t, lineFromA, newWay("highway=residential", 0, 0, 200, 0, 200, 300, 0, 300))
	f.request.MaxWalkM = 600
	f.expectReason(f.departAt("0,300", "B", "07:00"), NoStopNearOrigin)
}

func TestTwoWalksAreNeverConsecutive(t *testing.T) {
	f := newFixture(t, `
		stop Near x=600 y=0
		stop Far x=1200 y=0
		trip L1: Near 08:00, Elsewhere 08:20
		trip L2: Far 08:30, B 08:50`)
	f.expectReason(f.departAt("0,0", "B", "07:00"), NoService)
}

func TestWalkLimitYieldsASlowerJourneyInsteadOfALongTransfer(t *testing.T) {
	f := newFixture(t, `
		stop B x=0 y=0
		stop C x=500 y=0
		trip L1: A 08:00, B 08:10
		trip Fast: C 08:25, D 08:35
		trip Slow: B 09:00, D 09:40`)
	f.request.MaxWalkM = 400
	f.expectItineraries(f.departAt("A", "D", "07:00"), "L1 A 08:00 B 08:10 > Slow B 09:00 D 09:40")
}

func TestOwnPlatformsOfAStopCostNoWalk(t *testing.T) {
	f := newFixture(t, `
		stop A1 x=0 y=0 parent=A
		stop A2 x=150 y=0 parent=A
		trip L1: A2 08:00, B 08:20`)
	f.expectFirst(f.departAt("A", "B", "08:00"), "L1 A 08:00 B 08:20")
}

func TestStopIsReachedOnFootFromAnotherStop(t *testing.T) {
	f := newFixture(t, `
		stop Station x=0 y=0
		stop BusStop x=94 y=0
		line TER mode=train
		trip TER: A 08:00, Station 08:10`)
	f.expectFirst(f.departAt("A", "BusStop", "08:00"), "TER A 08:00 Station 08:10 > walk 2")
}

func TestUnknownStopIDFallsBackToTheCoordinates(t *testing.T) {
	f := newFixture(t, lineFromA)
	f.setRequest("0,331", "B", "07:00", false)
	f.request.Origin.StopID = "net:removed"
	f.expectFirst(f.planPage(""), "walk 6 > L1 A 08:00 B 08:20")
}

func TestWalkingAllTheWayIsOfferedBesideARide(t *testing.T) {
	f := newFixture(t, `
		stop A x=0 y=0
		stop B x=690 y=0
		trip L1: A 08:05, B 08:07`)
	f.expectItineraries(f.departAt("A", "B", "08:00"), "L1 A 08:05 B 08:07", "walk 12")
}

func TestRideBesideTheDirectWalkIsDroppedWhenItCouldLeaveAfterTwoHours(t *testing.T) {
	f := newFixture(t, `
		stop A x=0 y=0
		stop B x=690 y=0
		stop C x=9000 y=0
		trip L1: A 09:50, C 10:00
		trip L1: A 10:20, C 10:30
		trip L2: C 10:40, B 10:50`)
	f.expectItineraries(f.departAt("A", "B", "08:00"), "walk 12")
}

func TestWalkingAllTheWayEndsAtTheArriveByTime(t *testing.T) {
	walk := newFixture(t, lineFromA).arriveBy("0,331", "0,0", "09:00").Itineraries[0].Legs[0]
	if actual := formatTime(walk.Start) + " " + formatTime(walk.End); actual != "08:54 09:00" {
		t.Errorf("walk = %s, expected 08:54 09:00", actual)
	}
}

func TestRideThatWalksMoreThanTheDirectWalkIsNotOffered(t *testing.T) {
	f := newFixture(t, `
		stop A x=-300 y=0
		stop B x=600 y=0
		trip L1: A 08:10, B 08:12`)
	f.expectItineraries(f.departAt("0,0", "300,0", "08:00"), "walk 6")
}
