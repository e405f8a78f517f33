package httpapi

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/push"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

const (
	maxSubscribedStops = 50
	maxSubscribedLines = 10
)

// SocketHandler serves the WebSocket that pushes what RealtimeHandler serves on request.
type SocketHandler struct {
	Hub *push.Hub
}

// NewSocketHandler returns a handler whose hub accepts up to maxConnections clients.
func NewSocketHandler(source *RealtimeHandler, maxConnections int) *SocketHandler {
	return &SocketHandler{Hub: push.NewHub(socketProtocol{source}, maxConnections)}
}

// OpenRealtimeSocket serves GET /realtime.
func (h *SocketHandler) OpenRealtimeSocket(c *gin.Context) {
	switch err := h.Hub.ServeConnection(c.Writer, c.Request); {
	case errors.Is(err, push.ErrFull):
		writeProblem(c, http.StatusServiceUnavailable, api.ProblemCodeUnavailable, err.Error())
	case err != nil:
		writeProblem(c, http.StatusBadRequest, api.ProblemCodeInvalidRequest, err.Error())
	}
}

// socketProtocol implements push.Protocol. A topic's kind is the type of its messages.
type socketProtocol struct {
	source *RealtimeHandler
}

func (socketProtocol) ParseSubscription(message []byte) ([]push.Topic, error) {
	var subscription api.RealtimeSubscription
	if err := json.Unmarshal(message, &subscription); err != nil {
		return nil, fmt.Errorf("invalid subscription: %w", err)
	}
	stopTopics := listTopics(api.RealtimeMessageTypeDepartures, subscription.StopIds)
	lineTopics := listTopics(api.RealtimeMessageTypeVehicles, subscription.LineIds)
	if len(stopTopics) > maxSubscribedStops || len(lineTopics) > maxSubscribedLines {
		return nil, fmt.Errorf("a subscription has at most %d stopIds and %d lineIds", maxSubscribedStops, maxSubscribedLines)
	}
	topics := append(stopTopics, lineTopics...)
	if subscription.Alerts != nil && *subscription.Alerts {
		topics = append(topics, push.Topic{Kind: string(api.RealtimeMessageTypeAlerts)})
	}
	return topics, nil
}

func listTopics(messageType api.RealtimeMessageType, ids *[]string) []push.Topic {
	if ids == nil {
		return nil
	}
	topics := make([]push.Topic, len(*ids))
	for index, id := range *ids {
		topics[index] = push.Topic{Kind: string(messageType), ID: id}
	}
	return topics
}

func (p socketProtocol) RenderTopic(topic push.Topic) []byte {
	now := p.source.Now()
	snapshot := p.source.GetSnapshot(now)
	message := api.RealtimeMessage{Type: api.RealtimeMessageType(topic.Kind)}
	switch message.Type {
	case api.RealtimeMessageTypeDepartures:
		stop, isKnown := snapshot.Timetable.FindStop(topic.ID)
		if !isKnown {
			return nil
		}
		message.StopID, message.Departures = &topic.ID, new(listAPIDepartures(snapshot, []timetable.StopIndex{stop}, now))
	case api.RealtimeMessageTypeVehicles:
		line, isKnown := snapshot.Timetable.FindLine(topic.ID)
		if !isKnown {
			return nil
		}
		message.LineID, message.Vehicles = &topic.ID, new(listAPIVehicles(snapshot, line))
	case api.RealtimeMessageTypeAlerts:
		message.AlertsVersion = new(hashAlerts(snapshot.ListCurrentAlerts(now)))
	}
	payload, err := json.Marshal(message)
	if err != nil {
		return nil
	}
	return payload
}

// hashAlerts returns a value that differs whenever alerts do, in any language.
func hashAlerts(alerts []realtime.CurrentAlert) string {
	hash := sha256.New()
	for _, alert := range alerts {
		fmt.Fprintln(hash, alert.Fingerprint, alert.Period.Start.Unix(), alert.IsUpcoming)
	}
	return hex.EncodeToString(hash.Sum(nil)[:8])
}
