package httpapi

import (
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/departures"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

// RealtimeHandler serves departures, trips, vehicles and alerts.
type RealtimeHandler struct {
	Now         func() time.Time
	GetSnapshot func(now time.Time) *realtime.Snapshot
}

// ListDepartures serves GET /departures. Unknown stops are ignored beside known ones, so that one
// outdated favorite does not fail a rider's other stops.
func (h *RealtimeHandler) ListDepartures(c *gin.Context, params api.ListDeparturesParams) {
	now := h.Now()
	snapshot := h.GetSnapshot(now)
	var stops []timetable.StopIndex
	for _, stopID := range params.StopID {
		if stop, isKnown := snapshot.Timetable.FindStop(stopID); isKnown {
			stops = append(stops, stop)
		}
	}
	if len(stops) == 0 {
		writeProblem(c, http.StatusNotFound, api.ProblemCodeUnknownStop, fmt.Sprintf("the timetable has no stopId in %q", params.StopID))
		return
	}
	c.JSON(http.StatusOK, api.DepartureList{Departures: listAPIDepartures(snapshot, stops, now)})
}

func listAPIDepartures(snapshot *realtime.Snapshot, stops []timetable.StopIndex, now time.Time) []api.Departure {
	return api.MapSlice(departures.ListDepartures(snapshot, stops, now), func(departure departures.Departure) api.Departure {
		return toAPIDeparture(snapshot.Timetable, departure)
	})
}

func toAPIDeparture(tt *timetable.Timetable, departure departures.Departure) api.Departure {
	pattern := tt.GetPattern(departure.Trip)
	call := pattern.Calls[departure.CallIndex]
	platform := &tt.Stops[call.Stop]
	converted := api.Departure{
		TripID:        tt.Trips[departure.Trip].ID,
		ServiceDate:   departure.Date.String(),
		CallIndex:     departure.CallIndex,
		LineID:        tt.Lines[pattern.Line].ID,
		StopID:        platform.ID,
		ParentStopID:  tt.Stops[platform.Parent].ID,
		Headsign:      pattern.GetHeadsign(departure.CallIndex),
		ScheduledTime: toAPITime(tt, departure.ScheduledTime),
		DelaySec:      int(departure.ExpectedTime.Sub(departure.ScheduledTime).Seconds()),
		Status:        api.CallStatus(departure.Status),
		ReceivedAt:    toOptionalAPITime(tt, departure.ReceivedAt),
		BookingRule:   toAPIBookingRule(tt, call.BoardingRule),
	}
	if departure.Status == departures.Live {
		converted.EstimatedTime = toOptionalAPITime(tt, departure.ExpectedTime)
	}
	return converted
}
