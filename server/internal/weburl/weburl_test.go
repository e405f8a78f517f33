package weburl

import "testing"

func TestFilterKeepsOnlyHTTPAddresses(t *testing.T) {
	for source, expected := range map[string]string{
		" https://example.org/info ": "https://example.org/info",
		"javascript:run()":           "",
		"intent://example.org":       "",
		"example.org":                "",
	} {
		if actual := Filter(source); actual != expected {
			t.Errorf("Filter(%q) = %q, expected %q", source, actual, expected)
		}
	}
}
