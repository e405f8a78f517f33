package planning

import (
	"errors"
	"slices"
	"testing"

	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

func TestLateRequestOffersTheFirstBusOfTheMorning(t *testing.T) {
	f := newFixture(t, "trip L1: A 05:30, B 05:50")
	f.expectItineraries(f.departAt("A", "B", "23:50"), "L1 A 05:30+1 B 05:50+1")
}

func TestEarlyArriveByOffersTheLastBusOfTheEvening(t *testing.T) {
	f := newFixture(t, "trip L1: A 21:30, B 21:50")
	f.expectItineraries(f.arriveBy("A", "B", "05:00"), "L1 A 21:30-1 B 21:50-1")
}

func TestTripPastMidnightIsOrderedAmongTheNextDaysTrips(t *testing.T) {
	f := newFixture(t, `
		trip L1 dates=2026-11-30: A 25:10, B 25:20
		trip L1 dates=2026-12-01: A 00:50, B 01:00
		trip L1 dates=2026-12-01: A 01:30, B 01:40`)
	expectDepartures(t, f.departAt("A", "B", "00:30"), "00:50 01:10 01:30")
}

func TestTimesAreLocalOnDaylightSavingDays(t *testing.T) {
	f := newFixture(t, "network net from=2027-01-01 until=2027-12-31\ntrip L1: A 08:00, B 08:20")
	for _, request := range []struct{ time, expected string }{
		{"2027-03-27 22:00", "2027-03-28 08:00"}, {"2027-03-28 07:30", "2027-03-28 08:00"},
		{"2027-10-30 22:00", "2027-10-31 08:00"}, {"2027-10-31 07:30", "2027-10-31 08:00"},
	} {
		actual := f.departAt("A", "B", request.time).Itineraries[0].Legs[0].Start
		if !actual.Equal(timetabletest.ParseInstant(request.expected)) {
			t.Errorf("departure after %s = %s, expected %s", request.time, actual, request.expected)
		}
	}
}

func TestExpressThatOvertakesALocalIsFound(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:20, C 08:40
		trip L1: A 08:05, B 08:15, C 08:25`)
	f.expectFirst(f.departAt("A", "C", "08:00"), "L1 A 08:05 C 08:25")
}

func TestLoopIsBoardedAndLeftAtItsTerminus(t *testing.T) {
	f := newFixture(t, "trip Loop: A 08:00, B 08:10, C 08:20, A 08:30")
	f.expectFirst(f.departAt("A", "C", "08:00"), "Loop A 08:00 C 08:20")
	f.expectFirst(f.departAt("B", "A", "08:00"), "Loop B 08:10 A 08:30")
}

func TestOnlyRequestedModesAreUsed(t *testing.T) {
	f := newFixture(t, `
		line TER mode=train
		trip TER: A 08:00, B 08:10
		trip L1: A 08:00, B 08:40`)
	f.request.Modes = []timetable.Mode{timetable.ModeBus}
	f.expectFirst(f.departAt("A", "B", "08:00"), "L1 A 08:00 B 08:40")
}

func TestNoServiceGivesTheNextDateWithinSevenDays(t *testing.T) {
	for dates, expected := range map[string]timetable.Date{
		"2026-12-02": timetabletest.Date + 1, "2026-12-04,2026-12-06": timetabletest.Date + 3,
		"2026-12-08": timetabletest.Date + 7, "2026-12-09": 0,
	} {
		f := newFixture(t, "trip L1 dates="+dates+": A 09:00, B 09:20")
		result := f.departAt("A", "B", "08:00")
		if f.expectReason(result, NoService); result.NextServiceDate != expected {
			t.Errorf("service on %s: NextServiceDate = %s, expected %s", dates, result.NextServiceDate, expected)
		}
	}
}

const networksWithDifferentValidity = `
	network short until=2026-12-05
	trip L1: C 08:00, D 08:20
	network long until=2026-12-20
	trip L2: A 08:00, B 08:20`

func TestResultNamesTheNetworksWithoutATimetable(t *testing.T) {
	result := newFixture(t, networksWithDifferentValidity).departAt("A", "B", "2026-12-06 07:00")
	if len(result.Itineraries) == 0 || !slices.Equal(result.NetworksWithoutTimetable, []timetable.NetworkIndex{0}) {
		t.Errorf("result = %+v, expected itineraries and the first network", result)
	}
}

func TestDateThatNoNetworkCoversIsRefused(t *testing.T) {
	f := newFixture(t, networksWithDifferentValidity)
	f.setRequest("A", "B", "2026-12-21 07:00", false)
	if _, err := f.planner.Plan(f.request, f.live); !errors.Is(err, ErrNoTimetable) {
		t.Errorf("err = %v, expected ErrNoTimetable", err)
	}
}

func TestIsLastOfDay(t *testing.T) {
	const ridden = "trip L1: A 20:00, B 20:10, C 20:20\n"
	for name, test := range map[string]struct {
		laterTrip string
		expected  bool
	}{
		"a later trip follows":              {"trip L1: A 21:00, B 21:10, C 21:20", false},
		"a trip past midnight follows":      {"trip L1: A 24:30, C 24:50", false},
		"only a short run follows":          {"trip L1: A 21:00, B 21:10", true},
		"only the other direction follows":  {"trip L1: C 21:00, A 21:20", true},
		"only another line follows":         {"trip L2: A 21:00, C 21:20", true},
		"the later trip runs on other days": {"trip L1 dates=2026-12-05: A 21:00, B 21:10, C 21:20", true},
	} {
		result := newFixture(t, ridden+test.laterTrip).departAt("A", "C", "19:00")
		if actual := result.Itineraries[0].Legs[0].Ride.IsLastOfDay; actual != test.expected {
			t.Errorf("%s: IsLastOfDay = %t, expected %t", name, actual, test.expected)
		}
	}
}
