// Package metrics exposes Prometheus metrics. No label holds personal data.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds the metrics of one server.
type Registry struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewRegistry returns a registry with the runtime, process and request metrics.
func NewRegistry() *Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return &Registry{
		registry: registry,
		requestDuration: promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
			Name:    "mimosa_http_request_duration_seconds",
			Help:    "Duration of HTTP requests.",
			Buckets: prometheus.ExponentialBuckets(0.00025, 2, 15),
		}, []string{"route", "status"}),
	}
}

// ObserveRequest is Gin middleware that records the duration of a request.
func (r *Registry) ObserveRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()
	r.requestDuration.WithLabelValues(c.FullPath(), strconv.Itoa(c.Writer.Status())).Observe(time.Since(startedAt).Seconds())
}

// AddGauge registers a gauge whose value is read at each scrape.
func (r *Registry) AddGauge(name, help string, labels map[string]string, getValue func() float64) {
	promauto.With(r.registry).NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help, ConstLabels: labels}, getValue)
}

// NewHandler returns the handler of GET /metrics.
func (r *Registry) NewHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	return router
}
