package gtfs

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"mimosa/server/internal/timetable"
	"mimosa/server/internal/weburl"
)

const (
	maxNoticeDays      = 366
	maxNoticeMinutes   = maxNoticeDays * 24 * 60
	endOfDaySeconds    = 24 * 60 * 60
	maxJoinedRuleCount = 3
)

func (p *parser) parseBookingRule(t *table) error {
	fields := fieldParser{table: t}
	rule := timetable.BookingRule{
		Message:     t.get("message"),
		PhoneNumber: t.get("phone_number"),
		URL:         cmp.Or(weburl.Filter(t.get("booking_url")), weburl.Filter(t.get("info_url"))),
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
		return skippedRowError{fields.err}
	}
	p.bookingRules[t.get("booking_rule_id")] = rule
	return nil
}

// checkBookingRuleIDs warns when the current row of stop_times.txt names an unknown rule.
func (p *parser) checkBookingRuleIDs(t *table) {
	for _, column := range []string{"pickup_booking_rule_id", "drop_off_booking_rule_id"} {
		if _, isFound := p.bookingRules[t.get(column)]; !isFound && t.get(column) != "" {
			p.report.addWarning("%v; the value is ignored", t.newError(column, "is not in booking_rules.txt"))
		}
	}
}

// addBookingRule returns the rule of one boarding or alighting, or NoIndex when it needs no reservation.
func (b *builder) addBookingRule(route *routeRow, serviceType uint8, ruleID string) timetable.BookingRuleIndex {
	if serviceType != serviceTypeReservation && !route.isDemandResponsive {
		return timetable.NoIndex
	}
	rule, isFound := b.rows.bookingRules[ruleID]
	if !isFound {
		rule = b.inferBookingRule(route)
	}
	index := slices.Index(b.schedule.BookingRules, rule)
	if index < 0 {
		index = len(b.schedule.BookingRules)
		b.schedule.BookingRules = append(b.schedule.BookingRules, rule)
	}
	return timetable.BookingRuleIndex(index)
}

// inferBookingRule serves the calls that name no rule. It returns the rule that the region file gives
// the route's agency, else what the feed's rules have in common, completed by the agency's contact details.
func (b *builder) inferBookingRule(route *routeRow) timetable.BookingRule {
	if rule, isFound := b.rows.bookingRules[b.options.Network.BookingRuleIDsByAgency[route.agencyID]]; isFound {
		return rule
	}
	agency := b.rows.agencies[route.agencyID]
	if len(b.rows.agencies) == 1 {
		agency = b.rows.agencies[getSortedKeys(b.rows.agencies)[0]]
	}
	rule := b.commonBookingRule
	rule.PhoneNumber, rule.URL = cmp.Or(rule.PhoneNumber, agency.phoneNumber), cmp.Or(rule.URL, weburl.Filter(agency.url))
	return rule
}

// findCommonRule returns the deadline, the phone number and the URL on which all rules agree. It joins
// the messages of a few rules that differ in nothing else.
func findCommonRule(rules map[string]timetable.BookingRule) timetable.BookingRule {
	var deadlines []timetable.BookingRule
	var messages, phoneNumbers, urls []string
	for _, id := range getSortedKeys(rules) {
		rule := rules[id]
		messages, phoneNumbers, urls = append(messages, rule.Message), append(phoneNumbers, rule.PhoneNumber), append(urls, rule.URL)
		rule.Message, rule.PhoneNumber, rule.URL = "", "", ""
		deadlines = append(deadlines, rule)
	}
	common, hasOneDeadline := findCommonValue(deadlines)
	phoneNumber, hasOnePhoneNumber := findCommonValue(phoneNumbers)
	url, hasOneURL := findCommonValue(urls)
	common.PhoneNumber, common.URL = phoneNumber, url
	if messages = slices.Compact(messages); hasOneDeadline && hasOnePhoneNumber && hasOneURL && len(messages) <= maxJoinedRuleCount {
		common.Message = strings.Join(messages, "\n\n")
	}
	return common
}

// findCommonValue returns the zero value unless values are all equal.
func findCommonValue[Value comparable](values []Value) (common Value, isFound bool) {
	if distinct := slices.Compact(values); len(distinct) == 1 {
		return distinct[0], true
	}
	return common, false
}
