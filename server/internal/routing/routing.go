// Package routing finds journeys by bus and train between two sets of platforms.
//
// The search runs on an oriented copy of the timetable. The backward copy has its calls reversed and
// its times negated, so "arrive by" is the same algorithm as "depart at". In oriented terms a journey
// leaves the source at its start time and reaches the target at its end time.
//
// A search first bounds the time that remains from each platform to the target (remaining.go). Each
// of its steps then runs RAPTOR from the source and from the target (bounds.go). Together they bound
// the times at which each platform can be part of a good journey. Within those bounds, another search
// applies every rule and minimises a cost (costsearch.go). Filters then choose the journeys that are
// worth showing (selection.go).
package routing

import (
	"math"
	"sync"
	"time"

	"mimosa/server/internal/timetable"
)

const (
	// MaxWalkM is the longest walk that a request can allow.
	MaxWalkM = 2000
	// DefaultMaxWalkM is the limit of a rider who has not chosen one.
	DefaultMaxWalkM = 1000
	// Horizon is how long after (or before) the requested time a journey can start.
	Horizon = 24 * time.Hour

	maxRides       = 5
	maxWaitSeconds = 120 * 60
	// maxSpanSeconds is how long after the requested time a journey can end.
	maxSpanSeconds = int32((Horizon + 6*time.Hour) / time.Second)

	noIndex = -1
	// unreached is later than any time. The sum of two such values does not overflow.
	unreached = math.MaxInt32 / 2
)

// direction selects one of the two oriented copies of a timetable.
type direction uint8

const (
	forward direction = iota
	backward
)

func (d direction) reverse() direction { return 1 - d }

// Request is one query for a page of journeys.
type Request struct {
	// Time is the earliest departure or, with IsArriveBy, the latest arrival.
	Time       time.Time
	IsArriveBy bool
	// MaxOffset is how far from Time a journey can depart (or arrive). It is at most Horizon.
	MaxOffset time.Duration
	// Deadline, when not zero, is the latest arrival or, with IsArriveBy, the earliest departure.
	Deadline time.Time
	// Access leads from the origin to platforms, and Egress from platforms to the destination.
	Access, Egress []StreetPath
	Modes          []timetable.Mode
	// Wheelchair lists the access values of the platforms that can be used.
	Wheelchair []timetable.Wheelchair
	// IsStepFree excludes stairs, and trips that take no wheelchair.
	IsStepFree bool
	// WalkSpeedKmh is at least 1.
	WalkSpeedKmh float64
	MaxWalkM     int
	// Updates can be nil. Data derived from it is cached by its address.
	Updates *timetable.TripUpdates
	// BookableFrom is, for each booking rule, the earliest departure that can still be reserved.
	// When it is nil, calls that need a reservation are not used.
	BookableFrom []time.Time
	// Previous lists journeys that the rider has already seen, which are not returned again.
	Previous []Summary
	// IsAcceptable, when not nil, must be true of every returned journey.
	IsAcceptable func(*Journey) bool
	MaxJourneys  int
}

// StreetPath is a way, on foot or by bike, between one end of a journey and a platform.
type StreetPath struct {
	Stop                     timetable.StopIndex
	WalkSeconds, BikeSeconds int32
	WalkM                    int32
}

// GetSeconds returns the duration of the path.
func (p StreetPath) GetSeconds() int32 { return p.WalkSeconds + p.BikeSeconds }

// GetTravelSeconds returns the time that distanceM takes at speedKmh, rounded up to whole minutes.
func GetTravelSeconds(distanceM int, speedKmh float64) int32 {
	return 60 * int32(math.Ceil(float64(distanceM)*60/(speedKmh*1000)))
}

// Router searches one timetable. It is safe for concurrent use.
type Router struct {
	timetable         *timetable.Timetable
	graph             *routeGraph
	rules             transferRules
	transferTables    map[transferTableKey]func() *transferTable
	paces             *lruCache[pace, *paceTables]
	scheduledWindows  *lruCache[timetable.Date, *window]
	liveWindows       *lruCache[liveWindowKey, *window]
	searches          sync.Pool
	continuationsFrom map[timetable.TripIndex][]timetable.Continuation
}

// NewRouter indexes source for searches. It finds the transfers that default requests need, and
// leaves the others to Prepare or to the first search that needs them.
func NewRouter(source *timetable.Timetable, findFootpaths FootpathFinder) *Router {
	r := &Router{
		timetable:         source,
		graph:             newRouteGraph(source),
		rules:             newTransferRules(source),
		continuationsFrom: map[timetable.TripIndex][]timetable.Continuation{},
	}
	for _, continuation := range source.Continuations {
		r.continuationsFrom[continuation.From] = append(r.continuationsFrom[continuation.From], continuation)
	}
	r.scheduledWindows = newLRUCache(maxCachedWindows, r.buildWindow)
	r.liveWindows = newLRUCache(maxCachedWindows, r.buildLiveWindow)
	r.paces = newLRUCache(maxCachedPaces, r.buildPaceTables)
	r.prepareTransferTables(findFootpaths)
	r.searches.New = func() any { return newSearch(r) }
	return r
}

// Prepare builds what the first searches on date would otherwise wait for.
func (r *Router) Prepare(date timetable.Date) {
	r.getWindow(date, nil)
	for _, getTable := range r.transferTables {
		getTable()
	}
}

// FindJourneys returns up to request.MaxJourneys journeys, those nearest to request.Time first.
// They include the earliest arrival or, with IsArriveBy, the latest departure.
func (r *Router) FindJourneys(request *Request) []Journey {
	if len(request.Access) == 0 || len(request.Egress) == 0 {
		return nil
	}
	s := r.searches.Get().(*search)
	journeys := s.findJourneys(request)
	r.searches.Put(s) // Not deferred: a search that panics leaves labels behind.
	return journeys
}
