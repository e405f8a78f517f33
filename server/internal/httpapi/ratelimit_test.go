package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"mimosa/server/internal/api"
)

// newRateLimitedClient allows one request a minute. Test requests come from 192.0.2.1.
func newRateLimitedClient(t *testing.T, trustedProxies ...string) *testClient {
	return newTestClient(t, routerTestHandlers{}, func(options *Options) {
		options.RateLimitPerMinute = 1
		options.TrustedProxies = trustedProxies
	})
}

func newForwardedRequest(clientAddress string) *http.Request {
	request := httptest.NewRequest(http.MethodGet, "/bikes", nil)
	request.Header.Set("X-Forwarded-For", clientAddress)
	return request
}

func TestRateLimitRefusesRequestPastLimit(t *testing.T) {
	client := newRateLimitedClient(t)
	decodeBody[api.BikeStationList](t, client.get("/bikes"))

	response := client.get("/bikes")

	expectProblem(t, response, http.StatusTooManyRequests, api.ProblemCodeRateLimited)
	if actual := response.Header().Get("Retry-After"); actual != "60" {
		t.Errorf("Retry-After = %q, expected 60", actual)
	}
}

func TestRateLimitExemptsProbes(t *testing.T) {
	client := newRateLimitedClient(t)
	client.get("/bikes")
	if status := client.get("/readyz").Code; status != http.StatusOK {
		t.Errorf("status = %d, expected 200", status)
	}
}

func TestRateLimitIgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	client := newRateLimitedClient(t)
	client.do(newForwardedRequest("198.51.100.1"))
	expectProblem(t, client.do(newForwardedRequest("198.51.100.2")), http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestRateLimitUsesForwardedAddressFromTrustedProxy(t *testing.T) {
	client := newRateLimitedClient(t, "192.0.2.0/24")
	client.do(newForwardedRequest("198.51.100.1"))
	decodeBody[api.BikeStationList](t, client.do(newForwardedRequest("198.51.100.2")))
}

func TestRateLimitGroupsAddressesOfOneIPv6Subscriber(t *testing.T) {
	client := newRateLimitedClient(t, "192.0.2.1")
	client.do(newForwardedRequest("2001:db8::1"))
	expectProblem(t, client.do(newForwardedRequest("2001:db8::2")), http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestRateLimitForgetsIdleClients(t *testing.T) {
	now := time.Now()
	limiter := newRateLimiter(10, func() time.Time { return now })
	limiter.takeToken(getClientKey("198.51.100.1"))

	now = now.Add(2 * time.Minute)
	limiter.takeToken(getClientKey("198.51.100.2"))

	if len(limiter.buckets) != 1 {
		t.Errorf("bucket count = %d, expected 1", len(limiter.buckets))
	}
}
