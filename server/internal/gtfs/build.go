package gtfs

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"mimosa/server/internal/timetable"
)

// builder converts feedRows to a schedule. It adds a stop, line or service when a trip first uses it.
type builder struct {
	rows     *feedRows
	options  Options
	schedule *timetable.Schedule
	report   *Report
	services timetable.ServiceSet

	// These maps are keyed by GTFS id.
	stopIndexes    map[string]timetable.StopIndex
	lineIndexes    map[string]timetable.LineIndex
	serviceIndexes map[string]timetable.ServiceIndex
	tripIndexes    map[string][]timetable.TripIndex
	blocks         map[string][]timetable.TripIndex

	// These maps are keyed by an encoding of the content.
	patternIndexes map[string]timetable.PatternIndex
	profileIndexes map[string]int32
	shapeFits      map[string]shapeFit
	keyBuffer      []byte

	parentlessPlatforms []timetable.StopIndex
	serviceDateCount    int
	commonBookingRule   timetable.BookingRule
}

func buildSchedule(ctx context.Context, rows *feedRows, options Options, feed *Feed) error {
	feed.Schedule.Networks = []timetable.Network{
		{ID: options.Network.ID, Name: options.Network.Name, ValidFrom: math.MaxInt32, ValidUntil: math.MinInt32},
	}
	b := &builder{
		rows:           rows,
		options:        options,
		schedule:       &feed.Schedule,
		report:         &feed.Report,
		stopIndexes:    map[string]timetable.StopIndex{},
		lineIndexes:    map[string]timetable.LineIndex{},
		serviceIndexes: map[string]timetable.ServiceIndex{},
		tripIndexes:    map[string][]timetable.TripIndex{},
		blocks:         map[string][]timetable.TripIndex{},
		patternIndexes: map[string]timetable.PatternIndex{},
		profileIndexes: map[string]int32{},
		shapeFits:      map[string]shapeFit{},

		commonBookingRule: findCommonRule(rows.bookingRules),
	}
	for _, id := range getSortedKeys(rows.trips) {
		if ctx.Err() != nil {
			return context.Cause(ctx)
		}
		if err := b.addTrip(rows.trips[id]); err != nil {
			return err
		}
	}
	if len(b.schedule.Trips) == 0 {
		return newNoUsableTripError(b.report)
	}
	feed.ParentAssignments = b.generateParents()
	b.deriveParentAccess()
	b.addContinuations()
	b.schedule.Services = b.services.Services
	return b.addTransferRules()
}

func newNoUsableTripError(report *Report) error {
	message := fmt.Sprintf("no usable trip: %d invalid, %d outside the bounding box, filtered out or without a date",
		report.InvalidTripCount, report.ExcludedTripCount)
	if len(report.Warnings) > 0 {
		message += "; first warning: " + report.Warnings[0]
	}
	return errors.New(message)
}

// selectTrip reports whether a trip is valid and included, and counts it in the report otherwise.
// It completes the calls of a selected trip.
func (b *builder) selectTrip(row *tripRow) bool {
	if row.err == nil {
		row.err = row.sortCalls()
	}
	if row.err == nil && !b.isIncluded(row) {
		b.report.ExcludedTripCount++
		return false
	}
	if row.err == nil {
		row.err = row.resolveTimes()
	}
	if row.err != nil {
		b.report.InvalidTripCount++
		b.report.addWarning("%v; trip %.200q dropped", row.err, row.id)
	}
	return row.err == nil
}

// addTrip returns an error only when the feed exceeds a limit.
func (b *builder) addTrip(row *tripRow) error {
	if !b.selectTrip(row) {
		return nil
	}
	service, err := b.addService(row.service)
	if err != nil {
		return err
	}
	if service == timetable.NoIndex {
		b.report.ExcludedTripCount++
		return nil
	}
	pattern := b.addPattern(row)
	return b.addRuns(row, timetable.Trip{
		ID:           b.qualifyID(row.id),
		Pattern:      pattern,
		Service:      service,
		ProfileIndex: b.addProfile(pattern, row.calls),
		StartTime:    row.calls[0].departure,
		Wheelchair:   row.wheelchair,
	})
}

// isIncluded reports whether a trip passes the network's filter and enters the region.
func (b *builder) isIncluded(row *tripRow) bool {
	prefixes := b.options.Network.TripStopIDPrefixes
	if len(prefixes) > 0 && !row.hasStopIDPrefix(prefixes) {
		return false
	}
	return slices.ContainsFunc(row.calls, func(call callRow) bool { return b.options.BoundingBox.Contains(call.stop.point) })
}

// hasStopIDPrefix reports whether the id of the trip's first stop has one of prefixes.
func (r *tripRow) hasStopIDPrefix(prefixes []string) bool {
	return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(r.calls[0].stop.id, prefix) })
}

func (b *builder) qualifyID(gtfsID string) string { return b.options.Network.ID + ":" + gtfsID }

func getSortedKeys[Value any](values map[string]Value) []string {
	return slices.Sorted(maps.Keys(values))
}
