package gtfs

import (
	"context"
	"errors"
	"time"

	"mimosa/server/internal/timetable"
)

// feedRows holds the valid rows of a feed, by GTFS id.
type feedRows struct {
	agencies     map[string]agencyRow
	stops        map[string]*stopRow
	routes       map[string]*routeRow
	services     map[string]*serviceRow
	bookingRules map[string]timetable.BookingRule
	shapes       map[string][]shapePointRow
	trips        map[string]*tripRow
	transfers    []transferRow
}

// parser fills feedRows. An invalid row gets a warning, unless skipping it would change other rows' dates.
type parser struct {
	*feedRows
	options Options
	report  *Report
	// previousTrip is the trip of the previous row of stop_times.txt.
	previousTrip *tripRow
	callDetails  map[callDetails]*callDetails
}

func parseFeed(ctx context.Context, files archive, options Options, report *Report) (*feedRows, error) {
	p := &parser{options: options, report: report, callDetails: map[callDetails]*callDetails{}, feedRows: &feedRows{
		agencies:     map[string]agencyRow{},
		stops:        map[string]*stopRow{},
		routes:       map[string]*routeRow{},
		services:     map[string]*serviceRow{},
		bookingRules: map[string]timetable.BookingRule{},
		shapes:       map[string][]shapePointRow{},
		trips:        map[string]*tripRow{},
	}}
	// A file comes after the files to which it refers.
	for _, file := range []struct {
		name            string
		requiredColumns []string
		parseRow        func(*table) error
	}{
		{"agency.txt", []string{"agency_timezone"}, p.parseAgency},
		{"stops.txt", []string{"stop_id", "stop_name", "stop_lat", "stop_lon"}, p.parseStop},
		{"routes.txt", []string{"route_id", "route_type"}, p.parseRoute},
		{"calendar.txt", append([]string{"service_id", "start_date", "end_date"}, weekdayColumns[:]...), p.parseCalendar},
		{"calendar_dates.txt", []string{"service_id", "date", "exception_type"}, p.parseCalendarDate},
		{"booking_rules.txt", []string{"booking_rule_id"}, p.parseBookingRule},
		{"shapes.txt", []string{"shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"}, p.parseShapePoint},
		{"trips.txt", []string{"trip_id", "route_id", "service_id"}, p.parseTrip},
		{"frequencies.txt", []string{"trip_id", "start_time", "end_time", "headway_secs"}, p.parseFrequency},
		{"stop_times.txt", []string{"trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"}, p.parseStopTime},
		{"transfers.txt", []string{"transfer_type"}, p.parseTransfer},
	} {
		if err := readTable(ctx, files[file.name], file.requiredColumns, p.reportSkippedRows(file.parseRow)); err != nil {
			return nil, err
		}
	}
	return p.feedRows, nil
}

// skippedRowError invalidates one row. Any other error of a row invalidates the feed.
type skippedRowError struct {
	error
}

// reportSkippedRows returns parseRow with each skippedRowError turned into a warning.
func (p *parser) reportSkippedRows(parseRow func(*table) error) func(*table) error {
	return func(t *table) error {
		err := parseRow(t)
		if _, isSkipped := errors.AsType[skippedRowError](err); !isSkipped {
			return err
		}
		p.report.addWarning("%v; row skipped", err)
		return nil
	}
}

type agencyRow struct {
	phoneNumber string
	url         string
}

func (p *parser) parseAgency(t *table) error {
	p.agencies[t.get("agency_id")] = agencyRow{phoneNumber: t.get("agency_phone"), url: t.get("agency_url")}
	location, err := time.LoadLocation(t.get("agency_timezone"))
	if err != nil || !haveSameOffsets(location, p.options.Location) {
		p.report.addWarning("%v; times are read in the region's time zone",
			t.newError("agency_timezone", "differs from "+p.options.Location.String()))
	}
	return nil
}

// haveSameOffsets compares two time zones on one winter date and one summer date.
func haveSameOffsets(a, b *time.Location) bool {
	winterDate, summerDate := timetable.NewDate(2026, time.January, 15), timetable.NewDate(2026, time.July, 15)
	return winterDate.Start(a).Equal(winterDate.Start(b)) && summerDate.Start(a).Equal(summerDate.Start(b))
}

func (p *parser) parseWheelchair(t *table, column string) timetable.Wheelchair {
	fields := fieldParser{table: t}
	value := fields.parseOptionalInteger(column, int(timetable.WheelchairNo))
	if fields.err != nil {
		p.report.addWarning("%v; the access is unknown", fields.err)
	}
	return timetable.Wheelchair(value)
}
