package httpapi

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bundle"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/region"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
)

var bundleImportedAt = time.Date(2027, time.January, 4, 3, 30, 0, 0, time.UTC)

func newTimetableClient(t *testing.T, importedAt time.Time) (*testClient, *bundle.Bundle) {
	schedule := testfeeds.ReadFixture(t, "a", gtfstest.NewCompleteFeed()).Schedule
	current, err := bundle.Build(bundle.Source{
		Region:     &region.Region{Location: time.UTC, Networks: []region.Network{{ID: "a", Colour: "#123456"}}},
		Timetable:  timetable.New(schedule, time.UTC),
		ImportedAt: map[string]time.Time{"a": importedAt},
	})
	expect.NoError(t, err)
	return newTestClient(t, struct {
		*TimetableHandler
		otherHandlers
	}{TimetableHandler: &TimetableHandler{GetBundle: func() *bundle.Bundle { return current }}}), current
}

func getWithHeader(client *testClient, target, name, value string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, target, nil)
	request.Header.Set(name, value)
	return client.do(request)
}

func TestTimetableVersionHasTheImportTimeOfEachNetwork(t *testing.T) {
	client, current := newTimetableClient(t, bundleImportedAt)
	expect.Equal(t, decodeBody[api.TimetableVersion](t, client.get("/timetable/version")),
		api.TimetableVersion{Version: current.Version, Networks: []api.NetworkFreshness{{ID: "a", ImportedAt: &bundleImportedAt}}})
}

func TestBundleIsSentAsPrecompressed(t *testing.T) {
	client, current := newTimetableClient(t, bundleImportedAt)
	response := getWithHeader(client, "/timetable/bundle", "Accept-Encoding", "br, gzip;q=0.8")
	expect.Equal(t, response.Header().Get("Content-Encoding"), "gzip")
	expect.Equal(t, response.Body.Bytes(), current.Gzip)
}

func TestBundleIsPlainJSONForAClientWithoutGzip(t *testing.T) {
	client, current := newTimetableClient(t, bundleImportedAt)
	for _, acceptEncoding := range []string{"", "gzip;q=0"} {
		response := getWithHeader(client, "/timetable/bundle", "Accept-Encoding", acceptEncoding)
		expect.Equal(t, decodeBody[api.TimetableBundle](t, response).Version, current.Version)
	}
}

func TestCurrentETagGets304(t *testing.T) {
	client, _ := newTimetableClient(t, bundleImportedAt)
	for _, target := range []string{"/timetable/version", "/timetable/bundle"} {
		response := getWithHeader(client, target, "If-None-Match", `"stale", `+client.get(target).Header().Get("ETag"))
		expect.Equal(t, []int{response.Code, response.Body.Len()}, []int{http.StatusNotModified, 0})
	}
}

func TestImportWithoutAChangeInvalidatesOnlyTheVersionETag(t *testing.T) {
	before, _ := newTimetableClient(t, bundleImportedAt)
	after, _ := newTimetableClient(t, bundleImportedAt.Add(24*time.Hour))
	for target, expectedStatus := range map[string]int{"/timetable/version": http.StatusOK, "/timetable/bundle": http.StatusNotModified} {
		expect.Equal(t, getWithHeader(after, target, "If-None-Match", before.get(target).Header().Get("ETag")).Code, expectedStatus)
	}
}
