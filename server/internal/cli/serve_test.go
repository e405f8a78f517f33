package cli

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/mail/mailtest"
	"mimosa/server/internal/realtime/realtimetest"
)

const (
	planBody = `{"origin": {"stopId": "bus:A", "lat": 43.6, "lon": 7}, "destination": {"stopId": "bus:C", "lat": 43.7, "lon": 7}}`
	// onTimeArrival and delayedArrival appear in the response to planBody.
	onTimeArrival  = `"arriveAt":"2027-03-02T08:20:00+01:00"`
	delayedArrival = `"arriveAt":"2027-03-02T08:24:00+01:00"`
	deletionBody   = `{"installId": "6f1c2d0e-5a57-4b0a-9d53-0c1f4e8b7a21"}`
)

func startImportedReplica(t *testing.T, networkOptions string) *replica {
	d := newDeployment(t, networkOptions)
	d.importFeeds()
	return d.startReadyReplica()
}

// serveFeeds serves a 4 minute delay at /delay, and a response that never ends at /hang.
func serveFeeds(t *testing.T) string {
	body := realtimetest.EncodeFeed(t, time.Date(2027, 3, 2, 6, 50, 0, 0, time.UTC), `trip_update {trip {trip_id: "T1"} delay: 240}`)
	router := http.NewServeMux()
	router.HandleFunc("/delay", func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(body) })
	router.HandleFunc("/hang", func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return server.URL
}

func waitForArrival(t *testing.T, r *replica, expectedArrival string) {
	t.Helper()
	expect.WaitUntil(t, "a plan has "+expectedArrival, func() bool { return strings.Contains(r.post("/plan", planBody).body, expectedArrival) })
}

func TestServeBecomesReadyAfterFirstImport(t *testing.T) {
	d := newDeployment(t, "")
	r := d.startReplica()
	expectResult(t, r.post("/plan", planBody), http.StatusServiceUnavailable, "notReady")

	d.importFeeds()

	waitForArrival(t, r, onTimeArrival)
}

func TestScheduledImportGivesTwoReplicasTheSameVersion(t *testing.T) {
	d := newDeployment(t, "")
	d.appendToRegion(`importSchedule: "@every 1s"`)
	first, second := d.startReadyReplica(), d.startReadyReplica()
	expectResult(t, second.get("/timetable/bundle"), http.StatusOK, first.get("/timetable/bundle").body)
}

func TestScheduledImportMailsTheCauseOfItsFailure(t *testing.T) {
	d, mailServer := newDeployment(t, ""), mailtest.NewServer(t)
	d.writeRegion(gtfstest.Feed{"trips.txt": ""}.WriteFile(t), "")
	d.appendToRegion(`importSchedule: "@every 1s"`)
	d.variables = []string{"SMTP_URL=smtp://" + mailServer.Address, "MAIL_FROM=mimosa@example.org", "OPERATOR_EMAIL=operator@example.org"}

	d.startReplica()

	expect.WaitUntil(t, "a mail arrives", func() bool { return len(mailServer.ListMessages()) > 0 })
	expect.Contains(t, mailServer.ListMessages()[0].Body, "required file agency.txt is missing")
}

func TestMetricsReportFeedsAndTimetable(t *testing.T) {
	r := startImportedReplica(t, fmt.Sprintf(`rtFeedUrl: "%s/delay"`, serveFeeds(t)))
	waitForArrival(t, r, delayedArrival)

	metrics := readResult(http.Get(r.metricsURL))

	expectResult(t, metrics, http.StatusOK, `mimosa_realtime_match_ratio{feed="tripUpdates",network="bus"} 1`)
	expectResult(t, metrics, http.StatusOK, `mimosa_realtime_age_seconds{feed="tripUpdates",network="bus"}`)
	expectResult(t, metrics, http.StatusOK, `mimosa_timetable_age_seconds{network="bus"}`)
	expectResult(t, metrics, http.StatusOK, `mimosa_timetable_days_left{network="bus"} 304`)
	expectResult(t, metrics, http.StatusOK, `mimosa_http_request_duration_seconds_count{route="/plan",status="200"}`)
}

func TestMetricsAreNotOnThePublicListener(t *testing.T) {
	expectResult(t, newDeployment(t, "").startReplica().get("/metrics"), http.StatusNotFound, "notFound")
}

func TestMetricsReportABikeFeedThatNeverAnswered(t *testing.T) {
	d := newDeployment(t, "")
	d.appendToRegion(fmt.Sprintf(`bikeFeedUrls: ["%s/hang"]`, serveFeeds(t)))
	expectResult(t, readResult(http.Get(d.startReplica().metricsURL)), http.StatusOK, `mimosa_realtime_age_seconds{feed="bikes",network="bikes1"} +Inf`)
}

func TestOversizedHeadersGet431(t *testing.T) {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, newDeployment(t, "").startReplica().url+"/healthz", nil)
	expect.NoError(t, err)
	request.Header.Set("Padding", strings.Repeat("x", 40<<10))
	expectResult(t, readResult(http.DefaultClient.Do(request)), http.StatusRequestHeaderFieldsTooLarge, "Too Large")
}

func TestIncompleteRequestIsDisconnected(t *testing.T) {
	t.Parallel()
	connection, err := net.Dial("tcp", strings.TrimPrefix(newDeployment(t, "").startReplica().url, "http://"))
	expect.NoError(t, err)
	defer connection.Close()
	expect.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	_, err = io.WriteString(connection, "GET /healthz HTTP/1.1\r\n")
	expect.NoError(t, err)

	_, err = io.ReadAll(connection)

	expect.NoError(t, err)
}
