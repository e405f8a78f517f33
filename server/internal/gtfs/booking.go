package gtfs

import (
	"cmp"
	"slices"
	"strings"
	"time"
	"unicode"

	"mimosa/server/internal/timetable"
)

const (
	maxNoticeDays    = 366
	maxNoticeMinutes = maxNoticeDays * 24 * 60
	endOfDaySeconds  = 24 * 60 * 60
)

func (p *parser) parseBookingRule(t *table) error {
	fields := fieldParser{table: t}
	rule := timetable.BookingRule{
		Message:     t.get("message"),
		PhoneNumber: t.get("phone_number"),
		URL:         cmp.Or(filterWebAddress(t.get("booking_url")), filterWebAddress(t.get("info_url"))),
		MinNotice:   time.Duration(fields.parseOptionalInteger("prior_notice_duration_min", maxNoticeMinutes)) * time.Minute,
		HasLastDay:  t.get("prior_notice_last_day") != "",
	}
	if rule.HasLastDay {
		rule.LastDay = int32(fields.parseInteger("prior_notice_last_day", maxNoticeDays))
		if rule.LastTime = fields.parseOptionalTime("prior_notice_last_time"); rule.LastTime == noTime {
			rule.LastTime = endOfDaySeconds
		}
	}
	if fields.err != nil {
		p.skipRow(fields.err)
		return nil
	}
	p.bookingRules[t.get("booking_rule_id")] = rule
	return nil
}

// filterWebAddress returns "" unless address is http or https, since the app opens it.
func filterWebAddress(address string) string {
	if strings.HasPrefix(address, "https://") || strings.HasPrefix(address, "http://") {
		return address
	}
	return ""
}

// addBookingRule returns the rule of one boarding or alighting, or NoIndex when it needs no reservation.
func (b *builder) addBookingRule(route *routeRow, serviceType uint8, ruleID string) timetable.BookingRuleIndex {
	if serviceType != serviceTypeReservation && !route.isDemandResponsive {
		return timetable.NoIndex
	}
	rule, isFound := b.rows.bookingRules[ruleID]
	if !isFound {
		rule = b.rows.inferBookingRule(route)
	}
	index := slices.Index(b.schedule.BookingRules, rule)
	if index < 0 {
		index = len(b.schedule.BookingRules)
		b.schedule.BookingRules = append(b.schedule.BookingRules, rule)
	}
	return timetable.BookingRuleIndex(index)
}

// inferBookingRule serves the calls that name no rule. It returns the feed's only rule, else the rule
// with the phone number of the route's agency, else that agency's contact details.
func (r *feedRows) inferBookingRule(route *routeRow) timetable.BookingRule {
	agency := r.agencies[route.agencyID]
	if len(r.agencies) == 1 {
		agency = r.agencies[getSortedKeys(r.agencies)[0]]
	}
	agencyDigits := filterDigits(agency.phoneNumber)
	for _, id := range getSortedKeys(r.bookingRules) {
		rule := r.bookingRules[id]
		if len(r.bookingRules) == 1 || (agencyDigits != "" && filterDigits(rule.PhoneNumber) == agencyDigits) {
			return rule
		}
	}
	return timetable.BookingRule{PhoneNumber: agency.phoneNumber, URL: filterWebAddress(agency.url)}
}

func filterDigits(text string) string {
	return strings.Join(strings.FieldsFunc(text, func(character rune) bool { return !unicode.IsDigit(character) }), "")
}
