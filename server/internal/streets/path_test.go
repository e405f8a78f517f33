package streets_test

import (
	"math"
	"os"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm/osmtest"
	"mimosa/server/internal/streets"
)

const noPath = -1

var newPoint = osmtest.NewPoint

// newWay returns a way through pairs of metres east and north.
func newWay(tags string, coordinates ...float64) osmtest.Way {
	way := osmtest.Way{Tags: tags}
	for index := 0; index < len(coordinates); index += 2 {
		way.Points = append(way.Points, newPoint(coordinates[index], coordinates[index+1]))
	}
	return way
}

// west and east are 200 m apart, and 800 m apart by detour.
var (
	west, east = newPoint(0, 0), newPoint(200, 0)
	detour     = newWay("highway=residential", 0, 0, 0, 300, 200, 300, 200, 0)
)

func buildGraph(t *testing.T, ways ...osmtest.Way) *streets.Graph {
	t.Helper()
	return streets.Build(osmtest.File{Ways: ways}.Read(t))
}

// expectDistance checks a path within 2,000 m, to the metre.
func expectDistance(t *testing.T, graph *streets.Graph, from, to geo.Point, profile streets.Profile, expectedM int) streets.Path {
	t.Helper()
	path, isFound := graph.FindPath(from, to, profile, 2000)
	actualM := path.DistanceM
	if !isFound {
		actualM = noPath
	}
	if math.Abs(float64(actualM-expectedM)) > 1 {
		t.Errorf("actual %d m, expected %d m", actualM, expectedM)
	}
	return path
}

func TestNilGraphEstimatesAnUnverifiedDistance(t *testing.T) {
	if path := expectDistance(t, nil, west, east, streets.Walk, 260); path.IsVerified {
		t.Error("the estimate is verified")
	}
}

func TestPathFollowsStreetsBetweenBothPoints(t *testing.T) {
	from, to := newPoint(-10, 100), newPoint(210, 50)
	path := expectDistance(t, buildGraph(t, detour), from, to, streets.Walk, 670)
	expected := newWay("", -10, 100, 0, 100, 0, 300, 200, 300, 200, 50, 210, 50).Points
	if len(path.Points) != len(expected) || !path.IsVerified {
		t.Fatalf("actual %+v, expected a verified path through %v", path, expected)
	}
	for index, point := range path.Points {
		if geo.DistanceM(point, expected[index]) > 0.1 {
			t.Errorf("point %d: actual %v, expected %v", index, point, expected[index])
		}
	}
}

func TestCoveredPointsHaveNoPathBeyondTheLimit(t *testing.T) {
	if path, isFound := buildGraph(t, detour).FindPath(west, east, streets.Walk, 790); isFound {
		t.Errorf("actual %d m, expected no path", path.DistanceM)
	}
}

func TestPointFarFromEveryStreetIsEstimated(t *testing.T) {
	expectDistance(t, buildGraph(t, detour), west, newPoint(0, -1000), streets.Walk, 1300)
}

func TestNeighboursFarFromAStreetDoNotWalkToIt(t *testing.T) {
	expectDistance(t, buildGraph(t, detour), newPoint(-150, 100), newPoint(-150, 120), streets.Walk, 26)
}

func TestAdjoiningPointsOnParallelWaysAreJoinedDirectly(t *testing.T) {
	graph := buildGraph(t, newWay("highway=residential", 0, 0, 0, 300), newWay("highway=footway", 0, 300, 15, 300, 15, 0))
	expectDistance(t, graph, newPoint(5, 0), newPoint(10, 0), streets.Walk, 7)
}

func TestShortcutIsOpenOnlyToItsProfiles(t *testing.T) {
	for tags, expectedM := range map[string][3]int{
		"highway=residential":            {streets.Walk: 200, streets.StepFreeWalk: 200, streets.Bike: 200},
		"highway=footway":                {streets.Walk: 200, streets.StepFreeWalk: 200, streets.Bike: 800},
		"highway=steps":                  {streets.Walk: 200, streets.StepFreeWalk: 800, streets.Bike: 800},
		"highway=motorway":               {streets.Walk: 800, streets.StepFreeWalk: 800, streets.Bike: 800},
		"highway=service,access=private": {streets.Walk: 800, streets.StepFreeWalk: 800, streets.Bike: 800},
		"highway=residential,oneway=-1":  {streets.Walk: 200, streets.StepFreeWalk: 200, streets.Bike: 800},
		"highway=residential,oneway=yes": {streets.Walk: 200, streets.StepFreeWalk: 200, streets.Bike: 200},
	} {
		t.Run(tags, func(t *testing.T) {
			graph := buildGraph(t, detour, newWay(tags, 0, 0, 200, 0))
			for profile, distanceM := range expectedM {
				expectDistance(t, graph, west, east, streets.Profile(profile), distanceM)
			}
		})
	}
}

