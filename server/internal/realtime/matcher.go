package realtime

import (
	"math"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"mimosa/server/internal/timetable"
)

// TripDescriptor.schedule_relationship values that are newer than the bindings.
const (
	tripRelationshipDeleted gtfsrt.TripDescriptor_ScheduleRelationship = 7
	tripRelationshipNew     gtfsrt.TripDescriptor_ScheduleRelationship = 8
)

// matcher resolves the ids of one network's message, received at receivedAt, in a timetable.
type matcher struct {
	timetable  *timetable.Timetable
	networkID  string
	receivedAt time.Time
}

func (m *matcher) qualifyID(gtfsID string) string { return m.networkID + ":" + gtfsID }

// matchTrip returns the dated trip of descriptor when the outcome is Matched.
func (m *matcher) matchTrip(descriptor *gtfsrt.TripDescriptor) (timetable.DatedTrip, Outcome) {
	switch descriptor.GetScheduleRelationship() {
	case gtfsrt.TripDescriptor_ADDED, gtfsrt.TripDescriptor_DUPLICATED, tripRelationshipNew:
		return timetable.DatedTrip{}, AddedTrip
	}
	tripID := m.qualifyID(descriptor.GetTripId())
	if len(m.timetable.FindTrips(tripID)) == 0 {
		tripID += getFrequencySuffix(descriptor.GetStartTime())
	}
	if len(m.timetable.FindTrips(tripID)) == 0 {
		return timetable.DatedTrip{}, UnknownTrip
	}

	trip, isRunning := m.findNearestRun(tripID)
	if date := parseStartDate(descriptor); date != anyDate {
		trip, isRunning = m.timetable.FindDatedTrip(tripID, date)
	}
	if !isRunning {
		return timetable.DatedTrip{}, NotRunning
	}
	return trip, Matched
}

// parseStartDate returns anyDate when descriptor has no valid start_date.
func parseStartDate(descriptor *gtfsrt.TripDescriptor) timetable.Date {
	startDate, err := time.Parse("20060102", descriptor.GetStartDate())
	if err != nil {
		return anyDate
	}
	return timetable.NewDate(startDate.Date())
}

// getFrequencySuffix returns the id suffix of the frequency-based trip that starts at startTime.
func getFrequencySuffix(startTime string) string {
	if len(startTime) == len("8:05:00") {
		return "@0" + startTime
	}
	return "@" + startTime
}

// findNearestRun returns the run of tripID, from yesterday to tomorrow, that is nearest to receivedAt.
func (m *matcher) findNearestRun(tripID string) (nearest timetable.DatedTrip, isFound bool) {
	today := timetable.DateAt(m.receivedAt, m.timetable.Location)
	smallestGap := time.Duration(math.MaxInt64)
	for date := today - 1; date <= today+1; date++ {
		trip, isRunning := m.timetable.FindDatedTrip(tripID, date)
		if !isRunning {
			continue
		}
		_, departure := m.timetable.GetScheduledTimes(trip.Trip, 0)
		arrival, _ := m.timetable.GetScheduledTimes(trip.Trip, len(m.timetable.GetPattern(trip.Trip).Calls)-1)
		gap := max(m.timetable.ToInstant(date, departure).Sub(m.receivedAt), m.receivedAt.Sub(m.timetable.ToInstant(date, arrival)))
		if gap < smallestGap {
			nearest, smallestGap, isFound = trip, gap, true
		}
	}
	return nearest, isFound
}
