package geocode_test

import (
	"os"
	"slices"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/geocode"
	"mimosa/server/internal/osm"
)

var region = geo.BoundingBox{West: 6.6, South: 43.4, East: 7.45, North: 43.95}

const addressHeader = "numero;rep;nom_voie;code_postal;nom_commune;lon;lat\n"

const addressRows = `1;;Boulevard de la Croisette;06400;Cannes;7.0180;43.5510
4;;Boulevard de la Croisette;06400;Cannes;7.0190;43.5510
4;bis;Boulevard de la Croisette;06400;Cannes;7.0191;43.5510
4;ter;Boulevard de la Croisette;06400;Cannes;7.0192;43.5510
4;a;Boulevard de la Croisette;06400;Cannes;7.0193;43.5510
90;;Boulevard de la Croisette;06400;Cannes;7.0350;43.5450
12;;Rue d’Antibes;06400;Cannes;7.0200;43.5525
7;;Boulevard Montfleury;06400;Cannes;7.0260;43.5570
20;;Boulevard Carnot;06400;Cannes;7.0170;43.5580
30;;Route de Grasse;06400;Cannes;7.0100;43.5600
20;;Boulevard Carnot;06130;Grasse;6.9230;43.6540
30;;Route de Cannes;06130;Grasse;6.9300;43.6400
8;;Rue du 8 Mai 1945;06130;Grasse;6.9220;43.6570
5;;chemin de Saint-Claude;06600;Antibes;7.1000;43.5950
3;;Avenue du Château;06600;Antibes;7.1150;43.5900
9;;Avenue du Maréchal Foch;06600;Antibes;7.1230;43.5780
`

var places = []osm.Place{
	{Name: "Saint-Jacques", Category: osm.CategoryDistrict, Point: geo.Point{Lat: 43.6480, Lon: 6.9150}},
	{Name: "La Salis", Aliases: "plage", Category: osm.CategoryBeach, Point: geo.Point{Lat: 43.5700, Lon: 7.1270}},
	{Name: "Lycée Carnot", Category: osm.CategorySchool, Point: geo.Point{Lat: 43.5620, Lon: 7.0170}},
	{Name: "Lycée Carnot", Category: osm.CategoryBusiness, Point: geo.Point{Lat: 43.5621, Lon: 7.0171}},
}

func loadIndex(t testing.TB, addressFile string) *geocode.Index {
	t.Helper()
	addressData, _, err := geocode.CompileAddresses(strings.NewReader(addressFile), region)
	expect.NoError(t, err)
	placeData, err := geocode.CompilePlaces(places)
	expect.NoError(t, err)
	index, err := geocode.Load(addressData, placeData)
	expect.NoError(t, err)
	return index
}

func listLabels(results []geocode.Result) (labels []string) {
	for _, result := range results {
		labels = append(labels, result.FormatLabel())
	}
	return labels
}

func expectFirstLabel(t *testing.T, results []geocode.Result, expected string) {
	t.Helper()
	if labels := listLabels(results); len(labels) == 0 || labels[0] != expected {
		t.Fatalf("actual %q, expected %q first", labels, expected)
	}
}

func TestSearchRanksTheIntendedResultFirst(t *testing.T) {
	const croisette = "Boulevard de la Croisette, Cannes"
	index := loadIndex(t, addressHeader+addressRows)
	for _, testCase := range []struct{ name, query, expected string }{
		{"abbreviation", "1 bd de la croisette cannes", "1 " + croisette},
		{"contraction", "9 av mal foch", "9 Avenue du Maréchal Foch, Antibes"},
		{"any word order", "cannes croisette 1 bd", "1 " + croisette},
		{"no house number", "croisette", croisette},
		{"incomplete last word", "1 boulevard de la cro", "1 " + croisette},
		{"incomplete word that is an abbreviation", "avenue du ch", "Avenue du Château, Antibes"},
		{"omitted letter", "1 croisete cannes", "1 " + croisette},
		{"added letter", "1 croissette cannes", "1 " + croisette},
		{"wrong letter", "1 croizette cannes", "1 " + croisette},
		{"transposed letters", "1 corisette cannes", "1 " + croisette},
		{"typo in an incomplete word", "1 bd croiz", "1 " + croisette},
		{"added space", "mont fleury", "Boulevard Montfleury, Cannes"},
		{"omitted space", "chemin stclaude", "Chemin de Saint-Claude, Antibes"},
		{"other apostrophe", "12 RUE D'ANTIBES", "12 Rue d’Antibes, Cannes"},
		{"number without its suffixed neighbours", "4 croisette", "4 " + croisette},
		{"bis", "4 bis croisette", "4 bis " + croisette},
		{"attached ter", "4ter bd croisette", "4 ter " + croisette},
		{"letter for bis", "4b croisette", "4 bis " + croisette},
		{"letter suffix", "4 a croisette", "4A " + croisette},
		{"suffix that also begins a word", "croisette cannes 4 b", "4 bis " + croisette},
		{"suffix last", "croisette 4 bis", "4 bis " + croisette},
		{"number that is also in the name", "8 rue du 8 mai", "8 Rue du 8 Mai 1945, Grasse"},
		{"number only in the name", "rue du 8 mai", "Rue du 8 Mai 1945, Grasse"},
		{"wrong street type", "1 avenue de la croisette", "1 " + croisette},
		{"wrong commune", "12 rue d'antibes 06130 grasse", "12 Rue d’Antibes, Cannes"},
		{"pasted address", "Villa Rose, 1, boulevard de la Croisette, 06400 Cannes, France", "1 " + croisette},
		{"postcode", "20 bd carnot 06130", "20 Boulevard Carnot, Grasse"},
		{"street named after a commune", "route de cannes grasse", "Route de Cannes, Grasse"},
		{"its converse", "route de grasse cannes", "Route de Grasse, Cannes"},
		{"commune before its streets", "antib", "Antibes"},
		{"commune by postcode", "06130", "Grasse"},
		{"district instead of the commune", "20 bd carnot saint jacques", "20 Boulevard Carnot, Grasse"},
		{"place by its type", "plage antibes", "La Salis"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			expectFirstLabel(t, index.Search(testCase.query, nil), testCase.expected)
		})
	}
}

