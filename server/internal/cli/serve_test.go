package cli

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/http/httptrace"
	"strings"
	"syscall"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres/postgrestest"
	"mimosa/server/internal/realtime/realtimetest"
)

const (
	planBody = `{"origin": {"stopId": "bus:A", "lat": 43.6, "lon": 7}, "destination": {"stopId": "bus:C", "lat": 43.7, "lon": 7}}`
	// onTimeArrival and delayedArrival appear in the response to planBody.
	onTimeArrival  = `"arriveAt":"2027-03-02T08:20:00+01:00"`
	delayedArrival = `"arriveAt":"2027-03-02T08:24:00+01:00"`
	deletionBody   = `{"installId": "6f1c2d0e-5a57-4b0a-9d53-0c1f4e8b7a21"}`
)

func startImportedReplica(t *testing.T, networkOptions string) (*deployment, *replica) {
	d := newDeployment(t, networkOptions)
	d.importFeeds()
	return d, d.startReadyReplica()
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

func waitForDelay(t *testing.T, r *replica) {
	expect.WaitUntil(t, "the delay changes the plan", func() bool { return strings.Contains(r.post("/plan", planBody).body, delayedArrival) })
}

func TestServeBecomesReadyAfterFirstImport(t *testing.T) {
	d := newDeployment(t, "")
	r := d.startReplica()
	expectReply(t, r.post("/plan", planBody), http.StatusServiceUnavailable, "notReady")

	d.importFeeds()

	expect.WaitUntil(t, "a plan succeeds", func() bool { return strings.Contains(r.post("/plan", planBody).body, onTimeArrival) })
}

func TestReplicasServeTheSameVersion(t *testing.T) {
	d, first := startImportedReplica(t, "")
	expectReply(t, d.startReadyReplica().get("/timetable/version"), http.StatusOK, first.get("/timetable/version").body)
}

func TestHangingFeedDoesNotDelayOtherFeeds(t *testing.T) {
	feedsURL := serveFeeds(t)
	_, r := startImportedReplica(t, fmt.Sprintf(`rtFeedUrl: "%[1]s/delay", alertsFeedUrl: "%[1]s/hang"`, feedsURL))
	waitForDelay(t, r)
	expectReply(t, r.get("/departures?stopId=bus:A"), http.StatusOK, `"delaySec":240`)
}

func TestMetricsReportFeedsAndTimetable(t *testing.T) {
	_, r := startImportedReplica(t, fmt.Sprintf(`rtFeedUrl: "%s/delay"`, serveFeeds(t)))
	waitForDelay(t, r)

	metrics := readReply(http.Get(r.metricsURL))

	expectReply(t, metrics, http.StatusOK, `mimosa_realtime_match_ratio{feed="tripUpdates",network="bus"} 1`)
	expectReply(t, metrics, http.StatusOK, `mimosa_realtime_age_seconds{feed="tripUpdates",network="bus"}`)
	expectReply(t, metrics, http.StatusOK, `mimosa_timetable_days_left{network="bus"} 304`)
	expectReply(t, metrics, http.StatusOK, `mimosa_http_request_duration_seconds_count{route="/plan",status="200"}`)
}

func TestMetricsAreNotOnThePublicListener(t *testing.T) {
	expectReply(t, newDeployment(t, "").startReplica().get("/metrics"), http.StatusNotFound, "notFound")
}

func TestReadsWorkDuringDatabaseOutage(t *testing.T) {
	d, r := startImportedReplica(t, "")
	defer postgrestest.BeginOutage(t, d.databaseURL)()

	expectReply(t, r.post("/plan", planBody), http.StatusOK, onTimeArrival)
	expectReply(t, r.get("/departures?stopId=bus:A"), http.StatusOK, "bus:T1")
}

func TestWritesResumeAfterDatabaseOutage(t *testing.T) {
	d, r := startImportedReplica(t, "")
	endOutage := postgrestest.BeginOutage(t, d.databaseURL)
	expectReply(t, r.post("/deletion-requests", deletionBody), http.StatusServiceUnavailable, "unavailable")

	endOutage()

	expect.WaitUntil(t, "a write succeeds", func() bool { return r.post("/deletion-requests", deletionBody).status == http.StatusAccepted })
}

func TestEndpointsWorkWhileRedisIsDown(t *testing.T) {
	closedServer := httptest.NewServer(nil)
	closedServer.Close()
	d := newDeployment(t, "")
	d.variables = []string{"REDIS_URL=redis://" + closedServer.Listener.Addr().String()}
	d.importFeeds()
	r := d.startReadyReplica()

	expectReply(t, r.post("/deletion-requests", deletionBody), http.StatusAccepted, "")
	expectReply(t, r.post("/plan", planBody), http.StatusOK, onTimeArrival)
}

// startPlanRequest returns once the server waits for the request's body, which finish then sends.
func startPlanRequest(t *testing.T, r *replica) (finish func() reply) {
	bodyReader, bodyWriter := io.Pipe()
	isWaiting, result := make(chan struct{}), make(chan reply, 1)
	ctx := httptrace.WithClientTrace(t.Context(), &httptrace.ClientTrace{Got100Continue: func() { close(isWaiting) }})
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.url+"/plan", bodyReader)
	expect.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Expect": {"100-continue"}}
	go func() { result <- readReply(http.DefaultClient.Do(request)) }()
	<-isWaiting
	return func() reply {
		_, err := io.WriteString(bodyWriter, planBody)
		bodyWriter.CloseWithError(err)
		return <-result
	}
}

func TestSIGTERMLetsRunningRequestFinish(t *testing.T) {
	_, r := startImportedReplica(t, "")
	finishRequest := startPlanRequest(t, r)

	expect.NoError(t, r.command.Process.Signal(syscall.SIGTERM))
	expect.WaitUntil(t, "new connections are refused", func() bool { return r.get("/healthz").status == 0 })

	expectReply(t, finishRequest(), http.StatusOK, onTimeArrival)
	if err := r.command.Wait(); err != nil {
		t.Errorf("serve ended with %v, expected exit code 0", err)
	}
}
