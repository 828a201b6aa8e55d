package apitest

import (
	"maps"

	"github.com/google/uuid"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

// NewDraftInput returns a draft of the first type that has code. Each field that applies to reason
// holds a value that passes validation and the automatic checks, unless formData replaces it.
func (s *Server) NewDraftInput(code api.DocumentCode, reason api.Reason, formData api.FormData) api.DraftInput {
	s.t.Helper()
	documentType := s.GetDocumentType(code)
	input := api.DraftInput{ID: uuid.New(), TypeID: documentType.ID, Reason: reason, FormData: NewFormData(documentType, reason)}
	maps.Copy(input.FormData, formData)
	return input
}

// NewFormData returns a valid value for each field of documentType that applies to reason.
func NewFormData(documentType api.DocumentType, reason api.Reason) api.FormData {
	formData := api.FormData{}
	for _, field := range catalog.SelectFields(documentType, reason) {
		formData[field.Key] = getValidValue(field)
	}
	return formData
}

// CreateDraft creates a draft with a complete form and no attachment. Without options it is for
// a new identity card.
func (c *Client) CreateDraft(options ...ApplicationOption) api.Application {
	c.server.t.Helper()
	settings := newApplicationSettings(options)
	input := c.server.NewDraftInput(settings.code, settings.reason, settings.formData)
	return Decode[api.Application](c.Post("/applications", input))
}

func getValidValue(field api.FieldDef) string {
	switch field.Type {
	case api.FieldTypeDate:
		return "2020-05-20"
	case api.FieldTypeNumber:
		return "3"
	case api.FieldTypeSelect:
		return field.Options[0].Value
	default:
		return "Contoh"
	}
}
