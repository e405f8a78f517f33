package routing

import "slices"

// boundSearch is RAPTOR: round k finds the earliest time at every node with k rides.
//
// It ignores the limit on waiting and the transfer rules for particular lines or trips, under which
// an earlier arrival is not always better. Its times are therefore lower bounds, and nearly always
// exact.
type boundSearch struct {
	*query
	direction direction
	// opposite, when not nil, is a finished search from the other end. A label is kept only if the
	// two searches can meet at it.
	opposite *boundSearch

	// alightTimes[k] and boardTimes[k] give, for each node, the earliest time at which a rider can
	// leave a vehicle and board the next one with at most k rides behind. targetTimes[k] is the same
	// for the target.
	alightTimes, boardTimes [maxRides + 1][]int32
	targetTimes             [maxRides + 1]int32
	// limit is the latest time that is labelled. While isLimitShrinking, it follows the earliest time
	// at the target plus limitSlack.
	limit, limitSlack int32
	isLimitShrinking  bool
	// isRouteUseful marks the routes on which this search met opposite.
	isRouteUseful []bool

	// newBoardTimes holds the board times that the last round improved, and unreached elsewhere.
	newBoardTimes []int32
	boardNodes    []int32
	isAlightNode  []bool
	alightNodes   []int32
	// firstCalls gives, for each route in queuedRoutes, its first call with a new board time.
	firstCalls   []int32
	queuedRoutes []int32
	// firstContinued gives, for each group entered as a continuation, the first trip entered so far.
	firstContinued map[*tripGroup]int
	allUnreached   []int32
}

func newBoundSearch(q *query) *boundSearch {
	nodeCount, routeCount := len(q.router.graph.nodes), len(q.router.graph.routes)
	s := &boundSearch{
		query:          q,
		isRouteUseful:  make([]bool, routeCount),
		newBoardTimes:  newFilled(nodeCount, unreached),
		isAlightNode:   make([]bool, nodeCount),
		firstCalls:     newFilled(routeCount, unreached),
		firstContinued: map[*tripGroup]int{},
		allUnreached:   newFilled(nodeCount, unreached),
	}
	for round := range s.alightTimes {
		s.alightTimes[round], s.boardTimes[round] = make([]int32, nodeCount), make([]int32, nodeCount)
	}
	return s
}

// reset removes all labels.
func (s *boundSearch) reset(d direction, opposite *boundSearch, limit, limitSlack int32) {
	s.direction, s.opposite = d, opposite
	s.limit, s.limitSlack, s.isLimitShrinking = limit, limitSlack, true
	for round := range s.alightTimes {
		copy(s.alightTimes[round], s.allUnreached)
		copy(s.boardTimes[round], s.allUnreached)
		s.targetTimes[round] = unreached
	}
	clear(s.isRouteUseful)
}

// run adds the labels of journeys that start at startTime and have at most rideCount rides. Their
// rounds are numbered so that the last is maxRides.
func (s *boundSearch) run(startTime int32, rideCount int) {
	clear(s.firstContinued)
	firstRound := maxRides - rideCount
	for _, link := range s.ends[s.direction].links {
		if time := startTime + link.seconds; time <= s.limit && time < s.boardTimes[firstRound][link.node] {
			s.improveBoardTime(firstRound, link.node, time)
		}
	}
	for round := firstRound + 1; round <= maxRides && len(s.boardNodes) > 0; round++ {
		s.scanRoutes(round)
		s.relaxTransfers(round)
	}
}

// scanRoutes rides every route from the nodes that the previous round improved.
func (s *boundSearch) scanRoutes(round int) {
	visits, groups := s.router.graph.visits[s.direction], s.window.groups[s.direction]
	for _, n := range s.boardNodes {
		if s.newBoardTimes[n] > s.limit {
			continue
		}
		for _, v := range visits[n] {
			if s.firstCalls[v.route] == unreached {
				s.queuedRoutes = append(s.queuedRoutes, v.route)
			}
			s.firstCalls[v.route] = min(s.firstCalls[v.route], v.callIndex)
		}
	}
	for _, routeIndex := range s.queuedRoutes {
		for groupIndex := range groups[routeIndex] {
			if group := &groups[routeIndex][groupIndex]; s.canRide(group) {
				s.scanGroup(round, routeIndex, group, int(s.firstCalls[routeIndex]), len(group.trips))
			}
		}
		s.firstCalls[routeIndex] = unreached
	}
	s.queuedRoutes = s.queuedRoutes[:0]
	for _, n := range s.boardNodes {
		s.newBoardTimes[n] = unreached
	}
	s.boardNodes = s.boardNodes[:0]
}

