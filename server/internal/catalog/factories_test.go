package catalog_test

import (
	"testing"

	"lontar/server/api"
	"lontar/server/internal/catalog"
	"lontar/server/internal/locale"
	"lontar/server/testkit/apitest"
)

func newAdmin(t *testing.T, options ...apitest.Option) *apitest.Client {
	t.Helper()
	return apitest.NewServer(t, options...).NewUser(api.RoleAdmin)
}

// newTypeInput leaves the attachment lists nil, which a request sends as null.
func newTypeInput(fields ...api.FieldDef) api.DocumentTypeInput {
	return api.DocumentTypeInput{
		Code:        api.DocumentCodeOTHER,
		Name:        api.LocalizedText{ID: "Akta Perkawinan", En: new("Marriage certificate")},
		ServiceDays: 2,
		FormFields:  fields,
		Active:      true,
	}
}

func newTextField(label string) api.FieldDef {
	return api.FieldDef{Label: api.LocalizedText{ID: label}, Type: api.FieldTypeText}
}

func newSelectField(label string, optionLabels ...string) api.FieldDef {
	field := api.FieldDef{Label: api.LocalizedText{ID: label}, Type: api.FieldTypeSelect}
	for _, optionLabel := range optionLabels {
		field.Options = append(field.Options, api.FieldOption{Label: api.LocalizedText{ID: optionLabel}})
	}
	return field
}

func newAttachment(label string, reasons ...api.Reason) api.AttachmentDef {
	return api.AttachmentDef{Label: api.LocalizedText{ID: label}, Reasons: reasons}
}

func createDocumentType(admin *apitest.Client, input api.DocumentTypeInput) api.DocumentType {
	return apitest.Decode[api.DocumentType](admin.Post("/document-types", input))
}

// sendTypeEdit applies edit to the default type that has code, on a new server.
func sendTypeEdit(t *testing.T, code api.DocumentCode, edit func(input *api.DocumentTypeInput), options ...apitest.Option) *apitest.Response {
	t.Helper()
	server := apitest.NewServer(t, options...)
	documentType := server.GetDocumentType(code)
	input := catalog.ConvertToInput(documentType)
	edit(&input)
	return server.NewUser(api.RoleAdmin).Put(getTypePath(documentType), input)
}

func getTypePath(documentType api.DocumentType) string {
	return "/document-types/" + documentType.ID.String()
}

func listDocumentTypes(client *apitest.Client) []api.DocumentType {
	return apitest.Decode[api.DocumentTypeList](client.Get("/document-types")).Items
}

func listTypeNames(documentTypes []api.DocumentType) (names []string) {
	for _, documentType := range documentTypes {
		names = append(names, locale.Localize(documentType.Name, api.LanguageEn))
	}
	return names
}

func listFieldKeys(fields []api.FieldDef) (keys []string) {
	for _, field := range fields {
		keys = append(keys, field.Key)
	}
	return keys
}

func listAttachmentKinds(attachments []api.AttachmentDef) (kinds []string) {
	for _, attachment := range attachments {
		kinds = append(kinds, attachment.Kind)
	}
	return kinds
}

func listOptionValues(field api.FieldDef) (values []string) {
	for _, option := range field.Options {
		values = append(values, option.Value)
	}
	return values
}
