package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

func TestOfficeHasANeutralDefaultUntilItIsSaved(t *testing.T) {
	t.Parallel()

	office := getOffice(apitest.NewServer(t).NewAnonymousClient())

	assert.Equal(t, "Dinas Kependudukan dan Pencatatan Sipil", office.Name.ID)
	assert.Empty(t, office.Address)
	assert.Equal(t, "Asia/Jakarta", office.TimeZone)
	assert.Len(t, office.Hours, 5)
}

func TestOfficeListsTheSignInMethodsThatHaveASender(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []api.SignInMethod{"email", "phone"}, getOffice(newAdmin(t)).SignInMethods)
	assert.Equal(t, []api.SignInMethod{"email"}, getOffice(newAdmin(t, apitest.WithoutSMSCodeSender)).SignInMethods)
}

func TestOfficeEnablesPaymentsOnlyWithAGateway(t *testing.T) {
	t.Parallel()

	assert.True(t, getOffice(newAdmin(t)).PaymentsEnabled)
	assert.False(t, getOffice(newAdmin(t, apitest.WithoutPaymentGateway)).PaymentsEnabled)
}

func TestUpdateOfficeReplacesTheSavedDetails(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)
	input := newOfficeInput()
	input.ExpectedRevision = updateOffice(admin, input).Revision
	input.Address = "Jl. Baru 2"

	admin.Put("/office", input).RequireStatus(http.StatusOK)

	assert.Equal(t, "Jl. Baru 2", getOffice(admin).Address)
}

func TestUpdateOfficeRefusesAStaleRevision(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)
	input := newOfficeInput()
	input.ExpectedRevision = updateOffice(admin, input).Revision
	currentOffice := updateOffice(admin, input)
	input.Address = "Jl. Baru 2"

	response := admin.Put("/office", input)

	response.RequireProblem(http.StatusConflict, api.ErrorCodeRevisionConflict)
	assert.Equal(t, currentOffice, getOffice(admin))
}

func TestOneOfConcurrentFirstOfficeSavesSucceeds(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)

	responses := apitest.SendConcurrently(4, func(int) *apitest.Response { return admin.Put("/office", newOfficeInput()) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, apitest.CountStatuses(responses))
}

func TestOfficeReportsTheUTCOffsetOfItsTimeZone(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)

	for timeZone, expectedMinutes := range map[string]int{"Asia/Jakarta": 420, "Asia/Makassar": 480, "Asia/Jayapura": 540} {
		input := newOfficeInput()
		input.TimeZone, input.ExpectedRevision = timeZone, getOffice(admin).Revision

		assert.Equal(t, expectedMinutes, updateOffice(admin, input).UtcOffsetMinutes)
	}
}

func TestUpdateOfficeSortsHoursByWeekday(t *testing.T) {
	t.Parallel()
	input := newOfficeInput()
	input.Hours = []api.OpeningHours{{Weekday: 5, Opens: "08:00", Closes: "11:00"}, {Weekday: 1, Opens: "08:00", Closes: "15:00"}}

	assert.Equal(t, []api.OpeningHours{input.Hours[1], input.Hours[0]}, updateOffice(newAdmin(t), input).Hours)
}

func TestUpdateOfficeSortsHolidaysByDate(t *testing.T) {
	t.Parallel()
	input := newOfficeInput()
	input.Holidays = []api.Holiday{{Date: "2027-08-17", Name: "Hari Kemerdekaan"}, {Date: "2027-01-01", Name: "Tahun Baru"}}

	assert.Equal(t, []api.Holiday{input.Holidays[1], input.Holidays[0]}, updateOffice(newAdmin(t), input).Holidays)
}

func TestUpdateOfficePadsASingleDigitHour(t *testing.T) {
	t.Parallel()
	input := newOfficeInput()
	input.Hours[0].Opens = "7:30"

	assert.Equal(t, "07:30", updateOffice(newAdmin(t), input).Hours[0].Opens)
}

func TestUpdateOfficeNormalizesTheEmailAddress(t *testing.T) {
	t.Parallel()
	input := newOfficeInput()
	input.Email = new(" Dukcapil@example.com ")

	assert.Equal(t, new("dukcapil@example.com"), updateOffice(newAdmin(t), input).Email)
}

func TestUpdateOfficeOmitsBlankContactDetails(t *testing.T) {
	t.Parallel()
	input := newOfficeInput()
	input.Phone, input.Email = new(" "), new("")

	office := updateOffice(newAdmin(t), input)

	assert.Nil(t, office.Phone)
	assert.Nil(t, office.Email)
}

func TestUpdateOfficeNamesTheInvalidField(t *testing.T) {
	t.Parallel()

	for _, testCase := range []struct {
		expectedPath string
		expectedCode api.FieldErrorCode
		edit         func(input *api.OfficeInput)
	}{
		{"hours", api.FieldErrorCodeTooSmall, func(input *api.OfficeInput) { input.Hours = nil }},
		{"hours.0.closes", api.FieldErrorCodeTooSmall, func(input *api.OfficeInput) { input.Hours[0].Closes = "8:00" }},
		{"hours.0.opens", api.FieldErrorCodeInvalid, func(input *api.OfficeInput) { input.Hours[0].Opens = "24:00" }},
		{"timeZone", api.FieldErrorCodeInvalid, func(input *api.OfficeInput) { input.TimeZone = "Europe/Paris" }},
		{"email", api.FieldErrorCodeInvalid, func(input *api.OfficeInput) { input.Email = new("081234567890") }},
		{"holidays.0.date", api.FieldErrorCodeInvalid, func(input *api.OfficeInput) {
			input.Holidays = []api.Holiday{{Date: "2027-02-30", Name: "Cuti bersama"}}
		}},
	} {
		t.Run(testCase.expectedPath, func(t *testing.T) {
			t.Parallel()
			input := newOfficeInput()
			testCase.edit(&input)

			response := newAdmin(t).Put("/office", input)

			response.RequireFieldErrors(problem.Fields{testCase.expectedPath: testCase.expectedCode})
		})
	}
}

func newOfficeInput() api.OfficeInput {
	return api.OfficeInput{
		Name:     api.LocalizedText{ID: "Disdukcapil Contoh"},
		Regency:  api.LocalizedText{ID: "Kabupaten Contoh"},
		Address:  "Jl. Contoh 1",
		TimeZone: "Asia/Jakarta",
		Hours:    []api.OpeningHours{{Weekday: 1, Opens: "08:00", Closes: "15:00"}},
	}
}

func getOffice(client *apitest.Client) api.Office {
	return apitest.Decode[api.Office](client.Get("/office"))
}

func updateOffice(admin *apitest.Client, input api.OfficeInput) api.Office {
	return apitest.Decode[api.Office](admin.Put("/office", input))
}
