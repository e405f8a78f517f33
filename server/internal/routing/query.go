package routing

import (
	"slices"
	"time"

	"mimosa/server/internal/timetable"
)

// query is a Request, prepared for the searches.
type query struct {
	*Request
	*paceTables
	router *Router
	window *window
	// direction leads from the source, whose time is given, to the target.
	direction direction
	// ends holds the street paths at which a search in each direction starts.
	ends [2]endpoint
	// isUsable says whether the rider can board and alight at each node.
	isUsable      []bool
	minPermission permission
	// firstBookable is the earliest forward time at which any reserved ride can depart.
	firstBookable int32
}

// endpoint indexes the street paths of the origin or of the destination by node.
type endpoint struct {
	links []endpointLink
	// firstLinks gives the first index in links for each node.
	firstLinks []int32
	// minCost is the lowest cost in links.
	minCost int32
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

func (q *query) prepare(request *Request) {
	r := q.router
	q.Request = request
	q.window = r.getWindow(timetable.DateAt(request.Time, r.timetable.Location), request.Updates)
	q.direction, q.paceTables = forward, r.paces.get(pace{request.MaxWalkM, request.WalkSpeedKmh, request.IsStepFree})
	if request.IsArriveBy {
		q.direction = backward
	}
	for index, n := range r.graph.nodes {
		q.isUsable[index] = slices.Contains(request.Modes, n.mode) && slices.Contains(request.Wheelchair, n.wheelchair)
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
	for _, link := range end.links {
		end.firstLinks[link.node] = noIndex
	}
	end.links, end.minCost = end.links[:0], unreached
	for pathIndex, path := range paths {
		for _, n := range q.router.graph.stopNodes[path.Stop] {
			if q.isUsable[n] {
				end.links = append(end.links, endpointLink{n, int32(pathIndex), path.GetSeconds(), getPathCost(path), end.firstLinks[n]})
				end.minCost = min(end.minCost, getPathCost(path))
				end.firstLinks[n] = int32(len(end.links) - 1)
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
