package application

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// FuzzNIKMatchesOnlyItsOwnBirthDate decodes each accepted NIK, the reverse of what matchesBirthDate does.
func FuzzNIKMatchesOnlyItsOwnBirthDate(f *testing.F) {
	f.Add("3404070101909028", "1990-01-01")
	f.Add("3404077112909031", "1990-12-31")
	f.Add("3404078101909037", "1990-01-01")
	f.Add("3404070101909028\n", "1990-01-01")
	f.Add("", "")

	f.Fuzz(func(t *testing.T, nik, birthDate string) {
		if !matchesBirthDate(nik, birthDate) {
			return
		}
		require.Len(t, nik, 16)
		date, err := time.Parse(time.DateOnly, birthDate)
		require.NoError(t, err)
		encodedDay, err := strconv.Atoi(nik[6:8])
		require.NoError(t, err)
		require.Contains(t, []int{date.Day(), date.Day() + 40}, encodedDay)
		require.Equal(t, date.Format("0106"), nik[8:12])
	})
}
