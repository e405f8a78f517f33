package planning

import (
	"testing"
	"time"
)

func TestMinimumTransferTime(t *testing.T) {
	// L1 reaches B at 08:10. The walk from B to C takes 2 min, and from B to Far 6 min.
	const arrival = "stop B x=0 y=0\n"
	const feeder = "trip L1: A 08:00, B 08:10\n"
	for _, test := range []struct {
		name, text, expected string
		expectedSeconds      int
	}{
		{"one platform: 1 min", arrival + feeder + `
			trip L2: B 08:10:59, D 08:20
			trip L2: B 08:11, D 08:21`, "L2 B 08:11 D 08:21", 60},
		{"one network: the walk and 1 min", arrival + feeder + `
			stop C x=100 y=0
			trip L2: C 08:12, D 08:22
			trip L2: C 08:13, D 08:23`, "walk 2 > L2 C 08:13 D 08:23", 180},
		{"two networks: the walk and 3 min", arrival + feeder + `
			network other
			stop C x=100 y=0
			trip L2: C 08:14, D 08:24
			trip L2: C 08:15, D 08:25`, "walk 2 > L2 C 08:15 D 08:25", 300},
		{"to a train: 5 min", arrival + feeder + `
			line L2 mode=train
			trip L2: B 08:14, D 08:24
			trip L2: B 08:15, D 08:25`, "L2 B 08:15 D 08:25", 300},
		{"from a train: 5 min", arrival + "line L1 mode=train\n" + feeder + `
			trip L2: B 08:14, D 08:24
			trip L2: B 08:15, D 08:25`, "L2 B 08:15 D 08:25", 300},
		{"to a train after a long walk: the walk and 3 min", arrival + feeder + `
			network other
			stop Far x=331 y=0
			line L2 mode=train
			trip L2: Far 08:18, D 08:28
			trip L2: Far 08:19, D 08:29`, "walk 6 > L2 Far 08:19 D 08:29", 540},
		{"a rule lengthens it", arrival + feeder + `
			trip L2: B 08:19, D 08:29
			trip L2: B 08:20, D 08:30
			transfer B B min=600`, "L2 B 08:20 D 08:30", 600},
		{"a rule does not shorten it", arrival + feeder + `
			trip L2: B 08:10, D 08:20
			trip L2: B 08:11, D 08:21
			transfer B B min=0`, "L2 B 08:11 D 08:21", 60},
		{"a rule for a trip outranks a rule for the stop", arrival + feeder + `
			trip L2: B 08:11, D 08:21
			trip L2: B 08:12, D 08:22
			transfer B B forbidden
			transfer B B min=120 toTrip=L2-2`, "L2 B 08:12 D 08:22", 120},
	} {
		t.Run(test.name, func(t *testing.T) {
			f := newFixture(t, test.text)
			result := f.departAt("A", "D", "08:00")
			f.expectFirst(result, "L1 A 08:00 B 08:10 > "+test.expected)
			if actual := listRideLegs(result.Itineraries[0])[1].Ride.MinTransferSeconds; actual != test.expectedSeconds {
				t.Errorf("MinTransferSeconds = %d, expected %d", actual, test.expectedSeconds)
			}
		})
	}
}

func TestForbiddenTransferIsNotUsed(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10
		trip Fast: B 08:15, D 08:25
		trip Slow: B 09:15, D 09:45
		transfer B B forbidden toLine=Fast`)
	f.expectFirst(f.departAt("A", "D", "08:00"), "L1 A 08:00 B 08:10 > Slow B 09:15 D 09:45")
}

func TestTransferIsMadeWhereItNeedsNoWalk(t *testing.T) {
	f := newFixture(t, `
		stop B1 x=0 y=0
		stop B2 x=200 y=0
		trip L1: A 08:00, B1 08:10, C 08:15
		trip L2: B2 08:20, C 08:25, D 08:40`)
	f.expectFirst(f.departAt("A", "D", "08:00"), "L1 A 08:00 C 08:15 > L2 C 08:25 D 08:40")
}

func TestTransferIsMadeWhereItHasTimeToSpare(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10, C 08:15, D 08:23
		trip L2: B 08:11, C 08:20, D 08:25, E 08:40`)
	f.expectFirst(f.departAt("A", "E", "08:00"), "L1 A 08:00 C 08:15 > L2 C 08:20 E 08:40")
}

const continuingTrips = `
	trip L1: A 08:00, B 08:10
	trip L2: B 08:10, C 08:20
	continue L1-1 L2-1`

