package service

import (
	"math"

	"mimosa/server/internal/timetable"
)

func (s *Service) registerGauges() {
	s.metrics.AddGauge("mimosa_websocket_connections", "Open WebSocket connections.", nil,
		func() float64 { return float64(s.hub.GetConnectionCount()) })
	for index, network := range s.region.Networks {
		s.metrics.AddGauge("mimosa_timetable_days_left", "Days from today to the last date of the timetable; -Inf without one.",
			map[string]string{"network": network.ID}, func() float64 { return s.getDaysLeft(index) })
	}
	for _, source := range listRealtimeSources(s.region.Networks) {
		labels := map[string]string{"network": source.network.ID, "feed": string(source.feed.Kind)}
		s.metrics.AddGauge("mimosa_realtime_age_seconds", "Time since the last accepted poll; +Inf before the first.", labels,
			func() float64 {
				status, isAccepted := s.realtime.GetStatuses()[source.feed]
				if !isAccepted {
					return math.Inf(1)
				}
				return s.now().Sub(status.ReceivedAt).Seconds()
			})
		s.metrics.AddGauge("mimosa_realtime_match_ratio", "Share of the last accepted poll's entities that match the timetable.", labels,
			func() float64 { return s.realtime.GetStatuses()[source.feed].Report.GetMatchRate() })
	}
}

func (s *Service) getDaysLeft(networkIndex int) float64 {
	state := s.state.Load()
	if state == nil || state.Timetable.Networks[networkIndex].ValidUntil == 0 {
		return math.Inf(-1)
	}
	return float64(state.Timetable.Networks[networkIndex].ValidUntil - timetable.DateAt(s.now(), s.region.Location))
}
