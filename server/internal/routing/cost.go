package routing

// A journey's penalty is its inconvenience, as the seconds of travel time that a rider would accept
// to avoid it. Its cost adds how early it starts, so that the cheapest of the journeys that end at
// one time is the one that best combines a late start, little walking and few transfers.
const (
	walkPenaltyPercent     = 150
	bikePenaltyPercent     = 75
	bikeRentalPenalty      = 2 * 60
	transferPenaltySeconds = 6 * 60

	// costPerSecond leaves room for two tie-breakers of one unit each: a metre walked, and a second
	// by which a transfer has less than comfortableSpareSeconds to spare.
	costPerSecond           = 100
	comfortableSpareSeconds = 5 * 60

	minTransferCost = transferPenaltySeconds * costPerSecond
	// noMaxCost is higher than any cost.
	noMaxCost = unreached
)

func getWalkPenalty(walkSeconds int32) int32 { return walkSeconds * walkPenaltyPercent / 100 }

func getPathPenalty(path StreetPath) int32 {
	penalty := getWalkPenalty(path.WalkSeconds)
	if path.BikeSeconds > 0 {
		penalty += bikeRentalPenalty + path.BikeSeconds*bikePenaltyPercent/100
	}
	return penalty
}

func getPathCost(path StreetPath) int32 { return getPathPenalty(path)*costPerSecond + path.WalkM }

func getTransferCost(walkSeconds int32, distanceM uint16) int32 {
	return (transferPenaltySeconds+getWalkPenalty(walkSeconds))*costPerSecond + int32(distanceM)
}

func getStartCost(startTime int32) int32 { return -startTime * costPerSecond }

func getSpareTimeCost(spareSeconds int32) int32 { return max(0, comfortableSpareSeconds-spareSeconds) }

// getMinCost returns a lower bound of the cost of the journeys with a start time and a number of rides.
func (q *query) getMinCost(startTime int32, rideCount int) int32 {
	return getStartCost(startTime) + q.ends[forward].minCost + int32(rideCount-1)*minTransferCost + q.ends[backward].minCost
}
