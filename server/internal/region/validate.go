package region

import (
	"errors"
	"fmt"
	"os"
	"regexp"
	"strings"
	"time"

	"github.com/robfig/cron/v3"
	"golang.org/x/net/http/httpguts"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/weburl"
)

var (
	networkIDPattern = regexp.MustCompile(`^[A-Za-z0-9_-]+$`)
	colourPattern    = regexp.MustCompile(`^#[0-9A-Fa-f]{6}$`)
	variablePattern  = regexp.MustCompile(`\$\{\w+\}`)
)

// validator collects one error for each invalid key.
type validator struct {
	errs []error
}

func (v *validator) addError(key, format string, arguments ...any) {
	v.errs = append(v.errs, fmt.Errorf("%s: %s", key, fmt.Sprintf(format, arguments...)))
}

func (d *document) toRegion() (*Region, error) {
	var v validator
	region := d.Region
	region.Location = v.parseTimezone(d.Timezone)
	region.BoundingBox = v.parseBoundingBox(d.Edges)
	v.checkSchedule(region.ImportSchedule)
	v.checkNetworks(region.Networks)
	for index := range region.BikeFeedURLs {
		key := fmt.Sprintf("bikeFeedUrls[%d]", index)
		v.requireText(key, region.BikeFeedURLs[index])
		v.resolveAddress(key, &region.BikeFeedURLs[index])
	}
	v.resolveAddress("addressesUrl", &region.AddressesURL)
	v.resolveAddress("streetsUrl", &region.StreetsURL)
	for index, source := range region.DataSources {
		prefix := fmt.Sprintf("dataSources[%d].", index)
		v.requireText(prefix+"name", source.Name)
		v.requireText(prefix+"publisher", source.Publisher)
		v.requireText(prefix+"licence", source.Licence)
		v.checkWebAddress(prefix+"url", source.URL)
	}
	if err := errors.Join(v.errs...); err != nil {
		return nil, err
	}
	return &region, nil
}

func (v *validator) parseTimezone(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		v.addError("timezone", "%q is not an IANA time zone such as Europe/Paris", name)
	}
	return location
}

func (v *validator) parseBoundingBox(edges []float64) geo.BoundingBox {
	if len(edges) != 4 {
		v.addError("boundingBox", "expected 4 numbers (west, south, east, north), found %d", len(edges))
		return geo.BoundingBox{}
	}
	box := geo.BoundingBox{West: edges[0], South: edges[1], East: edges[2], North: edges[3]}
	hasValidLongitudes := -180 <= box.West && box.West < box.East && box.East <= 180
	hasValidLatitudes := -90 <= box.South && box.South < box.North && box.North <= 90
	if !hasValidLongitudes || !hasValidLatitudes {
		v.addError("boundingBox", "%v must satisfy -180 <= west < east <= 180 and -90 <= south < north <= 90", edges)
	}
	return box
}

func (v *validator) checkSchedule(expression string) {
	if strings.Contains(expression, "TZ=") {
		v.addError("importSchedule", "%q must not name a time zone: it uses the region's", expression)
	} else if _, err := cron.ParseStandard(expression); err != nil {
		v.addError("importSchedule", "%q is not a cron expression: %v", expression, err)
	}
}

func (v *validator) checkNetworks(networks []Network) {
	if len(networks) == 0 {
		v.addError("networks", "at least one network is required")
	}
	isUsedID := map[string]bool{}
	for index := range networks {
		network := &networks[index]
		prefix := fmt.Sprintf("networks[%d].", index)
		if !networkIDPattern.MatchString(network.ID) {
			v.addError(prefix+"id", `%q must consist of letters, digits, "-" and "_"`, network.ID)
		} else if isUsedID[network.ID] {
			v.addError(prefix+"id", "%q is already the id of another network", network.ID)
		}
		isUsedID[network.ID] = true
		v.checkNetwork(prefix, network)
	}
}

func (v *validator) checkNetwork(prefix string, network *Network) {
	v.requireText(prefix+"name", network.Name)
	v.requireText(prefix+"area", network.Area)
	if !colourPattern.MatchString(network.Colour) {
		v.addError(prefix+"colour", `%q must have the form "#RRGGBB", in quotes`, network.Colour)
	}
	v.requireText(prefix+"gtfsFeedUrl", network.GTFSFeedURL)
	v.resolveAddress(prefix+"gtfsFeedUrl", &network.GTFSFeedURL)
	v.resolveAddress(prefix+"rtFeedUrl", &network.RTFeedURL)
	v.resolveAddress(prefix+"alertsFeedUrl", &network.AlertsFeedURL)
	v.resolveAddress(prefix+"vehiclesFeedUrl", &network.VehiclesFeedURL)
	if network.BusStopIDPrefixes == nil {
		network.BusStopIDPrefixes = defaultBusStopIDPrefixes
	}
	v.checkWebAddress(prefix+"ticketing.webUrl", network.Ticketing.WebURL)
	for name, value := range network.RequestHeaders {
		key := prefix + "requestHeaders." + name
		value = v.expandVariables(key, value)
		if !httpguts.ValidHeaderFieldName(name) || !httpguts.ValidHeaderFieldValue(value) {
			v.addError(key, "not a valid HTTP header")
		}
		network.RequestHeaders[name] = value
	}
}

func (v *validator) requireText(key, value string) {
	if strings.TrimSpace(value) == "" {
		v.addError(key, "a value is required")
	}
}

// resolveAddress expands and validates an optional feed address. The error omits the address, which
// can hold an API key.
func (v *validator) resolveAddress(key string, address *string) {
	if *address == "" {
		return
	}
	*address = v.expandVariables(key, *address)
	if !weburl.IsValid(*address) && !strings.HasPrefix(*address, "file:///") {
		v.addError(key, "must be an http:// or https:// address, or file:// followed by an absolute path")
	}
}

func (v *validator) checkWebAddress(key, address string) {
	if address != "" && !weburl.IsValid(address) {
		v.addError(key, "%q must be an http:// or https:// address", address)
	}
}

// expandVariables replaces each ${NAME} with the value of that environment variable.
func (v *validator) expandVariables(key, text string) string {
	return variablePattern.ReplaceAllStringFunc(text, func(reference string) string {
		name := strings.Trim(reference, "${}")
		value, isSet := os.LookupEnv(name)
		if !isSet {
			v.addError(key, "environment variable %s is not set", name)
		}
		return value
	})
}
