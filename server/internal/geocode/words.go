package geocode

import "mimosa/server/internal/searchtext"

// wordClass says how much a word contributes to identifying a place.
type wordClass uint8

const (
	classDistinctive wordClass = iota
	// classStreetType is a word such as "rue", which riders omit or confuse.
	classStreetType
	classArticle

	wordClassCount = 3
)

func classifyWord(word string) wordClass {
	if searchtext.IsArticle(word) {
		return classArticle
	}
	switch word {
	case "a", "au", "aux", "en", "et", "sur":
		return classArticle
	case "allee", "avenue", "boulevard", "chemin", "corniche", "cours", "impasse", "montee", "passage", "place",
		"promenade", "quai", "route", "rue", "ruelle", "sentier", "square", "traverse", "voie":
		return classStreetType
	}
	return classDistinctive
}

// addressAbbreviations adds the contractions that are usual in addresses. An abbreviation that is
// a prefix of its word, such as "imp", needs no entry.
var addressAbbreviations = map[string]string{
	"bld": "boulevard", "blvd": "boulevard", "bvd": "boulevard", "cdt": "commandant", "dr": "docteur",
	"gal": "general", "mal": "marechal", "pdt": "president", "rt": "route",
}

func expandAddressAbbreviation(word string) string {
	if expansion, isAbbreviation := addressAbbreviations[word]; isAbbreviation {
		return expansion
	}
	return searchtext.ExpandAbbreviation(word)
}

// suffixLetters maps each Latin house number suffix to the letter that also stands for it.
var suffixLetters = map[string]string{"bis": "b", "ter": "t", "quater": "q", "qua": "q"}

func isSuffix(word string) bool {
	return suffixLetters[word] != "" || len(word) == 1 && 'a' <= word[0] && word[0] <= 'z'
}

func areSuffixesEquivalent(a, b string) bool {
	return a == b || suffixLetters[a] == b && b != "" || suffixLetters[b] == a && a != ""
}

// isWithinOneEdit reports whether one insertion, deletion, substitution or transposition turns
// typed into word, or into a prefix of word if isPrefix is true.
func isWithinOneEdit(typed, word string, isPrefix bool) bool {
	if len(word) < len(typed)-1 || !isPrefix && len(word) > len(typed)+1 {
		return false
	}
	for typed != "" && word != "" && typed[0] == word[0] {
		typed, word = typed[1:], word[1:]
	}
	if typed == "" || word == "" {
		return true
	}
	matches := func(typedRest, wordRest string) bool {
		if isPrefix && len(wordRest) > len(typedRest) {
			wordRest = wordRest[:len(typedRest)]
		}
		return typedRest == wordRest
	}
	isTransposed := len(typed) > 1 && len(word) > 1 && typed[0] == word[1] && typed[1] == word[0]
	return matches(typed[1:], word[1:]) || matches(typed[1:], word) || matches(typed, word[1:]) ||
		isTransposed && matches(typed[2:], word[2:])
}
