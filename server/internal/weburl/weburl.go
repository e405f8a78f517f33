// Package weburl tells http and https addresses from those that a phone must not open.
package weburl

import (
	"net/url"
	"strings"
)

// IsValid reports whether address is an absolute http or https URL.
func IsValid(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && isWebURL(parsed)
}

// Filter returns text, trimmed and escaped, when it is a valid address, and "" otherwise.
func Filter(text string) string {
	parsed, err := url.Parse(strings.TrimSpace(text))
	if err != nil || !isWebURL(parsed) {
		return ""
	}
	return parsed.String()
}

func isWebURL(parsed *url.URL) bool {
	return (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}
