// Package planning turns a rider's request into itineraries. It connects places to platforms on foot
// and by bike, calls package routing, and explains an empty result.
package planning

import (
	"errors"
	"sync"
	"sync/atomic"
	"time"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/routing"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/timetable"
)

// MaxItineraries is the size of a page.
const MaxItineraries = 5

// Errors of Plan.
var (
	ErrSamePlace     = errors.New("origin and destination are the same place")
	ErrNoTimetable   = errors.New("no network has a timetable for the requested date")
	ErrInvalidCursor = errors.New("not a cursor of a response to this request")
)

// Place is an origin or a destination.
type Place struct {
	Label string
	Point geo.Point
	// StopID names a platform or a parent stop. Point is used when it is empty or unknown.
	StopID string
}

// Request is what the rider asks for.
type Request struct {
	Origin, Destination Place
	// Time is the earliest departure or, with IsArriveBy, the latest arrival.
	Time         time.Time
	IsArriveBy   bool
	Modes        []timetable.Mode
	AllowsBike   bool
	WalkSpeedKmh float64
	// MaxWalkM bounds every walk. It is at most routing.MaxWalkM.
	MaxWalkM   int
	IsStepFree bool
	// AllowsUnknownAccess lets a step-free request use stops whose access is unknown.
	AllowsUnknownAccess bool
	// Cursor, when not empty, is a cursor of an earlier Result for the same request.
	Cursor string
}

// LiveData is the state of the region at the moment of a request. Its pointers can be nil.
type LiveData struct {
	Now         time.Time
	TripUpdates *timetable.TripUpdates
	Bikes       *bikes.Snapshot
}

// Result is one page of itineraries, or the reason why there is none.
type Result struct {
	// Itineraries begins with the earliest arrival or, with IsArriveBy, the latest departure.
	Itineraries    []Itinerary
	NoResultReason NoResultReason
	// NextServiceDate is zero unless the reason is NoService and a later date has an itinerary.
	NextServiceDate           timetable.Date
	NetworksWithoutTimetable  []timetable.NetworkIndex
	NetworksWithoutAccessData []timetable.NetworkIndex
	// The cursors are empty when the page has no ride.
	EarlierCursor, LaterCursor string
}

// Planner plans on one timetable and street graph. It is safe for concurrent use.
type Planner struct {
	Timetable *timetable.Timetable

	streets     *streets.Graph
	serviceArea geo.BoundingBox
	router      *routing.Router
	// platforms gives the stop of each target in the sets of getPlatformTargets.
	platforms          []timetable.StopIndex
	getPlatformTargets map[streets.Profile]func() *streets.TargetSet
	// shapeDistances gives the metres from the start of each shape to each of its points.
	shapeDistances [][]float32
	bikeLayout     atomic.Pointer[bikeLayout]
}

// New prepares a planner. graph can be nil, and walks are then estimated.
func New(source *timetable.Timetable, graph *streets.Graph, serviceArea geo.BoundingBox) *Planner {
	p := &Planner{Timetable: source, streets: graph, serviceArea: serviceArea, shapeDistances: measureShapes(source.Shapes)}
	var points []geo.Point
	for index, calls := range source.StopCalls {
		if len(calls) > 0 {
			p.platforms = append(p.platforms, timetable.StopIndex(index))
			points = append(points, source.Stops[index].Point)
		}
	}
	p.getPlatformTargets = newWalkTargets(graph, points)
	p.router = routing.NewRouter(source, p.findFootpaths)
	return p
}

// Prepare builds the tables that the first plans for today, for long walks and for step-free travel would
// otherwise wait for. Plan can be called meanwhile.
func (p *Planner) Prepare(now time.Time) {
	p.router.Prepare(timetable.DateAt(now, p.Timetable.Location))
}

// newWalkTargets returns, for each walking profile, a function that snaps points on first use.
func newWalkTargets(graph *streets.Graph, points []geo.Point) map[streets.Profile]func() *streets.TargetSet {
	getTargets := map[streets.Profile]func() *streets.TargetSet{}
	for _, profile := range []streets.Profile{streets.Walk, streets.StepFreeWalk} {
		getTargets[profile] = sync.OnceValue(func() *streets.TargetSet { return graph.NewTargetSet(points, profile) })
	}
	return getTargets
}

func getWalkProfile(isStepFree bool) streets.Profile {
	if isStepFree {
		return streets.StepFreeWalk
	}
	return streets.Walk
}

func (p *Planner) findFootpaths(from timetable.StopIndex, limitM int, isStepFree bool) []routing.Footpath {
	targets := p.getPlatformTargets[getWalkProfile(isStepFree)]()
	reached := targets.AppendReachable(nil, p.Timetable.Stops[from].Point, streets.Outbound, limitM)
	footpaths := make([]routing.Footpath, len(reached))
	for index, reach := range reached {
		footpaths[index] = routing.Footpath{To: p.platforms[reach.Index], DistanceM: reach.DistanceM}
	}
	return footpaths
}

// Plan returns one page of itineraries.
func (p *Planner) Plan(request Request, live LiveData) (Result, error) {
	if p.isSamePlace(p.resolvePlace(request.Origin), p.resolvePlace(request.Destination)) {
		return Result{}, ErrSamePlace
	}
	if len(p.findNetworksWithoutTimetable(request.Time)) == len(p.Timetable.Networks) {
		return Result{}, ErrNoTimetable
	}
	position := cursor{time: request.Time, isArriveBy: request.IsArriveBy}
	if request.Cursor != "" {
		var err error
		if position, err = decodeCursor(request.Cursor, request.Time); err != nil {
			return Result{}, err
		}
	}

	q := p.newQuery(request, live)
	result := q.findPage(position)
	result.NetworksWithoutTimetable = p.findNetworksWithoutTimetable(position.time)
	if len(result.Itineraries) == 0 {
		q.explainEmptyResult(position, &result)
	}
	return result, nil
}

func (p *Planner) findNetworksWithoutTimetable(instant time.Time) []timetable.NetworkIndex {
	var networks []timetable.NetworkIndex
	date := timetable.DateAt(instant, p.Timetable.Location)
	for index, network := range p.Timetable.Networks {
		if !network.Covers(date) || network.ValidUntil == 0 {
			networks = append(networks, timetable.NetworkIndex(index))
		}
	}
	return networks
}
