package routing

import "slices"

// scanGroup follows a group on the earliest trip that can be caught so far. It boards at the calls
// from firstCall, which has a new board time, to lastCall.
func (s *boundSearch) scanGroup(round int, group *tripGroup, firstCall, lastCall int) {
	trips, calls := group.trips, group.calls[:lastCall+1]
	tripIndex, boardedAt := len(trips), 0
	for callIndex := firstCall; callIndex != noIndex; {
		if c := calls[callIndex]; c.boarding >= s.minPermission {
			if boardTime := s.getBoardTime(c); tripIndex == len(trips) {
				tripIndex = group.findFirstDeparture(callIndex, boardTime)
			} else {
				s.rideTrip(round, group, tripIndex, boardedAt, callIndex)
				tripIndex = min(tripIndex, group.adjustFirstDeparture(tripIndex, callIndex, boardTime))
			}
			boardedAt = callIndex
		}
		if tripIndex == 0 {
			break
		}
		callIndex = trips[tripIndex-1].findBoardableCall(calls, callIndex+1, s.newBoardTimes)
	}
	if tripIndex < len(trips) {
		s.rideToEnd(round, group, tripIndex, boardedAt)
	}
}

// findBoardableCall returns the first of calls, from firstCall on, that a rider reaches in time for t.
func (t *trip) findBoardableCall(calls []call, firstCall int, boardTimes []int32) int {
	times, startTime := t.times[:len(calls)], t.startTime
	for index := firstCall; index < len(calls); index++ {
		if boardTimes[calls[index].node] <= startTime+times[index].departure {
			return index
		}
	}
	return noIndex
}

// getBoardTime applies the booking deadline to a forward search.
func (s *boundSearch) getBoardTime(c call) int32 {
	if c.boarding == withReservation && s.orientation == forward {
		return max(s.newBoardTimes[c.node], s.firstBookable)
	}
	return s.newBoardTimes[c.node]
}

// canAlight applies the booking deadline to a backward search, which alights where the rider boards.
// The two directions must allow the same journeys.
func (s *boundSearch) canAlight(c call, time int32) bool {
	return c.alighting >= s.minPermission && s.isUsable[c.node] &&
		(c.alighting == unrestricted || s.orientation == forward || -time >= s.firstBookable)
}

// rideToEnd rides a trip to its last call, and then stays on board. The later trips of the group
// matter too, since they can have a continuation that this one lacks.
func (s *boundSearch) rideToEnd(round int, group *tripGroup, tripIndex, boardedAt int) {
	lastCall := len(group.calls) - 1
	if s.rideTrip(round, group, tripIndex, boardedAt, lastCall) < lastCall {
		return
	}
	first, _ := slices.BinarySearch(group.continuing, int32(tripIndex))
	for _, fromIndex := range group.continuing[first:] {
		from := &group.trips[fromIndex]
		if from.getArrival(lastCall) > s.limit {
			return
		}
		for _, nextID := range s.window.continuations[s.orientation].get(from.id) {
			if nextGroup, nextIndex, isFound := s.findContinuation(s.orientation, from, nextID); isFound {
				s.rideToEnd(round, nextGroup, nextIndex, 0)
			}
		}
	}
}

// rideTrip labels the hops and nodes of a trip from firstCall to lastCall, or as far as that is of use.
// It returns the call at which it stopped.
func (s *boundSearch) rideTrip(round int, group *tripGroup, tripIndex, firstCall, lastCall int) int {
	lastCall = s.findLastUsefulCall(round, group, tripIndex, firstCall, lastCall)
	if lastCall == firstCall {
		return lastCall
	}
	arrivals, maxSum := s.labelHops(group, tripIndex, firstCall, lastCall), s.getMaxSum()
	alightTimes, oppositeTimes := s.alightTimes[round], s.opposite.boardTimes[s.roundCount-round]
	for index, c := range group.calls[firstCall+1 : lastCall+1] {
		if time := arrivals[index]; time <= min(alightTimes[c.node]-1, maxSum-oppositeTimes[c.node]) && s.canAlight(c, time) {
			if alightTimes[c.node] == s.alightTimes[round-1][c.node] {
				s.alightNodes = append(s.alightNodes, c.node)
			}
			alightTimes[c.node] = time
		}
	}
	return lastCall
}

// findLastUsefulCall returns the call, at most lastCall, after which a trip is too late, or a rider can
// already be on it or on an earlier one.
func (s *boundSearch) findLastUsefulCall(round int, group *tripGroup, tripIndex, firstCall, lastCall int) int {
	t, hops, oppositeTimes := &group.trips[tripIndex], s.hops, s.opposite.hopTimes[s.roundCount-round+1]
	times, limit, maxSum := t.times, s.limit-t.startTime, s.getMaxSum()-t.startTime
	for callIndex := firstCall; callIndex < lastCall; callIndex++ {
		hopID := group.firstHopID + int32(callIndex)
		if times[callIndex+1].arrival > limit || times[callIndex].departure+getOpposite(oppositeTimes, hopID) > maxSum ||
			hops[hopID].tripIndex <= int32(tripIndex) {
			return callIndex
		}
	}
	return lastCall
}

// labelHops puts a rider on a trip from firstCall to lastCall, and returns the arrival of each hop.
func (s *boundSearch) labelHops(group *tripGroup, tripIndex, firstCall, lastCall int) []int32 {
	ridden := hopRange{group.firstHopID + int32(firstCall), group.firstHopID + int32(lastCall) - 1}
	s.riddenHops = append(s.riddenHops, ridden)
	hops, arrivals := s.hops[ridden.first:ridden.last+1], s.hopArrivals[ridden.first:ridden.last+1]
	t, previous := group.trips[tripIndex], group.trips[max(tripIndex-1, 0)]
	if tripIndex == 0 {
		previous.startTime = -unreached
	}
	times, previousTimes := t.times[firstCall+1:][:len(hops)], previous.times[firstCall:][:len(hops)]
	for index := range hops {
		hops[index] = hopLabel{int32(tripIndex), previous.startTime + previousTimes[index].departure}
		arrivals[index] = t.startTime + times[index].arrival
	}
	return arrivals
}
