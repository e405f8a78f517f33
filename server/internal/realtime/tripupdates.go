package realtime

import (
	"cmp"
	"math"
	"slices"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"mimosa/server/internal/timetable"
)

const (
	// MaxEarlinessSec bounds early estimates. Feeds report a bus that waits at its terminus as
	// leaving when it arrived there.
	MaxEarlinessSec = 10 * 60
	// maxDelaySec bounds late estimates, so that an update of another day's run is not applied.
	maxDelaySec = 12 * 60 * 60
)

type stopTimeUpdate = gtfsrt.TripUpdate_StopTimeUpdate

func (m *matcher) matchTripUpdates(message *gtfsrt.FeedMessage) (timetable.TripUpdates, Report) {
	updates, report := timetable.TripUpdates{}, Report{}
	for _, entity := range message.GetEntity() {
		source := entity.GetTripUpdate()
		if source == nil || entity.GetIsDeleted() {
			continue
		}
		trip, outcome := m.matchTrip(source.GetTrip())
		if outcome == Matched {
			if update := m.buildTripUpdate(trip, source); hasLiveData(update) {
				updates[trip] = update
			} else {
				outcome = NoUsableData
			}
		}
		report[outcome]++
	}
	return updates, report
}

func hasLiveData(update *timetable.TripUpdate) bool {
	return update.IsCancelled || slices.ContainsFunc(update.Calls, func(call timetable.CallUpdate) bool {
		return call.IsLive || call.IsSkipped
	})
}

func (m *matcher) buildTripUpdate(trip timetable.DatedTrip, source *gtfsrt.TripUpdate) *timetable.TripUpdate {
	update := &timetable.TripUpdate{Calls: listScheduledCalls(m.timetable, trip.Trip), ReceivedAt: m.receivedAt}
	relationship := source.GetTrip().GetScheduleRelationship()
	update.IsDeleted = relationship == tripRelationshipDeleted
	update.IsCancelled = update.IsDeleted || relationship == gtfsrt.TripDescriptor_CANCELED
	if !update.IsCancelled {
		dayStart := trip.Date.Start(m.timetable.Location).Unix()
		callSources := m.assignToCalls(trip.Trip, dayStart, source.GetStopTimeUpdate())
		applyDelays(update.Calls, callSources, dayStart, getPlausibleDelay(source.Delay))
	}
	return update
}

func listScheduledCalls(tt *timetable.Timetable, trip timetable.TripIndex) []timetable.CallUpdate {
	calls := make([]timetable.CallUpdate, len(tt.GetPattern(trip).Calls))
	for callIndex := range calls {
		calls[callIndex].Arrival, calls[callIndex].Departure = tt.GetScheduledTimes(trip, callIndex)
	}
	return calls
}

// assignToCalls returns the stop time update of each call of trip, or nil where there is none.
func (m *matcher) assignToCalls(trip timetable.TripIndex, dayStart int64, sources []*stopTimeUpdate) []*stopTimeUpdate {
	callSources := make([]*stopTimeUpdate, len(m.timetable.GetPattern(trip).Calls))
	firstCallIndex := 0
	for _, source := range sources {
		callIndex := m.findCallBySequence(trip, source)
		if callIndex == timetable.NoIndex {
			callIndex = m.findCallByStop(trip, dayStart, source, firstCallIndex)
		}
		if callIndex != timetable.NoIndex {
			callSources[callIndex] = source
			firstCallIndex = callIndex + 1
		}
	}
	return callSources
}

// findCallBySequence returns NoIndex when stop_id names a known stop other than the call's.
func (m *matcher) findCallBySequence(trip timetable.TripIndex, source *stopTimeUpdate) int {
	if source.StopSequence == nil {
		return timetable.NoIndex
	}
	calls := m.timetable.GetPattern(trip).Calls
	callIndex := slices.IndexFunc(calls, func(call timetable.Call) bool { return call.Sequence == source.GetStopSequence() })
	if callIndex == timetable.NoIndex {
		return timetable.NoIndex
	}
	stop, isKnown := m.timetable.FindStop(m.qualifyID(source.GetStopId()))
	parent := m.timetable.Stops[calls[callIndex].Stop].Parent
	if isKnown && stop != parent && m.timetable.Stops[stop].Parent != parent {
		return timetable.NoIndex
	}
	return callIndex
}

