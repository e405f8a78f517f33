package realtime

import (
	"cmp"
	"maps"
	"sync"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"mimosa/server/internal/timetable"
)

// Store keeps the last accepted message of each feed, so that a new timetable is live at once.
type Store struct {
	mutex    sync.Mutex
	messages map[Feed]acceptedMessage
	statuses map[Feed]FeedStatus
	overlay  *Overlay
}

type acceptedMessage struct {
	message    *gtfsrt.FeedMessage
	receivedAt time.Time
	// firstSeenTimes gives, by entity id, since when each alert has been in the feed.
	firstSeenTimes map[string]time.Time
}

// FeedStatus describes the last accepted message of a feed. Report is empty without a timetable.
type FeedStatus struct {
	ReceivedAt time.Time
	Report     Report
}

// NewStore returns a store without messages or timetable.
func NewStore() *Store {
	return &Store{messages: map[Feed]acceptedMessage{}, statuses: map[Feed]FeedStatus{}}
}

// AttachTimetable returns the overlay of tt. The previous overlay gets no more messages.
func (s *Store) AttachTimetable(tt *timetable.Timetable) *Overlay {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.overlay = newOverlay(tt)
	for feed := range s.messages {
		s.applyMessage(feed)
	}
	return s.overlay
}

// Accept decodes the body of a poll and applies it. On an error, the previous message stays.
func (s *Store) Accept(feed Feed, body []byte, now time.Time) error {
	message, err := decodeFeed(feed.Kind, body, now)
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	firstSeenTimes := map[string]time.Time{}
	for _, entity := range message.GetEntity() {
		if entity.GetAlert() != nil {
			firstSeenTimes[entity.GetId()] = cmp.Or(s.messages[feed].firstSeenTimes[entity.GetId()], now)
		}
	}
	s.messages[feed] = acceptedMessage{message, now, firstSeenTimes}
	s.applyMessage(feed)
	return nil
}

func (s *Store) applyMessage(feed Feed) {
	status := FeedStatus{ReceivedAt: s.messages[feed].receivedAt}
	if s.overlay != nil {
		status.Report = s.overlay.applyMessage(feed, s.messages[feed])
	}
	s.statuses[feed] = status
}

// GetStatuses returns the status of each feed that has had a message accepted.
func (s *Store) GetStatuses() map[Feed]FeedStatus {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return maps.Clone(s.statuses)
}
