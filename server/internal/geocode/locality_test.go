package geocode_test

import (
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/geo"
)

// The addresses of Beausoleil form a square of about 400 m, and La Turbie has two to its south.
const borderRows = `1;;Rue Pasteur;06240;Beausoleil;7.420;43.744
2;;Rue Pasteur;06240;Beausoleil;7.425;43.744
3;;Rue Pasteur;06240;Beausoleil;7.420;43.748
4;;Rue Pasteur;06240;Beausoleil;7.425;43.748
1;;Route de Monaco;06320;La Turbie;7.415;43.738
2;;Route de Monaco;06320;La Turbie;7.430;43.738
`

func TestFindLocality(t *testing.T) {
	index := loadIndex(t, addressHeader+borderRows)
	for name, test := range map[string]struct {
		point    geo.Point
		expected string
	}{
		"beside an address":             {geo.Point{Lat: 43.7437, Lon: 7.4200}, "Beausoleil"},
		"among one commune's addresses": {geo.Point{Lat: 43.7460, Lon: 7.4225}, "Beausoleil"},
		"in an enclave between two":     {geo.Point{Lat: 43.7430, Lon: 7.4225}, ""},
		"far from every address":        {geo.Point{Lat: 43.9000, Lon: 7.0000}, ""},
	} {
		t.Run(name, func(t *testing.T) { expect.Equal(t, index.FindLocality(test.point), test.expected) })
	}
}
