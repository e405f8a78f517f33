// Package region reads the region file, which lists a region's networks and data sources.
package region

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
	"time"
	_ "time/tzdata" // The binary does not depend on the host's time zone database.

	"github.com/goccy/go-yaml"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"mimosa/server/internal/geo"
)

const defaultImportSchedule = "30 3 * * *"

// defaultBusStopIDPrefixes marks the coaches that SNCF publishes under rail routes.
var defaultBusStopIDPrefixes = []string{"StopPoint:OCECar"}

// Region is a validated region file.
type Region struct {
	Location    *time.Location  `yaml:"-"`
	BoundingBox geo.BoundingBox `yaml:"-"`
	// IsSample means that the timetable is invented.
	IsSample bool `yaml:"isSample"`
	// ImportSchedule is a cron expression in Location.
	ImportSchedule string       `yaml:"importSchedule"`
	Networks       []Network    `yaml:"networks"`
	BikeFeedURLs   []string     `yaml:"bikeFeedUrls"`
	AddressesURL   string       `yaml:"addressesUrl"`
	StreetsURL     string       `yaml:"streetsUrl"`
	DataSources    []DataSource `yaml:"dataSources"`
}

// Network is one operator and its feeds.
type Network struct {
	ID              string            `yaml:"id"`
	Name            string            `yaml:"name"`
	Area            string            `yaml:"area"`
	Colour          string            `yaml:"colour"`
	GTFSFeedURL     string            `yaml:"gtfsFeedUrl"`
	RTFeedURL       string            `yaml:"rtFeedUrl"`
	AlertsFeedURL   string            `yaml:"alertsFeedUrl"`
	VehiclesFeedURL string            `yaml:"vehiclesFeedUrl"`
	RequestHeaders  map[string]string `yaml:"requestHeaders"`
	Ticketing       Ticketing         `yaml:"ticketing"`
	// TripStopIDPrefixes, when not empty, keeps only the trips whose first stop_id has one of them.
	TripStopIDPrefixes []string `yaml:"tripStopIdPrefixes"`
	// BusStopIDPrefixes makes a bus of each trip whose first stop_id has one of them.
	BusStopIDPrefixes []string `yaml:"busStopIdPrefixes"`
	// BookingRuleIDsByAgency maps an agency_id to the booking_rule_id of its calls that name none.
	BookingRuleIDsByAgency map[string]string `yaml:"bookingRuleIdsByAgency"`
	// LineNamePrefix is prepended to each line's short name.
	LineNamePrefix string `yaml:"lineNamePrefix"`
}

// Ticketing says where a network sells its tickets. Every field is optional.
type Ticketing struct {
	AppName        string `yaml:"appName"`
	AppURL         string `yaml:"appUrl"`
	AndroidPackage string `yaml:"androidPackage"`
	AppStoreID     string `yaml:"appStoreId"`
	WebURL         string `yaml:"webUrl"`
}

// DataSource is the attribution of one dataset.
type DataSource struct {
	Name      string `yaml:"name"`
	Publisher string `yaml:"publisher"`
	Licence   string `yaml:"licence"`
	URL       string `yaml:"url"`
}

// document is the region file before validation.
type document struct {
	Region   `yaml:",inline"`
	Timezone string    `yaml:"timezone"`
	Edges    []float64 `yaml:"boundingBox"`
}

// Load reads and validates the region file at path.
func Load(path string) (*Region, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read region file: %w", err)
	}
	region, err := Parse(content)
	if err != nil {
		return nil, fmt.Errorf("region file %s: %w", path, err)
	}
	return region, nil
}

// Parse validates the content of a region file. The error lists every invalid key.
func Parse(content []byte) (*Region, error) {
	text, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	if err != nil {
		return nil, err
	}
	parsed := document{Region: Region{ImportSchedule: defaultImportSchedule}}
	if err := decodeYAML(text, &parsed); err != nil {
		return nil, err
	}
	return parsed.toRegion()
}

func decodeYAML(text []byte, target *document) (err error) {
	// go-yaml 1.19 panics on a tagged scalar, such as "!x 1", where it expects a list.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf(`invalid YAML; a value that starts with "!" needs quotes: %v`, cause)
		}
	}()
	err = yaml.NewDecoder(bytes.NewReader(text), yaml.Strict()).Decode(target)
	if err == nil || errors.Is(err, io.EOF) {
		return nil
	}
	// The source excerpt is omitted because it can hold an API key.
	return errors.New(yaml.FormatError(err, false, false))
}
