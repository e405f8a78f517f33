package realtime

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"mimosa/server/internal/timetable"
)

// Overlay publishes the snapshots of one timetable. Readers take no lock, except the first one
// after an estimate has expired.
type Overlay struct {
	timetable        *timetable.Timetable
	getSortedTripIDs func() []string
	snapshot         atomic.Pointer[Snapshot]

	mutex    sync.Mutex
	networks []networkState
}

// networkState is the matched content of one network's feeds. An expiry time is zero once its data
// has been dropped.
type networkState struct {
	tripUpdates       timetable.TripUpdates
	estimatesExpireAt time.Time
	alerts            []*Alert
	vehicles          []Vehicle
	vehiclesExpireAt  time.Time
}

func newOverlay(tt *timetable.Timetable) *Overlay {
	overlay := &Overlay{timetable: tt, networks: make([]networkState, len(tt.Networks))}
	overlay.getSortedTripIDs = sync.OnceValue(func() []string {
		tripIDs := make([]string, len(tt.Trips))
		for index, trip := range tt.Trips {
			tripIDs[index] = trip.ID
		}
		return sortDistinct(tripIDs)
	})
	overlay.snapshot.Store(NewEmptySnapshot(tt))
	return overlay
}

// GetSnapshot returns the realtime state, without the estimates that have expired at now.
func (o *Overlay) GetSnapshot(now time.Time) *Snapshot {
	if o.snapshot.Load().isExpired(now) {
		o.dropExpiredData(now)
	}
	return o.snapshot.Load()
}

// applyMessage replaces the content of one feed.
func (o *Overlay) applyMessage(feed Feed, accepted acceptedMessage) Report {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	network := &o.networks[feed.Network]
	m := &matcher{timetable: o.timetable, networkID: o.timetable.Networks[feed.Network].ID, receivedAt: accepted.receivedAt}
	var report Report
	switch feed.Kind {
	case TripUpdatesFeed:
		network.tripUpdates, report = m.matchTripUpdates(accepted.message)
		network.estimatesExpireAt = accepted.receivedAt.Add(EstimateLifetime)
	case VehiclesFeed:
		network.vehicles, report = m.matchVehicles(accepted.message)
		network.vehiclesExpireAt = accepted.receivedAt.Add(EstimateLifetime)
	case AlertsFeed:
		network.alerts, report = (&alertMatcher{m, o.getSortedTripIDs(), accepted.firstSeenTimes}).matchAlerts(accepted.message)
	}
	o.publishSnapshot(feed.Kind == TripUpdatesFeed)
	return report
}

func (o *Overlay) dropExpiredData(now time.Time) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	hasNewTripUpdates := false
	for index := range o.networks {
		network := &o.networks[index]
		if !network.estimatesExpireAt.IsZero() && !now.Before(network.estimatesExpireAt) {
			network.tripUpdates, network.estimatesExpireAt = dropEstimates(o.timetable, network.tripUpdates), time.Time{}
			hasNewTripUpdates = true
		}
		if !now.Before(network.vehiclesExpireAt) {
			network.vehicles, network.vehiclesExpireAt = nil, time.Time{}
		}
	}
	o.publishSnapshot(hasNewTripUpdates)
}

func (o *Overlay) publishSnapshot(hasNewTripUpdates bool) {
	previous := o.snapshot.Load()
	snapshot := &Snapshot{Timetable: o.timetable, TripUpdates: previous.TripUpdates, MaxDelaySec: previous.MaxDelaySec}
	if hasNewTripUpdates {
		snapshot.TripUpdates = o.mergeTripUpdates()
		snapshot.MaxDelaySec = getMaxDelaySec(o.timetable, *snapshot.TripUpdates)
	}
	var expiryTimes []time.Time
	for _, network := range o.networks {
		snapshot.Alerts = append(snapshot.Alerts, network.alerts...)
		snapshot.Vehicles = append(snapshot.Vehicles, network.vehicles...)
		expiryTimes = append(expiryTimes, network.estimatesExpireAt, network.vehiclesExpireAt)
	}
	if expiryTimes = slices.DeleteFunc(expiryTimes, time.Time.IsZero); len(expiryTimes) > 0 {
		snapshot.expiresAt = slices.MinFunc(expiryTimes, time.Time.Compare)
	}
	o.snapshot.Store(snapshot)
}

func (o *Overlay) mergeTripUpdates() *timetable.TripUpdates {
	merged := timetable.TripUpdates{}
	for _, network := range o.networks {
		maps.Copy(merged, network.tripUpdates)
	}
	return &merged
}

func getMaxDelaySec(tt *timetable.Timetable, updates timetable.TripUpdates) int32 {
	var maxDelay int32
	for trip, update := range updates {
		for callIndex, call := range update.Calls {
			_, scheduledDeparture := tt.GetScheduledTimes(trip.Trip, callIndex)
			maxDelay = max(maxDelay, call.Departure-scheduledDeparture)
		}
	}
	return maxDelay
}
