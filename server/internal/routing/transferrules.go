package routing

import (
	"slices"

	"mimosa/server/internal/timetable"
)

type stopPair struct{ from, to timetable.StopIndex }

// transferRules indexes the rules of transfers.txt.
type transferRules struct {
	// byPair lists the most specific rule first.
	byPair map[stopPair][]timetable.TransferRule
	// hasRules marks the stops of any rule, and hasTripRules those of a rule for some lines or trips.
	hasRules, hasTripRules []bool
}

func newTransferRules(source *timetable.Timetable) transferRules {
	index := transferRules{
		byPair:       map[stopPair][]timetable.TransferRule{},
		hasRules:     make([]bool, len(source.Stops)),
		hasTripRules: make([]bool, len(source.Stops)),
	}
	rules := slices.Clone(source.TransferRules)
	slices.SortStableFunc(rules, func(a, b timetable.TransferRule) int { return getSpecificity(b) - getSpecificity(a) })
	for _, rule := range rules {
		pair := stopPair{rule.FromStop, rule.ToStop}
		index.byPair[pair] = append(index.byPair[pair], rule)
		index.hasRules[rule.FromStop], index.hasRules[rule.ToStop] = true, true
		if getSpecificity(rule) > 0 {
			index.hasTripRules[rule.FromStop], index.hasTripRules[rule.ToStop] = true, true
		}
	}
	return index
}

// getSpecificity ranks a rule as GTFS does: one trip outranks two lines.
func getSpecificity(rule timetable.TransferRule) int {
	rankSide := func(trip timetable.TripIndex, line timetable.LineIndex) int {
		switch {
		case trip != timetable.NoIndex:
			return 3
		case line != timetable.NoIndex:
			return 1
		default:
			return 0
		}
	}
	return rankSide(rule.FromTrip, rule.FromLine) + rankSide(rule.ToTrip, rule.ToLine)
}

// applyStopRules returns transfers as the feed's rules lengthen or forbid them. It returns its
// argument, unmodified, when no rule concerns stop.
func (r *Router) applyStopRules(transfers []transfer, stop timetable.StopIndex, d direction) []transfer {
	if !r.rules.hasRules[stop] {
		return transfers
	}
	var allowed []transfer
	for _, t := range transfers {
		pair := stopPair{stop, r.graph.nodes[t.node].stop}
		if d == backward {
			pair.from, pair.to = pair.to, pair.from
		}
		if rules := r.rules.byPair[pair]; len(rules) > 0 {
			switch mostSpecific := rules[0]; {
			case getSpecificity(mostSpecific) > 0:
				// The cost search applies the rules of this pair, since it knows the trips.
			case mostSpecific.IsForbidden:
				continue
			default:
				t.minSeconds = max(t.minSeconds, min(mostSpecific.MinSeconds, maxSpanSeconds))
			}
		}
		allowed = append(allowed, t)
	}
	return allowed
}

// getRuleSeconds returns the minimum time that the feed sets for a transfer between two trips: zero
// without a rule, and unreached when the transfer is forbidden.
func (r *Router) getRuleSeconds(pair stopPair, fromTrip, toTrip timetable.TripIndex) int32 {
	isMatch := func(ruleTrip timetable.TripIndex, ruleLine timetable.LineIndex, trip timetable.TripIndex) bool {
		return (ruleTrip == timetable.NoIndex || ruleTrip == trip) &&
			(ruleLine == timetable.NoIndex || ruleLine == r.timetable.GetPattern(trip).Line)
	}
	for _, rule := range r.rules.byPair[pair] {
		if isMatch(rule.FromTrip, rule.FromLine, fromTrip) && isMatch(rule.ToTrip, rule.ToLine, toTrip) {
			if rule.IsForbidden {
				return unreached
			}
			return min(rule.MinSeconds, unreached)
		}
	}
	return 0
}
