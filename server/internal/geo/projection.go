package geo

import "math"

const metresPerDegree = earthRadiusM * math.Pi / 180

// Projection maps points to metres east and north of an origin. It is equirectangular: at the
// Riviera's latitude, distances within 5 km of the origin are accurate to 0.1%.
type Projection struct {
	origin             Point
	metresPerDegreeLon float64
}

// NewProjection returns the projection whose (0, 0) is origin.
func NewProjection(origin Point) Projection {
	return Projection{origin: origin, metresPerDegreeLon: metresPerDegree * math.Cos(toRadians(origin.Lat))}
}

// Project returns the metres east and north of the origin at which point lies.
func (p Projection) Project(point Point) (x, y float64) {
	return (point.Lon - p.origin.Lon) * p.metresPerDegreeLon, (point.Lat - p.origin.Lat) * metresPerDegree
}

// Unproject is the inverse of Project.
func (p Projection) Unproject(x, y float64) Point {
	return Point{Lat: p.origin.Lat + y/metresPerDegree, Lon: p.origin.Lon + x/p.metresPerDegreeLon}
}

// ProjectOnSegment returns the fraction (0 to 1) of the segment from start to end that is nearest
// to the origin, and its distance from the origin.
func (p Projection) ProjectOnSegment(start, end Point) (fraction, distanceM float64) {
	startX, startY := p.Project(start)
	endX, endY := p.Project(end)
	deltaX, deltaY := endX-startX, endY-startY
	if squaredLength := deltaX*deltaX + deltaY*deltaY; squaredLength > 0 {
		fraction = min(max(-(startX*deltaX+startY*deltaY)/squaredLength, 0), 1)
	}
	x, y := startX+fraction*deltaX, startY+fraction*deltaY
	return fraction, math.Sqrt(x*x + y*y)
}

// Interpolate returns the point at fraction (0 to 1) of the short segment from start to end.
func Interpolate(start, end Point, fraction float64) Point {
	return Point{Lat: start.Lat + (end.Lat-start.Lat)*fraction, Lon: start.Lon + (end.Lon-start.Lon)*fraction}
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
