package planning

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

// randomNetworkNotice is so long that nothing can be reserved unless a test moves the clock back.
const randomNetworkNotice = 1000 * time.Hour

// randomNetwork writes a small text timetable of two networks that uses every feature of the model.
type randomNetwork struct {
	*rand.Rand
	text                strings.Builder
	stops, lines, trips []string
	// firstMinute and minuteCount are the period in which trips start.
	firstMinute, minuteCount int
}

func pickRandom[Value any](random *rand.Rand, values ...Value) Value {
	return values[random.IntN(len(values))]
}

func (n *randomNetwork) addStatement(format string, arguments ...any) {
	fmt.Fprintf(&n.text, format+"\n", arguments...)
}

// pickRarely returns text once in oneIn calls, and otherwise the empty string.
func (n *randomNetwork) pickRarely(oneIn int, text string) string {
	if n.IntN(oneIn) == 0 {
		return text
	}
	return ""
}

func (n *randomNetwork) addNetwork(id string) {
	n.addStatement("network %s\nbooking %s-booking notice=%s", id, id, randomNetworkNotice)
	firstStop := len(n.stops)
	for index := range 5 + n.IntN(4) {
		stop := fmt.Sprintf("%s%d", id, index)
		n.stops = append(n.stops, stop)
		// Stops lie in clusters, so that some can be walked between and others cannot.
		n.addStatement("stop %s x=%d y=%d wheelchair=%s", stop, 3000*n.IntN(7)+n.IntN(500), n.IntN(500),
			pickRandom(n.Rand, "yes", "yes", "yes", "unknown", "no"))
	}
	var lineStops []string
	for index := range 3 + n.IntN(3) {
		lineStops = n.pickLineStops(n.stops[firstStop:], lineStops)
		n.addLine(fmt.Sprintf("%sL%d", id, index), lineStops, id+"-booking")
	}
}

// pickLineStops returns the calls of a line. A stop can repeat, which makes a loop. Some lines first go
// back along the end of previous, so that a rider can transfer at either of two stops.
func (n *randomNetwork) pickLineStops(stops, previous []string) []string {
	var picked []string
	count := 2 + n.IntN(3)
	if last := len(previous) - 1; last > 1 && n.IntN(2) == 0 {
		picked, count = []string{previous[last], previous[last-1]}, 3+n.IntN(2)
	}
	for len(picked) < count {
		picked = append(picked, pickRandom(n.Rand, stops...))
	}
	return picked
}

func (n *randomNetwork) addLine(line string, stops []string, bookingRule string) {
	n.lines = append(n.lines, line)
	n.addStatement("line %s %s", line, n.pickRarely(4, "mode=train"))
	calls := make([]string, len(stops))
	for index := range calls {
		calls[index] = stops[index] + " %s " +
			n.pickRarely(15, "noBoarding ") + n.pickRarely(15, "noAlighting ") + n.pickRarely(20, "booking="+bookingRule)
	}
	for range 1 + n.IntN(5) {
		minute := n.firstMinute + n.IntN(n.minuteCount)
		timedCalls := make([]string, len(calls))
		for index, call := range calls {
			departure := minute + pickRandom(n.Rand, 0, 0, 2)
			timedCalls[index] = fmt.Sprintf(call, fmt.Sprintf("%d:%d-%d:%d", minute/60, minute%60, departure/60, departure%60))
			minute = departure + n.IntN(20) // Running times vary, so trips overtake each other.
		}
		trip := fmt.Sprintf("T%d", len(n.trips))
		n.trips = append(n.trips, trip)
		dates := pickRandom(n.Rand, "2026-12-01", "2026-12-01", "2026-11-30,2026-12-01,2026-12-02", "2026-11-30,2026-12-02")
		n.addStatement("trip %s id=%s dates=%s %s: %s", line, trip, dates, n.pickRarely(8, "wheelchair=no"), strings.Join(timedCalls, ", "))
	}
}

func (n *randomNetwork) addTransferRules() {
	pickRestriction := func(side string) string {
		return pickRandom(n.Rand, "", "", side+"Line="+pickRandom(n.Rand, n.lines...), side+"Trip="+pickRandom(n.Rand, n.trips...))
	}
	for range n.IntN(25) {
		from := pickRandom(n.Rand, n.stops...)
		n.addStatement("transfer %s %s %s %s %s", from, pickRandom(n.Rand, from, pickRandom(n.Rand, n.stops...)),
			pickRandom(n.Rand, "forbidden", "min=0", "min=600", "min=1800"), pickRestriction("from"), pickRestriction("to"))
	}
	for range n.IntN(15) {
		n.addStatement("continue %s %s", pickRandom(n.Rand, n.trips...), pickRandom(n.Rand, n.trips...))
	}
}

// newRandomFixture returns a fixture with a random timetable, live updates and request, and the text
// of the timetable.
func newRandomFixture(t testing.TB, seed uint64) (*fixture, string) {
	n := &randomNetwork{Rand: rand.New(rand.NewPCG(seed, 0))}
	n.firstMinute, n.minuteCount = pickRandom(n.Rand, 8*60, 22*60), pickRandom(n.Rand, 60, 180, 480)
	n.addNetwork("a")
	n.addNetwork("b")
	n.addTransferRules()

	f := newFixture(t, n.text.String())
	f.live.TripUpdates = newRandomUpdates(n.Rand, f.planner.Timetable, pickRandom(n.Rand, 0, 10))
	order := n.Perm(len(n.stops))
	f.request = Request{
		Origin:              f.findPlace(pickRandom(n.Rand, n.stops[order[0]], fmt.Sprintf("%d,0", 3000*n.IntN(7)))),
		Destination:         f.findPlace(n.stops[order[1]]),
		Time:                f.planner.Timetable.ToInstant(timetabletest.Date, int32(60*(n.firstMinute+n.IntN(n.minuteCount)))),
		IsArriveBy:          n.IntN(2) == 0,
		Modes:               pickRandom(n.Rand, f.request.Modes, f.request.Modes, f.request.Modes, f.request.Modes[:1]),
		WalkSpeedKmh:        pickRandom(n.Rand, 3, 4.5, 6),
		MaxWalkM:            pickRandom(n.Rand, 200, 400, 1000),
		IsStepFree:          n.IntN(6) == 0,
		AllowsUnknownAccess: n.IntN(2) == 0,
	}
	shift := time.Duration(n.minuteCount) * time.Minute / 2
	if f.request.IsArriveBy {
		f.request.Time = f.request.Time.Add(shift)
	} else {
		f.request.Time = f.request.Time.Add(-shift)
	}
	return f, n.text.String()
}

func newRandomUpdates(random *rand.Rand, source *timetable.Timetable, count int) *timetable.TripUpdates {
	updates := timetable.TripUpdates{}
	for range count {
		trip := timetable.TripIndex(random.IntN(len(source.Trips)))
		update := timetabletest.NewDelay(source, trip, int32(random.IntN(2400)-300))
		update.IsCancelled = random.IntN(5) == 0
		update.Calls[random.IntN(len(update.Calls))].IsSkipped = random.IntN(3) == 0
		updates[timetable.DatedTrip{Trip: trip, Date: timetabletest.Date}] = update
	}
	return &updates
}
