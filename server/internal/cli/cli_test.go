package cli

import (
	"os"
	"path/filepath"
	"testing"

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

func TestImportOfBadFeedFails(t *testing.T) {
	d, feedPath := newDeployment(t, ""), filepath.Join(t.TempDir(), "feed.zip")
	if err := os.WriteFile(feedPath, []byte("<!DOCTYPE html><html>Maintenance</html>"), 0o600); err != nil {
		t.Fatal(err)
	}
	d.writeRegion(feedPath, "")
	d.expectCommand("import", exitFailure, "HTML")
}
