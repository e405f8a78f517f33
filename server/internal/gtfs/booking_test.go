package gtfs

import (
	"fmt"
	"testing"
	"time"

	"mimosa/server/internal/expect"
	"mimosa/server/internal/gtfs/gtfstest"
	"mimosa/server/internal/timetable"
)

func TestBookingRule(t *testing.T) {
	const header = "booking_rule_id,booking_type,prior_notice_last_day,prior_notice_last_time,prior_notice_duration_min,message,phone_number,booking_url"
	const eastRow, westRow, sameDayRow = "EAST,2,1,16:00:00,,East,0411,https://book.example", "WEST,2,1,16:00:00,,West,0411,https://book.example", "SOON,1,,,30,Soon,0422,javascript:void(0)"
	newPriorDayRule := func(message string) timetable.BookingRule {
		return timetable.BookingRule{Message: message, PhoneNumber: "0411", URL: "https://book.example", HasLastDay: true, LastDay: 1, LastTime: 16 * 3600}
	}
	agencyContact := timetable.BookingRule{PhoneNumber: "0400000000", URL: "https://transit.example"}
	agencyContactWithDeadline := agencyContact
	agencyContactWithDeadline.HasLastDay, agencyContactWithDeadline.LastDay, agencyContactWithDeadline.LastTime = true, 1, 16*3600
	for name, test := range map[string]struct {
		rules, callRuleID, agencyRuleID string
		expected                        timetable.BookingRule
	}{
		"named by the call":        {joinRows(header, eastRow, sameDayRow), "SOON", "EAST", timetable.BookingRule{Message: "Soon", PhoneNumber: "0422", MinNotice: 30 * time.Minute}},
		"named by the region file": {joinRows(header, eastRow, westRow), "", "WEST", newPriorDayRule("West")},
		"the only one":             {joinRows(header, eastRow), "", "", newPriorDayRule("East")},
		"common to all":            {joinRows(header, eastRow, westRow), "", "", newPriorDayRule("East\n\nWest")},
		"common deadline only":     {joinRows(header, eastRow, "NORTH,2,1,16:00:00,,North,0433,"), "", "", agencyContactWithDeadline},
		"ambiguous":                {joinRows(header, eastRow, sameDayRow), "", "", agencyContact},
		"absent":                   {"", "", "", agencyContact},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.NewFeed()
			files["booking_rules.txt"] = test.rules
			files["stop_times.txt"] = joinRows(stopTimesHeader+",pickup_type,pickup_booking_rule_id", "T1,08:00:00,,A,1,2,"+test.callRuleID, "T1,08:10:00,,B,2,,")
			schedule := readFeed(t, files, func(options *Options) {
				options.Network.BookingRuleIDsByAgency = map[string]string{"AG": test.agencyRuleID}
			}).Schedule
			expect.Equal(t, schedule.BookingRules[schedule.Patterns[0].Calls[0].BoardingRule], test.expected)
		})
	}
}

func TestEveryCallOfADemandResponsiveRouteNeedsAReservation(t *testing.T) {
	for routeType, expected := range map[int]bool{715: true, 3: false} {
		files := gtfstest.NewFeed()
		files["routes.txt"] = fmt.Sprintf("route_id,route_type\nR1,%d\n", routeType)
		for _, call := range readFeed(t, files).Schedule.Patterns[0].Calls {
			expect.Equal(t, call.BoardingRule != timetable.NoIndex, expected)
		}
	}
}
