package httpapi

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"mimosa/server/internal/api"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/geocode"
)

func loadCarnotIndex(t *testing.T) *geocode.Index {
	t.Helper()
	data, _, err := geocode.CompileAddresses(strings.NewReader(`numero;nom_voie;nom_commune;lon;lat
20;Boulevard Carnot;Cannes;7.017;43.558
20;Boulevard Carnot;Grasse;6.923;43.654`), geo.BoundingBox{West: 6.6, South: 43.4, East: 7.45, North: 43.95})
	expect.NoError(t, err)
	index, err := geocode.Load(data, nil)
	expect.NoError(t, err)
	return index
}

func newGeocodeClient(t *testing.T, index *geocode.Index) *testClient {
	t.Helper()
	return newTestClient(t, struct {
		*GeocodeHandler
		otherHandlers
	}{GeocodeHandler: &GeocodeHandler{GetIndex: func() *geocode.Index { return index }}})
}

func TestGeocodeListsAddressesNearestFirst(t *testing.T) {
	response := newGeocodeClient(t, loadCarnotIndex(t)).get("/geocode?q=20+bd+carn&lat=43.55&lon=7.01")
	const name = "20 Boulevard Carnot"
	expected := []api.PlaceSuggestion{
		{Label: name + ", Cannes", Name: name, Locality: "Cannes", Kind: api.PlaceKindAddress, Lat: 43.558, Lon: 7.017},
		{Label: name + ", Grasse", Name: name, Locality: "Grasse", Kind: api.PlaceKindAddress, Lat: 43.654, Lon: 6.923},
	}
	if difference := cmp.Diff(expected, decodeBody[api.PlaceSuggestionList](t, response).Places); difference != "" {
		t.Errorf("(-expected +actual):\n%s", difference)
	}
}

func TestGeocodeListsNothingInARegionWithoutAddresses(t *testing.T) {
	if places := decodeBody[api.PlaceSuggestionList](t, newGeocodeClient(t, nil).get("/geocode?q=carnot")).Places; len(places) > 0 {
		t.Errorf("actual %+v, expected no place", places)
	}
}

func TestGeocodeNamesTheMissingCoordinate(t *testing.T) {
	client := newGeocodeClient(t, nil)
	for query, expected := range map[string]string{"lat=43.55": "lon", "lon=7.01": "lat"} {
		problem := expectProblem(t, client.get("/geocode?q=carnot&"+query), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
		if problem.Field == nil || *problem.Field != expected {
			t.Errorf("%s: actual %+v, expected the field %q", query, problem, expected)
		}
	}
}
