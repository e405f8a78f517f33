package privacy

import (
	"context"

	"github.com/redis/go-redis/v9"
)

// The Redis client under asynq has one logger for the process, which writes plain text between the JSON
// lines of the log. The dispatch job already reports an outage.
func init() { redis.SetLogger(discardingLogger{}) }

type discardingLogger struct{}

func (discardingLogger) Printf(context.Context, string, ...any) {}
