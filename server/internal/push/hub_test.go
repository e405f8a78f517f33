package push

import (
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"mimosa/server/internal/expect"
)

// testProtocol takes space-separated topic ids as a subscription, and renders "id=value".
type testProtocol struct {
	values sync.Map
}

func (*testProtocol) ParseSubscription(message []byte) ([]Topic, error) {
	if string(message) == "invalid" {
		return nil, errors.New("invalid subscription")
	}
	var topics []Topic
	for id := range strings.FieldsSeq(string(message)) {
		topics = append(topics, Topic{ID: id})
	}
	return topics, nil
}

func (p *testProtocol) RenderTopic(topic Topic) []byte {
	if value, isKnown := p.values.Load(topic.ID); isKnown {
		return fmt.Appendf(nil, "%s=%s", topic.ID, value)
	}
	return nil
}

type testHub struct {
	*Hub
	t        *testing.T
	protocol *testProtocol
	url      string
}

// newTestHub serves the topics "a" and "b", both with the value "1".
func newTestHub(t *testing.T, maxConnections int) *testHub {
	protocol := &testProtocol{}
	protocol.values.Store("a", "1")
	protocol.values.Store("b", "1")
	hub := NewHub(protocol, maxConnections)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if err := hub.ServeConnection(writer, request); err != nil {
			http.Error(writer, err.Error(), http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	return &testHub{hub, t, protocol, "ws" + strings.TrimPrefix(server.URL, "http")}
}

func (h *testHub) dial() (*websocket.Conn, error) {
	connection, response, err := websocket.DefaultDialer.Dial(h.url, nil)
	if response != nil {
		response.Body.Close()
	}
	return connection, err
}

func (h *testHub) connect(subscription string) *websocket.Conn {
	connection, err := h.dial()
	expect.NoError(h.t, err)
	h.t.Cleanup(func() { connection.Close() })
	h.subscribe(connection, subscription)
	return connection
}

func (h *testHub) subscribe(connection *websocket.Conn, subscription string) {
	err := errors.Join(connection.SetReadDeadline(time.Now().Add(30*time.Second)), connection.WriteMessage(websocket.TextMessage, []byte(subscription)))
	expect.NoError(h.t, err)
}

func (h *testHub) publishValue(id, value string) {
	h.protocol.values.Store(id, value)
	h.PublishChanges()
}

func expectMessages(t *testing.T, connection *websocket.Conn, expectedMessages ...string) {
	t.Helper()
	for _, expected := range expectedMessages {
		if _, actual, err := connection.ReadMessage(); err != nil || string(actual) != expected {
			t.Fatalf("message = %q, error = %v, expected %q", actual, err, expected)
		}
	}
}

func expectClose(t *testing.T, connection *websocket.Conn, expectedCode int) {
	t.Helper()
	if _, _, err := connection.ReadMessage(); !websocket.IsCloseError(err, expectedCode) {
		t.Fatalf("error = %v, expected close code %d", err, expectedCode)
	}
}

func TestSubscriberReceivesCurrentStateOfKnownTopicsOnce(t *testing.T) {
	expectMessages(t, newTestHub(t, 10).connect("a unknown a b"), "a=1", "b=1")
}

func TestOnlyChangedTopicsArePublished(t *testing.T) {
	hub := newTestHub(t, 10)
	connection := hub.connect("a b")
	expectMessages(t, connection, "a=1", "b=1")

	hub.publishValue("b", "2")
	hub.publishValue("b", "3")

	expectMessages(t, connection, "b=2", "b=3")
}

func TestSubscriptionReplacesPreviousOne(t *testing.T) {
	hub := newTestHub(t, 10)
	connection := hub.connect("a")
	hub.subscribe(connection, "b")
	expectMessages(t, connection, "a=1", "b=1")

	hub.publishValue("a", "2")
	hub.publishValue("b", "2")

	expectMessages(t, connection, "b=2")
}

func TestSubscriptionsPastTheBurstAreDelayed(t *testing.T) {
	hub, startedAt := newTestHub(t, 10), time.Now()
	connection := hub.connect("a")
	for range subscriptionBurst + 1 {
		expectMessages(t, connection, "a=1")
		hub.subscribe(connection, "a")
	}
	expectMessages(t, connection, "a=1")

	if elapsed := time.Since(startedAt); elapsed < time.Second/subscriptionsPerSecond {
		t.Errorf("%d subscriptions were read in %s", subscriptionBurst+2, elapsed)
	}
}

func TestInvalidSubscriptionClosesConnection(t *testing.T) {
	expectClose(t, newTestHub(t, 10).connect("invalid"), websocket.ClosePolicyViolation)
}

func TestOversizedMessageClosesConnection(t *testing.T) {
	expectClose(t, newTestHub(t, 10).connect(strings.Repeat("a", maxMessageBytes+1)), websocket.CloseMessageTooBig)
}

func TestConnectionPastLimitIsRefused(t *testing.T) {
	hub := newTestHub(t, 1)
	hub.connect("a")
	if _, err := hub.dial(); !errors.Is(err, websocket.ErrBadHandshake) {
		t.Errorf("error = %v, expected a refused handshake", err)
	}
}

func TestClientThatDoesNotReadIsDropped(t *testing.T) {
	hub := newTestHub(t, 10)
	expectMessages(t, hub.connect("a"), "a=1")
	padding := strings.Repeat("x", 64<<10)

	for index := 0; index < 5000 && hub.GetConnectionCount() > 0; index++ {
		hub.publishValue("a", fmt.Sprint(index, padding))
	}

	if count := hub.GetConnectionCount(); count != 0 {
		t.Errorf("connection count = %d, expected 0", count)
	}
}

func TestCloseDisconnectsClients(t *testing.T) {
	hub := newTestHub(t, 10)
	connection := hub.connect("a")
	expectMessages(t, connection, "a=1")

	hub.Close()

	expectClose(t, connection, websocket.CloseAbnormalClosure)
}
