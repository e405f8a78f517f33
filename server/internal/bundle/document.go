package bundle

import (
	"math"
	"slices"

	"mimosa/server/internal/api"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

// coordinateScale rounds degrees to about 10 cm.
const coordinateScale = 1e6

// BuildDocument returns the bundle's content with an empty version. Its arrays keep the indexes of
// the timetable.
func BuildDocument(source Source) *api.TimetableBundle {
	tt := source.Timetable
	dates := listCoveredDates(tt.Networks)
	document := &api.TimetableBundle{
		Region:       toRegion(source.Region),
		Stops:        api.MapSlice(tt.Stops, source.toStop),
		Lines:        api.MapSlice(tt.Lines, func(line timetable.Line) api.Line { return ToLine(tt, line) }),
		Shapes:       api.MapSlice(tt.Shapes, geo.EncodePolyline),
		BookingRules: api.MapSlice(tt.BookingRules, ToBookingRule),
		ServiceDays: api.MapSlice(dates, func(date timetable.Date) api.ServiceDay {
			return api.ServiceDay{Date: date.String(), StartsAt: date.Start(tt.Location).Unix()}
		}),
		Services: api.MapSlice(tt.Services, func(service timetable.Service) []int { return toDateIndexes(service, dates) }),
		Networks: make([]api.Network, len(tt.Networks)),
		Patterns: make([]api.LinePattern, len(tt.Patterns)),
	}
	for index, network := range tt.Networks {
		document.Networks[index] = toNetwork(source.Region.Networks[index], network)
	}
	for index := range tt.Patterns {
		document.Patterns[index] = toPattern(tt, timetable.PatternIndex(index))
	}
	return document
}

func listCoveredDates(networks []timetable.Network) []timetable.Date {
	var dates []timetable.Date
	for _, network := range networks {
		for date := network.ValidFrom; hasTimetable(network) && date <= network.ValidUntil; date++ {
			if network.Covers(date) {
				dates = append(dates, date)
			}
		}
	}
	slices.Sort(dates)
	return slices.Compact(dates)
}

func hasTimetable(network timetable.Network) bool { return network.ValidUntil != 0 }

func toDateIndexes(service timetable.Service, dates []timetable.Date) []int {
	return api.MapSlice(service, func(date timetable.Date) int {
		index, _ := slices.BinarySearch(dates, date)
		return index
	})
}

func toRegion(source *region.Region) api.Region {
	box := source.BoundingBox
	return api.Region{
		Timezone:    source.Location.String(),
		BoundingBox: []float64{box.West, box.South, box.East, box.North},
		IsSample:    source.IsSample,
		DataSources: api.MapSlice(source.DataSources, func(dataSource region.DataSource) api.DataSource {
			return api.DataSource{
				Name: dataSource.Name, Publisher: dataSource.Publisher, Licence: dataSource.Licence, URL: api.ToNilIfZero(dataSource.URL),
			}
		}),
	}
}

func toNetwork(configuration region.Network, validity timetable.Network) api.Network {
	ticketing := configuration.Ticketing
	network := api.Network{
		ID:          configuration.ID,
		Name:        configuration.Name,
		Area:        configuration.Area,
		Colour:      configuration.Colour,
		HasRealtime: configuration.RTFeedURL != "",
		HasAlerts:   configuration.AlertsFeedURL != "",
		Ticketing: api.Ticketing{
			AppName:        api.ToNilIfZero(ticketing.AppName),
			AppURL:         api.ToNilIfZero(ticketing.AppURL),
			AndroidPackage: api.ToNilIfZero(ticketing.AndroidPackage),
			AppStoreID:     api.ToNilIfZero(ticketing.AppStoreID),
			WebURL:         api.ToNilIfZero(ticketing.WebURL),
		},
	}
	if hasTimetable(validity) {
		network.ValidFrom, network.ValidUntil = new(validity.ValidFrom.String()), new(validity.ValidUntil.String())
	}
	if len(validity.UncoveredDates) > 0 {
		network.UncoveredDates = new(api.MapSlice(validity.UncoveredDates, timetable.Date.String))
	}
	return network
}

func (s Source) toStop(source timetable.Stop) api.Stop {
	stop := api.Stop{
		ID:         source.ID,
		NetworkID:  s.Timetable.Networks[source.Network].ID,
		Code:       source.Code,
		Name:       source.Name,
		Lat:        math.Round(source.Point.Lat*coordinateScale) / coordinateScale,
		Lon:        math.Round(source.Point.Lon*coordinateScale) / coordinateScale,
		Wheelchair: api.Wheelchair(source.Wheelchair.String()),
		Platform:   api.ToNilIfZero(source.PlatformCode),
	}
	if source.Parent != timetable.NoIndex {
		stop.ParentID = &s.Timetable.Stops[source.Parent].ID
	} else if s.FindLocality != nil {
		stop.Locality = api.ToNilIfZero(s.FindLocality(source.Point))
	}
	return stop
}

// ToLine converts a line of tt to its API form.
func ToLine(tt *timetable.Timetable, line timetable.Line) api.Line {
	return api.Line{
		ID:         line.ID,
		NetworkID:  tt.Networks[line.Network].ID,
		ShortName:  line.ShortName,
		LongName:   line.LongName,
		Mode:       api.TransitMode(line.Mode.String()),
		Colour:     line.Colour,
		TextColour: line.TextColour,
	}
}

// ToBookingRule converts a booking rule to its API form.
func ToBookingRule(rule timetable.BookingRule) api.BookingRule {
	return api.BookingRule{Message: rule.Message, PhoneNumber: rule.PhoneNumber, URL: rule.URL}
}

func toPattern(tt *timetable.Timetable, index timetable.PatternIndex) api.LinePattern {
	source := &tt.Patterns[index]
	trips := api.MapSlice(tt.PatternTrips[index], func(trip timetable.TripIndex) timetable.Trip { return tt.Trips[trip] })
	pattern := api.LinePattern{
		ID:               source.ID,
		LineIndex:        int(source.Line),
		Mode:             api.TransitMode(source.Mode.String()),
		Direction:        int(source.Direction),
		Headsign:         source.Headsign,
		ShapeIndex:       int(source.Shape),
		StopIndexes:      api.MapSlice(source.Calls, func(call timetable.Call) int { return int(call.Stop) }),
		Profiles:         api.MapSlice(source.Profiles, toProfile),
		NoBoardingCalls:  []int{},
		NoAlightingCalls: []int{},
		BookingCalls:     []api.BookingCall{},
		CallHeadsigns:    []api.CallHeadsign{},
		Trips: api.PatternTrips{
			Ids:            api.MapSlice(trips, func(trip timetable.Trip) string { return trip.ID }),
			StartTimes:     api.MapSlice(trips, func(trip timetable.Trip) int { return int(trip.StartTime) }),
			ProfileIndexes: api.MapSlice(trips, func(trip timetable.Trip) int { return int(trip.ProfileIndex) }),
			ServiceIndexes: api.MapSlice(trips, func(trip timetable.Trip) int { return int(trip.Service) }),
		},
	}
	for callIndex, call := range source.Calls {
		addCallAttributes(&pattern, callIndex, call)
	}
	return pattern
}

func addCallAttributes(pattern *api.LinePattern, callIndex int, call timetable.Call) {
	if !call.CanBoard {
		pattern.NoBoardingCalls = append(pattern.NoBoardingCalls, callIndex)
	}
	if !call.CanAlight {
		pattern.NoAlightingCalls = append(pattern.NoAlightingCalls, callIndex)
	}
	if call.BoardingRule != timetable.NoIndex {
		pattern.BookingCalls = append(pattern.BookingCalls, api.BookingCall{CallIndex: callIndex, BookingRuleIndex: int(call.BoardingRule)})
	}
	if call.Headsign != "" {
		pattern.CallHeadsigns = append(pattern.CallHeadsigns, api.CallHeadsign{CallIndex: callIndex, Headsign: call.Headsign})
	}
}

func toProfile(source timetable.TimeProfile) api.TimeProfile {
	toInt := func(seconds int32) int { return int(seconds) }
	profile := api.TimeProfile{Departures: api.MapSlice(source.Departures, toInt)}
	if !slices.Equal(source.Arrivals, source.Departures) {
		profile.Arrivals = new(api.MapSlice(source.Arrivals, toInt))
	}
	return profile
}
