package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// maxReportCount bounds the disk space of reports, which any client can send.
const maxReportCount = 20_000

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
			requested_at = CASE WHEN request.completed_at IS NULL THEN request.requested_at ELSE now() END,
			deleted_report_count = CASE WHEN request.completed_at IS NULL THEN request.deleted_report_count ELSE 0 END,
			completed_at = NULL
		WHERE EXISTS (SELECT FROM diagnostic_reports WHERE install_id = $1)`, installID)
	return wrapError("store the deletion request", err)
}

// ListPendingDeletionRequests returns the ids of up to maxCount pending requests, newest first, so that
// requests that wait only for their receipt do not delay a deletion.
func (s *Store) ListPendingDeletionRequests(ctx context.Context, maxCount int) ([]uuid.UUID, error) {
	rows, _ := s.pool.Query(ctx, "SELECT id FROM deletion_requests WHERE completed_at IS NULL ORDER BY requested_at DESC LIMIT $1", maxCount)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	return ids, wrapError("list pending deletion requests", err)
}

// DeleteRequestedReports deletes the reports of a pending request, which stays pending. It returns nil
// when no pending request has the id.
func (s *Store) DeleteRequestedReports(ctx context.Context, requestID uuid.UUID) (*DeletionRequest, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH deleted AS (
			DELETE FROM diagnostic_reports
			WHERE install_id = (SELECT install_id FROM deletion_requests WHERE id = $1 AND completed_at IS NULL)
			RETURNING id
		)
		UPDATE deletion_requests SET deleted_report_count = deleted_report_count + (SELECT count(*) FROM deleted)
		WHERE id = $1 AND completed_at IS NULL
		RETURNING install_id, requested_at, deleted_report_count`, requestID)
	request, err := pgx.CollectOneRow(rows, pgx.RowToAddrOfStructByPos[DeletionRequest])
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return request, wrapError("delete the requested reports", err)
}

// CompleteDeletionRequest marks a request as carried out.
func (s *Store) CompleteDeletionRequest(ctx context.Context, requestID uuid.UUID) error {
	_, err := s.pool.Exec(ctx, "UPDATE deletion_requests SET completed_at = now() WHERE id = $1", requestID)
	return wrapError("complete the deletion request", err)
}

// DeleteExpiredRiderData deletes the reports and the completed requests that are older than retention.
func (s *Store) DeleteExpiredRiderData(ctx context.Context, retention time.Duration) error {
	batch := &pgx.Batch{}
	batch.Queue("DELETE FROM diagnostic_reports WHERE received_at < now() - $1::interval", retention)
	batch.Queue("DELETE FROM deletion_requests WHERE completed_at < now() - $1::interval", retention)
	return wrapError("delete expired rider data", s.pool.SendBatch(ctx, batch).Close())
}
