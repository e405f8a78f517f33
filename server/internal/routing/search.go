package routing

import (
	"cmp"
	"slices"
	"time"
)

const (
	// An alternative can start this much earlier and end this much later than the fastest journey of
	// its step. One with fewer rides can end later still.
	startSlackSeconds         = 30 * 60
	endSlackSeconds           = 12 * 60
	fewerRidesEndSlackSeconds = 30 * 60
	// maxSteps bounds the work when the rules or the filters drop most journeys.
	maxSteps = 20
)

// search holds the memory of one search, which a Router reuses.
type search struct {
	*query
	fromSource, fromTarget *boundSearch
	costs                  *costSearch
	// No journey starts after latestStart or ends after latestEnd.
	latestStart, latestEnd int32
}

// step is the outcome of searching from one start time.
type step struct {
	// No journey ends before earliestEnd. Those that end then start by lastStart.
	earliestEnd, lastStart int32
}

func newSearch(router *Router) *search {
	q := newQuery(router)
	fromTarget := newBoundSearch(q)
	return &search{query: q, fromSource: newBoundSearch(q), fromTarget: fromTarget, costs: newCostSearch(q, fromTarget)}
}

// findJourneys takes steps until the page is full. Each step settles the start times up to that of
// its fastest journey, and the next step begins after it, so none is repeated or left out.
func (s *search) findJourneys(request *Request) []Journey {
	s.prepare(request)
	firstStart := s.toOriented(request.Time.Unix())
	s.latestStart, s.latestEnd = firstStart+int32(request.MaxOffset/time.Second), firstStart+maxSpanSeconds
	selection := newSelection(s.query)

	lowerBound, bestEnd := int32(unreached), int32(unreached)
	addResults := func(results []result) {
		for _, r := range results {
			bestEnd = min(bestEnd, r.endTime)
			selection.add(s.costs.buildJourney(r))
		}
	}
	start := firstStart
	for stepCount := 0; stepCount < maxSteps && start <= s.latestStart && !selection.isFull(start); stepCount++ {
		current, isFound := s.findBounds(start)
		if !isFound {
			break
		}
		addResults(s.findAlternatives(start, current))
		lowerBound, start = min(lowerBound, current.earliestEnd), current.lastStart+1
	}
	if lowerBound < bestEnd {
		addResults(s.findExactEarliest(firstStart, min(bestEnd-1, s.latestEnd)))
	}
	return selection.getPage(start)
}

// findBounds finds the earliest end from start, and then the latest start for that end.
func (s *search) findBounds(start int32) (found step, isFound bool) {
	earliestEnd := s.fromSource.run(boundOptions{orientation: s.direction, startTimes: startAt(start), limit: s.latestEnd, isLimitShrinking: true})
	if earliestEnd == unreached {
		return step{}, false
	}
	lastStart := -s.fromTarget.run(boundOptions{
		orientation: s.direction.reverse(), startTimes: startAt(-earliestEnd), limit: -start, isLimitShrinking: true, opposite: s.fromSource,
	})
	return step{earliestEnd: earliestEnd, lastStart: lastStart}, true
}

// findAlternatives returns the best journeys that are about as fast as the fastest of a step.
func (s *search) findAlternatives(start int32, current step) []result {
	options := costOptions{
		earliestStart:   max(start, current.lastStart-startSlackSeconds),
		maxSpareSeconds: maxWaitSeconds + endSlackSeconds,
	}
	endTimes := s.fromSource.targetTimes[:]
	// A journey that walks less often has one more ride than the fastest.
	maxSlowerRides := slices.Index(endTimes, current.earliestEnd) + 1
	deadline := current.earliestEnd
	for rideCount := maxRides; rideCount >= 1; rideCount-- {
		if rideCount <= maxSlowerRides {
			deadline = max(deadline, current.earliestEnd+endSlackSeconds)
		}
		if endTimes[rideCount] <= current.earliestEnd+fewerRidesEndSlackSeconds {
			deadline = max(deadline, endTimes[rideCount])
		}
		options.deadlines[rideCount] = min(deadline, s.latestEnd)
	}
	return s.findWithin(options)
}

// findExactEarliest returns the journey that ends first, if one ends by deadline. It is needed only
// when a rule that the bounds ignore has excluded the journey that they predicted.
func (s *search) findExactEarliest(start, deadline int32) []result {
	s.fromSource.run(boundOptions{orientation: s.direction, startTimes: startAt(start), limit: deadline})
	results := s.findWithin(newExhaustiveOptions(start, deadline, true))
	if len(results) == 0 {
		return nil
	}
	earliest := slices.MinFunc(results, func(a, b result) int { return cmp.Compare(a.endTime, b.endTime) })
	found := s.costs.buildJourney(earliest)
	foundStart, _ := s.getOrientedTimes(&found.Summary)
	return s.findWithin(newExhaustiveOptions(foundStart, earliest.endTime, false))
}

// newExhaustiveOptions allows every journey between start and deadline, however long it waits in total.
func newExhaustiveOptions(start, deadline int32, ignoresCost bool) costOptions {
	options := costOptions{earliestStart: start, maxSpareSeconds: unreached, ignoresCost: ignoresCost}
	for rideCount := range options.deadlines {
		options.deadlines[rideCount] = deadline
	}
	return options
}

// findWithin computes the bounds from the target for options, and runs the cost search within them.
func (s *search) findWithin(options costOptions) []result {
	bounds := boundOptions{orientation: s.direction.reverse(), limit: -options.earliestStart, opposite: s.fromSource}
	for round := range bounds.startTimes {
		bounds.startTimes[round] = -options.deadlines[maxRides-round]
	}
	s.fromTarget.run(bounds)
	options.latestStart = s.latestStart
	return s.costs.run(options)
}
