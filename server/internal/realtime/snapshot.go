package realtime

import (
	"cmp"
	"slices"
	"time"

	"mimosa/server/internal/timetable"
)

// Snapshot is the realtime state of all networks, matched to one timetable. It is immutable.
type Snapshot struct {
	Timetable *timetable.Timetable
	// TripUpdates is never nil. The pointer changes only when the updates do, so data derived from
	// them can be cached under it.
	TripUpdates *timetable.TripUpdates
	// MaxDelaySec is the largest departure delay in TripUpdates.
	MaxDelaySec int32
	// Alerts can include expired ones.
	Alerts   []*Alert
	Vehicles []Vehicle

	// expiresAt is when the first estimate or vehicle position expires, or zero without any.
	expiresAt time.Time
}

// NewEmptySnapshot returns a snapshot of tt without realtime data.
func NewEmptySnapshot(tt *timetable.Timetable) *Snapshot {
	return &Snapshot{Timetable: tt, TripUpdates: &timetable.TripUpdates{}}
}

// ListCurrentAlerts returns the active alerts and then the upcoming ones, each from most to least
// severe. Of equal severity, the one whose start is nearest to now comes first.
func (s *Snapshot) ListCurrentAlerts(now time.Time) []CurrentAlert {
	var active, upcoming []CurrentAlert
	for _, alert := range s.Alerts {
		switch period, isFound := alert.findPeriod(now); {
		case isFound && period.Start.After(now):
			upcoming = append(upcoming, CurrentAlert{alert, period, true})
		case isFound:
			active = append(active, CurrentAlert{alert, period, false})
		}
	}
	compareAlerts := func(a, b CurrentAlert) int {
		return cmp.Or(
			cmp.Compare(b.Severity, a.Severity),
			cmp.Compare(a.Period.Start.Sub(now).Abs(), b.Period.Start.Sub(now).Abs()),
			cmp.Compare(a.ID, b.ID),
		)
	}
	slices.SortFunc(active, compareAlerts)
	slices.SortFunc(upcoming, compareAlerts)
	return append(active, upcoming...)
}

// FindRideAlerts returns the ids of the alerts that affect ride. The result is never nil.
func (s *Snapshot) FindRideAlerts(ride Ride) []string {
	alertIDs := []string{}
	for _, alert := range s.Alerts {
		if alert.affectsRide(s.Timetable, ride) {
			alertIDs = append(alertIDs, alert.ID)
		}
	}
	return alertIDs
}

func (s *Snapshot) isExpired(now time.Time) bool {
	return !s.expiresAt.IsZero() && !now.Before(s.expiresAt)
}
