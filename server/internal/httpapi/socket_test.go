package httpapi

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/realtime"
)

// startServer returns the address of the socket.
func (f *realtimeFixture) startServer() string {
	server := httptest.NewServer(f.router)
	f.t.Cleanup(server.Close)
	return "ws" + strings.TrimPrefix(server.URL, "http") + "/realtime"
}

func (f *realtimeFixture) subscribe(url string, subscription api.RealtimeSubscription) *websocket.Conn {
	connection, response, err := websocket.DefaultDialer.Dial(url, nil)
	expect.NoError(f.t, err)
	response.Body.Close()
	f.t.Cleanup(func() { connection.Close() })
	expect.NoError(f.t, connection.WriteJSON(subscription))
	return connection
}

func readSocketMessage(t testing.TB, connection *websocket.Conn) (message api.RealtimeMessage) {
	t.Helper()
	_ = connection.SetReadDeadline(time.Now().Add(30 * time.Second))
	expect.NoError(t, connection.ReadJSON(&message))
	return message
}

func TestSocketPushesChangedDepartures(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	connection := fixture.subscribe(fixture.startServer(), api.RealtimeSubscription{StopIds: &[]string{"net:A"}})
	readSocketMessage(t, connection)

	fixture.feeds.Publish(realtime.TripUpdatesFeed, realtimeNow, delayEntity)
	fixture.socket.Hub.PublishChanges()

	if message := readSocketMessage(t, connection); *message.StopID != "net:A" || (*message.Departures)[0].DelaySec != 240 {
		t.Errorf("message = %+v, expected a 240 s delay at net:A", message)
	}
}

func TestSocketSendsVehiclesOfSubscribedLine(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	fixture.feeds.Publish(realtime.VehiclesFeed, realtimeNow, vehicleEntity)

	connection := fixture.subscribe(fixture.startServer(), api.RealtimeSubscription{LineIds: &[]string{"net:L"}})

	if message := readSocketMessage(t, connection); len(*message.Vehicles) != 1 {
		t.Errorf("message = %+v, expected one vehicle", message)
	}
}

func TestSocketAnnouncesChangedAlerts(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	connection := fixture.subscribe(fixture.startServer(), api.RealtimeSubscription{Alerts: new(true)})
	firstVersion := *readSocketMessage(t, connection).AlertsVersion

	fixture.feeds.Publish(realtime.AlertsFeed, realtimeNow, alertEntity)
	fixture.socket.Hub.PublishChanges()

	if *readSocketMessage(t, connection).AlertsVersion == firstVersion {
		t.Error("alertsVersion did not change")
	}
}

func TestSocketRefusesOversizedSubscription(t *testing.T) {
	fixture := newSmallRealtimeFixture(t)
	connection := fixture.subscribe(fixture.startServer(), api.RealtimeSubscription{StopIds: new(make([]string, maxSubscribedStops+1))})
	if _, _, err := connection.ReadMessage(); !websocket.IsCloseError(err, websocket.ClosePolicyViolation) {
		t.Errorf("error = %v, expected a policy violation", err)
	}
}

func TestSocketAnswersPlainRequestWithProblem(t *testing.T) {
	expectProblem(t, newSmallRealtimeFixture(t).get("/realtime"), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestSocketPastTheConnectionLimitGets503(t *testing.T) {
	client := newTestClient(t, struct {
		*SocketHandler
		otherHandlers
	}{SocketHandler: NewSocketHandler(nil, 0)})
	expectProblem(t, client.get("/realtime"), http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
}
