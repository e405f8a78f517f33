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

	// alightTimes[k] and boardTimes[k] give, for each node, the earliest time at which a rider can
	// leave a vehicle and board the next one after round k. targetTimes[k] is the same for the target.
	alightTimes, boardTimes [maxRides + 1][]int32
	targetTimes             [maxRides + 1]int32
	// riddenTimes gives, by call ID, the earliest arrival of a trip with the rider on board.
	riddenTimes []int32

	// newBoardTimes holds the board times that the last round improved, and unreached elsewhere.
	newBoardTimes []int32
	// boardNodes and alightNodes list the nodes that the last round improved.
	boardNodes, alightNodes []int32
	// newCalls gives, for each group, its first and last call with a new board time.
	newCalls []callRange
	// firstContinued gives, for each group entered as a continuation, the first trip entered so far.
	firstContinued map[*tripGroup]int
	allUnreached   []int32
}

type boundOptions struct {
	orientation direction
	// startTimes[k] is when a journey can start in round k, and so has maxRides-k rides left. It
	// never increases with k.
	startTimes [maxRides]int32
	// limit is the latest time that is labelled. With isLimitShrinking, it follows the earliest time at
	// the target.
	limit            int32
	isLimitShrinking bool
	// opposite, when not nil, is a finished search from the other end. A label is kept only if the
	// two searches can meet at it.
	opposite *boundSearch
}

type callRange struct{ first, last int32 }

var emptyCallRange = callRange{first: unreached, last: noIndex}

// startAt returns the startTimes of a search that has one start time.
func startAt(time int32) (startTimes [maxRides]int32) {
	for round := range startTimes {
		startTimes[round] = time
	}
	return startTimes
}

func newBoundSearch(q *query) *boundSearch {
	graph := q.router.graph
	s := &boundSearch{
		query:          q,
		newBoardTimes:  newFilled(len(graph.nodes), unreached),
		firstContinued: map[*tripGroup]int{},
		allUnreached:   newFilled(len(graph.nodes), unreached),
	}
	for round := range s.alightTimes {
		s.alightTimes[round], s.boardTimes[round] = slices.Clone(s.allUnreached), slices.Clone(s.allUnreached)
	}
	return s
}

// run replaces all labels, and returns the earliest time at the target.
func (s *boundSearch) run(options boundOptions) int32 {
	s.boundOptions = options
	clear(s.firstContinued)
	s.riddenTimes = refill(s.riddenTimes, int(s.window.callCount), unreached)
	s.newCalls = refill(s.newCalls, len(s.window.groups[forward]), emptyCallRange)
	copy(s.boardTimes[0], s.allUnreached)
	s.targetTimes[0] = unreached
	for round := 1; round <= maxRides; round++ {
		if round == 1 || s.startTimes[round-1] < s.startTimes[round-2] {
			s.leaveSource(round - 1)
		}
		copy(s.alightTimes[round], s.alightTimes[round-1])
		s.scanGroups(round)
		s.reachTarget(round)
		if round < maxRides {
			copy(s.boardTimes[round], s.boardTimes[round-1])
			s.relaxTransfers(round)
		}
		s.alightNodes = s.alightNodes[:0]
	}
	return s.targetTimes[maxRides]
}

func (s *boundSearch) leaveSource(round int) {
	for _, link := range s.ends[s.orientation].links {
		if time := s.startTimes[round] + link.seconds; time <= s.limit && time < s.boardTimes[round][link.node] {
			s.improveBoardTime(round, link.node, time)
		}
	}
}

func (s *boundSearch) reachTarget(round int) {
	earliest := s.targetTimes[round-1]
	for _, link := range s.ends[s.orientation.reverse()].links {
		if time := s.alightTimes[round][link.node] + link.seconds; time <= s.limit {
			earliest = min(earliest, time)
		}
	}
	s.targetTimes[round] = earliest
	if s.isLimitShrinking {
		s.limit = min(s.limit, earliest)
	}
}

// scanGroups rides every group from the nodes that the previous round improved.
func (s *boundSearch) scanGroups(round int) {
	visits, newCalls := s.window.visits[s.orientation], s.newCalls
	for _, n := range s.boardNodes {
		for _, v := range visits[n] {
			if s.opposite != nil && !s.opposite.canRideBy(v.oppositeID, -s.newBoardTimes[n]) {
				continue
			}
			calls := &newCalls[v.group]
			calls.first, calls.last = min(calls.first, v.callIndex), max(calls.last, v.callIndex)
		}
	}
	groups, isTargetGroup := s.window.groups[s.orientation], s.ends[s.orientation.reverse()].isGroupLinked
	for groupIndex, calls := range newCalls {
		if calls == emptyCallRange {
			continue
		}
		newCalls[groupIndex] = emptyCallRange
		group := &groups[groupIndex]
		if s.canRide(group) && (round < maxRides || isTargetGroup[groupIndex] || len(group.continuing) > 0) {
			s.scanGroup(round, group, calls)
		}
	}
	for _, n := range s.boardNodes {
		s.newBoardTimes[n] = unreached
	}
	s.boardNodes = s.boardNodes[:0]
}

