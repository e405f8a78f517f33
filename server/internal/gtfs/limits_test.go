package gtfs

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
)

func TestFeedPastALimitIsRefused(t *testing.T) {
	for name, test := range map[string]struct {
		edit     func(gtfstest.Feed)
		expected string
	}{
		"row size": {
			func(files gtfstest.Feed) { files["stops.txt"] += strings.Repeat("x", 2*maxRowBytes) },
			"stops.txt row 5 exceeds the limit of 1048576 bytes",
		},
		"calendar span": {
			func(files gtfstest.Feed) { files["calendar.txt"] += joinRows("DAILY,1,1,1,1,1,1,1,20270101,99991231") },
			`service_id "DAILY" extends the calendar to 2027-01-01 through 9999-12-31, which exceeds the limit of 40000 days`,
		},
		"calendar expansion": {
			func(files gtfstest.Feed) {
				files["calendar.txt"] += strings.Repeat("DAILY,1,1,1,1,1,1,1,20000101,20991231\n", 200)
			},
			"exceeds the limit of 5000000 dates",
		},
		"frequency expansion": {
			func(files gtfstest.Feed) {
				files["frequencies.txt"] = "trip_id,start_time,end_time,headway_secs\n" + strings.Repeat("T1,00:00:00,72:00:00,1\n", 1000)
			},
			`trip_id "T1" expands the feed past the limit of 1000000 trips`,
		},
		"transfer expansion": {
			func(files gtfstest.Feed) {
				files["frequencies.txt"] = joinRows("trip_id,start_time,end_time,headway_secs", "T1,00:00:00,01:00:00,1")
				files["transfers.txt"] = joinRows("from_stop_id,to_stop_id,from_trip_id,to_trip_id,transfer_type", "B,B,T1,T1,3")
			},
			"transfers.txt expands past the limit of 1000000 rules",
		},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			test.edit(files)
			_, err := readArchive(t, files.Zip(t), newOptions(t))
			expect.ErrorText(t, err, test.expected)
		})
	}
}

func TestRowLimitIsInclusive(t *testing.T) {
	stops := newTable("stops.txt", strings.NewReader(joinRows("stop_id", "A", "B")))
	stops.rowCount = maxRowCount - 1
	var stopIDs []string
	err := stops.readAll(t.Context(), nil, func(row *table) error {
		stopIDs = append(stopIDs, row.get("stop_id"))
		return nil
	})
	expect.Equal(t, stopIDs, []string{"A"})
	expect.ErrorText(t, err, "stops.txt exceeds the limit of 10000000 rows")
}

func TestArchiveThatExpandsPastTheLimitIsRefusedUnread(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "trips.txt", Method: zip.Deflate, UncompressedSize64: 1 << 40})
	expect.NoError(t, errors.Join(err, writer.Close()))
	_, err = readArchive(t, archive.Bytes(), newOptions(t))
	expect.ErrorText(t, err, "the uncompressed feed exceeds the limit")
}
