package httpapi

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bikes"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/planning"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

const planTimetable = `
	network bus
	stop A x=0 y=0 code=101 wheelchair=yes
	stop M x=3000 y=0
	stop B x=6000 y=0
	trip L1: A 08:00, M 08:05, B 08:10
	network rail
	stop C x=6100 y=0 platform=2
	stop D x=30000 y=0
	line TER mode=train
	trip TER: C 08:20, D 08:40`

// newPlanClient returns a client at 07:30, when trip L1-1 is 2 min late.
func newPlanClient(t *testing.T, alerts ...*realtime.Alert) *testClient {
	tt, now := timetabletest.Build(t, planTimetable), timetabletest.ParseInstant("07:30")
	planner, snapshot := planning.New(tt, nil, geo.BoundingBox{West: 6, South: 43, East: 8, North: 44}), realtime.NewEmptySnapshot(tt)
	snapshot.Alerts = alerts
	update := timetabletest.NewDelay(tt, 0, 120)
	update.ReceivedAt = now
	(*snapshot.TripUpdates)[timetable.DatedTrip{Trip: 0, Date: timetabletest.Date}] = update
	stations := []bikes.Station{
		{ID: "home", Name: "Home", Point: timetabletest.NewPoint(0, 331), FreeBikes: 3, UpdatedAt: now},
		{ID: "station", Name: "Station", Point: timetabletest.NewPoint(6100, 0), UpdatedAt: now},
	}
	return newTestClient(t, struct {
		*PlanHandler
		otherHandlers
	}{PlanHandler: &PlanHandler{
		Now:        func() time.Time { return now },
		GetPlanner: func(time.Time) (*planning.Planner, *realtime.Snapshot) { return planner, snapshot },
		GetBikes:   func() *bikes.Snapshot { return &bikes.Snapshot{Stations: stations} },
	}})
}

// newPlanBody returns a request from an address near A to the stop D, with overrides applied.
func newPlanBody(overrides map[string]any) map[string]any {
	home := timetabletest.NewPoint(0, 331)
	body := map[string]any{
		"origin":      map[string]any{"label": "Home", "lat": home.Lat, "lon": home.Lon},
		"destination": map[string]any{"label": "D", "lat": 43.6, "lon": 7.37, "stopId": "rail:D-parent"},
	}
	maps.Copy(body, overrides)
	return body
}

func postPlan(t *testing.T, overrides map[string]any) api.PlanResponse {
	t.Helper()
	return decodeBody[api.PlanResponse](t, newPlanClient(t).post("/plan", newPlanBody(overrides)))
}

func TestPlanReturnsTheTotalsOfAnItinerary(t *testing.T) {
	actual := postPlan(t, nil).Itineraries[0]
	expected := api.Itinerary{
		ID: actual.ID, Legs: actual.Legs, DurationMin: 44, Transfers: 1, WalkMin: 8,
		DepartAt: timetabletest.ParseInstant("07:56"), ArriveAt: timetabletest.ParseInstant("08:40"),
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("itinerary (-expected +actual):\n%s", diff)
	}
}

func TestPlanDescribesALiveRide(t *testing.T) {
	parseInstant := timetabletest.ParseInstant
	a, m, b := timetabletest.NewPoint(0, 0), timetabletest.NewPoint(3000, 0), timetabletest.NewPoint(6000, 0)
	expected := api.Leg{
		Mode: api.LegModeBus, LineID: new("bus:L1"), TripID: new("bus:L1-1"), ServiceDate: new("2026-12-01"), Headsign: new("B"),
		Line: &api.Line{
			ID: "bus:L1", NetworkID: "bus", ShortName: "L1", LongName: "Line L1",
			Mode: api.TransitModeBus, Colour: "#0277BD", TextColour: "#FFFFFF",
		},
		Network:    &api.NetworkSummary{ID: "bus", Name: "bus"},
		FromStopID: new("bus:A"), ToStopID: new("bus:B"), FromCoord: api.Coordinate{a.Lat, a.Lon}, ToCoord: api.Coordinate{b.Lat, b.Lon},
		From:  api.LegEndpoint{Name: "A", ParentStopID: new("bus:A-parent"), Code: new("101"), Wheelchair: new(api.WheelchairYes), CallIndex: new(0)},
		To:    api.LegEndpoint{Name: "B", ParentStopID: new("bus:B-parent"), Wheelchair: new(api.WheelchairUnknown), CallIndex: new(2)},
		Start: parseInstant("08:02"), End: parseInstant("08:12"), ScheduledStart: parseInstant("08:00"), ScheduledEnd: parseInstant("08:10"),
		Realtime: true, ReceivedAt: new(parseInstant("07:30")), IsLastOfDay: true, AlertIds: []string{},
		DistanceM: 6000, Geometry: geo.EncodePolyline([]geo.Point{a, m, b}),
		IntermediateStops: []api.IntermediateStop{{StopID: "bus:M", Name: "M", Coord: api.Coordinate{m.Lat, m.Lon}, Time: parseInstant("08:07")}},
	}
	if diff := cmp.Diff(expected, postPlan(t, nil).Itineraries[0].Legs[1]); diff != "" {
		t.Errorf("leg (-expected +actual):\n%s", diff)
	}
}

