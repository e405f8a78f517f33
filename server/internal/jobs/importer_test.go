package jobs

import (
	"bytes"
	"crypto/rand"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/postgres/postgrestest"
)

func TestImportReportsEachNetwork(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	files := gtfstest.NewFeed()
	files["trips.txt"] += "R9,DAILY,T2,\n"
	setFeed(t, importer, 1, files)
	expect.Equal(t, importSuccessfully(t, importer).String(), ""+
		"a: imported 6 stops and platforms, 1 lines, 1 trips (0 invalid, 0 excluded), valid from 2027-01-01 to 2027-12-31\n"+
		"b: imported 6 stops and platforms, 1 lines, 1 trips (1 invalid, 0 excluded), valid from 2027-01-01 to 2027-12-31\n"+
		`  warning: trips.txt row 3: route_id "R9" is not in routes.txt; trip "T2" dropped`+"\n")
}

func TestOversizedStopIDDoesNotFailTheOtherNetwork(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	var stopID string
	for range 200 {
		stopID += rand.Text() // PostgreSQL would compress a repeated character to fit its index.
	}
	setFeed(t, importer, 0, gtfstest.NewFeed().Replace("B,", stopID+","))
	expect.ErrorText(t, runImport(t, importer).Sources[0].Err, "is longer than 500 bytes")
	expect.Equal(t, getStartHours(loadDataset(t, importer), 10), map[string]int32{"b:T1": 8})
}

func TestImportSendsRequestHeadersAndPrintsNoKey(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	archive := gtfstest.NewFeed().Zip(t)
	address := startServer(t, func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("X-Api-Key") == "secret" {
			_, _ = w.Write(archive)
		}
	})
	var progress bytes.Buffer
	importer.Progress = &progress
	importer.Region.Networks[0].GTFSFeedURL = address + "/gtfs?key=secret"
	importer.Region.Networks[0].RequestHeaders = map[string]string{"X-Api-Key": "secret"}
	importSuccessfully(t, importer)
	expect.Contains(t, progress.String(), "a: downloading "+address+"\n")
}

func TestFailedNetworkKeepsItsTimetableWhileTheOtherUpdates(t *testing.T) {
	archive := gtfstest.NewFeed().Zip(t)
	for expectedCause, handler := range map[string]http.HandlerFunc{
		"timeout after 100ms":    func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() },
		"more than 10 redirects": http.RedirectHandler("/", http.StatusFound).ServeHTTP,
		"HTTP status 429":        func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusTooManyRequests) },
		"truncated":              func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(archive[:len(archive)/2]) },
	} {
		t.Run(expectedCause, func(t *testing.T) {
			t.Parallel()
			importer := newImporter(t, postgrestest.NewDatabaseURL(t))
			importSuccessfully(t, importer)
			if strings.HasPrefix(expectedCause, "timeout") {
				importer.DownloadTimeout = 100 * time.Millisecond
			}
			importer.Region.Networks[0].GTFSFeedURL = startServer(t, handler)
			setFeed(t, importer, 1, newEarlierFeed())
			expect.ErrorText(t, runImport(t, importer).Sources[0].Err, expectedCause)
			expect.Equal(t, getStartHours(loadDataset(t, importer), 10), map[string]int32{"a:T1": 8, "b:T1": 7})
		})
	}
}

func TestPreviousFeedServesTheDatesBeforeAFutureOne(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	importSuccessfully(t, importer)
	setFeed(t, importer, 0, newEarlierFeed().Replace("20270101", "20270317"))
	// The daily import reads the future feed again before it starts.
	importSuccessfully(t, importer)
	importSuccessfully(t, importer)
	dataset := loadDataset(t, importer)
	expect.Equal(t, []int32{getStartHours(dataset, 16)["a:T1"], getStartHours(dataset, 17)["a:T1"]}, []int32{8, 7})
}

func TestValidityWarnings(t *testing.T) {
	for validity, expected := range map[string][]string{
		"20270101,20270316": nil,
		"20270101,20270315": {"the timetable expires after 2027-03-15, in less than 7 days"},
		"20270101,20270309": {"the timetable expired after 2027-03-09"},
		"20270317,20271231": {"no timetable covers 2027-03-10 to 2027-03-16"},
	} {
		importer := newImporter(t, postgrestest.NewDatabaseURL(t))
		setFeed(t, importer, 0, newFeedWithValidity(validity))
		expect.Equal(t, importSuccessfully(t, importer).Sources[0].Warnings, expected)
	}
}

func TestExpiredFeedIsKeptForAllItsDates(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	setFeed(t, importer, 0, newFeedWithValidity("20270301,20270302"))
	importSuccessfully(t, importer)
	expect.Equal(t, getStartHours(loadDataset(t, importer), 1)["a:T1"], 8)
}

func TestUnchangedFeedsKeepTheBundleVersion(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	setFeed(t, importer, 0, gtfstest.NewCompleteFeed())
	importSuccessfully(t, importer)
	firstVersion := loadDataset(t, importer).Bundle.Version
	importer.Now = func() time.Time { return testNow.Add(24 * time.Hour) }
	importSuccessfully(t, importer)
	expect.Equal(t, loadDataset(t, importer).Bundle.Version, firstVersion)
}

func TestParentStopIDSurvivesAFeedThatOmitsTheStop(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	for _, files := range []gtfstest.Feed{
		gtfstest.NewFeed(),
		gtfstest.NewFeed().Replace("T1,08:10:00,08:10:00,B,2\n", ""),
		gtfstest.NewFeed().Replace("B,", "RENUMBERED,"),
	} {
		setFeed(t, importer, 0, files)
		importSuccessfully(t, importer)
	}
	tt := loadDataset(t, importer).Timetable
	platform, _ := tt.FindStop("a:RENUMBERED")
	expect.Equal(t, tt.Stops[tt.Stops[platform].Parent].ID, "a:B-parent")
}

func setAddresses(t *testing.T, importer *Importer, content string) {
	path := filepath.Join(t.TempDir(), "addresses.csv")
	expect.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	importer.Region.AddressesURL = "file://" + path
}

const addressFile = "numero;nom_voie;nom_commune;lon;lat\n1;Rue du Marché;Mougins;7.0;43.6\n"

func TestDamagedAddressFileKeepsThePreviousAddresses(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	setAddresses(t, importer, addressFile)
	importSuccessfully(t, importer)
	setAddresses(t, importer, "<html>Maintenance</html>")
	expect.Contains(t, runImport(t, importer).String(), "addresses: failed")
	expect.Equal(t, loadDataset(t, importer).Addresses.FindLocality(geo.Point{Lat: 43.6, Lon: 7}), "Mougins")
}

func TestRivieraImportsWithoutAnInvalidTripAndFitsInOneMegabyte(t *testing.T) {
	importer := &Importer{Region: newRivieraRegionWithMapData(t), Store: postgrestest.NewStore(t), Now: time.Now}
	report := importSuccessfully(t, importer)
	expect.Equal(t, strings.Count(report.String(), "(0 invalid"), 4)
	dataset := loadDataset(t, importer)
	if size := len(dataset.Bundle.Gzip); size > 1_000_000 {
		t.Errorf("bundle size = %d bytes, expected at most 1,000,000", size)
	}
	if dataset.Streets == nil || dataset.Addresses == nil {
		t.Error("the streets or the addresses are not loaded")
	}
}
