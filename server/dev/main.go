// Command dev is the mimosa command for development and tests. It runs on a clock that can start at
// any time, so that dated feeds stay usable, and it accepts requests from the browser preview.
//
//	dev [-start-time 2026-12-01T07:21:00+01:00] [-region FILE] migrate|import|serve
package main

import (
	"context"
	"flag"
	"net/http"
	"os"
	"sync/atomic"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"mimosa/server/internal/cli"
	"mimosa/server/internal/service"
)

// offsetClock runs at normal speed from the time that was last set.
type offsetClock struct {
	offset atomic.Int64
}

func (c *offsetClock) getTime() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).Round(0)
}

func (c *offsetClock) setTime(instant time.Time) { c.offset.Store(int64(time.Until(instant))) }

func main() {
	clock := &offsetClock{}
	flag.Func("start-time", "initial `time` of the clock, in RFC 3339 (default: now)", func(value string) error {
		startTime, err := time.Parse(time.RFC3339, value)
		clock.setTime(startTime)
		return err
	})
	flag.Func("region", "`path` of the region file (default: REGION_CONFIG)", func(path string) error {
		return os.Setenv("REGION_CONFIG", path)
	})
	flag.Parse()

	environment := cli.NewEnvironment()
	environment.Hooks = service.Hooks{
		Now:   clock.getTime,
		Flags: os.Args[1 : len(os.Args)-flag.NArg()],
		Middleware: []gin.HandlerFunc{cors.New(cors.Config{
			AllowAllOrigins: true,
			AllowMethods:    []string{http.MethodGet, http.MethodPost},
			AllowHeaders:    []string{"*"},
			ExposeHeaders:   []string{"*"},
			MaxAge:          time.Hour,
		})},
		AddRoutes: func(router *gin.Engine, server *service.Service) { addControlRoutes(router, server, clock) },
	}
	os.Exit(cli.Run(context.Background(), flag.Args(), environment))
}

// addControlRoutes lets tests move the clock and poll the feeds without waiting.
func addControlRoutes(router *gin.Engine, server *service.Service, clock *offsetClock) {
	router.POST("/dev/clock", func(c *gin.Context) {
		var body struct {
			Time time.Time `json:"time" binding:"required"`
		}
		if c.BindJSON(&body) == nil {
			clock.setTime(body.Time)
			c.Status(http.StatusNoContent)
		}
	})
	router.POST("/dev/poll", func(c *gin.Context) {
		server.PollFeeds(c.Request.Context())
		c.Status(http.StatusNoContent)
	})
}
