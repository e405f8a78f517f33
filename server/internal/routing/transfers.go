package routing

import (
	"cmp"
	"runtime"
	"slices"
	"sync"

	"mimosa/server/internal/timetable"
)

const (
	sameNetworkBufferSeconds  = 60
	otherNetworkBufferSeconds = 3 * 60
	minTrainTransferSeconds   = 5 * 60
)

// Footpath is a walk to a platform.
type Footpath struct {
	To        timetable.StopIndex
	DistanceM int
}

// FootpathFinder returns the walks of at most limitM from a platform to the others. A walk is
// taken to be as long in both directions. The function must be safe for concurrent use.
type FootpathFinder func(from timetable.StopIndex, limitM int, isStepFree bool) []Footpath

// transferTable lists, by direction and node, the transfers from that node by ascending distance.
type transferTable [2][][]transfer

// transfer takes the walk plus bufferSeconds, and at least minSeconds.
type transfer struct {
	node          int32
	minSeconds    int32
	distanceM     uint16
	bufferSeconds uint8
}

// transferTableKey selects a table. Most requests allow only short walks, and a table without the
// long ones is faster to build.
type transferTableKey struct {
	limitM     int
	isStepFree bool
}

var transferTableLimitsM = []int{DefaultMaxWalkM, MaxWalkM}

func (r *Router) prepareTransferTables(findFootpaths FootpathFinder) {
	r.transferTables = map[transferTableKey]func() *transferTable{}
	for _, limitM := range transferTableLimitsM {
		for _, key := range []transferTableKey{{limitM, false}, {limitM, true}} {
			r.transferTables[key] = sync.OnceValue(func() *transferTable { return r.buildTransferTable(findFootpaths, key) })
		}
	}
	r.getTransferTable(DefaultMaxWalkM, false)
}

func (r *Router) getTransferTable(maxWalkM int, isStepFree bool) *transferTable {
	index, _ := slices.BinarySearch(transferTableLimitsM, maxWalkM)
	return r.transferTables[transferTableKey{transferTableLimitsM[index], isStepFree}]()
}

func (r *Router) buildTransferTable(findFootpaths FootpathFinder, key transferTableKey) *transferTable {
	nodes := r.graph.nodes
	footpaths := make([][]Footpath, len(nodes))
	forEachIndex(len(nodes), func(index int) { footpaths[index] = findFootpaths(nodes[index].stop, key.limitM, key.isStepFree) })

	// Each pair is taken from one side only, so that both directions agree to the metre.
	walks := make([][]transfer, len(nodes))
	for from := range int32(len(nodes)) {
		walks[from] = append(walks[from], r.newTransfer(from, from, 0))
		for _, footpath := range footpaths[from] {
			for _, to := range r.graph.stopNodes[footpath.To] {
				if to > from {
					walks[from] = append(walks[from], r.newTransfer(from, to, footpath.DistanceM))
					walks[to] = append(walks[to], r.newTransfer(to, from, footpath.DistanceM))
				}
			}
		}
	}

	table := &transferTable{make([][]transfer, len(nodes)), make([][]transfer, len(nodes))}
	for from, transfers := range walks {
		slices.SortFunc(transfers, func(a, b transfer) int { return cmp.Compare(a.distanceM, b.distanceM) })
		table[forward][from] = r.applyStopRules(transfers, nodes[from].stop, forward)
		table[backward][from] = r.applyStopRules(transfers, nodes[from].stop, backward)
	}
	return table
}

// forEachIndex calls visit for each index below count, on all processors.
func forEachIndex(count int, visit func(index int)) {
	var workers sync.WaitGroup
	workerCount := runtime.GOMAXPROCS(0)
	for firstIndex := range workerCount {
		workers.Go(func() {
			for index := firstIndex; index < count; index += workerCount {
				visit(index)
			}
		})
	}
	workers.Wait()
}

