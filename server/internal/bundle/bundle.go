// Package bundle encodes a timetable for the app's offline database.
package bundle

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"time"

	"mimosa/server/internal/api"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

const versionBytes = 12

// Source is what a bundle is built from.
type Source struct {
	// Region has the networks of Timetable, in the same order.
	Region    *region.Region
	Timetable *timetable.Timetable
	// ImportedAt is the time of each network's last successful import, by network ID.
	ImportedAt map[string]time.Time
	// FindLocality returns the town at a point, or "". It can be nil.
	FindLocality func(geo.Point) string
}

// Bundle is an encoded api.TimetableBundle. It is immutable.
type Bundle struct {
	// Version is a hash of the content, so it is the same on every replica and after an import that
	// changes nothing.
	Version string
	// Gzip is the compressed JSON.
	Gzip      []byte
	Freshness []api.NetworkFreshness
}

// Build encodes and compresses a timetable.
func Build(source Source) (*Bundle, error) {
	document := BuildDocument(source)
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(document); err != nil {
		return nil, fmt.Errorf("hash the bundle: %w", err)
	}
	document.Version = hex.EncodeToString(hash.Sum(nil)[:versionBytes])

	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if err := json.NewEncoder(writer).Encode(document); err != nil {
		return nil, fmt.Errorf("encode the bundle: %w", err)
	}
	if err := writer.Close(); err != nil {
		return nil, fmt.Errorf("compress the bundle: %w", err)
	}
	return &Bundle{Version: document.Version, Gzip: compressed.Bytes(), Freshness: listFreshness(source)}, nil
}

func listFreshness(source Source) []api.NetworkFreshness {
	return api.MapSlice(source.Region.Networks, func(network region.Network) api.NetworkFreshness {
		freshness := api.NetworkFreshness{ID: network.ID}
		if importedAt, isImported := source.ImportedAt[network.ID]; isImported {
			freshness.ImportedAt = new(importedAt.In(source.Region.Location).Truncate(time.Second))
		}
		return freshness
	})
}
