// Package searchtext normalises names and queries, so that a search ignores case, accents,
// punctuation and common French abbreviations.
//
// The app has the same functions in JavaScript. Both pass testdata/search-normalisation.json, in
// the repository's root.
package searchtext

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var expansions = map[string]string{
	"av":  "avenue",
	"bd":  "boulevard",
	"ch":  "chemin",
	"pl":  "place",
	"rte": "route",
	"st":  "saint",
	"ste": "sainte",
}

// Normalize returns the words of text, with abbreviations expanded, joined by single spaces.
func Normalize(text string) string {
	return strings.Join(Tokenize(text), " ")
}

// NormalizeWithoutArticles is Normalize without the words for which IsArticle is true.
func NormalizeWithoutArticles(text string) string {
	return strings.Join(slices.DeleteFunc(Tokenize(text), IsArticle), " ")
}

// Tokenize returns the words of text with abbreviations expanded.
func Tokenize(text string) []string {
	words := SplitWords(text)
	for index, word := range words {
		words[index] = ExpandAbbreviation(word)
	}
	return words
}

// SplitWords returns the runs of letters and digits in text, in lower case and without accents.
// It does not expand abbreviations, because an incomplete "ch" is also a prefix of "chateau".
func SplitWords(text string) []string {
	var folded strings.Builder
	folded.Grow(len(text))
	for _, character := range strings.ToLower(norm.NFD.String(text)) {
		switch {
		case unicode.Is(unicode.Mn, character):
			// Combining marks are the accents that NFD separated from their letters.
		case character == 'œ':
			folded.WriteString("oe")
		case character == 'æ':
			folded.WriteString("ae")
		case isWordCharacter(character):
			folded.WriteRune(character)
		default:
			folded.WriteByte(' ')
		}
	}
	return strings.Fields(folded.String())
}

// isWordCharacter excludes modifier letters (category Lm), which include the apostrophe U+02BC.
func isWordCharacter(character rune) bool {
	return unicode.IsDigit(character) || unicode.IsLetter(character) && !unicode.Is(unicode.Lm, character)
}

// ExpandAbbreviation returns the full form of a word from SplitWords, or the word itself.
func ExpandAbbreviation(word string) string {
	if expansion, isAbbreviation := expansions[word]; isAbbreviation {
		return expansion
	}
	return word
}

// IsArticle reports whether a word from SplitWords is a French article.
func IsArticle(word string) bool {
	switch word {
	case "d", "de", "des", "du", "l", "la", "le", "les":
		return true
	}
	return false
}
