package locale

import (
	"fmt"
	"time"

	textlanguage "golang.org/x/text/language"
	"golang.org/x/text/message"

	"lontar/server/api"
)

var indonesianMonthNames = [...]string{
	"Januari", "Februari", "Maret", "April", "Mei", "Juni",
	"Juli", "Agustus", "September", "Oktober", "November", "Desember",
}

var weekdayNames = map[api.Language][7]string{
	api.LanguageID: {"Senin", "Selasa", "Rabu", "Kamis", "Jumat", "Sabtu", "Minggu"},
	api.LanguageEn: {"Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"},
}

// FormatRupiah returns amount as "Rp25.000", which is the notation in both languages.
func FormatRupiah(amount int) string {
	return message.NewPrinter(textlanguage.Indonesian).Sprintf("Rp%d", amount)
}

// FormatDate returns the date of timestamp in its own time zone, as "4 Januari 2027".
func FormatDate(timestamp time.Time, language api.Language) string {
	monthName := indonesianMonthNames[timestamp.Month()-1]
	if language == api.LanguageEn {
		monthName = timestamp.Month().String()
	}
	return fmt.Sprintf("%d %s %d", timestamp.Day(), monthName, timestamp.Year())
}

// FormatDateTime returns timestamp in its own time zone, as "4 Januari 2027, 09:00 WIB".
func FormatDateTime(timestamp time.Time, language api.Language) string {
	return FormatDate(timestamp, language) + timestamp.Format(", 15:04 MST")
}

// FormatOpeningHours returns one line, such as "Senin–Kamis 08:00–15:00", for each run of
// consecutive weekdays with equal hours. The entries of hours must be sorted by weekday.
func FormatOpeningHours(hours []api.OpeningHours, language api.Language) []string {
	var lines []string
	startIndex := 0
	for index, day := range hours {
		matchingNextDay := api.OpeningHours{Weekday: day.Weekday + 1, Opens: day.Opens, Closes: day.Closes}
		if index+1 < len(hours) && hours[index+1] == matchingNextDay {
			continue
		}
		dayRange := weekdayNames[language][hours[startIndex].Weekday-1]
		if index > startIndex {
			dayRange += "–" + weekdayNames[language][day.Weekday-1]
		}
		lines = append(lines, fmt.Sprintf("%s %s–%s", dayRange, day.Opens, day.Closes))
		startIndex = index + 1
	}
	return lines
}
