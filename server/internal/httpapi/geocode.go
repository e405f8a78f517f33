package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/geo"
	"mimosa/server/internal/geocode"
)

// maxLabelLength is the maxLength of Place.label, which a suggestion becomes in a plan request.
const maxLabelLength = 200

// GeocodeHandler serves address and place suggestions.
type GeocodeHandler struct {
	// GetIndex returns nil for a region without addresses.
	GetIndex func() *geocode.Index
}

// SearchPlaces serves GET /geocode.
func (h *GeocodeHandler) SearchPlaces(c *gin.Context, params api.SearchPlacesParams) {
	var near *geo.Point
	switch {
	case params.Lat != nil && params.Lon != nil:
		near = &geo.Point{Lat: *params.Lat, Lon: *params.Lon}
	case params.Lat != nil:
		writeFieldProblem(c, "lon", "lon is required with lat")
		return
	case params.Lon != nil:
		writeFieldProblem(c, "lat", "lat is required with lon")
		return
	}

	places := make([]api.PlaceSuggestion, 0, geocode.MaxResultCount)
	for _, result := range h.GetIndex().Search(params.Q, near) {
		label := []rune(result.FormatLabel())
		places = append(places, api.PlaceSuggestion{
			Label:    string(label[:min(len(label), maxLabelLength)]),
			Name:     result.Name,
			Locality: result.Locality,
			Kind:     api.PlaceKind(result.Kind),
			Lat:      result.Point.Lat,
			Lon:      result.Point.Lon,
		})
	}
	c.JSON(http.StatusOK, api.PlaceSuggestionList{Places: places})
}
