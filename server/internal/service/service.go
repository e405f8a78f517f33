// Package service connects the server's parts and runs them.
package service

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"slices"
	"sync/atomic"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/jobs"
	"mimosa/server/internal/mail"
	"mimosa/server/internal/metrics"
	"mimosa/server/internal/planning"
	"mimosa/server/internal/polling"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/privacy"
	"mimosa/server/internal/push"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/region"
)

// Hooks is what an entry point hands in. Only Now is required.
type Hooks struct {
	Now func() time.Time
	// Flags are the entry point's arguments before the subcommand. The scheduled import gets them too.
	Flags      []string
	Middleware []gin.HandlerFunc
	AddRoutes  func(router *gin.Engine, service *Service)
}

// Service is one replica of the server.
type Service struct {
	config Config
	region *region.Region
	store  *postgres.Store
	mailer *mail.Sender
	logger *slog.Logger
	hooks  Hooks
	// executablePath is the running program, which the scheduled import runs again.
	executablePath string

	realtime  *realtime.Store
	bikes     *bikes.Poller
	hub       *push.Hub
	scheduler *polling.Scheduler
	metrics   *metrics.Registry
	router    http.Handler
	// state is nil until a timetable is loaded.
	state atomic.Pointer[state]
}

// state is everything that is derived from one import. An import replaces it as a whole.
type state struct {
	*jobs.Dataset
	planner *planning.Planner
	overlay *realtime.Overlay
}

// New returns a service that is ready to run.
func New(config Config, regionConfig *region.Region, store *postgres.Store, logger *slog.Logger, hooks Hooks) (*Service, error) {
	mailer, err := mail.NewSender(config.SMTPURL, config.MailFrom)
	if err != nil {
		return nil, err
	}
	executablePath, err := os.Executable()
	if err != nil {
		return nil, fmt.Errorf("find the running program: %w", err)
	}
	s := &Service{
		executablePath: executablePath,
		config:         config,
		region:         regionConfig,
		store:          store,
		mailer:         mailer,
		logger:         logger,
		hooks:          hooks,
		realtime:       realtime.NewStore(),
		bikes:          bikes.NewPoller(regionConfig.BikeFeedURLs, hooks.Now),
		metrics:        metrics.NewRegistry(),
	}
	s.scheduler = polling.NewScheduler(s.listPollingTasks(), logger)
	s.registerGauges()
	if err := s.buildRouter(); err != nil {
		return nil, err
	}
	return s, nil
}

// Run serves until ctx is done or a listener fails. It returns when every part has stopped.
func (s *Service) Run(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	startJob := func(run func(context.Context)) {
		group.Go(func() error { run(ctx); return nil })
	}
	startListener := func(message, address string, handler http.Handler) {
		group.Go(func() error {
			return serveHTTP(ctx, address, handler, func(address string) { s.logger.Info(message, "address", address) })
		})
	}

	startListener("listening", s.config.HTTPAddress, s.router)
	if s.config.MetricsAddress != "" {
		startListener("serving metrics", s.config.MetricsAddress, s.metrics.NewHandler())
	}
	startJob(func(ctx context.Context) { jobs.WatchDataset(ctx, s.store, s.region, s.logger, s.useDataset) })
	startJob(s.scheduler.Run)
	startJob(s.runImportSchedule)
	group.Go(func() error { return s.runPrivacyWorker(ctx) })
	context.AfterFunc(ctx, s.hub.Close)
	return group.Wait()
}

// PollFeeds polls every realtime and bike feed now, and returns when the results are applied.
func (s *Service) PollFeeds(ctx context.Context) { s.scheduler.PollNow(ctx) }

func (s *Service) runImportSchedule(ctx context.Context) {
	scheduler := &jobs.Scheduler{
		Region: s.region, Store: s.store, Now: s.hooks.Now, Logger: s.logger,
		ImportCommand: slices.Concat([]string{s.executablePath}, s.hooks.Flags, []string{"import"}),
		Mailer:        s.mailer, OperatorAddress: s.config.OperatorEmail,
	}
	scheduler.Run(ctx)
}

func (s *Service) runPrivacyWorker(ctx context.Context) error {
	worker := &privacy.Worker{
		Store: s.store, RedisURL: s.config.RedisURL, Mailer: s.mailer, ContactAddress: s.config.PrivacyEmail, Logger: s.logger,
	}
	return worker.Run(ctx)
}

func (s *Service) useDataset(dataset *jobs.Dataset) {
	planner := planning.New(dataset.Timetable, dataset.Streets, s.region.BoundingBox)
	if s.state.Load() == nil {
		go planner.Prepare(s.hooks.Now())
	} else {
		// The previous planner serves until no request has to wait for the new one's tables.
		planner.Prepare(s.hooks.Now())
	}
	s.state.Store(&state{Dataset: dataset, planner: planner, overlay: s.realtime.AttachTimetable(dataset.Timetable)})
	s.logger.Info("timetable loaded", "revision", dataset.Revision, "tripCount", len(dataset.Timetable.Trips))
	s.hub.PublishChanges()
}
