package realtime_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

const (
	alertsTimetable = `
		trip L id=OCESN6175F1187: A 08:00, B 08:10, C 08:20
		trip M id=1013: A 08:00, B 08:10, D 08:20
		trip L id=late: C 08:00, B 08:10, E 08:20`
	alertHeader  = ` header_text {translation {text: "Travaux"}}`
	lineSelector = ` informed_entity {route_id: "L"}`
)

func publishAlert(t *testing.T, fields string) *realtime.Snapshot {
	feeds := newFeeds(t, alertsTimetable)
	feeds.Publish(realtime.AlertsFeed, pollTime, "alert {"+fields+"}")
	return feeds.GetSnapshot(pollTime)
}

func getOnlyAlert(t *testing.T, snapshot *realtime.Snapshot, now time.Time) realtime.CurrentAlert {
	t.Helper()
	alerts := snapshot.ListCurrentAlerts(now)
	if len(alerts) != 1 {
		t.Fatalf("alert count = %d, expected 1", len(alerts))
	}
	return alerts[0]
}

func formatPeriod(start, end string) string {
	return fmt.Sprintf(` active_period {start: %d end: %d}`, toUnix(start), toUnix(end))
}

// listAffectedTrips returns the trips whose whole run carries an alert.
func listAffectedTrips(snapshot *realtime.Snapshot) []string {
	var tripIDs []string
	for index, trip := range snapshot.Timetable.Trips {
		ride := realtime.Ride{
			Trip: timetable.TripIndex(index), Date: timetabletest.Date, ToCall: 2, Start: pollTime, End: timetabletest.ParseInstant("08:20"),
		}
		if len(snapshot.FindRideAlerts(ride)) > 0 {
			tripIDs = append(tripIDs, trip.ID)
		}
	}
	return tripIDs
}

func TestSelectorDecidesAffectedRides(t *testing.T) {
	for selector, expected := range map[string][]string{
		`route_id: "L"`:                        {"net:OCESN6175F1187", "net:late"},
		`stop_id: "A"`:                         {"net:OCESN6175F1187", "net:1013"},
		`stop_id: "D-parent"`:                  {"net:1013"},
		`route_id: "M" stop_id: "A"`:           {"net:1013"},
		`route_id: "L" trip {trip_id: "late"}`: {"net:late"},
		`trip {trip_id: "OCESN6175F"}`:         {"net:OCESN6175F1187"},
		`trip {trip_id: "101"}`:                nil,
		`agency_id: "1"`:                       nil,
	} {
		t.Run(selector, func(t *testing.T) {
			actual := listAffectedTrips(publishAlert(t, "informed_entity {"+selector+"}"+alertHeader))
			if !slices.Equal(actual, expected) {
				t.Errorf("affected trips = %q, expected %q", actual, expected)
			}
		})
	}
}

func TestSelectorWithStartDateAffectsOnlyThatRun(t *testing.T) {
	for date, expectedCount := range map[timetable.Date]int{timetabletest.Date: 1, timetabletest.Date - 1: 0} {
		selector := fmt.Sprintf(`informed_entity {trip {trip_id: "late" start_date: %q}}`, strings.ReplaceAll(date.String(), "-", ""))
		if actual := listAffectedTrips(publishAlert(t, selector+alertHeader)); len(actual) != expectedCount {
			t.Errorf("start_date %s: affected trips = %q, expected %d", date, actual, expectedCount)
		}
	}
}

func TestRideCarriesOnlyAlertsActiveWhileItRuns(t *testing.T) {
	for period, expectedCount := range map[[2]string]int{
		{"07:00", "08:00"}: 0, {"07:00", "08:01"}: 2, {"08:15", "09:00"}: 2, {"08:21", "09:00"}: 0,
	} {
		snapshot := publishAlert(t, lineSelector+alertHeader+formatPeriod(period[0], period[1]))
		if actual := listAffectedTrips(snapshot); len(actual) != expectedCount {
			t.Errorf("period %v: affected trips = %q, expected %d", period, actual, expectedCount)
		}
	}
}

func TestAgencyAlertIsListed(t *testing.T) {
	alert := getOnlyAlert(t, publishAlert(t, `informed_entity {agency_id: "1"}`+alertHeader), pollTime)
	if alert.NetworkID != "net" {
		t.Errorf("network = %q, expected net", alert.NetworkID)
	}
}

func TestAlertOutsideRegionIsDropped(t *testing.T) {
	snapshot := publishAlert(t, `informed_entity {agency_id: "1" stop_id: "Z"} informed_entity {route_id: "Z" stop_id: "A"}`+alertHeader)
	if len(snapshot.Alerts) != 0 {
		t.Errorf("alert count = %d, expected 0", len(snapshot.Alerts))
	}
}

