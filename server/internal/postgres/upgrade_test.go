package postgres_test

import (
	"testing"

	"github.com/google/uuid"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/postgres/postgrestest"
	"mimosa/server/migrations"
)

var pendingInstallID = uuid.MustParse("00000000-0000-4000-8000-000000000002")

// newVersion2Database has schema version 2, a completed request, and a pending one with one report.
func newVersion2Database(t *testing.T) (databaseURL string, store *postgres.Store) {
	databaseURL = postgrestest.NewEmptyDatabaseURL(t)
	for _, name := range []string{"0001_timetable.up.sql", "0002_privacy.up.sql"} {
		statements, err := migrations.Files.ReadFile(name)
		expect.NoError(t, err)
		postgrestest.Exec(t, databaseURL, string(statements))
	}
	postgrestest.Exec(t, databaseURL, `
		CREATE TABLE schema_migrations AS SELECT 2::bigint AS version, false AS dirty;
		INSERT INTO deletion_requests (install_id, requested_at, deleted_report_count, completed_at) VALUES
			('00000000-0000-4000-8000-000000000001', '2027-03-01T08:00:00Z', 3, '2027-03-01T08:00:01Z'),
			('00000000-0000-4000-8000-000000000002', '2027-03-02T08:00:00Z', 0, NULL);
		INSERT INTO diagnostic_reports (install_id, error_name, stack, app_version, platform) VALUES
			('00000000-0000-4000-8000-000000000002', 'TypeError', 'at render', '1.0.0', 'ios 18')`)
	return databaseURL, postgrestest.OpenStore(t, databaseURL)
}

func TestMigrationFromVersion2KeepsReportsAndRequests(t *testing.T) {
	const selectRows = `
		SELECT report::text FROM diagnostic_reports AS report
		UNION SELECT (id, install_id, requested_at, deleted_report_count, completed_at)::text FROM deletion_requests
		ORDER BY 1`
	databaseURL, _ := newVersion2Database(t)
	expectedRows := postgrestest.QueryValue[[]string](t, databaseURL, "SELECT ARRAY("+selectRows+")")

	expect.NoError(t, postgres.Migrate(t.Context(), databaseURL))

	expect.Equal(t, postgrestest.QueryValue[[]string](t, databaseURL, "SELECT ARRAY("+selectRows+")"), expectedRows)
}

func TestOnlyThePendingRequestOfVersion2GetsAReceipt(t *testing.T) {
	databaseURL, store := newVersion2Database(t)
	expect.NoError(t, postgres.Migrate(t.Context(), databaseURL))
	requestIDs, err := store.ListPendingDeletionRequests(t.Context(), 10)
	expect.NoError(t, err)

	expect.NoError(t, store.CompleteDeletionRequest(t.Context(), requestIDs[0]))

	requests := receiveReceipt(t, store)
	expect.Equal(t, len(requests), 1)
	expect.Equal(t, requests[0].InstallID, pendingInstallID)
	expect.Equal(t, requests[0].DeletedReportCount, 1)
}

func TestRequestThatAVersion2ReplicaCompletesGetsNoSecondReceipt(t *testing.T) {
	databaseURL, store := newVersion2Database(t)
	expect.NoError(t, postgres.Migrate(t.Context(), databaseURL))

	// Such a replica runs this statement after it has mailed the receipt.
	postgrestest.Exec(t, databaseURL, "UPDATE deletion_requests SET completed_at = now() WHERE install_id = $1", pendingInstallID)

	expect.Equal(t, sendReceipt(t, store), 0)
}

func TestRequestThatAVersion2ReplicaRepeatsGetsAReceipt(t *testing.T) {
	databaseURL, store := newVersion2Database(t)
	expect.NoError(t, postgres.Migrate(t.Context(), databaseURL))
	requestID := postgrestest.QueryValue[uuid.UUID](t, databaseURL,
		"UPDATE deletion_requests SET id = gen_random_uuid(), completed_at = NULL WHERE completed_at IS NOT NULL RETURNING id")

	expect.NoError(t, store.CompleteDeletionRequest(t.Context(), requestID))

	expect.Equal(t, sendReceipt(t, store), 1)
}

func TestSnapshotOfAnOutdatedSchemaNamesTheRemedy(t *testing.T) {
	_, store := newVersion2Database(t)
	_, err := store.LoadSnapshot(t.Context(), nil)
	expect.ErrorText(t, err, "run `mimosa migrate`")
}

func TestSnapshotLoadsDuringALaterReleasesMigration(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	postgrestest.Exec(t, databaseURL, "UPDATE schema_migrations SET version = version + 1, dirty = true")
	expect.Equal(t, loadSnapshot(t, postgrestest.OpenStore(t, databaseURL)), &postgres.Snapshot{})
}
