package realtime

import (
	"cmp"
	"fmt"
	"hash/fnv"
	"slices"
	"strings"
	"time"
	"unicode"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"mimosa/server/internal/timetable"
	"mimosa/server/internal/weburl"
)

// alertMatcher is a matcher with what only alerts need.
type alertMatcher struct {
	*matcher
	sortedTripIDs []string
	// firstSeenTimes gives, by entity id, the start of a period that has none.
	firstSeenTimes map[string]time.Time
}

func (m *alertMatcher) matchAlerts(message *gtfsrt.FeedMessage) ([]*Alert, Report) {
	var alerts []*Alert
	report, isListed := Report{}, map[string]bool{}
	for _, entity := range message.GetEntity() {
		if entity.GetAlert() == nil || entity.GetIsDeleted() {
			continue
		}
		alert, outcome := m.matchAlert(entity)
		if outcome == Matched && !isListed[alert.ID] {
			alerts, isListed[alert.ID] = append(alerts, alert), true
		}
		report[outcome]++
	}
	return alerts, report
}

func (m *alertMatcher) matchAlert(entity *gtfsrt.FeedEntity) (*Alert, Outcome) {
	source := entity.GetAlert()
	alert := &Alert{ID: m.qualifyID(entity.GetId()), NetworkID: m.networkID, Severity: getSeverity(source)}
	isInRegion := false
	for _, selector := range source.GetInformedEntity() {
		isInRegion = m.addSelector(alert, selector) || isInRegion
	}
	if !isInRegion {
		return nil, OutsideRegion
	}
	alert.Lines, alert.Trips = sortDistinct(alert.Lines), sortDistinct(alert.Trips)
	alert.Stops, alert.AffectedStops = sortDistinct(alert.Stops), sortDistinct(alert.AffectedStops)

	alert.Header = readTranslations(source.GetHeaderText(), convertHTMLToLine)
	alert.Description = readTranslations(source.GetDescriptionText(), convertHTMLToText)
	alert.URL = readTranslations(source.GetUrl(), weburl.Filter)
	if len(alert.Header) == 0 {
		alert.Header = readTranslations(source.GetDescriptionText(), extractFirstLine)
	}
	if len(alert.Header) == 0 {
		return nil, NoUsableData
	}
	alert.Periods = readPeriods(source.GetActivePeriod(), m.firstSeenTimes[entity.GetId()])
	alert.Fingerprint = hashAlert(alert)
	return alert, Matched
}

func hashAlert(alert *Alert) uint64 {
	hash := fnv.New64a()
	fmt.Fprint(hash, *alert)
	return hash.Sum64()
}

// addSelector adds what selector names to alert, and reports whether any of it is in the region.
// A selector's fields narrow one another, so the narrowest decides where it goes.
func (m *alertMatcher) addSelector(alert *Alert, selector *gtfsrt.EntitySelector) bool {
	stop, isStopKnown := m.timetable.FindStop(m.qualifyID(selector.GetStopId()))
	routeID := cmp.Or(selector.GetRouteId(), selector.GetTrip().GetRouteId())
	switch {
	case selector.GetTrip().GetTripId() != "":
		trips := m.findTripsByPrefix(m.qualifyID(selector.GetTrip().GetTripId()))
		if len(trips) == 0 {
			return false
		}
		alert.Trips = append(alert.Trips, trips...)
		date := parseStartDate(selector.GetTrip())
		for _, trip := range trips {
			alert.datedTrips = append(alert.datedTrips, timetable.DatedTrip{Trip: trip, Date: date})
		}
	case routeID != "":
		line, isKnown := m.timetable.FindLine(m.qualifyID(routeID))
		if !isKnown {
			return false
		}
		alert.Lines = append(alert.Lines, line)
	case selector.GetStopId() != "":
		if isStopKnown {
			alert.Stops = append(alert.Stops, stop)
		}
		return isStopKnown
	default:
		return selector.AgencyId != nil || selector.RouteType != nil
	}
	if isStopKnown {
		alert.AffectedStops = append(alert.AffectedStops, stop)
	}
	return true
}

// findTripsByPrefix returns the trips with this id or, when there is none, those whose id starts
// with it. A prefix must not end inside a number or a word: "101" does not name trip "1013".
func (m *alertMatcher) findTripsByPrefix(prefix string) []timetable.TripIndex {
	firstIndex, isExact := slices.BinarySearch(m.sortedTripIDs, prefix)
	if isExact {
		return m.timetable.FindTrips(prefix)
	}
	var trips []timetable.TripIndex
	for _, tripID := range m.sortedTripIDs[firstIndex:] {
		if !strings.HasPrefix(tripID, prefix) {
			break
		}
		last, next := rune(tripID[len(prefix)-1]), rune(tripID[len(prefix)])
		isInsideToken := unicode.IsDigit(last) && unicode.IsDigit(next) || unicode.IsLetter(last) && unicode.IsLetter(next)
		if !isInsideToken {
			trips = append(trips, m.timetable.FindTrips(tripID)...)
		}
	}
	return trips
}

func getSeverity(source *gtfsrt.Alert) Severity {
	switch source.GetSeverityLevel() {
	case gtfsrt.Alert_INFO:
		return SeverityInfo
	case gtfsrt.Alert_WARNING:
		return SeverityWarning
	case gtfsrt.Alert_SEVERE:
		return SeveritySevere
	}
	switch source.GetEffect() {
	case gtfsrt.Alert_NO_SERVICE:
		return SeveritySevere
	case gtfsrt.Alert_REDUCED_SERVICE, gtfsrt.Alert_SIGNIFICANT_DELAYS, gtfsrt.Alert_DETOUR,
		gtfsrt.Alert_MODIFIED_SERVICE, gtfsrt.Alert_STOP_MOVED, gtfsrt.Alert_ACCESSIBILITY_ISSUE:
		return SeverityWarning
	default:
		return SeverityInfo
	}
}

func readPeriods(sources []*gtfsrt.TimeRange, firstSeenAt time.Time) []Period {
	if len(sources) == 0 {
		return []Period{{Start: firstSeenAt}}
	}
	periods := make([]Period, len(sources))
	for index, source := range sources {
		periods[index] = Period{Start: cmp.Or(toTime(source.GetStart()), firstSeenAt), End: toTime(source.GetEnd())}
	}
	slices.SortFunc(periods, func(a, b Period) int { return a.Start.Compare(b.Start) })
	return periods
}

func sortDistinct[Value cmp.Ordered](values []Value) []Value {
	slices.Sort(values)
	return slices.Compact(values)
}
