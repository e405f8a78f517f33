package timetabletest

import (
	"errors"
	"fmt"
	"strconv"
	"strings"

	"mimosa/server/internal/timetable"
)

// statement is a list of words, split into positional arguments and key=value options.
type statement struct {
	arguments []string
	options   map[string]string
}

func parseStatement(text string) statement {
	parsed := statement{options: map[string]string{}}
	for _, word := range strings.Fields(text) {
		if key, value, isOption := strings.Cut(word, "="); isOption {
			parsed.options[key] = strings.ReplaceAll(value, "_", " ")
		} else {
			parsed.arguments = append(parsed.arguments, word)
		}
	}
	return parsed
}

func (s statement) getOption(key, fallback string) string {
	if value, isSet := s.options[key]; isSet {
		return value
	}
	return fallback
}

func (s statement) getWheelchair() timetable.Wheelchair {
	return map[string]timetable.Wheelchair{"yes": timetable.WheelchairYes, "no": timetable.WheelchairNo}[s.options["wheelchair"]]
}

func (b *builder) recordError(err error) { b.err = errors.Join(b.err, err) }

func (b *builder) parseInteger(text string) int32 {
	value, err := strconv.ParseInt(text, 10, 32)
	b.recordError(err)
	return int32(value)
}

func (b *builder) parseDate(text string) timetable.Date {
	date, err := timetable.ParseDate(text)
	b.recordError(err)
	return date
}

// parseSeconds parses HH:MM or HH:MM:SS, where HH can exceed 23.
func (b *builder) parseSeconds(text string) int32 {
	parts := append(strings.Split(text, ":"), "0")
	if len(parts) < 3 {
		b.recordError(fmt.Errorf("time %q is not HH:MM or HH:MM:SS", text))
		return 0
	}
	return b.parseInteger(parts[0])*3600 + b.parseInteger(parts[1])*60 + b.parseInteger(parts[2])
}

// findIndex returns the index declared for id, or timetable.NoIndex when id is empty.
func findIndex[Index ~int32](b *builder, indexes map[string]Index, id string) Index {
	if id == "" {
		return timetable.NoIndex
	}
	index, isDeclared := indexes[id]
	if !isDeclared {
		b.recordError(fmt.Errorf("%q is not declared", id))
	}
	return index
}
