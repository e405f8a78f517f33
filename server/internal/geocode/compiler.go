package geocode

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/searchtext"
)

// minDistrictAddressCount excludes the names of single properties from the localities.
const minDistrictAddressCount = 20

// nameKey identifies a name within a commune.
type nameKey struct{ commune, name string }

func compareNameKeys(a, b nameKey) int {
	return cmp.Or(cmp.Compare(a.commune, b.commune), cmp.Compare(a.name, b.name))
}

type house struct {
	number, suffixIndex int32
	point               geo.Point
}

type streetBuilder struct {
	name                 string
	houses               []house
	postcodes, districts []string
}

type localityBuilder struct {
	name      string
	points    []geo.Point
	postcodes []string
}

type addressCompiler struct {
	// streets and localities are keyed by normalised name, which merges spellings. A commune's own
	// locality has an empty name.
	streets    map[nameKey]*streetBuilder
	localities map[nameKey]*localityBuilder
	// officesByPostcode has postal names such as "JUAN LES PINS", which only some rows give.
	officesByPostcode map[nameKey][]string
	suffixes          []string
	suffixIndexes     map[string]int32
	normalizedNames   map[string]string
}

func newAddressCompiler() *addressCompiler {
	return &addressCompiler{
		streets: map[nameKey]*streetBuilder{}, localities: map[nameKey]*localityBuilder{},
		officesByPostcode: map[nameKey][]string{}, normalizedNames: map[string]string{},
		suffixes: []string{""}, suffixIndexes: map[string]int32{"": 0},
	}
}

func (c *addressCompiler) addRow(row addressRow) {
	key := nameKey{row.commune, c.normalizeName(row.street)}
	s := c.streets[key]
	if s == nil {
		s = &streetBuilder{name: formatName(row.street)}
		c.streets[key] = s
	}
	if _, exists := c.suffixIndexes[row.suffix]; !exists {
		c.suffixIndexes[row.suffix] = int32(len(c.suffixes))
		c.suffixes = append(c.suffixes, row.suffix)
	}
	s.houses = append(s.houses, house{row.number, c.suffixIndexes[row.suffix], row.point})
	s.postcodes = appendDistinct(s.postcodes, row.postcode)
	s.districts = appendDistinct(s.districts, row.district)

	postcodeKey := nameKey{row.commune, row.postcode}
	c.officesByPostcode[postcodeKey] = appendDistinct(c.officesByPostcode[postcodeKey], row.office)
	c.addToLocality(nameKey{commune: row.commune}, row.commune, row)
	if name := c.normalizeName(row.district); name != "" {
		c.addToLocality(nameKey{row.commune, name}, row.district, row)
	}
}

func (c *addressCompiler) normalizeName(name string) string {
	normalized, isCached := c.normalizedNames[name]
	if !isCached {
		normalized = searchtext.Normalize(name)
		c.normalizedNames[name] = normalized
	}
	return normalized
}

func (c *addressCompiler) addToLocality(key nameKey, name string, row addressRow) {
	locality := c.localities[key]
	if locality == nil {
		locality = &localityBuilder{name: formatName(strings.ReplaceAll(name, " - ", "-"))}
		c.localities[key] = locality
	}
	locality.points = append(locality.points, row.point)
	locality.postcodes = appendDistinct(locality.postcodes, row.postcode)
}

func (c *addressCompiler) build() *compiledAddresses {
	addresses := &compiledAddresses{Suffixes: c.suffixes}
	for _, key := range slices.SortedFunc(maps.Keys(c.streets), compareNameKeys) {
		s := c.streets[key]
		context := slices.Concat(s.postcodes, s.districts)
		for _, postcode := range s.postcodes {
			context = append(context, c.officesByPostcode[nameKey{key.commune, postcode}]...)
		}
		firstHouse := addresses.Houses.Points.Len()
		c.appendHouses(&addresses.Houses, s.houses)
		addresses.Streets = append(addresses.Streets, street{
			Name: s.name, Commune: key.commune, Context: strings.Join(context, " "),
			FirstHouse: firstHouse, EndHouse: addresses.Houses.Points.Len(),
		})
	}
	for _, key := range slices.SortedFunc(maps.Keys(c.localities), compareNameKeys) {
		locality := c.localities[key]
		place := osm.Place{Name: locality.name, City: key.commune, Category: osm.CategoryDistrict}
		if key.name == "" {
			place.Category, place.Aliases = osm.CategoryTown, strings.Join(locality.postcodes, " ")
		} else if len(locality.points) < minDistrictAddressCount {
			continue
		}
		place.Point = findDensestPoint(locality.points)
		addresses.Localities = append(addresses.Localities, place)
	}
	return addresses
}

// appendHouses appends one street's houses in order, keeping the first of each number and suffix.
func (c *addressCompiler) appendHouses(table *houseTable, houses []house) {
	compareHouses := func(x, y house) int {
		return cmp.Or(cmp.Compare(x.number, y.number), cmp.Compare(c.suffixes[x.suffixIndex], c.suffixes[y.suffixIndex]))
	}
	slices.SortStableFunc(houses, compareHouses)
	for _, h := range slices.CompactFunc(houses, func(x, y house) bool { return compareHouses(x, y) == 0 }) {
		table.Numbers = append(table.Numbers, h.number)
		table.SuffixIndexes = append(table.SuffixIndexes, h.suffixIndex)
		table.Points.Append(h.point)
	}
}

// findDensestPoint returns the middle of the 300 m cell with the most points. That is a town's
// centre, whereas the mean of its addresses can lie in a forest or in the sea.
func findDensestPoint(points []geo.Point) geo.Point {
	const cellSizeDegrees = 0.003
	pointsByCell := map[[2]int][]geo.Point{}
	var densest []geo.Point
	for _, point := range points {
		cell := [2]int{int(point.Lat / cellSizeDegrees), int(point.Lon / cellSizeDegrees)}
		pointsByCell[cell] = append(pointsByCell[cell], point)
		if len(pointsByCell[cell]) > len(densest) {
			densest = pointsByCell[cell]
		}
	}
	return geo.BoundPoints(densest).Center()
}

func appendDistinct(values []string, value string) []string {
	const maxValueCount = 16
	if value == "" || len(values) == maxValueCount || slices.Contains(values, value) {
		return values
	}
	return append(values, value)
}

// formatName puts name on one line and capitalises it: some communes publish "chemin du Lauzet".
func formatName(name string) string {
	name = strings.Join(strings.Fields(name), " ")
	first, size := utf8.DecodeRuneInString(name)
	return string(unicode.ToUpper(first)) + name[size:]
}
