package jobs

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/robfig/cron/v3"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/mail/mailtest"
	"mimosa/server/internal/postgres/postgrestest"
)

// firstRunAt is 03:30 in Paris, the default schedule.
var firstRunAt = time.Date(2027, time.March, 10, 2, 30, 0, 0, time.UTC)

func runScheduledImport(t *testing.T, scheduler *Scheduler, startedAt time.Time) {
	schedule, err := cron.ParseStandard(scheduler.Importer.Region.ImportSchedule)
	if err != nil {
		t.Error(err)
		return
	}
	scheduler.runScheduledImport(t.Context(), schedule, startedAt)
}

// runInBackground runs a function that returns once the test's context is cancelled.
func runInBackground(t *testing.T, run func()) {
	var group sync.WaitGroup
	group.Go(run)
	t.Cleanup(group.Wait)
}

func TestTwoReplicasImportOnceADay(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	archive := gtfstest.NewFeed().Zip(t)
	var requestCount atomic.Int32
	address := startServer(t, func(w http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		_, _ = w.Write(archive)
	})
	replicas := []*Importer{newImporter(t, databaseURL), newImporter(t, databaseURL)}
	for day := range 2 {
		var group sync.WaitGroup
		for index, importer := range replicas {
			importer.Region.Networks[0].GTFSFeedURL = address
			startedAt := firstRunAt.AddDate(0, 0, day).Add(time.Duration(index) * time.Second)
			group.Go(func() { runScheduledImport(t, &Scheduler{Importer: importer, Logger: discardLogger}, startedAt) })
		}
		group.Wait()
		expect.Equal(t, int(requestCount.Load()), day+1)
	}
	expect.Equal(t, loadDataset(t, replicas[0]).Bundle.Version, loadDataset(t, replicas[1]).Bundle.Version)
}

func TestSchedulerImportsOnTheRegionsSchedule(t *testing.T) {
	importer := newImporter(t, postgrestest.NewDatabaseURL(t))
	importer.Region.ImportSchedule = "@every 1s"
	runInBackground(t, func() { (&Scheduler{Importer: importer, Logger: discardLogger}).Run(t.Context()) })
	expect.WaitUntil(t, "an import is saved", func() bool { return loadDataset(t, importer).Revision > 0 })
}

func TestOperatorMail(t *testing.T) {
	for name, test := range map[string]struct {
		files                         gtfstest.Feed
		isDatabaseDown                bool
		expectedSubject, expectedText string
	}{
		"is not sent after a success": {files: gtfstest.NewFeed()},
		"names the cause of a failure": {
			files: gtfstest.Feed{"trips.txt": ""}, expectedSubject: "Mimosa: import failed", expectedText: "required file agency.txt is missing",
		},
		"reports a database failure": {
			files: gtfstest.NewFeed(), isDatabaseDown: true, expectedSubject: "Mimosa: import failed", expectedText: "connect to the database",
		},
		"warns of an expiring timetable": {
			files: newFeedWithValidity("20270101,20270315"), expectedSubject: "Mimosa: a timetable has less than 7 days left", expectedText: "expires after 2027-03-15",
		},
	} {
		t.Run(name, func(t *testing.T) {
			databaseURL, mailServer := postgrestest.NewDatabaseURL(t), mailtest.NewServer(t)
			importer := newImporter(t, databaseURL)
			setFeed(t, importer, 0, test.files)
			if test.isDatabaseDown {
				postgrestest.BeginOutage(t, databaseURL)
			}
			runScheduledImport(t, &Scheduler{importer, mailServer.Sender, "operator@example.org", discardLogger}, firstRunAt)
			var subjects, bodies string
			for _, message := range mailServer.ListMessages() {
				subjects, bodies = subjects+message.Subject, bodies+message.Body
			}
			expect.Equal(t, subjects, test.expectedSubject)
			expect.Contains(t, bodies, test.expectedText)
		})
	}
}

func TestWatchDatasetLoadsEachImportOfAnotherProcessAcrossAnOutage(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	replica := newImporter(t, databaseURL)
	var startHour, loadCount atomic.Int32
	runInBackground(t, func() {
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
