// Package config embeds the production region file for tests.
package config

import _ "embed"

// Riviera is the content of riviera.yaml.
//
//go:embed riviera.yaml
var Riviera []byte