func TestStayingOnBoardIsNoTransfer(t *testing.T) {
	f := newFixture(t, continuingTrips)
	for _, result := range []Result{f.departAt("A", "C", "08:00"), f.arriveBy("A", "C", "08:20")} {
		f.expectFirst(result, "L1 A 08:00 B 08:10 > stay L2 B 08:10 C 08:20")
		if actual := result.Itineraries[0].TransferCount; actual != 0 {
			t.Errorf("TransferCount = %d, expected 0", actual)
		}
	}
}

func TestLaterTripIsTakenForItsContinuation(t *testing.T) {
	f := newFixture(t, continuingTrips+`
		trip L1: A 07:50, B 08:00
		transfer B B forbidden`)
	f.expectFirst(f.departAt("A", "C", "07:45"), "L1 A 08:00 B 08:10 > stay L2 B 08:10 C 08:20")
}

func TestCancelledContinuationIsNotOffered(t *testing.T) {
	f := newFixture(t, continuingTrips)
	f.delayTrip("net:L2-1", 0).IsCancelled = true
	f.expectItineraries(f.departAt("A", "C", "08:00"), "L1 A 08:00+1 B 08:10+1 > stay L2 B 08:10+1 C 08:20+1")
}

func TestLoopIsRiddenThroughItsTerminus(t *testing.T) {
	f := newFixture(t, `
		trip Loop: A 08:00, B 08:10, C 08:20, A 08:30
		trip Loop: A 08:30, B 08:40, C 08:50, A 09:00
		continue Loop-1 Loop-2`)
	f.expectFirst(f.departAt("C", "B", "08:00"), "Loop C 08:20 A 08:30 > stay Loop A 08:30 B 08:40")
}

const fiveRides = `
	trip L1: A 08:00, B 08:05
	trip L2: B 08:10, C 08:15
	trip L3: C 08:20, D 08:25
	trip L4: D 08:30, E 08:35
	trip L5: E 08:40, F 08:45`

func TestFourTransfersAreAllowed(t *testing.T) {
	if actual := newFixture(t, fiveRides).departAt("A", "F", "08:00").Itineraries[0].TransferCount; actual != 4 {
		t.Errorf("TransferCount = %d, expected 4", actual)
	}
}

func TestFiveTransfersAreNotAllowed(t *testing.T) {
	f := newFixture(t, fiveRides+"\ntrip L6: F 08:50, G 08:55")
	f.expectReason(f.departAt("A", "G", "08:00"), NoService)
}

func TestWaitOf120MinutesIsAllowed(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10
		trip L2: B 10:10, C 10:20`)
	f.expectFirst(f.departAt("A", "C", "08:00"), "L1 A 08:00 B 08:10 > L2 B 10:10 C 10:20")
}

func TestWaitOf121MinutesIsNotAllowed(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10
		trip L2: B 10:11, C 10:20`)
	f.expectReason(f.departAt("A", "C", "08:00"), NoService)
}

func TestOvernightWaitGivesWayToTheMorningDeparture(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 22:30, B 22:50
		trip L1: A 06:00, B 06:20
		trip L2: B 05:43, C 06:00
		trip L2: B 06:43, C 07:00`)
	f.expectItineraries(f.departAt("A", "C", "22:00"), "L1 A 06:00+1 B 06:20+1 > L2 B 06:43+1 C 07:00+1")
}

func TestLongWaitIsSplitBetweenTwoTransfers(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10
		trip L2: B 08:15, C 08:25
		trip L2: B 09:45, C 09:55
		trip L2: B 11:15, C 11:25
		trip L3: C 11:30, D 11:40`)
	f.expectFirst(f.departAt("A", "D", "08:00"), "L1 A 08:00 B 08:10 > L2 B 09:45 C 09:55 > L3 C 11:30 D 11:40")
}

func TestConnectionLostToADelayIsNotOffered(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10
		trip L2: B 08:13, C 08:23
		trip L2: B 08:43, C 08:53`)
	f.delayTrip("net:L1-1", 4*time.Minute)
	f.expectFirst(f.departAt("A", "C", "08:00"), "L1 A 08:04 B 08:14 > L2 B 08:43 C 08:53")
}

func TestTransferToAnOppositeLineIsAtTheFirstSharedStop(t *testing.T) {
	f := newFixture(t, `
		trip L1: A 08:00, B 08:10, C 08:15
		trip L2: C 08:30, B 08:35, D 08:50`)
	f.expectFirst(f.departAt("A", "D", "07:50"), "L1 A 08:00 B 08:10 > L2 B 08:35 D 08:50")
}