func TestPlanIsCompressedForAClientThatAcceptsGzip(t *testing.T) {
	client := newPlanClient(t)
	body, err := json.Marshal(newPlanBody(nil))
	expect.NoError(t, err)
	request := httptest.NewRequest(http.MethodPost, "/plan", bytes.NewReader(body))
	request.Header.Set("Accept-Encoding", "gzip")

	decompressor, err := gzip.NewReader(client.do(request).Body)

	expect.NoError(t, err)
	decompressed, err := io.ReadAll(decompressor)
	expect.NoError(t, err)
	expect.Equal(t, string(decompressed), client.post("/plan", string(body)).Body.String())
}

func TestPlanGivesTheMinimumTimeOfATransfer(t *testing.T) {
	if actual := postPlan(t, nil).Itineraries[0].Legs[3].MinTransferSec; actual == nil || *actual != 300 {
		t.Errorf("minTransferSec = %v, expected 300", actual)
	}
}

func TestPlanGivesARideTheAlertsOfItsLineWhileItRuns(t *testing.T) {
	const busLine = 0
	newAlert := func(id, start string) *realtime.Alert {
		return &realtime.Alert{
			ID: id, Lines: []timetable.LineIndex{busLine}, Periods: []realtime.Period{{Start: timetabletest.ParseInstant(start)}},
		}
	}
	client := newPlanClient(t, newAlert("duringRide", "08:11"), newAlert("afterRide", "08:13"))
	var actual [][]string
	for _, leg := range decodeBody[api.PlanResponse](t, client.post("/plan", newPlanBody(nil))).Itineraries[0].Legs {
		actual = append(actual, leg.AlertIds)
	}
	if diff := cmp.Diff([][]string{{}, {"duringRide"}, {}, {}}, actual); diff != "" {
		t.Errorf("alertIds of the walk, bus, walk and train (-expected +actual):\n%s", diff)
	}
}

func TestPlanUsesABikeOnlyWhenAllowedAndSelected(t *testing.T) {
	for _, test := range []struct {
		modes               []string
		allowBike, expected bool
	}{{[]string{"bike", "train"}, true, true}, {[]string{"bike", "train"}, false, false}, {[]string{"train"}, true, false}} {
		itineraries := postPlan(t, map[string]any{"modes": test.modes, "allowBike": test.allowBike}).Itineraries
		if actual := len(itineraries) > 0 && itineraries[0].Legs[0].From.BikeStation.FreeBikes == 3; actual != test.expected {
			t.Errorf("modes %v with allowBike %t: itineraries = %+v", test.modes, test.allowBike, itineraries)
		}
	}
}

func TestPlanArrivesByATimeInAnyOffset(t *testing.T) {
	arrival := postPlan(t, map[string]any{"timeMode": "arriveBy", "time": "2026-12-03T03:00:00-05:00"}).Itineraries[0].ArriveAt
	if actual := arrival.Format(time.RFC3339); actual != "2026-12-03T08:40:00+01:00" {
		t.Errorf("arriveAt = %s, expected 2026-12-03T08:40:00+01:00", actual)
	}
}

func TestPlanFollowsTheLaterCursor(t *testing.T) {
	later := postPlan(t, map[string]any{"cursor": postPlan(t, nil).LaterCursor})
	if actual := *later.Itineraries[0].Legs[1].ServiceDate; actual != "2026-12-02" {
		t.Errorf("serviceDate = %s, expected 2026-12-02", actual)
	}
}

func TestPlanExplainsAnEmptyStepFreeResult(t *testing.T) {
	expected := api.PlanResponse{
		Itineraries:               []api.Itinerary{},
		NoResultReason:            new(api.NoResultReasonNoStepFreeRoute),
		NetworksWithoutTimetable:  []api.NetworkSummary{},
		NetworksWithoutAccessData: []api.NetworkSummary{{ID: "rail", Name: "rail"}},
	}
	if diff := cmp.Diff(expected, postPlan(t, map[string]any{"stepFree": true})); diff != "" {
		t.Errorf("response (-expected +actual):\n%s", diff)
	}
}

func TestPlanRefusesADateWithoutTimetable(t *testing.T) {
	for _, instant := range []string{"2027-06-01T08:00:00+02:00", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"} {
		response := newPlanClient(t).post("/plan", newPlanBody(map[string]any{"timeMode": "departAt", "time": instant}))
		expectProblem(t, response, http.StatusUnprocessableEntity, api.ProblemCodeNoTimetable)
	}
}

func TestPlanRefusesTheSameOriginAndDestination(t *testing.T) {
	response := newPlanClient(t).post("/plan", newPlanBody(map[string]any{"destination": newPlanBody(nil)["origin"]}))
	expectProblem(t, response, http.StatusUnprocessableEntity, api.ProblemCodeSameOriginAndDestination)
}

func TestPlanNamesTheInvalidField(t *testing.T) {
	client := newPlanClient(t)
	for expected, overrides := range map[string]map[string]any{
		"time":         {"timeMode": "departAt"},
		"timeMode":     {"timeMode": "tomorrow"},
		"cursor":       {"cursor": "not a cursor"},
		"maxWalkM":     {"maxWalkM": 2001},
		"walkSpeedKmh": {"walkSpeedKmh": 0},
		"modes":        {"modes": []string{}},
		"origin.lat":   {"origin": map[string]any{"lat": 91, "lon": 7}},
	} {
		problem := expectProblem(t, client.post("/plan", newPlanBody(overrides)), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		if actual := getOrDefault(problem.Field, ""); actual != expected {
			t.Errorf("field = %q, expected %q", actual, expected)
		}
	}
}
