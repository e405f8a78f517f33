package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

// ListVehicles serves GET /vehicles.
func (h *RealtimeHandler) ListVehicles(c *gin.Context, params api.ListVehiclesParams) {
	snapshot := h.GetSnapshot(h.Now())
	line, isKnown := snapshot.Timetable.FindLine(params.LineID)
	if !isKnown {
		writeProblem(c, http.StatusNotFound, api.ProblemCodeUnknownLine, fmt.Sprintf("the timetable has no lineId %q", params.LineID))
		return
	}
	c.JSON(http.StatusOK, api.VehicleList{Vehicles: listAPIVehicles(snapshot, line)})
}

func listAPIVehicles(snapshot *realtime.Snapshot, line timetable.LineIndex) []api.Vehicle {
	vehicles := []api.Vehicle{}
	for _, vehicle := range snapshot.Vehicles {
		if vehicle.Line == line {
			vehicles = append(vehicles, toAPIVehicle(snapshot.Timetable, vehicle))
		}
	}
	return vehicles
}

func toAPIVehicle(tt *timetable.Timetable, vehicle realtime.Vehicle) api.Vehicle {
	converted := api.Vehicle{
		ID:        vehicle.ID,
		LineID:    tt.Lines[vehicle.Line].ID,
		Lat:       vehicle.Point.Lat,
		Lon:       vehicle.Point.Lon,
		Bearing:   vehicle.Bearing,
		UpdatedAt: toAPITime(tt, vehicle.UpdatedAt),
	}
	if vehicle.Trip != nil {
		converted.TripID = new(tt.Trips[vehicle.Trip.Trip].ID)
		converted.Direction = new(int(tt.GetPattern(vehicle.Trip.Trip).Direction))
	}
	return converted
}
