package postgres_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/postgres/postgrestest"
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

// receiveReceipt returns the requests in the receipt, and nil when none is due.
func receiveReceipt(t *testing.T, store *postgres.Store) (received []postgres.DeletionRequest) {
	expect.NoError(t, store.SendDueReceipt(t.Context(), func(requests []postgres.DeletionRequest) error {
		received = requests
		return nil
	}))
	return received
}

// sendReceipt returns the number of requests in the receipt.
func sendReceipt(t *testing.T, store *postgres.Store) int { return len(receiveReceipt(t, store)) }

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

func TestReceiptSentDuringShutdownIsNotRepeated(t *testing.T) {
	store := postgrestest.NewStore(t)
	completeRequest(t, store, uuid.New())
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	expect.NoError(t, store.SendDueReceipt(ctx, func([]postgres.DeletionRequest) error {
		cancel()
		return nil
	}))

	expect.Equal(t, sendReceipt(t, store), 0)
}

func TestReceiptCountsTheReportsDeletedSinceThePreviousOne(t *testing.T) {
	store, installID := postgrestest.NewStore(t), uuid.New()
	completeRequest(t, store, installID)
	sendReceipt(t, store)

	completeRequest(t, store, installID)
	completeRequest(t, store, installID)

	expect.Equal(t, receiveReceipt(t, store)[0].DeletedReportCount, 2)
}
