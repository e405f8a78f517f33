package gtfs

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	wordPattern         = regexp.MustCompile(`[\p{L}\p{M}\p{N}]+`)
	romanNumeralPattern = regexp.MustCompile(`^X{0,3}(IX|IV|V?I{0,3})$`)
	ordinalPattern      = regexp.MustCompile(`^\d+(ER|ERE|E|EME|ÈME)$`)

	particles = strings.Fields("À AU AUX BIS DE DES DU EN ET LA LE LES LÈS SOUS SUR VIA")
	acronyms  = strings.Fields(`CADAM CCAS CES CFA CHU CIV CREPS CROUS EDF EHPAD INRA INRAE INRIA IUT SKEMA TER
		ZA ZAC ZAE ZI ZUP`)
	// Any other word without a vowel, such as SNCF, is an acronym.
	abbreviations = strings.Fields("BD BLD BVD CH DR GD MT PL PT ST")
)

// formatName collapses the white space of name and, unless it has a lower-case letter, converts it to
// French title case.
func formatName(name string) string {
	name = strings.Join(strings.Fields(name), " ")
	if strings.ContainsFunc(name, unicode.IsLower) {
		return name
	}
	var formatted strings.Builder
	previousEnd := 0
	for _, bounds := range wordPattern.FindAllStringIndex(name, -1) {
		separator, word, remainder := name[previousEnd:bounds[0]], name[bounds[0]:bounds[1]], name[bounds[1]:]
		startsPhrase := previousEnd == 0 || separator == " - " || strings.ContainsAny(separator, "/(:")
		formatted.WriteString(separator)
		if !startsPhrase && isParticle(word, remainder) {
			formatted.WriteString(strings.ToLower(word))
		} else {
			formatted.WriteString(formatWord(word))
		}
		previousEnd = bounds[1]
	}
	return formatted.String() + name[previousEnd:]
}

// isParticle reports whether word, which remainder follows, is an article or a preposition.
func isParticle(word, remainder string) bool {
	if word == "D" || word == "L" {
		return strings.HasPrefix(remainder, "'") || strings.HasPrefix(remainder, "’")
	}
	return slices.Contains(particles, word)
}

func formatWord(word string) string {
	if ordinalPattern.MatchString(word) {
		return strings.ToLower(word)
	}
	if isAcronym(word) || romanNumeralPattern.MatchString(word) || strings.ContainsFunc(word, unicode.IsDigit) {
		return word
	}
	_, initialSize := utf8.DecodeRuneInString(word)
	return word[:initialSize] + strings.ToLower(word[initialSize:])
}

func isAcronym(word string) bool {
	hasOnlyConsonants := strings.Trim(word, "BCDFGHJKLMNPQRSTVWXZ") == ""
	return slices.Contains(acronyms, word) || (hasOnlyConsonants && !slices.Contains(abbreviations, word))
}
