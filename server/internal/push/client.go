package push

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"
)

const (
	maxMessageBytes = 16 << 10
	// sendQueueLength holds two complete updates of the largest subscription.
	sendQueueLength = 128
	writeTimeout    = 10 * time.Second
	pingInterval    = 30 * time.Second
	pongTimeout     = 2*pingInterval + writeTimeout
	// A client's subscription messages are read at this rate, after a first burst.
	subscriptionsPerSecond = 2
	subscriptionBurst      = 10
	// maxCloseReasonBytes is what fits in a close frame.
	maxCloseReasonBytes = 123
)

// ErrFull means that the hub accepts no more connections. No response has been written.
var ErrFull = errors.New("the limit of WebSocket connections is reached")

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
	// The data is public and no request carries credentials, so every origin may connect.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of ServeConnection writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

type client struct {
	sendQueue  chan *websocket.PreparedMessage
	disconnect context.CancelFunc
	// topics is guarded by the hub's mutex.
	topics []Topic
}

// enqueueMessage disconnects a client that has stopped reading.
func (c *client) enqueueMessage(message *websocket.PreparedMessage) {
	select {
	case c.sendQueue <- message:
	default:
		c.disconnect()
	}
}

// ServeConnection upgrades request and serves the connection until it ends. It returns an error
// only when the connection was not upgraded.
func (h *Hub) ServeConnection(writer http.ResponseWriter, request *http.Request) error {
	ctx, disconnect := context.WithCancel(request.Context())
	defer disconnect()
	subscriber := &client{sendQueue: make(chan *websocket.PreparedMessage, sendQueueLength), disconnect: disconnect}
	if !h.addClient(subscriber) {
		return ErrFull
	}
	defer h.removeClient(subscriber)

	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return err
	}
	// Closing the connection interrupts a blocked read or write.
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	go subscriber.writeMessages(ctx, connection)
	h.readSubscriptions(ctx, subscriber, connection)
	return nil
}

func (h *Hub) readSubscriptions(ctx context.Context, subscriber *client, connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	limiter := rate.NewLimiter(subscriptionsPerSecond, subscriptionBurst)
	for extendDeadline("") == nil && limiter.Wait(ctx) == nil {
		_, message, err := connection.ReadMessage()
		if err != nil {
			return
		}
		topics, err := h.protocol.ParseSubscription(message)
		if err != nil {
			writePolicyViolation(connection, err.Error())
			return
		}
		h.replaceSubscriptions(subscriber, topics)
	}
}

func writePolicyViolation(connection *websocket.Conn, reason string) {
	reason = strings.ToValidUTF8(reason[:min(len(reason), maxCloseReasonBytes)], "")
	frame := websocket.FormatCloseMessage(websocket.ClosePolicyViolation, reason)
	_ = connection.WriteControl(websocket.CloseMessage, frame, time.Now().Add(writeTimeout))
}

func (c *client) writeMessages(ctx context.Context, connection *websocket.Conn) {
	defer c.disconnect()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case message := <-c.sendQueue:
			err = errors.Join(connection.SetWriteDeadline(time.Now().Add(writeTimeout)), connection.WritePreparedMessage(message))
		}
		if err != nil {
			return
		}
	}
}
