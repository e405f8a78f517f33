package streets

import (
	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
)

// maxEdgeLengthM is where a way without junctions is split, so that edges stay cheap to snap to.
const maxEdgeLengthM = 250

// Build returns the graph of extract.
func Build(extract *osm.Extract) *Graph {
	b := builder{
		extract:    extract,
		network:    network{bounds: extract.Bounds},
		isJunction: findJunctions(extract),
		nodeByOSM:  map[int32]int32{},
	}
	for _, way := range extract.Ways {
		b.addWay(way)
	}
	graph := newGraph(b.network)
	for profile := range Profile(profileCount) {
		graph.markConnectivity(profile, b.boundaryNodes)
	}
	return graph
}

// findJunctions reports, for each node of extract, whether the ways through it are split there.
func findJunctions(extract *osm.Extract) []bool {
	isUsed := make([]bool, len(extract.Nodes))
	isJunction := make([]bool, len(extract.Nodes))
	for _, way := range extract.Ways {
		for _, index := range way.NodeIndexes {
			isJunction[index] = isUsed[index] || extract.Nodes[index].Blocked != 0
			isUsed[index] = true
		}
	}
	return isJunction
}

type builder struct {
	extract       *osm.Extract
	network       network
	isJunction    []bool
	nodeByOSM     map[int32]int32
	boundaryNodes []int32
}

func (b *builder) addWay(way osm.Way) {
	vertices := &b.network.vertices
	start, firstVertex, lengthM := way.NodeIndexes[0], vertices.Len(), 0.0
	vertices.Append(b.extract.Nodes[start].Point)
	for wayNodeIndex := 1; wayNodeIndex < len(way.NodeIndexes); wayNodeIndex++ {
		end, vertex := way.NodeIndexes[wayNodeIndex], vertices.Len()
		vertices.Append(b.extract.Nodes[end].Point)
		lengthM += geo.DistanceM(vertices.Get(vertex-1), vertices.Get(vertex))
		isLast := wayNodeIndex == len(way.NodeIndexes)-1
		// A loop is split before it closes, so that a node identifies one end of an edge.
		if !isLast && !b.isJunction[end] && lengthM < maxEdgeLengthM && way.NodeIndexes[wayNodeIndex+1] != start {
			continue
		}
		e := edge{
			from: b.addEdgeEnd(start, firstVertex), to: b.addEdgeEnd(end, vertex),
			firstVertex: firstVertex, lastVertex: vertex, length: toDecimetres(lengthM),
		}
		e.forward, e.backward = toProfileSets(way.Access)
		// A point above a tunnel cannot enter it.
		if !way.IsTunnel {
			e.snappable = e.forward | e.backward
		}
		b.network.edges = append(b.network.edges, e)
		start, firstVertex, lengthM = end, vertex, 0
	}
}

// addEdgeEnd returns the graph node at which an edge meets the extract's node osmIndex. At a
// barrier, each edge ends at a node of its own, and a zero-length edge that only some profiles can
// use leads from there to the barrier.
func (b *builder) addEdgeEnd(osmIndex, vertex int32) int32 {
	osmNode := b.extract.Nodes[osmIndex]
	node, exists := b.nodeByOSM[osmIndex]
	if !exists {
		node = b.addNode()
		b.nodeByOSM[osmIndex] = node
		if osmNode.IsBoundary {
			b.boundaryNodes = append(b.boundaryNodes, node)
		}
	}
	if osmNode.Blocked == 0 {
		return node
	}
	passage := edge{from: b.addNode(), to: node, firstVertex: vertex, lastVertex: vertex}
	passage.forward, passage.backward = toProfileSets(^osmNode.Blocked)
	b.network.edges = append(b.network.edges, passage)
	return passage.from
}

func (b *builder) addNode() int32 {
	b.network.nodeCount++
	return int32(b.network.nodeCount - 1)
}
