// Package bikes polls GBFS feeds and publishes their stations.
package bikes

import (
	"time"

	"mimosa/server/internal/geo"
)

// MaxStatusAge is how long a station's status is used after the server last refreshed it.
const MaxStatusAge = 10 * time.Minute

// Station is an installed dock station or parking zone.
type Station struct {
	ID string
	// SystemIndex is the index of the station's feed. A bike is returned to its own system.
	SystemIndex int
	Name        string
	Point       geo.Point
	// FreeBikes counts bicycles only. It is zero while the station is not renting.
	FreeBikes int
	// EmptySlots is nil for a parking zone with no capacity limit, and zero while the station is
	// not returning.
	EmptySlots *int
	// UpdatedAt is the time of the last accepted poll.
	UpdatedAt time.Time
}

// IsFresh reports whether the station's status can still be used at now.
func (s *Station) IsFresh(now time.Time) bool {
	return now.Sub(s.UpdatedAt) < MaxStatusAge
}

// CanRent reports whether a ride can start at the station.
func (s *Station) CanRent(now time.Time) bool {
	return s.IsFresh(now) && s.FreeBikes > 0
}

// CanReturn reports whether a ride can end at the station.
func (s *Station) CanReturn(now time.Time) bool {
	return s.IsFresh(now) && (s.EmptySlots == nil || *s.EmptySlots > 0)
}

// Snapshot is the immutable state of every feed. It can hold stations that are no longer fresh.
type Snapshot struct {
	Stations []Station
	// LayoutVersion changes only when the ids, order or points of Stations do, so distances
	// between stations can be cached by it.
	LayoutVersion uint64
}
