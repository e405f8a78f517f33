// Package migrations embeds the database migrations.
package migrations

import "embed"

// Files holds the migrations in the format of golang-migrate.
//
//go:embed *.sql
var Files embed.FS
