package geo

import "math"

// packedUnitsPerDegree gives a resolution of about 1 cm, as in OpenStreetMap.
const packedUnitsPerDegree = 1e7

// PackedPoints is a list of points in half the memory of a []Point: latitudes and longitudes
// alternate, as fixed-point numbers.
type PackedPoints []int32

// Append adds point to the list.
func (p *PackedPoints) Append(point Point) {
	*p = append(*p, int32(math.Round(point.Lat*packedUnitsPerDegree)), int32(math.Round(point.Lon*packedUnitsPerDegree)))
}

// Get returns the point at index.
func (p PackedPoints) Get(index int32) Point {
	return Point{Lat: float64(p[2*index]) / packedUnitsPerDegree, Lon: float64(p[2*index+1]) / packedUnitsPerDegree}
}

// Len returns the number of points.
func (p PackedPoints) Len() int32 { return int32(len(p) / 2) }
