package httpapi

import (
	"time"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bundle"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/planning"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

func toAPIPlanResponse(snapshot *realtime.Snapshot, result *planning.Result) api.PlanResponse {
	response := api.PlanResponse{
		Itineraries:               make([]api.Itinerary, len(result.Itineraries)),
		NoResultReason:            api.ToNilIfZero(api.NoResultReason(result.NoResultReason)),
		NetworksWithoutTimetable:  toAPINetworkSummaries(snapshot.Timetable, result.NetworksWithoutTimetable),
		NetworksWithoutAccessData: toAPINetworkSummaries(snapshot.Timetable, result.NetworksWithoutAccessData),
		EarlierCursor:             api.ToNilIfZero(result.EarlierCursor),
		LaterCursor:               api.ToNilIfZero(result.LaterCursor),
	}
	if result.NextServiceDate != 0 {
		response.NextServiceDate = new(result.NextServiceDate.String())
	}
	for index := range result.Itineraries {
		response.Itineraries[index] = toAPIItinerary(snapshot, &result.Itineraries[index])
	}
	return response
}

func toAPINetworkSummaries(tt *timetable.Timetable, networks []timetable.NetworkIndex) []api.NetworkSummary {
	return api.MapSlice(networks, func(network timetable.NetworkIndex) api.NetworkSummary {
		return toAPINetworkSummary(&tt.Networks[network])
	})
}

func toAPINetworkSummary(network *timetable.Network) api.NetworkSummary {
	return api.NetworkSummary{ID: network.ID, Name: network.Name}
}

func toAPIItinerary(snapshot *realtime.Snapshot, itinerary *planning.Itinerary) api.Itinerary {
	converted := api.Itinerary{
		ID:       itinerary.ID,
		DepartAt: toAPITime(snapshot.Timetable, time.Unix(itinerary.Departure, 0)),
		ArriveAt: toAPITime(snapshot.Timetable, time.Unix(itinerary.Arrival, 0)),
		// Riders see times without seconds, and the duration must agree with them.
		DurationMin: int(itinerary.Arrival/60 - itinerary.Departure/60),
		Transfers:   int(itinerary.TransferCount),
		WalkMin:     int(itinerary.WalkSeconds / 60),
		Legs:        make([]api.Leg, len(itinerary.Legs)),
	}
	for index := range itinerary.Legs {
		converted.Legs[index] = toAPILeg(snapshot, &itinerary.Legs[index])
	}
	return converted
}

func toAPILeg(snapshot *realtime.Snapshot, leg *planning.Leg) api.Leg {
	tt := snapshot.Timetable
	converted := api.Leg{
		Mode:              api.LegMode(leg.Mode),
		FromCoord:         toAPICoordinate(leg.From.Point),
		ToCoord:           toAPICoordinate(leg.To.Point),
		Start:             toAPITime(tt, leg.Start),
		End:               toAPITime(tt, leg.End),
		DistanceM:         leg.DistanceM,
		Geometry:          geo.EncodePolyline(leg.Geometry),
		FollowsStreets:    leg.FollowsStreets,
		AlertIds:          []string{},
		IntermediateStops: []api.IntermediateStop{},
	}
	converted.ScheduledStart, converted.ScheduledEnd = converted.Start, converted.End
	converted.From, converted.FromStopID = toAPILegEndpoint(tt, &leg.From)
	converted.To, converted.ToStopID = toAPILegEndpoint(tt, &leg.To)
	if leg.Ride != nil {
		setRideFields(&converted, snapshot, leg)
	}
	return converted
}

func setRideFields(converted *api.Leg, snapshot *realtime.Snapshot, leg *planning.Leg) {
	tt, ride := snapshot.Timetable, leg.Ride
	pattern := tt.GetPattern(ride.Trip)
	line := &tt.Lines[pattern.Line]

	converted.LineID, converted.Network = &line.ID, new(toAPINetworkSummary(&tt.Networks[line.Network]))
	converted.Line = new(bundle.ToLine(tt, *line))
	converted.TripID, converted.ServiceDate = &tt.Trips[ride.Trip].ID, new(ride.Date.String())
	converted.Headsign = new(pattern.GetHeadsign(ride.FromCall))
	converted.From.CallIndex, converted.To.CallIndex = &ride.FromCall, &ride.ToCall
	converted.ScheduledStart, converted.ScheduledEnd = toAPITime(tt, ride.ScheduledStart), toAPITime(tt, ride.ScheduledEnd)
	converted.Realtime, converted.ReceivedAt = ride.IsLive, toOptionalAPITime(tt, ride.ReceivedAt)
	converted.IsInSeatTransfer, converted.IsLastOfDay = ride.IsInSeatTransfer, ride.IsLastOfDay
	converted.MinTransferSec = api.ToNilIfZero(ride.MinTransferSeconds)
	converted.BookingRule = toAPIBookingRule(tt, ride.BookingRule)
	converted.AlertIds = snapshot.FindRideAlerts(realtime.Ride{
		Trip: ride.Trip, Date: ride.Date, FromCall: ride.FromCall, ToCall: ride.ToCall, Start: leg.Start, End: leg.End,
	})
	converted.IntermediateStops = api.MapSlice(ride.IntermediateCalls, func(call planning.IntermediateCall) api.IntermediateStop {
		stop := &tt.Stops[call.Stop]
		return api.IntermediateStop{
			StopID: stop.ID, Name: stop.Name, Coord: toAPICoordinate(stop.Point),
			Time: toAPITime(tt, call.Arrival), IsSkipped: call.IsSkipped,
		}
	})
}

// toAPILegEndpoint also returns the endpoint's stop ID, which is nil unless it is a platform.
func toAPILegEndpoint(tt *timetable.Timetable, endpoint *planning.Endpoint) (api.LegEndpoint, *string) {
	converted := api.LegEndpoint{Name: endpoint.Name}
	if endpoint.Station != nil {
		converted.BikeStation = new(toAPIBikeStation(endpoint.Station, tt.Location))
	}
	if endpoint.Stop == timetable.NoIndex {
		return converted, nil
	}
	stop := &tt.Stops[endpoint.Stop]
	converted.ParentStopID = &tt.Stops[stop.Parent].ID
	converted.Code, converted.Platform = api.ToNilIfZero(stop.Code), api.ToNilIfZero(stop.PlatformCode)
	converted.Wheelchair = new(api.Wheelchair(stop.Wheelchair.String()))
	return converted, &stop.ID
}

func toAPICoordinate(point geo.Point) api.Coordinate { return api.Coordinate{point.Lat, point.Lon} }
