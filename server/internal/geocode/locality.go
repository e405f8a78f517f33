package geocode

import (
	"sort"

	"mimosa/server/internal/geo"
)

const (
	// A point this near to an address is in its commune.
	sameCommuneRadiusM = 50
	// surroundingRadiusM bounds the search for the addresses that surround a point.
	surroundingRadiusM = 1000
)

// FindLocality returns the commune that contains point, or "" when the addresses do not show it.
// They give no borders, and the address nearest to a point in Monaco is a French one. So a commune
// must have an address within 50 m, or one in each quadrant around point.
func (ix *Index) FindLocality(point geo.Point) string {
	if ix == nil {
		return ""
	}
	if house, isFound := ix.houseIndex.FindNearest(point, sameCommuneRadiusM); isFound {
		return ix.getCommune(house)
	}
	commune, box := ix.findNearestCommune(point), geo.BoundCircle(point, surroundingRadiusM)
	for _, lat := range []float64{box.South, box.North} {
		for _, lon := range []float64{box.West, box.East} {
			if !ix.hasAddress(commune, geo.BoundPoints([]geo.Point{point, {Lat: lat, Lon: lon}})) {
				return ""
			}
		}
	}
	return commune
}

// findNearestCommune returns the commune of the address nearest to point, or "" if none is within 2 km.
func (ix *Index) findNearestCommune(point geo.Point) string {
	for _, radiusM := range []float64{sameCommuneRadiusM, 400, 2000} {
		if house, isFound := ix.houseIndex.FindNearest(point, radiusM); isFound {
			return ix.getCommune(house)
		}
	}
	return ""
}

func (ix *Index) hasAddress(commune string, box geo.BoundingBox) bool {
	for house := range ix.houseIndex.FindInBox(box) {
		if ix.getCommune(house) == commune {
			return true
		}
	}
	return false
}

func (ix *Index) getCommune(house int) string {
	street := sort.Search(ix.streetCount, func(index int) bool { return ix.documents[index].endHouse > int32(house) })
	return ix.documents[street].locality
}
