// Package locale holds the Indonesian and English names and formats of the text that the server writes.
package locale

import "lontar/server/api"

// NewText returns a text that has both languages.
func NewText(indonesian, english string) api.LocalizedText {
	return api.LocalizedText{ID: indonesian, En: &english}
}

// Localize returns text in language, or in Indonesian when it has no such translation.
func Localize(text api.LocalizedText, language api.Language) string {
	if language == api.LanguageEn && text.En != nil {
		return *text.En
	}
	return text.ID
}
