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
	if p.get(column) == "" {
		p.setError(column, "is blank")
	}
	return p.parseOptionalInteger(column, maximum)
}

// parseOptionalInteger parses an integer from 0 to maximum, and returns 0 for a blank value.
// It accepts "2.0", which data frame libraries write in a column that has blanks.
func (p *fieldParser) parseOptionalInteger(column string, maximum int) int {
	text := p.get(column)
	if text == "" {
		return 0
	}
	value, err := strconv.Atoi(strings.TrimSuffix(text, ".0"))
	if err != nil || value < 0 || value > maximum {
		p.setError(column, fmt.Sprintf("is not an integer from 0 to %d", maximum))
		return 0
	}
	return value
}

// parseOptionalTime parses H:MM:SS or H:MM to seconds, and returns noTime for a blank value.
func (p *fieldParser) parseOptionalTime(column string) int32 {
	text := p.get(column)
	if text == "" {
		return noTime
	}
	seconds, isValid := parseClockTime(text)
	if !isValid || seconds > maxTimeSeconds {
		p.setError(column, "is not a time from 00:00:00 to "+formatTime(maxTimeSeconds))
		return noTime
	}
	return seconds
}

// parseClockTime is a single pass over text because it runs twice for each row of stop_times.txt.
func parseClockTime(text string) (seconds int32, isValid bool) {
	var parts [3]int32
	partIndex, digitCount := 0, 0
	for _, character := range []byte(text) {
		switch {
		case character >= '0' && character <= '9' && digitCount < 2:
			parts[partIndex] = parts[partIndex]*10 + int32(character-'0')
			digitCount++
		case character == ':' && digitCount > 0 && partIndex < 2:
			partIndex, digitCount = partIndex+1, 0
		default:
			return 0, false
		}
	}
	return parts[0]*3600 + parts[1]*60 + parts[2], partIndex > 0 && digitCount > 0 && parts[1] < 60 && parts[2] < 60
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
