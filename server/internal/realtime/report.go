package realtime

// Outcome says what became of one feed entity.
type Outcome string

// Outcome values.
const (
	Matched Outcome = "matched"
	// UnknownTrip is a trip id that the timetable lacks, such as one outside the region.
	UnknownTrip Outcome = "unknownTrip"
	// NotRunning is a known trip that does not run on the entity's date.
	NotRunning Outcome = "notRunning"
	// AddedTrip is a trip that the feed adds to the timetable. These are not shown.
	AddedTrip Outcome = "addedTrip"
	// NoUsableData is a trip update without an estimate, an alert without text, or a vehicle
	// without a recent position.
	NoUsableData Outcome = "noUsableData"
	// OutsideRegion is an alert that names no known network, line, stop or trip.
	OutsideRegion Outcome = "outsideRegion"
)

// Report counts the entities of one message by outcome.
type Report map[Outcome]int

// GetMatchRate returns the matched share of the entities, and 1 for a message without any.
func (r Report) GetMatchRate() float64 {
	entityCount := 0
	for _, count := range r {
		entityCount += count
	}
	if entityCount == 0 {
		return 1
	}
	return float64(r[Matched]) / float64(entityCount)
}
