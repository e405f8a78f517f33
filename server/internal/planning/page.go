package planning

import (
	"cmp"
	"slices"
	"time"

	"mimosa/server/internal/routing"
	"mimosa/server/internal/timetable"
)

// maxOffsetWithDirectWalk limits the rides that are offered beside a walk all the way.
const maxOffsetWithDirectWalk = 2 * time.Hour

// findPage returns the itineraries at position, and the cursors of the pages on either side.
func (q *query) findPage(position cursor) Result {
	var directPaths []streetPath
	if q.Cursor == "" {
		directPaths = q.directPaths
	}
	journeys, reserved := q.findJourneys(position, MaxItineraries-len(directPaths))

	var result Result
	shown := slices.Concat(journeys, reserved)
	for index := range shown {
		result.Itineraries = append(result.Itineraries, q.buildItinerary(&shown[index]))
	}
	for _, path := range directPaths {
		direct := summarizeDirectPath(path, position)
		isDominating := func(journey routing.Journey) bool { return direct.IsDominatedBy(&journey.Summary) }
		if path.rental == nil || !slices.ContainsFunc(shown, isDominating) {
			result.Itineraries = append(result.Itineraries, q.buildDirectItinerary(path, direct))
		}
	}
	slices.SortStableFunc(result.Itineraries, func(a, b Itinerary) int {
		return compareSummaries(&a.Summary, &b.Summary, q.IsArriveBy)
	})

	if len(journeys) == 0 {
		journeys = reserved
	}
	if len(journeys) > 0 {
		result.EarlierCursor, result.LaterCursor = encodeAdjacentCursors(journeys, shown)
	}
	return result
}

// compareSummaries orders by earliest arrival or, with isArriveBy, by latest departure.
func compareSummaries(a, b *routing.Summary, isArriveBy bool) int {
	byArrival, byDeparture := cmp.Compare(a.Arrival, b.Arrival), cmp.Compare(b.Departure, a.Departure)
	if isArriveBy {
		return cmp.Or(byDeparture, byArrival)
	}
	return cmp.Or(byArrival, byDeparture)
}

// isSooner reports whether a arrives before b or, with isArriveBy, departs after it.
func isSooner(a, b *routing.Summary, isArriveBy bool) bool {
	if isArriveBy {
		return a.Departure > b.Departure
	}
	return a.Arrival < b.Arrival
}

// findFastest returns the index of the first of journeys in the order of compareSummaries.
func findFastest(journeys []routing.Journey, isArriveBy bool) int {
	fastest := 0
	for index := range journeys {
		if compareSummaries(&journeys[index].Summary, &journeys[fastest].Summary, isArriveBy) < 0 {
			fastest = index
		}
	}
	return fastest
}

func summarizeDirectPath(path streetPath, position cursor) routing.Summary {
	departure := position.time.Unix()
	if position.isArriveBy {
		departure -= int64(path.GetSeconds())
	}
	return routing.Summary{Departure: departure, Arrival: departure + int64(path.GetSeconds()), WalkSeconds: path.WalkSeconds}
}

// findJourneys returns at most slotCount journeys: those that need no reservation, and one that does
// if it is faster than all of them.
func (q *query) findJourneys(position cursor, slotCount int) (journeys, reserved []routing.Journey) {
	request := q.newRoutingRequest(position, q.isBikeConnectionUseful(position))
	request.MaxJourneys = slotCount
	journeys = q.planner.router.FindJourneys(&request)
	reserved = q.findFasterReservedJourney(request, journeys)
	if len(journeys)+len(reserved) > slotCount {
		dropped := len(journeys) - 1
		if dropped == findFastest(journeys, position.isArriveBy) {
			dropped = 0
		}
		journeys = slices.Delete(journeys, dropped, dropped+1)
	}
	return journeys, reserved
}

// isBikeConnectionUseful is false when cycling all the way beats any combination with a ride. The
// page then shows that, and the journeys that need no bike.
func (q *query) isBikeConnectionUseful(position cursor) bool {
	index := slices.IndexFunc(q.directPaths, func(path streetPath) bool { return path.rental != nil })
	if index < 0 {
		return true
	}
	direct := summarizeDirectPath(q.directPaths[index], position)
	request := q.newRoutingRequest(position, true)
	request.MaxOffset, request.IsAcceptable = time.Duration(q.directPaths[index].GetSeconds())*time.Second, nil
	fastest := q.planner.router.FindJourneys(&request)
	return len(fastest) > 0 && isSooner(&fastest[0].Summary, &direct, position.isArriveBy)
}