// scanGroup follows a group on the earliest trip that can be caught so far.
func (s *boundSearch) scanGroup(round int, group *tripGroup, calls callRange) {
	trips, newBoardTimes := group.trips, s.newBoardTimes
	tripIndex, boardedAt := len(trips), 0
	for callIndex := int(calls.first); callIndex <= int(calls.last) && tripIndex > 0; callIndex++ {
		c := &group.calls[callIndex]
		boardTime := newBoardTimes[c.node]
		if boardTime > trips[tripIndex-1].getDeparture(callIndex) || c.boarding < s.minPermission {
			continue
		}
		if c.boarding == withReservation && s.orientation == forward {
			boardTime = max(boardTime, s.firstBookable)
		}
		if tripIndex < len(trips) {
			s.rideTrip(round, group, &trips[tripIndex], boardedAt, callIndex)
			tripIndex = min(tripIndex, group.adjustFirstDeparture(tripIndex, callIndex, boardTime))
		} else {
			tripIndex = group.findFirstDeparture(callIndex, boardTime)
		}
		boardedAt = callIndex
	}
	if tripIndex < len(trips) {
		s.rideToEnd(round, group, tripIndex, boardedAt)
	}
}

// rideTrip labels the calls of t after boardedAt, up to lastCall.
func (s *boundSearch) rideTrip(round int, group *tripGroup, t *trip, boardedAt, lastCall int) {
	alightTimes, previousTimes := s.alightTimes[round], s.alightTimes[round-1]
	calls, times := group.calls[boardedAt+1:lastCall+1], t.times[boardedAt+1:lastCall+1]
	riddenTimes := s.riddenTimes[int(group.firstCallID)+boardedAt+1:]
	for index, c := range calls {
		time := t.startTime + times[index].arrival
		if time > s.limit {
			return
		}
		riddenTimes[index] = min(riddenTimes[index], time)
		if s.opposite != nil && !s.opposite.canBoardBy(maxRides-round, c.node, -time) {
			continue
		}
		if time < alightTimes[c.node] && s.canAlight(c, time) {
			if alightTimes[c.node] == previousTimes[c.node] {
				s.alightNodes = append(s.alightNodes, c.node)
			}
			alightTimes[c.node] = time
		}
	}
}

// canAlight applies the booking deadline to a backward search, which alights where the rider boards.
// scanGroup applies it to a forward one. The two directions must allow the same journeys.
func (s *boundSearch) canAlight(c call, time int32) bool {
	return c.alighting >= s.minPermission && s.isUsable[c.node] &&
		(c.alighting == unrestricted || s.orientation == forward || -time >= s.firstBookable)
}

// rideToEnd rides a trip to its last call, and then stays on board. The later trips of the group
// matter too, since they can have a continuation that this one lacks.
func (s *boundSearch) rideToEnd(round int, group *tripGroup, tripIndex, boardedAt int) {
	lastCall := len(group.calls) - 1
	s.rideTrip(round, group, &group.trips[tripIndex], boardedAt, lastCall)
	first, _ := slices.BinarySearch(group.continuing, int32(tripIndex))
	for _, fromIndex := range group.continuing[first:] {
		from := &group.trips[fromIndex]
		if from.getArrival(lastCall) > s.limit {
			return
		}
		for _, nextID := range s.window.continuations[s.orientation][from.id] {
			nextGroup, nextIndex, isFound := s.findContinuation(s.orientation, from, nextID)
			if !isFound {
				continue
			}
			if entered, isEntered := s.firstContinued[nextGroup]; !isEntered || nextIndex < entered {
				s.firstContinued[nextGroup] = nextIndex
				s.rideToEnd(round, nextGroup, nextIndex, 0)
			}
		}
	}
}

// relaxTransfers walks from the nodes that this round's rides improved.
func (s *boundSearch) relaxTransfers(round int) {
	transfers, boardTimes, walkSeconds := s.transfers[s.orientation], s.boardTimes[round], s.walkSeconds
	for _, from := range s.alightNodes {
		alightTime := s.alightTimes[round][from]
		if alightTime > s.limit {
			continue
		}
		for _, t := range transfers[from] {
			if int(t.distanceM) >= len(walkSeconds) {
				break
			}
			time := alightTime + max(walkSeconds[t.distanceM]+int32(t.bufferSeconds), t.minSeconds)
			if time < boardTimes[t.node] && time <= s.limit && s.isUsable[t.node] {
				s.improveBoardTime(round, t.node, time)
			}
		}
	}
}

func (s *boundSearch) improveBoardTime(round int, n, time int32) {
	if s.opposite != nil && !s.opposite.canAlightBy(maxRides-round, n, -time) {
		return
	}
	if s.newBoardTimes[n] == unreached {
		s.boardNodes = append(s.boardNodes, n)
	}
	s.boardTimes[round][n], s.newBoardTimes[n] = time, time
}

// canBoardBy is false only if no rider can board at n by time after rideCount rides. Times past the
// limit have no label, so they are not ruled out.
func (s *boundSearch) canBoardBy(rideCount int, n, time int32) bool {
	return min(s.boardTimes[rideCount][n], s.limit) <= time
}

// canAlightBy is the same as canBoardBy, for leaving a vehicle.
func (s *boundSearch) canAlightBy(rideCount int, n, time int32) bool {
	return min(s.alightTimes[rideCount][n], s.limit) <= time
}

// canRideBy is the same as canBoardBy, for being on board at a call after any number of rides.
func (s *boundSearch) canRideBy(callID, time int32) bool {
	return min(s.riddenTimes[callID], s.limit) <= time
}
