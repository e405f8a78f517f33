package gtfs

import (
	"fmt"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

const transfersHeader = "from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,from_trip_id,to_trip_id"

// newBlockFeed returns a feed with routes R1 and R2, and with platforms C and C2 of one parent stop.
// Its only trip, T1 of route R1 and block X, makes firstCalls.
func newBlockFeed(firstCalls string) gtfstest.Feed {
	files := gtfstest.NewFeed()
	files["stops.txt"] += joinRows("C2,Plage,43.6401,7.00", "D,Port,43.66,7.00")
	files["routes.txt"] += joinRows("R2,AG,2,,3,,")
	files["calendar.txt"] += joinRows("SUNDAY,0,0,0,0,0,0,1,20270101,20271231")
	files["trips.txt"] = joinRows("trip_id,route_id,service_id,direction_id,block_id", "T1,R1,DAILY,0,X")
	files["stop_times.txt"] = joinRows(stopTimesHeader) + formatStopTimes("T1", firstCalls)
	return files
}

func describeContinuations(schedule timetable.Schedule) []string {
	var descriptions []string
	for _, continuation := range schedule.Continuations {
		descriptions = append(descriptions, fmt.Sprintf("%s to %s on %d dates",
			schedule.Trips[continuation.From].ID, schedule.Trips[continuation.To].ID, len(schedule.Services[continuation.Service])))
	}
	return descriptions
}

func TestContinuation(t *testing.T) {
	const outbound, loop = "A 08:00, B 08:10, C 08:20", "A 08:00, B 08:10, A 08:20"
	for name, test := range map[string]struct {
		firstCalls, secondTrip, secondCalls, transfer string
		isExpected                                    bool
	}{
		"another line from the same parent stop within 10 min": {outbound, "R2,DAILY,1,X", "C2 08:30, D 08:40", "", true},
		"a loop that starts again":                             {loop, "R1,DAILY,0,X", "A 08:22, B 08:32, A 08:42", "", true},
		"transfer_type 4 without a block":                      {outbound, "R2,DAILY,0,", "D 08:50, A 09:00", ",,4,,,T1,T2", true},
		"transfer_type 4 within a block":                       {outbound, "R2,DAILY,0,X", "C 08:25, D 08:40", ",,4,,,T1,T2", true},
		"not after 10 min":                                     {outbound, "R2,DAILY,0,X", "C 08:31, D 08:40", "", false},
		"not before the first trip ends":                       {outbound, "R2,DAILY,0,X", "C 08:19, D 08:40", "", false},
		"not from another stop":                                {outbound, "R2,DAILY,0,X", "B 08:25, D 08:40", "", false},
		"not in another block":                                 {outbound, "R2,DAILY,0,Y", "C 08:25, D 08:40", "", false},
		"not the same line in the other direction":             {outbound, "R1,DAILY,1,X", "C 08:25, A 08:45", "", false},
		"not the same line back to the previous stop":          {outbound, "R1,DAILY,0,X", "C 08:25, B 08:35", "", false},
		"not with transfer_type 5":                             {outbound, "R2,DAILY,0,X", "C 08:25, D 08:40", ",,5,,,T1,T2", false},
	} {
		t.Run(name, func(t *testing.T) {
			files := newBlockFeed(test.firstCalls)
			files["trips.txt"] += joinRows("T2," + test.secondTrip)
			files["stop_times.txt"] += formatStopTimes("T2", test.secondCalls)
			files["transfers.txt"] = joinRows(transfersHeader, test.transfer)
			var expected []string
			if test.isExpected {
				expected = []string{"n:T1 to n:T2 on 365 dates"}
			}
			expect.Equal(t, describeContinuations(readFeed(t, files).Schedule), expected)
		})
	}
}

func TestNextTripOfABlockDependsOnTheDate(t *testing.T) {
	files := newBlockFeed("A 08:00, C 08:20")
	files["trips.txt"] += joinRows("T2,R2,SUNDAY,0,X", "T3,R2,DAILY,0,X")
	files["stop_times.txt"] += formatStopTimes("T2", "C 08:22, D 08:24") + formatStopTimes("T3", "C 08:28, D 08:40")
	expect.Equal(t, describeContinuations(readFeed(t, files).Schedule), []string{"n:T1 to n:T2 on 52 dates", "n:T1 to n:T3 on 313 dates"})
}

func TestTransferRules(t *testing.T) {
	for name, test := range map[string]struct{ rows, expected []string }{
		"minimum time":               {[]string{"A,B,2,300"}, []string{"n:A to n:B, line -1, trip -1: 300 s, forbidden=false"}},
		"forbidden":                  {[]string{"A,B,3"}, []string{"n:A to n:B, line -1, trip -1: 0 s, forbidden=true"}},
		"restricted to a line":       {[]string{"A,B,3,,R1"}, []string{"n:A to n:B, line 0, trip -1: 0 s, forbidden=true"}},
		"restricted to a trip":       {[]string{"A,B,1,,,T1"}, []string{"n:A to n:B, line -1, trip 0: 0 s, forbidden=false"}},
		"unknown line, trip or stop": {[]string{"A,B,3,,R9", "A,B,3,,,T9", "A,Z,3"}, nil},
		"station, overridden for one platform": {[]string{"A,S,2,600", "A,C,2,120"}, []string{
			"n:A to n:C, line -1, trip -1: 120 s, forbidden=false", "n:A to n:B, line -1, trip -1: 600 s, forbidden=false",
		}},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			files["stops.txt"] = joinRows("stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station",
				"A,Marché,43.6,7", "S,Gare,43.61,7,1", "B,Gare,43.61,7,0,S", "C,Gare,43.61,7,0,S")
			files["transfers.txt"] = joinRows(transfersHeader) + joinRows(test.rows...)
			schedule := readFeed(t, files).Schedule
			var descriptions []string
			for _, rule := range schedule.TransferRules {
				descriptions = append(descriptions, fmt.Sprintf("%s to %s, line %d, trip %d: %d s, forbidden=%t",
					schedule.Stops[rule.FromStop].ID, schedule.Stops[rule.ToStop].ID, rule.FromLine, rule.FromTrip, rule.MinSeconds, rule.IsForbidden))
			}
			expect.Equal(t, descriptions, test.expected)
		})
	}
}

func TestBlockOfEveryTripIsIgnored(t *testing.T) {
	files := newBlockFeed("A 08:00, C 08:20")
	var trips, stopTimes strings.Builder
	for index := range maxBlockTripCount {
		fmt.Fprintf(&trips, "N%d,R2,DAILY,0,X\n", index)
		stopTimes.WriteString(formatStopTimes(fmt.Sprint("N", index), "C 08:25, D 08:40"))
	}
	files["trips.txt"] += trips.String()
	files["stop_times.txt"] += stopTimes.String()
	feed := readFeed(t, files)
	expect.Equal(t, len(feed.Schedule.Continuations), 0)
	expect.Equal(t, feed.Report.Warnings, []string{`trips.txt: block_id "X" has more than 5000 trips; the value is ignored`})
}
