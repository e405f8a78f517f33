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
	remaining              *remainingSearch
	fromSource, fromTarget *boundSearch
	costs                  *costSearch
	// No journey starts after latestStart or ends after latestEnd.
	latestStart, latestEnd int32
}

// step is the outcome of searching from one start time.
type step struct {
	// No journey from start ends before earliestEnd. Those that end then start by lastStart, and have
	// at least rideCount rides.
	start, earliestEnd, lastStart int32
	rideCount                     int
}

func newSearch(router *Router) *search {
	q := newQuery(router)
	remaining := newRemainingSearch(q)
	fromSource := newBoundSearch(q, &remaining.labels)
	fromTarget := newBoundSearch(q, &fromSource.labels)
	return &search{query: q, remaining: remaining, fromSource: fromSource, fromTarget: fromTarget, costs: newCostSearch(q, fromTarget)}
}

// findJourneys takes steps until the page is full. Each step settles the start times up to that of
// its fastest journey, and the next step begins after it, so none is repeated or left out.
func (s *search) findJourneys(request *Request) []Journey {
	s.prepare(request)
	firstStart := s.toOriented(request.Time.Unix())
	s.latestStart, s.latestEnd = firstStart+int32(Horizon/time.Second), firstStart+maxSpanSeconds
	if !request.Deadline.IsZero() {
		s.latestEnd = min(s.latestEnd, s.toOriented(request.Deadline.Unix()))
	}
	// Journeys after lastShownStart are still found, since they can make an earlier one pointless.
	lastShownStart := firstStart + int32(request.MaxOffset/time.Second)
	s.remaining.run()
	selection := newSelection(s.query)

	lowerBound, bestEnd := int32(unreached), int32(unreached)
	addResults := func(results []result) {
		for _, r := range results {
			bestEnd = min(bestEnd, r.endTime)
			selection.add(s.costs.buildJourney(r))
		}
	}
	start := firstStart
	for stepCount := 0; stepCount < maxSteps && start <= lastShownStart && !selection.isFull(start); stepCount++ {
		current, isFound := s.findBounds(start)
		if !isFound {
			break
		}
		addResults(s.findAlternatives(current, s.findFastestCost(current)))
		addResults(s.findWithFewerRides(current))
		lowerBound, start = min(lowerBound, current.earliestEnd), current.lastStart+1
	}
	if lowerBound < bestEnd {
		addResults(s.findExactEarliest(firstStart, min(bestEnd-1, s.latestEnd)))
	}
	selection.removeAfter(lastShownStart)
	return selection.getPage(start)
}

// findBounds finds the earliest end from start, and then the latest start for that end.
func (s *search) findBounds(start int32) (found step, isFound bool) {
	earliestEnd := s.fromSource.run(boundOptions{
		orientation: s.direction, roundCount: maxRides, startTimes: repeatTime(start), limit: s.latestEnd, slackSeconds: endSlackSeconds,
	})
	if earliestEnd == unreached {
		return step{}, false
	}
	lastStart := -s.fromTarget.run(boundOptions{
		orientation: s.direction.reverse(), roundCount: maxRides, startTimes: repeatTime(-earliestEnd), limit: -start,
	})
	return step{start, earliestEnd, lastStart, slices.Index(s.fromSource.targetTimes[:], earliestEnd)}, true
}

// findFastestCost returns the cost of a journey that has the end and the ride count of a step, or
// noMaxCost if a rule excludes it. It uses the labels that findBounds leaves.
func (s *search) findFastestCost(current step) int32 {
	options := s.newCostOptions(-s.fromTarget.targetTimes[current.rideCount], current.earliestEnd, current.rideCount)
	if results := s.costs.run(options); len(results) > 0 {
		return results[0].cost
	}
	return noMaxCost
}

