// Package polling runs recurring feed polls, each independent of the others.
package polling

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"mimosa/server/internal/download"
)

const (
	// maxBackoffFactor bounds the wait after failures, as a multiple of the task's interval.
	maxBackoffFactor = 8
	maxRetryAfter    = time.Hour
)

// Task polls one feed.
type Task struct {
	Name string
	// Interval is rounded down to whole seconds, and is at least 1 s.
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Scheduler runs tasks at their intervals, and less often while they fail.
type Scheduler struct {
	runners []*taskRunner
}

// NewScheduler returns a scheduler that logs the failures and recoveries of tasks.
func NewScheduler(tasks []Task, logger *slog.Logger) *Scheduler {
	scheduler := &Scheduler{}
	for _, task := range tasks {
		scheduler.runners = append(scheduler.runners, &taskRunner{task: task, logger: logger.With("feed", task.Name)})
	}
	return scheduler
}

// Run runs every task at once and then on schedule. It returns when ctx is done and no task runs.
func (s *Scheduler) Run(ctx context.Context) {
	schedule := cron.New()
	for _, runner := range s.runners {
		schedule.Schedule(cron.Every(runner.task.Interval), cron.FuncJob(func() { runner.handleTick(ctx) }))
	}
	schedule.Start()
	s.PollNow(ctx)
	<-ctx.Done()
	<-schedule.Stop().Done()
}

// PollNow runs every task, whatever its backoff, and returns when all have finished.
func (s *Scheduler) PollNow(ctx context.Context) {
	var group sync.WaitGroup
	for _, runner := range s.runners {
		group.Go(func() {
			runner.mutex.Lock()
			defer runner.mutex.Unlock()
			runner.runTask(ctx)
		})
	}
	group.Wait()
}

type taskRunner struct {
	task   Task
	logger *slog.Logger

	// mutex is held while the task runs.
	mutex        sync.Mutex
	failureCount int
	ticksToSkip  int
}

func (r *taskRunner) handleTick(ctx context.Context) {
	if !r.mutex.TryLock() {
		return
	}
	defer r.mutex.Unlock()
	if r.ticksToSkip > 0 {
		r.ticksToSkip--
		return
	}
	r.runTask(ctx)
}

func (r *taskRunner) runTask(ctx context.Context) {
	err := r.callTask(ctx)
	switch {
	case ctx.Err() != nil:
	case err != nil:
		r.failureCount++
		r.ticksToSkip = r.getBackoffTicks(err) - 1
		r.logger.Warn("poll failed", "error", err, "failureCount", r.failureCount)
	case r.failureCount > 0:
		r.failureCount, r.ticksToSkip = 0, 0
		r.logger.Info("poll recovered")
	}
}

// callTask returns a panic as an error, so that one feed's content cannot stop the server.
func (r *taskRunner) callTask(ctx context.Context) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v", recovered)
		}
	}()
	return r.task.Run(ctx)
}

// getBackoffTicks returns the number of intervals until the next attempt. It doubles with each
// failure, and honours a Retry-After header.
func (r *taskRunner) getBackoffTicks(err error) int {
	tickCount := 1
	for range r.failureCount - 1 {
		tickCount = min(2*tickCount, maxBackoffFactor)
	}
	if statusError, isFound := errors.AsType[*download.StatusError](err); isFound {
		retryAfter := min(statusError.RetryAfter, maxRetryAfter)
		tickCount = max(tickCount, int((retryAfter+r.task.Interval-1)/r.task.Interval))
	}
	return tickCount
}
