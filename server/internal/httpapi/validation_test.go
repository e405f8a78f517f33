package httpapi

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
)

// planRecorder keeps the body that passed validation.
type planRecorder struct {
	otherHandlers
	body api.PlanRequest
}

func (r *planRecorder) PlanTrip(c *gin.Context) {
	if bindJSON(c, &r.body) {
		writeProblem(c, http.StatusUnprocessableEntity, api.ProblemCodeNoTimetable, "reached the handler")
	}
}

// bindPlanRequest returns what the handler reads from a request that has places and otherFields.
func bindPlanRequest(t *testing.T, contentType, otherFields string) api.PlanRequest {
	t.Helper()
	recorder := &planRecorder{}
	request := httptest.NewRequest(http.MethodPost, "/plan", strings.NewReader(`{`+routerTestPlaces+`, `+otherFields+`}`))
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	expectProblem(t, newTestClient(t, recorder).do(request), http.StatusUnprocessableEntity, api.ProblemCodeNoTimetable)
	return recorder.body
}

func TestBodyIsJSONWhateverItsContentType(t *testing.T) {
	for _, contentType := range []string{"", "text/plain", "application/x-www-form-urlencoded"} {
		expect.Equal(t, bindPlanRequest(t, contentType, `"maxWalkM": 400`).MaxWalkM, new(400))
	}
}

func TestFieldInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	body := bindPlanRequest(t, "application/json", `"walkspeedkmh": 0, "Origin": {"lat": 91, "lon": 7}`)
	expect.Equal(t, body.WalkSpeedKmh, nil)
	expect.Equal(t, body.Origin.Lat, 43.5)
}

func TestNullFieldIsAbsent(t *testing.T) {
	expect.Equal(t, bindPlanRequest(t, "application/json", `"allowUnknownAccess": null`).AllowUnknownAccess, nil)
}

func TestIntegerCanHaveAZeroFraction(t *testing.T) {
	expect.Equal(t, bindPlanRequest(t, "application/json", `"maxWalkM": 400.0`).MaxWalkM, new(400))
}

func TestInvalidTimeGetsAnExample(t *testing.T) {
	for _, text := range []string{"2026-12-01T08:00:00", "2026-02-30T08:00:00Z", "2026-12-01T08:00:60Z"} {
		response := newTestClient(t, &planRecorder{}).post("/plan", `{`+routerTestPlaces+`, "time": "`+text+`"}`)
		problem := expectProblem(t, response, http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		expect.Contains(t, problem.Detail, "such as 2026-12-01T08:00:00+01:00")
	}
}
