package routing

import (
	"slices"

	"mimosa/server/internal/timetable"
)

// maxCachedWindows covers the dates that riders plan for at one time.
const maxCachedWindows = 16

type liveWindowKey struct {
	date    timetable.Date
	updates *timetable.TripUpdates
}

// getWindow returns the window of date with updates, which can be nil, applied.
func (r *Router) getWindow(date timetable.Date, updates *timetable.TripUpdates) *window {
	if updates == nil {
		return r.scheduledWindows.get(date)
	}
	return r.liveWindows.get(liveWindowKey{date, updates})
}

func (r *Router) buildLiveWindow(key liveWindowKey) *window {
	return r.applyUpdates(r.scheduledWindows.get(key.date), *key.updates)
}

// applyUpdates returns a copy of scheduled with live times. It regroups only the routes that have an
// update, since a delay can reorder trips, and shares the others.
func (r *Router) applyUpdates(scheduled *window, updates timetable.TripUpdates) *window {
	isUpdated := map[int32]bool{}
	for datedTrip := range updates {
		if _, isInWindow := scheduled.dateOffsets[datedTrip.Date]; isInWindow {
			isUpdated[r.graph.patternRoutes[r.timetable.Trips[datedTrip.Trip].Pattern]] = true
		}
	}
	if len(isUpdated) == 0 {
		return scheduled
	}
	live := *scheduled
	live.routeGroups = slices.Clone(scheduled.routeGroups)
	var entries []tripEntry
	for routeIndex := range isUpdated {
		entries = entries[:0]
		for _, group := range scheduled.routeGroups[routeIndex][forward] {
			for _, t := range group.trips {
				datedTrip := scheduled.datedTrips[t.id]
				update, dateOffset := updates[datedTrip], scheduled.dateOffsets[datedTrip.Date]
				if update != nil && (update.IsCancelled || update.IsDeleted) {
					continue
				}
				entry := r.newScheduledEntry(datedTrip.Trip, dateOffset, t.id)
				if update != nil {
					entry.applyCallUpdates(update.Calls, dateOffset)
				}
				entries = append(entries, entry)
			}
		}
		live.routeGroups[routeIndex] = live.groupTrips(entries)
	}
	live.indexGroups(len(r.graph.nodes))
	return &live
}

func (e *tripEntry) applyCallUpdates(updates []timetable.CallUpdate, dateOffset int32) {
	times, calls := make([]callTimes, len(updates)), slices.Clone(e.calls[forward])
	startTime := updates[0].Arrival
	for callIndex, update := range updates {
		times[callIndex] = callTimes{update.Arrival - startTime, update.Departure - startTime}
		if update.IsSkipped {
			calls[callIndex].boarding, calls[callIndex].alighting = forbidden, forbidden
		}
	}
	e.trip = newProfile(times).newTrip(dateOffset+startTime, e.trip[forward].id)
	if !slices.Equal(calls, e.calls[forward]) {
		e.calls = newRoute(calls)
	}
}
