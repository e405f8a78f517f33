package routing

import "time"

const (
	// An alternative can start this much earlier and end this much later than the fastest journey of
	// its step. One with fewer rides can end later still.
	startSlackSeconds         = 30 * 60
	endSlackSeconds           = 12 * 60
	fewerRidesEndSlackSeconds = 30 * 60
	// maxStepsAfterFirstJourney bounds the work when the filters drop most journeys.
	maxStepsAfterFirstJourney = 16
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
	start, stepCount := firstStart, 0
	for start <= s.latestStart && stepCount <= maxStepsAfterFirstJourney && !selection.isFull(start) {
		current, isFound := s.findBounds(start)
		if !isFound {
			break
		}
		addResults(s.findAlternatives(start, current))
		lowerBound, start = min(lowerBound, current.earliestEnd), current.lastStart+1
		if bestEnd != unreached {
			stepCount++
		}
	}
	if lowerBound < bestEnd {
		addResults(s.findExactEarliest(firstStart, min(bestEnd-1, s.latestEnd)))
	}
	return selection.getPage(start)
}

// findBounds finds the earliest end from start, and then the latest start for that end.
func (s *search) findBounds(start int32) (found step, isFound bool) {
	s.fromSource.reset(s.direction, nil, s.latestEnd, 0)
	s.fromSource.run(start, maxRides)
	earliestEnd := s.fromSource.targetTimes[maxRides]
	if earliestEnd == unreached {
		return step{}, false
	}
	s.fromTarget.reset(s.direction.reverse(), s.fromSource, -start, startSlackSeconds)
	s.fromTarget.run(-earliestEnd, maxRides)
	return step{earliestEnd: earliestEnd, lastStart: max(start, -s.fromTarget.targetTimes[maxRides])}, true
}

// findAlternatives widens the bounds of a step, and returns the best journeys within them.
func (s *search) findAlternatives(start int32, current step) []result {
	options := costOptions{
		earliestStart:   max(start, current.lastStart-startSlackSeconds),
		latestStart:     s.latestStart,
		maxSpareSeconds: maxWaitSeconds + endSlackSeconds,
	}
	s.fromTarget.isLimitShrinking = false
	endTimes, deadline := &s.fromSource.targetTimes, current.earliestEnd
	for rideCount := maxRides; rideCount >= 1; rideCount-- {
		extended := deadline
		// Walking less often takes one more ride than the fastest journey has.
		if endTimes[rideCount] == current.earliestEnd && (rideCount == 1 || endTimes[rideCount-2] != current.earliestEnd) {
			extended = current.earliestEnd + endSlackSeconds
		}
		if endTimes[rideCount] <= current.earliestEnd+fewerRidesEndSlackSeconds {
			extended = max(extended, endTimes[rideCount])
		}
		if extended = min(extended, s.latestEnd); extended > deadline {
			deadline = extended
			s.fromTarget.run(-deadline, rideCount)
		}
		options.deadlines[rideCount] = deadline
	}
	return s.costs.run(options)
}

// findExactEarliest returns the journey that ends first, if one ends by deadline. It is needed only
// when a rule that the bounds ignore has excluded the journey that they predicted.
func (s *search) findExactEarliest(start, deadline int32) []result {
	s.fromSource.reset(s.direction, nil, deadline, 0)
	s.fromSource.isLimitShrinking = false
	s.fromSource.run(start, maxRides)
	results := s.findUntil(start, deadline, true)
	if len(results) == 0 {
		return nil
	}
	earliest := results[0]
	for _, r := range results {
		if r.endTime < earliest.endTime {
			earliest = r
		}
	}
	found := s.costs.buildJourney(earliest)
	foundStart, _ := s.getOrientedTimes(&found.Summary)
	return s.findUntil(foundStart, earliest.endTime, false)
}

// findUntil searches every journey between start and deadline, however long it waits in total.
func (s *search) findUntil(start, deadline int32, ignoresCost bool) []result {
	s.fromTarget.reset(s.direction.reverse(), s.fromSource, -start, 0)
	s.fromTarget.isLimitShrinking = false
	s.fromTarget.run(-deadline, maxRides)
	options := costOptions{earliestStart: start, latestStart: s.latestStart, maxSpareSeconds: unreached, ignoresCost: ignoresCost}
	for rideCount := range options.deadlines {
		options.deadlines[rideCount] = deadline
	}
	return s.costs.run(options)
}
