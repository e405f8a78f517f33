package geocode

import (
	"slices"
	"strconv"
	"strings"

	"mimosa/server/internal/searchtext"
)

const (
	// maxTermCount is how many words of a query are used.
	maxTermCount = 12
	// A shorter word has too many neighbours at one edit for a correction to mean anything.
	minTypoLength       = 3
	minPrefixTypoLength = 5
)

// matchType is how a term matches a word of the vocabulary, from worst to best.
type matchType uint8

const (
	matchNone matchType = iota
	matchPrefixTypo
	matchTypo
	// matchTruncated is a prefix in the middle of a query, such as "imp" for "impasse".
	matchTruncated
	// matchIncomplete is a prefix at the end of a query, which the rider is still typing.
	matchIncomplete
	matchExact

	matchTypeCount = 6
)

// term is one word of a query.
type term struct {
	text  string
	class wordClass
	// number is the term's value if it can be a house number, and otherwise zero.
	number int32
	// isSuffix is true for a word such as "bis" that follows a number.
	isSuffix bool
	// isCommuneWord is true for a postcode or a word of some commune's name.
	isCommuneWord bool
	// matches is indexed like Index.vocabulary.
	matches []matchType
}

// splitQuery returns the words of text, with "12bis" as two words.
func splitQuery(text string) []string {
	var words []string
	for _, word := range searchtext.SplitWords(text) {
		if letters := strings.TrimLeft(word, "0123456789"); letters != word && isSuffix(letters) {
			words = append(words, strings.TrimSuffix(word, letters), letters)
		} else {
			words = append(words, word)
		}
	}
	return words[:min(len(words), maxTermCount)]
}

// correctSpacing returns words with one space removed or added, if that gives words of the vocabulary:
// "mont fleury" for "montfleury", or the reverse. Otherwise it returns nil.
func (ix *Index) correctSpacing(words []string) []string {
	const minHeadLength, minTailLength, minJoinedLength = 2, 4, 6
	isKnown := func(word string) bool {
		_, isFound := slices.BinarySearch(ix.vocabulary, word)
		return isFound
	}
	for index, word := range words {
		if index > 0 && len(words[index-1])+len(word) >= minJoinedLength && isKnown(words[index-1]+word) {
			return slices.Replace(slices.Clone(words), index-1, index+1, words[index-1]+word)
		}
		if isKnown(word) {
			continue
		}
		for cut := minHeadLength; cut <= len(word)-minTailLength; cut++ {
			if isKnown(expandAddressAbbreviation(word[:cut])) && isKnown(word[cut:]) {
				return slices.Replace(slices.Clone(words), index, index+1, word[:cut], word[cut:])
			}
		}
	}
	return nil
}

func (ix *Index) parseTerms(words []string) []term {
	terms := make([]term, len(words))
	for index, word := range words {
		t := term{text: word, class: classifyWord(expandAddressAbbreviation(word)), isCommuneWord: ix.communeWords[word]}
		if number, err := strconv.ParseInt(word, 10, 32); err == nil && word[0] != '0' {
			t.number = int32(number)
		}
		t.isSuffix = index > 0 && terms[index-1].number != 0 && isSuffix(word)
		t.matches = ix.matchVocabulary(t, index == len(words)-1)
		terms[index] = t
	}
	return terms
}

// matchVocabulary returns how t matches each word of the vocabulary.
func (ix *Index) matchVocabulary(t term, isLast bool) []matchType {
	matches := make([]matchType, len(ix.vocabulary))
	isNumeric := '0' <= t.text[0] && t.text[0] <= '9'
	if !isNumeric && !t.isSuffix && len(t.text) >= minTypoLength && t.class != classArticle {
		allowsPrefix := isLast && len(t.text) >= minPrefixTypoLength
		for id, word := range ix.vocabulary {
			switch {
			case !isWithinOneEdit(t.text, word, allowsPrefix):
			case isWithinOneEdit(t.text, word, false):
				matches[id] = matchTypo
			default:
				matches[id] = matchPrefixTypo
			}
		}
	}

	prefixMatch := matchNone
	if isLast {
		prefixMatch = matchIncomplete
	} else if !isNumeric && !t.isSuffix && t.class == classDistinctive {
		prefixMatch = matchTruncated
	}
	first, _ := slices.BinarySearch(ix.vocabulary, t.text)
	for id := first; id < len(ix.vocabulary) && strings.HasPrefix(ix.vocabulary[id], t.text); id++ {
		matches[id] = max(matches[id], prefixMatch)
	}
	for _, word := range []string{t.text, expandAddressAbbreviation(t.text)} {
		if id, isFound := slices.BinarySearch(ix.vocabulary, word); isFound {
			matches[id] = matchExact
		}
	}
	return matches
}
