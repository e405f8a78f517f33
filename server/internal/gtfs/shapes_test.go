package gtfs

import (
	"fmt"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

func TestShape(t *testing.T) {
	const straightLine = "[43.600,7.000] [43.610,7.000] [43.640,7.000] "
	for name, test := range map[string]struct {
		calls    string
		points   []string
		expected string
	}{
		"is a line through the stops when absent":        {"A 08:00, B 08:10, C 08:20", nil, straightLine},
		"is a line through the stops when far from them": {"A 08:00, B 08:10, C 08:20", []string{"43.6,7.1", "43.7,7.1"}, straightLine},
		"is cut at the stops": {
			"A 08:00, B 08:10, C 08:20", []string{"43.59,7", "43.62,7", "43.625,7.01", "43.63,7", "43.65,7"},
			"[43.600,7.000] [43.610,7.000] 43.620,7.000 43.625,7.010 43.630,7.000 [43.640,7.000] ",
		},
		"follows the call order on a street used twice": {
			"A 08:00, C 08:10, B 08:20, A 08:30", []string{"43.6,7", "43.65,7", "43.6,7"},
			"[43.600,7.000] [43.640,7.000] 43.650,7.000 [43.610,7.000] [43.600,7.000] ",
		},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			files["trips.txt"] = joinRows("route_id,service_id,trip_id,shape_id", "R1,DAILY,T1,S")
			files["stop_times.txt"] = joinRows(stopTimesHeader) + formatStopTimes("T1", test.calls)
			files["shapes.txt"] = "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\n"
			for index, point := range test.points {
				files["shapes.txt"] += fmt.Sprintf("S,%s,%d\n", point, index)
			}
			expect.Equal(t, describeShape(readFeed(t, files).Schedule), test.expected)
		})
	}
}

// describeShape lists the points of the first pattern's shape, with those of its calls in brackets.
func describeShape(schedule timetable.Schedule) string {
	pattern := schedule.Patterns[0]
	isCallPoint := map[int]bool{}
	for _, call := range pattern.Calls {
		isCallPoint[int(call.ShapePointIndex)] = true
	}
	description := ""
	for index, point := range schedule.Shapes[pattern.Shape] {
		text := fmt.Sprintf("%.3f,%.3f", point.Lat, point.Lon)
		if isCallPoint[index] {
			text = "[" + text + "]"
		}
		description += text + " "
	}
	return description
}
