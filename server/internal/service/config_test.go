package service

import (
	"testing"
	"time"

	"mimosa/server/internal/expect"
)

func readTestConfig(variables map[string]string) (Config, error) {
	return ReadConfig(func(name string) string { return variables[name] })
}

func TestConfigDefaults(t *testing.T) {
	config, err := readTestConfig(map[string]string{"DATABASE_URL": "postgres:///mimosa"})
	expect.NoError(t, err)
	if config.HTTPAddress != "127.0.0.1:8080" || config.PollInterval != 15*time.Second || config.RateLimitPerMinute != 6000 {
		t.Errorf("config = %+v", config)
	}
}

func TestConfigErrorNamesEveryInvalidVariable(t *testing.T) {
	_, err := readTestConfig(map[string]string{"RATE_LIMIT_PER_MINUTE": "-1", "POLL_INTERVAL": "15", "LOG_LEVEL": "loud", "PRIVACY_EMAIL": "dpo"})
	for _, expected := range []string{"DATABASE_URL", `RATE_LIMIT_PER_MINUTE is "-1"`, `POLL_INTERVAL is "15"`, `LOG_LEVEL is "loud"`, `PRIVACY_EMAIL is "dpo"`} {
		expect.ErrorText(t, err, expected)
	}
}
