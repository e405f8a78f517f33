package jobs

import (
	"context"
	"fmt"
	"io"
	"time"

	"mimosa/server/internal/download"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/geocode"
	"mimosa/server/internal/gtfs"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/region"
	"mimosa/server/internal/streets"
)

const (
	feedTimeout    = 2 * time.Minute
	mapDataTimeout = 10 * time.Minute
)

// Names of artifacts. The first two are also the names of their sources.
const (
	addressesName = "addresses"
	streetsName   = "streets"
	placesName    = "places"
)

// compiledSource has either a feed or artifacts.
type compiledSource struct {
	feed      *gtfs.Feed
	artifacts []postgres.Artifact
	summary   string
}

// listSources returns the networks in the region's order, then the addresses and the streets.
func listSources(ctx context.Context, area *region.Region, session *postgres.ImportSession) ([]source, error) {
	var sources []source
	for _, network := range area.Networks {
		assignments, err := session.ListParentAssignments(ctx, network.ID)
		if err != nil {
			return nil, err
		}
		sources = append(sources, newFeedSource(gtfs.Options{
			Network: network, Location: area.Location, BoundingBox: area.BoundingBox, ParentAssignments: assignments,
		}))
	}
	if area.AddressesURL != "" {
		sources = append(sources, newAddressSource(area.AddressesURL, area.BoundingBox))
	}
	if area.StreetsURL != "" {
		sources = append(sources, newStreetSource(area.StreetsURL, area.BoundingBox))
	}
	return sources, nil
}

func newFeedSource(options gtfs.Options) source {
	network := options.Network
	return source{
		name: network.ID,
		request: download.Request{
			URL: network.GTFSFeedURL, Headers: network.RequestHeaders, Timeout: feedTimeout, MaxBytes: gtfs.MaxArchiveBytes,
		},
		compile: func(ctx context.Context, file *io.SectionReader) (compiledSource, error) {
			feed, err := gtfs.Read(ctx, file, file.Size(), options)
			if err != nil {
				return compiledSource{}, err
			}
			return compiledSource{feed: feed, summary: summarizeFeed(feed)}, nil
		},
	}
}

func summarizeFeed(feed *gtfs.Feed) string {
	schedule := feed.Schedule
	return fmt.Sprintf("%d stops and platforms, %d lines, %d trips (%d invalid, %d excluded), valid from %s to %s",
		len(schedule.Stops), len(schedule.Lines), len(schedule.Trips), feed.Report.InvalidTripCount,
		feed.Report.ExcludedTripCount, schedule.Networks[0].ValidFrom, schedule.Networks[0].ValidUntil)
}

func newAddressSource(address string, box geo.BoundingBox) source {
	return source{
		name:    addressesName,
		request: download.Request{URL: address, Timeout: mapDataTimeout, MaxBytes: geocode.MaxFileBytes},
		compile: func(_ context.Context, file *io.SectionReader) (compiledSource, error) {
			content, report, err := geocode.CompileAddresses(file, box)
			if err != nil {
				return compiledSource{}, err
			}
			artifact := postgres.Artifact{Name: addressesName, FormatVersion: geocode.FormatVersion, Content: content}
			return compiledSource{artifacts: []postgres.Artifact{artifact}, summary: report.String()}, nil
		},
	}
}

func newStreetSource(address string, box geo.BoundingBox) source {
	return source{
		name:    streetsName,
		request: download.Request{URL: address, Timeout: mapDataTimeout, MaxBytes: osm.MaxFileBytes},
		compile: func(ctx context.Context, file *io.SectionReader) (compiledSource, error) {
			extract, err := osm.Read(ctx, file, box)
			if err != nil {
				return compiledSource{}, err
			}
			graph, err := streets.Compile(extract)
			if err != nil {
				return compiledSource{}, err
			}
			places, err := geocode.CompilePlaces(extract.Places)
			if err != nil {
				return compiledSource{}, err
			}
			return compiledSource{
				artifacts: []postgres.Artifact{
					{Name: streetsName, FormatVersion: streets.FormatVersion, Content: graph},
					{Name: placesName, FormatVersion: geocode.FormatVersion, Content: places},
				},
				summary: fmt.Sprintf("%d ways, %d named places", len(extract.Ways), len(extract.Places)),
			}, nil
		},
	}
}
