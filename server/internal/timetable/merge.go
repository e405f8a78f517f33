package timetable

import (
	"math"
	"slices"
)

const noCutoffDate Date = math.MaxInt32

// Merge combines the feeds of several networks into one Schedule with exactly the given networks.
// A feed is a Schedule of one network. The feeds of a network are ordered from newest to oldest, and
// each serves only the dates before the ValidFrom of the newer ones. Where they have the same stop or
// line, the newest definition is used.
func Merge(networks []Network, feeds []Schedule) Schedule {
	m := &merger{stopIndexes: map[string]StopIndex{}, lineIndexes: map[string]LineIndex{}}
	for _, network := range networks {
		m.addNetwork(Network{ID: network.ID, Name: network.Name}, feeds)
	}
	m.schedule.Services = m.services.Services
	return m.schedule
}

// merger holds the state that all feeds share.
type merger struct {
	schedule    Schedule
	services    ServiceSet
	stopIndexes map[string]StopIndex
	lineIndexes map[string]LineIndex
}

func (m *merger) addNetwork(network Network, feeds []Schedule) {
	cutoffDate := noCutoffDate
	for _, feed := range feeds {
		validity := feed.Networks[0]
		if validity.ID != network.ID || validity.ValidFrom >= cutoffDate {
			continue
		}
		copier := newFeedCopier(m, feed, NetworkIndex(len(m.schedule.Networks)), cutoffDate)
		if cutoffDate == noCutoffDate {
			network.ValidUntil = validity.ValidUntil
		} else {
			copier.idSuffix = "@" + validity.ValidFrom.String()
			for date := validity.ValidUntil + 1; date < cutoffDate; date++ {
				network.UncoveredDates = append(network.UncoveredDates, date)
			}
		}
		copier.copyFeed()
		network.ValidFrom, cutoffDate = validity.ValidFrom, validity.ValidFrom
	}
	slices.Sort(network.UncoveredDates)
	m.schedule.Networks = append(m.schedule.Networks, network)
}

// feedCopier copies the trips of one feed that run before cutoffDate, and what they refer to.
type feedCopier struct {
	*merger
	feed       Schedule
	network    NetworkIndex
	cutoffDate Date
	// idSuffix keeps the IDs of an older feed distinct where they must be.
	idSuffix          string
	bookingRuleOffset BookingRuleIndex

	// These map an index in feed to the index in schedule.
	serviceIndexes []ServiceIndex
	tripIndexes    map[TripIndex]TripIndex
	patternIndexes map[PatternIndex]PatternIndex
	shapeIndexes   map[ShapeIndex]ShapeIndex
}

func newFeedCopier(m *merger, feed Schedule, network NetworkIndex, cutoffDate Date) *feedCopier {
	return &feedCopier{
		merger:            m,
		feed:              feed,
		network:           network,
		cutoffDate:        cutoffDate,
		bookingRuleOffset: BookingRuleIndex(len(m.schedule.BookingRules)),
		tripIndexes:       make(map[TripIndex]TripIndex, len(feed.Trips)),
		patternIndexes:    map[PatternIndex]PatternIndex{},
		shapeIndexes:      map[ShapeIndex]ShapeIndex{},
	}
}

func (c *feedCopier) copyFeed() {
	c.schedule.BookingRules = append(c.schedule.BookingRules, c.feed.BookingRules...)
	for _, service := range c.feed.Services {
		c.serviceIndexes = append(c.serviceIndexes, c.copyService(service))
	}
	for index, trip := range c.feed.Trips {
		if trip.Service = c.serviceIndexes[trip.Service]; trip.Service != NoIndex {
			trip.Pattern = c.copyPattern(trip.Pattern)
			c.tripIndexes[TripIndex(index)] = TripIndex(len(c.schedule.Trips))
			c.schedule.Trips = append(c.schedule.Trips, trip)
		}
	}
	for _, continuation := range c.feed.Continuations {
		// Both trips run on the continuation's dates, so they were copied if one of those dates was.
		if service := c.serviceIndexes[continuation.Service]; service != NoIndex {
			copied := Continuation{From: c.tripIndexes[continuation.From], To: c.tripIndexes[continuation.To], Service: service}
			c.schedule.Continuations = append(c.schedule.Continuations, copied)
		}
	}
	c.copyTransferRules()
}

// copyService returns NoIndex when service has no date before cutoffDate.
func (c *feedCopier) copyService(service Service) ServiceIndex {
	dateCount, _ := slices.BinarySearch(service, c.cutoffDate)
	if dateCount == 0 {
		return NoIndex
	}
	return c.services.Add(service[:dateCount])
}

