package routing

import (
	"cmp"
	"slices"
)

const (
	// minVariantGainSeconds is what a journey must gain over another on the same trips to be shown too.
	minVariantGainSeconds = 6 * 60
	// minSlowerGainSeconds is the least penalty that a slower journey must save. It must also save
	// one second for every slowerSecondsPerGain that it loses.
	minSlowerGainSeconds = 3 * 60
	slowerSecondsPerGain = 5
)

// selection collects journeys and chooses those that are worth showing.
type selection struct {
	query      *query
	previous   []candidate
	candidates []candidate
}

// candidate is a journey with its times in the direction of the search.
type candidate struct {
	Journey
	start, end int32
}

func newSelection(q *query) *selection {
	s := &selection{query: q}
	for _, summary := range q.Previous {
		s.previous = append(s.previous, s.newCandidate(Journey{Summary: summary}))
	}
	return s
}

func (q *query) getOrientedTimes(summary *Summary) (start, end int32) {
	if q.direction == backward {
		return q.toOriented(summary.Arrival), q.toOriented(summary.Departure)
	}
	return q.toOriented(summary.Departure), q.toOriented(summary.Arrival)
}

func (s *selection) newCandidate(journey Journey) candidate {
	start, end := s.query.getOrientedTimes(&journey.Summary)
	return candidate{journey, start, end}
}

func (s *selection) add(journey Journey) {
	if s.query.IsAcceptable != nil && !s.query.IsAcceptable(&journey) {
		return
	}
	added := s.newCandidate(journey)
	for index := range s.previous {
		if previous := &s.previous[index]; previous.TripsHash == added.TripsHash || added.isRedundantWith(previous) {
			return
		}
	}
	for index := range s.candidates {
		if added.IsDominatedBy(&s.candidates[index].Summary) {
			return
		}
	}
	s.candidates = slices.DeleteFunc(s.candidates, func(c candidate) bool { return c.IsDominatedBy(&added.Summary) })
	s.candidates = append(s.candidates, added)
}

// removeAfter removes the journeys that start after lastStart.
func (s *selection) removeAfter(lastStart int32) {
	s.candidates = slices.DeleteFunc(s.candidates, func(c candidate) bool { return c.start > lastStart })
}

// isFull reports whether the journeys that start before settledUntil fill a page.
func (s *selection) isFull(settledUntil int32) bool {
	return len(s.choose(settledUntil)) >= s.query.MaxJourneys
}

// getPage returns the first journeys that start before settledUntil.
func (s *selection) getPage(settledUntil int32) []Journey {
	chosen := s.choose(settledUntil)
	if len(chosen) == 0 {
		return nil
	}
	fastest := chosen[0]
	slices.SortFunc(chosen, func(a, b *candidate) int { return cmp.Or(cmp.Compare(a.start, b.start), cmp.Compare(a.end, b.end)) })
	// Journeys that start before the fastest one are slower alternatives, and make room for it.
	chosen = chosen[max(0, slices.Index(chosen, fastest)+1-s.query.MaxJourneys):]
	page := make([]Journey, min(len(chosen), s.query.MaxJourneys))
	for index := range page {
		page[index] = chosen[index].Journey
	}
	return page
}

// choose returns the journeys that start before settledUntil and are worth showing, the one that
// ends first at index 0. Later journeys only make others redundant: the next step can improve them.
func (s *selection) choose(settledUntil int32) []*candidate {
	if len(s.candidates) == 0 {
		return nil
	}
	slices.SortStableFunc(s.candidates, func(a, b candidate) int { return cmp.Compare(a.getGeneralCost(), b.getGeneralCost()) })
	fastest := &s.candidates[0]
	for index := range s.candidates {
		if c := &s.candidates[index]; c.end < fastest.end {
			fastest = c
		}
	}
	kept := append(make([]*candidate, 0, len(s.candidates)), fastest)
	for index := range s.candidates {
		if c := &s.candidates[index]; !slices.ContainsFunc(kept, c.isRedundantWith) {
			kept = append(kept, c)
		}
	}
	return slices.DeleteFunc(kept, func(c *candidate) bool { return c != fastest && c.start >= settledUntil })
}

func (c *candidate) getGeneralCost() int32 { return c.end - c.start + c.PenaltySeconds }

// isRedundantWith reports whether a rider who sees other has no use for c.
func (c *candidate) isRedundantWith(other *candidate) bool {
	timeGain := max(0, c.start-other.start) + max(0, other.end-c.end)
	timeLoss := max(0, other.start-c.start) + max(0, c.end-other.end)
	penaltyGain := other.PenaltySeconds - c.PenaltySeconds
	switch {
	case c.IsDominatedBy(&other.Summary):
		return true
	case c.TripsHash == other.TripsHash:
		return timeGain+penaltyGain-timeLoss < minVariantGainSeconds
	case timeGain == 0:
		return penaltyGain < max(minSlowerGainSeconds, timeLoss/slowerSecondsPerGain)
	default:
		return timeGain+penaltyGain <= 0
	}
}
