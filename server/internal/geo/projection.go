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
