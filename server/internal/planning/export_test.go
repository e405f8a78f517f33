package planning

import (
	"encoding/csv"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

var exportDirectory = flag.String("export-directory", "", "where BenchmarkPlan writes its input, for bench/minotor")

// exportBenchmarkInput writes requests, and the trips of their date as one GTFS feed.
func exportBenchmarkInput(b *testing.B, source *timetable.Timetable, requests []Request) {
	date := timetable.DateAt(requests[0].Time, source.Location)
	var queries []map[string]any
	for _, request := range requests {
		queries = append(queries, map[string]any{
			"originId":        request.Origin.StopID,
			"destinationId":   request.Destination.StopID,
			"departureMinute": request.Time.Sub(date.Start(source.Location)).Minutes(),
		})
	}
	encodedQueries, err := json.Marshal(map[string]any{"date": date.String(), "queries": queries})
	err = errors.Join(err,
		os.WriteFile(filepath.Join(*exportDirectory, "queries.json"), encodedQueries, 0o600),
		os.WriteFile(filepath.Join(*exportDirectory, "gtfs.zip"), convertToFeed(source, date).Zip(b), 0o600))
	if err != nil {
		b.Fatal(err)
	}
}

func convertToFeed(source *timetable.Timetable, date timetable.Date) gtfstest.Feed {
	tables := map[string][][]string{}
	addRow := func(file string, values ...any) {
		row := make([]string, len(values))
		for index, value := range values {
			row[index] = fmt.Sprint(value)
		}
		tables[file] = append(tables[file], row)
	}
	formatSeconds := func(seconds int32) string {
		return fmt.Sprintf("%02d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
	}
	callTypes := map[bool]int{true: 0, false: 1}

	addRow("calendar_dates.txt", "service_id", "date", "exception_type")
	addRow("calendar_dates.txt", "day", strings.ReplaceAll(date.String(), "-", ""), 1)
	addRow("stops.txt", "stop_id", "stop_name", "stop_lat", "stop_lon", "location_type", "parent_station")
	for _, stop := range source.Stops {
		if stop.Parent == timetable.NoIndex {
			addRow("stops.txt", stop.ID, stop.Name, stop.Point.Lat, stop.Point.Lon, 1, "")
		} else {
			addRow("stops.txt", stop.ID, stop.Name, stop.Point.Lat, stop.Point.Lon, 0, source.Stops[stop.Parent].ID)
		}
	}
	addRow("routes.txt", "route_id", "route_short_name", "route_type")
	for _, line := range source.Lines {
		addRow("routes.txt", line.ID, line.ShortName, 3)
	}
	addRow("trips.txt", "trip_id", "route_id", "service_id")
	addRow("stop_times.txt", "trip_id", "stop_sequence", "stop_id", "arrival_time", "departure_time", "pickup_type", "drop_off_type")
	for tripIndex, trip := range source.Trips {
		if !source.Services[trip.Service].RunsOn(date) {
			continue
		}
		pattern := &source.Patterns[trip.Pattern]
		addRow("trips.txt", trip.ID, source.Lines[pattern.Line].ID, "day")
		for callIndex, call := range pattern.Calls {
			arrival, departure := source.GetScheduledTimes(timetable.TripIndex(tripIndex), callIndex)
			addRow("stop_times.txt", trip.ID, callIndex, source.Stops[call.Stop].ID, formatSeconds(arrival), formatSeconds(departure),
				callTypes[call.CanBoard && call.BoardingRule == timetable.NoIndex], callTypes[call.CanAlight && call.AlightingRule == timetable.NoIndex])
		}
	}

	feed := gtfstest.Feed{}
	for file, rows := range tables {
		var text strings.Builder
		_ = csv.NewWriter(&text).WriteAll(rows) // A strings.Builder does not fail.
		feed[file] = text.String()
	}
	return feed
}
