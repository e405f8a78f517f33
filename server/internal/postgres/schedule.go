package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

// scheduleTable writes and reads one slice of a timetable.Schedule.
type scheduleTable interface {
	write(ctx context.Context, tx pgx.Tx, feedID int64) error
	read(ctx context.Context, tx pgx.Tx, feedID int64) error
}

// tableMapping maps the elements of a slice to the rows of a table.
type tableMapping[Row any] struct {
	name    string
	columns string
	rows    *[]Row
	// getFields returns a pointer to the field of each column.
	getFields func(*Row) []any
}

func (m tableMapping[Row]) write(ctx context.Context, tx pgx.Tx, feedID int64) error {
	columns := append([]string{"feed_id", "row_index"}, strings.Fields(m.columns)...)
	_, err := tx.CopyFrom(ctx, pgx.Identifier{m.name}, columns, pgx.CopyFromSlice(len(*m.rows), func(index int) ([]any, error) {
		return append([]any{feedID, index}, m.getFields(&(*m.rows)[index])...), nil
	}))
	return wrapError("write "+m.name, err)
}

func (m tableMapping[Row]) read(ctx context.Context, tx pgx.Tx, feedID int64) error {
	columns := strings.Join(strings.Fields(m.columns), ", ")
	result, _ := tx.Query(ctx, fmt.Sprintf("SELECT %s FROM %s WHERE feed_id = $1 ORDER BY row_index", columns, m.name), feedID)
	var err error
	*m.rows, err = pgx.AppendRows(*m.rows, result, func(source pgx.CollectableRow) (Row, error) {
		var row Row
		err := source.Scan(m.getFields(&row)...)
		return row, err
	})
	return wrapError("read "+m.name, err)
}

// storedSchedule is a schedule whose patterns and shapes are converted to parallel arrays.
type storedSchedule struct {
	timetable.Schedule
	patternRows []patternRow
	shapeRows   []shapeRow
}

func writeSchedule(ctx context.Context, tx pgx.Tx, feedID int64, schedule timetable.Schedule) error {
	stored := storedSchedule{Schedule: schedule}
	for _, pattern := range schedule.Patterns {
		stored.patternRows = append(stored.patternRows, toPatternRow(pattern))
	}
	for _, shape := range schedule.Shapes {
		stored.shapeRows = append(stored.shapeRows, toShapeRow(shape))
	}
	for _, table := range stored.listTables() {
		if err := table.write(ctx, tx, feedID); err != nil {
			return err
		}
	}
	return nil
}

// readSchedule returns a schedule without its network.
func readSchedule(ctx context.Context, tx pgx.Tx, feedID int64) (timetable.Schedule, error) {
	var stored storedSchedule
	for _, table := range stored.listTables() {
		if err := table.read(ctx, tx, feedID); err != nil {
			return timetable.Schedule{}, err
		}
	}
	for _, row := range stored.patternRows {
		stored.Patterns = append(stored.Patterns, row.toPattern())
	}
	for _, row := range stored.shapeRows {
		stored.Shapes = append(stored.Shapes, row.toShape())
	}
	return stored.Schedule, nil
}

