// Package geo provides coordinates, distances, bounding boxes and spatial indexes.
package geo

import "math"

const earthRadiusM = 6371008.8

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat float64
	Lon float64
}

// DistanceM returns the great-circle distance between from and to in metres.
func DistanceM(from, to Point) float64 {
	sinLat := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	sinLon := math.Sin(toRadians(to.Lon-from.Lon) / 2)
	haversine := sinLat*sinLat + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*sinLon*sinLon
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }
