package routing

import (
	"slices"
	"time"

	"mimosa/server/internal/timetable"
)

// query is a Request, prepared for the searches.
type query struct {
	*Request
	router    *Router
	window    *window
	transfers *transferTable
	// direction leads from the source, whose time is given, to the target.
	direction direction
	// ends holds the street paths at which a search in each direction starts.
	ends [2]endpoint
	// isUsable says whether the rider can board and alight at each node.
	isUsable []bool
	// walkSeconds gives the time of a walk for each distance in metres that the request allows.
	walkSeconds   []int32
	minPermission permission
	// firstBookable is the earliest forward time at which any reserved ride can depart.
	firstBookable int32
}

// endpoint indexes the street paths of the origin or of the destination by node.
type endpoint struct {
	links []endpointLink
	// firstLinks gives the first index in links for each node.
	firstLinks []int32
	// isGroupLinked marks the groups that call at a node of links.
	isGroupLinked []bool
}

type endpointLink struct {
	node int32
	// pathIndex is an index into Request.Access or Request.Egress.
	pathIndex     int32
	seconds, cost int32
	// next is the index of the next link of the same node.
	next int32
}

func newQuery(router *Router) *query {
	nodeCount := len(router.graph.nodes)
	q := &query{router: router, isUsable: make([]bool, nodeCount)}
	for d := range q.ends {
		q.ends[d] = endpoint{firstLinks: newFilled(nodeCount, noIndex)}
	}
	return q
}

func newFilled(length int, value int32) []int32 { return refill(nil, length, value) }

// refill returns length copies of value, in the memory of reused if that is large enough.
func refill[Element any](reused []Element, length int, value Element) []Element {
	filled := append(slices.Grow(reused[:0], length), value)
	for len(filled) < length {
		filled = append(filled, filled[:min(len(filled), length-len(filled))]...)
	}
	return filled[:length]
}

func (q *query) prepare(request *Request) {
	r := q.router
	q.Request = request
	q.window = r.getWindow(timetable.DateAt(request.Time, r.timetable.Location), request.Updates)
	q.direction, q.transfers = forward, r.getTransferTable(request.MaxWalkM, request.IsStepFree)
	if request.IsArriveBy {
		q.direction = backward
	}
	for index, n := range r.graph.nodes {
		q.isUsable[index] = slices.Contains(request.Modes, n.mode) && slices.Contains(request.Wheelchair, n.wheelchair)
	}
	q.walkSeconds = q.walkSeconds[:0]
	for distanceM := range request.MaxWalkM + 1 {
		q.walkSeconds = append(q.walkSeconds, GetTravelSeconds(distanceM, request.WalkSpeedKmh))
	}
	q.minPermission = unrestricted
	if len(request.BookableFrom) > 0 {
		q.minPermission = withReservation
		first := slices.MinFunc(request.BookableFrom, time.Time.Compare).Unix() - q.window.epoch
		q.firstBookable = int32(min(max(first, -unreached), unreached))
	}
	q.setPaths(forward, request.Access)
	q.setPaths(backward, request.Egress)
}

func (q *query) setPaths(d direction, paths []StreetPath) {
	end := &q.ends[d]
	end.isGroupLinked = refill(end.isGroupLinked, len(q.window.groups[d]), false)
	for _, link := range end.links {
		end.firstLinks[link.node] = noIndex
	}
	end.links = end.links[:0]
	for pathIndex, path := range paths {
		for _, n := range q.router.graph.stopNodes[path.Stop] {
			if q.isUsable[n] {
				end.links = append(end.links, endpointLink{n, int32(pathIndex), path.GetSeconds(), getPathCost(path), end.firstLinks[n]})
				end.firstLinks[n] = int32(len(end.links) - 1)
				for _, v := range q.window.visits[d][n] {
					end.isGroupLinked[v.group] = true
				}
			}
		}
	}
}

// toOriented converts Unix seconds to a time in the query's direction.
func (q *query) toOriented(unixSeconds int64) int32 {
	if q.direction == backward {
		return int32(q.window.epoch - unixSeconds)
	}
	return int32(unixSeconds - q.window.epoch)
}

// toUnix is the inverse of toOriented.
func (q *query) toUnix(oriented int32) int64 {
	if q.direction == backward {
		return q.window.epoch - int64(oriented)
	}
	return q.window.epoch + int64(oriented)
}

func (q *query) canRide(group *tripGroup) bool { return !group.isInaccessible || !q.IsStepFree }

// findContinuation returns the trip nextID if a rider of from can stay on board for it.
func (q *query) findContinuation(d direction, from *trip, nextID int32) (group *tripGroup, index int, isFound bool) {
	group, index = q.window.findTrip(d, nextID)
	isFound = group != nil && q.canRide(group) &&
		slices.Contains(q.Modes, group.mode) &&
		group.trips[index].getDeparture(0) >= from.getArrival(len(from.times)-1)
	return group, index, isFound
}

// isBookable reports whether a reservation for one call of a trip can still be made. A ride needs
// that to hold where the rider boards and where the rider alights.
func (q *query) isBookable(t *trip, callIndex int, isBoarding bool) bool {
	oriented := t.getArrival(callIndex)
	if isBoarding {
		oriented = t.getDeparture(callIndex)
	}
	if q.direction == backward {
		callIndex, isBoarding = len(t.times)-1-callIndex, !isBoarding
	}
	c := &q.router.timetable.GetPattern(q.window.datedTrips[t.id].Trip).Calls[callIndex]
	rule := c.AlightingRule
	if isBoarding {
		rule = c.BoardingRule
	}
	return q.toUnix(oriented) >= q.BookableFrom[rule].Unix()
}
