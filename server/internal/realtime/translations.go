package realtime

import (
	"slices"
	"strings"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
)

// fallbackLanguages are tried after the rider's: French, then the untagged text.
var fallbackLanguages = []string{"fr", ""}

// Translation is one text in one language.
type Translation struct {
	// Language is a lower-case primary language subtag, or empty.
	Language string
	Text     string
}

// Translations holds the non-empty versions of one text, in the feed's order.
type Translations []Translation

// SelectText returns the text in language, a primary language subtag, or the best substitute.
func (t Translations) SelectText(language string) string {
	for _, candidate := range append([]string{language}, fallbackLanguages...) {
		if index := slices.IndexFunc(t, func(other Translation) bool { return other.Language == candidate }); index >= 0 {
			return t[index].Text
		}
	}
	if len(t) == 0 {
		return ""
	}
	return t[0].Text
}

func readTranslations(source *gtfsrt.TranslatedString, convertText func(string) string) Translations {
	var translations Translations
	for _, translation := range source.GetTranslation() {
		if text := convertText(translation.GetText()); text != "" {
			language, _, _ := strings.Cut(strings.ToLower(translation.GetLanguage()), "-")
			translations = append(translations, Translation{language, text})
		}
	}
	return translations
}
