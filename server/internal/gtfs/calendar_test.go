package gtfs

import (
	"fmt"
	"testing"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
)

const (
	calendarHeader      = "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date"
	calendarDatesHeader = "service_id,date,exception_type"
)

func TestServiceDates(t *testing.T) {
	mondayAndFriday := joinRows(calendarHeader, "DAILY,1,0,0,0,1,0,0,20270104,20270111")
	for name, test := range map[string]struct{ calendar, calendarDates, expected string }{
		"end_date is inclusive":   {mondayAndFriday, "", "[2027-01-04 2027-01-08 2027-01-11]"},
		"header-only exceptions":  {mondayAndFriday, calendarDatesHeader, "[2027-01-04 2027-01-08 2027-01-11]"},
		"added and removed dates": {mondayAndFriday, joinRows(calendarDatesHeader, "DAILY,20270108,2", "DAILY,20270102,1"), "[2027-01-02 2027-01-04 2027-01-11]"},
		"only calendar_dates.txt": {"", joinRows(calendarDatesHeader, "DAILY,20270302,1", "DAILY,20270301,1"), "[2027-03-01 2027-03-02]"},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			delete(files, "calendar.txt")
			for fileName, content := range map[string]string{"calendar.txt": test.calendar, "calendar_dates.txt": test.calendarDates} {
				if content != "" {
					files[fileName] = content
				}
			}
			schedule := readFeed(t, files).Schedule
			expect.Equal(t, fmt.Sprint(schedule.Services[schedule.Trips[0].Service]), test.expected)
		})
	}
}

func TestValidityIsTheCalendarRangeOfTheServicesInUse(t *testing.T) {
	files := gtfstest.NewFeed()
	files["calendar.txt"] = joinRows(calendarHeader, "DAILY,1,1,1,1,1,0,0,20270102,20270110", "UNUSED,1,1,1,1,1,1,1,20200101,99991231")
	network := readFeed(t, files).Schedule.Networks[0]
	expect.Equal(t, fmt.Sprint(network.ValidFrom, network.ValidUntil), "2027-01-02 2027-01-10")
}

func TestTripWithoutADateIsExcluded(t *testing.T) {
	files := gtfstest.NewFeed()
	files["calendar.txt"] += joinRows("NEVER,0,0,0,0,0,0,0,20270101,20271231")
	files["trips.txt"] += joinRows("R1,NEVER,T2,")
	files["stop_times.txt"] += formatStopTimes("T2", "A 09:00, B 09:10")
	expect.Equal(t, readFeed(t, files).Report, Report{ExcludedTripCount: 1})
}

func TestServiceThatOnlyRemovesDatesIsReported(t *testing.T) {
	feed := readFeed(t, gtfstest.NewCompleteFeed().Replace("DAILY,1,1", "daily,1,1"))
	expect.Equal(t, feed.Report.Warnings, []string{
		`calendar_dates.txt: service_id "DAILY" only removes dates and is not in calendar.txt; its trips are excluded`,
	})
}
