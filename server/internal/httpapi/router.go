// Package httpapi serves the API of openapi.yaml. Each feature has a handler struct of its own;
// the router adds what all requests share.
package httpapi

import (
	"compress/gzip"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"

	"mimosa/server/internal/api"
)

const (
	serverTimeHeader = "Server-Time"
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

// pathsWithoutTimetable are served before the first timetable is loaded.
var pathsWithoutTimetable = map[string]bool{
	"/healthz":           true,
	"/bikes":             true,
	"/diagnostics":       true,
	"/deletion-requests": true,
}

// Options configures the behaviour that all routes share.
type Options struct {
	Now    func() time.Time
	Logger *slog.Logger
	// IsReady reports whether a timetable is loaded.
	IsReady func() bool
	// RateLimitPerMinute is the limit for each client address. Zero disables it.
	RateLimitPerMinute int
	// TrustedProxies are the addresses and CIDR ranges whose X-Forwarded-For header counts.
	TrustedProxies []string
	// Middleware runs before every other handler.
	Middleware []gin.HandlerFunc
}

// NewRouter returns the HTTP handler of the whole API.
func NewRouter(handlers api.ServerInterface, options Options) (*gin.Engine, error) {
	validateRequest, err := newRequestValidator()
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies %q: %w", options.TrustedProxies, err)
	}

	router.Use(options.Middleware...)
	router.Use(logRequests(options.Logger), recoverPanics(), setServerTime(options.Now))
	if options.RateLimitPerMinute > 0 {
		router.Use(newRateLimiter(options.RateLimitPerMinute, time.Now).limitRequest)
	}
	router.NoRoute(func(c *gin.Context) {
		writeProblem(c, http.StatusNotFound, api.ProblemCodeNotFound, "no operation has this path")
	})
	router.NoMethod(func(c *gin.Context) {
		writeProblem(c, http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed, "this path does not accept "+c.Request.Method)
	})

	operations := router.Group("", limitRequestSize, validateRequest, requireTimetable(options.IsReady))
	api.RegisterHandlersWithOptions(operations, handlers, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, status int) {
			writeProblem(c, status, api.ProblemCodeInvalidRequest, err.Error())
		},
	})
	// Many uptime monitors probe with HEAD.
	router.HEAD("/healthz", handlers.GetHealth)
	router.HEAD("/readyz", requireTimetable(options.IsReady), handlers.GetReadiness)
	return router, nil
}

func setServerTime(now func() time.Time) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header(serverTimeHeader, now().UTC().Format(serverTimeLayout))
		// Responses are live unless a handler says otherwise.
		c.Header("Cache-Control", "no-store")
	}
}

func requireTimetable(isReady func() bool) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !pathsWithoutTimetable[c.FullPath()] && !isReady() {
			writeProblem(c, http.StatusServiceUnavailable, api.ProblemCodeNotReady, "no timetable is loaded yet")
		}
	}
}

// CompressResponses wraps router with gzip. It leaves short responses alone, as well as the bundle, which
// is compressed once when it is built.
func CompressResponses(router http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(router), nil
}
