package timetabletest

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

const isolatedStopSpacingM = 5000

// builder accumulates statements. Its maps are keyed by the IDs of the text, without a network.
type builder struct {
	schedule     timetable.Schedule
	stops        map[string]timetable.StopIndex
	lines        map[string]timetable.LineIndex
	trips        map[string]timetable.TripIndex
	bookingRules map[string]timetable.BookingRuleIndex
	tripCounts   map[timetable.LineIndex]int
	err          error
}

func newBuilder() *builder {
	return &builder{
		stops:        map[string]timetable.StopIndex{},
		lines:        map[string]timetable.LineIndex{},
		trips:        map[string]timetable.TripIndex{},
		bookingRules: map[string]timetable.BookingRuleIndex{},
		tripCounts:   map[timetable.LineIndex]int{},
	}
}

func (b *builder) addStatement(text string) {
	head, calls, _ := strings.Cut(text, ": ")
	s := parseStatement(head)
	if len(s.arguments) < 2 {
		b.recordError(errors.New("expected a keyword and an ID"))
		return
	}
	keyword, id := s.arguments[0], s.arguments[1]
	if keyword != "network" && len(b.schedule.Networks) == 0 {
		b.addNetwork("net", statement{})
	}
	switch {
	case keyword == "network":
		b.addNetwork(id, s)
	case keyword == "stop":
		b.addStop(id, s)
	case keyword == "line":
		b.addLine(id, s)
	case keyword == "booking":
		b.addBookingRule(id, s)
	case keyword == "trip":
		b.addTrip(id, s, strings.Split(calls, ","))
	case keyword == "transfer" && len(s.arguments) > 2:
		b.addTransferRule(id, s.arguments[2], s)
	case keyword == "continue" && len(s.arguments) > 2:
		b.addContinuation(id, s.arguments[2])
	default:
		b.recordError(fmt.Errorf("keyword %q is unknown or lacks an argument", keyword))
	}
}

func (b *builder) getNetworkIndex() timetable.NetworkIndex {
	return timetable.NetworkIndex(len(b.schedule.Networks) - 1)
}

func (b *builder) qualifyID(id string) string {
	return b.schedule.Networks[b.getNetworkIndex()].ID + ":" + id
}

func (b *builder) addNetwork(id string, s statement) {
	b.schedule.Networks = append(b.schedule.Networks, timetable.Network{
		ID:         id,
		Name:       id,
		ValidFrom:  b.parseDate(s.getOption("from", "2026-11-01")),
		ValidUntil: b.parseDate(s.getOption("until", "2026-12-31")),
	})
}

func (b *builder) addStop(id string, s statement) {
	point := NewPoint(float64(len(b.stops)/2*isolatedStopSpacingM), 2*isolatedStopSpacingM)
	if s.options["x"] != "" || s.options["y"] != "" {
		point = NewPoint(float64(b.parseInteger(s.getOption("x", "0"))), float64(b.parseInteger(s.getOption("y", "0"))))
	}
	parentID := s.getOption("parent", id+"-parent")
	stop := timetable.Stop{
		Network:    b.getNetworkIndex(),
		Parent:     timetable.NoIndex,
		Name:       s.getOption("name", s.getOption("parent", id)),
		Point:      point,
		Wheelchair: s.getWheelchair(),
	}
	if _, isDeclared := b.stops[parentID]; !isDeclared {
		b.appendStop(parentID, stop)
	}
	stop.Parent, stop.Code, stop.PlatformCode = b.stops[parentID], s.options["code"], s.options["platform"]
	b.appendStop(id, stop)
}

func (b *builder) appendStop(id string, stop timetable.Stop) {
	stop.ID = b.qualifyID(id)
	b.stops[id] = timetable.StopIndex(len(b.schedule.Stops))
	b.schedule.Stops = append(b.schedule.Stops, stop)
}

func (b *builder) addLine(id string, s statement) {
	line := timetable.Line{
		ID: b.qualifyID(id), Network: b.getNetworkIndex(), ShortName: id, LongName: "Line " + id,
		Colour: "#0277BD", TextColour: "#FFFFFF",
	}
	if s.options["mode"] == "train" {
		line.Mode = timetable.ModeTrain
	}
	b.lines[id] = timetable.LineIndex(len(b.schedule.Lines))
	b.schedule.Lines = append(b.schedule.Lines, line)
}

func (b *builder) addBookingRule(id string, s statement) {
	notice, err := time.ParseDuration(s.getOption("notice", "0"))
	b.recordError(err)
	b.bookingRules[id] = timetable.BookingRuleIndex(len(b.schedule.BookingRules))
	b.schedule.BookingRules = append(b.schedule.BookingRules, timetable.BookingRule{
		Message:     s.options["message"],
		PhoneNumber: s.options["phone"],
		URL:         s.options["url"],
		MinNotice:   notice,
		HasLastDay:  s.options["lastDay"] != "",
		LastDay:     b.parseInteger(s.getOption("lastDay", "0")),
		LastTime:    b.parseSeconds(s.getOption("lastTime", "00:00")),
	})
}

