package gtfs

import (
	"cmp"
	"math"
	"regexp"
	"strings"

	"mimosa/server/internal/timetable"
)

// Values of route_type.
const (
	routeTypeRail              = 2
	firstExtendedRailRouteType = 100
	lastExtendedRailRouteType  = 199
	routeTypeDemandResponsive  = 715
)

const defaultTextColour = "#FFFFFF"

var colourPattern = regexp.MustCompile(`^#?[0-9A-Fa-f]{6}$`)

type routeRow struct {
	id                 string
	agencyID           string
	line               timetable.Line
	isDemandResponsive bool
}

func (p *parser) parseRoute(t *table) error {
	fields := fieldParser{table: t}
	id := t.get("route_id")
	routeType := fields.parseInteger("route_type", math.MaxInt16)
	if id == "" || p.routes[id] != nil {
		fields.setError("route_id", "is blank or a duplicate")
	}
	if fields.err != nil {
		return skippedRowError{fields.err}
	}
	longName := formatName(t.get("route_long_name"))
	p.routes[id] = &routeRow{
		id:                 id,
		agencyID:           t.get("agency_id"),
		isDemandResponsive: routeType == routeTypeDemandResponsive,
		line: timetable.Line{
			ShortName:  p.options.Network.LineNamePrefix + cmp.Or(t.get("route_short_name"), longName, id),
			LongName:   longName,
			Mode:       toMode(routeType),
			Colour:     p.parseColour(t, "route_color", p.options.Network.Colour),
			TextColour: p.parseColour(t, "route_text_color", defaultTextColour),
		},
	}
	return nil
}

func toMode(routeType int) timetable.Mode {
	if routeType == routeTypeRail || (routeType >= firstExtendedRailRouteType && routeType <= lastExtendedRailRouteType) {
		return timetable.ModeTrain
	}
	return timetable.ModeBus
}

func (p *parser) parseColour(t *table, column, defaultColour string) string {
	text := t.get(column)
	if colourPattern.MatchString(text) {
		return "#" + strings.ToUpper(strings.TrimPrefix(text, "#"))
	}
	if text != "" {
		p.report.addWarning("%v; %s is used", t.newError(column, "is not 6 hexadecimal digits"), defaultColour)
	}
	return defaultColour
}

// addLine returns the index of a route's line, which it adds on first use.
func (b *builder) addLine(route *routeRow) timetable.LineIndex {
	index, isAdded := b.lineIndexes[route.id]
	if !isAdded {
		index = timetable.LineIndex(len(b.schedule.Lines))
		line := route.line
		line.ID = b.qualifyID(route.id)
		b.schedule.Lines = append(b.schedule.Lines, line)
		b.lineIndexes[route.id] = index
	}
	return index
}
