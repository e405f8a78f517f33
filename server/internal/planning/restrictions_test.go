package planning

import (
	"errors"
	"slices"
	"testing"

	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

func TestCallWithoutBoardingOrAlightingIsNotUsed(t *testing.T) {
	f := newFixture(t, "trip L1: A 08:00, B 08:10 noBoarding, C 08:20 noAlighting, D 08:30")
	f.expectReason(f.departAt("B", "D", "08:00"), NoService)
	f.expectReason(f.departAt("A", "C", "08:00"), NoService)
}

const onDemandAndRegularLines = `
	booking PAD lastDay=1 lastTime=16:00
	trip PAD dates=2026-12-01: A 08:00 booking=PAD, B 08:10 booking=PAD
	trip PAD dates=2026-12-01: A 08:15 booking=PAD, B 08:25 booking=PAD
	trip L1 dates=2026-12-01: A 08:00, B 08:40`

func TestOneFasterReservedRideIsOfferedBeforeItsDeadline(t *testing.T) {
	f := newFixture(t, onDemandAndRegularLines)
	f.live.Now = timetabletest.ParseInstant("2026-11-30 16:00")
	result := f.departAt("A", "B", "07:30")
	f.expectItineraries(result, "PAD A 08:00 B 08:10", "L1 A 08:00 B 08:40")
	if actual := result.Itineraries[0].Legs[0].Ride.BookingRule; actual != 0 {
		t.Errorf("BookingRule = %d, expected 0", actual)
	}
}

func TestReservedRideIsOfferedForArriveBy(t *testing.T) {
	f := newFixture(t, onDemandAndRegularLines)
	f.live.Now = timetabletest.ParseInstant("2026-11-30 09:00")
	f.expectItineraries(f.arriveBy("A", "B", "09:00"), "PAD A 08:15 B 08:25", "L1 A 08:00 B 08:40")
}

func TestReservedRideIsNotOfferedAfterItsDeadline(t *testing.T) {
	f := newFixture(t, onDemandAndRegularLines)
	f.live.Now = timetabletest.ParseInstant("2026-11-30 16:01")
	f.expectItineraries(f.departAt("A", "B", "07:30"), "L1 A 08:00 B 08:40")
	f.expectItineraries(f.arriveBy("A", "B", "09:00"), "L1 A 08:00 B 08:40")
}

func TestSlowerReservedRideIsNotOffered(t *testing.T) {
	f := newFixture(t, onDemandAndRegularLines+"\ntrip Express dates=2026-12-01: A 08:00, B 08:05")
	f.live.Now = timetabletest.ParseInstant("2026-11-30 09:00")
	f.expectItineraries(f.departAt("A", "B", "07:30"), "Express A 08:00 B 08:05")
}

func TestMinimumNoticeSkipsToALaterRide(t *testing.T) {
	f := newFixture(t, `
		booking PAD notice=2h
		trip PAD: A 08:00 booking=PAD, B 08:10
		trip PAD: A 10:00 booking=PAD, B 10:10`)
	f.live.Now = timetabletest.ParseInstant("07:30")
	f.expectItineraries(f.departAt("A", "B", "07:30"), "PAD A 10:00 B 10:10")
}

func TestArriveByOnAReservedLineEndsAtTheFirstBookableRide(t *testing.T) {
	f := newFixture(t, `
		booking PAD notice=2h
		trip PAD: A 08:00 booking=PAD, B 08:10
		trip PAD: A 10:00 booking=PAD, B 10:10`)
	f.live.Now = timetabletest.ParseInstant("07:30")
	f.expectItineraries(f.arriveBy("A", "B", "10:30"), "PAD A 10:00 B 10:10")
	f.expectReason(f.arriveBy("A", "B", "10:00"), NoService)
}

func TestReservedRideKeepsThePageAtFive(t *testing.T) {
	f := newFixture(t, newFrequentLine()+"booking PAD\ntrip PAD: A 07:56 booking=PAD, B 07:59")
	result := f.departAt("A", "B", "07:55")
	expectDepartures(t, result, "07:56 08:00 08:10 08:20 08:30")
	expectDepartures(t, f.planPage(result.LaterCursor), "08:40 08:50 09:00 09:10 09:20")
}

func newStepFreeFixture(t *testing.T, text string) *fixture {
	t.Helper()
	f := newFixture(t, text)
	f.request.IsStepFree = true
	return f
}

func TestStepFreeAlightsAtAnAccessibleStopNearby(t *testing.T) {
	f := newStepFreeFixture(t, `
		stop A wheelchair=yes
		stop B x=0 y=0 wheelchair=yes
		stop C x=200 y=0 wheelchair=no
		trip L1: A 08:00, B 08:10, C 08:11`)
	f.expectFirst(f.departAt("A", "C", "08:00"), "L1 A 08:00 B 08:10 > walk 4")
}

func TestStepFreeSkipsATripThatTakesNoWheelchair(t *testing.T) {
	f := newStepFreeFixture(t, `
		stop A wheelchair=yes
		stop B wheelchair=yes
		trip L1 wheelchair=no: A 08:00, B 08:10
		trip L1: A 08:30, B 08:40`)
	f.expectFirst(f.departAt("A", "B", "08:00"), "L1 A 08:30 B 08:40")
}

const partlyMarkedNetworks = `
	network marked
	stop A wheelchair=yes
	stop B x=0 y=0 wheelchair=yes
	trip L1: A 08:00, B 08:10
	network unmarked
	stop C x=0 y=0
	stop Steps wheelchair=no
	trip L2: C 08:20, D 08:30, Steps 08:40`

func TestStepFreeNamesTheNetworkWithoutAccessData(t *testing.T) {
	f := newStepFreeFixture(t, partlyMarkedNetworks)
	result := f.departAt("A", "D", "08:00")
	if f.expectReason(result, NoStepFreeRoute); !slices.Equal(result.NetworksWithoutAccessData, []timetable.NetworkIndex{1}) {
		t.Errorf("NetworksWithoutAccessData = %v, expected [1]", result.NetworksWithoutAccessData)
	}
}

func TestUnknownAccessIsUsedWhenAllowed(t *testing.T) {
	f := newStepFreeFixture(t, partlyMarkedNetworks)
	f.request.AllowsUnknownAccess = true
	f.expectFirst(f.departAt("A", "D", "08:00"), "L1 A 08:00 B 08:10 > L2 C 08:20 D 08:30")
}

func TestInaccessibleStopIsNeverUsed(t *testing.T) {
	f := newStepFreeFixture(t, partlyMarkedNetworks)
	f.request.AllowsUnknownAccess = true
	f.expectReason(f.departAt("A", "Steps", "08:00"), NoStepFreeRoute)
}

func TestReasonNamesTheEndWithoutAStop(t *testing.T) {
	f := newFixture(t, lineFromA)
	f.expectReason(f.departAt("0,-3000", "B", "07:00"), NoStopNearOrigin)
	f.expectReason(f.departAt("A", "0,-3000", "07:00"), NoStopNearDestination)
}

func TestPlaceFarFromTheRegionIsOutsideTheServiceArea(t *testing.T) {
	f := newFixture(t, lineFromA)
	f.expectReason(f.departAt("A", "0,400000", "07:00"), OutsideServiceArea)
}

func TestPlatformAndItsParentAreTheSamePlace(t *testing.T) {
	f := newFixture(t, lineFromA)
	f.setRequest("A", "A", "07:00", false)
	f.request.Destination.StopID = "net:A"
	if _, err := f.planner.Plan(f.request, f.live); !errors.Is(err, ErrSamePlace) {
		t.Errorf("err = %v, expected ErrSamePlace", err)
	}
}
