package application

import (
	"fmt"
	"regexp"
	"time"

	"lontar/server/api"
)

// femaleDayOffset is added to the day of birth in a woman's NIK.
const femaleDayOffset = 40

// A NIK is six region digits, the birth date as DDMMYY, and a four-digit serial number.
var nikPattern = regexp.MustCompile(`^\d{6}(\d{6})\d{4}$`)

// matchesBirthDate encodes birthDate and compares, because a NIK does not hold the century.
func matchesBirthDate(nik string, birthDate api.CalendarDate) bool {
	match := nikPattern.FindStringSubmatch(nik)
	date, err := time.Parse(time.DateOnly, birthDate)
	if match == nil || err != nil {
		return false
	}
	return match[1] == encodeBirthDate(date, 0) || match[1] == encodeBirthDate(date, femaleDayOffset)
}

func encodeBirthDate(date time.Time, dayOffset int) string {
	return fmt.Sprintf("%02d%02d%02d", date.Day()+dayOffset, date.Month(), date.Year()%100)
}
