package httpapi

import (
	"net/http"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/language"

	"mimosa/server/internal/api"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/timetable"
)

// ListAlerts serves GET /alerts.
func (h *RealtimeHandler) ListAlerts(c *gin.Context, params api.ListAlertsParams) {
	now := h.Now()
	snapshot := h.GetSnapshot(now)
	riderLanguage := parsePreferredLanguage(c.GetHeader("Accept-Language"))
	var networkIDs []string
	if params.Networks != nil {
		networkIDs = strings.Fields(strings.ReplaceAll(*params.Networks, ",", " "))
	}
	alerts := []api.Alert{}
	for _, alert := range snapshot.ListCurrentAlerts(now) {
		if len(networkIDs) == 0 || slices.Contains(networkIDs, alert.NetworkID) {
			alerts = append(alerts, toAPIAlert(snapshot.Timetable, alert, riderLanguage))
		}
	}
	c.JSON(http.StatusOK, api.AlertList{Alerts: alerts})
}

// parsePreferredLanguage returns the primary subtag of the first language in an Accept-Language
// header, and French when there is none.
func parsePreferredLanguage(header string) string {
	tags, _, err := language.ParseAcceptLanguage(header)
	if err != nil || len(tags) == 0 {
		return "fr"
	}
	base, _ := tags[0].Base()
	return base.String()
}

func toAPIAlert(tt *timetable.Timetable, alert realtime.CurrentAlert, riderLanguage string) api.Alert {
	getStopID := func(stop timetable.StopIndex) string { return tt.Stops[stop].ID }
	converted := api.Alert{
		ID:              alert.ID,
		NetworkIds:      []string{alert.NetworkID},
		LineIds:         api.MapSlice(alert.Lines, func(line timetable.LineIndex) string { return tt.Lines[line].ID }),
		StopIds:         api.MapSlice(alert.Stops, getStopID),
		AffectedStopIds: api.MapSlice(alert.AffectedStops, getStopID),
		TripIds:         api.MapSlice(alert.Trips, func(trip timetable.TripIndex) string { return tt.Trips[trip].ID }),
		Severity:        api.AlertSeverity(alert.Severity.String()),
		Header:          alert.Header.SelectText(riderLanguage),
		Description:     alert.Description.SelectText(riderLanguage),
		URL:             api.ToNilIfZero(alert.URL.SelectText(riderLanguage)),
		Start:           toAPITime(tt, alert.Period.Start),
		End:             toOptionalAPITime(tt, alert.Period.End),
		State:           api.AlertStateActive,
	}
	if alert.IsUpcoming {
		converted.State = api.AlertStateUpcoming
	}
	return converted
}
