package postgres_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/postgres"
	"mimosa/server/internal/postgres/postgrestest"
	"mimosa/server/internal/testfeeds"
	"mimosa/server/internal/timetable"
)

var importedAt = time.Date(2027, time.March, 10, 3, 30, 0, 0, time.UTC)

func beginImport(t *testing.T, store *postgres.Store) *postgres.ImportSession {
	t.Helper()
	session, err := store.BeginImport(t.Context())
	expect.NoError(t, err)
	t.Cleanup(session.Close)
	return session
}

func newImport(feeds ...*gtfs.Feed) postgres.Import {
	return postgres.Import{Feeds: feeds, ImportedAt: importedAt, Today: timetable.DateAt(importedAt, time.UTC)}
}

func loadSnapshot(t *testing.T, store *postgres.Store) *postgres.Snapshot {
	t.Helper()
	snapshot, err := store.LoadSnapshot(t.Context(), []string{"a", "b"})
	expect.NoError(t, err)
	return snapshot
}

func TestMigrateKeepsTheDataOfAMigratedDatabase(t *testing.T) {
	databaseURL := postgrestest.NewDatabaseURL(t)
	store := postgrestest.OpenStore(t, databaseURL)
	expect.NoError(t, beginImport(t, store).Save(t.Context(), newImport(testfeeds.ReadFixture(t, "a", gtfstest.NewFeed()))))
	expect.NoError(t, postgres.Migrate(t.Context(), databaseURL))
	expect.Equal(t, len(loadSnapshot(t, store).Feeds), 1)
}

func TestUnmigratedDatabaseNamesTheRemedy(t *testing.T) {
	_, err := postgrestest.OpenStore(t, postgrestest.NewEmptyDatabaseURL(t)).GetRevision(t.Context())
	expect.ErrorText(t, err, "run `mimosa migrate`")
}

func TestSavedImportLoadsUnchanged(t *testing.T) {
	store := postgrestest.NewStore(t)
	session := beginImport(t, store)
	feed := testfeeds.ReadFixture(t, "a", gtfstest.NewCompleteFeed())
	data := newImport(feed)
	data.Artifacts = []postgres.Artifact{{Name: "streets", FormatVersion: 3, Content: []byte{0, 1, 255}}}
	expect.NoError(t, session.Save(t.Context(), data))

	// The region file, not the database, has the network's name.
	feed.Schedule.Networks[0].Name = ""
	expect.Equal(t, loadSnapshot(t, store), &postgres.Snapshot{
		Revision:   1,
		Feeds:      []timetable.Schedule{feed.Schedule},
		ImportedAt: map[string]time.Time{"a": importedAt},
		Artifacts:  data.Artifacts,
	})
	assignments, err := session.ListParentAssignments(t.Context(), "a")
	expect.NoError(t, err)
	expect.Equal(t, assignments, feed.ParentAssignments)
}

func TestFailedSaveStoresNothing(t *testing.T) {
	store := postgrestest.NewStore(t)
	unstorable := testfeeds.ReadFixture(t, "b", gtfstest.NewFeed())
	unstorable.Schedule.Trips[0].ID = "\x00"
	err := beginImport(t, store).Save(t.Context(), newImport(testfeeds.ReadFixture(t, "a", gtfstest.NewFeed()), unstorable))
	expect.ErrorText(t, err, "write trips")
	expect.Equal(t, loadSnapshot(t, store), &postgres.Snapshot{})
}

func TestOlderFeedIsKeptWhileItServesADate(t *testing.T) {
	for name, test := range map[string]struct {
		newerValidity     string
		expectedFeedCount int
	}{
		"the newer feed starts next week":       {"20270317,20271231", 2},
		"the newer feed starts today":           {"20270310,20271231", 2},
		"the newer feed has expired":            {"20270201,20270228", 2},
		"the newer feed started yesterday":      {"20270309,20271231", 1},
		"the newer feed starts on the same day": {"20270101,20270228", 1},
	} {
		t.Run(name, func(t *testing.T) {
			store := postgrestest.NewStore(t)
			session := beginImport(t, store)
			for _, files := range []gtfstest.Feed{gtfstest.NewFeed(), gtfstest.NewFeed().Replace("20270101,20271231", test.newerValidity)} {
				expect.NoError(t, session.Save(t.Context(), newImport(testfeeds.ReadFixture(t, "a", files))))
			}
			expect.Equal(t, len(loadSnapshot(t, store).Feeds), test.expectedFeedCount)
		})
	}
}

func TestImportLockAdmitsOneSessionAtATime(t *testing.T) {
	store := postgrestest.NewStore(t)
	first := beginImport(t, store)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()
	if _, err := store.BeginImport(ctx); !errors.Is(err, context.DeadlineExceeded) {
		t.Fatalf("second BeginImport: error = %v, expected a timeout", err)
	}
	first.Close()
	beginImport(t, store)
}
