package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"mimosa/server/internal/mail"
)

// Scheduler runs the import on the region's schedule, once for all replicas of a database.
type Scheduler struct {
	Importer *Importer
	// Mailer and OperatorAddress are optional. With both, a failure or an expiring timetable yields a mail.
	Mailer          *mail.Sender
	OperatorAddress string
	Logger          *slog.Logger
}

// Run works until ctx is cancelled.
func (s *Scheduler) Run(ctx context.Context) {
	area := s.Importer.Region
	schedule, err := cron.ParseStandard(area.ImportSchedule)
	if err != nil {
		s.Logger.Error("no import is scheduled", "error", err)
		return
	}
	scheduler := cron.New(cron.WithLocation(area.Location), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	scheduler.Schedule(schedule, cron.FuncJob(func() { s.runScheduledImport(ctx, schedule, time.Now()) }))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (s *Scheduler) runScheduledImport(ctx context.Context, schedule cron.Schedule, startedAt time.Time) {
	report, err := s.importIfDue(ctx, schedule, startedAt)
	switch {
	case ctx.Err() != nil:
	case err != nil:
		s.notifyOperator(ctx, "import failed", fmt.Sprintf("The import did not complete: %v\n", err))
	case report == nil:
		s.Logger.Info("another replica has run the scheduled import")
	case report.HasFailure():
		s.notifyOperator(ctx, "import failed", report.String())
	case report.hasExpiringTimetable():
		s.notifyOperator(ctx, fmt.Sprintf("a timetable has less than %d days left", minRemainingDays), report.String())
	default:
		s.Logger.Info("import succeeded", "report", report.String())
	}
}

// importIfDue returns a nil report when another replica has finished this run of the schedule. A replica
// that waits for the lock takes over from one that dies.
func (s *Scheduler) importIfDue(ctx context.Context, schedule cron.Schedule, startedAt time.Time) (*Report, error) {
	session, err := s.Importer.Store.BeginImport(ctx)
	if err != nil {
		return nil, err
	}
	defer session.Close()
	lastRunAt, err := session.GetLastScheduledRun(ctx)
	if err != nil {
		return nil, err
	}
	if schedule.Next(lastRunAt.In(s.Importer.Region.Location)).After(startedAt) {
		return nil, nil
	}
	// The other cores stay free for requests.
	report, err := s.Importer.runInSession(ctx, session, 1)
	if err != nil {
		return nil, err
	}
	return report, session.SetLastScheduledRun(ctx, startedAt)
}

func (s *Scheduler) notifyOperator(ctx context.Context, subject, body string) {
	s.Logger.Error(subject, "report", body)
	if err := s.Mailer.Send(ctx, s.OperatorAddress, "Mimosa: "+subject, body); err != nil {
		s.Logger.Error("the operator was not notified", "error", err)
	}
}
