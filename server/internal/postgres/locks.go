package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
)

// Arbitrary keys in the database's advisory lock space.
const (
	importLockKey   = 0x6d696d6f7361
	scheduleLockKey = importLockKey + 1
	receiptLockKey  = importLockKey + 2
)

// lockSession is a connection that holds an advisory lock. A session writes through this connection
// only, so no write can follow the loss of its lock.
type lockSession struct {
	connection *pgx.Conn
}

// acquireLock waits for the lock. PostgreSQL releases it on Close, or when the process dies.
func (s *Store) acquireLock(ctx context.Context, key int64) (lockSession, error) {
	pooled, err := s.pool.Acquire(ctx)
	if err != nil {
		return lockSession{}, wrapError("connect to the database", err)
	}
	session := lockSession{pooled.Hijack()}
	if _, err := session.connection.Exec(ctx, "SELECT pg_advisory_lock($1)", key); err != nil {
		session.Close()
		return lockSession{}, wrapError("acquire the advisory lock", err)
	}
	return session, nil
}

// Close releases the lock.
func (s lockSession) Close() { _ = s.connection.Close(context.Background()) }

// ScheduleSession holds the lock that lets one replica at a time start a scheduled import.
type ScheduleSession struct {
	lockSession
}

// BeginScheduledRun waits for the schedule lock.
func (s *Store) BeginScheduledRun(ctx context.Context) (*ScheduleSession, error) {
	session, err := s.acquireLock(ctx, scheduleLockKey)
	if err != nil {
		return nil, err
	}
	return &ScheduleSession{session}, nil
}

// GetLastRun returns the time last given to SetLastRun by any replica.
func (s *ScheduleSession) GetLastRun(ctx context.Context) (time.Time, error) {
	var startedAt time.Time
	err := s.connection.QueryRow(ctx, "SELECT last_scheduled_run_at FROM import_state").Scan(&startedAt)
	return startedAt, wrapError("read the last scheduled import", err)
}

// SetLastRun records that the scheduled import that started at startedAt has ended.
func (s *ScheduleSession) SetLastRun(ctx context.Context, startedAt time.Time) error {
	_, err := s.connection.Exec(ctx, "UPDATE import_state SET last_scheduled_run_at = $1", startedAt)
	return wrapError("record the scheduled import", err)
}
