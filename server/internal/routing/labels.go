package routing

// labels holds the times that a search has found after each round. Round k allows k rides.
type labels struct {
	// alightTimes and boardTimes give, by node, the earliest time at which a rider can leave a vehicle
	// and board the next one. hopTimes gives, by hop ID, the earliest time at the end of the hop.
	alightTimes, boardTimes, hopTimes [maxRides + 1][]int32
}

func newLabels(nodeCount int) (l labels) {
	for round := range l.alightTimes {
		l.alightTimes[round], l.boardTimes[round] = newFilled(nodeCount, unreached), newFilled(nodeCount, unreached)
	}
	return l
}

// getOpposite returns the element of byHopID, which belongs to the other direction, for the hop hopID.
func getOpposite[Element any](byHopID []Element, hopID int32) Element {
	return byHopID[len(byHopID)-1-int(hopID)]
}

// repeatTime returns the same time for each round.
func repeatTime(time int32) (times [maxRides + 1]int32) {
	for round := range times {
		times[round] = time
	}
	return times
}
