package bikes

import (
	"cmp"
	"errors"
	"slices"
	"strconv"
	"strings"
	"time"

	"mimosa/server/internal/geo"
)

// system is the content of one feed's files.
type system struct {
	information []stationInformation
	statuses    []stationStatus
	// vehicleTypes is empty for a system that has only bicycles.
	vehicleTypes []vehicleType
}

// FormatSystemID returns the prefix of the station IDs of one feed.
func FormatSystemID(systemIndex int) string { return "bikes" + strconv.Itoa(systemIndex+1) }

// listStations returns the installed stations, ordered by id.
func (s *system) listStations(systemIndex int, updatedAt time.Time) ([]Station, error) {
	bicycleTypes := map[identifier]bool{}
	for _, vehicleType := range s.vehicleTypes {
		if vehicleType.FormFactor == "bicycle" || vehicleType.FormFactor == "cargo_bicycle" {
			bicycleTypes[vehicleType.ID] = true
		}
	}
	if len(s.vehicleTypes) > 0 && len(bicycleTypes) == 0 {
		return nil, nil
	}
	fleet := fleet{bicycleTypes: bicycleTypes, hasOnlyBicycles: len(bicycleTypes) == len(s.vehicleTypes)}

	informationByID := make(map[identifier]stationInformation, len(s.information))
	for _, information := range s.information {
		informationByID[information.ID] = information
	}
	var stations []Station
	hasKnownStation := false
	for _, status := range s.statuses {
		information, isKnown := informationByID[status.ID]
		hasKnownStation = hasKnownStation || isKnown
		if !isKnown || !bool(*status.IsInstalled) {
			continue
		}
		delete(informationByID, status.ID)
		stations = append(stations, Station{
			ID:          FormatSystemID(systemIndex) + ":" + string(status.ID),
			SystemIndex: systemIndex,
			Name:        cmp.Or(strings.TrimSpace(string(information.Name)), string(status.ID)),
			Point:       geo.Point{Lat: information.Lat, Lon: information.Lon},
			FreeBikes:   fleet.countFreeBikes(status),
			EmptySlots:  fleet.countEmptySlots(information, status),
			UpdatedAt:   updatedAt,
		})
	}
	if len(s.statuses) > 0 && !hasKnownStation {
		return nil, errors.New("no station_id of station_status is in station_information")
	}
	slices.SortFunc(stations, func(a, b Station) int { return cmp.Compare(a.ID, b.ID) })
	return stations, nil
}

// fleet tells a system's bicycles from its other vehicles.
type fleet struct {
	bicycleTypes    map[identifier]bool
	hasOnlyBicycles bool
}

func (f fleet) countFreeBikes(status stationStatus) int {
	if !status.IsRenting {
		return 0
	}
	if f.hasOnlyBicycles {
		return countVehicles(status)
	}
	count := 0
	for _, vehicles := range status.VehicleCounts {
		if f.bicycleTypes[vehicles.TypeID] {
			count += max(vehicles.Count, 0)
		}
	}
	return count
}

// countEmptySlots returns nil when there is no limit, which GBFS says by omitting the dock count.
// Some feeds give zero instead, for a parking zone that has neither docks nor a capacity.
func (f fleet) countEmptySlots(information stationInformation, status stationStatus) *int {
	switch {
	case !bool(status.IsReturning):
		return new(0)
	case !f.hasOnlyBicycles && len(status.DockCounts) > 0:
		count := 0
		for _, docks := range status.DockCounts {
			if slices.ContainsFunc(docks.TypeIDs, func(id identifier) bool { return f.bicycleTypes[id] }) {
				count += max(docks.Count, 0)
			}
		}
		return &count
	case status.DockCount != nil && (*status.DockCount > 0 || !bool(information.IsVirtual) || information.Capacity > 0):
		return new(max(*status.DockCount, 0))
	case information.Capacity > 0:
		return new(max(information.Capacity-countVehicles(status), 0))
	}
	return nil
}

func countVehicles(status stationStatus) int {
	return max(*cmp.Or(status.VehicleCount, status.BikeCount), 0)
}
