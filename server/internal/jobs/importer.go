// Package jobs imports a region's sources into PostgreSQL and loads them from there into memory.
package jobs

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"log"
	"os"
	"runtime"
	"runtime/debug"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"mimosa/server/internal/download"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

// Importer imports every source of a region.
type Importer struct {
	Region *region.Region
	Store  *postgres.Store
	Now    func() time.Time
	// Progress, when not nil, receives one line for each step.
	Progress io.Writer
	// DownloadTimeout, when not zero, replaces the timeout of every source.
	DownloadTimeout time.Duration
}

// source is one file to download and compile.
type source struct {
	// name is a network ID, "addresses" or "streets".
	name    string
	request download.Request
	compile func(ctx context.Context, file *io.SectionReader) (compiledSource, error)
}

// Run waits for any other import of the database to end, then imports every source. A source that fails
// keeps its previous data and is marked in the report. On an error, nothing is stored.
func (i *Importer) Run(ctx context.Context) (*Report, error) {
	progress := log.New(cmp.Or(i.Progress, io.Discard), "", 0)
	progress.Print("acquiring the import lock")
	session, err := i.Store.BeginImport(ctx)
	if err != nil {
		return nil, err
	}
	defer session.Close()
	sources, err := listSources(ctx, i.Region, session)
	if err != nil {
		return nil, err
	}
	results, errs := i.compileSources(ctx, sources, progress)
	if ctx.Err() != nil {
		return nil, context.Cause(ctx)
	}

	now := i.Now()
	data := postgres.Import{ImportedAt: now, Today: timetable.DateAt(now, i.Region.Location)}
	report := &Report{}
	for index, result := range results {
		report.Sources = append(report.Sources, newSourceReport(sources[index].name, result, errs[index]))
		if result.feed != nil {
			data.Feeds = append(data.Feeds, result.feed)
		}
		data.Artifacts = append(data.Artifacts, result.artifacts...)
	}
	previousValidUntil, err := i.Store.GetValidUntil(ctx)
	if err != nil {
		return nil, err
	}
	if len(data.Feeds) > 0 || len(data.Artifacts) > 0 {
		progress.Print("saving")
		if err := session.Save(ctx, data); err != nil {
			return nil, err
		}
	}
	for index, network := range i.Region.Networks {
		report.Sources[index].checkValidity(previousValidUntil[network.ID], results[index].feed, data.Today)
	}
	return report, nil
}

// compileSources downloads all sources at once, and compiles one for each core at a time.
func (i *Importer) compileSources(ctx context.Context, sources []source, progress *log.Logger) ([]compiledSource, []error) {
	results, errs := make([]compiledSource, len(sources)), make([]error, len(sources))
	cores := semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))
	var group sync.WaitGroup
	for index, source := range sources {
		source.request.Timeout = cmp.Or(i.DownloadTimeout, source.request.Timeout)
		group.Go(func() { results[index], errs[index] = source.downloadAndCompile(ctx, cores, progress) })
	}
	group.Wait()
	return results, errs
}

func (s source) downloadAndCompile(ctx context.Context, cores *semaphore.Weighted, progress *log.Logger) (_ compiledSource, err error) {
	// A decoder that panics on one source must not fail the others.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("internal error: %v\n%s", cause, debug.Stack())
		}
	}()
	file, err := os.CreateTemp("", "mimosa-import-*")
	if err != nil {
		return compiledSource{}, fmt.Errorf("create a temporary file: %w", err)
	}
	// Where an open file can be removed, doing so now leaves nothing behind if the process is killed.
	if os.Remove(file.Name()) != nil {
		defer os.Remove(file.Name())
	}
	defer file.Close()

	progress.Printf("%s: downloading %s", s.name, download.Redact(s.request.URL))
	if err := download.CopyTo(ctx, s.request, file); err != nil {
		return compiledSource{}, err
	}
	size, err := file.Seek(0, io.SeekCurrent)
	if err != nil {
		return compiledSource{}, err
	}
	if err := cores.Acquire(ctx, 1); err != nil {
		return compiledSource{}, err
	}
	defer cores.Release(1)
	progress.Printf("%s: reading %d kB", s.name, (size+999)/1000)
	return s.compile(ctx, io.NewSectionReader(file, 0, size))
}
