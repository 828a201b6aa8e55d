package application

import (
	"slices"

	"lontar/server/api"
)

// FindItemLabel returns the label of an attachment or field item, and nil for a profile item.
func FindItemLabel(documentType api.DocumentType, item string) *api.LocalizedText {
	for _, attachment := range slices.Concat(documentType.RequiredAttachments, documentType.OptionalAttachments) {
		if item == attachmentItemPrefix+attachment.Kind {
			return &attachment.Label
		}
	}
	for _, field := range documentType.FormFields {
		if item == fieldItemPrefix+field.Key {
			return &field.Label
		}
	}
	return nil
}