// findWithFewerRides returns the best journeys that have fewer rides than the fastest of a step.
func (s *search) findWithFewerRides(current step) []result {
	endTimes := s.fromSource.targetTimes
	if endTimes[current.rideCount-1] > current.earliestEnd+fewerRidesEndSlackSeconds {
		return nil
	}
	options := s.newAlternativeOptions(current, current.rideCount-1)
	for rideCount := options.maxRides; rideCount >= 1; rideCount-- {
		if endTimes[rideCount] <= current.earliestEnd+fewerRidesEndSlackSeconds {
			options.deadlines[rideCount] = max(options.deadlines[rideCount], endTimes[rideCount])
		} else {
			options.deadlines[rideCount] = options.deadlines[rideCount+1]
		}
	}
	return s.findWithin(options)
}

// findAlternatives returns the best journeys that have at least the ride count of a step. Those that
// cost more than maxCost are no better than its fastest in any way.
func (s *search) findAlternatives(current step, maxCost int32) []result {
	options := s.newAlternativeOptions(current, maxRides)
	// A journey that walks less often has one more ride than the fastest. With yet more, it must be as fast.
	for rideCount := current.rideCount + 2; rideCount <= maxRides; rideCount++ {
		options.deadlines[rideCount] = current.earliestEnd
	}
	if maxCost != noMaxCost {
		options.minRides, options.maxCost = current.rideCount, maxCost
		options.earliestStart = max(options.earliestStart, (s.getMinCost(0, current.rideCount)-maxCost)/costPerSecond)
		for options.maxRides > current.rideCount+1 && s.getMinCost(current.lastStart, options.maxRides) > maxCost {
			options.maxRides--
		}
	}
	return s.findWithin(options)
}

// findExactEarliest returns the journey that ends first, if one ends by deadline. It is needed only
// when a rule that the bounds ignore has excluded the journey that they predicted.
func (s *search) findExactEarliest(start, deadline int32) []result {
	s.fromSource.run(boundOptions{
		orientation: s.direction, roundCount: maxRides, startTimes: repeatTime(start), limit: deadline, slackSeconds: maxSpanSeconds,
	})
	options := s.newCostOptions(start, deadline, maxRides)
	options.ignoresCost = true
	results := s.findWithin(options)
	if len(results) == 0 {
		return nil
	}
	earliest := slices.MinFunc(results, func(a, b result) int { return cmp.Compare(a.endTime, b.endTime) })
	found := s.costs.buildJourney(earliest)
	foundStart, _ := s.getOrientedTimes(&found.Summary)
	return s.findWithin(s.newCostOptions(foundStart, earliest.endTime, maxRides))
}

// newCostOptions allows every journey between start and deadline, however long it waits in total.
func (s *search) newCostOptions(start, deadline int32, maxRideCount int) costOptions {
	return costOptions{
		earliestStart: start, latestStart: s.latestStart, deadlines: repeatTime(min(deadline, s.latestEnd)),
		maxRides: maxRideCount, maxCost: noMaxCost, maxSpareSeconds: unreached,
	}
}

// newAlternativeOptions allows the journeys that are about as fast as the fastest of a step.
func (s *search) newAlternativeOptions(current step, maxRideCount int) costOptions {
	start := max(current.start, current.lastStart-startSlackSeconds)
	options := s.newCostOptions(start, current.earliestEnd+endSlackSeconds, maxRideCount)
	options.maxSpareSeconds = maxWaitSeconds + endSlackSeconds
	return options
}

// findWithin computes the bounds from the target for options, and runs the cost search within them.
func (s *search) findWithin(options costOptions) []result {
	bounds := boundOptions{
		orientation: s.direction.reverse(), roundCount: options.maxRides, limit: -options.earliestStart, slackSeconds: maxSpanSeconds,
	}
	for round := range options.maxRides {
		bounds.startTimes[round] = -options.deadlines[options.maxRides-round]
	}
	s.fromTarget.run(bounds)
	results := s.costs.run(options)
	if len(results) > 0 && s.costs.hasExceededSpare {
		// The limit on spare time is there to end hopeless searches early, and can hide a better variant.
		options.maxSpareSeconds = unreached
		return s.costs.run(options)
	}
	return results
}
