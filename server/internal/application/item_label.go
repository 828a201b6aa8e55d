package application

import (
	"strings"

	"lontar/server/api"
	"lontar/server/internal/catalog"
)

// FindItemLabel returns the label of an attachment or field item, and nil for a profile item.
func FindItemLabel(documentType api.DocumentType, item string) *api.LocalizedText {
	if kind, isAttachment := strings.CutPrefix(item, attachmentItemPrefix); isAttachment {
		return catalog.FindAttachmentLabel(documentType, kind)
	}
	for _, field := range documentType.FormFields {
		if item == fieldItemPrefix+field.Key {
			return &field.Label
		}
	}
	return nil
}
