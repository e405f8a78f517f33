package planning

import (
	"sync"
	"testing"
	"time"

	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

const twoTrips = `
	trip L1 dates=2026-12-01: A 08:00, B 08:10, C 08:20
	trip L1 dates=2026-12-01: A 08:10, B 08:20, C 08:30`

func TestCancelledTripIsNotOffered(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-1", 0).IsCancelled = true
	f.expectItineraries(f.departAt("A", "C", "08:00"), "L1 A 08:10 C 08:30")
}

func TestSkippedStopIsNeitherBoardedNorLeft(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-1", 0).Calls[1].IsSkipped = true
	f.expectItineraries(f.departAt("A", "B", "08:00"), "L1 A 08:10 B 08:20")
	f.expectItineraries(f.departAt("B", "C", "08:00"), "L1 B 08:20 C 08:30")
}

func TestTripIsRiddenPastASkippedStop(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-1", 0).Calls[1].IsSkipped = true
	ride := f.departAt("A", "C", "08:00").Itineraries[0].Legs[0].Ride
	if ride.Trip != 0 || !ride.IntermediateCalls[0].IsSkipped {
		t.Errorf("ride = %+v, expected the first trip with a skipped call", ride)
	}
}

func TestLateBusCanBeCaughtAfterItsScheduledTime(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-1", 8*time.Minute)
	f.expectFirst(f.departAt("A", "C", "08:05"), "L1 A 08:08 C 08:28")
}

func TestDelayReordersTrips(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-1", 15*time.Minute)
	f.expectItineraries(f.departAt("A", "C", "08:00"), "L1 A 08:10 C 08:30", "L1 A 08:15 C 08:35")
}

func TestDelayedRideKeepsItsIDAndScheduledTimes(t *testing.T) {
	f := newFixture(t, twoTrips)
	scheduled := f.departAt("A", "C", "08:00").Itineraries[0]
	f.delayTrip("net:L1-1", 4*time.Minute)
	delayed := f.planPage("").Itineraries[0]
	if ride := delayed.Legs[0].Ride; delayed.ID != scheduled.ID || !ride.IsLive || !ride.ScheduledStart.Equal(scheduled.Legs[0].Start) {
		t.Errorf("delayed itinerary = %+v with ride %+v, expected the ID and times of %+v", delayed, ride, scheduled)
	}
}

func TestNewOverlayReplacesThePreviousOne(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-1", 0).IsCancelled = true
	f.departAt("A", "C", "08:00")
	f.live.TripUpdates = &timetable.TripUpdates{}
	f.expectFirst(f.planPage(""), "L1 A 08:00 C 08:20")
}

func TestCancellationMakesTheTripBeforeItTheLastOfTheDay(t *testing.T) {
	f := newFixture(t, twoTrips)
	f.delayTrip("net:L1-2", 0).IsCancelled = true
	if !f.departAt("A", "C", "08:00").Itineraries[0].Legs[0].Ride.IsLastOfDay {
		t.Error("IsLastOfDay = false, expected true")
	}
}

func TestConcurrentPlansEachUseTheirOwnDateAndOverlay(t *testing.T) {
	f := newFixture(t, "trip L1: A 08:00, B 08:10")
	f.setRequest("A", "B", "07:00", false)
	var workers sync.WaitGroup
	for index := range int32(100) {
		workers.Go(func() {
			source, request, date := f.planner.Timetable, f.request, timetabletest.Date+timetable.Date(index%25)
			request.Time = source.ToInstant(date, 7*3600)
			updates := timetable.TripUpdates{{Date: date}: timetabletest.NewDelay(source, 0, index)}
			result, err := f.planner.Plan(request, LiveData{TripUpdates: &updates})
			if expected := source.ToInstant(date, 8*3600+index).Unix(); err != nil || result.Itineraries[0].Departure != expected {
				t.Errorf("request %d: result = %+v and err = %v, expected a departure at %d", index, result, err, expected)
			}
		})
	}
	workers.Wait()
}
