package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/departures"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

// GetTripStatus serves GET /trip.
func (h *RealtimeHandler) GetTripStatus(c *gin.Context, params api.GetTripStatusParams) {
	date, err := timetable.ParseDate(params.ServiceDate)
	if err != nil {
		writeFieldProblem(c, "serviceDate", err.Error())
		return
	}
	snapshot := h.GetSnapshot(h.Now())
	trip, isRunning := snapshot.Timetable.FindDatedTrip(params.TripID, date)
	if !isRunning {
		writeProblem(c, http.StatusNotFound, api.ProblemCodeUnknownTrip, fmt.Sprintf("tripId %q does not run on %s", params.TripID, date))
		return
	}
	c.JSON(http.StatusOK, toAPITripStatus(snapshot, trip))
}

func toAPITripStatus(snapshot *realtime.Snapshot, trip timetable.DatedTrip) api.TripStatus {
	tt := snapshot.Timetable
	pattern := tt.GetPattern(trip.Trip)
	status := api.TripStatus{
		TripID:      tt.Trips[trip.Trip].ID,
		ServiceDate: trip.Date.String(),
		LineID:      tt.Lines[pattern.Line].ID,
		Headsign:    pattern.Headsign,
	}
	update := (*snapshot.TripUpdates)[trip]
	if update != nil {
		status.IsCancelled, status.ReceivedAt = update.IsCancelled, toOptionalAPITime(tt, update.ReceivedAt)
	}
	for callIndex := range pattern.Calls {
		status.Calls = append(status.Calls, toAPITripCall(tt, trip, update, callIndex))
	}
	for _, vehicle := range snapshot.Vehicles {
		if vehicle.Trip != nil && *vehicle.Trip == trip {
			status.Vehicle = new(toAPIVehicle(tt, vehicle))
		}
	}
	return status
}

func toAPITripCall(tt *timetable.Timetable, trip timetable.DatedTrip, update *timetable.TripUpdate, callIndex int) api.TripCall {
	platform := &tt.Stops[tt.GetPattern(trip.Trip).Calls[callIndex].Stop]
	arrival, departure := tt.GetScheduledTimes(trip.Trip, callIndex)
	status := departures.GetCallStatus(update, callIndex)
	call := api.TripCall{
		StopID:             platform.ID,
		Name:               tt.Stops[platform.Parent].Name,
		ScheduledArrival:   tt.ToInstant(trip.Date, arrival),
		ScheduledDeparture: tt.ToInstant(trip.Date, departure),
		Status:             api.CallStatus(status),
	}
	if status == departures.Live {
		call.EstimatedArrival = new(tt.ToInstant(trip.Date, update.Calls[callIndex].Arrival))
		call.EstimatedDeparture = new(tt.ToInstant(trip.Date, update.Calls[callIndex].Departure))
	}
	return call
}
