// Package geocode completes addresses, localities and named places as a rider types them.
package geocode

import "mimosa/server/internal/geo"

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
	// communeWords has the words of the communes' names, and their postcodes.
	communeWords map[string]bool
}