func TestAlertWithoutTextIsDropped(t *testing.T) {
	if alerts := publishAlert(t, lineSelector).Alerts; len(alerts) != 0 {
		t.Errorf("alert count = %d, expected 0", len(alerts))
	}
}

func TestAlertWithoutHeaderUsesFirstLineOfDescription(t *testing.T) {
	snapshot := publishAlert(t, lineSelector+` description_text {translation {text: "<h4>Grève</h4><p>Aucun bus.</p>"}}`)
	if header := getOnlyAlert(t, snapshot, pollTime).Header.SelectText("fr"); header != "Grève" {
		t.Errorf("header = %q, expected Grève", header)
	}
}

func TestAlertUsesCurrentOrNextPeriod(t *testing.T) {
	snapshot := publishAlert(t, lineSelector+alertHeader+formatPeriod("12:00", "13:00")+formatPeriod("07:00", "09:00"))
	for now, expected := range map[string]struct {
		start      string
		isUpcoming bool
	}{"08:00": {"07:00", false}, "09:00": {"12:00", true}, "12:00": {"12:00", false}} {
		alert := getOnlyAlert(t, snapshot, timetabletest.ParseInstant(now))
		if alert.Period.Start.Unix() != toUnix(expected.start) || alert.IsUpcoming != expected.isUpcoming {
			t.Errorf("at %s: start = %s, isUpcoming = %t, expected %v", now, alert.Period.Start, alert.IsUpcoming, expected)
		}
	}
}

func TestExpiredAlertIsHidden(t *testing.T) {
	snapshot := publishAlert(t, lineSelector+alertHeader+formatPeriod("06:00", "08:00"))
	if alerts := snapshot.ListCurrentAlerts(pollTime); len(alerts) != 0 {
		t.Errorf("alert count = %d, expected 0", len(alerts))
	}
}

func TestAlertWithoutPeriodIsActiveSinceFirstPoll(t *testing.T) {
	feeds := newFeeds(t, alertsTimetable)
	entity, nextPollTime := "alert {"+lineSelector+alertHeader+"}", pollTime.Add(time.Hour)
	feeds.Publish(realtime.AlertsFeed, pollTime, entity)
	feeds.Publish(realtime.AlertsFeed, nextPollTime, entity)

	period := getOnlyAlert(t, feeds.GetSnapshot(nextPollTime), nextPollTime).Period

	if !period.Start.Equal(pollTime) || !period.End.IsZero() {
		t.Errorf("period = %v, expected an open one from %s", period, pollTime)
	}
}

func TestAlertsFeedWithOldTimestampIsAccepted(t *testing.T) {
	body := realtimetest.EncodeFeed(t, pollTime.Add(-24*time.Hour), "alert {"+lineSelector+alertHeader+"}")
	if report := newFeeds(t, alertsTimetable).PublishBody(realtime.AlertsFeed, pollTime, body); report[realtime.Matched] != 1 {
		t.Errorf("report = %v, expected one match", report)
	}
}

func TestSeverityIsDerivedFromEffect(t *testing.T) {
	for fields, expected := range map[string]realtime.Severity{
		"effect: NO_SERVICE":                      realtime.SeveritySevere,
		"effect: DETOUR":                          realtime.SeverityWarning,
		"effect: UNKNOWN_EFFECT":                  realtime.SeverityInfo,
		"effect: NO_SERVICE severity_level: INFO": realtime.SeverityInfo,
	} {
		if actual := getOnlyAlert(t, publishAlert(t, fields+lineSelector+alertHeader), pollTime).Severity; actual != expected {
			t.Errorf("%s: severity = %s, expected %s", fields, actual, expected)
		}
	}
}

func TestActiveAlertsPrecedeUpcomingOnesBySeverity(t *testing.T) {
	feeds := newFeeds(t, alertsTimetable)
	feeds.Publish(realtime.AlertsFeed, pollTime,
		"alert {severity_level: SEVERE"+lineSelector+alertHeader+formatPeriod("12:00", "13:00")+"}",
		"alert {severity_level: INFO"+lineSelector+alertHeader+"}",
		"alert {severity_level: WARNING"+lineSelector+alertHeader+"}")

	var alertIDs []string
	for _, alert := range feeds.GetSnapshot(pollTime).ListCurrentAlerts(pollTime) {
		alertIDs = append(alertIDs, alert.ID)
	}

	if expected := []string{"net:3", "net:2", "net:1"}; !slices.Equal(alertIDs, expected) {
		t.Errorf("order = %q, expected %q", alertIDs, expected)
	}
}
