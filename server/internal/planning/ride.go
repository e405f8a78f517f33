package planning

import (
	"math"
	"slices"
	"time"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/routing"
	"mimosa/server/internal/timetable"
)

// Ride is the part of a leg that is particular to a bus or a train.
type Ride struct {
	routing.Ride
	ScheduledStart, ScheduledEnd time.Time
	IntermediateCalls            []IntermediateCall
	// ReceivedAt is the time of the live estimate, and is set only with IsLive.
	IsLive     bool
	ReceivedAt time.Time
	// IsInSeatTransfer means that the rider stays on the previous leg's vehicle.
	IsInSeatTransfer bool
	// MinTransferSeconds is the least time since the previous ride, and zero without a transfer.
	MinTransferSeconds int
	// IsLastOfDay means that no later trip of the line serves both stops on the service date.
	IsLastOfDay bool
	// BookingRule is timetable.NoIndex unless the ride needs a reservation.
	BookingRule timetable.BookingRuleIndex
}

// IntermediateCall is a call between those at which the rider boards and alights.
type IntermediateCall struct {
	Stop      timetable.StopIndex
	Arrival   time.Time
	IsSkipped bool
}

func measureShapes(shapes [][]geo.Point) [][]float32 {
	distances := make([][]float32, len(shapes))
	for shapeIndex, shape := range shapes {
		distances[shapeIndex] = make([]float32, len(shape))
		totalM := 0.0
		for index := 1; index < len(shape); index++ {
			totalM += geo.DistanceM(shape[index-1], shape[index])
			distances[shapeIndex][index] = float32(totalM)
		}
	}
	return distances
}

func (q *query) findUpdate(trip timetable.DatedTrip) *timetable.TripUpdate {
	if q.live.TripUpdates == nil {
		return nil
	}
	return (*q.live.TripUpdates)[trip]
}

// getExpectedCall returns the live state of a call, or its scheduled one when update is nil.
func (q *query) getExpectedCall(trip timetable.TripIndex, update *timetable.TripUpdate, callIndex int) timetable.CallUpdate {
	if update != nil {
		return update.Calls[callIndex]
	}
	arrival, departure := q.planner.Timetable.GetScheduledTimes(trip, callIndex)
	return timetable.CallUpdate{Arrival: arrival, Departure: departure}
}

func (q *query) buildRideLeg(routed routing.Ride) Leg {
	source := q.planner.Timetable
	pattern, update, dateStart := source.GetPattern(routed.Trip), q.findUpdate(routed.DatedTrip), routed.Date.Start(source.Location)
	toInstant := func(seconds int32) time.Time { return dateStart.Add(time.Duration(seconds) * time.Second) }
	from, to := &pattern.Calls[routed.FromCall], &pattern.Calls[routed.ToCall]
	boarding, alighting := q.getExpectedCall(routed.Trip, update, routed.FromCall), q.getExpectedCall(routed.Trip, update, routed.ToCall)

	ride := &Ride{
		Ride:              routed,
		ScheduledStart:    toInstant(q.getExpectedCall(routed.Trip, nil, routed.FromCall).Departure),
		ScheduledEnd:      toInstant(q.getExpectedCall(routed.Trip, nil, routed.ToCall).Arrival),
		IntermediateCalls: make([]IntermediateCall, 0, routed.ToCall-routed.FromCall-1),
		IsLive:            boarding.IsLive || alighting.IsLive,
		IsLastOfDay:       q.isLastOfDay(routed),
		BookingRule:       from.BoardingRule,
	}
	if ride.IsLive {
		ride.ReceivedAt = update.ReceivedAt
	}
	if ride.BookingRule == timetable.NoIndex {
		ride.BookingRule = to.AlightingRule
	}
	for callIndex := routed.FromCall + 1; callIndex < routed.ToCall; callIndex++ {
		expected := q.getExpectedCall(routed.Trip, update, callIndex)
		call := IntermediateCall{pattern.Calls[callIndex].Stop, toInstant(expected.Arrival), expected.IsSkipped}
		ride.IntermediateCalls = append(ride.IntermediateCalls, call)
	}

	distances := q.planner.shapeDistances[pattern.Shape]
	return Leg{
		Mode:      LegMode(pattern.Mode.String()),
		From:      q.newStopEndpoint(from.Stop),
		To:        q.newStopEndpoint(to.Stop),
		Start:     toInstant(boarding.Departure),
		End:       toInstant(alighting.Arrival),
		DistanceM: int(math.Round(float64(distances[to.ShapePointIndex] - distances[from.ShapePointIndex]))),
		Geometry:  source.Shapes[pattern.Shape][from.ShapePointIndex : to.ShapePointIndex+1],
		Ride:      ride,
	}
}

// isLastOfDay compares parent stops, since a later trip can use other platforms.
func (q *query) isLastOfDay(ride routing.Ride) bool {
	p, source := q.planner, q.planner.Timetable
	ridden := source.GetPattern(ride.Trip)
	_, departure := source.GetScheduledTimes(ride.Trip, ride.FromCall)
	// A later trip of the same pattern settles most rides.
	ownCall := timetable.PatternCall{Pattern: source.Trips[ride.Trip].Pattern, CallIndex: int32(ride.FromCall)}
	if q.hasLaterTrip(ownCall, ride.ToCall, ride.DatedTrip, departure) {
		return false
	}
	toParent := p.getParent(ridden.Calls[ride.ToCall].Stop)
	for _, platform := range source.Platforms[p.getParent(ridden.Calls[ride.FromCall].Stop)] {
		for _, call := range source.StopCalls[platform] {
			pattern, fromCall := &source.Patterns[call.Pattern], int(call.CallIndex)
			if pattern.Line != ridden.Line || !pattern.Calls[fromCall].CanBoard {
				continue
			}
			offset := slices.IndexFunc(pattern.Calls[fromCall+1:], func(c timetable.Call) bool {
				return c.CanAlight && p.getParent(c.Stop) == toParent
			})
			if offset >= 0 && q.hasLaterTrip(call, fromCall+1+offset, ride.DatedTrip, departure) {
				return false
			}
		}
	}
	return true
}

// hasLaterTrip reports whether a trip other than ridden leaves from after departure and reaches toCall.
func (q *query) hasLaterTrip(from timetable.PatternCall, toCall int, ridden timetable.DatedTrip, departure int32) bool {
	source := q.planner.Timetable
	for _, trip := range slices.Backward(source.PatternTrips[from.Pattern]) {
		if trip == ridden.Trip || !source.RunsOn(trip, ridden.Date) {
			continue
		}
		if _, otherDeparture := source.GetScheduledTimes(trip, int(from.CallIndex)); otherDeparture <= departure {
			continue
		}
		update := q.findUpdate(timetable.DatedTrip{Trip: trip, Date: ridden.Date})
		if update == nil || !update.IsCancelled && !update.Calls[from.CallIndex].IsSkipped && !update.Calls[toCall].IsSkipped {
			return true
		}
	}
	return false
}
