package postgres_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/postgres/postgrestest"
	"mimosa/server/migrations"
)

func TestReportPastTheLimitReplacesTheOldest(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	postgrestest.Exec(t, databaseURL, `
		INSERT INTO diagnostic_reports (install_id, error_name, stack, app_version, platform)
		SELECT gen_random_uuid(), 'Error', '', '', '' FROM generate_series(1, 20000)`)

	expect.NoError(t, postgrestest.OpenStore(t, databaseURL).AddDiagnosticReport(t.Context(), postgres.DiagnosticReport{}))

	idRange := postgrestest.QueryValue[[]int](t, databaseURL, "SELECT ARRAY[min(id), max(id)] FROM diagnostic_reports")
	expect.Equal(t, idRange, []int{2, 20001})
}

// completeRequest adds a report and a deletion request, and carries that request out.
func completeRequest(t *testing.T, store *postgres.Store, installID uuid.UUID) {
	expect.NoError(t, store.AddDiagnosticReport(t.Context(), postgres.DiagnosticReport{InstallID: installID}))
	expect.NoError(t, store.AddDeletionRequest(t.Context(), installID))
	requestIDs, err := store.ListPendingDeletionRequests(t.Context(), 1)
	expect.NoError(t, err)
	expect.NoError(t, store.CompleteDeletionRequest(t.Context(), requestIDs[0]))
}

// sendReceipt returns the number of requests in the receipt, and 0 when none is due.
func sendReceipt(t *testing.T, store *postgres.Store) (requestCount int) {
	expect.NoError(t, store.SendDueReceipt(t.Context(), func(requests []postgres.DeletionRequest) error {
		requestCount = len(requests)
		return nil
	}))
	return requestCount
}

func TestRequestsPastTenReceiptsAnHourShareALaterOne(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	store := postgrestest.OpenStore(t, databaseURL)
	var requestCounts []int
	for range 13 {
		completeRequest(t, store, uuid.New())
		requestCounts = append(requestCounts, sendReceipt(t, store))
	}
	expect.Equal(t, requestCounts, []int{1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 0, 0})

	postgrestest.Exec(t, databaseURL, "UPDATE deletion_receipts SET sent_at = sent_at - interval '1 hour'")

	expect.Equal(t, sendReceipt(t, store), 3)
}

func TestOneInstallThatRepeatsItsRequestGetsTenReceiptsAnHour(t *testing.T) {
	store, installID, receiptCount := postgrestest.NewStore(t), uuid.New(), 0
	for range 13 {
		completeRequest(t, store, installID)
		receiptCount += sendReceipt(t, store)
	}
	expect.Equal(t, receiptCount, 10)
}

func TestPurgeDeletesTheOldestRequestsPastTheLimitUnlessTheyHaveReports(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	store, reportingInstallID := postgrestest.OpenStore(t, databaseURL), uuid.New()
	expect.NoError(t, store.AddDiagnosticReport(t.Context(), postgres.DiagnosticReport{InstallID: reportingInstallID}))
	expect.NoError(t, store.AddDeletionRequest(t.Context(), reportingInstallID))
	postgrestest.Exec(t, databaseURL, "INSERT INTO deletion_requests (install_id) SELECT gen_random_uuid() FROM generate_series(1, 20005)")

	expect.NoError(t, store.DeleteExpiredRiderData(t.Context(), time.Hour))

	counts := postgrestest.QueryValue[[]int](t, databaseURL,
		"SELECT ARRAY[count(*), count(*) FILTER (WHERE install_id = $1)] FROM deletion_requests", reportingInstallID)
	expect.Equal(t, counts, []int{20001, 1})
}

func TestMigrationFromVersion2KeepsRequestsAndRepeatsNoReceipt(t *testing.T) {
	databaseURL := postgrestest.NewEmptyDatabaseURL(t)
	for _, name := range []string{"0001_timetable.up.sql", "0002_privacy.up.sql"} {
		statements, err := migrations.Files.ReadFile(name)
		expect.NoError(t, err)
		postgrestest.Exec(t, databaseURL, string(statements))
	}
	postgrestest.Exec(t, databaseURL, `
		CREATE TABLE schema_migrations AS SELECT 2::bigint AS version, false AS dirty;
		INSERT INTO deletion_requests (install_id, completed_at) VALUES (gen_random_uuid(), now()), (gen_random_uuid(), NULL)`)

	expect.NoError(t, postgres.Migrate(t.Context(), databaseURL))

	store := postgrestest.OpenStore(t, databaseURL)
	pendingIDs, err := store.ListPendingDeletionRequests(t.Context(), 10)
	expect.NoError(t, err)
	expect.Equal(t, len(pendingIDs), 1)
	expect.Equal(t, sendReceipt(t, store), 0)
}
