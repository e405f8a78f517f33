package timetable_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
)

func readSchedule(t *testing.T, networkID string, files gtfstest.Feed) timetable.Schedule {
	return testfeeds.ReadFixture(t, networkID, files).Schedule
}

func mergeFeeds(networkIDs []string, feeds ...timetable.Schedule) *timetable.Timetable {
	var networks []timetable.Network
	for _, id := range networkIDs {
		networks = append(networks, timetable.Network{ID: id})
	}
	return timetable.New(timetable.Merge(networks, feeds), time.UTC)
}

// describeNetwork lists a network's trips, transfer rules and continuations, with every index resolved.
func describeNetwork(tt *timetable.Timetable, networkID string) []string {
	var rows []string
	for index, trip := range tt.Trips {
		pattern := tt.Patterns[trip.Pattern]
		for callIndex, call := range pattern.Calls {
			arrival, departure := tt.GetScheduledTimes(timetable.TripIndex(index), callIndex)
			stop, line := tt.Stops[call.Stop], tt.Lines[pattern.Line]
			row := fmt.Sprintln(trip.ID, tt.Services[trip.Service], line.ID, tt.Networks[line.Network].ID, arrival, departure,
				stop.ID, tt.Networks[stop.Network].ID, tt.Stops[stop.Parent].ID, tt.Shapes[pattern.Shape][call.ShapePointIndex])
			if call.BoardingRule != timetable.NoIndex {
				row += fmt.Sprint(tt.BookingRules[call.BoardingRule], tt.BookingRules[call.AlightingRule])
			}
			rows = append(rows, row)
		}
	}
	for _, rule := range tt.TransferRules {
		row := fmt.Sprintln(tt.Stops[rule.FromStop].ID, tt.Stops[rule.ToStop].ID, rule.MinSeconds, rule.IsForbidden)
		if rule.FromLine != timetable.NoIndex {
			row += tt.Lines[rule.FromLine].ID + tt.Lines[rule.ToLine].ID
		}
		if rule.FromTrip != timetable.NoIndex {
			row += tt.Trips[rule.FromTrip].ID + tt.Trips[rule.ToTrip].ID
		}
		rows = append(rows, row)
	}
	for _, continuation := range tt.Continuations {
		rows = append(rows, fmt.Sprintln(tt.Trips[continuation.From].ID, tt.Trips[continuation.To].ID, tt.Services[continuation.Service]))
	}
	return slices.DeleteFunc(rows, func(row string) bool { return !strings.HasPrefix(row, networkID+":") })
}

func TestMergeKeepsNetworksWithTheSameGTFSIDsDistinct(t *testing.T) {
	otherFiles := gtfstest.NewCompleteFeed()
	otherFiles["booking_rules.txt"] = strings.ReplaceAll(otherFiles["booking_rules.txt"], "Réservez", "Book")
	first, second := readSchedule(t, "a", gtfstest.NewCompleteFeed()), readSchedule(t, "b", otherFiles)
	merged := mergeFeeds([]string{"a", "b"}, second, first)
	expect.Equal(t, describeNetwork(merged, "a"), describeNetwork(timetable.New(first, time.UTC), "a"))
	expect.Equal(t, describeNetwork(merged, "b"), describeNetwork(timetable.New(second, time.UTC), "b"))
}

func TestNetworkWithoutAFeedCoversNoDate(t *testing.T) {
	merged := mergeFeeds([]string{"empty", "a"}, readSchedule(t, "a", gtfstest.NewFeed()))
	date := timetable.NewDate(2027, time.June, 1)
	expect.Equal(t, []bool{merged.Networks[0].Covers(date), merged.Networks[1].Covers(date)}, []bool{false, true})
}

// mergeWithJuneFeed merges olderFiles with a newer feed that starts on 2027-06-01 and is changed by replacements.
func mergeWithJuneFeed(t *testing.T, olderFiles gtfstest.Feed, replacements ...string) *timetable.Timetable {
	newerFiles := olderFiles.Replace(append(replacements, "20270101,20271231", "20270601,20270831")...)
	return mergeFeeds([]string{"a"}, readSchedule(t, "a", newerFiles), readSchedule(t, "a", olderFiles))
}

