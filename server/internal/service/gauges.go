package service

import (
	"math"
	"time"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/timetable"
)

func (s *Service) registerGauges() {
	s.metrics.AddGauge("mimosa_websocket_connections", "Open WebSocket connections.", nil,
		func() float64 { return float64(s.hub.GetConnectionCount()) })
	for index, network := range s.region.Networks {
		labels := map[string]string{"network": network.ID}
		s.metrics.AddGauge("mimosa_timetable_days_left", "Days from today to the last date of the timetable; -Inf without one.", labels,
			func() float64 { return s.getDaysLeft(index) })
		s.metrics.AddGauge("mimosa_timetable_age_seconds", "Time since the last successful import; +Inf before the first.", labels,
			func() float64 { return s.getAgeSeconds(s.getImportTime(index)) })
	}
	for _, source := range listRealtimeSources(s.region.Networks) {
		labels := map[string]string{"network": source.network.ID, "feed": string(source.feed.Kind)}
		s.registerPollAge(labels, func() time.Time { return s.realtime.GetStatuses()[source.feed].ReceivedAt })
		s.metrics.AddGauge("mimosa_realtime_match_ratio", "Share of the last accepted poll's entities that match the timetable.", labels,
			func() float64 { return s.realtime.GetStatuses()[source.feed].Report.GetMatchRate() })
	}
	for index := range s.region.BikeFeedURLs {
		labels := map[string]string{"network": bikes.FormatSystemID(index), "feed": "bikes"}
		s.registerPollAge(labels, func() time.Time { return s.bikes.GetPollTime(index) })
	}
}

func (s *Service) registerPollAge(labels map[string]string, getPollTime func() time.Time) {
	s.metrics.AddGauge("mimosa_realtime_age_seconds", "Time since the last accepted poll; +Inf before the first.", labels,
		func() float64 { return s.getAgeSeconds(getPollTime()) })
}

// getAgeSeconds returns +Inf for the zero time.
func (s *Service) getAgeSeconds(instant time.Time) float64 {
	if instant.IsZero() {
		return math.Inf(1)
	}
	return s.hooks.Now().Sub(instant).Seconds()
}

// getImportTime returns the zero time for a network without a timetable.
func (s *Service) getImportTime(networkIndex int) time.Time {
	state := s.state.Load()
	if state == nil || state.Bundle.Freshness[networkIndex].ImportedAt == nil {
		return time.Time{}
	}
	return *state.Bundle.Freshness[networkIndex].ImportedAt
}

func (s *Service) getDaysLeft(networkIndex int) float64 {
	state := s.state.Load()
	if state == nil || state.Timetable.Networks[networkIndex].ValidUntil == 0 {
		return math.Inf(-1)
	}
	return float64(state.Timetable.Networks[networkIndex].ValidUntil - timetable.DateAt(s.hooks.Now(), s.region.Location))
}
