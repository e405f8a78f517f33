package service

import (
	"context"
	"time"

	"mimosa/server/internal/download"
	"mimosa/server/internal/polling"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
)

const (
	realtimeTimeout  = 10 * time.Second
	maxRealtimeBytes = 32 << 20
	// slowPollFactor is the interval of alerts and bikes, as a multiple of Config.PollInterval.
	slowPollFactor = 4
)

// realtimeSource is one GTFS-realtime address of the region file.
type realtimeSource struct {
	feed    realtime.Feed
	network region.Network
	url     string
}

func listRealtimeSources(networks []region.Network) []realtimeSource {
	var sources []realtimeSource
	for index, network := range networks {
		for kind, url := range map[realtime.FeedKind]string{
			realtime.TripUpdatesFeed: network.RTFeedURL,
			realtime.AlertsFeed:      network.AlertsFeedURL,
			realtime.VehiclesFeed:    network.VehiclesFeedURL,
		} {
			if url != "" {
				sources = append(sources, realtimeSource{realtime.Feed{Network: timetable.NetworkIndex(index), Kind: kind}, network, url})
			}
		}
	}
	return sources
}

func (s *Service) listPollingTasks() []polling.Task {
	tasks := s.bikes.ListTasks(slowPollFactor * s.config.PollInterval)
	for _, source := range listRealtimeSources(s.region.Networks) {
		task := polling.Task{
			Name:     source.network.ID + "/" + string(source.feed.Kind),
			Interval: s.config.PollInterval,
			Run:      func(ctx context.Context) error { return s.pollRealtime(ctx, source) },
		}
		if source.feed.Kind == realtime.AlertsFeed {
			task.Interval *= slowPollFactor
		}
		tasks = append(tasks, task)
	}
	return tasks
}

func (s *Service) pollRealtime(ctx context.Context, source realtimeSource) error {
	body, err := download.ReadAll(ctx, download.Request{
		URL:      source.url,
		Headers:  source.network.RequestHeaders,
		Timeout:  realtimeTimeout,
		MaxBytes: maxRealtimeBytes,
	})
	if err != nil {
		return err
	}
	if err := s.realtime.Accept(source.feed, body, s.hooks.Now()); err != nil {
		return err
	}
	s.hub.PublishChanges()
	return nil
}
