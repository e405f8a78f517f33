package streets_test

import (
	"math/rand/v2"
	"os"
	"slices"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/osm/osmtest"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/testfeeds"
)

const (
	sophiaPath = "map/sophia-2019.osm.pbf"
	monacoPath = "map/monaco.osm.pbf"
)

func readExtract(tb testing.TB, relativePath string) *osm.Extract {
	tb.Helper()
	file, err := os.Open(testfeeds.GetPath(tb, relativePath))
	expect.NoError(tb, err)
	defer file.Close()
	extract, err := osm.Read(tb.Context(), file, osmtest.World)
	expect.NoError(tb, err)
	return extract
}

// samplePoints returns points within 30 m of random nodes of the extract's ways.
func samplePoints(extract *osm.Extract, count int) []geo.Point {
	random := rand.New(rand.NewPCG(3, 4))
	points := make([]geo.Point, count)
	for index := range points {
		way := extract.Ways[random.IntN(len(extract.Ways))]
		node := extract.Nodes[way.NodeIndexes[random.IntN(len(way.NodeIndexes))]]
		points[index] = geo.NewProjection(node.Point).Unproject(40*random.Float64()-20, 40*random.Float64()-20)
	}
	return points
}

// countSegmentsOnWays counts the segments of path, without its two connectors, whose middle is on
// a way that isIncluded accepts.
func countSegmentsOnWays(extract *osm.Extract, path streets.Path, isIncluded func(osm.Way) bool) (count int) {
	for index := 2; index < len(path.Points)-1; index++ {
		projection := geo.NewProjection(geo.Interpolate(path.Points[index-1], path.Points[index], 0.5))
		if slices.ContainsFunc(extract.Ways, func(way osm.Way) bool { return isIncluded(way) && isOnWay(extract, way, projection) }) {
			count++
		}
	}
	return count
}

func isOnWay(extract *osm.Extract, way osm.Way, projection geo.Projection) bool {
	for wayNodeIndex := 1; wayNodeIndex < len(way.NodeIndexes); wayNodeIndex++ {
		start, end := extract.Nodes[way.NodeIndexes[wayNodeIndex-1]], extract.Nodes[way.NodeIndexes[wayNodeIndex]]
		if _, distanceM := projection.ProjectOnSegment(start.Point, end.Point); distanceM < 0.05 {
			return true
		}
	}
	return false
}

func TestSophiaWalkBetweenAddressesFollowsStreets(t *testing.T) {
	extract := readExtract(t, sophiaPath)
	routeDesColles930, routeDesLucioles1645 := geo.Point{Lat: 43.6166, Lon: 7.0739}, geo.Point{Lat: 43.6167, Lon: 7.0638}
	path, _ := streets.Build(extract).FindPath(routeDesColles930, routeDesLucioles1645, streets.Walk, 2000)

	streetSegmentCount := countSegmentsOnWays(extract, path, func(way osm.Way) bool { return way.Access&osm.AccessWalk != 0 })
	if !path.IsVerified || streetSegmentCount < 20 || streetSegmentCount != len(path.Points)-3 {
		t.Errorf("%d of %d segments are on streets; IsVerified is %t", streetSegmentCount, len(path.Points)-3, path.IsVerified)
	}
}

func TestMonacoStepFreeWalkAvoidsStairs(t *testing.T) {
	extract := readExtract(t, monacoPath)
	graph := streets.Build(extract)
	portHercule, moneghetti := geo.Point{Lat: 43.73500, Lon: 7.42130}, geo.Point{Lat: 43.73560, Lon: 7.41520}
	hasStairs := func(way osm.Way) bool { return way.Access == osm.AccessWalk }

	walk, _ := graph.FindPath(portHercule, moneghetti, streets.Walk, 3000)
	if countSegmentsOnWays(extract, walk, hasStairs) == 0 {
		t.Fatal("the ordinary walk has no stairs to avoid")
	}
	stepFree, _ := graph.FindPath(portHercule, moneghetti, streets.StepFreeWalk, 3000)
	if count := countSegmentsOnWays(extract, stepFree, hasStairs); count > 0 || !stepFree.IsVerified {
		t.Errorf("the step-free walk has %d segments on stairs; IsVerified is %t", count, stepFree.IsVerified)
	}
}

func TestSearchesAgreeOnRealStreets(t *testing.T) {
	for _, relativePath := range []string{sophiaPath, monacoPath} {
		extract := readExtract(t, relativePath)
		graph := streets.Build(extract)
		for _, profile := range profiles {
			expectSearchesAgree(t, graph, samplePoints(extract, 15), profile)
		}
	}
}
