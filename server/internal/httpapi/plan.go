package httpapi

import (
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bikes"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/planning"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/routing"
	"mimosa/server/internal/timetable"
)

const defaultWalkSpeedKmh = 4.5

// PlanHandler serves POST /plan.
type PlanHandler struct {
	Now func() time.Time
	// GetPlanner returns a planner and a realtime snapshot of the same timetable.
	GetPlanner func(now time.Time) (*planning.Planner, *realtime.Snapshot)
	GetBikes   func() *bikes.Snapshot
}

// PlanTrip implements api.ServerInterface.
func (h *PlanHandler) PlanTrip(c *gin.Context) {
	var body api.PlanRequest
	if !bindJSON(c, &body) {
		return
	}
	if getOrDefault(body.TimeMode, api.TimeModeNow) != api.TimeModeNow && body.Time == nil {
		writeFieldProblem(c, "time", "required when timeMode is departAt or arriveBy")
		return
	}
	now := h.Now()
	planner, snapshot := h.GetPlanner(now)
	live := planning.LiveData{Now: now, TripUpdates: snapshot.TripUpdates, Bikes: h.GetBikes()}
	switch result, err := planner.Plan(toPlanningRequest(&body, now), live); {
	case errors.Is(err, planning.ErrSamePlace):
		writeProblem(c, http.StatusUnprocessableEntity, api.ProblemCodeSameOriginAndDestination, err.Error())
	case errors.Is(err, planning.ErrNoTimetable):
		writeProblem(c, http.StatusUnprocessableEntity, api.ProblemCodeNoTimetable, err.Error())
	case errors.Is(err, planning.ErrInvalidCursor):
		writeFieldProblem(c, "cursor", err.Error())
	case err != nil:
		writeInternalError(c, err)
	default:
		// Unlike JSON, PureJSON writes the encoder's pooled buffer without copying it.
		c.PureJSON(http.StatusOK, toAPIPlanResponse(snapshot, &result))
	}
}

func toPlanningRequest(body *api.PlanRequest, now time.Time) planning.Request {
	timeMode := getOrDefault(body.TimeMode, api.TimeModeNow)
	modes := getOrDefault(body.Modes, []api.TravelMode{api.TravelModeBus, api.TravelModeTrain})
	request := planning.Request{
		Origin:              toPlanningPlace(body.Origin),
		Destination:         toPlanningPlace(body.Destination),
		Time:                now,
		IsArriveBy:          timeMode == api.TimeModeArriveBy,
		AllowsBike:          getOrDefault(body.AllowBike, false) && slices.Contains(modes, api.TravelModeBike),
		WalkSpeedKmh:        getOrDefault(body.WalkSpeedKmh, defaultWalkSpeedKmh),
		MaxWalkM:            getOrDefault(body.MaxWalkM, routing.DefaultMaxWalkM),
		IsStepFree:          getOrDefault(body.StepFree, false),
		AllowsUnknownAccess: getOrDefault(body.AllowUnknownAccess, false),
		Cursor:              getOrDefault(body.Cursor, ""),
	}
	if timeMode != api.TimeModeNow {
		request.Time = *body.Time
	}
	if slices.Contains(modes, api.TravelModeBus) {
		request.Modes = append(request.Modes, timetable.ModeBus)
	}
	if slices.Contains(modes, api.TravelModeTrain) {
		request.Modes = append(request.Modes, timetable.ModeTrain)
	}
	return request
}

func toPlanningPlace(place api.Place) planning.Place {
	return planning.Place{
		Label:  getOrDefault(place.Label, ""),
		Point:  geo.Point{Lat: place.Lat, Lon: place.Lon},
		StopID: getOrDefault(place.StopID, ""),
	}
}

func getOrDefault[Value any](optional *Value, defaultValue Value) Value {
	if optional == nil {
		return defaultValue
	}
	return *optional
}
