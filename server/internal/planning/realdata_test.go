package planning

import (
	"errors"
	"os"
	"testing"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/streets"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

var sophiaArea = geo.BoundingBox{West: 7.0255, South: 43.6093, East: 7.0878, North: 43.6307}

func loadStreets(tb testing.TB, relativePath string) *streets.Graph {
	tb.Helper()
	file, err := os.Open(testfeeds.GetPath(tb, relativePath))
	if err != nil {
		tb.Fatal(err)
	}
	defer file.Close()
	extract, err := osm.Read(tb.Context(), file, testArea)
	if err != nil {
		tb.Fatal(err)
	}
	return streets.Build(extract)
}

func TestRealFeeds(t *testing.T) {
	source := testfeeds.LoadRiviera(t)

	t.Run("Grasse to Sophia Antipolis uses several networks", func(t *testing.T) {
		f := newFixtureFor(t, source, nil)
		result := f.departAt("Grasse Centre Ville", "St-Philippe", "07:21")
		if len(result.Itineraries) != MaxItineraries {
			t.Fatalf("itineraries = %q, expected a full page", f.formatItineraries(result))
		}
		networks := map[timetable.NetworkIndex]bool{}
		for _, leg := range listRideLegs(result.Itineraries[0]) {
			networks[source.Stops[leg.From.Stop].Network] = true
		}
		if len(networks) < 2 {
			t.Errorf("%q uses one network", f.formatItinerary(result.Itineraries[0]))
		}
	})

	t.Run("the train reaches the bus stop at the station on foot", func(t *testing.T) {
		f := newFixtureFor(t, source, nil)
		legs := f.departAt("Cannes", "Gare SNCF d'Antibes", "10:00").Itineraries[0].Legs
		if len(legs) != 2 || legs[0].Mode != Train || legs[1].DistanceM != 122 {
			t.Errorf("legs = %+v, expected a train and a walk of 122 m", legs[len(legs)-1])
		}
	})

	t.Run("every itinerary obeys the rules", func(t *testing.T) {
		f := newFixtureFor(t, source, nil)
		for index, request := range listBenchmarkRequests(f, timetabletest.Date, testArea) {
			f.request = request
			f.request.IsArriveBy = index%2 == 0
			f.live.Now = request.Time.AddDate(0, 0, 2) // Every booking deadline has passed.
			for _, itinerary := range f.planPage("").Itineraries {
				reference := &bruteForce{source: source, request: f.request, now: f.live.Now}
				if err := errors.Join(checkLegSequence(f.request, itinerary), checkRides(reference, itinerary)); err != nil {
					t.Errorf("%q: %v", f.formatItinerary(itinerary), err)
				}
			}
		}
	})

	t.Run("a trip between addresses follows streets", func(t *testing.T) {
		f := newFixtureFor(t, source, loadStreets(t, "map/sophia-2019.osm.pbf"))
		f.request.Origin = Place{Point: geo.Point{Lat: 43.6225, Lon: 7.0455}}
		f.request.Destination = Place{Point: geo.Point{Lat: 43.6160, Lon: 7.0720}}
		f.request.Time = timetabletest.ParseInstant("08:00")
		legs := f.planPage("").Itineraries[0].Legs
		for _, walk := range []Leg{legs[0], legs[len(legs)-1]} {
			if walk.Mode != Walk || !walk.FollowsStreets || len(walk.Geometry) <= 2 {
				t.Errorf("leg = %+v, expected a walk along streets", walk)
			}
		}
	})
}