// listTables converts each enumeration to *uint8, since pgx would otherwise use its String method.
func (s *storedSchedule) listTables() []scheduleTable {
	return []scheduleTable{
		tableMapping[timetable.Stop]{
			"stops", "id parent_index name code platform_code lat lon wheelchair", &s.Stops,
			func(r *timetable.Stop) []any {
				return []any{&r.ID, &r.Parent, &r.Name, &r.Code, &r.PlatformCode, &r.Point.Lat, &r.Point.Lon, (*uint8)(&r.Wheelchair)}
			},
		},
		tableMapping[timetable.Line]{
			"lines", "id short_name long_name mode colour text_colour", &s.Lines,
			func(r *timetable.Line) []any {
				return []any{&r.ID, &r.ShortName, &r.LongName, (*uint8)(&r.Mode), &r.Colour, &r.TextColour}
			},
		},
		tableMapping[patternRow]{
			"patterns", `id line_index mode direction headsign shape_index
				stop_indexes stop_sequences can_board can_alight boarding_rule_indexes alighting_rule_indexes
				shape_point_indexes call_headsigns arrival_offsets departure_offsets`, &s.patternRows,
			func(r *patternRow) []any {
				return []any{
					&r.ID, &r.Line, (*uint8)(&r.Mode), &r.Direction, &r.Headsign, &r.Shape,
					&r.stops, &r.sequences, &r.canBoard, &r.canAlight, &r.boardingRules, &r.alightingRules,
					&r.shapePointIndexes, &r.headsigns, &r.arrivals, &r.departures,
				}
			},
		},
		tableMapping[timetable.Trip]{
			"trips", "id pattern_index service_index profile_index start_time wheelchair", &s.Trips,
			func(r *timetable.Trip) []any {
				return []any{&r.ID, &r.Pattern, &r.Service, &r.ProfileIndex, &r.StartTime, (*uint8)(&r.Wheelchair)}
			},
		},
		tableMapping[timetable.Service]{
			"services", "dates", &s.Services,
			func(r *timetable.Service) []any { return []any{r} },
		},
		tableMapping[shapeRow]{
			"shapes", "lats lons", &s.shapeRows,
			func(r *shapeRow) []any { return []any{&r.lats, &r.lons} },
		},
		tableMapping[timetable.BookingRule]{
			"booking_rules", "message phone_number url min_notice has_last_day last_day last_time", &s.BookingRules,
			func(r *timetable.BookingRule) []any {
				return []any{&r.Message, &r.PhoneNumber, &r.URL, &r.MinNotice, &r.HasLastDay, &r.LastDay, &r.LastTime}
			},
		},
		tableMapping[timetable.TransferRule]{
			"transfer_rules", `from_stop_index to_stop_index from_line_index to_line_index
				from_trip_index to_trip_index min_seconds is_forbidden`, &s.TransferRules,
			func(r *timetable.TransferRule) []any {
				return []any{&r.FromStop, &r.ToStop, &r.FromLine, &r.ToLine, &r.FromTrip, &r.ToTrip, &r.MinSeconds, &r.IsForbidden}
			},
		},
		tableMapping[timetable.Continuation]{
			"continuations", "from_trip_index to_trip_index service_index", &s.Continuations,
			func(r *timetable.Continuation) []any { return []any{&r.From, &r.To, &r.Service} },
		},
	}
}

// patternRow is a pattern whose Calls and Profiles are replaced by parallel arrays.
type patternRow struct {
	timetable.Pattern
	stops                         []timetable.StopIndex
	sequences                     []uint32
	canBoard, canAlight           []bool
	boardingRules, alightingRules []timetable.BookingRuleIndex
	shapePointIndexes             []int32
	headsigns                     []string
	arrivals, departures          []int32
}

func toPatternRow(pattern timetable.Pattern) patternRow {
	row := patternRow{Pattern: pattern}
	for _, call := range pattern.Calls {
		row.stops = append(row.stops, call.Stop)
		row.sequences = append(row.sequences, call.Sequence)
		row.canBoard = append(row.canBoard, call.CanBoard)
		row.canAlight = append(row.canAlight, call.CanAlight)
		row.boardingRules = append(row.boardingRules, call.BoardingRule)
		row.alightingRules = append(row.alightingRules, call.AlightingRule)
		row.shapePointIndexes = append(row.shapePointIndexes, call.ShapePointIndex)
		row.headsigns = append(row.headsigns, call.Headsign)
	}
	for _, profile := range pattern.Profiles {
		row.arrivals = append(row.arrivals, profile.Arrivals...)
		row.departures = append(row.departures, profile.Departures...)
	}
	return row
}

func (r patternRow) toPattern() timetable.Pattern {
	pattern := r.Pattern
	for index, stop := range r.stops {
		pattern.Calls = append(pattern.Calls, timetable.Call{
			Stop:            stop,
			Sequence:        r.sequences[index],
			CanBoard:        r.canBoard[index],
			CanAlight:       r.canAlight[index],
			BoardingRule:    r.boardingRules[index],
			AlightingRule:   r.alightingRules[index],
			ShapePointIndex: r.shapePointIndexes[index],
			Headsign:        r.headsigns[index],
		})
	}
	for start := 0; start < len(r.arrivals); start += len(r.stops) {
		end := start + len(r.stops)
		profile := timetable.TimeProfile{Arrivals: r.arrivals[start:end:end], Departures: r.departures[start:end:end]}
		pattern.Profiles = append(pattern.Profiles, profile)
	}
	return pattern
}

type shapeRow struct {
	lats, lons []float64
}

func toShapeRow(shape []geo.Point) shapeRow {
	var row shapeRow
	for _, point := range shape {
		row.lats, row.lons = append(row.lats, point.Lat), append(row.lons, point.Lon)
	}
	return row
}

func (r shapeRow) toShape() []geo.Point {
	shape := make([]geo.Point, len(r.lats))
	for index := range shape {
		shape[index] = geo.Point{Lat: r.lats[index], Lon: r.lons[index]}
	}
	return shape
}
