package catalog_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/problem"
	"lontar/server/testkit/apitest"
)

// Indexes in the default identity card's form.
const (
	maritalStatusIndex = 1
	amendedFieldIndex  = 3
)

func TestCreateTypeAppendsTheProtectedFieldsOfItsCode(t *testing.T) {
	t.Parallel()
	admin := newAdmin(t)

	for code, expectedKeys := range map[api.DocumentCode][]string{
		api.DocumentCodeKTP:   {"catatan", "maritalStatus", "amendedField", "newValue"},
		api.DocumentCodeKIA:   {"catatan", "childName", "birthCertificateNumber", "childBirthDate", "amendedField", "newValue"},
		api.DocumentCodeOTHER: {"catatan", "amendedField", "newValue"},
	} {
		input := newTypeInput(newTextField("Catatan"))
		input.Code, input.Name = code, api.LocalizedText{ID: string(code)}

		assert.Equal(t, expectedKeys, listFieldKeys(createDocumentType(admin, input).FormFields))
	}
}

func TestProtectedFlagInTheRequestIsIgnored(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.FormFields[0].Protected = new(true)
		input.FormFields[maritalStatusIndex].Protected = new(false)
	})

	fields := apitest.Decode[api.DocumentType](response).FormFields
	assert.False(t, *fields[0].Protected)
	assert.True(t, *fields[maritalStatusIndex].Protected)
}

func TestProtectedFieldCannotBeRemoved(t *testing.T) {
	t.Parallel()

	for key, code := range map[string]api.DocumentCode{
		"maritalStatus":  api.DocumentCodeKTP,
		"childBirthDate": api.DocumentCodeKIA,
		"amendedField":   api.DocumentCodeKK,
		"newValue":       api.DocumentCodeOTHER,
	} {
		t.Run(key, func(t *testing.T) {
			t.Parallel()

			response := sendTypeEdit(t, code, func(input *api.DocumentTypeInput) { removeField(input, key) })

			response.RequireFieldErrors(problem.Fields{"formFields": api.FieldErrorCodeProtected})
		})
	}
}

func TestUnprotectedFieldCanBeRemoved(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { removeField(input, "occupation") })

	keys := listFieldKeys(apitest.Decode[api.DocumentType](response).FormFields)
	assert.Equal(t, []string{"birthPlace", "maritalStatus", "amendedField", "newValue"}, keys)
}

func TestProtectedPropertyCannotChange(t *testing.T) {
	t.Parallel()

	for property, change := range map[string]func(field *api.FieldDef){
		"type":     func(field *api.FieldDef) { field.Type = api.FieldTypeText },
		"required": func(field *api.FieldDef) { field.Required = false },
		"reasons":  func(field *api.FieldDef) { field.Reasons = []api.Reason{api.ReasonLost} },
		"options":  func(field *api.FieldDef) { field.Options = field.Options[:3] },
	} {
		t.Run(property, func(t *testing.T) {
			t.Parallel()

			response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
				change(&input.FormFields[maritalStatusIndex])
			})

			response.RequireFieldErrors(problem.Fields{"formFields.1." + property: api.FieldErrorCodeProtected})
		})
	}
}

func TestChildBirthDateCannotAllowFutureDates(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKIA, func(input *api.DocumentTypeInput) { input.FormFields[2].AllowsFutureDate = true })

	response.RequireFieldErrors(problem.Fields{"formFields.2.allowsFutureDate": api.FieldErrorCodeProtected})
}

func TestProtectedFieldCanBeRelabelled(t *testing.T) {
	t.Parallel()
	expectedLabel := api.LocalizedText{ID: "Status pernikahan"}

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.FormFields[maritalStatusIndex].Label = expectedLabel
	})

	assert.Equal(t, expectedLabel, apitest.Decode[api.DocumentType](response).FormFields[maritalStatusIndex].Label)
}

func TestProtectedFieldsCanBeReordered(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) { slices.Reverse(input.FormFields) })

	keys := listFieldKeys(apitest.Decode[api.DocumentType](response).FormFields)
	assert.Equal(t, []string{"newValue", "amendedField", "occupation", "maritalStatus", "birthPlace"}, keys)
}

func TestAmendedFieldOptionsCanBeReplaced(t *testing.T) {
	t.Parallel()

	response := sendTypeEdit(t, api.DocumentCodeKTP, func(input *api.DocumentTypeInput) {
		input.FormFields[amendedFieldIndex].Options = []api.FieldOption{{Label: api.LocalizedText{ID: "Golongan darah"}}}
	})

	field := apitest.Decode[api.DocumentType](response).FormFields[amendedFieldIndex]
	assert.Equal(t, []string{"golonganDarah"}, listOptionValues(field))
}

func removeField(input *api.DocumentTypeInput, key string) {
	input.FormFields = slices.DeleteFunc(input.FormFields, func(field api.FieldDef) bool { return field.Key == key })
}
