package jobs

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/postgres/postgrestest"
)

func TestUnreadableArtifactDoesNotPreventTheTimetable(t *testing.T) {
	for _, assignment := range []string{"content = 'damaged'", "format_version = -1"} {
		databaseURL := postgrestest.NewDatabaseURL(t)
		importer := newImporter(t, databaseURL)
		setAddresses(t, importer, addressFile)
		importSuccessfully(t, importer)
		postgrestest.Exec(t, databaseURL, "UPDATE artifacts SET "+assignment)
		dataset := loadDataset(t, importer)
		expect.Equal(t, len(dataset.Timetable.Trips), 2)
		expect.Equal(t, dataset.Addresses.FindLocality(geo.Point{Lat: 43.6, Lon: 7}), "")
	}
}

func TestWatchDatasetLoadsEachImportOfAnotherProcessAcrossAnOutage(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	replica := newImporter(t, databaseURL)
	var startHour, loadCount atomic.Int32
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	group.Go(func() {
		WatchDataset(t.Context(), replica.Store, replica.Region, discardLogger, func(dataset *Dataset) {
			loadCount.Add(1)
			startHour.Store(getStartHours(dataset, 10)["a:T1"])
		})
	})
	importSuccessfully(t, newImporter(t, databaseURL))
	expect.WaitUntil(t, "the first import is loaded", func() bool { return startHour.Load() == 8 })

	endOutage := postgrestest.BeginOutage(t, databaseURL)
	time.Sleep(2 * revisionPollInterval)
	endOutage()
	importer := newImporter(t, databaseURL)
	setFeed(t, importer, 0, newEarlierFeed())
	importSuccessfully(t, importer)
	expect.WaitUntil(t, "the second import is loaded", func() bool { return startHour.Load() == 7 })
	expect.Equal(t, loadCount.Load(), 2)
}
