package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mimosa/server/internal/api"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/realtime/realtimetest"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

const (
	realtimeTimetable = `trip L id=T headsign=Gare: A 08:10, B 08:20, C 08:30`
	delayEntity       = `trip_update {trip {trip_id: "T"} delay: 240}`
	vehicleEntity     = `vehicle {trip {trip_id: "T"} vehicle {id: "V"} position {latitude: 43.5 longitude: 7 bearing: 90}}`
	alertEntity       = `alert {informed_entity {route_id: "L" stop_id: "A"} effect: DETOUR
		header_text {translation {text: "Déviation" language: "fr"} translation {text: "Diversion" language: "en-GB"}}}`
)

var realtimeNow = timetabletest.ParseInstant("08:00")

type realtimeFixture struct {
	*testClient
	feeds  *realtimetest.Feeds
	socket *SocketHandler
}

func newRealtimeFixture(t testing.TB, tt *timetable.Timetable) *realtimeFixture {
	feeds := realtimetest.NewFeeds(t, tt)
	handler := &RealtimeHandler{Now: func() time.Time { return realtimeNow }, GetSnapshot: feeds.GetSnapshot}
	socket := NewSocketHandler(handler, 5000)
	t.Cleanup(socket.Hub.Close)
	client := newTestClient(t, struct {
		*RealtimeHandler
		*SocketHandler
		otherHandlers
	}{RealtimeHandler: handler, SocketHandler: socket})
	return &realtimeFixture{client, feeds, socket}
}

func newSmallRealtimeFixture(t *testing.T) *realtimeFixture {
	return newRealtimeFixture(t, timetabletest.Build(t, realtimeTimetable))
}

func TestDeparturesReportLiveEstimate(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.TripUpdatesFeed, realtimeNow, delayEntity)

	actual := decodeBody[api.DepartureList](t, fixture.get("/departures?stopId=net:A-parent")).Departures

	expected := []api.Departure{{
		TripID: "net:T", ServiceDate: "2026-12-01", LineID: "net:L", StopID: "net:A", ParentStopID: "net:A-parent", Headsign: "Gare",
		ScheduledTime: timetabletest.ParseInstant("08:10"), EstimatedTime: new(timetabletest.ParseInstant("08:14")),
		DelaySec: 240, Status: api.CallStatusLive, ReceivedAt: &realtimeNow,
	}}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Error(diff)
	}
}

func TestDeparturesWithoutUpdateHaveNoEstimate(t *testing.T) {
	departure := decodeBody[api.DepartureList](t, newSmallRealtimeFixture(t).get("/departures?stopId=net:A")).Departures[0]
	if departure.Status != api.CallStatusScheduled || departure.EstimatedTime != nil || departure.ReceivedAt != nil {
		t.Errorf("departure = %+v, expected a scheduled one", departure)
	}
}

func TestDeparturesIgnoreUnknownStopBesideKnownOne(t *testing.T) {
	actual := decodeBody[api.DepartureList](t, newSmallRealtimeFixture(t).get("/departures?stopId=net:Z&stopId=net:A")).Departures
	if len(actual) != 1 {
		t.Errorf("departure count = %d, expected 1", len(actual))
	}
}

func TestUnknownIDsGetNotFoundProblems(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	for target, expectedCode := range map[string]api.ProblemCode{
		"/departures?stopId=net:Z":                  api.ProblemCodeUnknownStop,
		"/vehicles?lineId=net:Z":                    api.ProblemCodeUnknownLine,
		"/trip?tripId=net:T&serviceDate=2030-01-01": api.ProblemCodeUnknownTrip,
	} {
		expectProblem(t, fixture.get(target), http.StatusNotFound, expectedCode)
	}
}

func TestTripRefusesImpossibleDate(t *testing.T) {
	response := newSmallRealtimeFixture(t).get("/trip?tripId=net:T&serviceDate=2026-13-01")
	expectProblem(t, response, http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestTripReportsEstimateOfEachCall(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.TripUpdatesFeed, realtimeNow, delayEntity)

	calls := decodeBody[api.TripStatus](t, fixture.get("/trip?tripId=net:T&serviceDate=2026-12-01")).Calls

	if len(calls) != 3 || !calls[2].EstimatedArrival.Equal(timetabletest.ParseInstant("08:34")) {
		t.Errorf("calls = %+v, expected the third at 08:34", calls)
	}
}

func TestTripReportsItsVehicle(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.VehiclesFeed, realtimeNow, vehicleEntity)

	vehicle := decodeBody[api.TripStatus](t, fixture.get("/trip?tripId=net:T&serviceDate=2026-12-01")).Vehicle

	if vehicle == nil || vehicle.ID != "net:V" {
		t.Errorf("vehicle = %+v, expected net:V", vehicle)
	}
}

func TestVehiclesReportPosition(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.VehiclesFeed, realtimeNow, vehicleEntity)

	actual := decodeBody[api.VehicleList](t, fixture.get("/vehicles?lineId=net:L")).Vehicles

	expected := []api.Vehicle{{
		ID: "net:V", LineID: "net:L", TripID: new("net:T"), Direction: new(0), Lat: 43.5, Lon: 7, Bearing: new(90.0), UpdatedAt: realtimeNow,
	}}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Error(diff)
	}
}

func TestAlertsUseAcceptLanguage(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.AlertsFeed, realtimeNow, alertEntity)
	request := httptest.NewRequest(http.MethodGet, "/alerts", nil)
	request.Header.Set("Accept-Language", "fr;q=0.5, en-US")

	actual := decodeBody[api.AlertList](t, fixture.do(request)).Alerts

	expected := []api.Alert{{
		ID: "net:1", NetworkIds: []string{"net"}, LineIds: []string{"net:L"}, StopIds: []string{}, AffectedStopIds: []string{"net:A"},
		TripIds: []string{}, Severity: api.AlertSeverityWarning, Header: "Diversion", Start: realtimeNow, State: api.AlertStateActive,
	}}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Error(diff)
	}
}

func TestAlertsAreFilteredByNetwork(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.AlertsFeed, realtimeNow, alertEntity)
	for networks, expectedCount := range map[string]int{"": 1, "other,net": 1, "other": 0} {
		if actual := decodeBody[api.AlertList](t, fixture.get("/alerts?networks="+networks)).Alerts; len(actual) != expectedCount {
			t.Errorf("networks %q: alert count = %d, expected %d", networks, len(actual), expectedCount)
		}
	}
}
