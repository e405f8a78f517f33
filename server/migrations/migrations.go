// Package migrations embeds the database migrations.
package migrations

import "embed"

// Files holds the migrations in the format of golang-migrate, numbered from 1 without a gap.
//
//go:embed *.sql
var Files embed.FS
