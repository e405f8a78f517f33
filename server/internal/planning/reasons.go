package planning

import (
	"slices"
	"time"

	"mimosa/server/internal/routing"
	"mimosa/server/internal/timetable"
)

// nextServiceDays is how many days after the requested date are searched for the next service.
const nextServiceDays = 7

// NoResultReason says why a page is empty. Its values are those of the API.
type NoResultReason string

// NoResultReason values. A page with itineraries has the empty string.
const (
	OutsideServiceArea    NoResultReason = "outsideServiceArea"
	NoStopNearOrigin      NoResultReason = "noStopNearOrigin"
	NoStopNearDestination NoResultReason = "noStopNearDestination"
	NoStepFreeRoute       NoResultReason = "noStepFreeRoute"
	NoService             NoResultReason = "noService"
)

func (q *query) explainEmptyResult(position cursor, result *Result) {
	unrestricted := q
	if q.IsStepFree {
		request := q.Request
		request.IsStepFree = false
		unrestricted = q.planner.newQuery(request, q.live)
	}
	hasOriginStop, hasDestinationStop := q.hasStop(&unrestricted.origin), q.hasStop(&unrestricted.destination)
	switch area := q.planner.serviceArea; {
	case q.IsStepFree && q.Cursor == "" && (len(unrestricted.directPaths) > 0 || len(unrestricted.findAnyJourney(position)) > 0):
		result.NoResultReason, result.NetworksWithoutAccessData = NoStepFreeRoute, q.findNetworksWithoutAccessData(position)
	case !hasOriginStop && !area.Contains(q.origin.point), !hasDestinationStop && !area.Contains(q.destination.point):
		result.NoResultReason = OutsideServiceArea
	case !hasOriginStop:
		result.NoResultReason = NoStopNearOrigin
	case !hasDestinationStop:
		result.NoResultReason = NoStopNearDestination
	case q.Cursor != "" && position.isArriveBy: // An earlier page has no use for a later date.
		result.NoResultReason = NoService
	default:
		result.NoResultReason, result.NextServiceDate = NoService, q.findNextServiceDate(position)
	}
}

// hasStop reports whether access reaches a platform of a requested mode, or of any when none is.
func (q *query) hasStop(access *placeAccess) bool {
	source := q.planner.Timetable
	for _, path := range access.paths {
		for _, call := range source.StopCalls[path.Stop] {
			if len(q.Modes) == 0 || slices.Contains(q.Modes, source.Patterns[call.Pattern].Mode) {
				return true
			}
		}
	}
	return false
}

// findAnyJourney returns the fastest journey, with or without a reservation, if there is one.
func (q *query) findAnyJourney(position cursor) []routing.Journey {
	request := q.newRoutingRequest(position, true)
	request.BookableFrom = q.listBookableTimes()
	return q.planner.router.FindJourneys(&request)
}

// findNetworksWithoutAccessData returns the networks whose unknown stops would make the trip possible.
// If some of them mark no stop at all, it names only those.
func (q *query) findNetworksWithoutAccessData(position cursor) []timetable.NetworkIndex {
	source, unconfirmed := q.planner.Timetable, *q
	unconfirmed.AllowsUnknownAccess = true
	var networks []timetable.NetworkIndex
	for _, journey := range unconfirmed.findAnyJourney(position) {
		for _, ride := range journey.Rides {
			for _, callIndex := range []int{ride.FromCall, ride.ToCall} {
				stop := &source.Stops[source.GetPattern(ride.Trip).Calls[callIndex].Stop]
				if stop.Wheelchair == timetable.WheelchairUnknown && !slices.Contains(networks, stop.Network) {
					networks = append(networks, stop.Network)
				}
			}
		}
	}
	unmarked := slices.DeleteFunc(slices.Clone(networks), func(network timetable.NetworkIndex) bool {
		return slices.ContainsFunc(source.Stops, func(stop timetable.Stop) bool {
			return stop.Network == network && stop.Wheelchair == timetable.WheelchairYes
		})
	})
	if len(unmarked) > 0 {
		return unmarked
	}
	return networks
}

// findNextServiceDate returns the date of the first departure after the searched period, or zero.
func (q *query) findNextServiceDate(position cursor) timetable.Date {
	location := q.planner.Timetable.Location
	lastDate := timetable.DateAt(position.time, location) + nextServiceDays
	start := position.time
	if !position.isArriveBy {
		start = start.Add(routing.Horizon)
	}
	for ; timetable.DateAt(start, location) <= lastDate; start = start.Add(routing.Horizon) {
		for _, journey := range q.findAnyJourney(cursor{time: start}) {
			if date := timetable.DateAt(time.Unix(journey.Departure, 0), location); date <= lastDate {
				return date
			}
		}
	}
	return 0
}
