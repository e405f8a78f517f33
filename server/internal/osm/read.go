package osm

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"slices"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"

	"mimosa/server/internal/geo"
)

// area is a place that is mapped as an outline: one way, or the outer ways of a relation.
type area struct {
	place   Place
	nodeIDs []osm.NodeID
}

// street is a way whose nodes are not located yet.
type street struct {
	way     Way
	nodeIDs []osm.NodeID
}

// reader holds what one pass over the file leaves for the next.
type reader struct {
	extract        Extract
	areas          []area
	areaIndexByWay map[osm.WayID]int
	streets        []street
	// nodeIDs is sorted. It, isLocated and extract.Nodes are parallel.
	nodeIDs   []osm.NodeID
	isLocated []bool
}

// Read returns the streets and named places of the PBF file source that lie in region.
//
// It reads relations, then ways, then nodes, in one pass each, so that it holds only the nodes
// that it needs. Most of a file's nodes belong to buildings.
func Read(ctx context.Context, source io.ReadSeeker, region geo.BoundingBox) (*Extract, error) {
	header, err := readHeader(ctx, source)
	if err != nil {
		return nil, err
	}
	r := &reader{extract: Extract{Bounds: region}, areaIndexByWay: map[osm.WayID]int{}}
	if bounds := header.Bounds; bounds != nil {
		r.extract.Bounds = region.Intersect(geo.BoundingBox{
			West: bounds.MinLon, South: bounds.MinLat, East: bounds.MaxLon, North: bounds.MaxLat,
		})
	}
	for _, readPass := range []func(*osmpbf.Scanner){r.readRelations, r.readWays, r.readNodes} {
		if err := runPass(ctx, source, readPass); err != nil {
			return nil, err
		}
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

func runPass(ctx context.Context, source io.ReadSeeker, readPass func(*osmpbf.Scanner)) error {
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return err
	}
	const maxDecoderCount = 4
	scanner := osmpbf.New(ctx, source, min(runtime.GOMAXPROCS(0), maxDecoderCount))
	defer func() { _ = scanner.Close() }()
	readPass(scanner)
	if ctx.Err() != nil {
		return ctx.Err()
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("the file is corrupt after byte %d: %w", scanner.FullyScannedBytes(), err)
	}
	return nil
}

func (r *reader) readRelations(scanner *osmpbf.Scanner) {
	scanner.SkipNodes, scanner.SkipWays = true, true
	for scanner.Scan() {
		relation, isRelation := scanner.Object().(*osm.Relation)
		if !isRelation || relation.Tags.Find("type") != "multipolygon" {
			continue
		}
		if place, isPlace := parsePlace(relation.Tags); isPlace {
			for _, member := range relation.Members {
				if member.Type == osm.TypeWay && member.Role != "inner" {
					r.areaIndexByWay[osm.WayID(member.Ref)] = len(r.areas)
				}
			}
			r.areas = append(r.areas, area{place: place})
		}
	}
}

func (r *reader) readWays(scanner *osmpbf.Scanner) {
	scanner.SkipNodes, scanner.SkipRelations = true, true
	// Filters run in the decoders' goroutines, which then reuse the memory of what they reject.
	scanner.FilterWay = func(way *osm.Way) bool {
		_, isMember := r.areaIndexByWay[way.ID]
		return isMember || way.Tags.HasTag("name") || parseWayAccess(way.Tags) != 0
	}
	for scanner.Scan() {
		way, isWay := scanner.Object().(*osm.Way)
		if !isWay {
			continue
		}
		if access := parseWayAccess(way.Tags); access != 0 {
			isTunnel := way.Tags.Find("tunnel") == "yes"
			r.streets = append(r.streets, street{way: Way{Access: access, IsTunnel: isTunnel}, nodeIDs: way.Nodes.NodeIDs()})
		}
		if place, isPlace := parsePlace(way.Tags); isPlace {
			r.areas = append(r.areas, area{place: place, nodeIDs: way.Nodes.NodeIDs()})
		}
		if areaIndex, isMember := r.areaIndexByWay[way.ID]; isMember {
			r.areas[areaIndex].nodeIDs = append(r.areas[areaIndex].nodeIDs, way.Nodes.NodeIDs()...)
		}
	}
}

func (r *reader) readNodes(scanner *osmpbf.Scanner) {
	r.listReferencedNodes()
	scanner.SkipWays, scanner.SkipRelations = true, true
	scanner.FilterNode = func(node *osm.Node) bool {
		_, isReferenced := slices.BinarySearch(r.nodeIDs, node.ID)
		return isReferenced || node.Tags.HasTag("name")
	}
	for scanner.Scan() {
		node, isNode := scanner.Object().(*osm.Node)
		if !isNode {
			continue
		}
		point := geo.Point{Lat: node.Lat, Lon: node.Lon}
		if index, isReferenced := slices.BinarySearch(r.nodeIDs, node.ID); isReferenced {
			r.extract.Nodes[index] = Node{Point: point, Blocked: parseBlockedAccess(node.Tags)}
			r.isLocated[index] = true
		}
		if place, isPlace := parsePlace(node.Tags); isPlace {
			r.addPlace(place, point)
		}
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
		for position, id := range street.nodeIDs {
			index, _ := slices.BinarySearch(r.nodeIDs, id)
			street.way.NodeIndexes[position] = int32(index)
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
