package geocode_test

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"strings"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geocode"
)

func compressText(t testing.TB, text string) string {
	t.Helper()
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if _, err := writer.Write([]byte(text)); err != nil {
		t.Fatal(err)
	}
	expect.NoError(t, writer.Close())
	return compressed.String()
}

func compileAddresses(t *testing.T, file string) ([]byte, geocode.AddressReport) {
	t.Helper()
	data, report, err := geocode.CompileAddresses(strings.NewReader(file), region)
	expect.NoError(t, err)
	return data, report
}

func TestResavedFileCompilesLikeTheCleanOne(t *testing.T) {
	const clean = addressHeader + addressRows
	expected, _ := compileAddresses(t, clean)
	for name, file := range map[string]string{
		"gzip":                     compressText(t, clean),
		"byte order mark":          "\ufeff" + clean,
		"CRLF":                     strings.ReplaceAll(clean, "\n", "\r\n"),
		"blank rows":               "\n" + strings.ReplaceAll(clean, "\n", "\n;;;;;;\n\n"),
		"no final line break":      strings.TrimSpace(clean),
		"commas":                   strings.ReplaceAll(clean, ";", ","),
		"tabs":                     strings.ReplaceAll(clean, ";", "\t"),
		"padded values":            strings.ReplaceAll(clean, ";", " ; "),
		"upper-case header":        strings.ToUpper(addressHeader) + addressRows,
		"decimal commas":           strings.ReplaceAll(clean, ".", ","),
		"postcodes without a zero": strings.ReplaceAll(clean, ";06", ";6"),
		"numbers as decimals":      strings.Replace(clean, "\n90;", "\n90.0;", 1),
		"line break in a name":     strings.Replace(clean, "Route de Grasse", "\"Route\nde\u00a0Grasse\"", 1),
		"repeated rows":            clean + "1;;Boulevard de la Croisette;06400;Cannes;7.0180;43.5510\n",
	} {
		t.Run(name, func(t *testing.T) {
			if actual, _ := compileAddresses(t, file); !bytes.Equal(actual, expected) {
				t.Error("the compiled data differs")
			}
		})
	}
}

func TestCompileAddressesNamesTheCauseOfAnInvalidFile(t *testing.T) {
	compressed := compressText(t, addressHeader+addressRows)
	for _, testCase := range []struct{ file, expected string }{
		{"", "the file is empty"},
		{addressHeader, "no address"},
		{strings.ReplaceAll(addressHeader+addressRows, "\n", "\r"), "lines end with CR alone"},
		{"<!DOCTYPE html>\n<title>Not found</title>", `no column "numero": it starts with "<!DOCTYPE html>"`},
		{strings.Replace(addressHeader, "lat", "y", 1) + addressRows, `no column "lat"`},
		{compressed[:len(compressed)/2], "truncated"},
		{compressed[:len(compressed)-8] + "checksum", "corrupt"},
		{addressHeader + addressRows + "2;;Rue Me", "truncated: line 18"},
		{addressHeader + "2;;All\xe9e;06400;Cannes;7;43.5\n", `line 2: "All\xe9e" is not valid UTF-8`},
		{addressHeader + "2;;Rue Hoche;06400;Cannes;NaN;43.5\n", `1 of 1 rows are invalid (first: line 2: lon "NaN"`},
		{addressHeader + "2;;Rue Hoche;75001;Paris;2.3;48.8\n", "boundingBox"},
		{addressHeader + `2;;"` + strings.Repeat("x", 2<<20), "a row is longer than"},
	} {
		_, _, err := geocode.CompileAddresses(strings.NewReader(testCase.file), region)
		expect.ErrorText(t, err, testCase.expected)
	}
}

func TestRareInvalidRowIsSkippedAndReported(t *testing.T) {
	_, report := compileAddresses(t, addressHeader+"douze;;Rue Hoche;06400;Cannes;7;43.5\n"+addressRows+addressRows)
	expected := `16 addresses in 11 streets, 0 outside the region, 1 invalid rows skipped (first: line 2: numero "douze" is not a whole number from 0 to 99999)`
	if report.String() != expected {
		t.Errorf("actual %q, expected %q", report, expected)
	}
}

func TestPlaceholderNumberIsNoAddress(t *testing.T) {
	index := loadIndex(t, addressHeader+"99999;;Chemin des Collines;06400;Cannes;7;43.5\n")
	expectFirstLabel(t, index.Search("99999 collines", nil), "Chemin des Collines, Cannes")
}

func TestDistrictWithManyAddressesIsALocality(t *testing.T) {
	file := "numero;nom_voie;nom_ld;nom_commune;lon;lat\n"
	for number := range 20 {
		file += fmt.Sprintf("%d;Avenue de la Mer;La Fontonne;Antibes;7.12;43.6\n", number+1)
	}
	expectFirstLabel(t, loadIndex(t, file).Search("fontonne", nil), "La Fontonne, Antibes")
}

func FuzzCompileAddresses(f *testing.F) {
	f.Add(addressHeader + addressRows)
	f.Add(compressText(f, addressHeader+addressRows))
	f.Fuzz(func(t *testing.T, file string) {
		data, _, err := geocode.CompileAddresses(strings.NewReader(file), region)
		if err != nil {
			return
		}
		index, err := geocode.Load(data, nil)
		expect.NoError(t, err)
		index.Search("4 bis croisette", nil)
	})
}
