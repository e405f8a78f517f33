package routing

import (
	"cmp"
	"slices"
)

// costSearch finds, within the bounds from the target, the journeys that are best by end time, cost
// and number of rides. It applies every rule exactly. Its labels are on trips rather than on nodes:
// what a rider can do next depends on the trip, and not only on the time.
type costSearch struct {
	*query
	bounds *boundSearch
	costOptions

	boardings []boarding
	// alightings holds the ends of the current round's rides.
	alightings []alighting
	// firstBoardings gives the first index in boardings for each trip.id.
	firstBoardings []int32
	// intervals record, for each node, the departure times that were already tried, and at what cost.
	intervals      []interval
	firstIntervals []int32
	results        []result
	// hasExceededSpare reports whether maxSpareSeconds dropped a transfer in the last run.
	hasExceededSpare bool
}

type costOptions struct {
	// A journey starts between earliestStart and latestStart. With k rides, it ends by deadlines[k].
	earliestStart, latestStart int32
	deadlines                  [maxRides + 1]int32
	// A journey has at most maxRides rides, and costs at most maxCost. It is known to need minRides.
	minRides, maxRides int
	maxCost            int32
	// maxSpareSeconds drops a transfer that could be made that much later and still meet the deadline.
	maxSpareSeconds int32
	// ignoresCost gives every journey the same cost, so each hop of a trip is ridden once. That keeps
	// a search over many hours fast.
	ignoresCost bool
}

// boarding is a label: the rider is on a trip from one call on.
type boarding struct {
	group           *tripGroup
	trip            *trip
	callIndex, cost int32
	// The first ride has a pathIndex. Any other has the end of the previous ride and a transfer.
	pathIndex int32
	previous  alighting
	transfer  Transfer
	// next is the index of the next boarding of the same trip.
	next int32
}

// alighting is the end of a ride: an index into boardings, or noIndex for none, and a call.
type alighting struct{ boarding, callIndex int32 }

type interval struct{ node, from, until, cost, next int32 }

// result is a label at the target.
type result struct {
	last                     alighting
	pathIndex                int32
	endTime, cost, rideCount int32
}

// connection is a rider who is ready to board at a node between from and until.
type connection struct {
	node, from, until int32
	// cost is the cost so far. A boarding is dropped if it costs more than maxCost.
	cost, maxCost int32
	// The first ride has a link. Any other has the end of the previous ride and a transfer.
	link     *endpointLink
	previous alighting
	transfer timedTransfer
	// dependsOnTrips means that rules for some lines or trips can lengthen the transfer.
	dependsOnTrips bool
}

func newCostSearch(q *query, bounds *boundSearch) *costSearch {
	return &costSearch{query: q, bounds: bounds, firstIntervals: newFilled(len(q.router.graph.nodes), noIndex)}
}

// run returns the best results. They are valid until the next run.
func (s *costSearch) run(options costOptions) []result {
	s.reset(options)
	links := s.ends[s.direction].links
	for index := range links {
		link := &links[index]
		s.boardTrips(&connection{
			node: link.node, from: s.earliestStart + link.seconds, until: min(s.latestStart+link.seconds, s.getLatestBoarding(0, link.node)),
			cost: link.cost, maxCost: s.getMaxCost(1), link: link, previous: alighting{boarding: noIndex},
		})
	}
	nextBoarding := 0
	for rideCount := 1; nextBoarding < len(s.boardings); rideCount++ {
		// Riding can append the continuations of a trip, which belong to the same round.
		for ; nextBoarding < len(s.boardings); nextBoarding++ {
			s.rideTrip(rideCount, int32(nextBoarding))
		}
		// With the cheapest first, few labels are added only to be replaced.
		slices.SortStableFunc(s.alightings, func(a, b alighting) int {
			return cmp.Compare(s.boardings[a.boarding].cost, s.boardings[b.boarding].cost)
		})
		for _, a := range s.alightings {
			s.relaxTransfers(rideCount, a)
		}
		s.alightings = s.alightings[:0]
	}
	return s.results
}

func (s *costSearch) reset(options costOptions) {
	s.costOptions, s.hasExceededSpare = options, false
	for _, b := range s.boardings {
		s.firstBoardings[b.trip.id] = noIndex
	}
	if len(s.firstBoardings) < len(s.window.datedTrips) {
		s.firstBoardings = newFilled(len(s.window.datedTrips), noIndex)
	}
	for _, i := range s.intervals {
		s.firstIntervals[i.node] = noIndex
	}
	s.boardings, s.intervals, s.results = s.boardings[:0], s.intervals[:0], s.results[:0]
}

