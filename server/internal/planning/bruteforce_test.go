package planning

import (
	"math"
	"slices"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
)

// bruteForce states the planning rules directly on the timetable. It shares no code with package
// routing, and has no pruning and no backward search.
type bruteForce struct {
	source  *timetable.Timetable
	request Request
	updates timetable.TripUpdates
}

// run is one dated trip with its expected times in Unix seconds.
type run struct {
	timetable.DatedTrip
	pattern              *timetable.Pattern
	arrivals, departures []int64
	isSkipped            []bool
}

// span is the departure and arrival of one journey.
type span struct{ departure, arrival int64 }

// newRun returns nil for a trip that the request cannot use on that date.
func (b *bruteForce) newRun(trip timetable.DatedTrip) *run {
	update, pattern := b.updates[trip], b.source.GetPattern(trip.Trip)
	if !b.source.RunsOn(trip.Trip, trip.Date) || update != nil && update.IsCancelled ||
		!slices.Contains(b.request.Modes, pattern.Mode) ||
		b.request.IsStepFree && b.source.Trips[trip.Trip].Wheelchair == timetable.WheelchairNo {
		return nil
	}
	r := &run{DatedTrip: trip, pattern: pattern}
	for callIndex := range pattern.Calls {
		arrival, departure := b.source.GetScheduledTimes(trip.Trip, callIndex)
		if update != nil {
			arrival, departure = update.Calls[callIndex].Arrival, update.Calls[callIndex].Departure
		}
		r.arrivals = append(r.arrivals, b.source.ToInstant(trip.Date, arrival).Unix())
		r.departures = append(r.departures, b.source.ToInstant(trip.Date, departure).Unix())
		r.isSkipped = append(r.isSkipped, update != nil && update.Calls[callIndex].IsSkipped)
	}
	return r
}

func (b *bruteForce) listRuns() []*run {
	var runs []*run
	date := timetable.DateAt(b.request.Time, b.source.Location)
	for tripIndex := range b.source.Trips {
		for serviceDate := date - 3; serviceDate <= date+2; serviceDate++ {
			if r := b.newRun(timetable.DatedTrip{Trip: timetable.TripIndex(tripIndex), Date: serviceDate}); r != nil {
				runs = append(runs, r)
			}
		}
	}
	return runs
}

func (b *bruteForce) isAccessible(stop timetable.StopIndex) bool {
	access := b.source.Stops[stop].Wheelchair
	return !b.request.IsStepFree || access == timetable.WheelchairYes ||
		access == timetable.WheelchairUnknown && b.request.AllowsUnknownAccess
}

func (b *bruteForce) canBoard(r *run, callIndex int) bool {
	call := r.pattern.Calls[callIndex]
	return call.CanBoard && call.BoardingRule == timetable.NoIndex && !r.isSkipped[callIndex] && b.isAccessible(call.Stop)
}

func (b *bruteForce) canAlight(r *run, callIndex int) bool {
	call := r.pattern.Calls[callIndex]
	return call.CanAlight && call.AlightingRule == timetable.NoIndex && !r.isSkipped[callIndex] && b.isAccessible(call.Stop)
}

func (b *bruteForce) getWalkSeconds(from, to geo.Point) (seconds int64, isAllowed bool) {
	path, isAllowed := (*streets.Graph)(nil).FindPath(from, to, streets.Walk, b.request.MaxWalkM)
	return 60 * int64(math.Ceil(float64(path.DistanceM)/(b.request.WalkSpeedKmh*1000/60))), isAllowed
}

func (b *bruteForce) getPlaceSeconds(place Place, platform timetable.StopIndex) (seconds int64, isAllowed bool) {
	stop := b.source.Stops[platform]
	if place.StopID == b.source.Stops[stop.Parent].ID {
		return 0, true
	}
	return b.getWalkSeconds(place.Point, stop.Point)
}

// findRule returns the most specific matching rule, or the zero rule.
func (b *bruteForce) findRule(from, to *run, fromStop, toStop timetable.StopIndex) timetable.TransferRule {
	best, bestRank := timetable.TransferRule{}, -1
	for _, rule := range b.source.TransferRules {
		rank, isMatch := 0, rule.FromStop == fromStop && rule.ToStop == toStop
		for _, restriction := range []struct{ value, actual, rank int }{
			{int(rule.FromTrip), int(from.Trip), 10}, {int(rule.ToTrip), int(to.Trip), 10},
			{int(rule.FromLine), int(from.pattern.Line), 1}, {int(rule.ToLine), int(to.pattern.Line), 1},
		} {
			if restriction.value != timetable.NoIndex {
				rank, isMatch = rank+restriction.rank, isMatch && restriction.value == restriction.actual
			}
		}
		if isMatch && rank > bestRank {
			best, bestRank = rule, rank
		}
	}
	return best
}

