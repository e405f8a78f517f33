// Package gtfstest builds small GTFS archives for tests.
package gtfstest

import (
	"archive/zip"
	"bytes"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"testing"
)

// Feed maps each file name to its content.
type Feed map[string]string

// NewFeed returns a valid feed in which trip T1 of bus route R1 calls at stops A, B and C at 08:00,
// 08:10 and 08:20 on every day of 2027.
func NewFeed() Feed {
	return Feed{
		"agency.txt": `agency_id,agency_name,agency_url,agency_timezone,agency_phone
AG,Example Transit,https://transit.example,Europe/Paris,0400000000
`,
		"stops.txt": `stop_id,stop_name,stop_lat,stop_lon
A,Marché,43.60,7.00
B,Lycée,43.61,7.00
C,Plage,43.64,7.00
`,
		"routes.txt": `route_id,agency_id,route_short_name,route_long_name,route_type,route_color,route_text_color
R1,AG,1,Marché - Plage,3,ff0000,ffffff
`,
		"calendar.txt": `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
DAILY,1,1,1,1,1,1,1,20270101,20271231
`,
		"trips.txt": `route_id,service_id,trip_id,trip_headsign
R1,DAILY,T1,Plage
`,
		"stop_times.txt": `trip_id,arrival_time,departure_time,stop_id,stop_sequence
T1,08:00:00,08:00:00,A,1
T1,08:10:00,08:10:00,B,2
T1,08:20:00,08:20:00,C,3
`,
	}
}

// Zip returns the feed as a zip archive.
func (f Feed) Zip(tb testing.TB) []byte {
	tb.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, name := range slices.Sorted(maps.Keys(f)) {
		file, err := writer.Create(name)
		if err == nil {
			_, err = file.Write([]byte(f[name]))
		}
		if err != nil {
			tb.Fatal(err)
		}
	}
	if err := writer.Close(); err != nil {
		tb.Fatal(err)
	}
	return archive.Bytes()
}

// WriteFile writes the archive to a temporary directory and returns its path.
func (f Feed) WriteFile(tb testing.TB) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), "gtfs.zip")
	if err := os.WriteFile(path, f.Zip(tb), 0o600); err != nil {
		tb.Fatal(err)
	}
	return path
}
