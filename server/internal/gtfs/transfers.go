package gtfs

import (
	"cmp"
	"fmt"
	"slices"

	"mimosa/server/internal/timetable"
)

// Values of transfer_type.
const (
	transferTypeMinimumTime = 2
	transferTypeForbidden   = 3
	transferTypeInSeat      = 4
	transferTypeNotInSeat   = 5
)

type transferRow struct {
	from, to     transferEndpoint
	transferType int
	minSeconds   int32
}

// transferEndpoint is one side of a transferRow. A blank id does not restrict it.
type transferEndpoint struct {
	stopID, routeID, tripID string
}

func (p *parser) parseTransfer(t *table) error {
	fields := fieldParser{table: t}
	row := transferRow{
		from:         transferEndpoint{t.get("from_stop_id"), t.get("from_route_id"), t.get("from_trip_id")},
		to:           transferEndpoint{t.get("to_stop_id"), t.get("to_route_id"), t.get("to_trip_id")},
		transferType: fields.parseOptionalInteger("transfer_type", transferTypeNotInSeat),
	}
	if row.transferType == transferTypeMinimumTime {
		row.minSeconds = int32(fields.parseOptionalInteger("min_transfer_time", maxTimeSeconds))
	}
	if fields.err != nil {
		return skippedRowError{fields.err}
	}
	p.transfers = append(p.transfers, row)
	return nil
}

// transferTarget is one platform, line and trip that a transferEndpoint covers.
type transferTarget struct {
	stop timetable.StopIndex
	line timetable.LineIndex
	trip timetable.TripIndex
}

// addTransferRules expands the rows of types 0 to 3 to platforms. A row of type 0 or 1 becomes a rule
// without a minimum time, which overrides less specific rules.
func (b *builder) addTransferRules() error {
	platforms := b.mapStopsToPlatforms()
	// A row that names a platform takes precedence over one that names its station.
	rows := slices.SortedStableFunc(slices.Values(b.rows.transfers), func(x, y transferRow) int {
		return cmp.Compare(b.countStations(x), b.countStations(y))
	})
	isAdded := map[[2]transferTarget]bool{}
	pairCount := 0
	for _, row := range rows {
		if row.transferType >= transferTypeInSeat {
			continue
		}
		fromTargets, toTargets := b.expandEndpoint(row.from, platforms), b.expandEndpoint(row.to, platforms)
		if pairCount += len(fromTargets) * len(toTargets); pairCount > maxTransferRuleCount {
			return fmt.Errorf("transfers.txt expands past the limit of %d rules between platforms", maxTransferRuleCount)
		}
		for _, from := range fromTargets {
			for _, to := range toTargets {
				if key := [2]transferTarget{from, to}; !isAdded[key] {
					isAdded[key] = true
					b.schedule.TransferRules = append(b.schedule.TransferRules, timetable.TransferRule{
						FromStop: from.stop, FromLine: from.line, FromTrip: from.trip,
						ToStop: to.stop, ToLine: to.line, ToTrip: to.trip,
						MinSeconds: row.minSeconds, IsForbidden: row.transferType == transferTypeForbidden,
					})
				}
			}
		}
	}
	return nil
}

// mapStopsToPlatforms maps the ID of a parent stop to its platforms, and that of a platform to itself.
func (b *builder) mapStopsToPlatforms() map[string][]timetable.StopIndex {
	platforms := map[string][]timetable.StopIndex{}
	for index, stop := range b.schedule.Stops {
		if stop.Parent != timetable.NoIndex {
			for _, id := range []string{stop.ID, b.schedule.Stops[stop.Parent].ID} {
				platforms[id] = append(platforms[id], timetable.StopIndex(index))
			}
		}
	}
	return platforms
}

func (b *builder) countStations(row transferRow) int {
	stationCount := 0
	for _, id := range []string{row.from.stopID, row.to.stopID} {
		if stop := b.rows.stops[id]; stop != nil && stop.isStation {
			stationCount++
		}
	}
	return stationCount
}

// expandEndpoint returns no target when endpoint names a stop, route or trip that the schedule lacks.
func (b *builder) expandEndpoint(endpoint transferEndpoint, platforms map[string][]timetable.StopIndex) []transferTarget {
	line, isFound := b.lineIndexes[endpoint.routeID]
	if endpoint.routeID == "" {
		line = timetable.NoIndex
	} else if !isFound {
		return nil
	}
	trips := b.tripIndexes[endpoint.tripID]
	if endpoint.tripID == "" {
		trips = []timetable.TripIndex{timetable.NoIndex}
	}
	var targets []transferTarget
	for _, platform := range platforms[b.qualifyID(endpoint.stopID)] {
		for _, trip := range trips {
			targets = append(targets, transferTarget{platform, line, trip})
		}
	}
	return targets
}
