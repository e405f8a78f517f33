package geocode

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"

	"mimosa/server/internal/geo"
)

// MaxResultCount is the most results that Search returns.
const MaxResultCount = 8

const (
	// maxTextCostGap drops results that fit the words much worse than the best one does.
	maxTextCostGap        = 3
	spacingCorrectionCost = 0.8
	// The cost of distance is weight * ln(1 + distance / distanceScaleM).
	distanceScaleM       = 2000
	riderDistanceWeight  = 0.55
	centerDistanceWeight = 0.35
	// maxRiderDistanceM is how far from the region's centre a rider's position still ranks results.
	maxRiderDistanceM = 100_000
)

// Result is a suggestion.
type Result struct {
	// Name includes the house number of an address.
	Name string
	// Locality is the commune. It is empty for a commune itself, and where it is uncertain.
	Locality string
	Kind     Kind
	Point    geo.Point
}

// FormatLabel returns the name followed by the locality.
func (r Result) FormatLabel() string {
	if r.Locality == "" {
		return r.Name
	}
	return r.Name + ", " + r.Locality
}

// Search returns the best completions of text, whose last word can be incomplete. Results nearer to
// near, or to the middle of the region when near is nil, come first among similar ones.
func (ix *Index) Search(text string, near *geo.Point) []Result {
	words := splitQuery(text)
	if ix == nil || len(words) == 0 {
		return nil
	}
	r := ranking{projection: geo.NewProjection(ix.center), distanceWeight: centerDistanceWeight}
	if near != nil && geo.DistanceM(*near, ix.center) <= maxRiderDistanceM {
		r.projection, r.distanceWeight = geo.NewProjection(*near), riderDistanceWeight
	}
	ix.rankDocuments(&r, words, 0)
	if correctedWords := ix.correctSpacing(words); correctedWords != nil {
		ix.rankDocuments(&r, correctedWords, spacingCorrectionCost)
	}

	var results []Result
	for _, m := range r.matches {
		result := ix.toResult(m)
		isRepeated := slices.ContainsFunc(results, func(other Result) bool {
			return other.Name == result.Name && other.Locality == result.Locality
		})
		if !isRepeated && len(results) < MaxResultCount && m.textCost <= r.matches[0].textCost+maxTextCostGap {
			results = append(results, result)
		}
	}
	return results
}

// rankDocuments adds to r every document whose name matches one of words.
func (ix *Index) rankDocuments(r *ranking, words []string, baseCost float32) {
	terms := ix.parseTerms(words)
	isCandidate := make([]bool, len(ix.documents))
	for _, t := range terms {
		for id, matchType := range t.matches {
			if matchType == matchNone {
				continue
			}
			for _, documentIndex := range ix.postings[id] {
				isCandidate[documentIndex] = true
			}
		}
	}
	for documentIndex := range ix.documents {
		if !isCandidate[documentIndex] {
			continue
		}
		if m, isMatch := ix.matchDocument(&ix.documents[documentIndex], terms); isMatch {
			m.textCost += baseCost
			r.add(m, ix.locateMatch(m))
		}
	}
}

func (ix *Index) locateMatch(m match) geo.Point {
	if m.house == noHouse {
		return m.document.point
	}
	return ix.houses.Points.Get(m.house)
}

// toResult gives a house number that does not exist as its street, located at the nearest number.
func (ix *Index) toResult(m match) Result {
	d := m.document
	result := Result{Name: d.name, Locality: d.locality, Kind: d.kind, Point: ix.locateMatch(m)}
	if m.isHouseExact {
		number := strconv.Itoa(int(ix.houses.Numbers[m.house]))
		switch suffix := ix.suffixes[ix.houses.SuffixIndexes[m.house]]; {
		case len(suffix) == 1 && isSuffix(suffix):
			number += strings.ToUpper(suffix)
		case suffix != "":
			number += " " + suffix
		}
		result.Name, result.Kind = number+" "+d.name, KindAddress
	}
	return result
}

// ranking keeps the cheapest matches, in order.
type ranking struct {
	projection     geo.Projection
	distanceWeight float64
	matches        []match
}

func (r *ranking) add(m match, point geo.Point) {
	// Spare matches replace those that Search drops as repeated.
	const capacity = 3 * MaxResultCount
	m.cost = m.textCost - m.document.prominence
	if len(r.matches) == capacity && m.cost >= r.matches[capacity-1].cost {
		return
	}
	m.cost += float32(r.distanceWeight * math.Log1p(math.Hypot(r.projection.Project(point))/distanceScaleM))
	insertionIndex, _ := slices.BinarySearchFunc(r.matches, m, func(a, b match) int { return cmp.Compare(a.cost, b.cost) })
	r.matches = slices.Insert(r.matches, insertionIndex, m)
	r.matches = r.matches[:min(len(r.matches), capacity)]
}
