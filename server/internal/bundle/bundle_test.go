package bundle

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/region"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
)

// newSource returns a region whose network a has files as its feed, and whose network b has no timetable.
func newSource(t *testing.T, files gtfstest.Feed) Source {
	location, err := time.LoadLocation("Europe/Paris")
	expect.NoError(t, err)
	schedule := timetable.Merge([]timetable.Network{{ID: "a"}, {ID: "b"}}, []timetable.Schedule{testfeeds.ReadFixture(t, "a", files).Schedule})
	return Source{
		Region: &region.Region{Location: location, Networks: []region.Network{
			{ID: "a", RTFeedURL: "https://feeds.example/rt?key=secret", Ticketing: region.Ticketing{AppName: "Tickets"}},
			{ID: "b", AlertsFeedURL: "https://feeds.example/alerts"},
		}},
		Timetable: timetable.New(schedule, location),
	}
}

func buildBundle(t *testing.T, source Source) *Bundle {
	t.Helper()
	bundle, err := Build(source)
	expect.NoError(t, err)
	return bundle
}

func TestGzipIsTheDocumentWithItsVersion(t *testing.T) {
	source := newSource(t, gtfstest.NewCompleteFeed())
	bundle := buildBundle(t, source)
	reader, err := gzip.NewReader(bytes.NewReader(bundle.Gzip))
	expect.NoError(t, err)
	var decoded *api.TimetableBundle
	expect.NoError(t, json.NewDecoder(reader).Decode(&decoded))
	expected := BuildDocument(source)
	expected.Version = bundle.Version
	expect.Equal(t, decoded, expected)
}

func TestVersionIgnoresTheImportTime(t *testing.T) {
	reimported := newSource(t, gtfstest.NewCompleteFeed())
	reimported.ImportedAt = map[string]time.Time{"a": time.Now()}
	expect.Equal(t, buildBundle(t, reimported).Version, buildBundle(t, newSource(t, gtfstest.NewCompleteFeed())).Version)
}

func TestVersionChangesWithOneStopTime(t *testing.T) {
	original := buildBundle(t, newSource(t, gtfstest.NewFeed()))
	if changed := buildBundle(t, newSource(t, gtfstest.NewFeed().Replace("08:10:00", "08:11:00"))); changed.Version == original.Version {
		t.Errorf("both versions are %s", original.Version)
	}
}

func TestNetworksHaveTheirOwnValidityAndNoFeedAddress(t *testing.T) {
	expect.Equal(t, BuildDocument(newSource(t, gtfstest.NewFeed())).Networks, []api.Network{
		{ID: "a", ValidFrom: new("2027-01-01"), ValidUntil: new("2027-12-31"), HasRealtime: true, Ticketing: api.Ticketing{AppName: new("Tickets")}},
		{ID: "b", HasAlerts: true},
	})
}

func TestDatesBetweenTwoFeedsAreListedAsUncovered(t *testing.T) {
	source := newSource(t, gtfstest.NewFeed().Replace("20270101,20271231", "20270104,20270104"))
	older := testfeeds.ReadFixture(t, "a", gtfstest.NewFeed().Replace("20271231", "20270101")).Schedule
	merged := timetable.Merge(source.Timetable.Networks, []timetable.Schedule{source.Timetable.Schedule, older})
	source.Timetable = timetable.New(merged, source.Region.Location)
	document := BuildDocument(source)
	expect.Equal(t, document.Networks[0].UncoveredDates, &[]string{"2027-01-02", "2027-01-03"})
	expect.Equal(t, len(document.ServiceDays), 2)
}

func TestDeparturesDeriveFromServiceDaysAcrossDaylightSaving(t *testing.T) {
	source := newSource(t, gtfstest.NewFeed().Replace("20270101,20271231", "20270327,20270328"))
	document := BuildDocument(source)
	pattern := document.Patterns[0]
	var departures []string
	for _, dayIndex := range document.Services[pattern.Trips.ServiceIndexes[0]] {
		offset := pattern.Trips.StartTimes[0] + pattern.Profiles[pattern.Trips.ProfileIndexes[0]].Departures[1]
		instant := time.Unix(document.ServiceDays[dayIndex].StartsAt+int64(offset), 0).In(source.Region.Location)
		departures = append(departures, document.Stops[pattern.StopIndexes[1]].Name+" "+instant.Format(time.RFC3339))
	}
	expect.Equal(t, departures, []string{"Lycée 2027-03-27T08:10:00+01:00", "Lycée 2027-03-28T08:10:00+02:00"})
}

func TestPatternsListTheirExceptionalCalls(t *testing.T) {
	patterns := BuildDocument(newSource(t, gtfstest.NewCompleteFeed())).Patterns
	expect.Equal(t, patterns[0].CallHeadsigns, []api.CallHeadsign{{CallIndex: 0, Headsign: "Plage via Lycée"}})
	expect.Equal(t, patterns[0].BookingCalls, []api.BookingCall{{CallIndex: 1, BookingRuleIndex: 0}})
	expect.Equal(t, patterns[1].NoBoardingCalls, []int{1, 2})
	expect.Equal(t, patterns[1].NoAlightingCalls, []int{0})
}

func TestProfileHasArrivalsOnlyWithADwellTime(t *testing.T) {
	patterns := BuildDocument(newSource(t, gtfstest.NewCompleteFeed())).Patterns
	expect.Equal(t, patterns[0].Profiles, []api.TimeProfile{{Departures: []int{0, 300, 1200}}})
	expect.Equal(t, patterns[1].Profiles, []api.TimeProfile{{Arrivals: &[]int{0, 300, 58500}, Departures: []int{0, 420, 58500}}})
}

func TestOnlyParentStopsHaveALocality(t *testing.T) {
	source := newSource(t, gtfstest.NewFeed())
	source.FindLocality = func(point geo.Point) string { return fmt.Sprint("Town ", point.Lat) }
	localities := map[string]string{}
	for _, stop := range BuildDocument(source).Stops {
		if stop.Locality != nil {
			localities[stop.ID] = *stop.Locality
		}
	}
	expect.Equal(t, localities, map[string]string{"a:A-parent": "Town 43.6", "a:B-parent": "Town 43.61", "a:C-parent": "Town 43.64"})
}
