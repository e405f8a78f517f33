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
