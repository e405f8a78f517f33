package gtfs

import (
	"cmp"
	"fmt"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

// Values of location_type. Higher values are entrances, nodes and boarding areas.
const (
	locationTypePlatform = 0
	locationTypeStation  = 1
	maxLocationType      = 4
)

// maxStopIDBytes keeps a platform's id within the size of a PostgreSQL index entry.
const maxStopIDBytes = 500

type stopRow struct {
	id           string
	parentID     string
	name         string
	code         string
	platformCode string
	point        geo.Point
	wheelchair   timetable.Wheelchair
	isStation    bool
	// ordinal is unique in the feed.
	ordinal int
}

func (p *parser) parseStop(t *table) error {
	fields := fieldParser{table: t}
	locationType := fields.parseOptionalInteger("location_type", maxLocationType)
	if locationType != locationTypePlatform && locationType != locationTypeStation {
		return nil
	}
	stop := &stopRow{
		id:           t.get("stop_id"),
		parentID:     t.get("parent_station"),
		name:         formatName(t.get("stop_name")),
		code:         t.get("stop_code"),
		platformCode: t.get("platform_code"),
		point:        fields.parsePoint("stop_lat", "stop_lon"),
		wheelchair:   p.parseWheelchair(t, "wheelchair_boarding"),
		isStation:    locationType == locationTypeStation,
		ordinal:      len(p.stops),
	}
	if stop.id == "" || p.stops[stop.id] != nil {
		fields.setError("stop_id", "is blank or a duplicate")
	}
	if len(stop.id) > maxStopIDBytes {
		fields.setError("stop_id", fmt.Sprintf("is longer than %d bytes", maxStopIDBytes))
	}
	if fields.err != nil {
		return skippedRowError{fields.err}
	}
	p.stops[stop.id] = stop
	return nil
}

// addStop returns the index of a stop, which it adds, with its station, on first use.
func (b *builder) addStop(row *stopRow) timetable.StopIndex {
	if index, isAdded := b.stopIndexes[row.id]; isAdded {
		return index
	}
	stop := timetable.Stop{
		ID:           b.qualifyID(row.id),
		Parent:       timetable.NoIndex,
		Name:         row.name,
		Code:         row.code,
		PlatformCode: row.platformCode,
		Point:        row.point,
		Wheelchair:   row.wheelchair,
	}
	if station := b.rows.stops[row.parentID]; !row.isStation && station != nil && station.isStation {
		stop.Parent = b.addStop(station)
		stop.Name = cmp.Or(stop.Name, station.name)
		stop.Wheelchair = cmp.Or(stop.Wheelchair, station.wheelchair)
	}
	stop.Name = cmp.Or(stop.Name, row.code, row.id)
	index := timetable.StopIndex(len(b.schedule.Stops))
	b.schedule.Stops = append(b.schedule.Stops, stop)
	b.stopIndexes[row.id] = index
	if !row.isStation && stop.Parent == timetable.NoIndex {
		b.parentlessPlatforms = append(b.parentlessPlatforms, index)
	}
	return index
}

// deriveParentAccess gives a parent stop of unknown access the value on which all its platforms agree.
func (b *builder) deriveParentAccess() {
	stops := b.schedule.Stops
	commonAccess := map[timetable.StopIndex]timetable.Wheelchair{}
	for _, stop := range stops {
		if stop.Parent == timetable.NoIndex {
			continue
		}
		if access, isSet := commonAccess[stop.Parent]; !isSet {
			commonAccess[stop.Parent] = stop.Wheelchair
		} else if access != stop.Wheelchair {
			commonAccess[stop.Parent] = timetable.WheelchairUnknown
		}
	}
	for parent, access := range commonAccess {
		stops[parent].Wheelchair = cmp.Or(stops[parent].Wheelchair, access)
	}
}
