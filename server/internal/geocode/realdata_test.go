package geocode_test

import (
	"compress/gzip"
	"encoding/csv"
	"io"
	"math/rand/v2"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/geocode"
	"mimosa/server/internal/latency"
	"mimosa/server/internal/searchtext"
	"mimosa/server/internal/testfeeds"
)

const queryCount = 1000

// riderQuery is an address of the real file, as a rider up to 7 km away could type it.
type riderQuery struct {
	text                            string
	near                            geo.Point
	number, suffix, street, commune string
}

func readRealAddressFile(tb testing.TB) string {
	tb.Helper()
	file, err := os.Open(testfeeds.GetPath(tb, "map/adresses-06.csv.gz"))
	expect.NoError(tb, err)
	defer file.Close()
	decompressed, err := gzip.NewReader(file)
	expect.NoError(tb, err)
	content, err := io.ReadAll(decompressed)
	expect.NoError(tb, err)
	return string(content)
}

func generateQueries(tb testing.TB, addressFile string) (queries []riderQuery) {
	tb.Helper()
	reader := csv.NewReader(strings.NewReader(addressFile))
	reader.Comma = ';'
	records, err := reader.ReadAll()
	expect.NoError(tb, err)
	random := rand.New(rand.NewPCG(7, 8))
	for len(queries) < queryCount {
		record := records[1+random.IntN(len(records)-1)]
		getField := func(column string) string { return record[slices.Index(records[0], column)] }
		lat, _ := strconv.ParseFloat(getField("lat"), 64)
		lon, _ := strconv.ParseFloat(getField("lon"), 64)
		if point := (geo.Point{Lat: lat, Lon: lon}); region.Contains(point) && getField("numero") != "0" {
			query := riderQuery{number: getField("numero"), suffix: getField("rep"), street: getField("nom_voie"), commune: getField("nom_commune")}
			query.near = geo.NewProjection(point).Unproject(10_000*random.Float64()-5000, 10_000*random.Float64()-5000)
			query.text = generateQueryText(random, query)
			queries = append(queries, query)
		}
	}
	return queries
}

// generateQueryText applies riders' habits at random: abbreviations, omitted articles, street type or
// commune, another word order, one typo, and an incomplete last word.
func generateQueryText(random *rand.Rand, address riderQuery) string {
	drawWithPercent := func(percent int) bool { return random.IntN(100) < percent }
	abbreviations := map[string]string{"avenue": "av", "boulevard": "bd", "chemin": "ch", "route": "rte", "place": "pl", "saint": "st"}
	street := searchtext.SplitWords(address.street)
	if drawWithPercent(50) {
		street = slices.DeleteFunc(street, searchtext.IsArticle)
	}
	if len(street) > 2 && drawWithPercent(15) {
		street = street[1:]
	}
	for index, word := range street {
		if abbreviations[word] != "" && drawWithPercent(60) {
			street[index] = abbreviations[word]
		}
	}
	if index := random.IntN(len(street)); len(street[index]) >= 5 && drawWithPercent(50) {
		street[index] = addTypo(random, street[index])
	}

	parts := []string{address.number + " " + address.suffix, strings.Join(street, " ")}
	if drawWithPercent(70) {
		parts = append(parts, address.commune)
	}
	if drawWithPercent(25) {
		random.Shuffle(len(parts), func(i, j int) { parts[i], parts[j] = parts[j], parts[i] })
	}
	words := searchtext.SplitWords(strings.Join(parts, " "))
	if last := &words[len(words)-1]; len(*last) > 6 && drawWithPercent(40) {
		*last = (*last)[:5+random.IntN(len(*last)-5)]
	}
	return strings.Join(words, " ")
}

func addTypo(random *rand.Rand, word string) string {
	index, letter := random.IntN(len(word)-1), string(rune('a'+random.IntN(26)))
	return word[:index] + []string{
		word[index+1:],
		letter + word[index:],
		letter + word[index+1:],
		word[index+1:index+2] + word[index:index+1] + word[index+2:],
	}[random.IntN(4)]
}

func (q riderQuery) isInFirstThree(results []geocode.Result) bool {
	toKey := func(text string) string { return strings.Join(searchtext.Tokenize(text), "") }
	return slices.ContainsFunc(results[:min(len(results), 3)], func(result geocode.Result) bool {
		return result.Locality == q.commune && toKey(result.Name) == toKey(q.number+" "+q.suffix+" "+q.street)
	})
}

func TestIntendedAddressIsInTheFirstThreeFor98PercentOfQueries(t *testing.T) {
	addressFile := readRealAddressFile(t)
	index := loadIndex(t, addressFile)
	missCount := 0
	for _, query := range generateQueries(t, addressFile) {
		if results := index.Search(query.text, &query.near); !query.isInFirstThree(results) {
			missCount++
			t.Logf("%q is %s %s %s, %s; found %q", query.text, query.number, query.suffix, query.street, query.commune, listLabels(results))
		}
	}
	if missCount > queryCount*2/100 {
		t.Errorf("missed %d of %d addresses", missCount, queryCount)
	}
}

// BenchmarkSearch has a target p95 of at most 5 ms.
func BenchmarkSearch(b *testing.B) {
	addressFile := readRealAddressFile(b)
	index, queries := loadIndex(b, addressFile), generateQueries(b, addressFile)
	b.Run("whole", func(b *testing.B) {
		measureSearch(b, index, queries)
		hitCount := 0
		for _, query := range queries {
			if query.isInFirstThree(index.Search(query.text, &query.near)) {
				hitCount++
			}
		}
		b.ReportMetric(100*float64(hitCount)/queryCount, "top3-%")
	})
	b.Run("keystrokes", func(b *testing.B) {
		var prefixes []riderQuery
		for _, query := range queries[:100] {
			for length := range len(query.text) {
				prefixes = append(prefixes, riderQuery{text: query.text[:length+1], near: query.near})
			}
		}
		measureSearch(b, index, prefixes)
	})
}

func measureSearch(b *testing.B, index *geocode.Index, queries []riderQuery) {
	var samples latency.Samples
	for b.Loop() {
		for _, query := range queries {
			samples.Measure(func() { index.Search(query.text, &query.near) })
		}
	}
	samples.Report(b)
}
