package osm

import (
	"cmp"
	"fmt"
	"iter"

	"google.golang.org/protobuf/encoding/protowire"

	"mimosa/server/internal/geo"
)

// Field numbers and values of osmformat.proto.
const (
	stringTableField, groupField, stringField        = 1, 2, 1
	granularityField, latOffsetField, lonOffsetField = 17, 19, 20
	denseNodesField, wayField, relationField         = 2, 3, 4
	idField, keysField, valuesField                  = 1, 2, 3
	latsField, lonsField, denseTagsField             = 8, 9, 10
	nodeIDsField                                     = 8
	rolesField, memberIDsField, memberTypesField     = 8, 9, 10

	defaultGranularity = 100
	memberTypeWay      = 1
)

type tag struct {
	key, value string
}

type tagList []tag

// findValue returns "" when the list lacks key.
func (l tagList) findValue(key string) string {
	for _, tag := range l {
		if tag.key == key {
			return tag.value
		}
	}
	return ""
}

// element is a node, a way or a relation. Its slices are valid until the next one is decoded.
type element struct {
	id   int64
	tags tagList
	// point is set for a node.
	point geo.Point
	// memberIDs are the nodes of a way, or the ways of a relation that are not holes.
	memberIDs []int64
}

// dataBlock decodes the elements of one block. After an error it yields no more of them.
type dataBlock struct {
	wireDecoder
	content []byte
	fields  message
	strings []string
}

func newDataBlock(content []byte) *dataBlock {
	b := &dataBlock{content: content}
	b.fields = b.decodeMessage(content)
	for text := range b.listRepeatedBytes(b.fields[stringTableField].bytes, stringField) {
		b.strings = append(b.strings, string(text))
	}
	return b
}

func (b *dataBlock) getString(index uint64) string {
	if index >= uint64(len(b.strings)) {
		b.setError(fmt.Errorf("string index %d is past a table of %d strings", index, len(b.strings)))
		return ""
	}
	return b.strings[index]
}

// listMessages yields one field of every group of the block.
func (b *dataBlock) listMessages(number protowire.Number) iter.Seq[message] {
	return func(yield func(message) bool) {
		for group := range b.listRepeatedBytes(b.content, groupField) {
			for data := range b.listRepeatedBytes(group, number) {
				if !yield(b.decodeMessage(data)) {
					return
				}
			}
		}
	}
}

func (b *dataBlock) visitNodes(visit func(*element)) {
	granularity := int64(cmp.Or(b.fields[granularityField].varint, defaultGranularity))
	for nodes := range b.listMessages(denseNodesField) {
		var node element
		lat, lon := int64(b.fields[latOffsetField].varint), int64(b.fields[lonOffsetField].varint)
		for len(nodes[idField].bytes) > 0 && b.err == nil {
			node.id += b.consumeDelta(&nodes[idField])
			lat += granularity * b.consumeDelta(&nodes[latsField])
			lon += granularity * b.consumeDelta(&nodes[lonsField])
			node.point = geo.Point{Lat: degreesPerUnit * float64(lat), Lon: degreesPerUnit * float64(lon)}
			node.tags = b.consumeNodeTags(node.tags[:0], &nodes[denseTagsField])
			visit(&node)
		}
	}
}

// consumeNodeTags appends one node's tags: alternating keys and values, up to a key of 0. The list is
// empty when no node has a tag.
func (b *dataBlock) consumeNodeTags(tags tagList, list *field) tagList {
	for len(list.bytes) > 0 {
		key := b.consumeVarint(list)
		if key == 0 {
			break
		}
		tags = append(tags, tag{b.getString(key), b.getString(b.consumeVarint(list))})
	}
	return tags
}

func (b *dataBlock) visitWays(visit func(*element)) {
	var way element
	for fields := range b.listMessages(wayField) {
		b.resetElement(&way, &fields)
		for nodeID := int64(0); len(fields[nodeIDsField].bytes) > 0; {
			nodeID += b.consumeDelta(&fields[nodeIDsField])
			way.memberIDs = append(way.memberIDs, nodeID)
		}
		visit(&way)
	}
}

func (b *dataBlock) visitRelations(visit func(*element)) {
	var relation element
	for fields := range b.listMessages(relationField) {
		b.resetElement(&relation, &fields)
		for memberID := int64(0); len(fields[memberIDsField].bytes) > 0; {
			memberID += b.consumeDelta(&fields[memberIDsField])
			role := b.getString(b.consumeVarint(&fields[rolesField]))
			if b.consumeVarint(&fields[memberTypesField]) == memberTypeWay && role != "inner" {
				relation.memberIDs = append(relation.memberIDs, memberID)
			}
		}
		visit(&relation)
	}
}

// resetElement gives target the id and the tags of a way or relation, and no member.
func (b *dataBlock) resetElement(target *element, fields *message) {
	target.id, target.tags, target.memberIDs = int64(fields[idField].varint), target.tags[:0], target.memberIDs[:0]
	for len(fields[keysField].bytes) > 0 {
		key, value := b.consumeVarint(&fields[keysField]), b.consumeVarint(&fields[valuesField])
		target.tags = append(target.tags, tag{b.getString(key), b.getString(value)})
	}
}
