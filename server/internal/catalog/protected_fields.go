package catalog

import (
	"fmt"
	"slices"

	"lontar/server/api"
	"lontar/server/internal/locale"
	"lontar/server/internal/problem"
)

// Keys of the protected fields. The automatic checks and the app read form data by these keys.
const (
	FieldKeyMaritalStatus          = "maritalStatus"
	FieldKeyChildName              = "childName"
	FieldKeyBirthCertificateNumber = "birthCertificateNumber"
	FieldKeyChildBirthDate         = "childBirthDate"
	FieldKeyAmendedField           = "amendedField"
	FieldKeyNewValue               = "newValue"
)

// Option values of the marital status field.
const (
	MaritalStatusSingle   = "single"
	MaritalStatusMarried  = "married"
	MaritalStatusDivorced = "divorced"
	MaritalStatusWidowed  = "widowed"
)

var protectedFieldsByCode = map[api.DocumentCode][]api.FieldDef{
	api.DocumentCodeKTP: {{
		Key: FieldKeyMaritalStatus, Label: locale.NewText("Status perkawinan", "Marital status"),
		Type: api.FieldTypeSelect, Required: true,
		Options: []api.FieldOption{
			{Value: MaritalStatusSingle, Label: locale.NewText("Belum kawin", "Single")},
			{Value: MaritalStatusMarried, Label: locale.NewText("Kawin", "Married")},
			{Value: MaritalStatusDivorced, Label: locale.NewText("Cerai hidup", "Divorced")},
			{Value: MaritalStatusWidowed, Label: locale.NewText("Cerai mati", "Widowed")},
		},
	}},
	api.DocumentCodeKIA: {{
		Key: FieldKeyChildName, Label: locale.NewText("Nama anak", "Child’s name"),
		Type: api.FieldTypeText, Required: true,
	}, {
		Key: FieldKeyBirthCertificateNumber, Label: locale.NewText("Nomor akta kelahiran", "Birth certificate number"),
		Type: api.FieldTypeText, Required: true,
	}, {
		Key: FieldKeyChildBirthDate, Label: locale.NewText("Tanggal lahir anak", "Child’s date of birth"),
		Type: api.FieldTypeDate, Required: true,
	}},
}

var amendmentFields = []api.FieldDef{{
	Key: FieldKeyAmendedField, Label: locale.NewText("Data yang diubah", "Detail to change"),
	Type: api.FieldTypeSelect, Required: true, Reasons: []api.Reason{api.ReasonAmendment},
	Options: []api.FieldOption{
		{Value: "fullName", Label: locale.NewText("Nama", "Name")},
		{Value: "birthDate", Label: locale.NewText("Tanggal lahir", "Date of birth")},
		{Value: "address", Label: locale.NewText("Alamat", "Address")},
		{Value: "other", Label: locale.NewText("Data lainnya", "Another detail")},
	},
}, {
	Key: FieldKeyNewValue, Label: locale.NewText("Data yang baru", "New value"),
	Type: api.FieldTypeText, Required: true, Reasons: []api.Reason{api.ReasonAmendment},
}}

func listProtectedFields(code api.DocumentCode) []api.FieldDef {
	return slices.Concat(protectedFieldsByCode[code], amendmentFields)
}

func appendMissingProtectedFields(fields []api.FieldDef, code api.DocumentCode) []api.FieldDef {
	missingFields := slices.DeleteFunc(listProtectedFields(code), func(protectedField api.FieldDef) bool {
		return findFieldIndex(fields, protectedField.Key) >= 0
	})
	return slices.Concat(fields, missingFields)
}

// checkProtectedFields lets a protected field be relabelled, moved and given more options.
// Making it optional or changing its reasons would remove it from some applications.
func checkProtectedFields(definition api.DocumentType, fieldErrors problem.Fields) {
	for _, expected := range listProtectedFields(definition.Code) {
		index := findFieldIndex(definition.FormFields, expected.Key)
		if index < 0 {
			fieldErrors["formFields"] = api.FieldErrorCodeProtected
		} else if property := findChangedProperty(definition.FormFields[index], expected); property != "" {
			fieldErrors[fmt.Sprintf("formFields.%d.%s", index, property)] = api.FieldErrorCodeProtected
		}
	}
}

// findChangedProperty returns the JSON name of a protected property that differs, or "".
func findChangedProperty(field, expected api.FieldDef) string {
	switch {
	case field.Type != expected.Type:
		return "type"
	case field.Required != expected.Required:
		return "required"
	case !slices.Equal(field.Reasons, expected.Reasons):
		return "reasons"
	case field.AllowsFutureDate != expected.AllowsFutureDate:
		return "allowsFutureDate"
	case field.Key == FieldKeyMaritalStatus && !hasEveryOption(field, expected.Options):
		return "options"
	}
	return ""
}

func hasEveryOption(field api.FieldDef, expectedOptions []api.FieldOption) bool {
	for _, expected := range expectedOptions {
		if !slices.ContainsFunc(field.Options, func(option api.FieldOption) bool { return option.Value == expected.Value }) {
			return false
		}
	}
	return true
}
