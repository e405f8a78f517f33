package privacy

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/mail/mailtest"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/postgres/postgrestest"
	"mimosa/server/internal/tcptest"
)

// fixture has a database, a mail server and a Redis queue of its own.
type fixture struct {
	t           *testing.T
	databaseURL string
	mailServer  *mailtest.Server
	redis       asynq.RedisConnOpt
	worker      Worker
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, databaseURL: postgrestest.NewDatabaseURL(t), mailServer: mailtest.NewServer(t)}
	f.worker = Worker{
		Store:          postgrestest.OpenStore(t, f.databaseURL),
		RedisURL:       cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"),
		Mailer:         f.mailServer.Sender,
		ContactAddress: "privacy@example.org",
		Logger:         slog.New(slog.DiscardHandler),
		QueueName:      "mimosa-test-" + rand.Text(),
	}
	var err error
	f.redis, err = asynq.ParseRedisURI(f.worker.RedisURL)
	expect.NoError(t, err)
	inspector := asynq.NewInspector(f.redis)
	if _, err := inspector.Queues(); err != nil {
		t.Fatalf("the tests need Redis at REDIS_URL (default redis://127.0.0.1:6379): %v", err)
	}
	t.Cleanup(func() {
		_ = inspector.DeleteQueue(f.worker.QueueName, true)
		_ = inspector.Close()
	})
	return f
}

func (f *fixture) startWorker(worker Worker) (stopWorker func()) {
	ctx, cancel := context.WithCancel(f.t.Context())
	var group sync.WaitGroup
	group.Go(func() {
		if err := worker.Run(ctx); err != nil {
			f.t.Error(err)
		}
	})
	stopWorker = func() {
		cancel()
		group.Wait()
	}
	f.t.Cleanup(stopWorker)
	return stopWorker
}

func (f *fixture) addReport(installID uuid.UUID) {
	expect.NoError(f.t, f.worker.Store.AddDiagnosticReport(f.t.Context(), postgres.DiagnosticReport{InstallID: installID}))
}

func (f *fixture) requestDeletion(installID uuid.UUID) {
	expect.NoError(f.t, f.worker.Store.AddDeletionRequest(f.t.Context(), installID))
}

// addReportAndRequest returns the id of an install with one report and a pending request.
func (f *fixture) addReportAndRequest() uuid.UUID {
	installID := uuid.New()
	f.addReport(installID)
	f.requestDeletion(installID)
	return installID
}

func (f *fixture) countReports(installID uuid.UUID) int {
	return postgrestest.QueryValue[int](f.t, f.databaseURL, "SELECT count(*) FROM diagnostic_reports WHERE install_id = $1", installID)
}

func (f *fixture) listPendingRequests() []uuid.UUID {
	requestIDs, err := f.worker.Store.ListPendingDeletionRequests(f.t.Context(), 10)
	expect.NoError(f.t, err)
	return requestIDs
}

func (f *fixture) waitForCompletion() {
	f.t.Helper()
	expect.WaitUntil(f.t, "no request is pending", func() bool { return len(f.listPendingRequests()) == 0 })
}

func (f *fixture) waitForReceipt() {
	f.t.Helper()
	expect.WaitUntil(f.t, "a receipt is recorded", func() bool {
		return postgrestest.QueryValue[bool](f.t, f.databaseURL, "SELECT EXISTS (SELECT FROM deletion_receipts)")
	})
}

func TestRequestDeletesOnlyTheReportsOfItsInstall(t *testing.T) {
	f := newFixture(t)
	installID, otherInstallID := f.addReportAndRequest(), uuid.New()
	f.addReport(otherInstallID)
	f.worker.Mailer = nil
	f.startWorker(f.worker)
	f.waitForCompletion()
	expect.Equal(t, []int{f.countReports(installID), f.countReports(otherInstallID)}, []int{0, 1})
}

func TestTwoWorkersSendOneReceipt(t *testing.T) {
	f := newFixture(t)
	installID := f.addReportAndRequest()
	stopFirst, stopSecond := f.startWorker(f.worker), f.startWorker(f.worker)
	f.waitForReceipt()
	stopFirst()
	stopSecond()
	messages := f.mailServer.ListMessages()
	expect.Equal(t, len(messages), 1)
	expect.Equal(t, messages[0].Recipient, "privacy@example.org")
	expect.Contains(t, messages[0].Body, "Install ID: "+installID.String())
	expect.Contains(t, messages[0].Body, "Reports deleted: 1")
}

