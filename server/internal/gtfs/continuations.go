package gtfs

import (
	"cmp"
	"slices"

	"mimosa/server/internal/timetable"
)

const (
	maxLayoverSeconds = 10 * 60
	// A block with more trips than maxBlockTripCount is a placeholder value, not one vehicle.
	maxBlockTripCount = 5000
)

type tripPair struct {
	from, to timetable.TripIndex
}

// addContinuations adds the in-seat transfers of transfers.txt, then those that blocks imply and that
// transfers.txt does not mention.
func (b *builder) addContinuations() {
	isDeclared := map[tripPair]bool{}
	for _, row := range b.rows.transfers {
		fromTrips, toTrips := b.tripIndexes[row.from.tripID], b.tripIndexes[row.to.tripID]
		if row.transferType < transferTypeInSeat || len(fromTrips) != 1 || len(toTrips) != 1 {
			continue
		}
		pair := tripPair{fromTrips[0], toTrips[0]}
		if row.transferType == transferTypeInSeat && !isDeclared[pair] && b.canFollow(pair) {
			b.addContinuation(pair, b.getDates(pair.from).Intersect(b.getDates(pair.to)))
		}
		isDeclared[pair] = true
	}
	for _, blockID := range getSortedKeys(b.blocks) {
		if len(b.blocks[blockID]) > maxBlockTripCount {
			b.report.addWarning("trips.txt: block_id %.200q has more than %d trips; the value is ignored", blockID, maxBlockTripCount)
			continue
		}
		b.addBlockContinuations(b.blocks[blockID], isDeclared)
	}
}

// addBlockContinuations links each trip to the next one of its block, which can differ from date to date.
func (b *builder) addBlockContinuations(block []timetable.TripIndex, isDeclared map[tripPair]bool) {
	trips := b.schedule.Trips
	slices.SortStableFunc(block, func(x, y timetable.TripIndex) int { return cmp.Compare(trips[x].StartTime, trips[y].StartTime) })
	for blockIndex, from := range block {
		remainingDates := b.getDates(from)
		latestStartTime := b.getEndTime(from) + maxLayoverSeconds
		for _, to := range block[blockIndex+1:] {
			if trips[to].StartTime > latestStartTime || len(remainingDates) == 0 {
				break
			}
			pair := tripPair{from, to}
			if !b.canFollow(pair) {
				continue
			}
			if !isDeclared[pair] && b.isThroughService(pair) {
				b.addContinuation(pair, remainingDates.Intersect(b.getDates(to)))
			}
			remainingDates = remainingDates.Subtract(b.getDates(to))
		}
	}
}

func (b *builder) addContinuation(pair tripPair, dates timetable.Service) {
	if len(dates) > 0 {
		continuation := timetable.Continuation{From: pair.from, To: pair.to, Service: b.services.Add(dates)}
		b.schedule.Continuations = append(b.schedule.Continuations, continuation)
	}
}

func (b *builder) canFollow(pair tripPair) bool {
	return pair.from != pair.to && b.getEndTime(pair.from) <= b.schedule.Trips[pair.to].StartTime
}

// isThroughService reports whether the second trip leaves the parent stop at which the first ends,
// and is not the same line turning back.
func (b *builder) isThroughService(pair tripPair) bool {
	from := &b.schedule.Patterns[b.schedule.Trips[pair.from].Pattern]
	to := &b.schedule.Patterns[b.schedule.Trips[pair.to].Pattern]
	lastIndex := len(from.Calls) - 1
	if !b.haveSameParent(from.Calls[lastIndex], to.Calls[0]) {
		return false
	}
	if from.Line != to.Line {
		return true
	}
	// direction_id is optional, so a return to the previous stop also counts, except on a loop.
	isLoop := b.haveSameParent(from.Calls[0], from.Calls[lastIndex])
	returnsToPreviousStop := b.haveSameParent(from.Calls[lastIndex-1], to.Calls[1])
	return from.Direction == to.Direction && (isLoop || !returnsToPreviousStop)
}

func (b *builder) haveSameParent(x, y timetable.Call) bool {
	return b.schedule.Stops[x.Stop].Parent == b.schedule.Stops[y.Stop].Parent
}

func (b *builder) getDates(trip timetable.TripIndex) timetable.Service {
	return b.services.Services[b.schedule.Trips[trip].Service]
}

func (b *builder) getEndTime(index timetable.TripIndex) int32 {
	trip := b.schedule.Trips[index]
	arrivals := b.schedule.Patterns[trip.Pattern].Profiles[trip.ProfileIndex].Arrivals
	return trip.StartTime + arrivals[len(arrivals)-1]
}