// scanGroup follows a group from firstCall, always on the earliest trip that can be caught. The rider
// is already on board tripIndex, unless that is past the last trip.
func (s *boundSearch) scanGroup(round int, routeIndex int32, group *tripGroup, firstCall, tripIndex int) {
	trips, alightTimes, newBoardTimes := group.trips, s.alightTimes[round], s.newBoardTimes
	var current *trip
	if tripIndex < len(trips) {
		current = &trips[tripIndex]
	}
	for callIndex := firstCall; callIndex < len(group.calls); callIndex++ {
		c := group.calls[callIndex]
		if current != nil && c.alighting >= s.minPermission {
			time := current.getArrival(callIndex)
			if time <= s.limit && (s.opposite == nil || s.opposite.canBoardBy(maxRides-round, c.node, -time)) {
				s.isRouteUseful[routeIndex] = true
				if time < alightTimes[c.node] {
					s.improveAlightTime(round, c.node, time)
				}
			}
		}
		boardTime := newBoardTimes[c.node]
		if boardTime > s.limit || c.boarding < s.minPermission || tripIndex == 0 {
			continue
		}
		if c.boarding == withReservation && s.direction == forward {
			boardTime = max(boardTime, s.firstBookable)
		}
		if boardTime <= trips[tripIndex-1].getDeparture(callIndex) {
			tripIndex = findFirstDeparture(trips[:tripIndex-1], callIndex, boardTime)
			current = &trips[tripIndex]
		}
	}
	if current != nil && len(group.continuing) > 0 {
		s.scanContinuations(round, group, tripIndex)
	}
}

// scanContinuations stays on board the trips from firstTrip on. A later trip matters too, since it
// can have a continuation that the first one lacks.
func (s *boundSearch) scanContinuations(round int, group *tripGroup, firstTrip int) {
	first, _ := slices.BinarySearch(group.continuing, int32(firstTrip))
	for _, tripIndex := range group.continuing[first:] {
		from := &group.trips[tripIndex]
		if from.getArrival(len(group.calls)-1) > s.limit {
			return
		}
		for _, nextID := range s.window.continuations[s.direction][from.id] {
			nextGroup, nextIndex, isFound := s.findContinuation(s.direction, from, nextID)
			if !isFound {
				continue
			}
			if entered, isEntered := s.firstContinued[nextGroup]; !isEntered || nextIndex < entered {
				s.firstContinued[nextGroup] = nextIndex
				s.scanGroup(round, s.window.locations[nextID].route, nextGroup, 1, nextIndex)
			}
		}
	}
}

// relaxTransfers walks from the nodes that this round's rides improved.
func (s *boundSearch) relaxTransfers(round int) {
	transfers, boardTimes, walkSeconds := s.transfers[s.direction], s.boardTimes[round], s.walkSeconds
	for _, from := range s.alightNodes {
		s.isAlightNode[from] = false
		alightTime := s.alightTimes[round][from]
		if round == maxRides || alightTime > s.limit {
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
	s.alightNodes = s.alightNodes[:0]
}

func (s *boundSearch) improveAlightTime(round int, n, time int32) {
	if !s.isUsable[n] {
		return
	}
	for k := round; k <= maxRides && time < s.alightTimes[k][n]; k++ {
		s.alightTimes[k][n] = time
	}
	if !s.isAlightNode[n] {
		s.isAlightNode[n] = true
		s.alightNodes = append(s.alightNodes, n)
	}
	if seconds := s.ends[s.direction.reverse()].minSeconds[n]; seconds != unreached && time+seconds <= s.limit {
		for k := round; k <= maxRides; k++ {
			s.targetTimes[k] = min(s.targetTimes[k], time+seconds)
		}
		if s.isLimitShrinking {
			s.limit = min(s.limit, time+seconds+s.limitSlack)
		}
	}
}

func (s *boundSearch) improveBoardTime(round int, n, time int32) {
	if s.opposite != nil && !s.opposite.canAlightBy(maxRides-round, n, -time) {
		return
	}
	for k := round; k <= maxRides && time < s.boardTimes[k][n]; k++ {
		s.boardTimes[k][n] = time
	}
	if s.newBoardTimes[n] == unreached {
		s.boardNodes = append(s.boardNodes, n)
	}
	s.newBoardTimes[n] = time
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
