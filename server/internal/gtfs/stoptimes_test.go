package gtfs

import (
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

func TestStopTimesAreRead(t *testing.T) {
	for name, test := range map[string]struct{ stopTimes, expected string }{
		"with one-digit hours or without seconds": {
			joinRows(stopTimesHeader, "T1,8:05:00,8:05:00,A,1", "T1,8:15,8:15,B,2"),
			"A 08:05:00, B 08:15:00",
		},
		"out of order and with gaps in stop_sequence": {
			joinRows(stopTimesHeader, "T1,08:20:00,08:20:00,C,100", "T1,08:00:00,08:00:00,A,5", "T1,08:10:00,08:10:00,B,20"),
			"A 08:00:00, B 08:10:00, C 08:20:00",
		},
		"with only an arrival or only a departure": {
			joinRows(stopTimesHeader, "T1,,08:00:00,A,1", "T1,08:10:00,,B,2", "T1,08:20:00,,C,3"),
			"A 08:00:00, B 08:10:00, C 08:20:00",
		},
		"with a blank time, interpolated by the distance between stops": {
			joinRows(stopTimesHeader, "T1,08:00:00,08:00:00,A,1", "T1,,,B,2", "T1,08:20:00,08:20:00,C,3"),
			"A 08:00:00, B 08:05:00, C 08:20:00",
		},
		"with a blank time, interpolated by shape_dist_traveled": {
			joinRows(stopTimesHeader+",shape_dist_traveled", "T1,08:00:00,08:00:00,A,1,0", "T1,,,B,2,9", "T1,08:20:00,08:20:00,C,3,12"),
			"A 08:00:00, B 08:15:00, C 08:20:00",
		},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			files["stop_times.txt"] = test.stopTimes
			expect.Equal(t, describeCalls(t, readTimetable(t, files), "T1"), test.expected)
		})
	}
}

func TestTimesCountFromNoonMinus12Hours(t *testing.T) {
	for _, test := range []struct {
		serviceDate     timetable.Date
		calls, expected string
	}{
		{timetable.NewDate(2027, time.January, 4), "A 25:10, B 25:20", "2027-01-05T01:10:00+01:00"},
		{timetable.NewDate(2027, time.March, 28), "A 08:00, B 08:10", "2027-03-28T08:00:00+02:00"},
		{timetable.NewDate(2027, time.October, 31), "A 08:00, B 08:10", "2027-10-31T08:00:00+01:00"},
	} {
		files := gtfstest.NewFeed()
		files["stop_times.txt"] = joinRows(stopTimesHeader) + formatStopTimes("T1", test.calls)
		tt := readTimetable(t, files)
		expect.Equal(t, tt.ToInstant(test.serviceDate, tt.Trips[0].StartTime).Format(time.RFC3339), test.expected)
	}
}

func TestInvalidTripIsDroppedAndReported(t *testing.T) {
	const validTrip, firstCall = "R1,DAILY,T2,", "T2,09:00:00,09:00:00,A,1"
	for name, test := range map[string]struct{ trip, secondCall, expected string }{
		"unknown stop":       {validTrip, "T2,09:10:00,09:10:00,Z,2", `stop_times.txt row 6: stop_id "Z" is not a valid stop of stops.txt`},
		"decreasing time":    {validTrip, "T2,08:59:00,08:59:00,B,2", `stop_times.txt row 6: arrival_time "08:59:00" is before the previous departure_time`},
		"negative dwell":     {validTrip, "T2,09:10:00,09:09:00,B,2", `stop_times.txt row 6: departure_time "09:09:00" is before arrival_time`},
		"malformed time":     {validTrip, "T2,9:10:00 PM,,B,2", `stop_times.txt row 6: arrival_time "9:10:00 PM" is not a time from 00:00:00 to 72:00:00`},
		"time over 72 h":     {validTrip, "T2,72:00:01,,B,2", `stop_times.txt row 6: arrival_time "72:00:01" is not a time from 00:00:00 to 72:00:00`},
		"blank last time":    {validTrip, "T2,,,B,2", `stop_times.txt row 6: arrival_time "" is blank on the first or last call`},
		"duplicate sequence": {validTrip, "T2,09:10:00,09:10:00,B,1", `stop_times.txt row 6: stop_sequence "1" is a duplicate`},
		"single call":        {validTrip, "", `trips.txt row 3: trip_id "T2" has fewer than 2 rows in stop_times.txt`},
		"unknown route":      {"R9,DAILY,T2,", "T2,09:10:00,,B,2", `trips.txt row 3: route_id "R9" is not in routes.txt`},
		"unknown service":    {"R1,NEVER,T2,", "T2,09:10:00,,B,2", `trips.txt row 3: service_id "NEVER" is not in calendar.txt or calendar_dates.txt`},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			files["trips.txt"] += joinRows(test.trip)
			files["stop_times.txt"] += joinRows(firstCall, test.secondCall)
			feed := readFeed(t, files)
			expect.Equal(t, listTripIDs(feed.Schedule), []string{"n:T1"})
			expect.Equal(t, feed.Report, Report{InvalidTripCount: 1, WarningCount: 1, Warnings: []string{test.expected + `; trip "T2" dropped`}})
		})
	}
}

func TestFrequencyExpandsToOneTripPerStartTime(t *testing.T) {
	files := gtfstest.NewFeed()
	files["frequencies.txt"] = joinRows("trip_id,start_time,end_time,headway_secs", "T1,07:00:00,08:00:00,1200")
	tt := readTimetable(t, files)
	expect.Equal(t, listTripIDs(tt.Schedule), []string{"n:T1@07:00:00", "n:T1@07:20:00", "n:T1@07:40:00"})
	expect.Equal(t, describeCalls(t, tt, "T1@07:20:00"), "A 07:20:00, B 07:30:00, C 07:40:00")
}

func TestZeroHeadwayInvalidatesTheTrip(t *testing.T) {
	files := gtfstest.NewFeed()
	files["frequencies.txt"] = joinRows("trip_id,start_time,end_time,headway_secs", "T1,07:00:00,08:00:00,0")
	_, err := readArchive(t, files.Zip(t), newOptions(t))
	expect.ErrorText(t, err, `frequencies.txt row 2: headway_secs "0" is not positive`)
}

func TestMalformedClockTimeIsRefused(t *testing.T) {
	for _, text := range []string{"8", "8:", ":10", "8::10", "8:60", "8:10:60", "8:10:00:00", "-8:10", "100:00:00", "8h10"} {
		if seconds, isValid := parseClockTime(text); isValid {
			t.Errorf("parseClockTime(%q) = %d", text, seconds)
		}
	}
}
