package bikes_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"mimosa/server/internal/bikes"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/testfeeds"
)

var pollTime = time.Date(2026, 12, 1, 8, 0, 0, 0, time.UTC)

const (
	dockInformation = `{"station_id": "a", "name": "Gare", "lat": 43.58, "lon": 7.12}`
	zoneInformation = `{"station_id": "a", "name": "Gare", "lat": 43.58, "lon": 7.12, "is_virtual_station": true}`
	openStatus      = `"station_id": "a", "is_installed": true, "is_renting": true, "is_returning": true`
	dockStatus      = `{` + openStatus + `, "num_bikes_available": 3, "num_docks_available": 7}`
	mixedTypes      = `{"data": {"vehicle_types": [
		{"vehicle_type_id": "bike", "form_factor": "bicycle"}, {"vehicle_type_id": "kick", "form_factor": "scooter"}]}}`
)

// feed maps file names to contents. Its gbfs.json, unless given, lists them in the form of 2.x.
type feed map[string]string

func newFeed(information, status string) feed {
	return feed{"station_information": wrapStations(information), "station_status": wrapStations(status)}
}

func wrapStations(stations string) string { return `{"data": {"stations": [` + stations + `]}}` }

func (f feed) withFile(name, content string) feed {
	f[name] = content
	return f
}

func (f feed) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	name := strings.TrimSuffix(request.URL.Path[1:], ".json")
	content, exists := f[name]
	if !exists && name == "gbfs" {
		var links []string
		for name := range f {
			links = append(links, fmt.Sprintf(`{"name": %q, "url": "http://%s/%s.json"}`, name, request.Host, name))
		}
		content = `{"data": {"en": {"feeds": [` + strings.Join(links, ",") + `]}}}`
	}
	if content == "503" {
		writer.WriteHeader(http.StatusServiceUnavailable)
	}
	_, _ = writer.Write([]byte(content))
}

func newPoller(t *testing.T, feeds ...feed) *bikes.Poller {
	t.Helper()
	var addresses []string
	for _, f := range feeds {
		server := httptest.NewServer(f)
		t.Cleanup(server.Close)
		addresses = append(addresses, server.URL+"/gbfs.json")
	}
	return bikes.NewPoller(addresses, func() time.Time { return pollTime })
}

func pollFeeds(t *testing.T, poller *bikes.Poller) *bikes.Snapshot {
	t.Helper()
	for _, task := range poller.ListTasks(time.Minute) {
		expect.NoError(t, task.Run(t.Context()))
	}
	return poller.GetSnapshot()
}

func TestEveryVersionGivesTheSameStation(t *testing.T) {
	expected := []bikes.Station{
		{ID: "bikes1:12", Name: "Gare", Point: geo.Point{Lat: 43.58, Lon: 7.12}, FreeBikes: 3, EmptySlots: new(7), UpdatedAt: pollTime},
	}
	const position = `"lat": 43.58, "lon": 7.12`
	const flags = `"is_installed": true, "is_renting": true, "is_returning": true`
	for version, f := range map[string]feed{
		"1.0": newFeed(`{"station_id": 12, "name": "Gare", `+position+`}`,
			`{"station_id": 12, "num_bikes_available": 3, "num_docks_available": 7, "is_installed": 1, "is_renting": 1, "is_returning": 1}`),
		"2.3": newFeed(`{"station_id": "12", "name": "Gare", `+position+`}`,
			`{"station_id": "12", "num_bikes_available": 3, "num_docks_available": 7, `+flags+`}`),
		"3.0": newFeed(`{"station_id": "12", "name": [{"text": "Station", "language": "en"}, {"text": "Gare", "language": "fr"}], `+position+`}`,
			`{"station_id": "12", "num_vehicles_available": 3, "num_docks_available": 7, `+flags+`}`).
			withFile("gbfs", `{"data": {"feeds": [{"name": "station_information", "url": "station_information.json"},
				{"name": "station_status", "url": "station_status.json"}]}}`),
	} {
		if difference := cmp.Diff(expected, pollFeeds(t, newPoller(t, f)).Stations); difference != "" {
			t.Errorf("version %s (-expected +actual):\n%s", version, difference)
		}
	}
}

func describeStations(stations []bikes.Station) string {
	var descriptions []string
	for _, station := range stations {
		slots := "unlimited"
		if station.EmptySlots != nil {
			slots = fmt.Sprint(*station.EmptySlots)
		}
		descriptions = append(descriptions, fmt.Sprintf("%d bikes, %s slots", station.FreeBikes, slots))
	}
	return strings.Join(descriptions, "; ")
}