func (r *Router) newTransfer(from, to int32, distanceM int) transfer {
	fromNode, toNode := r.graph.nodes[from], r.graph.nodes[to]
	t := transfer{node: to, distanceM: uint16(distanceM), bufferSeconds: sameNetworkBufferSeconds}
	if fromNode.stop == toNode.stop {
		t.distanceM = 0
	}
	if r.timetable.Stops[fromNode.stop].Network != r.timetable.Stops[toNode.stop].Network {
		t.bufferSeconds = otherNetworkBufferSeconds
	}
	if fromNode.mode == timetable.ModeTrain || toNode.mode == timetable.ModeTrain {
		t.minSeconds = minTrainTransferSeconds
	}
	return t
}

// applyStopRules returns transfers as the feed's rules lengthen or forbid them. It returns its
// argument, unmodified, when no rule concerns stop.
func (r *Router) applyStopRules(transfers []transfer, stop timetable.StopIndex, d direction) []transfer {
	if !r.rules.hasRules[stop] {
		return transfers
	}
	var allowed []transfer
	for _, t := range transfers {
		pair := stopPair{stop, r.graph.nodes[t.node].stop}
		if d == backward {
			pair.from, pair.to = pair.to, pair.from
		}
		if rules := r.rules.byPair[pair]; len(rules) > 0 {
			switch mostSpecific := rules[0]; {
			case getSpecificity(mostSpecific) > 0:
				// The cost search applies the rules of this pair, since it knows the trips.
			case mostSpecific.IsForbidden:
				continue
			default:
				t.minSeconds = max(t.minSeconds, min(mostSpecific.MinSeconds, maxSpanSeconds))
			}
		}
		allowed = append(allowed, t)
	}
	return allowed
}

type stopPair struct{ from, to timetable.StopIndex }

// transferRules indexes the rules of transfers.txt.
type transferRules struct {
	// byPair lists the most specific rule first.
	byPair map[stopPair][]timetable.TransferRule
	// hasRules marks the stops of any rule, and hasTripRules those of a rule for some lines or trips.
	hasRules, hasTripRules []bool
}

func newTransferRules(source *timetable.Timetable) transferRules {
	index := transferRules{
		byPair:       map[stopPair][]timetable.TransferRule{},
		hasRules:     make([]bool, len(source.Stops)),
		hasTripRules: make([]bool, len(source.Stops)),
	}
	rules := slices.Clone(source.TransferRules)
	slices.SortStableFunc(rules, func(a, b timetable.TransferRule) int { return getSpecificity(b) - getSpecificity(a) })
	for _, rule := range rules {
		pair := stopPair{rule.FromStop, rule.ToStop}
		index.byPair[pair] = append(index.byPair[pair], rule)
		index.hasRules[rule.FromStop], index.hasRules[rule.ToStop] = true, true
		if getSpecificity(rule) > 0 {
			index.hasTripRules[rule.FromStop], index.hasTripRules[rule.ToStop] = true, true
		}
	}
	return index
}

// getSpecificity ranks a rule as GTFS does: one trip outranks two lines.
func getSpecificity(rule timetable.TransferRule) int {
	rankSide := func(trip timetable.TripIndex, line timetable.LineIndex) int {
		switch {
		case trip != timetable.NoIndex:
			return 3
		case line != timetable.NoIndex:
			return 1
		default:
			return 0
		}
	}
	return rankSide(rule.FromTrip, rule.FromLine) + rankSide(rule.ToTrip, rule.ToLine)
}

// getRuleSeconds returns the minimum time that the feed sets for a transfer between two trips: zero
// without a rule, and unreached when the transfer is forbidden.
func (r *Router) getRuleSeconds(pair stopPair, fromTrip, toTrip timetable.TripIndex) int32 {
	isMatch := func(ruleTrip timetable.TripIndex, ruleLine timetable.LineIndex, trip timetable.TripIndex) bool {
		return (ruleTrip == timetable.NoIndex || ruleTrip == trip) &&
			(ruleLine == timetable.NoIndex || ruleLine == r.timetable.GetPattern(trip).Line)
	}
	for _, rule := range r.rules.byPair[pair] {
		if isMatch(rule.FromTrip, rule.FromLine, fromTrip) && isMatch(rule.ToTrip, rule.ToLine, toTrip) {
			if rule.IsForbidden {
				return unreached
			}
			return min(rule.MinSeconds, unreached)
		}
	}
	return 0
}
