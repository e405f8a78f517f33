package postgres_test

import (
	"testing"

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
