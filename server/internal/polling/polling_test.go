package polling

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"mimosa/server/internal/download"
)

// recordPollSeconds runs a task with a 10 s interval, beside otherTasks, for duration on a fake
// clock. It returns the seconds at which the task started.
func recordPollSeconds(t *testing.T, duration time.Duration, getResult func(attempt int) error, otherTasks ...Task) []int {
	var seconds []int
	synctest.Test(t, func(t *testing.T) {
		startedAt := time.Now()
		ctx, cancel := context.WithTimeout(t.Context(), duration)
		defer cancel()
		task := Task{Interval: 10 * time.Second, Run: func(context.Context) error {
			seconds = append(seconds, int(time.Since(startedAt).Seconds()))
			return getResult(len(seconds))
		}}
		NewScheduler(append(otherTasks, task), slog.New(slog.DiscardHandler)).Run(ctx)
	})
	return seconds
}

func expectSeconds(t *testing.T, actual []int, expected ...int) {
	t.Helper()
	if !slices.Equal(actual, expected) {
		t.Errorf("poll seconds = %v, expected %v", actual, expected)
	}
}

func TestTaskRunsAtStartAndAtEachInterval(t *testing.T) {
	expectSeconds(t, recordPollSeconds(t, 25*time.Second, func(int) error { return nil }), 0, 10, 20)
}

func TestBackoffDoublesUpToItsLimit(t *testing.T) {
	actual := recordPollSeconds(t, 235*time.Second, func(int) error { return errors.New("unreachable") })
	expectSeconds(t, actual, 0, 10, 30, 70, 150, 230)
}

func TestSuccessEndsBackoff(t *testing.T) {
	actual := recordPollSeconds(t, 55*time.Second, func(attempt int) error {
		if attempt <= 2 {
			return errors.New("unreachable")
		}
		return nil
	})
	expectSeconds(t, actual, 0, 10, 30, 40, 50)
}

func TestRetryAfterIsHonoured(t *testing.T) {
	actual := recordPollSeconds(t, 55*time.Second, func(int) error {
		return &download.StatusError{StatusCode: 429, RetryAfter: 45 * time.Second}
	})
	expectSeconds(t, actual, 0, 50)
}

func TestPanicCountsAsFailure(t *testing.T) {
	expectSeconds(t, recordPollSeconds(t, 35*time.Second, func(int) error { panic("fault") }), 0, 10, 30)
}

func TestHangingTaskDoesNotDelayOthers(t *testing.T) {
	hangingTask := Task{Interval: 10 * time.Second, Run: func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	}}
	expectSeconds(t, recordPollSeconds(t, 25*time.Second, func(int) error { return nil }, hangingTask), 0, 10, 20)
}
