// Package osm reads the streets and the named places of an OpenStreetMap extract.
//
// It decodes the PBF format itself. github.com/paulmach/osm panics on a malformed block, in a goroutine
// that no caller can recover, which would fail the import of every other source too.
package osm

import "mimosa/server/internal/geo"

// Extract is the part of an OpenStreetMap file that lies in a region.
type Extract struct {
	// Bounds is the area in which the extract claims to have every street.
	Bounds geo.BoundingBox
	Nodes  []Node
	Ways   []Way
	Places []Place
}

// Node is a vertex of one or more ways.
type Node struct {
	Point geo.Point
	// Blocked is the access that a barrier at this node denies.
	Blocked Access
	// IsBoundary is true where a way continues outside the extract.
	IsBoundary bool
}

// Way is a street or path that is open to pedestrians or cyclists.
type Way struct {
	// NodeIndexes has at least two indexes in Extract.Nodes.
	NodeIndexes []int32
	Access      Access
	IsTunnel    bool
}

// clipWay appends the runs of way that lie in the bounds. A run keeps the first node beyond the
// bounds, if the file has it, so that the street reaches the edge.
func (e *Extract) clipWay(way Way, isLocated []bool) {
	indexes := way.NodeIndexes
	isInside := func(wayNodeIndex int) bool {
		return isLocated[indexes[wayNodeIndex]] && e.Bounds.Contains(e.Nodes[indexes[wayNodeIndex]].Point)
	}
	for wayNodeIndex := 0; wayNodeIndex < len(indexes); wayNodeIndex++ {
		if !isInside(wayNodeIndex) {
			continue
		}
		first := wayNodeIndex
		for wayNodeIndex+1 < len(indexes) && isInside(wayNodeIndex+1) {
			wayNodeIndex++
		}
		last := wayNodeIndex
		if first > 0 {
			if isLocated[indexes[first-1]] {
				first--
			}
			e.Nodes[indexes[first]].IsBoundary = true
		}
		if last+1 < len(indexes) {
			if isLocated[indexes[last+1]] {
				last++
			}
			e.Nodes[indexes[last]].IsBoundary = true
		}
		if first < last {
			way.NodeIndexes = indexes[first : last+1]
			e.Ways = append(e.Ways, way)
		}
	}
}