// newRoutingRequest returns the request for the one fastest journey without a reservation.
func (q *query) newRoutingRequest(position cursor, includesBikes bool) routing.Request {
	request := routing.Request{
		Time:         position.time,
		IsArriveBy:   position.isArriveBy,
		MaxOffset:    routing.Horizon,
		Access:       q.origin.listRoutingPaths(includesBikes),
		Egress:       q.destination.listRoutingPaths(includesBikes),
		Modes:        q.Modes,
		Wheelchair:   q.listAllowedAccess(),
		IsStepFree:   q.IsStepFree,
		WalkSpeedKmh: q.WalkSpeedKmh,
		MaxWalkM:     q.MaxWalkM,
		Updates:      q.live.TripUpdates,
		Previous:     position.previous,
		MaxJourneys:  1,
	}
	request.IsAcceptable = func(journey *routing.Journey) bool {
		return q.isBetterThanDirect(journey, position) && !q.isBeyondPreviousPage(journey, position)
	}
	if len(q.directPaths) > 0 && q.directPaths[0].rental == nil {
		request.MaxOffset = maxOffsetWithDirectWalk
	}
	return request
}

func (q *query) listAllowedAccess() []timetable.Wheelchair {
	switch {
	case !q.IsStepFree:
		return []timetable.Wheelchair{timetable.WheelchairYes, timetable.WheelchairUnknown, timetable.WheelchairNo}
	case q.AllowsUnknownAccess:
		return []timetable.Wheelchair{timetable.WheelchairYes, timetable.WheelchairUnknown}
	default:
		return []timetable.Wheelchair{timetable.WheelchairYes}
	}
}

// isBetterThanDirect is false for a journey that walks or cycles for as long as going all the way does.
func (q *query) isBetterThanDirect(journey *routing.Journey, position cursor) bool {
	for _, path := range q.directPaths {
		isComparable := path.rental == nil || journey.BikeSeconds > 0
		direct := summarizeDirectPath(path, position)
		if isComparable && journey.WalkSeconds+journey.BikeSeconds >= path.GetSeconds() || journey.IsDominatedBy(&direct) {
			return false
		}
	}
	return true
}

// isBeyondPreviousPage is true for a journey that paging against the request's direction finds,
// although it belongs on the other side. A page that ends at the horizon can have missed such a one.
func (q *query) isBeyondPreviousPage(journey *routing.Journey, position cursor) bool {
	return position.isArriveBy != q.IsArriveBy && len(position.previous) > 0 &&
		!slices.ContainsFunc(position.previous, func(shown routing.Summary) bool {
			return !isSooner(&journey.Summary, &shown, position.isArriveBy)
		})
}

// findFasterReservedJourney returns at most one journey, which needs a reservation and is faster
// than all of journeys.
func (q *query) findFasterReservedJourney(request routing.Request, journeys []routing.Journey) []routing.Journey {
	request.BookableFrom, request.MaxJourneys = q.listBookableTimes(), 1
	if len(request.BookableFrom) == 0 {
		return nil
	}
	if len(journeys) == 0 {
		return q.planner.router.FindJourneys(&request)
	}
	best := &journeys[findFastest(journeys, request.IsArriveBy)]
	latestRide := max(best.Arrival, request.Time.Unix())
	if slices.MinFunc(request.BookableFrom, time.Time.Compare).Unix() > latestRide {
		return nil
	}
	request.Deadline = time.Unix(best.Arrival-1, 0)
	if request.IsArriveBy {
		request.Deadline = time.Unix(best.Departure+1, 0)
	}
	return q.planner.router.FindJourneys(&request)
}

// listBookableTimes returns, for each booking rule, the earliest ride whose deadline has not passed.
func (q *query) listBookableTimes() []time.Time {
	source, now := q.planner.Timetable, q.live.Now
	times := make([]time.Time, len(source.BookingRules))
	for index, rule := range source.BookingRules {
		if rule.MinNotice > 0 {
			times[index] = now.Add(rule.MinNotice)
		}
		if rule.HasLastDay {
			bookingDate := timetable.DateAt(now, source.Location) - 1 // LastTime can exceed 24 h.
			for source.ToInstant(bookingDate, rule.LastTime).Before(now) {
				bookingDate++
			}
			if firstDay := source.ToInstant(bookingDate+timetable.Date(rule.LastDay), 0); firstDay.After(times[index]) {
				times[index] = firstDay
			}
		}
	}
	return times
}
