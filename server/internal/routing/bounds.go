package routing

import "slices"

// boundSearch is RAPTOR: round k finds the earliest time at every node with k rides.
//
// It ignores the limit on waiting and the transfer rules for particular lines or trips, under which
// an earlier arrival is not always better. Its times are therefore lower bounds, and nearly always
// exact.
type boundSearch struct {
	*query
	boundOptions
	labels
	// opposite holds the labels of a search from the other end. This search goes on only from labels
	// at which the two can meet.
	opposite *labels
	// targetTimes[k] is the earliest time at the target after round k.
	targetTimes [maxRides + 1]int32

	// hops and hopArrivals are indexed by hop ID. All rounds share hopArrivals as their hopTimes.
	hops        []hopLabel
	hopArrivals []int32
	// riddenHops lists the hops that the next run must reset.
	riddenHops []hopRange
	// newBoardTimes holds the board times that the last round improved, and unreached elsewhere.
	newBoardTimes []int32
	// boardNodes and alightNodes list the nodes that the last round improved.
	boardNodes, alightNodes []int32
	// newHops gives, for each group, its first and last hop that a new board time can improve.
	newHops []hopRange
	// loweredNodes is a buffer of relaxTransfers.
	loweredNodes []int32
}

type boundOptions struct {
	orientation direction
	roundCount  int
	// startTimes[k] is when a journey can start after round k, and so has roundCount-k rides left. It
	// never increases with k.
	startTimes [maxRides + 1]int32
	// limit is the latest time that is labelled. It shrinks to slackSeconds after the earliest time at
	// the target.
	limit, slackSeconds int32
}

// hopLabel holds the earliest trip that a rider can be on during a hop.
type hopLabel struct {
	tripIndex int32
	// previousDeparture is when the trip before that one starts the hop.
	previousDeparture int32
}

var unreachedHop = hopLabel{unreached, unreached}

type hopRange struct{ first, last int32 }

var emptyHopRange = hopRange{first: unreached, last: noIndex}

func newBoundSearch(q *query, opposite *labels) *boundSearch {
	nodeCount := len(q.router.graph.nodes)
	return &boundSearch{query: q, labels: newLabels(nodeCount), opposite: opposite, newBoardTimes: newFilled(nodeCount, unreached)}
}

// run replaces all labels, and returns the earliest time at the target.
func (s *boundSearch) run(options boundOptions) int32 {
	s.reset(options)
	for round := 1; round <= s.roundCount; round++ {
		if round == 1 || s.startTimes[round-1] < s.startTimes[round-2] {
			s.leaveSource(round - 1)
		}
		copy(s.alightTimes[round], s.alightTimes[round-1])
		s.findNewHops(round)
		s.scanGroups(round)
		s.reachTarget(round)
		if round < s.roundCount {
			copy(s.boardTimes[round], s.boardTimes[round-1])
			s.relaxTransfers(round)
		}
		s.alightNodes = s.alightNodes[:0]
	}
	return s.targetTimes[s.roundCount]
}

func (s *boundSearch) reset(options boundOptions) {
	s.boundOptions, s.targetTimes[0] = options, unreached
	fill(s.boardTimes[0], unreached)
	for _, ridden := range s.riddenHops {
		for id := ridden.first; id <= ridden.last; id++ {
			s.hops[id], s.hopArrivals[id] = unreachedHop, unreached
		}
	}
	s.riddenHops = s.riddenHops[:0]
	if hopCount := int(s.window.hopCount); len(s.hops) != hopCount {
		s.hops, s.hopArrivals = refill(s.hops, hopCount, unreachedHop), refill(s.hopArrivals, hopCount, unreached)
		fill(s.hopTimes[:], s.hopArrivals)
	}
	s.newHops = refill(s.newHops, len(s.window.groups[forward]), emptyHopRange)
}

// getMaxSum returns what a label and the opposite label can add up to. The search from the source
// is opposite to durations, and the search from the target to negated times.
func (s *boundSearch) getMaxSum() int32 {
	if s.orientation == s.direction {
		return s.limit
	}
	return 0
}

