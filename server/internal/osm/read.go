package osm

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"mimosa/server/internal/geo"
)

// area is a place that is mapped as an outline: one way, or the outer ways of a relation.
type area struct {
	place   Place
	nodeIDs []int64
}

// street is a way whose nodes are not located yet.
type street struct {
	way     Way
	nodeIDs []int64
}

// reader holds what one pass over the file leaves for the next.
type reader struct {
	extract        Extract
	areas          []area
	areaIndexByWay map[int64]int
	streets        []street
	// nodeIDs is sorted. It, isLocated and extract.Nodes are parallel.
	nodeIDs   []int64
	isLocated []bool
}

// Read returns the streets and named places of the PBF file source that lie in region.
//
// It reads relations, then ways, then nodes, in one pass each, so that it holds only the nodes
// that it needs. Most of a file's nodes belong to buildings.
func Read(ctx context.Context, source io.ReadSeeker, region geo.BoundingBox) (*Extract, error) {
	bounds, err := readBounds(source)
	if err != nil {
		return nil, err
	}
	r := &reader{extract: Extract{Bounds: region}, areaIndexByWay: map[int64]int{}}
	if bounds != nil {
		r.extract.Bounds = region.Intersect(*bounds)
	}
	if err := r.readElements(ctx, source); err != nil {
		return nil, err
	}
	if len(r.streets) == 0 {
		return nil, errors.New("the file has no street; it is truncated or filtered")
	}
	r.locateStreets()
	if len(r.extract.Ways) == 0 {
		return nil, fmt.Errorf("none of the file's %d streets is in the region's boundingBox", len(r.streets))
	}
	r.locateAreas()
	// The copy lets the rest of the reader be collected.
	extract := r.extract
	return &extract, nil
}

func (r *reader) readElements(ctx context.Context, source io.ReadSeeker) error {
	if err := readDataBlocks(ctx, source, func(block *dataBlock) { block.visitRelations(r.addRelation) }); err != nil {
		return err
	}
	if err := readDataBlocks(ctx, source, func(block *dataBlock) { block.visitWays(r.addWay) }); err != nil {
		return err
	}
	r.listReferencedNodes()
	return readDataBlocks(ctx, source, func(block *dataBlock) { block.visitNodes(r.addNode) })
}

func (r *reader) addRelation(relation *element) {
	if place, isPlace := parsePlace(relation.tags); isPlace && relation.tags.findValue("type") == "multipolygon" {
		for _, wayID := range relation.memberIDs {
			r.areaIndexByWay[wayID] = len(r.areas)
		}
		r.areas = append(r.areas, area{place: place})
	}
}

func (r *reader) addWay(way *element) {
	if access := parseWayAccess(way.tags); access != 0 {
		isTunnel := way.tags.findValue("tunnel") == "yes"
		r.streets = append(r.streets, street{way: Way{Access: access, IsTunnel: isTunnel}, nodeIDs: slices.Clone(way.memberIDs)})
	}
	if place, isPlace := parsePlace(way.tags); isPlace {
		r.areas = append(r.areas, area{place: place, nodeIDs: slices.Clone(way.memberIDs)})
	}
	if areaIndex, isMember := r.areaIndexByWay[way.id]; isMember {
		r.areas[areaIndex].nodeIDs = append(r.areas[areaIndex].nodeIDs, way.memberIDs...)
	}
}

func (r *reader) addNode(node *element) {
	if index, isReferenced := slices.BinarySearch(r.nodeIDs, node.id); isReferenced {
		r.extract.Nodes[index] = Node{Point: node.point, Blocked: parseBlockedAccess(node.tags)}
		r.isLocated[index] = true
	}
	if place, isPlace := parsePlace(node.tags); isPlace {
		r.addPlace(place, node.point)
	}
}

func (r *reader) listReferencedNodes() {
	for _, street := range r.streets {
		r.nodeIDs = append(r.nodeIDs, street.nodeIDs...)
	}
	for _, area := range r.areas {
		r.nodeIDs = append(r.nodeIDs, area.nodeIDs...)
	}
	slices.Sort(r.nodeIDs)
	r.nodeIDs = slices.Compact(r.nodeIDs)
	r.extract.Nodes = make([]Node, len(r.nodeIDs))
	r.isLocated = make([]bool, len(r.nodeIDs))
}

func (r *reader) locateStreets() {
	for _, street := range r.streets {
		street.way.NodeIndexes = make([]int32, len(street.nodeIDs))
		for wayNodeIndex, id := range street.nodeIDs {
			index, _ := slices.BinarySearch(r.nodeIDs, id)
			street.way.NodeIndexes[wayNodeIndex] = int32(index)
		}
		r.extract.clipWay(street.way, r.isLocated)
	}
}

func (r *reader) locateAreas() {
	for _, area := range r.areas {
		var outline []geo.Point
		for _, id := range area.nodeIDs {
			if index, _ := slices.BinarySearch(r.nodeIDs, id); r.isLocated[index] {
				outline = append(outline, r.extract.Nodes[index].Point)
			}
		}
		if len(outline) > 0 {
			r.addPlace(area.place, geo.BoundPoints(outline).Center())
		}
	}
}

func (r *reader) addPlace(place Place, point geo.Point) {
	if r.extract.Bounds.Contains(point) {
		place.Point = point
		r.extract.Places = append(r.extract.Places, place)
	}
}