func (b *bruteForce) canTransfer(from *run, fromCall int, to *run, toCall int) bool {
	gap := to.departures[toCall] - from.arrivals[fromCall]
	if gap < 60 || gap > 3*3600 || !b.canAlight(from, fromCall) || !b.canBoard(to, toCall) {
		return false
	}
	fromStop, toStop := from.pattern.Calls[fromCall].Stop, to.pattern.Calls[toCall].Stop
	walk, isAllowed := b.getWalkSeconds(b.source.Stops[fromStop].Point, b.source.Stops[toStop].Point)
	minimum := walk + 60
	if b.source.Stops[fromStop].Network != b.source.Stops[toStop].Network {
		minimum = walk + 180
	}
	if from.pattern.Mode == timetable.ModeTrain || to.pattern.Mode == timetable.ModeTrain {
		minimum = max(minimum, 300)
	}
	rule := b.findRule(from, to, fromStop, toStop)
	return isAllowed && !rule.IsForbidden && gap >= max(minimum, int64(rule.MinSeconds)) && gap-walk <= 120*60
}

func (b *bruteForce) canStayOnBoard(from, to *run) bool {
	return from.Date == to.Date && to.departures[0] >= from.arrivals[len(from.arrivals)-1] &&
		slices.ContainsFunc(b.source.Continuations, func(c timetable.Continuation) bool {
			return c.From == from.Trip && c.To == to.Trip && b.source.Services[c.Service].RunsOn(from.Date)
		})
}

// listSpans returns the span of every valid journey that has a ride.
func (b *bruteForce) listSpans() []span {
	type position struct {
		run                  *run
		callIndex, rideCount int
	}
	var spans []span
	var visited map[position]bool
	var ride func(departure int64, p position)
	runs := b.listRuns()
	ride = func(departure int64, p position) {
		if visited[p] || p.rideCount > 5 {
			return
		}
		visited[p] = true
		for callIndex := p.callIndex + 1; callIndex < len(p.run.arrivals); callIndex++ {
			walk, isAllowed := b.getPlaceSeconds(b.request.Destination, p.run.pattern.Calls[callIndex].Stop)
			if isAllowed && b.canAlight(p.run, callIndex) {
				spans = append(spans, span{departure, p.run.arrivals[callIndex] + walk})
			}
			for _, next := range runs {
				for nextCall := range next.departures {
					if b.canTransfer(p.run, callIndex, next, nextCall) {
						ride(departure, position{next, nextCall, p.rideCount + 1})
					}
				}
			}
		}
		for _, next := range runs {
			if b.canStayOnBoard(p.run, next) {
				ride(departure, position{next, 0, p.rideCount})
			}
		}
	}
	for _, first := range runs {
		for callIndex, call := range first.pattern.Calls {
			if walk, isAllowed := b.getPlaceSeconds(b.request.Origin, call.Stop); isAllowed && b.canBoard(first, callIndex) {
				visited = map[position]bool{}
				ride(first.departures[callIndex]-walk, position{first, callIndex, 1})
			}
		}
	}
	return spans
}

// findBestTime returns the earliest arrival or, for an arrive-by request, the latest departure.
func (b *bruteForce) findBestTime() (best int64, isFound bool) {
	const hour = 3600
	requested := b.request.Time.Unix()
	var times []int64
	for _, s := range b.listSpans() {
		switch {
		case !b.request.IsArriveBy && s.departure >= requested && s.departure <= requested+24*hour && s.arrival <= requested+30*hour:
			times = append(times, s.arrival)
		case b.request.IsArriveBy && s.arrival <= requested && s.arrival >= requested-24*hour && s.departure >= requested-30*hour:
			times = append(times, s.departure)
		}
	}
	if walk, isAllowed := b.getWalkSeconds(b.request.Origin.Point, b.request.Destination.Point); isAllowed && b.request.IsArriveBy {
		times = append(times, requested-walk)
	} else if isAllowed {
		times = append(times, requested+walk)
	}
	switch {
	case len(times) == 0:
		return 0, false
	case b.request.IsArriveBy:
		return slices.Max(times), true
	default:
		return slices.Min(times), true
	}
}
