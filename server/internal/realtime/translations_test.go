package realtime

import "testing"

func TestSelectTextPrefersRiderLanguageThenFrenchThenUntagged(t *testing.T) {
	all := Translations{{"de", "German"}, {"", "untagged"}, {"fr", "French"}, {"en", "English"}}
	for count, expected := range []string{"", "German", "untagged", "French", "English"} {
		if actual := all[:count].SelectText("en"); actual != expected {
			t.Errorf("with %d translations: text = %q, expected %q", count, actual, expected)
		}
	}
}
