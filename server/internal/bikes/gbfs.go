package bikes

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
)

// The types of this file accept the forms of GBFS 1.x, 2.x and 3.x alike.

// identifier is a string, or a number as in some 1.x feeds.
type identifier string

func (i *identifier) UnmarshalJSON(data []byte) error {
	if data[0] == '-' || '0' <= data[0] && data[0] <= '9' {
		*i = identifier(data)
		return nil
	}
	return json.Unmarshal(data, (*string)(i))
}

// flag is a boolean, or 0 or 1 as in 1.x.
type flag bool

func (f *flag) UnmarshalJSON(data []byte) error {
	switch strings.Trim(string(data), `"`) {
	case "true", "1":
		*f = true
	case "false", "0", "null":
		*f = false
	default:
		return fmt.Errorf("%.40s is not a boolean", data)
	}
	return nil
}

// localizedText is a string, or a list of translations as in 3.x, of which French is preferred.
type localizedText string

func (t *localizedText) UnmarshalJSON(data []byte) error {
	if data[0] != '[' {
		return json.Unmarshal(data, (*string)(t))
	}
	var translations []struct{ Text, Language string }
	if err := json.Unmarshal(data, &translations); err != nil {
		return err
	}
	for _, translation := range translations {
		if *t == "" || translation.Text != "" && strings.HasPrefix(translation.Language, "fr") {
			*t = localizedText(translation.Text)
		}
	}
	return nil
}

type stationInformation struct {
	ID        identifier    `json:"station_id"`
	Name      localizedText `json:"name"`
	Lat       float64       `json:"lat"`
	Lon       float64       `json:"lon"`
	Capacity  int           `json:"capacity"`
	IsVirtual flag          `json:"is_virtual_station"`
}

type stationStatus struct {
	ID identifier `json:"station_id"`
	// BikeCount became VehicleCount in 3.0. Both count every type of vehicle.
	BikeCount     *int `json:"num_bikes_available"`
	VehicleCount  *int `json:"num_vehicles_available"`
	VehicleCounts []struct {
		TypeID identifier `json:"vehicle_type_id"`
		Count  int        `json:"count"`
	} `json:"vehicle_types_available"`
	DockCount  *int `json:"num_docks_available"`
	DockCounts []struct {
		TypeIDs []identifier `json:"vehicle_type_ids"`
		Count   int          `json:"count"`
	} `json:"vehicle_docks_available"`
	IsInstalled *flag `json:"is_installed"`
	IsRenting   flag  `json:"is_renting"`
	IsReturning flag  `json:"is_returning"`
}

type vehicleType struct {
	ID         identifier `json:"vehicle_type_id"`
	FormFactor string     `json:"form_factor"`
}

// record is an element of a GBFS list.
type record interface{ validate() error }

func (s stationInformation) validate() error {
	switch {
	case s.ID == "":
		return errors.New("station_id is missing")
	case s.Lat < -90 || s.Lat > 90 || s.Lon < -180 || s.Lon > 180 || s.Lat == 0 || s.Lon == 0:
		return fmt.Errorf("lat %g and lon %g are missing or out of range", s.Lat, s.Lon)
	}
	return nil
}

func (s stationStatus) validate() error {
	switch {
	case s.ID == "":
		return errors.New("station_id is missing")
	case s.BikeCount == nil && s.VehicleCount == nil:
		return errors.New("num_bikes_available and num_vehicles_available are both missing")
	case s.IsInstalled == nil:
		return errors.New("is_installed is missing")
	}
	return nil
}

func (v vehicleType) validate() error {
	if v.ID == "" {
		return errors.New("vehicle_type_id is missing")
	}
	return nil
}

// parseData returns the members of a GBFS file's data object.
func parseData(content []byte) (map[string]json.RawMessage, error) {
	content = bytes.TrimSpace(bytes.TrimPrefix(content, []byte("\ufeff")))
	if len(content) == 0 {
		return nil, errors.New("the response is empty")
	}
	var file struct{ Data map[string]json.RawMessage }
	if err := json.Unmarshal(content, &file); err != nil {
		return nil, fmt.Errorf("the response, which starts with %.30q, is not a GBFS file: %w", content, err)
	}
	if file.Data == nil {
		return nil, errors.New("the response has no data object")
	}
	return file.Data, nil
}

// parseDiscovery returns the address of each file that gbfs.json lists, by name. Before 3.0 there
// is one list for each language.
func parseDiscovery(content []byte) (map[string]string, error) {
	data, err := parseData(content)
	if err != nil {
		return nil, err
	}
	if languages := slices.Sorted(maps.Keys(data)); data["feeds"] == nil && len(languages) > 0 {
		language := languages[max(slices.Index(languages, "fr"), 0)]
		if err := json.Unmarshal(data[language], &data); err != nil {
			return nil, fmt.Errorf("data.%.40s is invalid: %w", language, err)
		}
	}
	var feeds []struct{ Name, URL string }
	if json.Unmarshal(data["feeds"], &feeds) != nil {
		return nil, errors.New("the response has no valid list of feeds")
	}
	addresses := map[string]string{}
	for _, feed := range feeds {
		addresses[feed.Name] = feed.URL
	}
	return addresses, nil
}

// parseRecords returns the valid elements of the list data[key]. A few invalid ones do not hide
// the others; when most are invalid, the file is an error.
func parseRecords[T record](content []byte, key string) ([]T, error) {
	data, err := parseData(content)
	if err != nil {
		return nil, err
	}
	var elements []json.RawMessage
	if json.Unmarshal(data[key], &elements) != nil || elements == nil {
		return nil, fmt.Errorf("the response has no list data.%s", key)
	}
	if len(elements) > maxRecordCount {
		return nil, fmt.Errorf("data.%s has %d elements; the limit is %d", key, len(elements), maxRecordCount)
	}
	records := make([]T, 0, len(elements))
	var firstError error
	for index, element := range elements {
		var decoded T
		err := json.Unmarshal(element, &decoded)
		if err == nil {
			err = decoded.validate()
		}
		if err == nil {
			records = append(records, decoded)
		} else if firstError == nil {
			firstError = fmt.Errorf("data.%s[%d]: %w", key, index, err)
		}
	}
	if 2*len(records) < len(elements) {
		return nil, fmt.Errorf("%d of %d elements are invalid (first: %w)", len(elements)-len(records), len(elements), firstError)
	}
	return records, nil
}
