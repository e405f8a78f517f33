package geocode

import (
	"bytes"
	"encoding/gob"
	"fmt"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
)

// FormatVersion identifies the encoding that CompileAddresses and CompilePlaces write and Load reads.
const FormatVersion = 1

// The types of this file are stored. Their fields are exported for encoding/gob.

// compiledAddresses is a compiled address file.
type compiledAddresses struct {
	// Center is the middle of the region.
	Center   geo.Point
	Streets  []street
	Houses   houseTable
	Suffixes []string
	// Localities are the communes and their named districts.
	Localities []osm.Place
}

type street struct {
	Name, Commune string
	// Context has the other words that a rider can add: postcodes, post offices and districts.
	Context string
	// The street's houses are FirstHouse to EndHouse, exclusive, ordered by number and suffix.
	// There is at least one.
	FirstHouse, EndHouse int32
}

// houseTable holds parallel arrays. A house with number zero only locates its street.
type houseTable struct {
	Numbers       []int32
	SuffixIndexes []int32
	Points        geo.PackedPoints
}

// CompilePlaces encodes the named places of an extract for Load.
func CompilePlaces(places []osm.Place) ([]byte, error) {
	return encodeStored(places)
}

func encodeStored(value any) ([]byte, error) {
	var data bytes.Buffer
	if err := gob.NewEncoder(&data).Encode(value); err != nil {
		return nil, fmt.Errorf("encode %T: %w", value, err)
	}
	return data.Bytes(), nil
}

// decodeStored leaves value unchanged when data is empty.
func decodeStored(data []byte, value any) error {
	if len(data) == 0 {
		return nil
	}
	if err := gob.NewDecoder(bytes.NewReader(data)).Decode(value); err != nil {
		return fmt.Errorf("decode %T: %w", value, err)
	}
	return nil
}
