// Package cli implements the subcommands that the production and development entry points share.
package cli

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"mimosa/server/internal/jobs"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/region"
	"mimosa/server/internal/service"
)

const usage = `Usage: mimosa COMMAND

Commands:
  migrate  Apply the database migrations.
  import   Import every source of the region file once.
  serve    Serve the API and run the scheduled jobs.

Environment:
  DATABASE_URL   PostgreSQL address (required)
  REGION_CONFIG  Path of the region file (required for import and serve)
  HTTP_ADDR      Listen address (default 127.0.0.1:8080)

docs/operations.md lists the other variables.
`

// Exit codes.
const (
	exitSuccess = 0
	exitFailure = 1
	exitUsage   = 2
)

// Environment is what a command takes from its process.
type Environment struct {
	Getenv func(name string) string
	Stdout io.Writer
	Stderr io.Writer
	Hooks  service.Hooks
}

// NewEnvironment returns the environment of the running process, on the system clock.
func NewEnvironment() Environment {
	return Environment{Getenv: os.Getenv, Stdout: os.Stdout, Stderr: os.Stderr, Hooks: service.Hooks{Now: time.Now}}
}

var commands = map[string]func(context.Context, service.Config, Environment) error{
	"migrate": runMigrate,
	"import":  runImport,
	"serve":   runServe,
}

// Run runs the command named by arguments until it ends, or until SIGINT or SIGTERM. It returns
// the exit code.
func Run(ctx context.Context, arguments []string, environment Environment) int {
	if len(arguments) == 1 && (arguments[0] == "help" || arguments[0] == "-h" || arguments[0] == "--help") {
		fmt.Fprint(environment.Stdout, usage)
		return exitSuccess
	}
	if len(arguments) != 1 || commands[arguments[0]] == nil {
		fmt.Fprint(environment.Stderr, usage)
		return exitUsage
	}
	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := service.ReadConfig(environment.Getenv)
	if err == nil {
		err = commands[arguments[0]](ctx, config, environment)
	}
	if err != nil {
		fmt.Fprintf(environment.Stderr, "mimosa %s: %v\n", arguments[0], err)
		return exitFailure
	}
	return exitSuccess
}

func runMigrate(ctx context.Context, config service.Config, environment Environment) error {
	if err := postgres.Migrate(ctx, config.DatabaseURL); err != nil {
		return err
	}
	fmt.Fprintln(environment.Stdout, "The database is up to date.")
	return nil
}

func runImport(ctx context.Context, config service.Config, environment Environment) error {
	regionConfig, store, err := openSources(ctx, config)
	if err != nil {
		return err
	}
	defer store.Close()
	importer := &jobs.Importer{Region: regionConfig, Store: store, Now: environment.Hooks.Now, Progress: environment.Stdout}
	report, err := importer.Run(ctx)
	if err != nil {
		return err
	}
	fmt.Fprint(environment.Stdout, report)
	if report.HasFailure() {
		return errors.New("a source failed and keeps its previous data")
	}
	return nil
}

func runServe(ctx context.Context, config service.Config, environment Environment) error {
	regionConfig, store, err := openSources(ctx, config)
	if err != nil {
		return err
	}
	defer store.Close()
	logger := slog.New(slog.NewJSONHandler(environment.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	server, err := service.New(config, regionConfig, store, logger, environment.Hooks)
	if err != nil {
		return err
	}
	return server.Run(ctx)
}

func openSources(ctx context.Context, config service.Config) (*region.Region, *postgres.Store, error) {
	if config.RegionPath == "" {
		return nil, nil, errors.New("REGION_CONFIG is not set; expected the path of a region file")
	}
	regionConfig, err := region.Load(config.RegionPath)
	if err != nil {
		return nil, nil, err
	}
	store, err := postgres.Open(ctx, config.DatabaseURL)
	return regionConfig, store, err
}
