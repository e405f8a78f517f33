package planning

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

// newFrequentLine returns trips from A to B every 10 min from 06:00 to 09:50, each taking 5 min.
func newFrequentLine() string {
	var text strings.Builder
	for minute := 6 * 60; minute < 10*60; minute += 10 {
		fmt.Fprintf(&text, "trip L1: A %d:%d, B %[1]d:%[3]d\n", minute/60, minute%60, minute%60+5)
	}
	return text.String()
}

func expectDepartures(t *testing.T, result Result, expected string) {
	t.Helper()
	var departures []string
	for _, itinerary := range result.Itineraries {
		departures = append(departures, formatTime(itinerary.Legs[0].Start))
	}
	if diff := cmp.Diff(strings.Fields(expected), departures); diff != "" {
		t.Errorf("departures (-expected +actual):\n%s", diff)
	}
}

func TestDepartAtListsTheNextFiveDepartures(t *testing.T) {
	expectDepartures(t, newFixture(t, newFrequentLine()).departAt("A", "B", "08:00"), "08:00 08:10 08:20 08:30 08:40")
}

func TestArriveByListsTheLatestDepartureFirst(t *testing.T) {
	expectDepartures(t, newFixture(t, newFrequentLine()).arriveBy("A", "B", "08:05"), "08:00 07:50 07:40 07:30 07:20")
}

func TestDeparturesOneMinuteApartAreBothListed(t *testing.T) {
	f := newFixture(t, `
		trip L1 dates=2026-12-01: A 08:00, B 08:10
		trip L1 dates=2026-12-01: A 08:01, B 08:11`)
	expectDepartures(t, f.departAt("A", "B", "07:00"), "08:00 08:01")
}

func TestFeederLeavesAsLateAsItCan(t *testing.T) {
	f := newFixture(t, newFrequentLine()+"trip L2 dates=2026-12-01: B 08:50, C 09:00")
	f.expectItineraries(f.departAt("A", "C", "07:00"), "L1 A 08:40 B 08:45 > L2 B 08:50 C 09:00")
}

func TestArriveByTakesTheFirstConnection(t *testing.T) {
	f := newFixture(t, newFrequentLine()+"trip L2 dates=2026-12-01: Z 07:50, A 08:05")
	f.expectItineraries(f.arriveBy("Z", "B", "09:30"), "L2 Z 07:50 A 08:05 > L1 A 08:10 B 08:15")
}

func TestSlowerJourneyWithFewerTransfersIsOffered(t *testing.T) {
	f := newFixture(t, `
		trip L1 dates=2026-12-01: A 08:00, B 08:10
		trip L2 dates=2026-12-01: B 08:15, C 08:25
		trip Direct dates=2026-12-01: A 07:55, C 08:45`)
	f.expectItineraries(f.departAt("A", "C", "07:50"), "L1 A 08:00 B 08:10 > L2 B 08:15 C 08:25", "Direct A 07:55 C 08:45")
}

func TestSlowerJourneyWithLessWalkingIsOffered(t *testing.T) {
	f := newFixture(t, `
		stop B x=0 y=0
		stop C x=690 y=0
		trip Fast dates=2026-12-01: A 08:00, B 08:10
		trip Slow dates=2026-12-01: A 08:00, C 08:30`)
	f.expectItineraries(f.departAt("A", "C", "07:50"), "Fast A 08:00 B 08:10 > walk 12", "Slow A 08:00 C 08:30")
}

func TestDominatedJourneyIsNotOffered(t *testing.T) {
	f := newFixture(t, `
		trip Fast dates=2026-12-01: A 08:05, B 08:15
		trip Slow dates=2026-12-01: A 08:00, B 08:20`)
	f.expectItineraries(f.departAt("A", "B", "07:50"), "Fast A 08:05 B 08:15")
}

func TestOneBusIsNotListedFromTwoStops(t *testing.T) {
	f := newFixture(t, `
		stop A1 x=50 y=0
		stop A2 x=200 y=0
		trip L1 dates=2026-12-01: A1 08:00, A2 08:04, B 08:20`)
	f.expectItineraries(f.departAt("0,0", "B", "07:50"), "walk 1 > L1 A1 08:00 B 08:20")
}

func TestLaterAndEarlierPagesContinueWithoutAGap(t *testing.T) {
	f := newFixture(t, newFrequentLine())
	first := f.departAt("A", "B", "07:55")
	later := f.planPage(first.LaterCursor)
	expectDepartures(t, later, "08:50 09:00 09:10 09:20 09:30")
	expectDepartures(t, f.planPage(later.LaterCursor), "09:40 09:50 06:00+1 06:10+1 06:20+1")
	expectDepartures(t, f.planPage(first.EarlierCursor), "07:10 07:20 07:30 07:40 07:50")
}

func TestArriveByPagesContinueWithoutAGap(t *testing.T) {
	f := newFixture(t, newFrequentLine())
	first := f.arriveBy("A", "B", "08:05")
	expectDepartures(t, f.planPage(first.EarlierCursor), "07:10 07:00 06:50 06:40 06:30")
	expectDepartures(t, f.planPage(first.LaterCursor), "08:50 08:40 08:30 08:20 08:10")
}

func TestWalkingAllTheWayAppearsOnlyOnTheFirstPage(t *testing.T) {
	f := newFixture(t, "stop A x=0 y=0\nstop B x=690 y=0\n"+newFrequentLine())
	first := f.departAt("A", "B", "07:59")
	expectDepartures(t, first, "08:00 07:59 08:10 08:20 08:30")
	expectDepartures(t, f.planPage(first.LaterCursor), "08:40 08:50 09:00 09:10 09:20")
}

func TestMalformedCursorIsRefused(t *testing.T) {
	f := newFixture(t, newFrequentLine())
	valid := f.departAt("A", "B", "08:00").LaterCursor
	for _, cursor := range []string{"?", "AAAA", valid[:len(valid)-4], valid + "AAAA", strings.Repeat("_", len(valid))} {
		f.request.Cursor = cursor
		if _, err := f.planner.Plan(f.request, f.live); !errors.Is(err, ErrInvalidCursor) {
			t.Errorf("cursor %q: err = %v, expected ErrInvalidCursor", cursor, err)
		}
	}
}
