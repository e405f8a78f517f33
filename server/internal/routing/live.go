package routing

import (
	"slices"
	"sync"

	"mimosa/server/internal/timetable"
)

// maxCachedWindows covers the dates that riders plan for at one time.
const maxCachedWindows = 16

// windowCache holds, for each date, its scheduled window and that window with the latest updates.
type windowCache struct {
	mutex     sync.Mutex
	entries   map[timetable.Date]*cachedWindow
	readCount uint64
}

type cachedWindow struct {
	getScheduled, getLive func() *window
	updates               *timetable.TripUpdates
	lastRead              uint64
}

// getWindow returns the window of date with updates applied. Concurrent callers share one build.
func (r *Router) getWindow(date timetable.Date, updates *timetable.TripUpdates) *window {
	cache := &r.windows
	cache.mutex.Lock()
	entry := cache.entries[date]
	if entry == nil {
		getScheduled := sync.OnceValue(func() *window { return r.buildWindow(date) })
		entry = &cachedWindow{getScheduled: getScheduled}
		cache.add(date, entry)
	}
	cache.readCount++
	entry.lastRead = cache.readCount
	get := entry.getScheduled
	if updates != nil {
		if entry.updates != updates {
			entry.updates = updates
			entry.getLive = sync.OnceValue(func() *window { return r.applyUpdates(entry.getScheduled(), *updates) })
		}
		get = entry.getLive
	}
	cache.mutex.Unlock()
	return get()
}

// add stores entry, and evicts the least recently read one when the cache is full.
func (c *windowCache) add(date timetable.Date, entry *cachedWindow) {
	if c.entries == nil {
		c.entries = map[timetable.Date]*cachedWindow{}
	}
	if len(c.entries) == maxCachedWindows {
		var oldestDate timetable.Date
		oldestRead := c.readCount + 1
		for cachedDate, cached := range c.entries {
			if cached.lastRead < oldestRead {
				oldestDate, oldestRead = cachedDate, cached.lastRead
			}
		}
		delete(c.entries, oldestDate)
	}
	c.entries[date] = entry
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
		live.routeGroups[routeIndex] = groupTrips(entries, live.continuations)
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