func TestStationCounts(t *testing.T) {
	withFalse := func(key string) string { return strings.Replace(dockStatus, key+`": true`, key+`": false`, 1) }
	const zoneStatus = `{` + openStatus + `, "num_bikes_available": 3}`
	const fullStatus = `{` + openStatus + `, "num_bikes_available": 3, "num_docks_available": 0}`
	const mixedStatus = `{` + openStatus + `, "num_bikes_available": 5, "num_docks_available": 6,
		"vehicle_types_available": [{"vehicle_type_id": "bike", "count": 1}, {"vehicle_type_id": "kick", "count": 4}],
		"vehicle_docks_available": [{"vehicle_type_ids": ["bike"], "count": 2}, {"vehicle_type_ids": ["kick"], "count": 4}]}`
	for _, testCase := range []struct {
		name     string
		feed     feed
		expected string
	}{
		{"not installed", newFeed(dockInformation, withFalse("is_installed")), ""},
		{"not renting", newFeed(dockInformation, withFalse("is_renting")), "0 bikes, 7 slots"},
		{"not returning", newFeed(zoneInformation, withFalse("is_returning")), "3 bikes, 0 slots"},
		{"full docks", newFeed(dockInformation, fullStatus), "3 bikes, 0 slots"},
		{"zone without a dock count", newFeed(zoneInformation, zoneStatus), "3 bikes, unlimited slots"},
		{"zone with a dock count of zero", newFeed(zoneInformation, fullStatus), "3 bikes, unlimited slots"},
		{"zone with a capacity", newFeed(strings.Replace(zoneInformation, "}", `, "capacity": 5}`, 1), zoneStatus), "3 bikes, 2 slots"},
		{"bicycles among scooters", newFeed(dockInformation, mixedStatus).withFile("vehicle_types", mixedTypes), "1 bikes, 2 slots"},
		{"mixed fleet without counts by type", newFeed(dockInformation, dockStatus).withFile("vehicle_types", mixedTypes), "0 bikes, 7 slots"},
		{"scooters only", newFeed(dockInformation, dockStatus).withFile("vehicle_types", strings.Replace(mixedTypes, "bicycle", "moped", 1)), ""},
		{"one invalid station", newFeed(dockInformation+`, {"station_id": "b", "lat": "north"}`, dockStatus), "3 bikes, 7 slots"},
		{"repeated station", newFeed(dockInformation, dockStatus+","+dockStatus), "3 bikes, 7 slots"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			if actual := describeStations(pollFeeds(t, newPoller(t, testCase.feed)).Stations); actual != testCase.expected {
				t.Errorf("actual %q, expected %q", actual, testCase.expected)
			}
		})
	}
}

func TestInvalidResponseNamesItsCauseAndKeepsThePreviousStations(t *testing.T) {
	for _, testCase := range []struct{ name, content, expected string }{
		{"gbfs", "<!DOCTYPE html>", `gbfs.json: the response, which starts with "<!DOCTYPE html>", is not a GBFS file`},
		{"gbfs", `{"data": {}}`, "gbfs.json: the response has no valid list of feeds"},
		{"gbfs", `{"data": {"feeds": []}}`, "station_information: gbfs.json does not list it"},
		{"station_information", wrapStations(`{"station_id": "a"}`), "data.stations[0]: lat 0 and lon 0 are missing"},
		{"station_information", wrapStations(""), "no station_id of station_status is in station_information"},
		{"station_status", "", "station_status: the response is empty"},
		{"station_status", "503", "HTTP status 503"},
		{"station_status", wrapStations(dockStatus)[:40], "unexpected end of JSON input"},
		{"station_status", `{"error": "invalid key"}`, "the response has no data object"},
		{"station_status", `{"data": {"stations": null}}`, "the response has no list data.stations"},
		{"station_status", wrapStations(strings.Repeat("{},", 20_000) + "{}"), "the limit is 20000"},
	} {
		f := newFeed(dockInformation, dockStatus)
		poller := newPoller(t, f)
		previous := pollFeeds(t, poller)
		f[testCase.name] = testCase.content
		err := poller.ListTasks(time.Minute)[0].Run(t.Context())
		expect.ErrorText(t, err, testCase.expected)
		if poller.GetSnapshot() != previous {
			t.Errorf("%q: the snapshot was replaced", testCase.expected)
		}
	}
}

// writeLocalFeed writes a feed to a temporary directory and returns the directory's file address
// and a gbfs.json that lists the files.
func writeLocalFeed(t *testing.T) (address, discovery string) {
	t.Helper()
	directory := t.TempDir()
	address = "file://" + directory
	discovery = fmt.Sprintf(`{"data": {"feeds": [{"name": "station_information", "url": "%s/station_information.json"},
		{"name": "station_status", "url": "%[1]s/station_status.json"}]}}`, address)
	for name, content := range newFeed(dockInformation, dockStatus).withFile("gbfs", discovery) {
		expect.NoError(t, os.WriteFile(filepath.Join(directory, name+".json"), []byte(content), 0o600))
	}
	return address, discovery
}

