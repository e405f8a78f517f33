package httpapi

import (
	"bytes"
	"encoding/json"
	"flag"
	"os"
	"slices"
	"testing"
	"time"

	"mimosa/server/internal/api"
	"mimosa/server/internal/bundle"
	"mimosa/server/internal/expect"
	"mimosa/server/internal/realtime"
	"mimosa/server/internal/region"
	"mimosa/server/internal/timetable"
	"mimosa/server/internal/timetable/timetabletest"
)

// departureVectorsPath holds a bundle and the departures that the app must compute from it.
const departureVectorsPath = "../../../testdata/departures.json"

var shouldUpdateVectors = flag.Bool("update-vectors", false, "rewrite "+departureVectorsPath)

const vectorTimetable = `
	network net from=2027-03-22 until=2027-11-02
	stop A1 parent=A
	stop A2 parent=A
	trip L id=monday-night dates=2027-03-22: A1 25:10, B 25:20
	trip L id=tuesday-first dates=2027-03-23: A1 00:50, B 01:00
	trip L id=tuesday-second dates=2027-03-23: A1 01:20, B 01:30
	trip L id=saturday-night dates=2027-03-27,2027-10-30: A1 26:30, B 26:40
	trip L id=sunday-early dates=2027-03-28,2027-10-31: A1 00:30, B 00:40
	trip L id=sunday-morning dates=2027-03-28,2027-10-31: A1 08:00, B 08:10
	trip Loop id=loop dates=2027-03-24: A1 08:00, B 08:10, A2 08:20, C 08:30 noBoarding, A1 08:40
	trip M id=same-time dates=2027-03-24: A2 08:00, B 08:05
	trip M id=horizon dates=2027-03-24: A2 09:30, B 09:35
	trip M id=past-horizon dates=2027-03-24: A2 09:31, B 09:36
	trip M id=f01 dates=2027-03-25: A2 08:01, B 08:30
	trip M id=f02 dates=2027-03-25: A2 08:02, B 08:29
	trip M id=f03 dates=2027-03-25: A2 08:03, B 08:28
	trip M id=f04 dates=2027-03-25: A2 08:04, B 08:30
	trip M id=f05 dates=2027-03-25: A2 08:05, B 08:30
	trip M id=f06 dates=2027-03-25: A2 08:06, B 08:30
	trip L id=f07 dates=2027-03-25: A1 08:07, B 08:30
	trip L id=f08 dates=2027-03-25: A1 08:08, B 08:30
	trip L id=f09 dates=2027-03-25: A1 08:09, B 08:30
	trip L id=f10 dates=2027-03-25: A1 08:10, B 08:30
	trip L id=f11 dates=2027-03-25: A1 08:11, B 08:30`

var vectorQueries = []struct {
	name, stopID, now string
	// expectedTimes are local clock times with their UTC offset.
	expectedTimes []string
}{
	{"a trip past 24:00 is ordered among the next day's", "net:A", "2027-03-22T23:55:00+01:00", []string{"00:50+01", "01:10+01", "01:20+01"}},
	{"08:00 is local time on the short day", "net:A", "2027-03-28T07:30:00+02:00", []string{"08:00+02"}},
	{"08:00 is local time on the long day", "net:A", "2027-10-31T07:30:00+01:00", []string{"08:00+01"}},
	{"the short day starts the evening before", "net:A", "2027-03-27T23:00:00+01:00", []string{"23:30+01"}},
	{"a night trip crosses the spring change", "net:A", "2027-03-28T01:45:00+01:00", []string{"03:30+02"}},
	{"the long day starts at 01:00", "net:A", "2027-10-31T01:15:00+02:00", []string{"01:30+02", "02:30+02"}},
	{"a parent merges platforms, without a loop's last call", "net:A", "2027-03-24T08:00:00+01:00",
		[]string{"08:00+01", "08:00+01", "08:20+01", "09:30+01"}},
	{"a platform has only its own calls", "net:A1", "2027-03-24T08:00:00+01:00", []string{"08:00+01"}},
	{"a departure is listed for 30 s", "net:A1", "2027-03-24T08:00:30+01:00", []string{"08:00+01"}},
	{"a departure is gone after 30 s", "net:A1", "2027-03-24T08:00:31+01:00", nil},
	{"a call without boarding is no departure", "net:C", "2027-03-24T08:00:00+01:00", nil},
	{"at most 10 departures are listed", "net:A", "2027-03-25T08:00:00+01:00", []string{
		"08:01+01", "08:02+01", "08:03+01", "08:04+01", "08:05+01", "08:06+01", "08:07+01", "08:08+01", "08:09+01", "08:10+01"}},
}

type vectorDeparture struct {
	TripID        string    `json:"tripId"`
	ServiceDate   string    `json:"serviceDate"`
	CallIndex     int       `json:"callIndex"`
	StopID        string    `json:"stopId"`
	ScheduledTime time.Time `json:"scheduledTime"`
}

type vectorCase struct {
	Name     string            `json:"name"`
	StopID   string            `json:"stopId"`
	Now      string            `json:"now"`
	Expected []vectorDeparture `json:"expected"`
}

func listVectorDepartures(t *testing.T, tt *timetable.Timetable, stopID, nowText string) []vectorDeparture {
	now, err := time.Parse(time.RFC3339, nowText)
	expect.NoError(t, err)
	stop, _ := tt.FindStop(stopID)
	departures := []vectorDeparture{}
	for _, d := range listAPIDepartures(realtime.NewEmptySnapshot(tt), []timetable.StopIndex{stop}, now) {
		departures = append(departures, vectorDeparture{d.TripID, d.ServiceDate, d.CallIndex, d.StopID, d.ScheduledTime})
	}
	return departures
}

func TestScheduledDepartures(t *testing.T) {
	tt := timetabletest.Build(t, vectorTimetable)
	for _, query := range vectorQueries {
		t.Run(query.name, func(t *testing.T) {
			var actualTimes []string
			for _, departure := range listVectorDepartures(t, tt, query.stopID, query.now) {
				actualTimes = append(actualTimes, departure.ScheduledTime.Format("15:04-07"))
			}
			if !slices.Equal(actualTimes, query.expectedTimes) {
				t.Errorf("times = %q, expected %q", actualTimes, query.expectedTimes)
			}
		})
	}
}

func TestDepartureVectorsFileIsCurrent(t *testing.T) {
	tt := timetabletest.Build(t, vectorTimetable)
	area := &region.Region{Location: tt.Location, Networks: []region.Network{{ID: "net", Name: "Net", Area: "Area", Colour: "#0A6FC2"}}}
	vectors := struct {
		Bundle *api.TimetableBundle `json:"bundle"`
		Cases  []vectorCase         `json:"cases"`
	}{Bundle: bundle.BuildDocument(bundle.Source{Region: area, Timetable: tt})}
	for _, query := range vectorQueries {
		vectors.Cases = append(vectors.Cases, vectorCase{query.name, query.stopID, query.now, listVectorDepartures(t, tt, query.stopID, query.now)})
	}
	expected, err := json.MarshalIndent(vectors, "", "  ")
	if err == nil && *shouldUpdateVectors {
		err = os.WriteFile(departureVectorsPath, expected, 0o644)
	}
	expect.NoError(t, err)
	if actual, err := os.ReadFile(departureVectorsPath); err != nil || !bytes.Equal(actual, expected) {
		t.Errorf("%s is stale (read error: %v); run this test with -update-vectors", departureVectorsPath, err)
	}
}