func (b *builder) addTrip(lineID string, s statement, callTexts []string) {
	if _, isDeclared := b.lines[lineID]; !isDeclared {
		b.addLine(lineID, statement{})
	}
	line := b.lines[lineID]
	calls, profile, startTime := b.parseCalls(callTexts)
	if b.err != nil {
		return
	}
	patternIndex := b.findOrAddPattern(timetable.Pattern{
		Line:      line,
		Mode:      b.schedule.Lines[line].Mode,
		Direction: uint8(b.parseInteger(s.getOption("direction", "0"))),
		Headsign:  s.getOption("headsign", b.schedule.Stops[calls[len(calls)-1].Stop].Name),
		Calls:     calls,
	})
	pattern := &b.schedule.Patterns[patternIndex]
	pattern.Profiles = append(pattern.Profiles, profile)

	b.tripCounts[line]++
	id := s.getOption("id", lineID+"-"+strconv.Itoa(b.tripCounts[line]))
	b.trips[id] = timetable.TripIndex(len(b.schedule.Trips))
	b.schedule.Trips = append(b.schedule.Trips, timetable.Trip{
		ID:           b.qualifyID(id),
		Pattern:      patternIndex,
		Service:      b.addService(s.options["dates"]),
		ProfileIndex: int32(len(pattern.Profiles) - 1),
		StartTime:    startTime,
		Wheelchair:   s.getWheelchair(),
	})
}

func (b *builder) parseCalls(texts []string) (calls []timetable.Call, profile timetable.TimeProfile, startTime int32) {
	for callIndex, text := range texts {
		s := parseStatement(text)
		if len(s.arguments) < 2 {
			b.recordError(fmt.Errorf("call %q lacks a stop or a time", text))
			continue
		}
		if _, isDeclared := b.stops[s.arguments[0]]; !isDeclared {
			b.addStop(s.arguments[0], statement{})
		}
		times := strings.Split(s.arguments[1], "-")
		arrival, departure := b.parseSeconds(times[0]), b.parseSeconds(times[len(times)-1])
		if callIndex == 0 {
			startTime = arrival
		}
		profile.Arrivals = append(profile.Arrivals, arrival-startTime)
		profile.Departures = append(profile.Departures, departure-startTime)
		bookingRule := findIndex(b, b.bookingRules, s.options["booking"])
		calls = append(calls, timetable.Call{
			Stop:            b.stops[s.arguments[0]],
			Sequence:        uint32(callIndex + 1),
			CanBoard:        callIndex < len(texts)-1 && !slices.Contains(s.arguments, "noBoarding"),
			CanAlight:       callIndex > 0 && !slices.Contains(s.arguments, "noAlighting"),
			BoardingRule:    bookingRule,
			AlightingRule:   bookingRule,
			ShapePointIndex: int32(callIndex),
		})
	}
	return calls, profile, startTime
}

func (b *builder) findOrAddPattern(pattern timetable.Pattern) timetable.PatternIndex {
	index := slices.IndexFunc(b.schedule.Patterns, func(other timetable.Pattern) bool {
		return other.Line == pattern.Line && other.Direction == pattern.Direction &&
			other.Headsign == pattern.Headsign && slices.Equal(other.Calls, pattern.Calls)
	})
	if index >= 0 {
		return timetable.PatternIndex(index)
	}
	shape := make([]geo.Point, len(pattern.Calls))
	for callIndex, call := range pattern.Calls {
		shape[callIndex] = b.schedule.Stops[call.Stop].Point
	}
	pattern.ID = b.qualifyID("pattern-" + strconv.Itoa(len(b.schedule.Patterns)))
	pattern.Shape = timetable.ShapeIndex(len(b.schedule.Shapes))
	b.schedule.Shapes = append(b.schedule.Shapes, shape)
	b.schedule.Patterns = append(b.schedule.Patterns, pattern)
	return timetable.PatternIndex(len(b.schedule.Patterns) - 1)
}

// addService adds the comma-separated dates, or every date of the current network when dates is empty.
func (b *builder) addService(dates string) timetable.ServiceIndex {
	var service timetable.Service
	if dates == "" {
		network := b.schedule.Networks[b.getNetworkIndex()]
		for date := network.ValidFrom; date <= network.ValidUntil; date++ {
			service = append(service, date)
		}
	} else {
		for text := range strings.SplitSeq(dates, ",") {
			service = append(service, b.parseDate(text))
		}
		slices.Sort(service)
	}
	b.schedule.Services = append(b.schedule.Services, service)
	return timetable.ServiceIndex(len(b.schedule.Services) - 1)
}

func (b *builder) addTransferRule(fromStop, toStop string, s statement) {
	b.schedule.TransferRules = append(b.schedule.TransferRules, timetable.TransferRule{
		FromStop:    findIndex(b, b.stops, fromStop),
		ToStop:      findIndex(b, b.stops, toStop),
		FromLine:    findIndex(b, b.lines, s.options["fromLine"]),
		ToLine:      findIndex(b, b.lines, s.options["toLine"]),
		FromTrip:    findIndex(b, b.trips, s.options["fromTrip"]),
		ToTrip:      findIndex(b, b.trips, s.options["toTrip"]),
		MinSeconds:  b.parseInteger(s.getOption("min", "0")),
		IsForbidden: slices.Contains(s.arguments, "forbidden"),
	})
}

func (b *builder) addContinuation(fromTrip, toTrip string) {
	from, to := findIndex(b, b.trips, fromTrip), findIndex(b, b.trips, toTrip)
	if b.err == nil {
		b.schedule.Continuations = append(b.schedule.Continuations,
			timetable.Continuation{From: from, To: to, Service: b.schedule.Trips[from].Service})
	}
}