func (c *feedCopier) copyPattern(source PatternIndex) PatternIndex {
	if index, isCopied := c.patternIndexes[source]; isCopied {
		return index
	}
	pattern := c.feed.Patterns[source]
	pattern.ID += c.idSuffix
	pattern.Line = c.copyLine(pattern.Line)
	pattern.Shape = c.copyShape(pattern.Shape)
	pattern.Calls = slices.Clone(pattern.Calls)
	for callIndex := range pattern.Calls {
		call := &pattern.Calls[callIndex]
		call.Stop = c.copyStop(call.Stop)
		call.BoardingRule = c.mapBookingRule(call.BoardingRule)
		call.AlightingRule = c.mapBookingRule(call.AlightingRule)
	}
	c.patternIndexes[source] = PatternIndex(len(c.schedule.Patterns))
	c.schedule.Patterns = append(c.schedule.Patterns, pattern)
	return c.patternIndexes[source]
}

func (c *feedCopier) mapBookingRule(source BookingRuleIndex) BookingRuleIndex {
	if source == NoIndex {
		return NoIndex
	}
	return source + c.bookingRuleOffset
}

func (c *feedCopier) copyLine(source LineIndex) LineIndex {
	line := c.feed.Lines[source]
	if _, isCopied := c.lineIndexes[line.ID]; !isCopied {
		line.Network = c.network
		c.lineIndexes[line.ID] = LineIndex(len(c.schedule.Lines))
		c.schedule.Lines = append(c.schedule.Lines, line)
	}
	return c.lineIndexes[line.ID]
}

func (c *feedCopier) copyShape(source ShapeIndex) ShapeIndex {
	if _, isCopied := c.shapeIndexes[source]; !isCopied {
		c.shapeIndexes[source] = ShapeIndex(len(c.schedule.Shapes))
		c.schedule.Shapes = append(c.schedule.Shapes, c.feed.Shapes[source])
	}
	return c.shapeIndexes[source]
}

func (c *feedCopier) copyStop(source StopIndex) StopIndex {
	stop := c.feed.Stops[source]
	if index, isCopied := c.stopIndexes[stop.ID]; isCopied {
		if (c.schedule.Stops[index].Parent == NoIndex) == (stop.Parent == NoIndex) {
			return index
		}
		// A newer feed uses the ID for a parent stop where this one has a platform, or the reverse.
		stop.ID += c.idSuffix
		if index, isCopied = c.stopIndexes[stop.ID]; isCopied {
			return index
		}
	}
	stop.Network = c.network
	if stop.Parent != NoIndex {
		stop.Parent = c.copyStop(stop.Parent)
	}
	c.stopIndexes[stop.ID] = StopIndex(len(c.schedule.Stops))
	c.schedule.Stops = append(c.schedule.Stops, stop)
	return c.stopIndexes[stop.ID]
}

// copyTransferRules skips a rule whose trip was not copied, and a rule that a newer feed also has.
func (c *feedCopier) copyTransferRules() {
	isDefined := map[TransferRule]bool{}
	for _, rule := range c.schedule.TransferRules {
		isDefined[rule.getScope()] = true
	}
	c.tripIndexes[NoIndex] = NoIndex
	for _, rule := range c.feed.TransferRules {
		fromTrip, hasFromTrip := c.tripIndexes[rule.FromTrip]
		toTrip, hasToTrip := c.tripIndexes[rule.ToTrip]
		fromLine, hasFromLine := c.findLine(rule.FromLine)
		toLine, hasToLine := c.findLine(rule.ToLine)
		fromStop, hasFromStop := c.findPlatform(rule.FromStop)
		toStop, hasToStop := c.findPlatform(rule.ToStop)
		copied := TransferRule{fromStop, toStop, fromLine, toLine, fromTrip, toTrip, rule.MinSeconds, rule.IsForbidden}
		if hasFromTrip && hasToTrip && hasFromLine && hasToLine && hasFromStop && hasToStop && !isDefined[copied.getScope()] {
			c.schedule.TransferRules = append(c.schedule.TransferRules, copied)
		}
	}
}

func (c *feedCopier) findLine(source LineIndex) (LineIndex, bool) {
	if source == NoIndex {
		return NoIndex, true
	}
	index, isFound := c.lineIndexes[c.feed.Lines[source].ID]
	return index, isFound
}

func (c *feedCopier) findPlatform(source StopIndex) (StopIndex, bool) {
	index, isFound := c.stopIndexes[c.feed.Stops[source].ID]
	return index, isFound && c.schedule.Stops[index].Parent != NoIndex
}

// getScope returns the rule without its effect.
func (r TransferRule) getScope() TransferRule {
	r.MinSeconds, r.IsForbidden = 0, false
	return r
}
