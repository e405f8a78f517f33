// Package push sends the state of topics to WebSocket subscribers whenever it changes.
package push

import (
	"bytes"
	"sync"

	"github.com/gorilla/websocket"
)

// Topic is something that a client can subscribe to.
type Topic struct {
	Kind string
	ID   string
}

// Protocol defines the messages of a Hub.
type Protocol interface {
	// ParseSubscription returns the topics of a client's message. An error closes the connection.
	ParseSubscription(message []byte) ([]Topic, error)
	// RenderTopic returns the current state of topic as a text message, or nil for an unknown topic.
	RenderTopic(topic Topic) []byte
}

// Hub tracks connections and their subscriptions. Each topic is rendered once for all subscribers.
type Hub struct {
	protocol       Protocol
	maxConnections int

	mutex    sync.Mutex
	clients  map[*client]struct{}
	topics   map[Topic]*topicState
	isClosed bool
}

type topicState struct {
	subscribers map[*client]struct{}
	payload     []byte
	message     *websocket.PreparedMessage
}

// NewHub returns a hub that accepts up to maxConnections clients.
func NewHub(protocol Protocol, maxConnections int) *Hub {
	return &Hub{
		protocol:       protocol,
		maxConnections: maxConnections,
		clients:        map[*client]struct{}{},
		topics:         map[Topic]*topicState{},
	}
}

// PublishChanges sends each topic whose state has changed to its subscribers. It never waits for one.
func (h *Hub) PublishChanges() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for topic, state := range h.topics {
		h.refreshTopic(topic, state)
	}
}

// GetConnectionCount returns the number of connected clients.
func (h *Hub) GetConnectionCount() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.clients)
}

// Close disconnects every client and refuses new ones.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for subscriber := range h.clients {
		subscriber.disconnect()
	}
}

func (h *Hub) refreshTopic(topic Topic, state *topicState) {
	payload := h.protocol.RenderTopic(topic)
	if payload == nil || bytes.Equal(payload, state.payload) {
		return
	}
	message, err := websocket.NewPreparedMessage(websocket.TextMessage, payload)
	if err != nil {
		return
	}
	state.payload, state.message = payload, message
	for subscriber := range state.subscribers {
		subscriber.enqueueMessage(message)
	}
}

func (h *Hub) addClient(subscriber *client) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || len(h.clients) >= h.maxConnections {
		return false
	}
	h.clients[subscriber] = struct{}{}
	return true
}

func (h *Hub) removeClient(subscriber *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscriptions(subscriber)
	delete(h.clients, subscriber)
}

// replaceSubscriptions subscribes a client to the known ones of topics and sends it their state.
func (h *Hub) replaceSubscriptions(subscriber *client, topics []Topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeSubscriptions(subscriber)
	for _, topic := range topics {
		state, isFound := h.topics[topic]
		if !isFound {
			state = &topicState{subscribers: map[*client]struct{}{}}
		}
		if _, isRepeated := state.subscribers[subscriber]; isRepeated {
			continue
		}
		if h.refreshTopic(topic, state); state.message == nil {
			continue
		}
		h.topics[topic] = state
		state.subscribers[subscriber] = struct{}{}
		subscriber.topics = append(subscriber.topics, topic)
		subscriber.enqueueMessage(state.message)
	}
}

func (h *Hub) removeSubscriptions(subscriber *client) {
	for _, topic := range subscriber.topics {
		subscribers := h.topics[topic].subscribers
		if delete(subscribers, subscriber); len(subscribers) == 0 {
			delete(h.topics, topic)
		}
	}
	subscriber.topics = nil
}
