package catalog_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

const localTimeLayout = "Mon 2006-01-02 15:04"

func TestAddWorkingDaysReturnsTheClosingTimeOfTheLastDay(t *testing.T) {
	t.Parallel()

	for name, testCase := range map[string]struct {
		start    string
		dayCount int
		expected string
	}{
		"within a week":        {"Mon 2027-01-04 09:00", 3, "Thu 2027-01-07 15:30"},
		"after closing":        {"Mon 2027-01-04 23:59", 1, "Tue 2027-01-05 15:30"},
		"previous date in UTC": {"Tue 2027-01-05 00:01", 1, "Wed 2027-01-06 15:30"},
		"early closing":        {"Thu 2027-01-07 09:00", 1, "Fri 2027-01-08 11:00"},
		"across a weekend":     {"Thu 2027-01-07 09:00", 2, "Mon 2027-01-11 15:30"},
		"from a weekend":       {"Sat 2027-01-09 09:00", 1, "Mon 2027-01-11 15:30"},
	} {
		assert.Equal(t, testCase.expected, addWorkingDays(t, newWeekdayOffice(), testCase.start, testCase.dayCount), name)
	}
}

func TestAddWorkingDaysSkipsHolidays(t *testing.T) {
	t.Parallel()
	office := newWeekdayOffice()
	office.Holidays = []api.Holiday{{Date: "2026-12-31", Name: "Cuti bersama"}, {Date: "2027-01-01", Name: "Tahun Baru"}}

	assert.Equal(t, "Mon 2027-01-04 15:30", addWorkingDays(t, office, "Wed 2026-12-30 09:00", 1))
}

func TestAddWorkingDaysCountsAnOpenSunday(t *testing.T) {
	t.Parallel()
	office := newWeekdayOffice()
	office.Hours = append(office.Hours, api.OpeningHours{Weekday: 7, Opens: "09:00", Closes: "12:00"})

	assert.Equal(t, "Sun 2027-01-10 12:00", addWorkingDays(t, office, "Fri 2027-01-08 09:00", 1))
}

// newWeekdayOffice is in UTC+9 and closes at 15:30 from Monday to Thursday and at 11:00 on Friday.
func newWeekdayOffice() catalog.Office {
	office := catalog.Office{Location: time.FixedZone("WIT", 9*60*60)}
	for index, closes := range []string{"15:30", "15:30", "15:30", "15:30", "11:00"} {
		office.Hours = append(office.Hours, api.OpeningHours{Weekday: index + 1, Opens: "08:00", Closes: closes})
	}
	return office
}

// addWorkingDays passes localStart in UTC, as the clock does, and returns the office's local time.
func addWorkingDays(t *testing.T, office catalog.Office, localStart string, dayCount int) string {
	t.Helper()
	start, err := time.ParseInLocation(localTimeLayout, localStart, office.Location)
	require.NoError(t, err)
	return catalog.AddWorkingDays(office, start.UTC(), dayCount).In(office.Location).Format(localTimeLayout)
}
