package cli

import (
	"cmp"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/http/httptrace"
	"net/url"
	"os"
	"os/exec"
	"runtime"
	"sync/atomic"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/postgres/postgrestest"
	"mimosa/server/internal/tcptest"
)

// laterArrival appears in the response to planBody once the feed of writeLaterFeed is imported.
const laterArrival = `"arriveAt":"2027-03-02T08:30:00+01:00"`

func (d *deployment) writeLaterFeed() {
	d.writeRegion(gtfstest.NewFeed().Replace("08:20:00", "08:30:00").WriteFile(d.t), "")
}

// startBlockedImport returns once `mimosa import` has written its feed and waits, on its last statement
// before the commit, for a row lock that releaseLock releases.
func startBlockedImport(t *testing.T, d *deployment) (command *exec.Cmd, releaseLock func()) {
	blocker, err := pgx.Connect(t.Context(), d.databaseURL)
	expect.NoError(t, err)
	_, err = blocker.Exec(t.Context(), "BEGIN; SELECT FROM import_state FOR UPDATE")
	expect.NoError(t, err)
	command = d.newCommand("import")
	expect.NoError(t, command.Start())
	expect.WaitUntil(t, "the import waits for the row lock", func() bool {
		return postgrestest.QueryValue[bool](t, d.databaseURL,
			"SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')")
	})
	return command, func() { _ = blocker.Close(t.Context()) }
}

// killImportOfLaterFeed returns an imported deployment whose second import got SIGKILL while it saved.
func killImportOfLaterFeed(t *testing.T) *deployment {
	d := newDeployment(t, "")
	d.importFeeds()
	d.writeLaterFeed()
	command, releaseLock := startBlockedImport(t, d)
	defer releaseLock()
	expect.NoError(t, command.Process.Kill())
	expect.ErrorText(t, command.Wait(), "killed")
	return d
}

func TestKilledImportLeavesThePreviousTimetable(t *testing.T) {
	r := killImportOfLaterFeed(t).startReadyReplica()
	expectResult(t, r.post("/plan", planBody), http.StatusOK, onTimeArrival)
}

func TestImportSucceedsAfterAKilledOne(t *testing.T) {
	d := killImportOfLaterFeed(t)
	d.importFeeds()
	expectResult(t, d.startReadyReplica().post("/plan", planBody), http.StatusOK, laterArrival)
}

// startHangingScheduledImport returns once a replica's import waits for its feed. isDownloading is true
// until that import ends.
func startHangingScheduledImport(t *testing.T) (r *replica, isDownloading *atomic.Bool) {
	isDownloading = &atomic.Bool{}
	feedServer := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		isDownloading.Store(true)
		<-request.Context().Done()
		isDownloading.Store(false)
	}))
	t.Cleanup(feedServer.Close)
	t.Cleanup(feedServer.CloseClientConnections)
	d := newDeployment(t, "")
	d.writeRegionFile(fmt.Sprintf(`importSchedule: "@every 1s"
networks: [{id: bus, name: Bus, area: Antibes, colour: "#0A6FC2", gtfsFeedUrl: %q}]`, feedServer.URL))
	r = d.startReplica()
	expect.WaitUntil(t, "the import downloads its feed", isDownloading.Load)
	return r, isDownloading
}

func TestSIGTERMEndsTheScheduledImport(t *testing.T) {
	r, isDownloading := startHangingScheduledImport(t)
	expect.NoError(t, r.command.Process.Signal(syscall.SIGTERM))
	expect.WaitUntil(t, "the import ends", func() bool { return !isDownloading.Load() })
}

func TestSIGKILLEndsTheScheduledImport(t *testing.T) {
	if runtime.GOOS != "linux" {
		t.Skip("only Linux signals a process when its parent dies")
	}
	r, isDownloading := startHangingScheduledImport(t)
	expect.NoError(t, r.command.Process.Kill())
	expect.WaitUntil(t, "the import ends", func() bool { return !isDownloading.Load() })
}

// startProxiedReplica is startImportedReplica with every connection to PostgreSQL going through proxy.
func startProxiedReplica(t *testing.T) (d *deployment, r *replica, proxy *tcptest.Proxy) {
	d = newDeployment(t, "")
	proxy, d.databaseURL = postgrestest.NewProxy(t, d.databaseURL)
	d.importFeeds()
	return d, d.startReadyReplica(), proxy
}

func TestReadsWorkWhilePostgreSQLIsDown(t *testing.T) {
	_, r, proxy := startProxiedReplica(t)
	proxy.Stop()

	expectResult(t, r.post("/plan", planBody), http.StatusOK, onTimeArrival)
	expectResult(t, r.get("/departures?stopId=bus:A"), http.StatusOK, "bus:T1")
}

