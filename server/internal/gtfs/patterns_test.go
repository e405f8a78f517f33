package gtfs

import (
	"fmt"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

func TestExpressSharesThePatternOfALocalAndKeepsItsOwnTimes(t *testing.T) {
	files := gtfstest.NewFeed()
	files["trips.txt"] += joinRows("R1,DAILY,EXPRESS,Plage", "R1,DAILY,LATER,Plage")
	files["stop_times.txt"] += formatStopTimes("EXPRESS", "A 08:05, B 08:08, C 08:12") + formatStopTimes("LATER", "A 09:00, B 09:10, C 09:20")
	tt := readTimetable(t, files)
	expect.Equal(t, []int{len(tt.Patterns), len(tt.Patterns[0].Profiles)}, []int{1, 2})
	expect.Equal(t, describeCalls(t, tt, "EXPRESS"), "A 08:05:00, B 08:08:00, C 08:12:00")
}

func TestShortRunIsAnotherPatternOfTheSameLine(t *testing.T) {
	files := gtfstest.NewFeed()
	files["trips.txt"] += joinRows("R1,DAILY,T2,Lycée")
	files["stop_times.txt"] += formatStopTimes("T2", "A 09:00, B 09:10")
	schedule := readFeed(t, files).Schedule
	expect.Equal(t, []int{len(schedule.Lines), len(schedule.Patterns)}, []int{1, 2})
}

func describeBoarding(pattern timetable.Pattern) []string {
	var descriptions []string
	for _, call := range pattern.Calls {
		descriptions = append(descriptions, fmt.Sprintf("board=%t alight=%t", call.CanBoard, call.CanAlight))
	}
	return descriptions
}

func TestLoopDepartsFromItsFirstCallOnly(t *testing.T) {
	files := gtfstest.NewFeed()
	files["stop_times.txt"] = joinRows(stopTimesHeader) + formatStopTimes("T1", "A 08:00, B 08:10, A 08:20")
	expect.Equal(t, describeBoarding(readFeed(t, files).Schedule.Patterns[0]),
		[]string{"board=true alight=false", "board=true alight=true", "board=false alight=true"})
}

func TestServiceTypeOneMakesACallUnusable(t *testing.T) {
	for types, expected := range map[string]string{
		"1,0": "board=false alight=true", "0,1": "board=true alight=false", "3,3": "board=true alight=true",
	} {
		files := gtfstest.NewFeed()
		files["stop_times.txt"] = joinRows(stopTimesHeader+",pickup_type,drop_off_type",
			"T1,08:00:00,,A,1,,", "T1,08:10:00,,B,2,"+types, "T1,08:20:00,,C,3,,")
		expect.Equal(t, describeBoarding(readFeed(t, files).Schedule.Patterns[0])[1], expected)
	}
}

func TestHeadsign(t *testing.T) {
	for tripHeadsign, expected := range map[string]string{"LES PLAGES": "Les Plages", "86012": "Plage", "": "Plage"} {
		files := gtfstest.NewFeed()
		files["trips.txt"] = joinRows("route_id,service_id,trip_id,trip_headsign", "R1,DAILY,T1,"+tripHeadsign)
		expect.Equal(t, readFeed(t, files).Schedule.Patterns[0].Headsign, expected)
	}
}

func TestStopHeadsignAppliesToItsCallOnly(t *testing.T) {
	files := gtfstest.NewFeed()
	files["stop_times.txt"] = joinRows(stopTimesHeader+",stop_headsign", "T1,08:00:00,,A,1,Plage via Lycée", "T1,08:10:00,,B,2,", "T1,08:20:00,,C,3,")
	pattern := readFeed(t, files).Schedule.Patterns[0]
	expect.Equal(t, []string{pattern.GetHeadsign(0), pattern.GetHeadsign(1)}, []string{"Plage via Lycée", "Plage"})
}

func TestTripKeepsItsWheelchairAccess(t *testing.T) {
	files := gtfstest.NewFeed()
	files["trips.txt"] = joinRows("route_id,service_id,trip_id,wheelchair_accessible", "R1,DAILY,T1,2")
	expect.Equal(t, readFeed(t, files).Schedule.Trips[0].Wheelchair, timetable.WheelchairNo)
}

func TestRouteTypeGivesTheMode(t *testing.T) {
	for routeType, expected := range map[int]string{0: "bus", 1: "bus", 2: "train", 3: "bus", 99: "bus", 100: "train", 199: "train", 200: "bus", 900: "bus"} {
		files := gtfstest.NewFeed()
		files["routes.txt"] = fmt.Sprintf("route_id,route_type\nR1,%d\n", routeType)
		expect.Equal(t, readFeed(t, files).Schedule.Lines[0].Mode.String(), expected)
	}
}

func TestLineWithoutAShortNameOrColoursGetsDefaults(t *testing.T) {
	files := gtfstest.NewFeed()
	files["routes.txt"] = joinRows("route_id,route_long_name,route_type", "R1,NAVETTE,3")
	expect.Equal(t, readFeed(t, files).Schedule.Lines,
		[]timetable.Line{{ID: "n:R1", ShortName: "Navette", LongName: "Navette", Colour: "#123456", TextColour: "#FFFFFF"}})
}

func TestStopIDPrefixesSelectRegionalTrainsAndTheirCoaches(t *testing.T) {
	files := gtfstest.NewFeed()
	files["routes.txt"] = joinRows("route_id,route_short_name,route_type", "R1,C3,2")
	files["trips.txt"], files["stop_times.txt"] = "route_id,service_id,trip_id\n", joinRows(stopTimesHeader)
	for _, kind := range []string{"Car TER", "TGV INOUI", "Train TER"} {
		files["stops.txt"] += fmt.Sprintf("SP:%s-1,Cannes,43.55,7.02\nSP:%[1]s-2,Grasse,43.65,6.92\n", kind)
		files["trips.txt"] += fmt.Sprintf("R1,DAILY,OCE:%s\n", kind)
		files["stop_times.txt"] += fmt.Sprintf("OCE:%s,08:00:00,,SP:%[1]s-1,0\nOCE:%[1]s,08:30:00,,SP:%[1]s-2,1\n", kind)
	}
	tt := readTimetable(t, files, func(options *Options) {
		options.Network.TripStopIDPrefixes = []string{"SP:Train TER", "SP:Car"}
		options.Network.BusStopIDPrefixes = []string{"SP:Car"}
		options.Network.LineNamePrefix = "TER "
	})
	var descriptions []string
	for _, trip := range tt.Trips {
		pattern := tt.Patterns[trip.Pattern]
		descriptions = append(descriptions, fmt.Sprintf("%s is a %s of %s", trip.ID, pattern.Mode, tt.Lines[pattern.Line].ShortName))
	}
	expect.Equal(t, descriptions, []string{"n:OCE:Car TER is a bus of TER C3", "n:OCE:Train TER is a train of TER C3"})
}
