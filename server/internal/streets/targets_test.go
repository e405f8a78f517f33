package streets_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"sync"
	"testing"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm/osmtest"
	"mimosa/server/internal/streets"
)

var profiles = []streets.Profile{streets.Walk, streets.StepFreeWalk, streets.Bike}

func TestInboundSearchFollowsOneWayStreetsTowardsThePoint(t *testing.T) {
	targets := buildGraph(t, detour, newWay("highway=residential,oneway=-1", 0, 0, 200, 0)).NewTargetSet([]geo.Point{east}, streets.Bike)
	actual := targets.AppendReachable(nil, west, streets.Inbound, 500)
	if expected := []streets.Reach{{Index: 0, DistanceM: 200, IsVerified: true}}; !slices.Equal(actual, expected) {
		t.Errorf("actual %+v, expected %+v", actual, expected)
	}
}

func TestNilGraphReachesTargetsByEstimate(t *testing.T) {
	var graph *streets.Graph
	targets := graph.NewTargetSet([]geo.Point{newPoint(900, 0), east}, streets.Walk)
	actual := targets.AppendReachable(nil, west, streets.Outbound, 1000)
	if expected := []streets.Reach{{Index: 1, DistanceM: 260}}; !slices.Equal(actual, expected) {
		t.Errorf("actual %+v, expected %+v", actual, expected)
	}
}

// generateTown returns winding ways with random tags on a lattice of 100 m, clipped on one side.
func generateTown(random *rand.Rand) osmtest.File {
	const side = 9
	tags := []string{"highway=residential", "highway=residential", "highway=residential,oneway=yes", "highway=footway", "highway=steps"}
	bounds := geo.BoundPoints([]geo.Point{newPoint(-500, 50), newPoint(2000, 2000)})
	file := osmtest.File{Bounds: &bounds, NodeTags: map[geo.Point]string{newPoint(400, 400): "barrier=stile"}}
	for range 40 {
		way := osmtest.Way{Tags: tags[random.IntN(len(tags))]}
		position := [2]float64{float64(random.IntN(side)), float64(random.IntN(side))}
		for range 2 + random.IntN(6) {
			way.Points = append(way.Points, newPoint(100*position[0], 100*position[1]))
			position[random.IntN(2)] += float64(2*random.IntN(2) - 1)
		}
		file.Ways = append(file.Ways, way)
	}
	return file
}

// forEachRandomTown calls check with the graph of 30 towns, random points in each, and each profile.
func forEachRandomTown(t *testing.T, check func(*streets.Graph, []geo.Point, streets.Profile)) {
	t.Helper()
	random := rand.New(rand.NewPCG(1, 2))
	for range 30 {
		graph := streets.Build(generateTown(random).Read(t))
		points := make([]geo.Point, 12)
		for index := range points {
			points[index] = newPoint(900*random.Float64(), 900*random.Float64())
		}
		for _, profile := range profiles {
			check(graph, points, profile)
		}
	}
}

func findReach(reached []streets.Reach, index int) streets.Reach {
	if reachIndex := slices.IndexFunc(reached, func(reach streets.Reach) bool { return reach.Index == index }); reachIndex >= 0 {
		return reached[reachIndex]
	}
	return streets.Reach{Index: index, DistanceM: noPath}
}

// expectSearchesAgree compares FindPath with both directions of AppendReachable, for every pair of
// points. AppendReachable has a larger limit, which must not change a distance.
func expectSearchesAgree(t *testing.T, graph *streets.Graph, points []geo.Point, profile streets.Profile) {
	t.Helper()
	const limitM = 700
	targets := graph.NewTargetSet(points, profile)
	for fromIndex, from := range points {
		outbound := targets.AppendReachable(nil, from, streets.Outbound, limitM)
		for toIndex, to := range points {
			path, isFound := graph.FindPath(from, to, profile, limitM)
			if !isFound {
				path.DistanceM = noPath
			}
			inbound := findReach(targets.AppendReachable(nil, to, streets.Inbound, 2*limitM), fromIndex)
			if inbound.DistanceM > limitM {
				inbound = streets.Reach{DistanceM: noPath}
			}
			for _, reach := range []streets.Reach{findReach(outbound, toIndex), inbound} {
				if reach.DistanceM != path.DistanceM || reach.IsVerified != path.IsVerified {
					t.Fatalf("profile %d, %v to %v: AppendReachable gives %+v and FindPath %+v", profile, from, to, reach, path)
				}
			}
		}
	}
}

func TestOneToManySearchesAgreeWithFindPath(t *testing.T) {
	forEachRandomTown(t, func(graph *streets.Graph, points []geo.Point, profile streets.Profile) {
		expectSearchesAgree(t, graph, points, profile)
	})
}

func measureLineM(line []geo.Point) (lengthM float64) {
	for index := 1; index < len(line); index++ {
		lengthM += geo.DistanceM(line[index-1], line[index])
	}
	return lengthM
}

func TestGeometryIsAsLongAsTheDistance(t *testing.T) {
	forEachRandomTown(t, func(graph *streets.Graph, points []geo.Point, profile streets.Profile) {
		for _, to := range points {
			path, _ := graph.FindPath(points[0], to, profile, 2000)
			if lengthM := measureLineM(path.Points); path.IsVerified && math.Abs(lengthM-float64(path.DistanceM)) > 3 {
				t.Fatalf("profile %d: the geometry has %.0f m and the path %d m", profile, lengthM, path.DistanceM)
			}
		}
	})
}

func TestConcurrentSearchesDoNotShareState(t *testing.T) {
	graph := buildGraph(t, detour)
	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			for range 100 {
				expectDistance(t, graph, west, east, streets.Walk, 800)
				expectDistance(t, graph, east, newPoint(100, 300), streets.Bike, 400)
			}
		})
	}
	group.Wait()
}
