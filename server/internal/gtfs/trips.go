package gtfs

import (
	"fmt"
	"slices"

	"mimosa/server/internal/timetable"
)

type tripRow struct {
	id          string
	rowNumber   int
	route       *routeRow
	service     *serviceRow
	headsign    string
	blockID     string
	shapeID     string
	direction   uint8
	wheelchair  timetable.Wheelchair
	frequencies []frequencyRow
	calls       []callRow
	// err is the first fault of the trip's rows. A trip with a fault is dropped.
	err error
}

// frequencyRow starts a trip every headway seconds from startTime to endTime, exclusive.
type frequencyRow struct {
	startTime, endTime, headway int32
}

func (r *tripRow) setError(err error) {
	if r.err == nil {
		r.err = err
	}
}

func (p *parser) parseTrip(t *table) error {
	id := t.get("trip_id")
	if id == "" || p.trips[id] != nil {
		return skippedRowError{t.newError("trip_id", "is blank or a duplicate")}
	}
	if len(p.trips) >= maxTripCount {
		return fmt.Errorf("trips.txt exceeds the limit of %d trips", maxTripCount)
	}
	fields := fieldParser{table: t}
	trip := &tripRow{
		id:         id,
		rowNumber:  t.rowNumber,
		route:      p.routes[t.get("route_id")],
		service:    p.services[t.get("service_id")],
		headsign:   t.get("trip_headsign"),
		blockID:    t.get("block_id"),
		shapeID:    t.get("shape_id"),
		direction:  uint8(fields.parseOptionalInteger("direction_id", 1)),
		wheelchair: p.parseWheelchair(t, "wheelchair_accessible"),
	}
	if trip.route == nil {
		fields.setError("route_id", "is not in routes.txt")
	}
	if trip.service == nil {
		fields.setError("service_id", "is not in calendar.txt or calendar_dates.txt")
	}
	trip.err = fields.err
	p.trips[id] = trip
	return nil
}

func (p *parser) parseFrequency(t *table) error {
	trip := p.trips[t.get("trip_id")]
	if trip == nil {
		return skippedRowError{t.newError("trip_id", "is not in trips.txt")}
	}
	fields := fieldParser{table: t}
	frequency := frequencyRow{
		startTime: fields.parseTime("start_time"),
		endTime:   fields.parseTime("end_time"),
		headway:   int32(fields.parseInteger("headway_secs", maxTimeSeconds)),
	}
	if frequency.headway == 0 {
		fields.setError("headway_secs", "is not positive")
	}
	if frequency.endTime < frequency.startTime {
		fields.setError("end_time", "is before start_time")
	}
	trip.setError(fields.err)
	trip.frequencies = append(trip.frequencies, frequency)
	return nil
}

// addRuns adds trip once, or once for each start time that row has in frequencies.txt.
func (b *builder) addRuns(row *tripRow, trip timetable.Trip) error {
	if len(row.frequencies) == 0 {
		b.appendTrip(row, trip)
		return nil
	}
	var startTimes []int32
	for _, frequency := range row.frequencies {
		for startTime := frequency.startTime; startTime < frequency.endTime; startTime += frequency.headway {
			startTimes = append(startTimes, startTime)
		}
		if len(b.schedule.Trips)+len(startTimes) > maxTripCount {
			return fmt.Errorf("frequencies.txt: trip_id %q expands the feed past the limit of %d trips", row.id, maxTripCount)
		}
	}
	slices.Sort(startTimes)
	for _, startTime := range slices.Compact(startTimes) {
		run := trip
		run.ID += "@" + formatTime(startTime)
		run.StartTime = startTime
		b.appendTrip(row, run)
	}
	return nil
}

func (b *builder) appendTrip(row *tripRow, trip timetable.Trip) {
	index := timetable.TripIndex(len(b.schedule.Trips))
	b.schedule.Trips = append(b.schedule.Trips, trip)
	b.tripIndexes[row.id] = append(b.tripIndexes[row.id], index)
	if row.blockID != "" && len(row.frequencies) == 0 {
		b.blocks[row.blockID] = append(b.blocks[row.blockID], index)
	}
}
