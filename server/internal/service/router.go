package service

import (
	"time"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/bundle"
	"mimosa/server/internal/geocode"
	"mimosa/server/internal/httpapi"
	"mimosa/server/internal/planning"
	"mimosa/server/internal/realtime"
)

// handlers implements api.ServerInterface.
type handlers struct {
	httpapi.HealthHandler
	*httpapi.PlanHandler
	*httpapi.RealtimeHandler
	*httpapi.SocketHandler
	*httpapi.TimetableHandler
	*httpapi.GeocodeHandler
	*httpapi.BikesHandler
	*httpapi.PrivacyHandler
}

func (s *Service) newHandlers() handlers {
	realtimeHandler := &httpapi.RealtimeHandler{
		Now:         s.hooks.Now,
		GetSnapshot: func(now time.Time) *realtime.Snapshot { return s.state.Load().overlay.GetSnapshot(now) },
	}
	return handlers{
		PlanHandler:      &httpapi.PlanHandler{Now: s.hooks.Now, GetPlanner: s.getPlanner, GetBikes: s.bikes.GetSnapshot},
		RealtimeHandler:  realtimeHandler,
		SocketHandler:    httpapi.NewSocketHandler(realtimeHandler, s.config.MaxSockets),
		TimetableHandler: &httpapi.TimetableHandler{GetBundle: func() *bundle.Bundle { return s.state.Load().Bundle }},
		GeocodeHandler:   &httpapi.GeocodeHandler{GetIndex: func() *geocode.Index { return s.state.Load().Addresses }},
		BikesHandler:     &httpapi.BikesHandler{Now: s.hooks.Now, Location: s.region.Location, GetStations: s.bikes.GetSnapshot},
		PrivacyHandler:   &httpapi.PrivacyHandler{Store: s.store},
	}
}

func (s *Service) getPlanner(now time.Time) (*planning.Planner, *realtime.Snapshot) {
	current := s.state.Load()
	return current.planner, current.overlay.GetSnapshot(now)
}

func (s *Service) buildRouter() error {
	apiHandlers := s.newHandlers()
	router, err := httpapi.NewRouter(apiHandlers, httpapi.Options{
		Now:                s.hooks.Now,
		Logger:             s.logger,
		IsReady:            func() bool { return s.state.Load() != nil },
		RateLimitPerMinute: s.config.RateLimitPerMinute,
		TrustedProxies:     s.config.TrustedProxies,
		Middleware:         append([]gin.HandlerFunc{s.metrics.ObserveRequest}, s.hooks.Middleware...),
	})
	if err != nil {
		return err
	}
	if s.hooks.AddRoutes != nil {
		s.hooks.AddRoutes(router, s)
	}
	s.hub = apiHandlers.Hub
	s.router, err = httpapi.CompressResponses(router)
	return err
}
