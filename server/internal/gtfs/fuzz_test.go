package gtfs

import (
	"maps"
	"math"
	"slices"
	"testing"

	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

// FuzzRead replaces one file of a feed that uses every file. Read must fail or return a consistent schedule.
func FuzzRead(f *testing.F) {
	complete := gtfstest.NewCompleteFeed()
	fileNames := slices.Sorted(maps.Keys(complete))
	for index, name := range fileNames {
		f.Add(uint8(index), complete[name])
	}
	options := newOptions(f)
	f.Fuzz(func(t *testing.T, fileIndex uint8, content string) {
		files := maps.Clone(complete)
		files[fileNames[int(fileIndex)%len(fileNames)]] = content
		if feed, err := readArchive(t, files.Zip(t), options); err == nil {
			merged := timetable.Merge(feed.Schedule.Networks, []timetable.Schedule{feed.Schedule})
			CheckConsistency(t, timetable.New(merged, options.Location))
		}
	})
}

// CheckConsistency checks the invariants that package timetable documents.
func CheckConsistency(t *testing.T, tt *timetable.Timetable) {
	t.Helper()
	for index, stop := range tt.Stops {
		if found, _ := tt.FindStop(stop.ID); int(found) != index || len(tt.Platforms[index]) == 0 || stop.Name == "" {
			t.Fatalf("stop %s is a duplicate, has no platform or has no name", stop.ID)
		}
	}
	for _, pattern := range tt.Patterns {
		checkPattern(t, tt, pattern)
	}
	for _, trip := range tt.Trips {
		network := tt.Networks[tt.Lines[tt.Patterns[trip.Pattern].Line].Network]
		dates := tt.Services[trip.Service]
		if !slices.IsSorted(dates) || !network.Covers(dates[0]) || !network.Covers(dates[len(dates)-1]) || trip.StartTime < 0 {
			t.Fatalf("trip %s has invalid dates or a negative start time", trip.ID)
		}
	}
	for _, continuation := range tt.Continuations {
		arrival, _ := tt.GetScheduledTimes(continuation.From, len(tt.GetPattern(continuation.From).Calls)-1)
		if continuation.From == continuation.To || arrival > tt.Trips[continuation.To].StartTime {
			t.Fatalf("trip %s continues as a trip that has already left", tt.Trips[continuation.From].ID)
		}
	}
}

func checkPattern(t *testing.T, tt *timetable.Timetable, pattern timetable.Pattern) {
	t.Helper()
	var pointIndexes []int32
	for _, call := range pattern.Calls {
		pointIndexes = append(pointIndexes, call.ShapePointIndex)
		point := tt.Shapes[pattern.Shape][call.ShapePointIndex]
		if tt.Stops[call.Stop].Parent == timetable.NoIndex || math.IsNaN(point.Lat+point.Lon) {
			t.Fatalf("pattern %s calls at a parent stop or at an invalid point", pattern.ID)
		}
	}
	if !slices.IsSorted(pointIndexes) {
		t.Fatalf("shape point indexes of pattern %s decrease: %v", pattern.ID, pointIndexes)
	}
	for _, profile := range pattern.Profiles {
		times := []int32{0}
		for index := range pattern.Calls {
			times = append(times, profile.Arrivals[index], profile.Departures[index])
		}
		if !slices.IsSorted(times) {
			t.Fatalf("times of pattern %s decrease: %v", pattern.ID, times)
		}
	}
}
