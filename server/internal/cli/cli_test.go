package cli

import (
	"net"
	"os"
	"path/filepath"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres/postgrestest"
)

func TestUnknownCommandPrintsUsage(t *testing.T) {
	newDeployment(t, "").expectCommand("start", exitUsage, "Usage: mimosa")
}

func TestMigratePreparesEmptyDatabaseForImport(t *testing.T) {
	d := newDeployment(t, "")
	d.databaseURL = postgrestest.NewEmptyDatabaseURL(t)
	d.expectCommand("migrate", exitSuccess, "up to date")
	d.expectCommand("import", exitSuccess, "bus")
}

func TestImportBeforeMigrationNamesTheMissingStep(t *testing.T) {
	d := newDeployment(t, "")
	d.databaseURL = postgrestest.NewEmptyDatabaseURL(t)
	d.expectCommand("import", exitFailure, "mimosa migrate")
}

func TestImportWithoutRegionNamesTheVariable(t *testing.T) {
	d := newDeployment(t, "")
	d.regionPath = ""
	d.expectCommand("import", exitFailure, "REGION_CONFIG")
}

func TestImportOfInvalidFeedFails(t *testing.T) {
	d, feedPath := newDeployment(t, ""), filepath.Join(t.TempDir(), "feed.zip")
	expect.NoError(t, os.WriteFile(feedPath, []byte("<!DOCTYPE html><html>Maintenance</html>"), 0o600))
	d.writeRegion(feedPath, "")
	d.expectCommand("import", exitFailure, "HTML")
}

func TestInterruptEndsMigrationThatWaitsForTheDatabase(t *testing.T) {
	silentDatabase, err := net.Listen("tcp", "127.0.0.1:0")
	expect.NoError(t, err)
	defer silentDatabase.Close()
	command := (&deployment{t: t, databaseURL: "postgres://" + silentDatabase.Addr().String(), startTime: "2027-03-02T07:50:00Z"}).newCommand("migrate")
	expect.NoError(t, command.Start())
	connection, err := silentDatabase.Accept()
	expect.NoError(t, err)
	defer connection.Close()
	defer time.AfterFunc(20*time.Second, func() { _ = command.Process.Kill() }).Stop()

	expect.NoError(t, command.Process.Signal(os.Interrupt))

	expect.ErrorText(t, command.Wait(), "exit status 1")
}
