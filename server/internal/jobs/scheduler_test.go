package jobs

import (
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/robfig/cron/v3"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/mail/mailtest"
	"mimosa/server/internal/postgres/postgrestest"
)

// firstRunAt is 03:30 in Paris, the default schedule.
var firstRunAt = time.Date(2027, time.March, 10, 2, 30, 0, 0, time.UTC)

// schedulerFixture has an imported database and a mail server. Its imports are shell scripts; package
// cli tests the real command.
type schedulerFixture struct {
	t           *testing.T
	databaseURL string
	importer    *Importer
	mailServer  *mailtest.Server
}

func newSchedulerFixture(t *testing.T) *schedulerFixture {
	databaseURL := postgrestest.NewDatabaseURL(t)
	f := &schedulerFixture{t, databaseURL, newImporter(t, databaseURL), mailtest.NewServer(t)}
	importSuccessfully(t, f.importer)
	return f
}

// runScript is one replica's run of the schedule.
func (f *schedulerFixture) runScript(script string, startedAt time.Time) {
	schedule, err := cron.ParseStandard(f.importer.Region.ImportSchedule)
	if err != nil {
		f.t.Error(err)
		return
	}
	scheduler := &Scheduler{
		Region: f.importer.Region, Store: f.importer.Store, ImportCommand: []string{"sh", "-c", script}, Now: f.importer.Now,
		Mailer: f.mailServer.Sender, OperatorAddress: "operator@example.org", Logger: discardLogger,
	}
	scheduler.runScheduledImport(f.t.Context(), schedule, startedAt)
}

func (f *schedulerFixture) expectOneMail(expectedSubject, expectedText string) {
	f.t.Helper()
	messages := f.mailServer.ListMessages()
	if len(messages) != 1 {
		f.t.Fatalf("messages = %v, expected one", messages)
	}
	expect.Equal(f.t, messages[0].Subject, expectedSubject)
	expect.Contains(f.t, messages[0].Body, expectedText)
}

func readFile(t *testing.T, path string) string {
	content, err := os.ReadFile(path)
	expect.NoError(t, err)
	return string(content)
}

func TestTwoReplicasImportOnceADay(t *testing.T) {
	f, logPath := newSchedulerFixture(t), filepath.Join(t.TempDir(), "log")
	for day := range 2 {
		var group sync.WaitGroup
		for replicaIndex := range 2 {
			startedAt := firstRunAt.AddDate(0, 0, day).Add(time.Duration(replicaIndex) * time.Second)
			group.Go(func() { f.runScript("echo "+startedAt.Format(time.DateOnly)+" >> "+logPath, startedAt) })
		}
		group.Wait()
	}
	expect.Equal(t, readFile(t, logPath), "2027-03-10\n2027-03-11\n")
}

func TestSecondReplicaTakesOverAKilledImport(t *testing.T) {
	f, logPath := newSchedulerFixture(t), filepath.Join(t.TempDir(), "log")
	f.runScript("kill -KILL $$", firstRunAt)
	f.runScript("echo imported > "+logPath, firstRunAt)
	expect.Equal(t, readFile(t, logPath), "imported\n")
}

func TestSuccessfulImportSendsNoMail(t *testing.T) {
	f := newSchedulerFixture(t)
	f.runScript("true", firstRunAt)
	expect.Equal(t, f.mailServer.ListMessages(), nil)
}

func TestFailedImportIsMailedOnceForAllReplicas(t *testing.T) {
	f := newSchedulerFixture(t)
	for range 2 {
		f.runScript("echo a: failed; exit 1", firstRunAt)
	}
	f.expectOneMail("Mimosa: import failed", "a: failed")
}

func TestKilledImportIsMailed(t *testing.T) {
	f := newSchedulerFixture(t)
	f.runScript("kill -KILL $$", firstRunAt)
	f.expectOneMail("Mimosa: import failed", "signal: killed")
}

func TestDatabaseOutageAtTheScheduledTimeIsMailed(t *testing.T) {
	f := newSchedulerFixture(t)
	postgrestest.BeginOutage(t, f.databaseURL)
	f.runScript("true", firstRunAt)
	f.expectOneMail("Mimosa: import failed", "The scheduled import failed")
}

func TestTimetableWithLessThan7DaysLeftIsMailed(t *testing.T) {
	f := newSchedulerFixture(t)
	setFeed(t, f.importer, 0, newFeedWithValidity("20270101,20270315"))
	importSuccessfully(t, f.importer)
	f.runScript("echo a: imported", firstRunAt)
	f.expectOneMail("Mimosa: a timetable has less than 7 days left", "a: imported")
}
