package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres/postgrestest"
)

func newPrivacyClient(t *testing.T) (client *testClient, databaseURL string) {
	databaseURL = postgrestest.NewDatabaseURL(t)
	return newTestClient(t, struct {
		*PrivacyHandler
		otherHandlers
	}{PrivacyHandler: &PrivacyHandler{Store: postgrestest.OpenStore(t, databaseURL)}}), databaseURL
}

func newDiagnosticReport(stack string) api.DiagnosticReport {
	return api.DiagnosticReport{InstallID: uuid.New(), ErrorName: "TypeError", Stack: stack, AppVersion: "1.0.0", Platform: "ios 18"}
}

func TestDiagnosticReportIsStoredAsText(t *testing.T) {
	client, databaseURL := newPrivacyClient(t)
	report := newDiagnosticReport("at render('); --\x00")
	expect.Equal(t, client.post("/diagnostics", report).Code, http.StatusAccepted)
	stored := postgrestest.QueryValue[string](t, databaseURL,
		"SELECT concat_ws('|', error_name, stack, app_version, platform) FROM diagnostic_reports WHERE install_id = $1", report.InstallID)
	expect.Equal(t, stored, "TypeError|at render('); --\uFFFD|1.0.0|ios 18")
}

func TestOversizedStackGets400(t *testing.T) {
	client, _ := newPrivacyClient(t)
	response := client.post("/diagnostics", newDiagnosticReport(strings.Repeat("x", 10001)))
	expect.Equal(t, expectProblem(t, response, http.StatusBadRequest, api.ProblemCodeInvalidRequest).Field, new("stack"))
}

func TestRepeatedDeletionRequestIsStoredOnce(t *testing.T) {
	client, databaseURL := newPrivacyClient(t)
	request := api.DeletionRequest{InstallID: uuid.New()}
	for range 2 {
		expect.Equal(t, client.post("/deletion-requests", request).Code, http.StatusAccepted)
		expect.Equal(t, postgrestest.QueryValue[int](t, databaseURL, "SELECT count(*) FROM deletion_requests"), 1)
	}
}

func TestMalformedInstallIDGets400(t *testing.T) {
	client, _ := newPrivacyClient(t)
	for _, body := range []string{`{"installId": "not-a-uuid"}`, `{"installId": 7}`, `{}`} {
		problem := expectProblem(t, client.post("/deletion-requests", body), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		expect.Equal(t, problem.Field, new("installId"))
	}
}

func TestWritesGet503UntilPostgreSQLIsBack(t *testing.T) {
	client, databaseURL := newPrivacyClient(t)
	report := newDiagnosticReport("at render")
	expect.Equal(t, client.post("/diagnostics", report).Code, http.StatusAccepted)
	endOutage := postgrestest.BeginOutage(t, databaseURL)
	expectProblem(t, client.post("/diagnostics", report), http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	expectProblem(t, client.post("/deletion-requests", api.DeletionRequest{InstallID: report.InstallID}), http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	endOutage()
	expect.Equal(t, client.post("/diagnostics", report).Code, http.StatusAccepted)
}
