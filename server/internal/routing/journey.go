package routing

import (
	"slices"

	"mimosa/server/internal/timetable"
)

// Journey is a sequence of rides, in travel order.
type Journey struct {
	Summary
	// AccessIndex and EgressIndex are indexes into Request.Access and Request.Egress.
	AccessIndex, EgressIndex int
	Rides                    []Ride
	// Transfers[i] leads from Rides[i] to Rides[i+1].
	Transfers   []Transfer
	BikeSeconds int32
}

// Summary holds what is needed to compare journeys, including those of an earlier request.
type Summary struct {
	// Departure and Arrival are in Unix seconds, and include the street paths at both ends.
	Departure, Arrival int64
	TransferCount      int32
	WalkSeconds        int32
	PenaltySeconds     int32
	// TripsHash is equal for journeys on the same dated trips.
	TripsHash uint32
}

// IsDominatedBy reports whether other is at least as good on departure, arrival, transfers and walking.
func (s *Summary) IsDominatedBy(other *Summary) bool {
	return other.Departure >= s.Departure && other.Arrival <= s.Arrival &&
		other.TransferCount <= s.TransferCount && other.WalkSeconds <= s.WalkSeconds
}

// Ride is a part of one trip.
type Ride struct {
	timetable.DatedTrip
	FromCall, ToCall int
}

// Transfer is the change between two rides.
type Transfer struct {
	// IsInSeat means that the rider stays on board, which does not count as a transfer.
	IsInSeat bool
	WalkM    int32
	// MinSeconds is the least time between the two rides, walk included.
	MinSeconds int32
}

// buildJourney follows the labels from a result back to the source.
func (s *costSearch) buildJourney(r result) Journey {
	var journey Journey
	var first *boarding
	for end := r.last; end.boarding != noIndex; end = first.previous {
		first = &s.boardings[end.boarding]
		ride := Ride{s.window.datedTrips[first.trip.id], int(first.callIndex), int(end.callIndex)}
		if finalCall := len(first.group.calls) - 1; s.direction == backward {
			ride.FromCall, ride.ToCall = finalCall-ride.ToCall, finalCall-ride.FromCall
		}
		journey.Rides = append(journey.Rides, ride)
		if first.previous.boarding != noIndex {
			journey.Transfers = append(journey.Transfers, first.transfer)
		}
	}
	sourceDeparture := first.trip.getDeparture(int(first.callIndex))
	if s.direction == forward {
		slices.Reverse(journey.Rides)
		slices.Reverse(journey.Transfers)
		journey.AccessIndex, journey.EgressIndex = int(first.pathIndex), int(r.pathIndex)
		journey.Departure = s.toUnix(sourceDeparture - s.Access[first.pathIndex].GetSeconds())
		journey.Arrival = s.toUnix(r.endTime)
	} else {
		journey.AccessIndex, journey.EgressIndex = int(r.pathIndex), int(first.pathIndex)
		journey.Departure = s.toUnix(r.endTime)
		journey.Arrival = s.toUnix(sourceDeparture - s.Egress[first.pathIndex].GetSeconds())
	}
	s.addTotals(&journey)
	return journey
}

func (q *query) addTotals(journey *Journey) {
	for _, path := range [...]StreetPath{q.Access[journey.AccessIndex], q.Egress[journey.EgressIndex]} {
		journey.WalkSeconds += path.WalkSeconds
		journey.BikeSeconds += path.BikeSeconds
		journey.PenaltySeconds += getPathPenalty(path)
	}
	for _, t := range journey.Transfers {
		if !t.IsInSeat {
			journey.TransferCount++
			journey.WalkSeconds += q.walkSeconds[t.WalkM]
			journey.PenaltySeconds += transferPenaltySeconds + getWalkPenalty(q.walkSeconds[t.WalkM])
		}
	}
	const fnvPrime = 16777619
	for _, ride := range journey.Rides {
		journey.TripsHash = (journey.TripsHash ^ uint32(ride.Trip)) * fnvPrime
		journey.TripsHash = (journey.TripsHash ^ uint32(ride.Date)) * fnvPrime
	}
}
