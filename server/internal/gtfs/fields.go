package gtfs

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"time"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/timetable"
)

const (
	// noTime is the value of a blank time.
	noTime         = -1
	maxTimeSeconds = 72 * 60 * 60
)

// fieldParser parses the values of one row and keeps the first error.
type fieldParser struct {
	*table
	err error
}

func (p *fieldParser) setError(column, reason string) {
	if p.err == nil {
		p.err = p.newError(column, reason)
	}
}

// parseInteger parses a required integer from 0 to maximum.
func (p *fieldParser) parseInteger(column string, maximum int) int {
	value, err := strconv.Atoi(p.get(column))
	if err != nil || value < 0 || value > maximum {
		p.setError(column, fmt.Sprintf("is not an integer from 0 to %d", maximum))
		return 0
	}
	return value
}

// parseOptionalInteger parses an integer from 0 to maximum, and returns 0 for a blank value.
func (p *fieldParser) parseOptionalInteger(column string, maximum int) int {
	if p.get(column) == "" {
		return 0
	}
	return p.parseInteger(column, maximum)
}

// parseOptionalTime parses H:MM:SS or H:MM to seconds, and returns noTime for a blank value.
func (p *fieldParser) parseOptionalTime(column string) int32 {
	text := p.get(column)
	if text == "" {
		return noTime
	}
	hourText, remainder, _ := strings.Cut(text, ":")
	minuteText, secondText, hasSeconds := strings.Cut(remainder, ":")
	if !hasSeconds {
		secondText = "00"
	}
	hours, hourErr := strconv.ParseUint(hourText, 10, 8)
	minutes, minuteErr := strconv.ParseUint(minuteText, 10, 8)
	seconds, secondErr := strconv.ParseUint(secondText, 10, 8)
	total := hours*3600 + minutes*60 + seconds
	if hourErr != nil || minuteErr != nil || secondErr != nil || minutes > 59 || seconds > 59 || total > maxTimeSeconds {
		p.setError(column, "is not a time from 00:00:00 to "+formatTime(maxTimeSeconds))
		return noTime
	}
	return int32(total)
}

func (p *fieldParser) parseTime(column string) int32 {
	seconds := p.parseOptionalTime(column)
	if seconds == noTime {
		p.setError(column, "is blank")
	}
	return seconds
}

func formatTime(seconds int32) string {
	return fmt.Sprintf("%02d:%02d:%02d", seconds/3600, seconds/60%60, seconds%60)
}

func (p *fieldParser) parseDate(column string) timetable.Date {
	parsed, err := time.Parse("20060102", p.get(column))
	if err != nil {
		p.setError(column, "is not a YYYYMMDD date")
	}
	return timetable.NewDate(parsed.Date())
}

func (p *fieldParser) parsePoint(latColumn, lonColumn string) geo.Point {
	point := geo.Point{Lat: p.parseDegrees(latColumn, 90), Lon: p.parseDegrees(lonColumn, 180)}
	if point == (geo.Point{}) {
		p.setError(latColumn, "and "+lonColumn+" are both 0")
	}
	return point
}

func (p *fieldParser) parseDegrees(column string, maximum float64) float64 {
	degrees, err := strconv.ParseFloat(p.get(column), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > maximum {
		p.setError(column, fmt.Sprintf("is not a decimal number from -%g to %g", maximum, maximum))
	}
	return degrees
}

// parseWheelchair treats every value other than 1 and 2 as unknown.
func parseWheelchair(text string) timetable.Wheelchair {
	switch text {
	case "1":
		return timetable.WheelchairYes
	case "2":
		return timetable.WheelchairNo
	default:
		return timetable.WheelchairUnknown
	}
}
