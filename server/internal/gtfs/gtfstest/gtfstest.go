// Package gtfstest builds small GTFS archives for tests.
package gtfstest

import (
	"archive/zip"
	"bytes"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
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

// NewCompleteFeed returns a valid feed that uses every file and column that package gtfs reads.
func NewCompleteFeed() Feed {
	feed := NewFeed()
	feed["stops.txt"] = `stop_id,stop_code,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding,platform_code
S,,Gare,43.60,7.00,1,,1,
A,101,Gare,43.6001,7.00,0,S,0,V1
B,102,LYCEE,43.61,7.00,0,,2,
C,103,Plage,43.64,7.00,0,,,
`
	feed["routes.txt"] += "R2,AG,K2,Plage - Gare,2,0749FF,000000\n"
	feed["calendar_dates.txt"] = `service_id,date,exception_type
DAILY,20270501,2
EVENT,20270714,1
`
	feed["trips.txt"] = `route_id,service_id,trip_id,trip_headsign,direction_id,block_id,shape_id,wheelchair_accessible
R1,DAILY,T1,Plage,0,X,SH,1
R2,EVENT,T2,86012,1,X,,2
R1,DAILY,T3,Plage,0,,SH,
`
	feed["stop_times.txt"] = `trip_id,arrival_time,departure_time,stop_id,stop_sequence,stop_headsign,pickup_type,drop_off_type,shape_dist_traveled,pickup_booking_rule_id,drop_off_booking_rule_id
T1,08:00:00,08:00:00,A,1,Plage via Lycée,0,0,0,,
T1,,,B,5,,2,2,1.2,EVE,HOUR
T1,08:20:00,08:20:00,C,9,,0,0,4.8,,
T2,08:25:00,08:25:00,C,1,,,,,,
T2,08:30:00,08:32:00,B,2,,1,0,,,
T2,24:40:00,24:40:00,A,3,,,,,,
T3,09:00:00,09:00:00,A,1,,,,,,
T3,09:15:00,09:15:00,C,2,,,,,,
`
	feed["shapes.txt"] = `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
SH,43.60,7.00,1
SH,43.62,7.001,2
SH,43.64,7.00,3
`
	feed["frequencies.txt"] = `trip_id,start_time,end_time,headway_secs
T3,09:00:00,10:00:00,1800
`
	feed["booking_rules.txt"] = `booking_rule_id,booking_type,prior_notice_duration_min,prior_notice_last_day,prior_notice_last_time,message,phone_number,info_url,booking_url
EVE,2,,1,16:00:00,Réservez la veille,0400000001,,https://book.example
HOUR,1,60,,,Réservez une heure avant,0400000002,https://info.example,
`
	feed["transfers.txt"] = `from_stop_id,to_stop_id,from_route_id,to_route_id,from_trip_id,to_trip_id,transfer_type,min_transfer_time
S,B,R1,R2,,,2,420
B,C,,,T1,T2,3,
,,,,T1,T2,4,
`
	return feed
}

// Replace returns a copy of the feed with each old string of the old, new pairs replaced in every file.
func (f Feed) Replace(pairs ...string) Feed {
	replaced := Feed{}
	for name, content := range f {
		replaced[name] = strings.NewReplacer(pairs...).Replace(content)
	}
	return replaced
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
		expect.NoError(tb, err)
	}
	expect.NoError(tb, writer.Close())
	return archive.Bytes()
}

// WriteFile writes the archive to a temporary directory and returns its path.
func (f Feed) WriteFile(tb testing.TB) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), "gtfs.zip")
	expect.NoError(tb, os.WriteFile(path, f.Zip(tb), 0o600))
	return path
}
