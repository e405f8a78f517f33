package httpapi

import (
	"fmt"
	"math"
	"net/http"
	"net/netip"
	"strconv"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/time/rate"

	"mimosa/server/internal/api"
)

// ipv6ClientPrefixBits is the size of the address range that one IPv6 subscriber controls.
const ipv6ClientPrefixBits = 64

// rateLimiter keeps a token bucket for each client address, in memory only.
type rateLimiter struct {
	limitPerMinute int
	now            func() time.Time

	mutex     sync.Mutex
	buckets   map[netip.Addr]*rate.Limiter
	evictedAt time.Time
}

func newRateLimiter(limitPerMinute int, now func() time.Time) *rateLimiter {
	return &rateLimiter{limitPerMinute: limitPerMinute, now: now, buckets: map[netip.Addr]*rate.Limiter{}}
}

func (l *rateLimiter) limitRequest(c *gin.Context) {
	if path := c.FullPath(); path == "/healthz" || path == "/readyz" {
		return
	}
	if l.takeToken(getClientKey(c.ClientIP())) {
		return
	}
	c.Header("Retry-After", strconv.Itoa(int(math.Ceil(60/float64(l.limitPerMinute)))))
	writeProblem(c, http.StatusTooManyRequests, api.ProblemCodeRateLimited,
		fmt.Sprintf("more than %d requests per minute from one address", l.limitPerMinute))
}

func (l *rateLimiter) takeToken(client netip.Addr) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.now()
	if now.Sub(l.evictedAt) >= time.Minute {
		l.evictFullBuckets(now)
	}
	bucket, isFound := l.buckets[client]
	if !isFound {
		bucket = rate.NewLimiter(rate.Limit(l.limitPerMinute)/60, l.limitPerMinute)
		l.buckets[client] = bucket
	}
	return bucket.AllowN(now, 1)
}

// evictFullBuckets forgets idle clients: a full bucket is the same as a new one.
func (l *rateLimiter) evictFullBuckets(now time.Time) {
	for client, bucket := range l.buckets {
		if bucket.TokensAt(now) >= float64(l.limitPerMinute) {
			delete(l.buckets, client)
		}
	}
	l.evictedAt = now
}

// getClientKey returns an IPv4 address, or the subscriber prefix of an IPv6 address.
func getClientKey(clientIP string) netip.Addr {
	address, _ := netip.ParseAddr(clientIP) // Clients without an IP address share the zero key.
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().Addr()
	}
	return address
}
