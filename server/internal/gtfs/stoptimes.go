package gtfs

import (
	"cmp"
	"math"
	"slices"
	"strconv"

	"mimosa/server/internal/geo"
)

// Values of pickup_type and drop_off_type.
const (
	serviceTypeNone        = 1
	serviceTypeReservation = 2
	maxServiceType         = 3
)

const maxPreallocatedCallCount = 64

// callRow is one row of stop_times.txt. It is small because a feed has up to 10 million.
type callRow struct {
	stop               *stopRow
	details            *callDetails
	rowNumber          int32
	sequence           uint32
	arrival, departure int32
	// shapeDistance is NaN without shape_dist_traveled.
	shapeDistance float32
}

// callDetails holds the values that many rows share. Equal values have the same address.
type callDetails struct {
	headsign      string
	pickupRuleID  string
	dropOffRuleID string
	pickupType    uint8
	dropOffType   uint8
}

func (p *parser) parseStopTime(t *table) error {
	trip := p.findStopTimeTrip(t.get("trip_id"))
	if trip == nil {
		return skippedRowError{t.newError("trip_id", "is not in trips.txt")}
	}
	fields := fieldParser{table: t}
	call := callRow{
		stop:          p.stops[t.get("stop_id")],
		rowNumber:     int32(t.rowNumber),
		sequence:      uint32(fields.parseInteger("stop_sequence", math.MaxInt32)),
		arrival:       fields.parseOptionalTime("arrival_time"),
		departure:     fields.parseOptionalTime("departure_time"),
		shapeDistance: p.parseShapeDistance(t),
		details: p.internCallDetails(t, trip, callDetails{
			headsign:      t.get("stop_headsign"),
			pickupRuleID:  t.get("pickup_booking_rule_id"),
			dropOffRuleID: t.get("drop_off_booking_rule_id"),
			pickupType:    uint8(fields.parseOptionalInteger("pickup_type", maxServiceType)),
			dropOffType:   uint8(fields.parseOptionalInteger("drop_off_type", maxServiceType)),
		}),
	}
	if call.stop == nil {
		fields.setError("stop_id", "is not a valid stop of stops.txt")
	} else if call.stop.isStation {
		fields.setError("stop_id", "is a station, not a platform")
	}
	trip.setError(fields.err)
	trip.calls = append(trip.calls, call)
	return nil
}

// findStopTimeTrip avoids a map lookup for consecutive rows of one trip.
func (p *parser) findStopTimeTrip(id string) *tripRow {
	if p.previousTrip == nil || p.previousTrip.id != id {
		trip := p.trips[id]
		if trip != nil && trip.calls == nil && p.previousTrip != nil {
			// Consecutive trips tend to have as many calls, which saves regrowing the slice.
			trip.calls = make([]callRow, 0, min(len(p.previousTrip.calls), maxPreallocatedCallCount))
		}
		p.previousTrip = trip
	}
	return p.previousTrip
}

func (p *parser) internCallDetails(t *table, trip *tripRow, details callDetails) *callDetails {
	if callCount := len(trip.calls); callCount > 0 && *trip.calls[callCount-1].details == details {
		return trip.calls[callCount-1].details
	}
	interned := p.callDetails[details]
	if interned == nil {
		interned = new(details)
		p.callDetails[details] = interned
		p.checkBookingRuleIDs(t)
	}
	return interned
}

// parseShapeDistance returns NaN for a blank or invalid value.
func (p *parser) parseShapeDistance(t *table) float32 {
	const column = "shape_dist_traveled"
	if text := t.get(column); text != "" {
		if distance, err := strconv.ParseFloat(text, 32); err == nil && !math.IsInf(distance, 0) {
			return float32(distance)
		}
		p.report.addWarning("%v; the value is ignored", t.newError(column, "is not a decimal number"))
	}
	return float32(math.NaN())
}

func (c *callRow) newError(column, value, reason string) error {
	return newFieldError("stop_times.txt", int(c.rowNumber), column, value, reason)
}

// sortCalls orders the trip's calls by stop_sequence.
func (r *tripRow) sortCalls() error {
	if len(r.calls) < 2 {
		return newFieldError("trips.txt", r.rowNumber, "trip_id", r.id, "has fewer than 2 rows in stop_times.txt")
	}
	slices.SortStableFunc(r.calls, func(a, b callRow) int { return cmp.Compare(a.sequence, b.sequence) })
	for index := 1; index < len(r.calls); index++ {
		if call := &r.calls[index]; call.sequence == r.calls[index-1].sequence {
			return call.newError("stop_sequence", strconv.Itoa(int(call.sequence)), "is a duplicate")
		}
	}
	return nil
}

// resolveTimes checks that the times of the sorted calls never decrease, and fills the blank ones.
func (r *tripRow) resolveTimes() error {
	previousTimedIndex := 0
	for index := range r.calls {
		call := &r.calls[index]
		if call.arrival == noTime {
			call.arrival = call.departure
		} else if call.departure == noTime {
			call.departure = call.arrival
		}
		switch {
		case call.arrival == noTime && (index == 0 || index == len(r.calls)-1):
			return call.newError("arrival_time", "", "is blank on the first or last call")
		case call.arrival == noTime:
			continue
		case call.departure < call.arrival:
			return call.newError("departure_time", formatTime(call.departure), "is before arrival_time")
		case index > 0 && call.arrival < r.calls[previousTimedIndex].departure:
			return call.newError("arrival_time", formatTime(call.arrival), "is before the previous departure_time")
		}
		if index > previousTimedIndex+1 {
			interpolateTimes(r.calls[previousTimedIndex : index+1])
		}
		previousTimedIndex = index
	}
	return nil
}

// interpolateTimes sets the times between the first and the last of calls in proportion to distance.
func interpolateTimes(calls []callRow) {
	distances := measureCumulativeDistances(calls)
	lastIndex := len(calls) - 1
	startTime, duration := calls[0].departure, float64(calls[lastIndex].arrival-calls[0].departure)
	for index := 1; index < lastIndex; index++ {
		fraction := float64(index) / float64(lastIndex)
		if distances[lastIndex] > 0 {
			fraction = distances[index] / distances[lastIndex]
		}
		calls[index].arrival = startTime + int32(math.Round(fraction*duration))
		calls[index].departure = calls[index].arrival
	}
}

// measureCumulativeDistances uses shape_dist_traveled when it increases along calls, and otherwise
// the great-circle distances between their stops.
func measureCumulativeDistances(calls []callRow) []float64 {
	shapeDistances, directDistances := make([]float64, len(calls)), make([]float64, len(calls))
	isIncreasing := true
	for index := 1; index < len(calls); index++ {
		shapeDistances[index] = float64(calls[index].shapeDistance) - float64(calls[0].shapeDistance)
		directDistances[index] = directDistances[index-1] + geo.DistanceM(calls[index-1].stop.point, calls[index].stop.point)
		isIncreasing = isIncreasing && shapeDistances[index] > shapeDistances[index-1]
	}
	if isIncreasing {
		return shapeDistances
	}
	return directDistances
}
