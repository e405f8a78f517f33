package httpapi

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bikes"
)

// BikesHandler serves bike stations.
type BikesHandler struct {
	Now         func() time.Time
	Location    *time.Location
	GetStations func() *bikes.Snapshot
}

// ListBikeStations serves GET /bikes.
func (h *BikesHandler) ListBikeStations(c *gin.Context) {
	now, snapshot := h.Now(), h.GetStations()
	stations := make([]api.BikeStation, 0, len(snapshot.Stations))
	for index := range snapshot.Stations {
		if station := &snapshot.Stations[index]; station.IsFresh(now) {
			stations = append(stations, toAPIBikeStation(station, h.Location))
		}
	}
	c.JSON(http.StatusOK, api.BikeStationList{Stations: stations})
}

func toAPIBikeStation(station *bikes.Station, location *time.Location) api.BikeStation {
	return api.BikeStation{
		ID:         station.ID,
		Name:       station.Name,
		Lat:        station.Point.Lat,
		Lon:        station.Point.Lon,
		FreeBikes:  station.FreeBikes,
		EmptySlots: station.EmptySlots,
		UpdatedAt:  station.UpdatedAt.In(location).Truncate(time.Second),
	}
}
