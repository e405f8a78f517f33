// Package gtfs converts a static GTFS archive to a timetable.Schedule.
package gtfs

import (
	"context"
	"fmt"
	"io"
	"time"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

// Limits on one feed. A feed that exceeds one is refused.
const (
	// MaxArchiveBytes limits the download.
	MaxArchiveBytes      = 256 << 20
	maxUncompressedBytes = 2 << 30
	maxRowBytes          = 1 << 20
	maxRowCount          = 10_000_000
	maxTripCount         = 1_000_000
	maxValidityDays      = 40_000
	maxServiceDateCount  = 5_000_000
	maxTransferRuleCount = 1_000_000
)

const maxListedWarningCount = 20

// Options describes the network and the region of a feed.
type Options struct {
	Network  region.Network
	Location *time.Location
	// BoundingBox excludes each trip that has no call inside it.
	BoundingBox geo.BoundingBox
	// ParentAssignments are those of the network's earlier imports.
	ParentAssignments []ParentAssignment
}

// Feed is the result of reading one archive.
type Feed struct {
	// Schedule has one network, and only the stops, lines and services that its trips use.
	Schedule timetable.Schedule
	// ParentAssignments has one element for each platform to which the feed gives no parent.
	ParentAssignments []ParentAssignment
	Report            Report
}

// Report lists what was left out of a feed.
type Report struct {
	// InvalidTripCount counts the trips that were dropped with a warning.
	InvalidTripCount int
	// ExcludedTripCount counts the trips that are outside the region, filtered out or without a date.
	ExcludedTripCount int
	WarningCount      int
	// Warnings holds the first 20 warnings.
	Warnings []string
}

// addWarning counts a warning and lists it when it is among the first 20.
func (r *Report) addWarning(format string, arguments ...any) {
	r.WarningCount++
	if len(r.Warnings) < maxListedWarningCount {
		r.Warnings = append(r.Warnings, fmt.Sprintf(format, arguments...))
	}
}

// Read converts the zip archive in source. The result does not depend on the order of rows.
func Read(ctx context.Context, source io.ReaderAt, size int64, options Options) (*Feed, error) {
	files, err := openArchive(source, size)
	if err != nil {
		return nil, err
	}
	feed := &Feed{}
	rows, err := parseFeed(ctx, files, options, &feed.Report)
	if err != nil {
		return nil, err
	}
	if err := buildSchedule(ctx, rows, options, feed); err != nil {
		return nil, err
	}
	return feed, nil
}
