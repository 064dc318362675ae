// Package migrations embeds the SQL files that golang-migrate applies.
package migrations

import "embed"

// Files holds the up and down migrations.
//
//go:embed *.sql
var Files embed.FS
