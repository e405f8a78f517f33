package httpapi

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bikes"
	"mimosa/server/internal/geo"
)

var bikesNow = time.Date(2026, 12, 1, 8, 0, 0, 0, time.UTC)

func listBikeStations(t *testing.T, stations ...bikes.Station) []api.BikeStation {
	t.Helper()
	client := newTestClient(t, struct {
		*BikesHandler
		otherHandlers
	}{BikesHandler: &BikesHandler{
		Now:         func() time.Time { return bikesNow },
		Location:    time.UTC,
		GetStations: func() *bikes.Snapshot { return &bikes.Snapshot{Stations: stations} },
	}})
	return decodeBody[api.BikeStationList](t, client.get("/bikes")).Stations
}

func TestBikesListsDocksAndParkingZones(t *testing.T) {
	point := geo.Point{Lat: 43.58, Lon: 7.12}
	actual := listBikeStations(t,
		bikes.Station{ID: "bikes1:dock", Name: "Gare", Point: point, FreeBikes: 3, EmptySlots: new(7), UpdatedAt: bikesNow},
		bikes.Station{ID: "bikes1:zone", Name: "Salis", Point: point, UpdatedAt: bikesNow})
	expected := []api.BikeStation{
		{ID: "bikes1:dock", Name: "Gare", Lat: 43.58, Lon: 7.12, FreeBikes: 3, EmptySlots: new(7), UpdatedAt: bikesNow},
		{ID: "bikes1:zone", Name: "Salis", Lat: 43.58, Lon: 7.12, UpdatedAt: bikesNow},
	}
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("(-expected +actual):\n%s", difference)
	}
}

func TestBikesOmitsAnExpiredStatus(t *testing.T) {
	if actual := listBikeStations(t, bikes.Station{ID: "bikes1:dock", UpdatedAt: bikesNow.Add(-bikes.MaxStatusAge)}); len(actual) > 0 {
		t.Errorf("actual %+v, expected no station", actual)
	}
}
