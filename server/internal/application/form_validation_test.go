package application

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lontar/server/api"
)

func TestValueIsCheckedAgainstItsFieldDefinition(t *testing.T) {
	t.Parallel()
	const today = "2027-01-04"
	numberField := api.FieldDef{Type: api.FieldTypeNumber}
	dateField := api.FieldDef{Type: api.FieldTypeDate}
	futureDateField := api.FieldDef{Type: api.FieldTypeDate, AllowsFutureDate: true}
	selectField := api.FieldDef{Type: api.FieldTypeSelect, Options: []api.FieldOption{{Value: "single"}}}

	for _, testCase := range []struct {
		field        api.FieldDef
		value        string
		expectedCode api.FieldErrorCode
	}{
		{api.FieldDef{Type: api.FieldTypeText, Required: true}, "", api.FieldErrorCodeRequired},
		{numberField, "", ""},
		{numberField, "4", ""},
		{numberField, "3,2", ""},
		{numberField, "3.2", ""},
		{numberField, "-1", api.FieldErrorCodeInvalid},
		{numberField, "1e3", api.FieldErrorCodeInvalid},
		{futureDateField, "2028-02-29", ""},
		{dateField, "2027-02-29", api.FieldErrorCodeInvalid},
		{dateField, "17/08/1990", api.FieldErrorCodeInvalid},
		{dateField, today, ""},
		{dateField, "2027-01-05", api.FieldErrorCodeFutureDate},
		{selectField, "single", ""},
		{selectField, "engaged", api.FieldErrorCodeUnknownOption},
	} {
		code := findValueError(testCase.field, testCase.value, today)

		require.Equal(t, testCase.expectedCode, code, "%s field, value %q", testCase.field.Type, testCase.value)
	}
}