// getLatestBoarding returns the latest useful departure from n after rideCount rides.
func (s *costSearch) getLatestBoarding(rideCount int, n int32) int32 {
	return -s.bounds.alightTimes[s.maxRides-rideCount][n]
}

// getLatestAlighting returns the latest useful arrival at n with rideCount rides.
func (s *costSearch) getLatestAlighting(rideCount int, n int32) int32 {
	return -s.bounds.boardTimes[s.maxRides-rideCount][n]
}

// getMaxCost returns what a journey can have cost when it boards its ride number rideCount.
func (s *costSearch) getMaxCost(rideCount int) int32 {
	return s.maxCost - int32(max(0, s.minRides-rideCount))*minTransferCost - s.ends[s.direction.reverse()].minCost
}

// rideTrip follows a boarding until the trip ends or a better boarding takes over. Of two that cost the
// same, the one at the later call is better, so that no rider passes a stop only to come back through it.
func (s *costSearch) rideTrip(rideCount int, boardingIndex int32) {
	b := s.boardings[boardingIndex]
	finalCall := int32(len(b.group.calls) - 1)
	lastCall := finalCall
	canTransfer := rideCount < s.maxRides && b.cost+minTransferCost <= s.getMaxCost(rideCount+1)
	for index := s.firstBoardings[b.trip.id]; index != noIndex; index = s.boardings[index].next {
		if other := &s.boardings[index]; other.cost < b.cost || other.cost == b.cost && other.callIndex > b.callIndex {
			lastCall = min(lastCall, other.callIndex)
		}
	}
	for callIndex := b.callIndex + 1; callIndex <= lastCall; callIndex++ {
		c, time := b.group.calls[callIndex], b.trip.getArrival(int(callIndex))
		if time > s.deadlines[rideCount] {
			return
		}
		if time > s.getLatestAlighting(rideCount, c.node) || !s.isUsable[c.node] || c.alighting < s.minPermission ||
			c.alighting == withReservation && !s.isBookable(b.trip, int(callIndex), false) {
			continue
		}
		s.reachTarget(rideCount, alighting{boardingIndex, callIndex}, c.node, time)
		if canTransfer {
			s.alightings = append(s.alightings, alighting{boardingIndex, callIndex})
		}
	}
	if lastCall == finalCall {
		s.stayOnBoard(alighting{boardingIndex, finalCall})
	}
}

func (s *costSearch) stayOnBoard(end alighting) {
	b := s.boardings[end.boarding]
	for _, nextID := range s.window.continuations[s.direction].get(b.trip.id) {
		if group, index, isFound := s.findContinuation(s.direction, b.trip, nextID); isFound {
			s.addBoarding(boarding{group: group, trip: &group.trips[index], cost: b.cost, previous: end, transfer: Transfer{IsInSeat: true}})
		}
	}
}

func (s *costSearch) reachTarget(rideCount int, last alighting, n, time int32) {
	target := &s.ends[s.direction.reverse()]
	for index := target.firstLinks[n]; index != noIndex; index = target.links[index].next {
		link := &target.links[index]
		added := result{last, link.pathIndex, time + link.seconds, s.boardings[last.boarding].cost + link.cost, int32(rideCount)}
		if added.endTime > s.deadlines[rideCount] || slices.ContainsFunc(s.results, added.isDominatedBy) {
			continue
		}
		s.results = append(slices.DeleteFunc(s.results, func(other result) bool { return other.isDominatedBy(added) }), added)
	}
}

func (r result) isDominatedBy(other result) bool {
	return other.endTime <= r.endTime && other.cost <= r.cost && other.rideCount <= r.rideCount
}

func (s *costSearch) relaxTransfers(rideCount int, a alighting) {
	b := s.boardings[a.boarding]
	from, time := b.group.calls[a.callIndex].node, b.trip.getArrival(int(a.callIndex))
	c := connection{maxCost: s.getMaxCost(rideCount + 1), previous: a, dependsOnTrips: s.router.rules.hasTripRules[s.router.graph.nodes[from].stop]}
	for _, t := range s.transfers[s.direction].get(from) {
		walkSeconds := s.walkSeconds[t.distanceM]
		if !s.ignoresCost {
			c.cost = b.cost + getTransferCost(walkSeconds, t.distanceM)
		}
		if c.cost > c.maxCost {
			return // The other transfers walk further.
		}
		ready, latest := time+int32(t.seconds), s.getLatestBoarding(rideCount, t.node)
		if ready > latest {
			continue
		}
		if latest-ready > s.maxSpareSeconds {
			s.hasExceededSpare = true
			continue
		}
		c.node, c.from, c.until, c.transfer = t.node, ready, min(latest, time+walkSeconds+maxWaitSeconds), t
		if c.dependsOnTrips || s.claimInterval(&c) {
			s.boardTrips(&c)
		}
	}
}

