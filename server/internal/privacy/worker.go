// Package privacy carries out riders' deletion requests and enforces the retention of their reports.
package privacy

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/robfig/cron/v3"

	"mimosa/server/internal/mail"
	"mimosa/server/internal/postgres"
)

const (
	purgeInterval = time.Hour
	// retention is 30 days less one purge interval, so that no report is kept longer than 30 days.
	retention = 30*24*time.Hour - purgeInterval

	deletionTaskType     = "privacy:delete-reports"
	defaultQueueName     = "privacy"
	defaultRetryInterval = time.Minute
	dispatchInterval     = time.Second
	maxDispatchCount     = 1000
	taskTimeout          = 45 * time.Second
	taskConcurrency      = 2
)

// Worker moves pending requests from PostgreSQL to an asynq queue, and processes that queue.
// A request stays pending in PostgreSQL until it is complete, so the loss of a task loses nothing.
type Worker struct {
	Store *postgres.Store
	// RedisURL can be empty, which leaves requests pending.
	RedisURL string
	// Mailer and ContactAddress are optional. With both, each request appears in a receipt.
	Mailer         *mail.Sender
	ContactAddress string
	Logger         *slog.Logger
	// QueueName is "privacy" when empty.
	QueueName string
	// RetryInterval is the time after which a failed or lost task, or a receipt, is tried again: 1 min when zero.
	RetryInterval time.Duration
}

// Run works until ctx is cancelled. It fails only when RedisURL is invalid.
func (w *Worker) Run(ctx context.Context) error {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	if w.RedisURL != "" {
		connection, err := asynq.ParseRedisURI(w.RedisURL)
		if err != nil {
			// err can hold the password.
			return errors.New("the Redis address must have the form redis[s]://[:password@]host:port[/database]")
		}
		server := w.newTaskServer(connection)
		if err := server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
			return fmt.Errorf("start the task server: %w", err)
		}
		defer server.Shutdown()
		client := asynq.NewClient(connection)
		defer client.Close()
		scheduler.Schedule(cron.Every(dispatchInterval), w.newDispatchJob(ctx, client))
		scheduler.Schedule(cron.Every(dispatchInterval), w.newReceiptJob(ctx))
	}
	w.purgeExpiredData(ctx)
	scheduler.Schedule(cron.Every(purgeInterval), cron.FuncJob(func() { w.purgeExpiredData(ctx) }))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func (w *Worker) getQueueName() string { return cmp.Or(w.QueueName, defaultQueueName) }

func (w *Worker) getRetryInterval() time.Duration {
	return cmp.Or(w.RetryInterval, defaultRetryInterval)
}

func (w *Worker) newTaskServer(connection asynq.RedisConnOpt) *asynq.Server {
	return asynq.NewServer(connection, asynq.Config{
		Concurrency: taskConcurrency,
		Queues:      map[string]int{w.getQueueName(): 1},
		// While Redis is down asynq logs several errors a second. The dispatch job reports that once.
		LogLevel: asynq.FatalLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, _ *asynq.Task, err error) {
			w.Logger.Error("deletion request failed and will be retried", "error", err)
		}),
	})
}

// newDispatchJob returns a job that logs only the first of consecutive failures.
func (w *Worker) newDispatchJob(ctx context.Context, client *asynq.Client) cron.FuncJob {
	wasFailing := false
	return func() {
		err := w.dispatchRequests(ctx, client)
		if err != nil && !wasFailing && ctx.Err() == nil {
			w.Logger.Warn("deletion requests cannot be dispatched and stay pending", "error", err)
		}
		wasFailing = err != nil
	}
}

func (w *Worker) dispatchRequests(ctx context.Context, client *asynq.Client) error {
	requestIDs, err := w.Store.ListPendingDeletionRequests(ctx, maxDispatchCount)
	if err != nil {
		return err
	}
	for _, requestID := range requestIDs {
		// The next dispatch after the uniqueness lock expires is the retry.
		_, err := client.EnqueueContext(ctx, asynq.NewTask(deletionTaskType, requestID[:]), asynq.Queue(w.getQueueName()),
			asynq.Unique(w.getRetryInterval()), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue the deletion request: %w", err)
		}
	}
	return nil
}

func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	requestID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("decode the request id: %w", err)
	}
	return w.Store.CompleteDeletionRequest(ctx, requestID)
}

func (w *Worker) purgeExpiredData(ctx context.Context) {
	if err := w.Store.DeleteExpiredRiderData(ctx, retention); err != nil && ctx.Err() == nil {
		w.Logger.Error("expired diagnostic reports were not deleted", "error", err)
	}
}
