package report

import (
	"time"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

// period is a run of whole days or months that ends with the current one.
type period struct {
	name     api.ReportPeriod
	startsAt time.Time
	// endsAt is exclusive.
	endsAt time.Time
}

// newPeriod returns the period that contains localNow, in localNow's time zone.
func newPeriod(name api.ReportPeriod, localNow time.Time) (period, error) {
	year, month, day := localNow.Date()
	nextDay := time.Date(year, month, day+1, 0, 0, 0, 0, localNow.Location())
	nextMonth := time.Date(year, month+1, 1, 0, 0, 0, 0, localNow.Location())
	switch name {
	case api.ReportPeriodWeek:
		return period{name: name, startsAt: nextDay.AddDate(0, 0, -7), endsAt: nextDay}, nil
	case api.ReportPeriodMonth:
		return period{name: name, startsAt: nextDay.AddDate(0, 0, -30), endsAt: nextDay}, nil
	case api.ReportPeriodYear:
		return period{name: name, startsAt: nextMonth.AddDate(0, -12, 0), endsAt: nextMonth}, nil
	default:
		return period{}, problem.NewValidation(problem.Fields{"period": api.FieldErrorCodeInvalid})
	}
}

func (p period) hasMonthlyBuckets() bool {
	return p.name == api.ReportPeriodYear
}

// listBuckets returns the start and the exclusive end of each day or month.
func (p period) listBuckets() (startTimes, endTimes []time.Time) {
	for start := p.startsAt; start.Before(p.endsAt); {
		end := start.AddDate(0, 0, 1)
		if p.hasMonthlyBuckets() {
			end = start.AddDate(0, 1, 0)
		}
		startTimes, endTimes = append(startTimes, start), append(endTimes, end)
		start = end
	}
	return startTimes, endTimes
}
