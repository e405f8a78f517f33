package jobs

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"mimosa/server/internal/bundle"
	"mimosa/server/internal/geocode"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/region"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
)

const (
	revisionPollInterval = time.Second
	loadTimeout          = 2 * time.Minute
)

// Dataset is the imported data of one revision, in memory. It is immutable.
type Dataset struct {
	Revision  int64
	Timetable *timetable.Timetable
	Bundle    *bundle.Bundle
	// Streets and Addresses are nil, which their methods accept, when the region has no such data.
	Streets   *streets.Graph
	Addresses *geocode.Index
}

// WatchDataset calls onLoad with the stored data, and again after each import by any process, until ctx
// is cancelled. It does not call onLoad while no network has a timetable, and it outlasts database errors.
func WatchDataset(ctx context.Context, store *postgres.Store, area *region.Region, logger *slog.Logger, onLoad func(*Dataset)) {
	ticker := time.NewTicker(revisionPollInterval)
	defer ticker.Stop()
	var loadedRevision int64
	wasFailing := false
	for {
		dataset, err := loadIfChanged(ctx, store, area, logger, loadedRevision)
		if err != nil && !wasFailing && ctx.Err() == nil {
			logger.Error("the imported data cannot be read; any loaded data stays in use", "error", err)
		}
		wasFailing = err != nil
		if dataset != nil {
			loadedRevision = dataset.Revision
			if len(dataset.Timetable.Trips) > 0 {
				onLoad(dataset)
			}
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// loadIfChanged returns nil when the database is at loadedRevision.
func loadIfChanged(ctx context.Context, store *postgres.Store, area *region.Region, logger *slog.Logger, loadedRevision int64) (*Dataset, error) {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	revision, err := store.GetRevision(ctx)
	if err != nil || revision == loadedRevision {
		return nil, err
	}
	return LoadDataset(ctx, store, area, logger)
}

// LoadDataset reads the stored data of a region. Unreadable addresses or streets are logged and left
// out until the next import, so that they do not take the timetable with them.
func LoadDataset(ctx context.Context, store *postgres.Store, area *region.Region, logger *slog.Logger) (*Dataset, error) {
	networks, networkIDs := make([]timetable.Network, len(area.Networks)), make([]string, len(area.Networks))
	for index, network := range area.Networks {
		networks[index], networkIDs[index] = timetable.Network{ID: network.ID, Name: network.Name}, network.ID
	}
	snapshot, err := store.LoadSnapshot(ctx, networkIDs)
	if err != nil {
		return nil, err
	}
	dataset := &Dataset{Revision: snapshot.Revision}
	artifacts := artifactLoader{snapshot.Artifacts, area, logger}
	var group sync.WaitGroup
	group.Go(func() { dataset.Streets = artifacts.loadStreets() })
	defer group.Wait()
	dataset.Addresses = artifacts.loadAddresses()
	dataset.Timetable = timetable.New(timetable.Merge(networks, snapshot.Feeds), area.Location)
	dataset.Bundle, err = bundle.Build(bundle.Source{
		Region: area, Timetable: dataset.Timetable, ImportedAt: snapshot.ImportedAt, FindLocality: dataset.Addresses.FindLocality,
	})
	if err != nil {
		return nil, err
	}
	return dataset, nil
}

// artifactLoader decodes the artifacts whose source is still in the region file.
type artifactLoader struct {
	artifacts []postgres.Artifact
	area      *region.Region
	logger    *slog.Logger
}

func (l artifactLoader) loadStreets() *streets.Graph {
	content := l.findContent(streetsName, l.area.StreetsURL, streets.FormatVersion)
	if content == nil {
		return nil
	}
	graph, err := streets.Load(content)
	if err != nil {
		l.logger.Error("the stored street graph is unreadable; run `mimosa import`", "error", err)
		return nil
	}
	return graph
}

func (l artifactLoader) loadAddresses() *geocode.Index {
	index, err := geocode.Load(
		l.findContent(addressesName, l.area.AddressesURL, geocode.FormatVersion),
		l.findContent(placesName, l.area.StreetsURL, geocode.FormatVersion))
	if err != nil {
		l.logger.Error("the stored address index is unreadable; run `mimosa import`", "error", err)
		return nil
	}
	return index
}

func (l artifactLoader) findContent(name, sourceURL string, formatVersion int) []byte {
	for _, artifact := range l.artifacts {
		if artifact.Name != name || sourceURL == "" {
			continue
		}
		if artifact.FormatVersion == formatVersion {
			return artifact.Content
		}
		l.logger.Error("a stored artifact has another format version; run `mimosa import`",
			"name", name, "storedVersion", artifact.FormatVersion, "expectedVersion", formatVersion)
	}
	return nil
}