func TestRepeatedRequestIsPendingOnlyWithANewReport(t *testing.T) {
	f := newFixture(t)
	installID := f.addReportAndRequest()
	stopWorker := f.startWorker(f.worker)
	f.waitForCompletion()
	stopWorker()
	f.requestDeletion(installID)
	expect.Equal(t, len(f.listPendingRequests()), 0)
	f.addReport(installID)
	f.requestDeletion(installID)
	expect.Equal(t, len(f.listPendingRequests()), 1)
}

func TestRequestRepeatedDuringItsProcessingStaysPendingForANewReport(t *testing.T) {
	f := newFixture(t)
	installID := f.addReportAndRequest()
	requestID := f.listPendingRequests()[0]
	f.addReport(installID)
	f.requestDeletion(installID)
	expect.NoError(t, f.worker.Store.CompleteDeletionRequest(t.Context(), requestID))
	expect.Equal(t, len(f.listPendingRequests()), 1)
}

func TestRefusedReceiptIsRetriedWithoutDelayingTheDeletion(t *testing.T) {
	f := newFixture(t)
	installID := f.addReportAndRequest()
	f.mailServer.IsRefusing.Store(true)
	f.worker.RetryInterval = time.Second
	f.startWorker(f.worker)
	expect.WaitUntil(t, "a receipt is refused", func() bool { return f.mailServer.RefusedCount.Load() > 0 })
	expect.Equal(t, f.countReports(installID), 0)
	f.mailServer.IsRefusing.Store(false)
	f.waitForReceipt()
	expect.Contains(t, f.mailServer.ListMessages()[0].Body, "Reports deleted: 1")
}

func TestRequestCompletesAfterItsWorkerDies(t *testing.T) {
	f := newFixture(t)
	installID := f.addReportAndRequest()
	f.worker.RetryInterval = time.Second
	client := asynq.NewClient(f.redis)
	defer client.Close()
	expect.NoError(t, f.worker.dispatchRequests(t.Context(), client))

	// This server takes the task and, like a killed process, never reports on it.
	var hasTask atomic.Bool
	stalledServer := f.worker.newTaskServer(f.redis)
	expect.NoError(t, stalledServer.Start(asynq.HandlerFunc(func(context.Context, *asynq.Task) error {
		hasTask.Store(true)
		<-t.Context().Done()
		return nil
	})))
	t.Cleanup(stalledServer.Shutdown)
	expect.WaitUntil(t, "the task is taken", hasTask.Load)
	stalledServer.Stop()

	f.startWorker(f.worker)
	f.waitForCompletion()
	expect.Equal(t, f.countReports(installID), 0)
}

// logCounter is a writer that counts log entries.
type logCounter struct {
	entryCount atomic.Int32
}

func (c *logCounter) Write(entry []byte) (int, error) {
	c.entryCount.Add(1)
	return len(entry), nil
}

func TestRequestWaitsInPostgreSQLWhileRedisIsDown(t *testing.T) {
	f := newFixture(t)
	installID := f.addReportAndRequest()
	address, err := url.Parse(f.worker.RedisURL)
	expect.NoError(t, err)
	proxy := tcptest.NewProxy(t, "tcp", address.Host)
	proxy.Stop()
	address.Host = proxy.Address
	var log logCounter
	f.worker.RedisURL, f.worker.Logger = address.String(), slog.New(slog.NewTextHandler(&log, nil))
	f.startWorker(f.worker)
	expect.WaitUntil(t, "the worker logs a failed dispatch", func() bool { return log.entryCount.Load() > 0 })
	expect.Equal(t, len(f.listPendingRequests()), 1)
	proxy.Start()
	f.waitForCompletion()
	expect.Equal(t, f.countReports(installID), 0)
}

func TestReportsExpireAfter30DaysEvenWithoutRedis(t *testing.T) {
	f := newFixture(t)
	expiredID, recentID := f.addReportAndRequest(), uuid.New()
	f.addReport(recentID)
	for installID, ageDays := range map[uuid.UUID]int{expiredID: 30, recentID: 29} {
		postgrestest.Exec(t, f.databaseURL,
			"UPDATE diagnostic_reports SET received_at = now() - make_interval(hours => 24 * $2) WHERE install_id = $1", installID, ageDays)
	}
	f.worker.RedisURL = ""
	f.startWorker(f.worker)
	expect.WaitUntil(t, "the expired report is deleted", func() bool { return f.countReports(expiredID) == 0 })
	expect.Equal(t, []int{f.countReports(recentID), len(f.listPendingRequests())}, []int{1, 1})
}

func TestInvalidRedisAddressIsAnError(t *testing.T) {
	worker := Worker{RedisURL: "127.0.0.1:6379"}
	expect.ErrorText(t, worker.Run(t.Context()), "the Redis address must have the form")
}