func (s *boundSearch) leaveSource(round int) {
	oppositeTimes, maxSum := s.opposite.alightTimes[s.roundCount-round], s.getMaxSum()
	for _, link := range s.ends[s.orientation].links {
		time := s.startTimes[round] + link.seconds
		if time < s.boardTimes[round][link.node] && time <= s.limit && time+oppositeTimes[link.node] <= maxSum {
			s.improveBoardTime(round, link.node, time)
		}
	}
}

func (s *boundSearch) reachTarget(round int) {
	earliest, alightTimes := s.targetTimes[round-1], s.alightTimes[round]
	for _, link := range s.ends[s.orientation.reverse()].links {
		if time := alightTimes[link.node] + link.seconds; time <= s.limit {
			earliest = min(earliest, time)
		}
	}
	s.targetTimes[round] = earliest
	s.limit = min(s.limit, earliest+s.slackSeconds)
}

// findNewHops finds the hops on which a new board time can give an earlier trip.
func (s *boundSearch) findNewHops(round int) {
	visits, hops, newHops := &s.window.visits[s.orientation], s.hops, s.newHops
	oppositeTimes, maxSum := s.opposite.hopTimes[s.roundCount-round+1], s.getMaxSum()
	for _, n := range s.boardNodes {
		time := s.newBoardTimes[n]
		for _, v := range visits.get(n) {
			// The outcome is hard to predict, and a test that only assigns compiles without a branch.
			first, last := v.hopID, v.hopID
			if time > min(hops[v.hopID].previousDeparture, maxSum-getOpposite(oppositeTimes, v.hopID)) {
				first, last = unreached, noIndex
			}
			marked := &newHops[v.group]
			marked.first, marked.last = min(marked.first, first), max(marked.last, last)
		}
	}
}

// scanGroups rides every group from the nodes that the previous round improved.
func (s *boundSearch) scanGroups(round int) {
	if len(s.boardNodes) == 0 {
		return
	}
	groups, newHops := s.window.groups[s.orientation], s.newHops
	for groupIndex, hops := range newHops {
		if hops.last == noIndex {
			continue
		}
		newHops[groupIndex] = emptyHopRange
		if group := &groups[groupIndex]; s.canRide(group) {
			s.scanGroup(round, group, int(hops.first-group.firstHopID), int(hops.last-group.firstHopID))
		}
	}
	for _, n := range s.boardNodes {
		s.newBoardTimes[n] = unreached
	}
	s.boardNodes = s.boardNodes[:0]
}

// relaxTransfers walks from the nodes that this round's rides improved.
func (s *boundSearch) relaxTransfers(round int) {
	transfers, alightTimes, boardTimes := &s.transfers[s.orientation], s.alightTimes[round], s.boardTimes[round]
	ridesLeft, maxSum := s.roundCount-round, s.getMaxSum()
	lowered, oppositeTimes := s.loweredNodes[:0], s.opposite.boardTimes[ridesLeft]
	for _, from := range s.alightNodes {
		if time := alightTimes[from]; time <= min(s.limit, maxSum-oppositeTimes[from]) {
			lowered = lowerBoardTimes(lowered, transfers.get(from), time, boardTimes)
		}
	}
	s.loweredNodes, oppositeTimes = lowered, s.opposite.alightTimes[ridesLeft]
	for _, n := range lowered {
		if time := boardTimes[n]; time <= min(s.limit, maxSum-oppositeTimes[n]) && s.isUsable[n] {
			s.improveBoardTime(round, n, time)
		}
	}
}

// lowerBoardTimes applies transfers after alightTime, and appends the nodes that they improve to lowered.
// It is the innermost loop of a search. It writes every node and counts only the improved ones, which
// avoids a branch that is hard to predict.
func lowerBoardTimes(lowered []int32, transfers []timedTransfer, alightTime int32, boardTimes []int32) []int32 {
	count := len(lowered)
	lowered = slices.Grow(lowered, len(transfers))[:count+len(transfers)]
	for _, t := range transfers {
		time, previousTime := alightTime+int32(t.seconds), boardTimes[t.node]
		boardTimes[t.node], lowered[count] = min(time, previousTime), t.node
		if time < previousTime {
			count++
		}
	}
	return lowered[:count]
}

func (s *boundSearch) improveBoardTime(round int, n, time int32) {
	if s.newBoardTimes[n] == unreached {
		s.boardNodes = append(s.boardNodes, n)
	}
	s.boardTimes[round][n], s.newBoardTimes[n] = time, time
}