func TestLocalDiscoveryCanListLocalFiles(t *testing.T) {
	address, _ := writeLocalFeed(t)
	if stations := pollFeeds(t, bikes.NewPoller([]string{address + "/gbfs.json"}, time.Now)).Stations; len(stations) != 1 {
		t.Errorf("actual %+v, expected one station", stations)
	}
}

func TestRemoteDiscoveryCannotListLocalFiles(t *testing.T) {
	_, discovery := writeLocalFeed(t)
	err := newPoller(t, feed{"gbfs": discovery}).ListTasks(time.Minute)[0].Run(t.Context())
	if err == nil || !strings.Contains(err.Error(), `the scheme "file"`) {
		t.Errorf("actual error %v, expected a refusal of the scheme", err)
	}
}

func TestFeedsWithTheSameStationIDStayDistinct(t *testing.T) {
	stations := pollFeeds(t, newPoller(t, newFeed(dockInformation, dockStatus), newFeed(dockInformation, dockStatus))).Stations
	if len(stations) != 2 || stations[0].ID == stations[1].ID || stations[1].SystemIndex != 1 {
		t.Errorf("actual %+v, expected one station in each system", stations)
	}
}

func TestLayoutVersionChangesOnlyWhenAStationMoves(t *testing.T) {
	f := newFeed(dockInformation, dockStatus)
	poller := newPoller(t, f)
	initial := pollFeeds(t, poller).LayoutVersion

	f["station_status"] = wrapStations(strings.Replace(dockStatus, "3", "2", 1))
	if pollFeeds(t, poller).LayoutVersion != initial {
		t.Error("a new count changed LayoutVersion")
	}
	f["station_information"] = wrapStations(strings.Replace(dockInformation, "43.58", "43.59", 1))
	if pollFeeds(t, poller).LayoutVersion == initial {
		t.Error("a new position kept LayoutVersion")
	}
}

func TestStatusExpiresAfterTenMinutes(t *testing.T) {
	station := bikes.Station{FreeBikes: 1, UpdatedAt: pollTime}
	for age, expected := range map[time.Duration]bool{10*time.Minute - time.Second: true, 10 * time.Minute: false} {
		if now := pollTime.Add(age); station.CanRent(now) != expected || station.CanReturn(now) != expected {
			t.Errorf("after %s: CanRent %t, CanReturn %t, expected %t", age, station.CanRent(now), station.CanReturn(now), expected)
		}
	}
}

func TestPollTimeIsSetByAFeedWithoutStations(t *testing.T) {
	poller := newPoller(t, newFeed("", ""))
	pollFeeds(t, poller)
	expect.Equal(t, poller.GetPollTime(0), pollTime)
}

func TestAgeCountsFromThePollNotFromLastUpdated(t *testing.T) {
	status := fmt.Sprintf(`{"last_updated": %d, "data": {"stations": [%s]}}`, pollTime.Add(-6*time.Hour).Unix(), dockStatus)
	stations := pollFeeds(t, newPoller(t, newFeed(dockInformation, dockStatus).withFile("station_status", status))).Stations
	if !stations[0].CanRent(pollTime) {
		t.Error("a station that was polled now cannot rent")
	}
}

func TestEveryRealCaptureLoads(t *testing.T) {
	// The captures are served locally, so gbfs.json must not keep its publisher's addresses.
	publisherDirectory := regexp.MustCompile(`https?://[^"]*/`)
	type totals struct{ stationCount, bikeCount int }
	for capture, expected := range map[string]totals{"velib-v1": {11, 216}, "vlille-v2.3": {8, 28}, "naolib-v3.0": {2, 4}} {
		paths, err := filepath.Glob(testfeeds.GetPath(t, "gbfs/"+capture+"/*.json"))
		expect.NoError(t, err)
		f := feed{}
		for _, path := range paths {
			content, err := os.ReadFile(path)
			expect.NoError(t, err)
			f[strings.TrimSuffix(filepath.Base(path), ".json")] = publisherDirectory.ReplaceAllString(string(content), "")
		}
		var actual totals
		for _, station := range pollFeeds(t, newPoller(t, f)).Stations {
			actual = totals{actual.stationCount + 1, actual.bikeCount + station.FreeBikes}
		}
		if actual != expected {
			t.Errorf("%s: actual %+v, expected %+v", capture, actual, expected)
		}
	}
}
