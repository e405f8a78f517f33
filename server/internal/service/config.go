package service

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"strconv"
	"strings"
	"time"
)

// Config is the server's configuration, read from environment variables.
type Config struct {
	DatabaseURL        string
	RegionPath         string
	HTTPAddress        string
	MetricsAddress     string
	RedisURL           string
	SMTPURL            string
	MailFrom           string
	OperatorEmail      string
	PrivacyEmail       string
	TrustedProxies     []string
	RateLimitPerMinute int
	MaxSockets         int
	PollInterval       time.Duration
	LogLevel           slog.Level
}

// ReadConfig reads the configuration through getenv. Its error names every invalid variable.
func ReadConfig(getenv func(name string) string) (Config, error) {
	config := Config{
		DatabaseURL:    getenv("DATABASE_URL"),
		RegionPath:     getenv("REGION_CONFIG"),
		HTTPAddress:    cmp.Or(getenv("HTTP_ADDR"), "127.0.0.1:8080"),
		MetricsAddress: getenv("METRICS_ADDR"),
		RedisURL:       getenv("REDIS_URL"),
		SMTPURL:        getenv("SMTP_URL"),
		MailFrom:       getenv("MAIL_FROM"),
		OperatorEmail:  getenv("OPERATOR_EMAIL"),
		PrivacyEmail:   cmp.Or(getenv("PRIVACY_EMAIL"), getenv("OPERATOR_EMAIL")),
		TrustedProxies: strings.Fields(strings.ReplaceAll(getenv("TRUSTED_PROXIES"), ",", " ")),
	}
	var errs []error
	parseVariable := func(name, defaultValue, expected string, parse func(value string) (isValid bool)) {
		if value := cmp.Or(getenv(name), defaultValue); !parse(value) {
			errs = append(errs, fmt.Errorf("%s is %q; expected %s", name, value, expected))
		}
	}
	parseVariable("RATE_LIMIT_PER_MINUTE", "6000", "an integer of 0 or more", newCountParser(&config.RateLimitPerMinute))
	parseVariable("MAX_SOCKETS", "10000", "an integer of 0 or more", newCountParser(&config.MaxSockets))
	parseVariable("POLL_INTERVAL", "15s", "a duration from 1s to 60s", func(value string) bool {
		interval, err := time.ParseDuration(value)
		config.PollInterval = interval
		return err == nil && interval >= time.Second && interval <= time.Minute
	})
	parseVariable("LOG_LEVEL", "info", "debug, info, warn or error", func(value string) bool {
		return config.LogLevel.UnmarshalText([]byte(value)) == nil
	})
	for _, name := range []string{"OPERATOR_EMAIL", "PRIVACY_EMAIL"} {
		parseVariable(name, "", "one mail address", func(value string) bool {
			_, err := mail.ParseAddress(value)
			return value == "" || err == nil
		})
	}
	if config.DatabaseURL == "" {
		errs = append(errs, errors.New("DATABASE_URL is not set; expected postgres://user:password@host/database"))
	}
	return config, errors.Join(errs...)
}

func newCountParser(target *int) func(value string) bool {
	return func(value string) bool {
		count, err := strconv.Atoi(value)
		*target = count
		return err == nil && count >= 0
	}
}