func TestSearchRanksNearerStreetOfTheSameNameFirst(t *testing.T) {
	index := loadIndex(t, addressHeader+addressRows)
	expectFirstLabel(t, index.Search("20 bd carnot", &geo.Point{Lat: 43.55, Lon: 7.01}), "20 Boulevard Carnot, Cannes")
	expectFirstLabel(t, index.Search("20 bd carnot", &geo.Point{Lat: 43.65, Lon: 6.92}), "20 Boulevard Carnot, Grasse")
}

func TestTypedCommuneOutweighsDistance(t *testing.T) {
	results := loadIndex(t, addressHeader+addressRows).Search("20 bd carnot grasse", &geo.Point{Lat: 43.558, Lon: 7.017})
	expectFirstLabel(t, results, "20 Boulevard Carnot, Grasse")
}

func TestUnknownHouseNumberGivesItsStreetAtTheNearestNumber(t *testing.T) {
	actual := loadIndex(t, addressHeader+addressRows).Search("88 croisette", nil)
	expected := []geocode.Result{
		{Name: "Boulevard de la Croisette", Locality: "Cannes", Kind: geocode.KindStreet, Point: geo.Point{Lat: 43.545, Lon: 7.035}},
	}
	if !slices.Equal(actual, expected) {
		t.Errorf("actual %+v, expected %+v", actual, expected)
	}
}

func TestPlaceMappedTwiceIsListedOnce(t *testing.T) {
	results := loadIndex(t, addressHeader+addressRows).Search("lycee", nil)
	if len(results) != 1 || results[0].Kind != geocode.KindSchool {
		t.Errorf("actual %+v, expected one school", results)
	}
}

func TestSearchFindsNothingForUnrelatedText(t *testing.T) {
	index := loadIndex(t, addressHeader+addressRows)
	for _, query := range []string{"", " ,", "🚌", "zzzzzz", "rue zzzzzz", "de la"} {
		if labels := listLabels(index.Search(query, nil)); len(labels) > 0 {
			t.Errorf("%q: actual %q, expected nothing", query, labels)
		}
	}
}

func TestMisspelledWordIsNotSplitIntoFragments(t *testing.T) {
	index := loadIndex(t, addressHeader+`1;;Route des Colles;06410;Biot;7.07;43.61
1;;Route des Courmettes;06410;Biot;7.07;43.62
1;;Les Jardins du Co;06410;Biot;7.07;43.63`)
	if actual, expected := listLabels(index.Search("route des coles", nil)), []string{"Route des Colles, Biot"}; !slices.Equal(actual, expected) {
		t.Errorf("actual %q, expected %q", actual, expected)
	}
}

func TestIndexWithoutAddressesFindsPlaces(t *testing.T) {
	placeData, err := geocode.CompilePlaces(places)
	expect.NoError(t, err)
	index, err := geocode.Load(nil, placeData)
	expect.NoError(t, err)
	expectFirstLabel(t, index.Search("salis", nil), "La Salis")
}

// The files hold addressRows and places. Every later release must read them.
func TestLoadReadsStoredFormatVersion1(t *testing.T) {
	addressData, addressErr := os.ReadFile("testdata/addresses-v1.gob")
	placeData, placeErr := os.ReadFile("testdata/places-v1.gob")
	if addressErr != nil || placeErr != nil {
		t.Fatal(addressErr, placeErr)
	}
	stored, err := geocode.Load(addressData, placeData)
	expect.NoError(t, err)
	current := loadIndex(t, addressHeader+addressRows)
	for _, query := range []string{"4 bis croisette 06400", "plage", "grasse", "carnot"} {
		if actual, expected := stored.Search(query, nil), current.Search(query, nil); !slices.Equal(actual, expected) {
			t.Errorf("%q: actual %+v, expected %+v", query, actual, expected)
		}
	}
}

func FuzzSearch(f *testing.F) {
	index := loadIndex(f, addressHeader+addressRows)
	f.Add("4 bis bd de la croisette, 06400 cannes")
	f.Fuzz(func(t *testing.T, query string) {
		if results := index.Search(query, nil); len(results) > geocode.MaxResultCount {
			t.Errorf("%d results", len(results))
		}
	})
}
