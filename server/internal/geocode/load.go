package geocode

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/searchtext"
)

// traitsByCategory gives each category its kind and its prominence, which lowers a match's cost.
var traitsByCategory = map[osm.Category]struct {
	kind       Kind
	prominence float32
}{
	osm.CategoryTown:     {KindLocality, 2},
	osm.CategoryDistrict: {KindLocality, 0.8},
	osm.CategorySchool:   {KindSchool, 0.7},
	osm.CategoryHospital: {KindHospital, 1},
	osm.CategoryBeach:    {KindBeach, 0.8},
	osm.CategoryLandmark: {KindVenue, 0.8},
	osm.CategoryBusiness: {KindVenue, 0},
}

// Load builds the index from the output of CompileAddresses and CompilePlaces. Either can be empty.
func Load(addressData, placeData []byte) (*Index, error) {
	var addresses compiledAddresses
	if err := decodeStored(addressData, &addresses); err != nil {
		return nil, err
	}
	var places []osm.Place
	if err := decodeStored(placeData, &places); err != nil {
		return nil, err
	}

	housePoints := make([]geo.Point, addresses.Houses.Points.Len())
	for house := range addresses.Houses.Points.Len() {
		housePoints[house] = addresses.Houses.Points.Get(house)
	}
	b := indexBuilder{wordIDs: map[string]int32{}, index: &Index{
		streetCount: len(addresses.Streets), houses: addresses.Houses, suffixes: addresses.Suffixes,
		houseIndex: geo.NewPointIndex(housePoints), center: addresses.Center, communeWords: map[string]bool{},
	}}
	if len(addresses.Streets) == 0 && len(places) > 0 {
		b.index.center = places[0].Point
	}
	b.indexDistricts(places)
	for _, s := range addresses.Streets {
		b.addStreet(s)
	}
	for _, locality := range addresses.Localities {
		b.addCommuneWords(locality)
	}
	// The extract comes first, because its localities have surveyed positions.
	for _, place := range mergeDuplicates(slices.Concat(places, addresses.Localities)) {
		b.addPlace(place)
	}
	b.buildVocabulary()
	return b.index, nil
}

type indexBuilder struct {
	index *Index
	// wordIDs numbers words in order of appearance, until buildVocabulary sorts them.
	wordIDs map[string]int32
	// districtNames is parallel to the points of districtIndex.
	districtNames []string
	districtIndex *geo.PointIndex
}

func (b *indexBuilder) indexDistricts(places []osm.Place) {
	var points []geo.Point
	for _, place := range places {
		if place.Category == osm.CategoryDistrict {
			b.districtNames, points = append(b.districtNames, place.Name), append(points, place.Point)
		}
	}
	b.districtIndex = geo.NewPointIndex(points)
}

// listNearDistricts returns the names of the districts that a rider could give for point, such as
// Golfe-Juan for a street of Vallauris. The extract has their centres, not their outlines.
func (b *indexBuilder) listNearDistricts(point geo.Point) (names []string) {
	const radiusM, maxCount = 2000, 3
	distancesM := maps.Collect(b.districtIndex.FindWithin(point, radiusM))
	indexes := slices.SortedFunc(maps.Keys(distancesM), func(x, y int) int {
		return cmp.Or(cmp.Compare(distancesM[x], distancesM[y]), cmp.Compare(x, y))
	})
	for _, index := range indexes[:min(len(indexes), maxCount)] {
		names = append(names, b.districtNames[index])
	}
	return names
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

func (b *indexBuilder) addCommuneWords(locality osm.Place) {
	if locality.Category == osm.CategoryTown {
		for _, word := range searchtext.Tokenize(locality.Name + " " + locality.Aliases) {
			b.index.communeWords[word] = true
		}
	}
}

// mergeDuplicates keeps the most prominent of nearby places with the same name: a place mapped as
// both a node and an outline, or a locality that both sources have.
func mergeDuplicates(places []osm.Place) (merged []osm.Place) {
	const placeRadiusM, localityRadiusM = 300.0, 5000.0
	slices.SortStableFunc(places, func(x, y osm.Place) int {
		return cmp.Compare(traitsByCategory[y.Category].prominence, traitsByCategory[x.Category].prominence)
	})
	type placeKey struct {
		name       string
		isLocality bool
	}
	indexesByKey := map[placeKey][]int{}
	for _, place := range places {
		key, radiusM := placeKey{searchtext.Normalize(place.Name), traitsByCategory[place.Category].kind == KindLocality}, placeRadiusM
		if key.isLocality {
			radiusM = localityRadiusM
		}
		sameNameIndexes := indexesByKey[key]
		matchIndex := slices.IndexFunc(sameNameIndexes, func(index int) bool { return geo.DistanceM(merged[index].Point, place.Point) < radiusM })
		if matchIndex >= 0 {
			merged[sameNameIndexes[matchIndex]].Aliases += " " + place.Aliases
			continue
		}
		indexesByKey[key] = append(sameNameIndexes, len(merged))
		merged = append(merged, place)
	}
	return merged
}

func (b *indexBuilder) addPlace(place osm.Place) {
	traits := traitsByCategory[place.Category]
	d := document{name: place.Name, kind: traits.kind, point: place.Point, prominence: traits.prominence}
	if place.Category != osm.CategoryTown {
		d.locality = cmp.Or(b.index.FindLocality(place.Point), place.City)
	}
	b.addDocument(d, place.Aliases, b.index.findNearestCommune(place.Point)+" "+place.City)
}

func (b *indexBuilder) addDocument(d document, aliases, context string) {
	if d.kind != KindLocality {
		context += " " + strings.Join(b.listNearDistricts(d.point), " ")
	}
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
		for wordIndex := range d.words {
			word := &d.words[wordIndex]
			word.id = sortedIDs[word.id]
			if word.role != roleContext && word.class != classArticle {
				ix.postings[word.id] = append(ix.postings[word.id], int32(documentIndex))
			}
		}
	}
}
