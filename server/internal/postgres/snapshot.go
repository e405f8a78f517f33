package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"mimosa/server/internal/timetable"
)

const selectRevision = "SELECT revision FROM import_state"

// Snapshot is the imported data at one revision.
type Snapshot struct {
	Revision int64
	// Feeds is ordered from newest to oldest, as timetable.Merge expects.
	Feeds []timetable.Schedule
	// ImportedAt is the time of each network's last successful import, by network ID.
	ImportedAt map[string]time.Time
	Artifacts  []Artifact
}

// GetRevision returns a number that every saved import increments. It is 0 before the first.
func (s *Store) GetRevision(ctx context.Context) (int64, error) {
	var revision int64
	err := s.pool.QueryRow(ctx, selectRevision).Scan(&revision)
	return revision, wrapError("read the import revision", err)
}

// GetValidUntil returns, by network ID, the last date of each stored timetable.
func (s *Store) GetValidUntil(ctx context.Context) (map[string]timetable.Date, error) {
	rows, _ := s.pool.Query(ctx, "SELECT DISTINCT ON (network_id) network_id, valid_until FROM feeds ORDER BY network_id, id DESC")
	validUntil := map[string]timetable.Date{}
	var networkID string
	var date time.Time
	_, err := pgx.ForEachRow(rows, []any{&networkID, &date}, func() error {
		validUntil[networkID] = timetable.DateAt(date, time.UTC)
		return nil
	})
	return validUntil, wrapError("read feed validity", err)
}

// LoadSnapshot reads the feeds of the given networks, and every artifact, in one transaction.
// It fails on an outdated schema, so that a replica whose writes would fail does not become ready.
func (s *Store) LoadSnapshot(ctx context.Context, networkIDs []string) (*Snapshot, error) {
	snapshot := &Snapshot{ImportedAt: map[string]time.Time{}}
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.pool, options, func(tx pgx.Tx) error {
		if err := checkSchemaVersion(ctx, tx); err != nil {
			return err
		}
		if err := tx.QueryRow(ctx, selectRevision).Scan(&snapshot.Revision); err != nil {
			return err
		}
		if err := snapshot.readFeeds(ctx, tx, networkIDs); err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, "SELECT name, format_version, content FROM artifacts")
		var err error
		snapshot.Artifacts, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Artifact])
		return err
	})
	if err != nil {
		return nil, wrapError("load the imported data", err)
	}
	return snapshot, nil
}

type feedRow struct {
	ID                    int64
	NetworkID             string
	ValidFrom, ValidUntil time.Time
	ImportedAt            time.Time
}

func (s *Snapshot) readFeeds(ctx context.Context, tx pgx.Tx, networkIDs []string) error {
	rows, _ := tx.Query(ctx, `
		SELECT id, network_id, valid_from, valid_until, imported_at FROM feeds
		WHERE network_id = ANY ($1) ORDER BY id DESC`, networkIDs)
	feeds, err := pgx.CollectRows(rows, pgx.RowToStructByPos[feedRow])
	if err != nil {
		return err
	}
	for _, feed := range feeds {
		schedule, err := readSchedule(ctx, tx, feed.ID)
		if err != nil {
			return err
		}
		schedule.Networks = []timetable.Network{{
			ID:         feed.NetworkID,
			ValidFrom:  timetable.DateAt(feed.ValidFrom, time.UTC),
			ValidUntil: timetable.DateAt(feed.ValidUntil, time.UTC),
		}}
		s.Feeds = append(s.Feeds, schedule)
		if _, hasNewerFeed := s.ImportedAt[feed.NetworkID]; !hasNewerFeed {
			s.ImportedAt[feed.NetworkID] = feed.ImportedAt
		}
	}
	return nil
}
