// Package geocode completes addresses, localities and named places as a rider types them.
package geocode

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"sort"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/searchtext"
)

// Kind is the type of a Result. The values are those of the API.
type Kind string

// The kinds of result.
const (
	KindAddress  Kind = "address"
	KindStreet   Kind = "street"
	KindLocality Kind = "locality"
	KindSchool   Kind = "school"
	KindHospital Kind = "hospital"
	KindBeach    Kind = "beach"
	KindVenue    Kind = "venue"
)

// traitsByCategory gives each category its kind and its prominence, which lowers a match's cost.
var traitsByCategory = map[osm.Category]struct {
	kind       Kind
	prominence float32
}{
	osm.CategoryTown:     {KindLocality, 2},
	osm.CategoryDistrict: {KindLocality, 0.5},
	osm.CategorySchool:   {KindSchool, 0.7},
	osm.CategoryHospital: {KindHospital, 1},
	osm.CategoryBeach:    {KindBeach, 0.8},
	osm.CategoryLandmark: {KindVenue, 0.8},
	osm.CategoryBusiness: {KindVenue, 0},
}

// role is the part of a document that a word belongs to.
type role uint8

const (
	roleName role = iota
	// roleAlias finds the document, like a name, but costs nothing when the query omits it.
	roleAlias
	// roleContext only narrows a query, as a commune or a postcode does.
	roleContext
)

type documentWord struct {
	// id is the word's index in Index.vocabulary.
	id    int32
	role  role
	class wordClass
}

// maxDocumentWords is the number of bits in the mask of matched words.
const maxDocumentWords = 64

// document is a street, a locality or a named place.
type document struct {
	name, locality string
	kind           Kind
	point          geo.Point
	prominence     float32
	// words has the name first, in order.
	words []documentWord
	// A street's houses are firstHouse to endHouse, exclusive. Other documents have none.
	firstHouse, endHouse int32
}

// Index is an immutable search index. It is safe for concurrent use, and a nil *Index is empty.
type Index struct {
	// documents has the streets first, in the order of their houses.
	documents   []document
	streetCount int
	houses      houseTable
	suffixes    []string
	houseIndex  *geo.PointIndex
	center      geo.Point
	// vocabulary is sorted. postings lists, for each word, the documents that it names.
	vocabulary []string
	postings   [][]int32
}

// Load builds the index from the output of CompileAddresses and CompilePlaces. Either can be empty.
func Load(addressData, placeData []byte) (*Index, error) {
	var book addressBook
	if err := decodeStored(addressData, &book); err != nil {
		return nil, err
	}
	var places []osm.Place
	if err := decodeStored(placeData, &places); err != nil {
		return nil, err
	}

	housePoints := make([]geo.Point, book.Houses.Points.Len())
	for house := range book.Houses.Points.Len() {
		housePoints[house] = book.Houses.Points.Get(house)
	}
	b := indexBuilder{wordIDs: map[string]int32{}, index: &Index{
		streetCount: len(book.Streets), houses: book.Houses, suffixes: book.Suffixes,
		houseIndex: geo.NewPointIndex(housePoints), center: book.Center,
	}}
	if len(book.Streets) == 0 && len(places) > 0 {
		b.index.center = places[0].Point
	}
	for _, s := range book.Streets {
		b.addStreet(s)
	}
	// The extract comes first: its localities are placed by hand.
	b.addPlaces(slices.Concat(places, book.Localities))
	b.buildVocabulary()
	return b.index, nil
}

// FindLocality returns the commune of the address nearest to point, or "" if none is within 2 km.
func (ix *Index) FindLocality(point geo.Point) string {
	if ix == nil {
		return ""
	}
	for _, radiusM := range []float64{60, 400, 2000} {
		if house, isFound := ix.houseIndex.FindNearest(point, radiusM); isFound {
			street := sort.Search(ix.streetCount, func(index int) bool { return ix.documents[index].endHouse > int32(house) })
			return ix.documents[street].locality
		}
	}
	return ""
}

type indexBuilder struct {
	index *Index
	// wordIDs numbers words in order of appearance, until buildVocabulary sorts them.
	wordIDs map[string]int32
}

func (b *indexBuilder) addStreet(s street) {
	const prominencePerLogHouse = 0.1
	b.addDocument(document{
		name: s.Name, locality: s.Commune, kind: KindStreet,
		point:      b.index.houses.Points.Get((s.FirstHouse + s.EndHouse) / 2),
		prominence: prominencePerLogHouse * float32(math.Log(float64(s.EndHouse-s.FirstHouse))),
		firstHouse: s.FirstHouse, endHouse: s.EndHouse,
	}, "", s.Context)
}

// addPlaces skips duplicates: a place mapped as both a node and an outline, or a locality that both
// sources have. The most prominent one stays.
func (b *indexBuilder) addPlaces(places []osm.Place) {
	const duplicateRadiusM, duplicateLocalityRadiusM = 300, 5000
	slices.SortStableFunc(places, func(x, y osm.Place) int {
		return cmp.Compare(traitsByCategory[y.Category].prominence, traitsByCategory[x.Category].prominence)
	})
	type placeKey struct {
		name       string
		isLocality bool
	}
	pointsByKey := map[placeKey][]geo.Point{}
	for _, place := range places {
		traits := traitsByCategory[place.Category]
		key, radiusM := placeKey{searchtext.Normalize(place.Name), traits.kind == KindLocality}, float64(duplicateRadiusM)
		if key.isLocality {
			radiusM = duplicateLocalityRadiusM
		}
		if slices.ContainsFunc(pointsByKey[key], func(point geo.Point) bool { return geo.DistanceM(point, place.Point) < radiusM }) {
			continue
		}
		pointsByKey[key] = append(pointsByKey[key], place.Point)

		d := document{name: place.Name, kind: traits.kind, point: place.Point, prominence: traits.prominence}
		switch {
		case place.Category == osm.CategoryTown:
		case place.Category == osm.CategoryDistrict && place.City != "":
			d.locality = place.City
		default:
			d.locality = cmp.Or(b.index.FindLocality(place.Point), place.City)
		}
		b.addDocument(d, place.Aliases, place.City)
	}
}

func (b *indexBuilder) addDocument(d document, aliases, context string) {
	var words []documentWord
	for wordRole, text := range []string{roleName: d.name, roleAlias: aliases, roleContext: d.locality + " " + context} {
		for _, word := range searchtext.Tokenize(text) {
			id, exists := b.wordIDs[word]
			if !exists {
				id = int32(len(b.wordIDs))
				b.wordIDs[word] = id
			}
			entry := documentWord{id: id, role: role(wordRole), class: classifyWord(word)}
			if entry.role == roleName || !slices.Contains(words, entry) {
				words = append(words, entry)
			}
		}
	}
	d.words = slices.Clone(words[:min(len(words), maxDocumentWords)])
	b.index.documents = append(b.index.documents, d)
}

func (b *indexBuilder) buildVocabulary() {
	ix := b.index
	ix.vocabulary = slices.Sorted(maps.Keys(b.wordIDs))
	sortedIDs := make([]int32, len(ix.vocabulary))
	for id, word := range ix.vocabulary {
		sortedIDs[b.wordIDs[word]] = int32(id)
	}
	ix.postings = make([][]int32, len(ix.vocabulary))
	for documentIndex, d := range ix.documents {
		for position := range d.words {
			word := &d.words[position]
			word.id = sortedIDs[word.id]
			if word.role != roleContext && word.class != classArticle {
				ix.postings[word.id] = append(ix.postings[word.id], int32(documentIndex))
			}
		}
	}
}
