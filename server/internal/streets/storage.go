package streets

import (
	"encoding/binary"
	"errors"
	"fmt"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
)

// FormatVersion identifies the encoding that Compile writes and Load reads: a header, four bytes
// of profile sets for each edge, then each column as the varint differences of its values.
const FormatVersion = 1

const profileSetsPerEdge = 4

var errTruncated = errors.New("decode street graph: the data is truncated")

type header struct {
	Bounds                            geo.BoundingBox
	NodeCount, EdgeCount, VertexCount uint32
}

// column is a sequence of integers of a network, in which neighbours are usually close in value.
type column struct {
	length  int
	getCell func(index int) *int32
}

func (n *network) listColumns() []column {
	columns := []column{
		{len(n.edges), func(index int) *int32 { return &n.edges[index].from }},
		{len(n.edges), func(index int) *int32 { return &n.edges[index].to }},
		{len(n.edges), func(index int) *int32 { return &n.edges[index].firstVertex }},
		{len(n.edges), func(index int) *int32 { return &n.edges[index].lastVertex }},
		{len(n.edges), func(index int) *int32 { return &n.edges[index].length }},
		{int(n.vertices.Len()), func(index int) *int32 { return &n.vertices[2*index] }},
		{int(n.vertices.Len()), func(index int) *int32 { return &n.vertices[2*index+1] }},
	}
	for _, distances := range n.boundaryDistances {
		columns = append(columns, column{n.nodeCount, func(index int) *int32 { return &distances[index] }})
	}
	return columns
}

// Compile builds the graph of extract and encodes it for Load.
func Compile(extract *osm.Extract) ([]byte, error) {
	n := &Build(extract).network
	data, err := binary.Append(nil, binary.LittleEndian, header{n.bounds, uint32(n.nodeCount), uint32(len(n.edges)), uint32(n.vertices.Len())})
	if err != nil {
		return nil, fmt.Errorf("encode street graph: %w", err)
	}
	for _, e := range n.edges {
		data = append(data, byte(e.forward), byte(e.backward), byte(e.main), byte(e.snappable))
	}
	for _, c := range n.listColumns() {
		var previous int64
		for index := range c.length {
			value := int64(*c.getCell(index))
			data, previous = binary.AppendVarint(data, value-previous), value
		}
	}
	return data, nil
}

// Load decodes the output of Compile.
func Load(data []byte) (*Graph, error) {
	var h header
	headerBytes, err := binary.Decode(data, binary.LittleEndian, &h)
	data = data[headerBytes:]
	if err != nil || int(h.NodeCount)+profileSetsPerEdge*int(h.EdgeCount)+int(h.VertexCount) > len(data) {
		return nil, errTruncated
	}
	n := network{
		bounds: h.Bounds, nodeCount: int(h.NodeCount),
		edges: make([]edge, h.EdgeCount), vertices: make(geo.PackedPoints, 2*h.VertexCount),
	}
	for profile := range n.boundaryDistances {
		n.boundaryDistances[profile] = make([]decimetres, h.NodeCount)
	}
	for index := range n.edges {
		n.edges[index] = edge{
			forward: profileSet(data[0]), backward: profileSet(data[1]), main: profileSet(data[2]), snappable: profileSet(data[3]),
		}
		data = data[profileSetsPerEdge:]
	}
	for _, c := range n.listColumns() {
		var value int64
		for index := range c.length {
			difference, byteCount := binary.Varint(data)
			if byteCount <= 0 {
				return nil, errTruncated
			}
			data, value = data[byteCount:], value+difference
			*c.getCell(index) = int32(value)
		}
	}
	return newGraph(n), nil
}
