package geocode

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"mimosa/server/internal/geo"
	"mimosa/server/internal/osm"
	"mimosa/server/internal/searchtext"
)

const (
	// maxInvalidRowPercent is the share of invalid rows above which a file counts as damaged.
	maxInvalidRowPercent = 5
	// minDistrictAddressCount excludes the names of single properties from the localities.
	minDistrictAddressCount = 20
)

// AddressReport summarises an address import.
type AddressReport struct {
	AddressCount, StreetCount int
	// OutsideCount counts the rows outside the region.
	OutsideCount int
	InvalidCount int
	// FirstInvalidRow names the line, the column and the value of the first invalid row.
	FirstInvalidRow string
}

func (r AddressReport) String() string {
	summary := fmt.Sprintf("%d addresses in %d streets, %d outside the region", r.AddressCount, r.StreetCount, r.OutsideCount)
	if r.InvalidCount > 0 {
		summary += fmt.Sprintf(", %d invalid rows skipped (first: %s)", r.InvalidCount, r.FirstInvalidRow)
	}
	return summary
}

// CompileAddresses reads a Base Adresse Nationale CSV file, gzip-compressed or not, and encodes the
// addresses in region for Load.
func CompileAddresses(source io.Reader, region geo.BoundingBox) ([]byte, AddressReport, error) {
	var report AddressReport
	reader, err := newAddressReader(source)
	if err != nil {
		return nil, report, err
	}
	builder := newBookBuilder()
	rowCount := 0
	for ; ; rowCount++ {
		row, err := reader.readRow()
		if errors.Is(err, io.EOF) {
			break
		}
		switch _, isRowError := errors.AsType[*rowError](err); {
		case isRowError:
			report.InvalidCount++
			report.FirstInvalidRow = cmp.Or(report.FirstInvalidRow, err.Error())
		case err != nil:
			return nil, report, err
		case region.Contains(row.point):
			builder.addRow(row)
		default:
			report.OutsideCount++
		}
	}
	switch {
	case rowCount == 0:
		return nil, report, errors.New("the file has a header and no address")
	case report.InvalidCount*100 > rowCount*maxInvalidRowPercent:
		return nil, report, fmt.Errorf("%d of %d rows are invalid (first: %s)", report.InvalidCount, rowCount, report.FirstInvalidRow)
	case len(builder.streets) == 0:
		return nil, report, fmt.Errorf("none of the file's %d addresses is in the region's boundingBox", rowCount)
	}

	book := builder.build()
	book.Center = region.Center()
	report.AddressCount, report.StreetCount = len(book.Houses.Numbers), len(book.Streets)
	data, err := encodeStored(book)
	return data, report, err
}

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

type bookBuilder struct {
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

func newBookBuilder() *bookBuilder {
	return &bookBuilder{
		streets: map[nameKey]*streetBuilder{}, localities: map[nameKey]*localityBuilder{},
		officesByPostcode: map[nameKey][]string{}, normalizedNames: map[string]string{},
		suffixes: []string{""}, suffixIndexes: map[string]int32{"": 0},
	}
}

func (b *bookBuilder) addRow(row addressRow) {
	key := nameKey{row.commune, b.normalizeName(row.street)}
	s := b.streets[key]
	if s == nil {
		s = &streetBuilder{name: tidyName(row.street)}
		b.streets[key] = s
	}
	if _, exists := b.suffixIndexes[row.suffix]; !exists {
		b.suffixIndexes[row.suffix] = int32(len(b.suffixes))
		b.suffixes = append(b.suffixes, row.suffix)
	}
	s.houses = append(s.houses, house{row.number, b.suffixIndexes[row.suffix], row.point})
	s.postcodes = appendDistinct(s.postcodes, row.postcode)
	s.districts = appendDistinct(s.districts, row.district)

	postcodeKey := nameKey{row.commune, row.postcode}
	b.officesByPostcode[postcodeKey] = appendDistinct(b.officesByPostcode[postcodeKey], row.office)
	b.addToLocality(nameKey{commune: row.commune}, row.commune, row)
	if name := b.normalizeName(row.district); name != "" {
		b.addToLocality(nameKey{row.commune, name}, row.district, row)
	}
}

func (b *bookBuilder) normalizeName(name string) string {
	normalized, isCached := b.normalizedNames[name]
	if !isCached {
		normalized = searchtext.Normalize(name)
		b.normalizedNames[name] = normalized
	}
	return normalized
}

func (b *bookBuilder) addToLocality(key nameKey, name string, row addressRow) {
	locality := b.localities[key]
	if locality == nil {
		locality = &localityBuilder{name: tidyName(strings.ReplaceAll(name, " - ", "-"))}
		b.localities[key] = locality
	}
	locality.points = append(locality.points, row.point)
	locality.postcodes = appendDistinct(locality.postcodes, row.postcode)
}

func (b *bookBuilder) build() *addressBook {
	book := &addressBook{Suffixes: b.suffixes}
	for _, key := range slices.SortedFunc(maps.Keys(b.streets), compareNameKeys) {
		s := b.streets[key]
		context := slices.Concat(s.postcodes, s.districts)
		for _, postcode := range s.postcodes {
			context = append(context, b.officesByPostcode[nameKey{key.commune, postcode}]...)
		}
		firstHouse := book.Houses.Points.Len()
		b.appendHouses(&book.Houses, s.houses)
		book.Streets = append(book.Streets, street{
			Name: s.name, Commune: key.commune, Context: strings.Join(context, " "),
			FirstHouse: firstHouse, EndHouse: book.Houses.Points.Len(),
		})
	}
	for _, key := range slices.SortedFunc(maps.Keys(b.localities), compareNameKeys) {
		locality := b.localities[key]
		place := osm.Place{Name: locality.name, City: key.commune, Category: osm.CategoryDistrict}
		if key.name == "" {
			place.Category, place.Aliases = osm.CategoryTown, strings.Join(locality.postcodes, " ")
		} else if len(locality.points) < minDistrictAddressCount {
			continue
		}
		place.Point = findDensestPoint(locality.points)
		book.Localities = append(book.Localities, place)
	}
	return book
}

// appendHouses appends one street's houses in order, keeping the first of each number and suffix.
func (b *bookBuilder) appendHouses(table *houseTable, houses []house) {
	compareHouses := func(x, y house) int {
		return cmp.Or(cmp.Compare(x.number, y.number), cmp.Compare(b.suffixes[x.suffixIndex], b.suffixes[y.suffixIndex]))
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

// tidyName puts name on one line and capitalises it: some communes publish "chemin du Lauzet".
func tidyName(name string) string {
	name = strings.Join(strings.Fields(name), " ")
	first, size := utf8.DecodeRuneInString(name)
	return string(unicode.ToUpper(first)) + name[size:]
}
