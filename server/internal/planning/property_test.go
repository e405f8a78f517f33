package planning

import (
	"errors"
	"flag"
	"fmt"
	"strings"
	"testing"
	"time"
)

var seedCount = flag.Uint64("seeds", 500, "number of random networks in each property test")

// checkProperty plans on random networks, and fails at the first result for which check fails.
func checkProperty(t *testing.T, check func(f *fixture, reference *bruteForce, result Result) error) {
	t.Parallel()
	for seed := range *seedCount {
		f, text := newRandomFixture(t, seed)
		result, err := f.planner.Plan(f.request, f.live)
		if errors.Is(err, ErrSamePlace) {
			continue
		}
		if err == nil {
			err = check(f, &bruteForce{f.planner.Timetable, f.request, *f.live.TripUpdates, f.live.Now}, result)
		}
		if err != nil {
			t.Fatalf("seed %d: %v\nrequest: %+v\nitineraries:\n%s\ntimetable:\n%s",
				seed, err, f.request, strings.Join(f.formatItineraries(result), "\n"), text)
		}
	}
}

func TestFirstItineraryHasTheBestTimeOfBruteForce(t *testing.T) {
	checkProperty(t, func(_ *fixture, reference *bruteForce, result Result) error {
		return checkBestTime(reference, result)
	})
}

func TestFirstItineraryHasTheBestTimeOfBruteForceWithOpenReservations(t *testing.T) {
	checkProperty(t, func(f *fixture, reference *bruteForce, _ Result) error {
		f.live.Now = f.request.Time.Add(-randomNetworkNotice - 48*time.Hour)
		reference.now = f.live.Now
		return checkBestTime(reference, f.planPage(""))
	})
}

func TestEveryItineraryObeysTheRules(t *testing.T) {
	checkProperty(t, func(_ *fixture, reference *bruteForce, result Result) error {
		for index, itinerary := range result.Itineraries {
			if err := errors.Join(checkLegSequence(reference.request, itinerary), checkRides(reference, itinerary)); err != nil {
				return fmt.Errorf("itinerary %d: %w", index, err)
			}
		}
		return nil
	})
}

func TestNoRideIsDominatedByAnotherItinerary(t *testing.T) {
	checkProperty(t, func(_ *fixture, _ *bruteForce, result Result) error {
		for index, itinerary := range result.Itineraries {
			for otherIndex, other := range result.Itineraries {
				if index != otherIndex && len(listRideLegs(itinerary)) > 0 && itinerary.IsDominatedBy(&other.Summary) {
					return fmt.Errorf("itinerary %d is dominated by itinerary %d", index, otherIndex)
				}
			}
		}
		return nil
	})
}

// It follows that each itinerary leaves as late as it can.
func TestNoValidJourneyDominatesAnItinerary(t *testing.T) {
	checkProperty(t, func(_ *fixture, reference *bruteForce, result Result) error {
		outcomes := reference.listOutcomes()
		for index, itinerary := range result.Itineraries {
			shown := outcome{itinerary.Departure, itinerary.Arrival, int64(itinerary.WalkSeconds), int64(itinerary.TransferCount)}
			for _, o := range outcomes {
				if o != shown && len(listRideLegs(itinerary)) > 0 && reference.isInHorizon(o) &&
					o.departure >= shown.departure && o.arrival <= shown.arrival &&
					o.walkSeconds <= shown.walkSeconds && o.transferCount <= shown.transferCount {
					return fmt.Errorf("itinerary %d, %+v, is dominated by %+v", index, shown, o)
				}
			}
		}
		return nil
	})
}

func TestPagesRepeatNoItinerary(t *testing.T) {
	checkProperty(t, func(f *fixture, _ *bruteForce, result Result) error {
		if result.LaterCursor == "" {
			return nil
		}
		isShown := map[string]bool{}
		for _, page := range []Result{f.planPage(result.EarlierCursor), result, f.planPage(result.LaterCursor)} {
			for _, itinerary := range page.Itineraries {
				if isShown[itinerary.ID] {
					return fmt.Errorf("itinerary %q appears twice", f.formatItinerary(itinerary))
				}
				isShown[itinerary.ID] = true
			}
		}
		return nil
	})
}

func listRideLegs(itinerary Itinerary) []Leg {
	var rides []Leg
	for _, leg := range itinerary.Legs {
		if leg.Ride != nil {
			rides = append(rides, leg)
		}
	}
	return rides
}

func checkBestTime(reference *bruteForce, result Result) error {
	expected, isFound := reference.findBestTime()
	if isFound != (len(result.Itineraries) > 0) {
		return fmt.Errorf("brute force found a journey: %t", isFound)
	}
	if !isFound {
		return nil
	}
	actual := result.Itineraries[0].Arrival
	if reference.request.IsArriveBy {
		actual = result.Itineraries[0].Departure
	}
	if actual != expected {
		return fmt.Errorf("best time differs from brute force by %d s", actual-expected)
	}
	return nil
}

func checkLegSequence(request Request, itinerary Itinerary) error {
	legs, requested := itinerary.Legs, request.Time.Unix()
	if legs[0].Start.Unix() != itinerary.Departure || legs[len(legs)-1].End.Unix() != itinerary.Arrival {
		return errors.New("its times differ from those of its legs")
	}
	if request.IsArriveBy && itinerary.Arrival > requested || !request.IsArriveBy && itinerary.Departure < requested {
		return errors.New("it is on the wrong side of the requested time")
	}
	for index, leg := range legs {
		switch {
		case leg.Mode == Walk && leg.DistanceM > request.MaxWalkM:
			return fmt.Errorf("leg %d exceeds MaxWalkM", index)
		case index > 0 && leg.Mode == Walk && legs[index-1].Mode == Walk:
			return fmt.Errorf("leg %d is a second walk in a row", index)
		case index > 0 && leg.Start.Before(legs[index-1].End):
			return fmt.Errorf("leg %d starts before the previous one ends", index)
		}
	}
	return nil
}

func checkRides(reference *bruteForce, itinerary Itinerary) error {
	legs := listRideLegs(itinerary)
	var previous *run
	transferCount := int32(0)
	for index, leg := range legs {
		ride := leg.Ride
		current := reference.newRun(ride.DatedTrip)
		switch {
		case current == nil:
			return fmt.Errorf("ride %d is on a trip that cannot be used", index)
		case leg.Start.Unix() != current.departures[ride.FromCall] || leg.End.Unix() != current.arrivals[ride.ToCall]:
			return fmt.Errorf("ride %d has other times than its trip", index)
		case index == 0 && !reference.canBoard(current, ride.FromCall), index == len(legs)-1 && !reference.canAlight(current, ride.ToCall):
			return fmt.Errorf("ride %d uses a call that is not allowed", index)
		case ride.IsInSeatTransfer && !reference.canStayOnBoard(previous, current):
			return fmt.Errorf("ride %d does not continue the previous one", index)
		case index > 0 && !ride.IsInSeatTransfer:
			if transferCount++; !reference.canTransfer(previous, legs[index-1].Ride.ToCall, current, ride.FromCall) {
				return fmt.Errorf("the transfer to ride %d is not allowed", index)
			}
		}
		previous = current
	}
	if transferCount != itinerary.TransferCount || transferCount > 4 {
		return fmt.Errorf("it has %d transfers and reports %d", transferCount, itinerary.TransferCount)
	}
	return nil
}
