package gtfs_test

import (
	"fmt"
	"strings"
	"testing"

	"mimosa/server/internal/gtfs"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
)

func TestRealFeedsAreConsistentAndComplete(t *testing.T) {
	for _, test := range []struct {
		path, timezone    string
		expectedTripCount int
	}{
		{"scale/lignes-azur.zip", "Europe/Paris", 41910},
		{"scale/mbta.zip", "America/New_York", 55166},
		{"spec/sample-feed-1.zip", "America/Los_Angeles", 144},
		{"realtime/sncf-2026-08/gtfs.zip", "Europe/Paris", 182},
		{"realtime/naolib-2026-11-08/gtfs.zip", "Europe/Paris", 354},
		{"realtime/grandole-2026/gtfs.zip", "Europe/Paris", 654},
	} {
		t.Run(test.path, func(t *testing.T) {
			tt := testfeeds.LoadFeed(t, "n", test.path, test.timezone)
			gtfs.CheckConsistency(t, tt)
			if len(tt.Trips) != test.expectedTripCount {
				t.Errorf("trip count = %d, expected %d", len(tt.Trips), test.expectedTripCount)
			}
		})
	}
}

func TestRivieraFeeds(t *testing.T) {
	tt := testfeeds.LoadRiviera(t)

	t.Run("are consistent", func(t *testing.T) { gtfs.CheckConsistency(t, tt) })

	t.Run("have only regional trains", func(t *testing.T) {
		var names []string
		for _, line := range tt.Lines {
			if line.Mode == timetable.ModeTrain {
				names = append(names, line.ShortName)
			}
		}
		if actual := strings.Join(names, ", "); actual != "TER P1, TER C3, TER C13" {
			t.Errorf("train lines = %s", actual)
		}
	})

	t.Run("have one parent stop for the Antibes interchange", func(t *testing.T) {
		parentCount := 0
		for _, stop := range tt.Stops {
			if stop.Parent == timetable.NoIndex && strings.HasPrefix(stop.Name, "Pole d'Echanges") {
				parentCount++
			}
		}
		if parentCount != 1 {
			t.Errorf("parent count = %d, expected 1", parentCount)
		}
	})

	t.Run("continue the loops 21 and CITY, but not line A", func(t *testing.T) {
		isContinued := map[string]bool{}
		for _, continuation := range tt.Continuations {
			isContinued[tt.Lines[tt.GetPattern(continuation.From).Line].ID] = true
		}
		if !isContinued["palmbus:21"] || !isContinued["palmbus:CITY"] || isContinued["palmbus:A"] {
			t.Errorf("continued lines = %v", isContinued)
		}
	})

	t.Run("give each PAD line its own rule, closing at 16:00 the day before", func(t *testing.T) {
		for _, pattern := range tt.Patterns {
			lineName, ruleIndex := tt.Lines[pattern.Line].ShortName, pattern.Calls[0].BoardingRule
			actual, expected := "none", "none"
			if ruleIndex != timetable.NoIndex {
				rule := tt.BookingRules[ruleIndex]
				actual = fmt.Sprint(rule.LastDay, rule.LastTime, strings.Contains(rule.Message, "PAD 7A"))
			}
			if strings.HasPrefix(lineName, "PAD") {
				expected = fmt.Sprint(1, 16*3600, lineName == "PAD7A" || lineName == "PAD13")
			}
			if actual != expected {
				t.Errorf("rule of line %s = %s, expected %s", lineName, actual, expected)
			}
		}
	})
}
