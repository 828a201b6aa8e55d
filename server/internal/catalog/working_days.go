package catalog

import (
	"slices"
	"time"

	"lontar/server/api"
)

// AddWorkingDays returns, in UTC, the closing time of the dayCount-th working day after start.
// The day that contains start is never counted, and a dayCount below 1 is treated as 1.
func AddWorkingDays(office Office, start time.Time, dayCount int) time.Time {
	day := start.In(office.Location)
	for {
		day = day.AddDate(0, 0, 1)
		hours, isWorkingDay := findOpeningHours(office, day)
		if !isWorkingDay {
			continue
		}
		dayCount--
		if dayCount <= 0 {
			return setClockTime(day, hours.Closes).UTC()
		}
	}
}

func findOpeningHours(office Office, day time.Time) (api.OpeningHours, bool) {
	date := day.Format(time.DateOnly)
	if slices.ContainsFunc(office.Holidays, func(holiday api.Holiday) bool { return holiday.Date == date }) {
		return api.OpeningHours{}, false
	}
	for _, hours := range office.Hours {
		// Sunday is 7 in ISO 8601 and 0 in time.Weekday.
		if time.Weekday(hours.Weekday%7) == day.Weekday() {
			return hours, true
		}
	}
	return api.OpeningHours{}, false
}

func setClockTime(day time.Time, clockTime api.ClockTime) time.Time {
	// Request validation parsed clockTime with the same layout before it was stored.
	parsed, _ := time.Parse("15:04", clockTime)
	return time.Date(day.Year(), day.Month(), day.Day(), parsed.Hour(), parsed.Minute(), 0, 0, day.Location())
}
