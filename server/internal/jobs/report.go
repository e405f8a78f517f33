package jobs

import (
	"fmt"
	"slices"
	"strings"

	"mimosa/server/internal/gtfs"
	"mimosa/server/internal/timetable"
)

// minRemainingDays is the validity, today included, below which a timetable is expiring.
const minRemainingDays = 7

// Report is the outcome of one import.
type Report struct {
	Sources []SourceReport
}

// SourceReport is the outcome for one network, the addresses or the streets.
type SourceReport struct {
	Name string
	// Err is nil when the source was imported. Otherwise its previous data is kept.
	Err      error
	Summary  string
	Warnings []string
}

func newSourceReport(name string, result compiledSource, err error) SourceReport {
	report := SourceReport{Name: name, Err: err, Summary: result.summary}
	if result.feed != nil {
		feedReport := result.feed.Report
		report.Warnings = slices.Clone(feedReport.Warnings)
		if omittedCount := feedReport.WarningCount - len(feedReport.Warnings); omittedCount > 0 {
			report.addWarning("%d more warnings are not listed", omittedCount)
		}
	}
	return report
}

func (r *SourceReport) addWarning(format string, arguments ...any) {
	r.Warnings = append(r.Warnings, fmt.Sprintf(format, arguments...))
}

// checkValidity warns about the dates that a network lacks. previousValidUntil is zero without a previous
// timetable, and feed is nil after a failure.
func (r *SourceReport) checkValidity(previousValidUntil timetable.Date, feed *gtfs.Feed, today timetable.Date) {
	validUntil := previousValidUntil
	if feed != nil {
		network := feed.Schedule.Networks[0]
		validUntil = network.ValidUntil
		if firstMissingDate := max(today, previousValidUntil+1); firstMissingDate < network.ValidFrom {
			r.addWarning("no timetable covers %s to %s", firstMissingDate, network.ValidFrom-1)
		}
	}
	switch {
	case validUntil == 0:
		r.addWarning("the network has no timetable")
	case validUntil < today:
		r.addWarning("the timetable expired after %s", validUntil)
	case isExpiring(validUntil, today):
		r.addWarning("the timetable expires after %s, in less than %d days", validUntil, minRemainingDays)
	}
}

// isExpiring reports whether a timetable has expired or has less than minRemainingDays left.
func isExpiring(validUntil, today timetable.Date) bool { return validUntil-today+1 < minRemainingDays }

// HasFailure reports whether any source failed.
func (r *Report) HasFailure() bool {
	return slices.ContainsFunc(r.Sources, func(source SourceReport) bool { return source.Err != nil })
}

// String returns one line for each source, followed by its warnings.
func (r *Report) String() string {
	var text strings.Builder
	for _, source := range r.Sources {
		if source.Err != nil {
			fmt.Fprintf(&text, "%s: failed, any previous data is kept: %v\n", source.Name, source.Err)
		} else {
			fmt.Fprintf(&text, "%s: imported %s\n", source.Name, source.Summary)
		}
		for _, warning := range source.Warnings {
			fmt.Fprintf(&text, "  warning: %s\n", warning)
		}
	}
	return text.String()
}
