package catalog

import (
	"slices"

	"github.com/google/uuid"

	"lontar/server/api"
)

const firstRevision = 1

// buildFirstDefinition returns the definition of a new type.
func buildFirstDefinition(input api.DocumentTypeInput) api.DocumentType {
	input.FormFields = appendMissingProtectedFields(input.FormFields, input.Code)
	return buildDefinition(uuid.New(), firstRevision, input)
}

// buildDefinition trims text, generates the missing keys and marks the protected fields.
// The result keeps the order of input, shares no slice with it and has no nil slice.
func buildDefinition(typeID uuid.UUID, revision int, input api.DocumentTypeInput) api.DocumentType {
	kinds := keySet{}
	for _, attachment := range slices.Concat(input.RequiredAttachments, input.OptionalAttachments) {
		kinds[attachment.Kind] = true
	}
	return api.DocumentType{
		ID:                  typeID,
		Revision:            revision,
		Code:                input.Code,
		Name:                trimText(input.Name),
		Instructions:        trimOptionalText(input.Instructions),
		Fee:                 input.Fee,
		ServiceDays:         input.ServiceDays,
		RequiredAttachments: buildAttachments(input.RequiredAttachments, kinds),
		OptionalAttachments: buildAttachments(input.OptionalAttachments, kinds),
		FormFields:          buildFields(input.FormFields, input.Code),
		Active:              input.Active,
	}
}

func buildAttachments(inputs []api.AttachmentDef, kinds keySet) []api.AttachmentDef {
	attachments := []api.AttachmentDef{}
	for _, attachment := range inputs {
		attachment.Label = trimText(attachment.Label)
		attachment.Hint = trimOptionalText(attachment.Hint)
		attachment.Reasons = append([]api.Reason{}, attachment.Reasons...)
		if attachment.Kind == "" {
			attachment.Kind = kinds.generateKey(attachment.Label, "attachment")
		}
		attachments = append(attachments, attachment)
	}
	return attachments
}

func buildFields(inputs []api.FieldDef, code api.DocumentCode) []api.FieldDef {
	keys := keySet{}
	for _, field := range inputs {
		keys[field.Key] = true
	}
	fields := []api.FieldDef{}
	for _, field := range inputs {
		field.Label = trimText(field.Label)
		field.Options = buildOptions(field)
		field.Reasons = append([]api.Reason{}, field.Reasons...)
		if field.Key == "" {
			field.Key = keys.generateKey(field.Label, "field")
		}
		field.Protected = new(findFieldIndex(listProtectedFields(code), field.Key) >= 0)
		fields = append(fields, field)
	}
	return fields
}

// buildOptions drops the options that remain after a select is changed to another type.
func buildOptions(field api.FieldDef) []api.FieldOption {
	options := []api.FieldOption{}
	if field.Type != api.FieldTypeSelect {
		return options
	}
	values := keySet{}
	for _, option := range field.Options {
		values[option.Value] = true
	}
	for _, option := range field.Options {
		option.Label = trimText(option.Label)
		if option.Value == "" {
			option.Value = values.generateKey(option.Label, "option")
		}
		options = append(options, option)
	}
	return options
}

func findFieldIndex(fields []api.FieldDef, key string) int {
	return slices.IndexFunc(fields, func(field api.FieldDef) bool { return field.Key == key })
}