func TestOlderFeedServesOnlyTheDatesBeforeANewerOne(t *testing.T) {
	merged := mergeWithJuneFeed(t, gtfstest.NewFeed(), "08:00:00", "07:00:00")
	actual := map[string]string{}
	for _, text := range []string{"2027-05-31", "2027-06-01", "2027-09-01"} {
		date, _ := timetable.ParseDate(text)
		actual[text] = fmt.Sprintf("covered=%t", merged.Networks[0].Covers(date))
		for _, trip := range merged.FindTrips("a:T1") {
			if merged.RunsOn(trip, date) {
				actual[text] += fmt.Sprintf(" %dh", merged.Trips[trip].StartTime/3600)
			}
		}
	}
	expect.Equal(t, actual, map[string]string{"2027-05-31": "covered=true 8h", "2027-06-01": "covered=true 7h", "2027-09-01": "covered=false"})
}

func TestDatesBetweenTwoFeedsAreNotCovered(t *testing.T) {
	older := readSchedule(t, "a", gtfstest.NewFeed().Replace("20271231", "20270529"))
	newer := readSchedule(t, "a", gtfstest.NewFeed().Replace("20270101", "20270601"))
	network := mergeFeeds([]string{"a"}, newer, older).Networks[0]
	var isCovered []bool
	for date := timetable.NewDate(2027, time.May, 29); date <= timetable.NewDate(2027, time.June, 1); date++ {
		isCovered = append(isCovered, network.Covers(date))
	}
	expect.Equal(t, isCovered, []bool{true, false, false, true})
}

func TestFeedsOfOneNetworkShareTheNewestStopsAndLines(t *testing.T) {
	merged := mergeWithJuneFeed(t, gtfstest.NewFeed(), "Lycée", "Campus")
	stop, _ := merged.FindStop("a:B")
	expect.Equal(t, merged.Stops[stop].Name, "Campus")
	expect.Equal(t, []int{len(merged.Stops), len(merged.Lines), len(merged.StopCalls[stop])}, []int{6, 1, 2})
}

func TestFeedsOfOneNetworkHaveDistinctPatternIDs(t *testing.T) {
	merged := mergeWithJuneFeed(t, gtfstest.NewFeed())
	expect.Equal(t, []string{merged.Patterns[0].ID, merged.Patterns[1].ID}, []string{"a:R1:0", "a:R1:0@2027-01-01"})
}

func TestRulesOfAnOlderFeedAreDroppedWhenRedefinedOrWithoutTheirTrip(t *testing.T) {
	merged := mergeWithJuneFeed(t, gtfstest.NewCompleteFeed(), ",2,420", ",2,500")
	var minSeconds []int32
	for _, rule := range merged.TransferRules {
		minSeconds = append(minSeconds, rule.MinSeconds)
	}
	expect.Equal(t, slices.Sorted(slices.Values(minSeconds)), []int32{0, 500})
	expect.Equal(t, len(merged.Continuations), 1)
}

func TestOlderPlatformWhoseIDBecameAStationStaysAPlatform(t *testing.T) {
	older := gtfstest.NewFeed().Replace("A,Marché", "S,Marché", ",A,1", ",S,1")
	newer := gtfstest.NewCompleteFeed().Replace("20270101", "20270601")
	merged := mergeFeeds([]string{"a"}, readSchedule(t, "a", newer), readSchedule(t, "a", older))
	olderTrip, _ := merged.FindDatedTrip("a:T1", timetable.NewDate(2027, time.May, 31))
	firstStop := merged.Stops[merged.GetPattern(olderTrip.Trip).Calls[0].Stop]
	expect.Equal(t, merged.Stops[firstStop.Parent].Name, "Marché")
}
