package geocode

import "slices"

// The cost of a match adds up its differences from the query. Lower is better.
var (
	costByMatchType = [matchTypeCount]float32{
		matchExact: 0, matchIncomplete: 0.4, matchTruncated: 1, matchTypo: 1.6, matchPrefixTypo: 2.2,
	}
	costByRole = [...]float32{roleName: 0, roleAlias: 0.2, roleContext: 0.1}
	// extraTermCosts apply to a word of the query that the document lacks.
	extraTermCosts = [wordClassCount]float32{classDistinctive: 4.5, classStreetType: 2, classArticle: 0.3}
	// omittedWordCosts apply to a word of the document's name that the query lacks.
	omittedWordCosts = [wordClassCount]float32{classDistinctive: 0.5, classStreetType: 0.15, classArticle: 0.03}
)

const (
	// interruptionCost tells "route de cannes grasse" from "route de grasse cannes".
	interruptionCost = 0.7
	missingHouseCost = 1.5
	otherSuffixCost  = 0.6
	// otherCommuneCost applies once, for a commune and its postcode together: a postal address
	// often names the neighbouring commune.
	otherCommuneCost = 3.4
	// maxOmissionCost keeps a long official name findable by one of its words.
	maxOmissionCost = 1
)

const noHouse = -1

// match is a document that fits a query.
type match struct {
	document *document
	// house is the house that was asked for or, when isHouseExact is false, the nearest number.
	house        int32
	isHouseExact bool
	// textCost measures the words only; cost adds prominence and distance.
	textCost, cost float32
}

// matchDocument compares d with terms. Each word of the name matches at most one term.
func (ix *Index) matchDocument(d *document, terms []term) (m match, isMatch bool) {
	m = match{document: d, house: noHouse}
	var matchedWords uint64
	var namedCount, distinctiveCount, extraCount int
	var isInterrupted, namesOtherCommune bool
	for index := 0; index < len(terms); index++ {
		t := &terms[index]
		wordIndex, cost := findBestWord(d.words, t, matchedWords)
		switch {
		case wordIndex >= 0 && d.words[wordIndex].role == roleContext:
			isInterrupted = isInterrupted || namedCount > 0 && d.words[wordIndex].class == classDistinctive
		case wordIndex >= 0:
			matchedWords |= 1 << wordIndex
			if isInterrupted {
				cost, isInterrupted = cost+interruptionCost, false
			}
			if class := d.words[wordIndex].class; class != classArticle {
				namedCount++
				if class == classDistinctive && t.matches[d.words[wordIndex].id] >= matchTypo {
					distinctiveCount++
				}
			}
		case t.number != 0 && m.house == noHouse && d.kind == KindStreet:
			suffix := ""
			if ix.isHouseSuffix(d, terms[index:], matchedWords) {
				index++
				suffix = terms[index].text
			}
			m.house, m.isHouseExact, cost = ix.findHouse(d, t.number, suffix)
		case t.isCommuneWord && t.class == classDistinctive && distinctiveCount > 0:
			namesOtherCommune = true
		default:
			cost = extraTermCosts[t.class]
			if t.class != classArticle {
				extraCount++
			}
		}
		m.textCost += cost
	}
	// Extra words, such as a building's name, are tolerated in proportion to what was recognised.
	if distinctiveCount > 0 && m.isHouseExact {
		distinctiveCount++
	}
	if namedCount == 0 || extraCount > 2*distinctiveCount {
		return m, false
	}
	if namesOtherCommune {
		m.textCost += otherCommuneCost
	}
	m.textCost += computeOmissionCost(d.words, matchedWords)
	return m, true
}

func computeOmissionCost(words []documentWord, matchedWords uint64) (cost float32) {
	for wordIndex, word := range words {
		if word.role == roleName && matchedWords&(1<<wordIndex) == 0 {
			cost += omittedWordCosts[word.class]
		}
	}
	return min(cost, maxOmissionCost)
}

// findBestWord returns the index in words of the cheapest match for t, or -1.
func findBestWord(words []documentWord, t *term, matchedWords uint64) (bestIndex int, bestCost float32) {
	bestIndex = -1
	for wordIndex, word := range words {
		matchType := t.matches[word.id]
		if matchType == matchNone || matchedWords&(1<<wordIndex) != 0 {
			continue
		}
		if cost := costByMatchType[matchType] + costByRole[word.role]; bestIndex < 0 || cost < bestCost {
			bestIndex, bestCost = wordIndex, cost
		}
	}
	return bestIndex, bestCost
}

// isHouseSuffix reports whether terms, which start with a house number, continue with its suffix.
// The second term could also be a word of the street's name: "4 b" begins "4 boulevard".
func (ix *Index) isHouseSuffix(street *document, terms []term, matchedWords uint64) bool {
	if len(terms) < 2 || !terms[1].isSuffix && terms[1].number == 0 {
		return false
	}
	wordIndex, _ := findBestWord(street.words, &terms[1], matchedWords)
	if wordIndex < 0 {
		return true
	}
	_, _, cost := ix.findHouse(street, terms[0].number, terms[1].text)
	return terms[1].isSuffix && cost == 0
}

// findHouse returns the house of street with number and suffix, else one with that number, else
// the one with the nearest number.
func (ix *Index) findHouse(street *document, number int32, suffix string) (house int32, isExact bool, cost float32) {
	numbers := ix.houses.Numbers[street.firstHouse:street.endHouse]
	first, isFound := slices.BinarySearch(numbers, number)
	if !isFound {
		if first == len(numbers) || first > 0 && number-numbers[first-1] <= numbers[first]-number {
			first--
		}
		return street.firstHouse + int32(first), false, missingHouseCost
	}
	house, cost = street.firstHouse+int32(first), otherSuffixCost
	for candidate := house; candidate < street.endHouse && ix.houses.Numbers[candidate] == number; candidate++ {
		candidateSuffix := ix.suffixes[ix.houses.SuffixIndexes[candidate]]
		if candidateSuffix == suffix {
			return candidate, true, 0
		}
		if areSuffixesEquivalent(candidateSuffix, suffix) {
			house, cost = candidate, 0
		}
	}
	return house, true, cost
}