// claimInterval moves c.from past the departures that were already tried at no higher cost. If any
// remain, it records them as tried and returns true.
func (s *costSearch) claimInterval(c *connection) bool {
	var extended *interval
	for index := s.firstIntervals[c.node]; index != noIndex && c.from <= c.until; index = s.intervals[index].next {
		tried := &s.intervals[index]
		if tried.cost == c.cost && tried.from <= c.until && c.from <= tried.until {
			extended = tried
		}
		if tried.cost <= c.cost && tried.from <= c.from {
			c.from = max(c.from, tried.until+1)
		}
	}
	switch {
	case c.from > c.until:
		return false
	case extended != nil:
		extended.from, extended.until = min(extended.from, c.from), max(extended.until, c.until)
	default:
		s.intervals = append(s.intervals, interval{c.node, c.from, c.until, c.cost, s.firstIntervals[c.node]})
		s.firstIntervals[c.node] = int32(len(s.intervals) - 1)
	}
	return true
}

// boardTrips boards every trip that leaves during the connection.
func (s *costSearch) boardTrips(c *connection) {
	if c.from > c.until {
		return
	}
	for _, v := range s.window.visits[s.direction].get(c.node) {
		// The search from the target has the last useful trip from this call.
		if -getOpposite(s.bounds.hopArrivals, v.hopID) < c.from {
			continue
		}
		group := &s.window.groups[s.direction][v.group]
		callIndex := int(v.hopID - group.firstHopID)
		if group.calls[callIndex].boarding < s.minPermission {
			continue
		}
		trips := group.trips[:len(group.trips)-int(getOpposite(s.bounds.hops, v.hopID).tripIndex)]
		first := group.adjustFirstDeparture(len(trips)-1, callIndex, c.from)
		for index := first; index < len(trips) && trips[index].getDeparture(callIndex) <= c.until; index++ {
			s.boardTrip(c, group, &trips[index], callIndex)
		}
	}
}

func (s *costSearch) boardTrip(c *connection, group *tripGroup, t *trip, callIndex int) {
	if group.calls[callIndex].boarding == withReservation && !s.isBookable(t, callIndex, true) {
		return
	}
	departure := t.getDeparture(callIndex)
	added := boarding{group: group, trip: t, callIndex: int32(callIndex), cost: c.cost, previous: c.previous}
	if c.link != nil {
		added.pathIndex = c.link.pathIndex
		added.cost += getStartCost(departure - c.link.seconds)
	} else {
		from := c.previous
		seconds := int32(c.transfer.seconds)
		if c.dependsOnTrips {
			seconds = max(seconds, s.getTripRuleSeconds(from, c.node, t))
		}
		spareSeconds := departure - s.boardings[from.boarding].trip.getArrival(int(from.callIndex)) - seconds
		if spareSeconds < 0 {
			return
		}
		added.transfer = Transfer{WalkM: int32(c.transfer.distanceM), MinSeconds: seconds}
		added.cost += getSpareTimeCost(spareSeconds)
	}
	if s.ignoresCost {
		added.cost = 0
	}
	if added.cost <= c.maxCost {
		s.addBoarding(added)
	}
}

func (s *costSearch) getTripRuleSeconds(from alighting, toNode int32, to *trip) int32 {
	b, nodes := &s.boardings[from.boarding], s.router.graph.nodes
	pair := stopPair{nodes[b.group.calls[from.callIndex].node].stop, nodes[toNode].stop}
	fromTrip, toTrip := s.window.datedTrips[b.trip.id].Trip, s.window.datedTrips[to.id].Trip
	if s.direction == backward {
		return s.router.getRuleSeconds(stopPair{pair.to, pair.from}, toTrip, fromTrip)
	}
	return s.router.getRuleSeconds(pair, fromTrip, toTrip)
}

// addBoarding keeps added unless the rider can already be on board there at no higher cost. It unlinks
// the boardings that added improves on, which keeps the list of each trip short.
func (s *costSearch) addBoarding(added boarding) {
	first := &s.firstBoardings[added.trip.id]
	for link := first; *link != noIndex; {
		switch other := &s.boardings[*link]; {
		case other.callIndex <= added.callIndex && other.cost <= added.cost:
			return
		case added.callIndex <= other.callIndex && added.cost < other.cost:
			*link = other.next
		default:
			link = &other.next
		}
	}
	added.next, *first = *first, int32(len(s.boardings))
	s.boardings = append(s.boardings, added)
}
