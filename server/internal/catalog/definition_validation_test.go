package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lontar/server/api"
	"lontar/server/internal/problem"
)

func TestCreateTypeRefusesDuplicates(t *testing.T) {
	t.Parallel()

	for expectedPath, addDuplicate := range map[string]func(input *api.DocumentTypeInput){
		"name.id": func(input *api.DocumentTypeInput) { input.Name.ID = " akta  KELAHIRAN" },
		"name.en": func(input *api.DocumentTypeInput) { input.Name.En = new("Children's identity card (KIA)") },
		"formFields.0.label.id": func(input *api.DocumentTypeInput) {
			input.FormFields = []api.FieldDef{newTextField("Nama saksi"), newTextField("nama saksi")}
		},
		"formFields.0.key": func(input *api.DocumentTypeInput) {
			input.FormFields = []api.FieldDef{newTextField("Suami"), newTextField("Istri")}
			input.FormFields[0].Key, input.FormFields[1].Key = "spouse", "spouse"
		},
		"formFields.0.options.0.label.id": func(input *api.DocumentTypeInput) {
			input.FormFields = []api.FieldDef{newSelectField("Agama", "Islam", "ISLAM")}
		},
		"formFields.0.options.0.value": func(input *api.DocumentTypeInput) {
			field := newSelectField("Agama", "Islam", "Hindu")
			field.Options[0].Value, field.Options[1].Value = "religion", "religion"
			input.FormFields = []api.FieldDef{field}
		},
		"requiredAttachments.0.label.id": func(input *api.DocumentTypeInput) {
			input.RequiredAttachments = []api.AttachmentDef{newAttachment("Surat nikah", api.ReasonNew)}
			input.OptionalAttachments = []api.AttachmentDef{newAttachment("Surat nikah")}
		},
		"requiredAttachments.0.kind": func(input *api.DocumentTypeInput) {
			input.RequiredAttachments = []api.AttachmentDef{newAttachment("Foto suami")}
			input.OptionalAttachments = []api.AttachmentDef{newAttachment("Foto istri")}
			input.RequiredAttachments[0].Kind, input.OptionalAttachments[0].Kind = "photo", "photo"
		},
	} {
		t.Run(expectedPath, func(t *testing.T) {
			t.Parallel()
			input := newTypeInput()
			addDuplicate(&input)

			response := newAdmin(t).Post("/document-types", input)

			response.RequireFieldErrors(problem.Fields{expectedPath: api.FieldErrorCodeDuplicate})
		})
	}
}

func TestAttachmentsForDifferentReasonsMayShareALabel(t *testing.T) {
	t.Parallel()
	input := newTypeInput()
	input.RequiredAttachments = []api.AttachmentDef{newAttachment("Surat nikah", api.ReasonNew)}
	input.OptionalAttachments = []api.AttachmentDef{newAttachment("Surat nikah", api.ReasonLost)}

	response := newAdmin(t).Post("/document-types", input)

	response.RequireStatus(http.StatusCreated)
}

func TestSelectFieldNeedsOptions(t *testing.T) {
	t.Parallel()

	response := newAdmin(t).Post("/document-types", newTypeInput(newSelectField("Agama")))

	response.RequireFieldErrors(problem.Fields{"formFields.0.options": api.FieldErrorCodeRequired})
}

func TestTextFieldDropsItsOptions(t *testing.T) {
	t.Parallel()
	field := newSelectField("Agama", "Islam")
	field.Type = api.FieldTypeText

	created := createDocumentType(newAdmin(t), newTypeInput(field))

	assert.Empty(t, created.FormFields[0].Options)
}

func TestCreateTypeAccepts30FieldsAnd10Attachments(t *testing.T) {
	t.Parallel()
	input := newTypeInput(newTextFields(28)...)
	attachments := newAttachments(10)
	input.RequiredAttachments, input.OptionalAttachments = attachments[:6], attachments[6:]

	created := createDocumentType(newAdmin(t), input)

	assert.Len(t, created.FormFields, 30)
}

func TestFieldLimitCountsTheAppendedProtectedFields(t *testing.T) {
	t.Parallel()

	response := newAdmin(t).Post("/document-types", newTypeInput(newTextFields(29)...))

	response.RequireLimitError("formFields", api.FieldErrorCodeTooMany, 30)
}

func TestAttachmentLimitCountsRequiredAndOptionalTogether(t *testing.T) {
	t.Parallel()
	input := newTypeInput()
	attachments := newAttachments(11)
	input.RequiredAttachments, input.OptionalAttachments = attachments[:6], attachments[6:]

	response := newAdmin(t).Post("/document-types", input)

	response.RequireLimitError("requiredAttachments", api.FieldErrorCodeTooMany, 10)
}

func newTextFields(fieldCount int) (fields []api.FieldDef) {
	for index := range fieldCount {
		fields = append(fields, newTextField(fmt.Sprint("Isian ", index)))
	}
	return fields
}

func newAttachments(attachmentCount int) (attachments []api.AttachmentDef) {
	for index := range attachmentCount {
		attachments = append(attachments, newAttachment(fmt.Sprint("Lampiran ", index)))
	}
	return attachments
}
