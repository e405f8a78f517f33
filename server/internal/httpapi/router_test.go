package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
)

// routerTestHandlers accepts every request that passes the router.
type routerTestHandlers struct {
	HealthHandler
	otherHandlers
}

func (routerTestHandlers) PlanTrip(c *gin.Context) {
	writeProblem(c, http.StatusUnprocessableEntity, api.ProblemCodeNoTimetable, "reached the handler")
}

func (routerTestHandlers) SearchPlaces(*gin.Context, api.SearchPlacesParams) { panic("handler fault") }

func (routerTestHandlers) ListBikeStations(c *gin.Context) {
	c.JSON(http.StatusOK, api.BikeStationList{Stations: []api.BikeStation{}})
}

const routerTestPlaces = `"origin": {"lat": 43.5, "lon": 7, "stopId": null}, "destination": {"lat": 43.6, "lon": 7}`

func TestRouterPassesValidBodyToHandler(t *testing.T) {
	response := newTestClient(t, routerTestHandlers{}).post("/plan", `{`+routerTestPlaces+`, "time": null, "cursor": null}`)
	expectProblem(t, response, http.StatusUnprocessableEntity, api.ProblemCodeNoTimetable)
}

func TestRouterNamesInvalidBodyField(t *testing.T) {
	client := newTestClient(t, routerTestHandlers{})
	for expectedField, body := range map[string]string{
		"body":         `{"origin":`,
		"destination":  `{"origin": {"lat": 43.5, "lon": 7}}`,
		"origin.lat":   `{"origin": {"lat": 91, "lon": 7}, "destination": {"lat": 43.6, "lon": 7}}`,
		"origin.lon":   `{"origin": {"lat": 43.5}, "destination": {"lat": 43.6, "lon": 7}}`,
		"maxWalkM":     `{` + routerTestPlaces + `, "maxWalkM": 5000}`,
		"walkSpeedKmh": `{` + routerTestPlaces + `, "walkSpeedKmh": "fast"}`,
		"modes.0":      `{` + routerTestPlaces + `, "modes": ["plane"]}`,
		"timeMode":     `{` + routerTestPlaces + `, "timeMode": "soon"}`,
		"time":         `{` + routerTestPlaces + `, "time": "2026-12-01 08:00"}`,
	} {
		problem := expectProblem(t, client.post("/plan", body), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		if *problem.Field != expectedField {
			t.Errorf("field = %q, expected %q", *problem.Field, expectedField)
		}
	}
}

func TestRouterNamesInvalidParameter(t *testing.T) {
	client := newTestClient(t, routerTestHandlers{})
	for target, expectedField := range map[string]string{
		"/departures": "stopId",
		"/departures?" + strings.Repeat("stopId=a&", 51): "stopId",
		"/geocode?q=" + strings.Repeat("a", 201):         "q",
		"/geocode?q=gare&lat=north":                      "lat",
		"/geocode?q=gare&lat=NaN":                        "lat",
	} {
		problem := expectProblem(t, client.get(target), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		if *problem.Field != expectedField {
			t.Errorf("%s: field = %q, expected %q", target, *problem.Field, expectedField)
		}
	}
}

func TestRouterRefusesOversizedBody(t *testing.T) {
	response := newTestClient(t, routerTestHandlers{}).post("/plan", `{"cursor": "`+strings.Repeat("a", maxBodyBytes)+`"}`)
	expectProblem(t, response, http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge)
}

func TestRouterRefusesOversizedQuery(t *testing.T) {
	response := newTestClient(t, routerTestHandlers{}).get("/departures?stopId=" + strings.Repeat("a", maxQueryBytes))
	expectProblem(t, response, http.StatusRequestURITooLong, api.ProblemCodeQueryTooLong)
}

func TestRouterAnswersUnknownPathWithProblem(t *testing.T) {
	expectProblem(t, newTestClient(t, routerTestHandlers{}).get("/stops"), http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestRouterAnswersWrongMethodWithProblem(t *testing.T) {
	expectProblem(t, newTestClient(t, routerTestHandlers{}).get("/plan"), http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed)
}

func TestRouterIsAliveButNotReadyWithoutTimetable(t *testing.T) {
	client := newTestClient(t, routerTestHandlers{}, func(options *Options) { options.IsReady = func() bool { return false } })
	if status := client.get("/healthz").Code; status != http.StatusOK {
		t.Errorf("/healthz status = %d, expected 200", status)
	}
	expectProblem(t, client.get("/readyz"), http.StatusServiceUnavailable, api.ProblemCodeNotReady)
}

func TestProbesAnswerHEADAsTheyAnswerGET(t *testing.T) {
	for _, isReady := range []bool{false, true} {
		client := newTestClient(t, routerTestHandlers{}, func(options *Options) { options.IsReady = func() bool { return isReady } })
		for _, target := range []string{"/healthz", "/readyz"} {
			expect.Equal(t, client.do(httptest.NewRequest(http.MethodHead, target, nil)).Code, client.get(target).Code)
		}
	}
}

func TestRouterSendsServerTime(t *testing.T) {
	client := newTestClient(t, routerTestHandlers{}, func(options *Options) {
		options.Now = func() time.Time { return time.Date(2026, 12, 1, 6, 21, 0, 250e6, time.UTC) }
	})
	if actual := client.get("/healthz").Header().Get("Server-Time"); actual != "2026-12-01T06:21:00.250Z" {
		t.Errorf("Server-Time = %q", actual)
	}
}

func TestRouterLogsPanicWithoutPersonalData(t *testing.T) {
	var log bytes.Buffer
	client := newTestClient(t, routerTestHandlers{}, func(options *Options) {
		options.Logger = slog.New(slog.NewJSONHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	request := httptest.NewRequest(http.MethodGet, "/geocode?q=croisette&lat=43.5512&lon=7.0171", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	expectProblem(t, client.do(request), http.StatusInternalServerError, api.ProblemCodeInternalError)

	if !strings.Contains(log.String(), "handler fault") {
		t.Errorf("the log lacks the panic: %s", &log)
	}
	for _, personalText := range []string{"croisette", "43.5512", "192.0.2.1"} {
		if strings.Contains(log.String(), personalText) {
			t.Errorf("the log contains %q: %s", personalText, &log)
		}
	}
}
