// Command mimosa migrates the database, imports the region's feeds and serves the API.
package main

import (
	"context"
	"os"

	"mimosa/server/internal/cli"
)

func main() {
	os.Exit(cli.Run(context.Background(), os.Args[1:], cli.NewEnvironment()))
}
