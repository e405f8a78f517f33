package gtfs

import (
	"fmt"
	"slices"

	"mimosa/server/internal/timetable"
)

// weekdayColumns is indexed by time.Weekday.
var weekdayColumns = [7]string{"sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"}

type serviceRow struct {
	id           string
	weeklyRanges []weeklyRange
	addedDates   []timetable.Date
	removedDates []timetable.Date
	isInCalendar bool
}

// weeklyRange is one row of calendar.txt. endDate is inclusive.
type weeklyRange struct {
	runsOnWeekday      [7]bool
	startDate, endDate timetable.Date
}

func (p *parser) getOrAddService(id string) *serviceRow {
	service := p.services[id]
	if service == nil {
		service = &serviceRow{id: id}
		p.services[id] = service
	}
	return service
}

func (p *parser) parseCalendar(t *table) error {
	fields := fieldParser{table: t}
	weekly := weeklyRange{startDate: fields.parseDate("start_date"), endDate: fields.parseDate("end_date")}
	for weekday, column := range weekdayColumns {
		weekly.runsOnWeekday[weekday] = fields.parseOptionalInteger(column, 1) == 1
	}
	if fields.err != nil {
		return fields.err
	}
	service := p.getOrAddService(t.get("service_id"))
	service.isInCalendar = true
	if weekly.endDate < weekly.startDate {
		return skippedRowError{t.newError("end_date", "is before start_date")}
	}
	if slices.Contains(weekly.runsOnWeekday[:], true) {
		service.weeklyRanges = append(service.weeklyRanges, weekly)
	}
	return nil
}

func (p *parser) parseCalendarDate(t *table) error {
	fields := fieldParser{table: t}
	date := fields.parseDate("date")
	service := p.getOrAddService(t.get("service_id"))
	switch t.get("exception_type") {
	case "1":
		service.addedDates = append(service.addedDates, date)
	case "2":
		service.removedDates = append(service.removedDates, date)
	default:
		fields.setError("exception_type", "is neither 1 nor 2")
	}
	return fields.err
}

// addService expands a service on first use. It returns NoIndex for a service without a date.
func (b *builder) addService(row *serviceRow) (timetable.ServiceIndex, error) {
	if index, isAdded := b.serviceIndexes[row.id]; isAdded {
		return index, nil
	}
	if !row.isInCalendar && len(row.addedDates) == 0 {
		b.report.addWarning("calendar_dates.txt: service_id %.200q only removes dates and is not in calendar.txt; its trips are excluded", row.id)
	}
	for _, weekly := range row.weeklyRanges {
		b.extendValidity(weekly.startDate, weekly.endDate)
		b.serviceDateCount += int(weekly.endDate-weekly.startDate) + 1
	}
	for _, date := range row.addedDates {
		b.extendValidity(date, date)
		b.serviceDateCount++
	}
	if network := b.schedule.Networks[0]; int64(network.ValidUntil)-int64(network.ValidFrom) >= maxValidityDays {
		return 0, fmt.Errorf("service_id %q extends the calendar to %s through %s, which exceeds the limit of %d days",
			row.id, network.ValidFrom, network.ValidUntil, maxValidityDays)
	}
	if b.serviceDateCount > maxServiceDateCount {
		return 0, fmt.Errorf("the calendar exceeds the limit of %d dates over all services", maxServiceDateCount)
	}
	index := timetable.ServiceIndex(timetable.NoIndex)
	if dates := row.expandDates(); len(dates) > 0 {
		index = b.services.Add(dates)
	}
	b.serviceIndexes[row.id] = index
	return index, nil
}

func (b *builder) extendValidity(from, until timetable.Date) {
	network := &b.schedule.Networks[0]
	network.ValidFrom = min(network.ValidFrom, from)
	network.ValidUntil = max(network.ValidUntil, until)
}

func (s *serviceRow) expandDates() timetable.Service {
	dates := slices.Clone(s.addedDates)
	for _, weekly := range s.weeklyRanges {
		for date := weekly.startDate; date <= weekly.endDate; date++ {
			if weekly.runsOnWeekday[date.Weekday()] {
				dates = append(dates, date)
			}
		}
	}
	slices.Sort(dates)
	slices.Sort(s.removedDates)
	return slices.DeleteFunc(slices.Compact(dates), timetable.Service(s.removedDates).RunsOn)
}
