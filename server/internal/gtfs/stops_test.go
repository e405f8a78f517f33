package gtfs

import (
	"fmt"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

// newFeedWithStops returns a feed whose one trip calls at each of stops: rows of id, name and latitude.
// A latitude of 0.001° is 111 m.
func newFeedWithStops(stops ...string) gtfstest.Feed {
	files := gtfstest.NewFeed()
	files["stop_times.txt"] = joinRows(stopTimesHeader, "T1,08:00:00,08:00:00,C,0")
	for index, stop := range stops {
		id, _, _ := strings.Cut(stop, ",")
		files["stops.txt"] += stop + ",7.1\n"
		files["stop_times.txt"] += fmt.Sprintf("T1,09:00:00,09:00:00,%s,%d\n", id, index+1)
	}
	return files
}

func readAfter(t *testing.T, previous, next gtfstest.Feed) *timetable.Timetable {
	t.Helper()
	assignments := readFeed(t, previous).ParentAssignments
	return readTimetable(t, next, func(options *Options) { options.ParentAssignments = assignments })
}

func TestNearbyPlatformsWithMatchingNamesShareAParent(t *testing.T) {
	tt := readTimetable(t, newFeedWithStops("P1,POLE D'ECHANGES ANTIBES,43.700", "P2,POLE D'ECHANGES D'ANTIBES,43.702"))
	parent := findParent(t, tt, "P1")
	expect.Equal(t, findParent(t, tt, "P2"), parent)
	expect.Equal(t, fmt.Sprintf("%s %.3f", parent.Name, parent.Point.Lat), "Pole d'Echanges Antibes 43.701")
}

func TestPlatformsGetDistinctParents(t *testing.T) {
	for name, secondPlatform := range map[string]string{
		"with the same name more than 250 m apart": "P2,MAIRIE,43.7025",
		"with different names at one point":        "P2,MAIRIE ANNEXE,43.700",
	} {
		t.Run(name, func(t *testing.T) {
			tt := readTimetable(t, newFeedWithStops("P1,MAIRIE,43.700", secondPlatform))
			if findParent(t, tt, "P1").ID == findParent(t, tt, "P2").ID {
				t.Error("the platforms share a parent")
			}
		})
	}
}

func TestGeneratedParentIDSurvivesALaterImport(t *testing.T) {
	first := newFeedWithStops("P1,MAIRIE,43.700", "P2,MAIRIE,43.701")
	expectedID := findParent(t, readTimetable(t, first), "P1").ID
	for name, platforms := range map[string][]string{
		"that removes a platform":       {"P2,MAIRIE,43.701"},
		"that adds a platform":          {"P0,MAIRIE,43.700", "P1,MAIRIE,43.700", "P2,MAIRIE,43.701"},
		"that renames the stop":         {"P0,HOTEL DE VILLE,43.700", "P2,HOTEL DE VILLE,43.701"},
		"that renumbers every platform": {"Q1,MAIRIE,43.700", "Q2,MAIRIE,43.701"},
	} {
		t.Run(name, func(t *testing.T) {
			tt := readAfter(t, first, newFeedWithStops(platforms...))
			for _, platform := range platforms {
				id, _, _ := strings.Cut(platform, ",")
				expect.Equal(t, findParent(t, tt, id).ID, expectedID)
			}
		})
	}
}

func TestPlatformIDReusedElsewhereGetsANewParent(t *testing.T) {
	tt := readAfter(t, newFeedWithStops("P1,MAIRIE,43.700"), newFeedWithStops("P1,STADE,43.800"))
	if _, isFound := tt.FindStop("n:P1-parent"); isFound {
		t.Error("the id of Mairie's parent now refers to Stade")
	}
}

func TestGeneratedParentIDDiffersFromEveryStopID(t *testing.T) {
	tt := readTimetable(t, newFeedWithStops("P1,MAIRIE,43.700", "P1-parent,STADE,43.800"))
	expect.Equal(t, findStop(t, tt, "P1-parent").Name, "Stade")
	expect.Equal(t, findParent(t, tt, "P1").Name, "Mairie")
}

func TestWheelchairAccess(t *testing.T) {
	for _, test := range []struct{ station, platform, expected string }{
		{"1", "0", "yes"}, {"2", "", "no"}, {"1", "2", "no"}, {"", "1", "yes"}, {"0", "", "unknown"},
	} {
		files := gtfstest.NewFeed()
		files["stops.txt"] = joinRows("stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding",
			"A,Marché,43.60,7,0,S,"+test.platform, "S,Marché,43.60,7,1,,"+test.station,
			"E,Entrée,,,2,S,", "B,Lycée,43.61,7,,,", "C,Plage,43.64,7,,,")
		expect.Equal(t, findStop(t, readTimetable(t, files), "A").Wheelchair.String(), test.expected)
	}
}

func TestGeneratedParentIsStepFreeOnlyWhenAllItsPlatformsAre(t *testing.T) {
	for secondAccess, expected := range map[string]string{"1": "yes", "0": "unknown", "2": "unknown"} {
		files := gtfstest.NewFeed()
		files["stops.txt"] = joinRows("stop_id,stop_name,stop_lat,stop_lon,wheelchair_boarding",
			"A,Marché,43.6,7,1", "B,Marché,43.6,7,"+secondAccess, "C,Marché,43.6,7,1")
		expect.Equal(t, findParent(t, readTimetable(t, files), "A").Wheelchair.String(), expected)
	}
}

func TestStopOutsideTheRegionIsKeptOnlyOnATripThatEntersIt(t *testing.T) {
	files := gtfstest.NewFeed()
	files["stops.txt"] += joinRows("MRS,Marseille,43.30,5.38", "LYS,Lyon,45.76,4.86")
	files["trips.txt"] += joinRows("R1,DAILY,ENTERS,", "R1,DAILY,OUTSIDE,")
	files["stop_times.txt"] += formatStopTimes("ENTERS", "MRS 06:00, A 08:00") + formatStopTimes("OUTSIDE", "LYS 06:00, MRS 08:00")
	tt := readTimetable(t, files)
	expect.Equal(t, listTripIDs(tt.Schedule), []string{"n:ENTERS", "n:T1"})
	expect.Equal(t, findStop(t, tt, "MRS").Name, "Marseille")
	if _, isFound := tt.FindStop("n:LYS"); isFound {
		t.Error("Lyon is kept")
	}
}

func TestFormatName(t *testing.T) {
	for name, expected := range map[string]string{
		"POLE D'ECHANGES ANTIBES":        "Pole d'Echanges Antibes",
		"GARE SNCF":                      "Gare SNCF",
		"ST-PHILIPPE":                    "St-Philippe",
		"L’ÎLE DE LA RÉUNION":            "L’Île de la Réunion",
		"G.R. VALBONNE SOPHIA-ANTIPOLIS": "G.R. Valbonne Sophia-Antipolis",
		"JUAN-LES-PINS / LE PORT":        "Juan-les-Pins / Le Port",
		"ZAC JEAN XXIII QUAI 2B":         "ZAC Jean XXIII Quai 2B",
		"BD DU 1ER MAI":                  "Bd du 1er Mai",
		"BATIMENT D":                     "Batiment D",
		"Gare  de la BOCCA":              "Gare de la BOCCA",
	} {
		expect.Equal(t, formatName(name), expected)
	}
}