func TestWritesGet503UntilPostgreSQLRestarts(t *testing.T) {
	_, r, proxy := startProxiedReplica(t)
	proxy.Stop()
	expectResult(t, r.post("/deletion-requests", deletionBody), http.StatusServiceUnavailable, "unavailable")

	proxy.Start()

	expect.WaitUntil(t, "a write succeeds", func() bool { return r.post("/deletion-requests", deletionBody).status == http.StatusAccepted })
}

func TestReplicaLoadsAnImportAfterPostgreSQLRestarts(t *testing.T) {
	d, r, proxy := startProxiedReplica(t)
	proxy.Stop()
	proxy.Start()

	d.writeLaterFeed()
	d.importFeeds()

	waitForArrival(t, r, laterArrival)
}

func TestImportThatLosesPostgreSQLLeavesThePreviousTimetable(t *testing.T) {
	d, _, proxy := startProxiedReplica(t)
	d.writeLaterFeed()
	command, releaseLock := startBlockedImport(t, d)
	defer releaseLock()

	proxy.Stop()
	expect.ErrorText(t, command.Wait(), "exit status 1")
	proxy.Start()

	expectResult(t, d.startReadyReplica().post("/plan", planBody), http.StatusOK, onTimeArrival)
}

func TestHangingFeedDoesNotDelayOtherFeeds(t *testing.T) {
	feedsURL := serveFeeds(t)
	r := startImportedReplica(t, fmt.Sprintf(`rtFeedUrl: "%[1]s/delay", alertsFeedUrl: "%[1]s/hang"`, feedsURL))
	waitForArrival(t, r, delayedArrival)
	expectResult(t, r.get("/departures?stopId=bus:A"), http.StatusOK, `"delaySec":240`)
}

func TestEndpointsWorkWithoutRedisAtStartUp(t *testing.T) {
	closedServer := httptest.NewServer(nil)
	closedServer.Close()
	d := newDeployment(t, "")
	d.variables = []string{"REDIS_URL=redis://" + closedServer.Listener.Addr().String()}
	d.importFeeds()
	r := d.startReadyReplica()

	expectResult(t, r.post("/deletion-requests", deletionBody), http.StatusAccepted, "")
	expectResult(t, r.post("/plan", planBody), http.StatusOK, onTimeArrival)
}

func TestEndpointsWorkAfterRedisStops(t *testing.T) {
	address, err := url.Parse(cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"))
	expect.NoError(t, err)
	proxy := tcptest.NewProxy(t, "tcp", address.Host)
	// The queue's name is fixed, so this uses another Redis database than a development server does.
	address.Host, address.Path = proxy.Address, "/15"
	d := newDeployment(t, "")
	d.variables = []string{"REDIS_URL=" + address.String()}
	d.importFeeds()
	r := d.startReadyReplica()
	expectResult(t, r.post("/deletion-requests", deletionBody), http.StatusAccepted, "")
	expect.WaitUntil(t, "the request is complete", func() bool {
		return postgrestest.QueryValue[bool](t, d.databaseURL, "SELECT completed_at IS NOT NULL FROM deletion_requests")
	})

	proxy.Stop()

	expectResult(t, r.post("/deletion-requests", deletionBody), http.StatusAccepted, "")
	expectResult(t, r.post("/plan", planBody), http.StatusOK, onTimeArrival)
}

// startPlanRequest returns once the server waits for the request's body, which finishRequest then sends.
func startPlanRequest(t *testing.T, r *replica) (finishRequest func() httpResult) {
	bodyReader, bodyWriter := io.Pipe()
	isWaiting, result := make(chan struct{}), make(chan httpResult, 1)
	ctx := httptrace.WithClientTrace(t.Context(), &httptrace.ClientTrace{Got100Continue: func() { close(isWaiting) }})
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.url+"/plan", bodyReader)
	expect.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Expect": {"100-continue"}}
	go func() { result <- readResult(http.DefaultClient.Do(request)) }()
	<-isWaiting
	return func() httpResult {
		_, err := io.WriteString(bodyWriter, planBody)
		bodyWriter.CloseWithError(err)
		return <-result
	}
}

func TestSIGTERMLetsRunningRequestFinish(t *testing.T) {
	r := startImportedReplica(t, "")
	finishRequest := startPlanRequest(t, r)

	expect.NoError(t, r.command.Process.Signal(syscall.SIGTERM))
	expect.WaitUntil(t, "new connections are refused", func() bool { return r.get("/healthz").status == 0 })

	expectResult(t, finishRequest(), http.StatusOK, onTimeArrival)
	if err := r.wait(); err != nil {
		t.Errorf("serve ended with %v, expected exit code 0", err)
	}
}
