package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func getProfile(client *apitest.Client) api.UserProfile {
	return apitest.Decode[api.UserProfile](client.Get("/me"))
}

func putProfile(client *apitest.Client, override func(*api.ProfileInput)) *apitest.Response {
	return client.Put("/me", apitest.NewProfileInput(override))
}

func TestSavedProfileIsReturnedUnchanged(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	input := apitest.NewProfileInput()

	resident.Put("/me", input)

	require.Equal(t, api.UserProfile{
		UID: resident.Actor.UID, Role: api.RoleResident, Identifier: resident.Identifier,
		Language: api.LanguageID, ProfileComplete: true, CreatedAt: apitest.StartTime,
		FullName: input.FullName, NIK: &input.NIK, KKNumber: &input.KKNumber, BirthDate: &input.BirthDate,
		Village: &input.Village, District: &input.District, AddressLine: &input.AddressLine, Phone: &input.Phone,
	}, getProfile(resident))
}

func TestNumbersWithout16DigitsAreRefusedAndNothingIsSaved(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	for _, number := range []string{"340407570890000", "34040757089000011", "340407570890000O", "-340407570890000", ""} {
		response := putProfile(resident, func(input *api.ProfileInput) { input.NIK, input.KKNumber = number, number })

		response.RequireFieldErrors(problem.Fields{"nik": api.FieldErrorCodeNot16Digits, "kkNumber": api.FieldErrorCodeNot16Digits})
		require.False(t, getProfile(resident).ProfileComplete)
	}
}

func TestNIKIsNotCheckedAgainstRegionOrBirthDate(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident(func(input *api.ProfileInput) { input.NIK = "0099990101509001" })

	require.Equal(t, "0099990101509001", *getProfile(resident).NIK)
}

func TestTwoAccountsCanShareNIKAndFamilyCardNumber(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.NewProfileInput()

	for range 2 {
		server.NewUser(api.RoleResident).Put("/me", input).RequireStatus(http.StatusOK)
	}
}

func TestNameChangesOnlyInWhitespace(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	for name, expected := range map[string]string{
		"Suparmi":               "Suparmi",
		"Nur'aini Contoh":       "Nur'aini Contoh",
		"Nur’aini Contoh":       "Nur’aini Contoh",
		"Drs. H. Budi, M.Si.":   "Drs. H. Budi, M.Si.",
		" Siti \u00a0 Rahayu\n": "Siti Rahayu",
	} {
		putProfile(resident, func(input *api.ProfileInput) { input.FullName = name })

		require.Equal(t, expected, getProfile(resident).FullName)
	}
}

func TestNameWithControlCharacterIsRefused(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	response := putProfile(resident, func(input *api.ProfileInput) { input.FullName = "Siti\x00" })

	response.RequireFieldErrors(problem.Fields{"fullName": api.FieldErrorCodeInvalid})
}

func TestPhoneIsStoredInE164Format(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident(func(input *api.ProfileInput) { input.Phone = "0813-1111 2222" })

	require.Equal(t, "+6281311112222", *getProfile(resident).Phone)
}

func TestIncompletePhoneIsRefused(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	response := putProfile(resident, func(input *api.ProfileInput) { input.Phone = "0813" })

	response.RequireFieldErrors(problem.Fields{"phone": api.FieldErrorCodeInvalid})
}

func TestVillageMustBelongToImportedDistrict(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)
	for district, village := range map[string]string{"Depok": "Menteng", "Gamping": "Caturtunggal", "Menteng": "Caturtunggal"} {
		response := putProfile(resident, func(input *api.ProfileInput) { input.District, input.Village = district, village })

		response.RequireFieldErrors(problem.Fields{"village": api.FieldErrorCodeUnknownOption})
	}
}

func TestLatestBirthDateIsTodayInOfficeTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// 5 January in Jakarta, and still 4 January in UTC.
	server.Clock.Advance(16 * time.Hour)
	resident := server.NewUser(api.RoleResident)

	todayResponse := putProfile(resident, func(input *api.ProfileInput) { input.BirthDate = "2027-01-05" })
	tomorrowResponse := putProfile(resident, func(input *api.ProfileInput) { input.BirthDate = "2027-01-06" })

	todayResponse.RequireStatus(http.StatusOK)
	tomorrowResponse.RequireFieldErrors(problem.Fields{"birthDate": api.FieldErrorCodeFutureDate})
}

func TestBirthDateWithTimeOrInAnotherFormatIsRefused(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewUser(api.RoleResident)

	for _, birthDate := range []string{"1990-08-17T00:00:00+07:00", "17/08/1990", "1990-8-17"} {
		response := putProfile(resident, func(input *api.ProfileInput) { input.BirthDate = birthDate })

		response.RequireFieldErrors(problem.Fields{"birthDate": api.FieldErrorCodeInvalid})
	}
}

func TestStaffNeedNoProfileSetup(t *testing.T) {
	t.Parallel()
	require.True(t, getProfile(apitest.NewServer(t).NewUser(api.RoleOfficer)).ProfileComplete)
}

func TestStaffCannotSaveResidentProfile(t *testing.T) {
	t.Parallel()
	officer := apitest.NewServer(t).NewUser(api.RoleOfficer)

	officer.Put("/me", apitest.NewProfileInput()).RequireProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestLanguageIsSaved(t *testing.T) {
	t.Parallel()
	resident := apitest.NewServer(t).NewResident()

	resident.Put("/me/language", api.LanguageInput{Language: api.LanguageEn})

	require.Equal(t, api.LanguageEn, getProfile(resident).Language)
}

func TestUnknownLanguageIsRefused(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).NewResident().Put("/me/language", api.LanguageInput{Language: "jv"})

	response.RequireFieldErrors(problem.Fields{"language": api.FieldErrorCodeInvalid})
}
