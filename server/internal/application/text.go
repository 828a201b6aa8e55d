package application

import (
	"strings"
	"unicode"
)

func trimOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return strings.TrimSpace(*text)
}

func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

// removeSeparators removes the spaces, dots and dashes with which people group a number or a code,
// and the invisible formatting characters that pasted text can carry.
func removeSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '.' || unicode.IsSpace(character) || unicode.In(character, unicode.Pd, unicode.Cf) {
			return -1
		}
		return character
	}, text)
}
