package osm_test

import (
	"bytes"
	"context"
	"errors"
	"slices"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/osm/osmtest"
)

var (
	newPoint = osmtest.NewPoint
	street   = osmtest.NewWay("highway=residential", newPoint(0, 0), newPoint(100, 0), newPoint(200, 0), newPoint(300, 0))
	square   = []geo.Point{newPoint(0, 0), newPoint(100, 0), newPoint(100, 100), newPoint(0, 100), newPoint(0, 0)}

	completeFile = osmtest.File{
		Bounds:        &osmtest.World,
		Ways:          []osmtest.Way{street},
		NodeTags:      map[geo.Point]string{newPoint(100, 0): "barrier=gate"},
		Multipolygons: []osmtest.Way{osmtest.NewWay("shop=mall,name=Cap", square...)},
	}
)

func listBoundaryFlags(extract *osm.Extract, way osm.Way) (flags []bool) {
	for _, index := range way.NodeIndexes {
		flags = append(flags, extract.Nodes[index].IsBoundary)
	}
	return flags
}

func TestReadClipsAWayAtItsFirstNodeOutsideTheRegion(t *testing.T) {
	region := geo.BoundPoints([]geo.Point{newPoint(-50, -50), newPoint(150, 50)})
	extract, err := osm.Read(t.Context(), bytes.NewReader(osmtest.File{Ways: []osmtest.Way{street}}.Encode()), region)
	expect.NoError(t, err)
	if actual, expected := listBoundaryFlags(extract, extract.Ways[0]), []bool{false, false, true}; !slices.Equal(actual, expected) {
		t.Errorf("actual boundary flags %v, expected %v", actual, expected)
	}
}

func TestReadEndsAWayBeforeANodeThatTheFileLacks(t *testing.T) {
	extract := osmtest.File{Ways: []osmtest.Way{street}, MissingNodes: []geo.Point{newPoint(200, 0)}}.Read(t)
	if actual, expected := listBoundaryFlags(extract, extract.Ways[0]), []bool{false, true}; !slices.Equal(actual, expected) {
		t.Errorf("actual boundary flags %v, expected %v", actual, expected)
	}
}

func TestReadFindsNamedPlaces(t *testing.T) {
	for name, file := range map[string]osmtest.File{
		"node":         {NodeTags: map[geo.Point]string{newPoint(50, 50): "amenity=school,name=Lycée Audiberti"}},
		"way":          {Ways: []osmtest.Way{osmtest.NewWay("amenity=school,name=Lycée Audiberti", square...)}},
		"multipolygon": {Multipolygons: []osmtest.Way{osmtest.NewWay("amenity=school,name=Lycée Audiberti", square...)}},
	} {
		t.Run(name, func(t *testing.T) {
			file.Ways = append(file.Ways, street)
			places := file.Read(t).Places
			if len(places) != 1 || places[0].Name != "Lycée Audiberti" || places[0].Category != osm.CategorySchool ||
				geo.DistanceM(places[0].Point, newPoint(50, 50)) > 1 {
				t.Errorf("actual %+v, expected the school at the centre of its outline", places)
			}
		})
	}
}

func TestReadIgnoresNamedBusStops(t *testing.T) {
	file := osmtest.File{Ways: []osmtest.Way{street}, NodeTags: map[geo.Point]string{newPoint(5, 5): "highway=bus_stop,name=Mairie"}}
	if places := file.Read(t).Places; len(places) != 0 {
		t.Errorf("actual %+v, expected no place", places)
	}
}

func TestReadNamesTheCauseOfAnInvalidFile(t *testing.T) {
	valid := osmtest.File{Ways: []osmtest.Way{street}}.Encode()
	corrupt := slices.Clone(valid)
	corrupt[len(corrupt)-10] ^= 0xff
	for expected, content := range map[string][]byte{
		"empty":                          nil,
		"not in the OpenStreetMap PBF":   []byte("<!DOCTYPE html><title>Not found</title>"),
		"truncated":                      valid[:len(valid)-1],
		"corrupt":                        corrupt,
		"dense nodes":                    osmtest.File{Ways: []osmtest.Way{street}, OmitsDenseNodesFeature: true}.Encode(),
		"no street":                      osmtest.File{Ways: []osmtest.Way{osmtest.NewWay("building=yes", square...)}}.Encode(),
		"is in the region's boundingBox": osmtest.File{Ways: []osmtest.Way{street}, Bounds: &geo.BoundingBox{East: 1, North: 1}}.Encode(),
	} {
		_, err := osm.Read(t.Context(), bytes.NewReader(content), osmtest.World)
		expect.ErrorText(t, err, expected)
	}
}

func TestReadRejectsAFileTruncatedAtAnyByte(t *testing.T) {
	valid := osmtest.File{Ways: []osmtest.Way{street}}.Encode()
	for length := range valid {
		if _, err := osm.Read(t.Context(), bytes.NewReader(valid[:length]), osmtest.World); err == nil {
			t.Errorf("accepted the first %d of %d bytes", length, len(valid))
		}
	}
}

func TestReadDoesNotPanicOnAnyMalformedByteInABlockWithAValidChecksum(t *testing.T) {
	valid, errorCount := completeFile.EncodeBlock(), 0
	for byteOffset := range valid {
		for _, value := range []byte{0x00, 0x0a, 0x7f, 0xff} {
			block := slices.Clone(valid)
			block[byteOffset] = value
			if _, err := osm.Read(t.Context(), bytes.NewReader(completeFile.EncodeWithBlock(block)), osmtest.World); err != nil {
				errorCount++
			}
		}
	}
	if errorCount == 0 {
		t.Error("accepted every malformed block")
	}
}

func TestReadStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := osm.Read(ctx, bytes.NewReader(osmtest.File{Ways: []osmtest.Way{street}}.Encode()), osmtest.World)
	if !errors.Is(err, context.Canceled) {
		t.Errorf("actual error %v, expected context.Canceled", err)
	}
}

func FuzzRead(f *testing.F) {
	f.Add(osmtest.File{Ways: []osmtest.Way{street}, Bounds: &osmtest.World}.Encode())
	f.Fuzz(func(t *testing.T, content []byte) {
		if extract, err := osm.Read(t.Context(), bytes.NewReader(content), osmtest.World); err == nil && len(extract.Ways) == 0 {
			t.Error("accepted a file without streets")
		}
	})
}

func FuzzReadBlock(f *testing.F) {
	f.Add(completeFile.EncodeBlock())
	f.Fuzz(func(t *testing.T, block []byte) {
		extract, err := osm.Read(t.Context(), bytes.NewReader(completeFile.EncodeWithBlock(block)), osmtest.World)
		if err == nil && len(extract.Ways) == 0 {
			t.Error("accepted a block without streets")
		}
	})
}
