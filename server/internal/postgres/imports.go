package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"mimosa/server/internal/gtfs"
	"mimosa/server/internal/timetable"
)

// ImportSession holds the lock that lets one process at a time import into a database.
type ImportSession struct {
	lockSession
}

// Import is everything that one import stores.
type Import struct {
	Feeds      []*gtfs.Feed
	Artifacts  []Artifact
	ImportedAt time.Time
	// Today is the date of ImportedAt in the region.
	Today timetable.Date
}

// Artifact is compiled data that the database stores without interpreting it.
type Artifact struct {
	Name          string
	FormatVersion int
	Content       []byte
}

// BeginImport waits for the import lock.
func (s *Store) BeginImport(ctx context.Context) (*ImportSession, error) {
	session, err := s.acquireLock(ctx, importLockKey)
	if err != nil {
		return nil, err
	}
	return &ImportSession{session}, nil
}

// ListParentAssignments returns the parent stops that earlier imports of a network generated.
func (s *ImportSession) ListParentAssignments(ctx context.Context, networkID string) ([]gtfs.ParentAssignment, error) {
	rows, _ := s.connection.Query(ctx, `
		SELECT platform_id, platform_name, lat, lon, parent_id FROM parent_assignments
		WHERE network_id = $1 ORDER BY platform_id`, networkID)
	assignments, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (gtfs.ParentAssignment, error) {
		var assignment gtfs.ParentAssignment
		err := row.Scan(&assignment.PlatformID, &assignment.PlatformName, &assignment.Point.Lat, &assignment.Point.Lon, &assignment.ParentID)
		return assignment, err
	})
	return assignments, wrapError("read parent assignments", err)
}

// Save stores an import in one transaction, so that readers see all of it or none.
func (s *ImportSession) Save(ctx context.Context, data Import) error {
	err := pgx.BeginFunc(ctx, s.connection, func(tx pgx.Tx) error {
		batch := &pgx.Batch{}
		for _, feed := range data.Feeds {
			if err := insertFeed(ctx, tx, feed.Schedule, data.ImportedAt); err != nil {
				return err
			}
			queueParentAssignments(batch, feed)
		}
		queueSupersededFeedDeletion(batch, data.Today)
		for _, artifact := range data.Artifacts {
			batch.Queue(`
				INSERT INTO artifacts (name, format_version, content) VALUES ($1, $2, $3)
				ON CONFLICT (name) DO UPDATE SET format_version = excluded.format_version, content = excluded.content`,
				artifact.Name, artifact.FormatVersion, artifact.Content)
		}
		batch.Queue("UPDATE import_state SET revision = revision + 1")
		return tx.SendBatch(ctx, batch).Close()
	})
	return wrapError("save the import", err)
}

func insertFeed(ctx context.Context, tx pgx.Tx, schedule timetable.Schedule, importedAt time.Time) error {
	network := schedule.Networks[0]
	var feedID int64
	err := tx.QueryRow(ctx, `
		INSERT INTO feeds (network_id, valid_from, valid_until, imported_at) VALUES ($1, $2, $3, $4) RETURNING id`,
		network.ID, network.ValidFrom.Start(time.UTC), network.ValidUntil.Start(time.UTC), importedAt).Scan(&feedID)
	if err != nil {
		return err
	}
	return writeSchedule(ctx, tx, feedID, schedule)
}

func queueParentAssignments(batch *pgx.Batch, feed *gtfs.Feed) {
	for _, assignment := range feed.ParentAssignments {
		batch.Queue(`
			INSERT INTO parent_assignments (network_id, platform_id, platform_name, lat, lon, parent_id)
			VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT (network_id, platform_id) DO UPDATE
			SET platform_name = excluded.platform_name, lat = excluded.lat, lon = excluded.lon, parent_id = excluded.parent_id`,
			feed.Schedule.Networks[0].ID, assignment.PlatformID, assignment.PlatformName,
			assignment.Point.Lat, assignment.Point.Lon, assignment.ParentID)
	}
}

// queueSupersededFeedDeletion deletes each feed that a newer one replaces on all its dates, or on
// today and on yesterday, whose trips can still run after midnight.
func queueSupersededFeedDeletion(batch *pgx.Batch, today timetable.Date) {
	batch.Queue(`
		DELETE FROM feeds AS older USING feeds AS newer
		WHERE newer.network_id = older.network_id AND newer.id > older.id
		  AND (newer.valid_from <= older.valid_from OR (newer.valid_from < $1 AND $1 <= newer.valid_until))`,
		today.Start(time.UTC))
}
