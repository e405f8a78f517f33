// Package api holds the types and the Gin server interface generated from openapi.yaml.
package api

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config config.yaml ../../openapi.yaml
