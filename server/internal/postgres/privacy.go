package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Any client can send reports and deletion requests, so these bound their disk space and their mail.
const (
	maxReportCount          = 20_000
	maxDeletionRequestCount = 20_000
	maxReceiptsPerHour      = 10
	maxRequestsPerReceipt   = 1000
)

const recordReceiptTimeout = 5 * time.Second

// DiagnosticReport is an error report that a rider chose to send.
type DiagnosticReport struct {
	InstallID  uuid.UUID
	ErrorName  string
	Stack      string
	AppVersion string
	Platform   string
}

// DeletionRequest is a rider's request to delete the reports of one install.
type DeletionRequest struct {
	ID                 uuid.UUID
	InstallID          uuid.UUID
	RequestedAt        time.Time
	DeletedReportCount int
}

// AddDiagnosticReport stores a report, and deletes those that are not among the latest maxReportCount.
func (s *Store) AddDiagnosticReport(ctx context.Context, report DiagnosticReport) error {
	_, err := s.pool.Exec(ctx, `
		WITH added AS (
			INSERT INTO diagnostic_reports (install_id, error_name, stack, app_version, platform)
			VALUES ($1, $2, $3, $4, $5) RETURNING id
		)
		DELETE FROM diagnostic_reports WHERE id <= (SELECT id FROM added) - $6`,
		report.InstallID, report.ErrorName, report.Stack, report.AppVersion, report.Platform, maxReportCount)
	return wrapError("store the diagnostic report", err)
}

// AddDeletionRequest stores a pending request. A repeated request changes nothing unless the install
// has reports; then it is pending under a new id, which a worker in progress cannot complete.
func (s *Store) AddDeletionRequest(ctx context.Context, installID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO deletion_requests AS request (install_id) VALUES ($1)
		ON CONFLICT (install_id) DO UPDATE SET
			id = excluded.id,
			requested_at = CASE WHEN request.completed_at IS NULL OR request.needs_receipt THEN request.requested_at ELSE now() END,
			deleted_report_count = CASE WHEN request.completed_at IS NULL OR request.needs_receipt THEN request.deleted_report_count ELSE 0 END,
			completed_at = NULL,
			needs_receipt = false
		WHERE EXISTS (SELECT FROM diagnostic_reports WHERE install_id = $1)`, installID)
	return wrapError("store the deletion request", err)
}

// ListPendingDeletionRequests returns the ids of up to maxCount pending requests, oldest first.
func (s *Store) ListPendingDeletionRequests(ctx context.Context, maxCount int) ([]uuid.UUID, error) {
	rows, _ := s.pool.Query(ctx, "SELECT id FROM deletion_requests WHERE completed_at IS NULL ORDER BY requested_at LIMIT $1", maxCount)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	return ids, wrapError("list pending deletion requests", err)
}

// CompleteDeletionRequest deletes the reports of the pending request with this id, if there is one.
func (s *Store) CompleteDeletionRequest(ctx context.Context, requestID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted AS (
			DELETE FROM diagnostic_reports
			WHERE install_id = (SELECT install_id FROM deletion_requests WHERE id = $1 AND completed_at IS NULL)
			RETURNING id
		)
		UPDATE deletion_requests
		SET completed_at = now(), needs_receipt = true, deleted_report_count = deleted_report_count + (SELECT count(*) FROM deleted)
		WHERE id = $1 AND completed_at IS NULL`, requestID)
	return wrapError("complete the deletion request", err)
}

// SendDueReceipt calls send with the requests that need a receipt, and records its success.
// It does nothing without such a request, while another replica sends, or after maxReceiptsPerHour.
func (s *Store) SendDueReceipt(ctx context.Context, send func([]DeletionRequest) error) error {
	tx, err := s.pool.Begin(ctx)
	if err != nil {
		return wrapError("connect to the database", err)
	}
	defer func() { _ = tx.Rollback(ctx) }()
	requests, err := lockDueRequests(ctx, tx)
	if err != nil || len(requests) == 0 {
		return wrapError("list the requests that need a receipt", err)
	}
	if err := send(requests); err != nil {
		return err
	}
	// A shutdown must not cancel the record of a sent mail, which the next start-up would send again.
	recordContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), recordReceiptTimeout)
	defer cancel()
	return wrapError("record the deletion receipt", commitReceipt(recordContext, tx, requests))
}

// lockDueRequests returns the requests of the next receipt, which no other replica gets until tx ends.
func lockDueRequests(ctx context.Context, tx pgx.Tx) ([]DeletionRequest, error) {
	var hasLock bool
	if err := tx.QueryRow(ctx, "SELECT pg_try_advisory_xact_lock($1)", receiptLockKey).Scan(&hasLock); err != nil || !hasLock {
		return nil, err
	}
	rows, _ := tx.Query(ctx, `
		SELECT id, install_id, requested_at, deleted_report_count FROM deletion_requests
		WHERE needs_receipt AND completed_at IS NOT NULL
		  AND (SELECT count(*) FROM deletion_receipts WHERE sent_at > now() - interval '1 hour') < $1
		ORDER BY requested_at LIMIT $2`, maxReceiptsPerHour, maxRequestsPerReceipt)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[DeletionRequest])
}

func commitReceipt(ctx context.Context, tx pgx.Tx, requests []DeletionRequest) error {
	requestIDs := make([]uuid.UUID, len(requests))
	for index, request := range requests {
		requestIDs[index] = request.ID
	}
	_, err := tx.Exec(ctx, `
		WITH receipt AS (INSERT INTO deletion_receipts DEFAULT VALUES)
		UPDATE deletion_requests SET needs_receipt = false WHERE id = ANY ($1)`, requestIDs)
	if err != nil {
		return err
	}
	return tx.Commit(ctx)
}

// DeleteExpiredRiderData deletes the reports, completed requests and receipts that are older than retention.
// It also deletes each request past the latest maxDeletionRequestCount whose install has no report left.
func (s *Store) DeleteExpiredRiderData(ctx context.Context, retention time.Duration) error {
	batch := &pgx.Batch{}
	batch.Queue("DELETE FROM diagnostic_reports WHERE received_at < now() - $1::interval", retention)
	batch.Queue("DELETE FROM deletion_requests WHERE completed_at < now() - $1::interval", retention)
	batch.Queue("DELETE FROM deletion_receipts WHERE sent_at < now() - $1::interval", retention)
	batch.Queue(`
		DELETE FROM deletion_requests AS request
		WHERE id IN (SELECT id FROM deletion_requests ORDER BY requested_at DESC OFFSET $1)
		  AND NOT EXISTS (SELECT FROM diagnostic_reports WHERE install_id = request.install_id)`, maxDeletionRequestCount)
	return wrapError("delete expired rider data", s.pool.SendBatch(ctx, batch).Close())
}
