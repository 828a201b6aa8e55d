package catalog

import (
	"strings"

	"lontar/server/api"
)

// Localize returns text in language, or in Indonesian when it has no such translation.
func Localize(text api.LocalizedText, language api.Language) string {
	if language == api.LanguageEn && text.En != nil {
		return *text.En
	}
	return text.ID
}

// trimText removes surrounding white space, and a translation that is blank.
func trimText(text api.LocalizedText) api.LocalizedText {
	return api.LocalizedText{ID: strings.TrimSpace(text.ID), En: trimOptionalString(text.En)}
}

func trimOptionalText(text *api.LocalizedText) *api.LocalizedText {
	if text == nil {
		return nil
	}
	return new(trimText(*text))
}

// trimOptionalString returns nil for a blank value.
func trimOptionalString(value *string) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	return new(strings.TrimSpace(*value))
}

// NewText returns a text that has both languages.
func NewText(indonesian, english string) api.LocalizedText {
	return api.LocalizedText{ID: indonesian, En: &english}
}
