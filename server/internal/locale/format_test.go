package locale_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/locale"
)

func TestFormatRupiahGroupsThousandsWithFullStops(t *testing.T) {
	t.Parallel()
	for amount, expected := range map[int]string{0: "Rp0", 500: "Rp500", 1000: "Rp1.000", 100_000_000: "Rp100.000.000"} {
		require.Equal(t, expected, locale.FormatRupiah(amount))
	}
}

func TestFormatDateTimeTranslatesMonthName(t *testing.T) {
	t.Parallel()
	timestamp := time.Date(2027, time.August, 17, 9, 5, 0, 0, time.FixedZone("WITA", 8*60*60))

	require.Equal(t, "17 Agustus 2027, 09:05 WITA", locale.FormatDateTime(timestamp, api.LanguageID))
	require.Equal(t, "17 August 2027, 09:05 WITA", locale.FormatDateTime(timestamp, api.LanguageEn))
}

func TestFormatOpeningHoursMergesConsecutiveDaysWithEqualHours(t *testing.T) {
	t.Parallel()
	lines := locale.FormatOpeningHours([]api.OpeningHours{
		{Weekday: 2, Opens: "08:00", Closes: "15:00"},
		{Weekday: 3, Opens: "08:00", Closes: "15:00"},
		{Weekday: 4, Opens: "08:00", Closes: "15:00"},
		{Weekday: 5, Opens: "08:00", Closes: "11:00"},
	}, api.LanguageID)

	require.Equal(t, []string{"Selasa–Kamis 08:00–15:00", "Jumat 08:00–11:00"}, lines)
}

func TestFormatOpeningHoursDoesNotSpanClosedDay(t *testing.T) {
	t.Parallel()
	lines := locale.FormatOpeningHours([]api.OpeningHours{
		{Weekday: 5, Opens: "08:00", Closes: "12:00"},
		{Weekday: 7, Opens: "08:00", Closes: "12:00"},
	}, api.LanguageEn)

	require.Equal(t, []string{"Friday 08:00–12:00", "Sunday 08:00–12:00"}, lines)
}
