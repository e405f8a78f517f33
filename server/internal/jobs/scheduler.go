package jobs

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/exec"
	"runtime"
	"slices"
	"time"

	"github.com/robfig/cron/v3"

	"mimosa/server/internal/mail"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

// Scheduler runs the import on the region's schedule, once for all replicas of a database. The import
// is a child process of the lowest priority, so that requests do not wait for its CPU time or its
// garbage collection, and outlive its crash.
type Scheduler struct {
	Region *region.Region
	Store  *postgres.Store
	// ImportCommand is the program and the arguments of `mimosa import`.
	ImportCommand []string
	Now           func() time.Time
	// Mailer and OperatorAddress are optional. With both, a failure or an expiring timetable yields a mail.
	Mailer          *mail.Sender
	OperatorAddress string
	Logger          *slog.Logger
}

// Run works until ctx is cancelled.
func (s *Scheduler) Run(ctx context.Context) {
	schedule, err := cron.ParseStandard(s.Region.ImportSchedule)
	if err != nil {
		s.Logger.Error("no import is scheduled", "error", err)
		return
	}
	scheduler := cron.New(cron.WithLocation(s.Region.Location), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	scheduler.Schedule(schedule, cron.FuncJob(func() { s.runScheduledImport(ctx, schedule, time.Now()) }))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (s *Scheduler) runScheduledImport(ctx context.Context, schedule cron.Schedule, startedAt time.Time) {
	var output bytes.Buffer
	wasDue, err := s.importIfDue(ctx, schedule, startedAt, &output)
	needsRenewal := false
	if wasDue && err == nil {
		needsRenewal, err = s.hasExpiringTimetable(ctx)
	}
	switch {
	case ctx.Err() != nil:
	case err != nil:
		s.notifyOperator(ctx, "import failed", fmt.Sprintf("%sThe scheduled import failed: %v\n", &output, err))
	case !wasDue:
		s.Logger.Info("another replica has run the scheduled import")
	case needsRenewal:
		s.notifyOperator(ctx, fmt.Sprintf("a timetable has less than %d days left", minRemainingDays), output.String())
	default:
		s.Logger.Info("import succeeded", "report", output.String())
	}
}

// importIfDue does nothing when another replica has finished this run of the schedule. A replica that
// waits for the lock takes over from one that dies, or whose import is killed.
func (s *Scheduler) importIfDue(ctx context.Context, schedule cron.Schedule, startedAt time.Time, output *bytes.Buffer) (wasDue bool, err error) {
	session, err := s.Store.BeginScheduledRun(ctx)
	if err != nil {
		return false, err
	}
	defer session.Close()
	lastRunAt, err := session.GetLastRun(ctx)
	if err != nil || schedule.Next(lastRunAt.In(s.Region.Location)).After(startedAt) {
		return false, err
	}

	command := exec.CommandContext(ctx, s.ImportCommand[0], s.ImportCommand[1:]...)
	// A container's CPU quota ignores priorities, so the import also keeps to one core.
	command.Env = append(os.Environ(), "GOMAXPROCS=1")
	command.Stdout, command.Stderr = output, output
	// Linux kills the child when the thread that started it ends, so that thread is reserved until then.
	runtime.LockOSThread()
	defer runtime.UnlockOSThread()
	if err := startAtLowestPriority(command); err != nil {
		return true, err
	}
	err = command.Wait()
	if command.ProcessState.Exited() {
		err = errors.Join(err, session.SetLastRun(ctx, startedAt))
	}
	return true, err
}

func (s *Scheduler) hasExpiringTimetable(ctx context.Context) (bool, error) {
	validUntil, err := s.Store.GetValidUntil(ctx)
	today := timetable.DateAt(s.Now(), s.Region.Location)
	return slices.ContainsFunc(s.Region.Networks, func(network region.Network) bool {
		return isExpiring(validUntil[network.ID], today)
	}), err
}

func (s *Scheduler) notifyOperator(ctx context.Context, subject, body string) {
	s.Logger.Error(subject, "report", body)
	if err := s.Mailer.Send(ctx, s.OperatorAddress, "Mimosa: "+subject, body); err != nil {
		s.Logger.Error("the operator was not notified", "error", err)
	}
}
