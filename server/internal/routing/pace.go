package routing

import "slices"

// maxCachedPaces covers the walking preferences that most riders have.
const maxCachedPaces = 12

// pace is the part of a request that decides which transfers exist and how long they take.
type pace struct {
	maxWalkM     int
	walkSpeedKmh float64
	isStepFree   bool
}

// paceTables holds the walks and transfers of one pace.
type paceTables struct {
	// walkSeconds gives the time of a walk for each distance in metres that the pace allows.
	walkSeconds []int32
	// transfers lists, by direction and node, the transfers from that node by ascending distance.
	transfers [2]packedLists[timedTransfer]
}

type timedTransfer struct {
	node int32
	// seconds is the minimum time of the transfer, walk included.
	seconds, distanceM uint16
}

func (r *Router) buildPaceTables(p pace) *paceTables {
	tables := &paceTables{walkSeconds: make([]int32, p.maxWalkM+1)}
	for distanceM := range tables.walkSeconds {
		tables.walkSeconds[distanceM] = GetTravelSeconds(distanceM, p.walkSpeedKmh)
	}
	for d, lists := range r.getTransferTable(p.maxWalkM, p.isStepFree) {
		tables.transfers[d] = timeTransfers(lists, tables.walkSeconds)
	}
	return tables
}

// timeTransfers leaves out the transfers that walk further than walkSeconds goes, and those whose
// minimum time exceeds the limit on waiting.
func timeTransfers(lists [][]transfer, walkSeconds []int32) packedLists[timedTransfer] {
	isTooFar := func(t transfer) bool { return int(t.distanceM) >= len(walkSeconds) }
	timed, maxCount := packedLists[timedTransfer]{offsets: make([]int32, len(lists)+1)}, 0
	lists = slices.Clone(lists)
	for from, transfers := range lists {
		if count := slices.IndexFunc(transfers, isTooFar); count != noIndex {
			lists[from] = transfers[:count]
		}
		maxCount += len(lists[from])
	}
	timed.elements = make([]timedTransfer, 0, maxCount)
	for from, transfers := range lists {
		for _, t := range transfers {
			walk := walkSeconds[t.distanceM]
			if seconds := max(walk+int32(t.bufferSeconds), t.minSeconds); seconds <= walk+maxWaitSeconds {
				timed.elements = append(timed.elements, timedTransfer{t.node, uint16(seconds), t.distanceM})
			}
		}
		timed.offsets[from+1] = int32(len(timed.elements))
	}
	return timed
}
