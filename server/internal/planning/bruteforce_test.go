package planning

import (
	"math"
	"slices"
	"time"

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
	now     time.Time
}

// run is one dated trip with its expected times in Unix seconds.
type run struct {
	timetable.DatedTrip
	pattern              *timetable.Pattern
	arrivals, departures []int64
	isSkipped            []bool
}

// outcome is how good one journey is.
type outcome struct{ departure, arrival, walkSeconds, transferCount int64 }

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

// isBookable applies only the minimum notice of a rule, which is all that random networks have.
func (b *bruteForce) isBookable(rule timetable.BookingRuleIndex, unixSeconds int64) bool {
	return rule == timetable.NoIndex || unixSeconds >= b.now.Add(b.source.BookingRules[rule].MinNotice).Unix()
}

func (b *bruteForce) canBoard(r *run, callIndex int) bool {
	call := r.pattern.Calls[callIndex]
	return call.CanBoard && b.isBookable(call.BoardingRule, r.departures[callIndex]) && !r.isSkipped[callIndex] && b.isAccessible(call.Stop)
}

func (b *bruteForce) canAlight(r *run, callIndex int) bool {
	call := r.pattern.Calls[callIndex]
	return call.CanAlight && b.isBookable(call.AlightingRule, r.arrivals[callIndex]) && !r.isSkipped[callIndex] && b.isAccessible(call.Stop)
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

// listOutcomes returns the outcome of every valid journey that has a ride, at any time.
func (b *bruteForce) listOutcomes() []outcome {
	type position struct {
		run       *run
		callIndex int
		partial   outcome
	}
	var outcomes []outcome
	var ride func(p position)
	runs, visited := b.listRuns(), map[position]bool{}
	ride = func(p position) {
		if visited[p] || p.partial.transferCount > 4 {
			return
		}
		visited[p] = true
		for callIndex := p.callIndex + 1; callIndex < len(p.run.arrivals); callIndex++ {
			stop := p.run.pattern.Calls[callIndex].Stop
			if walk, isAllowed := b.getPlaceSeconds(b.request.Destination, stop); isAllowed && b.canAlight(p.run, callIndex) {
				outcomes = append(outcomes, outcome{p.partial.departure, p.run.arrivals[callIndex] + walk, p.partial.walkSeconds + walk, p.partial.transferCount})
			}
			for _, next := range runs {
				for nextCall, call := range next.pattern.Calls {
					if b.canTransfer(p.run, callIndex, next, nextCall) {
						walk, _ := b.getWalkSeconds(b.source.Stops[stop].Point, b.source.Stops[call.Stop].Point)
						ride(position{next, nextCall, outcome{p.partial.departure, 0, p.partial.walkSeconds + walk, p.partial.transferCount + 1}})
					}
				}
			}
		}
		for _, next := range runs {
			if b.canStayOnBoard(p.run, next) {
				ride(position{next, 0, p.partial})
			}
		}
	}
	for _, first := range runs {
		for callIndex, call := range first.pattern.Calls {
			if walk, isAllowed := b.getPlaceSeconds(b.request.Origin, call.Stop); isAllowed && b.canBoard(first, callIndex) {
				ride(position{first, callIndex, outcome{departure: first.departures[callIndex] - walk, walkSeconds: walk}})
			}
		}
	}
	return outcomes
}

// isInHorizon reports whether a journey starts within 24 h of the requested time, and ends within 30 h.
func (b *bruteForce) isInHorizon(o outcome) bool {
	const hour = 3600
	start, end := o.departure-b.request.Time.Unix(), o.arrival-b.request.Time.Unix()
	if b.request.IsArriveBy {
		start, end = -end, -start
	}
	return start >= 0 && start <= 24*hour && end <= 30*hour
}

// findBestTime returns the earliest arrival or, for an arrive-by request, the latest departure.
func (b *bruteForce) findBestTime() (best int64, isFound bool) {
	requested := b.request.Time.Unix()
	var times []int64
	for _, o := range b.listOutcomes() {
		if b.isInHorizon(o) && b.request.IsArriveBy {
			times = append(times, o.departure)
		} else if b.isInHorizon(o) {
			times = append(times, o.arrival)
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
