package geo

import "math"

// BoundingBox is a rectangle in degrees that includes its edges.
type BoundingBox struct {
	West, South, East, North float64
}

// Contains reports whether point lies in the box.
func (b BoundingBox) Contains(point Point) bool {
	return point.Lon >= b.West && point.Lon <= b.East && point.Lat >= b.South && point.Lat <= b.North
}

// BoundCircle returns a box that contains every point within radiusM of center.
func BoundCircle(center Point, radiusM float64) BoundingBox {
	latMargin := radiusM / metresPerDegree
	// Meridians are closest together at the edge of the circle that is farthest from the equator.
	lonMargin := latMargin / math.Cos(toRadians(min(math.Abs(center.Lat)+latMargin, 90)))
	return BoundingBox{
		West: center.Lon - lonMargin, South: center.Lat - latMargin,
		East: center.Lon + lonMargin, North: center.Lat + latMargin,
	}
}

// BoundPoints returns the smallest box that contains points, which must not be empty.
func BoundPoints(points []Point) BoundingBox {
	box := BoundingBox{West: points[0].Lon, South: points[0].Lat, East: points[0].Lon, North: points[0].Lat}
	for _, point := range points[1:] {
		box = box.Extend(point)
	}
	return box
}

// Extend returns the smallest box that contains both the box and point.
func (b BoundingBox) Extend(point Point) BoundingBox {
	return BoundingBox{
		West: min(b.West, point.Lon), South: min(b.South, point.Lat),
		East: max(b.East, point.Lon), North: max(b.North, point.Lat),
	}
}

// Intersect returns the area in both boxes. It contains no point when they are disjoint.
func (b BoundingBox) Intersect(other BoundingBox) BoundingBox {
	return BoundingBox{
		West: max(b.West, other.West), South: max(b.South, other.South),
		East: min(b.East, other.East), North: min(b.North, other.North),
	}
}

// Center returns the point halfway between the box's edges.
func (b BoundingBox) Center() Point {
	return Point{Lat: (b.South + b.North) / 2, Lon: (b.West + b.East) / 2}
}