// findCallByStop searches from firstCallIndex for a call at stop_id, a platform or its parent. Of a
// loop's two calls at one stop, it returns the one nearest to the update's time, or else the first.
func (m *matcher) findCallByStop(trip timetable.TripIndex, dayStart int64, source *stopTimeUpdate, firstCallIndex int) int {
	stop, isKnown := m.timetable.FindStop(m.qualifyID(source.GetStopId()))
	if !isKnown {
		return timetable.NoIndex
	}
	eventTime := cmp.Or(source.GetDeparture().GetTime(), source.GetArrival().GetTime())
	calls := m.timetable.GetPattern(trip).Calls
	nearestIndex, smallestGap := timetable.NoIndex, math.Inf(1)
	for callIndex := firstCallIndex; callIndex < len(calls); callIndex++ {
		if platform := calls[callIndex].Stop; platform != stop && m.timetable.Stops[platform].Parent != stop {
			continue
		}
		if eventTime == 0 {
			return callIndex
		}
		_, departure := m.timetable.GetScheduledTimes(trip, callIndex)
		if gap := math.Abs(float64(eventTime - dayStart - int64(departure))); gap < smallestGap {
			nearestIndex, smallestGap = callIndex, gap
		}
	}
	return nearestIndex
}

// applyDelays moves the scheduled times of calls. A delay, starting with the trip's own, holds for
// later calls until the next estimate or NO_DATA.
func applyDelays(calls []timetable.CallUpdate, callSources []*stopTimeUpdate, dayStart int64, delay *int32) {
	hasOwnEstimate := make([]bool, len(calls))
	for callIndex, source := range callSources {
		call := &calls[callIndex]
		arrivalDelay := delay
		switch source.GetScheduleRelationship() {
		case gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED:
			call.IsSkipped = true
		case gtfsrt.TripUpdate_StopTimeUpdate_NO_DATA:
			delay = nil
		default:
			arrival := getEventDelay(source.GetArrival(), dayStart+int64(call.Arrival))
			departure := getEventDelay(source.GetDeparture(), dayStart+int64(call.Departure))
			if arrival != nil || departure != nil {
				arrivalDelay, delay = cmp.Or(arrival, departure), cmp.Or(departure, arrival)
				hasOwnEstimate[callIndex] = true
			}
		}
		if delay != nil {
			call.Departure += *delay
			call.Arrival = min(call.Arrival+*arrivalDelay, call.Departure)
			call.IsLive = true
		}
	}
	enforceTimeOrder(calls, hasOwnEstimate)
}

// getEventDelay returns nil for an absent or implausible event. Its time wins over its delay.
func getEventDelay(event *gtfsrt.TripUpdate_StopTimeEvent, scheduledTime int64) *int32 {
	if event == nil {
		return nil
	}
	if event.GetTime() == 0 {
		return getPlausibleDelay(event.Delay)
	}
	return getPlausibleDelay(new(event.GetTime() - scheduledTime))
}

func getPlausibleDelay[Seconds int32 | int64](delay *Seconds) *int32 {
	if delay == nil || *delay < -MaxEarlinessSec || *delay > maxDelaySec {
		return nil
	}
	return new(int32(*delay))
}

// enforceTimeOrder makes times non-decreasing. An inferred time yields to a later call's own
// estimate, since reporting that call later than the feed does would make a rider miss it.
func enforceTimeOrder(calls []timetable.CallUpdate, hasOwnEstimate []bool) {
	nextEstimate := int32(math.MaxInt32)
	for callIndex := len(calls) - 1; callIndex >= 0; callIndex-- {
		call := &calls[callIndex]
		if hasOwnEstimate[callIndex] {
			nextEstimate = call.Arrival
		} else {
			call.Arrival, call.Departure = min(call.Arrival, nextEstimate), min(call.Departure, nextEstimate)
		}
	}
	for callIndex := 1; callIndex < len(calls); callIndex++ {
		call := &calls[callIndex]
		call.Arrival = max(call.Arrival, calls[callIndex-1].Departure)
		call.Departure = max(call.Departure, call.Arrival)
	}
}

// dropEstimates returns what outlives the estimates of updates: cancellations and skipped calls.
func dropEstimates(tt *timetable.Timetable, updates timetable.TripUpdates) timetable.TripUpdates {
	remaining := timetable.TripUpdates{}
	for trip, update := range updates {
		expired := *update
		expired.Calls = listScheduledCalls(tt, trip.Trip)
		for callIndex, call := range update.Calls {
			expired.Calls[callIndex].IsSkipped = call.IsSkipped
		}
		if hasLiveData(&expired) {
			remaining[trip] = &expired
		}
	}
	return remaining
}
