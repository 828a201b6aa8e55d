package application_test

import (
	"encoding/csv"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

type nikCase struct{ nik, birthDate, note string }

func (c nikCase) applyToProfile(profile *api.ProfileInput) {
	profile.NIK, profile.BirthDate = c.nik, c.birthDate
}

func loadNIKCases(t *testing.T, expectedResult string) []nikCase {
	file, err := os.Open("testdata/nik_cases.csv")
	require.NoError(t, err)
	defer file.Close()
	records, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)

	var cases []nikCase
	for _, record := range records {
		if record[2] == expectedResult {
			cases = append(cases, nikCase{nik: record[0], birthDate: record[1], note: record[3]})
		}
	}
	require.NotEmpty(t, cases)
	return cases
}

// submitForAutoCheck submits an application and returns the results that the officer sees.
func submitForAutoCheck(server *apitest.Server, options ...apitest.ApplicationOption) api.AutoCheck {
	application := server.NewApplicationInState(api.StateSubmitted, options...)
	return *application.GetAs(application.Officer).AutoCheck
}

func TestNIKThatEncodesBirthDatePasses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range loadNIKCases(t, "pass") {
		require.True(t, submitForAutoCheck(server, withProfile(server, testCase.applyToProfile)).NIKFormat, testCase.note)
	}
}

func TestNIKThatDiffersFromBirthDateIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range loadNIKCases(t, "flag") {
		require.False(t, submitForAutoCheck(server, withProfile(server, testCase.applyToProfile)).NIKFormat, testCase.note)
	}
}

func TestNIKWithout16DigitsIsProfileFieldError(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	for _, testCase := range loadNIKCases(t, "field_error") {
		response := resident.Put("/me", apitest.NewProfileInput(testCase.applyToProfile))

		response.RequireFieldErrors(problem.Fields{"nik": api.FieldErrorCodeNot16Digits})
	}
}

func TestIdentityCardNeedsAgeSeventeenOrMarriage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		birthDate, maritalStatus string
		expectedAgeOk            bool
	}{
		{"2010-01-04", "single", true},
		{"2010-01-05", "single", false},
		{"2010-01-05", "married", true},
		{"2010-01-05", "divorced", true},
		{"2010-01-05", "widowed", true},
	} {
		autoCheck := submitForAutoCheck(server,
			withBirthDate(server, testCase.birthDate), apitest.WithFormData(api.FormData{"maritalStatus": testCase.maritalStatus}))

		require.Equal(t, testCase.expectedAgeOk, autoCheck.AgeOk, testCase)
	}
}

func TestChildIdentityCardNeedsChildUnderSeventeen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for childBirthDate, expectedAgeOk := range map[string]bool{"2010-01-05": true, "2010-01-04": false} {
		autoCheck := submitForAutoCheck(server,
			apitest.WithDocumentCode(api.DocumentCodeKIA), apitest.WithFormData(api.FormData{"childBirthDate": childBirthDate}))

		require.Equal(t, expectedAgeOk, autoCheck.AgeOk, childBirthDate)
	}
}

func TestFamilyCardHasNoAgeRequirement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.True(t, submitForAutoCheck(server, apitest.WithDocumentCode(api.DocumentCodeKK), withBirthDate(server, "2012-06-01")).AgeOk)
}

func TestBirthdayBeginsAtMidnightInOfficeTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	midnightInJakarta := time.Date(2027, time.January, 4, 17, 0, 0, 0, time.UTC)
	server.Clock.Advance(midnightInJakarta.Sub(apitest.StartTime))

	require.True(t, submitForAutoCheck(server, withBirthDate(server, "2010-01-05")).AgeOk)
}

func TestOpenApplicationOfAnotherAccountWithSameNIKIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.NewApplicationInState(api.StateSubmitted, withNIK(server, sharedNIK))

	autoCheck := submitForAutoCheck(server, withNIK(server, sharedNIK))

	require.Equal(t, api.AutoCheck{NIKFormat: true, AgeOk: true, DuplicateOpen: true, DuplicateReference: first.Reference}, autoCheck)
}

func TestDuplicateCheckIgnoresClosedApplicationsOtherTypesAndOtherNIKs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewApplicationInState(api.StateRejected, withNIK(server, sharedNIK))
	server.NewApplicationInState(api.StateSubmitted, withNIK(server, sharedNIK), apitest.WithDocumentCode(api.DocumentCodeKK))
	server.NewApplicationInState(api.StateSubmitted)

	require.False(t, submitForAutoCheck(server, withNIK(server, sharedNIK)).DuplicateOpen)
}

func TestResubmissionIsNotItsOwnDuplicate(t *testing.T) {
	t.Parallel()
	application := apitest.NewServer(t).NewApplicationInState(api.StateResubmitted)

	require.False(t, application.GetAs(application.Officer).AutoCheck.DuplicateOpen)
}
