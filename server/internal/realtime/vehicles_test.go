package realtime_test

import (
	"fmt"
	"testing"

	"mimosa/server/internal/realtime"
)

const vehiclePosition = `position {latitude: 43.5 longitude: 7}`

func TestVehicleOutcomes(t *testing.T) {
	tests := map[string]struct {
		vehicle  string
		expected realtime.Outcome
	}{
		"known trip":            {`trip {trip_id: "T"} ` + vehiclePosition, realtime.Matched},
		"known line only":       {`trip {route_id: "L"} ` + vehiclePosition, realtime.Matched},
		"unknown trip and line": {`trip {trip_id: "other"} ` + vehiclePosition, realtime.UnknownTrip},
		"no position":           {`trip {trip_id: "T"}`, realtime.NoUsableData},
		"invalid position":      {`trip {trip_id: "T"} position {latitude: nan longitude: 7}`, realtime.NoUsableData},
		"stale position": {
			fmt.Sprintf(`trip {trip_id: "T"} timestamp: %d %s`, toUnix("07:54"), vehiclePosition), realtime.NoUsableData},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			report := newFeeds(t, fiveCallTrip).Publish(realtime.VehiclesFeed, pollTime, "vehicle {"+test.vehicle+"}")
			if report[test.expected] != 1 {
				t.Errorf("report = %v, expected one %s", report, test.expected)
			}
		})
	}
}

func TestVehicleExpiresWithoutPoll(t *testing.T) {
	feeds := newFeeds(t, fiveCallTrip)
	feeds.Publish(realtime.VehiclesFeed, pollTime, `vehicle {trip {trip_id: "T"} `+vehiclePosition+`}`)

	if vehicles := feeds.GetSnapshot(pollTime.Add(realtime.EstimateLifetime)).Vehicles; len(vehicles) != 0 {
		t.Errorf("vehicles = %v, expected none", vehicles)
	}
}
