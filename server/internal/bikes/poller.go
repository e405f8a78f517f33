package bikes

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"mimosa/server/internal/download"
	"mimosa/server/internal/polling"
)

// Limits of one GBFS file.
const (
	fileTimeout    = 10 * time.Second
	maxFileBytes   = 16 << 20
	maxRecordCount = 20_000
)

// Poller holds the latest stations of each feed. It is safe for concurrent use.
type Poller struct {
	feedURLs []string
	now      func() time.Time
	snapshot atomic.Pointer[Snapshot]

	// mutex guards stationsByFeed and pollTimes, and orders the writes of snapshot.
	mutex          sync.Mutex
	stationsByFeed [][]Station
	pollTimes      []time.Time
}

// NewPoller returns a poller of the gbfs.json addresses feedURLs. It has no station until a task
// of ListTasks has run.
func NewPoller(feedURLs []string, now func() time.Time) *Poller {
	p := &Poller{feedURLs: feedURLs, now: now, stationsByFeed: make([][]Station, len(feedURLs)), pollTimes: make([]time.Time, len(feedURLs))}
	p.snapshot.Store(&Snapshot{})
	return p
}

// GetSnapshot returns the current stations. It is never nil.
func (p *Poller) GetSnapshot() *Snapshot { return p.snapshot.Load() }

// GetPollTime returns the time of a feed's last accepted poll, or the zero time before the first.
func (p *Poller) GetPollTime(feedIndex int) time.Time {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.pollTimes[feedIndex]
}

// ListTasks returns one task for each feed. A task that fails keeps the feed's previous stations.
func (p *Poller) ListTasks(interval time.Duration) []polling.Task {
	tasks := make([]polling.Task, len(p.feedURLs))
	for index, feedURL := range p.feedURLs {
		tasks[index] = polling.Task{Name: FormatSystemID(index), Interval: interval, Run: func(ctx context.Context) error {
			fetched, err := fetchSystem(ctx, feedURL)
			if err != nil {
				return err
			}
			stations, err := fetched.listStations(index, p.now())
			if err != nil {
				return err
			}
			p.publishStations(index, stations)
			return nil
		}}
	}
	return tasks
}

func (p *Poller) publishStations(feedIndex int, stations []Station) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	layoutVersion := p.snapshot.Load().LayoutVersion
	if !slices.EqualFunc(p.stationsByFeed[feedIndex], stations, func(a, b Station) bool { return a.ID == b.ID && a.Point == b.Point }) {
		layoutVersion++
	}
	p.stationsByFeed[feedIndex], p.pollTimes[feedIndex] = stations, p.now()
	p.snapshot.Store(&Snapshot{Stations: slices.Concat(p.stationsByFeed...), LayoutVersion: layoutVersion})
}

// discovery is a gbfs.json file.
type discovery struct {
	address       string
	addressByName map[string]string
}

func fetchSystem(ctx context.Context, feedURL string) (*system, error) {
	content, err := readFile(ctx, feedURL)
	d := discovery{address: feedURL}
	if err == nil {
		d.addressByName, err = parseDiscovery(content)
	}
	if err != nil {
		return nil, fmt.Errorf("gbfs.json: %w", err)
	}

	var s system
	if s.information, err = fetchRecords[stationInformation](ctx, d, "station_information", "stations"); err != nil {
		return nil, err
	}
	if s.statuses, err = fetchRecords[stationStatus](ctx, d, "station_status", "stations"); err != nil {
		return nil, err
	}
	if d.addressByName["vehicle_types"] != "" {
		if s.vehicleTypes, err = fetchRecords[vehicleType](ctx, d, "vehicle_types", "vehicle_types"); err != nil {
			return nil, err
		}
	}
	return &s, nil
}

func fetchRecords[T record](ctx context.Context, d discovery, name, key string) ([]T, error) {
	address, err := d.resolveAddress(name)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", name, err)
	}
	content, err := readFile(ctx, address)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", name, err)
	}
	records, err := parseRecords[T](content, key)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", name, err)
	}
	return records, nil
}

// resolveAddress returns the absolute address of the file name. Only a gbfs.json that is itself a
// local file can refer to local files. The errors omit addresses, which can hold an API key.
func (d discovery) resolveAddress(name string) (string, error) {
	if d.addressByName[name] == "" {
		return "", errors.New("gbfs.json does not list it")
	}
	base, baseErr := url.Parse(d.address)
	reference, referenceErr := url.Parse(d.addressByName[name])
	if baseErr != nil || referenceErr != nil {
		return "", errors.New("gbfs.json lists an invalid address")
	}
	address := base.ResolveReference(reference)
	if address.Scheme != "http" && address.Scheme != "https" && address.Scheme != base.Scheme {
		return "", fmt.Errorf("gbfs.json lists an address with the scheme %.20q; it must be http or https", address.Scheme)
	}
	return address.String(), nil
}

func readFile(ctx context.Context, address string) ([]byte, error) {
	return download.ReadAll(ctx, download.Request{URL: address, Timeout: fileTimeout, MaxBytes: maxFileBytes})
}
