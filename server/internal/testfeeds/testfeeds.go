// Package testfeeds reads GTFS feeds for tests and benchmarks. Each function that reads a real feed
// skips the test when MIMOSA_TESTDATA_DIR is unset.
package testfeeds

import (
	"bytes"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"mimosa/server/config"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/gtfs"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

const defaultColour = "#0A6FC2"

var feedPaths = map[string]string{
	"envibus":    "riviera/envibus.zip",
	"palmbus":    "riviera/palmbus.zip",
	"sillages":   "riviera/sillages-line-a-reconstructed.zip",
	"ter":        "riviera/sncf-national.zip",
	"lignesazur": "scale/lignes-azur.zip",
}

// GetPath returns the absolute path of a file under MIMOSA_TESTDATA_DIR.
func GetPath(tb testing.TB, relativePath string) string {
	tb.Helper()
	directory := os.Getenv("MIMOSA_TESTDATA_DIR")
	if directory == "" {
		tb.Skip("MIMOSA_TESTDATA_DIR is not set")
	}
	path, err := filepath.Abs(filepath.Join(directory, relativePath))
	expect.NoError(tb, err)
	return path
}

// NewRivieraRegion returns the production region with a file address for each GTFS feed and no other
// source. networkIDs selects its networks, by default all four, and can include "lignesazur".
func NewRivieraRegion(tb testing.TB, networkIDs ...string) *region.Region {
	tb.Helper()
	riviera, err := region.Parse(config.Riviera)
	expect.NoError(tb, err)
	if len(networkIDs) > 0 {
		lignesAzur := region.Network{ID: "lignesazur", Name: "Lignes d'Azur", Area: "Nice", Colour: defaultColour}
		riviera.Networks = slices.DeleteFunc(append(riviera.Networks, lignesAzur), func(network region.Network) bool {
			return !slices.Contains(networkIDs, network.ID)
		})
	}
	for index := range riviera.Networks {
		network := &riviera.Networks[index]
		network.GTFSFeedURL = "file://" + GetPath(tb, feedPaths[network.ID])
		network.RTFeedURL, network.AlertsFeedURL, network.VehiclesFeedURL = "", "", ""
	}
	riviera.BikeFeedURLs, riviera.AddressesURL, riviera.StreetsURL = nil, "", ""
	return riviera
}

// LoadRiviera returns the timetable of NewRivieraRegion.
func LoadRiviera(tb testing.TB, networkIDs ...string) *timetable.Timetable {
	tb.Helper()
	riviera := NewRivieraRegion(tb, networkIDs...)
	var networks []timetable.Network
	var feeds []timetable.Schedule
	for _, network := range riviera.Networks {
		options := gtfs.Options{Network: network, Location: riviera.Location, BoundingBox: riviera.BoundingBox}
		feed := readArchive(tb, readFile(tb, feedPaths[network.ID]), options)
		networks = append(networks, feed.Schedule.Networks[0])
		feeds = append(feeds, feed.Schedule)
	}
	return timetable.New(timetable.Merge(networks, feeds), riviera.Location)
}

// LoadFeed returns the timetable of one real feed, with no bounding box and no filter.
func LoadFeed(tb testing.TB, networkID, relativePath, timezone string) *timetable.Timetable {
	tb.Helper()
	options := newUnboundedOptions(tb, networkID, timezone)
	return timetable.New(readArchive(tb, readFile(tb, relativePath), options).Schedule, options.Location)
}

// ReadFixture reads files as the feed of a network in Europe/Paris.
func ReadFixture(tb testing.TB, networkID string, files gtfstest.Feed) *gtfs.Feed {
	tb.Helper()
	return readArchive(tb, files.Zip(tb), newUnboundedOptions(tb, networkID, "Europe/Paris"))
}

func newUnboundedOptions(tb testing.TB, networkID, timezone string) gtfs.Options {
	tb.Helper()
	location, err := time.LoadLocation(timezone)
	expect.NoError(tb, err)
	return gtfs.Options{
		Network:     region.Network{ID: networkID, Name: networkID, Colour: defaultColour},
		Location:    location,
		BoundingBox: geo.BoundingBox{West: -180, South: -90, East: 180, North: 90},
	}
}

func readFile(tb testing.TB, relativePath string) []byte {
	tb.Helper()
	content, err := os.ReadFile(GetPath(tb, relativePath))
	expect.NoError(tb, err)
	return content
}

func readArchive(tb testing.TB, archive []byte, options gtfs.Options) *gtfs.Feed {
	tb.Helper()
	feed, err := gtfs.Read(tb.Context(), bytes.NewReader(archive), int64(len(archive)), options)
	if err != nil {
		tb.Fatalf("read the feed of %s: %v", options.Network.ID, err)
	}
	return feed
}
