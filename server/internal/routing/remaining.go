package routing

// remainingRoundCount is the number of rounds of a remainingSearch. With more rides than that, nearly
// every node reaches the target, and further rounds would cost more than they prune.
const remainingRoundCount = 3

// remainingSearch finds lower bounds of the time that remains from each node to the target, for each
// number of rides. It is RAPTOR from the target with no waiting and with each group's shortest running
// times. Its labels are durations, so one run serves every step of a search.
type remainingSearch struct {
	*query
	labels
	orientation direction
	// isMarked says, for each group, whether the previous round improved a node at which it calls.
	isMarked []bool
}

func newRemainingSearch(q *query) *remainingSearch {
	s := &remainingSearch{query: q, labels: newLabels(len(q.router.graph.nodes))}
	for round := remainingRoundCount + 1; round <= maxRides; round++ {
		clear(s.alightTimes[round])
		clear(s.boardTimes[round])
	}
	return s
}

// run replaces all labels. Those of the rounds after remainingRoundCount are zero, and prune nothing.
func (s *remainingSearch) run() {
	s.orientation = s.direction.reverse()
	groups, hopCount := s.window.groups[s.orientation], int(s.window.hopCount)
	s.hopTimes[0] = refill(s.hopTimes[0], hopCount, unreached)
	fill(s.boardTimes[0], unreached)
	for _, link := range s.ends[s.orientation].links {
		s.boardTimes[0][link.node] = min(s.boardTimes[0][link.node], link.seconds)
	}
	for round := 1; round <= remainingRoundCount; round++ {
		copy(s.alightTimes[round], s.alightTimes[round-1])
		s.hopTimes[round] = append(s.hopTimes[round][:0], s.hopTimes[round-1]...)
		s.markGroups(round)
		for index, isMarked := range s.isMarked {
			if isMarked {
				s.scanGroup(round, &groups[index], unreached)
			}
		}
		s.relaxTransfers(round)
	}
	for round := remainingRoundCount + 1; round <= maxRides; round++ {
		s.hopTimes[round] = refill(s.hopTimes[round], hopCount, 0)
	}
}

func (s *remainingSearch) markGroups(round int) {
	s.isMarked = refill(s.isMarked, len(s.window.groups[s.orientation]), false)
	for n, seconds := range s.boardTimes[round-1] {
		if seconds < unreached && (round == 1 || seconds < s.boardTimes[round-2][n]) {
			for _, v := range s.window.visits[s.orientation].get(int32(n)) {
				s.isMarked[v.group] = true
			}
		}
	}
}

// scanGroup follows a group, and then its continuations. A rider is on board at its first call after seconds.
func (s *remainingSearch) scanGroup(round int, group *tripGroup, seconds int32) {
	boardTimes, alightTimes := s.boardTimes[round-1], s.alightTimes[round]
	calls, hopTimes := group.calls, s.hopTimes[round][group.firstHopID:]
	for index, hopSeconds := range group.minHopSeconds {
		seconds = min(seconds, boardTimes[calls[index].node]) + hopSeconds
		hopTimes[index] = min(hopTimes[index], seconds)
	}
	for index, c := range calls[1:] {
		alightTimes[c.node] = min(alightTimes[c.node], hopTimes[index])
	}
	for _, nextIndex := range group.nextGroups {
		next := &s.window.groups[s.orientation][nextIndex]
		if seconds+next.minHopSeconds[0] < s.hopTimes[round][next.firstHopID] {
			s.scanGroup(round, next, seconds)
		}
	}
}

func (s *remainingSearch) relaxTransfers(round int) {
	boardTimes, previousTimes := s.boardTimes[round], s.alightTimes[round-1]
	copy(boardTimes, s.boardTimes[round-1])
	for from, seconds := range s.alightTimes[round] {
		if seconds < previousTimes[from] {
			for _, t := range s.transfers[s.orientation].get(int32(from)) {
				boardTimes[t.node] = min(boardTimes[t.node], seconds+int32(t.seconds))
			}
		}
	}
}
