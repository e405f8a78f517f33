package geo

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
)

// EncodePolyline returns line in the encoded polyline format, with 5 decimal digits.
func EncodePolyline(line []Point) string {
	encoded := make([]byte, 0, 6*len(line))
	var previousLat, previousLon int
	for _, point := range line {
		lat, lon := int(math.Round(point.Lat*1e5)), int(math.Round(point.Lon*1e5))
		encoded = appendPolylineValue(encoded, lat-previousLat)
		encoded = appendPolylineValue(encoded, lon-previousLon)
		previousLat, previousLon = lat, lon
	}
	return string(encoded)
}

// appendPolylineValue appends value, zigzag-encoded, in groups of 5 bits.
func appendPolylineValue(encoded []byte, value int) []byte {
	const continuationBit, characterOffset = 0x20, 63
	bits := value << 1
	if value < 0 {
		bits = ^bits
	}
	for ; bits >= continuationBit; bits >>= 5 {
		encoded = append(encoded, byte(continuationBit|bits&0x1f)+characterOffset)
	}
	return append(encoded, byte(bits)+characterOffset)
}

// SimplifyLine returns the points of line that keep it within toleranceM of the original
// (Douglas-Peucker). It does not modify line.
func SimplifyLine(line []Point, toleranceM float64) []Point {
	if len(line) <= 2 {
		return line
	}
	projection := NewProjection(line[0])
	projected := make(orb.LineString, len(line))
	for index, point := range line {
		x, y := projection.Project(point)
		projected[index] = orb.Point{x, y}
	}
	kept := simplify.DouglasPeucker(toleranceM).LineString(projected.Clone())

	simplified := make([]Point, 0, len(kept))
	for index, point := range projected {
		if len(simplified) < len(kept) && point == kept[len(simplified)] {
			simplified = append(simplified, line[index])
		}
	}
	return simplified
}
