// Package latency reports the latency percentiles of benchmarks.
package latency

import (
	"slices"
	"testing"
	"time"
)

// Samples collects durations. The zero value is empty.
type Samples []time.Duration

// Measure runs operation and adds its duration.
func (s *Samples) Measure(operation func()) {
	startedAt := time.Now()
	operation()
	*s = append(*s, time.Since(startedAt))
}

// GetPercentileMs returns the given percentile, from 0 to 99, in milliseconds.
func (s *Samples) GetPercentileMs(percentile int) float64 {
	slices.Sort(*s)
	return (*s)[len(*s)*percentile/100].Seconds() * 1000
}

// Report adds p50 and p95 to the benchmark's result.
func (s *Samples) Report(b *testing.B) {
	b.ReportMetric(s.GetPercentileMs(50), "p50-ms")
	b.ReportMetric(s.GetPercentileMs(95), "p95-ms")
}
