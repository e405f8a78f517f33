package planning

import (
	"encoding/base64"
	"encoding/binary"
	"time"

	"mimosa/server/internal/routing"
)

// maxCursorOffsetSeconds is how far paging can lead from the requested time.
const maxCursorOffsetSeconds = 366 * 24 * 60 * 60

// cursor is where the search for a page starts. In either time mode, a later page is a search for
// departures after the last one shown, and an earlier page one for arrivals before the first one.
type cursor struct {
	time       time.Time
	isArriveBy bool
	// previous holds the adjacent page, so that a variant of one of its journeys is not repeated.
	previous []routing.Summary
}

// encodedCursor is the fixed-size form of a cursor.
type encodedCursor struct {
	UnixSeconds   int64
	IsArriveBy    bool
	PreviousCount uint8
	Previous      [MaxItineraries]routing.Summary
}

// encodeAdjacentCursors returns the cursors of the pages before and after journeys. Those pages will
// repeat nothing in shown.
func encodeAdjacentCursors(journeys, shown []routing.Journey) (earlier, later string) {
	firstArrival, lastDeparture := journeys[0].Arrival, journeys[0].Departure
	for _, journey := range journeys {
		firstArrival, lastDeparture = min(firstArrival, journey.Arrival), max(lastDeparture, journey.Departure)
	}
	return encodeCursor(firstArrival-1, true, shown), encodeCursor(lastDeparture+1, false, shown)
}

func encodeCursor(unixSeconds int64, isArriveBy bool, shown []routing.Journey) string {
	encoded := encodedCursor{UnixSeconds: unixSeconds, IsArriveBy: isArriveBy, PreviousCount: uint8(len(shown))}
	for index, journey := range shown {
		encoded.Previous[index] = journey.Summary
	}
	data, _ := binary.Append(nil, binary.BigEndian, &encoded) // It fails only for a type without a fixed size.
	return base64.RawURLEncoding.EncodeToString(data)
}

func decodeCursor(text string, requestTime time.Time) (cursor, error) {
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return cursor{}, ErrInvalidCursor
	}
	var encoded encodedCursor
	byteCount, err := binary.Decode(data, binary.BigEndian, &encoded)
	if err != nil || byteCount != len(data) || encoded.PreviousCount > MaxItineraries ||
		encoded.UnixSeconds < requestTime.Unix()-maxCursorOffsetSeconds ||
		encoded.UnixSeconds > requestTime.Unix()+maxCursorOffsetSeconds {
		return cursor{}, ErrInvalidCursor
	}
	return cursor{time.Unix(encoded.UnixSeconds, 0), encoded.IsArriveBy, encoded.Previous[:encoded.PreviousCount]}, nil
}
