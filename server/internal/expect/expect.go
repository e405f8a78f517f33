// Package expect holds assertions that the tests of several packages share.
package expect

import (
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
)

const (
	waitTimeout      = time.Minute
	waitPollInterval = 5 * time.Millisecond
)

// Equal fails the test unless actual and expected are deeply equal. A nil slice equals an empty one.
func Equal[Value any](tb testing.TB, actual, expected Value) {
	tb.Helper()
	if difference := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); difference != "" {
		tb.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

// Contains fails the test unless text contains expectedText.
func Contains(tb testing.TB, text, expectedText string) {
	tb.Helper()
	if !strings.Contains(text, expectedText) {
		tb.Errorf("%q does not contain %q", text, expectedText)
	}
}

// NoError ends the test unless err is nil.
func NoError(tb testing.TB, err error) {
	tb.Helper()
	if err != nil {
		tb.Fatal(err)
	}
}

// ErrorText fails the test unless the message of err contains expectedText.
func ErrorText(tb testing.TB, err error, expectedText string) {
	tb.Helper()
	if err == nil || !strings.Contains(err.Error(), expectedText) {
		tb.Errorf("error = %v, expected one that contains %q", err, expectedText)
	}
}

// WaitUntil polls isSatisfied, and ends the test when it is still false after 1 min.
func WaitUntil(tb testing.TB, description string, isSatisfied func() bool) {
	tb.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(waitPollInterval) {
		if time.Now().After(deadline) {
			tb.Fatalf("timeout after %s waiting until %s", waitTimeout, description)
		}
	}
}
