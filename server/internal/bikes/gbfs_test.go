package bikes

import (
	"testing"
	"time"
)

func FuzzParseSystem(f *testing.F) {
	// One text serves as every file, so that the fuzzer can make their ids match.
	f.Add([]byte(`{"data": {"fr": {"feeds": [{"name": "station_status", "url": "s.json"}]},
		"vehicle_types": [{"vehicle_type_id": "b", "form_factor": "bicycle"}, {"vehicle_type_id": 2}],
		"stations": [{"station_id": 1, "name": [{"text": "Gare", "language": "fr"}], "lat": 43.5, "lon": 7.1, "capacity": 4,
			"num_bikes_available": 2, "vehicle_types_available": [{"vehicle_type_id": "b", "count": 1}],
			"is_installed": 1, "is_renting": true, "is_returning": "true"}]}}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		_, _ = parseDiscovery(content)
		var s system
		s.information, _ = parseRecords[stationInformation](content, "stations")
		s.statuses, _ = parseRecords[stationStatus](content, "stations")
		s.vehicleTypes, _ = parseRecords[vehicleType](content, "vehicle_types")
		stations, _ := s.listStations(0, time.Time{})
		for _, station := range stations {
			if station.Name == "" || station.FreeBikes < 0 || station.EmptySlots != nil && *station.EmptySlots < 0 {
				t.Errorf("invalid station %+v", station)
			}
		}
	})
}
