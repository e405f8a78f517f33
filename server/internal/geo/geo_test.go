package geo_test

import (
	"math"
	"slices"
	"testing"

	"pgregory.net/rapid"

	"mimosa/server/internal/geo"
)

var projection = geo.NewProjection(geo.Point{Lat: 43.6, Lon: 7})

func TestDistanceOfOneDegreeOfLatitude(t *testing.T) {
	actual := geo.DistanceM(geo.Point{Lat: 43, Lon: 7}, geo.Point{Lat: 44, Lon: 7})
	if math.Abs(actual-111_195) > 1 {
		t.Errorf("actual %f m, expected 111195", actual)
	}
}

func TestEncodePolylineMatchesTheFormatsExample(t *testing.T) {
	actual := geo.EncodePolyline([]geo.Point{{Lat: 38.5, Lon: -120.2}, {Lat: 40.7, Lon: -120.95}, {Lat: 43.252, Lon: -126.453}})
	if expected := "_p~iF~ps|U_ulLnnqC_mqNvxq`@"; actual != expected {
		t.Errorf("actual %q, expected %q", actual, expected)
	}
}

func TestSimplifyLineKeepsOnlyPointsBeyondTolerance(t *testing.T) {
	line := []geo.Point{
		projection.Unproject(0, 0), projection.Unproject(50, 1), projection.Unproject(100, 0), projection.Unproject(100, 100),
	}
	actual := geo.SimplifyLine(line, 2)
	if expected := []geo.Point{line[0], line[2], line[3]}; !slices.Equal(actual, expected) {
		t.Errorf("actual %v, expected %v", actual, expected)
	}
}

func TestSimplifyLineKeepsTheFarEndOfALoop(t *testing.T) {
	line := []geo.Point{projection.Unproject(0, 0), projection.Unproject(500, 0), projection.Unproject(0, 0)}
	if actual := geo.SimplifyLine(line, 2); !slices.Equal(actual, line) {
		t.Errorf("actual %v, expected %v", actual, line)
	}
}

func TestProjectOnSegmentClampsToItsEnd(t *testing.T) {
	fraction, distanceM := projection.ProjectOnSegment(projection.Unproject(-100, 40), projection.Unproject(-30, 40))
	if fraction != 1 || math.Abs(distanceM-50) > 0.01 {
		t.Errorf("actual fraction %f at %f m, expected 1 at 50 m", fraction, distanceM)
	}
}

func TestFindWithinEqualsLinearScan(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		coordinate := rapid.Float64Range(-3000, 3000)
		point := rapid.Custom(func(t *rapid.T) geo.Point {
			return projection.Unproject(coordinate.Draw(t, "x"), coordinate.Draw(t, "y"))
		})
		points, center := rapid.SliceOf(point).Draw(t, "points"), point.Draw(t, "center")
		radiusM := rapid.Float64Range(0.01, 5000).Draw(t, "radiusM")

		var actual, expected []int
		for index := range geo.NewPointIndex(points).FindWithin(center, radiusM) {
			actual = append(actual, index)
		}
		for index, candidate := range points {
			if geo.DistanceM(center, candidate) <= radiusM {
				expected = append(expected, index)
			}
		}
		if slices.Sort(actual); !slices.Equal(actual, expected) {
			t.Fatalf("actual %v, expected %v", actual, expected)
		}
	})
}

func TestFindNearestFindsNothingFromThePole(t *testing.T) {
	index := geo.NewPointIndex([]geo.Point{{Lat: 43.6, Lon: 7}})
	if _, isFound := index.FindNearest(geo.Point{Lat: 90, Lon: -180}, 2000); isFound {
		t.Error("found a point, expected none")
	}
}
