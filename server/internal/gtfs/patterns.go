package gtfs

import (
	"cmp"
	"encoding/binary"
	"fmt"
	"strings"

	"mimosa/server/internal/timetable"
)

// addPattern returns the index of a trip's pattern, which it adds on first use.
func (b *builder) addPattern(row *tripRow) timetable.PatternIndex {
	b.keyBuffer = appendPatternKey(b.keyBuffer[:0], row)
	if index, isAdded := b.patternIndexes[string(b.keyBuffer)]; isAdded {
		return index
	}
	index := timetable.PatternIndex(len(b.schedule.Patterns))
	b.patternIndexes[string(b.keyBuffer)] = index
	b.schedule.Patterns = append(b.schedule.Patterns, b.buildPattern(row, index))
	return index
}

func appendPatternKey(key []byte, row *tripRow) []byte {
	key = append(appendStrings(key, row.route.id, row.shapeID, filterHeadsign(row.headsign)), row.direction)
	for _, call := range row.calls {
		key = binary.AppendUvarint(key, uint64(call.stop.ordinal))
		key = binary.AppendUvarint(key, uint64(call.sequence))
		key = append(key, call.details.pickupType, call.details.dropOffType)
		key = appendStrings(key, filterHeadsign(call.details.headsign), call.details.pickupRuleID, call.details.dropOffRuleID)
	}
	return key
}

func appendStrings(key []byte, values ...string) []byte {
	for _, value := range values {
		key = append(binary.AppendUvarint(key, uint64(len(value))), value...)
	}
	return key
}

// filterHeadsign returns "" for a headsign that is only a number, such as a train number.
func filterHeadsign(headsign string) string {
	if strings.TrimLeft(headsign, "0123456789") == "" {
		return ""
	}
	return headsign
}

func (b *builder) buildPattern(row *tripRow, index timetable.PatternIndex) timetable.Pattern {
	fit := b.addShape(row)
	pattern := timetable.Pattern{
		ID:        b.qualifyID(fmt.Sprintf("%s:%d", row.route.id, index)),
		Line:      b.addLine(row.route),
		Mode:      row.route.line.Mode,
		Direction: row.direction,
		Shape:     fit.shape,
		Calls:     make([]timetable.Call, len(row.calls)),
	}
	if row.hasStopIDPrefix(b.options.Network.BusStopIDPrefixes) {
		pattern.Mode = timetable.ModeBus
	}
	lastIndex := len(row.calls) - 1
	lastStop := b.addStop(row.calls[lastIndex].stop)
	pattern.Headsign = cmp.Or(formatName(filterHeadsign(row.headsign)), b.schedule.Stops[lastStop].Name)
	for callIndex, source := range row.calls {
		call := timetable.Call{
			Stop:            b.addStop(source.stop),
			Sequence:        source.sequence,
			CanBoard:        callIndex < lastIndex && source.details.pickupType != serviceTypeNone,
			CanAlight:       callIndex > 0 && source.details.dropOffType != serviceTypeNone,
			BoardingRule:    b.addBookingRule(row.route, source.details.pickupType, source.details.pickupRuleID),
			AlightingRule:   b.addBookingRule(row.route, source.details.dropOffType, source.details.dropOffRuleID),
			ShapePointIndex: fit.pointIndexes[callIndex],
		}
		if headsign := formatName(filterHeadsign(source.details.headsign)); headsign != pattern.Headsign {
			call.Headsign = headsign
		}
		pattern.Calls[callIndex] = call
	}
	return pattern
}

// addProfile returns the index of the calls' time profile in pattern, which it adds on first use.
// A dwell time at the first or last call is dropped.
func (b *builder) addProfile(pattern timetable.PatternIndex, calls []callRow) int32 {
	startTime, lastIndex := calls[0].departure, len(calls)-1
	calls[0].arrival, calls[lastIndex].departure = startTime, calls[lastIndex].arrival
	b.keyBuffer = binary.AppendUvarint(b.keyBuffer[:0], uint64(pattern))
	for _, call := range calls {
		b.keyBuffer = binary.AppendUvarint(b.keyBuffer, uint64(call.arrival-startTime))
		b.keyBuffer = binary.AppendUvarint(b.keyBuffer, uint64(call.departure-startTime))
	}
	if index, isAdded := b.profileIndexes[string(b.keyBuffer)]; isAdded {
		return index
	}
	profile := timetable.TimeProfile{Arrivals: make([]int32, len(calls)), Departures: make([]int32, len(calls))}
	for callIndex, call := range calls {
		profile.Arrivals[callIndex], profile.Departures[callIndex] = call.arrival-startTime, call.departure-startTime
	}
	profiles := &b.schedule.Patterns[pattern].Profiles
	index := int32(len(*profiles))
	*profiles = append(*profiles, profile)
	b.profileIndexes[string(b.keyBuffer)] = index
	return index
}