func TestBikeLeavesAOneWayStreetInItsDirection(t *testing.T) {
	graph := buildGraph(t, detour, newWay("highway=residential,oneway=yes", 0, 0, 200, 0))
	expectDistance(t, graph, newPoint(150, 0), newPoint(50, 0), streets.Bike, 900)
}

func TestLockedGateSeparatesBothSidesOfAStreet(t *testing.T) {
	graph := streets.Build(osmtest.File{
		Ways:     []osmtest.Way{detour, newWay("highway=service", 0, 0, 100, 0, 200, 0)},
		NodeTags: map[geo.Point]string{newPoint(100, 0): "barrier=gate,locked=yes"},
	}.Read(t))
	expectDistance(t, graph, newPoint(90, 0), newPoint(110, 0), streets.Walk, 980)
}

func TestSnappingSkipsAnIsolatedPath(t *testing.T) {
	graph := buildGraph(t, detour, newWay("highway=footway", -30, -20, -30, 20))
	expectDistance(t, graph, newPoint(-30, 0), east, streets.Walk, 830)
}

func TestSnappingSkipsAOneWayDeadEnd(t *testing.T) {
	graph := buildGraph(t, detour, newWay("highway=service,oneway=yes", 0, 0, -100, 0))
	expectDistance(t, graph, newPoint(-100, 0), east, streets.Bike, 900)
}

func TestSnappingSkipsATunnel(t *testing.T) {
	graph := buildGraph(t, detour, newWay("highway=residential,tunnel=yes", 0, 0, 100, 200, 200, 0))
	expectDistance(t, graph, newPoint(100, 210), newPoint(100, 300), streets.Walk, 90)
}

func TestStepFreeWalkFromTheTopOfStairsIsNotVerified(t *testing.T) {
	graph := buildGraph(t, detour, newWay("highway=steps", 0, 0, -60, 0))
	if path := expectDistance(t, graph, newPoint(-60, 0), east, streets.StepFreeWalk, 860); path.IsVerified {
		t.Error("the path is verified")
	}
}

func TestLargeNetworksWithoutALinkHaveNoPath(t *testing.T) {
	graph := buildGraph(t, newWay("highway=path", 0, 0, 0, 11_000), newWay("highway=path", 500, 0, 500, 12_000))
	expectDistance(t, graph, west, newPoint(500, 0), streets.Walk, noPath)
}

// buildClippedGraph returns a graph whose extract ends 100 m south of the origin.
func buildClippedGraph(t *testing.T, ways ...osmtest.Way) *streets.Graph {
	t.Helper()
	bounds := geo.BoundPoints([]geo.Point{newPoint(-5000, -100), newPoint(5000, 5000)})
	return streets.Build(osmtest.File{Bounds: &bounds, Ways: ways}.Read(t))
}

func TestPointOutsideTheExtractIsEstimated(t *testing.T) {
	expectDistance(t, buildClippedGraph(t, detour), west, newPoint(0, -150), streets.Walk, 195)
}

func TestStreetsThatMeetOutsideTheExtractAreEstimated(t *testing.T) {
	graph := buildClippedGraph(t, newWay("highway=residential", 0, 3000, 0, 0, 0, -110, 100, -200, 200, -110, 200, 0))
	expectDistance(t, graph, west, east, streets.Walk, 260)
}

func TestLongDetourBesideTheBoundaryIsEstimated(t *testing.T) {
	graph := buildClippedGraph(t, detour, newWay("highway=residential", 0, 0, 0, -110, 100, -200, 200, -110, 200, 0))
	expectDistance(t, graph, west, east, streets.Walk, 260)
}

func TestDirectStreetBesideTheBoundaryIsFollowed(t *testing.T) {
	graph := buildClippedGraph(t, newWay("highway=residential", 0, -110, 0, 0, 0, 50, 200, 50, 200, 0, 200, -110))
	expectDistance(t, graph, west, east, streets.Walk, 300)
}

func compileDetour(t *testing.T) []byte {
	t.Helper()
	data, err := streets.Compile(osmtest.File{Ways: []osmtest.Way{detour}}.Read(t))
	expect.NoError(t, err)
	return data
}

func TestLoadReadsTheOutputOfCompile(t *testing.T) {
	graph, err := streets.Load(compileDetour(t))
	expect.NoError(t, err)
	expectDistance(t, graph, west, east, streets.Walk, 800)
}

// The file is the graph of detour. Every later release must read it.
func TestLoadReadsStoredFormatVersion1(t *testing.T) {
	data, err := os.ReadFile("testdata/graph-v1.bin")
	expect.NoError(t, err)
	graph, err := streets.Load(data)
	expect.NoError(t, err)
	expectDistance(t, graph, west, east, streets.Bike, 800)
}

func TestLoadRejectsTruncatedData(t *testing.T) {
	data := compileDetour(t)
	for length := range data {
		if _, err := streets.Load(data[:length]); err == nil {
			t.Errorf("accepted the first %d of %d bytes", length, len(data))
		}
	}
}
